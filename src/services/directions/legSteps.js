import { aimOf, approach, countDoors } from './approach.js';
import { angleOf, findBends, isCurve, joinBends, turnFields } from './corners.js';
import { forkAt } from './forks.js';
import { bearings, turnLandmark } from './landmarks.js';

// A turn this soon is told by what the walker has just left: "Out of the lift, turn left".
const AT_ONCE_M = 4.5;
const FIRST_PACES_M = 3;
const CLEAR_OF_A_STEP_M = 4;

/** The forks on the stretch between two points, clear of both. */
function addForks(moves, walk, from, to, surroundings) {
  const { firstLink } = surroundings.graph;
  let clearFromM = from.index ? from.atM + CLEAR_OF_A_STEP_M : 0;
  for (let index = from.index + 1; index < to.index; index++) {
    const point = walk[index];
    if (firstLink[point.vertex + 1] - firstLink[point.vertex] < 3) continue;
    if (point.atM < clearFromM || point.atM > to.atM - CLEAR_OF_A_STEP_M) continue;
    const step = forkAt(walk, point, surroundings);
    if (!step) continue;
    moves.push({ point, step });
    clearFromM = point.atM + CLEAR_OF_A_STEP_M;
  }
}

function turnMove(walk, corner, since, leg, surroundings) {
  const step = turnFields(angleOf(corner));
  const { from, facingDeg } = leg.departure;
  const soonM = from === 'sign' ? 0 : AT_ONCE_M;
  const atOnce = since === leg.start && corner.point.atM - since.atM <= soonM;
  if (from && atOnce && facingDeg !== undefined) {
    step.from = from;
    return { point: from === 'sign' ? leg.start : corner.apex, step };
  }
  // "Turn slightly left" says too little where another way does so as well.
  const fork =
    step.turn === 'slight' && corner.apex !== leg.start && forkAt(walk, corner.apex, surroundings);
  if (fork) return { point: corner.apex, step: fork };
  if (corner.point.node.buildingId != null) {
    const landmark = turnLandmark(walk, corner, since, leg, surroundings);
    if (landmark) step.landmark = landmark;
  }
  return { point: corner.apex, step };
}

/**
 * The turns and forks of one leg: the walk from a departure to the next passage.
 * @returns {{ moves: object[], setOff?: object, side?: string, doorCount?: number, lastDeg?: number }}
 *   each move is `{ point, step }`; `setOff` holds the bearings for a walker of unknown facing
 */
export function legSteps(walk, departure, passage, ownRooms, surroundings) {
  const start = walk[Math.min(departure.index, passage.first)];
  const aim = aimOf(walk, passage, start.index, surroundings);
  const leg = { departure, start, aim, ownRooms };
  const { bends, lastDeg } = findBends(walk.slice(start.index, aim.index + 1), departure.facingDeg);
  const keep = departure.from === 'sign' ? 1 : 0;
  const end = approach(walk, aim, passage, { bends, lastDeg, keep }, surroundings);

  const corners = joinBends(bends);
  const unoriented = departure.facingDeg === undefined && aim !== start;
  // Someone who could be facing any way is better told where to aim after the first few paces.
  const skipsTurn = unoriented && corners[0]?.point.atM - start.atM < FIRST_PACES_M;
  const setsOffFrom = skipsTurn ? corners.shift().end : start;

  const moves = [];
  let since = setsOffFrom;
  for (const corner of corners) {
    if (corner.point !== start && isCurve(corner, walk, surroundings)) continue;
    addForks(moves, walk, since, corner.point, surroundings);
    moves.push(turnMove(walk, corner, since, leg, surroundings));
    since = corner.end;
  }
  addForks(moves, walk, since, aim, surroundings);

  const result = { moves, side: end.side, lastDeg };
  if (unoriented) {
    result.setOff = bearings(walk, setsOffFrom, moves[0]?.point ?? aim, leg, surroundings);
  }
  const inWall = passage.type === 'door' && aim.node.kind === 'door' && !passage.place.doorless;
  if (inWall && (end.side === 'left' || end.side === 'right')) {
    const lastMove = moves[moves.length - 1]?.point;
    const from = lastMove?.index > since.index ? lastMove : since;
    result.doorCount = countDoors(from, aim, end, surroundings);
  }
  return result;
}
