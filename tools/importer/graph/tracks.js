import { minBy } from 'es-toolkit/array/minBy';
import { nearestOnSegment } from '../../../src/utils/geo.js';
import { getOrAdd } from '../../collections.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { between, distance, meetingFraction, moved } from '../geometry/vectors.js';
import { current, edgeBetween, endsOf, lengthOf } from './Graph.js';

const SHARED_STOP_M = 0.3;
const FIRST_SEARCH_M = 4;

/**
 * Edges that others can join part-way along. A spot on them is
 * `{ edge, fraction, point, distance }`, and stays valid however often its edge is split.
 */
export function createTracks(graph, edges) {
  const index = createIndex(edges, endsOf);
  const stopsByEdge = new Map();

  const spotsWithin = (point, limitM) =>
    index
      .around([point], limitM)
      .map((edge) => ({ edge, ...nearestOnSegment(point, ...endsOf(edge)) }))
      .filter((spot) => spot.distance <= limitM)
      .sort((a, b) => a.distance - b.distance);

  /** The spots where a–b meets the tracks, with their distance from `a`. */
  const crossings = (a, b) =>
    index.around([a, b]).flatMap((edge) => {
      const fraction = meetingFraction(...endsOf(edge), a, b);
      if (fraction === null) return [];
      const point = between(...endsOf(edge), fraction);
      return [{ edge, fraction, point, distance: distance(a, point) }];
    });

  return {
    crossings,

    /** The nearest spot within `limitM` that `accepts` allows. */
    nearest(point, limitM, accepts = () => true) {
      for (let radius = FIRST_SEARCH_M; ; radius *= 4) {
        const spot = spotsWithin(point, Math.min(radius, limitM)).find(accepts);
        if (spot || radius >= limitM) return spot;
      }
    },

    /** The first spot straight ahead. */
    ahead: (point, direction, limitM) =>
      minBy(crossings(point, moved(point, direction, limitM)), (spot) => spot.distance),

    /** The node at a spot: a new one, or one that already stands within `sharedM`. */
    nodeAt({ edge, fraction, point }, sharedM = SHARED_STOP_M) {
      const stops = getOrAdd(stopsByEdge, edge, () => [
        { fraction: 0, node: edge.from },
        { fraction: 1, node: edge.to },
      ]);
      const closest = minBy(stops, (stop) => Math.abs(stop.fraction - fraction));
      const gapM = Math.abs(closest.fraction - fraction) * lengthOf(edge);
      if (gapM <= sharedM) return current(closest.node);
      const next = stops.findIndex((stop) => stop.fraction > fraction);
      const piece = edgeBetween(current(stops[next - 1].node), current(stops[next].node));
      if (!piece) return current(closest.node);
      const node = graph.split(piece, point);
      stops.splice(next, 0, { fraction, node });
      return node;
    },
  };
}
