import { groupBy, minBy } from '../../collections.js';
import { contains } from '../geometry/polygons.js';
import { distance } from '../geometry/vectors.js';
import { current } from '../graph/Graph.js';
import { closePrivateWays } from '../graph/tidy.js';
import { wireRoom } from '../graph/wireSpace.js';
import { accessOf, isSet } from '../tags/access.js';
import { farEnd } from './doors.js';
import { findOnlyWays, isInClosedRoom } from './onlyWays.js';
import { floorPartsOf, isPassageRoom } from './spaces.js';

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
