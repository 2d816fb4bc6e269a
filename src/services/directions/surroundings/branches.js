import { metresBetween } from '../walk.js';
import { createWays } from './ways.js';

const FOYER_M = 20;
const MOST_HOPS = 20;

const verticesAfter = (walk, { index }) =>
  walk.slice(index + 1, index + MOST_HOPS).map(({ vertex }) => vertex);

/** What leads off a walk: every branch of the graph, and those of them that a walker sees as ways. */
export function createBranches(graph, areas, pointAt) {
  const { nodes, edges, firstLink, linkTo, linkEdge } = graph;
  const { waysOff, straightOn } = createWays(graph, areas);

  const hasBranches = new Uint8Array(nodes.length);
  for (let vertex = 0; vertex < nodes.length; vertex++) {
    const end = firstLink[vertex + 1];
    let count = end - firstLink[vertex];
    for (let link = firstLink[vertex]; count > 2 && link < end; link++) {
      if (nodes[linkTo[link]].kind === 'door') count--;
    }
    if (count > 2) hasBranches[vertex] = 1;
  }

  /** The points that are one walk or ramp away. */
  function neighbours(vertex) {
    const points = [];
    for (let link = firstLink[vertex]; link < firstLink[vertex + 1]; link++) {
      const { kind } = edges[linkEdge[link]];
      if (kind === 'walk' || kind === 'ramp') points.push(pointAt(linkTo[link]));
    }
    return points;
  }

  /** The points that a walk could go on to at one of its points but does not, doors apart. */
  function branchesOff(walk, { vertex, index }) {
    const points = [];
    const before = walk[index - 1]?.vertex;
    const after = walk[index + 1]?.vertex;
    for (let link = firstLink[vertex]; link < firstLink[vertex + 1]; link++) {
      const to = linkTo[link];
      if (to !== before && to !== after && nodes[to].kind !== 'door') points.push(pointAt(to));
    }
    return points;
  }

  /** Whether a path or corridor leads off a walk at one of its points. */
  function branchesAt(walk, { vertex, index }) {
    const before = walk[index - 1]?.vertex;
    const after = walk[index + 1]?.vertex;
    for (let link = firstLink[vertex]; link < firstLink[vertex + 1]; link++) {
      const to = linkTo[link];
      if (to !== before && to !== after && nodes[to].kind === 'path') return true;
    }
    return false;
  }

  /** Whether a branch soon leads back to a walk, as the lines across a foyer or round an island do. */
  function rejoins(walk, point, branch) {
    const onRoute = verticesAfter(walk, point);
    const seen = new Set([point.vertex, branch]);
    const reached = [branch];
    for (let i = 0; i < reached.length && i < MOST_HOPS; i++) {
      for (const next of neighbours(reached[i])) {
        if (onRoute.includes(next.vertex)) return true;
        if (seen.has(next.vertex) || metresBetween(point, next) > FOYER_M) continue;
        seen.add(next.vertex);
        if (next.node.kind === 'path') reached.push(next.vertex);
      }
    }
    return false;
  }

  /** Whether someone who takes a branch by mistake, and keeps straight on, is soon back on a walk. */
  function leadsBack(walk, point, branch) {
    if (point.node.buildingId != null) return rejoins(walk, point, branch);
    const onRoute = verticesAfter(walk, point);
    let from = point.vertex;
    for (let at = branch, hops = 0; at !== undefined && hops < MOST_HOPS; hops++) {
      if (onRoute.includes(at)) return true;
      if (metresBetween(point, pointAt(at)) > FOYER_M) break;
      const next = straightOn(from, at);
      from = at;
      at = next;
    }
    return false;
  }

  const linkCount = (vertex) => firstLink[vertex + 1] - firstLink[vertex];

  return {
    hasBranches,
    linkCount,
    neighbours,
    branchesOff,
    branchesAt,
    waysOff,
    rejoins,
    leadsBack,
  };
}
