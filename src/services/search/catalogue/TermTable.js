import { blankSet, putAll, union } from '../bitSet.js';
import { SortedTexts } from './SortedTexts.js';

const WIDE = 8;
const SPACE = 0x20;
const ZERO = 0x30;

/** Adds `item` to the list that a map holds under `key`. */
export function addTo(lists, key, item) {
  const items = lists.get(key);
  if (items === undefined) lists.set(key, [item]);
  else items.push(item);
}

/** Sorted terms, each with the items filed under it. Look-ups return bit sets. */
export class TermTable {
  /** @param {Map<string, number[]>} itemsByTerm @param {number} size Items are below this. */
  constructor(itemsByTerm, size) {
    this.size = size;
    this.itemsByTerm = itemsByTerm;
    this.sorted = new SortedTexts(Array.from(itemsByTerm.keys()));
    this.terms = this.sorted.texts;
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
  splitBeginning(beginning, within) {
    const known = this.wideBeginnings.get(beginning);
    if (known !== undefined) return known;
    const { terms, itemLists, size } = this;
    const { from, to } = this.sorted.rangeOf(beginning, within);
    let whole = null;
    let wholeWords = null;
    let partWord = null;
    let count = 0;
    for (let at = from; at < to; at++) {
      const next = terms[at].charCodeAt(beginning.length);
      // The space and the punctuation that ends a word sort before the digits.
      if (next >= ZERO) putAll((partWord ??= blankSet(size)), itemLists[at]);
      else if (next >= SPACE) putAll((wholeWords ??= blankSet(size)), itemLists[at]);
      else putAll((whole ??= blankSet(size)), itemLists[at]);
      count += itemLists[at].length;
    }
    const sets = { whole, wholeWords, partWord };
    if (count >= WIDE) this.wideBeginnings.set(beginning, sets);
    return sets;
  }

  startingWith(beginning) {
    const { whole, wholeWords, partWord } = this.splitBeginning(beginning);
    return union(union(whole, wholeWords), partWord);
  }
}
