import fc from 'fast-check';
import { InputError } from '../../tools/InputError.js';
import { MAX_LEVELS, parseLevels } from '../../tools/importer/tags/levels.js';

const SEEDED = { seed: 11, numRuns: 300 };
const level = fc.integer({ min: -30, max: 60 });
const from = (low, high) => Array.from({ length: high - low + 1 }, (_, i) => low + i);

test.each([
  ['0', [0]],
  ['-0', [0]],
  ['+1', [1]],
  ['1.0', [1]],
  ['0;1', [0, 1]],
  ['2; 0 ;', [0, 2]],
  ['0,1,2', [0, 1, 2]],
  ['-1-3', [-1, 0, 1, 2, 3]],
  ['-3--1', [-3, -2, -1]],
  ['3-1', [1, 2, 3]],
  ['0–2', [0, 1, 2]],
  ['−١؛٢', [-1, 2]],
  ['-0.5', [-0.5]],
  ['0.5-2', [0.5, 1, 2]],
])('%s is %j', (text, levels) => expect(parseLevels(text)).toEqual(levels));

test.each([['G'], ['1-'], ['1--'], ['1e3'], ['0-1-2'], ['1,5'], [';']])('%s is refused', (text) => {
  expect(() => parseLevels(text)).toThrow(InputError);
});

test('a range of more than 200 levels is refused without being counted out', () => {
  expect(parseLevels('1-200')).toHaveLength(MAX_LEVELS);
  for (const text of ['0-200', '0-999999999999', '0-150;-150--1']) {
    expect(() => parseLevels(text)).toThrow(/the limit is 200/);
  }
});

test('any list of levels and ranges gives their union, in any order, spacing and digits', () => {
  const style = fc.record({ separator: fc.constantFrom(';', ' ; ', '؛'), isEastern: fc.boolean() });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(level, level), { minLength: 1, maxLength: 5 }),
      style,
      (ranges, { separator, isEastern }) => {
        const written = ranges.map(([a, b]) => (a === b ? a : `${a}-${b}`)).join(separator);
        const text = isEastern ? written.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]) : written;
        const expected = new Set(ranges.flatMap(([a, b]) => from(Math.min(a, b), Math.max(a, b))));
        expect(parseLevels(text)).toEqual([...expected].sort((a, b) => a - b));
      },
    ),
    SEEDED,
  );
});

test('any text gives levels that read back the same, or a clear error', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789-;., x'), maxLength: 8 }),
      (text) => {
        let levels;
        try {
          levels = parseLevels(text);
        } catch (error) {
          expect(error).toBeInstanceOf(InputError);
          return;
        }
        expect(levels.length).toBeGreaterThan(0);
        expect(parseLevels(levels.join(';'))).toEqual(levels);
      },
    ),
    SEEDED,
  );
});
