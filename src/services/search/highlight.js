import { remember } from '../../utils/remember.js';
import { tokensOf } from './catalogue/WordIndex.js';
import { phrasesIn } from './glossary/phrases.js';
import { isArabic, plainLetters, SILENT } from './normalise.js';
import { lettersCovered } from './rank/nameFit.js';

const TEXTS_REMEMBERED = 20_000;
const SEPARATOR = /^[ \-./']?$/;
const DIRECTION_MARK = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/;
const HAS_SILENT_MARKS = new RegExp(`[${SILENT}]`);
const [FIRST_ARABIC, LAST_ARABIC] = [0x621, 0x6d3];
const NONE = [];

function isArabicAt(text, at) {
  const code = text.charCodeAt(at);
  return code >= FIRST_ARABIC && code <= LAST_ARABIC;
}

/** The position after the Arabic word that has a letter `at`, or after any other letter there. */
function endOfWordAt(text, at) {
  let end = at;
  let code = text.charCodeAt(end);
  while (code >= FIRST_ARABIC && code <= LAST_ARABIC) code = text.charCodeAt(++end);
  return end > at ? end : at + 1;
}

/** A text's normalised letters, and where each is written; `places` is null if they line up. */
const plainFormOf = remember(TEXTS_REMEMBERED, (text) => {
  const plain = plainLetters(text);
  if (plain.length === text.length && !HAS_SILENT_MARKS.test(text)) {
    return { plain, places: null, words: null };
  }
  const form = { plain: '', places: [], words: null };
  let place = null;
  for (let at = 0; at < text.length; at++) {
    const letters = plainLetters(text[at]);
    // A mark goes with the letter before it if that is of its script, and else with the next.
    const isOnLast =
      letters === '' && isArabic(text[at]) === isArabicAt(form.plain, form.plain.length - 1);
    const goesOn = place !== null && (isOnLast || form.places[form.places.length - 1] !== place);
    if (DIRECTION_MARK.test(text[at])) place = null;
    else if (goesOn) place.end = at + 1;
    else place = { start: at, end: at + 1 };
    for (let i = 0; i < letters.length; i++) form.places.push(place);
    form.plain += letters;
  }
  return form;
});

const sharedTokensOf = remember(TEXTS_REMEMBERED, tokensOf);

/** The words of a normalised text, each with its position and the keys that find it. */
function wordsOfText(plain) {
  const words = [];
  let end = 0;
  phrasesIn(plain).forEach((phrase) =>
    sharedTokensOf(phrase).forEach(({ word: { text }, forms, keys }) => {
      const start = plain.indexOf(text, end);
      end = start + text.length;
      words.push({ text, forms, keys, start });
    }),
  );
  return words;
}

/** Where a text holds the typed stretch, at the start of a word if it can. */
function stretchIn(plain, { stretch, tier }) {
  const first = plain.startsWith(stretch) ? 0 : plain.indexOf(stretch);
  if (first < 0) return NONE;
  let start = first;
  while (start > 0 && plain[start - 1] >= 'a' && plain[start - 1] <= 'z') {
    start = plain.indexOf(stretch, start + 1);
  }
  if (start < 0 && tier !== 'substring') return NONE;
  if (start < 0) start = first;
  // Arabic letters join, so an Arabic word is marked whole.
  const range = [start, endOfWordAt(plain, start + stretch.length - 1)];
  if (start > 0 && isArabicAt(plain, start)) while (isArabicAt(plain, range[0] - 1)) range[0]--;
  return [range];
}

/** Where a text has the words that answered the query, with neighbours joined. */
function wordsIn(form, match) {
  const words = (form.words ??= wordsOfText(form.plain));
  const ranges = [];
  for (let i = 0, last; i < words.length; i++) {
    const letters = lettersCovered(match, words[i]);
    if (letters === 0) continue;
    const { text, start } = words[i];
    const end = start + (isArabic(text) ? text.length : Math.min(letters, text.length));
    if (last && SEPARATOR.test(form.plain.slice(last[1], start))) last[1] = end;
    else ranges.push((last = [start, end]));
  }
  return ranges;
}

const asWritten = (ranges, places) =>
  ranges.map(([start, end]) => [places[start].start, places[end - 1].end]);

/**
 * The parts of a result's name that its match accounts for.
 * @returns {[number, number][]} Rising `[start, end]` ranges that never split an Arabic word.
 */
export function nameRanges(name, match) {
  const form = plainFormOf(name);
  let ranges = match.stretch === undefined ? NONE : stretchIn(form.plain, match);
  if (ranges === NONE && match.keys.length + match.beginnings.length > 0) {
    ranges = wordsIn(form, match);
  }
  return form.places ? asWritten(ranges, form.places) : ranges;
}

/** Likewise for its code. */
export function codeRanges(code, match) {
  if (match.namesCode) return [[0, code.length]];
  if (match.tier !== 'substring' || match.stretch.length > code.length) return NONE;
  const { plain, places } = plainFormOf(code);
  const ranges = stretchIn(plain, match);
  return places ? asWritten(ranges, places) : ranges;
}
