import { compassDeg, ringsContain } from '../../../utils/geo.js';
import { nearestOnRings } from '../../../utils/rings.js';

const ON_WALL_M = 0.5;

/** The outer walls of the buildings, each worked out when it is first needed. */
export function createWalls(graph, buildingById) {
  const outlines = new Map();
  function outlineOf(buildingId) {
    if (!outlines.has(buildingId)) {
      const ring = buildingById.get(buildingId)?.outline?.coordinates[0] ?? [];
      outlines.set(buildingId, [ring.map(([lng, lat]) => graph.toMetres(lng, lat))]);
    }
    return outlines.get(buildingId);
  }

  const wallDegs = new Map();
  /** One of the two directions that go straight through the wall in which a door stands. */
  function throughWallDeg({ vertex, node, x, y }) {
    if (node.facingDeg != null) return node.facingDeg;
    if (node.kind !== 'entrance') return undefined;
    if (!wallDegs.has(vertex)) {
      const { distance, from, to } = nearestOnRings(outlineOf(node.buildingId), [x, y]);
      const isOnWall = distance < ON_WALL_M;
      wallDegs.set(vertex, isOnWall ? compassDeg(to[1] - from[1], from[0] - to[0]) : undefined);
    }
    return wallDegs.get(vertex);
  }

  const isWithin = ({ x, y }, buildingId) => ringsContain(outlineOf(buildingId), x, y);

  return { throughWallDeg, isWithin };
}
