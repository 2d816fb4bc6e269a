import { landmarkOf } from '../labels.js';
import { isOnRamp, shapeOfCorner } from '../line/shapes.js';
import { roomAhead, roomAtTurn } from '../surroundings/rooms.js';
import { goalOf, isInSight, sightAhead } from '../surroundings/sights.js';
import { frameAt } from '../walk.js';

const FIRST_STRETCH_M = 10;
const NEARLY_THERE_M = 30;
const WORTH_AIMING_M = 15;
// The tangent of 20°.
const STRAIGHT_AHEAD = 0.36;

function isJustAhead(point, from, deg) {
  const frame = frameAt(from, deg);
  const aheadM = frame.ahead(point);
  const isNear = aheadM > 0 && aheadM <= NEARLY_THERE_M;
  return isNear && Math.abs(frame.right(point)) <= aheadM * STRAIGHT_AHEAD;
}

/**
 * What a turn sends the walker towards, on the stretch up to point `until`. The last turn of a leg
 * needs no distant sight, since its walk names the leg's goal; at a junction it points to that goal.
 */
function aimOfTurn({ corner, shape, leg }, until, trip) {
  const { end, outDeg } = corner.second ?? corner;
  const isLast = until === leg.aim;
  const isShort = until.atM - end.atM < WORTH_AIMING_M;
  const isIndoors = end.node.buildingId != null;
  if (isIndoors)
    return isLast && isShort ? undefined : roomAhead(end, until, FIRST_STRETCH_M, trip);
  const isWorthNaming = !isLast || (leg.goal.label && shape?.type === 'junction');
  if (
    isWorthNaming &&
    isJustAhead(leg.aim, end, outDeg) &&
    isInSight(end, leg.aim, trip.surroundings)
  ) {
    return leg.goal;
  }
  const seen = !isLast && !isShort && sightAhead(end, outDeg, trip.surroundings);
  return seen ? goalOf(seen) : undefined;
}

/** Gives each turn a room or a shape of corner that marks it, or something that it leads towards. */
export function markTurns(moves, trip) {
  for (let i = 1; i < moves.length; i++) {
    const move = moves[i];
    const { step, corner, leg } = move;
    if (!corner || step.from || step.keep) continue;
    const until = moves[i + 1].straightTo;
    move.shape = shapeOfCorner(corner, trip);
    const room =
      !isOnRamp(move.shape) && roomAtTurn(corner, moves[i - 1].straightFrom, until, leg, trip);
    move.goal = room || move.shape;
    const aim = !room && !step.across && !isOnRamp(move.shape) && aimOfTurn(move, until, trip);
    const landmark = aim ? landmarkOf('towards', aim) : move.goal;
    if (landmark) step.landmark = landmark;
  }
  return moves;
}
