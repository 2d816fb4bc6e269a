import { InputError } from '../../InputError.js';

const MAX_DEPTH = 32;
const MAX_PARTS = 2_000_000;
const MAX_JSON_VALUES = 8_000_000;
const MAX_TEXT_LENGTH = 1_000_000;
const MAX_SHAPES = 100_000;
const MAX_POINTS_IN_SHAPE = 50_000;
const MAX_RINGS_IN_RELATION = 1000;

const CUT_IT = 'Export the campus and its surroundings alone.';
const grouped = (count) => count.toLocaleString('en');

export function assertShallow(depth) {
  if (depth > MAX_DEPTH)
    throw new InputError(`it is nested deeper than the limit of ${MAX_DEPTH}.`);
}

function counterUpTo(limit, things) {
  let total = 0;
  return (count = 1) => {
    total += count;
    if (total <= limit) return;
    throw new InputError(`it holds more than the limit of ${grouped(limit)} ${things}. ${CUT_IT}`);
  };
}

/** Returns a function that counts one file's objects and points, and refuses too many. */
export const partCounter = () => counterUpTo(MAX_PARTS, 'objects and points');

export function assertFewShapes({ length }) {
  if (length <= MAX_SHAPES) return;
  throw new InputError(
    `The maps hold ${grouped(length)} buildings, rooms, doors and paths; the limit is ${grouped(MAX_SHAPES)}. ${CUT_IT}`,
  );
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

/** The index of the quote that closes the JSON string which opens at `start`. */
function endOfString(text, start) {
  let end = start + 1;
  while (end < text.length && text[end] !== '"') end += text[end] === '\\' ? 2 : 1;
  if (end - start <= MAX_TEXT_LENGTH) return end;
  throw new InputError(
    `one of its texts is over the limit of ${grouped(MAX_TEXT_LENGTH)} characters.`,
  );
}

/** Refuses JSON that is too deep or too large, before parsing it can fill the memory. */
export function assertJsonWithinLimits(text) {
  const countPart = partCounter();
  const countValue = counterUpTo(MAX_JSON_VALUES, 'values');
  let depth = 0;
  for (let i = 0; i < text.length; i++) {
    const mark = text[i];
    if (mark === '"') i = endOfString(text, i);
    else if (mark === ',') countValue();
    else if (mark === ']' || mark === '}') depth -= 1;
    else if (mark === '[' || mark === '{') {
      assertShallow(++depth);
      countPart();
    }
  }
}
