import { finishStep } from './draft.js';
import { giveBearings } from './passes/bearings.js';
import { describeDoor } from './passes/door.js';
import { addForks } from './passes/forks.js';
import { nameGoals } from './passes/goals.js';
import { markTurns } from './passes/landmarks.js';
import { describeLongWalks } from './passes/longWalks.js';
import { measureSteps } from './passes/measures.js';
import { addOpening, dropEmptyOpening, joinFirstTurns } from './passes/opening.js';
import { addArrival, addPassages } from './passes/passages.js';
import { dropRepeats } from './passes/repeats.js';
import { crossSquares } from './passes/squares.js';
import { countTurnings } from './passes/turnings.js';
import { addTurns } from './passes/turns.js';
import { addWayOut } from './passes/wayOut.js';
import { summarise } from './summary.js';
import { textOf } from './wording.js';

/** Each pass takes the moves so far and the trip (see move.js), and returns the moves. */
const PASSES = [
  // What the walker does.
  addPassages,
  addArrival,
  addWayOut,
  addOpening,
  addTurns,
  joinFirstTurns,
  dropEmptyOpening,
  crossSquares,
  addForks,
  // How they know where, and which way.
  markTurns,
  countTurnings,
  measureSteps,
  giveBearings,
  describeDoor,
  nameGoals,
  describeLongWalks,
  dropRepeats,
];

/** The worded `steps` of a trip (see move.js), their `summary`, and how they change floor. */
export function buildSteps(trip, language) {
  let moves = [];
  for (let i = 0; i < PASSES.length; i++) moves = PASSES[i](moves, trip);
  const steps = new Array(moves.length);
  let floorChanges = 0;
  let hasStairs = false;
  for (let i = 0; i < moves.length; i++) {
    const { step } = moves[i];
    if (step.kind === 'takeStairs') hasStairs = true;
    if (step.vertical && !step.ramp) floorChanges++;
    steps[i] = finishStep(step, textOf(step, language));
  }
  return { steps, summary: summarise(moves, trip), floorChanges, hasStairs };
}
