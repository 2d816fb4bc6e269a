import { connectedGroups, getOrAdd, longest } from '../collections.js';
import { isOutdoors } from './errors.js';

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

function spread(startIds, neighboursOf) {
  const reached = new Set(startIds);
  for (const id of reached) for (const next of neighboursOf.get(id) ?? []) reached.add(next);
  return reached;
}

/** The largest network of two-way paths outdoors, which leaves out an enclosed court. */
function mainGrounds(nodes, edges) {
  const outdoors = new Set(nodes.filter(isOutdoors).map(({ id }) => id));
  const paths = edges.filter(
    ({ fromId, toId, bidirectional }) =>
      bidirectional && outdoors.has(fromId) && outdoors.has(toId),
  );
  const neighboursOf = neighboursOver(paths);
  const networks = connectedGroups(outdoors, (id) => neighboursOf.get(id) ?? []);
  return longest(networks) ?? [];
}

/** The ids of the nodes that have a way in from the grounds, and of those that have a way out. */
export function reachability(nodes, edges) {
  const grounds = mainGrounds(nodes, edges);
  const backwards = edges.map(({ fromId, toId, bidirectional }) => ({
    fromId: toId,
    toId: fromId,
    bidirectional,
  }));
  return {
    wayIn: spread(grounds, neighboursOver(edges)),
    wayOut: spread(grounds, neighboursOver(backwards)),
  };
}
