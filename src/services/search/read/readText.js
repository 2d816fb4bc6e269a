import { codeKeysOf } from '../codes.js';
import { isDigits, normalise, wordsOf } from '../normalise.js';

const ONE_SCRIPT = /^ *(?:[A-Za-z][A-Za-z ]*|[ء-غف-ي][ء-غف-ي ]*)$/;
const NONE = [];

/**
 * @typedef Query
 * @property {string} text As it was typed.
 * @property {string} typed Normalised.
 * @property {string[]} plainWords That text, cut at every change of script.
 * @property {boolean} isPlain Whether it is only letters of one script, and spaces.
 * @property {boolean} hasDigits
 * @property {string[]} codeKeys The keys of the codes that it may spell.
 * @property {Array} begunCodes For each of those, the places whose code it begins: b20 for B-204.
 * @property {Word[]} words Its words as they are said, without times and course codes.
 * @property {Reading[]} readings Those words, cut into phrases.
 * @property {number} required A bit for each word that wants an answer.
 * @property {?Word} halfWord The last word, if it can only be the beginning of one.
 * @property {number[]} clauseStarts The positions of the words that follow punctuation.
 */

/** @returns {Query} A query as letters alone, with no words read yet. */
export function readText(catalogue, text) {
  const typed = normalise(text);
  const isPlain = ONE_SCRIPT.test(text);
  const plainWords = isPlain ? typed.split(' ') : wordsOf(typed);
  const hasDigits = !isPlain && plainWords.some(isDigits);
  const codeKeys =
    hasDigits || catalogue.mayBeLetterCode(plainWords) ? codeKeysOf(plainWords) : NONE;
  return {
    text,
    typed,
    plainWords,
    isPlain,
    hasDigits,
    codeKeys,
    begunCodes: hasDigits ? codeKeys.map((key) => catalogue.codes().startingWith(key)) : NONE,
    words: NONE,
    readings: NONE,
    required: 0,
    halfWord: null,
    clauseStarts: NONE,
  };
}

/**
 * One letter, or the beginning of a code, has no words to read. So a first keystroke needs neither
 * the glossary nor an index of words.
 */
export const isWordless = ({ typed, plainWords, hasDigits, begunCodes }) =>
  hasDigits ? plainWords.length > 1 && begunCodes.some(Boolean) : typed.length < 2;
