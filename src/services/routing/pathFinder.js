import { aStar } from './aStar.js';
import { ANYONE, STEP_FREE } from './graph.js';
import { NONE } from './skeleton.js';

/** Cheapest paths and costs over one graph. Every search starts afresh, in the same arrays. */
export function createPathFinder(graph, skeleton) {
  const { nodes, firstLink, linkTo, linkBack, linkCost, linkAccess } = graph;
  const { wayOut, deadEnds, firstArc, arcLink, onward } = skeleton;

  const best = new Float64Array(nodes.length);
  const cameBy = new Int32Array(nodes.length);
  const opened = new Uint8Array(nodes.length);
  const waiting = new Uint8Array(nodes.length);
  const found = { best, cameBy, opened, waiting };

  const originOf = (link) => linkTo[linkBack[link]];

  /** Opens the dead end that holds `goal`, and the junctions at the ends of its corridor. */
  function openWayTo(goal) {
    let node = goal;
    for (; wayOut[node] !== NONE; node = linkTo[wayOut[node]]) opened[node] = 1;
    opened[node] = 1;
    if (firstArc[node] < firstArc[node + 1]) return;
    for (let first = firstLink[node]; first < firstLink[node + 1]; first++) {
      if (wayOut[linkTo[first]] !== NONE) continue;
      let link = first;
      while (onward[link] !== NONE) link = onward[link];
      opened[linkTo[link]] = 1;
    }
  }

  function search(start, goals, access, closedEdges) {
    best.fill(Infinity);
    opened.fill(0);
    goals.forEach(openWayTo);
    return aStar(graph, skeleton, found, { start, goals, access, closedEdges });
  }

  /** The links from the start to `goal`. */
  function linksTo(goal) {
    const hops = [];
    for (let node = goal; cameBy[node] !== NONE;) {
      const via = cameBy[node];
      hops.push(via);
      node = originOf(via < linkTo.length ? via : arcLink[via - linkTo.length]);
    }
    const links = [];
    while (hops.length) {
      const via = hops.pop();
      if (via < linkTo.length) {
        links.push(via);
        continue;
      }
      for (let link = arcLink[via - linkTo.length]; link !== NONE; link = onward[link]) {
        links.push(link);
      }
    }
    return links;
  }

  /**
   * The cheapest way from node `start` to any of `goals`, as `{ links, cost }`, or null.
   * `closedEdges` is an optional Set of edge indexes to keep off.
   */
  function cheapestPath(start, goals, stepFree, closedEdges) {
    const goal = search(start, goals, stepFree ? STEP_FREE : ANYONE, closedEdges);
    return goal === NONE ? null : { links: linksTo(goal), cost: best[goal] };
  }

  /** The least cost from node `start` to every node. */
  function costsToAll(start, stepFree) {
    const access = stepFree ? STEP_FREE : ANYONE;
    search(start, [], access);
    // The junctions are settled. What lies between and behind them needs no queue.
    const costs = best.slice();
    for (let arc = 0; arc < arcLink.length; arc++) {
      let link = arcLink[arc];
      let cost = costs[originOf(link)];
      for (; link !== NONE && linkAccess[link] & access; link = onward[link]) {
        cost += linkCost[link];
        if (cost >= costs[linkTo[link]]) break;
        costs[linkTo[link]] = cost;
      }
    }
    for (let i = deadEnds.length - 1; i >= 0; i--) {
      const node = deadEnds[i];
      const out = wayOut[node];
      const cost = costs[linkTo[out]] + linkCost[out];
      if (cost < costs[node] && linkAccess[linkBack[out]] & access) costs[node] = cost;
    }
    return costs;
  }

  return { cheapestPath, costsToAll };
}
