import { turnDeg } from '../../../utils/geo.js';
import { landmarkOf } from '../labels.js';
import { createMove } from '../move.js';
import { besideOf, buildingAlong, goalOf } from '../surroundings/sights.js';
import { bearing, spotFrom } from '../walk.js';

const MOST_TURNINGS_WORTH_COUNTING = 3;
const TURNS_OFF_DEG = 40;
const LOOK_BACK_M = 6;
// Ways this near to the last step belong to its own junction.
const SAME_JUNCTION_M = 2;
const RIVAL_M = 12;
const BESIDE_M = 35;
const SIDES = Object.entries({ left: -90, right: 90 });

const hasTurning = (ways, inDeg, hand) =>
  ways.some(({ deg }) => turnDeg(inDeg, deg) * hand > TURNS_OFF_DEG);

/**
 * The points between two moves where a way that the walker could take leaves on one `hand`, and the
 * last point of any `square` that they skirt, which has no turnings that two people would agree on.
 */
function turningsPassed(before, { straightTo }, hand, { walk, stepFree, surroundings }) {
  const from = before.squareExit ?? before.straightFrom;
  const passed = [];
  let square;
  for (let index = from.index + 1; index < straightTo.index; index++) {
    const point = walk[index];
    if (!point.branches || point.atM - from.atM <= SAME_JUNCTION_M) continue;
    const ways = surroundings.waysOff(walk, point, stepFree);
    if (!ways.length) continue;
    const backM = Math.min(LOOK_BACK_M, point.atM - from.atM);
    const inDeg = bearing(spotFrom(walk, point, -backM), point);
    if (!hasTurning(ways, inDeg, hand)) continue;
    passed.push(point);
    if (point.area >= 0) square = point;
  }
  return { passed, square };
}

/**
 * The last building that the walk to a turn leaves behind after point `earliest`, and the `point`
 * where it is last beside the walker.
 */
function lastBuildingPassed({ corner }, earliest, { walk, surroundings }) {
  const asideAt = ({ index }) => {
    const deg = bearing(walk[index - 1], walk[index]);
    return SIDES.map(([side, offDeg]) => {
      const seen = buildingAlong(walk[index], deg + offDeg, BESIDE_M, surroundings);
      return seen && { ...seen, side };
    });
  };
  const atTheTurn = asideAt(corner.point).map((seen) => seen?.named);
  for (let index = corner.point.index - 1; index >= earliest.index; index--) {
    const seen = asideAt(walk[index]).find((each) => each && !atTheTurn.includes(each.named));
    if (seen) return { seen, point: walk[index] };
  }
  return undefined;
}

/** Counts the turnings from the last building that ends after point `earliest`. */
function countFromABuilding(move, passed, earliest, moves, trip) {
  const last = lastBuildingPassed(move, earliest, trip);
  if (!last) return;
  const since = passed.filter(({ index }) => index > last.point.index);
  if (since.length) {
    moves.push(createMove(last.point, { kind: 'walk', past: besideOf(last.seen) }, move.leg));
    move.step.ordinal = since.length + 1;
  } else move.step.landmark = move.goal = landmarkOf('after', goalOf(last.seen));
}

function countTurning(move, moves, trip) {
  const { step, corner, leg } = move;
  const before = moves[moves.length - 1];
  // A hall has no turnings.
  if (before.step.across?.type === 'hall') return;
  const { passed, square } = turningsPassed(before, move, Math.sign(corner.angle), trip);
  // A door marks a turn well enough, until there is another turning to take for it.
  const isAtADoor = move.goal.door || step.landmark.type === 'entrance';
  const nearest = passed[passed.length - 1];
  if (move.goal.door && !(corner.point.atM - nearest?.atM < RIVAL_M)) return;
  // After "turn right, then left", the junction of that second turn could be taken for the first.
  if (!passed.length && (isAtADoor || before.corner?.second)) return;
  const farthest = passed[passed.length - MOST_TURNINGS_WORTH_COUNTING];
  if (!farthest && !square) {
    step.ordinal = passed.length + 1;
    if (before.squareExit) step.afterSquare = true;
  } else if (leg.within.buildingId == null && !(square && isAtADoor)) {
    const earliest = square && !(farthest?.index > square.index) ? square : farthest;
    countFromABuilding(move, passed, earliest, moves, trip);
  }
}

/** Says which turning on its side a turn at a junction is: "Take the second right". */
export function countTurnings(moves, trip) {
  const counted = [];
  for (let i = 0; i < moves.length; i++) {
    const move = moves[i];
    const isAtJunction = move.shape?.type === 'junction' && move.goal.relation !== 'into';
    if (isAtJunction) countTurning(move, counted, trip);
    counted.push(move);
  }
  return counted;
}
