import { turnDeg } from '../../../utils/geo.js';
import { createMove } from '../move.js';
import { bearing, metresBetween, spotFrom } from '../walk.js';

const LOOK_BACK_M = 5;
const LOOK_AHEAD_M = 8;
const FOYER_M = 20;
const FIRST_PACES_M = 3;
const CLEAR_OF_A_STEP_M = 4;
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
function forkAt(walk, point, surroundings) {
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

/** The forks on the straight walk between two moves, clear of both. */
function forksBetween({ straightFrom: from, leg }, { straightTo: to }, { walk, surroundings }) {
  const forks = [];
  let clearFromM = from.atM + (from.index ? CLEAR_OF_A_STEP_M : FIRST_PACES_M);
  for (let index = from.index + 1; index < to.index; index++) {
    const point = walk[index];
    if (surroundings.linkCount(point.vertex) < 3) continue;
    if (point.atM < clearFromM || point.atM > to.atM - CLEAR_OF_A_STEP_M) continue;
    const step = forkAt(walk, point, surroundings);
    if (!step) continue;
    forks.push(createMove(point, step, leg));
    clearFromM = point.atM + CLEAR_OF_A_STEP_M;
  }
  return forks;
}

/** Says which way to keep wherever another way also runs nearly straight on. */
export function addForks(moves, trip) {
  const withForks = [moves[0]];
  for (let i = 1; i < moves.length; i++) {
    const move = moves[i];
    const { step, point, leg } = move;
    // "Turn slightly left" says too little where another way does so as well.
    if (step.turn === 'slight' && !step.from && !step.nextTurn && point !== leg.start) {
      move.step = forkAt(trip.walk, point, trip.surroundings) ?? step;
    }
    withForks.push(...forksBetween(moves[i - 1], move, trip), move);
  }
  return withForks;
}
