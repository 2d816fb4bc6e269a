import { nearestOnSegment } from './geo.js';

/** The `point` of closed rings that is nearest to another, its `distance`, and its side's ends. */
export function nearestOnRings(rings, at) {
  let nearest = { distance: Infinity };
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const { point, distance } = nearestOnSegment(at, ring[i - 1], ring[i]);
      if (distance < nearest.distance)
        nearest = { point, distance, from: ring[i - 1], to: ring[i] };
    }
  }
  return nearest;
}

/** The area within a ring, closed or not: positive if it runs anticlockwise. */
export function signedArea(ring) {
  let twice = 0;
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    twice += (ring[j][0] - ring[i][0]) * (ring[j][1] + ring[i][1]);
  }
  return twice / 2;
}
