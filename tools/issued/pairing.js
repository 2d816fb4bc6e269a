import Flatbush from 'flatbush';
import { localPlane } from '../../src/utils/geo.js';
import { groupBy } from '../collections.js';

/** Every pair of an old and a new entry within `withinM` of each other. */
function nearPairs(olds, news, withinM) {
  const { toMetres } = localPlane(...olds[0].at);
  const points = olds.map(({ at }) => toMetres(...at));
  const index = new Flatbush(olds.length);
  for (const [x, y] of points) index.add(x, y, x, y);
  index.finish();
  return news.flatMap((entry) => {
    const [x, y] = toMetres(...entry.at);
    return index.neighbors(x, y, Infinity, withinM).map((i) => ({
      entry,
      old: olds[i],
      distanceM: Math.hypot(points[i][0] - x, points[i][1] - y),
    }));
  });
}

/**
 * Finds, for each new entry, the issued entry that it continues. Each rule in turn pairs what is
 * still unpaired and has the same key, nearest first.
 * @param {{ keyOf: (entry: object) => unknown[] | null, withinM?: number }[]} rules
 * @returns {Map<object, object>} the old entry by the new
 */
export function pairUp(olds, news, rules) {
  const oldOf = new Map();
  const taken = new Set();
  for (const { keyOf, withinM = Infinity } of rules) {
    const byKey = (entries) => groupBy(entries.filter(keyOf), (e) => JSON.stringify(keyOf(e)));
    const oldsByKey = byKey(olds.filter((old) => !taken.has(old)));
    for (const [key, group] of byKey(news.filter((entry) => !oldOf.has(entry)))) {
      if (!oldsByKey.has(key)) continue;
      const pairs = nearPairs(oldsByKey.get(key), group, withinM);
      for (const { entry, old } of pairs.sort((a, b) => a.distanceM - b.distanceM)) {
        if (oldOf.has(entry) || taken.has(old)) continue;
        oldOf.set(entry, old);
        taken.add(old);
      }
    }
  }
  return oldOf;
}

/** The old entries that nothing continues. */
export function leftOver(olds, oldOf) {
  const taken = new Set(oldOf.values());
  return olds.filter((old) => !taken.has(old));
}
