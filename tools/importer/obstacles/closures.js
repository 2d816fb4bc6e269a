import { distanceToPolygon, segmentsOf } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { distance } from '../geometry/vectors.js';
import { pointsOf } from '../read/features.js';
import { floorOf } from '../tags/levels.js';
import { passageOf } from '../tags/passage.js';

// Nobody passes these either, but they never were a way.
const SOLID_ROLES = ['barrier', 'wall', 'furniture', 'unread'];

function isWithin({ polygon, line, at }, point, metres) {
  if (polygon) return distanceToPolygon(polygon, point) <= metres;
  if (line) return createWalls(segmentsOf([{ line }])).near(point, metres).length > 0;
  return distance(at, point) <= metres;
}

/** Returns a function that gives the closed ways, doors, floors and buildings near a point on a floor. */
export function createClosureFinder(features) {
  const index = createIndex(
    features.filter(
      ({ role, tags }) => !SOLID_ROLES.includes(role) && passageOf(tags).access === 'closed',
    ),
    pointsOf,
  );
  return (point, withinM, floor = 0) =>
    index
      .around([point], withinM)
      .filter(({ levels }) => !levels.length || levels.map(floorOf).includes(floor))
      .filter((closure) => isWithin(closure, point, withinM));
}
