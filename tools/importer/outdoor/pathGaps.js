import { createJoins } from '../../collections.js';
import { edgesOf } from '../graph/Graph.js';
import { createTracks } from '../graph/tracks.js';
import { UNMAPPED } from './doorsteps.js';

export const WIDEST_GAP_M = 3;

/**
 * Carries a path that stops just short of another on to it, where nothing else outdoors joins the
 * two. The gap may hold a kerb or a step, so it is not step-free.
 */
export function bridgePathGaps(graph, walls, notes) {
  const nodes = [...graph.nodes].filter(({ storey }) => !storey);
  const edges = edgesOf(nodes).filter(({ to }) => !to.storey);
  const joins = createJoins();
  for (const { from, to } of edges) joins.join(from, to);
  const isOpen = ({ traits }) => traits.access === 'public' && traits.kind !== 'elevator';
  const tracks = createTracks(graph, edges.filter(isOpen));

  for (const end of nodes.filter((node) => node.edges.size === 1)) {
    const [own] = end.edges;
    if (!own.traits.isDrawn || !isOpen(own)) continue;
    const spot = tracks.nearest(
      end.at,
      WIDEST_GAP_M,
      ({ edge, point }) =>
        joins.rootOf(edge.from) !== joins.rootOf(end) &&
        edge.traits.height === own.traits.height &&
        walls.isClear(end.at, point),
    );
    if (!spot) continue;
    joins.join(end, spot.edge.from);
    graph.link(end, tracks.nodeAt(spot), { ...UNMAPPED, height: own.traits.height });
    notes.add('pathGap', { role: 'way', tags: {}, at: end.at });
  }
}
