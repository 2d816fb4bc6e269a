import { unionOf } from '../bitSet.js';
import { codeKeysOf, LONGEST_LETTER_NAME } from '../codes.js';
import { NO_MEANING, phraseOf } from '../glossary/lexicon.js';
import { isDigits } from '../normalise.js';
import { readingOf } from '../read/readWords.js';
import { COST, senseOf } from './senses.js';

const MOST_PARTS = 4;
// The 2 of "lab 2" is more likely part of a name.
const MIN_LONE_DIGITS = 3;

/** The clues of the whole codes that stand anywhere in a query. */
export function codeClues({ codes, mayBeginCode }, { words }) {
  const texts = words.map(({ text }) => text);
  const clues = [];
  for (let start = 0; start < words.length; start++) {
    if (!mayBeginCode(texts[start])) continue;
    for (let end = start + 1; end <= Math.min(words.length, start + MOST_PARTS); end++) {
      const parts = texts.slice(start, end);
      const last = texts[end - 1];
      if (last.length > LONGEST_LETTER_NAME && !isDigits(last)) break;
      if (!parts.some(isDigits) || (parts.length === 1 && last.length < MIN_LONE_DIGITS)) continue;
      const places = unionOf(codeKeysOf(parts), (key) => codes().equalTo(key));
      if (places === null) continue;
      const reading = readingOf(phraseOf(words.slice(start, end), NO_MEANING), start, end);
      clues.push({ reading, sense: senseOf(places, COST.code * parts.length, 'code') });
    }
  }
  return clues;
}
