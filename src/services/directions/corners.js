import simplify from 'simplify-js';
import { turnDeg } from '../../utils/geo.js';
import { bearing, frameAt, metresBetween, spotFrom } from './walk.js';

const WOBBLE_M = 1;
const TIGHT_BEND_M = 2;
const JUNCTION_M = 5;
const JOG_M = 3;
const ONE_MOVE_M = 3;
const STRAIGHT_DEG = 20;
const CURVE_DEG = 25;
const SLIGHT_DEG = 45;
const SHARP_DEG = 130;
const AROUND_DEG = 160;

/**
 * @typedef {object} Corner
 * @property {import('./walk.js').Point} point where the turn begins
 * @property {import('./walk.js').Point} end where it ends, if it is made of several bends
 * @property {import('./walk.js').Point} apex its sharpest bend
 * @property {number} inDeg the compass direction walked before it
 * @property {number} outDeg the compass direction walked after it
 */

export const angleOf = (corner) => turnDeg(corner.inDeg, corner.outDeg);

/** The fields of a step that turns by `angle` degrees, to the right if positive. */
export function turnFields(angle) {
  const size = Math.abs(angle);
  const fields = { kind: angle > 0 ? 'turnRight' : 'turnLeft' };
  if (size < SLIGHT_DEG) fields.turn = 'slight';
  if (size > SHARP_DEG) fields.turn = 'sharp';
  if (size > AROUND_DEG) fields.around = true;
  return fields;
}

/**
 * The bends of a line once its wobbles are ironed out, and the directions in which it begins and
 * ends. Where the walker starts out facing `facingDeg`, the first bend is at the first point.
 */
export function findBends(points, facingDeg) {
  const line = simplify(points, WOBBLE_M, true);
  const bends = [];
  let inDeg = facingDeg;
  for (let i = 1; i < line.length; i++) {
    const point = line[i - 1];
    if (metresBetween(point, line[i]) < 0.05) continue;
    const outDeg = bearing(point, line[i]);
    if (inDeg !== undefined) bends.push({ point, apex: point, end: point, inDeg, outDeg });
    inDeg = outDeg;
  }
  return { bends, lastDeg: inDeg };
}

/** Whether a bend and the next only shift the walker sideways by a pace or two. */
function isJog(first, second) {
  return (
    Math.abs(turnDeg(first.inDeg, second.outDeg)) < STRAIGHT_DEG &&
    Math.abs(frameAt(first.point, first.inDeg).right(second.end)) < JOG_M
  );
}

/** Joins the bends that a walker takes as one move, and drops those that leave them going straight. */
export function joinBends(bends) {
  const corners = [];
  let sharpestDeg = 0;
  for (const bend of bends) {
    const bendDeg = Math.abs(angleOf(bend));
    const last = corners[corners.length - 1];
    if (last && (metresBetween(last.point, bend.point) < ONE_MOVE_M || isJog(last, bend))) {
      last.end = bend.end;
      last.outDeg = bend.outDeg;
      if (bendDeg <= sharpestDeg) continue;
      last.apex = bend.point;
    } else corners.push(bend);
    sharpestDeg = bendDeg;
  }
  return corners.filter((corner) => Math.abs(angleOf(corner)) >= STRAIGHT_DEG);
}

/**
 * Whether a corner is only part of a curve. A path that bends gently leads the walker by itself,
 * so a turn has to be tight, or happen where there is another way to go.
 */
export function isCurve({ point, end }, walk, surroundings) {
  let hasChoice = false;
  for (let index = point.index; index <= end.index; index++) {
    hasChoice ||= surroundings.linkCount(walk[index].vertex) > 2;
  }
  const reachM = hasChoice ? JUNCTION_M : TIGHT_BEND_M;
  const inDeg = bearing(spotFrom(walk, point, -reachM), point);
  const outDeg = bearing(end, spotFrom(walk, end, reachM));
  return Math.abs(turnDeg(inDeg, outDeg)) < (hasChoice ? STRAIGHT_DEG : CURVE_DEG);
}
