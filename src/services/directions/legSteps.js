import { approach, sideOfLastCorner } from './approach.js';
import { acrossSquares, findBends, joinBends, turnFields } from './corners.js';
import { decisionsAmong, pairCloseCorners } from './decisions.js';
import { countDoors } from './doorCount.js';
import { forkAt } from './forks.js';
import { shapeOfCorner } from './junctions.js';
import { roomAtTurn, roomOnTheWay } from './rooms.js';
import { bearings, sightAfterTurn } from './sights.js';
import { placeGoal } from './surroundings.js';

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

/** The move at a corner that lies between the points `since` and `until`. `spot` marks where. */
function turnMove(walk, corner, since, until, leg, surroundings) {
  const step = turnFields(corner);
  const { from, facingDeg, room } = leg.departure;
  const soonM = from === 'sign' ? 0 : AT_ONCE_M;
  const atOnce = since === leg.start && corner.point.atM - since.atM <= soonM;
  if (from && atOnce && facingDeg !== undefined) {
    step.from = from;
    if (room) step.place = placeGoal(room);
    if (from === 'sign' && Math.abs(corner.angle) > ABOUT_TURN_DEG) step.around = true;
    return { point: from === 'sign' || room ? leg.start : corner.apex, step };
  }
  const point = corner.apex;
  // "Turn slightly left" says too little where another way does so as well.
  const mayFork = step.turn === 'slight' && !corner.second && point !== leg.start;
  const fork = mayFork && forkAt(walk, point, surroundings);
  if (fork) return { point, step: fork };

  const spot = roomAtTurn(walk, corner, since, until, leg, surroundings);
  if (spot) {
    step.landmark = spot;
    return { point, step, spot };
  }
  const shape = shapeOfCorner(walk, corner, surroundings);
  const landmark = sightAfterTurn(walk, corner.second ?? corner, until, leg, surroundings) ?? shape;
  if (landmark) step.landmark = landmark;
  return { point, step, spot: shape };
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

  const decisions = decisionsAmong(joinBends(line.bends), leg, walk, surroundings);
  const last = decisions[decisions.length - 1];
  const cornerSide = last && end.side === 'ahead' && sideOfLastCorner(walk, last, leg);
  if (cornerSide) decisions.pop();
  const unoriented = departure.facingDeg === undefined && aim !== start;
  // Someone who could be facing any way is better told where to aim after the first few paces.
  const skipsTurn = unoriented && decisions[0]?.point.atM - start.atM < FIRST_PACES_M;
  const setsOffFrom = skipsTurn ? decisions.shift().end : start;
  const corners = pairCloseCorners(decisions);

  const moves = [];
  let since = setsOffFrom;
  for (let i = 0; i < corners.length; i++) {
    const corner = corners[i];
    const until = corners[i + 1]?.point ?? aim;
    addForks(moves, walk, since, corner.point, surroundings);
    moves.push(turnMove(walk, corner, since, until, leg, surroundings));
    since = (corner.second ?? corner).end;
  }
  addForks(moves, walk, since, aim, surroundings);

  const result = { moves, side: cornerSide || end.side, lastDeg: line.lastDeg };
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
