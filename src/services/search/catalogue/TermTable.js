import { blankSet, putAll, union } from '../bitSet.js';

const LAST_CHARACTER = '\uFFFF';
const WIDE = 8;
const NOTHING = { whole: null, wholeWords: null, partWord: null };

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
  const end = beginning + LAST_CHARACTER;
  let to = from;
  while (to < sorted.length && sorted[to] < end) to++;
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
    // The few beginnings that many terms share keep their sets, as the upper nodes of a trie would.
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
    const end = beginning + LAST_CHARACTER;
    const first = lowerBound(terms, beginning);
    let position = first;
    if (!(terms[position] < end)) return NOTHING;
    const takeBelow = (bound) => {
      if (!(terms[position] < bound)) return null;
      const set = blankSet(size);
      for (const last = terms.length; position < last && terms[position] < bound; position++) {
        const items = itemLists[position];
        if (items.length === 1) set[items[0] >> 5] |= 1 << items[0];
        else putAll(set, items);
      }
      return set;
    };
    // The space and the punctuation that ends a word sort before the digits.
    const sets = {
      whole: takeBelow(`${beginning} `),
      wholeWords: takeBelow(`${beginning}0`),
      partWord: takeBelow(end),
    };
    if (position - first >= WIDE) this.wideBeginnings.set(beginning, sets);
    return sets;
  }

  startingWith(beginning) {
    const { whole, wholeWords, partWord } = this.splitBeginning(beginning);
    return union(union(whole, wholeWords), partWord);
  }
}
