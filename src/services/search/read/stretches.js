import { wordFor } from '../glossary/lexicon.js';
import { isDigits, normalise, wordsOf } from '../normalise.js';
import { JOINED_NAME, spokenWordsOf } from '../wordForms.js';
import { BEGINS_A_TIME, clausesOf } from './clauses.js';

/**
 * @typedef Stretch A query's last word, or all that comes before it. Only the last word changes from
 * one keystroke to the next, so each is read by itself, and keeps what the later stages learn of it.
 * @property {string} text As it was typed.
 * @property {string} typed Normalised.
 * @property {string[]} plainWords That text, cut at every change of script.
 * @property {boolean} isPlain Whether it is only letters and spaces.
 * @property {boolean} hasDigits
 * @property {boolean} mayBeLetterCode
 * @property {?Word[]} words As they are said, without times and course codes.
 * @property {number[]} clauseStarts The positions of the words that follow punctuation.
 * @property {?object} read Its readings, kept by `readWords`.
 * @property {?object} inNames Where names have it as an opening, kept by `listTiers`.
 * @property {?Array} prefixes As a query by itself, its second tier. Likewise.
 * @property {?Array} substrings And its third.
 * @property {?object} reach The places that can answer it, kept by `narrowed`.
 */

const ONE_WORD = /^(?:[a-z]+|[ء-غف-ي]+)$/;
const ONLY_LETTERS = /^[a-zء-غف-ي ]+$/;
const BREAK = /[\n\t]/;
const NEEDS_CUTTING = new RegExp(`${JOINED_NAME.source}|${BEGINS_A_TIME}`);
const NONE = [];

/** @returns {Stretch} Letters alone, with no words read yet. */
export function stretchOf(catalogue, text) {
  const typed = normalise(text);
  const isOneWord = ONE_WORD.test(typed);
  const isPlain = isOneWord || (ONLY_LETTERS.test(typed) && !BREAK.test(text));
  const plainWords = isOneWord ? [typed] : wordsOf(typed);
  return {
    text,
    typed,
    plainWords,
    isPlain,
    hasDigits: !isPlain && plainWords.some(isDigits),
    mayBeLetterCode: catalogue.mayBeLetterCode(plainWords),
    words: null,
    clauseStarts: NONE,
    read: null,
    inNames: null,
    prefixes: null,
    substrings: null,
    reach: null,
  };
}

/** The words of a stretch. Its `clauseStarts` are known from then on. */
export function wordsIn(catalogue, stretch) {
  if (stretch.words !== null) return stretch.words;
  if (stretch.isPlain && !NEEDS_CUTTING.test(stretch.typed)) {
    return (stretch.words = stretch.plainWords.map(wordFor));
  }
  const words = [];
  const starts = clausesOf(catalogue, stretch.text).map((clause) => {
    const start = words.length;
    words.push(...spokenWordsOf(clause).map(wordFor));
    return start;
  });
  stretch.clauseStarts = starts.slice(1);
  return (stretch.words = words);
}
