import { NONE } from './skeleton.js';

const BAND_M = 3;
const LAST_BAND = 4000;

/** How closely a search looks at a node that may lead to a goal. Others take the longest hops. */
export const BY_ARCS = 1;
export const BY_LINKS = 2;

/**
 * A* from node `start` to the nearest of `goals`, over a graph, its skeleton and its shortcuts.
 * It hops as far as it can, and goes link by link only near the start and through `opened` nodes.
 *
 * Without a JIT a heap takes half of the time, so nodes wait in bands of estimated total cost. One
 * that is reached more cheaply goes in again, and the search ends only when no band can beat the
 * best goal, so the result is exact.
 *
 * @param {object} found `best` (the least cost to each node, all Infinity at first) and `cameBy`
 *   (the hop taken to it) are filled in
 * @returns {number} the goal reached, or NONE
 */
export function aStar(graph, skeleton, hops, found, aim) {
  const { start, goals, access, closedEdges, regionOf, region } = aim;
  const { x, y, firstLink, linkBack, linkEdge } = graph;
  const { wayOut, firstArc } = skeleton;
  const { arcsStart, firstLongest, longestEnd, hopTo, hopCost, hopAccess } = hops;
  const { best, cameBy, opened, waiting } = found;
  const { sqrt } = Math;

  // The estimate is the straight line to a circle around the goals, scaled to stay a lower bound.
  const scale = goals.length ? graph.leastCostPerMetre : 0;
  const goalX = x[goals[0] ?? start];
  const goalY = y[goals[0] ?? start];
  let radius = 0;
  for (let i = 1; i < goals.length; i++) {
    radius = Math.max(radius, Math.hypot(x[goals[i]] - goalX, y[goals[i]] - goalY));
  }
  // From outside the goals' building, the way up and along its corridors is still to come.
  const detour = aim.detour < Infinity ? aim.detour : 0;
  const leastTotal = scale * (Math.hypot(x[start] - goalX, y[start] - goalY) - radius);
  const firstBand = leastTotal + scale * radius;

  const bands = [];
  bands[0] = [start];
  best[start] = 0;
  cameBy[start] = NONE;
  waiting[start] = 1;
  let goal = NONE;
  let goalCost = Infinity;
  for (let band = 0; band < bands.length; band++) {
    const queue = bands[band];
    if (!queue) continue;
    if (leastTotal + band * BAND_M >= goalCost) break;
    for (let i = 0; i < queue.length; i++) {
      const node = queue[i];
      if (!waiting[node]) continue;
      waiting[node] = 0;
      const costSoFar = best[node];
      let hop = firstLongest[node];
      let end = longestEnd[node];
      const detail = closedEdges ? BY_LINKS : opened[node];
      if (detail === BY_LINKS) {
        hop = firstLink[node];
        end = firstLink[node + 1];
        if (costSoFar < goalCost && goals.includes(node)) {
          goal = node;
          goalCost = costSoFar;
        }
      } else if (detail === BY_ARCS && hop >= arcsStart) {
        hop = arcsStart + firstArc[node];
        end = arcsStart + firstArc[node + 1];
      }
      const byLinks = hop < arcsStart;
      const toCome = byLinks ? 0 : detour;
      for (; hop < end; hop++) {
        const to = hopTo[hop];
        const cost = costSoFar + hopCost[hop];
        if (cost >= best[to] || !(hopAccess[hop] & access)) continue;
        if (byLinks) {
          const intoDeadEnd = wayOut[to] === linkBack[hop] && opened[to] !== BY_LINKS;
          if (intoDeadEnd || closedEdges?.has(linkEdge[hop])) continue;
        }
        best[to] = cost;
        cameBy[to] = hop;
        waiting[to] = 1;

        const dx = x[to] - goalX;
        const dy = y[to] - goalY;
        let total = cost + scale * sqrt(dx * dx + dy * dy);
        if (toCome !== 0 && regionOf[to] !== region) total += toCome;
        const excess = (total - firstBand) / BAND_M;
        const into = excess < band ? band : excess < LAST_BAND ? excess | 0 : LAST_BAND;
        const later = bands[into];
        if (later) later[later.length] = to;
        else bands[into] = [to];
      }
    }
  }
  return goal;
}
