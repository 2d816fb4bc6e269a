import { memoize } from 'es-toolkit/function/memoize';
import { uniq } from 'es-toolkit/array/uniq';
import { groupBy } from '../collections.js';
import { placeFinder } from '../placeFinder.js';
import { wordKey } from './vocabulary.js';

// A list may write the door's 204 as قاعة 204.
const ROOM_WORD = /^(room|rm\.?|(ال)?(قاع|غرف|حجر)[ةه])\s*(no\.?|رقم)?\s*(?=\S*\p{N})/iu;

const isIn = (buildings) => (place) => buildings.some(({ id }) => id === place.buildingId);

/**
 * Returns a function that gives the drawn rooms which a row may mean, whatever their floor.
 * @param {object[]} listings every row, with its whereabouts as `rowLocator` gives them
 */
export function roomFinder({ places, buildings: all }, listings) {
  // A building is named in the map, and its ref may be a room's code too.
  const rooms = places.filter(({ type }) => type !== 'building');
  const withCode = placeFinder(rooms);
  const byName = memoize((field) => groupBy(rooms, (room) => wordKey(room[field] ?? '')));
  const said = listings.map(({ buildings, unmapped }) => buildings[0]?.id ?? unmapped);
  const namesOneBuilding = uniq(said.filter(Boolean)).length === 1;

  function coded(code, { row, buildings, unmapped, byCode }) {
    if (buildings.length > 0) {
      const inNamed = withCode(code, isIn(buildings));
      // A heading may be a department with rooms elsewhere, where a code such as B-204 says more.
      return inNamed.length === 0 && !row.building ? withCode(code, isIn(byCode)) : inNamed;
    }
    // Every building has a room 101, so one that the map lacks must not name another's. A name
    // over the whole list may yet be the faculty's, or that of the only building.
    const isAnywhere = !unmapped || (namesOneBuilding && (all.length === 1 || !row.building));
    return withCode(code, isAnywhere ? undefined : isIn(byCode));
  }

  return (listing) => {
    const { row, buildings } = listing;
    if (!row.code) {
      const field = row.nameAr ? 'nameAr' : 'nameEn';
      return (byName(field).get(wordKey(row[field])) ?? []).filter(isIn(buildings));
    }
    const asWritten = coded(row.code, listing);
    return asWritten.length > 0 ? asWritten : coded(row.code.replace(ROOM_WORD, ''), listing);
  };
}
