import { checkCampus } from '../../tools/check/checkCampus.js';
import {
  approach,
  box,
  building,
  corridor,
  door,
  floor,
  footway,
  importShapes,
  line,
  point,
  room,
  segment,
  whoReaches,
} from '../support/drawnMap.js';
import { causesOf, MIDDLE, whoPasses } from '../support/shortCut.js';

const [outline, entrance, path, gate] = approach();
const [, ...room001] = floor(0);
const corridorLine = line(segment(0, 6.5, 40, 6.5), { highway: 'corridor', level: '0' });

test.each([
  ['inside a corridor', segment(7, 6.5, 9, 6.5), {}, 'walkers'],
  ['across a corridor', segment(7, 5, 7, 8), {}, 'walkers'],
  ['in a tunnel under a corridor', segment(7, 6.5, 9, 6.5), { tunnel: 'yes', layer: '-1' }, 'all'],
])('steps with no level %s', async (_, points, tags, who) => {
  const steps = line(points, { highway: 'steps', ...tags });
  expect(await whoReaches('001', [...approach(), ...floor(0), steps])).toBe(who);
});

test.each([
  [{ 'disused:highway': 'steps' }, 'nobody'],
  [{ 'abandoned:highway': 'footway' }, 'nobody'],
  [{ 'disused:highway': 'steps', highway: 'footway' }, 'all'],
])('a last stretch to the entrance with %j', async (tags, who) => {
  const ways = [footway(segment(-40, 6.5, -8, 6.5)), line(segment(-8, 6.5, 0, 6.5), tags)];
  expect(await whoReaches('001', [outline, entrance, gate, ...floor(0), ...ways])).toBe(who);
});

describe.each([
  [0.55, 'walkers'],
  [0.8, 'all'],
])('a drawn line through a gap of %d m', (widthM, who) => {
  const sides = (x, tags) => [
    line(segment(x, 5, x, 6.2), tags),
    line(segment(x, 6.2 + widthM, x, 8), tags),
  ];

  test('in a wall', async () => {
    const walls = sides(5, { indoor: 'wall', level: '0' });
    expect(await whoReaches('001', [...approach(), corridorLine, ...room001, ...walls])).toBe(who);
  });

  test('between two rooms', async () => {
    const rooms = [room('A', [3, 0, 6, 6.2]), room('B', [4, 6.2 + widthM, 8, 13])];
    expect(await whoReaches('001', [...approach(), corridorLine, ...room001, ...rooms])).toBe(who);
  });

  test('in a fence', async () => {
    const fences = sides(-20, { barrier: 'fence' });
    expect(await whoReaches('001', [...approach(), ...floor(0), ...fences])).toBe(who);
  });
});

describe('a building with no floors drawn', () => {
  test('that is closed is a place with no route, and is reported', async () => {
    const closed = building([0, 0, 40, 13], { construction: 'yes' });
    const map = await importShapes([closed, entrance, path, gate]);
    expect(map.route('A')).toBeNull();
    expect(causesOf(map)).toEqual(['closedBuilding']);
    expect(checkCampus({ floors: [], ...map.campus }).findings).not.toContainEqual(
      expect.objectContaining({ severity: 'error' }),
    );
  });

  test.each([{ entrance: 'emergency' }, { entrance: 'exit' }, { entrance: 'yes', locked: 'yes' }])(
    'is not step-free where its only door is %j',
    async (tags) => {
      expect(await whoReaches('A', [outline, point(0, 6.5, tags), path, gate])).toBe('walkers');
    },
  );
});

test.each([
  [{ wheelchair: 'no' }, 'walkers'],
  [{ wheelchair: 'limited', room: 'lab' }, 'walkers'],
  [{ wheelchair: 'no', amenity: 'toilets' }, 'all'],
])('a room with %j', async (tags, who) => {
  const own = [room('002', [4, 8, 10, 13], '0', tags), door(7, 8)];
  const shapes = [...approach(), ...floor(0), ...own];
  expect([await whoReaches('002', shapes), await whoReaches('001', shapes)]).toEqual([who, 'all']);
});

test('entrance=no closes an outer door, and says nothing of an inner one', async () => {
  const [hall, office] = floor(0);
  const inner = door(15, 8, '0', { entrance: 'no' });
  expect(await whoReaches('001', [...approach(), hall, office, inner])).toBe('all');
  expect(await whoReaches('001', [...approach({ entrance: 'no' }), ...floor(0)])).toBe('nobody');
});

test.each([
  [{ incline: 'up', 'incline:value': '20%' }, 'walkers'],
  [{ state: 'proposed' }, 'nobody'],
])('a path with %j', async (tags, who) => {
  expect(await whoPasses([footway(segment(-30, 6.5, -10, 6.5), tags)])).toBe(who);
});

test('an embankment across a square is not step-free', async () => {
  const bank = line(segment(-20, -10, -20, 25), { man_made: 'embankment' });
  expect(await whoPasses([...MIDDLE.square, bank])).toBe('walkers');
});

test.each([{ 'area:highway': 'steps' }, { indoor: 'area', stairs: 'yes' }])(
  'an area of %j across a room that is walked through is crossed on foot',
  async (tags) => {
    const shapes = [
      ...approach(),
      corridor([0, 5, 10, 8]),
      room('H', [10, 0, 20, 13]),
      box([14, 0, 16, 13], { ...tags, level: '0' }),
      door(10, 6.5),
      door(20, 6.5),
      room('001', [20, 0, 30, 13]),
    ];
    expect([await whoReaches('001', shapes), await whoReaches('H', shapes)]).toEqual([
      'walkers',
      'all',
    ]);
  },
);

describe('the corridor up to a closed lift is kept, for the sign that may hang there', () => {
  const lift = (tags) => box([36, 2, 39, 5], { indoor: 'room', highway: 'elevator', ...tags });
  const level = '0;1';

  test.each([
    ['shaft', [lift({ level, disused: 'yes' }), door(37.5, 5, level)]],
    ['shaft with no doors', [lift({ level, construction: 'yes' })]],
    ['doors', [lift({ level }), door(37.5, 5, level, { locked: 'yes' })]],
    ['point', [point(37.5, 6, { highway: 'elevator', level, disused: 'yes' })]],
  ])('closed at its %s', async (_, shapes) => {
    const stairs = box([2, 0, 6, 5], { indoor: 'room', stairs: 'yes', level });
    const map = await importShapes([...approach(), ...floor(0), ...floor(1), stairs, ...shapes]);
    const inLobby = map.campus.nodes.filter(
      ({ id, kind }) => kind === 'path' && map.at(id)[0] > 36,
    );
    expect(new Set(inLobby.map((node) => node.level))).toEqual(new Set([0, 1]));
    expect(map.route('101', { stepFree: true })).toBeNull();
  });
});
