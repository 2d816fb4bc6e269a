import { boxAround, ringsContain, segmentsCross } from '../../utils/geo.js';
import { nearestOnRings } from '../../utils/rings.js';

const CLEAR_OF_WALL_M = 0.3;

function shapeOf(polygon, plane, buildingId) {
  const rings = polygon.map((ring) => ring.map(([lng, lat]) => plane.toMetres(lng, lat)));
  const sides = rings.flatMap((ring) => ring.slice(1).map((corner, i) => [ring[i], corner]));
  return { buildingId, rings, sides, box: boxAround(rings[0]) };
}

/** The outer walls of the campus's buildings and of its unmapped neighbours, in metres. */
export function shapesOf(campus, plane) {
  const neighbours = (campus.ground?.features ?? []).filter(
    ({ properties, geometry }) =>
      properties.kind === 'otherBuilding' && geometry.type === 'Polygon',
  );
  return [
    ...campus.buildings
      .filter(({ outline }) => outline)
      .map(({ id, outline }) => shapeOf(outline.coordinates, plane, id)),
    ...neighbours.map(({ geometry }) => shapeOf(geometry.coordinates, plane, null)),
  ];
}

export const shapesNear = (shapes, [x, y], radiusM) =>
  shapes.filter(
    ({ box }) =>
      x >= box[0] - radiusM &&
      y >= box[1] - radiusM &&
      x <= box[2] + radiusM &&
      y <= box[3] + radiusM,
  );

/** Metres from a point to a shape: 0 inside it. */
export const distanceToShape = (shape, point) =>
  ringsContain(shape.rings, ...point) ? 0 : nearestOnRings(shape.rings, point).distance;

/** The shape that holds a point, how deep the point lies, and the nearest spot outside. */
export function enclosure(shapes, point) {
  const shape = shapesNear(shapes, point, 0).find(({ rings }) => ringsContain(rings, ...point));
  if (!shape) return null;
  const wall = nearestOnRings(shape.rings, point);
  const stretch = wall.distance ? 1 + CLEAR_OF_WALL_M / wall.distance : 1;
  const outside = point.map((value, axis) => value + (wall.point[axis] - value) * stretch);
  return { buildingId: shape.buildingId, depthM: wall.distance, outside };
}

/** Whether the line between two points passes a wall. A node on the wall itself is in sight. */
export function wallBetween(shapes, from, to) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  if (length <= CLEAR_OF_WALL_M) return false;
  const reach = 1 - CLEAR_OF_WALL_M / length;
  const end = from.map((value, axis) => value + (to[axis] - value) * reach);
  return shapes.some(({ sides }) => sides.some(([a, b]) => segmentsCross(from, end, a, b)));
}
