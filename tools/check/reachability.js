import { maxBy } from 'es-toolkit/array/maxBy';
import { once } from 'es-toolkit/function/once';
import { orderBy } from 'es-toolkit/array/orderBy';
import { isStepFree } from '../../src/services/routing/costs.js';
import { doorsOf } from '../../src/utils/doors.js';
import { localPlane, ringsContain } from '../../src/utils/geo.js';
import { connectedGroups } from '../../src/utils/groups.js';
import { getOrAdd, groupBy, mapById } from '../collections.js';
import { floorKey } from '../describe.js';
import { createIndex } from '../importer/geometry/spatialIndex.js';
import { distance } from '../importer/geometry/vectors.js';
import { isOutdoors } from './errors.js';

// The app starts a route from a path this far away, so nearer paths belong to one site.
const SITE_GAP_M = 40;

/** The ids of the nodes that `edges` lead to, by the id of the node that they lead from. */
export function neighboursOver(edges) {
  const neighboursOf = new Map();
  const link = (from, to) => getOrAdd(neighboursOf, from, () => []).push(to);
  for (const { fromId, toId, bidirectional } of edges) {
    link(fromId, toId);
    if (bidirectional) link(toId, fromId);
  }
  return neighboursOf;
}

const bothWays = ({ fromId, toId }) => ({ fromId, toId, bidirectional: true });
const backwards = ({ fromId, toId, bidirectional }) => ({
  fromId: toId,
  toId: fromId,
  bidirectional,
});

/** Splits nodes into the groups that the edges among them join, in either direction. */
export function partsOf(nodes, edges) {
  const byId = mapById(nodes);
  const neighboursOf = neighboursOver(
    edges.filter(({ fromId, toId }) => byId.has(fromId) && byId.has(toId)).map(bothWays),
  );
  return connectedGroups(byId.values(), ({ id }) =>
    (neighboursOf.get(id) ?? []).map((next) => byId.get(next)),
  );
}

/** Returns a function that gives the metres from a node to the nearest of `others` on its floor. */
export function gapMeter(others, limitM) {
  const { toMetres } = localPlane(others[0]?.lng ?? 0, others[0]?.lat ?? 0);
  const at = ({ lng, lat }) => toMetres(lng, lat);
  const index = createIndex(others, (node) => [at(node)]);
  return (node) =>
    index
      .around([at(node)], limitM)
      .filter((other) => floorKey(node) === floorKey(other))
      .map((other) => distance(at(node), at(other)))
      .reduce((least, gap) => (gap <= limitM ? Math.min(least, gap) : least), Infinity);
}

/** Returns a function that gives the largest network of two-way paths among some nodes, if any. */
function groundsFinder({ buildings, nodes }, edges) {
  const isInCourt = (network) =>
    buildings.some(
      ({ outline }) =>
        outline.coordinates.length > 1 &&
        network.every(({ lng, lat }) => ringsContain(outline.coordinates.slice(0, 1), lng, lat)),
    );
  const paths = edges.filter(({ bidirectional }) => bidirectional);
  const networks = partsOf(nodes.filter(isOutdoors), paths).filter((each) => !isInCourt(each));
  const networkFrom = new Map(networks.map((network) => [network[0], network]));
  const sizeOfPart = once(
    () => new Map(partsOf(nodes, edges).flatMap((part) => part.map((node) => [node, part.length]))),
  );
  return (among) => {
    const found = among.map((node) => networkFrom.get(node)).filter(Boolean);
    const most = maxBy(found, ({ length }) => length)?.length;
    const largest = found.filter(({ length }) => length === most);
    // Of doorsteps that no path joins, the one that leads to most.
    return largest.length > 1
      ? maxBy(largest, ([node]) => sizeOfPart().get(node))
      : (largest[0] ?? []);
  };
}

/**
 * The parts of the graph that people come to from outside: the one with the most places in
 * buildings, and each other with some that has a gate or lies apart from those.
 * @returns {{ nodes: object[], places: object[], grounds: object[] }[]}
 */
function findSites(campus) {
  const placesAt = groupBy(campus.places, ({ doorNodeId }) => doorNodeId);
  const groundsAmong = groundsFinder(campus, campus.edges);
  const parts = partsOf(campus.nodes, campus.edges)
    .map((nodes) => ({
      nodes,
      places: nodes.flatMap(({ id }) => placesAt.get(id) ?? []),
      grounds: groundsAmong(nodes),
    }))
    .filter(({ places, grounds }) => places.length && grounds.length);

  const housed = ({ places }) => places.filter((place) => !isOutdoors(place)).length;
  const sites = [];
  for (const part of orderBy(parts, [housed, ({ places }) => places.length], ['desc', 'desc'])) {
    if (sites.length && !housed(part)) break;
    // Where a map has no gate, the importer stands one at each main entrance.
    const hasGate = part.places.some((place) => place.type === 'gate' && !place.generatedLabel);
    const isApart = ({ gapTo }) => part.grounds.every((node) => gapTo(node) === Infinity);
    if (hasGate || sites.every(isApart)) {
      sites.push({ ...part, gapTo: gapMeter(part.grounds, SITE_GAP_M) });
    }
  }
  return sites;
}

function waysFrom(grounds, edges) {
  const spread = (neighboursOf) => {
    const reached = new Set(grounds.map(({ id }) => id));
    for (const id of reached) for (const next of neighboursOf.get(id) ?? []) reached.add(next);
    return reached;
  };
  return {
    wayIn: spread(neighboursOver(edges)),
    wayOut: spread(neighboursOver(edges.map(backwards))),
  };
}

/**
 * The ids of the nodes that have a way in from the grounds of a site, and of those that have a way
 * out, on foot and again in `stepFree`.
 */
export function reachability(campus) {
  const sites = findSites(campus);
  const stepFreeEdges = campus.edges.filter(isStepFree);
  const levelGroundsAmong = groundsFinder(campus, stepFreeEdges);
  return {
    sites,
    ...waysFrom(
      sites.flatMap(({ grounds }) => grounds),
      campus.edges,
    ),
    stepFree: waysFrom(
      sites.flatMap(({ nodes }) => levelGroundsAmong(nodes)),
      stepFreeEdges,
    ),
  };
}

export const hasDoorIn = (place, nodeIds) => doorsOf(place).some((id) => nodeIds.has(id));
