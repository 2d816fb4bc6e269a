import FlatQueue from 'flatqueue';
import { ANYONE, STEP_FREE } from './graph.js';
import { buildSkeleton, NONE } from './skeleton.js';

/**
 * A* over a graph's skeleton. It jumps from junction to junction, and goes link by link only near
 * the start and through the nodes that were opened because a goal lies beyond them.
 */
export function createPathFinder(graph) {
  const { nodes, x, y, firstLink, linkTo, linkBack, linkEdge, linkCost, linkAccess } = graph;
  const { wayOut, deadEnds, firstArc, arcLink, arcTo, arcCost, arcAccess, onward } =
    buildSkeleton(graph);

  const best = new Float64Array(nodes.length);
  const cameBy = new Int32Array(nodes.length);
  const settled = new Uint8Array(nodes.length);
  const opened = new Uint8Array(nodes.length);
  const queue = new FlatQueue();

  const originOf = (link) => linkTo[linkBack[link]];

  function reset() {
    best.fill(Infinity);
    settled.fill(0);
    opened.fill(0);
    queue.clear();
  }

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

  /** Settles nodes until it meets one of `goals`, and returns that one or NONE. */
  function search(start, goals, access, closedEdges) {
    // The estimate is the straight line to a circle around the goals, scaled to stay a lower bound.
    const scale = goals.length ? graph.leastCostPerMetre : 0;
    const goalX = x[goals[0] ?? start];
    const goalY = y[goals[0] ?? start];
    let radius = 0;
    for (const goal of goals) {
      radius = Math.max(radius, Math.hypot(x[goal] - goalX, y[goal] - goalY));
    }
    const { sqrt } = Math;

    function reach(node, cost, via) {
      best[node] = cost;
      cameBy[node] = via;
      const dx = x[node] - goalX;
      const dy = y[node] - goalY;
      const beyond = sqrt(dx * dx + dy * dy) - radius;
      queue.push(node, beyond > 0 ? cost + scale * beyond : cost);
    }

    reach(start, 0, NONE);
    while (queue.length) {
      const node = queue.pop();
      if (settled[node]) continue;
      settled[node] = 1;
      const costSoFar = best[node];
      let arc = firstArc[node];
      const lastArc = firstArc[node + 1];
      if (arc < lastArc && !opened[node] && !closedEdges) {
        for (; arc < lastArc; arc++) {
          const to = arcTo[arc];
          const cost = costSoFar + arcCost[arc];
          if (cost < best[to] && arcAccess[arc] & access && !settled[to]) {
            reach(to, cost, linkTo.length + arc);
          }
        }
        continue;
      }
      if (opened[node] && goals.includes(node)) return node;
      for (let link = firstLink[node], end = firstLink[node + 1]; link < end; link++) {
        const to = linkTo[link];
        if (wayOut[to] === linkBack[link] && !opened[to]) continue;
        const cost = costSoFar + linkCost[link];
        if (cost < best[to] && linkAccess[link] & access && !settled[to]) {
          if (!closedEdges?.has(linkEdge[link])) reach(to, cost, link);
        }
      }
    }
    return NONE;
  }

  /** The links from the start to `goal`. `cameBy` numbers the arcs after the links. */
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
    reset();
    goals.forEach(openWayTo);
    const goal = search(start, goals, stepFree ? STEP_FREE : ANYONE, closedEdges);
    return goal === NONE ? null : { links: linksTo(goal), cost: best[goal] };
  }

  /** The least cost from node `start` to every node. */
  function costsToAll(start, stepFree) {
    const access = stepFree ? STEP_FREE : ANYONE;
    reset();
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
