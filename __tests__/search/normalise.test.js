import fs from 'node:fs';
import fc from 'fast-check';
import { normalise, wordsOf } from '../../src/services/search/normalise.js';
import { place, searchIn } from './fixtures.js';

const SAMPLES = process.env.CAMPUS_SAMPLES;

test.each([
  ['alef forms', 'أإآٱ', 'اااا'],
  ['ta marbuta and final ya', 'مكتبة مصلى', 'مكتبه مصلي'],
  ['vowel marks', 'مُدَرَّج', 'مدرج'],
  ['tatweel', 'قـــاعة', 'قاعه'],
  ['hamza seats', 'شؤون شئون', 'شءون شءون'],
  ['a hamza typed as a mark', 'شو\u0654ون ا\u0654حمد', 'شءون احمد'],
  ['Eastern and Persian digits', '١٨ ۱۸', '18 18'],
  ['Persian letters', 'کیمیا', 'كيميا'],
  ['presentation forms', 'ﺍﻻﺗﺼﺎﻻﺕ', 'الاتصالات'],
  ['direction marks', '\u200Fقاعة \u2066B-2\u2069', 'قاعه b-2'],
  ['case and accents', 'Hörsaal CAFÉ', 'horsaal cafe'],
  ['typographic punctuation', 'Dean’s B–2', "dean's b-2"],
  ['spacing', ' \tقاعة\u00A0 \n2 ', 'قاعه 2'],
])('normalise evens out %s', (_, text, plain) => {
  expect(normalise(text)).toBe(plain);
});

test('normalised text stays as it is', () => {
  const arabic = fc.integer({ min: 0x0600, max: 0x06ff }).map((code) => String.fromCharCode(code));
  const text = fc.string({ unit: fc.oneof(arabic, fc.constantFrom(...' aZé-ﻻ\u200F')) });
  fc.assert(
    fc.property(text, (typed) => {
      expect(normalise(normalise(typed))).toBe(normalise(typed));
    }),
    { seed: 11, numRuns: 1000 },
  );
});

test('a word ends at punctuation and at a change of script', () => {
  expect(wordsOf('مدرج3،b204 (lab)')).toEqual(['مدرج', '3', 'b', '204', 'lab']);
});

(SAMPLES ? test : test.skip)("Lucene's and Charabia's pairs match (needs CAMPUS_SAMPLES)", () => {
  const table = fs.readFileSync(`${SAMPLES}/arabic-names/normalisation.tsv`, 'utf8');
  const rows = table.trim().split('\n').slice(1);
  expect(rows).toHaveLength(24);
  for (const [, , input, expected] of rows.map((row) => row.split('\t'))) {
    expect(normalise(input)).toBe(expected);
    expect(searchIn([place('A-101', input)])(expected)).toEqual(['A-101']);
    expect(searchIn([place('A-101', expected)])(input)).toEqual(['A-101']);
  }
});
