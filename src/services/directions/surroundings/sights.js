// What a walker outdoors can steer by. Nothing is named unless a straight look reaches it.
import { nameFor } from '../labels.js';
import { metresBetween } from '../walk.js';
import { FARTHEST_SIGHT_M } from './skyline.js';

const RADIANS = Math.PI / 180;
const UNDERFOOT_M = 3;
const ARCADE_M = 5;
const TOUCHING_M = 1;
const A_FEW_PACES_M = 12;
// An entrance may be set back under its building's outline.
const PORCH_M = 3.5;
// The tangents of how far off a direction something may lie, and still be said to lie that way.
const AHEAD_SPREAD = Math.tan(14 * RADIANS);
const BESIDE_SPREAD = Math.tan(50 * RADIANS);

/** @typedef {{ named: object, metres: number, side?: string }} Seen */

/** A bus stop is often named after something else, so it is said to be a stop. */
export const goalOf = ({ named }) => ({
  type: named.type === 'busStop' ? 'busStop' : 'place',
  label: nameFor(named),
});

/** Whether no building stands between two points. */
export function isInSight(from, to, { skyline }) {
  const metres = metresBetween(from, to);
  return !skyline.firstWall(
    from,
    (to.x - from.x) / metres,
    (to.y - from.y) / metres,
    metres - (to.node?.kind === 'entrance' ? PORCH_M : TOUCHING_M),
  ).sight;
}

/** Whether the goal of an outdoor leg is so near to a point, and so plain, that it shows the way. */
export const isAFewPacesInSight = (point, { aim, within }, { surroundings }) =>
  within.buildingId == null &&
  aim.atM - point.atM <= A_FEW_PACES_M &&
  isInSight(point, aim, surroundings);

/** @returns {Seen | undefined} the building that a look in direction `deg` meets, if it has a name */
export function buildingAlong(from, deg, withinM, { skyline }) {
  const { sight, metres } = skyline.lookAlong(from, deg, withinM);
  return sight?.named && metres < withinM
    ? { named: sight.named, metres, side: undefined }
    : undefined;
}

/** @returns {Seen | undefined} the nearest outdoor place within `spread` of direction `deg` */
function placeAlong(from, deg, spread, nearestM, withinM, surroundings) {
  const places = surroundings.skyline.placesAround(from);
  if (places.length === 0) return undefined;
  const east = Math.sin(deg * RADIANS);
  const north = Math.cos(deg * RADIANS);
  let found;
  for (let i = 0; i < places.length; i++) {
    const sight = places[i];
    const dx = sight.x - from.x;
    const dy = sight.y - from.y;
    const aheadM = dx * east + dy * north;
    if (aheadM < nearestM || aheadM > withinM || Math.abs(dx * north - dy * east) > aheadM * spread)
      continue;
    const metres = metresBetween(from, sight);
    if (metres >= (found?.metres ?? withinM) || !isInSight(from, sight, surroundings)) continue;
    // A square is no landmark for someone who is in it, or at its edge.
    if (sight.named.square && from.area >= 0) continue;
    found = { named: sight.named, metres, side: undefined };
  }
  return found;
}

/** @returns {Seen | undefined} what lies in a direction. A place counts only from `nearestM` on. */
export function sightAhead(from, deg, surroundings, nearestM = UNDERFOOT_M) {
  const building = buildingAlong(from, deg, FARTHEST_SIGHT_M, surroundings);
  const withinM = building?.metres ?? FARTHEST_SIGHT_M;
  return placeAlong(from, deg, AHEAD_SPREAD, nearestM, withinM, surroundings) ?? building;
}

/** The nearer of two sights, with its side. One thing that is on both sides tells nothing. */
function nearerSide(left, right) {
  if (left?.named === right?.named) return undefined;
  const nearer = !right || left?.metres < right.metres ? left : right;
  nearer.side = nearer === left ? 'left' : 'right';
  return nearer;
}

/** @returns {Seen | undefined} the nearer building that is `offDeg` to the left or right of `deg` */
export const buildingAside = (from, deg, offDeg, withinM, surroundings) =>
  nearerSide(
    buildingAlong(from, deg - offDeg, withinM, surroundings),
    buildingAlong(from, deg + offDeg, withinM, surroundings),
  );

/** @returns {Seen | undefined} a building or else a place to the left or right of someone facing `deg` */
export const sightBeside = (from, deg, withinM, surroundings) =>
  buildingAside(from, deg, 90, withinM, surroundings) ??
  nearerSide(
    placeAlong(from, deg - 90, BESIDE_SPREAD, UNDERFOOT_M, withinM, surroundings),
    placeAlong(from, deg + 90, BESIDE_SPREAD, UNDERFOOT_M, withinM, surroundings),
  );

/** @returns {Seen | undefined} the building over an arcade, on the side that is not the open one */
export function buildingOverArcade(from, deg, surroundings) {
  const fromOutside = (offDeg) => {
    const x = from.x - ARCADE_M * Math.sin((deg + offDeg) * RADIANS);
    const y = from.y - ARCADE_M * Math.cos((deg + offDeg) * RADIANS);
    return buildingAlong({ x, y }, deg + offDeg, ARCADE_M, surroundings);
  };
  return nearerSide(fromOutside(-90), fromOutside(90));
}

/** A sight as a step's `beside`. */
export function besideOf(seen) {
  const beside = goalOf(seen);
  beside.side = seen.side;
  return beside;
}
