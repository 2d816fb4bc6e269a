import { zipSync } from 'fflate';
import { createRouter } from '../../src/services/index.js';
import { workspace } from '../command/helpers.js';
import { box, importFiles, line, point, toGeoJson } from '../support/drawnMap.js';
import { bytesOf } from './readFiles.js';

function feature(type, id, shape, properties) {
  const geometry = shape ? toGeoJson([shape]).features[0].geometry : null;
  return { type: 'Feature', feature_type: type, id, geometry, properties };
}
const unit = (id, level, bounds, category, more) =>
  feature('unit', id, box(bounds), { level_id: `L${level}`, category, name: null, ...more });
const opening = (id, level, [x1, y1, x2, y2], more) =>
  feature(
    'opening',
    id,
    line([
      [x1, y1],
      [x2, y2],
    ]),
    { level_id: `L${level}`, category: 'pedestrian', ...more },
  );
const OUTLINE = box([0, 0, 30, 15]);

// Each floor has a walkway along its south side. An escalator runs up to the east, beside it.
const FEATURES = [
  feature('building', 'B', null, { name: { en: 'Science', 'ar-EG': 'مبنى العلوم' } }),
  feature('footprint', 'F', OUTLINE, { category: 'ground', building_ids: ['B'] }),
  feature('level', 'L0', OUTLINE, { ordinal: 0, short_name: { en: 'G' } }),
  feature('level', 'L1', OUTLINE, { ordinal: 1, short_name: { en: 'M' } }),
  unit('hall0', 0, [0, 0, 30, 4], 'walkway'),
  unit('hall1', 1, [0, 0, 30, 4], 'walkway'),
  opening('main', 0, [0, 1, 0, 3], { category: 'pedestrian.principal' }),
  unit('class', 0, [0, 4, 6, 15], 'classroom', {
    name: { ar: 'قاعة النيل', fr: 'Salle du Nil' },
    alt_name: { en: 'G-01' },
  }),
  opening('class-door', 0, [2, 4, 3, 4]),
  unit('wc', 0, [6, 4, 10, 15], 'restroom.female.wheelchair', { name: { en: 'G-02' } }),
  opening('wc-door', 0, [7, 4, 8, 4], { door: { type: 'revolving' } }),
  unit('plant', 0, [22, 4, 30, 15], 'nonpublic'),
  unit('up0', 0, [10, 4, 16, 6], 'escalator'),
  unit('up1', 1, [16, 4, 22, 6], 'escalator'),
  opening('foot', 0, [10, 4, 11, 4]),
  opening('head', 1, [21, 4, 22, 4]),
  feature('relationship', 'R', null, {
    category: 'escalator',
    direction: 'directed',
    origin: { id: 'foot' },
    intermediary: [{ id: 'up0' }, { id: 'up1' }],
    destination: { id: 'head' },
  }),
  unit('shop', 1, [0, 4, 6, 15], 'room', { name: { en: '101' } }),
  opening('shop-door', 1, [2, 4, 3, 4]),
  feature('anchor', 'A', point(3, 9), { unit_id: 'shop' }),
  feature('occupant', 'O', null, {
    anchor_id: 'A',
    category: 'coffee',
    name: { ar: 'مقهى الطلاب' },
  }),
];

const filesOf = (features, prefix = '', extension = 'geojson') => ({
  ...Object.fromEntries(
    ['detail', ...new Set(features.map((each) => each.feature_type))].map((type) => [
      `${prefix}${type}.${extension}`,
      {
        type: 'FeatureCollection',
        features: features.filter((each) => each.feature_type === type),
      },
    ]),
  ),
});
const withManifest = (prefix, extension) => ({
  ...filesOf(FEATURES, prefix, extension),
  [`${prefix}manifest.json`]: { version: '1.0.0', language: 'en' },
});
const zipOf = (files) =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([name, json]) => [name, bytesOf(json)]))),
  );

describe('an archive', () => {
  let campus, place, route;
  beforeAll(async () => {
    ({ campus } = await importFiles(filesOf(FEATURES)));
    const router = createRouter({ floors: [], ...campus });
    place = (code) => campus.places.find((each) => each.code === code);
    route = (from, to, stepFree) => router.route(place(from).doorNodeId, place(to).id, stepFree);
  });

  test('gives its building and its rooms, with their codes, names and kinds', () => {
    expect(campus.buildings).toMatchObject([
      { nameAr: 'مبنى العلوم', nameEn: 'Science', floors: [0, 1], floorRefs: { 0: 'G', 1: 'M' } },
    ]);
    expect(campus.places.filter(({ outline }) => outline)).toMatchObject([
      { code: '101', nameAr: 'مقهى الطلاب', type: 'food', level: 1 },
      { code: 'G-01', nameAr: 'قاعة النيل', aliases: ['Salle du Nil'], category: 'lectureHall' },
      { code: 'G-02', type: 'toilets', audience: 'women', wheelchair: true },
    ]);
  });

  test('keeps the direction of an escalator whose halves do not overlap', () => {
    expect(route('G-01', '101').steps.filter(({ escalator }) => escalator)).toHaveLength(1);
    expect(route('101', 'G-01')).toBeNull();
  });

  test('keeps wheelchairs from a revolving door', () => {
    expect(route('G-01', 'G-02')).not.toBeNull();
    expect(route('G-01', 'G-02', true)).toBeNull();
  });

  test.each([
    ['the campus folder', () => withManifest('mine/')],
    ['a folder unpacked into another', () => withManifest('mine/v/v/')],
    ['a folder of .json files inside it', () => withManifest('mine/indoor/', 'json')],
    ['a zip that is named .imdf', () => ({ 'mine/indoor.imdf': zipOf(withManifest('')) })],
    [
      'a zip from a Mac, beside a backup',
      () => ({
        'mine/indoor.zip': zipOf({
          ...withManifest('export/'),
          '__MACOSX/export/._unit.geojson': 'x',
        }),
        'mine/backup.zip': zipOf({
          'old.geojson': toGeoJson([box([50, 0, 60, 9], { indoor: 'room' })]),
        }),
      }),
    ],
  ])('is read as %s', (_, files) => {
    const space = workspace(files());
    const { stdout } = space.run('import', 'mine', '--out', 'built');
    expect(stdout.match(/\S+(?=: (It is n|N)ot read)/g) ?? []).toEqual(
      Object.keys(files()).filter((name) => /backup/.test(name)),
    );
    expect(space.readJson('built/campus.json').edges).toEqual(campus.edges);
  });
});

test('units without their levels are refused', async () => {
  const features = FEATURES.filter((each) => each.feature_type !== 'level');
  await expect(importFiles(filesOf(features))).rejects.toThrow(
    /IMDF .* is on no level.*level\.geojson/,
  );
});
