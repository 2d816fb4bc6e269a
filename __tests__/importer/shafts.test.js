import {
  approach,
  box,
  corridor,
  door,
  floor,
  footway,
  importShapes,
  line,
  point,
  room,
} from '../support/drawnMap.js';
import { causesOf, ends, MIDDLE, whoPasses } from '../support/shortCut.js';

const floors = (...levels) => [...approach(), ...levels.flatMap(floor)];
const SHAFT = [30, 8, 33, 11];
const shaft = (level, tags) => box(SHAFT, { level, ...tags });
const LIFT = { indoor: 'room', highway: 'elevator' };
const STAIRS = { indoor: 'room', stairs: 'yes' };
const kindsOf = (route) => route?.steps.map(({ kind }) => kind);

describe('other ways to tag a shaft', () => {
  test.each([
    [{ indoor: 'elevator' }, 'takeElevator'],
    [{ indoor: 'room', elevator: 'yes' }, 'takeElevator'],
    [{ indoor: 'room', 'building:part': 'elevator' }, 'takeElevator'],
    [{ 'buildingpart:verticalpassage': 'elevator' }, 'takeElevator'],
    [{ indoor: 'room', name: 'Lift 2' }, 'takeElevator'],
    [{ indoor: 'room', name: 'المصعد الشرقي' }, 'takeElevator'],
    [{ indoor: 'stairs' }, 'takeStairs'],
    [{ highway: 'steps' }, 'takeStairs'],
    [{ highway: 'steps', building: 'A' }, 'takeStairs'],
    [{ 'area:highway': 'steps' }, 'takeStairs'],
    [{ indoor: 'room', name: 'North Staircase B' }, 'takeStairs'],
    [{ indoor: 'room', name: 'السلم الرئيسي' }, 'takeStairs'],
  ])('%j', async (tags, kind) => {
    const { route, campus } = await importShapes([
      ...floors(0, 1),
      shaft('0', tags),
      shaft('1', tags),
    ]);
    expect(kindsOf(route('101'))).toContain(kind);
    expect(campus.buildings).toHaveLength(1);
  });

  test.each([
    [{ name: 'Lift machine room' }],
    [{ name: 'Office by the stairs' }],
    [{ name: 'مدرج 1' }],
    [{ room: 'shop', elevator: 'yes' }],
  ])('a room with %j is none', async (tags) => {
    const { route } = await importShapes([
      ...floors(0, 1),
      shaft('0;1', { indoor: 'room', ...tags }),
      door(31, 8, '0;1'),
    ]);
    expect(route('101')).toBeNull();
  });

  test('a guess from the name is reported', async () => {
    const map = await importShapes([
      ...floors(0, 1),
      shaft('0;1', { indoor: 'room', name: 'Stairs' }),
      door(31, 8, '0;1'),
    ]);
    expect(causesOf(map)).toEqual(['shaftByName']);
  });

  test.each([
    ['a small plain room', [shaft('0;1', { indoor: 'room' }), door(31, 8, '0;1')], [31.5, 9.5]],
    [
      'a walled lobby',
      ['0', '1'].flatMap((level) => [
        room('', [22, 8, 38, 13], level, { room: 'lobby' }),
        door(25, 8, level),
      ]),
      [31, 11],
    ],
    [
      'a large room',
      ['0', '1'].flatMap((level) => [
        room(`L${level}`, [22, 8, 38, 13], level),
        door(25, 8, level),
      ]),
      [31, 11],
    ],
  ])('a lift that is a point in %s is ridden', async (_, shapes, at) => {
    const { route } = await importShapes([
      ...floors(0, 1),
      ...shapes,
      point(...at, { highway: 'elevator', level: '0;1' }),
    ]);
    expect(kindsOf(route('101', { stepFree: true }))).toContain('takeElevator');
  });

  test.each([
    ['a lift', point(5, 6.5, { highway: 'elevator', level: '0;1' }), 'takeElevator'],
    [
      'a flight',
      line(
        [
          [5, 6.5],
          [9, 6.5],
        ],
        { highway: 'steps', level: '0;1', incline: 'up' },
      ),
      'takeStairs',
    ],
  ])('%s from a path under the building reaches its upper floor', async (_, shape, kind) => {
    const [outline, , , gate] = approach();
    const { route } = await importShapes([
      outline,
      gate,
      footway([
        [-40, 6.5],
        [5, 6.5],
      ]),
      ...floor(1),
      shape,
    ]);
    expect(kindsOf(route('101'))).toEqual(expect.arrayContaining(['enterBuilding', kind]));
  });

  test('an inclined lift is one ride', async () => {
    const lift = line(
      [
        [25, 8],
        [25, 11],
        [38, 11],
        [38, 8],
      ],
      { highway: 'elevator', level: '0;1' },
    );
    const { route, campus } = await importShapes([...floors(0, 1), lift]);
    expect(kindsOf(route('101', { stepFree: true }))).toContain('takeElevator');
    expect(campus.edges.filter(({ kind }) => kind === 'elevator')).toHaveLength(1);
  });

  test.each([
    ['is not drawn', [0, 2], []],
    ['is drawn without them', [0, 1, 2], ['skippedFloor']],
  ])('stairs pass a floor that %s', async (_, levels, causes) => {
    const map = await importShapes([
      ...floors(...levels),
      shaft('0', STAIRS),
      shaft('2', STAIRS),
      door(31, 8, '0;2'),
    ]);
    expect([map.route('201').floorChanges, causesOf(map)]).toEqual([1, causes]);
  });
});

describe('a restriction inside a shaft', () => {
  const reached = ({ route }, stepFree) =>
    ['101', '201'].filter((code) => route(code, { stepFree }));
  const eachFloor = (tags, onFirst) =>
    ['0', '1', '2'].map((level) => shaft(level, { ...tags, ...(level === '1' && onFirst) }));
  const inside = (tags) => point(31.5, 10, tags);

  test.each([
    ['a lift under construction', [shaft('0-2', { ...LIFT, construction: 'yes' })], [], []],
    ['a lift that is always closed', [shaft('0-2', { ...LIFT, opening_hours: 'closed' })], [], []],
    [
      'a closed lift point with no level',
      [shaft('0-2', LIFT), inside({ highway: 'elevator', access: 'no' })],
      [],
      [],
    ],
    [
      'a lift point that takes no wheelchair',
      [shaft('0-2', LIFT), inside({ highway: 'elevator', wheelchair: 'no', level: '0-2' })],
      ['101', '201'],
      [],
    ],
    [
      'a lift with a locked door',
      [shaft('0-2', LIFT), point(31.5, 8, { barrier: 'gate', locked: 'yes', level: '1' })],
      ['201'],
      ['201'],
    ],
    ['a narrow lift', [shaft('0-2', { ...LIFT, 'door:width': '0.6' })], ['101', '201'], []],
    ['a lift that is closed on one floor', eachFloor(LIFT, { access: 'no' }), ['201'], ['201']],
    ['stairs that are closed on one floor', eachFloor(STAIRS, { access: 'no' }), [], []],
    [
      'a closed upper flight',
      [shaft('0;1', STAIRS), shaft('1;2', { ...STAIRS, access: 'no' })],
      ['101'],
      [],
    ],
    [
      'a locked gate between two floors',
      [shaft('0-2', STAIRS), inside({ barrier: 'gate', locked: 'yes', level: '1;2' })],
      ['101'],
      [],
    ],
    [
      'a closed line of steps',
      [
        shaft('0-2', STAIRS),
        line(
          [
            [31, 9],
            [32, 10],
          ],
          { highway: 'steps', level: '1;2', access: 'no' },
        ),
      ],
      ['101'],
      [],
    ],
  ])('%s', async (_, shapes, onFoot, stepFree) => {
    const map = await importShapes([...floors(0, 1, 2), door(31.5, 8, '0-2'), ...shapes]);
    expect([reached(map, false), reached(map, true)]).toEqual([onFoot, stepFree]);
  });

  const escalator = (x, tags) =>
    line(
      [
        [x, 9],
        [x, 10.5],
      ],
      { highway: 'steps', level: '0;1', incline: 'up', ...tags },
    );
  test.each([
    ['an up escalator', [escalator(31, { conveying: 'forward' })], [true, false]],
    ['a down escalator', [escalator(31, { conveying: 'backward' })], [false, true]],
    [
      'one drawn from its top',
      [escalator(31, { conveying: 'forward', incline: 'down' })],
      [false, true],
    ],
    [
      'a pair',
      [escalator(31, { conveying: 'forward' }), escalator(32, { conveying: 'backward' })],
      [true, true],
    ],
    [
      'an up escalator beside steps',
      [escalator(31, { conveying: 'forward' }), escalator(32)],
      [true, true],
    ],
    ['one-way steps', [escalator(31, { oneway: 'yes' })], [true, false]],
  ])('a stairwell with %s', async (_, shapes, upAndDown) => {
    const { route } = await importShapes([
      ...floors(0, 1),
      shaft('0;1', STAIRS),
      door(31.5, 8, '0;1'),
      ...shapes,
    ]);
    expect([route('101'), route('001', { from: '101' })].map(Boolean)).toEqual(upAndDown);
  });

  test('a locked gate on a flight closes it', async () => {
    const flight = line(
      [
        [25, 7.4],
        [30, 7.4],
      ],
      { highway: 'steps', level: '0;1' },
    );
    const gate = point(27, 7.4, { barrier: 'gate', locked: 'yes', level: '1' });
    const { route } = await importShapes([
      ...approach(),
      ...floor(0),
      corridor([0, 5, 40, 8], '1'),
      ...floor(1).slice(1),
      flight,
      gate,
    ]);
    expect(route('101')).toBeNull();
  });
});

describe('lifts outdoors', () => {
  const lifts = {
    'a point': (tags) => [...MIDDLE.path, point(-20, 6.5, tags)],
    'a point beside the path': (tags) => [...MIDDLE.path, point(-22, 7, tags)],
    'an area': (tags) => [...MIDDLE.path, box([-21, 5.5, -19, 7.5], tags)],
    'an area between two levels': (tags) => [
      footway([
        [-30, 6.5],
        [-21, 6.5],
      ]),
      footway(
        [
          [-19, 6.5],
          [-10, 6.5],
        ],
        { level: '1', bridge: 'yes' },
      ),
      box([-21, 5.5, -19, 7.5], { ...tags, level: '0;1' }),
    ],
    'a line': (tags) => [
      line(
        [
          [-30, 6.5],
          [-20, 8],
          [-10, 6.5],
        ],
        tags,
      ),
    ],
  };

  describe.each(Object.keys(lifts))('drawn as %s', (shape) => {
    test('are one ride, and no building', async () => {
      const { route, campus } = await importShapes([
        ...ends,
        ...lifts[shape]({ highway: 'elevator' }),
      ]);
      expect(
        kindsOf(route('001', { stepFree: true })).filter((kind) => kind === 'takeElevator'),
      ).toHaveLength(1);
      expect(campus.buildings).toHaveLength(1);
    });

    test.each([
      [{ wheelchair: 'no' }, 'walkers'],
      [{ disused: 'yes' }, 'nobody'],
    ])('with %j let through %s', async (tags, expected) => {
      expect(await whoPasses(lifts[shape]({ highway: 'elevator', ...tags }))).toBe(expected);
    });
  });
});
