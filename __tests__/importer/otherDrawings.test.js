import {
  approach,
  area,
  box,
  building,
  corners,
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
import { causesOf } from '../support/shortCut.js';

const [outline, , path, gate] = approach();
const [hall, office, officeDoor] = floor(0);
const level = '0';

describe('a door that is not a point', () => {
  test.each([
    ['a line', line(segment(14.5, 8, 15.5, 8), { door: 'hinged', level })],
    ['a thin area', box([14.5, 7.9, 15.5, 8.1], { indoor: 'door', level })],
    ['a line through the wall', line(segment(15, 7.8, 15, 8.2), { door: 'yes', level })],
  ])('is read as %s', async (_, drawn) => {
    const map = await importShapes([...approach(), hall, office, drawn]);
    expect(map.route('001', { stepFree: true }).points.at(-1)).toEqual([15, 8]);
    expect(causesOf(map)).toEqual([]);
  });

  test.each([
    [1, {}, 'all'],
    [0.6, {}, 'walkers'],
    [1, { locked: 'yes' }, 'nobody'],
  ])('fills a gap of %d m in a wall, with %j', async (widthM, tags, who) => {
    const shapes = [
      line(segment(5, 5, 5, 6), { indoor: 'wall', level }),
      line(segment(5, 6, 5, 6 + widthM), { door: 'yes', level, ...tags }),
      line(segment(5, 6 + widthM, 5, 8), { indoor: 'wall', level }),
    ];
    expect(await whoReaches('001', [...approach(), ...floor(0), ...shapes])).toBe(who);
  });
});

describe.each([
  ['outside the outline', -1.5, 0, -1.5],
  ['inside it, in the corridor', 1.5, 0, 1.5],
  ['inside it, where the corridor starts', 1.5, 1.5, 0],
])('an entrance 1.5 m %s', (_, x, corridorX, pathX) => {
  test.each([
    ['footway', 'all'],
    ['steps', 'walkers'],
  ])('is reached by its %s', async (highway, who) => {
    const shapes = [
      footway(segment(-40, 6.5, -5, 6.5)),
      line(segment(-5, 6.5, pathX, 6.5), { highway }),
      door(x, 6.5, level, { entrance: 'main' }),
      corridor([corridorX, 5, 40, 8]),
    ];
    expect(await whoReaches('001', [outline, gate, office, officeDoor, ...shapes])).toBe(who);
  });
});

test.each([
  ['line', footway(segment(-3, 7, 40, 7), { level: '1' })],
  ['bridge', footway(segment(-3, 7, 40, 7), { level: '1', bridge: 'yes' })],
  ['area', box([-3, 6, 40, 8], { highway: 'pedestrian', area: 'yes', level: '1' })],
])('an open gallery drawn as a %s serves the upper rooms, and not those below', async (_, way) => {
  const shapes = [
    building([0, 8, 40, 13]),
    gate,
    footway([...segment(-40, 6.5, -10, 6.5), ...segment(-10, 5.8, 40, 5.8)]),
    line(segment(-10, 6.5, -3, 7), { highway: 'steps', level: '0;1' }),
    way,
    office,
    officeDoor,
    ...floor(1).slice(1),
  ];
  expect([await whoReaches('001', shapes), await whoReaches('101', shapes)]).toEqual([
    'all',
    'walkers',
  ]);
});

test.each([{ entrance: 'yes' }, {}])(
  'an unpaved court is crossed from a door with %j',
  async (tags) => {
    const shapes = [
      area([corners(0, 0, 40, 40), corners(10, 10, 30, 30)], outline.tags),
      ...approach().slice(1),
      corridor([0, 5, 22, 10]),
      door(20, 10, level, tags),
      room('001', [10, 30, 30, 40]),
      door(20, 30),
    ];
    expect(await whoReaches('001', shapes)).toBe('walkers');
  },
);

describe('a label point', () => {
  const unnamed = box([10, 8, 20, 13], { indoor: 'room', level });
  const label = (tags) => point(15, 10, { ref: '001', name: 'قاعة النيل', level, ...tags });

  test('gives its room a code and a name', async () => {
    const map = await importShapes([...approach(), hall, unnamed, officeDoor, label()]);
    expect(map.place('001')).toMatchObject({ nameAr: 'قاعة النيل', outline: expect.anything() });
    expect(causesOf(map)).toEqual([]);
  });

  test.each([
    ['on another floor', unnamed, label({ level: '1' })],
    ['in a room with another code', office, label({ ref: '002' })],
  ])('%s is reported and names nothing', async (_, holder, stray) => {
    const map = await importShapes([...approach(), hall, holder, officeDoor, stray]);
    expect(map.campus.places.map(({ nameAr }) => nameAr)).not.toContain('قاعة النيل');
    expect(causesOf(map)).toEqual(['strayLabel']);
  });
});

test.each([
  ['a point', [point(3, 6.5, outline.tags)]],
  ['a point in an outline', [box([0, 0, 40, 13], { building: 'yes' }), point(9, 6, outline.tags)]],
  ['two wings', [building([0, 0, 10, 13]), building([10, 0, 20, 13])]],
])('a building that is drawn as %s is one place', async (_, shapes) => {
  const { campus, route } = await importShapes([gate, path, ...shapes]);
  expect(campus.buildings.map(({ code }) => code)).toEqual(['A']);
  expect(route('A')).not.toBeNull();
});

test('a lift serves the floors from min_level to max_level', async () => {
  const lift = box([2, 2, 5, 5], { highway: 'elevator', min_level: '0', max_level: '1' });
  expect(await whoReaches('101', [...approach(), ...floor(0), ...floor(1), lift])).toBe('all');
});
