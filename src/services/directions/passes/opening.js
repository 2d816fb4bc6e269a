import { placeGoal } from '../labels.js';
import { turnFields } from '../line/corners.js';
import { createMove } from '../move.js';
import { wholeDeg } from '../walk.js';
import { WORTH_TELLING_M } from './measures.js';

// A turn this soon is told by what the walker has just left: "Once inside, turn left".
const AT_ONCE_M = 4.5;
const ABOUT_TURN_DEG = 150;

/** Puts first the move that gets a walker going. */
export function addOpening(moves, { walk }) {
  moves.unshift(createMove(walk[0], { kind: 'walk' }));
  return moves;
}

function tellWhatWasLeft(step, { from, room, facingDeg }) {
  if (!from) return;
  step.from = from;
  step.facingDeg ??= wholeDeg(facingDeg);
  if (room) step.place = placeGoal(room);
}

function followsAtOnce({ corner, leg: { departure, start } }) {
  if (!corner || !departure.from || departure.facingDeg === undefined) return false;
  return corner.point.atM - start.atM <= (departure.from === 'sign' ? 0 : AT_ONCE_M);
}

/** Tells a turn that comes straight after a sign, a door or a climb together with that. */
export function joinFirstTurns(moves) {
  const joined = [moves[0]];
  tellWhatWasLeft(moves[0].step, moves[0].leg.departure);
  for (let i = 1; i < moves.length; i++) {
    const before = moves[i - 1];
    const move = moves[i];
    if (before.corner || move.passage || !followsAtOnce(move)) {
      joined.push(move);
    } else if (before.passage === 'exit' || before.passage === 'outerRoom') {
      // It is part of going out. Outdoors GPS takes over, and would pass it unseen.
      before.step.nextTurn = turnFields(move.corner);
      before.step.facingDeg ??= move.step.facingDeg;
      before.straightFrom = move.straightFrom;
    } else {
      const { step, corner, leg } = move;
      tellWhatWasLeft(step, leg.departure);
      if (step.from === 'sign' && Math.abs(corner.angle) > ABOUT_TURN_DEG) step.around = true;
      if (!before.passage) move.point = move.goesOnFrom = joined.pop().point;
      joined.push(move);
    }
  }
  return joined;
}

/** Drops an opening that has nothing to say, since the route begins at a passage or a pace from it. */
export function dropEmptyOpening(moves) {
  const opening = moves[0];
  const next = moves[1];
  if (!next.passage) return moves;
  if (next.point.index > 0) {
    const needsFacing = next.passage === 'door' || opening.step.from === 'room';
    if (needsFacing || next.point.atM >= WORTH_TELLING_M) return moves;
    next.point = opening.point;
    next.step.side = null;
  }
  return moves.slice(1);
}
