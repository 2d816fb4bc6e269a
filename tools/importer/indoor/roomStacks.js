import { connectedGroups } from '../../../src/utils/groups.js';
import { groupBy } from '../../collections.js';
import { contains } from '../geometry/polygons.js';
import { describePlace, typeOf } from '../tags/placeKinds.js';

/** A room that repeats, or toilets drawn once for several floors, are a place on each floor. */
const isRepeated = ({ repeats, tags }) => repeats.length > 0 || typeOf(tags) === 'toilets';

/** Whether two rooms with one code are a tall room, drawn again on the floor above. */
function areOneRoom(a, b) {
  if (isRepeated(a.feature)) return false;
  if (a.feature === b.feature) return true;
  const isStacked =
    Math.abs(a.storey.floor - b.storey.floor) === 1 &&
    (contains(a.polygon, b.feature.at) || contains(b.polygon, a.feature.at));
  const isTall = () =>
    [a, b].some(({ feature }) => describePlace(feature.tags).category === 'lectureHall');
  return isStacked && !isRepeated(b.feature) && isTall();
}

/** A block's rooms, gathered into one list for each place: a tall room stands on several floors. */
export function roomsByPlace(interiors) {
  const rooms = interiors.flatMap(({ spaces }) => spaces).filter(({ kind }) => kind === 'room');
  const namesakes = groupBy(
    rooms,
    ({ feature }) => feature.tags.ref ?? feature.tags.name ?? feature,
  );
  return [...namesakes.values()].flatMap((alike) =>
    connectedGroups(alike, (room) => alike.filter((other) => areOneRoom(room, other))),
  );
}
