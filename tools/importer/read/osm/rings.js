import { range } from 'es-toolkit/math/range';
import { ringsContain } from '../../../../src/utils/geo.js';
import { getOrAdd } from '../../../collections.js';
import { createIndex } from '../../geometry/spatialIndex.js';
import { between } from '../../geometry/vectors.js';
import { assertFewRings } from '../limits.js';

// Enough to outvote the few sides that a ring shares with the one round it.
const SIDES_SAMPLED = 9;

const endOf = (line) => String(line.at(-1));
const isClosed = (line) => String(line[0]) === endOf(line);

/** Joins lines end to end. Rings that do not close are left out. */
function closeRings(lines) {
  const linesAt = new Map();
  for (const line of lines.filter((each) => !isClosed(each))) {
    for (const end of [String(line[0]), endOf(line)]) getOrAdd(linesAt, end, () => []).push(line);
  }
  const unused = new Set(lines);
  const rings = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (!isClosed(ring)) {
      const waiting = linesAt.get(endOf(ring));
      if (!waiting.length) break;
      const next = waiting.pop();
      if (!unused.delete(next)) continue;
      const onward = String(next[0]) === endOf(ring) ? next : next.toReversed();
      for (const position of onward.slice(1)) ring.push(position);
    }
    if (ring.length > 3 && isClosed(ring)) rings.push(ring);
  }
  return rings;
}

function isInside(ring, other) {
  const stride = Math.ceil(ring.length / SIDES_SAMPLED);
  const middles = range(1, ring.length, stride).map((i) => between(ring[i - 1], ring[i]));
  return middles.filter((middle) => ringsContain([other], ...middle)).length > middles.length / 2;
}

/**
 * The polygons that a multipolygon's ways make. Holes are told by nesting, since roles are often
 * missing or wrong.
 */
export function polygonsOf(lines) {
  const rings = closeRings(lines);
  assertFewRings(rings);
  const index = createIndex(rings, (ring) => ring);
  const around = new Map(
    rings.map((ring) => [
      ring,
      index.around([ring[0]]).filter((other) => other !== ring && isInside(ring, other)),
    ]),
  );
  const depthOf = (ring) => around.get(ring).length;
  const polygons = new Map(rings.filter((r) => depthOf(r) % 2 === 0).map((ring) => [ring, [ring]]));
  for (const hole of rings.filter((ring) => !polygons.has(ring))) {
    const outer = around.get(hole).find((ring) => depthOf(ring) === depthOf(hole) - 1);
    polygons.get(outer)?.push(hole);
  }
  return [...polygons.values()];
}
