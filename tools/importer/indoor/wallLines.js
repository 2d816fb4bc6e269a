import { minBy } from '../../collections.js';
import { straighten } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import {
  directionTo,
  distance,
  leftOf,
  moved,
  reversed,
  segmentsOfLine,
  segmentsOfRings,
} from '../geometry/vectors.js';
import { accessOf, isStepFree } from '../tags/access.js';

export const ON_WALL_M = 0.4;
const WIDEST_CORRIDOR_M = 6;
const ACROSS_LINE_M = 0.6;

export const outlinesOf = (shapes) => shapes.flatMap(({ polygon }) => segmentsOfRings(polygon));

/** The wall that a door must stand in: the seam between two corridors, or one across its way. */
function wallAround({ at }, hallEdges, lines) {
  const seam = minBy(hallEdges.near(at, ON_WALL_M), ({ segment }) => distance(...segment));
  if (seam) return [seam.segment];
  const nearest = (walls, withinM) => minBy(walls.near(at, withinM), (near) => near.distance);
  const side = nearest(hallEdges, WIDEST_CORRIDOR_M / 2);
  const along = side ?? nearest(lines, ON_WALL_M);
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

const stopsSomeone = ({ tags }) => accessOf(tags) !== 'public' || !isStepFree(tags);

/**
 * A storey's walls that are no room's outline: those drawn as lines, and those implied by a door
 * or turnstile that stands in the open and does not let everyone through.
 */
export function wallLinesOf(storey, closedSpaces, halls) {
  const drawn = storey
    .withRole('wall')
    .flatMap(({ line, polygon }) => (line ? segmentsOfLine(line) : segmentsOfRings(polygon)));
  const gates = storey
    .withRole('gate')
    .filter(({ at, isLevelGuessed }) => !isLevelGuessed || storey.block.isInside(at));
  const guarded = [...storey.withRole('door'), ...gates].filter(stopsSomeone);
  if (!guarded.length) return drawn;

  const solid = createWalls([...drawn, ...outlinesOf(closedSpaces)]);
  const hallEdges = createWalls(
    halls.flatMap(({ polygon }) => segmentsOfRings(straighten(polygon, 0.05))),
  );
  const lines = createWalls(storey.withRole('way').flatMap(({ line }) => segmentsOfLine(line)));
  const isIn = (walls, { at }) => walls.near(at, ON_WALL_M).length > 0;
  const inTheOpen = guarded.filter(
    (door) => !isIn(solid, door) && !(door.tags.entrance && isIn(storey.facades, door)),
  );
  return [...drawn, ...inTheOpen.flatMap((door) => wallAround(door, hallEdges, lines))];
}
