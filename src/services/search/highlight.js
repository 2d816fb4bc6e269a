import { otherLayoutReadings } from './keyboard.js';
import { phrasesOf } from './lexicon.js';
import { cutToLimit, isArabic, isDigits, normalise, SILENT, wordsOf } from './normalise.js';
import { typoMatcher } from './typos.js';
import { beginningsOf, filedFormsOf, formsOf, stemOf } from './wordForms.js';

const ARABIC = '[\\u0621-\\u065F\\u066E-\\u06D3\\u06D5\\uFB50-\\uFDFF\\uFE70-\\uFEFC]';
const WRITTEN_WORD = new RegExp(
  [
    `${ARABIC}(?:[${SILENT}]*${ARABIC})*`,
    '[0-9\\u0660-\\u0669\\u06F0-\\u06F9]+',
    '[A-Za-z\\u00C0-\\u04FF]+',
  ].join('|'),
  'g',
);
const MIN_JOINED_PART = 3;

/** The words of a text, each with its place in the text and the meanings of its phrase. */
function readText(text) {
  const words = [...text.matchAll(WRITTEN_WORD)].flatMap(({ 0: written, index: start }) =>
    wordsOf(normalise(written)).map((word) => ({
      word,
      forms: filedFormsOf(word, stemOf(word)),
      start,
      end: start + written.length,
    })),
  );
  const meanings = phrasesOf(words.map(({ word }) => word)).flatMap((phrase) =>
    phrase.words.map(() => phrase.meanings),
  );
  return words.map((word, position) => ({ ...word, meanings: meanings[position] }));
}

/** The range of `part` in a word. Arabic letters join, so an Arabic word is marked whole. */
function rangeIn({ word, start, end }, part) {
  const at = word.indexOf(part);
  const isPart = at >= 0 && stemOf(word) !== stemOf(part);
  return isPart && !isArabic(word) && word.length === end - start
    ? [start + at, start + at + part.length]
    : [start, end];
}

/** The ranges of the words that answer a typed word most closely. */
function rangesFor(typed, meanings, words) {
  const forms = formsOf(typed, stemOf(typed));
  const beginnings = beginningsOf(typed);
  const { spellingOf } = typoMatcher(typed, { isLast: true, isAlone: false });
  const isLetters = !isDigits(typed);
  const tests = [
    (word) => word.forms.some((form) => forms.includes(form)),
    (word) => word.meanings.some(({ term }) => term && meanings.some((one) => one.term === term)),
    (word) => word.forms.some((form) => beginnings.some((start) => form.startsWith(start))),
    ({ word }) => word.includes(typed),
    (word) => isLetters && meanings.length === 0 && word.forms.some((form) => spellingOf(form)),
    ({ word }) => isLetters && word.length >= MIN_JOINED_PART && typed.includes(word),
  ];
  const test = tests.find((passes) => words.some(passes));
  return test ? words.filter(test).map((word) => rangeIn(word, typed)) : [];
}

/** Sorts ranges, and joins those with nothing but a space or a separator between them. */
function merged(ranges, text) {
  const result = [];
  for (const [start, end] of ranges.sort((a, b) => a[0] - b[0])) {
    const last = result[result.length - 1];
    if (last && /^[ \-./']?$/.test(text.slice(last[1], start))) last[1] = Math.max(last[1], end);
    else result.push([start, end]);
  }
  return result;
}

/**
 * The parts of a name or code that a query matches, for highlighting.
 * @returns {[number, number][]} Rising `[start, end]` ranges that never split an Arabic word.
 */
export function matchRanges(text, query) {
  const words = readText(text);
  const asTyped = cutToLimit(query);
  for (const reading of [asTyped, ...otherLayoutReadings(asTyped)]) {
    const ranges = phrasesOf(wordsOf(normalise(reading))).flatMap((phrase) =>
      phrase.words.flatMap((typed) => rangesFor(typed, phrase.meanings, words)),
    );
    if (ranges.length > 0) return merged(ranges, text);
  }
  return [];
}
