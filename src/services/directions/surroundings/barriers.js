import { nearestOnSegment } from '../../../utils/geo.js';
import { isStepFree } from '../../routing/costs.js';

/** The steps, kerbs and gates of a campus, which a step-free route has to go round. */
export function createBarriers({ nodes, edges, x, y, indexOf }) {
  let barriers;

  /** Whether one lies within `metres` of the straight line between two points of a floor. */
  function isBarrierNear(from, to, metres) {
    const west = Math.min(from.x, to.x) - metres;
    const east = Math.max(from.x, to.x) + metres;
    const { buildingId, level } = from.node;
    barriers ??= edges
      .filter((edge) => !isStepFree(edge) && !edge.unmapped)
      .map(({ fromId }) => indexOf(fromId));
    return barriers.some(
      (vertex) =>
        x[vertex] >= west &&
        x[vertex] <= east &&
        nodes[vertex].buildingId === buildingId &&
        nodes[vertex].level === level &&
        nearestOnSegment([x[vertex], y[vertex]], [from.x, from.y], [to.x, to.y]).distance <= metres,
    );
  }

  return { isBarrierNear };
}
