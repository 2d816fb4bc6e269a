import { memoize } from 'es-toolkit/function/memoize';
import { uniq } from 'es-toolkit/array/uniq';
import { ascending } from '../../collections.js';
import { InputError } from '../../InputError.js';
import { toPlainSigns } from './values.js';

export const MAX_LEVELS = 200;

const NUMBER = '[-+]?\\d{1,15}(?:\\.\\d+)?';
const LEVEL_OR_RANGE = new RegExp(`^(${NUMBER})(?: ?- ?(${NUMBER}))?$`);

function expand(part) {
  const match = LEVEL_OR_RANGE.exec(part);
  if (!match) throw new InputError('a level is a number, a list (0;1) or a range (-1-3).');
  const [low, high] = [match[1], match[2] ?? match[1]].map(Number).sort(ascending);
  const count = Math.floor(high) - Math.ceil(low) + 1;
  if (count > MAX_LEVELS) {
    throw new InputError(`that is ${count} levels; the limit is ${MAX_LEVELS}.`);
  }
  return [low, ...Array.from({ length: count }, (_, i) => Math.ceil(low) + i), high];
}

/** The levels that a `level` or `repeat_on` value names, lowest first. Half levels stay. */
export const parseLevels = memoize((text) => {
  const plain = toPlainSigns(text);
  if (/^-?\d+,5$/.test(plain)) {
    throw new InputError(
      'write a half level with a point (1.5), and a list with semicolons (1;5).',
    );
  }
  const parts = plain.split(/[;,؛،]/).map((part) => part.trim());
  const levels = uniq((parts.some(Boolean) ? parts.filter(Boolean) : parts).flatMap(expand)).sort(
    ascending,
  );
  if (levels.length > MAX_LEVELS) {
    throw new InputError(`that is ${levels.length} levels; the limit is ${MAX_LEVELS}.`);
  }
  return Object.freeze(levels);
});

/** The floor that a level belongs to: a half level counts as the floor below it. */
export const floorOf = Math.floor;

/** Whether a feature stands on a level. One with no level stands on the ground. */
export const standsOn = ({ levels }, level) =>
  levels.length ? levels.includes(level) : level === 0;
