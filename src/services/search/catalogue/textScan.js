import { blankSet, putAll } from '../bitSet.js';
import { remember } from '../remember.js';

const LETTER = /[a-z\u00C0-\u05FF\u0621-\u06D3]/;
const ARABIC = /[ء-ي]/;
const OTHER = /[^ء-ي ]/;
const DIGIT = /\d/;
const AFTER_ARTICLE = /(?:^|[^ء-ي])(?:[وب]?ال|و?لل|و)$/;
const COMMON = 8;
const MOST_KEPT = 2000;
const LONGEST_ARTICLE = 4;
const LINE_END = 0x0a;
const NONE = [];

/**
 * One long string lets the engine's own indexOf do the scanning. It holds each name of one script
 * once, then the codes. A line's places are filed under the position of its end.
 */
function join(names, texts, script) {
  const lines = [''];
  const itemsByEnd = new Map();
  let end = 0;
  const addLine = (line, items) => {
    if (!script.test(line)) return;
    lines.push(line);
    itemsByEnd.set((end += line.length + 1), items);
  };
  names.itemsByTerm.forEach((items, name) => addLine(name, items));
  const endOfNames = end;
  texts.forEach((own, item) => addLine(own[0], [item]));
  const text = `${lines.join('\n')}\n`;

  function scanFor(part) {
    const positions = [];
    for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) {
      if (at > endOfNames || text.charCodeAt(at - 1) !== LINE_END) positions.push(at);
    }
    return positions;
  }

  // Several words can stand only where the first does, and most first words only open names.
  const positionsOfWord = remember(MOST_KEPT, scanFor);
  function positionsOf(part) {
    const space = part.indexOf(' ');
    if (space < 0) return scanFor(part);
    return positionsOfWord(part.slice(0, space + 1)).filter((at) => text.startsWith(part, at));
  }

  return { text, itemsByEnd, positionsOf };
}

/** Whether two neighbouring characters are in one word. */
const joins = (one, other) =>
  one !== ' ' && one !== '\n' && (DIGIT.test(other) ? DIGIT : LETTER).test(one);

/** 0 where a text has `part` as whole words, 1 from the beginning of a word, and else 2. */
function fitAt(text, at, part) {
  const beginsWord =
    !joins(text[at - 1], part[0]) ||
    (part[0] > 'z' && AFTER_ARTICLE.test(text.slice(Math.max(0, at - LONGEST_ARTICLE), at)));
  if (!beginsWord) return 2;
  return joins(text[at + part.length], part[part.length - 1]) ? 1 : 0;
}

/**
 * Makes `placesHolding(part)`: the places whose code holds `part`, or a name after its first letter,
 * as a set for each fit. The beginnings of names are left to their table.
 */
export function createTextScan(names, texts) {
  const joined = remember(Infinity, (script) => join(names, texts, script));
  // The few parts that many names share keep their sets.
  const common = new Map();

  return (part) => {
    const known = common.get(part);
    if (known !== undefined) return known;
    const { text, itemsByEnd, positionsOf } = joined(ARABIC.test(part) ? ARABIC : OTHER);
    const positions = positionsOf(part);
    if (positions.length === 0) return NONE;
    const sets = [null, null, null];
    positions.forEach((at) => {
      const items = itemsByEnd.get(text.indexOf('\n', at));
      putAll((sets[fitAt(text, at, part)] ??= blankSet(texts.length)), items);
    });
    if (positions.length >= COMMON && common.size < MOST_KEPT) common.set(part, sets);
    return sets;
  };
}
