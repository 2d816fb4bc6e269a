import { readFloor } from '../../tools/roomList/floorWords.js';
import { sketchCampus } from '../support/sketchCampus.js';
import { blockMap, workspace } from './helpers.js';
import { joined } from './listedCampus.js';

test.each([
  [0, '0|٠|G|GF|RDC|Ground|ground floor|الأرضي|ارضى|الدور الأرضي|الطابق الارضي'],
  [1, '1|01|1.0|1st|First floor|L1|1F|الأول|اول|الدور الأول علوي'],
  [
    2,
    '2|٢|۲|2nd floor|Floor 2|Level two|الثاني|التاني|ط2|2ème étage|الثاني فوق الأرضي|الطابق الثانى|الدور رقم ٢',
  ],
  [12, '12|twelfth|الثاني عشر'],
  [-1, '-1|−1|1-|(1)|B|B1|Basement|Lower ground|البدروم|القبو|الطابق السفلي|تحت الأرض'],
  [-2, '-2|Level -2|B2|second basement|بدروم ٢|الطابق السفلي الثاني'],
  [undefined, 'roof|الميزانين|1.5|1-2|الأرضي والأول|204|floor|ground 2'],
])('the floor %s is read from %s', (floor, spellings) => {
  const misread = spellings.split('|').filter((text) => readFloor(text) !== floor);
  expect(misread).toEqual([]);
});

/** Building A has no plan. B has its ground floor drawn, which its signs call 1, with a room 7. */
function partlyDrawn() {
  const { campus, node, building, place } = sketchCampus();
  building('a', [0, 0, 20, 20], { code: 'A', nameAr: 'مبنى الإدارة', floors: [] });
  const floorRefs = { 0: '1', 1: 'M' };
  building('b', [30, 0, 50, 20], { code: 'B', nameAr: 'مبنى الكهرباء', floors: [0], floorRefs });
  for (const id of ['a', 'b']) {
    node(id, 0, 0, { buildingId: id, level: 0 });
    place(id, id, 0, 0, { code: id.toUpperCase(), type: 'building' });
  }
  place('b/7', 'b', 0, 0, { code: '7', generatedLabel: true });
  return campus;
}

async function listed(rows, header = 'code,building,floor,name') {
  const { places, lines } = await joined(`${header}\n${rows}`, { campus: partlyDrawn() });
  const rooms = places.filter(({ type }) => type !== 'building');
  const undrawn = rooms.filter((room) => room.undrawn).map(({ id, level }) => [id, level]);
  return { rooms, undrawn: Object.fromEntries(undrawn), lines };
}

test('a listed room that is not drawn is a place at its building', async () => {
  const { rooms, lines } = await listed('204,A,الثاني,معمل الدوائر');
  const [{ doorNodeId, centroid }] = partlyDrawn().places;
  expect(rooms.at(-1)).toEqual({
    ...{ id: 'a/204', code: '204', nameAr: 'معمل الدوائر', aliases: [], category: 'lab' },
    ...{ undrawn: true, buildingId: 'a', level: 2, doorNodeId, centroid },
  });
  expect(lines).toEqual([]);
});

test.each([
  ['has no floor', '204,A,,قاعة', { 'a/204': null }],
  ['has no code', ',A,1,Dean', { 'a/dean': 1 }],
  ['shares its code with another floor', '1,A,0,أ\n1,A,1,ب', { 'a/1.0': 0, 'a/1.1': 1 }],
  ['is on two rows', '5,A,,Dean\n5,A,3,العميد', { 'a/5': 3 }],
  ['shares its code with a drawn floor', '7,B,1,أ\n7,B,3,ب', { 'b/7.listed': 3 }],
  [
    'shares its code with a drawn floor that is not listed',
    '7,B,3,أ\n7,B,4,ب',
    { 'b/7.listed.3': 3, 'b/7.listed.4': 4 },
  ],
  ["is on a floor that the building's signs name", '8,B,M,قاعة', { 'b/8': 1 }],
])('a room that %s', async (_, rows, undrawn) => {
  expect(await listed(rows)).toMatchObject({ undrawn, lines: [] });
});

test('headings give the building and the floor', async () => {
  const rows = 'مبنى الإدارة\nالدور الأول\n11,أ\nالدور الثاني\n21,ب\nمبنى الملحق\n31,ج';
  const { undrawn, lines } = await listed(rows, 'code,name');
  expect(undrawn).toEqual({ 'a/11': 1, 'a/21': 2 });
  expect(lines).toEqual([expect.stringMatching(/row 8 .*no room in مبنى الملحق has the code 31/)]);
});

test('a building that is written once holds for its group, whatever rooms others have', async () => {
  const { rooms, undrawn, lines } = await listed('1,A,2,أ\n2,,,ب\n3,,3,ج\n7,,1,د');
  expect(undrawn).toEqual({ 'a/1': 2, 'a/2': 2, 'a/3': 3, 'a/7': 1 });
  expect(rooms[0]).toMatchObject({ id: 'b/7', generatedLabel: true });
  expect(lines).toEqual(Array(3).fill(expect.stringMatching(/taken from the row above: A/)));
});

test('a floor that is written once holds for its group', async () => {
  const { undrawn, lines } = await listed('11,A,1,أ\n12,A,,ب\n21,A,2,ج\n22,A,,د');
  expect(undrawn).toEqual({ 'a/11': 1, 'a/12': 1, 'a/21': 2, 'a/22': 2 });
  expect(lines).toEqual(Array(2).fill(expect.stringMatching(/floor is blank, and is taken/)));
});

test.each([
  'بيان بقاعات مبنى الإدارة بالدور الثاني',
  'مبنى الإدارة - الدور الثاني',
  'أولاً: الإدارة (الطابق الثاني)',
  'المبنى:,الإدارة\nالدور:,2',
  'Rooms of Building A: 2nd floor',
])('the title %j gives the building and the floor', async (title) => {
  expect(await listed('7,قاعة', `${title}\ncode,name`)).toMatchObject({
    undrawn: { 'a/7': 2 },
    lines: [],
  });
});

test('the ordinal or letter that numbers a heading is no floor or building', async () => {
  const { undrawn } = await listed('ثانياً: مبنى الإدارة\n8,أ\nب - مبنى الإدارة\n9,ب', 'code,name');
  expect(undrawn).toEqual({ 'a/8': null, 'a/9': null });
});

test('a round of exams is no floor', async () => {
  const { undrawn } = await listed('8,A,أ', 'قاعات امتحانات الدور الثاني\ncode,building,name');
  expect(undrawn).toEqual({ 'a/8': null });
});

test('rooms whose code is "بدون" are each a place', async () => {
  const { undrawn, lines } = await listed('بدون,A,0,Cafe\nبدون,A,0,Clinic');
  expect([undrawn, lines]).toEqual([{ 'a/cafe': 0, 'a/clinic': 0 }, []]);
});

test.each([
  ['9,A,السطح,قاعة', { 'a/9': null }, /"السطح" is no floor/],
  ['9,B,1,قاعة', { 'b/9': 0 }, /no room in the plans of مبنى الكهرباء has the code 9/],
  ['A-9,,1,قاعة', { 'a/a-9': 1 }, /taken to be in مبنى الإدارة/],
  ['7,B,3,قاعة', {}, /has the room 7 on another floor/],
  ['9,A,1,أ\n9,A,1,ب', { 'a/9': 1 }, /^warning.*another Arabic name/],
])('%j is placed and reported', async (rows, undrawn, pattern) => {
  const result = await listed(rows);
  expect([result.undrawn, result.lines]).toEqual([undrawn, [expect.stringMatching(pattern)]]);
});

test('rooms keep their ids, and printed signs their codes, when their building is drawn', () => {
  const outdoorsOnly = (each) => (each.properties.level ? null : each);
  const space = workspace({
    'mine/map.geojson': blockMap({ edit: outdoorsOnly }),
    'mine/rooms.csv':
      'code,building,floor,name\nB 101,B,1,معمل الدوائر\nB-102,B,1,\nB-301,B,3,المرصد',
  });
  function imported() {
    expect(space.run('import', 'mine', '--out', 'built', '--quiet')).toMatchObject({
      status: 0,
      stderr: '',
    });
    const { places, qrAnchors } = space.readJson('built/campus.json');
    const rooms = ['b/b-101', 'b/b-102', 'b/b-301'].map((id) => places.find((p) => p.id === id));
    return { rooms, qrAnchors };
  }
  const before = imported();
  expect(before.rooms.map(({ undrawn }) => undrawn)).toEqual([true, true, true]);
  expect(before.qrAnchors).toMatchObject([{ labelEn: 'Electrical Building' }]);
  space.run('signs', '--campus', 'built');

  space.write('mine/map.geojson', blockMap());
  const after = imported();
  expect(after.rooms.map(({ undrawn }) => undrawn)).toEqual([undefined, undefined, true]);
  expect(after.rooms[0].nameAr).toBe('معمل الدوائر');
  expect(after.qrAnchors.map(({ code }) => code)).toContain(before.qrAnchors[0].code);
});
