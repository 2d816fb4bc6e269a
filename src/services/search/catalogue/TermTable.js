import { blankSet, putAll } from '../bitSet.js';

const LAST_CHARACTER = '\uFFFF';

/** Adds `item` to the list that a map holds under `key`. */
export function addTo(lists, key, item) {
  const items = lists.get(key);
  if (items === undefined) lists.set(key, [item]);
  else items.push(item);
}

/** The first position in a sorted list whose value is not below `value`. */
export function lowerBound(sorted, value) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The texts of a sorted list that start with `beginning`. */
export const startingWith = (sorted, beginning) =>
  sorted.slice(lowerBound(sorted, beginning), lowerBound(sorted, beginning + LAST_CHARACTER));

/** Sorted terms, each with the items filed under it. Look-ups return bit sets. */
export class TermTable {
  /** @param {Map<string, number[]>} itemsByTerm @param {number} size Items are below this. */
  constructor(itemsByTerm, size) {
    this.size = size;
    this.itemsByTerm = itemsByTerm;
    this.terms = Array.from(itemsByTerm.keys()).sort();
    this.itemLists = this.terms.map(itemsByTerm.get, itemsByTerm);
  }

  equalTo(term) {
    const items = this.itemsByTerm.get(term);
    return items === undefined ? null : putAll(blankSet(this.size), items);
  }

  /** The items of the terms from `first` up to, but without, `last`. */
  between(first, last) {
    const { terms, itemLists } = this;
    const from = lowerBound(terms, first);
    if (!(terms[from] < last)) return null;
    const set = blankSet(this.size);
    const to = lowerBound(terms, last);
    for (let position = from; position < to; position++) putAll(set, itemLists[position]);
    return set;
  }

  startingWith(beginning) {
    return this.between(beginning, beginning + LAST_CHARACTER);
  }
}
