import { isOutdoors } from './errors.js';

function spread(startIds, neighboursOf) {
  const reached = new Set(startIds);
  for (const id of reached) for (const next of neighboursOf.get(id) ?? []) reached.add(next);
  return reached;
}

function neighbours(arcs) {
  const neighboursOf = new Map();
  for (const [from, to] of arcs) {
    if (neighboursOf.has(from)) neighboursOf.get(from).push(to);
    else neighboursOf.set(from, [to]);
  }
  return neighboursOf;
}

const reversed = (arcs) => arcs.map(([from, to]) => [to, from]);

/** The largest connected network of outdoor paths. An enclosed court is not the way in. */
function mainGrounds(nodes, arcs) {
  const unvisited = new Set(nodes.filter(isOutdoors).map(({ id }) => id));
  const paths = arcs.filter((arc) => arc.every((id) => unvisited.has(id)));
  const neighboursOf = neighbours([...paths, ...reversed(paths)]);
  let largest = new Set();
  for (const id of unvisited) {
    const network = spread([id], neighboursOf);
    for (const member of network) unvisited.delete(member);
    if (network.size > largest.size) largest = network;
  }
  return largest;
}

/** The ids of the nodes that `edges` lead to from the grounds, and of those that they lead out of. */
export function reachability(nodes, edges) {
  const arcs = edges.flatMap(({ fromId, toId, bidirectional }) =>
    bidirectional === false
      ? [[fromId, toId]]
      : [
          [fromId, toId],
          [toId, fromId],
        ],
  );
  const grounds = mainGrounds(nodes, arcs);
  return {
    wayIn: spread(grounds, neighbours(arcs)),
    wayOut: spread(grounds, neighbours(reversed(arcs))),
  };
}
