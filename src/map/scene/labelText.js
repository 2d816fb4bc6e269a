import { protectCodes, startsInArabic } from '../../i18n/bidi.js';
import { LABEL_LINE_HEIGHT, LABEL_SIZE } from '../style/constants.js';

const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_MARK = '\u200E';
// Map renderers set a vowel mark beside its letter, not over it.
const VOWEL_MARKS = /[\u064B-\u065F\u0670]/g;
const WORD_FOR_BUILDING = /^مبن[ىي] | building$/i;
const LINE_LENGTH = 14;
const LINE_COUNTS = [1, 2, 3];
const LETTER_WIDTH_EM = { arabic: 0.45, latin: 0.56 };

/** Splits a name at its spaces into lines of about the same length. */
function wrap(name, lineCount) {
  const evenLength = name.length / lineCount;
  const [first, ...words] = name.split(' ');
  const lines = [first];
  for (const word of words) {
    const line = lines[lines.length - 1];
    const isFull = line.length + (word.length + 1) / 2 > evenLength;
    if (isFull && word.length > 2 && lines.length < lineCount) lines.push(word);
    else lines[lines.length - 1] = `${line} ${word}`;
  }
  return lines;
}

/** The lines of a name, then its code unless the name holds it. */
export function labelLines(name, code, lineCount) {
  const plain = name.replace(VOWEL_MARKS, '').replace(/\s+/g, ' ').trim();
  const usualCount = Math.min(LINE_COUNTS.length, Math.ceil(plain.length / LINE_LENGTH));
  const lines = wrap(plain, lineCount ?? usualCount);
  return code && !plain.includes(code) ? [...lines, code] : lines;
}

/** A building's name without the word for "building", if it is too long for one line. */
export function shortBuildingName(name) {
  return name.length > LINE_LENGTH ? name.replace(WORD_FOR_BUILDING, '') : name;
}

/** The usual lines, then the other ways to break them, for a room that is narrow or low. */
export const lineChoices = (name, code) =>
  [undefined, ...LINE_COUNTS].map((lineCount) => labelLines(name, code, lineCount));

/**
 * Lines as a renderer takes them. Left to itself, it would break a code at its hyphen and give each
 * line the direction of that line's first letter.
 */
export function labelText(lines) {
  const isArabic = startsInArabic(lines.join(' '));
  return lines
    .map((line) => (isArabic ? RIGHT_TO_LEFT_MARK + protectCodes(line) : LEFT_TO_RIGHT_MARK + line))
    .join('\n');
}

const widthEm = (line) => line.length * LETTER_WIDTH_EM[startsInArabic(line) ? 'arabic' : 'latin'];

/** About how wide and high the lines are drawn, in pixels. */
export const labelSize = (lines) => [
  Math.max(...lines.map(widthEm)) * LABEL_SIZE,
  lines.length * LABEL_LINE_HEIGHT * LABEL_SIZE,
];
