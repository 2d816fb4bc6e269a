import { localPlane } from '../../src/utils/geo.js';
import { connectedGroups, minBy } from '../collections.js';
import { floorKey } from '../describe.js';
import { createIndex } from '../importer/geometry/spatialIndex.js';
import { distance } from '../importer/geometry/vectors.js';
import { neighboursOver } from './reachability.js';

// Outdoor nodes stand up to 15 m apart, so a path that stops short has one within half of that.
const WIDEST_BREAK_M = 8;

/**
 * Finds where each cut-off part of the graph comes nearest to the rest.
 * @param {Set<string>} reached the ids of the nodes that are not cut off
 * @returns {Map<string, object | undefined>} the node at its part's break, by each cut-off node's id
 */
export function findBreaks({ nodes, edges }, reached) {
  const cutOff = new Map(nodes.filter(({ id }) => !reached.has(id)).map((node) => [node.id, node]));
  if (cutOff.size === 0) return new Map();
  const { toMetres } = localPlane(nodes[0].lng, nodes[0].lat);
  const at = ({ lng, lat }) => toMetres(lng, lat);
  const paths = nodes.filter(({ id, kind }) => reached.has(id) && kind === 'path');
  const index = createIndex(paths, (node) => [at(node)]);
  const gapAt = (node) =>
    Math.min(
      ...index
        .around([at(node)], WIDEST_BREAK_M)
        .filter((other) => floorKey(node) === floorKey(other))
        .map((other) => distance(at(node), at(other))),
    );

  const neighboursOf = neighboursOver(
    edges
      .filter(({ fromId, toId }) => cutOff.has(fromId) && cutOff.has(toId))
      .map((edge) => ({ ...edge, bidirectional: true })),
  );
  const parts = connectedGroups(cutOff.keys(), (id) => neighboursOf.get(id) ?? []);
  return new Map(
    parts.flatMap((ids) => {
      const ownPaths = ids.map((id) => cutOff.get(id)).filter(({ kind }) => kind === 'path');
      const nearest = minBy(ownPaths, gapAt);
      return ids.map((id) => [id, nearest]);
    }),
  );
}
