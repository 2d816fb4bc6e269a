/** The first item with the lowest score, or undefined. */
export function minBy(items, scoreOf) {
  let best;
  let bestScore = Infinity;
  for (const item of items) {
    const score = scoreOf(item);
    if (score < bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

export function getOrAdd(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

/** Map.groupBy, which Node 20 lacks. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) getOrAdd(groups, keyOf(item), () => []).push(item);
  return groups;
}

export const mapById = (records) => new Map(records.map((record) => [record.id, record]));

/** The first of the longest lists, or undefined. */
export const longest = (lists) => minBy(lists, (list) => -list.length);

export const unique = (items) => [...new Set(items)];

export const ascending = (a, b) => a - b;

/** Orders text the same way on every machine, which localeCompare does not. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

/** Splits items into the groups that `neighboursOf` joins. */
export function connectedGroups(items, neighboursOf) {
  const seen = new Set();
  const groups = [];
  for (const first of items) {
    if (seen.has(first)) continue;
    const group = [first];
    seen.add(first);
    for (const item of group) {
      for (const neighbour of neighboursOf(item)) {
        if (!seen.has(neighbour)) group.push(neighbour);
        seen.add(neighbour);
      }
    }
    groups.push(group);
  }
  return groups;
}

/** Tracks which items have been joined, directly or through others. */
export function createJoins() {
  const parents = new Map();
  function rootOf(item) {
    let root = item;
    while (parents.has(root)) root = parents.get(root);
    if (root !== item) parents.set(item, root);
    return root;
  }
  return {
    /** Joins two items; false if they were joined already. */
    join(a, b) {
      const [rootA, rootB] = [rootOf(a), rootOf(b)];
      if (rootA !== rootB) parents.set(rootB, rootA);
      return rootA !== rootB;
    },
    rootOf,
  };
}
