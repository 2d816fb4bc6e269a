import { remember } from '../../utils/remember.js';

// Sets of small whole numbers, one bit each. An empty set is always null, which keeps the many
// empty cases free, and only `putAll` changes a set that it is given. They are plain arrays, since a
// typed array takes several times as long to make.

const zeros = remember(Infinity, (blocks) => Array.from({ length: blocks }, () => 0));

export const blankSet = (size) => zeros((size + 31) >> 5).slice();

export function putAll(set, items) {
  for (let i = 0, count = items.length; i < count; i++) {
    const item = items[i];
    set[item >> 5] |= 1 << item;
  }
  return set;
}

/** The set of `items`, all of which are below `size`. */
export const setOf = (items, size) => (items.length > 0 ? putAll(blankSet(size), items) : null);

export function union(a, b) {
  if (a === null || a === b) return b;
  if (b === null) return a;
  const either = a.slice();
  for (let block = b.length - 1; block >= 0; block--) if (b[block]) either[block] |= b[block];
  return either;
}

/** It is quicker with the smaller set first. */
export function intersection(a, b) {
  if (a === null || b === null) return null;
  if (a === b) return a;
  const both = a.slice();
  let any = 0;
  for (let block = a.length - 1; block >= 0; block--) if (a[block]) any |= both[block] &= b[block];
  return any === 0 ? null : both;
}

/** The members of `a` that are not in `b`. */
export function difference(a, b) {
  if (a === null || b === null) return a;
  const rest = a.slice();
  let any = 0;
  for (let block = a.length - 1; block >= 0; block--) if (a[block]) any |= rest[block] &= ~b[block];
  return any === 0 ? null : rest;
}

/** The union of the sets that `setFor` gives for each item. */
export function unionOf(items, setFor) {
  let result = null;
  for (let i = 0; i < items.length; i++) result = union(result, setFor(items[i], i));
  return result;
}

/** The intersection of the sets that `setFor` gives for each item. It stops once that is empty. */
export function intersectionOf(items, setFor) {
  let result = items.length > 0 ? setFor(items[0], 0) : null;
  for (let i = 1; i < items.length && result !== null; i++) {
    result = intersection(result, setFor(items[i], i));
  }
  return result;
}

/** The members in rising order, at most `limit` of them. */
export function membersOf(set, limit = Infinity) {
  const members = [];
  const { clz32 } = Math;
  let count = 0;
  for (let block = 0, blocks = set === null ? 0 : set.length; block < blocks; block++) {
    for (let bits = set[block]; bits !== 0; bits &= bits - 1) {
      if (count === limit) return members;
      members[count++] = block * 32 + 31 - clz32(bits & -bits);
    }
  }
  return members;
}

/** The members of `set` that pass `test`. */
export const subsetOf = (set, test) => set && setOf(membersOf(set).filter(test), set.length * 32);
