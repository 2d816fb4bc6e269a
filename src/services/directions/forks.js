import { turnDeg } from '../../utils/geo.js';
import { bearing, metresBetween, spotFrom } from './walk.js';

const LOOK_BACK_M = 5;
const LOOK_AHEAD_M = 8;
const FOYER_M = 20;
const MOST_HOPS = 20;
// A branch this near to straight on can be taken for the way.
const TEMPTING_DEG = 35;
const ALIKE_DEG = 25;
const TOLD_APART_DEG = 10;
const NO_TURN_DEG = 10;
// A cheap first test of a branch's first edge: the square of cos 55°.
const ROUGHLY_ONWARD = 0.33;
// Two neighbours with this many links between them are part of the mesh that crosses a square.
const MESH_LINKS = 9;

/** Whether a branch soon leads back to the route, as the lines across a foyer or round an island do. */
function rejoins(walk, point, first, surroundings) {
  const onRoute = new Set(
    walk.slice(point.index + 1, point.index + MOST_HOPS).map((at) => at.vertex),
  );
  const seen = new Set([point.vertex, first.vertex]);
  const reached = [first];
  for (let i = 0; i < reached.length && i < MOST_HOPS; i++) {
    for (const next of surroundings.neighbours(reached[i].vertex)) {
      if (onRoute.has(next.vertex)) return true;
      if (seen.has(next.vertex) || metresBetween(point, next) > FOYER_M) continue;
      seen.add(next.vertex);
      if (next.node.kind === 'path') reached.push(next);
    }
  }
  return false;
}

/**
 * Where a branch has led after LOOK_AHEAD_M, always taking the straightest way. Undefined for one
 * that ends or meets a door before that.
 */
function followBranch(point, first, surroundings) {
  let from = point;
  let to = first;
  for (let hops = 0; hops < MOST_HOPS; hops++) {
    if (metresBetween(point, to) >= LOOK_AHEAD_M) return to;
    const onward = surroundings.neighbours(to.vertex).filter((way) => way.vertex !== from.vertex);
    if (to.node.kind !== 'path' || !onward.length) return undefined;
    const deg = bearing(from, to);
    const bend = onward.map((way) => Math.abs(turnDeg(deg, bearing(to, way))));
    from = to;
    to = onward[bend.indexOf(Math.min(...bend))];
  }
  return undefined;
}

/** The step for the branch at `point` that starts at vertex `branch`, if it could mislead. */
function forkStep(walk, point, branch, surroundings) {
  const first = surroundings.pointAt(branch);
  const end = followBranch(point, first, surroundings);
  if (!end) return undefined;
  const inDeg = bearing(spotFrom(walk, point, -LOOK_BACK_M), point);
  const ours = turnDeg(inDeg, bearing(point, spotFrom(walk, point, LOOK_AHEAD_M)));
  const theirs = turnDeg(inDeg, bearing(point, end));
  const tempting = Math.abs(theirs) < Math.max(TEMPTING_DEG, Math.abs(ours) + ALIKE_DEG);
  if (!tempting || Math.abs(ours - theirs) < TOLD_APART_DEG) return undefined;
  if (rejoins(walk, point, first, surroundings)) return undefined;
  const keep = ours > theirs ? 'right' : 'left';
  const bendsThatWay = Math.abs(ours) >= NO_TURN_DEG && ours > 0 === ours > theirs;
  if (!bendsThatWay) return { kind: 'walk', keep };
  return { kind: keep === 'right' ? 'turnRight' : 'turnLeft', turn: 'slight', keep };
}

/** The step for a fork at `point`, if it has a branch that a walker could take for the way on. */
export function forkAt(walk, point, surroundings) {
  const { nodes, x, y, firstLink, linkTo } = surroundings.graph;
  const { linkCount } = surroundings;
  const before = walk[point.index - 1];
  const after = walk[point.index + 1];
  const inX = point.x - before.x;
  const inY = point.y - before.y;
  let step;
  for (let link = firstLink[point.vertex]; link < firstLink[point.vertex + 1]; link++) {
    const branch = linkTo[link];
    if (branch === before.vertex || branch === after.vertex) continue;
    const outX = x[branch] - point.x;
    const outY = y[branch] - point.y;
    const onward = inX * outX + inY * outY;
    const lengths = (inX * inX + inY * inY) * (outX * outX + outY * outY);
    if (onward <= 0 || onward * onward < ROUGHLY_ONWARD * lengths) continue;
    if (nodes[branch].kind !== 'path' || nodes[branch].level !== point.node.level) continue;
    const ourLinks = Math.max(linkCount(point.vertex), linkCount(after.vertex));
    if (ourLinks + linkCount(branch) >= MESH_LINKS) continue;
    const found = forkStep(walk, point, branch, surroundings);
    if (found && step && found.keep !== step.keep) return { kind: 'walk', keep: 'middle' };
    step ??= found;
  }
  return step;
}
