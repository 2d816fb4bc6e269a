import fs from 'node:fs';
import { blockMap, footway, point, retag, workspace } from './helpers.js';

const movedAway = (map) => JSON.stringify(map).replace(/\[31\./g, '[35.');

describe('QR codes', () => {
  const anchor = (qr, x) => point(x, 7.5, { qr, level: '0', 'name:ar': 'البهو' });

  const starts = new Map();

  function campusWith(map, source = 'mine', isPrinted = true) {
    const space = workspace();
    const update = (changed, ...options) => {
      space.write('mine/map.geojson', blockMap(changed));
      return space.run('import', source, '--out', 'built', ...options);
    };
    const anchors = () => space.readJson('built/campus.json').qrAnchors;
    const print = () => space.run('signs', '--campus', 'built');
    // Many tests start from the same campus, which is built once.
    const start = JSON.stringify([map, source, isPrinted]);
    if (!starts.has(start)) {
      update(map);
      if (isPrinted) print();
      starts.set(start, workspace().pathOf('.'));
      fs.cpSync(space.pathOf('.'), starts.get(start), { recursive: true });
    }
    fs.cpSync(starts.get(start), space.pathOf('.'), { recursive: true });
    return { space, update, print, anchors, codes: () => anchors().map(({ code }) => code) };
  }

  test('are proposed at the entrance, the lift and the stairs where the map has none', () => {
    const { space, anchors } = campusWith();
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

  test('that were proposed outlive a redrawn map that brings an anchor of its own', () => {
    const { update, codes } = campusWith();
    const proposed = codes();
    expect(update({ edit: retag('B', { ref: 'E' }), extra: [anchor('LOBBY', 20)] }).status).toBe(0);
    expect(codes()).toEqual(['LOBBY', ...proposed]);
  });

  test('that were proposed outlive a gap that cuts their building off', () => {
    const { update, codes } = campusWith();
    const proposed = codes();
    const road = footway([
      [-42, -200],
      [-42, 200],
    ]);
    const gate = point(-42, 200, { barrier: 'gate', name: 'البوابة' });
    expect(update({ extra: [road, gate] }).stdout).toMatch(
      /stops short of the rest.*Cuts off 1 place/,
    );
    expect(codes()).toEqual(expect.arrayContaining(proposed));
  });

  test('that were proposed stay while their stairs are closed for works', () => {
    const { space, update, anchors } = campusWith();
    const labels = () =>
      anchors()
        .map(({ code, labelEn }) => [code, labelEn])
        .sort();
    const hasStairs = () =>
      space.readJson('built/campus.json').edges.some(({ kind }) => kind === 'stairs');
    const before = labels();
    const close = (each) =>
      each.properties.stairs
        ? { ...each, properties: { ...each.properties, construction: 'yes' } }
        : each;
    expect([update({ edit: close }).status, hasStairs(), labels()]).toEqual([0, false, before]);
    expect([update().status, hasStairs(), labels()]).toEqual([0, true, before]);
  });

  test('that were proposed do not stay behind when their stairs are drawn elsewhere', () => {
    const { update } = campusWith();
    const moveStairs = (each) => {
      const { stairs, door, level } = each.properties;
      if (!stairs && !(door === 'hinged' && level === '0;1')) return each;
      const elevenMetresWest = (lng) => Number(lng) - 11 / 96_300;
      return JSON.parse(JSON.stringify(each).replace(/31\.\d+/g, elevenMetresWest));
    };
    expect(update({ edit: moveStairs }).stderr).toMatch(/الدرج.*was printed/);
  });

  test('are issued once for qr=yes, and stay when the anchor is nudged', () => {
    const { update, codes } = campusWith({ extra: [anchor('yes', 5)] });
    const issued = codes();
    expect(issued).toEqual([expect.stringMatching(/^Q\d{5}$/)]);
    update({ extra: [anchor('yes', 7)] });
    expect(codes()).toEqual(issued);
  });

  test.each(['mine', 'mine/map.geojson'])('are dropped from %s only with leave', (source) => {
    const { update, codes } = campusWith({ extra: [anchor('ONE', 5), anchor('TWO', 20)] }, source);
    const without = { extra: [anchor('ONE', 5)] };

    const refused = update(without);
    expect(refused.status).toBe(1);
    expect(refused.stderr).toMatch(/^error: TWO "البهو" .*was printed.*--allow-removals/);
    expect(codes()).toEqual(['ONE', 'TWO']);

    expect(update(without, '--allow-removals').stdout).toMatch(/Removed QR code TWO/);
    expect(codes()).toEqual(['ONE']);
  });

  test.each([
    ['along its corridor', point(25, 7.5, { qr: 'ONE', level: '0' }), /Ground floor/],
    ['to another floor', point(5, 7.5, { qr: 'ONE', level: '1' }), /Floor 1/],
  ])('that move %s are listed, since the sign must follow', (_, moved, floor) => {
    const { update } = campusWith({ extra: [anchor('ONE', 5)] });
    expect(update({ extra: [anchor('ONE', 7)] }, '--quiet').stdout).toBe('');
    const [from, to] = update({ extra: [moved] }, '--quiet').stdout.split(' to ');
    expect(from).toMatch(/^Moved QR code ONE "البهو"/);
    expect(to).toMatch(floor);
  });

  test('are dropped when an anchor on the same spot is given another code', () => {
    const { update } = campusWith({ extra: [anchor('ONE', 5)] });
    expect(update({ extra: [anchor('NEW', 5)] }).stderr).toMatch(/^error: ONE /);
  });

  test('that were dropped do not displace the sign that now hangs there', () => {
    const { update, codes } = campusWith({ extra: [anchor('ONE', 5)] });
    update({ extra: [anchor('NEW', 7)] }, '--allow-removals');
    expect(update({ extra: [anchor('yes', 5)] }).status).toBe(0);
    expect(codes()).toEqual(['NEW']);
  });

  test('that were never printed move and go without a word', () => {
    const { update } = campusWith({ extra: [anchor('ONE', 5), anchor('yes', 20)] }, 'mine', false);
    expect(update({ extra: [anchor('ONE', 28)] }, '--quiet')).toMatchObject({
      status: 0,
      stdout: '',
    });
  });

  test('that were retired are not given to a sign elsewhere', () => {
    const { update } = campusWith({ extra: [anchor('ONE', 5), anchor('TWO', 12)] });
    update({ extra: [anchor('TWO', 12)] }, '--allow-removals');
    const back = (x) =>
      update({ extra: [anchor('ONE', x), anchor('TWO', 12)] }, '--allow-removals');
    expect(back(25).stderr).toMatch(/^error: ONE .*printed for another sign/m);
    expect(back(5).status).toBe(0);
  });

  test('are not swapped between two printed signs', () => {
    const { update } = campusWith({ extra: [anchor('ONE', 5), anchor('TWO', 20)] });
    const swapped = update({ extra: [anchor('TWO', 5), anchor('ONE', 20)] }, '--allow-removals');
    expect(swapped.stderr).toMatch(/printed for another sign/);
  });

  test('are not printed from a build that the record has left behind', () => {
    const { space, print } = campusWith({ extra: [anchor('ONE', 5)] }, 'mine', false);
    space.write('mine/map.geojson', blockMap({ extra: [anchor('ONE', 25)] }));
    space.run('import', 'mine', '--out', 'other');
    expect(print().stderr).toMatch(/changed since this build/);
    expect(fs.existsSync(space.pathOf('signs.pdf'))).toBe(false);
  });

  describe('printed from loose files', () => {
    const printed = () => campusWith({ extra: [anchor('yes', 5)] }, 'mine/map.geojson');
    const nudged = { extra: [anchor('yes', 7)] };

    test('outlive the output folder, and only signs writes beside the files', () => {
      const { space, update, codes } = printed();
      const [before, beside] = [codes(), space.read('mine/issued.json')];
      fs.rmSync(space.pathOf('built'), { recursive: true });
      update(nudged);
      expect([codes(), space.read('mine/issued.json')]).toEqual([before, beside]);
    });

    test.each(['new', 'new/export.geojson'])('outlive another campus and a move to %s', (named) => {
      const { space, codes } = printed();
      const before = codes();
      space.write('other/map.geojson', movedAway(blockMap()));
      expect(space.run('import', 'other', '--out', 'built').status).toBe(0);
      space.write('new/export.geojson', blockMap(nudged));
      space.run('import', named, '--out', 'built');
      expect(codes()).toEqual(before);
    });

    test("do not replace the record of another campus's files in the same folder", () => {
      const { space, print } = printed();
      const first = space.read('mine/issued.json');
      space.write('mine/other.geojson', movedAway(blockMap()));
      space.run('import', 'mine/other.geojson', '--out', 'built');
      expect(print().stdout).toMatch(/marked as printed in mine.issued-2\.json/);
      expect(space.read('mine/issued.json')).toBe(first);
    });
  });

  test('of one campus do not hold back another that is built in its place', () => {
    const { space, codes } = campusWith({ extra: [anchor('ONE', 5)] }, 'mine/map.geojson');
    space.write('other.geojson', movedAway(blockMap()));
    const { status, stdout } = space.run('import', 'other.geojson', '--out', 'built', '--quiet');
    expect({ status, stdout }).toEqual({ status: 0, stdout: '' });
    expect(codes()).not.toContain('ONE');
  });
});

test('an import says where the campus lies, and refuses a later export that is swapped', () => {
  const space = workspace({ 'mine/map.geojson': blockMap() });
  const run = () => space.run('import', 'mine', '--out', 'built', '--allow-removals');
  expect(run().stdout).toMatch(/lies at latitude 30\.020\d+, longitude 31\.200\d+/);

  const swapped = JSON.stringify(blockMap()).replace(/\[(31\.[\d]+),(30\.\d+)\]/g, '[$2,$1]');
  space.write('mine/map.geojson', swapped);
  expect(run().stderr).toMatch(/issued\.json: .*swapped since the last import/);
});

test("a warning about a room is not put down to a building whose id is the room's code", () => {
  const extra = [point(90, 90, { indoor: 'room', ref: 'b' })];
  const space = workspace({ 'map.geojson': blockMap({ extra }) });
  const { stdout } = space.run('import', 'map.geojson', '--out', 'built');
  expect(stdout).toMatch(/^warning: b \(at .*is left out/m);
});
