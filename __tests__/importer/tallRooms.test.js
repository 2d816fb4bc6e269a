import { approach, door, floor, importShapes, room } from '../support/drawnMap.js';

const floors = (...levels) => [...approach(), ...levels.flatMap(floor)];

describe('rooms on several levels', () => {
  const TALL = [20, 0, 35, 5];
  test.each([
    ['drawn once', [room('H', TALL, '0;1', { room: 'lecture' })]],
    ['drawn on each floor', ['0', '1'].map((level) => room('H', TALL, level, { room: 'lecture' }))],
  ])('a tall hall %s is one place, with doors on both floors', async (_, hall) => {
    const { campus, route } = await importShapes([
      ...floors(0, 1),
      ...hall,
      door(22, 5, '0'),
      door(30, 5, '1'),
    ]);
    expect(campus.places.filter(({ code }) => code === 'H')).toMatchObject([{ level: 0 }]);
    expect(route('H', { from: '101' }).points.at(-1)).toEqual([30, 5]);
    expect(route('101')).toBeNull();
  });

  test("a tall room is on its door's floor", async () => {
    const { place, notes } = await importShapes([
      ...floors(0, 1),
      room('H', TALL, '0;1'),
      door(30, 5, '1'),
    ]);
    expect([place('H').level, notes]).toEqual([1, []]);
  });

  test('a room that repeats is a place on each floor', async () => {
    const repeats = { repeat_on: '1' };
    const { campus } = await importShapes([
      ...floors(0, 1),
      room('R', TALL, '0', repeats),
      door(30, 5, '0', repeats),
    ]);
    expect(campus.places.filter(({ code }) => code === 'R').map(({ id }) => id)).toEqual([
      'a/r.0',
      'a/r.1',
    ]);
  });
});
