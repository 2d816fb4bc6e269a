import { tokensOf } from './catalogue/WordIndex.js';
import { phrasesIn } from './glossary/phrases.js';
import { isArabic, plainLetters, SILENT } from './normalise.js';
import { remember } from './remember.js';

const TEXTS_REMEMBERED = 4000;
const ARABIC_LETTER = /[\u0621-\u064A\u066E-\u06D3]/;
const LATIN_LETTER = /[a-z]/;
const SEPARATOR = /^[ \-./']?$/;
const DIRECTION_MARK = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/;
const HAS_SILENT_MARKS = new RegExp(`[${SILENT}]`);
const NONE = [];

/** A text's normalised letters, and where each is written; `places` is null if they line up. */
const plainFormOf = remember(TEXTS_REMEMBERED, (text) => {
  const plain = plainLetters(text);
  if (plain.length === text.length && !HAS_SILENT_MARKS.test(text))
    return { plain, places: null, words: null };
  const form = { plain: '', places: [], words: null };
  let place = null;
  for (let at = 0; at < text.length; at++) {
    const letters = plainLetters(text[at]);
    // A mark goes with the letter before it if that is of its script, and else with the next.
    const isOnLast =
      letters === '' && isArabic(text[at]) === ARABIC_LETTER.test(form.plain.slice(-1));
    const goesOn = place !== null && (isOnLast || form.places[form.places.length - 1] !== place);
    if (DIRECTION_MARK.test(text[at])) place = null;
    else if (goesOn) place.end = at + 1;
    else place = { start: at, end: at + 1 };
    for (let i = 0; i < letters.length; i++) form.places.push(place);
    form.plain += letters;
  }
  return form;
});

/** The words of a normalised text, each with its position and the keys that find it. */
function wordsOfText(plain) {
  let end = 0;
  return phrasesIn(plain)
    .flatMap((phrase) => tokensOf(phrase))
    .map(({ word: { text }, forms, keys }) => {
      const start = plain.indexOf(text, end);
      end = start + text.length;
      return { text, forms, keys, start };
    });
}

/** Where a text holds the typed stretch, at the start of a word if it can. */
function stretchIn(plain, { stretch, tier }) {
  const first = plain.indexOf(stretch);
  let start = first;
  while (start > 0 && LATIN_LETTER.test(plain[start - 1]))
    start = plain.indexOf(stretch, start + 1);
  if (start < 0 && tier === 'substring') start = first;
  if (start < 0) return NONE;
  // Arabic letters join, so an Arabic word is marked whole.
  let end = start + stretch.length;
  const joinsAt = (at) =>
    plain[at] > 'z' &&
    plain[at - 1] > 'z' &&
    ARABIC_LETTER.test(plain[at]) &&
    ARABIC_LETTER.test(plain[at - 1]);
  while (joinsAt(start)) start--;
  while (joinsAt(end)) end++;
  return [[start, end]];
}

/** The keys and beginnings of a match's senses, gathered once for all of its rows. */
const soughtIn = remember(20, ({ senses }) => ({
  keys: new Set(senses.flatMap(({ keys }) => keys)),
  beginnings: senses.flatMap(({ beginnings }) => beginnings),
}));

/** Where a text has the words that answered the query, with neighbours joined. */
function wordsIn(form, match) {
  const { keys, beginnings } = soughtIn(match);
  const ranges = [];
  for (const { text, forms, keys: own, start } of (form.words ??= wordsOfText(form.plain))) {
    let length = own.some(keys.has, keys) ? text.length : 0;
    for (let i = 0; length === 0 && i < beginnings.length; i++) {
      if (!forms.some((one) => one.startsWith(beginnings[i]))) continue;
      length = isArabic(text) ? text.length : Math.min(text.length, beginnings[i].length);
    }
    if (length === 0) continue;
    const last = ranges[ranges.length - 1];
    if (last && SEPARATOR.test(form.plain.slice(last[1], start))) last[1] = start + length;
    else ranges.push([start, start + length]);
  }
  return ranges;
}

const asWritten = (ranges, { places }) =>
  places === null
    ? ranges
    : ranges.map(([start, end]) => [places[start].start, places[end - 1].end]);

/**
 * The parts of a result's name that its match accounts for.
 * @returns {[number, number][]} Rising `[start, end]` ranges that never split an Arabic word.
 */
export function nameRanges(name, match) {
  const form = plainFormOf(name);
  const ranges = match.stretch === undefined ? NONE : stretchIn(form.plain, match);
  return asWritten(
    ranges.length > 0 || match.senses.length === 0 ? ranges : wordsIn(form, match),
    form,
  );
}

/** Likewise for its code. */
export function codeRanges(code, match) {
  if (match.namesCode) return [[0, code.length]];
  if (match.tier !== 'substring') return NONE;
  const form = plainFormOf(code);
  return asWritten(stretchIn(form.plain, match), form);
}
