/** The first position from `low` whose text is not below `value`. */
function lowerBound(texts, value, low, high) {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (texts[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

const pairOf = (text) => (text.charCodeAt(0) << 16) | text.charCodeAt(1);

const NOWHERE = { from: 0, to: 0 };
// So few are quicker to read through than to halve.
const FEW = 4;

/** Texts in order, among which those with one beginning stand together. */
export class SortedTexts {
  constructor(texts) {
    this.texts = texts.sort();
    this.everywhere = { from: 0, to: texts.length };
    // Comparing Arabic strings is slow, so a table takes the first two letters.
    this.byPair = new Map();
    for (let at = 0, range, last; at < texts.length; at++) {
      const pair = pairOf(texts[at]);
      if (pair !== last) this.byPair.set((last = pair), (range = { from: at, to: at }));
      range.to++;
    }
  }

  rangeOfFirstLetters(text) {
    return text.length < 2 ? this.everywhere : (this.byPair.get(pairOf(text)) ?? NOWHERE);
  }

  /** Where the texts that start with `beginning` stand, as `{ from, to }`, `within` a wider range. */
  rangeOf(beginning, within = this.rangeOfFirstLetters(beginning)) {
    const { texts } = this;
    const end = within.to;
    let { from } = within;
    if (end - from > FEW) from = lowerBound(texts, beginning, from, end);
    else while (from < end && !texts[from].startsWith(beginning)) from++;
    let to = from;
    while (to < end && texts[to].startsWith(beginning)) to++;
    return { from, to };
  }
}
