// Sets of small whole numbers, one bit each. An empty set is always null, which keeps the many
// empty cases free, and no function but `put` and `drop` changes a set that it is given.

export const blankSet = (size) => new Int32Array((size + 31) >> 5);

export const has = (set, item) => set !== null && (set[item >> 5] & (1 << item)) !== 0;

export function put(set, item) {
  set[item >> 5] |= 1 << item;
}

export function drop(set, item) {
  set[item >> 5] &= ~(1 << item);
}

/** The set of `items`, all of which are below `size`. */
export function setOf(items, size) {
  if (items.length === 0) return null;
  const set = blankSet(size);
  items.forEach((item) => put(set, item));
  return set;
}

export function union(a, b) {
  if (a === null || a === b) return b;
  if (b === null) return a;
  const blocks = a.length;
  const either = new Int32Array(blocks);
  for (let block = 0; block < blocks; block++) either[block] = a[block] | b[block];
  return either;
}

export function intersection(a, b) {
  if (a === null || b === null) return null;
  if (a === b) return a;
  const blocks = a.length;
  let both = null;
  for (let block = 0; block < blocks; block++) {
    const bits = a[block] & b[block];
    if (bits === 0) continue;
    both ??= new Int32Array(blocks);
    both[block] = bits;
  }
  return both;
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

/** Visits the members in rising order, until `visit` returns true. */
export function forEachMember(set, visit) {
  const blocks = set === null ? 0 : set.length;
  for (let block = 0; block < blocks; block++) {
    for (let bits = set[block]; bits !== 0; bits &= bits - 1) {
      if (visit(block * 32 + 31 - Math.clz32(bits & -bits)) === true) return;
    }
  }
}

export function membersOf(set) {
  const members = [];
  forEachMember(set, (item) => {
    members.push(item);
  });
  return members;
}
