import { memoize } from 'es-toolkit/function/memoize';
import { partition } from 'es-toolkit/array/partition';
import { groupBy, mapById } from '../collections.js';
import { hasOwnEnglishName } from '../roomList/ownNames.js';
import { formerNamesAdder, formerNamesOf } from './formerNames.js';
import { pairPlaces } from './pairPlaces.js';
import { claimsByKey, spotIndex } from './pairing.js';
import { spotOf } from './record.js';
import {
  bestShift,
  fitOf,
  LANDS_WITHIN_M,
  likelyShifts,
  lowestLevelShift,
  NO_SHIFT,
  shifted,
  shiftOf,
} from './shifts.js';

// Every other place's id starts with its building's, or with "outdoors", and a slash.
const isBuilding = ({ id }) => !id.includes('/');

function entryOf(place, buildingById) {
  const outline = isBuilding(place) ? buildingById.get(place.buildingId).outline : place.outline;
  return {
    id: place.id,
    code: place.code || undefined,
    name: place.nameAr,
    nameEn: hasOwnEnglishName(place) ? place.nameEn : undefined,
    // A label that is made from the code follows the code, and proves nothing more.
    isNamed: !place.generatedLabel || (!place.code && Boolean(place.type)),
    undrawn: place.undrawn,
    rings: outline?.coordinates,
    ...spotOf(place, place.centroid),
  };
}

/** A building's level is only that of its entrance, and so says nothing. */
const levelless = (entries) =>
  entries.map((entry) => ({ ...entry, level: undefined, building: undefined, source: entry }));

function pairBuildings(olds, news) {
  const { oldOf, inDoubt } = pairPlaces(levelless(olds), levelless(news));
  return {
    oldOf: new Map([...oldOf].map(([entry, old]) => [entry.source, old.source])),
    inDoubt: new Set([...inDoubt].map(({ source }) => source)),
  };
}

const codesKeptBy = (news, olds) => claimsByKey(olds, news, ({ code }) => code).length;

/**
 * What became of each building since the last import, by its id then. `building` is where its drawn
 * rooms and its signs are now, and `listedIn` the one that has its name, which lists go by. They
 * differ where two buildings that stand still have had their names and refs exchanged. Where the two
 * are alike inside, it `isInDoubt` whether their names or their drawings changed places.
 * @returns {(id?: string) => { building?: string, listedIn?: string, shift: object, centreShift: object,
 *   isInDoubt?: boolean }}
 */
function buildingMoves(oldRooms, newRooms, buildingPairs, newBuildings) {
  const drawnByBuilding = (rooms) =>
    groupBy(
      rooms.filter(({ undrawn, removed }) => !undrawn && !removed),
      ({ building }) => building,
    );
  const [oldsIn, newsIn] = [oldRooms, newRooms].map(drawnByBuilding);
  const pairOf = new Map([...buildingPairs].map(([entry, old]) => [old.building, { old, entry }]));
  const standingAt = spotIndex(levelless(newBuildings));
  return memoize((id) => {
    const pair = pairOf.get(id);
    const building = pair?.entry.building ?? id;
    const centreShift = pair ? shiftOf(pair) : NO_SHIFT;
    const [olds, news] = [oldsIn.get(id) ?? [], newsIn.get(building) ?? []];
    const shift = bestShift(olds, news, NO_SHIFT, [
      centreShift,
      ...likelyShifts(olds, news),
      lowestLevelShift(olds, news),
    ]);
    const there = pair && standingAt({ at: pair.old.at }, LANDS_WITHIN_M)[0]?.found.source.building;
    const moved = { building, listedIn: building, shift, centreShift };
    if (!there || there === building) return moved;
    const standing = newsIn.get(there) ?? [];
    const lead = fitOf(olds, standing, NO_SHIFT) - fitOf(olds, news, shift);
    if (lead < 0) return moved;
    const isInDoubt = lead === 0 && codesKeptBy(news, olds) >= codesKeptBy(standing, olds);
    return { ...moved, building: there, shift: NO_SHIFT, centreShift: NO_SHIFT, isInDoubt };
  });
}

function idIssuer(issued, current) {
  const issuedIds = new Set(issued.map(({ id }) => id));
  const usedIds = new Set([...issuedIds, ...current.map(({ id }) => id)]);
  return (id) => {
    if (!issuedIds.has(id)) return id;
    let count = 2;
    while (usedIds.has(`${id}~${count}`)) count += 1;
    usedIds.add(`${id}~${count}`);
    return `${id}~${count}`;
  };
}

/**
 * Gives each place the id that it was issued before. An id is never passed on to another room,
 * since someone's favourite may still hold it.
 * @returns {{ places: object[], entries: object[], retired: object[], moveOf: Function }} `entries`
 *   are for the record; each of `retired` says whether it `isInDoubt`; `moveOf` is for the signs
 */
export function keepPlaceIds({ places, buildings }, issued) {
  const buildingById = mapById(buildings);
  const current = places.map((place) => entryOf(place, buildingById));
  const [oldBuildings, oldRooms] = partition(issued, isBuilding);
  const [newBuildings, newRooms] = partition(current, isBuilding);

  const ofBuildings = pairBuildings(oldBuildings, newBuildings);
  const moveOf = buildingMoves(oldRooms, newRooms, ofBuildings.oldOf, newBuildings);
  const movedRooms = oldRooms.map((old) => {
    const { building, listedIn, shift } = moveOf(old.building);
    return { ...shifted(old, shift), building: old.undrawn ? listedIn : building };
  });
  const inTwins = new Set(
    movedRooms.filter(
      (old, i) => !old.undrawn && !old.removed && moveOf(oldRooms[i].building).isInDoubt,
    ),
  );
  const ofRooms = pairPlaces(
    movedRooms.filter((old) => !inTwins.has(old)),
    newRooms,
  );

  const oldOf = new Map([...ofBuildings.oldOf, ...ofRooms.oldOf]);
  const unusedId = idIssuer(issued, current);
  const entries = current.map((entry) => {
    const old = oldOf.get(entry);
    return {
      ...entry,
      id: old?.id ?? unusedId(entry.id),
      formerly: old && formerNamesOf(entry, old),
    };
  });

  const continued = new Set(oldOf.values());
  const gone = [...oldBuildings, ...movedRooms].filter((old) => !continued.has(old));
  const withFormerNames = formerNamesAdder(places);
  return {
    places: places.map((place, i) =>
      withFormerNames({ ...place, id: entries[i].id }, entries[i].formerly),
    ),
    entries: [...entries, ...gone.map((old) => ({ ...old, removed: true }))],
    retired: gone
      .filter(({ removed }) => !removed)
      .map((old) => ({
        ...old,
        isInDoubt: [ofRooms.inDoubt, ofBuildings.inDoubt, inTwins].some((doubts) =>
          doubts.has(old),
        ),
      })),
    moveOf,
  };
}
