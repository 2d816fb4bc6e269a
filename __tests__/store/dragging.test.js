import { indexAfterDrag } from '../../src/services/saved/dragging.js';

const HEIGHTS = [160, 60, 60, 120, 60];

test.each([
  [0, 0, 0],
  [0, 29, 0],
  [0, 31, 1],
  [0, 120, 2],
  [1, 115, 2],
  [1, 125, 3],
  [1, -79, 1],
  [1, -81, 0],
  [4, -180, 2],
  [2, -9000, 0],
  [2, 9000, 4],
])('row %i, dragged by %i among rows of different heights, lands at %i', (from, by, to) => {
  expect(indexAfterDrag(HEIGHTS, from, by)).toBe(to);
});
