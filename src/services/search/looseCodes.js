import { intersection, unionOf } from './bitSet.js';
import { placesOfKindsIn } from './clues.js';
import { codeKeysOf } from './codes.js';
import { meaningOf } from './lexicon.js';
import { isDigits } from './normalise.js';

// Codes that the first tier does not find: unfinished, or typed beside other words.

const MIN_LONE_DIGITS = 3;

/** A code that is still being typed, with other separators than its own: b20 for B-204. */
export const listBegunCodes = ({ index }, { words }, shortlist) =>
  words.some(isDigits) &&
  codeKeysOf(words).some((key) => shortlist.add(index.codes.startingWith(key)));

// The fillers s and د are also letters of codes.
const onlyIntroduces = (phrase) =>
  phrase.words[0].length > 1 &&
  ['kind', 'filler', 'building'].some((role) => meaningOf(phrase, role));

/** The places whose code is all that the phrases say, besides words such as "room" or "lab". */
export function placesCodedIn({ codes }, phrases) {
  const words = phrases.filter((phrase) => !onlyIntroduces(phrase)).flatMap((one) => one.words);
  // The 2 of "lab 2" is more likely part of a name.
  const isCode = words.some(isDigits) && (words.length > 1 || words[0].length >= MIN_LONE_DIGITS);
  return isCode ? unionOf(codeKeysOf(words), (key) => codes.equalTo(key)) : null;
}

/** "Lab 2-101" is that room, ahead of labs that merely have a 2 and a 101. */
export function listIntroducedCodes({ index }, { words, phrases }, shortlist) {
  const coded = words.some(isDigits) ? placesCodedIn(index, phrases) : null;
  return coded !== null && shortlist.add(intersection(coded, placesOfKindsIn(index, phrases)));
}
