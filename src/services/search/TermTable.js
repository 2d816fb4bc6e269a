import { blankSet } from './bitSet.js';

export const LAST_CHARACTER = '\uFFFF';
export const TERM_END = '\n';

/** Files `item` under `term`. Items must come in rising order. */
export function file(itemsByTerm, term, item) {
  const items = itemsByTerm.get(term);
  if (items === undefined) itemsByTerm.set(term, [item]);
  else if (items[items.length - 1] !== item) items.push(item);
}

/** The items filed under `term` so far, as a list that more can be added to. */
export function listFor(itemsByTerm, term) {
  let items = itemsByTerm.get(term);
  if (items === undefined) itemsByTerm.set(term, (items = []));
  return items;
}

/** The first position in a sorted list whose value is not below `value`. */
function lowerBound(sorted, value) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Sorted terms, each with the items filed under it. Look-ups return bit sets. */
export class TermTable {
  /** @param {Map<string, number[]>} itemsByTerm @param {number} size Items are below this. */
  constructor(itemsByTerm, size) {
    this.size = size;
    this.terms = Array.from(itemsByTerm.keys()).sort();
    this.itemLists = this.terms.map(itemsByTerm.get, itemsByTerm);
    this.joined = null;
  }

  /** Drops the spare room of lists that grew long, which is half of their memory. */
  compact() {
    this.itemLists = this.itemLists.map((items) => items.slice());
  }

  positionOf(term) {
    return lowerBound(this.terms, term);
  }

  has(term) {
    return this.terms[this.positionOf(term)] === term;
  }

  hasBeginning(beginning) {
    return this.terms[this.positionOf(beginning)]?.startsWith(beginning) === true;
  }

  /** The terms from `first` up to, but without, `last`. */
  termsBetween(first, last) {
    return this.terms.slice(this.positionOf(first), this.positionOf(last));
  }

  termsStartingWith(beginning) {
    return this.termsBetween(beginning, beginning + LAST_CHARACTER);
  }

  equalTo(term) {
    const position = this.positionOf(term);
    return this.terms[position] === term ? this.collect(position, position + 1, null) : null;
  }

  /** The items of the terms from `first` up to, but without, `last`. */
  between(first, last) {
    const from = this.positionOf(first);
    return this.terms[from] < last ? this.collect(from, this.positionOf(last), null) : null;
  }

  startingWith(beginning) {
    return this.between(beginning, beginning + LAST_CHARACTER);
  }

  /** The items of the terms that hold `part`. End it with TERM_END to ask for an ending. */
  containing(part) {
    const { text, ends } = (this.joined ??= this.join());
    let set = null;
    for (let at = text.indexOf(part); at >= 0;) {
      const position = lowerBound(ends, at + 1);
      set = this.collect(position, position + 1, set);
      at = text.indexOf(part, ends[position]);
    }
    return set;
  }

  // One long string lets the engine's own indexOf do the scanning.
  join() {
    const ends = new Int32Array(this.terms.length);
    let length = 0;
    this.terms.forEach((term, position) => {
      length += term.length + 1;
      ends[position] = length;
    });
    return { text: this.terms.join(TERM_END) + TERM_END, ends };
  }

  collect(from, to, into) {
    const set = into ?? blankSet(this.size);
    for (let position = from; position < to; position++) {
      const items = this.itemLists[position];
      for (let i = 0, count = items.length; i < count; i++) {
        const item = items[i];
        set[item >> 5] |= 1 << item;
      }
    }
    return set;
  }
}
