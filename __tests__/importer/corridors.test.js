import {
  approach,
  area,
  bendsOf,
  building,
  corners,
  corridor,
  door,
  floor,
  importShapes,
  line,
  room,
} from '../support/drawnMap.js';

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

  test('a door that faces a lobby across the corridor is met from the corridor', async () => {
    const { route } = await importShapes([
      ...approach().slice(1),
      building([0, 0, 40, 20]),
      corridor([0, 5.65, 40, 7.35]),
      corridor([2, 7.35, 8.4, 13.35]),
      room('S', [2, 0, 4.6, 5.65]),
      door(3.3, 5.65),
      room('N', [8.4, 7.35, 15, 13.35]),
      door(10, 7.35),
    ]);
    expect(Math.max(...route('S').points.map(([x]) => x))).toBe(3.3);
  });

  test('the line holds straight along a colonnade', async () => {
    const pillars = [8, 14, 20].map((x) =>
      line(
        [
          [x, 8],
          [x + 1.5, 8],
        ],
        { indoor: 'wall', level: '0' },
      ),
    );
    const { route } = await importShapes([
      ...approach(),
      corridor([0, 5, 40, 8]),
      corridor([4, 8, 26, 11.5]),
      ...pillars,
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
});
