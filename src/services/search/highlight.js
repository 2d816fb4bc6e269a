import { mayBeCutShort } from './clues.js';
import { codeKey, codeKeysOf } from './codes.js';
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
// Fewer letters than this turn up by chance inside words, and on the other keyboard layout.
const MIN_TELLING_LETTERS = 3;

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
  // The 2 of E2.101 is no "second".
  const isInCode = ({ word, start, end }) =>
    isDigits(word) && /[A-Za-z.\-/]/.test(text.charAt(start - 1) + text.charAt(end));
  return words.map((word, i) => ({ ...word, meanings: isInCode(word) ? [] : meanings[i] }));
}

/** The range of `part` in a word. Arabic letters join, so an Arabic word is marked whole. */
function rangeIn({ word, start, end }, part) {
  const at = word.indexOf(part);
  const isPart = at >= 0 && stemOf(word) !== stemOf(part);
  return isPart && !isArabic(word) && word.length === end - start
    ? [start + at, start + at + part.length]
    : [start, end];
}

/** The words of a query, each with what the search would make of it. */
function readQuery(query) {
  const words = wordsOf(normalise(query));
  const phrases = phrasesOf(words);
  // The A of E2.101A ends a code, and begins no word.
  const endsCode = words.length > 1 && isDigits(words[words.length - 2]);
  return phrases.flatMap((phrase, position) => {
    const isLast = position === phrases.length - 1;
    return phrase.words.map((word) => ({
      word,
      meanings: phrase.meanings,
      mayBegin: mayBeCutShort({ ...phrase, isLast }) && !(isLast && endsCode && word.length === 1),
      mayBeInside: word.length >= (words.length === 1 ? 2 : MIN_TELLING_LETTERS),
    }));
  });
}

/** The ranges of the words that answer a typed word most closely. */
function rangesFor({ word: typed, meanings, mayBegin, mayBeInside }, words) {
  const forms = formsOf(typed, stemOf(typed));
  const beginnings = mayBegin ? beginningsOf(typed) : [];
  const { spellingOf } = typoMatcher(typed, { isLast: true, isAlone: false });
  const mayBeMistyped = !isDigits(typed) && meanings.length === 0;
  const tests = [
    (word) => word.forms.some((form) => forms.includes(form)),
    (word) => word.meanings.some(({ term }) => term && meanings.some((one) => one.term === term)),
    (word) => word.forms.some((form) => beginnings.some((start) => form.startsWith(start))),
    ({ word }) => mayBegin && mayBeInside && word.includes(typed),
    (word) => mayBeMistyped && word.forms.some((form) => spellingOf(form)),
    ({ word }) => mayBeMistyped && word.length >= MIN_TELLING_LETTERS && typed.includes(word),
  ];
  const test = tests.find((passes) => words.some(passes));
  return test ? words.filter(test).map((word) => rangeIn(word, typed)) : [];
}

const isTelling = ({ word, meanings }) =>
  word.length >= MIN_TELLING_LETTERS || meanings.some(({ role }) => role === 'kind');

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
  const typed = readQuery(asTyped);
  const typedWords = typed.map(({ word }) => word);
  if (typedWords.some(isDigits) && codeKeysOf(typedWords).includes(codeKey(text))) {
    return [[words[0].start, words[words.length - 1].end]];
  }
  const retyped = otherLayoutReadings(asTyped).map((keys) => readQuery(keys).filter(isTelling));
  for (const reading of [typed, ...retyped]) {
    const ranges = reading.flatMap((word) => rangesFor(word, words));
    if (ranges.length > 0) return merged(ranges, text);
  }
  return [];
}
