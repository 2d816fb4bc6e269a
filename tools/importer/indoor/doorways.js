import { minBy } from '../../collections.js';
import {
  between,
  directionTo,
  distance,
  dot,
  leftOf,
  moved,
  reversed,
} from '../geometry/vectors.js';
import { isSet } from '../tags/access.js';
import { planLineSpur, spaceBeyond } from './terminals.js';

const OFF_WALL_M = 0.75;
const JAMB_M = 0.3;
const LINE_AT_DOOR_M = 0.6;

/**
 * What lies on one side of a wall: a `space`, drawn lines (a `spur`), the outdoors, or nothing.
 * @returns {{ direction: number[], inside: number[], space?: object, spur?: object, isOutdoors?: boolean }}
 */
export function sideOf(storey, at, direction, isEntrance = false) {
  const bare = { direction, inside: moved(at, direction, 0.12) };
  const next = spaceBeyond(storey, at, direction);
  if (next) return { direction, ...next };
  const onLines = (reachM) => {
    const spur = planLineSpur(storey, { ...bare, node: { at } }, reachM);
    if (!spur) return undefined;
    const { point } = spur.spot;
    const isBehind = dot(directionTo(at, point), direction) < -0.9;
    const isOnThisSide = !isBehind && storey.facades.isClear(moved(at, direction, 0.2), point);
    return isOnThisSide ? { ...bare, spur } : undefined;
  };
  const close = onLines(LINE_AT_DOOR_M);
  if (close) return close;
  if (!storey.block.isInside(moved(at, direction, OFF_WALL_M)))
    return { ...bare, isOutdoors: true };
  const acrossGap = spaceBeyond(storey, at, direction, { acrossGaps: true });
  const isRecessed = isEntrance && !storey.facades.near(at, OFF_WALL_M).length;
  if (isRecessed) return { ...bare, isOutdoors: true };
  return acrossGap ? { direction, ...acrossGap } : (onLines() ?? bare);
}

export const leadsSomewhere = ({ space, spur, isOutdoors }) => Boolean(space || spur || isOutdoors);

function doorwayIn(storey, { segment, fraction, distance: offM }, isEntrance) {
  const jamb = Math.min(0.5, JAMB_M / distance(...segment));
  const kept = Math.min(Math.max(fraction, jamb), 1 - jamb);
  const at = between(...segment, kept);
  const normal = leftOf(directionTo(...segment));
  const sides = [normal, reversed(normal)].map((direction) =>
    sideOf(storey, at, direction, isEntrance),
  );
  const isOnWallLine = storey.wallLines.near(at, 0.1).length > 0;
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
export function findDoorway(storey, { at, tags }) {
  const walls = [storey.walls, storey.edges, storey.facades].flatMap((each) =>
    each.near(at, OFF_WALL_M),
  );
  const nearestM = Math.min(...walls.map((wall) => wall.distance));
  const doorways = walls
    .filter((wall) => wall.distance < nearestM + 0.45)
    .map((wall) => doorwayIn(storey, wall, isSet(tags.entrance)))
    .filter(Boolean);
  return minBy(doorways, ({ doubt }) => doubt);
}
