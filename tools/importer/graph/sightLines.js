import FlatQueue from 'flatqueue';
import { grow, straighten } from '../geometry/polygons.js';
import { cross, distance, minus } from '../geometry/vectors.js';

const ELBOW_ROOM_M = 0.45;
const CORNER_CLEARANCE_M = 0.9;
// A line that saves less than this over going by way of a third point is not worth an edge.
const WORTHWHILE_M = 0.2;
const MOST_PAIRS = 20_000;
const FEWEST_NEIGHBOURS = 16;

/** Where a walker passes the corners that jut into an open space. */
export const turningPoints = (polygon) =>
  grow([polygon], -CORNER_CLEARANCE_M)
    .flatMap((inner) => straighten(inner, 0.15))
    .flatMap((ring) =>
      ring.filter((point, i) => {
        const next = ring[(i + 1) % ring.length];
        return cross(minus(point, ring.at(i - 1)), minus(next, point)) < 0;
      }),
    );

/** For each point, a Map from the points that it sees to their distance. */
function visibility(points, walls) {
  const margins = points.map((point) => walls.clearance(point, ELBOW_ROOM_M) * 0.9);
  const sees = points.map(() => new Map());
  const neighbourCount = Math.max(FEWEST_NEIGHBOURS, Math.floor(MOST_PAIRS / points.length));
  points.forEach((point, i) => {
    const distances = points.map((other) => distance(point, other));
    const reachM =
      neighbourCount < points.length
        ? Float64Array.from(distances).sort()[neighbourCount - 1]
        : Infinity;
    distances.forEach((metres, j) => {
      // Where every point looks at every other, the earlier of a pair has done so.
      if (metres > reachM || i === j || (reachM === Infinity ? j < i : sees[i].has(j))) return;
      if (!walls.isClear(point, points[j], Math.min(margins[i], margins[j]))) return;
      sees[i].set(j, metres);
      sees[j].set(i, metres);
    });
  });
  return sees;
}

/** For each point, the `[point, metres]` of the lines from it that are worth an edge. */
function withoutNeedlessLines(sees) {
  return sees.map((seen) => {
    const lines = [...seen];
    const hasStandIn = ([end, metres]) =>
      lines.some((line) => {
        const first = line[1];
        if (first >= metres - 1e-6) return false;
        const second = sees[line[0]].get(end);
        return second < metres - 1e-6 && first + second < metres + WORTHWHILE_M;
      });
    return lines.filter((line) => !hasStandIn(line));
  });
}

/** For each point that can be reached from `start`, the point before it on the shortest way. */
function shortestWays(sees, start) {
  const metres = new Float64Array(sees.length).fill(Infinity);
  metres[start] = 0;
  const before = new Map();
  const queue = new FlatQueue();
  queue.push(start, 0);
  while (queue.length) {
    const here = queue.pop();
    for (const [next, step] of sees[here]) {
      const total = metres[here] + step;
      if (total >= metres[next]) continue;
      metres[next] = total;
      before.set(next, here);
      queue.push(next, total);
    }
  }
  return before;
}

/**
 * Joins `nodes` across an open space by straight lines, which bend only at `turns`.
 * @returns {{ edges: object[], isWhole: boolean }} `isWhole`: every node can reach every other
 */
export function addSightLines(graph, nodes, turns, walls, traits) {
  const points = [...nodes.map((node) => node.at), ...turns];
  const sees = withoutNeedlessLines(visibility(points, walls));
  const made = [...nodes];
  const nodeFor = (i) => (made[i] ??= graph.addNode(points[i], { storey: nodes[0].storey }));
  const edges = new Set();
  let isWhole = true;
  nodes.forEach((_, start) => {
    const before = shortestWays(sees, start);
    const done = new Set([start]);
    for (let end = start + 1; end < nodes.length; end += 1) {
      isWhole &&= before.has(end);
      for (let i = end; before.has(i) && !done.has(i); i = before.get(i)) {
        done.add(i);
        edges.add(graph.link(nodeFor(before.get(i)), nodeFor(i), traits));
      }
    }
  });
  return { edges: [...edges].filter(Boolean), isWhole };
}
