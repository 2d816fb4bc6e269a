import { turnDeg } from '../../../utils/geo.js';
import { placeGoal } from '../labels.js';
import { createPassage } from '../move.js';
import { passingAt } from '../surroundings/rooms.js';

const WIDEST_OUTER_ROOM_M = 20;
const SAME_WALL_DEG = 45;

/** The door by which a walk from an inner room leaves the last outer one, before point `until`. */
function outerDoor(until, { walk, surroundings }) {
  let found;
  for (let index = 1; index < until.index && walk[index].atM <= WIDEST_OUTER_ROOM_M; index++) {
    const point = walk[index];
    if (point.node.kind !== 'door' || !surroundings.placeAt(point.vertex)) continue;
    if (passingAt(walk, point) !== 'leaving') break;
    found = point;
  }
  return found;
}

/** Whether any door that leads out of a room would do as well as `door`, being in the same wall. */
const hasOneWayOut = (room, door, { walk, surroundings }) =>
  surroundings
    .doorsOfRoom(room)
    .every(
      (other) =>
        other === walk[0].node ||
        Math.abs(turnDeg(other.facingDeg, door.node.facingDeg)) < SAME_WALL_DEG,
    );

/** Adds the way out through an outer room, for a route that starts in an inner one. */
export function addWayOut(moves, trip) {
  const { walk, ownRooms, surroundings } = trip;
  const door = walk[0].node.kind === 'door' && ownRooms[1] && outerDoor(moves[0].point, trip);
  if (!door) return moves;
  const room = surroundings.placeAt(door.vertex);
  const step = { kind: 'walk', through: placeGoal(room) };
  const from = hasOneWayOut(room, door, trip) ? walk[0] : door;
  const move = createPassage('outerRoom', from, step, { type: 'exit' });
  move.goesOnFrom = door;
  return [move, ...moves];
}
