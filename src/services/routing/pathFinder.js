import { aStar, BY_ARCS, BY_LINKS } from './aStar.js';
import { ANYONE, STEP_FREE } from './graph.js';
import { listHops } from './hops.js';
import { createShortcuts } from './shortcuts.js';
import { NONE } from './skeleton.js';

/** Cheapest paths and costs over one graph. Every search starts afresh, in the same arrays. */
export function createPathFinder(graph, skeleton, areaOf) {
  const { nodes, firstLink, linkTo, linkBack, linkCost, linkAccess } = graph;
  const { wayOut, deadEnds, firstArc, arcFrom, arcLink, onward } = skeleton;
  const { shortcuts, gatesAround, regionOf, detourTo } = createShortcuts(graph, skeleton, areaOf);
  const hops = listHops(graph, skeleton, shortcuts);

  const best = new Float64Array(nodes.length);
  const cameBy = new Int32Array(nodes.length);
  const opened = new Uint8Array(nodes.length);
  const waiting = new Uint8Array(nodes.length);
  const found = { best, cameBy, opened, waiting };

  function openJunction(junction, aim) {
    aim.region ??= regionOf[junction];
    aim.detour = aim.region === regionOf[junction] ? Math.min(aim.detour, detourTo(junction)) : 0;
    const gates = gatesAround(junction);
    for (let i = 0; i < gates.length; i++) opened[gates[i]] ||= BY_ARCS;
    opened[junction] = BY_LINKS;
  }

  /** Opens the dead end that holds `goal`, the junctions at the ends of its corridor, and their regions. */
  function openWayTo(goal, aim) {
    let node = goal;
    for (; wayOut[node] !== NONE; node = linkTo[wayOut[node]]) opened[node] = BY_LINKS;
    opened[node] = BY_LINKS;
    if (firstArc[node] < firstArc[node + 1]) return openJunction(node, aim);
    for (let first = firstLink[node]; first < firstLink[node + 1]; first++) {
      if (wayOut[linkTo[first]] !== NONE) continue;
      let link = first;
      while (onward[link] !== NONE) link = onward[link];
      openJunction(linkTo[link], aim);
    }
  }

  function search(start, goals, access, closedEdges) {
    best.fill(Infinity);
    // With no goal, the cost to every junction is wanted.
    opened.fill(goals.length ? 0 : BY_ARCS);
    const aim = {
      start,
      goals,
      access,
      closedEdges,
      regionOf,
      region: undefined,
      detour: Infinity,
    };
    for (let i = 0; i < goals.length; i++) openWayTo(goals[i], aim);
    return aStar(graph, skeleton, hops, found, aim);
  }

  /**
   * The cheapest way from node `start` to any of `goals`, as `{ links, cost }`, or null.
   * `closedEdges` is an optional Set of edge indexes to keep off.
   */
  function cheapestPath(start, goals, stepFree, closedEdges) {
    const goal = search(start, goals, stepFree ? STEP_FREE : ANYONE, closedEdges);
    return goal === NONE ? null : { links: hops.linksTo(goal, cameBy), cost: best[goal] };
  }

  /** The least `costs` from node `start` to every node, and `linksTo(node)` for one that is reached. */
  function pathsToAll(start, stepFree) {
    const access = stepFree ? STEP_FREE : ANYONE;
    search(start, [], access);
    // The junctions are settled. What lies between and behind them needs no queue.
    const costs = best.slice();
    const lastHops = cameBy.slice();
    for (let arc = 0; arc < arcLink.length; arc++) {
      let link = arcLink[arc];
      let cost = costs[arcFrom[arc]];
      for (; link !== NONE && linkAccess[link] & access; link = onward[link]) {
        cost += linkCost[link];
        if (cost >= costs[linkTo[link]]) break;
        costs[linkTo[link]] = cost;
        lastHops[linkTo[link]] = link;
      }
    }
    for (let i = deadEnds.length - 1; i >= 0; i--) {
      const node = deadEnds[i];
      const out = wayOut[node];
      const cost = costs[linkTo[out]] + linkCost[out];
      if (cost >= costs[node] || !(linkAccess[linkBack[out]] & access)) continue;
      costs[node] = cost;
      lastHops[node] = linkBack[out];
    }
    return { costs, linksTo: (node) => hops.linksTo(node, lastHops) };
  }

  return { cheapestPath, pathsToAll };
}
