import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { InputError } from '../../tools/InputError.js';
import { importMaps } from '../../tools/importer/index.js';
import {
  approach,
  area,
  box,
  corners,
  door,
  floor,
  importFiles,
  mapPositions,
  room,
  toGeoJson,
  toOsm,
  turned,
} from '../support/drawnMap.js';

const SHAPES = turned(
  [
    ...approach(),
    ...floor(0),
    ...floor(1),
    box([2, 8, 6, 13], { indoor: 'room', stairs: 'yes', level: '0;1' }),
    door(4, 8, '0;1'),
    area([corners(20, 0, 35, 5), corners(24, 1, 26, 3)], {
      indoor: 'room',
      room: 'laboratory',
      level: '1',
      ref: '7',
      'name:ar': 'معمل "أ" & ب',
    }),
    door(30, 5, '1'),
  ],
  30,
);
const OSM = toOsm(SHAPES);
const GEOJSON = toGeoJson(SHAPES);

const withFeatures = (change) => ({
  ...GEOJSON,
  features: GEOJSON.features.map((feature) => ({ ...feature, ...change(feature) })),
});
const withTags = (change) =>
  withFeatures(({ properties }) => ({
    properties: Object.fromEntries(Object.entries(properties).map(change)),
  }));
const withGeometry = (change) =>
  withFeatures(({ geometry }) => ({ geometry: { ...geometry, ...change(geometry) } }));
const withPositions = (change) =>
  withGeometry(({ coordinates }) => ({ coordinates: mapPositions(coordinates, change) }));
const withRings = (change) =>
  withGeometry(({ type, coordinates }) =>
    type === 'Polygon' ? { coordinates: coordinates.map(change) } : {},
  );
const packed = (tags) =>
  Object.entries(tags)
    .map((pair) => pair.map((text) => JSON.stringify(text)).join('=>'))
    .join();
const DELETED = toOsm([room('GONE', [30, 8, 40, 13])], { idStep: -1000 })
  .match(/<node[^]*<\/way>/)[0]
  .replace(/<(node|way) /g, `<$1 action='delete' `);

describe('saved forms of one map give one campus', () => {
  let expected;
  beforeAll(async () => {
    expected = (await importFiles({ 'map.geojson': GEOJSON })).campus;
  });

  test('the clean form has its rooms, and no attribution', () => {
    expect(expected.places.map(({ id }) => id)).toEqual([
      'a',
      'a/001',
      'a/101',
      'a/7',
      'outdoors/gate',
    ]);
    expect(expected.attribution).toBeUndefined();
  });

  test.each([
    ['JOSM with negative ids', { 'a.osm': OSM }],
    [
      'JOSM with other ids, in another order',
      { 'a.osm': toOsm(SHAPES.toReversed(), { idStep: -7 }) },
    ],
    ['JOSM with deleted objects', { 'a.osm': OSM.replace('</osm>', `${DELETED}</osm>`) }],
    [
      'a byte-order mark and Windows line ends',
      { 'A.OSM': `\uFEFF${OSM.replaceAll('\n', '\r\n')}` },
    ],
    ['UTF-16', { 'a.geojson': Buffer.from(`\uFEFF${JSON.stringify(GEOJSON)}`, 'utf16le') }],
    ['two files', { 'a.osm': toOsm(SHAPES.slice(0, 6)), 'b.geojson': toGeoJson(SHAPES.slice(6)) }],
    [
      'two files that overlap',
      {
        'a.osm': OSM,
        'b.json': withFeatures(({ properties }) => ({ properties: { ...properties, fid: 3 } })),
      },
    ],
    [
      'numbers for strings',
      {
        'a.geojson': withTags(([key, value]) => [
          key,
          /^(0|[1-9]\d*)$/.test(value) ? Number(value) : value,
        ]),
      },
    ],
    [
      'levels as lists',
      {
        'a.geojson': withTags(([key, value]) => [
          key,
          key === 'level' ? value.split(';').map(Number) : value,
        ]),
      },
    ],
    [
      'capitals and stray spaces',
      {
        'a.geojson': withTags(([key, value]) => [
          ` ${key.toUpperCase()}`,
          `\u200F ${value.toUpperCase()}\u00A0`,
        ]),
      },
    ],
    ['name_ar', { 'a.geojson': withTags(([key, value]) => [key.replace(':', '_'), value]) }],
    [
      'an Arabic name',
      { 'a.geojson': withTags(([key, value]) => [key.replace(':ar', ''), value]) },
    ],
    [
      'blank columns',
      {
        'a.geojson': withFeatures(({ properties }) => ({
          properties: { door: null, building: '', entrance: ' ', stairs: false, ...properties },
        })),
      },
    ],
    [
      'tags in an object',
      { 'a.geojson': withFeatures(({ properties }) => ({ properties: { tags: properties } })) },
    ],
    [
      'tags packed by QGIS',
      {
        'a.geojson': withFeatures(({ properties }) => ({
          properties: { other_tags: packed(properties) },
        })),
      },
    ],
    [
      'multi-part geometries',
      {
        'a.geojson': withGeometry(({ type, coordinates }) => ({
          type: `Multi${type}`,
          coordinates: [coordinates],
        })),
      },
    ],
    [
      'heights and long decimals',
      { 'a.geojson': withPositions(([lng, lat]) => [lng + 1e-10, lat - 1e-10, 12]) },
    ],
    ['rings drawn the other way', { 'a.geojson': withRings((ring) => ring.toReversed()) }],
    ['rings from another corner, left open', { 'a.geojson': withRings((ring) => ring.slice(1)) }],
    [
      'a feature with no geometry',
      {
        'a.geojson': {
          ...GEOJSON,
          features: [...GEOJSON.features, { type: 'Feature', properties: null, geometry: null }],
        },
      },
    ],
    [
      'a named CRS',
      {
        'a.geojson': { ...GEOJSON, crs: { properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' } } },
      },
    ],
  ])('%s', async (_, files) => {
    const { campus, notes } = await importFiles(files);
    expect(campus).toEqual(expected);
    expect(notes).toEqual([]);
  });

  test('a download from OpenStreetMap differs only by its attribution', async () => {
    const { campus } = await importFiles({ 'a.osm': toOsm(SHAPES, { idStep: 1 }) });
    expect(campus).toEqual({ ...expected, attribution: '© OpenStreetMap contributors' });
  });
});

describe('a bad file is refused by name, with the cause', () => {
  const inRiyadh = ([lng, lat]) => [46.7 + ((lng - 31.2) * 0.866) / 0.9085, lat - 5.3];

  test.each([
    ['empty.osm', '', /empty/],
    ['blank.geojson', ' \n', /empty/],
    ['cut.osm', OSM.slice(0, OSM.length / 2), /cut short/],
    ['cut-late.osm', OSM.replace('</osm>', ''), /cut short/],
    ['cut.geojson', JSON.stringify(GEOJSON).slice(0, 900), /cut short/],
    ['broken.osm', OSM.replace('</node>', '</nod>'), /not valid OpenStreetMap XML \(line 3/],
    ['page.osm', '<html><body>Bad gateway</body></html>', /not an OpenStreetMap file/],
    ['notes.osm', 'Rooms to add', /not valid OpenStreetMap XML/],
    ['notes.geojson', 'Rooms to add', /not valid JSON/],
    ['package.json', { name: 'app' }, /not GeoJSON/],
    ['picture.osm', Buffer.from('89504e470d0a1a0a0000', 'hex'), /not UTF-8 text/],
    ['plan.dwg', 'AC1032', /not a map file/],
    [
      'trees.geojson',
      withFeatures(() => ({ properties: { natural: 'tree' } })),
      /no building, room, door or path/,
    ],
    [
      'flat.geojson',
      withGeometry(() => ({ type: 'Polygon', coordinates: [1, 2] })),
      /feature 1 has malformed coordinates/,
    ],
    ['null.geojson', withPositions(([lng]) => [lng, null]), /not a pair of numbers/],
    ['utm.geojson', withPositions(([lng, lat]) => [lng * 1e4, lat * 1e5]), /projected/],
    [
      'cad.geojson',
      withPositions(([lng, lat]) => [(lng - 31.2) * 1e5, (lat - 30) * 1e5]),
      /projected/,
    ],
    ['datum.geojson', { ...GEOJSON, crs: { properties: { name: 'EPSG:4229' } } }, /another datum/],
    ['east.geojson', withPositions(([lng, lat]) => [lat, lng + 70]), /swapped/],
    ['swapped.geojson', withPositions((position) => inRiyadh(position).reverse()), /swapped/],
    ['tower.osm', OSM.replace('v="0;1"', 'v="0-99999999"'), /level=0-99999999.*the limit is 200/],
    ['ground.osm', toOsm([room('G1', [0, 0, 5, 5], 'G')]), /G1 at 31\.2.* has level=g/],
  ])('%s', async (name, content, cause) => {
    const error = await importFiles({ [name]: content }).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(InputError);
    expect(error.message).toContain(`${name}: `);
    expect(error.message).toMatch(cause);
  });

  test('the same map in Riyadh, the right way round, is read', async () => {
    expect(
      (await importFiles({ 'a.geojson': withPositions(inRiyadh) })).campus.places,
    ).toHaveLength(5);
  });

  test('one swapped file among others is named', async () => {
    const swapped = toGeoJson(SHAPES.slice(1, 2));
    swapped.features[0].geometry.coordinates.reverse();
    await expect(importFiles({ 'a.osm': OSM, 'doors.geojson': swapped })).rejects.toThrow(
      /doors\.geojson: .*swapped/,
    );
  });

  test('a missing file, and one over 100 MB', async () => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'campus-map-'));
    const file = path.join(folder, 'city.osm');
    await expect(importMaps([file])).rejects.toThrow(/city\.osm/);
    fs.writeFileSync(file, '');
    fs.truncateSync(file, 100e6 + 1);
    await expect(importMaps([file])).rejects.toThrow(/city\.osm: .*100 MB/);
    fs.rmSync(folder, { recursive: true });
  });
});

test('a room with missing nodes, or an open outline, is left out with a warning', async () => {
  const cutOff =
    '<way id="-900"><nd ref="-901"/><tag k="indoor" v="room"/><tag k="ref" v="LOST"/></way>';
  const open = {
    type: 'LineString',
    coordinates: corners(50, 0, 55, 5),
    tags: { indoor: 'room', ref: 'OPEN' },
  };
  const { notes } = await importFiles({
    'a.osm': toOsm([...SHAPES, open]).replace('</osm>', `${cutOff}</osm>`),
  });
  expect(notes).toMatchObject([
    { name: 'LOST', message: expect.stringMatching(/not in the file/) },
    { id: 'OPEN', message: expect.stringMatching(/not closed/) },
  ]);
});
