// The ways that a walker sees leaving a junction, as against the edges that the graph has there.
import { compassDeg } from '../../../utils/geo.js';

// Anything shorter is a doorstep or an alcove.
const SHORTEST_WAY_M = { indoors: 5, outdoors: 8 };
const MOST_HOPS = 20;
const NO_WAY = -1;
// The cosine of 60°.
const RUNS_ON = 0.5;

/** Tells the ways of a graph from its other edges: doors, lifts and the lines across a square. */
export function createWays(graph, { areaOf, inMesh }) {
  const { nodes, edges, x, y, firstLink, linkTo, linkEdge } = graph;

  const isPassable = ({ kind }) => kind === 'path' || kind === 'entrance';

  /** The vertex that is straightest ahead of someone who has come from `from` to `at`. */
  function straightOn(from, at) {
    const inX = x[at] - x[from];
    const inY = y[at] - y[from];
    let straightest = RUNS_ON * Math.sqrt(inX * inX + inY * inY);
    let found;
    for (let link = firstLink[at]; link < firstLink[at + 1]; link++) {
      const to = linkTo[link];
      const outX = x[to] - x[at];
      const outY = y[to] - y[at];
      const onward = (inX * outX + inY * outY) / Math.sqrt(outX * outX + outY * outY);
      if (!(onward > straightest) || !isPassable(nodes[to])) continue;
      straightest = onward;
      found = to;
    }
    return found;
  }

  /** The direction of the way that leaves `vertex` for `first`, unless it soon ends. */
  function follow(vertex, first) {
    const { buildingId } = nodes[vertex];
    let leftM = buildingId == null ? SHORTEST_WAY_M.outdoors : SHORTEST_WAY_M.indoors;
    let from = vertex;
    let to = first;
    for (let hops = 0; hops < MOST_HOPS && to !== undefined; hops++) {
      const dx = x[to] - x[from];
      const dy = y[to] - y[from];
      const share = leftM / Math.sqrt(dx * dx + dy * dy);
      if (share <= 1) {
        return compassDeg(x[from] + dx * share - x[vertex], y[from] + dy * share - y[vertex]);
      }
      if (nodes[to].buildingId !== buildingId) break;
      leftM -= leftM / share;
      from = to;
      to = straightOn(vertex, to);
    }
    return undefined;
  }

  // Each link's direction as a way: 0 until it is first asked for, then NO_WAY or 1 to 360.
  const wayDegs = new Int16Array(linkTo.length);
  function findWayDeg(vertex, link) {
    const first = linkTo[link];
    const isInArea = areaOf[vertex] >= 0 && areaOf[first] === areaOf[vertex];
    const isInHall = inMesh[link] && nodes[vertex].buildingId != null;
    const deg =
      isInArea || isInHall || !isPassable(nodes[first]) ? undefined : follow(vertex, first);
    return deg === undefined ? NO_WAY : Math.round(deg) || 360;
  }

  /**
   * The ways that leave a walk at one of its inner points, and that this walker could take. Each is
   * the vertex that it leads to `first`, and its compass `deg`.
   */
  function waysOff(walk, { vertex, index }, stepFree) {
    const cameFrom = walk[index - 1].vertex;
    const goesTo = walk[index + 1].vertex;
    const ways = [];
    for (let link = firstLink[vertex], end = firstLink[vertex + 1]; link < end; link++) {
      const first = linkTo[link];
      if (first === cameFrom || first === goesTo) continue;
      const deg = (wayDegs[link] ||= findWayDeg(vertex, link));
      if (deg !== NO_WAY && !(stepFree && edges[linkEdge[link]].kind === 'stairs'))
        ways.push({ first, deg });
    }
    return ways;
  }

  return { waysOff, straightOn };
}
