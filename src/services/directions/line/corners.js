import { compassDeg, turnDeg } from '../../../utils/geo.js';
import { frameAt, metresBetween } from '../walk.js';
import { straighten } from './straighten.js';

const WOBBLE_M = 1;
// The tangent of a degree and a half.
const DEAD_STRAIGHT = 0.026;
const ONE_MOVE_M = 3;
const JOG_M = 3;
const TWO_PACES_M = 1.5;
const FORCED_DEG = 48;
const WIDEST_SWERVE_M = 3.5;
const LONGEST_SWERVE_M = 20;

export const STRAIGHT_DEG = 20;
export const SLIGHT_DEG = 45;
export const SHARP_DEG = 130;
const SPIN_DEG = 210;

/**
 * @typedef {object} Corner One bend, or several that a walker takes as one move.
 * @property {import('../walk.js').Point} point where it begins
 * @property {import('../walk.js').Point} apex its sharpest bend
 * @property {import('../walk.js').Point} end where it ends
 * @property {number} inDeg the compass direction walked before it
 * @property {number} outDeg the compass direction walked after it
 * @property {number} angle degrees turned, to the right if positive
 * @property {number} apexDeg degrees turned at the apex, either way
 * @property {Corner} [second] a corner a few paces on, which is told with this one
 */

/** The fields of the step that takes a corner. */
export function turnFields({ angle, apexDeg, second }) {
  const size = Math.abs(angle);
  const step = { kind: angle > 0 ? 'turnRight' : 'turnLeft' };
  if (size < SLIGHT_DEG) step.turn = 'slight';
  if (size > SHARP_DEG) step.turn = 'sharp';
  if (second) step.nextTurn = turnFields(second);
  else if (size > SHARP_DEG && size - apexDeg > SLIGHT_DEG) {
    return { kind: step.kind, nextTurn: { kind: step.kind } };
  }
  return step;
}

/** A line without the points that it runs straight through, as it does past most doors. */
function withoutStraights(points) {
  if (points.length < 3) return points;
  const kept = [points[0]];
  let { x: keptX, y: keptY } = points[0];
  let point = points[1];
  for (let i = 2, count = points.length; i < count; i++) {
    const next = points[i];
    const { x, y } = point;
    const inX = x - keptX;
    const inY = y - keptY;
    const outX = next.x - x;
    const outY = next.y - y;
    const aside = inX * outY - inY * outX;
    const slack = DEAD_STRAIGHT * (inX * outX + inY * outY);
    if (!(aside < slack && -aside < slack)) {
      kept.push(point);
      keptX = x;
      keptY = y;
    }
    point = next;
  }
  kept.push(point);
  return kept;
}

/**
 * The bends of a line once its wobbles are ironed out, and the direction in which it ends. Where
 * the walker starts out facing `facingDeg`, the first bend is at the first point.
 */
export function findBends(points, facingDeg) {
  const line = straighten(withoutStraights(points), WOBBLE_M);
  const bends = [];
  let inDeg = facingDeg;
  for (let i = 1; i < line.length; i++) {
    const point = line[i - 1];
    const dx = line[i].x - point.x;
    const dy = line[i].y - point.y;
    if (dx === 0 && dy === 0) continue;
    const outDeg = compassDeg(dx, dy);
    if (inDeg !== undefined) {
      const angle = turnDeg(inDeg, outDeg);
      bends.push({
        point,
        apex: point,
        end: point,
        inDeg,
        outDeg,
        angle,
        apexDeg: Math.abs(angle),
        second: undefined,
      });
    }
    inDeg = outDeg;
  }
  return { bends, lastDeg: inDeg };
}

/** Whether the corners after the one at `first`, and then `bend`, stay near the line walked before it. */
function staysInLine(corners, first, bend) {
  const { right } = frameAt(corners[first].point, corners[first].inDeg);
  const staysNear = ({ apex }, at) => at <= first || Math.abs(right(apex)) < WIDEST_SWERVE_M;
  return Math.abs(right(bend.point)) < JOG_M && corners.every(staysNear);
}

/**
 * The index of the first of the `corners` that, with those after it and `bend`, only swerve or
 * jog the walker sideways by a pace or two; -1 if there is none.
 */
function swerveStart(corners, bend, firstLoose) {
  let found = -1;
  let angle = bend.angle;
  for (let i = corners.length - 1; i >= firstLoose; i--) {
    const first = corners[i];
    if (bend.point.atM - first.point.atM > LONGEST_SWERVE_M) break;
    angle += first.angle;
    if (Math.abs(angle) >= STRAIGHT_DEG) continue;
    if (staysInLine(corners, i, bend)) found = i;
  }
  return found;
}

function absorb(corner, next) {
  corner.end = next.end;
  corner.outDeg = next.outDeg;
  corner.angle += next.angle;
  // Stepping back from a wall is half a turn to either side, which must not add up to a spin.
  if (Math.abs(corner.angle) > SPIN_DEG) corner.angle = turnDeg(corner.inDeg, corner.outDeg);
  if (next.apexDeg <= corner.apexDeg) return;
  corner.apex = next.apex;
  corner.apexDeg = next.apexDeg;
}

/** Whether a leg opens with a turn that a wall forces, which is too plain to pass off as a jog. */
function opensWithTurn(first, next, { start, departure }) {
  if (!next || departure.facingDeg === undefined || start.node.buildingId == null) return false;
  const isSquare =
    first.apexDeg >= FORCED_DEG && next.apexDeg >= FORCED_DEG && first.angle * next.angle < 0;
  return (
    isSquare &&
    first.point.atM - start.atM <= JOG_M &&
    next.point.atM - first.point.atM >= TWO_PACES_M
  );
}

const isBent = ({ angle }) => angle >= STRAIGHT_DEG || angle <= -STRAIGHT_DEG;

/** Joins the bends of a leg that are one move, and drops those that leave the walker going straight. */
export function joinBends(bends, leg) {
  if (bends.length < 2) return bends.filter(isBent);
  const first = bends[0].point === leg.start && !isBent(bends[0]) ? 1 : 0;
  const firstLoose = opensWithTurn(bends[first], bends[first + 1], leg) ? 1 : 0;
  const corners = [];
  for (let i = firstLoose ? first : 0; i < bends.length; i++) {
    const bend = bends[i];
    const last = corners.length > firstLoose && corners[corners.length - 1];
    const swerve = last ? swerveStart(corners, bend, firstLoose) : -1;
    if (swerve >= 0) {
      for (const next of corners.splice(swerve + 1).concat(bend)) absorb(corners[swerve], next);
    } else if (last && metresBetween(last.apex, bend.point) < ONE_MOVE_M) absorb(last, bend);
    else corners.push(bend);
  }
  return corners.filter(isBent);
}
