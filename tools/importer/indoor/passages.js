import FlatQueue from 'flatqueue';
import { groupBy } from '../../groupBy.js';
import { connectedGroups, minBy } from '../collections.js';
import { contains } from '../geometry/polygons.js';
import { distance } from '../geometry/vectors.js';
import { current, neighboursOf, otherEnd } from '../graph/Graph.js';
import { closePrivateWays } from '../graph/tidy.js';
import { wireRoom } from '../graph/wireSpace.js';
import { accessOf, isSet } from '../tags/access.js';
import { farEnd } from './doors.js';
import { floorPartsOf, isPassageRoom } from './spaces.js';

// How unwelcome each thing is on the only way to somewhere. A room's own door beats all of them.
const THROUGH_ROOM = 1;
const THROUGH_PRIVATE_DOOR = 3;
const doorPenalty = (door) => (door.isPrivate ? 0.5 : 0) + (door.stepped ? 0.25 : 0);

/** Whether an end lies in a room that routes keep out of. */
const isInClosedRoom = ({ space }) => space?.kind === 'room' && !space.isPublic;

/** Makes a door's two nodes one. */
function openDoor(graph, door) {
  const inner = door.ends.find((end) => !end.isOutdoors);
  graph.merge(inner.node, farEnd(inner).node);
  if (farEnd(inner).isOutdoors) current(inner.node).kind = 'entrance';
  door.isOpen = true;
}

function wireThrough(graph, room, ends) {
  for (const part of floorPartsOf(room)) {
    wireRoom(
      graph,
      part,
      ends.filter(({ inside }) => contains(part, inside)),
    );
  }
}

/** Opens the rooms that anyone walks through: corridors with walls, and porches. */
export function openPublicRooms(graph, storey) {
  const isPublicEntrance = (end) =>
    farEnd(end).isOutdoors && isSet(end.door.feature.tags.entrance) && !end.door.isPrivate;
  for (const room of storey.spaces.filter(({ kind }) => kind === 'room')) {
    room.isPublic = isPassageRoom(room.feature) || room.doors.some(isPublicEntrance);
    if (room.isPublic) wireThrough(graph, room, room.doors);
  }
}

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
function findOnlyWays(graph, doors) {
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

/** The ends of a room's doors by which routes arrive at it. */
function entriesOf(room, exits, reached) {
  const isWayIn = (end) => {
    const outer = farEnd(end);
    if (room.isPublic) return end.door.isOpen && outer.space?.kind !== 'room';
    if (exits.includes(end) || isInClosedRoom(outer) || end.door.isPrivate) return false;
    return reached.has(current(outer.node));
  };
  const usual = room.doors.filter(isWayIn);
  const lastResort = room.isPublic ? room.doors[0] : room.entry;
  return usual.length || !lastResort ? usual : [lastResort];
}

/** Joins the doors that lead on from a room to one of its entries: two would make a short cut. */
function wirePassage(graph, room, exits) {
  const isAsGood = (end) => end === room.entry || (!end.door.stepped && !farEnd(end).isOutdoors);
  const nearest = minBy(room.entries.filter(isAsGood), ({ node }) =>
    distance(node.at, exits[0].node.at),
  );
  wireThrough(graph, room, [nearest ?? room.entry, ...exits]);
}

/** Opens the doors that routes use, and sets each room's `entries`. */
export function openDoors(graph, storeys, notes) {
  const doors = storeys.flatMap((storey) => storey.doors);
  for (const door of doors) {
    if (!door.isPrivate && !door.ends.some(isInClosedRoom)) openDoor(graph, door);
  }
  closePrivateWays(graph);
  const { crossings, reached } = findOnlyWays(graph, doors);
  // A back door is a way in, but never a way on to a scrap of path that is cut off.
  const needed = crossings.filter((end) => !farEnd(end).isOutdoors);
  const exitsByRoom = groupBy(needed.filter(isInClosedRoom), ({ space }) => space);

  const rooms = storeys.flatMap(({ spaces }) => spaces).filter(({ kind }) => kind === 'room');
  for (const room of rooms) {
    const exits = exitsByRoom.get(room) ?? [];
    room.entries = entriesOf(room, exits, reached);
    if (exits.length) wirePassage(graph, room, exits);
  }
  for (const { door } of needed.filter((end) => !isInClosedRoom(farEnd(end)))) {
    if (accessOf(door.feature.tags) === 'private')
      notes.add('privateWay', door.feature, door.storey.level);
  }
  for (const { door } of [...needed, ...rooms.flatMap(({ entries }) => entries)]) {
    if (!door.isOpen) openDoor(graph, door);
  }
}
