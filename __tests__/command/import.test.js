import fs from 'node:fs';
import sharp from 'sharp';
import { blockMap, cornersOf, retag, workspace } from './helpers.js';

const ROOMS = 'code,name_ar,name_en\nB-101,معمل الدوائر,Circuits Lab\n';
const campusFolder = (files) =>
  workspace({ 'mine/map.geojson': blockMap(), 'mine/rooms.csv': ROOMS, ...files });
const importMine = (space, ...options) => space.run('import', 'mine', '--out', 'built', ...options);

test('a campus folder becomes all that the app loads, and a record beside the map', () => {
  const space = campusFolder({ 'mine/settings.json': { nameAr: 'كلية العلوم', demo: true } });
  const { status, stdout } = importMine(space);
  expect(status).toBe(0);
  expect(stdout).toMatch(
    /0 errors, \d+ warnings\.\nBuilt built: 1 building, 2 floor plans, \d+ places/,
  );

  expect(stdout).toMatch(/^6 of 6 rooms reachable, 6 step-free\.\n/);
  expect(stdout).toMatch(/b-001 .* no Arabic name.*\n.* b\/b-002, b\/b-003, b\/b-102, b\/b-103/);

  const { buildings, floors, ground, places, nodes, edges, qrAnchors, ...overview } =
    space.readJson('built/campus.json');
  expect(space.readJson('built/overview.json')).toEqual(overview);
  expect(overview).toMatchObject({ nameAr: 'كلية العلوم', demo: true });
  expect(Object.values(overview).filter(Array.isArray)).toEqual([]);
  expect(space.readJson('built/place-listing.json')).toEqual({
    buildings,
    places: places.map((place) => ({ ...place, outline: undefined })),
  });
  for (const { planImage } of floors) {
    expect(space.read(`built/${planImage}`)).toMatch(/^.PNG/);
    expect(space.read('built/plans.js')).toContain(`"${planImage}": require("./${planImage}")`);
  }
  const idsOf = (records) => records.map(({ id }) => id).sort();
  expect(idsOf(space.readJson('mine/issued.json').places)).toEqual(idsOf(places));
  expect(space.run('check', '--campus', 'built').status).toBe(0);
});

test('loose files get nothing written beside them, and give the same campus each time', () => {
  const space = campusFolder();
  const before = space.contents('mine');
  space.run('import', 'mine/map.geojson', 'mine/rooms.csv', '--out', 'one');
  space.run('import', 'mine/rooms.csv', 'mine/map.geojson', '--out', 'two');
  expect(space.contents('mine')).toEqual(before);
  expect(space.read('two/campus.json')).toBe(space.read('one/campus.json'));
});

test('the version and its date change with the content alone, in a fresh clone too', () => {
  const space = campusFolder();
  importMine(space);
  const [record, campus] = ['mine/issued.json', 'built/campus.json'].map(space.read);
  expect(importMine(space).stdout).toMatch(/built is up to date/);

  const clone = campusFolder({ 'mine/issued.json': record, 'mine/rooms.csv': `\n${ROOMS}` });
  expect(importMine(clone, '--quiet')).toMatchObject({ status: 0, stdout: '', stderr: '' });
  expect(['mine/issued.json', 'built/campus.json'].map(clone.read)).toEqual([record, campus]);

  clone.write('mine/rooms.csv', ROOMS.replace('Circuits', 'Signals'));
  importMine(clone);
  const { version, builtAt } = clone.readJson('built/campus.json').dataVersion;
  expect(version).not.toBe(JSON.parse(campus).dataVersion.version);
  expect(builtAt > JSON.parse(campus).dataVersion.builtAt).toBe(true);
});

test('a renamed room keeps its id and is found by its old name too', () => {
  const space = campusFolder();
  const found = (query) =>
    JSON.parse(space.run('search', query, '--json', '--campus', 'built').stdout);
  importMine(space);
  const [{ id }] = found('B-101');

  space.write('mine/rooms.csv', 'code,name_ar,name_en\nB-101,مكتب العميد,Dean\n');
  importMine(space);
  expect(found('B-101')[0]).toMatchObject({ id, nameAr: 'مكتب العميد', nameEn: 'Dean' });
  for (const query of ['Circuits', 'معمل الدوائر']) expect(found(query)[0].id).toBe(id);
});

test('a refresh follows the files that were imported last', () => {
  const space = campusFolder();
  space.run('import', 'mine/map.geojson', '--out', 'built');
  space.write('mine/map.geojson', blockMap({ edit: retag('B-003', null) }));
  const { stdout } = space.run('import', '--refresh', '--quiet', '--out', 'built');
  expect(stdout).toMatch(/^Removed place .*B-003/);
  const codes = space.readJson('built/campus.json').places.map(({ code }) => code);
  expect(codes.filter((code) => code.startsWith('B-0'))).toEqual(['B-001', 'B-002']);
});

test('a build that was damaged is made again', () => {
  const space = campusFolder();
  importMine(space);
  const built = space.contents('built');
  space.write('built/campus.json', '{}');
  importMine(space);
  expect(space.contents('built')).toEqual(built);
});

test('markup in a name stays text in the campus, and never reaches a plan', () => {
  const markup = '=1+1 </text><rect width=9999 height=9999/> &amp;';
  const [plain, marked] = ['غرفة', markup].map((name) => {
    const space = campusFolder({ 'mine/rooms.csv': `code,name_ar\nB-101,${name}` });
    importMine(space);
    return space;
  });
  const { places } = marked.readJson('built/campus.json');
  expect(places.find(({ code }) => code === 'B-101').nameAr).toBe(markup);
  expect(marked.contents('built/plans')).toEqual(plain.contents('built/plans'));
});

test('files in a campus folder that are not read are listed', () => {
  const space = campusFolder({
    'mine/old.xls': 'x',
    'mine/plans/0.geojson': 'x',
    'mine/notes.txt': 'Ask the porter.',
    'mine/~$rooms.xlsx': 'x',
  });
  const { status, stdout } = importMine(space);
  expect(status).toBe(0);
  expect(stdout.match(/\S+(?=: Not read)/g)).toEqual([
    'mine/old.xls',
    'mine/plans/0.geojson',
    'mine/notes.txt',
  ]);
});

test('an empty layer is reported among others, and refused alone', () => {
  const space = campusFolder({ 'mine/steps.geojson': '' });
  const told = /steps\.geojson: It is not read, because the file is empty/;
  expect(importMine(space)).toMatchObject({ status: 0, stdout: expect.stringMatching(told) });
  expect(space.run('import', 'mine/steps.geojson', '--out', 'alone')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(told),
  });
});

describe('a bad file', () => {
  const space = campusFolder({
    'empty.csv': '',
    'cut.geojson': JSON.stringify(blockMap()).slice(0, 900),
    'cut.osm': '<?xml version="1.0"?><osm version="0.6"><node id="1" lat="30" lon="31"><tag k="na',
    'page.osm': '<html><body>Not found</body></html>',
    'plan.pdf': '%PDF-1.7',
    'headless.csv': 'B-101,معمل\n',
    'huge.osm': 'x',
    'typo/settings.json': { nameArabic: 'كلية' },
    'ansi/settings.json': Buffer.from('{"nameAr": "\xDF\xE1\xED\xC9"}', 'latin1'),
    'cut/issued.json': '{"places": [',
    'twice.csv': 'code,name_ar\nB-101,مكتب\nB-101,معمل\n',
  });
  let built;
  beforeAll(() => {
    fs.truncateSync(space.pathOf('huge.osm'), 100e6 + 1);
    importMine(space);
    built = space.contents('built');
  });

  test.each([
    ['missing.osm', /missing\.osm: no such file/],
    ['empty.csv', /empty\.csv: the file is empty/],
    ['cut.geojson', /cut\.geojson.*cut short/],
    ['cut.osm', /cut\.osm.*cut short/],
    ['page.osm', /page\.osm.* not /],
    ['plan.pdf', /plan\.pdf: this kind of file is not read/],
    ['headless.csv', /headless\.csv: no row holds the titles/],
    ['huge.osm', /huge\.osm: .*limit of 100 MB/],
    ['typo/settings.json', /settings\.json: .*"nameArabic"/],
    ['ansi/settings.json', /settings\.json: nameAr: save the file as UTF-8/],
    ['cut/issued.json', /issued\.json: this is not valid JSON/],
  ])('%s gets one message and leaves the previous build whole', (file, pattern) => {
    const { status, stderr } = space.run('import', 'mine/map.geojson', file, '--out', 'built');
    expect(status).toBe(1);
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(pattern)]);
    expect(space.contents('built')).toEqual(built);
  });

  test('with an error in a row stops the build', () => {
    const { status, stderr } = space.run(
      'import',
      'mine/map.geojson',
      'twice.csv',
      '--out',
      'built',
    );
    expect(status).toBe(1);
    expect(stderr).toMatch(/twice\.csv, row 3.*\n.*1 error stopped the import/);
    expect(space.contents('built')).toEqual({ ...built, 'report.html': expect.any(String) });
    expect(space.read('built/report.html')).toContain('twice.csv, row 3');
  });
});

describe('the output folder', () => {
  test("loses the plans that are stale, and none of the user's files", () => {
    const space = campusFolder({ 'built/thesis.tex': 'mine', 'built/plans/holiday.png': 'mine' });
    importMine(space);
    const groundOnly = (each) => (each.properties.level?.includes('1') ? null : each);
    space.write('mine/map.geojson', blockMap({ edit: groundOnly }));
    importMine(space, '--allow-removals');

    const { floors } = space.readJson('built/campus.json');
    expect(floors).toHaveLength(1);
    expect(
      Object.keys(space.contents('built'))
        .filter((name) => /^(plans\/|th)/.test(name))
        .sort(),
    ).toEqual([floors[0].planImage, 'plans/holiday.png', 'thesis.tex'].sort());
  });

  test("is left alone where a user's file has a name that the build needs", () => {
    const space = campusFolder({ 'built/overview.json': 'mine' });
    const { status, stderr } = importMine(space);
    expect(status).toBe(1);
    expect(stderr).toMatch(/overview\.json: an import did not write this file/);
    expect(Object.keys(space.contents('built'))).toEqual(['overview.json']);
  });

  test('is left as it was when a write fails', () => {
    const space = campusFolder({ 'built/plans': 'a file in the way' });
    expect(importMine(space).status).toBe(1);
    expect(Object.keys(space.contents('built'))).toEqual(['plans']);
    expect(Object.keys(space.contents('mine'))).toEqual(['map.geojson', 'rooms.csv']);
  });

  test('may be the campus folder itself', () => {
    const space = campusFolder();
    space.run('import', 'mine', '--out', 'mine');
    expect(space.run('import', 'mine', '--out', 'mine').stdout).toMatch(/\nmine is up to date/);
  });
});

describe("a faculty's own plan", () => {
  const bounds = cornersOf(0, 0, 30, 15);
  const plan = { building: 'B', level: 1, image: 'scans/first.jpg', bounds, rotation: 12 };
  const picture = (background) =>
    sharp({ create: { width: 3000, height: 1500, channels: 3, background } })
      .jpeg()
      .toBuffer();
  const withPlan = async (changes) =>
    campusFolder({
      'mine/scans/first.jpg': await picture('white'),
      'mine/settings.json': { plans: [{ ...plan, ...changes }] },
    });

  test('replaces the drawn one, at a size that phones can hold', async () => {
    const space = await withPlan();
    const firstFloor = () =>
      space.readJson('built/campus.json').floors.filter(({ level }) => level === 1);
    importMine(space);
    const [{ planImage }] = firstFloor();
    expect(firstFloor()).toEqual([expect.objectContaining({ bounds, rotation: 12 })]);
    const image = await sharp(space.pathOf(`built/${planImage}`)).metadata();
    expect(image).toMatchObject({ format: 'png', width: 2048, height: 1024 });

    space.write('mine/scans/first.jpg', await picture('grey'));
    importMine(space);
    expect(firstFloor()[0].planImage).not.toBe(planImage);
    expect(fs.readdirSync(space.pathOf('built/plans'))).toHaveLength(2);
  });

  test.each([
    [{ building: 'Z' }, /plans\[0\]: the map has no building "Z"/],
    [{ level: 4 }, /no level 4 in "B" \(it has 0, 1\)/],
    [{ bounds: bounds.map((corner) => corner.toReversed()) }, /bounds are swapped/],
    [{ bounds: bounds.toReversed() }, /must run top left, top right/],
    [{ image: 'rooms.csv' }, /rooms\.csv: this is no PNG, JPEG or SVG/],
  ])('with %j is refused', async (changes, pattern) => {
    const { status, stderr } = importMine(await withPlan(changes));
    expect(status).toBe(1);
    expect(stderr).toMatch(pattern);
  });
});
