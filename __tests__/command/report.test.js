import { blockMap, point, retag, workspace } from './helpers.js';

const without = (isDropped) =>
  blockMap({ edit: (each) => (isDropped(each.properties) ? null : each) });

function imported(files) {
  const space = workspace(files);
  const run = () => space.run('import', 'mine', '--out', 'built');
  return { ...run(), space, run, page: space.read('built/report.html') };
}

const sheetOf = (page, title) =>
  page.split('<section').find((part) => part.includes(`${title}</bdi></h3>`));
const roomsIn = (sheet, kind) =>
  [...sheet.matchAll(new RegExp(`class="room ${kind}" d="[^"]+"><title>(\\S+)`, 'g'))].map(
    ([, id]) => id,
  );

test('each floor shows its graph, its rooms by their reach, its findings and its signs', () => {
  const { status, stdout, page, space } = imported({
    'mine/map.geojson': without(
      ({ stairs, highway, level }) => stairs || highway === 'elevator' || level === '0;1',
    ),
  });
  expect(status).toBe(0);
  expect(stdout).toMatch(/^3 of 6 rooms reachable, 3 step-free\.\nwarning: b .*No stairs/);
  expect(stdout).toContain('built/report.html');
  expect(page).toContain('<h1>3 of 6 rooms reachable, 3 step-free.</h1>');

  const [ground, first] = ['Ground floor', 'Floor 1'].map((title) => sheetOf(page, title));
  expect(roomsIn(ground, 'level')).toEqual(['b/b-001', 'b/b-002', 'b/b-003']);
  expect(roomsIn(ground, 'cut')).toEqual([]);
  expect(roomsIn(first, 'cut')).toEqual(['b/b-101', 'b/b-102', 'b/b-103']);
  expect(ground).toMatch(/class="way level" d="M/);
  expect(first).toMatch(/class="way cut" d="M/);
  expect(first).toMatch(/class="pin cut"[^>]* id="pin-1-1"/);

  for (const { code } of space.readJson('built/campus.json').qrAnchors) {
    expect(page).toMatch(new RegExp(`<td><bdi>${code}</bdi></td>.*?, at 31\\.`));
  }
  const links = [...page.matchAll(/(?:href|src)="([^"]*)"/g)].map(([, target]) => target);
  expect(links.filter((target) => !page.includes(` id="${target.replace(/^#/, '')}"`))).toEqual([]);
});

test('names stay text', () => {
  const hostile = `"'></title></svg><script>alert(1)</script>`;
  const { page } = imported({
    'mine/map.geojson': blockMap({
      edit: (each) =>
        retag('B', { 'name:en': hostile })(
          retag('B-001', { ref: hostile, 'name:ar': hostile })(each),
        ),
      extra: [point(15, 7.5, { qr: 'Q1', level: '0', 'name:ar': hostile })],
    }),
    'mine/settings.json': { nameEn: hostile, attribution: hostile },
    'mine/<img>.geojson': { type: 'FeatureCollection', features: [point(0, 0, { [hostile]: 1 })] },
  });
  expect(page).toContain('&quot;&#39;&gt;&lt;/title&gt;&lt;/svg&gt;&lt;script&gt;');
  expect(page).not.toMatch(/<script|<img/);
});

test('with no room reachable the import fails, writes the page, and blocks no later one', () => {
  const { status, stdout, stderr, page, space, run } = imported({
    'mine/map.geojson': without(({ entrance, highway }) => entrance || highway === 'footway'),
  });
  expect(status).toBe(1);
  expect(stdout).toMatch(/^0 of 6 rooms reachable, 0 step-free\.\nwarning: b .*needs an entrance/);
  expect(stderr).toMatch(/No route leads to any room.*\n.*built\/report\.html/);
  expect(roomsIn(page, 'cut').filter((id) => id.startsWith('b/'))).toHaveLength(6);
  expect(Object.keys(space.contents('built'))).toEqual(['import.json', 'report.html']);
  expect(Object.keys(space.contents('mine'))).toEqual(['map.geojson']);

  space.write('mine/map.geojson', blockMap());
  expect(run().status).toBe(0);
  expect(roomsIn(space.read('built/report.html'), 'cut')).toEqual([]);
});
