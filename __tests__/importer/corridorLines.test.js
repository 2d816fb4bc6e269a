import {
  approach,
  bendsOf,
  corridor,
  door,
  floor,
  footway,
  importShapes,
  line,
  point,
  room,
} from '../support/drawnMap.js';

describe('corridors drawn as lines', () => {
  const hallway = (points, tags) => line(points, { highway: 'corridor', level: '0', ...tags });
  const rooms = floor(0).slice(1);

  test.each([
    [
      'that passes the door',
      [
        hallway([
          [0, 6.5],
          [38, 6.5],
        ]),
      ],
    ],
    [
      'with a branch to the door',
      [
        hallway([
          [0, 6.5],
          [15, 6.5],
          [38, 6.5],
        ]),
        hallway([
          [15, 6.5],
          [15, 8],
        ]),
      ],
    ],
    [
      'with a branch into the room',
      [
        hallway([
          [0, 6.5],
          [38, 6.5],
        ]),
        hallway([
          [15, 6.5],
          [15, 11],
        ]),
      ],
    ],
    [
      'tagged as an indoor footway',
      [
        footway(
          [
            [0, 6.5],
            [38, 6.5],
          ],
          { indoor: 'yes', level: '0' },
        ),
      ],
    ],
    [
      'that starts outdoors',
      [
        footway(
          [
            [-10, 6.5],
            [38, 6.5],
          ],
          { level: '0' },
        ),
      ],
    ],
  ])('a room is reached along a line %s', async (_, lines) => {
    const { route, place } = await importShapes([...approach(), ...lines, ...rooms]);
    expect(bendsOf(route('001'))).toEqual([
      [-40, 6.5],
      [15, 6.5],
      [15, 8],
    ]);
    expect(route('001').steps.map(({ kind }) => kind)).toContain('enterBuilding');
    expect(place('001').doorless).toBeUndefined();
  });

  test('a line that ends on a wall shows where the door is', async () => {
    const { place, at } = await importShapes([
      ...approach(),
      hallway([
        [0, 6.5],
        [12, 6.5],
        [12, 8],
      ]),
      rooms[0],
    ]);
    expect(at(place('001').doorNodeId)).toEqual([12, 8]);
  });

  test('a line that joins a path at the outer wall is an entrance', async () => {
    const shapes = approach().filter(({ tags }) => !tags.entrance);
    const { route, campus } = await importShapes([
      ...shapes,
      hallway([
        [0, 6.5],
        [38, 6.5],
      ]),
      ...rooms,
    ]);
    expect(route('001')).not.toBeNull();
    expect(campus.buildings[0].entranceNodeIds).toHaveLength(1);
  });

  test('a line inside an area is followed', async () => {
    const { route } = await importShapes([
      ...approach(),
      ...floor(0),
      hallway([
        [0, 6.5],
        [3, 5.6],
        [38, 5.6],
      ]),
    ]);
    expect(route('001').points).toContainEqual([15, 5.6]);
  });

  test('an area serves the doors that its line stops short of', async () => {
    const { route } = await importShapes([
      ...approach(),
      ...floor(0),
      hallway([
        [0, 6.5],
        [4, 6.5],
      ]),
    ]);
    expect(route('001').totalM).toBeCloseTo(56.5, 0);
  });

  test('a line leads on from an area', async () => {
    const { route } = await importShapes([
      ...approach(),
      corridor([0, 3, 6, 10]),
      hallway([
        [6, 6.5],
        [38, 6.5],
      ]),
      ...rooms,
    ]);
    expect(route('001').totalM).toBeCloseTo(56.5, 0);
  });

  test('a line through a room is no short cut', async () => {
    const { route } = await importShapes([
      ...approach(),
      hallway([
        [0, 6.5],
        [5, 6.5],
        [10, 6.5],
        [20, 6.5],
        [25, 6.5],
        [30, 6.5],
      ]),
      hallway([
        [5, 6.5],
        [5, 1],
        [25, 1],
        [25, 6.5],
      ]),
      room('MID', [10, 3, 20, 13]),
      door(10, 6.5),
      door(20, 6.5),
      room('END', [30, 3, 40, 13]),
      door(30, 6.5),
    ]);
    expect(route('END').points).toContainEqual([5, 1]);
  });

  test('a one-way line is walked one way, and a door on a line can stop wheelchairs', async () => {
    const { route } = await importShapes([
      ...approach(),
      hallway(
        [
          [0, 6.5],
          [5, 6.5],
          [38, 6.5],
        ],
        { oneway: 'yes' },
      ),
      door(5, 6.5, '0', { wheelchair: 'no' }),
      ...rooms,
    ]);
    expect(route('001')).not.toBeNull();
    expect(route('001', { stepFree: true })).toBeNull();
    expect(route('GATE', { from: '001' })).toBeNull();
  });

  test('a room drawn as a point is reached from the line', async () => {
    const { route } = await importShapes([
      ...approach(),
      hallway([
        [0, 6.5],
        [38, 6.5],
      ]),
      point(20, 9, { indoor: 'room', ref: 'DOT', level: '0' }),
    ]);
    expect(bendsOf(route('DOT')).slice(1)).toEqual([
      [20, 6.5],
      [20, 9],
    ]);
  });
});
