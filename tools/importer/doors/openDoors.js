import { minBy } from 'es-toolkit/array/minBy';
import { groupBy } from '../../collections.js';
import { distance } from '../geometry/vectors.js';
import { current } from '../graph/Graph.js';
import { farEnd } from '../indoor/doors.js';
import { wireRoomFloor } from '../indoor/wireFloors.js';
import { indexObstacles } from '../obstacles/obstacle.js';
import { removeForbiddenEdges, restrictEdges } from '../obstacles/restrict.js';
import { crossingOf, strictestOf } from '../tags/passage.js';
import { isPassageRoom } from '../tags/spaceKinds.js';
import { isSet } from '../tags/values.js';
import { findNeededCrossings } from './neededCrossings.js';

/** Makes a door's two nodes one. */
function openDoor(graph, door) {
  const inner = door.ends.find((end) => !end.isOutdoors);
  graph.merge(inner.node, farEnd(inner).node);
}

/** Whether anyone walks through a room: it is a corridor with walls, or a porch. */
function isThoroughfare({ feature: { tags } }, ends) {
  const isPublicEntrance = (end) =>
    farEnd(end).isOutdoors && isSet(end.door.feature.tags.entrance) && !end.door.isLastResort;
  return (
    crossingOf(tags).access === 'public' && (isPassageRoom(tags) || ends.some(isPublicEntrance))
  );
}

/** Wires the way between some of a room's doors, with the restrictions of the room and of all in it. */
function createRoomWirer(graph, interiors, obstacles) {
  const interiorOf = new Map(interiors.map((interior) => [interior.storey, interior]));
  return (room, ends) => {
    let gaps;
    const wire = () =>
      (gaps = wireRoomFloor(graph, interiorOf.get(room.storey), room, ends, obstacles));
    const edges = graph.edgesMadeBy(wire);
    const passage = { ...crossingOf(room.feature.tags), access: 'public' };
    for (const edge of edges)
      edge.traits = { ...edge.traits, ...strictestOf([edge.traits, passage]) };
    restrictEdges(graph, edges, indexObstacles([...obstacles.around(room.polygon), ...gaps]));
  };
}

/** The ends of a room's doors at which routes arrive, the one that it is first entered by leading. */
function arrivalsAt(room, ends, { isInRoom, isLastResort, entryOf, regionOf }, exits) {
  const entry = entryOf.get(room);
  const isUsual = (end) =>
    !isInRoom(farEnd(end)) && !isLastResort(end.door) && regionOf.has(current(farEnd(end).node));
  const [usual, onward] = [false, true].map((isExit) =>
    ends.filter((end) => isUsual(end) && exits.includes(end) === isExit),
  );
  const isEntrySide = (end) =>
    regionOf.get(current(farEnd(end).node)) === regionOf.get(current(farEnd(entry).node));
  const near = entry ? usual.filter(isEntrySide) : usual;
  return {
    near: near.length || !entry ? near : [entry],
    far: [...usual, ...onward].filter((end) => !near.includes(end)),
  };
}

/** The one door by which a room is passed through, from those on its near side: two would make a short cut. */
function passageEntry(near, entry, exits) {
  const isAsGood = (end) => end === entry || (!end.door.stepped && !farEnd(end).isOutdoors);
  return minBy(near.filter(isAsGood), ({ node }) => distance(node.at, exits[0].node.at)) ?? entry;
}

/**
 * Opens the doors that routes use, wires the rooms that they pass through, and removes what is closed.
 * @returns {{ entriesOf: Map<object, object[]>, opened: Set<object> }} `entriesOf` has the ends at
 *   which routes arrive at each room, and `opened` the doors
 */
export function openDoors(graph, { interiors, doors }, { backDoors, obstacles, notes }) {
  const endsOf = groupBy(
    doors.flatMap(({ ends }) => ends),
    ({ space }) => space,
  );
  const rooms = [...endsOf.keys()].filter((space) => space?.kind === 'room');
  const thoroughfares = new Set(rooms.filter((room) => isThoroughfare(room, endsOf.get(room))));
  const isInRoom = ({ space }) => space?.kind === 'room' && !thoroughfares.has(space);
  const isLastResort = (door) => door.isLastResort || backDoors.has(door);
  const wireThrough = createRoomWirer(graph, interiors, obstacles);
  for (const room of thoroughfares) wireThrough(room, endsOf.get(room));

  const opened = new Set(doors.filter((door) => !isLastResort(door) && !door.ends.some(isInRoom)));
  for (const door of opened) openDoor(graph, door);
  removeForbiddenEdges(graph);

  const shut = doors.filter((door) => !opened.has(door));
  const { crossings, ...spread } = findNeededCrossings(graph, shut, { isInRoom, isLastResort });
  const exitsOf = groupBy(crossings.filter(isInRoom), ({ space }) => space);
  const entriesOf = new Map();
  for (const room of rooms) {
    const [ends, exits] = [endsOf.get(room), exitsOf.get(room) ?? []];
    if (thoroughfares.has(room)) {
      const usual = ends.filter(
        (end) => opened.has(end.door) && farEnd(end).space?.kind !== 'room',
      );
      entriesOf.set(room, usual.length ? usual : ends.slice(0, 1));
      continue;
    }
    const { near, far } = arrivalsAt(room, ends, { isInRoom, isLastResort, ...spread }, exits);
    entriesOf.set(room, [...near, ...far]);
    if (exits.length)
      wireThrough(room, [passageEntry(near, spread.entryOf.get(room), exits), ...exits]);
  }

  for (const { door } of crossings.filter((end) => end.door.guess && !isInRoom(farEnd(end)))) {
    notes.add(door.guess, door.feature, { level: door.storey.level });
  }
  for (const { door } of [...crossings, ...[...entriesOf.values()].flat()]) {
    openDoor(graph, door);
    opened.add(door);
  }
  for (const edge of graph.edges) if (edge.traits.access === 'closed') graph.unlink(edge);
  return { entriesOf, opened };
}
