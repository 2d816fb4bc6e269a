import { haversineM } from '../../src/utils/geo.js';
import {
  approach,
  box,
  building,
  door,
  floor,
  footway,
  importShapes,
  line,
  plane,
  point,
} from '../support/drawnMap.js';

const [outline, entrance, path, gate] = approach();
const pathless = [outline, entrance, gate, ...floor(0)];
const longWayRound = footway([
  [-40, 6.5],
  [-40, 60],
  [-5, 60],
  [-5, 6.5],
  [0, 6.5],
]);
const goesRound = ({ points }) => points.some(([, y]) => y > 50);

describe('paths', () => {
  const direct = (tags) =>
    line(
      [
        [-40, 6.5],
        [-20, 6.5],
        [-5, 6.5],
      ],
      { highway: 'footway', ...tags },
    );

  test.each([
    ['a footway', [direct()], true, true],
    ['a main road', [direct({ highway: 'primary', oneway: '-1' })], true, true],
    ['a road closed to walkers', [direct({ highway: 'primary', foot: 'no' })], false, false],
    ['a motorway', [direct({ highway: 'motorway' })], false, false],
    ['a private road', [direct({ highway: 'service', access: 'private' })], false, false],
    [
      'a private road open to walkers',
      [direct({ highway: 'service', access: 'private', foot: 'yes' })],
      true,
      true,
    ],
    ['a one-way footway, against its direction', [direct({ oneway: '-1' })], false, false],
    ['steps', [direct({ highway: 'steps', wheelchair: 'yes' })], true, false],
    ['a ramp', [direct({ incline: '5%' })], true, true],
    ['a turnstile', [direct(), point(-20, 6.5, { barrier: 'turnstile' })], true, false],
    [
      'a raised kerb',
      [direct(), point(-20, 6.5, { barrier: 'kerb', kerb: 'raised' })],
      true,
      false,
    ],
    [
      'a private gate',
      [direct(), point(-20, 6.5, { barrier: 'gate', access: 'private' })],
      false,
      false,
    ],
    [
      'a locked gate',
      [direct(), point(-20, 6.5, { barrier: 'gate', locked: 'yes' })],
      false,
      false,
    ],
  ])('%s', async (_, shapes, ...isUsed) => {
    const { route } = await importShapes([...pathless, longWayRound, ...shapes]);
    expect([false, true].map((stepFree) => !goesRound(route('001', { stepFree })))).toEqual(isUsed);
  });

  test.each([
    [{ highway: 'steps', incline: 'up' }, 'up'],
    [{ incline: '-5%' }, 'down'],
    [{ incline: 'up', oneway: '-1' }, 'up'],
  ])('edges of %j go %s eastwards', async (tags, expected) => {
    const { campus, at } = await importShapes([...pathless, longWayRound, direct(tags)]);
    const eastwards = campus.edges
      .filter(({ kind }) => kind !== 'walk')
      .map(({ fromId, toId, incline }) =>
        at(fromId)[0] < at(toId)[0] ? incline : { up: 'down', down: 'up' }[incline],
      );
    expect(new Set(eastwards)).toEqual(new Set([expected]));
  });

  test('a private road that is the only way is used', async () => {
    const { route } = await importShapes([
      ...pathless,
      { ...path, tags: { highway: 'service', access: 'private' } },
    ]);
    expect(route('001')).not.toBeNull();
  });

  test.each([
    [
      'crosses it',
      [
        [-40, 6.5],
        [-20, -5],
        [-20, 30],
      ],
      {},
      true,
    ],
    [
      'stops just short of it',
      [
        [-40, 6.5],
        [-20, -5],
        [-20, 6.2],
      ],
      {},
      true,
    ],
    [
      'bridges it',
      [
        [-40, 6.5],
        [-20, -5],
        [-20, 30],
      ],
      { bridge: 'yes' },
      false,
    ],
  ])('a path that %s with no shared vertex', async (_, points, tags, isJoined) => {
    const { route } = await importShapes([
      ...pathless,
      footway([
        [-30, 6.5],
        [0, 6.5],
      ]),
      footway(points, tags),
    ]);
    expect(route('001') !== null).toBe(isJoined);
  });

  test('an entrance with no path joins the nearest one that no fence hides', async () => {
    const fence = line(
      [
        [-3, -20],
        [-3, 15],
      ],
      { barrier: 'fence' },
    );
    const { route } = await importShapes([
      ...pathless,
      fence,
      footway([
        [-40, 6.5],
        [-5, 6.5],
        [-5, 25],
        [10, 25],
      ]),
    ]);
    expect(route('001').points).toContainEqual([-5, 25]);
  });

  test('a path drawn on through a building does not pass its walls', async () => {
    const { campus, at } = await importShapes([
      ...pathless,
      footway([
        [-40, 6.5],
        [0, 6.5],
        [15, 11],
        [40, 11],
      ]),
    ]);
    const inside = campus.nodes.filter(
      ({ id, buildingId }) => !buildingId && at(id)[0] > 0 && at(id)[0] < 15,
    );
    expect(inside).toEqual([]);
  });
});

describe('squares', () => {
  const square = box([-100, -40, 0, 60], { highway: 'pedestrian', area: 'yes' });
  const corner = [
    footway([
      [-120, 60],
      [-100, 55],
    ]),
    { ...gate, coordinates: [-120, 60] },
  ];
  const shapes = [outline, entrance, ...floor(0), square, ...corner];

  test('a square is crossed in a straight line, and round what stands on it', async () => {
    const straightM = 20.6 + Math.hypot(99, 48.5) + 17.5;
    expect((await importShapes(shapes)).route('001').totalM).toBeCloseTo(straightM, 0);
    const { route } = await importShapes([
      ...shapes,
      box([-60, 20, -40, 40], { natural: 'water' }),
    ]);
    expect(route('001').totalM).toBeGreaterThan(straightM + 1);
    expect(route('001').points.filter(([x, y]) => x > -60 && x < -40 && y > 20 && y < 40)).toEqual(
      [],
    );
  });

  test('outdoor nodes are at most 15 m apart, and no spot of a square is further from one', async () => {
    const { campus, node } = await importShapes(shapes);
    const outdoorEdges = campus.edges.filter(({ fromId, toId }) =>
      [fromId, toId].some((id) => !node(id).buildingId),
    );
    expect(Math.max(...outdoorEdges.map(({ lengthM }) => lengthM))).toBeLessThanOrEqual(15);
    for (const spot of [
      [-95, -35],
      [-50, -20],
      [-5, 55],
    ]) {
      const gaps = campus.nodes.map(({ lng, lat }) =>
        haversineM(lng, lat, ...plane.toLngLat(...spot)),
      );
      expect(Math.min(...gaps)).toBeLessThan(15);
    }
  });
});

describe('buildings and grounds', () => {
  test('a building with an outline only is a place, reached at its entrance', async () => {
    const { campus, route } = await importShapes(approach());
    expect(campus.buildings).toMatchObject([{ id: 'a', code: 'A', floors: [] }]);
    expect(route('A').points.at(-1)).toEqual([0, 6.5]);
  });

  test('neighbours are ground, not places', async () => {
    const { campus } = await importShapes([
      ...approach(),
      box([-50, -20, 50, 30], { amenity: 'university' }),
      box([0, 20, 10, 25], { building: 'yes' }),
      box([60, 0, 70, 10], { building: 'yes', name: 'Hotel' }),
      point(-60, 6, { amenity: 'cafe', name: 'Corner cafe' }),
      point(-20, 9, { amenity: 'cafe', name: 'كشك القهوة' }),
      point(-25, 9, { amenity: 'bench' }),
    ]);
    expect(campus.places.map(({ type }) => type).sort()).toEqual(['building', 'food', 'gate']);
    expect(campus.ground.features.map(({ properties }) => properties.kind)).toEqual([
      'site',
      'path',
      'otherBuilding',
      'otherBuilding',
    ]);
  });

  test.each([
    ['a path', [path]],
    ['no path', []],
  ])('with %s and no gate, routes start in front of the main entrance', async (_, paths) => {
    const { campus, at } = await importShapes([outline, entrance, ...floor(0), ...paths]);
    const starts = campus.places.filter(({ buildingId }) => !buildingId);
    expect(starts).toMatchObject([{ type: 'gate', nameAr: 'مدخل مبنى الإدارة' }]);
    expect(at(starts[0].doorNodeId)).toEqual([-1, 6.5]);
  });

  test('rooms drawn with no building get an outline, and a warning', async () => {
    const { route, messages } = await importShapes([entrance, path, gate, ...floor(0)]);
    expect(route('001')).not.toBeNull();
    expect(messages).toEqual([expect.stringMatching(/in no building/)]);
  });

  test('two buildings with one name have their own ids', async () => {
    const { campus } = await importShapes([
      ...approach(),
      building([0, 30, 20, 40]),
      door(0, 35, '0', { entrance: 'yes' }),
    ]);
    expect(new Set(campus.buildings.map(({ id }) => id)).size).toBe(2);
  });
});
