// What to send a walker towards.
import { turnDeg } from '../../../utils/geo.js';
import { roomAhead } from './rooms.js';
import { nameFor } from '../labels.js';
import { bearing, frameAt, spotFrom } from '../walk.js';

const FIRST_STRETCH_M = 10;
const ACROSS_A_SQUARE_M = 40;
const NEAREST_SIGHT_M = 10;
const FARTHEST_SIGHT_M = 150;
const NEARLY_THERE_M = 30;
const WORTH_AIMING_M = 15;
const LONG_WALK_M = 25;
const BESIDE_M = 18;
const CURVE_DEG = 60;
const SIGHT_SPREAD = Math.tan((20 * Math.PI) / 180);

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
 * The last turn of a leg needs no distant sight, since its walk names the leg's goal.
 */
export function sightAfterTurn({ end, outDeg }, until, leg, { walk, ownRooms, surroundings }) {
  const isLast = until === leg.aim;
  const stretchM = until.atM - end.atM;
  let goal;
  if (!isLast && nearestAhead([leg.aim], end, outDeg, NEARLY_THERE_M)) goal = leg.goal;
  else if (isLast && stretchM < WORTH_AIMING_M) return undefined;
  else if (end.node.buildingId != null) {
    goal = roomAhead(walk, end, until, FIRST_STRETCH_M, ownRooms, surroundings);
  } else if (!isLast && stretchM >= WORTH_AIMING_M) goal = sightAhead(end, outDeg, surroundings);
  return goal && { relation: 'towards', ...goal };
}

/**
 * The fields that send off someone whose facing is unknown, on the stretch between two points:
 * `towards`, something to aim at, and `compassDeg` outdoors or where that is round a corner.
 */
export function bearings(from, to, leg, { walk, ownRooms, surroundings }) {
  const reachM = surroundings.isInSquare(walk, from.index) ? ACROSS_A_SQUARE_M : FIRST_STRETCH_M;
  const deg = bearing(from, spotFrom(walk, from, Math.min(reachM, to.atM - from.atM)));
  const compassDeg = Math.round(deg) % 360;
  const goal = to === leg.aim ? leg.goal : undefined;
  const isNear = goal && to.atM - from.atM <= NEARLY_THERE_M;
  let towards;
  if (from.node.buildingId == null || to.node.buildingId == null) {
    towards = isNear ? goal : sightAhead(from, deg, surroundings);
  } else {
    const inSight = roomAhead(walk, from, to, Infinity, ownRooms, surroundings) ?? goal;
    if (inSight) return { towards: inSight };
    towards = roomAhead(walk, to, leg.aim, NEARLY_THERE_M, ownRooms, surroundings) ?? leg.goal;
  }
  return towards ? { towards, compassDeg } : { compassDeg };
}

/** The building whose wall is nearest to a spot, if one is beside it, with that wall's point. */
function buildingBeside(spot, surroundings) {
  let found;
  let nearestM = BESIDE_M;
  const sights = surroundings.sights();
  for (let i = 0; i < sights.length; i++) {
    const { named, x, y, radiusM } = sights[i];
    const dx = x - spot.x;
    const dy = y - spot.y;
    const reachM = radiusM + nearestM;
    if (!radiusM || dx * dx + dy * dy > reachM * reachM) continue;
    const wall = surroundings.nearestWall(spot, named.id);
    if (wall.distance >= nearestM) continue;
    nearestM = wall.distance;
    found = { named, x: wall.point[0], y: wall.point[1] };
  }
  return found;
}

/**
 * Adds what keeps a walker sure of the way on a long outdoor walk between two points: the building
 * `beside` it where the step names nothing else, or else the way that it `curves`.
 */
export function describeStretch(step, walk, from, to, surroundings) {
  const lengthM = to.atM - from.atM;
  if (lengthM < LONG_WALK_M) return;
  const isOriented = step.compassDeg === undefined;
  const at = (share) => spotFrom(walk, from, share * lengthM);
  const middle = at(0.5);
  const isNamed = step.goal?.label || step.towards || step.landmark?.label || step.building;
  const building = !isNamed && buildingBeside(middle, surroundings);
  if (building) {
    step.beside = { type: 'place', label: nameFor(building.named) };
    const side = turnDeg(bearing(middle, at(0.55)), bearing(middle, building));
    if (isOriented) step.beside.side = side > 0 ? 'right' : 'left';
  } else if (isOriented) {
    // The chords to and from the middle of an arc show half of its whole bend.
    const bendDeg = 2 * turnDeg(bearing(from, middle), bearing(middle, to));
    if (Math.abs(bendDeg) >= CURVE_DEG) step.curves = bendDeg > 0 ? 'right' : 'left';
  }
}
