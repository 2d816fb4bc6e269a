import { InputError } from '../../InputError.js';

const MAX_DEPTH = 32;
const MAX_PARTS = 2_000_000;
const MAX_POINTS_IN_SHAPE = 50_000;
const MAX_RINGS_IN_RELATION = 1000;

const CUT_IT = 'Export the campus and its surroundings alone.';
const grouped = (count) => count.toLocaleString('en');

export function assertShallow(depth) {
  if (depth > MAX_DEPTH)
    throw new InputError(`it is nested deeper than the limit of ${MAX_DEPTH}.`);
}

/** Returns a function that counts one file's objects and points, and refuses too many. */
export function partCounter() {
  let total = 0;
  return (count = 1) => {
    total += count;
    if (total <= MAX_PARTS) return;
    throw new InputError(
      `it holds more than the limit of ${grouped(MAX_PARTS)} objects and points. ${CUT_IT}`,
    );
  };
}

export function assertDrawable(positions) {
  if (positions.length <= MAX_POINTS_IN_SHAPE) return;
  throw new InputError(
    `the shape at ${positions[0].join(', ')} has ${grouped(positions.length)} points; the limit is ${grouped(MAX_POINTS_IN_SHAPE)}. Simplify it.`,
  );
}

export function assertFewRings(rings) {
  if (rings.length > MAX_RINGS_IN_RELATION) {
    throw new InputError(
      `the multipolygon at ${rings[0][0].join(', ')} has ${grouped(rings.length)} rings; the limit is ${grouped(MAX_RINGS_IN_RELATION)}.`,
    );
  }
  assertDrawable(rings.flat());
}

/** Refuses JSON that is too deep or too large, before parsing it can fill the memory. */
export function assertJsonWithinLimits(text) {
  const count = partCounter();
  let depth = 0;
  let isInString = false;
  for (let i = 0; i < text.length; i++) {
    const mark = text[i];
    if (mark === '"') isInString = !isInString;
    else if (isInString) i += mark === '\\' ? 1 : 0;
    else if (mark === ']' || mark === '}') depth -= 1;
    else if (mark === '[' || mark === '{') {
      assertShallow(++depth);
      count();
    }
  }
}
