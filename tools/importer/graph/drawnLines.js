import { getOrAdd } from '../../collections.js';
import { pointKey, segmentsOfLine } from '../geometry/vectors.js';
import { edgeTraitsOf, walkingOrder } from '../tags/access.js';
import { current, edgesOf, endsOf } from './Graph.js';
import { createTracks } from './tracks.js';

const LOOSE_END_M = 0.5;

// Ways on a bridge or in a tunnel pass each other without meeting.
const tierOf = ({ layer = '0', bridge = 'no', tunnel = 'no', level = '0' }) =>
  [layer, bridge, tunnel, level].join();

/** A GIS lets lines cross, or stop just short of each other, with no shared vertex. */
function joinUnsharedMeetings(graph, nodes, tiers, canJoin) {
  const edges = edgesOf(nodes);
  const tracks = createTracks(graph, edges);
  const touches = (edge, node) => edge.from === node || edge.to === node;
  const looseEnds = nodes.filter((node) => node.edges.size === 1);
  const tierOfEnd = new Map(looseEnds.map((node) => [node, tiers.get([...node.edges][0])]));
  const stopAt = (spot) => {
    const node = tracks.nodeAt(spot, 0.05);
    nodes.push(node);
    return node;
  };

  for (const edge of edges) {
    for (const spot of tracks.crossings(...endsOf(edge))) {
      if (touches(spot.edge, edge.from) || touches(spot.edge, edge.to)) continue;
      if (tiers.get(spot.edge) !== tiers.get(edge)) continue;
      const ownSpot = tracks.nearest(spot.point, 0.01, (near) => near.edge === edge);
      graph.merge(stopAt(ownSpot), stopAt(spot));
    }
  }
  for (const end of looseEnds) {
    if (end.edges.size !== 1) continue;
    const [own] = end.edges;
    const spot = tracks.nearest(
      end.at,
      LOOSE_END_M,
      ({ edge, point }) =>
        !touches(edge, own.from) &&
        !touches(edge, own.to) &&
        tiers.get(edge) === tierOfEnd.get(end) &&
        canJoin(end.at, point),
    );
    if (spot) graph.merge(stopAt(spot), end);
  }
}

/**
 * Adds drawn ways, `{ line, tags }`, to the graph.
 * @returns {{ nodes: object[], nodeOn: (point: number[]) => object | undefined }}
 */
export function addDrawnLines(graph, ways, { storey, canJoin }) {
  const byPoint = new Map();
  const nodeFor = (at) => getOrAdd(byPoint, pointKey(at), () => graph.addNode(at, { storey }));
  const tiers = new Map();
  for (const { line, tags } of ways) {
    for (const [a, b] of segmentsOfLine(walkingOrder(tags, line))) {
      tiers.set(graph.link(nodeFor(a), nodeFor(b), edgeTraitsOf(tags)), storey ? '' : tierOf(tags));
    }
  }
  const nodes = [...byPoint.values()];
  joinUnsharedMeetings(graph, nodes, tiers, canJoin);
  return {
    nodes: [...new Set(nodes.map(current))],
    nodeOn: (point) =>
      byPoint.has(pointKey(point)) ? current(byPoint.get(pointKey(point))) : undefined,
  };
}
