import { uniqBy } from 'es-toolkit/array/uniqBy';
import { getOrAdd, mapById } from '../collections.js';
import { describer } from '../describe.js';
import { error, warning } from '../findings.js';
import { roomFinder } from './roomFinder.js';
import { rowSubject } from './row.js';
import { rowLocator } from './whereabouts.js';

const unknownBuilding = ({ id, building }) =>
  warning(
    { id, cause: 'unknownBuilding' },
    `The map has no building "${building}"`,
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

const takenFromAbove = (row, column) =>
  warning(
    rowSubject(row, `${column}FromAbove`),
    `Its ${column} is blank, and is taken from the row above: ${row[column]}`,
    `Write the ${column} in every row, or merge its cells in a workbook.`,
  );

const onAnotherFloor = (row, place, describe) =>
  warning(
    rowSubject(row, 'floorDiffers'),
    `The map has the room ${place.code} on another floor (${describe.floorText(place)}), which is kept`,
    "Correct the row's floor or the room's level. The ground floor is 0.",
  );

/** Whether the map has the plan on which a row's room would be. */
const isOnPlan = ({ likely, levelIn }) =>
  likely?.floors.some((level) => [undefined, level].includes(levelIn(likely)));

/** A blank may also mean that the code says enough, so the rows above are asked where it does not. */
function filledFromAbove(listing, locate, roomsFor) {
  const { group, floorAbove } = listing.row;
  if (!group && !floorAbove) return listing;
  const row = { ...listing.row, ...(group ?? { floor: floorAbove }) };
  const filled = { row, ...locate(row), fromAbove: group ? 'building' : 'floor' };
  const [room, another] = roomsFor(listing);
  if (!room || another) return filled;
  // Another building's room 101 is no match for a 101 of the group's that is not drawn yet.
  const isSure =
    !group ||
    isOnPlan(filled) ||
    [...listing.byCode, ...filled.buildings].some(({ id }) => id === room.buildingId);
  return isSure ? listing : filled;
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
  const roomsFor = roomFinder(campus, asWritten);
  const located = asWritten.map((listing) => filledFromAbove(listing, locate, roomsFor));
  const findings = located
    .filter(({ fromAbove }) => fromAbove)
    .map(({ row, fromAbove }) => takenFromAbove(row, fromAbove));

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
