import Flatbush from 'flatbush';

import { localPlane } from '../../utils/geo.js';
import { connectedGroups } from '../../utils/groups.js';
import { isStepFree } from '../routing/costs.js';
import { distanceToShape, enclosure, shapesNear, shapesOf, wallBetween } from './walls.js';

const SNAP_RADIUS_M = 40;
const WELL_INSIDE_M = 5;
const EITHER_END_M = 8;
const FAR_FROM_PATHS_M = 150;

/** Numbers the pieces that the outdoor paths fall into. A node with no usable edge gets none. */
function piecesOf(nodes, edges) {
  const neighbours = new Map(nodes.map(({ id }) => [id, []]));
  for (const { fromId, toId } of edges) {
    neighbours.get(fromId)?.push(toId);
    neighbours.get(toId)?.push(fromId);
  }
  const joined = [...neighbours.keys()].filter((id) => neighbours.get(id).length > 0);
  const outdoorNeighbours = (id) => neighbours.get(id).filter((next) => neighbours.has(next));
  const pieceOf = new Map();
  connectedGroups(joined, outdoorNeighbours).forEach((ids, piece) => {
    for (const id of ids) pieceOf.set(id, piece);
  });
  return pieceOf;
}

function indexOf(points) {
  if (points.length === 0) return null;
  const index = new Flatbush(points.length);
  for (const [x, y] of points) index.add(x, y, x, y);
  index.finish();
  return index;
}

/** Relates GPS fixes to a campus's outdoor paths and walls. */
export function createSnapper(campus) {
  const nodes = campus.nodes.filter((node) => node.buildingId == null);
  const plane = localPlane(campus.nodes[0]?.lng ?? 0, campus.nodes[0]?.lat ?? 0);
  const points = nodes.map(({ lng, lat }) => plane.toMetres(lng, lat));
  const index = indexOf(points);
  const shapes = shapesOf(campus, plane);
  const piecesByChoice = new Map();

  function pieces(stepFree) {
    if (!piecesByChoice.has(stepFree)) {
      const edges = stepFree ? campus.edges.filter(isStepFree) : campus.edges;
      piecesByChoice.set(stepFree, piecesOf(nodes, edges));
    }
    return piecesByChoice.get(stepFree);
  }

  function isOffCampus([x, y]) {
    const beyondPaths = x < index.minX || x > index.maxX || y < index.minY || y > index.maxY;
    return beyondPaths || index.neighbors(x, y, 1, FAR_FROM_PATHS_M).length === 0;
  }

  /**
   * The nodes that a route from a fix may start at, nearest first: one for each unconnected piece
   * of path in reach, since the nearest piece may lead nowhere.
   * @returns {{ nodeIds: string[], problem: null|'insideBuilding'|'farFromCampus'|'needStart' }}
   */
  function snap({ lng, lat }, { stepFree = false, knownOutside = false } = {}) {
    const fix = plane.toMetres(lng, lat);
    const inside = enclosure(shapes, fix);
    if (inside?.buildingId != null && inside.depthM > WELL_INSIDE_M && !knownOutside) {
      return { nodeIds: [], problem: 'insideBuilding' };
    }
    if (!index) return { nodeIds: [], problem: 'needStart' };

    // A fix that has strayed over a wall belongs to the ground outside it, or to a covered way.
    const centre = inside && inside.depthM > WELL_INSIDE_M ? inside.outside : fix;
    const viewpoints = inside ? [inside.outside, fix] : [fix];
    const walls = shapesNear(shapes, centre, SNAP_RADIUS_M);
    const pieceOf = pieces(stepFree);
    const nearestOfPiece = new Map();
    for (const i of index.neighbors(centre[0], centre[1], Infinity, SNAP_RADIUS_M)) {
      const piece = pieceOf.get(nodes[i].id);
      if (piece === undefined || nearestOfPiece.has(piece)) continue;
      if (viewpoints.every((from) => wallBetween(walls, from, points[i]))) continue;
      nearestOfPiece.set(piece, nodes[i].id);
    }
    if (nearestOfPiece.size > 0) return { nodeIds: [...nearestOfPiece.values()], problem: null };
    return { nodeIds: [], problem: isOffCampus(fix) ? 'farFromCampus' : 'needStart' };
  }

  let barriers;
  /** The ends of the outdoor steps and kerbs that a fix could lie on either side of. */
  function endsOfBarriersAt({ lng, lat, accuracyM }) {
    barriers ??= campus.edges.filter((edge) => !isStepFree(edge));
    const [x, y] = plane.toMetres(lng, lat);
    const near = index.neighbors(x, y, Infinity, Math.min(accuracyM, EITHER_END_M));
    const nearIds = new Set(near.map((i) => nodes[i].id));
    return barriers
      .filter(({ fromId, toId }) => nearIds.has(fromId) && nearIds.has(toId))
      .flatMap(({ fromId, toId }) => [fromId, toId]);
  }

  /** Metres from a fix to a building: 0 inside it. */
  function distanceToBuilding({ lng, lat }, buildingId) {
    const shape = shapes.find((candidate) => candidate.buildingId === buildingId);
    return shape ? distanceToShape(shape, plane.toMetres(lng, lat)) : Infinity;
  }

  return { snap, endsOfBarriersAt, distanceToBuilding };
}
