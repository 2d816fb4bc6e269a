import { approach, intoDeg, sideOfLastCorner } from '../line/approach.js';
import { findBends, joinBends, STRAIGHT_DEG, turnFields } from '../line/corners.js';
import { decisionsAmong, pairCloseCorners } from '../line/decisions.js';
import { departFromPassage, departFromStart } from '../line/departure.js';
import { acrossSquares, cornersAtPillars, pastPillars } from '../line/openSpaces.js';
import { createMove } from '../move.js';
import { isAFewPacesInSight } from '../surroundings/sights.js';
import { wholeDeg } from '../walk.js';

const FIRST_PACES_M = 3;
const SIDESTEP_M = 4;

function turnMove(corner, leg) {
  const move = createMove(corner.apex, turnFields(corner), leg);
  move.step.facingDeg = wholeDeg(corner.inDeg);
  move.corner = corner;
  move.straightTo = corner.point;
  move.straightFrom = (corner.second ?? corner).end;
  return move;
}

function readLine(points, leg, to, trip) {
  const line = findBends(points, leg.departure.facingDeg);
  const end = approach(leg, to, line, trip);
  const corners = decisionsAmong(joinBends(line.bends, leg), leg, trip.walk, trip.surroundings);
  return { corners, end, lastDeg: line.lastDeg };
}

/** The `corners` of a leg that are decisions, and how it meets the passage at its `end`. */
function readLeg(leg, to, trip) {
  const read = readLine(acrossSquares(leg, trip), leg, to, trip);
  if (leg.within.buildingId == null) return read;
  const pillars = cornersAtPillars(read.corners, trip);
  const straighter = pillars.length > 1 && pastPillars(read.corners, pillars, leg, trip);
  if (!straighter) return read;
  leg.pillars = pillars.map(({ apex }) => apex);
  return readLine(straighter, leg, to, trip);
}

/** Tells on which side a passage lies. That may stand for the last of the `corners`, which then goes. */
function tellSide(to, corners, end, leg, walk) {
  const last = corners.length > 0 && corners[corners.length - 1];
  const cornerSide = last && end.side === 'ahead' && sideOfLastCorner(walk, last, leg);
  if (cornerSide) corners.pop();
  const side = cornerSide || end.side;
  if (side && (to.passage === 'door' || side !== 'ahead')) to.step.side = side;
  if (!cornerSide) to.approachDeg = end.alongDeg;
  const facingDeg = cornerSide ? last.inDeg : end.alongDeg;
  if (to.step.side && facingDeg !== undefined) to.step.facingDeg = wholeDeg(facingDeg);
}

/** Whether a leg ends with a sidestep to a goal that is in sight ahead. */
function endsInASidestep(corners, leg, trip) {
  const aside = corners[corners.length - 2];
  if (aside.point === leg.start) return false;
  const back = corners[corners.length - 1];
  const isSidestep =
    Math.abs(aside.angle + back.angle) < STRAIGHT_DEG &&
    back.point.atM - aside.end.atM <= SIDESTEP_M;
  return isSidestep && isAFewPacesInSight(aside.point, leg, trip);
}

/**
 * Adds to `moves` the turns from its last move to passage `to`, and then `to`, with its side.
 * @returns {number | undefined} the direction walked at the leg's end
 */
function addLeg(moves, to, departure, trip) {
  const from = moves[moves.length - 1];
  const { walk } = trip;
  const aim = to.point;
  const start = walk[Math.min(departure.index, aim.index)];
  const leg = { departure, start, aim, within: from.endsAt, goal: to.goal, pillars: undefined };
  to.intoDeg = intoDeg(walk, to, trip.surroundings);
  const { corners, end, lastDeg } = readLeg(leg, to, trip);
  tellSide(to, corners, end, leg, walk);

  from.leg = leg;
  from.isUnoriented = departure.facingDeg === undefined && aim !== start;
  if (from.isUnoriented && corners.length && isAFewPacesInSight(start, leg, trip)) {
    corners.length = 0;
    to.step.side = null;
  }
  if (corners.length > 1 && endsInASidestep(corners, leg, trip)) corners.length -= 2;
  // Someone who could be facing any way is better told where to aim after the first few paces.
  const skipsTurn = from.isUnoriented && corners[0]?.point.atM - start.atM < FIRST_PACES_M;
  from.straightFrom = skipsTurn ? corners.shift().end : start;
  const paired = corners.length > 1 ? pairCloseCorners(corners, leg) : corners;
  for (let i = 0; i < paired.length; i++) moves.push(turnMove(paired[i], leg));
  moves.push(to);
  return lastDeg;
}

/** Adds the turns between one passage and the next, and tells on which side each passage lies. */
export function addTurns(moves, trip) {
  const { walk, headingDeg, surroundings } = trip;
  const withTurns = [moves[0]];
  let departure = departFromStart(walk, headingDeg, surroundings);
  for (let i = 1; i < moves.length; i++) {
    const lastDeg = addLeg(withTurns, moves[i], departure, trip);
    if (i < moves.length - 1) departure = departFromPassage(walk, moves[i], lastDeg, surroundings);
  }
  return withTurns;
}
