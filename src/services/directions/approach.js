import { turnDeg } from '../../utils/geo.js';
import { runsOnward, throughDoorDeg } from './departure.js';
import { bearingIfApart, frameAt, spotFrom } from './walk.js';

// A last turn this near to a door is not a step: the door is simply on that side.
const LAST_PACES_M = 4;
const TURNED_TO_SIDE_DEG = 40;
const ALONG_WALL_DEG = 55;
const BESIDE_CORRIDOR_DEG = 15;
const BEHIND_DEG = 135;
const SAME_WALL_M = 1.2;
const ON_THE_LINE_M = 0.3;
const STRAIGHT_WALK_M = 2.5;
const SAME_DOORWAY_M = 0.6;
const BESIDE_THE_CORNER_M = 1;
const MOST_DOORS_WORTH_COUNTING = 6;

/** The direction in which the walker goes into a passage, where the map says so. */
function intoDeg(walk, aim, { type }, surroundings) {
  if (runsOnward(type)) return bearingIfApart(aim, walk[aim.index + 1]);
  return throughDoorDeg(walk, aim, surroundings);
}

function sideAt(angle, aheadDeg) {
  if (Math.abs(angle) < aheadDeg) return 'ahead';
  return angle > 0 ? 'right' : 'left';
}

/** With no wall on the map, a short last edge or else the room's middle shows a door's side. */
function unmappedSide(walk, aim, { place }, alongDeg, surroundings) {
  const before = walk[aim.index - 1];
  const edgeSide = sideAt(
    turnDeg(alongDeg, bearingIfApart(before, aim) ?? alongDeg),
    ALONG_WALL_DEG,
  );
  if (edgeSide !== 'ahead') {
    const corridorDeg = bearingIfApart(spotFrom(walk, before, -LAST_PACES_M), before);
    return { side: edgeSide, alongDeg: corridorDeg ?? alongDeg };
  }
  if (!place) return {};
  const roomDeg = surroundings.towardsRoomDeg(aim, place);
  const endsHere = surroundings.linkCount(aim.vertex) === 1;
  if (roomDeg === undefined) return endsHere ? { side: 'ahead' } : {};
  const angle = turnDeg(alongDeg, roomDeg);
  // Where the corridor runs on past the door, a room at any slant is beside it.
  const aheadDeg = endsHere ? ALONG_WALL_DEG : BESIDE_CORRIDOR_DEG;
  return Math.abs(angle) > 180 - BESIDE_CORRIDOR_DEG
    ? {}
    : { side: sideAt(angle, aheadDeg), alongDeg };
}

/**
 * Finds on which side the walker meets the end of a leg, and takes off `bends` the last paces that
 * lead to it. A turn away from a sign always stays.
 * @returns {{ side?: string, alongDeg?: number }} `alongDeg` is the way walked before those paces
 */
export function approach(
  walk,
  { start, aim, departure },
  passage,
  { bends, lastDeg },
  surroundings,
) {
  if (lastDeg === undefined) return {};
  const mappedDeg = intoDeg(walk, aim, passage, surroundings);
  const keep = departure.from === 'sign' ? 1 : 0;
  let alongDeg = lastDeg;
  let turned = false;
  while (bends.length > keep) {
    const { point, inDeg } = bends[bends.length - 1];
    if (aim.atM - point.atM > LAST_PACES_M) break;
    if (Math.abs(turnDeg(inDeg, mappedDeg ?? lastDeg)) > BEHIND_DEG) break;
    bends.pop();
    alongDeg = inDeg;
    turned = true;
  }
  if (mappedDeg !== undefined || turned) {
    const doorDeg = mappedDeg ?? lastDeg;
    const aheadDeg = turned || runsOnward(passage.type) ? TURNED_TO_SIDE_DEG : ALONG_WALL_DEG;
    return { side: sideAt(turnDeg(alongDeg, doorDeg), aheadDeg), alongDeg };
  }

  return aim === start ? {} : unmappedSide(walk, aim, passage, alongDeg, surroundings);
}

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

/**
 * Which door of its wall `door` is for someone who walks straight to it from `from`: 1 for the
 * first. Undefined where counting would not help, or a curved wall could make it wrong.
 */
export function countDoors(walk, from, door, { side, alongDeg }, surroundings) {
  const { x, y, nodes } = surroundings.graph;
  const sign = side === 'right' ? 1 : -1;
  const { facingDeg } = door.node;
  const wallDeg = facingDeg == null ? alongDeg : facingDeg - sign * 90;
  if (from === door || Math.abs(turnDeg(alongDeg, wallDeg)) > 25) return undefined;
  const frame = frameAt(door, wallDeg);
  const startM = frame.ahead(from) + BESIDE_THE_CORNER_M;
  const outFromWall = (point) => -sign * frame.right(point);
  const { least, most } = lane(walk, from, door, outFromWall);
  const inTheWay = least > -ON_THE_LINE_M && most < ON_THE_LINE_M;
  if (!inTheWay && (least < ON_THE_LINE_M || most - least > STRAIGHT_WALK_M)) return undefined;

  const passedM = [];
  const other = { x: 0, y: 0 };
  for (const vertex of surroundings.doorsOnFloor(door.node)) {
    other.x = x[vertex];
    other.y = y[vertex];
    const outM = -sign * frame.right(other);
    if (outM < -SAME_WALL_M || outM > (inTheWay ? ON_THE_LINE_M : most)) continue;
    const aheadM = frame.ahead(other);
    if (aheadM < startM || aheadM > -SAME_DOORWAY_M) continue;
    // Doors drawn on the corridor's own line show their side only by their rooms.
    const opensDeg =
      nodes[vertex].facingDeg ??
      (inTheWay ? surroundings.towardsRoomDeg(surroundings.pointAt(vertex)) : wallDeg + sign * 90);
    if (opensDeg === undefined) return undefined;
    if (Math.abs(turnDeg(wallDeg + sign * 90, opensDeg)) > 65) continue;
    if (passedM.every((metres) => Math.abs(metres - aheadM) > SAME_DOORWAY_M)) passedM.push(aheadM);
  }
  return passedM.length < MOST_DOORS_WORTH_COUNTING ? passedM.length + 1 : undefined;
}
