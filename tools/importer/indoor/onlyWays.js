import FlatQueue from 'flatqueue';
import { connectedGroups, groupBy } from '../../collections.js';
import { current, neighboursOf, otherEnd } from '../graph/Graph.js';
import { farEnd } from './doors.js';

// How unwelcome each thing is on the only way to somewhere. A room's own door beats all of them.
const THROUGH_ROOM = 1;
const THROUGH_PRIVATE_DOOR = 3;
const doorPenalty = (door) => (door.isPrivate ? 0.5 : 0) + (door.stepped ? 0.25 : 0);

/** Whether an end lies in a room that routes keep out of. */
export const isInClosedRoom = ({ space }) => space?.kind === 'room' && !space.isPublic;

/** The nodes to spread out from: the main outdoor network first, and then whatever is cut off. */
function startingNodes(graph) {
  const outdoorCount = (group) => group.filter((node) => !node.storey).length;
  return connectedGroups(graph.nodes, neighboursOf)
    .filter((group) => group.length > 1)
    .map((group) => ({ group, outdoors: outdoorCount(group) }))
    .sort((a, b) => b.outdoors - a.outdoors || b.group.length - a.group.length)
    .flatMap(({ group }) => group.toSorted((a, b) => Boolean(a.storey) - Boolean(b.storey)));
}

/**
 * Spreads out from the public network through rooms and private doors, cheapest first. Each room
 * and each cut-off corridor is entered one way only, so none of them becomes a short cut.
 */
export function findOnlyWays(graph, doors) {
  const waitingEnds = groupBy(
    doors
      .filter((door) => !door.isOpen)
      .flatMap((door) => door.ends.filter((end) => !isInClosedRoom(end))),
    (end) => current(end.node),
  );
  const reached = new Set();
  const queue = new FlatQueue();
  const crossings = [];
  const offer = (end, cost) => {
    const isWayOn = !isInClosedRoom(farEnd(end)) && end.door.isPrivate;
    const total = cost + doorPenalty(end.door) + (isWayOn ? THROUGH_PRIVATE_DOOR : 0);
    queue.push({ end, cost: total }, total);
  };
  function flood(start, cost) {
    const nodes = [start];
    reached.add(start);
    for (const node of nodes) {
      for (const end of waitingEnds.get(node) ?? []) offer(end, cost);
      for (const edge of node.edges) {
        const next = otherEnd(edge, node);
        if (reached.has(next) || (edge.traits.oneWay && edge.to === node)) continue;
        reached.add(next);
        nodes.push(next);
      }
    }
  }

  for (const start of startingNodes(graph)) {
    if (!reached.has(start)) flood(start, 0);
    while (queue.length) {
      const { end, cost } = queue.pop();
      const beyond = farEnd(end);
      if (isInClosedRoom(beyond) ? beyond.space.entry : reached.has(current(beyond.node))) continue;
      crossings.push(end);
      if (!isInClosedRoom(beyond)) {
        flood(current(beyond.node), cost);
        continue;
      }
      beyond.space.entry = beyond;
      const onward = cost + THROUGH_ROOM + (end.door.isPrivate ? THROUGH_PRIVATE_DOOR : 0);
      for (const next of beyond.space.doors) if (next !== beyond) offer(next, onward);
    }
  }
  return { crossings, reached };
}
