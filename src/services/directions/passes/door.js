import { turnDeg } from '../../../utils/geo.js';
import { LAST_PACES_M } from '../line/approach.js';
import { roomOnTheWay } from '../surroundings/rooms.js';
import { frameAt } from '../walk.js';

const SAME_WALL_M = 1.2;
const ON_THE_LINE_M = 0.3;
const STRAIGHT_WALK_M = 2.5;
const RECESS_M = 2;
const SAME_DOORWAY_M = 0.6;
const BESIDE_THE_CORNER_M = 1;
const MOST_DOORS_WORTH_COUNTING = 6;
const ALONG_THE_WALL_DEG = 25;
const SAME_FACING_DEG = 65;

/** How far out from a door's wall the walk from point `from` runs: the least and the most. */
function lane(walk, from, door, outFromWall) {
  let least = outFromWall(from);
  let most = least;
  for (let index = from.index + 1; door.atM - walk[index].atM > LAST_PACES_M; index++) {
    const metres = outFromWall(walk[index]);
    if (metres < least) least = metres;
    if (metres > most) most = metres;
  }
  return { least, most };
}

const isNewDoorway = (aheadM, passedM) =>
  passedM.every((metres) => Math.abs(metres - aheadM) > SAME_DOORWAY_M);

/**
 * Which door of its wall `door` is for someone who walks straight to it from `from`: 1 for the
 * first. Undefined where counting would not help, or a curved wall could make it wrong.
 */
function countDoors(walk, from, door, side, alongDeg, surroundings) {
  const { x, y, nodes } = surroundings.graph;
  const sign = side === 'right' ? 1 : -1;
  const { facingDeg } = door.node;
  const wallDeg = facingDeg == null ? alongDeg : facingDeg - sign * 90;
  if (from === door || Math.abs(turnDeg(alongDeg, wallDeg)) > ALONG_THE_WALL_DEG) return undefined;
  const frame = frameAt(door, wallDeg);
  const startM = frame.ahead(from) + BESIDE_THE_CORNER_M;
  const outFromWall = (point) => -sign * frame.right(point);
  const { least, most } = lane(walk, from, door, outFromWall);
  const inTheWay = least > -ON_THE_LINE_M && most < ON_THE_LINE_M;
  if (!inTheWay && (least < ON_THE_LINE_M || most - least > STRAIGHT_WALK_M)) return undefined;

  const passedM = [];
  const { east, north } = frame;
  const doors = surroundings.doorsOnFloor(door.node);
  for (let i = 0; i < doors.length; i++) {
    const vertex = doors[i];
    const dx = x[vertex] - door.x;
    const dy = y[vertex] - door.y;
    const outM = sign * (dy * east - dx * north);
    if (outM < -SAME_WALL_M || outM > (inTheWay ? ON_THE_LINE_M : most)) continue;
    const aheadM = dx * east + dy * north;
    // Of several doors in a recess, none comes first.
    if (outM > ON_THE_LINE_M && outM < least && Math.abs(aheadM) < RECESS_M) return undefined;
    if (aheadM < startM || aheadM > -SAME_DOORWAY_M) continue;
    // Doors drawn on the corridor's own line show their side only by their rooms.
    const opensDeg =
      nodes[vertex].facingDeg ??
      (inTheWay ? surroundings.towardsRoomDeg(surroundings.pointAt(vertex)) : wallDeg + sign * 90);
    if (opensDeg === undefined) return undefined;
    if (Math.abs(turnDeg(wallDeg + sign * 90, opensDeg)) > SAME_FACING_DEG) continue;
    if (isNewDoorway(aheadM, passedM)) passedM.push(aheadM);
  }
  return passedM.length < MOST_DOORS_WORTH_COUNTING ? passedM.length + 1 : undefined;
}

/** Says which door of its wall the destination's is, or which outer room it lies behind. */
export function describeDoor(moves, trip) {
  const { walk, place, surroundings } = trip;
  const { step, point: door, approachDeg } = moves[moves.length - 1];
  const before = moves[moves.length - 2];
  if (!before || door.node.buildingId == null || place.undrawn) return moves;

  const isEntered = before.step.landmark?.relation === 'into';
  const through = !isEntered && roomOnTheWay(before.straightFrom, trip);
  const isInWall = door.node.kind === 'door' && !place.doorless;
  if (through) step.through = through;
  else if (isInWall && approachDeg !== undefined && step.side && step.side !== 'ahead') {
    const count = countDoors(walk, before.straightFrom, door, step.side, approachDeg, surroundings);
    if (count) step.doorCount = count;
  }
  return moves;
}
