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
