import { remember } from '../../../utils/remember.js';
import { NO_MEANING, phraseOf } from '../glossary/lexicon.js';
import { mayJoinEarlierWords, phrasesOf } from '../glossary/phrases.js';
import { isDigits } from '../normalise.js';
import { wordsIn } from './stretches.js';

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
const WORDS_REMEMBERED = 5000;
const NONE = [];

const asPerhapsAName = remember(WORDS_REMEMBERED, (word) =>
  phraseOf([word], { ...NO_MEANING, grammar: 'chat' }),
);

const asALetter = remember(WORDS_REMEMBERED, (word) => phraseOf([word], NO_MEANING));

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

/** The a of "101 a" may be a code's letter, and a last "the" the beginning of "theatre". */
function mayBeMeant(words, position) {
  const isBesideDigits = [words[position - 1], words[position + 1]].some(
    (word) => word !== undefined && isDigits(word.text),
  );
  return position === words.length - 1 || (words[position].text.length === 1 && isBesideDigits);
}

/** The w of "w-205" is a building's letter, whatever else it may be. */
const opensACode = ({ text }, next) =>
  text.length === 1 && text >= 'a' && text <= 'z' && next !== undefined && isDigits(next.text);

/** The `readings` of some words, the bits of those that are `required`, and their `keys`. */
function read(words, phrases) {
  const readings = [];
  let required = 0;
  let keys = NONE;
  for (let i = 0, start = 0; i < phrases.length; i++) {
    let phrase = phrases[i];
    const end = start + phrase.words.length;
    const isAlone = end === start + 1;
    if (isAlone && goesUnsaid(phrase) && mayBeMeant(words, start)) {
      const word = words[start];
      phrase = opensACode(word, words[end]) ? asALetter(word) : asPerhapsAName(word);
    }
    readings.push(readingOf(phrase, start, end));
    const said = goesUnsaid(phrase) ? 0 : isAlone ? 1 : saidIn(phrase);
    if (said !== 0) keys = keys === NONE ? phrase.keys : keys.concat(phrase.keys);
    required |= said << start;
    start = end;
  }
  return { readings, required, keys };
}

/** Of too many words, those that only hold a sentence together go first. */
function keepWithinLimit(query) {
  const telling = (words) => words.filter(({ alone }) => !alone.meaning.grammar);
  query.clauseStarts = query.clauseStarts.map((at) => telling(query.words.slice(0, at)).length);
  query.words = telling(query.words).slice(0, MOST_WORDS);
}

function readTogether(catalogue, query, earlier) {
  const { opening, ending } = query;
  query.words = earlier.concat(ending.words);
  query.clauseStarts = (opening?.clauseStarts ?? NONE).concat(
    ending.clauseStarts.map((at) => earlier.length + at),
  );
  if (query.words.length > MOST_WORDS) keepWithinLimit(query);
  const phrases = phrasesOf(query.words);
  Object.assign(query, read(query.words, phrases));
  const last = phrases[phrases.length - 1];
  if (last !== undefined && catalogue.isUnknown(last)) query.halfWord = last.words[0];
  return query;
}

/** What an ending is by itself. It stands apart if it is one word that joins no earlier one. */
function readEnding(catalogue, ending) {
  const words = wordsIn(catalogue, ending);
  if (words.length !== 1 || ending.clauseStarts.length > 0) return { phrase: null };
  const [word] = words;
  return {
    phrase: goesUnsaid(word.alone) ? asPerhapsAName(word) : word.alone,
    mayJoin: mayJoinEarlierWords(word),
    halfWord: catalogue.isUnknown(word.alone) ? word : null,
  };
}

const NOTHING_READ = { readings: NONE, required: 0, keys: NONE };

/** Fills in the words and readings of a query whose text has been read, and returns it. */
export function readWords(catalogue, query) {
  const { opening, ending } = query;
  const earlier = opening ? wordsIn(catalogue, opening) : NONE;
  const { phrase, mayJoin, halfWord } = (ending.read ??= readEnding(catalogue, ending));
  const at = earlier.length;
  const isApart =
    phrase !== null &&
    (at === 0 || (at < MOST_WORDS && !mayJoin && earlier[at - 1].text.length > 1));
  if (!isApart) return readTogether(catalogue, query, earlier);

  const words = earlier.slice();
  words.push(phrase.words[0]);
  const before = opening
    ? (opening.read ??= read(words, phrasesOf(words).slice(0, -1)))
    : NOTHING_READ;
  query.words = words;
  query.clauseStarts = opening ? opening.clauseStarts : NONE;
  query.readings = before.readings.slice();
  query.readings.push(readingOf(phrase, at, at + 1));
  query.required = before.required | (1 << at);
  // No name has half a word.
  query.keys = halfWord ? before.keys : at === 0 ? phrase.keys : before.keys.concat(phrase.keys);
  query.halfWord = halfWord;
  query.endsApart = true;
  return query;
}
