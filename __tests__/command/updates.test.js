import fs from 'node:fs';
import { segment } from '../support/drawnMap.js';
import { area, blockMap, footway, point, retag, toLngLat } from './helpers.js';
import { quickWorkspace as workspace } from './quickWorkspace.js';

const movedAway = (map) => JSON.stringify(map).replace(/\[31\./g, '[35.');

// A room that is still reached when the block is not.
const ANNEX = [
  area([-10, 20, 0, 30], { building: 'university', ref: 'C', name: 'الملحق' }),
  area([-10, 20, 0, 30], { indoor: 'room', ref: 'C-1', level: '0' }),
  point(-10, 25, { entrance: 'main', level: '0' }),
];

describe('QR codes', () => {
  const anchor = (qr, x) => point(x, 7.5, { qr, level: '0', 'name:ar': 'البهو' });

  const starts = new Map();

  async function campusWith(map, source = 'mine', isPrinted = true) {
    const space = workspace();
    const update = (changed, ...options) => {
      space.write('mine/map.geojson', blockMap(changed));
      return space.run('import', source, '--out', 'built', ...options);
    };
    const anchors = () => space.readJson('built/campus.json').qrAnchors;
    const print = () => space.run('signs', '--campus', 'built');
    // Many tests start from the same campus, which is built once.
    const start = JSON.stringify([blockMap(map), source, isPrinted]);
    if (!starts.has(start)) {
      await update(map);
      if (isPrinted) await print();
      starts.set(start, workspace().pathOf('.'));
      fs.cpSync(space.pathOf('.'), starts.get(start), { recursive: true });
    }
    fs.cpSync(starts.get(start), space.pathOf('.'), { recursive: true });
    return { space, update, print, anchors, codes: () => anchors().map(({ code }) => code) };
  }

  test('are proposed at the entrance, the lift and the stairs where the map has none', async () => {
    const { space, anchors } = await campusWith();
    expect(
      anchors()
        .map(({ labelEn }) => labelEn)
        .sort(),
    ).toEqual([
      'Entrance, Electrical Building, Ground floor',
      'Lift, Electrical Building, Floor 1',
      'Lift, Electrical Building, Ground floor',
      'Stairs, Electrical Building, Floor 1',
      'Stairs, Electrical Building, Ground floor',
    ]);
    expect(anchors().map(({ labelAr }) => labelAr)).toContain(
      'المصعد، مبنى الكهرباء، الطابق الأول',
    );
    const { nodes } = space.readJson('built/campus.json');
    const kinds = anchors().map(({ nodeId }) => nodes.find(({ id }) => id === nodeId).kind);
    expect(kinds.sort()).toEqual(['entrance', 'path', 'path', 'path', 'path']);
  });

  test('that were proposed outlive a redrawn map that brings an anchor of its own', async () => {
    const { update, codes } = await campusWith();
    const proposed = codes();
    expect(
      (await update({ edit: retag('B', { ref: 'E' }), extra: [anchor('LOBBY', 20)] })).status,
    ).toBe(0);
    expect(codes()).toEqual(['LOBBY', ...proposed]);
  });

  test('that were proposed outlive a gap that cuts their building off', async () => {
    const { update, codes } = await campusWith();
    const proposed = codes();
    const road = footway([
      [-45, -200],
      [-45, 200],
    ]);
    const gate = point(-45, 200, { barrier: 'gate', name: 'البوابة' });
    expect((await update({ extra: [road, gate] })).stdout).toMatch(
      /stops short of the rest.*Cuts off 1 place/,
    );
    expect(codes()).toEqual(expect.arrayContaining(proposed));
  });

  test.each([
    ['stairs', ({ stairs }) => stairs],
    ['elevator', ({ highway }) => highway === 'elevator'],
  ])('that were proposed stay while their %s shaft is closed for works', async (shaft, isShaft) => {
    // With no door near it, the corridor in front of the lift is a dead end.
    const withoutEastDoors = (each) =>
      each.properties.ref?.endsWith('03') || `${each.geometry.coordinates}` === `${toLngLat(25, 9)}`
        ? null
        : each;
    const open = { edit: withoutEastDoors };
    const { space, update, anchors } = await campusWith(open);
    const labels = () =>
      anchors()
        .map(({ code, labelEn }) => [code, labelEn])
        .sort();
    const isUsed = () =>
      space.readJson('built/campus.json').edges.some(({ kind }) => kind === shaft);
    const before = labels();
    const close = (each) =>
      isShaft(each.properties)
        ? { ...each, properties: { ...each.properties, construction: 'yes' } }
        : withoutEastDoors(each);
    expect([(await update({ edit: close })).status, isUsed(), labels()]).toEqual([
      0,
      false,
      before,
    ]);
    expect([(await update(open)).status, isUsed(), labels()]).toEqual([0, true, before]);
  });

  describe.each([
    ['proposed', []],
    ['drawn', [anchor('yes', 5), point(-20, 8, { qr: 'yes' }), point(-30, 7, { qr: 'PATH' })]],
  ])('that were %s keep their codes and spots', (_, signs) => {
    const extra = [
      ...signs,
      point(-40, 7.5, { barrier: 'gate', name: 'البوابة' }),
      footway(segment(-40, 25, -10, 25), { name: 'Other' }),
    ];

    test.each([
      ['path', ({ highway, name }) => highway === 'footway' && !name],
      ['gate', ({ barrier }) => barrier],
      ['entrance', ({ entrance }) => entrance],
      ['ground corridor', ({ indoor, level }) => indoor === 'corridor' && level === '0'],
      ['upper corridor', ({ indoor, level }) => indoor === 'corridor' && level === '1'],
      ['building', ({ building }) => building],
    ])('while a %s is closed for works', async (__, isClosed) => {
      const { space, update, anchors } = await campusWith({ extra: [...extra, ...ANNEX] });
      const before = anchors();
      const spots = () =>
        space.readJson('mine/issued.json').qrAnchors.filter(({ unprinted }) => !unprinted);
      const spotsBefore = spots();
      const edit = (each) =>
        isClosed(each.properties) && !ANNEX.includes(each)
          ? { ...each, properties: { ...each.properties, construction: 'yes' } }
          : each;

      const closed = await update({ extra: [...extra, ...ANNEX], edit });
      expect(closed.stderr).toBe('');
      expect(closed.stdout).not.toMatch(/(Moved|Removed) QR/);
      expect(
        anchors()
          .map(({ code }) => code)
          .sort(),
      ).toEqual(before.map(({ code }) => code).sort());
      expect(space.readJson('built/campus.json').nodes.map(({ id }) => id)).toEqual(
        expect.arrayContaining(anchors().map(({ nodeId }) => nodeId)),
      );

      await update({ extra: [...extra, ...ANNEX] });
      expect([anchors(), spots()]).toEqual([before, spotsBefore]);
    });
  });

  test('that were proposed do not stay behind when their stairs are drawn elsewhere', async () => {
    const { update } = await campusWith();
    const moveStairs = (each) => {
      const { stairs, door, level } = each.properties;
      if (!stairs && !(door === 'hinged' && level === '0;1')) return each;
      const elevenMetresWest = (lng) => Number(lng) - 11 / 96_300;
      return JSON.parse(JSON.stringify(each).replace(/31\.\d+/g, elevenMetresWest));
    };
    expect((await update({ edit: moveStairs })).stderr).toMatch(/الدرج.*was printed/);
  });

  test('are issued once for qr=yes, and stay when the anchor is nudged', async () => {
    const { update, codes } = await campusWith({ extra: [anchor('yes', 5)] });
    const issued = codes();
    expect(issued).toEqual([expect.stringMatching(/^Q\d{5}$/)]);
    await update({ extra: [anchor('yes', 7)] });
    expect(codes()).toEqual(issued);
  });

  test.each(['mine', 'mine/map.geojson'])('are dropped from %s only with leave', async (source) => {
    const { update, codes } = await campusWith(
      { extra: [anchor('ONE', 5), anchor('TWO', 20)] },
      source,
    );
    const without = { extra: [anchor('ONE', 5)] };

    const refused = await update(without);
    expect(refused.status).toBe(1);
    expect(refused.stderr).toMatch(/^error: TWO "البهو" .*was printed.*--allow-removals/);
    expect(codes()).toEqual(['ONE', 'TWO']);

    expect((await update(without, '--allow-removals')).stdout).toMatch(/Removed QR code TWO/);
    expect(codes()).toEqual(['ONE']);
  });

  test.each([
    ['along its corridor', point(25, 7.5, { qr: 'ONE', level: '0' }), /Ground floor/],
    ['to another floor', point(5, 7.5, { qr: 'ONE', level: '1' }), /Floor 1/],
  ])('that move %s are listed, since the sign must follow', async (_, moved, floor) => {
    const { update } = await campusWith({ extra: [anchor('ONE', 5)] });
    expect((await update({ extra: [anchor('ONE', 7)] }, '--quiet')).stdout).toBe('');
    const [from, to] = (await update({ extra: [moved] }, '--quiet')).stdout.split(' to ');
    expect(from).toMatch(/^Moved QR code ONE "البهو"/);
    expect(to).toMatch(floor);
  });

  test('are dropped when an anchor on the same spot is given another code', async () => {
    const { update } = await campusWith({ extra: [anchor('ONE', 5)] });
    expect((await update({ extra: [anchor('NEW', 5)] })).stderr).toMatch(/^error: ONE /);
  });

  test('that were dropped do not displace the sign that now hangs there', async () => {
    const { update, codes } = await campusWith({ extra: [anchor('ONE', 5)] });
    await update({ extra: [anchor('NEW', 7)] }, '--allow-removals');
    expect((await update({ extra: [anchor('yes', 5)] })).status).toBe(0);
    expect(codes()).toEqual(['NEW']);
  });

  test('that were never printed move and go without a word', async () => {
    const { update } = await campusWith(
      { extra: [anchor('ONE', 5), anchor('yes', 20)] },
      'mine',
      false,
    );
    expect(await update({ extra: [anchor('ONE', 28)] }, '--quiet')).toMatchObject({
      status: 0,
      stdout: '',
    });
  });

  test('that were retired are not given to a sign elsewhere', async () => {
    const { update } = await campusWith({ extra: [anchor('ONE', 5), anchor('TWO', 12)] });
    await update({ extra: [anchor('TWO', 12)] }, '--allow-removals');
    const back = (x) =>
      update({ extra: [anchor('ONE', x), anchor('TWO', 12)] }, '--allow-removals');
    expect((await back(25)).stderr).toMatch(/^error: ONE .*printed for another sign/m);
    expect((await back(5)).status).toBe(0);
  });

  test('are not swapped between two printed signs', async () => {
    const { update } = await campusWith({ extra: [anchor('ONE', 5), anchor('TWO', 20)] });
    const swapped = await update(
      { extra: [anchor('TWO', 5), anchor('ONE', 20)] },
      '--allow-removals',
    );
    expect(swapped.stderr).toMatch(/printed for another sign/);
  });

  test('are not printed from a build that the record has left behind', async () => {
    const { space, print } = await campusWith({ extra: [anchor('ONE', 5)] }, 'mine', false);
    space.write('mine/map.geojson', blockMap({ extra: [anchor('ONE', 25)] }));
    await space.run('import', 'mine', '--out', 'other');
    expect((await print()).stderr).toMatch(/changed since this build/);
    expect(fs.existsSync(space.pathOf('signs.pdf'))).toBe(false);
  });

  describe('printed from loose files', () => {
    const printed = () => campusWith({ extra: [anchor('yes', 5)] }, 'mine/map.geojson');
    const nudged = { extra: [anchor('yes', 7)] };

    test('outlive the output folder, and only signs writes beside the files', async () => {
      const { space, update, codes } = await printed();
      const [before, beside] = [codes(), space.read('mine/issued.json')];
      fs.rmSync(space.pathOf('built'), { recursive: true });
      await update(nudged);
      expect([codes(), space.read('mine/issued.json')]).toEqual([before, beside]);
    });

    test.each(['new', 'new/export.geojson'])(
      'outlive another campus and a move to %s',
      async (named) => {
        const { space, codes } = await printed();
        const before = codes();
        space.write('other/map.geojson', movedAway(blockMap()));
        expect((await space.run('import', 'other', '--out', 'built')).status).toBe(0);
        space.write('new/export.geojson', blockMap(nudged));
        await space.run('import', named, '--out', 'built');
        expect(codes()).toEqual(before);
      },
    );

    test("do not replace the record of another campus's files in the same folder", async () => {
      const { space, print } = await printed();
      const first = space.read('mine/issued.json');
      space.write('mine/other.geojson', movedAway(blockMap()));
      await space.run('import', 'mine/other.geojson', '--out', 'built');
      expect((await print()).stdout).toMatch(/marked as printed in mine.issued-2\.json/);
      expect(space.read('mine/issued.json')).toBe(first);
    });
  });

  test('of one campus do not hold back another that is built in its place', async () => {
    const { space, codes } = await campusWith({ extra: [anchor('ONE', 5)] }, 'mine/map.geojson');
    space.write('other.geojson', movedAway(blockMap()));
    const { status, stdout } = await space.run(
      'import',
      'other.geojson',
      '--out',
      'built',
      '--quiet',
    );
    expect({ status, stdout }).toEqual({ status: 0, stdout: '' });
    expect(codes()).not.toContain('ONE');
  });
});

test('an import says where the campus lies, and refuses a later export that is swapped', async () => {
  const space = workspace({ 'mine/map.geojson': blockMap() });
  const run = () => space.run('import', 'mine', '--out', 'built', '--allow-removals');
  expect((await run()).stdout).toMatch(/lies at latitude 30\.020\d+, longitude 31\.200\d+/);

  const swapped = JSON.stringify(blockMap()).replace(/\[(31\.[\d]+),(30\.\d+)\]/g, '[$2,$1]');
  space.write('mine/map.geojson', swapped);
  expect((await run()).stderr).toMatch(/issued\.json: .*swapped since the last import/);
});

test("a warning about a room is not put down to a building whose id is the room's code", async () => {
  const extra = [point(90, 90, { indoor: 'room', ref: 'b' })];
  const space = workspace({ 'map.geojson': blockMap({ extra }) });
  const { stdout } = await space.run('import', 'map.geojson', '--out', 'built');
  expect(stdout).toMatch(/^warning: b \(at .*is left out/m);
});
