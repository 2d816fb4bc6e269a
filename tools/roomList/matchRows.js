import { memoize, uniqBy } from 'es-toolkit';
import { getOrAdd, groupBy, mapById } from '../collections.js';
import { describer } from '../describe.js';
import { error, warning } from '../findings.js';
import { placeFinder } from '../placeFinder.js';
import { BUILDING_WORD } from './buildingFinder.js';
import { rowSubject } from './row.js';
import { wordKey } from './vocabulary.js';
import { rowLocator } from './whereabouts.js';

const unknownBuilding = ({ id, building }) =>
  warning(
    { id, cause: 'unknownBuilding' },
    `The map has no building "${building}", so its rows are joined by code alone`,
    "Use the building's ref or name from the map, or add this name to it as name:ar or alt_name.",
  );

function ambiguous(row, places, describe) {
  const rooms = places.map((place) => `${place.code} (${describe.place(place).where})`);
  return error(
    rowSubject(row, 'ambiguousCode'),
    `The code ${row.code} fits ${places.length} rooms: ${rooms.join('; ')}`,
    places.every((place) => place.buildingId === places[0].buildingId)
      ? 'Give the floor in a floor column, or give each room its own ref in the map.'
      : 'Name the building in the building column, in every row.',
  );
}

const takenFromAbove = (row) =>
  warning(
    rowSubject(row, 'buildingFromAbove'),
    `Its building is blank, and is taken from the row above: ${row.building}`,
    'Write the building in every row, or merge its cells in a workbook.',
  );

const onAnotherFloor = (row, place, describe) =>
  warning(
    rowSubject(row, 'floorDiffers'),
    `The map has the room ${place.code} on another floor (${describe.floorText(place)}), which is kept`,
    "Correct the row's floor or the room's level. The ground floor is 0.",
  );

const isIn = (buildings) => (place) => buildings.some(({ id }) => id === place.buildingId);

/** Returns a function that gives the drawn rooms which a row may mean, whatever their floor. */
function roomFinder(places, located) {
  // A building is named in the map, and its ref may be a room's code too.
  const rooms = places.filter(({ type }) => type !== 'building');
  const withCode = placeFinder(rooms);
  const byName = memoize((field) => groupBy(rooms, (room) => wordKey(room[field] ?? '')));
  const namedIds = new Set(located.flatMap(({ buildings }) => buildings.map(({ id }) => id)));
  return ({ row, buildings, byCode }) => {
    const isInNamed = isIn(buildings);
    if (!row.code) {
      const field = row.nameAr ? 'nameAr' : 'nameEn';
      return (byName(field).get(wordKey(row[field])) ?? []).filter(isInNamed);
    }
    if (buildings.length === 0) {
      // A name that the map lacks cannot mean a building that the list calls something else.
      const isElsewhere = row.building || BUILDING_WORD.test(row.headings?.part ?? '');
      return withCode(row.code, ({ buildingId }) => !isElsewhere || !namedIds.has(buildingId));
    }
    const inNamed = withCode(row.code, isInNamed);
    // A heading may be a department with rooms elsewhere, where a code such as B-204 says more.
    const codeSaysMore = inNamed.length === 0 && !row.building && byCode.length > 0;
    return codeSaysMore ? withCode(row.code, isIn(byCode)) : inNamed;
  };
}

/**
 * Pairs each row of the room lists with its room in the map.
 * @returns {{ rowsByPlace: Map<object, object[]>, undrawn: object[], findings: object[] }}
 *   `undrawn` holds each other `row` with its whereabouts, as `rowLocator` gives them
 */
export function matchRows(rows, campus) {
  const describe = describer(campus);
  const buildingById = mapById(campus.buildings);
  const locate = rowLocator(campus.buildings);
  const asWritten = rows.map((row) => ({ row, ...locate(row) }));
  const roomsFor = roomFinder(campus.places, asWritten);
  const findings = [];
  // A blank may also mean that the code says enough, so the group is asked only where it does not.
  const located = asWritten.map((listing) => {
    const { group } = listing.row;
    if (!group || roomsFor(listing).length === 1) return listing;
    const row = { ...listing.row, ...group };
    findings.push(takenFromAbove(row));
    return { row, ...locate(row) };
  });

  const fits = located.map((listing) => {
    const rooms = roomsFor(listing);
    const onFloor = rooms.filter((room) =>
      [undefined, room.level].includes(listing.levelIn(buildingById.get(room.buildingId))),
    );
    return { listing, rooms, onFloor };
  });
  // Where each floor has its own room 1, the one that is drawn belongs only to the row of its floor.
  const floorsListed = new Map();
  for (const { listing, rooms } of fits.filter(({ listing }) => listing.levelIn() !== undefined)) {
    for (const room of rooms) getOrAdd(floorsListed, room, () => new Set()).add(listing.levelIn());
  }

  const rowsByPlace = new Map();
  const undrawn = [];
  const strays = located.filter(({ row, buildings }) => row.building && buildings.length === 0);
  findings.push(
    ...uniqBy(strays, ({ row }) => row.building).map(({ row }) => unknownBuilding(row)),
  );
  for (const { listing, rooms, onFloor } of fits) {
    const { row } = listing;
    const isMisfloored =
      onFloor.length === 0 &&
      row.code &&
      rooms.length === 1 &&
      !(floorsListed.get(rooms[0])?.size > 1);
    const places = isMisfloored ? rooms : onFloor;
    if (isMisfloored && rooms[0].buildingId) findings.push(onAnotherFloor(row, rooms[0], describe));
    if (places.length === 1) getOrAdd(rowsByPlace, places[0], () => []).push(row);
    else if (places.length === 0) undrawn.push(listing);
    else if (row.code) findings.push(ambiguous(row, places, describe));
  }
  return { rowsByPlace, undrawn, findings };
}
