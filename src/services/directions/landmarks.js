import { turnDeg } from '../../utils/geo.js';
import { labelFor, nameFor } from './surroundings.js';
import { bearing, frameAt, metresBetween, spotFrom } from './walk.js';

const DOOR_IN_VIEW_M = 5;
const JUST_BEFORE_M = 7;
const PASSED_M = 1.5;
const JUST_AFTER_M = 4;
const CLEARLY_AHEAD_M = 2.5;
const FARTHEST_SIGHT_M = 200;
const SIGHT_SPREAD = Math.tan((20 * Math.PI) / 180);

// A made-up label with no code, such as "Office", is on no door.
const canBeFound = (place) => place && !place.doorless && (place.code || !place.generatedLabel);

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
    return entersRoom ? { relation: 'into', label: labelFor(place) } : { relation: 'door' };
  }
  return undefined;
}

/**
 * What marks an indoor turn: a door that it goes through, or the room nearest before it. Only
 * doors that the graph joins to the route are offered, so no wall hides them.
 */
export function turnLandmark(walk, corner, since, leg, surroundings) {
  const taken = doorTaken(walk, corner, leg, surroundings);
  if (taken) return taken;
  const frame = frameAt(corner.point, corner.inDeg);
  let best;
  for (let index = corner.end.index; index > since.index; index--) {
    if (corner.point.atM - walk[index].atM > JUST_BEFORE_M) break;
    eachRoomAt(walk[index], leg.ownRooms, surroundings, (door, place) => {
      const distanceM = metresBetween(corner.point, door);
      if (!best || distanceM < best.distanceM) best = { distanceM, door, place };
    });
  }
  if (!best) return undefined;
  return {
    relation: frame.ahead(best.door) < -PASSED_M ? 'after' : 'at',
    label: labelFor(best.place),
  };
}

/** The first room that someone passes between two points of an indoor walk. */
function roomAhead(walk, from, to, ownRooms, surroundings) {
  let found;
  for (let index = from.index + 1; index <= to.index && !found; index++) {
    if (walk[index].atM - from.atM < CLEARLY_AHEAD_M) continue;
    eachRoomAt(walk[index], ownRooms, surroundings, (door, place) => (found ??= place));
  }
  return found;
}

/** The nearest building or outdoor place that lies in a direction. */
function sightAhead(from, deg, surroundings) {
  const frame = frameAt(from, deg);
  let nearestM = FARTHEST_SIGHT_M;
  let found;
  for (const sight of surroundings.sights()) {
    const aheadM = frame.ahead(sight);
    if (aheadM < 10 || aheadM > nearestM) continue;
    if (Math.abs(frame.right(sight)) > aheadM * SIGHT_SPREAD) continue;
    nearestM = aheadM;
    found = sight.named;
  }
  return found;
}

/**
 * The fields that send off someone whose facing is unknown, on the stretch between two points:
 * `towards`, something to aim at, and `compassDeg` outdoors or where nothing can be named.
 */
export function bearings(walk, from, to, leg, surroundings) {
  const deg = bearing(from, spotFrom(walk, from, Math.min(10, to.atM - from.atM)));
  const indoors = to.node.buildingId != null && from.node.buildingId != null;
  const named = indoors
    ? roomAhead(walk, from, to, leg.ownRooms, surroundings)
    : sightAhead(from, deg, surroundings);
  const fields = {};
  if (named) fields.towards = { type: 'place', label: indoors ? labelFor(named) : nameFor(named) };
  if (!indoors || (!named && to !== leg.aim)) fields.compassDeg = Math.round(deg) % 360;
  return fields;
}
