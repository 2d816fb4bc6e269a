import { minBy } from 'es-toolkit/array/minBy';
import {
  between,
  directionTo,
  distance,
  dot,
  leftOf,
  moved,
  reversed,
} from '../geometry/vectors.js';
import { isSet } from '../tags/values.js';
import { planLineSpur, spaceBeyond } from './joining.js';

export const OFF_WALL_M = 0.75;
const JAMB_M = 0.3;
const LINE_AT_DOOR_M = 0.6;
const PATH_AT_DOOR_M = 4;
const DEEPEST_LOBBY_M = 8;

/** The corridor straight ahead of an entrance, beyond a lobby that is not drawn. */
function hallAcrossLobby(interior, at, direction) {
  const start = moved(at, direction, JAMB_M);
  const runM = interior.borders.freeRun(start, direction, DEEPEST_LOBBY_M);
  const inside = moved(start, direction, runM + 0.12);
  const space = interior.spaceAt(inside);
  const isOpen = space?.kind === 'hall' && interior.walls.isClear(start, inside);
  return isOpen ? { space, inside, isBeyondLobby: true } : undefined;
}

/**
 * What lies on one side of a wall: a `space`, drawn lines (a `spur`), the outdoors, or nothing.
 * @returns {{ direction: number[], inside: number[], space?: object, spur?: object, isOutdoors?: boolean }}
 */
export function sideOf(interior, at, direction, isEntrance = false) {
  const bare = { direction, inside: moved(at, direction, 0.12) };
  const next = spaceBeyond(interior, at, direction);
  if (next) return { direction, ...next };
  const onLines = (reachM) => {
    const spur = planLineSpur(interior, { ...bare, node: { at } }, reachM);
    if (!spur) return undefined;
    const { point } = spur.spot;
    const isBehind = dot(directionTo(at, point), direction) < -0.9;
    const isOnThisSide =
      !isBehind && interior.storey.facades.isClear(moved(at, direction, 0.2), point);
    return isOnThisSide ? { ...bare, spur } : undefined;
  };
  const outdoors = { ...bare, isOutdoors: true };
  const isAhead = (point) => dot(directionTo(at, point), direction) > 0.3;
  const facesPath = (reachM) =>
    interior.paths.lines
      .near(bare.inside, reachM)
      .some(
        ({ point, distance: offM }) =>
          offM < 0.1 || (isAhead(point) && interior.walls.isClear(bare.inside, point)),
      );
  const close = onLines(LINE_AT_DOOR_M);
  if (close) return close;
  if (!interior.storey.isInside(moved(at, direction, OFF_WALL_M))) return outdoors;
  if (facesPath(LINE_AT_DOOR_M)) return outdoors;
  const acrossGap = spaceBeyond(interior, at, direction, { acrossGaps: true });
  if (acrossGap) return { direction, ...acrossGap };
  // An entrance away from the outer wall is in a recess, unless a corridor runs in front of it.
  const isRecessed = isEntrance && !interior.storey.facades.near(at, OFF_WALL_M).length;
  const further = onLines();
  if (further && (!isRecessed || isAhead(further.spur.spot.point))) return further;
  if (isRecessed || facesPath(PATH_AT_DOOR_M)) return outdoors;
  return { ...bare, ...(isEntrance && hallAcrossLobby(interior, at, direction)) };
}

export const leadsSomewhere = ({ space, spur, isOutdoors }) => Boolean(space || spur || isOutdoors);

function doorwayIn(interior, { segment, fraction, distance: offM }, isEntrance) {
  const jamb = Math.min(0.5, JAMB_M / distance(...segment));
  const kept = Math.min(Math.max(fraction, jamb), 1 - jamb);
  const at = between(...segment, kept);
  const normal = leftOf(directionTo(...segment));
  const sides = [normal, reversed(normal)].map((direction) =>
    sideOf(interior, at, direction, isEntrance),
  );
  const isOnWallLine = interior.wallLines.near(at, 0.1).length > 0;
  if (sides[0].space && sides[0].space === sides[1].space && !isOnWallLine) return undefined;
  // Near a corner, a door is likelier to be in the wall that faces a corridor.
  const facesCorridor = sides.some(({ space, spur }) => spur || space?.kind === 'hall');
  const doubt =
    offM +
    Math.abs(kept - fraction) * distance(...segment) * 0.5 +
    (facesCorridor ? 0 : 0.15) +
    (sides.every(leadsSomewhere) ? 0 : 0.3) +
    (isEntrance === sides.some(({ isOutdoors }) => isOutdoors) ? 0 : 0.3);
  return { at, sides, doubt };
}

/**
 * Finds the wall that a door stands in, and what is on its two sides.
 * @returns {{ at: number[], sides: object[] } | undefined}
 */
export function findDoorway(interior, { at, tags }) {
  const walls = [interior.walls, interior.borders, interior.storey.facades].flatMap((each) =>
    each.near(at, OFF_WALL_M),
  );
  const nearestM = Math.min(...walls.map((wall) => wall.distance));
  const doorways = walls
    .filter((wall) => wall.distance < nearestM + 0.45)
    .map((wall) => doorwayIn(interior, wall, isSet(tags.entrance)))
    .filter(Boolean);
  return minBy(doorways, ({ doubt }) => doubt);
}
