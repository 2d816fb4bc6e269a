import { turnDeg } from '../../../utils/geo.js';
import { SHARP_DEG, SLIGHT_DEG } from './corners.js';
import { runsOnward, throughDoorDeg } from './departure.js';
import { bearingIfApart, spotFrom } from '../walk.js';

// A last turn this near to a door is not a step: the door is simply on that side.
export const LAST_PACES_M = 4;
const SHORT_WAY_IN_M = 5;
const TURNED_TO_SIDE_DEG = 40;
const ALONG_WALL_DEG = 55;
const BESIDE_CORRIDOR_DEG = 15;
const BEHIND_DEG = 135;

/** The direction in which the walker goes into a passage, where the map says so. */
export function intoDeg(walk, { point: aim, passage }, surroundings) {
  if (runsOnward(passage)) return bearingIfApart(aim, walk[aim.index + 1]);
  return throughDoorDeg(walk, aim, surroundings);
}

function sideAt(angle, aheadDeg) {
  if (Math.abs(angle) > 180 - BESIDE_CORRIDOR_DEG) return undefined;
  if (Math.abs(angle) < aheadDeg) return 'ahead';
  return angle > 0 ? 'right' : 'left';
}

/** With no wall on the map, a short last edge or else the room's middle shows a door's side. */
function unmappedSide(walk, aim, place, alongDeg, surroundings) {
  const before = walk[aim.index - 1];
  const edgeDeg = bearingIfApart(before, aim) ?? alongDeg;
  const edgeSide = sideAt(turnDeg(alongDeg, edgeDeg), ALONG_WALL_DEG);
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
  return { side: sideAt(angle, aheadDeg), alongDeg };
}

/**
 * Finds on which side the walker meets the end of a leg, and takes off `bends` the last paces that
 * lead to it. A turn away from a sign always stays.
 * @returns {{ side?: string, alongDeg?: number }} `alongDeg` is the way walked before those paces
 */
export function approach(leg, { passage, intoDeg: mappedDeg }, { bends, lastDeg }, trip) {
  const { walk, surroundings } = trip;
  const { start, aim, departure } = leg;
  if (lastDeg === undefined) return {};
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
    const aheadDeg = turned || runsOnward(passage) ? TURNED_TO_SIDE_DEG : ALONG_WALL_DEG;
    return { side: sideAt(turnDeg(alongDeg, doorDeg), aheadDeg), alongDeg };
  }

  const room = passage === 'door' && !trip.place.undrawn ? trip.place : undefined;
  return aim === start ? {} : unmappedSide(walk, aim, room, alongDeg, surroundings);
}

/**
 * The side on which a leg's end lies, where its last corner only turns to face it from a few paces
 * away. People say "it is on your left", not "turn left, and it is straight ahead".
 */
export function sideOfLastCorner(walk, { point, end, angle }, { start, aim }) {
  const size = Math.abs(angle);
  if (aim.atM - end.atM > SHORT_WAY_IN_M || size < SLIGHT_DEG || size > SHARP_DEG) return undefined;
  if (point.atM - start.atM <= LAST_PACES_M) return undefined;
  const passesDoor = walk.slice(point.index, aim.index).some(({ node }) => node.kind === 'door');
  if (passesDoor) return undefined;
  return angle > 0 ? 'right' : 'left';
}
