import { blankSet, putAll, union } from '../bitSet.js';

const WIDE = 8;
const SPACE = 0x20;
const ZERO = 0x30;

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
export function startingWith(sorted, beginning) {
  const from = lowerBound(sorted, beginning);
  let to = from;
  while (to < sorted.length && sorted[to].startsWith(beginning)) to++;
  return sorted.slice(from, to);
}

/** Sorted terms, each with the items filed under it. Look-ups return bit sets. */
export class TermTable {
  /** @param {Map<string, number[]>} itemsByTerm @param {number} size Items are below this. */
  constructor(itemsByTerm, size) {
    this.size = size;
    this.itemsByTerm = itemsByTerm;
    this.terms = Array.from(itemsByTerm.keys()).sort();
    this.itemLists = this.terms.map(itemsByTerm.get, itemsByTerm);
    // The few beginnings that many items share keep their sets, as the upper nodes of a trie would.
    this.wideBeginnings = new Map();
  }

  equalTo(term) {
    const items = this.itemsByTerm.get(term);
    return items === undefined ? null : putAll(blankSet(this.size), items);
  }

  /**
   * The items of the terms that start with `beginning`, by how it stands there: as the `whole` term,
   * as its first `wholeWords`, or ending in a `partWord`.
   */
  splitBeginning(beginning) {
    const known = this.wideBeginnings.get(beginning);
    if (known !== undefined) return known;
    const { terms, itemLists, size } = this;
    const sets = { whole: null, wholeWords: null, partWord: null };
    let count = 0;
    for (let at = lowerBound(terms, beginning); terms[at]?.startsWith(beginning); at++) {
      const next = terms[at].charCodeAt(beginning.length);
      // The space and the punctuation that ends a word sort before the digits.
      const how = next >= ZERO ? 'partWord' : next >= SPACE ? 'wholeWords' : 'whole';
      putAll((sets[how] ??= blankSet(size)), itemLists[at]);
      count += itemLists[at].length;
    }
    if (count >= WIDE) this.wideBeginnings.set(beginning, sets);
    return sets;
  }

  startingWith(beginning) {
    const { whole, wholeWords, partWord } = this.splitBeginning(beginning);
    return union(union(whole, wholeWords), partWord);
  }
}
