import { once } from '../../../utils/remember.js';
import { blankSet, putAll } from '../bitSet.js';

const AFTER_ARTICLE = /(?:^|[^ء-ي])(?:[وب]?ال|و?لل|و)$/;
const LONGEST_ARTICLE = 4;
const [LAM, WAW] = [0x644, 0x648];
const NONE = [];

const isDigit = (code) => code >= 0x30 && code <= 0x39;

const isLetter = (code) =>
  code < 0xc0 ? code >= 0x61 && code <= 0x7a : code < 0x600 || (code >= 0x621 && code <= 0x6d3);

/** Whether a character is in one word with its neighbour. */
const joins = (code, neighbour) => (isDigit(neighbour) ? isDigit(code) : isLetter(code));

/** Whether ال or a particle stands before a position. Its last letter rules out most at once. */
function followsArticle(text, at) {
  const before = text.charCodeAt(at - 1);
  if (before !== LAM && before !== WAW) return false;
  return AFTER_ARTICLE.test(text.slice(Math.max(0, at - LONGEST_ARTICLE), at));
}

/** 0 where a text has `part` as whole words, 1 from the beginning of a word, and else 2. */
function fitAt(text, at, part) {
  const first = part.charCodeAt(0);
  const beginsWord =
    !joins(text.charCodeAt(at - 1), first) || (first > 0x7a && followsArticle(text, at));
  if (!beginsWord) return 2;
  return joins(text.charCodeAt(at + part.length), part.charCodeAt(part.length - 1)) ? 1 : 0;
}

/**
 * One long string lets the engine's own indexOf do the scanning. It holds each name once, then the
 * codes. A line's places are filed under the position of its end. The beginnings of names are left
 * to their table, so the copy that is `scanned` lacks each name's first letter.
 */
function join(names, texts) {
  const coded = Array.from(texts.keys()).filter((item) => texts[item][0] !== '');
  const codes = coded.map((item) => texts[item][0]);
  const itemLists = names.itemLists.concat(coded.map((item) => [item]));
  const lines = names.terms.concat(codes);
  let end = 0;
  return {
    text: `\n${lines.join('\n')}\n`,
    scanned: `\n${names.terms
      .map((name) => `\n${name.slice(1)}`)
      .concat(codes)
      .join('\n')}`,
    itemsByEnd: new Map(lines.map((line, i) => [(end += line.length + 1), itemLists[i]])),
  };
}

/** Finds a text inside codes, and inside names after their first letter. */
export function createTextScan(names, texts) {
  const joined = once(() => join(names, texts));

  function positionsOf(part) {
    const { scanned } = joined();
    const positions = [];
    for (let at = scanned.indexOf(part); at >= 0; at = scanned.indexOf(part, at + 1)) {
      positions.push(at);
    }
    return positions;
  }

  /** The places that hold `part`, as a set for each fit. `among` are the only positions to try. */
  function placesHolding(part, among) {
    const positions = among ?? positionsOf(part);
    const { text, itemsByEnd } = joined();
    let sets = NONE;
    for (let i = 0; i < positions.length; i++) {
      const at = positions[i];
      if (among && !text.startsWith(part, at)) continue;
      if (sets === NONE) sets = [null, null, null];
      const items = itemsByEnd.get(text.indexOf('\n', at));
      putAll((sets[fitAt(text, at, part)] ??= blankSet(texts.length)), items);
    }
    return sets;
  }

  return { positionsOf, placesHolding };
}
