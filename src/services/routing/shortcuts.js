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
 * building or the mesh of a square.
 *
 * @returns {object} `shortcutsFrom`, which maps each gate to every way on from it, as
 *   `{ to, cost, access, arcs }`; and for a junction, `regionOf`, the `gatesAround` it, and
 *   `detourTo`: the least that the way to it from outside its region costs beyond the straight line
 */
export function findShortcuts(graph, skeleton, areaOf) {
  const { firstArc, arcFrom, arcTo, arcCost, arcAccess } = skeleton;
  const { regionOf, regions } = findRegions(graph, skeleton, areaOf);
  const best = new Float64Array(graph.nodes.length);
  const cameBy = new Int32Array(graph.nodes.length);
  const queued = new Uint8Array(graph.nodes.length);
  const shortcutsFrom = new Map();
  const detourTo = new Float64Array(graph.nodes.length);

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

  /** Lowers each junction's detour to what the last spread cost beyond the straight line. */
  function noteDetours(gate) {
    const { x, y, leastCostPerMetre } = graph;
    for (const node of regions[regionOf[gate]]) {
      const dx = x[node] - x[gate];
      const dy = y[node] - y[gate];
      const detour = best[node] - leastCostPerMetre * Math.sqrt(dx * dx + dy * dy);
      if (detour < detourTo[node]) detourTo[node] = detour;
    }
  }

  function waysOut(node) {
    const ways = [];
    for (let arc = firstArc[node]; arc < firstArc[node + 1]; arc++) {
      const to = arcTo[arc];
      if (regionOf[to] === regionOf[node]) continue;
      ways.push({ to, cost: arcCost[arc], access: arcAccess[arc], arcs: [arc] });
    }
    return ways;
  }

  function waysOn(gate, gates) {
    spread(gate, ANYONE);
    noteDetours(gate);
    const ways = waysTo(gates, gate);
    const withSteps = ways.filter(({ access }) => !(access & STEP_FREE)).map(({ to }) => to);
    if (withSteps.length) spread(gate, STEP_FREE);
    return [...waysOut(gate), ...ways, ...waysTo(withSteps, gate)];
  }

  const gatesOf = regions.map((junctions) => {
    const gates = junctions.filter((node) => waysOut(node).length);
    if (junctions.length < LEAST_JUNCTIONS_A_GATE * gates.length) return [];
    for (const node of junctions) detourTo[node] = Infinity;
    for (const gate of gates) shortcutsFrom.set(gate, waysOn(gate, gates));
    return gates;
  });
  const gatesAround = (node) => gatesOf[regionOf[node]] ?? [];
  return { shortcutsFrom, gatesAround, regionOf, detourTo };
}
