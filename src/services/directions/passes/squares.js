import { nameFor } from '../labels.js';
import { createMove } from '../move.js';
import {
  besideOf,
  buildingAside,
  goalOf,
  isInSight,
  sightAhead,
  sightBeside,
} from '../surroundings/sights.js';
import { FARTHEST_SIGHT_M } from '../surroundings/skyline.js';
import { bearing, metresBetween, wholeDeg } from '../walk.js';

const NARROWEST_SQUARE_M = 15;
// A square that begins this soon after a move is told with it.
const AT_ONCE_M = 10;
// A goal this near to the way out of a square stands at it.
const AT_THE_WAY_OUT_M = 6;
const DIAGONAL_DEGS = [30, 60];
const CLOSE_BY_M = 15;
const JUST_ASIDE_DEGS = [8, 16, 28];

/** Whether a walk is on one stretch of open ground from a point to the next. */
const staysInTheOpen = (point, next) =>
  (point.area >= 0 && point.area === next.area) || next.edge.unmapped === true;

/** What lies beyond the way out of a square, or else a building that it is just `toThe` side of. */
function aimAcross(entry, exit, deg, surroundings) {
  const ahead = sightAhead(entry, deg, surroundings, metresBetween(entry, exit) - AT_THE_WAY_OUT_M);
  if (ahead) return goalOf(ahead);
  for (const offDeg of JUST_ASIDE_DEGS) {
    const seen = buildingAside(entry, deg, offDeg, FARTHEST_SIGHT_M, surroundings);
    if (seen) return { ...goalOf(seen), toThe: seen.side === 'left' ? 'right' : 'left' };
  }
  return undefined;
}

function tellCrossing(move, entry, exit, { surroundings }) {
  const { step, leg } = move;
  const square = surroundings.squareAt(entry);
  if (square) step.across = { type: 'place', label: nameFor(square) };
  else step.across = { type: exit.edge.unmapped ? 'openGround' : 'square' };
  move.squareExit = exit;
  const deg = bearing(entry, exit);
  step.compassDeg = wholeDeg(deg);
  const endsThere =
    leg.aim.atM - exit.atM <= AT_THE_WAY_OUT_M && isInSight(entry, leg.aim, surroundings);
  const goal = endsThere ? leg.goal : undefined;
  // A square may have several flights of steps, so a name says more.
  const towards = goal?.label ? goal : (aimAcross(entry, exit, deg, surroundings) ?? goal);
  if (towards) step.towards = towards;
  if (towards && !towards.toThe) return;
  const middle = { x: (entry.x + exit.x) / 2, y: (entry.y + exit.y) / 2, area: entry.area };
  const passed = sightBeside(middle, deg, CLOSE_BY_M, surroundings);
  const isNew =
    passed &&
    ![towards?.label, step.building].some((label) => label?.nameAr === passed.named.nameAr);
  if (isNew) step.passing = besideOf(passed);
}

/** Adds to `moves` the crossings on the straight walk from its last move to point `to`. */
function addCrossingsUntil(to, moves, trip) {
  const { walk, crossesUnmappedGround } = trip;
  const move = moves[moves.length - 1];
  const end = to.index;
  for (let index = move.straightFrom.index; index < end; index++) {
    const entry = walk[index];
    if (entry.area < 0 && !crossesUnmappedGround) continue;
    while (index < end && staysInTheOpen(walk[index], walk[index + 1])) index++;
    const exit = walk[index];
    if (exit === entry || metresBetween(entry, exit) < NARROWEST_SQUARE_M) continue;
    const isAtOnce = !move.squareExit && entry.atM - move.straightFrom.atM <= AT_ONCE_M;
    if (!isAtOnce) moves.push(createMove(entry, { kind: 'walk' }, move.leg));
    tellCrossing(moves[moves.length - 1], entry, exit, trip);
  }
}

const hasPillarBetween = ({ pillars }, from, to) =>
  pillars.some(({ index }) => index > from.index && index < to.index);

/** Says what to make for across each square, where no path shows the way. */
export function crossSquares(moves, trip) {
  const withCrossings = [moves[0]];
  for (let i = 1; i < moves.length; i++) {
    const { step, corner, endsAt, straightFrom, leg } = moves[i - 1];
    const to = moves[i].straightTo;
    if (endsAt.buildingId == null) addCrossingsUntil(to, withCrossings, trip);
    else if (leg.pillars && hasPillarBetween(leg, straightFrom, to)) {
      step.across = { type: 'hall' };
      const turnedDeg = Math.abs(corner?.angle ?? 0);
      if (turnedDeg > DIAGONAL_DEGS[0] && turnedDeg < DIAGONAL_DEGS[1])
        step.across.diagonally = true;
    }
    withCrossings.push(moves[i]);
  }
  return withCrossings;
}
