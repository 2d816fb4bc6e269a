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
import { causesOf, ends, MIDDLE, whoPasses } from '../support/shortCut.js';

const across = (tags) =>
  line(
    [
      [-20, -10],
      [-20, 25],
    ],
    tags,
  );
const band = (tags) => box([-22, -3.5, -18, 16.5], tags);
const along = (tags, y = 6.5) =>
  line(
    [
      [-22, y],
      [-18, y],
    ],
    tags,
  );
const paving = { highway: 'pedestrian', area: 'yes' };
const [fence, kerb] = [{ barrier: 'fence' }, { barrier: 'kerb' }];

describe.each(Object.keys(MIDDLE))('on a %s', (ground) => {
  test.each([
    ['nothing', [], 'all'],
    ['a kerb line', [across(kerb)], 'walkers'],
    ['a flush kerb line', [across({ ...kerb, kerb: 'flush' })], 'all'],
    [
      'a kerb line with a lowered point',
      [across(kerb), point(-20, 6.5, { ...kerb, kerb: 'lowered' })],
      'all',
    ],
    [
      'a kerb line with a bollard',
      [across(kerb), point(-20, 6.5, { barrier: 'bollard' })],
      'walkers',
    ],
    ['a fence', [across(fence)], 'nobody'],
    [
      'a fence in two parts',
      [-10, 25].map((y) =>
        line(
          [
            [-20, y],
            [-20, 6.5],
          ],
          fence,
        ),
      ),
      'nobody',
    ],
    ['a canal', [across({ waterway: 'canal' })], 'nobody'],
    ['a drain in a culvert', [across({ waterway: 'drain', tunnel: 'culvert' })], 'all'],
    [
      'steps in two areas that abut',
      [
        box([-22, -3.5, -18, 6.5], { 'area:highway': 'steps' }),
        box([-22, 6.5, -18, 16.5], { 'area:highway': 'steps' }),
      ],
      'walkers',
    ],
    ['a fence with a level', [across({ ...fence, level: '0' })], 'nobody'],
    ['a barrier that is not known', [across({ barrier: 'yes' })], 'nobody'],
    ['a fence with a gate', [across(fence), point(-20, 6.9, { barrier: 'gate' })], 'all'],
    [
      'a fence with a turnstile',
      [across(fence), point(-20, 6.5, { barrier: 'turnstile' })],
      'walkers',
    ],
    [
      'a fence with a locked gate',
      [across(fence), point(-20, 6.5, { barrier: 'gate', locked: 'yes' })],
      'nobody',
    ],
    ['a fence with an exit', [across(fence), point(-20, 6.5, { entrance: 'exit' })], 'nobody'],
    [
      'a fence with a way in only',
      [across(fence), point(-20, 6.5, { entrance: 'entrance' })],
      'all',
    ],
    [
      'a fence with an emergency exit',
      [across(fence), point(-20, 6.5, { entrance: 'emergency' })],
      'nobody',
    ],
    ['a locked gate drawn as a line', [across({ barrier: 'gate', locked: 'yes' })], 'nobody'],
    ['an area of steps', [band({ 'area:highway': 'steps' })], 'walkers'],
    [
      'an area of steps with a ramp through it',
      [band({ 'area:highway': 'steps' }), along({ highway: 'footway', incline: '6%' })],
      'all',
    ],
    [
      'an area of steps with a steep ramp through it',
      [band({ 'area:highway': 'steps' }), along({ highway: 'footway', incline: '20%' })],
      'walkers',
    ],
    [
      'an area of steps with a plain path through it',
      [band({ 'area:highway': 'steps' }), along({ highway: 'footway' })],
      'walkers',
    ],
    ['wide steps', [along({ highway: 'steps', width: '20' })], 'walkers'],
    ['steps drawn from side to side', [across({ highway: 'steps' })], 'walkers'],
    ['a sandy playground', [band({ leisure: 'playground', surface: 'sand' })], 'walkers'],
    [
      'a playground that takes no wheelchair',
      [band({ leisure: 'playground', wheelchair: 'no' })],
      'all',
    ],
    [
      'steps from side to side with a vertex midway',
      [
        line(
          [
            [-20, -10],
            [-20, 6.5],
            [-20, 25],
          ],
          { highway: 'steps' },
        ),
      ],
      'walkers',
    ],
    ['sand', [band({ natural: 'sand' })], 'walkers'],
    ['an area that only says wheelchair=no', [band({ wheelchair: 'no' })], 'walkers'],
    ['closed paving', [band({ ...paving, access: 'no' })], 'nobody'],
    ['private paving', [band({ ...paving, access: 'private' })], 'nobody'],
    ['a building site', [band({ landuse: 'construction' })], 'nobody'],
    ['a private car park', [band({ amenity: 'parking', access: 'private' })], 'all'],
    ['steps in a tunnel below', [along({ highway: 'steps', width: '20', tunnel: 'yes' })], 'all'],
    [
      'a shop that takes no wheelchair',
      [point(-20, 6.8, { shop: 'kiosk', wheelchair: 'no' })],
      'all',
    ],
  ])('%s', async (_, shapes, expected) => {
    expect(await whoPasses([...MIDDLE[ground], ...shapes])).toBe(expected);
  });
});

describe.each(['path', 'lane'])('on a %s, which one thing can fill', (ground) => {
  test.each([
    ['a point of steps', point(-20, 6.5, { highway: 'steps' }), 'walkers'],
    ['a point with a step', point(-21, 6.5, { step_count: '1' }), 'walkers'],
    ['a turnstile beside its middle', point(-21, 7.3, { barrier: 'turnstile' }), 'walkers'],
    [
      'a turnstile that is also a sign',
      point(-20, 6.5, { barrier: 'turnstile', qr: 'T1' }),
      'walkers',
    ],
    ['a narrow door', point(-20, 6.5, { door: 'yes', width: '0.6' }), 'walkers'],
    ['a disused gate', point(-20, 6.5, { barrier: 'gate', disused: 'yes' }), 'nobody'],
    ['steps drawn over it', along({ highway: 'steps' }), 'walkers'],
  ])('%s', async (_, shape, expected) => {
    expect(await whoPasses([...MIDDLE[ground], shape])).toBe(expected);
  });
});

describe('outdoors', () => {
  test.each([
    [
      'a closed path drawn over a path',
      [...MIDDLE.path, along({ highway: 'footway', access: 'no' })],
      'nobody',
    ],
    [
      'a sandy path across a path',
      [...MIDDLE.path, across({ highway: 'path', surface: 'sand' })],
      'all',
    ],
    ['steps beside a path', [...MIDDLE.path, along({ highway: 'steps' }, 7.2)], 'all'],
    ['a kerb along a path', [...MIDDLE.path, along(kerb)], 'all'],
    [
      'a fence that ends on a path',
      [
        ...MIDDLE.path,
        line(
          [
            [-20, 6.5],
            [-20, 25],
          ],
          fence,
        ),
      ],
      'all',
    ],
    [
      'a bridge over a fence',
      [
        footway(
          [
            [-30, 6.5],
            [-10, 6.5],
          ],
          { bridge: 'yes' },
        ),
        across(fence),
      ],
      'all',
    ],
    [
      'a paved path over sand',
      [
        footway(
          [
            [-30, 6.5],
            [-10, 6.5],
          ],
          { surface: 'asphalt' },
        ),
        band({ natural: 'sand' }),
      ],
      'all',
    ],
    ['a path through a mosque', [...MIDDLE.path, band({ building: 'mosque' })], 'nobody'],
    [
      'steps that leave room in a square',
      [...MIDDLE.square, along({ highway: 'steps', width: '16' })],
      'all',
    ],
    [
      'steps that leave half a metre',
      [...MIDDLE.square, along({ highway: 'steps', width: '19' })],
      'walkers',
    ],
    [
      'a ramp area on steps',
      [
        ...MIDDLE.square,
        band({ 'area:highway': 'steps' }),
        box([-23, 0, -17, 2], { ...paving, incline: '5%' }),
      ],
      'all',
    ],
    [
      'steps in the gap between two squares',
      [
        box([-30, 0, -20.2, 13], paving),
        box([-19.8, 0, -10, 13], paving),
        line(
          [
            [-20.2, 6.5],
            [-19.8, 6.5],
          ],
          { highway: 'steps' },
        ),
      ],
      'walkers',
    ],
    ['paving 60 cm wide', [box([-30, 6.2, -10, 6.8], paving)], 'walkers'],
    [
      'a wide gate beside a turnstile',
      [
        ...MIDDLE.square,
        across(fence),
        point(-20, 6.5, { barrier: 'turnstile' }),
        point(-20, 7.7, { barrier: 'gate' }),
      ],
      'all',
    ],
  ])('%s', async (_, shapes, expected) => {
    expect(await whoPasses(shapes)).toBe(expected);
  });

  test('steps in a square are told to walkers, with the way that they rise', async () => {
    const { campus, at } = await importShapes([
      ...ends,
      ...MIDDLE.square,
      along({ highway: 'steps', width: '20', incline: 'up' }),
    ]);
    const stairs = campus.edges.filter(({ kind }) => kind === 'stairs');
    const risesEast = ({ fromId, toId, incline }) =>
      at(fromId)[0] <= at(toId)[0] === (incline === 'up');
    expect(stairs.length).toBeGreaterThan(1);
    expect(
      stairs.filter((edge) => at(edge.fromId)[0] !== at(edge.toId)[0] && !risesEast(edge)),
    ).toEqual([]);
  });

  test('a path through a fence that is the only way is walked, reported, and not step-free', async () => {
    const map = await importShapes([...ends, ...MIDDLE.path, across(fence)]);
    expect([map.route('001') !== null, map.route('001', { stepFree: true })]).toEqual([true, null]);
    expect(causesOf(map)).toEqual(['pathThroughFence']);
  });

  test('no way is guessed round a locked gate', async () => {
    const { route } = await importShapes([
      ...ends,
      ...MIDDLE.path,
      point(-20, 6.5, { barrier: 'gate', locked: 'yes' }),
    ]);
    expect(route('001')).toBeNull();
  });
});

describe('indoors', () => {
  const onGround = (shape) => ({ ...shape, tags: { level: '0', ...shape.tags } });
  const wallToWall = (tags) =>
    onGround(
      line(
        [
          [7, 5],
          [7, 8],
        ],
        tags,
      ),
    );
  const patch = (tags) => onGround(box([6, 5, 8, 8], tags));
  const hallway = line(
    [
      [0, 6.5],
      [38, 6.5],
    ],
    { highway: 'corridor', level: '0' },
  );
  const verdictOf = ({ route }) => {
    if (route('001', { stepFree: true })) return 'all';
    return route('001') ? 'walkers' : 'nobody';
  };

  describe.each([
    ['an area', floor(0)],
    ['a line', [hallway, ...floor(0).slice(1)]],
    ['both', [hallway, ...floor(0)]],
  ])('in a corridor drawn as %s', (_, corridors) => {
    test.each([
      ['a kerb', [wallToWall(kerb)], 'walkers'],
      ['a row of turnstiles', [wallToWall({ barrier: 'turnstile' })], 'walkers'],
      [
        'a turnstile that is also an entrance',
        [point(7, 6.5, { barrier: 'turnstile', entrance: 'yes', level: '0' })],
        'walkers',
      ],
      ['a point with a step', [point(7, 6.9, { step_count: '1', level: '0' })], 'walkers'],
      ['a locked gate', [point(7, 6.5, { barrier: 'gate', locked: 'yes', level: '0' })], 'nobody'],
      [
        'a strip of floor with a step',
        [onGround(box([7, 5, 7.2, 8], { indoor: 'area', step_count: '1' }))],
        'walkers',
      ],
      ['an area of steps', [patch({ 'area:highway': 'steps' })], 'walkers'],
      [
        'steps',
        [
          onGround(
            line(
              [
                [6, 6.5],
                [8, 6.5],
              ],
              { highway: 'steps' },
            ),
          ),
        ],
        'walkers',
      ],
      [
        'an area of steps with its line',
        [
          patch({ highway: 'steps', indoor: 'area' }),
          onGround(
            line(
              [
                [6, 6.5],
                [8, 6.5],
              ],
              { highway: 'steps' },
            ),
          ),
        ],
        'walkers',
      ],
      ['a steep ramp', [patch({ indoor: 'corridor', incline: '20%' })], 'walkers'],
      ['a gentle ramp', [patch({ indoor: 'corridor', incline: '5%' })], 'all'],
      ['floor under construction', [patch({ indoor: 'area', construction: 'yes' })], 'nobody'],
      ['an area that only says access=no', [patch({ access: 'no' })], 'nobody'],
      [
        'a turnstile off the middle',
        [point(7, 7.4, { barrier: 'turnstile', level: '0' })],
        'walkers',
      ],
      [
        'a lock on the door',
        [point(15, 8, { barrier: 'gate', locked: 'yes', level: '0' })],
        'nobody',
      ],
      ['a step on top of the door', [point(15, 8, { step_count: '1', level: '0' })], 'walkers'],
      ['a kerb on top of the entrance', [point(0, 6.5, kerb)], 'walkers'],
      [
        'a closed floor',
        [box([0, 0, 40, 13], { indoor: 'level', level: '0', access: 'no' })],
        'nobody',
      ],
      ['a kerb on the floor above', [wallToWall({ ...kerb, level: '1' })], 'all'],
    ])('%s', async (__, shapes, expected) => {
      expect(verdictOf(await importShapes([...approach(), ...corridors, ...shapes]))).toBe(
        expected,
      );
    });
  });

  const foyer = [
    ...approach(),
    corridor([0, 0, 30, 13]),
    room('001', [30, 0, 40, 13]),
    door(30, 6.5),
  ];
  const wall = (from, to) =>
    onGround(
      line(
        [
          [15, from],
          [15, to],
        ],
        { indoor: 'wall' },
      ),
    );
  const steps = (width) =>
    onGround(
      line(
        [
          [13, 6.5],
          [17, 6.5],
        ],
        { highway: 'steps', width },
      ),
    );
  test.each([
    ['steps that leave room', [steps('8')], 'all'],
    ['steps from wall to wall', [steps('13')], 'walkers'],
    [
      'steps with a ramp through them',
      [
        steps('13'),
        onGround(
          footway(
            [
              [13, 2],
              [17, 2],
            ],
            { incline: '5%' },
          ),
        ),
      ],
      'all',
    ],
    [
      'steps with a ramp area on them',
      [steps('13'), corridor([13, 1, 17, 3], '0', { incline: '5%' })],
      'all',
    ],
    ['a gap of 60 cm', [wall(0, 6.2), wall(6.8, 13)], 'walkers'],
    ['a gap of 60 cm and one of 90', [wall(0.9, 6.2), wall(6.8, 13)], 'all'],
  ])('in a foyer, %s', async (_, shapes, expected) => {
    expect(verdictOf(await importShapes([...foyer, ...shapes]))).toBe(expected);
  });

  test.each([
    [{}, 'all'],
    [{ wheelchair: 'no' }, 'walkers'],
    [{ room: 'corridor', step_count: '2' }, 'walkers'],
    [{ room: 'prayer' }, 'all'],
    [{ access: 'no' }, 'nobody'],
    [{ room: 'lobby', disused: 'yes' }, 'nobody'],
  ])('a porch with %j that is the only way lets through %s', async (tags, expected) => {
    const porch = [room('P', [0, 5, 4, 8], '0', tags), door(4, 6.5), corridor([4, 5, 40, 8])];
    expect(verdictOf(await importShapes([...approach(), ...porch, ...floor(0).slice(1)]))).toBe(
      expected,
    );
  });
});

describe('a building with a door at each end', () => {
  const doors = [-28, -12].map((x) => door(x, 6.5, '0', { entrance: 'yes' }));
  const paths = [
    footway([
      [-30, 6.5],
      [-28, 6.5],
    ]),
    footway([
      [-12, 6.5],
      [-10, 6.5],
    ]),
  ];
  const HALL = [-28, 0, -12, 13];
  const shell = (tags) => building(HALL, { ref: 'M', ...tags });
  test.each([
    ['a prayer room', [shell(), room('M1', HALL, '0', { room: 'prayer' })], 'nobody'],
    [
      'an open prayer area',
      [shell(), box(HALL, { indoor: 'area', amenity: 'place_of_worship', level: '0' })],
      'nobody',
    ],
    ["a mosque's corridor", [shell({ building: 'mosque' }), corridor(HALL)], 'nobody'],
    ["a mosque's plain room", [shell({ amenity: 'place_of_worship' }), room('M1', HALL)], 'nobody'],
    ['a corridor of a disused building', [shell({ disused: 'yes' }), corridor(HALL)], 'nobody'],
    [
      'a room that only its name shows to be for prayer',
      [shell(), room('M1', HALL, '0', { name: 'مصلى الطالبات' })],
      'nobody',
    ],
    ['a university hall', [shell(), room('M1', HALL, '0', { name: 'جامعة القاهرة' })], 'all'],
    [
      'a building that takes no wheelchair',
      [shell({ wheelchair: 'no' }), corridor(HALL)],
      'walkers',
    ],
    ['any other porch', [shell(), room('M1', HALL)], 'all'],
  ])('with %s', async (_, shapes, expected) => {
    expect(await whoPasses([...doors, ...paths, ...shapes])).toBe(expected);
  });
});
