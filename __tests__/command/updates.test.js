import { keepPlaceIds } from '../../tools/issued/placeIds.js';
import { blockMap, footway, point, retag, toLngLat, workspace } from './helpers.js';

describe('place ids', () => {
  const room = (id, code, x, fields) => ({
    id,
    code,
    nameAr: code ? `قاعة ${code}` : 'دورة مياه',
    buildingId: 'B',
    level: 0,
    centroid: toLngLat(x, 0),
    ...fields,
  });
  const [first, second, toilets] = [
    room('B/1', '1', 0),
    room('B/2', '2', 10),
    room('B/wc', '', 20),
  ];

  /** Imports each version in turn, and returns the last one's ids and removals. */
  function after(...versions) {
    let result = { entries: [] };
    for (const places of versions) result = keepPlaceIds(places, result.entries);
    const ids = (records) => records.map(({ id }) => id);
    return { ids: ids(result.places), removed: ids(result.removed) };
  }

  test.each([
    ['its building is renamed', first, room('C/1', '1', 0, { buildingId: 'C' })],
    ['its code is written another way', first, room('B/001', '001', 50)],
    ['it is renumbered', first, room('B/9', '9', 0.5)],
    ['it moves to another floor', first, room('B/1-up', '1', 40, { level: 2 })],
    ['it has no code and is redrawn', toilets, room('B/wc-moved', '', 24)],
  ])('a room keeps its id when %s', (_, before, changed) => {
    expect(after([before], [changed])).toEqual({ ids: [before.id], removed: [] });
  });

  test('rooms that swap codes follow their codes', () => {
    const swapped = [room('B/2', '2', 0), room('B/1', '1', 10)];
    expect(after([first, second], swapped).ids).toEqual(['B/2', 'B/1']);
  });

  test('a new room does not take the id of a neighbour', () => {
    const both = [room('B/wc', '', 5), room('B/wc-2', '', 20)];
    expect(after([toilets], both).ids).toEqual(['B/wc~2', 'B/wc']);
  });

  test('a removed room is listed once, and has its id again when it returns', () => {
    expect(after([first, second], [first]).removed).toEqual(['B/2']);
    expect(after([first, second], [first], [first]).removed).toEqual([]);
    expect(after([first, second], [first], [first, { ...second, id: 'new' }]).ids).toEqual([
      'B/1',
      'B/2',
    ]);
  });
});

describe('QR codes', () => {
  const anchor = (qr, x) => point(x, 7.5, { qr, level: '0', 'name:ar': 'البهو' });

  function campusWith(map, source = 'mine') {
    const space = workspace();
    const update = (changed, ...options) => {
      space.write('mine/map.geojson', blockMap(changed));
      return space.run('import', source, '--out', 'built', ...options);
    };
    const anchors = () => space.readJson('built/campus.json').qrAnchors;
    update(map);
    return { space, update, anchors, codes: () => anchors().map(({ code }) => code) };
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
    expect(update({ extra: [road, gate] }).stdout).toMatch(/Unreachable.*Look for a gap/);
    expect(codes()).toEqual(proposed);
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
    expect(refused.stderr).toMatch(/^error: TWO "البهو" .*was issued.*--allow-removals/);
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

  test('of one campus do not hold back another that is built in its place', () => {
    const { space, codes } = campusWith({ extra: [anchor('ONE', 5)] }, 'mine/map.geojson');
    const elsewhere = JSON.stringify(blockMap()).replace(/\[31\./g, '[35.');
    space.write('other.geojson', elsewhere);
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
