import { minBy } from 'es-toolkit/array/minBy';
import { connectedGroups } from '../../../src/utils/groups.js';
import { groupBy } from '../../collections.js';
import { between, directionTo, distance, leftOf, moved, reversed } from '../geometry/vectors.js';
import { farEnd } from './doors.js';
import { sideOf } from './doorways.js';
import { addLineSpur, sharedWalls } from './joining.js';

/**
 * @typedef {object} DoorlessRoom a place with no way in, and where a route to it might end
 * @property {object[]} floors its spaces
 * @property {object[]} stops terminals in the corridors beside it, the likeliest first
 * @property {{ at: number[], outward: number[], room: object }[]} fronts its outer walls at street level
 */

const BESIDE_M = 0.2;
const FURTHEST_CORRIDOR_M = 15;

function nearestCorridorSpot(interior, { feature }) {
  const spots = interior.borders
    .near(feature.at, FURTHEST_CORRIDOR_M)
    .flatMap(({ segment, fraction }) => {
      const direction = leftOf(directionTo(...segment));
      // The nearest point is often a corner, and a step inwards from there would miss the hall.
      const inside = moved(between(...segment, 0.02 + fraction * 0.96), direction, 0.12);
      const space = interior.spaceAt(inside);
      return space?.kind === 'hall' ? [{ space, inside, direction }] : [];
    });
  return minBy(spots, ({ inside }) => distance(inside, feature.at));
}

/** What lies beyond each wall of a room that it shares with no other room, the longest first. */
const openSidesOf = (interior, room) =>
  sharedWalls(interior, room)
    .filter(({ neighbour }) => !neighbour || neighbour.kind === 'hall')
    .map(({ at, outward }) => ({ at, ...sideOf(interior, at, outward) }));

/** One spot in each corridor that a room has a wall on, or else in the nearest. */
function spotsBeside(interior, room, sides) {
  const inHalls = sides.filter(({ space }) => space?.kind === 'hall');
  const onLines = sides.filter(({ spur }) => spur);
  const corridorOf = ({ space, spur }) =>
    space ?? interior.lines.networkOf.get(spur.spot.edge.from);
  const spots = [...groupBy([...inHalls, ...onLines], corridorOf).values()].map(([first]) => first);
  return spots.length ? spots : [nearestCorridorSpot(interior, room) ?? []].flat();
}

function addStop(graph, interior, room, side) {
  const { space, direction, spur } = side;
  const further = moved(side.inside, direction, BESIDE_M);
  const inside = interior.spaceAt(further) === space ? further : side.inside;
  const node = graph.addNode(moved(inside, direction, -0.05), { storey: room.storey });
  const stop = { space, node, inside, direction, room, facing: reversed(direction) };
  if (spur) addLineSpur(graph, interior, stop, { ...spur, from: inside });
  return stop;
}

/** The rooms that no chain of doors joins to a corridor, a shaft or the outdoors. */
function sealedRooms(rooms, endsOf) {
  const beyond = (room) => (endsOf.get(room) ?? []).map((end) => farEnd(end).space);
  const isRoom = (space) => space?.kind === 'room';
  return connectedGroups(rooms, (room) => beyond(room).filter(isRoom))
    .filter((suite) => suite.flatMap(beyond).every(isRoom))
    .flat();
}

/** @returns {DoorlessRoom[]} */
export function findDoorlessRooms(graph, roomStacks, interiorOf, endsOf) {
  const sealed = new Set(sealedRooms(roomStacks.flat(), endsOf));
  return roomStacks
    .filter((floors) => floors.every((room) => sealed.has(room)))
    .map((floors) => {
      const surveyed = floors.map((room) => {
        const interior = interiorOf.get(room.storey);
        const sides = openSidesOf(interior, room);
        return { room, interior, sides, spots: spotsBeside(interior, room, sides) };
      });
      return {
        floors,
        stops: surveyed.flatMap(({ room, interior, spots }) =>
          spots.map((spot) => addStop(graph, interior, room, spot)),
        ),
        fronts: surveyed
          .filter(({ room }) => room.storey.level === 0)
          .flatMap(({ room, sides }) =>
            sides
              .filter(({ isOutdoors }) => isOutdoors)
              .map(({ at, direction }) => ({ at, outward: direction, room })),
          ),
      };
    });
}
