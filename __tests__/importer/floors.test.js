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
} from '../support/drawnMap.js';

const floors = (...levels) => [...approach(), ...levels.flatMap(floor)];
const WELL = [2, 8, 6, 13];
const SHAFT = [30, 8, 32, 10];
const stairwell = (level, tags) => box(WELL, { indoor: 'room', stairs: 'yes', level, ...tags });
const lift = (level, tags) => box(SHAFT, { indoor: 'room', highway: 'elevator', level, ...tags });
const steps = (points, tags) => line(points, { highway: 'steps', indoor: 'yes', ...tags });
const edgesOf = ({ campus }, kind) => campus.edges.filter((edge) => edge.kind === kind);
const kindsOf = (route) => route.steps.map(({ kind }) => kind);

describe('stairs', () => {
  test.each([
    ['once, with a door that repeats', [stairwell('0-2'), door(4, 8, '0', { repeat_on: '1;2' })]],
    ['once, with a door on a list of levels', [stairwell('0;1;2'), door(4, 8, '0;1;2')]],
    ['with repeat_on', [stairwell('0', { repeat_on: '1-2' }), door(4, 8, '0-2')]],
    ['floor by floor', ['0', '1', '2'].flatMap((level) => [stairwell(level), door(4, 8, level)])],
    ['flight by flight', [stairwell('0;1'), stairwell('1;2'), door(4, 8, '0-2')]],
    ['with no door', [stairwell('0-2')]],
    ['with a door on one floor only', [stairwell('0-2'), door(4, 8)]],
    ['as an open area', [stairwell('0-2', { indoor: 'area' })]],
    ['as a point', [point(4, 7, { stairs: 'yes', level: '0-2' })]],
    [
      'as lines',
      [
        steps(
          [
            [2, 7.4],
            [7, 7.4],
          ],
          { level: '0;1' },
        ),
        steps(
          [
            [2, 5.6],
            [7, 5.6],
          ],
          { level: '1;2', incline: 'down' },
        ),
      ],
    ],
    [
      'as a line that repeats',
      [
        steps(
          [
            [2, 7.4],
            [7, 7.4],
          ],
          { level: '0;1', repeat_on: '1' },
        ),
      ],
    ],
    [
      'as a stairwell with lines in it',
      [
        stairwell('0-2'),
        door(4, 8, '0-2'),
        steps(
          [
            [3, 9],
            [3, 12],
          ],
          { level: '0;1' },
        ),
      ],
    ],
  ])('drawn %s join three floors', async (_, stairs) => {
    const map = await importShapes([...floors(0, 1, 2), ...stairs]);
    expect(kindsOf(map.route('201'))).toContain('takeStairs');
    expect(edgesOf(map, 'stairs').map(({ stepFree }) => stepFree)).toEqual([false, false]);
    expect(map.route('201', { stepFree: true })).toBeNull();
    expect(map.campus.buildings[0].floors).toEqual([0, 1, 2]);
  });

  test('a basement that only a stairwell reaches is no floor', async () => {
    const { campus } = await importShapes([...floors(0, 1), stairwell('-1-1'), door(4, 8, '-1-1')]);
    expect(campus.buildings[0].floors).toEqual([0, 1]);
  });

  test('two flights and their landing are one change of floor', async () => {
    const { route } = await importShapes([
      ...floors(0, 1),
      steps(
        [
          [3, 8],
          [3, 11],
        ],
        { level: '0;1', incline: 'up' },
      ),
      footway(
        [
          [3, 11],
          [5, 11],
        ],
        { indoor: 'yes', level: '0;1' },
      ),
      steps(
        [
          [5, 8],
          [5, 11],
        ],
        { level: '0;1', incline: 'down' },
      ),
    ]);
    expect(route('101').floorChanges).toBe(1);
    expect(route('101').points).toEqual(
      expect.arrayContaining([
        [3, 11],
        [5, 11],
      ]),
    );
  });

  test('an escalator runs one way and is not step-free', async () => {
    const map = await importShapes([
      ...floors(0, 1),
      steps(
        [
          [2, 7.4],
          [7, 7.4],
        ],
        { level: '0;1', conveying: 'forward' },
      ),
    ]);
    expect(edgesOf(map, 'stairs')).toMatchObject([
      { escalator: true, bidirectional: false, stepFree: false },
    ]);
    expect(map.route('101')).not.toBeNull();
    expect(map.route('001', { from: '101' })).toBeNull();
  });

  test('steps that lead nowhere are reported', async () => {
    const { messages } = await importShapes([
      ...floors(0, 1),
      steps(
        [
          [25, 8],
          [25, 12],
        ],
        { level: '0;1', incline: 'up' },
      ),
    ]);
    expect(messages).toEqual([expect.stringMatching(/meets no corridor/)]);
  });
});

describe('lifts', () => {
  test.each([
    ['once', [lift('-1-2'), door(31, 8, '-1-2')]],
    ['floor by floor', ['-1', '0', '1', '2'].flatMap((level) => [lift(level), door(31, 8, level)])],
    ['with a door on one floor only', [lift('-1-2'), door(31, 8)]],
    ['as a point', [point(31, 7.5, { highway: 'elevator', level: '-1;0;1;2' })]],
    [
      'as a room and a point',
      [lift('-1-2'), door(31, 8, '-1-2'), point(31, 9, { highway: 'elevator', level: '-1-2' })],
    ],
  ])('drawn %s link every pair of stops', async (_, shapes) => {
    const map = await importShapes([...floors(-1, 0, 1, 2), ...shapes]);
    expect(edgesOf(map, 'elevator')).toHaveLength(6);
    expect(map.route('201', { from: '-101', stepFree: true }).floorChanges).toBe(1);
  });

  test('a lift passes the floors that it does not list', async () => {
    const { route } = await importShapes([...floors(0, 1, 2), lift('0;2'), door(31, 8, '0;2')]);
    expect([route('101'), route('201').floorChanges]).toEqual([null, 1]);
  });

  test.each([[{ wheelchair: 'no' }], [{ access: 'private' }], [{ access: 'no' }]])(
    'a lift with %j gives no step-free way',
    async (tags) => {
      const { route } = await importShapes([
        ...floors(0, 1),
        stairwell('0;1'),
        door(4, 8, '0;1'),
        lift('0;1', tags),
        door(31, 8, '0;1'),
      ]);
      expect(route('101')).not.toBeNull();
      expect(route('101', { stepFree: true })).toBeNull();
    },
  );
});

describe('ramps, half levels and bridges', () => {
  test.each([
    [
      'a line',
      footway(
        [
          [25, 8],
          [25, 11],
          [38, 11],
          [38, 8],
        ],
        { indoor: 'yes', level: '0;1', incline: '6%' },
      ),
    ],
    ['an area', corridor([22, 8, 38, 10], '0;1', { incline: 'up' })],
  ])('a ramp drawn as %s changes floor without steps', async (_, ramp) => {
    const map = await importShapes([...floors(0, 1), ramp]);
    expect(map.route('101', { stepFree: true })).not.toBeNull();
    expect(edgesOf(map, 'ramp').length).toBeGreaterThan(0);
  });

  const mezzanine = [room('HALF', [30, 8, 40, 13], '0.5'), door(35, 8, '0.5')];
  test.each([
    [
      'steps',
      [
        corridor([0, 5, 22, 8]),
        steps(
          [
            [22, 6.5],
            [25, 6.5],
          ],
          { level: '0;0.5' },
        ),
        corridor([25, 5, 40, 8], '0.5'),
        ...mezzanine,
      ],
    ],
    [
      'a stairwell',
      [
        ...floor(0),
        ...floor(1),
        stairwell('0;1'),
        door(4, 8, '0;1'),
        room('HALF', [6, 8, 10, 13], '0.5'),
        door(6, 12, '0.5'),
      ],
    ],
    ['nothing that is drawn', [...floor(0), ...mezzanine]],
  ])('a half level reached by %s is on the floor below, up steps', async (_, shapes) => {
    const { route, place } = await importShapes([...approach(), ...shapes]);
    expect(place('HALF').level).toBe(0);
    expect(route('HALF').floorChanges).toBe(0);
    expect(route('HALF', { stepFree: true })).toBeNull();
  });

  test.each([
    ['an area', corridor([40, 5, 60, 8], '1', { bridge: 'yes' })],
    [
      'a line',
      footway(
        [
          [40, 6.5],
          [60, 6.5],
        ],
        { level: '1', bridge: 'yes' },
      ),
    ],
  ])('a bridge drawn as %s joins two buildings indoors', async (_, bridge) => {
    const { route, node } = await importShapes([
      ...floors(0, 1),
      lift('0;1'),
      door(31, 8, '0;1'),
      bridge,
      door(40, 6.5, '1'),
      door(60, 6.5, '1'),
      building([60, 0, 80, 13], { ref: 'B' }),
      corridor([60, 5, 80, 8], '1'),
      room('B1', [70, 8, 80, 13], '1'),
      door(75, 8, '1'),
    ]);
    const visited = route('B1', { from: '101', stepFree: true }).nodeIds.map(node);
    expect([...new Set(visited.map(({ buildingId, level }) => `${buildingId}${level}`))]).toEqual([
      'a1',
      'b1',
    ]);
  });
});
