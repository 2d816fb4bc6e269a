import { turnDeg } from '../../../utils/geo.js';
import { bearing, bearingIfApart, pointedAlong } from '../walk.js';

const ONE_OPENING_DEG = 80;

/**
 * @typedef {object} Departure How a walker sets off on a leg.
 * @property {number} index the point from which turns are reckoned
 * @property {number} [facingDeg] the way they face there, where it is known
 * @property {string} [from] what they have just left: a sign, a room or a type of passage
 * @property {object} [room] the place that they step out of
 */

/** Whether a type of passage is a stretch of the way, whose own edges show how it lies. */
export const runsOnward = (type) => type === 'steps' || type === 'ramp' || type === 'link';

/** The way that someone faces as they pass through the door at `point`, where the map tells. */
export function throughDoorDeg(walk, point, surroundings) {
  const wallDeg = surroundings.throughWallDeg(point);
  if (wallDeg === undefined) return undefined;
  const before = walk[point.index - 1] ?? point;
  const after = walk[point.index + 1] ?? point;
  // Each side's direction has one vote, so that a long slanting edge cannot outweigh the other.
  const inward = (from, to) => {
    const deg = bearingIfApart(from, to);
    return deg === undefined ? 0 : 90 - Math.abs(turnDeg(deg, wallDeg));
  };
  return inward(before, point) + inward(point, after) >= 0 ? wallDeg : (wallDeg + 180) % 360;
}

/** The way that someone faces on stepping out at a point, where all its ways on foot agree. */
function wayOutDeg(walk, index, surroundings) {
  const point = walk[index];
  const ourDeg = walk[index + 1] && bearingIfApart(point, walk[index + 1]);
  if (ourDeg === undefined) return undefined;
  let least = 0;
  let most = 0;
  const ways = surroundings.neighbours(point.vertex);
  for (let i = 0; i < ways.length; i++) {
    const way = ways[i];
    const angle = turnDeg(ourDeg, bearingIfApart(point, way) ?? ourDeg + 180);
    least = Math.min(least, angle);
    most = Math.max(most, angle);
  }
  return most - least <= ONE_OPENING_DEG ? (ourDeg + (least + most) / 2 + 360) % 360 : undefined;
}

/** The departure from a route's start. Only a sign or a room's door tells how the walker faces. */
export function departFromStart(walk, headingDeg, surroundings) {
  if (Number.isFinite(headingDeg)) return { index: 0, facingDeg: headingDeg, from: 'sign' };
  const start = walk[0];
  const next = walk[1];
  const room = surroundings.placeAt(start.vertex);
  if (!room || !next || start.node.kind !== 'door' || room.doorless) return { index: 0 };

  const inwardDeg = start.node.facingDeg;
  const facingDeg = inwardDeg == null ? wayOutDeg(walk, 0, surroundings) : (inwardDeg + 180) % 360;
  const goesOut =
    facingDeg !== undefined && pointedAlong(facingDeg, bearing(start, next)) === facingDeg;
  return goesOut ? { index: 0, facingDeg, from: 'room', room } : { index: 0 };
}

/** The departure after a passage, which the walker came to heading `arrivalDeg`. */
export function departFromPassage(walk, move, arrivalDeg, surroundings) {
  const type = move.passage;
  const first = move.point.index;
  const last = move.goesOnFrom.index;
  if (type === 'lift' || type === 'stairs') {
    return { index: last, facingDeg: wayOutDeg(walk, last, surroundings), from: type };
  }
  if (runsOnward(type)) {
    // A level ramp or a bridge is still ahead of the walker, so no turn comes "after" it yet.
    const end = Math.max(last, first + 1);
    const facingDeg = bearingIfApart(walk[end - 1], walk[end]);
    return { index: last, facingDeg, from: last > first ? type : undefined };
  }
  // How someone faced a sign says nothing of how they face once through a door.
  const doorDeg = last === first ? move.intoDeg : throughDoorDeg(walk, walk[last], surroundings);
  const facingDeg = doorDeg ?? (last ? arrivalDeg : undefined);
  return { index: last, facingDeg, from: type };
}
