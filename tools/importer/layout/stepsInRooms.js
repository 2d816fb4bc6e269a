import { contains } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { pointsOf } from '../read/features.js';
import { standsOn } from '../tags/levels.js';

/** The open areas of steps that lie in a room and lead to no other floor. They are part of its floor. */
export function findStepsInRooms(spaces) {
  const index = createIndex(spaces, pointsOf);
  const isInRoom = ({ polygon, at, areaM2, ownLevels }) => {
    const [level = 0] = ownLevels;
    const near = index.around(polygon[0]);
    const leadsOn = ({ role, levels, ...other }) =>
      (role === 'stairwell' || role === 'way') &&
      levels.some((each) => each !== level) &&
      (role === 'stairwell' || levels.length > 1) &&
      (contains(polygon, other.at) || (other.polygon && contains(other.polygon, at)));
    const holds = (room) =>
      room.role === 'room' &&
      standsOn(room, level) &&
      room.areaM2 > areaM2 &&
      contains(room.polygon, at);
    return near.some(holds) && !near.some(leadsOn);
  };
  return new Set(
    spaces
      .filter(({ role, tags }) => role === 'stairwell' && tags.indoor !== 'room')
      .filter(isInRoom),
  );
}
