import fc from 'fast-check';
import { approach, box, floor, line, point, toGeoJson } from '../support/drawnMap.js';
import { readFiles } from './readFiles.js';

const SHAPES = [...approach(), ...floor(0), ...floor(1)];
const BASE = { 'base.geojson': toGeoJson(SHAPES) };
const layer = (...rows) => toGeoJson(rows.map((row, i) => box([i * 5, 20, i * 5 + 5, 25], row)));
const tagsOf = (files, rules) =>
  readFiles(files, rules)
    .features.sort((a, b) => a.at[0] - b.at[0])
    .map(({ tags }) => tags);

/** The rules that a message offers, as they would be pasted into settings.json. */
const offeredIn = (text) => JSON.parse(`{${/"layers": \[.*\]/.exec(text)[0]}}`).layers;

function failureOf(files, rules) {
  try {
    return readFiles(files, rules) && null;
  } catch (error) {
    return error.message;
  }
}

test('columns, values and file names become tags, whatever their case', () => {
  const rules = [
    { files: 'Rooms_*_{level}.geojson', tags: { indoor: 'room' } },
    {
      columns: { rm_no: 'ref', Building: null },
      values: {
        USE: { 'wc f': { amenity: 'toilets', female: true }, Hall: { indoor: 'corridor' } },
      },
    },
  ];
  const rows = [
    { RM_NO: 'b-1a', use: ' WC F', building: 'B' },
    { RM_NO: null, use: 'hall', level: 3 },
  ];
  expect(tagsOf({ 'rooms_east_wing_-1.geojson': layer(...rows) }, rules)).toEqual([
    { indoor: 'room', level: '-1', ref: 'b-1a', use: 'wc f', amenity: 'toilets', female: 'yes' },
    { indoor: 'corridor', level: '3', use: 'hall' },
  ]);
});

test('* stands for any other value but a blank, and null takes a tag away', () => {
  const values = { kind: { void: { indoor: null }, '*': { room: 'office' } } };
  const rows = [{ kind: 'void' }, { kind: 'x' }, { kind: '' }];
  expect(tagsOf({ 'a.geojson': layer(...rows) }, [{ tags: { indoor: 'room' }, values }])).toEqual([
    { indoor: 'room', kind: 'x', room: 'office' },
    { indoor: 'room' },
  ]);
});

test('a rule that names no file, or no column, is reported', () => {
  const rules = [{ files: 'roms.geojson' }, { columns: { Flor: 'level', level: 'level' } }];
  expect(readFiles(BASE, rules).warnings).toMatchObject([
    { id: 'settings.json, layers[0]', name: 'roms.geojson' },
    { id: 'settings.json, layers[1]', name: 'Flor' },
  ]);
});

describe('a column that looks like the floor', () => {
  const floors = (column, ...values) => ({
    'a.geojson': layer(...values.map((value) => ({ indoor: 'room', [column]: value }))),
  });

  test.each(['Floor', 'FLOOR_NO', 'level_name', 'Lvl', 'Étage', 'الطابق', 'رقم الدور'])(
    '%s stops the import, with lines that mend it',
    (column) => {
      const message = failureOf(floors(column, 0, 2));
      expect(message).toContain(`the column "${column}" looks like their floor`);
      const tags = tagsOf(floors(column, 0, 2), offeredIn(message));
      expect(tags.map(({ level }) => level)).toEqual(['0', '2']);
    },
  );

  test('in words is asked for its numbers', () => {
    const rules = [{ columns: { Floor: 'level' } }];
    const more = offeredIn(failureOf(floors('Floor', 'Ground', 'الثاني', 1), rules));
    const tags = tagsOf(floors('Floor', 'Ground', 'الثاني', 1), [...rules, ...more]);
    expect(tags.map(({ level }) => level)).toEqual(['0', '2', '1']);
  });

  test('is let be where it is dismissed, all ground floor, or about something else', () => {
    expect(failureOf(floors('Floor', 'tile'), [{ columns: { Floor: null } }])).toBeNull();
    expect(failureOf(floors('Floor', 0, 0))).toBeNull();
    expect(failureOf(floors('floor_area', 12, 30))).toBeNull();
  });
});

test('floors that differ only by their files are reported, with lines that mend them', () => {
  const rooms = layer({ indoor: 'room' });
  const files = { 'b2_-1.geojson': rooms, 'b2_0.geojson': rooms };
  const [{ advice }] = readFiles(files).warnings;
  expect(
    tagsOf(files, offeredIn(advice))
      .map(({ level }) => level)
      .sort(),
  ).toEqual(['-1', '0']);
});

test('rooms that a Building column turns into buildings are reported, with lines that mend them', () => {
  const rows = ['101', '102', '201'].map((Room) => ({ Building: 'Main', Floor: Room[0], Room }));
  const files = { 'spaces.geojson': layer(...rows) };
  const [{ advice }] = readFiles(files).warnings;
  const { features, warnings } = readFiles(files, offeredIn(advice));
  expect(features.map(({ role, tags }) => `${role} ${tags.ref} ${tags.level}`)).toEqual([
    'room 101 1',
    'room 102 1',
    'room 201 2',
  ]);
  expect(warnings).toEqual([]);
});

test('rooms with no level that lie on each other stop the import, and a room within a room does not', () => {
  const withRoom = (bounds) => ({
    'ground.geojson': toGeoJson([box([0, 0, 10, 10], { indoor: 'room', ref: '1' })]),
    'first.geojson': toGeoJson([box(bounds, { indoor: 'room', ref: '2' })]),
  });
  expect(failureOf(withRoom([0, 0, 10, 9]))).toMatch(/have no level and lie on each other/);
  expect(failureOf(withRoom([3, 3, 7, 7]))).toBeNull();
});

test.each([
  { Accessible: 'No' },
  { ADA_Compliant: false },
  { wheelchair_access: 0 },
  { Accessibility: 'Not accessible' },
  { Type: 'Stairs' },
])('%j bars wheelchairs from a corridor, unless a rule ignores it', (row) => {
  const files = { 'a.geojson': layer({ indoor: 'corridor', level: 0, ...row }) };
  expect(tagsOf(files)[0].wheelchair).toBe('no');
  const ignored = [{ columns: { [Object.keys(row)[0]]: null } }];
  expect(tagsOf(files, ignored)).toEqual([{ indoor: 'corridor', level: '0' }]);
});

test('a path whose own column says stairs is steps', () => {
  const path = line(
    [
      [0, 0],
      [5, 0],
    ],
    { highway: 'footway', PATH_TYPE: 'Stairs' },
  );
  expect(tagsOf({ 'a.geojson': toGeoJson([path]) })[0].highway).toBe('steps');
});

test('a misspelt value in a rule is reported with what the column holds', () => {
  const files = { 'a.geojson': layer({ indoor: 'room', USE: 'Stairs' }) };
  expect(
    readFiles(files, [{ values: { USE: { Stair: { stairs: 'yes' } } } }]).warnings,
  ).toMatchObject([{ message: 'No cell holds Stair, and no meaning is given for Stairs' }]);
});

test('an object where text belongs is blank', () => {
  const rooms = layer({ indoor: 'room', osm_id: { toString: 1 } });
  expect(tagsOf({ 'a.geojson': { ...rooms, copyright: { toString: 1 } } })).toEqual([
    { indoor: 'room' },
  ]);
});

test("a GIS's empty cells are blank, and a hamza does not part a value from its rule", () => {
  const row = {
    indoor: 'room',
    building: '<Null>',
    name: 'NULL',
    stairs: 'None',
    qr: 0,
    width: 0,
    fl: 'أرضي',
  };
  expect(tagsOf({ 'a.geojson': layer(row) }, [{ values: { fl: { ارضي: { level: 0 } } } }])).toEqual(
    [{ indoor: 'room', fl: 'أرضي', level: '0' }],
  );
});

test('a room with no shape is reported', () => {
  const rooms = layer({ indoor: 'room', ref: '1' }, { indoor: 'room', ref: '2' });
  rooms.features[1].geometry = null;
  expect(readFiles({ 'a.geojson': rooms }).warnings).toMatchObject([
    { id: 'feature 2', name: '2' },
  ]);
});

test('other kinds of JSON are named', () => {
  expect(failureOf({ 'a.json': { features: [{ attributes: {}, geometry: {} }] } })).toMatch(
    /Esri JSON/,
  );
  expect(failureOf({ 'a.geojson': '{"type":"Feature"}\n{"type":"Feature"}' })).toMatch(
    /on each line/,
  );
});

describe('a layer that gives nothing', () => {
  const spaces = layer(
    { OBJECTID: 1, Floor: 1, 'Room No': '101', الاسم: 'قاعة', USE: 'مدرج' },
    { OBJECTID: 2, Floor: 1, USE: 'Corridor' },
  );

  test('does not stop the rest, even if it is empty or projected', () => {
    const geometry = { type: 'Point', coordinates: [3e5, 3e6] };
    const { features, warnings } = readFiles({
      ...BASE,
      'ramps.geojson': layer(),
      'none.osm': '<osm version="0.6"/>',
      'trees.geojson': { type: 'Feature', properties: { TREE: 1 }, geometry },
    });
    expect(features).toEqual(readFiles(BASE).features);
    expect(warnings.map(({ id }) => id.replace(/.*\//, '')).sort()).toEqual([
      'none.osm',
      'ramps.geojson',
      'trees.geojson',
    ]);
  });

  test('has its columns listed, with lines that read it', () => {
    const message = failureOf({ 'spaces.geojson': spaces });
    expect(message).toContain('Its columns are OBJECTID (1, 2), Floor (1), Room No (101)');
    expect(tagsOf({ 'spaces.geojson': spaces }, offeredIn(message))).toMatchObject([
      { indoor: 'room', level: '1', ref: '101', 'name:ar': 'قاعة', room: 'lecture' },
      { indoor: 'corridor', level: '1' },
    ]);
  });

  test('is guessed at by its name', () => {
    const files = { ...BASE, 'الأبواب.geojson': toGeoJson([point(5, 8, { id: 7 })]) };
    expect(offeredIn(readFiles(files).warnings[0].advice)).toEqual([
      { files: 'الأبواب.geojson', tags: { door: 'yes' } },
    ]);
  });
});

test.each([
  [{ wheelchair: 'no' }, { wheelchair: 'yes', name: 'x' }, { wheelchair: 'no', name: 'x' }],
  [{ access: 'no' }, { foot: 'yes' }, { access: 'no' }],
  [
    { access: 'private', wheelchair: 'yes' },
    { access: 'yes', wheelchair: 'no' },
    { access: 'private', wheelchair: 'no' },
  ],
])('of two copies of a door, with %j and %j, the stricter holds', (one, other, joined) => {
  const door = (tags) => toGeoJson([point(0, 0, { door: 'yes', ...tags })]);
  for (const [a, b] of [
    [one, other],
    [other, one],
  ]) {
    expect(tagsOf({ 'a.geojson': door(a), 'b.geojson': door(b) })).toEqual([
      { door: 'yes', ...joined },
    ]);
  }
});

test('repeating, reordering or splitting features changes nothing', () => {
  const copies = fc.array(fc.record({ file: fc.nat(3), rank: fc.nat() }), {
    minLength: 1,
    maxLength: 3,
  });
  const expected = readFiles(BASE);
  fc.assert(
    fc.property(fc.tuple(...SHAPES.map(() => copies)), (placings) => {
      const placed = placings.flatMap((each, i) => each.map((at) => ({ ...at, shape: SHAPES[i] })));
      const files = {};
      for (const { file, shape } of placed.sort((a, b) => a.rank - b.rank)) {
        (files[`${file}.geojson`] ??= toGeoJson([])).features.push(...toGeoJson([shape]).features);
      }
      expect(readFiles(files)).toEqual(expected);
    }),
    { seed: 12, numRuns: 60 },
  );
});
