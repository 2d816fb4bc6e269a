import { ANYONE, STEP_FREE } from './graph.js';
import { NONE } from './skeleton.js';

// With fewer junctions than this for each way in, shortcuts would save a search nothing.
const LEAST_JUNCTIONS_A_GATE = 1.5;

/** The junctions of each building and each square, and the index of each junction's region. */
function findRegions({ nodes }, { firstArc }, areaOf) {
  const regionOf = new Int32Array(nodes.length).fill(NONE);
  const indexByKey = new Map();
  const regions = [];
  for (let node = 0; node < nodes.length; node++) {
    const key =
      firstArc[node] < firstArc[node + 1] ? (nodes[node].buildingId ?? areaOf[node]) : NONE;
    if (key === NONE) continue;
    if (!indexByKey.has(key)) indexByKey.set(key, regions.push([]) - 1);
    regions[(regionOf[node] = indexByKey.get(key))].push(node);
  }
  return { regionOf, regions };
}

/**
 * The cheapest ways through each building and square, between the junctions where it is entered:
 * its gates. A search that only passes through takes these, and never visits the upper floors of a
 * building or the mesh of a square. Each is `{ to, cost, access, arcs }`, and those of one gate stand
 * together.
 */
export function createShortcuts(graph, skeleton, areaOf) {
  const { firstArc, arcFrom, arcTo, arcCost, arcAccess } = skeleton;
  const { regionOf, regions } = findRegions(graph, skeleton, areaOf);
  const best = new Float64Array(graph.nodes.length);
  const cameBy = new Int32Array(graph.nodes.length);
  const queued = new Uint8Array(graph.nodes.length);
  const detours = new Float64Array(graph.nodes.length).fill(Infinity);

  /** Fills in the least cost from `gate` to each junction of its region, keeping within it. */
  function spread(gate, access) {
    const region = regionOf[gate];
    for (const node of regions[region]) best[node] = Infinity;
    best[gate] = 0;
    const queue = [gate];
    for (let i = 0; i < queue.length; i++) {
      const node = queue[i];
      const costSoFar = best[node];
      queued[node] = 0;
      for (let arc = firstArc[node], end = firstArc[node + 1]; arc < end; arc++) {
        const to = arcTo[arc];
        const cost = costSoFar + arcCost[arc];
        if (cost >= best[to] || regionOf[to] !== region || !(arcAccess[arc] & access)) continue;
        best[to] = cost;
        cameBy[to] = arc;
        if (!queued[to]) queued[(queue[queue.length] = to)] = 1;
      }
    }
  }

  /** The way that the last spread found from `gate` to `to`, and who may take it. */
  function wayTo(to, gate) {
    const way = { to, cost: best[to], access: ANYONE | STEP_FREE, arcs: [] };
    for (let node = to; node !== gate; node = arcFrom[cameBy[node]]) {
      way.arcs.unshift(cameBy[node]);
      way.access &= arcAccess[cameBy[node]];
    }
    return way;
  }

  const waysTo = (targets, gate) =>
    targets.filter((to) => to !== gate && best[to] < Infinity).map((to) => wayTo(to, gate));

  /** Spreads from `gate`, and lowers each junction's detour to its cost beyond the straight line. */
  function survey(gate) {
    const { x, y, leastCostPerMetre } = graph;
    spread(gate, ANYONE);
    for (const node of regions[regionOf[gate]]) {
      const dx = x[node] - x[gate];
      const dy = y[node] - y[gate];
      const detour = best[node] - leastCostPerMetre * Math.sqrt(dx * dx + dy * dy);
      if (detour < detours[node]) detours[node] = detour;
    }
  }

  /** The arcs that leave a gate's region. */
  function waysOut(node) {
    const ways = [];
    for (let arc = firstArc[node]; arc < firstArc[node + 1]; arc++) {
      const to = arcTo[arc];
      if (regionOf[to] === regionOf[node]) continue;
      ways.push({ to, cost: arcCost[arc], access: arcAccess[arc], arcs: [arc] });
    }
    return ways;
  }

  /** Every way on from a gate: out of its region, and to the other gates. */
  function shortcutsFrom(gate) {
    survey(gate);
    const ways = waysTo(gatesAround(gate), gate);
    const withSteps = ways.filter(({ access }) => !(access & STEP_FREE)).map(({ to }) => to);
    if (withSteps.length) spread(gate, STEP_FREE);
    return waysOut(gate).concat(ways, waysTo(withSteps, gate));
  }

  function isGate(node) {
    for (let arc = firstArc[node], end = firstArc[node + 1]; arc < end; arc++) {
      if (regionOf[arcTo[arc]] !== regionOf[node]) return true;
    }
    return false;
  }

  const gatesOf = regions.map((junctions) => {
    const gates = junctions.filter(isGate);
    return junctions.length < LEAST_JUNCTIONS_A_GATE * gates.length ? [] : gates;
  });
  const gatesAround = (node) => gatesOf[regionOf[node]] ?? [];

  const shortcuts = gatesOf.flat().flatMap(shortcutsFrom);

  /** The least that the way to a junction from outside its region costs beyond the straight line. */
  const detourTo = (node) => (gatesAround(node).length ? detours[node] : 0);

  return { regionOf, gatesAround, shortcuts, detourTo };
}
