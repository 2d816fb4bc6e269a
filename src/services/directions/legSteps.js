import { approach } from './approach.js';
import { acrossSquares, findBends, joinBends, turnFields } from './corners.js';
import { decisionsAmong } from './decisions.js';
import { countDoors } from './doorCount.js';
import { forkAt } from './forks.js';
import { roomAtTurn, roomOnTheWay } from './rooms.js';
import { bearings, sightAfterTurn } from './sights.js';

// A turn this soon is told by what the walker has just left: "Once inside, turn left".
const AT_ONCE_M = 4.5;
const ABOUT_TURN_DEG = 150;
const FIRST_PACES_M = 3;
const CLEAR_OF_A_STEP_M = 4;

/** The forks on the stretch between two points, clear of both. */
function addForks(moves, walk, from, to, surroundings) {
  const { firstLink } = surroundings.graph;
  let clearFromM = from.atM + (from.index ? CLEAR_OF_A_STEP_M : FIRST_PACES_M);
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

/** The move at a corner that lies between the points `since` and `until`. */
function turnMove(walk, corner, since, until, leg, surroundings) {
  const step = turnFields(corner);
  const { from, facingDeg } = leg.departure;
  const soonM = from === 'sign' ? 0 : AT_ONCE_M;
  const atOnce = since === leg.start && corner.point.atM - since.atM <= soonM;
  if (from && atOnce && facingDeg !== undefined) {
    step.from = from;
    if (from === 'sign' && Math.abs(corner.angle) > ABOUT_TURN_DEG) step.around = true;
    return { point: from === 'sign' ? leg.start : corner.apex, step };
  }
  // "Turn slightly left" says too little where another way does so as well.
  const fork =
    step.turn === 'slight' && corner.apex !== leg.start && forkAt(walk, corner.apex, surroundings);
  if (fork) return { point: corner.apex, step: fork };
  const landmark =
    roomAtTurn(walk, corner, since, leg, surroundings) ??
    sightAfterTurn(walk, corner, until, leg, surroundings);
  if (landmark) step.landmark = landmark;
  return { point: corner.apex, step };
}

/**
 * The turns and forks of one leg: the walk from a departure to the next passage.
 * @returns {object} `moves`, each `{ point, step }`; `setOff`, the bearings for a walker of unknown
 *   facing; `lastDeg`, the direction at its end; and the passage's `side`, `doorCount` and `through`
 */
export function legSteps(walk, departure, passage, ownRooms, surroundings) {
  const start = walk[Math.min(departure.index, passage.first)];
  const aim = walk[passage.first];
  const leg = { departure, start, aim, goal: passage.goal, ownRooms };
  const line = findBends(acrossSquares(walk, start, aim, surroundings), departure.facingDeg);
  const end = approach(walk, leg, passage, line, surroundings);

  const corners = decisionsAmong(joinBends(line.bends), leg, walk, surroundings);
  const unoriented = departure.facingDeg === undefined && aim !== start;
  // Someone who could be facing any way is better told where to aim after the first few paces.
  const skipsTurn = unoriented && corners[0]?.point.atM - start.atM < FIRST_PACES_M;
  const setsOffFrom = skipsTurn ? corners.shift().end : start;

  const moves = [];
  let since = setsOffFrom;
  for (let i = 0; i < corners.length; i++) {
    const corner = corners[i];
    const until = corners[i + 1]?.point ?? aim;
    addForks(moves, walk, since, corner.point, surroundings);
    moves.push(turnMove(walk, corner, since, until, leg, surroundings));
    since = corner.end;
  }
  addForks(moves, walk, since, aim, surroundings);

  const result = { moves, side: end.side, lastDeg: line.lastDeg };
  if (unoriented) {
    result.setOff = bearings(walk, setsOffFrom, moves[0]?.point ?? aim, leg, surroundings);
  }
  if (passage.place && aim.node.buildingId != null) {
    const isTold = moves[moves.length - 1]?.step.landmark?.relation === 'into';
    if (!isTold) result.through = roomOnTheWay(walk, since, leg, surroundings);
  }
  const inWall = passage.type === 'door' && aim.node.kind === 'door' && !passage.place.doorless;
  if (inWall && (end.side === 'left' || end.side === 'right')) {
    const lastMove = moves[moves.length - 1]?.point;
    const from = lastMove?.index > since.index ? lastMove : since;
    result.doorCount = countDoors(walk, from, aim, end, surroundings);
  }
  return result;
}
