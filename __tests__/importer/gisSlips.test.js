import {
  approach,
  area,
  box,
  building,
  corridor,
  door,
  floor,
  footway,
  importFiles,
  importShapes,
  line,
  point,
  room,
  toGeoJson,
  turned,
} from '../support/drawnMap.js';

const TWO_FLOORS = [...approach(), ...floor(0), ...floor(1)];

describe('yes and no as a table holds them', () => {
  test.each([[0], ['0'], ['N'], ['لا'], [false]])('%j is no', async (no) => {
    const { route, place, campus } = await importShapes([
      ...approach({ wheelchair: no }),
      corridor([0, 5, 40, 8]),
      room('001', [10, 8, 20, 13], '0', { stairs: no }),
      door(15, 8, '0', { qr: no === false ? no : 'No' }),
    ]);
    expect(place('001').outline).toBeDefined();
    expect(route('001')).not.toBeNull();
    expect(route('001', { stepFree: true })).toBeNull();
    expect(campus.qrAnchors).toEqual([]);
  });

  test.each([[1], ['Y'], ['نعم'], [true]])('%j is yes', async (yes) => {
    const { place } = await importShapes([
      ...approach(),
      ...floor(0),
      room('1', [20, 8, 25, 13], '0', { amenity: 'toilets', female: yes, wheelchair: yes }),
    ]);
    expect(place('1')).toMatchObject({ audience: 'women', wheelchair: true });
  });
});

describe('corridors that stop short of each other', () => {
  const split = (gapM, ...extra) => [
    ...approach(),
    corridor([0, 5, 20, 8]),
    corridor([20 + gapM, 5, 40, 8]),
    room('FAR', [30, 8, 40, 13]),
    door(35, 8),
    ...extra,
  ];
  const GAP = expect.stringMatching(/stop just short/);

  test.each([
    [0.12, 0],
    [0.3, 25],
    [0.5, 70],
  ])('by %d m, turned by %d°, are crossed and reported', async (gapM, degrees) => {
    const { route, messages } = await importShapes(turned(split(gapM), degrees));
    expect(route('FAR', { stepFree: true }).totalM).toBeLessThan(80);
    expect(messages).toEqual([GAP]);
  });

  test('are not crossed where there is a way round, since the gap may be a wall', async () => {
    const wayRound = [corridor([10, 0, 12, 5]), corridor([10, 0, 30, 2]), corridor([28, 0, 30, 5])];
    const { route, messages } = await importShapes(split(0.3, ...wayRound));
    expect(Math.min(...route('FAR').points.map(([, y]) => y))).toBeLessThan(2);
    expect(messages).toEqual([GAP]);
  });

  test('are not crossed through a drawn wall', async () => {
    const wall = line(
      [
        [20.15, 5],
        [20.15, 8],
      ],
      { indoor: 'wall', level: '0' },
    );
    expect((await importShapes(split(0.3, wall))).route('FAR')).toBeNull();
  });

  test('need no report where a door joins them', async () => {
    const { route, messages } = await importShapes(split(0.3, door(20.15, 6.5)));
    expect(route('FAR')).not.toBeNull();
    expect(messages).toEqual([]);
  });

  test('need no report where they touch along part of the seam', async () => {
    const slanted = area(
      [
        [
          [19.9, 5],
          [40, 5],
          [40, 8],
          [20.3, 8],
        ],
      ],
      { indoor: 'corridor', level: '0' },
    );
    const { route, messages } = await importShapes([
      ...approach(),
      corridor([0, 5, 20, 8]),
      slanted,
      room('FAR', [30, 8, 40, 13]),
      door(35, 8),
    ]);
    expect(route('FAR')).not.toBeNull();
    expect(messages).toEqual([]);
  });
});

describe('a map with no paths outdoors', () => {
  const [outline, entrance] = approach();
  const TWO_BUILDINGS = [
    outline,
    entrance,
    ...floor(0),
    building([100, 0, 120, 13], { ref: 'B' }),
    point(100, 6.5, { entrance: 'main' }),
  ];

  test('is crossed from building to building, round their walls, and says so', async () => {
    const { route, messages } = await importShapes(TWO_BUILDINGS);
    const { points, totalM } = route('001', { from: 'B' });
    expect(points.some(([x, y]) => x > 20 && x < 40 && y > 0 && y < 13)).toBe(false);
    expect(totalM).toBeLessThan(140);
    expect(messages).toEqual([expect.stringMatching(/no paths outdoors/)]);
  });

  test('does not let routes in by a door that is no entrance', async () => {
    const { route } = await importShapes([...TWO_BUILDINGS, door(40, 6.5)]);
    expect(route('001', { from: 'B' }).points).toContainEqual([0, 6.5]);
  });
});

describe('nothing is left out or put on a floor in silence', () => {
  test.each([
    [
      'a room whose indoor cell is blank',
      box([20, 8, 25, 13], { ref: 'X', level: 0, indoor: null }),
      /no tag says what it is/,
    ],
    ['a room point on no mapped floor', point(70, 70, { indoor: 'room', ref: 'X' }), /is left out/],
    [
      'a gate far from any path',
      point(-40, 60, { barrier: 'gate', name: 'البوابة' }),
      /is left out/,
    ],
    ['a room point with no level', point(30, 6, { indoor: 'room', ref: 'X' }), /has no level/],
    ['an anchor with no level', point(30, 6, { qr: 'yes' }), /has no level/],
    ['a corridor with no level', box([30, 0, 33, 5], { indoor: 'corridor' }), /has no level/],
    [
      'a one-way turnstile drawn as a point',
      point(-20, 6.5, { barrier: 'turnstile', oneway: 'yes' }),
      /has no direction/,
    ],
  ])('%s', async (_, shape, message) => {
    const { messages } = await importShapes([...TWO_FLOORS, shape]);
    expect(messages).toEqual([expect.stringMatching(message)]);
  });
});

test('entrance=entrance is a way in only', async () => {
  const { route } = await importShapes([
    ...approach({ entrance: 'entrance' }),
    ...floor(0),
    door(40, 6.5, '0', { entrance: 'exit' }),
    footway([
      [40, 6.5],
      [45, 6.5],
      [45, 20],
      [-20, 20],
      [-20, 6.5],
    ]),
  ]);
  expect(route('001').points).toContainEqual([0, 6.5]);
  expect(route('GATE', { from: '001' }).points).toContainEqual([40, 6.5]);
});

test("a drawing's own metres are not taken for swapped degrees", async () => {
  const shapes = [building([0, 0, 40, 120]), ...floor(0)];
  const drawing = toGeoJson(shapes);
  drawing.features.forEach(({ geometry }, i) => (geometry.coordinates = shapes[i].coordinates));
  await expect(importFiles({ 'plan.geojson': drawing })).rejects.toThrow(/projected or local/);
});
