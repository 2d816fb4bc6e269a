import FlatQueue from 'flatqueue';
import { connectedGroups } from '../../../src/utils/groups.js';
import { groupBy } from '../../collections.js';
import { current, neighboursOf, otherEnd } from '../graph/Graph.js';
import { farEnd } from '../indoor/doors.js';
import { crossingOf, isPrayerHall } from '../tags/passage.js';

// How unwelcome each thing is on the only way to somewhere. A room's own door beats all of them.
const THROUGH_ROOM = 1;
const THROUGH_PRIVATE = 3;
const THROUGH_PRAYER_HALL = 20;
const STEPPED = 0.25;

function roomPenalty({ feature: { tags } }) {
  const { access, stepFree } = crossingOf(tags);
  if (access === 'closed') return Infinity;
  const privacy = isPrayerHall(tags) ? THROUGH_PRAYER_HALL : THROUGH_PRIVATE;
  return THROUGH_ROOM + (access === 'private' ? privacy : 0) + (stepFree ? 0 : STEPPED);
}

/** The nodes to spread out from: every network outdoors first, and then whatever is cut off. */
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
 * @param {object[]} shutDoors
 * @param {(end: object) => boolean} rules.isInRoom whether an end lies in a room that routes keep out of
 * @returns {{ crossings: object[], entryOf: Map, regionOf: Map }} the ends at which a door is
 *   needed, the end by which each room is first entered, and for each node that was reached, the
 *   first node of its stretch between doors
 */
export function findNeededCrossings(graph, shutDoors, { isInRoom, isLastResort }) {
  const ends = shutDoors.flatMap((door) => door.ends);
  const waitingAt = groupBy(ends, (end) => (isInRoom(end) ? end.space : current(end.node)));
  const [crossings, entryOf, regionOf] = [[], new Map(), new Map()];
  const queue = new FlatQueue();
  const offer = (end, cost) => {
    const { door } = end;
    const reluctance = 0.5 + (isInRoom(farEnd(end)) ? 0 : THROUGH_PRIVATE);
    const total = cost + (door.stepped ? STEPPED : 0) + (isLastResort(door) ? reluctance : 0);
    if (total < Infinity) queue.push({ end, cost: total }, total);
  };
  function flood(start, cost) {
    const nodes = [start];
    regionOf.set(start, start);
    for (const node of nodes) {
      for (const end of waitingAt.get(node) ?? []) offer(end, cost);
      for (const edge of node.edges) {
        const next = otherEnd(edge, node);
        if (regionOf.has(next) || (edge.traits.oneWay && edge.to === node)) continue;
        regionOf.set(next, start);
        nodes.push(next);
      }
    }
  }
  function enter(entry, cost) {
    entryOf.set(entry.space, entry);
    const onward =
      cost + roomPenalty(entry.space) + (isLastResort(entry.door) ? THROUGH_PRIVATE : 0);
    for (const next of waitingAt.get(entry.space)) if (next !== entry) offer(next, onward);
  }

  for (const start of startingNodes(graph)) {
    if (!regionOf.has(start)) flood(start, 0);
    while (queue.length) {
      const { end, cost } = queue.pop();
      const beyond = farEnd(end);
      if (isInRoom(beyond) ? entryOf.has(beyond.space) : regionOf.has(current(beyond.node)))
        continue;
      crossings.push(end);
      if (isInRoom(beyond)) enter(beyond, cost);
      else flood(current(beyond.node), cost);
    }
  }
  // A back door leads on to a court that has rooms around it, but not to a mere scrap of path.
  const regionAt = (end) => regionOf.get(current(end.node));
  const leadingOn = new Set([
    ...crossings.filter((end) => end.isOutdoors).map(regionAt),
    ...[...regionOf].filter(([node]) => node.storey).map(([, region]) => region),
  ]);
  const isNeeded = (end) => !farEnd(end).isOutdoors || leadingOn.has(regionAt(farEnd(end)));
  return { crossings: crossings.filter(isNeeded), entryOf, regionOf };
}
