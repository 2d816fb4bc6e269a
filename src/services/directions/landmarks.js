import { turnDeg } from '../../utils/geo.js';
import { nameFor, placeGoal } from './surroundings.js';
import { bearing, frameAt, metresBetween, spotFrom } from './walk.js';

const DOOR_IN_VIEW_M = 6;
const JUST_BEFORE_M = 11;
const SAME_JUNCTION_M = 3;
const PASSED_M = 1.5;
const JUST_AFTER_M = 4;
const CLEARLY_AHEAD_M = 2.5;
const NEAREST_SIGHT_M = 10;
const FARTHEST_SIGHT_M = 150;
const NEARLY_THERE_M = 30;
const WORTH_AIMING_M = 15;
const SIGHT_SPREAD = Math.tan((20 * Math.PI) / 180);

// A made-up label with no code, such as "Office", is on no door, and a building is not a room.
const canBeFound = (place) =>
  place && !place.doorless && place.type !== 'building' && (place.code || !place.generatedLabel);

/** Calls `visit(door, place)` for the rooms whose doors open onto a point, but for those in `own`. */
function eachRoomAt(point, own, surroundings, visit) {
  const { firstLink, linkTo } = surroundings.graph;
  const offer = (vertex) => {
    const place = surroundings.placeAt(vertex);
    if (!canBeFound(place) || own.includes(place) || place.level !== point.node.level) return;
    const door = surroundings.pointAt(vertex);
    if (metresBetween(point, door) <= DOOR_IN_VIEW_M) visit(door, place);
  };
  offer(point.vertex);
  for (let link = firstLink[point.vertex]; link < firstLink[point.vertex + 1]; link++) {
    offer(linkTo[link]);
  }
}

/** The door that a turn leads straight through, as a landmark. */
function doorTaken(walk, corner, leg, surroundings) {
  for (let index = corner.point.index; index < leg.aim.index; index++) {
    const { node, vertex, atM } = walk[index];
    if (atM - corner.end.atM > JUST_AFTER_M) break;
    if (node.kind !== 'door' || node.facingDeg == null || index === leg.start.index) continue;
    const angle = Math.abs(turnDeg(corner.outDeg, node.facingDeg));
    if (angle > 45 && angle < 135) continue;
    const place = surroundings.placeAt(vertex);
    const entersRoom = angle <= 45 && canBeFound(place);
    return entersRoom ? { relation: 'into', ...placeGoal(place) } : { relation: 'door' };
  }
  return undefined;
}

/**
 * What marks an indoor turn: a door that it goes through, or the room nearest before it. Only
 * doors that the graph joins to the route are offered, so no wall hides them.
 */
export function roomAtTurn(walk, corner, since, leg, surroundings) {
  if (corner.point.node.buildingId == null) return undefined;
  const taken = doorTaken(walk, corner, leg, surroundings);
  if (taken) return taken;
  let best;
  let bestM = Infinity;
  const consider = (door, place) => {
    const metres = metresBetween(corner.point, door);
    if (metres >= bestM) return;
    bestM = metres;
    best = { door, place };
  };
  for (let index = corner.end.index; index > since.index; index--) {
    const backM = corner.point.atM - walk[index].atM;
    if (backM > Math.min(JUST_BEFORE_M, bestM)) break;
    // A room before an earlier junction would send the walker down that one.
    if (backM > SAME_JUNCTION_M && surroundings.branchesAt(walk, index)) break;
    eachRoomAt(walk[index], leg.ownRooms, surroundings, consider);
  }
  if (!best) return undefined;
  const passed = frameAt(corner.point, corner.inDeg).ahead(best.door) < -PASSED_M;
  return { relation: passed ? 'after' : 'at', ...placeGoal(best.place) };
}

/** The first room that someone passes between two points of an indoor walk. */
function roomAhead(walk, from, to, ownRooms, surroundings) {
  let found;
  for (let index = from.index + 1; index <= to.index && !found; index++) {
    if (walk[index].atM - from.atM < CLEARLY_AHEAD_M) continue;
    eachRoomAt(walk[index], ownRooms, surroundings, (door, place) => (found ??= place));
  }
  return found && placeGoal(found);
}

/** The nearest of `sights` that lies in a direction, up to `withinM` away. */
function nearestAhead(sights, from, deg, withinM) {
  const { east, north } = frameAt(from, deg);
  const { x, y } = from;
  let nearestM = withinM;
  let found;
  for (let i = 0; i < sights.length; i++) {
    const sight = sights[i];
    const aheadM = (sight.x - x) * east + (sight.y - y) * north;
    if (aheadM < NEAREST_SIGHT_M || aheadM > nearestM) continue;
    if (Math.abs((sight.x - x) * north - (sight.y - y) * east) > aheadM * SIGHT_SPREAD) continue;
    nearestM = aheadM;
    found = sight;
  }
  return found;
}

/** The building or outdoor place to aim at in a direction. */
function sightAhead(from, deg, surroundings) {
  const sight = nearestAhead(surroundings.sights(), from, deg, FARTHEST_SIGHT_M);
  return sight && { type: 'place', label: nameFor(sight.named) };
}

/**
 * What a turn with no room beside it sends the walker towards, on the stretch up to point `until`.
 * The last turn of a leg needs nothing, since its walk names the leg's goal.
 */
export function sightAfterTurn({ end, outDeg }, until, leg, surroundings) {
  if (until === leg.aim) return undefined;
  const isLongOutdoors = end.node.buildingId == null && until.atM - end.atM >= WORTH_AIMING_M;
  const goal = nearestAhead([leg.aim], end, outDeg, NEARLY_THERE_M)
    ? leg.goal
    : isLongOutdoors && sightAhead(end, outDeg, surroundings);
  return goal ? { relation: 'towards', ...goal } : undefined;
}

/**
 * The fields that send off someone whose facing is unknown, on the stretch between two points:
 * `towards`, something to aim at, and `compassDeg` outdoors or where nothing can be named.
 */
export function bearings(walk, from, to, leg, surroundings) {
  const deg = bearing(from, spotFrom(walk, from, Math.min(10, to.atM - from.atM)));
  const indoors = to.node.buildingId != null && from.node.buildingId != null;
  const towards = indoors
    ? roomAhead(walk, from, to, leg.ownRooms, surroundings)
    : sightAhead(from, deg, surroundings);
  const fields = towards ? { towards } : {};
  if (!indoors || (!towards && to !== leg.aim)) fields.compassDeg = Math.round(deg) % 360;
  return fields;
}
