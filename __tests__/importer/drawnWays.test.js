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
import { causesOf } from '../support/shortCut.js';

const [outline, entrance, path, gate] = approach();
const hallway = (points, tags) => line(points, { highway: 'corridor', level: '0', ...tags });
const passes = ({ points }, at) => points.some(([x, y]) => Math.hypot(x - at[0], y - at[1]) < 0.5);

describe('through rooms', () => {
  const reading = [
    corridor([0, 5, 10, 8]),
    room('READ', [10, 0, 30, 13]),
    door(10, 6.5),
    corridor([30, 0, 33, 13]),
  ];
  const beyond = [room('END', [33, 0, 40, 13]), door(33, 6.5)];

  test.each([
    ['a double door', [door(30, 6), door(30, 7)]],
    ['three doors', [door(30, 2), door(30, 6.5), door(30, 11)]],
    ['double doors on both sides', [door(10, 7.5), door(30, 6), door(30, 7)]],
  ])('a room with %s onto a corridor leads to it', async (_, doors) => {
    const { route } = await importShapes([...approach(), ...reading, ...beyond, ...doors]);
    expect(route('END', { stepFree: true })).not.toBeNull();
    expect(route('READ', { from: 'END' }).totalM).toBeLessThan(6);
  });

  test('the aisle that is drawn through a room is followed', async () => {
    const aisle = hallway([
      [10, 6.5],
      [12, 6.5],
      [12, 12],
      [28, 12],
      [28, 6.5],
      [30, 6.5],
    ]);
    const { route } = await importShapes([
      ...approach(),
      ...reading,
      ...beyond,
      door(30, 6.5),
      aisle,
    ]);
    expect(
      [
        [12, 12],
        [28, 12],
      ].map((at) => passes(route('END'), at)),
    ).toEqual([true, true]);
  });

  test('steps across a room that is the only way stop wheelchairs', async () => {
    const steps = line(
      [
        [19, 6.5],
        [21, 6.5],
      ],
      { highway: 'steps', level: '0', width: '13' },
    );
    const { route } = await importShapes([
      ...approach(),
      ...reading,
      ...beyond,
      door(30, 6.5),
      steps,
    ]);
    expect([route('END').hasStairs, route('END', { stepFree: true })]).toEqual([true, null]);
  });

  test.each([
    ['neither has a door', []],
    ['the first has a door', [door(12, 8)]],
  ])('a line leads to an office behind an office, where %s', async (_, doors) => {
    const { route, place } = await importShapes([
      ...approach(),
      hallway([
        [0, 6.5],
        [12, 6.5],
        [38, 6.5],
      ]),
      hallway([
        [12, 6.5],
        [12, 10.5],
      ]),
      room('OUTER', [10, 8, 20, 10.5]),
      room('INNER', [10, 10.5, 20, 13]),
      ...doors,
    ]);
    expect([route('INNER').points.at(-1), place('INNER').doorless]).toEqual([
      [12, 10.5],
      undefined,
    ]);
  });

  test('a prayer room is passed through only after every other room', async () => {
    const { route } = await importShapes([
      ...approach(),
      corridor([0, 0, 10, 13]),
      corridor([30, 0, 33, 13]),
      ...beyond,
      room('PRAY', [10, 4, 30, 13], '0', { room: 'prayer' }),
      door(10, 6.5),
      door(30, 6.5),
      room('A', [10, 0, 20, 4]),
      room('B', [20, 0, 30, 4]),
      door(10, 2),
      door(20, 2),
      door(30, 2),
    ]);
    expect(passes(route('END'), [20, 2])).toBe(true);
  });

  test('a room leads to a court that other rooms open onto', async () => {
    const { route } = await importShapes([
      entrance,
      path,
      gate,
      building([0, 0, 10, 13]),
      room('FRONT', [0, 0, 10, 13]),
      door(10, 6.5, '0', { access: 'private' }),
      footway([
        [10, 6.5],
        [20, 6.5],
      ]),
      building([20, 0, 30, 13], { ref: 'B' }),
      room('BACK', [20, 0, 30, 13]),
      door(20, 6.5),
    ]);
    expect(route('BACK')).not.toBeNull();
  });
});

describe('lines and outlines', () => {
  test.each([['0'], ['-1']])('a corridor on level %s runs on beyond the outline', async (level) => {
    const map = await importShapes([
      ...approach({ level }),
      hallway(
        [
          [0, 6.5],
          [45, 6.5],
        ],
        { level },
      ),
      hallway(
        [
          [45, 6.5],
          [70, 6.5],
        ],
        { level },
      ),
      room('FAR', [60, 8, 70, 13], level),
      door(65, 8, level),
    ]);
    expect(map.route('FAR').steps.filter(({ kind }) => kind === 'enterBuilding')).toHaveLength(1);
    expect([map.campus.buildings.length, causesOf(map)]).toEqual([1, ['beyondOutline']]);
  });

  test.each([
    [{ covered: 'yes' }],
    [{ covered: 'arcade', level: '0' }],
    [{ tunnel: 'building_passage', level: '0' }],
    [{ tunnel: 'building_passage' }],
  ])('a path with %j serves the rooms beside it', async (tags) => {
    const { route } = await importShapes([
      outline,
      path,
      gate,
      footway(
        [
          [0, 6.5],
          [38, 6.5],
        ],
        tags,
      ),
      ...floor(0).slice(1),
    ]);
    expect(route('001', { stepFree: true })?.points.at(-1)).toEqual([15, 8]);
  });

  test('a path meets an indoor line well inside the outline', async () => {
    const { route } = await importShapes([
      outline,
      gate,
      footway([
        [-40, 6.5],
        [6, 6.5],
      ]),
      hallway([
        [6, 6.5],
        [38, 6.5],
      ]),
      ...floor(0).slice(1),
    ]);
    expect(route('001').totalM).toBeCloseTo(56.5, 0);
  });
});

describe('ways in', () => {
  test('a room on a closed corridor is cut off, and is not guessed a door', async () => {
    const closed = corridor([8, 5, 40, 8], '0', { construction: 'yes' });
    const map = await importShapes([
      ...approach(),
      corridor([0, 5, 8, 8]),
      closed,
      ...floor(0).slice(1),
    ]);
    expect([map.route('001'), causesOf(map)]).toEqual([null, ['closedDoor']]);
  });

  test('an area of steps at the entrance is joined to the path that stops short of it', async () => {
    const steps = box([-3, 2, 0, 11], { 'area:highway': 'steps' });
    const { route } = await importShapes([
      outline,
      entrance,
      gate,
      footway([
        [-40, 6.5],
        [-5, 6.5],
      ]),
      steps,
      ...floor(0),
    ]);
    expect([route('001').hasStairs, route('001', { stepFree: true })]).toEqual([true, null]);
  });

  test('a room whose door is locked has no route, and says why', async () => {
    const map = await importShapes([
      ...approach(),
      ...floor(0).slice(0, 2),
      door(15, 8, '0', { locked: 'yes' }),
    ]);
    expect([map.route('001'), causesOf(map)]).toEqual([null, ['closedDoor']]);
  });

  test('an emergency exit that is the only outer door is no way in, and is named', async () => {
    const map = await importShapes([...approach({ entrance: 'emergency' }), ...floor(0)]);
    expect([map.route('001'), causesOf(map)]).toEqual([
      null,
      ['emergencyExitOnly', 'guessedEntrance'],
    ]);
  });

  test('an entrance leads across a lobby that is not drawn, and is reported', async () => {
    const map = await importShapes([...approach(), corridor([5, 5, 40, 8]), ...floor(0).slice(1)]);
    expect(map.route('001').totalM).toBeCloseTo(56.5, 0);
    expect(causesOf(map)).toEqual(['undrawnLobby']);
  });

  test.each([
    ['a path that ends at a corridor', [path], 'pathAtWall'],
    [
      'an outer door near a path',
      [
        footway([
          [-40, 6.5],
          [-2, 6.5],
        ]),
        door(0, 6.5),
      ],
      'unmarkedEntrance',
    ],
  ])('%s is taken where there is no entrance, and reported', async (_, shapes, cause) => {
    const map = await importShapes([outline, gate, ...floor(0), ...shapes]);
    expect(map.route('001').totalM).toBeCloseTo(56.5, 0);
    expect(causesOf(map)).toEqual([cause]);
  });

  test.each([
    [
      'a path that ends at a corridor',
      [
        footway([
          [-40, 6.5],
          [-40, -5],
          [45, -5],
          [45, 6.5],
          [40, 6.5],
        ]),
      ],
    ],
    [
      'an outer door near a path',
      [
        footway([
          [-40, 6.5],
          [-40, -5],
          [45, -5],
          [45, 6.5],
        ]),
        door(40, 6.5),
      ],
    ],
  ])('%s is not taken beside an entrance', async (_, shapes) => {
    const { campus, notes } = await importShapes([...approach(), ...floor(0), ...shapes]);
    expect([campus.buildings[0].entranceNodeIds.length, notes]).toEqual([1, []]);
  });

  test.each([
    [2, true, []],
    [5, false, ['farFromPath']],
    [25, false, ['farFromPath']],
    [120, false, ['openGround']],
  ])('an entrance %d m from a path is reached; step-free: %s', async (gapM, isStepFree, causes) => {
    const far = { ...gate, coordinates: [-150, 6.5] };
    const map = await importShapes([
      outline,
      entrance,
      far,
      footway([
        [-150, 6.5],
        [-gapM, 6.5],
      ]),
      ...floor(0),
    ]);
    expect(map.route('001').totalM).toBeCloseTo(166.5, 0);
    expect([map.route('001', { stepFree: true }) !== null, causesOf(map)]).toEqual([
      isStepFree,
      causes,
    ]);
    expect(map.campus.edges.some(({ unmapped }) => unmapped)).toBe(!isStepFree);
  });

  const second = (x) => [
    building([x, 0, x + 20, 13], { ref: 'B' }),
    room('B1', [x, 0, x + 20, 13]),
    door(x, 6.5, '0', { entrance: 'yes' }),
    footway([
      [x - 10, 6.5],
      [x, 6.5],
    ]),
  ];
  test.each([
    [100, true],
    [900, false],
  ])(
    'buildings %d m apart whose paths do not meet are joined over open ground: %s',
    async (x, isJoined) => {
      const { route } = await importShapes([...approach(), ...floor(0), ...second(x)]);
      expect([route('B1') !== null, route('B1', { stepFree: true })]).toEqual([isJoined, null]);
      expect(route('B1', { from: 'B' })).not.toBeNull();
    },
  );

  test('open ground is crossed round a fence, or by its gate', async () => {
    const fence = line(
      [
        [60, -10],
        [60, 20],
      ],
      { barrier: 'fence' },
    );
    const lengthWith = async (...shapes) =>
      (await importShapes([...approach(), ...floor(0), ...second(100), ...shapes])).route('B1')
        .totalM;
    expect(await lengthWith(fence)).toBeGreaterThan(
      (await lengthWith(fence, point(60, 0, { barrier: 'gate' }))) + 1,
    );
  });
});

describe('with nothing drawn indoors', () => {
  const named = (ref, x, y) => building([x, y, x + 20, y + 10], { ref, building: 'yes' });

  test('every named building is a place, reached at the wall nearest its path', async () => {
    const map = await importShapes([
      gate,
      footway([
        [-40, 6.5],
        [100, 6.5],
      ]),
      named('N', 0, 10),
      named('S', 30, -10),
      named('FAR', 60, 120),
      box([60, 10, 70, 20], { building: 'yes' }),
    ]);
    expect(map.campus.buildings.map(({ code, floors }) => [code, floors])).toEqual([
      ['FAR', []],
      ['N', []],
      ['S', []],
    ]);
    expect(['N', 'S'].map((code) => map.route(code, { stepFree: true }).points.at(-1))).toEqual([
      [10, 10],
      [40, 0],
    ]);
    expect([map.route('FAR').points.at(-1), map.route('FAR', { stepFree: true })]).toEqual([
      [70, 120],
      null,
    ]);
  });

  test('with no path either, they are joined over open ground', async () => {
    const { route } = await importShapes([named('A', 0, 0), named('B', 60, 0), named('C', 30, 80)]);
    expect(['B', 'C'].map((code) => route(code, { from: 'A' }) !== null)).toEqual([true, true]);
  });
});

describe('rooms with no door', () => {
  test('one on the street is reached at the wall that faces a path', async () => {
    const map = await importShapes([
      outline,
      gate,
      footway([
        [-40, 6.5],
        [-5, 16],
        [40, 16],
      ]),
      room('SHOP', [0, 0, 20, 13]),
      room('NEXT', [20, 0, 40, 13]),
    ]);
    expect(map.route('NEXT').points.at(-1)).toEqual([30, 13]);
    expect(causesOf(map)).toEqual(['streetFront', 'streetFront']);
  });

  test('one between two corridors is reached from the one that has a way in', async () => {
    const { route } = await importShapes([
      ...approach(),
      corridor([0, 5, 22, 8]),
      room('MID', [20, 8, 30, 11]),
      corridor([20, 11, 30, 13]),
    ]);
    expect(route('MID').points.at(-1)[1]).toBeLessThan(8);
  });

  test('one that no corridor is near is reported, with the place that it cuts off', async () => {
    const { notes, place } = await importShapes([
      entrance,
      path,
      gate,
      building([0, 0, 40, 50]),
      ...floor(0),
      corridor([0, 5, 40, 8], '1'),
      room('BACK', [0, 40, 40, 50], '1'),
    ]);
    expect(notes).toMatchObject([
      {
        cause: 'sealedRoom',
        isGuess: false,
        buildingId: 'a',
        level: 1,
        cutsOff: [place('BACK').id],
      },
    ]);
  });
});

describe('what is not read', () => {
  test('each value on the campus is reported once', async () => {
    const { notes } = await importShapes([
      ...approach(),
      ...floor(0),
      box([22, 8, 24, 10], { indoor: 'atrium', level: '0' }),
      box([26, 8, 28, 10], { indoor: 'atrium', level: '0' }),
      line(
        [
          [-20, 10],
          [-10, 10],
        ],
        { highway: 'via_ferrata' },
      ),
      point(-20, 20, { barrier: 'portcullis' }),
      point(-25, 6.5, { highway: 'crossing' }),
      line(
        [
          [-900, 10],
          [-800, 10],
        ],
        { highway: 'raceway' },
      ),
    ]);
    expect(notes.map(({ id }) => id).sort()).toEqual([
      'barrier=portcullis',
      'highway=via_ferrata',
      'indoor=atrium on 2 objects',
    ]);
  });
});

describe('names', () => {
  test.each([
    ['Corridor 1', []],
    ['الممر الشرقي', []],
    ['Founders Hall', ['بهو Founders Hall']],
  ])('a corridor called %s is no room', async (name, expected) => {
    const { campus } = await importShapes([...approach(), corridor([0, 5, 40, 8], '0', { name })]);
    expect(campus.places.filter(({ type }) => !type).map(({ nameAr }) => nameAr)).toEqual(expected);
  });

  test.each([
    [
      "the floor's outline",
      [
        box([0, 0, 40, 13], { indoor: 'level', level: '1', 'level:ref': 'M' }),
        room('X', [20, 8, 30, 13], '1', { 'level:ref': '7' }),
      ],
      { 1: 'M' },
    ],
    [
      'most of its rooms',
      ['2', '2', '3'].map((ref, i) =>
        room(`X${i}`, [20 + i * 5, 8, 25 + i * 5, 13], '1', { 'level:ref': ref }),
      ),
      { 1: '2' },
    ],
    [
      'a list',
      [box([30, 8, 33, 11], { highway: 'elevator', level: '0;1', 'level:ref': 'G;1' })],
      { 0: 'G' },
    ],
  ])('a floor is named by %s', async (_, shapes, floorRefs) => {
    const { campus } = await importShapes([...approach(), ...floor(0), ...floor(1), ...shapes]);
    expect(campus.buildings[0].floorRefs).toEqual(floorRefs);
  });

  test('a sign is labelled with the name of its floor', async () => {
    const sign = point(5, 6, { qr: 'S', level: '0' });
    const { campus } = await importShapes([
      ...approach(),
      corridor([0, 5, 40, 8], '0', { 'level:ref': '1' }),
      sign,
    ]);
    expect(campus.qrAnchors[0].labelEn).toMatch(/Floor 1$/);
  });
});
