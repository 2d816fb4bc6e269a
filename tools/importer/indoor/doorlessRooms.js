import { connectedGroups, groupBy, minBy } from '../collections.js';
import { directionTo, distance, leftOf, moved, reversed } from '../geometry/vectors.js';
import { farEnd } from './doors.js';
import { sideOf } from './doorways.js';
import { addLineSpur, sharedWalls } from './terminals.js';

const BESIDE_M = 0.3;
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
    .flatMap(({ segment, point }) => {
      const direction = leftOf(directionTo(...segment));
      const inside = moved(
        moved(
          point,
          directionTo(
            point,
            segment[distance(point, segment[0]) > distance(point, segment[1]) ? 0 : 1],
          ),
          0.15,
        ),
        direction,
        0.12,
      );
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

/** Gives each room with no way in a `stop` in the corridor beside it. */
export function addCorridorStops(graph, storeys, isOnePlace) {
  const sealed = new Set(storeys.flatMap(sealedRooms));
  const rooms = storeys.flatMap(({ spaces }) => spaces.filter(({ kind }) => kind === 'room'));
  for (const [feature, floors] of groupBy(rooms, (room) => room.feature)) {
    const isShared = isOnePlace(feature);
    if (isShared && !floors.every((room) => sealed.has(room))) continue;
    for (const room of floors.filter((each) => sealed.has(each))) {
      const side = spotBeside(room);
      if (!side) continue;
      const stepped = moved(side.inside, side.direction, BESIDE_M - 0.12);
      const inside = room.storey.spaceAt(stepped) === side.space ? stepped : side.inside;
      const node = graph.addNode(moved(inside, side.direction, -0.05), { storey: room.storey });
      const terminal = { node, inside, direction: side.direction };
      if (side.space) side.space.terminals.push(terminal);
      else addLineSpur(graph, room.storey, terminal, { ...side.spur, from: inside });
      room.stop = { node, direction: reversed(side.direction) };
      if (isShared) break;
    }
  }
}
