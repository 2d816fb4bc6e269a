import { codeKey } from '../../src/services/search/codes.js';
import { leftOver, pairUp } from './pairing.js';
import { spotOf } from './record.js';

const SAME_ROOM_M = 2;
const SAME_BUILDING_M = 30;

const codeOf = ({ code }) => code && (codeKey(code) || code);

// A room is known by its code, even if its building is renamed; failing that, by where it is.
const RULES = [
  { keyOf: (room) => room.code && [room.code, room.building, room.level], withinM: SAME_ROOM_M },
  { keyOf: (room) => room.code && [room.code, room.building] },
  { keyOf: (room) => room.code && [codeOf(room), room.building] },
  { keyOf: (room) => room.code && [codeOf(room), room.level], withinM: SAME_BUILDING_M },
  { keyOf: (room) => [room.name, room.level], withinM: SAME_ROOM_M },
  {
    keyOf: (room) => !room.code && [room.name, room.building, room.level],
    withinM: SAME_BUILDING_M,
  },
  { keyOf: (room) => !room.removed && [room.level], withinM: SAME_ROOM_M },
];

/**
 * Gives each place the id that it was issued before. An id is never passed on to another room,
 * since someone's favourite may still hold it.
 * @returns {{ places: object[], entries: object[], removed: object[] }} `entries` are for the record
 */
export function keepPlaceIds(places, issued) {
  const current = places.map((place) => ({
    id: place.id,
    code: place.code || undefined,
    name: place.nameAr,
    ...spotOf(place, place.centroid),
  }));
  const oldOf = pairUp(issued, current, RULES);

  const issuedIds = new Set(issued.map(({ id }) => id));
  const usedIds = new Set([...issuedIds, ...current.map(({ id }) => id)]);
  function unusedId(id) {
    if (!issuedIds.has(id)) return id;
    let count = 2;
    while (usedIds.has(`${id}~${count}`)) count += 1;
    usedIds.add(`${id}~${count}`);
    return `${id}~${count}`;
  }
  for (const entry of current) entry.id = oldOf.get(entry)?.id ?? unusedId(entry.id);

  const gone = leftOver(issued, oldOf);
  return {
    places: places.map((place, index) => ({ ...place, id: current[index].id })),
    entries: [...current, ...gone.map((old) => ({ ...old, removed: true }))],
    removed: gone.filter((old) => !old.removed),
  };
}
