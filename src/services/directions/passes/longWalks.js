import { turnDeg } from '../../../utils/geo.js';
import { roomAlongside } from '../surroundings/rooms.js';
import { besideOf, sightBeside } from '../surroundings/sights.js';
import { bearing, spotFrom } from '../walk.js';

// A walk this long needs something named, and from the second length something passed as well.
const LONG_WALK_M = 25;
const VERY_LONG_WALK_M = 100;
const LONG_INDOOR_WALK_M = 40;
// A node this near to where one would look from will do, and its view is known.
const SLACK_SHARE = 0.2;
const CURVE_DEG = 60;
// How far along a walk to look to the sides, and how far off.
const LOOKS = [
  { share: 0.5, withinM: 30 },
  { share: 0.75, withinM: 55 },
  { share: 0.25, withinM: 55 },
];

const namesOf = ({ goal, towards, landmark, beside, past, building }) => [
  goal?.label?.nameAr,
  towards?.label?.nameAr,
  landmark?.label?.nameAr,
  beside?.label?.nameAr,
  past?.label.nameAr,
  building?.nameAr,
];

/** The names that a walk would only repeat: its step's own, and those of the steps around it. */
function namesNear(before, step, next, lengthM) {
  const named = namesOf(step);
  named.push((next.past ?? next.landmark)?.label?.nameAr);
  if (lengthM < VERY_LONG_WALK_M) named.push((before?.passing ?? before?.beside)?.label?.nameAr);
  return named;
}

/** Something beside the walk that is not `named` already. */
function sightPassed(from, lengthM, named, { walk, surroundings }) {
  for (let i = 0; i < (lengthM < VERY_LONG_WALK_M ? 1 : LOOKS.length); i++) {
    const { share, withinM } = LOOKS[i];
    let index = from.index + 1;
    while (walk[index].atM - from.atM < share * lengthM) index++;
    const isNear = walk[index].atM - from.atM < (share + SLACK_SHARE) * lengthM;
    const spot = isNear ? walk[index] : spotFrom(walk, from, share * lengthM);
    const deg = bearing(walk[index - 1], walk[index]);
    const seen = sightBeside(spot, deg, withinM, surroundings);
    if (seen && !seen.named.square && !named.includes(seen.named.nameAr)) return seen;
  }
  return undefined;
}

function describeWalk(before, { step, goesOnFrom, squareExit }, { point: to, step: next }, trip) {
  const from = squareExit ?? goesOnFrom;
  const lengthM = to.atM - from.atM;
  if (lengthM < LONG_WALK_M || step.passing) return;
  const needsMore =
    (lengthM >= VERY_LONG_WALK_M && !step.goal?.past) || !namesOf(step).some(Boolean);
  const passed =
    needsMore && sightPassed(from, lengthM, namesNear(before, step, next, lengthM), trip);
  if (passed) {
    step[step.beside ? 'passing' : 'beside'] = besideOf(passed);
  } else if (step.compassDeg === null || step.towards || step.beside) {
    const middle = spotFrom(trip.walk, from, lengthM / 2);
    // The chords to and from the middle of an arc show half of its whole bend.
    const bendDeg = 2 * turnDeg(bearing(from, middle), bearing(middle, to));
    if (Math.abs(bendDeg) >= CURVE_DEG) step.curves = bendDeg > 0 ? 'right' : 'left';
  }
}

/** Indoors a walker wants to know, halfway, that they are still right. */
function describeIndoorWalk({ step }, { point: to, step: next }, trip) {
  if (step.walkM < VERY_LONG_WALK_M && (step.goal?.label || step.goal?.doorCount)) return;
  const room = roomAlongside(to, step.walkM / 2, trip);
  if (!room || namesNear(undefined, step, next, step.walkM).includes(room.label.nameAr)) return;
  step[step.beside ? 'passing' : 'beside'] = room;
}

/** Says where a long walk ends that would name no end: at its turning, or at a fork. */
function nameEnd(step, next) {
  if (step.goal || step.walkM < VERY_LONG_WALK_M) return;
  if (next.keep) step.goal = { type: 'fork' };
  else if (next.ordinal && !step.across && !namesOf(step).some(Boolean)) {
    const side = next.kind === 'turnLeft' ? 'left' : 'right';
    step.goal = { type: 'junction', side, ordinal: next.ordinal };
  }
}

/** Says what a long walk passes, or else how its path curves, and where it ends. */
export function describeLongWalks(moves, trip) {
  for (let i = 1; i < moves.length; i++) {
    const move = moves[i - 1];
    const { walkM } = move.step;
    if (!walkM) continue;
    if (move.endsAt.buildingId == null)
      describeWalk(i > 1 ? moves[i - 2].step : undefined, move, moves[i], trip);
    else if (walkM >= LONG_INDOOR_WALK_M) describeIndoorWalk(move, moves[i], trip);
    nameEnd(move.step, moves[i].step);
  }
  return moves;
}
