import { connectedGroups, minBy } from '../../collections.js';
import { between, directionTo, distance, leftOf, moved, reversed } from '../geometry/vectors.js';
import { farEnd } from './doors.js';
import { sideOf } from './doorways.js';
import { addLineSpur, sharedWalls } from './terminals.js';

const BESIDE_M = 0.2;
const FURTHEST_CORRIDOR_M = 15;

/** A spot in the corridor beside a room: by its longest wall on one, or else the nearest. */
function spotBeside(room) {
  const { storey, feature } = room;
  const beside = sharedWalls(storey, room)
    .filter(({ neighbour }) => !neighbour || neighbour.kind === 'hall')
    .map(({ at, outward }) => sideOf(storey, at, outward));
  const found =
    beside.find(({ space }) => space?.kind === 'hall') ?? beside.find(({ spur }) => spur);
  if (found) return found;
  const onCorridors = storey.edges
    .near(feature.at, FURTHEST_CORRIDOR_M)
    .flatMap(({ segment, fraction }) => {
      const direction = leftOf(directionTo(...segment));
      // The nearest point is often a corner, and a step inwards from there would miss the hall.
      const inside = moved(between(...segment, 0.02 + fraction * 0.96), direction, 0.12);
      const space = storey.spaceAt(inside);
      return space?.kind === 'hall' ? [{ space, inside, direction }] : [];
    });
  return minBy(onCorridors, ({ inside }) => distance(inside, feature.at));
}

/** The rooms of a storey that no chain of doors joins to a corridor, a shaft or the outdoors. */
function sealedRooms(storey) {
  const rooms = storey.spaces.filter(({ kind }) => kind === 'room');
  const beyond = (room) => room.doors.map((end) => farEnd(end).space);
  const isRoom = (space) => space?.kind === 'room';
  return connectedGroups(rooms, (room) => beyond(room).filter(isRoom))
    .filter((suite) => suite.flatMap(beyond).every(isRoom))
    .flat();
}

/** False where the room's floor has no corridor near it. */
function addStop(graph, room) {
  const side = spotBeside(room);
  if (!side) return false;
  const { storey } = room;
  const { space, direction } = side;
  const further = moved(side.inside, direction, BESIDE_M);
  const inside = storey.spaceAt(further) === space ? further : side.inside;
  const node = graph.addNode(moved(inside, direction, -0.05), { storey });
  const terminal = { node, inside, direction };
  if (space) space.terminals.push(terminal);
  else addLineSpur(graph, storey, terminal, { ...side.spur, from: inside });
  room.stop = { node, direction: reversed(direction) };
  return true;
}

/** Gives each room with no way in a `stop` in the corridor beside it. */
export function addCorridorStops(graph, storeys, roomStacks) {
  const sealed = new Set(storeys.flatMap(sealedRooms));
  for (const floors of roomStacks.filter((stack) => stack.every((room) => sealed.has(room)))) {
    floors.some((room) => addStop(graph, room));
  }
}
