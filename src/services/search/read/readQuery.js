import { NO_MEANING, phraseOf, wordFor } from '../glossary/lexicon.js';
import { phrasesOf } from '../glossary/phrases.js';
import { isDigits, normalise, wordsOf } from '../normalise.js';
import { spokenWordsOf } from '../wordForms.js';
import { clausesOf } from './clauses.js';

/**
 * @typedef Reading One way to understand some neighbouring words of a query.
 * @property {Phrase} phrase
 * @property {number} start The position of its first word.
 * @property {number} end The position after its last word.
 * @property {number} mask A bit for each of those positions.
 * @property {number} cost How far it is from what was typed.
 * @property {boolean} isGuess
 */

// One bit each.
const MOST_WORDS = 30;
const UNSAID = ['glue', 'destination', 'location', 'landmark'];
const PERHAPS_A_NAME = { ...NO_MEANING, grammar: 'chat' };

/** @returns {Reading} */
export const readingOf = (phrase, start, end, cost = 0, isGuess = false) => ({
  phrase,
  start,
  end,
  mask: (1 << end) - (1 << start),
  cost,
  isGuess,
});

/** Whether a word or phrase is one like "the" or "at", which no place has to answer. */
export const goesUnsaid = ({ meaning }) =>
  meaning.grammar !== undefined && UNSAID.includes(meaning.grammar);

function wordsIn(clauses) {
  const words = [];
  const clauseStarts = [];
  const all = clauses.map((clause) => spokenWordsOf(clause).map(wordFor));
  const isTooLong =
    clauses.length > 1 ? all.flat().length > MOST_WORDS : all[0].length > MOST_WORDS;
  for (const own of all) {
    clauseStarts.push(words.length);
    words.push(...(isTooLong ? own.filter(({ alone }) => !alone.meaning.grammar) : own));
  }
  return { words: isTooLong ? words.slice(0, MOST_WORDS) : words, clauseStarts };
}

/** The a of "101 a" may be a code's letter, and a last "the" the beginning of "theatre". */
function mayBeMeant(words, position) {
  const isBesideDigits = [words[position - 1], words[position + 1]].some(
    (word) => word !== undefined && isDigits(word.text),
  );
  return position === words.length - 1 || (words[position].text.length === 1 && isBesideDigits);
}

/**
 * Reads a query as it stands.
 * - `typed` is its normalised text, and `plainWords` that text cut at every change of script.
 * - `words` are its words as they are said, without times and course codes.
 * - `readings` cut those into phrases, and `required` has a bit for each word that wants an answer.
 * - `clauseStarts` are the positions of the words that follow punctuation.
 */
export function readQuery(catalogue, text) {
  const typed = normalise(text);
  const { words, clauseStarts } = wordsIn(clausesOf(catalogue, text, typed));
  const readings = [];
  let required = 0;
  let start = 0;
  for (let phrase of phrasesOf(words)) {
    const end = start + phrase.words.length;
    if (goesUnsaid(phrase) && end === start + 1 && mayBeMeant(words, start)) {
      phrase = phraseOf(phrase.words, PERHAPS_A_NAME);
    }
    readings.push(readingOf(phrase, start, end));
    for (let at = start; at < end && !goesUnsaid(phrase); at++) {
      if (end === start + 1 || !goesUnsaid(words[at].alone)) required |= 1 << at;
    }
    start = end;
  }
  return { text, typed, plainWords: wordsOf(typed), words, readings, required, clauseStarts };
}
