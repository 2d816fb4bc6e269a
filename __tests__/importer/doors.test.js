import {
  approach,
  building,
  corridor,
  door,
  floor,
  footway,
  importShapes,
  point,
  room,
} from '../support/drawnMap.js';

const base = [...approach(), ...floor(0)];

describe("a room's doors", () => {
  test.each([[7.6], [8.4], [7.4]])('a door drawn at y=%d is put on its wall', async (y) => {
    const { place, at } = await importShapes([...approach(), ...floor(0).slice(0, 2), door(15, y)]);
    expect(at(place('001').doorNodeId)).toEqual([15, 8]);
  });

  test('a door with no level, or on another floor, is told apart', async () => {
    const upstairs = await importShapes([
      ...approach(),
      ...floor(0).slice(0, 2),
      corridor([0, 5, 40, 8], '1'),
      door(12, 8, '1'),
    ]);
    expect(upstairs.place('001').doorless).toBe(true);
    const unlevelled = await importShapes([
      ...approach(),
      ...floor(0).slice(0, 2),
      door(12, 8, ''),
    ]);
    expect(unlevelled.at(unlevelled.place('001').doorNodeId)).toEqual([12, 8]);
  });

  test('a room with two doors is reached by the cheapest usable one', async () => {
    const { route } = await importShapes([...base, door(11, 8, '0', { step_count: '2' })]);
    expect(route('001').points.at(-1)).toEqual([11, 8]);
    expect(route('001', { stepFree: true }).points.at(-1)).toEqual([15, 8]);
  });

  test('a room with no door is reached in the corridor beside it, and reported', async () => {
    const { route, place, notes, node } = await importShapes([
      ...base,
      room('SHUT', [20, 0, 30, 5]),
    ]);
    const [x, y] = route('SHUT').points.at(-1);
    expect([x, y > 5 && y < 6]).toEqual([25, true]);
    expect(node(place('SHUT').doorNodeId).facingDeg).toBe(180);
    expect(notes).toMatchObject([
      { id: place('SHUT').id, message: expect.stringMatching(/no door/) },
    ]);
  });

  test('a door on no wall is reported', async () => {
    const { messages } = await importShapes([...base, door(15, 11)]);
    expect(messages).toEqual([expect.stringMatching(/on no wall/)]);
  });

  test('a private door is used for its own room, not the room next door', async () => {
    const { route } = await importShapes([
      ...base,
      room('002', [20, 8, 30, 13]),
      door(25, 8, '0', { access: 'private' }),
      door(20, 10),
    ]);
    expect(route('002').points.at(-1)).toEqual([25, 8]);
  });
});

describe('passages', () => {
  // The corridor makes a U round room MID, whose two doors would be a short cut to END.
  const roundabout = [
    ...approach().slice(1),
    building([0, 0, 40, 30]),
    corridor([0, 5, 10, 8]),
    corridor([7, 5, 10, 30]),
    corridor([7, 27, 23, 30]),
    corridor([20, 5, 23, 30]),
    room('END', [23, 5, 30, 12]),
    door(23, 6.5),
  ];
  const goesRound = (route) => route.points.some(([, y]) => y > 27);

  test('a room is no short cut', async () => {
    const { route } = await importShapes([
      ...roundabout,
      room('MID', [10, 5, 20, 12]),
      door(10, 6.5),
      door(20, 6.5),
    ]);
    expect(goesRound(route('END'))).toBe(true);
  });

  test('an inner office is reached through its outer one, which is still no short cut', async () => {
    const { route } = await importShapes([
      ...roundabout,
      room('MID', [10, 5, 20, 12]),
      door(10, 6.5),
      door(20, 6.5),
      room('INNER', [10, 12, 20, 20]),
      door(13, 12),
    ]);
    expect(route('INNER').points).toEqual(
      expect.arrayContaining([
        [10, 6.5],
        [13, 12],
      ]),
    );
    expect(goesRound(route('END'))).toBe(true);
  });

  test.each([
    ['a private door', [corridor([10, 5, 20, 8]), door(10, 6.5, '0', { access: 'private' })]],
    [
      'a private door in mid-corridor',
      [corridor([10, 5, 20, 8]), door(15, 6.5, '0', { access: 'private' })],
    ],
    [
      'an emergency door',
      [corridor([10, 5, 20, 8]), door(10, 6.5, '0', { entrance: 'emergency' })],
    ],
    ['a private corridor', [corridor([10, 5, 20, 8], '0', { access: 'private' })]],
    ['a closed corridor', [corridor([10, 5, 20, 8], '0', { access: 'no' })]],
  ])('%s is no short cut', async (_, shortCut) => {
    expect(goesRound((await importShapes([...roundabout, ...shortCut])).route('END'))).toBe(true);
  });

  test.each([
    ['corridor', [corridor([10, 5, 20, 8], '0', { wheelchair: 'no' })]],
    ['door', [corridor([10, 5, 20, 8]), door(10, 6.5, '0', { wheelchair: 'limited' })]],
    ['turnstile', [corridor([10, 5, 20, 8]), point(15, 6.5, { barrier: 'turnstile' })]],
    [
      'few steps',
      [
        corridor([10, 5, 20, 8]),
        footway(
          [
            [14, 6.5],
            [16, 6.5],
          ],
          { highway: 'steps', level: '0' },
        ),
      ],
    ],
  ])('a wheelchair goes round a %s that it cannot pass', async (_, shortCut) => {
    const { route } = await importShapes([...roundabout, ...shortCut]);
    expect([false, true].map((stepFree) => goesRound(route('END', { stepFree })))).toEqual([
      false,
      true,
    ]);
  });

  test('a private door that is the only way is used, and reported', async () => {
    const { route, messages } = await importShapes([
      ...base,
      door(5, 6.5, '0', { access: 'private' }),
    ]);
    expect(route('001')).not.toBeNull();
    expect(messages).toEqual([expect.stringMatching(/private door is the only way/)]);
  });

  test('a porch is walked through', async () => {
    const { route } = await importShapes([
      ...approach(),
      room('PORCH', [0, 5, 4, 8]),
      door(4, 6.5),
      corridor([4, 5, 40, 8]),
      ...floor(0).slice(1),
    ]);
    expect(route('001', { stepFree: true }).totalM).toBeCloseTo(56.5, 0);
  });
});

describe('entrances', () => {
  const withBackDoor = (tags) => [
    ...approach().filter((shape) => !shape.tags.entrance),
    ...floor(0),
    door(0, 6.5, '0', tags),
    door(40, 6.5, '0', { entrance: 'yes' }),
    footway([
      [-40, 6.5],
      [-40, -10],
      [45, -10],
      [45, 6.5],
      [40, 6.5],
    ]),
  ];
  const usesWestDoor = ({ points }) => !points.some(([x]) => x > 40);

  test.each([
    [{ entrance: 'yes' }, true, true],
    [{ entrance: 'yes', wheelchair: 'no' }, true, false],
    [{ entrance: 'yes', wheelchair: 'limited' }, true, false],
    [{ entrance: 'yes', door: 'revolving' }, true, false],
    [{ entrance: 'yes', door: 'revolving', wheelchair: 'yes' }, true, true],
    [{ entrance: 'yes', step_count: '1' }, true, false],
    [{ entrance: 'yes', step_count: '0' }, true, true],
    [{ entrance: 'yes', access: 'private' }, false, false],
    [{ entrance: 'yes', access: 'no' }, false, false],
    [{ entrance: 'emergency' }, false, false],
    [{ entrance: 'exit' }, false, false],
  ])('%j lets in walkers: %s, and wheelchairs: %s', async (tags, ...expected) => {
    const { route } = await importShapes(withBackDoor(tags));
    expect([false, true].map((stepFree) => usesWestDoor(route('001', { stepFree })))).toEqual(
      expected,
    );
  });

  test('an exit is a way out, and an emergency exit is not', async () => {
    const wayOut = async (entrance) =>
      (await importShapes(withBackDoor({ entrance }))).route('GATE', { from: '001' });
    expect(usesWestDoor(await wayOut('exit'))).toBe(true);
    expect(usesWestDoor(await wayOut('emergency'))).toBe(false);
  });

  test('a path along the wall does not enter by the door that it passes', async () => {
    const { route } = await importShapes([
      ...approach({ wheelchair: 'no' }).filter(({ tags }) => !tags.highway),
      ...floor(0),
      footway([
        [-40, 6.5],
        [0, 0],
        [0, 6.5],
        [0, 30],
      ]),
      { ...door(0, 30), tags: { barrier: 'gate', ref: 'NORTH', name: 'North gate' } },
    ]);
    expect(route('NORTH', { stepFree: true }).steps.map(({ kind }) => kind)).not.toContain(
      'enterBuilding',
    );
  });

  test('an entrance may be on any level', async () => {
    const { route, campus, node } = await importShapes([
      ...approach({ level: '-1' }),
      ...floor(-1),
    ]);
    expect(route('-101').floorChanges).toBe(0);
    expect(node(campus.buildings[0].entranceNodeIds[0])).toMatchObject({
      level: -1,
      facingDeg: 90,
    });
  });

  test('a room may open straight to the outdoors', async () => {
    const { route } = await importShapes([...approach(), room('HALL', [0, 0, 40, 13])]);
    expect(route('HALL').points.at(-1)).toEqual([0, 6.5]);
  });
});
