import { nearestOnSegment } from '../../../utils/geo.js';

/** The steps, kerbs and gates of a campus, which a step-free route has to go round. */
export function createBarriers({ nodes, edges, x, y, indexOf }) {
  const barriers = edges
    .filter(({ kind, stepFree, unmapped }) => (kind === 'stairs' || stepFree !== true) && !unmapped)
    .map(({ fromId }) => indexOf(fromId));

  /** Whether one lies within `metres` of the straight line between two points of a floor. */
  function isBarrierNear(from, to, metres) {
    const reachM = Math.abs(to.x - from.x) + metres;
    const { buildingId, level } = from.node;
    return barriers.some(
      (vertex) =>
        Math.abs(x[vertex] - from.x) <= reachM &&
        nodes[vertex].buildingId === buildingId &&
        nodes[vertex].level === level &&
        nearestOnSegment([x[vertex], y[vertex]], [from.x, from.y], [to.x, to.y]).distance <= metres,
    );
  }

  return { isBarrierNear };
}
