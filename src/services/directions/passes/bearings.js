import { placeGoal } from '../labels.js';
import { roomAhead, roomBeside } from '../surroundings/rooms.js';
import {
  besideOf,
  buildingAlong,
  buildingAside,
  buildingOverArcade,
  goalOf,
  isInSight,
  sightAhead,
  sightBeside,
} from '../surroundings/sights.js';
import { FARTHEST_SIGHT_M } from '../surroundings/skyline.js';
import { bearing, frameAt, metresBetween, spotFrom, wholeDeg } from '../walk.js';

const FIRST_STRETCH_M = 10;
const NEARLY_THERE_M = 30;
// How far off the name of a building, and the plate on a door, can be read.
const BUILDING_NAME_M = 55;
const DOOR_PLATE_M = 9;
const CLEARLY_ASIDE_M = 1.2;
const QUARTER_DEGS = [60, 120, 35, 145];

/** What to have on one side or at one's back, so as to face `deg`. The nearer, the better. */
function sightAround(from, deg, surroundings) {
  const abreast = sightBeside(from, deg, BUILDING_NAME_M, surroundings);
  if (abreast) return abreast;
  const behind = buildingAlong(from, deg + 180, BUILDING_NAME_M, surroundings);
  for (const offDeg of QUARTER_DEGS) {
    const seen = buildingAside(from, deg, offDeg, BUILDING_NAME_M, surroundings);
    if (seen && seen.named !== behind?.named) return seen;
  }
  if (behind) return { ...behind, side: 'behind' };
  return (
    buildingOverArcade(from, deg, surroundings) ??
    sightBeside(from, deg, FARTHEST_SIGHT_M, surroundings)
  );
}

/** Outdoors: something near to head for, or else something near to keep on one side. */
function outdoorBearings(
  { step, straightFrom: from, leg, squareExit },
  to,
  { walk, surroundings },
) {
  const firstM = Math.min(FIRST_STRETCH_M, to.atM - from.atM);
  const deg = bearing(from, squareExit ?? spotFrom(walk, from, firstM));
  step.compassDeg = wholeDeg(deg);
  const isNear = to === leg.aim && to.atM - from.atM <= NEARLY_THERE_M;
  if (isNear && isInSight(from, to, surroundings)) {
    step.towards = leg.goal;
    return;
  }
  const ahead = !squareExit && sightAhead(from, deg, surroundings);
  if (ahead) step.towards = goalOf(ahead);
  if (ahead?.metres <= BUILDING_NAME_M) return;
  const around = sightAround(from, deg, surroundings);
  if (!around || around.named.nameAr === step.towards?.label?.nameAr) return;
  step.beside = besideOf(around);
  step.beside.atStart = true;
  if (step.passing?.label.nameAr === around.named.nameAr) step.passing = null;
}

/** The stairs, lift or room that the walker has just left, with its side once they are on the way. */
function justLeft({ passage, goesOnFrom, goal }, from, deg, { ownRooms, surroundings }) {
  const isClimb = passage === 'stairs' || passage === 'lift';
  const room = !passage && ownRooms[1]?.outline && ownRooms[1];
  if (!isClimb && !room) return undefined;
  const at = isClimb ? goesOnFrom : surroundings.toPoint(room.centroid);
  const frame = frameAt(from, deg);
  const rightM = frame.right(at);
  // A room is wide, so its middle has to be well aside for the whole of it to seem so.
  const isAside =
    Math.abs(rightM) >= Math.max(CLEARLY_ASIDE_M, isClimb ? 0 : Math.abs(frame.ahead(at)) / 2);
  if (!isAside && frame.ahead(at) > 0) return undefined;
  const side = rightM > 0 ? 'right' : 'left';
  return { ...(isClimb ? goal : placeGoal(room)), side: isAside ? side : 'behind' };
}

/** Indoors: what can be read or seen from the spot comes before what is further off. */
function indoorBearings(move, to, trip) {
  const { step, straightFrom: from, leg } = move;
  const firstM = Math.min(FIRST_STRETCH_M, to.atM - from.atM);
  const deg = bearing(from, spotFrom(trip.walk, from, firstM));
  const goal = to === leg.aim ? leg.goal : undefined;
  const isGoalPlain =
    goal && metresBetween(from, to) <= (goal.label ? DOOR_PLATE_M : NEARLY_THERE_M);
  const readable = roomAhead(from, to, DOOR_PLATE_M, trip) ?? (isGoalPlain ? goal : undefined);
  const left = !readable && justLeft(move, from, deg, trip);
  const beside = !readable && (left && left.side !== 'behind' ? left : roomBeside(from, deg, trip));
  const towards = !beside && (readable ?? roomAhead(from, to, Infinity, trip) ?? goal);
  if (towards) step.towards = towards;
  else if (beside || left) step.beside = { ...(beside || left), atStart: true };
  else step.compassDeg = wholeDeg(deg);
}

/** Tells a walker whose facing is unknown which way to set off. */
export function giveBearings(moves, trip) {
  for (let i = 0; i < moves.length; i++) {
    const move = moves[i];
    if (!move.isUnoriented) continue;
    const to = moves[i + 1].point;
    const isIndoors = move.straightFrom.node.buildingId != null && to.node.buildingId != null;
    (isIndoors ? indoorBearings : outdoorBearings)(move, to, trip);
  }
  return moves;
}
