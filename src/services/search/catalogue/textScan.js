import { blankSet } from '../bitSet.js';
import { remember } from '../remember.js';
import { lowerBound } from './TermTable.js';

const LETTER = /[a-z\u00C0-\u05FF\u0621-\u06D3]/;
const ARABIC = /[ء-ي]/;
const OTHER = /[^ء-ي ]/;
const DIGIT = /\d/;
const AFTER_ARTICLE = /(?:^|[^ء-ي])(?:[وب]?ال|و?لل|و)$/;
const COMMON = 8;
const MOST_KEPT = 2000;
const LONGEST_ARTICLE = 4;

/** Whether two neighbouring characters are in one word. */
const joins = (one, other) =>
  one !== ' ' && one !== '\n' && (DIGIT.test(other) ? DIGIT : LETTER).test(one);

// One long string lets the engine's own indexOf do the scanning. It holds the texts of one script.
function join(texts, script) {
  const lines = texts.map((own) => own.filter((text) => script.test(text)).join('\n'));
  const ends = new Int32Array(lines.length);
  let length = 1;
  lines.forEach((line, item) => (ends[item] = length += line.length + 1));
  return { text: `\n${lines.join('\n')}\n`, ends };
}

/**
 * Makes `placesHolding(part)`: the places whose code or names hold `part`, as three sets: as whole
 * words, from the beginning of a word, and anywhere.
 */
export function createTextScan(texts) {
  const joined = remember(Infinity, (script) => join(texts, script));
  // The few parts that many names share keep their sets.
  const common = new Map();

  return (part) => {
    const known = common.get(part);
    if (known !== undefined) return known;
    const { text, ends } = joined(ARABIC.test(part) ? ARABIC : OTHER);
    const first = part[0];
    const last = part[part.length - 1];
    const sets = [null, null, null];
    let hits = 0;
    for (let item = 0, at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1), hits++) {
      if (at >= ends[item]) item = at < ends[item + 1] ? item + 1 : lowerBound(ends, at + 1);
      const beginsWord =
        !joins(text[at - 1], first) ||
        (first > 'z' && AFTER_ARTICLE.test(text.slice(Math.max(0, at - LONGEST_ARTICLE), at)));
      const fit = !beginsWord ? 2 : joins(text[at + part.length], last) ? 1 : 0;
      (sets[fit] ??= blankSet(texts.length))[item >> 5] |= 1 << item;
    }
    if (hits >= COMMON && common.size < MOST_KEPT) common.set(part, sets);
    return sets;
  };
}
