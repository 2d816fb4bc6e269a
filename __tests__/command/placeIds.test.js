import { keepPlaceIds } from '../../tools/issued/placeIds.js';
import { recordText } from '../../tools/issued/record.js';
import { toLngLat } from './helpers.js';

/** A room `x` metres along a corridor. With no name it has a generated label. */
const room = (code, name, x, fields) => ({
  id: `b/${code || 'wc'}`,
  code,
  nameAr: name ?? `غرفة ${code}`,
  generatedLabel: !name,
  aliases: [],
  category: 'facility',
  buildingId: 'b',
  level: 0,
  centroid: toLngLat(x, 0),
  ...fields,
});
const listed = (code, name, fields) => room(code, name, 50, { undrawn: true, ...fields });

const [dean, cashier] = [room('1', 'العميد', 0), room('2', 'الخزينة', 10)];

/** Imports each version in turn, and returns what the last one gave. */
function after(...versions) {
  let [issued, result] = [[]];
  for (const places of versions) {
    result = keepPlaceIds({ places, buildings: [] }, issued);
    const record = { dataVersion: null, qrAnchors: [], places: result.entries };
    issued = JSON.parse(recordText(record)).places;
  }
  return { ...result, ids: result.places.map(({ id }) => id) };
}

test.each([
  ['code and name', dean, room('001', 'العميد', 40, { level: 2 })],
  ['code and spot', dean, room('1', 'المخزن', 0.5)],
  ['name and spot', dean, room('9', 'العميد', 0.5)],
  ['code alone', dean, room('1', 'المخزن', 40)],
  ['spot alone', dean, room('9', 'المخزن', 0)],
  ['code, name and spot in a renamed building', dean, { ...dean, id: 'c/1', buildingId: 'c' }],
  ['name, having no code, and is redrawn', room('', 'دورة مياه', 20), room('', 'دورة مياه', 24)],
  ['code when it is drawn', listed('1'), room('1', undefined, 30)],
  ['name and floor while undrawn', listed('1', 'العميد'), listed('9', 'العميد')],
])('an id stays with the room that keeps its %s', (_, before, changed) => {
  expect(after([before, cashier], [changed, cashier]).ids).toEqual([before.id, 'b/2']);
});

test('a name alone keeps no id', () => {
  expect(after([dean], [room('9', 'العميد', 40)])).toMatchObject({
    ids: ['b/9'],
    retired: [{ id: 'b/1', isInDoubt: false }],
  });
});

test.each([
  ['codes', [room('2', 'العميد', 0), room('1', 'الخزينة', 10)]],
  ['names', [room('1', 'الخزينة', 0), room('2', 'العميد', 10)]],
  ['spots', [room('1', 'العميد', 10), room('2', 'الخزينة', 0)]],
])('rooms that swap %s keep their ids by the other two', (_, swapped) => {
  expect(after([dean, cashier], swapped).ids).toEqual(['b/1', 'b/2']);
});

test.each([
  ['unnamed', undefined],
  ['of one name', 'مكتب معيدين'],
])('rooms %s that swap codes are in doubt, until the edit is undone', (_, name) => {
  const before = [room('1', name, 0), room('2', name, 10)];
  const swapped = [room('2', name, 0), room('1', name, 10)];
  const { ids, retired } = after(before, swapped);
  expect(ids).toEqual(['b/2~2', 'b/1~2']);
  expect(retired.map(({ isInDoubt }) => isInDoubt)).toEqual([true, true]);
  expect(after(before, swapped, before).ids).toEqual(['b/1', 'b/2']);
});

describe('rooms that are named after their codes', () => {
  const hall = (code, x, level = 0) => room(code, `قاعة ${code}`, x, { level });

  test('pass no id on when the floors are renumbered, with or without their levels', () => {
    const floors = (first, lowest) =>
      [0, 1].flatMap((i) => [1, 2].map((n) => hall(`${first + i}0${n}`, n * 10, lowest + i)));
    for (const lowest of [0, 1]) {
      const { ids } = after(floors(0, 0), floors(1, lowest));
      expect(ids.slice(0, 2)).toEqual(['b/101~2', 'b/102~2']);
    }
  });

  test('do not get a retired id by reusing its code', () => {
    const { ids } = after([dean, hall('7', 10)], [dean], [dean, hall('7', 40)]);
    expect(ids).toEqual(['b/1', 'b/7~2']);
  });
});

describe('buildings that exchange names and refs', () => {
  const outline = { coordinates: [] };
  const block = (id, x, { codeOf = (_, n) => `${n}`, nameOf = () => undefined }) => [
    room(id, `مبنى ${id}`, x, { id, buildingId: id }),
    ...[1, 2].map((n) =>
      room(codeOf(x, n, id), nameOf(x, n, id), x + n * 5, { id: `${id}/${n}`, buildingId: id }),
    ),
    listed('9', undefined, { id: `${id}/9`, buildingId: id }),
  ];
  const buildings = [
    { id: 'a', outline },
    { id: 'b', outline },
  ];
  const importOf = ([west, east], form, { entries = [] } = {}) =>
    keepPlaceIds(
      { places: [...block(west, 0, form), ...block(east, 100, form)], buildings },
      entries,
    );
  const idsOf = ({ places }) => places.map(({ id }) => id).join(' ');

  test.each([
    ['names', { nameOf: (x, n) => `معمل ${x + n + 50}ن` }],
    ['codes', { codeOf: (x, n) => `${x + n}` }],
  ])('keep the drawn rooms whose %s stay, and not their listed ones', (_, form) => {
    expect(idsOf(importOf('ba', form, importOf('ab', form)))).toBe('b a/1 a/2 b/9 a b/1 b/2 a/9');
  });

  test.each([
    ['the same codes', {}],
    ['codes that go with the name', { codeOf: (_, n, id) => `${id}-${n}` }],
  ])('and are alike, with %s, retire their rooms until that is undone', (_, form) => {
    const first = importOf('ab', form);
    const swapped = importOf('ba', form, first);
    expect(idsOf(swapped)).toBe('b b/1~2 b/2~2 b/9 a a/1~2 a/2~2 a/9');
    expect(swapped.retired.map(({ isInDoubt }) => isInDoubt)).toEqual([true, true, true, true]);
    expect(idsOf(importOf('ab', form, swapped))).toBe(idsOf(first));
  });
});

test('a list that is renumbered before anything is drawn passes no id on', () => {
  const before = [listed('1', 'العميد'), listed('2', 'الخزينة')];
  expect(after(before, [listed('2', 'العميد'), listed('3', 'الخزينة')]).ids).toEqual([
    'b/2~2',
    'b/3',
  ]);
});

test.each([
  ['code', room('2', 'المخزن', 40), 'b/2~2'],
  ['spot', room('9', 'المخزن', 10), 'b/9'],
  ['code and spot', room('2', 'المخزن', 10), 'b/2'],
  ['name and spot', room('9', 'الخزينة', 10), 'b/2'],
])("a new room with a retired id's %s", (_, added, id) => {
  const { ids, retired } = after([dean, cashier], [dean], [dean, added]);
  expect([ids, retired]).toEqual([['b/1', id], []]);
});

describe('old names', () => {
  const aliasesAfter = (...names) =>
    after(...names.map((name) => [room('1', name, 0), cashier])).places[0].aliases;

  test('become aliases, and outlast further imports', () => {
    expect(aliasesAfter('العميد', 'الوكيل', 'الأمن', 'الأمن')).toEqual(['الوكيل', 'العميد']);
  });

  test('leave out generated labels, the present name and one that another room bears', () => {
    expect(aliasesAfter(undefined, 'العميد', 'الخزينة', 'العميد')).toEqual([]);
  });
});
