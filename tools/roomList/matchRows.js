import { getOrAdd } from '../collections.js';
import { describer } from '../describe.js';
import { error, warning } from '../findings.js';
import { placeFinder } from '../placeFinder.js';
import { buildingFinder } from './buildingFinder.js';
import { rowSubject } from './table.js';

const unknownBuilding = ({ id, building }) =>
  warning(
    { id },
    `The map has no building "${building}", so its rows are joined by code alone`,
    "Use the building's ref or name from the map, or add this name to it as name:ar or alt_name.",
  );

function unmatched(row) {
  const within = row.building && ` in ${row.building}`;
  return warning(
    rowSubject(row),
    `Unmatched row: ${row.code ? `no room${within} has the code ${row.code}` : 'it has no code'}`,
    "Make the row's code the same as the room's ref in the map.",
  );
}

function ambiguous(row, places, describe) {
  const rooms = places.map((place) => `${place.code} (${describe.place(place).where})`);
  return error(
    rowSubject(row),
    `The code ${row.code} fits ${places.length} rooms: ${rooms.join('; ')}`,
    places.every((place) => place.buildingId === places[0].buildingId)
      ? 'Give each room its own ref in the map, or name them there and remove this row.'
      : 'Name the building in the building column.',
  );
}

/**
 * Pairs each row of the room lists with its room.
 * @returns {{ rowsByPlace: Map<object, object[]>, findings: object[] }}
 */
export function matchRows(rows, campus) {
  const describe = describer(campus);
  const findBuildings = buildingFinder(campus.buildings);
  // A building is named in the map, and its ref may be a room's code too.
  const findPlaces = placeFinder(campus.places.filter(({ type }) => type !== 'building'));
  const findings = [];

  const buildingIdsByName = new Map();
  for (const row of rows) {
    if (buildingIdsByName.has(row.building)) continue;
    const ids = findBuildings(row.building).map(({ id }) => id);
    buildingIdsByName.set(row.building, ids);
    if (row.building && ids.length === 0) findings.push(unknownBuilding(row));
  }
  const namedIds = new Set([...buildingIdsByName.values()].flat());

  function placesFor({ code, building }) {
    if (!building) return findPlaces(code);
    const ids = buildingIdsByName.get(building);
    // A name that the map lacks cannot mean a building that the list calls something else.
    if (ids.length === 0) return findPlaces(code, ({ buildingId }) => !namedIds.has(buildingId));
    return findPlaces(code, ({ buildingId }) => ids.includes(buildingId));
  }

  const rowsByPlace = new Map();
  for (const row of rows) {
    const places = placesFor(row);
    if (places.length === 1) getOrAdd(rowsByPlace, places[0], () => []).push(row);
    else findings.push(places.length > 1 ? ambiguous(row, places, describe) : unmatched(row));
  }
  return { rowsByPlace, findings };
}
