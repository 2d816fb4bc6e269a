// A listed room that nobody has drawn is still a place, reached where its building is.
import { groupBy } from '../collections.js';
import { warning } from '../findings.js';
import { idsOf, slugOf, slugOfName } from '../importer/ids.js';
import { withLabels } from '../importer/labels.js';
import { asWritten } from '../placeFinder.js';
import { rowSubject } from './row.js';
import { wordKey } from './vocabulary.js';

function unmatched({ row, likely, unmapped }) {
  const building = row.building || unmapped;
  const within = building ? ` in ${building}` : '';
  return warning(
    rowSubject(row, likely ? 'rowInCutOffBuilding' : 'unmatchedRow'),
    `Unmatched row: ${row.code ? `no room${within} has the code ${row.code}` : 'it has no code'}`,
    likely
      ? 'Its building is no place in the map. Give the building a name, and draw a path near it.'
      : "Name its building in the building column as the map does, or make its code the room's ref.",
  );
}

/** What a maintainer should know of a row that becomes an undrawn room. */
function doubtAbout({ row, buildings, likely, level }) {
  if (row.floor && level === undefined) {
    return warning(
      rowSubject(row, 'unknownFloor'),
      `"${row.floor}" is no floor, so the room is given none`,
      'Write the floor as a number, where the ground floor is 0, or as الأرضي, الثاني, ground or 2nd.',
    );
  }
  if (likely.floors.length > 0 && (level === undefined || likely.floors.includes(level))) {
    return warning(
      rowSubject(row, 'missingFromPlan'),
      `Unmatched row: no room in the plans of ${likely.nameAr} ${row.code ? `has the code ${row.code}` : 'has this name'}, so routes end at the building`,
      "Draw the room, make the row's code the same as its ref in the map, or delete the row.",
    );
  }
  return (
    buildings.length === 0 &&
    warning(
      rowSubject(row, 'buildingGuessed'),
      `It names no building, so it is taken to be in ${likely.nameAr}`,
      'Name the building in a building column.',
    )
  );
}

/** Rows are one room if they share a building and a code, unless they give different floors. */
function sameRooms(listings) {
  const keyOf = ({ row, likely }) =>
    JSON.stringify([likely.id, asWritten(row.code) || wordKey(row.nameAr || row.nameEn)]);
  return [...groupBy(listings, keyOf).values()].flatMap((alike) => {
    const levels = new Set(alike.map(({ level }) => level).filter((level) => level !== undefined));
    return levels.size > 1 ? [...groupBy(alike, ({ level }) => level).values()] : [alike];
  });
}

function placeFor(listings, { buildingId, doorNodeId, otherDoorNodeIds, centroid }) {
  return {
    id: undefined,
    ...withLabels({ code: listings[0].row.code, aliases: [], category: 'facility' }),
    buildingId,
    level: listings.find(({ level }) => level !== undefined)?.level ?? null,
    doorNodeId,
    otherDoorNodeIds,
    centroid,
    undrawn: true,
  };
}

/**
 * Makes places, still unnamed, for the rows that fit no room in the map.
 * @param {object[]} listings from `matchRows`
 * @returns {{ rowsByPlace: Map<object, object[]>, findings: object[] }}
 */
export function undrawnRooms(listings, mappedPlaces) {
  const buildingPlaces = new Map(
    mappedPlaces.filter(({ type }) => type === 'building').map((each) => [each.buildingId, each]),
  );
  // A line with neither a code nor a building is more often a remark than a room.
  const isPlaced = ({ row, buildings, likely }) =>
    buildingPlaces.has(likely?.id) && Boolean(row.code || buildings.length);
  const placed = listings
    .filter(isPlaced)
    .map((listing) => ({ ...listing, level: listing.levelIn(listing.likely) }));
  const rowsByPlace = new Map(
    sameRooms(placed).map((room) => [
      placeFor(room, buildingPlaces.get(room[0].likely.id)),
      room.map(({ row }) => row),
    ]),
  );

  const mappedIds = new Set(mappedPlaces.map(({ id }) => id));
  const ids = idsOf([...rowsByPlace.keys()], (place) => {
    const id = `${place.buildingId}/${slugOf(place.code) || slugOfName(rowsByPlace.get(place)[0])}`;
    return [mappedIds.has(id) ? `${id}.listed` : id, String(place.level ?? 0)];
  });
  for (const [place, id] of ids) place.id = id;
  const findings = [
    ...listings.filter((listing) => !isPlaced(listing)).map(unmatched),
    ...placed.map(doubtAbout).filter(Boolean),
  ];
  return { rowsByPlace, findings };
}
