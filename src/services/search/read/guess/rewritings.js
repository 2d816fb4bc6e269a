import { wordFor } from '../../glossary/lexicon.js';
import { isArabic, isDigits, normalise } from '../../normalise.js';
import { saysNothingYet } from '../completions.js';
import { otherLayoutReadings } from './keyboard.js';
import { GUESS_COST, isKnown } from './respellings.js';

/**
 * @typedef Rewriting Another text that may have been meant, with other words than the typed ones.
 * @property {string} text
 * @property {number} cost
 * @property {boolean} isGuess False where the text is only not finished.
 * @property {boolean} mayHaveSlips Whether it is long enough to be guessed at in turn.
 */

// Nearly any shorter text is a typo away from some word on the other layout.
const MIN_LENGTH_FOR_TWO_GUESSES = 6;
const MIN_PART = 3;
const LONGEST_BEGINNING = 3;
const ENGLISH_ORDINAL = /(?:first|second|third|[a-z]{3}th|\d(?:st|nd|rd|th))(?= f?$|$)/;

const rewriting = (text, cost, isGuess, mayHaveSlips = false) => ({
  text,
  cost,
  isGuess,
  mayHaveSlips,
});

/** Whether most of a query's letters are in known words, so that it was typed on the right layout. */
function isMeant(catalogue, words) {
  const lettersOf = (some) => some.reduce((count, { text }) => count + text.length, 0);
  const known = words.filter(
    (word) => word.text.length >= MIN_PART && !isDigits(word.text) && isKnown(catalogue, word),
  );
  return 2 * lettersOf(known) > lettersOf(words);
}

const onOtherLayout = (catalogue, { text, words }) =>
  (isMeant(catalogue, words) ? [] : otherLayoutReadings(text))
    // Any two letters begin some word; "wc" is a word of its own.
    .filter((keys) => keys.trim().length > 2 || wordFor(normalise(keys)).alone.meaning.kind)
    .map((keys) =>
      rewriting(keys, GUESS_COST.layout, true, keys.length >= MIN_LENGTH_FOR_TWO_GUESSES),
    );

/** A word cut into known words, the longest first: مدرجالخازني. Null if it cannot be. */
function partsOf(catalogue, text, isLast, cutsLeft = 2) {
  for (let cut = text.length - 2; cut >= 2; cut--) {
    const [head, tail] = [text.slice(0, cut), text.slice(cut)];
    if (head === 'ال' || !isKnown(catalogue, wordFor(head))) continue;
    const isBegun =
      isLast && tail.length >= MIN_PART && catalogue.words().withBeginning(wordFor(tail));
    const isShort = Math.min(head.length, tail.length) < MIN_PART;
    // Two letters are some word of the glossary too often: they count only beside a name's word.
    const isLikely = !isShort || [head, tail].every((part) => catalogue.hasWord(wordFor(part)));
    if (isLikely && (isBegun || isKnown(catalogue, wordFor(tail)))) return [head, tail];
    if (head.length < MIN_PART) continue;
    const rest = cutsLeft > 1 && partsOf(catalogue, tail, isLast, cutsLeft - 1);
    if (rest) return [head, ...rest];
  }
  return null;
}

function withWordsParted(catalogue, { words }) {
  const parts = words.map((word, i) => {
    const mayBeJoined = word.text.length > MIN_PART + 1 && !isKnown(catalogue, word);
    return (mayBeJoined && partsOf(catalogue, word.text, i === words.length - 1)) || word.text;
  });
  const texts = parts.flat();
  const cuts = texts.length - words.length;
  return cuts > 0 ? [rewriting(texts.join(' '), cuts * GUESS_COST.cut, true, true)] : [];
}

/** The letter o for a zero: b-2o4. */
function withZeros({ typed }) {
  const text = typed.replace(/(\d)o(?=\d|\b)/g, (_, digit) => `${digit}0`);
  return text === typed ? [] : [rewriting(text, GUESS_COST.slight, true)];
}

/** "2nd" may be followed by "floor", and a letter or two by anything. */
function withEndSettled(catalogue, { typed, words, readings }) {
  if (readings[readings.length - 1].isGuess) return [];
  const ordinal = ENGLISH_ORDINAL.exec(typed);
  const upToOrdinal = ordinal && typed.slice(0, ordinal.index + ordinal[0].length);
  if (ordinal && words.length > 1)
    return [rewriting(`${upToOrdinal} floor`, GUESS_COST.slight, false)];
  const earlier = words.slice(0, -1);
  const hasSaidEnough = earlier.some(
    ({ text, alone }) => text.length > 1 && !isDigits(text) && !alone.meaning.grammar,
  );
  if (!hasSaidEnough) return [];
  const last = words[earlier.length];
  const text = earlier.map((word) => word.text).join(' ');
  if (saysNothingYet(last)) return [rewriting(text, GUESS_COST.unfinished, false, true)];
  // Half a word has no sound to match, so Arabic in Latin letters waits for the rest of it.
  const isUnknownLatin = (word) => !isArabic(word.text) && !isKnown(catalogue, word);
  const isBegun =
    last.text.length <= LONGEST_BEGINNING && isUnknownLatin(last) && earlier.some(isUnknownLatin);
  return isBegun ? [rewriting(text, GUESS_COST.unfinished, true, true)] : [];
}

/** @returns {Rewriting[]} */
export const rewritingsOf = (catalogue, query) => [
  ...onOtherLayout(catalogue, query),
  ...withZeros(query),
  ...withWordsParted(catalogue, query),
  ...withEndSettled(catalogue, query),
];
