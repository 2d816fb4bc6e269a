// In the open a route weaves from node to node, where a walker goes straight.
import { isInSight } from '../surroundings/sights.js';
import { straighten } from './straighten.js';

const WANDER_M = 7;
const LONGEST_SIDESTEP_M = 12;
// One sidestep is no hardship to be told of.
const FEWEST_CORNERS = 3;

/** Whether a walker can follow a straightened line: no wall is on it, nor steps if they need none. */
function isWalkable(line, { stepFree, surroundings }) {
  for (let i = 1; i < line.length; i++) {
    const from = line[i - 1];
    const to = line[i];
    if (to.index === from.index + 1) continue;
    const isIndoors = from.node.buildingId != null;
    if (isIndoors ? surroundings.isRoomBetween(from, to) : !isInSight(from, to, surroundings))
      return false;
    if (stepFree && surroundings.isBarrierNear(from, to, WANDER_M)) return false;
  }
  return true;
}

function straightAcross(points, trip) {
  const line = straighten(points, WANDER_M);
  return isWalkable(line, trip) ? line : points;
}

/** The points of a leg, but for those where it only weaves across a square. */
export function acrossSquares({ start, aim }, trip) {
  const { walk } = trip;
  if (start.node.buildingId != null && aim.node.buildingId != null) {
    return walk.slice(start.index, aim.index + 1);
  }
  const points = [];
  for (let index = start.index, end = aim.index; index <= end; index++) {
    const point = walk[index];
    const { area } = point;
    let last = index;
    if (area >= 0) while (last < end && walk[last + 1].area === area) last++;
    if (last === index) points.push(point);
    else points.push(...straightAcross(walk.slice(index, last + 1), trip));
    index = last;
  }
  return points;
}

const isSidestep = (one, other) =>
  one &&
  other &&
  one.angle * other.angle < 0 &&
  other.point.atM - one.end.atM <= LONGEST_SIDESTEP_M;

/** Whether a branch at a corner, or a sidestep before it, comes back to the walk. */
function isAtAnIsland({ point, end }, walk, { branchesOff, rejoins }) {
  for (
    let index = end.index;
    index > 0 && point.atM - walk[index].atM <= LONGEST_SIDESTEP_M;
    index--
  ) {
    const at = walk[index];
    if (at.branches && branchesOff(walk, at).some(({ vertex }) => rejoins(walk, at, vertex)))
      return true;
  }
  return false;
}

/** The corners of an indoor leg that only step aside for something that one can walk round. */
export function cornersAtPillars(corners, { walk, surroundings }) {
  if (corners.length < FEWEST_CORNERS) return [];
  const sidesteps = corners.filter(
    (corner, i) =>
      corner.point.index > 0 &&
      (isSidestep(corners[i - 1], corner) || isSidestep(corner, corners[i + 1])),
  );
  if (sidesteps.length < FEWEST_CORNERS) return [];
  return sidesteps.filter((corner) => isAtAnIsland(corner, walk, surroundings));
}

/**
 * The points of an indoor leg, straightened around its corners at `pillars` as far as the other
 * corners on either side. Undefined where the straight line cannot be walked.
 */
export function pastPillars(corners, pillars, { start, aim }, trip) {
  const { walk } = trip;
  const before = corners[corners.indexOf(pillars[0]) - 1]?.end ?? start;
  const after = corners[corners.indexOf(pillars[pillars.length - 1]) + 1]?.point ?? aim;
  const line = straighten(walk.slice(before.index, after.index + 1), WANDER_M);
  if (!isWalkable(line, trip)) return undefined;
  return [
    ...walk.slice(start.index, before.index),
    ...line,
    ...walk.slice(after.index + 1, aim.index + 1),
  ];
}
