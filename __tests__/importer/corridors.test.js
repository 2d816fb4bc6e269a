import fc from 'fast-check';
import { nearestOnSegment } from '../../src/utils/geo.js';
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
  plane,
  point,
  room,
  turned,
} from '../support/drawnMap.js';
import { wallCrossings } from '../support/wallCrossings.js';

/** The points at which a route changes direction, with its two ends. */
const bendsOf = ({ points }) =>
  points.filter(
    (at, i) =>
      !i || !points[i + 1] || nearestOnSegment(at, points[i - 1], points[i + 1]).distance > 0.12,
  );

describe('corridors drawn as areas', () => {
  test('a route runs down the middle and meets the door square-on', async () => {
    const { route, place, node } = await importShapes([...approach(), ...floor(0)]);
    expect(bendsOf(route('001'))).toEqual([
      [-40, 6.5],
      [15, 6.5],
      [15, 8],
    ]);
    expect(node(place('001').doorNodeId)).toMatchObject({ kind: 'door', facingDeg: 0, level: 0 });
  });

  test('a corner is one square turn', async () => {
    const { route } = await importShapes([
      ...approach().slice(1),
      building([0, 0, 40, 40]),
      corridor([0, 5, 33, 8]),
      corridor([30, 5, 33, 40]),
      room('END', [33, 30, 40, 40]),
      door(33, 35),
    ]);
    expect(bendsOf(route('END'))).toEqual([
      [-40, 6.5],
      [31.5, 6.5],
      [31.5, 35],
      [33, 35],
    ]);
  });

  test.each([
    ['a side corridor', [4, 8, 8, 13]],
    ['a lobby', [2, 8, 12, 13]],
    ['a shallow bay', [3, 8, 9, 9.5]],
  ])('the line holds straight past %s', async (_, bounds) => {
    const { route } = await importShapes([
      ...approach(),
      corridor([0, 5, 40, 8]),
      corridor(bounds),
      room('FAR', [30, 8, 40, 13]),
      door(35, 8),
    ]);
    expect(bendsOf(route('FAR'))).toEqual([
      [-40, 6.5],
      [35, 6.5],
      [35, 8],
    ]);
  });

  test('a foyer is crossed in one straight line', async () => {
    const { route } = await importShapes([
      ...approach().slice(1),
      building([0, 0, 40, 30]),
      corridor([0, 0, 30, 30]),
      room('HALL', [30, 0, 40, 30]),
      door(30, 25),
    ]);
    expect(bendsOf(route('HALL'))).toEqual([
      [-40, 6.5],
      [1.2, 6.5],
      [28.8, 25],
      [30, 25],
    ]);
  });

  test('a route goes round the hole in a foyer', async () => {
    const foyer = area([corners(0, 0, 30, 30), corners(10, 3, 20, 20)], {
      indoor: 'area',
      level: '0',
    });
    const { route } = await importShapes([
      ...approach().slice(1),
      building([0, 0, 40, 30]),
      foyer,
      room('HALL', [30, 0, 40, 30]),
      door(30, 6.5),
    ]);
    expect(Math.min(...route('HALL').points.map(([, y]) => y))).toBeLessThan(3);
  });

  test('a wall across a corridor stops routes, unless it has a door', async () => {
    const wall = line(
      [
        [5, 5.1],
        [5, 8],
      ],
      { indoor: 'wall', level: '0' },
    );
    const walled = [...approach(), ...floor(0), wall];
    expect((await importShapes(walled)).route('001')).toBeNull();
    expect((await importShapes([...walled, door(5, 7)])).route('001').points).toContainEqual([
      5, 7,
    ]);
  });

  test('a room drawn over a corridor is not walked through', async () => {
    const { route } = await importShapes([
      ...approach(),
      ...floor(0),
      room('KIOSK', [4, 6, 8, 8]),
      door(6, 6),
    ]);
    const beside = route('001').points.filter(([x]) => x > 3.5 && x < 8.5);
    expect(beside.length).toBeGreaterThan(0);
    expect(beside.every(([, y]) => y < 6)).toBe(true);
  });

  test('walls may be drawn with their thickness', async () => {
    const { route, place, at } = await importShapes([
      ...approach(),
      corridor([0.3, 5, 40, 7.7]),
      room('001', [10, 8, 20, 13]),
      door(15, 7.85),
    ]);
    expect(route('001')).not.toBeNull();
    expect(place('001').doorless).toBeUndefined();
    expect(at(place('001').doorNodeId)[0]).toBe(15);
  });

  test('where no corridor is drawn, the floor between the rooms is one', async () => {
    const { route } = await importShapes([
      ...approach(),
      room('N', [0, 8, 40, 13]),
      room('S', [0, 0, 40, 5]),
      door(15, 8),
      door(25, 5),
    ]);
    expect(bendsOf(route('S'))).toEqual([
      [-40, 6.5],
      [25, 6.5],
      [25, 5],
    ]);
  });

  test('whatever the layout and its bearing, every room is reached and no wall is crossed', async () => {
    const metres = (min, max) =>
      fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
    const bay = fc.record({
      width: metres(2, 9),
      kind: fc.constantFrom('room', 'room', 'open', 'jutting'),
      doorAt: metres(0.2, 0.8),
      slip: metres(-0.3, 0.3),
    });
    const layouts = fc.record({
      width: metres(1.4, 9),
      bearing: fc.integer({ min: 0, max: 359 }),
      north: fc.array(bay, { minLength: 2, maxLength: 6 }),
      south: fc.array(bay, { maxLength: 6 }),
    });
    await fc.assert(
      fc.asyncProperty(layouts, async ({ width, bearing, north, south }) => {
        const side = (bays, sign) => {
          let x = 2;
          return bays.flatMap(({ width: bayM, kind, doorAt, slip }, i) => {
            const wall = 6.5 + sign * (width / 2 - (kind === 'jutting' ? width / 5 : 0));
            const [low, high] = [wall, 6.5 + sign * (width / 2 + 6)].sort((a, b) => a - b);
            const bounds = [x, low, (x += bayM), high];
            if (kind === 'open') return [corridor(bounds)];
            return [room(`${sign}/${i}`, bounds), door(bounds[0] + bayM * doorAt, wall + slip)];
          });
        };
        const hall = corridor([0, 6.5 - width / 2, 58, 6.5 + width / 2]);
        const shapes = turned(
          [
            ...approach().slice(1),
            building([0, -5, 58, 18]),
            hall,
            ...side(north, 1),
            ...side(south, -1),
          ],
          bearing,
        );
        const { campus, route, place } = await importShapes(shapes);
        const withLevel = (isWanted) =>
          shapes.filter(({ tags }) => isWanted(tags)).map((shape) => ({ ...shape, levels: [0] }));
        const rooms = withLevel((tags) => tags.indoor === 'room');
        for (const { tags } of rooms) {
          expect(route(tags.ref, { stepFree: true })).not.toBeNull();
          expect(place(tags.ref).doorless).toBeUndefined();
        }
        expect(
          wallCrossings(campus, { rooms, walls: [], doors: withLevel((tags) => tags.door) }, plane),
        ).toEqual([]);
      }),
      { seed: 7, numRuns: 25 },
    );
  });

  test('the check on walls does find a path through one', async () => {
    const { campus } = await importShapes([...approach(), ...floor(0)]);
    const inTheWay = { ...box([4, 5, 8, 8]), levels: [0] };
    const across = {
      coordinates: [
        [10, 5],
        [10, 8],
      ],
      levels: [0],
    };
    expect(wallCrossings(campus, { rooms: [inTheWay], walls: [], doors: [] }, plane)).toHaveLength(
      2,
    );
    expect(wallCrossings(campus, { rooms: [], walls: [across], doors: [] }, plane)).not.toEqual([]);
  });
});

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
