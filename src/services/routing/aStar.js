import { NONE } from './skeleton.js';

const BAND_M = 3;
const LAST_BAND = 4000;

/**
 * A* from node `start` to the nearest of `goals`, over a graph and its skeleton. It jumps from
 * junction to junction, and goes link by link only near the start and through `opened` nodes.
 *
 * Without a JIT a heap takes half of the time, so nodes wait in bands of estimated total cost. One
 * that is reached more cheaply goes in again, and the search ends only when no band can beat the
 * best goal, so the result is exact.
 *
 * @param {object} found `best` (the least cost to each node, all Infinity at first) and `cameBy`
 *   (the link taken to it; arcs are numbered after the links) are filled in
 * @returns {number} the goal reached, or NONE
 */
export function aStar(graph, skeleton, found, { start, goals, access, closedEdges }) {
  const { x, y, firstLink, linkTo, linkBack, linkEdge, linkCost, linkAccess } = graph;
  const { wayOut, firstArc, arcTo, arcCost, arcAccess } = skeleton;
  const { best, cameBy, opened, waiting } = found;
  const { sqrt } = Math;
  const linkCount = linkTo.length;

  // The estimate is the straight line to a circle around the goals, scaled to stay a lower bound.
  const scale = goals.length ? graph.leastCostPerMetre : 0;
  const goalX = x[goals[0] ?? start];
  const goalY = y[goals[0] ?? start];
  let radius = 0;
  for (let i = 1; i < goals.length; i++) {
    radius = Math.max(radius, Math.hypot(x[goals[i]] - goalX, y[goals[i]] - goalY));
  }
  const leastTotal = scale * (Math.hypot(x[start] - goalX, y[start] - goalY) - radius);

  const bands = [[start]];
  best[start] = 0;
  cameBy[start] = NONE;
  waiting[start] = 1;
  let goal = NONE;
  let goalCost = Infinity;
  for (let band = 0; band < bands.length && leastTotal + band * BAND_M < goalCost; band++) {
    const queue = bands[band];
    for (let i = 0; queue && i < queue.length; i++) {
      const node = queue[i];
      if (!waiting[node]) continue;
      waiting[node] = 0;
      const costSoFar = best[node];
      if (opened[node] && costSoFar < goalCost && goals.includes(node)) {
        goal = node;
        goalCost = costSoFar;
      }

      // A hop is an arc where the search may jump, and a link where it may not.
      const jumps = firstArc[node] < firstArc[node + 1] && !opened[node] && !closedEdges;
      const firstHop = jumps ? firstArc : firstLink;
      const hopTo = jumps ? arcTo : linkTo;
      const hopCost = jumps ? arcCost : linkCost;
      const hopAccess = jumps ? arcAccess : linkAccess;
      for (let hop = firstHop[node], end = firstHop[node + 1]; hop < end; hop++) {
        const to = hopTo[hop];
        const cost = costSoFar + hopCost[hop];
        if (cost >= best[to] || !(hopAccess[hop] & access)) continue;
        if (!jumps) {
          const intoDeadEnd = wayOut[to] === linkBack[hop] && !opened[to];
          if (intoDeadEnd || closedEdges?.has(linkEdge[hop])) continue;
        }
        best[to] = cost;
        cameBy[to] = jumps ? linkCount + hop : hop;
        waiting[to] = 1;

        const dx = x[to] - goalX;
        const dy = y[to] - goalY;
        const excess = (cost + scale * (sqrt(dx * dx + dy * dy) - radius) - leastTotal) / BAND_M;
        const into = excess < band ? band : excess < LAST_BAND ? excess | 0 : LAST_BAND;
        const later = bands[into];
        if (later) later[later.length] = to;
        else bands[into] = [to];
      }
    }
  }
  return goal;
}
