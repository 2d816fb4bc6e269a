import { distance } from '../geometry/vectors.js';
import { OPEN_TO_ALL } from '../tags/passage.js';

/**
 * @typedef {object} Node
 * @property {number[]} at
 * @property {'path' | 'door' | 'stair' | 'elevator' | 'entrance'} kind
 * @property {object} [storey] absent outdoors
 * @property {object} [building] where its position alone would not tell
 * @property {number} [height] of a doorstep on a terrace
 * @property {number[]} [facing] the direction of stepping in at a door
 * @property {boolean} [stepped] whether it stops wheelchairs
 * @property {boolean} [pinned] whether it outlives tidying
 * @property {Set<{ from: Node, to: Node, traits: object }>} edges
 */

const WALK = { ...OPEN_TO_ALL, kind: 'walk', oneWay: false, height: 0 };

export const otherEnd = (edge, node) => (edge.from === node ? edge.to : edge.from);
export const neighboursOf = (node) => [...node.edges].map((edge) => otherEnd(edge, node));
export const edgeBetween = (a, b) => [...a.edges].find((edge) => otherEnd(edge, a) === b);
export const endsOf = (edge) => [edge.from.at, edge.to.at];
export const lengthOf = (edge) => distance(edge.from.at, edge.to.at);

/** The node that stands for this one after any merges. */
export const current = (node) => (node.mergedInto ? current(node.mergedInto) : node);

/** The walking graph while it is built: the one thing that several stages add to. */
export class Graph {
  nodes = new Set();
  #journals = [];

  addNode(at, fields) {
    const node = { at, kind: 'path', ...fields, edges: new Set() };
    this.nodes.add(node);
    return node;
  }

  /** Joins two nodes, unless an edge just like it does already. */
  link(start, end, changes) {
    const [from, to] = [current(start), current(end)];
    if (from === to) return undefined;
    const traits = { ...WALK, ...changes };
    const twin = edgeBetween(from, to);
    const isAlike =
      twin &&
      ['kind', 'stepFree', 'access', 'unmapped'].every((key) => twin.traits[key] === traits[key]);
    if (isAlike && !twin.traits.oneWay) return twin;
    const edge = { from, to, traits };
    from.edges.add(edge);
    to.edges.add(edge);
    for (const journal of this.#journals) journal.push(edge);
    return edge;
  }

  /** Runs `work`, and returns the edges that it has added. */
  edgesMadeBy(work) {
    this.#journals.push([]);
    work();
    return this.#journals.pop().filter((edge) => edge.from.edges.has(edge));
  }

  /** Says what a node has turned out to be, keeps it from being tidied away, and returns it. */
  pin(node, fields) {
    return Object.assign(current(node), fields, { pinned: true });
  }

  unlink(edge) {
    edge.from.edges.delete(edge);
    edge.to.edges.delete(edge);
  }

  remove(node) {
    for (const edge of node.edges) this.unlink(edge);
    this.nodes.delete(node);
  }

  /** Puts a new node into an edge. */
  split(edge, at) {
    const node = this.addNode(at, { storey: edge.from.storey });
    this.unlink(edge);
    this.link(edge.from, node, edge.traits);
    this.link(node, edge.to, edge.traits);
    return node;
  }

  /** Moves the edges of `dropped` to `kept`. */
  merge(keptNode, droppedNode) {
    const [kept, dropped] = [current(keptNode), current(droppedNode)];
    if (kept === dropped) return;
    const edges = [...dropped.edges];
    this.remove(dropped);
    dropped.mergedInto = kept;
    kept.pinned ||= dropped.pinned;
    kept.stepped ||= dropped.stepped;
    for (const { from, to, traits } of edges) this.link(from, to, traits);
  }

  /** Removes dead ends, for as long as `isSpare` allows, starting from `nodes`. */
  prune(nodes, isSpare) {
    const waiting = [...nodes];
    for (const node of waiting) {
      if (!this.nodes.has(node) || node.edges.size > 1 || node.pinned || !isSpare(node)) continue;
      waiting.push(...neighboursOf(node));
      this.remove(node);
    }
  }

  get edges() {
    return edgesOf(this.nodes);
  }
}

/** Each edge that starts at one of `nodes`. */
export function edgesOf(nodes) {
  const edges = [];
  for (const node of nodes) for (const edge of node.edges) if (edge.from === node) edges.push(edge);
  return edges;
}

/** The nodes that a walk from `starts` comes to, over the edges that `canTake` allows. */
export function spreadFrom(starts, canTake = () => true) {
  const reached = new Set(starts);
  for (const node of reached) {
    for (const edge of node.edges) {
      if ((!edge.traits.oneWay || edge.from === node) && canTake(edge))
        reached.add(otherEnd(edge, node));
    }
  }
  return reached;
}
