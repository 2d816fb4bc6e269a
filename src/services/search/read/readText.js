import { remember } from '../../../utils/remember.js';
import { codeKeysOf } from '../codes.js';
import { isDigits } from '../normalise.js';
import { mayRunOn } from './clauses.js';
import { stretchOf } from './stretches.js';

const STRETCHES_REMEMBERED = 3000;
const NONE = [];

/**
 * @typedef Code What a query is if it is taken for a code.
 * @property {string[]} parts
 * @property {string[]} keys The keys of the codes that it may spell.
 * @property {Array} begun For each of those, the places whose code it begins: b20 for B-204.
 *
 * @typedef Query
 * @property {string} text As it was typed.
 * @property {string} typed Normalised.
 * @property {?Stretch} opening All before the last word.
 * @property {Stretch} ending The last word, or the whole query if it cannot be cut there.
 * @property {boolean} hasDigits
 * @property {?Code} code
 * @property {Word[]} words Those of both stretches.
 * @property {number[]} clauseStarts Likewise.
 * @property {Reading[]} readings Its words, cut into phrases.
 * @property {number} required A bit for each word that wants an answer.
 * @property {string[]} keys The keys of those words.
 * @property {?Word} halfWord The last word, if it can only be the beginning of one.
 * @property {boolean} endsApart Whether the ending is one word that leaves the opening as it is.
 * @property {?Reading[]} completions What its last word may become, once that is asked.
 */

function codeOf(catalogue, opening, ending, hasDigits) {
  if (hasDigits && !catalogue.mayBeginCode((opening ?? ending).plainWords[0])) return null;
  const parts = opening ? opening.plainWords.concat(ending.plainWords) : ending.plainWords;
  if (parts.length === 0) return null;
  const keys = codeKeysOf(parts);
  const begun = hasDigits ? keys.map((key) => catalogue.codes().startingWith(key)) : NONE;
  return { parts, keys, begun };
}

/** Makes `readText(text)`, which gives a Query as letters alone, with no words read yet. */
export function createTextReader(catalogue) {
  const lastWordFor = remember(STRETCHES_REMEMBERED, (text) => stretchOf(catalogue, text));
  const openingFor = remember(STRETCHES_REMEMBERED, (text) => {
    const opening = stretchOf(catalogue, text);
    return mayRunOn(opening) ? null : opening;
  });

  return (text) => {
    const trimmed = text.trim();
    const cut = trimmed.lastIndexOf(' ');
    let opening = cut < 0 ? null : openingFor(trimmed.slice(0, cut));
    let ending = lastWordFor(trimmed.slice(cut + 1));
    if (cut >= 0 && (opening === null || ending.typed === '')) {
      opening = null;
      ending = stretchOf(catalogue, trimmed);
    }
    let { typed, hasDigits, mayBeLetterCode } = ending;
    if (opening) {
      typed = `${opening.typed} ${typed}`;
      hasDigits ||= opening.hasDigits;
      mayBeLetterCode &&= opening.mayBeLetterCode;
    }
    return {
      text,
      typed,
      opening,
      ending,
      hasDigits,
      code: hasDigits || mayBeLetterCode ? codeOf(catalogue, opening, ending, hasDigits) : null,
      words: NONE,
      clauseStarts: NONE,
      readings: NONE,
      required: 0,
      keys: NONE,
      halfWord: null,
      endsApart: false,
      completions: null,
    };
  };
}

/** M-B15 is a code or nothing: its parts are no words, and B15 is another room. An o may be a mistyped zero. */
const isSpelledOut = ({ parts }) =>
  parts.length > 2 &&
  !parts.includes('o') &&
  parts.every((part, i) => part.length === 1 || (i === parts.length - 1 && isDigits(part)));

const isOnlyACode = (code) =>
  code !== null && code.parts.length > 1 && (code.begun.some(Boolean) || isSpelledOut(code));

/**
 * One letter, or the beginning of a code, has no words to read. So a first keystroke needs neither
 * the glossary nor an index of words.
 */
export const isWordless = ({ typed, hasDigits, code }) =>
  hasDigits ? isOnlyACode(code) : typed.length < 2;
