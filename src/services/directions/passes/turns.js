import { approach, sideOfLastCorner } from '../line/approach.js';
import { acrossSquares, findBends, joinBends, turnFields } from '../line/corners.js';
import { decisionsAmong, pairCloseCorners } from '../line/decisions.js';
import { departFromPassage, departFromStart } from '../line/departure.js';
import { createMove } from '../move.js';

const FIRST_PACES_M = 3;

function turnMove(corner, leg) {
  const move = createMove(corner.apex, turnFields(corner), leg);
  move.corner = corner;
  move.straightTo = corner.point;
  move.straightFrom = (corner.second ?? corner).end;
  return move;
}

/**
 * The turns of the leg from move `from` to passage `to`, whose side it finds on the way.
 * @returns {{ turns: object[], lastDeg?: number }} `lastDeg` is the direction at the leg's end
 */
function walkLeg(from, to, departure, trip) {
  const { walk, surroundings } = trip;
  const aim = to.point;
  const start = walk[Math.min(departure.index, aim.index)];
  const leg = { departure, start, aim, within: from.endsAt, goal: to.goal };
  const line = findBends(acrossSquares(walk, start, aim, surroundings), departure.facingDeg);
  const end = approach(leg, to.passage, line, trip);

  const corners = decisionsAmong(joinBends(line.bends), leg, walk, surroundings);
  const last = corners[corners.length - 1];
  const cornerSide = last && end.side === 'ahead' && sideOfLastCorner(walk, last, leg);
  if (cornerSide) corners.pop();
  const side = cornerSide || end.side;
  if (side && (to.passage === 'door' || side !== 'ahead')) to.step.side = side;
  if (!cornerSide) to.approachDeg = end.alongDeg;

  from.leg = leg;
  from.isUnoriented = departure.facingDeg === undefined && aim !== start;
  // Someone who could be facing any way is better told where to aim after the first few paces.
  const skipsTurn = from.isUnoriented && corners[0]?.point.atM - start.atM < FIRST_PACES_M;
  from.straightFrom = skipsTurn ? corners.shift().end : start;
  const turns = pairCloseCorners(corners).map((corner) => turnMove(corner, leg));
  return { turns, lastDeg: line.lastDeg };
}

/** Adds the turns between one passage and the next, and tells on which side each passage lies. */
export function addTurns(moves, trip) {
  const { walk, headingDeg, surroundings } = trip;
  const withTurns = [moves[0]];
  let departure = departFromStart(walk, headingDeg, surroundings);
  for (let i = 1; i < moves.length; i++) {
    const { turns, lastDeg } = walkLeg(moves[i - 1], moves[i], departure, trip);
    withTurns.push(...turns, moves[i]);
    if (i < moves.length - 1) departure = departFromPassage(walk, moves[i], lastDeg, surroundings);
  }
  return withTurns;
}
