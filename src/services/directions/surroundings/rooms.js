// The rooms that mark the way indoors.
import { turnDeg } from '../../../utils/geo.js';
import { landmarkOf, placeGoal } from '../labels.js';
import { bearing, frameAt, metresBetween, spotFrom } from '../walk.js';

const DOOR_IN_VIEW_M = 6;
const JUST_BEFORE_M = 11;
const SAME_JUNCTION_M = 3;
const FACING_THE_CORNER_M = 2;
const PASSED_M = 1.5;
const A_FEW_PACES_M = 4;
const ASIDE_M = 0.6;
const CLEARLY_AHEAD_M = 2.5;

// A made-up label such as "Office" is on no door, unless it holds a code or a name in Latin letters.
const hasSign = ({ code, generatedLabel, nameAr, nameEn }) =>
  code || !generatedLabel || nameAr.includes(nameEn);

const canBeFound = (place) => place && place.type !== 'building' && hasSign(place);

/** Calls `visit(door, place)` for the rooms whose doors open onto a point, but for those in `own`. */
function eachRoomAt(point, own, surroundings, visit) {
  const doors = surroundings.doorsAt(point.vertex);
  for (let i = 0; i < doors.length; i++) {
    const vertex = doors[i];
    const place = surroundings.placeAt(vertex);
    if (!canBeFound(place) || own.includes(place) || place.level !== point.node.level) continue;
    const door = surroundings.pointAt(vertex);
    if (metresBetween(point, door) <= DOOR_IN_VIEW_M) visit(door, place);
  }
}

/** The same for a point in a hall, where a door is seen from wherever it faces. */
function eachRoomAround(point, own, surroundings, visit) {
  const { x } = surroundings.graph;
  const doors = surroundings.doorsOnFloor(point.node);
  for (let i = 0; i < doors.length; i++) {
    const vertex = doors[i];
    if (Math.abs(x[vertex] - point.x) > DOOR_IN_VIEW_M) continue;
    const door = surroundings.pointAt(vertex);
    if (metresBetween(point, door) > DOOR_IN_VIEW_M || door.node.facingDeg == null) continue;
    const place = surroundings.placeAt(vertex);
    const isInFront = frameAt(door, door.node.facingDeg).ahead(point) <= 0;
    if (!isInFront || !canBeFound(place) || own.includes(place)) continue;
    if (!surroundings.isRoomBetween(point, door)) visit(door, place);
  }
}

/** Whether the walk goes `into` or is `leaving` a room at a point, where it passes through a door. */
export function passingAt(walk, { index, node }) {
  const next = walk[index + 1];
  if (node.kind !== 'door' || node.facingDeg == null || !index || !next) return undefined;
  const angle = Math.abs(turnDeg(bearing(walk[index - 1], next), node.facingDeg));
  return angle < 90 ? 'into' : 'leaving';
}

/** The room whose door a turn leads straight into, or follows straight out of. */
function roomPassed(walk, { point, end }, since, leg, surroundings) {
  let first = point.index;
  while (first > since.index + 1 && point.atM - walk[first - 1].atM <= A_FEW_PACES_M) first--;
  for (let index = first; index < leg.aim.index; index++) {
    if (walk[index].atM - end.atM > A_FEW_PACES_M) break;
    const relation = passingAt(walk, walk[index]);
    if (relation !== (index < point.index ? 'leaving' : 'into')) continue;
    const place = surroundings.placeAt(walk[index].vertex);
    if (canBeFound(place)) return landmarkOf(relation, placeGoal(place));
  }
  return undefined;
}

/** The room, such as an outer office, that the stretch after point `since` goes straight into. */
export function roomOnTheWay(since, { walk, ownRooms, surroundings }) {
  for (let index = walk.length - 2; index > since.index; index--) {
    const point = walk[index];
    if (point.node.kind !== 'door' || passingAt(walk, point) !== 'into') continue;
    const place = surroundings.placeAt(point.vertex);
    if (canBeFound(place) && !ownRooms.includes(place)) return placeGoal(place);
  }
  return undefined;
}

/**
 * What marks an indoor turn: a room that it enters or leaves, or the room nearest before it. Only
 * doors that the graph joins to the route are offered, so no wall hides them.
 */
export function roomAtTurn(corner, since, until, leg, { walk, ownRooms, surroundings }) {
  if (corner.point.node.buildingId == null) return undefined;
  const passedThrough = roomPassed(walk, corner, since, leg, surroundings);
  if (passedThrough) return passedThrough;
  let best;
  let bestM = Infinity;
  const consider = (door, place) => {
    const metres = metresBetween(corner.point, door);
    if (metres >= bestM) return;
    bestM = metres;
    best = { door, place };
  };
  // A door that faces the walker at a corner opens onto the route just after it.
  const nextTurnM = until === leg.aim ? until.atM : until.atM - A_FEW_PACES_M;
  const reachM = Math.min(corner.end.atM + FACING_THE_CORNER_M, nextTurnM);
  let last = corner.end.index;
  while (last < until.index && walk[last + 1].atM <= reachM) last++;
  for (let index = last; index > since.index; index--) {
    const backM = corner.point.atM - walk[index].atM;
    if (backM > Math.min(JUST_BEFORE_M, bestM)) break;
    // A room before an earlier junction would send the walker down that one.
    if (backM > SAME_JUNCTION_M && surroundings.branchesAt(walk, walk[index])) break;
    eachRoomAt(walk[index], ownRooms, surroundings, consider);
  }
  if (!best && corner.point.area >= 0)
    eachRoomAround(corner.point, ownRooms, surroundings, consider);
  if (!best) return undefined;
  const passed = frameAt(corner.point, corner.inDeg).ahead(best.door) < -PASSED_M;
  return landmarkOf(passed ? 'after' : 'at', placeGoal(best.place));
}

/** The first room that someone passes between two points of an indoor walk, within `withinM`. */
export function roomAhead(from, to, withinM, { walk, ownRooms, surroundings }) {
  let found;
  for (let index = from.index + 1; index <= to.index && !found; index++) {
    const aheadM = walk[index].atM - from.atM;
    if (aheadM > withinM) break;
    if (aheadM < CLEARLY_AHEAD_M) continue;
    eachRoomAt(walk[index], ownRooms, surroundings, (door, place) => (found ??= place));
  }
  return found && placeGoal(found);
}

const roomOnSide = (place, rightM) => ({
  ...placeGoal(place),
  side: rightM > 0 ? 'right' : 'left',
});

/** A room whose door is within a few paces of a point, with its side for someone facing `deg`. */
export function roomBeside(from, deg, { walk, ownRooms, surroundings }) {
  const frame = frameAt(from, deg);
  let found;
  for (let point = from; point && !found && point.atM - from.atM < CLEARLY_AHEAD_M;) {
    eachRoomAt(point, ownRooms, surroundings, (door, place) => {
      const rightM = frame.right(door);
      if (Math.abs(rightM) < ASIDE_M) return;
      found ??= roomOnSide(place, rightM);
    });
    point = walk[point.index + 1];
  }
  return found;
}

/** The first room, with its side, that a walk passes in its last `metres` before point `to`. */
export function roomAlongside(to, metres, { walk, ownRooms, surroundings }) {
  let index = to.index;
  while (to.atM - walk[index - 1].atM <= metres) index--;
  let found;
  for (; !found && to.atM - walk[index].atM > A_FEW_PACES_M; index++) {
    const point = walk[index];
    const consider = (door, place) => {
      const deg = bearing(
        spotFrom(walk, point, -A_FEW_PACES_M),
        spotFrom(walk, point, A_FEW_PACES_M),
      );
      const frame = frameAt(point, deg);
      const rightM = frame.right(door);
      if (Math.abs(rightM) < Math.max(ASIDE_M, Math.abs(frame.ahead(door)))) return;
      found ??= roomOnSide(place, rightM);
    };
    eachRoomAt(point, ownRooms, surroundings, consider);
    if (!found) eachRoomAround(point, ownRooms, surroundings, consider);
  }
  return found;
}
