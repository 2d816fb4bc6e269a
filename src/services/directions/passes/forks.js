import { turnDeg } from '../../../utils/geo.js';
import { draftOf } from '../draft.js';
import { createMove } from '../move.js';
import { isAFewPacesInSight } from '../surroundings/sights.js';
import { bearing, spotFrom, wholeDeg } from '../walk.js';

const LOOK_BACK_M = 5;
const LOOK_AHEAD_M = 8;
const FIRST_PACES_M = 3;
const CLEAR_OF_A_STEP_M = 4;
const LAST_TURN_M = 6;
// A branch this near to straight on can be taken for the way.
const TEMPTING_DEG = 35;
const ALIKE_DEG = 25;
const TOLD_APART_DEG = 10;
const NO_TURN_DEG = 10;

function keepStep(keep, ours, inDeg) {
  const facingDeg = wholeDeg(inDeg);
  const bendsThatWay =
    keep === 'right' ? ours >= NO_TURN_DEG : keep === 'left' && ours <= -NO_TURN_DEG;
  if (!bendsThatWay) return { kind: 'walk', keep, facingDeg };
  return { kind: keep === 'right' ? 'turnRight' : 'turnLeft', turn: 'slight', keep, facingDeg };
}

/** The step for a fork at `point`, if it has a way that a walker could take for the way on. */
function forkAt(point, { walk, stepFree, surroundings }) {
  // Within a square the way out is told by what lies there.
  if (point.area >= 0 && point.area === walk[point.index + 1].area) return undefined;
  const ways = surroundings.waysOff(walk, point, stepFree);
  if (!ways.length) return undefined;
  const inDeg = bearing(spotFrom(walk, point, -LOOK_BACK_M), point);
  const ours = turnDeg(inDeg, bearing(point, spotFrom(walk, point, LOOK_AHEAD_M)));
  const temptingDeg = Math.max(TEMPTING_DEG, Math.abs(ours) + ALIKE_DEG);
  let keep;
  for (let i = 0; i < ways.length; i++) {
    const { deg, first } = ways[i];
    const theirs = turnDeg(inDeg, deg);
    if (Math.abs(theirs) >= temptingDeg || Math.abs(ours - theirs) < TOLD_APART_DEG) continue;
    if (surroundings.leadsBack(walk, point, first)) continue;
    const hand = ours > theirs ? 'right' : 'left';
    keep = keep && keep !== hand ? 'middle' : hand;
  }
  return keep && keepStep(keep, ours, inDeg);
}

/** Adds to `moves` the forks on the straight walk from its last move to the next, clear of both. */
function addForksUntil({ straightTo: to, step: { side } }, moves, trip) {
  // A last turn towards a door or stairs is told as their side.
  const clearToM = to.atM - (side ? LAST_TURN_M : CLEAR_OF_A_STEP_M);
  const { straightFrom: from, leg } = moves[moves.length - 1];
  let clearFromM = from.atM + (from.index ? CLEAR_OF_A_STEP_M : FIRST_PACES_M);
  const { walk } = trip;
  for (let index = from.index + 1, end = to.index; index < end; index++) {
    const point = walk[index];
    if (!point.branches || point.atM < clearFromM || point.atM > clearToM) continue;
    const step = forkAt(point, trip);
    if (!step || isAFewPacesInSight(point, leg, trip)) continue;
    moves.push(createMove(point, step, leg));
    clearFromM = point.atM + CLEAR_OF_A_STEP_M;
  }
}

/** Says which way to keep wherever another way also runs nearly straight on. */
export function addForks(moves, trip) {
  const withForks = [moves[0]];
  for (let i = 1; i < moves.length; i++) {
    const move = moves[i];
    const { step, point, leg } = move;
    // "Turn slightly left" says too little where another way does so as well.
    if (
      step.turn === 'slight' &&
      !step.from &&
      !step.nextTurn &&
      !step.across &&
      point !== leg.start
    ) {
      const fork = forkAt(point, trip);
      if (fork) move.step = draftOf(fork);
    }
    if (moves[i - 1].step.across?.type !== 'hall') addForksUntil(move, withForks, trip);
    withForks.push(move);
  }
  return withForks;
}
