// Which corners of a leg are decisions, and so worth a step.
import { turnDeg } from '../../../utils/geo.js';
import { SLIGHT_DEG, STRAIGHT_DEG } from './corners.js';
import { bearing, spotFrom } from '../walk.js';

const TIGHT_BEND_M = 2;
const JUNCTION_M = 5;
const LONG_STRAIGHT_M = 15;
const SOON_M = 25;
const CURVE_DEG = 25;
const BARELY_DEG = 30;
// GPS cannot tell apart two turns that are this near.
const ONE_STEP_OUTDOORS_M = 8;
const ONE_STEP_INDOORS_M = 3.5;

/** How far the walk bends within `reachM` of a corner, which on a wide curve is not far. */
function bendNear({ point, end }, reachM, walk) {
  const inDeg = bearing(spotFrom(walk, point, -reachM), point);
  return Math.abs(turnDeg(inDeg, bearing(end, spotFrom(walk, end, reachM))));
}

function hasChoice({ point, end }, walk, surroundings) {
  for (let index = point.index; index <= end.index; index++) {
    if (surroundings.branchesAt(walk, walk[index])) return true;
  }
  return false;
}

/** Whether a slight turn on stepping into a space is implied by the goal or the turn after it. */
function goesWithoutSaying(corner, next, afterM) {
  if (Math.abs(corner.angle) < BARELY_DEG && !next) return true;
  return afterM < SOON_M && (!next || next.angle * corner.angle > 0);
}

/**
 * The corners that a walker has to be told of. A path that curves leads them round by itself. A
 * slight turn that matters is nearly always a fork, and forks are looked for separately.
 */
export function decisionsAmong(corners, { start, aim, departure }, walk, surroundings) {
  return corners.filter((corner, i) => {
    const size = Math.abs(corner.angle);
    const next = corners[i + 1];
    const afterM = (next?.point ?? aim).atM - corner.end.atM;
    if (corner.point === start) {
      if (departure.from === 'sign') return size >= BARELY_DEG;
      return size >= SLIGHT_DEG || !goesWithoutSaying(corner, next, afterM);
    }
    if (hasChoice(corner, walk, surroundings)) {
      if (size < BARELY_DEG || (size < SLIGHT_DEG && afterM < LONG_STRAIGHT_M)) return false;
      return bendNear(corner, JUNCTION_M, walk) >= STRAIGHT_DEG;
    }
    const beforeM = corner.point.atM - (i > 0 ? corners[i - 1].end : start).atM;
    if (size < SLIGHT_DEG && Math.min(beforeM, afterM) < LONG_STRAIGHT_M) return false;
    return bendNear(corner, TIGHT_BEND_M, walk) >= CURVE_DEG;
  });
}

/** Makes one step of two corners that follow at once: "Turn right, then left". */
export function pairCloseCorners(corners, { start, departure }) {
  const paired = [corners[0]];
  for (let i = 1; i < corners.length; i++) {
    const corner = corners[i];
    const last = paired[paired.length - 1];
    // The turn away from a sign is made on the spot, so it stays a step of its own.
    const canPair = !last.second && !(last.point === start && departure.from === 'sign');
    const withinM = corner.point.node.buildingId == null ? ONE_STEP_OUTDOORS_M : ONE_STEP_INDOORS_M;
    if (canPair && corner.point.atM - last.end.atM <= withinM) last.second = corner;
    else paired.push(corner);
  }
  return paired;
}
