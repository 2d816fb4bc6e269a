import { maxBy } from 'es-toolkit/array/maxBy';
import { connectedGroups } from '../../../src/utils/groups.js';
import { nearestOnSegment } from '../../../src/utils/geo.js';
import { between, directionTo, distance, moved } from '../geometry/vectors.js';
import { removeDetours } from './detours.js';
import { edgeBetween, endsOf, lengthOf, neighboursOf, otherEnd } from './Graph.js';

// The limit is 15 m; coordinates are rounded after the edges are cut.
export const LONGEST_OUTDOOR_EDGE_M = 14.9;
const STRAIGHT_WITHIN_M = 0.04;

/** Cuts an edge into equal parts that are short enough for GPS; returns the new nodes. */
export function subdivide(graph, edge) {
  const [from, to] = endsOf(edge);
  const count = Math.ceil(lengthOf(edge) / LONGEST_OUTDOOR_EDGE_M);
  const added = [];
  let rest = edge;
  for (let i = 1; i < count; i += 1) {
    const node = graph.split(rest, between(from, to, i / count));
    node.storey = undefined;
    added.push(node);
    rest = edgeBetween(node, edge.to);
  }
  return added;
}

function removeNeedlessNode(graph, node) {
  if (node.pinned || node.stepped || node.kind !== 'path' || node.edges.size !== 2) return;
  const [first, second] = [...node.edges].sort((a, b) => (b.to === node) - (a.to === node));
  const [before, after] = [first, second].map((edge) => otherEnd(edge, node));
  const isAlike = ['kind', 'stepFree', 'oneWay', 'incline', 'unmapped'].every(
    (key) => first.traits[key] === second.traits[key],
  );
  if (!isAlike || before.storey !== node.storey || after.storey !== node.storey) return;
  const hasDirection = first.traits.oneWay || first.traits.incline;
  if (hasDirection && (first.to !== node || second.from !== node)) return;
  if (nearestOnSegment(node.at, before.at, after.at).distance > STRAIGHT_WITHIN_M) return;
  graph.remove(node);
  graph.link(before, after, first.traits);
}

/** Puts a node where an edge leaves one building and where it enters the next, as on a bridge. */
function markBuildingChanges(graph, edge) {
  const { storey } = edge.from;
  if (!storey?.block || storey !== edge.to.storey) return;
  const [from, to] = endsOf(edge);
  if (storey.block.buildingAt(from) === storey.block.buildingAt(to)) return;
  let rest = edge;
  for (const fraction of storey.facades.meetings(from, to)) {
    const at = between(from, to, fraction);
    if (distance(at, rest.from.at) < 0.3 || distance(at, to) < 0.3) continue;
    const node = graph.split(rest, at);
    node.building = storey.block.buildingAt(moved(at, directionTo(at, from), 0.1));
    rest = edgeBetween(node, edge.to);
  }
}

/** Removes what no route uses, and keeps outdoor nodes close enough for GPS to snap to. */
export function tidy(graph) {
  const isPrivateEnd = (node) => [...node.edges].every(({ traits }) => traits.access === 'private');
  let nodeCount;
  do {
    nodeCount = graph.nodes.size;
    graph.prune(graph.nodes, (node) => Boolean(node.storey) || isPrivateEnd(node));
    removeDetours(graph);
  } while (graph.nodes.size < nodeCount);

  const groups = connectedGroups(graph.nodes, neighboursOf);
  const largest = maxBy(groups, ({ length }) => length);
  for (const group of groups) {
    if (group !== largest && !group.some(({ pinned }) => pinned))
      group.forEach((node) => graph.remove(node));
  }
  for (const node of graph.nodes) removeNeedlessNode(graph, node);
  for (const edge of graph.edges) {
    if (edge.from.storey && edge.to.storey) markBuildingChanges(graph, edge);
    else if (edge.traits.kind !== 'elevator') subdivide(graph, edge);
  }
}
