import fc from 'fast-check';
import {
  approach,
  box,
  building,
  corridor,
  door,
  floor,
  importShapes,
  plane,
  room,
  turned,
} from '../support/drawnMap.js';
import { wallCrossings } from '../support/wallCrossings.js';

describe('walls', () => {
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
