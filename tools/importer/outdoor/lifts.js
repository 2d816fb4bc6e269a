import { uniq } from 'es-toolkit/array/uniq';
import { groupBy } from '../../collections.js';
import { distanceToPolygon } from '../geometry/polygons.js';
import { distance } from '../geometry/vectors.js';
import { current, edgesOf, otherEnd } from '../graph/Graph.js';
import { createTracks } from '../graph/tracks.js';
import { LIFT_FLOOR_M } from '../indoor/shafts.js';
import { passageOf } from '../tags/passage.js';

const OFF_PATH_M = 0.75;

/** The nodes of the paths that meet a lift. */
function nodesAt({ at, polygon }, pathNodes, tracks) {
  const inside = polygon
    ? pathNodes.filter((node) => distanceToPolygon(polygon, node.at) <= OFF_PATH_M)
    : [];
  const spot = !inside.length && tracks.nearest(at, OFF_PATH_M);
  const near = pathNodes.filter((node) => !polygon && spot && distance(node.at, at) <= OFF_PATH_M);
  return uniq(
    [...inside, ...near, ...(spot ? [tracks.nodeAt(spot, OFF_PATH_M)] : [])].map(current),
  );
}

/** Paths on one level share a stop. Where the map gives no levels, each path has its own. */
function edgesByStop(edges) {
  const byHeight = [...groupBy(edges, ({ traits }) => traits.height).values()];
  return byHeight.length > 1 ? byHeight : edges.map((edge) => [edge]);
}

/** Parts the paths that meet at each outdoor lift, and joins them again by rides. */
export function addOutdoorLifts(graph, lifts, pathNodes) {
  const tracks = createTracks(graph, edgesOf(pathNodes));
  for (const lift of lifts) {
    const nodes = nodesAt(lift, pathNodes, tracks).filter((node) => graph.nodes.has(node));
    const leaving = nodes.flatMap((node) =>
      [...node.edges].filter((edge) => !nodes.includes(otherEnd(edge, node))),
    );
    if (leaving.length < 2) continue;
    const stops = edgesByStop(leaving).map((edges) => {
      const stop = graph.addNode(lift.at, { kind: 'elevator' });
      for (const { from, to, traits } of edges) {
        graph.link(...(nodes.includes(from) ? [stop, to] : [from, stop]), traits);
      }
      return stop;
    });
    for (const node of nodes) {
      for (const edge of node.edges) graph.unlink(edge);
      graph.merge(stops[0], node);
    }
    const ride = { ...passageOf(lift.tags), kind: 'elevator', leastM: LIFT_FLOOR_M };
    stops.forEach((stop, i) =>
      stops.slice(i + 1).forEach((other) => graph.link(stop, other, ride)),
    );
  }
}
