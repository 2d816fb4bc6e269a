import { minBy } from 'es-toolkit/array/minBy';
import { contains, segmentsOf, straighten } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import {
  directionTo,
  distance,
  leftOf,
  moved,
  reversed,
  segmentsOfRings,
} from '../geometry/vectors.js';
import { WIDEST_CORRIDOR_M } from '../obstacles/areas.js';
import { stopsSomeone } from '../tags/passage.js';

export const ON_WALL_M = 0.4;
const OFF_LINE_M = 1;
const ACROSS_LINE_M = 1.2;

/** The wall that a door must stand in: the seam between two corridors, or one across its way. */
function wallAround({ at }, hallEdges, lines) {
  const seam = minBy(hallEdges.near(at, ON_WALL_M), ({ segment }) => distance(...segment));
  if (seam) return [seam.segment];
  const nearest = (walls, withinM) => minBy(walls.near(at, withinM), (near) => near.distance);
  const side = nearest(hallEdges, WIDEST_CORRIDOR_M / 2);
  const along = side ?? nearest(lines, OFF_LINE_M);
  if (!along) return [];
  const across = leftOf(directionTo(...along.segment));
  const endTowards = (direction) =>
    moved(
      at,
      direction,
      side ? hallEdges.freeRun(at, direction, WIDEST_CORRIDOR_M) : ACROSS_LINE_M,
    );
  return [[endTowards(across), endTowards(reversed(across))]];
}

/**
 * A storey's walls that are no room's outline: those drawn as lines, and those implied by a door
 * or turnstile that stands in the open and does not let everyone through.
 */
export function wallLinesOf(storey, closedSpaces, halls) {
  const drawn = segmentsOf(storey.withRole('wall'));
  const gates = storey
    .withRole('gate')
    .filter(({ at, isLevelGuessed }) => !isLevelGuessed || storey.isInside(at));
  const guarded = [...storey.withRole('door'), ...gates].filter(({ tags }) => stopsSomeone(tags));
  if (!guarded.length) return drawn;

  const solid = createWalls([...drawn, ...segmentsOf(closedSpaces)]);
  const hallEdges = createWalls(
    halls.flatMap(({ polygon }) => segmentsOfRings(straighten(polygon, 0.05))),
  );
  const lines = createWalls(segmentsOf(storey.withRole('way')));
  const isIn = (walls, { at }) => walls.near(at, ON_WALL_M).length > 0;
  const inTheOpen = guarded.filter(
    (door) =>
      !isIn(solid, door) &&
      !(door.tags.entrance && isIn(storey.facades, door)) &&
      !closedSpaces.some(({ shaft, polygon }) => shaft && contains(polygon, door.at)),
  );
  return [...drawn, ...inTheOpen.flatMap((door) => wallAround(door, hallEdges, lines))];
}
