import { getOrAdd } from '../../collections.js';
import { endsOfLine, pointKey, segmentsOfLine } from '../geometry/vectors.js';
import { edgeTraitsOf, walkingOrder } from '../tags/wayTraits.js';
import { current, edgesOf, endsOf } from './Graph.js';
import { createTracks } from './tracks.js';

const LOOSE_END_M = 0.5;

/** A GIS lets lines cross, or stop just short of each other, with no shared vertex. */
function joinUnsharedMeetings(graph, nodes, canJoin) {
  const edges = edgesOf(nodes).filter(({ traits }) => traits.kind !== 'elevator');
  const tracks = createTracks(graph, edges);
  const touches = (edge, node) => edge.from === node || edge.to === node;
  const looseEnds = nodes.filter((node) => node.edges.size === 1);
  // Ways on a bridge or in a tunnel pass each other without meeting.
  const areLevel = (a, b) => Boolean(a.from.storey) || a.traits.height === b.traits.height;
  const stopAt = (spot) => {
    const node = tracks.nodeAt(spot, 0.05);
    nodes.push(node);
    return node;
  };

  for (const edge of edges) {
    for (const spot of tracks.crossings(...endsOf(edge))) {
      if (touches(spot.edge, edge.from) || touches(spot.edge, edge.to)) continue;
      if (!areLevel(spot.edge, edge)) continue;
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
        areLevel(edge, own) &&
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
  for (const { line, tags } of ways) {
    const traits = edgeTraitsOf(tags);
    // A ride is one edge, however many bends its track has.
    const points = traits.kind === 'elevator' ? endsOfLine(line) : line;
    for (const [a, b] of segmentsOfLine(walkingOrder(tags, points))) {
      graph.link(nodeFor(a), nodeFor(b), traits);
    }
  }
  const nodes = [...byPoint.values()];
  joinUnsharedMeetings(graph, nodes, canJoin);
  return {
    nodes: [...new Set(nodes.map(current))],
    nodeOn: (point) =>
      byPoint.has(pointKey(point)) ? current(byPoint.get(pointKey(point))) : undefined,
  };
}
