import { withoutIsolates } from '../../src/i18n/bidi.js';
import { createRouter } from '../../src/services/index.js';
import { sketchCampus } from '../support/sketchCampus.js';

export const inside = (level = 0, kind = 'path', buildingId = 'A') => ({ buildingId, level, kind });

/** A sketch with an outdoor path through `points`, from node `p0` to the place `end`. */
export function pathThrough(points, turnedDeg) {
  const sketch = sketchCampus(turnedDeg);
  const ids = points.map((_, i) => `p${i}`);
  points.forEach(([x, y], i) => sketch.node(ids[i], x, y));
  sketch.join(ids);
  sketch.place('end', ids.at(-1), ...points.at(-1));
  return sketch;
}

/** The point `metres` on from `[x, y]` in a compass direction. */
export const onward = ([x, y], deg, metres) => [
  x + metres * Math.sin((deg * Math.PI) / 180),
  y + metres * Math.cos((deg * Math.PI) / 180),
];

export const routeOn = (campus, start, place, { stepFree = false, ...options } = {}) =>
  createRouter(campus, { language: 'en' }).route(start, place, stepFree, options);

/** The steps of a route as they read. */
export const directions = (...trip) =>
  routeOn(...trip).steps.map((step) => withoutIsolates(step.text));

/** Adds a mesh of triangles 4 m wide, whose south-west corner is at `[x, y]`, with ids like `s0-0`. */
export function addSquare({ node, join }, [x, y], size) {
  const id = (row, column) => `s${row}-${column}`;
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      node(id(row, column), x + column * 4, y + row * 4);
      const before = [
        [row, column - 1],
        [row - 1, column],
        [row - 1, column - 1],
        [row - 1, column + 1],
      ];
      for (const [r, c] of before)
        if (r >= 0 && c >= 0 && c < size) join([id(r, c), id(row, column)]);
    }
  }
}
