import { NO_MEANING, phraseOf, wordFor } from '../glossary/lexicon.js';
import { phrasesOf } from '../glossary/phrases.js';
import { isDigits } from '../normalise.js';
import { remember } from '../remember.js';
import { JOINED_NAME, spokenWordsOf } from '../wordForms.js';
import { clausesOf, BEGINS_A_TIME } from './clauses.js';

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
const NEEDS_CUTTING = new RegExp(`${JOINED_NAME.source}|${BEGINS_A_TIME}`);
const WORDS_REMEMBERED = 5000;
const NONE = [];

/** Null for a word that is two, or may belong to a time. */
const plainWordFor = remember(WORDS_REMEMBERED, (text) =>
  NEEDS_CUTTING.test(text) ? null : wordFor(text),
);

const asPerhapsAName = remember(WORDS_REMEMBERED, (word) =>
  phraseOf([word], { ...NO_MEANING, grammar: 'chat' }),
);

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

/** A bit for each word of a phrase that wants an answer. */
const saidIn = ({ words }) =>
  words.reduce((bits, word, at) => (goesUnsaid(word.alone) ? bits : bits | (1 << at)), 0);

function wordsIn(clauses) {
  const all = clauses.map((clause) => spokenWordsOf(clause).map(wordFor));
  const isTooLong = all.flat().length > MOST_WORDS;
  const words = [];
  const clauseStarts = [];
  for (const own of all) {
    clauseStarts.push(words.length);
    words.push(...(isTooLong ? own.filter(({ alone }) => !alone.meaning.grammar) : own));
  }
  return { words: words.slice(0, MOST_WORDS), clauseStarts };
}

function cutIntoWords(catalogue, { text, plainWords, isPlain }) {
  // Most queries are a few plain words.
  const words = isPlain && plainWords.length <= MOST_WORDS ? plainWords.map(plainWordFor) : [null];
  return words.includes(null) ? wordsIn(clausesOf(catalogue, text)) : { words, clauseStarts: NONE };
}

/** The a of "101 a" may be a code's letter, and a last "the" the beginning of "theatre". */
function mayBeMeant(words, position) {
  const isBesideDigits = [words[position - 1], words[position + 1]].some(
    (word) => word !== undefined && isDigits(word.text),
  );
  return position === words.length - 1 || (words[position].text.length === 1 && isBesideDigits);
}

/** Fills in the words and readings of a query whose text has been read, and returns it. */
export function readWords(catalogue, query) {
  const { words, clauseStarts } = cutIntoWords(catalogue, query);
  const readings = [];
  let required = 0;
  let start = 0;
  const phrases = phrasesOf(words);
  for (let i = 0; i < phrases.length; i++) {
    let phrase = phrases[i];
    const end = start + phrase.words.length;
    let isSaid = !goesUnsaid(phrase);
    if (!isSaid && end === start + 1 && mayBeMeant(words, start)) {
      phrase = asPerhapsAName(phrase.words[0]);
      isSaid = true;
    }
    const reading = readingOf(phrase, start, end);
    readings.push(reading);
    if (isSaid) required |= end === start + 1 ? reading.mask : saidIn(phrase) << start;
    start = end;
  }
  const last = phrases[phrases.length - 1];
  if (last !== undefined && catalogue.isUnknown(last)) query.halfWord = last.words[0];
  query.words = words;
  query.readings = readings;
  query.required = required;
  query.clauseStarts = clauseStarts;
  return query;
}
