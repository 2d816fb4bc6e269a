// A campus that knows which room and sign is which, and the edits that a maintainer makes to it.
import fc from 'fast-check';
import { localPlane } from '../../src/utils/geo.js';

const { toLngLat } = localPlane(31.2, 30.02);
const SLOTS = 8;
const LEVELS = 3;
const range = (count) => [...Array(count).keys()];

/** `naming` is how rooms are named: each its own name, all the same, or not at all. */
export function newSite({ naming, widthM, signSpacingM }) {
  let count = 0;
  const site = { naming, widthM, nextKey: () => (count += 1), deleted: [] };
  site.buildings = ['A', 'B'].map((ref, i) => ({
    key: site.nextKey(),
    ref,
    x: i * 100,
    y: 0,
    firstLevel: 0,
    rooms: range(LEVELS).flatMap((floor) =>
      range(SLOTS - 2).map((slot) =>
        newRoom(site, { floor, slot, number: floor * 100 + slot + 1 }),
      ),
    ),
    signs: range(LEVELS).flatMap((floor) =>
      range(3).map((n) => newSign(site, { floor, x: n * signSpacingM })),
    ),
  }));
  return site;
}

const nameFor = (site, kind) =>
  ({ own: `${kind} ${site.nextKey()}ن`, same: `${kind} عام`, none: undefined })[site.naming];

const newRoom = (site, fields) => ({ key: site.nextKey(), name: nameFor(site, 'معمل'), ...fields });
const newSign = (site, fields) => ({
  key: site.nextKey(),
  name: nameFor(site, 'لافتة'),
  ...fields,
});

const pick = (items, n) => items[n % items.length];
const takeOut = (items, n) => items.splice(n % items.length, 1)[0];
const isFree = ({ rooms }, spot) =>
  !rooms.some(({ floor, slot }) => floor === spot.floor && slot === spot.slot);
const freeSpots = (building) =>
  range(LEVELS)
    .flatMap((floor) => range(SLOTS).map((slot) => ({ floor, slot })))
    .filter((spot) => isFree(building, spot));

/** Each takes the site, one of its buildings and two numbers to choose by. */
export const EDITS = {
  renameRoom: (site, { rooms }, n) => (pick(rooms, n).name = nameFor(site, 'مكتب')),
  recodeRoom: (site, { rooms }, n) => (pick(rooms, n).number = 5000 + site.nextKey()),
  swapCodes(site, { rooms }, n, m) {
    const [a, b] = [pick(rooms, n), pick(rooms, m)];
    [a.number, b.number] = [b.number, a.number];
  },
  renumberFloors: (site, { rooms }) => rooms.forEach((room) => (room.number += 100)),
  renumberCorridor: (site, { rooms }) => rooms.forEach((room) => (room.number += 1)),
  deleteRoom: (site, building, n) => site.deleted.push({ ...takeOut(building.rooms, n), building }),
  addRoom(site, building, n) {
    const spot = pick(freeSpots(building), n);
    // One that has a deleted room's spot and name is that room, for all that anyone can tell.
    const name = `مخزن ${site.nextKey()}ن`;
    if (spot) building.rooms.push(newRoom(site, { ...spot, name, number: 7000 + site.nextKey() }));
  },
  reuseCode(site, building, n) {
    const old = site.deleted.findLast((room) => room.building === building);
    const isElsewhere = ({ floor, slot }) =>
      site.deleted.every((room) => floor !== room.floor || slot !== room.slot);
    const spot = pick(freeSpots(building).filter(isElsewhere), n);
    if (!old || !spot || building.rooms.some(({ number }) => number === old.number)) return;
    building.rooms.push(
      newRoom(site, { ...spot, name: `أرشيف ${site.nextKey()}ن`, number: old.number }),
    );
  },
  moveBuilding(site, building, n, m) {
    building.x += pick([-9, -4, -3, 1, 3, 4, 8], n);
    building.y += pick([0, 0, 2], m);
  },
  countLevelsAnew: (site, building, n) => (building.firstLevel += pick([1, -1], n)),
  renameBuilding: (site, building) => (building.ref = `N${site.nextKey()}`),
  deleteSign: (site, { signs }, n) => takeOut(signs, n),
  addSign(site, { signs }, n, m) {
    const spot = { floor: n % LEVELS, x: (m % 20) + 0.5 };
    const isClear = signs.every(({ floor, x }) => floor !== spot.floor || Math.abs(x - spot.x) > 2);
    if (isClear) signs.push(newSign(site, spot));
  },
  nudgeSign: (site, { signs }, n) => (pick(signs, n).x += 0.4),
  moveSignFar: (site, { signs }, n) => (pick(signs, n).x = site.nextKey() * 7 - 700),
  renameSign: (site, { signs }, n) => (pick(signs, n).name = nameFor(site, 'مدخل')),
};

export const siteForms = fc.record({
  naming: fc.constantFrom('own', 'same', 'none'),
  widthM: fc.constantFrom(1.5, 3, 4, 8),
  signSpacingM: fc.constantFrom(3, 4, 9),
});

export const editOf = (kinds) =>
  fc.record({ kind: fc.constantFrom(...kinds), building: fc.nat(1), n: fc.nat(99), m: fc.nat(99) });

export const applyEdit = (site, { kind, building, n, m }) =>
  EDITS[kind](site, site.buildings[building], n, m);

/** The campus as the importer would give it. Places and anchors carry their `key`. */
export function campusOf({ buildings, widthM }) {
  const campus = { buildings: [], places: [], nodes: [], edges: [], qrAnchors: [] };
  for (const { key, ref, x, y, firstLevel, rooms, signs } of buildings) {
    const id = ref.toLowerCase();
    const at = (east, north) => toLngLat(x + east, y + north);
    const box = (west, east, north) => ({
      coordinates: [[at(west, 0), at(east, 0), at(east, north), at(west, north), at(west, 0)]],
    });
    const floors = range(LEVELS).map((floor) => firstLevel + floor);
    const nameAr = `مبنى ${key}`;
    campus.buildings.push({ id, nameAr, outline: box(0, 70, 20), floors, entranceNodeIds: [] });
    const common = { buildingId: id, aliases: [], category: 'facility' };
    campus.places.push(
      {
        ...common,
        key,
        id,
        code: ref,
        nameAr,
        type: 'building',
        level: firstLevel,
        centroid: at(35, 10),
      },
      ...rooms.map((room) => ({
        ...common,
        key: room.key,
        id: `${id}/${room.number}`,
        code: String(room.number),
        nameAr: room.name ?? `غرفة ${room.number}`,
        generatedLabel: !room.name,
        level: firstLevel + room.floor,
        centroid: at((room.slot + 0.5) * widthM, 3),
        outline: box(room.slot * widthM, (room.slot + 1) * widthM, 6),
      })),
    );
    for (const sign of signs) {
      const [lng, lat] = at(sign.x, 8);
      const level = firstLevel + sign.floor;
      campus.nodes.push({ id: `n${sign.key}`, lng, lat, level, buildingId: id, kind: 'path' });
      const labelAr = sign.name ?? `${nameAr}، ${level}`;
      campus.qrAnchors.push({ key: sign.key, nodeId: `n${sign.key}`, labelAr });
    }
  }
  return campus;
}
