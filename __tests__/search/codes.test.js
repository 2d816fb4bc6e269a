import fc from 'fast-check';
import { codeKey } from '../../src/services/search/codes.js';
import { place, searchIn } from './fixtures.js';

const SPELLINGS = {
  A: ['A', 'a', 'أ', 'ا', 'ايه'],
  B: ['B', 'b', 'ب', 'بي'],
  C: ['C', 'c', 'ج', 'سي'],
  D: ['D', 'd', 'د', 'دي'],
  E: ['E', 'e', 'هـ', 'إي'],
  H: ['H', 'h', 'اتش'],
};
const SEEDED = { seed: 28, numRuns: 300 };

const code = fc.record({
  letter: fc.constantFrom(...Object.keys(SPELLINGS)),
  number: fc.integer({ min: 0, max: 420 }),
});
const habits = fc.record({
  spelling: fc.nat(),
  separator: fc.constantFrom('', ' ', '-', '.', '/', '_', ' - ', '–'),
  zeros: fc.nat(3),
  zero: fc.constantFrom(0x30, 0x0660, 0x06f0),
});

const onDoor = ({ letter, number }) => `${letter}-${String(number).padStart(3, '0')}`;

function typed({ letter, number }, { spelling, separator, zeros, zero }) {
  const digits = ('0'.repeat(zeros) + number).replace(/\d/g, (digit) =>
    String.fromCharCode(zero + Number(digit)),
  );
  return SPELLINGS[letter][spelling % SPELLINGS[letter].length] + separator + digits;
}

test('two typed codes have the same key just when they are the same code', () => {
  fc.assert(
    fc.property(code, habits, code, habits, (one, oneHabits, other, otherHabits) => {
      const key = codeKey(typed(one, oneHabits));
      expect(key).toBe(codeKey(typed(one, otherHabits)));
      expect(key === codeKey(typed(other, otherHabits))).toBe(onDoor(one) === onDoor(other));
    }),
    SEEDED,
  );
});

test('a code comes first however it is typed', () => {
  const codes = fc.uniqueArray(code, { minLength: 1, maxLength: 40, selector: onDoor });
  fc.assert(
    fc.property(codes, habits, (all, typing) => {
      const search = searchIn(all.map((one) => place(onDoor(one), `قاعة ${one.number}`)));
      expect(search(typed(all.at(-1), typing))[0]).toBe(onDoor(all.at(-1)));
    }),
    SEEDED,
  );
});

test('any text has a key, which is its own key', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme-ascii' }), (text) => {
      expect(codeKey(codeKey(text))).toBe(codeKey(text));
    }),
    SEEDED,
  );
});

test('a zero inside a number is not a leading zero', () => {
  expect(codeKey('1.01')).toBe(codeKey('101'));
  expect(codeKey('1.01')).not.toBe(codeKey('11'));
  expect(codeKey('B-200')).not.toBe(codeKey('B-20'));
});

test('the code as typed comes before its look-alike', () => {
  const search = searchIn([place('H-3', 'مخزن'), place('H-003', 'مدرج')]);
  expect(search('h-003')).toEqual(['H-003', 'H-3']);
  expect(search('H-3')).toEqual(['H-3', 'H-003']);
});

test('an Arabic letter is read as a code before it is read as a key of the other layout', () => {
  expect(searchIn([place('F-204', 'مخزن'), place('B-204', 'مدرج')])('ب204')).toEqual(['B-204']);
});

test('a spoken name finds each letter that it can stand for, and Arabic codes answer to Latin', () => {
  const search = searchIn([place('P-101', 'مسبح'), place('B-101', 'مدرج'), place('ج-٢٠١', 'مخزن')]);
  expect(search('بي 101')).toEqual(['B-101', 'P-101']);
  expect(search('c201')).toEqual(['ج-٢٠١']);
});

test('a half-typed code is found without its separators', () => {
  expect(searchIn([place('2-101', 'مخزن'), place('3-101', 'مدرج')])('210')).toEqual(['2-101']);
});
