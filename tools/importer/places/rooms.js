import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { groupBy } from '../../collections.js';
import { current } from '../graph/Graph.js';
import { farEnd } from '../indoor/doors.js';
import { admitsWheelchairs } from '../tags/passage.js';
import { isPassageRoom } from '../tags/spaceKinds.js';
import { isPlace } from './indoorPoints.js';

/**
 * @typedef {object} Draft a place before it is a record
 * @property {object} tags
 * @property {number[]} at
 * @property {object[]} doors nodes, the main one first
 * @property {object} [building]
 * @property {object} [storey]
 * @property {string} [type] where its tags do not give it
 * @property {number[][][]} [polygon]
 * @property {object[]} [spaces] a room's, one for each floor
 * @property {object[]} [pointsInside] the features that describe a room
 * @property {string} [lack] the cause of the note that a place with no way in earns
 */

function markDoor(graph, { node, facing }, building) {
  const own = current(node);
  const kind = ['path', 'door'].includes(own.kind) ? { kind: 'door', facing } : {};
  return graph.pin(own, { ...kind, building: own.building ?? building });
}

const levelPenalty = ({ storey }) => Math.abs(storey.level) * 10;

/** Where routes to a room end: at its doors, or else beside it, each as `{ node, facing, room }`. */
function arrivalsOf(graph, floors, { entriesOf, stopsOf, frontsOf, reached, shutSpaces }) {
  const entries = floors.flatMap((room) => entriesOf.get(room) ?? []);
  const [front] = floors.flatMap((room) => frontsOf.get(room) ?? []);
  if (front) return { ways: [front], lack: 'streetFront' };
  const stops = stopsOf.get(floors) ?? [];
  const stop =
    stops.find(({ node }) => reached.has(current(node))) ?? (!entries.length && stops[0]);
  if (stop) return { ways: [stop], lack: 'doorless' };
  if (entries.length) {
    const main = minBy(
      entries,
      (end) =>
        levelPenalty(end.space) +
        (farEnd(end).isOutdoors ? 2 : 0) +
        (end.door.stepped ? 1 : 0) +
        (reached.has(current(end.node)) ? 0 : 1000),
    );
    return {
      ways: uniq([main, ...entries]).map(({ node, direction, space }) => ({
        node,
        facing: direction,
        room: space,
      })),
    };
  }
  const [room] = floors;
  const node = graph.addNode(room.feature.at, { storey: room.storey });
  const isShut = floors.some((floor) => shutSpaces.includes(floor));
  return {
    ways: [{ node, room }],
    lack: stopsOf.has(floors) ? 'sealedRoom' : isShut && 'closedDoor',
  };
}

function draftOf(graph, floors, access, spotsOf) {
  const { ways, lack } = arrivalsOf(graph, floors, access);
  const { feature, polygon } = ways[0].room;
  const doors = uniq(ways.map((way) => markDoor(graph, way, feature.building)));
  const pointsInside = floors
    .flatMap((room) => spotsOf.get(room) ?? [])
    .map((spot) => spot.feature);
  const tags = Object.assign(
    {},
    pointsInside.length === 1 && pointsInside[0].tags,
    ...floors.map((room) => room.feature.tags),
    feature.tags,
  );
  if (!admitsWheelchairs(tags)) for (const door of doors) door.stepped = true;
  return {
    tags,
    sourceId: feature.sourceId,
    pointsInside,
    at: feature.at,
    polygon,
    // A door in a wall that two buildings share belongs to one of them, and takes its room along.
    building: doors[0].building,
    storey: doors[0].storey,
    doors: doors.filter(({ building }) => building === doors[0].building),
    lack,
    spaces: floors,
    isHall: isPassageRoom(feature.tags),
  };
}

/** @returns {Draft[]} every room, except a corridor that has no name */
export function roomDrafts(graph, indoors, { entriesOf, entrances, reached }) {
  const stopsOf = new Map(indoors.doorless.map(({ floors, stops }) => [floors, stops]));
  const frontsOf = groupBy(entrances, ({ room }) => room);
  const spotsOf = groupBy(indoors.spots, ({ room }) => room);
  return indoors.roomStacks
    .filter(([{ feature }]) => !isPassageRoom(feature.tags) || isPlace(feature))
    .map((floors) =>
      draftOf(
        graph,
        floors,
        { entriesOf, stopsOf, frontsOf, reached, shutSpaces: indoors.shutSpaces },
        spotsOf,
      ),
    );
}
