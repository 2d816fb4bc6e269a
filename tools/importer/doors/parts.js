import { createJoins } from '../../collections.js';
import { current } from '../graph/Graph.js';

/**
 * Tells apart the parts of the graph that nothing joins, with every door and room taken as open.
 * @param {object[][]} [alsoJoined] further groups of nodes that count as one part
 * @returns {(node: object) => object} the same object for the nodes of one part
 */
export function findParts(graph, doors, alsoJoined = []) {
  const joins = createJoins();
  for (const { from, to } of graph.edges) joins.join(from, to);
  for (const { ends } of doors) {
    for (const { node, space } of ends) {
      joins.join(current(ends[0].node), current(node));
      if (space?.kind === 'room') joins.join(current(node), space);
    }
  }
  for (const nodes of alsoJoined)
    for (const node of nodes) joins.join(current(nodes[0]), current(node));
  return (node) => joins.rootOf(current(node));
}
