import { localPlane } from '../../utils/geo.js';
import { edgeCost, isStepFree } from './costs.js';

/** Bits that say who may follow a link. One that runs against a one-way edge has neither. */
export const ANYONE = 1;
export const STEP_FREE = 2;

/**
 * The campus graph in typed arrays. Nodes are known by their index in `campus.nodes`. Each edge
 * is two links, one from each end; node n's links run from `firstLink[n]` to `firstLink[n + 1]`.
 * A plain link is a mapped walk within one building or outdoors, which costs just its length.
 */
export function buildGraph({ nodes, edges }) {
  const indexById = new Map();
  const ids = new Array(nodes.length);
  const x = new Float64Array(nodes.length);
  const y = new Float64Array(nodes.length);
  const { toMetres } = localPlane(nodes[0]?.lng ?? 0, nodes[0]?.lat ?? 0);
  for (let n = 0; n < nodes.length; n++) {
    const node = nodes[n];
    const point = toMetres(node.lng, node.lat);
    indexById.set((ids[n] = node.id), n);
    x[n] = point[0];
    y[n] = point[1];
  }

  function indexOf(nodeId) {
    const index = indexById.get(nodeId);
    if (index === undefined) throw new Error(`Unknown node: ${nodeId}`);
    return index;
  }

  const ends = new Int32Array(edges.length * 2);
  const firstLink = new Int32Array(nodes.length + 1);
  for (let e = 0; e < edges.length; e++) {
    firstLink[(ends[2 * e] = indexOf(edges[e].fromId))]++;
    firstLink[(ends[2 * e + 1] = indexOf(edges[e].toId))]++;
  }
  // Each entry now becomes the end of its node's links, and counts down as they are filled in.
  for (let n = 1; n <= nodes.length; n++) firstLink[n] += firstLink[n - 1];

  const linkTo = new Int32Array(ends.length);
  const linkBack = new Int32Array(ends.length);
  const linkEdge = new Int32Array(ends.length);
  const linkCost = new Float64Array(ends.length);
  const linkAccess = new Uint8Array(ends.length);
  const linkIsPlain = new Uint8Array(ends.length);
  let leastCostPerMetre = 1;
  for (let e = 0; e < edges.length; e++) {
    const edge = edges[e];
    const from = ends[2 * e];
    const to = ends[2 * e + 1];
    const fromNode = nodes[from];
    const toNode = nodes[to];
    const forward = --firstLink[from];
    const backward = --firstLink[to];
    const cost = edgeCost(edge, fromNode, toNode);
    if (!(cost >= 0)) throw new Error(`Edge ${edge.fromId} to ${edge.toId} has no valid lengthM`);
    const access = isStepFree(edge) ? ANYONE | STEP_FREE : ANYONE;
    linkTo[forward] = to;
    linkTo[backward] = from;
    linkBack[forward] = backward;
    linkBack[backward] = forward;
    linkEdge[forward] = linkEdge[backward] = e;
    linkCost[forward] = linkCost[backward] = cost;
    linkAccess[forward] = access;
    linkAccess[backward] = edge.bidirectional ? access : 0;
    if (edge.kind === 'walk' && !edge.unmapped && fromNode.buildingId === toNode.buildingId) {
      linkIsPlain[forward] = linkIsPlain[backward] = 1;
    }

    const dx = x[to] - x[from];
    const dy = y[to] - y[from];
    const straight = Math.sqrt(dx * dx + dy * dy);
    if (cost < leastCostPerMetre * straight) leastCostPerMetre = cost / straight;
  }

  return {
    nodes,
    edges,
    ids,
    indexOf,
    toMetres,
    x,
    y,
    firstLink,
    linkTo,
    linkBack,
    linkEdge,
    linkCost,
    linkAccess,
    linkIsPlain,
    leastCostPerMetre,
  };
}
