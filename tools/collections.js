export function getOrAdd(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

/** Map.groupBy, which Node 20 lacks. es-toolkit's cannot group by an object. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) getOrAdd(groups, keyOf(item), () => []).push(item);
  return groups;
}

export const mapById = (records) => new Map(records.map((record) => [record.id, record]));

export const ascending = (a, b) => a - b;

/** Orders text the same way on every machine, which localeCompare does not. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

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
