import { codeKey } from '../../src/services/search/codes.js';
import { normalise } from '../../src/services/search/normalise.js';
import { error, warning } from '../findings.js';
import { groupBy } from '../groupBy.js';
import { buildingFinder } from './buildingFinder.js';

const DECIMAL = /^\d+[.,٫]\d+$/;

const asWritten = (code) => normalise(code).replace(/\s/g, '');

// Excel saves the code 2.10 as the number 2.1, which must not be taken for the room 2.01.
const asDecimal = (code) => {
  const written = code.replace(/[٠-٩۰-۹]/g, normalise);
  return DECIMAL.test(written) ? String(Number(written.replace(/[,٫]/, '.'))) : '';
};

/** Returns a function that gives the places which fit a code best, among those that `allows`. */
function placeFinder(places) {
  const coded = places.filter((place) => place.code);
  const indexes = [(code) => code, asDecimal, asWritten, codeKey].map((keyOf) => ({
    keyOf,
    placesByKey: groupBy(coded, (place) => keyOf(place.code)),
  }));
  return (code, allows) => {
    for (const { keyOf, placesByKey } of indexes) {
      const fitting = (keyOf(code) && placesByKey.get(keyOf(code))?.filter(allows)) || [];
      if (fitting.length > 0) return fitting;
    }
    return [];
  };
}

/**
 * Pairs each row of the room lists with its room.
 * @returns {{ rowsByPlace: Map<object, object[]>, findings: object[] }}
 */
export function matchRows(rows, campus, describe) {
  const findBuildings = buildingFinder(campus.buildings);
  const findPlaces = placeFinder(campus.places);
  const rowsByBuildingName = groupBy(rows, (row) => row.building);
  const buildingsByName = new Map(
    [...rowsByBuildingName.keys()].map((name) => [name, findBuildings(name)]),
  );
  const namedIds = new Set([...buildingsByName.values()].flat().map(({ id }) => id));

  function placesFor({ code, building }) {
    if (!building) return findPlaces(code, () => true);
    const buildings = buildingsByName.get(building);
    // A name that the map lacks cannot mean a building that the list calls something else.
    if (buildings.length === 0) return findPlaces(code, (place) => !namedIds.has(place.buildingId));
    return findPlaces(code, (place) => buildings.some(({ id }) => id === place.buildingId));
  }

  const findings = [];
  for (const [name, buildings] of buildingsByName) {
    if (!name || buildings.length > 0) continue;
    findings.push(
      warning(
        { id: rowsByBuildingName.get(name)[0].id },
        `The map has no building "${name}", so its rows are joined by code alone`,
        "Use the building's ref or name from the map, or add this name to it as name:ar or alt_name.",
      ),
    );
  }

  const matches = [];
  for (const row of rows) {
    const subject = { id: row.id, name: row.nameAr || row.nameEn };
    const places = placesFor(row);
    if (places.length === 1) {
      matches.push({ row, place: places[0] });
    } else if (places.length > 1) {
      const rooms = places.map((place) => `${place.code} (${describe.place(place).where})`);
      const inOneBuilding = new Set(places.map((place) => place.buildingId)).size === 1;
      findings.push(
        error(
          subject,
          `The code ${row.code} fits ${places.length} rooms: ${rooms.join('; ')}`,
          inOneBuilding
            ? 'Give each room its own ref in the map, or name them there and remove this row.'
            : 'Name the building in the building column.',
        ),
      );
    } else {
      const within = row.building && ` in ${row.building}`;
      findings.push(
        warning(
          subject,
          `Unmatched row: ${row.code ? `no room${within} has the code ${row.code}` : 'it has no code'}`,
          "Make the row's code the same as the room's ref in the map.",
        ),
      );
    }
  }
  const byPlace = [...groupBy(matches, ({ place }) => place)];
  return {
    rowsByPlace: new Map(byPlace.map(([place, group]) => [place, group.map(({ row }) => row)])),
    findings,
  };
}
