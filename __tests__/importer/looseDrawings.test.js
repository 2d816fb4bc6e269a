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
  importFiles,
  importShapes,
  line,
  point,
  room,
  segment,
  toGeoJson,
  turned,
  whoReaches,
} from '../support/drawnMap.js';
import { causesOf } from '../support/shortCut.js';

const [outline, entrance, , gate] = approach();
const pathless = [outline, entrance, gate, ...floor(0)];
const whole = [...approach(), ...floor(0)];
const paving = (bounds) => box(bounds, { highway: 'pedestrian', area: 'yes' });

describe('a place that takes no wheelchair', () => {
  const tagged = (amenity) => ({ amenity, name: 'مكان', ref: 'K', wheelchair: 'no' });

  test.each([
    ['in a corridor', point(8, 6.5, { ...tagged('cafe'), level: '0' })],
    ['beside a path', point(-20, 9, tagged('cafe'))],
    ['on a path', point(-20, 6.5, tagged('atm'))],
  ])('%s has no step-free route, and is passed by those that do', async (_, place) => {
    expect(await whoReaches('K', [...whole, place])).toBe('walkers');
    expect(await whoReaches('001', [...whole, place])).toBe('all');
  });

  test('bars the room that it describes', async () => {
    const cafe = point(15, 10, { amenity: 'cafe', level: '0', wheelchair: 'no' });
    expect(await whoReaches('001', [...whole, cafe])).toBe('walkers');
  });

  test('is reached if it is toilets, whose label tells, or a bus stop', async () => {
    const toilets = point(8, 6.5, { ...tagged('toilets'), level: '0' });
    const stop = point(-20, 9, { highway: 'bus_stop', name: 'موقف', ref: 'S', wheelchair: 'no' });
    const { route, place } = await importShapes([...whole, toilets, stop]);
    expect(place('K').wheelchair).toBe(false);
    for (const code of ['K', 'S']) expect(route(code, { stepFree: true })).not.toBeNull();
  });
});

test.each([
  [2, { highway: 'footway' }, 'all'],
  [4, { highway: 'footway' }, 'walkers'],
  [4, { highway: 'footway', width: '8' }, 'all'],
  [4, { highway: 'service' }, 'all'],
  [7, { highway: 'service' }, 'walkers'],
  [7, { highway: 'residential', sidewalk: 'both' }, 'all'],
])('an entrance %d m from the middle of %j is reached by %s', async (offM, tags, who) => {
  const shapes = [
    ...pathless,
    footway(segment(-40, 6.5, -offM, -20)),
    line(segment(-offM, -20, -offM, 30), tags),
  ];
  expect(await whoReaches('001', shapes)).toBe(who);
  expect(causesOf(await importShapes(shapes))).toEqual(who === 'all' ? [] : ['farFromPath']);
});

test('a kerb at a bend bars the bend, and not the stretch before it', async () => {
  const shapes = [
    ...pathless,
    footway([...segment(-40, 6.5, -10, 6.5), [0, 6.5]]),
    point(-10, 6.5, { barrier: 'kerb' }),
    point(-15, 8, { amenity: 'cafe', name: 'مقهى', ref: 'K' }),
  ];
  expect([await whoReaches('K', shapes), await whoReaches('001', shapes)]).toEqual([
    'all',
    'walkers',
  ]);
});

describe('a path that stops 2 m short', () => {
  const short = footway(segment(-40, 6.5, -22, 6.5));
  const onward = footway(segment(-20, 6.5, 0, 6.5));

  test.each([
    ['the end of another', [onward]],
    ['the side of another', [onward, footway(segment(-20, -20, -20, 30))]],
    ['a square', [paving([-20, -10, 0, 20])]],
  ])('of %s is joined by a reported guess', async (_, beyond) => {
    const shapes = [...pathless, short, ...beyond];
    expect(await whoReaches('001', shapes)).toBe('walkers');
    expect(causesOf(await importShapes(shapes))).toEqual(['pathGap']);
  });

  test.each([
    ['a fence', line(segment(-21, -90, -21, 90), { barrier: 'fence' })],
    ['a closed stretch', footway(segment(-22, 6.5, -20, 6.5), { access: 'no' })],
  ])('is not joined through %s', async (_, between) => {
    expect(await whoReaches('001', [...pathless, short, onward, between])).toBe('nobody');
  });

  test('makes no short cut where a way round is drawn', async () => {
    const round = footway([...segment(-30, 6.5, -30, 40), ...segment(-10, 40, -10, 6.5)]);
    const { route } = await importShapes([...pathless, short, onward, round]);
    expect(route('001').totalM).toBeGreaterThan(100);
  });
});

test.each([
  [{ landuse: 'flowerbed' }, 1.2, 'all'],
  [{ barrier: 'planter' }, 1.2, 'all'],
  [{ barrier: 'planter' }, 0.6, 'walkers'],
])('%j that leaves a neck of %d m in a square lets %s by', async (tags, neckM, who) => {
  const square = [footway(segment(-40, 6.5, -30, 6.5)), paving([-30, -5, 0, 18])];
  const bed = box([-20, -6, -18, 18 - neckM], tags);
  expect(await whoReaches('001', [...pathless, ...square, bed])).toBe(who);
});

describe('rooms that are points among walls', () => {
  const wall = (...ends) => line(segment(...ends), { indoor: 'wall', level: '0' });
  const rooms = [1, 2].map((n) => point(n * 20 - 10, 11, { indoor: 'room', ref: n, level: '0' }));
  const walled = [wall(0, 8, 40, 8), door(10, 8), door(35, 8)];

  test.each([
    ['no corridor', []],
    ['a corridor', [corridor([0, 5, 40, 8])]],
    ['a corridor line', [line(segment(0, 6.5, 40, 6.5), { highway: 'corridor', level: '0' })]],
  ])('with %s are reached at their doors', async (_, corridors) => {
    const shapes = [...approach(), ...rooms, ...walled, wall(20, 8, 20, 13), ...corridors];
    const { route, place } = await importShapes(shapes);
    expect(route('2', { stepFree: true }).points.at(-1)).toEqual([35, 8]);
    expect(place('2').outline).toBeDefined();
    expect(await whoReaches('2', shapes)).toBe('all');
  });

  test('are reached through the gaps that are left for doors', async () => {
    const walls = [wall(0, 8, 10, 8), wall(11, 8, 38, 8), wall(39, 8, 40, 8), wall(20, 8, 20, 13)];
    const { route } = await importShapes([...approach(), ...rooms, ...walls]);
    expect(Math.max(...route('2').points.map(([x]) => x))).toBeGreaterThan(38);
  });
});

test('IndoorOSM parts are read where they have a level, and reported where not', async () => {
  const map = await importShapes([
    ...approach(),
    box([0, 5, 40, 8], { buildingpart: 'corridor', level: '0' }),
    box([10, 8, 20, 13], { buildingpart: 'room', level: '0', ref: '1' }),
    door(15, 8),
    box([20, 8, 30, 13], { buildingpart: 'room', ref: '2' }),
  ]);
  expect(map.route('1').points.at(-1)).toEqual([15, 8]);
  expect(map.notes).toMatchObject([{ cause: 'unreadTag', id: 'buildingpart=room' }]);
});

test.each([{ amenity: 'library', indoor: 'yes' }, { amenity: 'cafe' }, { office: 'yes' }])(
  'an area on a floor with %j is a place, though it is no room',
  async (tags) => {
    const place = box([20, 8, 30, 13], { ...tags, name: 'مكان', ref: 'K', level: '0' });
    expect(await whoReaches('K', [...whole, place])).toBe('all');
  },
);

test.each([
  [point(30, 6.5, { highway: 'elevator', level: '0;1', 'level:ref': 'G;M' }), { 0: 'G', 1: 'M' }],
  [room('L', [30, 8, 33, 11], '1;0', { stairs: 'yes', 'level:ref': 'M;G' }), { 0: 'G', 1: 'M' }],
  [door(15, 8, '1', { 'level:ref': '2' }), { 1: '2' }],
])('a level:ref on one thing alone names its floors (%#)', async (thing, floorRefs) => {
  const { campus } = await importShapes([...whole, ...floor(1), thing]);
  expect(campus.buildings[0].floorRefs).toEqual(floorRefs);
});

describe('a building with no plan that nothing leads to', () => {
  const around = corners(-5, 35, 25, 55);
  const neighbour = (court) => area([corners(-15, 25, 35, 65), court], { building: 'yes' });

  test.each([
    ['a fence', line([...around, around[0]], { barrier: 'fence' })],
    ['a court', neighbour(around)],
    ['its neighbour', neighbour(corners(0, 40, 20, 50))],
  ])('within %s is a place, and is reported', async (_, enclosure) => {
    const inner = building([0, 40, 20, 50], { ref: 'C', 'name:ar': 'مبنى الورش' });
    const { route, notes } = await importShapes(turned([...whole, inner, enclosure], 37));
    expect(route('C')).toBeNull();
    expect(notes.filter(({ cause }) => cause === 'enclosedBuilding')).toMatchObject([
      { name: 'مبنى الورش' },
    ]);
  });
});

test.each([
  ['steps.geojson', '', /file is empty/],
  ['steps.osm', ' \n', /file is empty/],
  ['steps.osm', '<osm version="0.6"/>', /no shape/],
  ['steps.geojson', { type: 'FeatureCollection', features: [] }, /no shape/],
  ['steps.geojson', { type: 'FeatureCollection', features: null }, /no shape/],
  ['steps.geojson', { type: 'FeatureCollection' }, /no shape/],
])('%s as %j is reported, and the other layers are read', async (name, content, cause) => {
  const { campus, notes } = await importFiles({ 'map.geojson': toGeoJson(whole), [name]: content });
  expect(campus.places.map(({ code }) => code)).toContain('001');
  expect(notes).toMatchObject([
    { id: expect.stringContaining(name), message: expect.stringMatching(cause) },
  ]);
});
