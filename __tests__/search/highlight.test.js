import fc from 'fast-check';
import { matchRanges } from '../../src/services/search/highlight.js';

const marked = (text, query) => matchRanges(text, query).map((range) => text.slice(...range));

test.each([
  ['a whole Arabic word for a part of it', 'معمل الاتصالات', 'اتص', ['الاتصالات']],
  ['a word with its vowel marks', 'مُدَرَّجٌ 1', 'مدرج', ['مُدَرَّجٌ']],
  ['only the typed part of a Latin word', 'Fluid Mechanics Lab', 'mech', ['Mech']],
  ['neighbours as one', 'معمل الحاسب الكبير', 'معمل حاسب', ['معمل الحاسب']],
  ['words in any order', 'معمل ميكانيكا الموائع', 'الموائع معمل', ['معمل', 'الموائع']],
  ['the closest word only', 'Lab Collaboration', 'lab', ['Lab']],
  ['a code typed in Arabic', 'B-204', 'ب٢٠٤', ['B-204']],
  ['a code typed without its zeros', 'H-003', 'h3', ['H-003']],
  ['Eastern digits', 'قاعة ١٨', '18', ['١٨']],
  ['a synonym', 'دورة مياه للرجال', 'wc', ['دورة مياه']],
  ['a number in words', 'القاعة الثانية', '2', ['الثانية']],
  ['a mistyped word', 'Electronics Lab', 'electornics', ['Electronics']],
  ['joined words', 'مدرج عبد الرحمن', 'عبدالرحمن', ['عبد الرحمن']],
  ['the wrong layout', 'معمل الحاسب', 'lulg', ['معمل']],
  ['no direction marks', '\u2067معمل\u2069', 'معمل', ['معمل']],
  ['a whole code typed without its separators', '2-101', '2101', ['2-101']],
  ['no part of a code for a number in words', 'E2.101', 'معمل الثاني', []],
  ['no word for the letter that ends a code', 'معمل الفيزياء', '2.101أ', []],
  ['no letter inside a word', 'Machines Lab', 'مبنى b', []],
  ['no longer word for a finished one', 'مكتبة الأطفال', 'مكتب العميد', []],
  ['no stray letter of the other layout', 'Youth Welfare', 'مكتب ر', []],
  ['no code for a letter of the other layout', 'G02', 'القبول و التسجيل', []],
  ['nothing for another word', 'معمل الحاسب', 'ورشة', []],
  ['nothing for a pattern', 'Lab (CAD)', '(.*', []],
])('marks %s', (_, text, query, parts) => {
  expect(marked(text, query)).toEqual(parts);
});

test('ranges rise, stay in the text and never part two Arabic letters', () => {
  const text = fc.string({ unit: fc.constantFrom(...'المعبدرةَّـﻻ  ab2٣-'), maxLength: 30 });
  const JOINED = /^[\u0621-\u0652\uFEFB]{2}$/;
  fc.assert(
    fc.property(text, fc.nat(10), fc.nat(6), (name, start, length) => {
      const edges = matchRanges(name, name.slice(start, start + length)).flat();
      edges.forEach((edge, i) => {
        expect(edge).toBeGreaterThan(edges[i - 1] ?? -1);
        expect(edge).toBeLessThanOrEqual(name.length);
        expect(name.slice(Math.max(0, edge - 1), edge + 1)).not.toMatch(JOINED);
      });
    }),
    { seed: 9, numRuns: 1000 },
  );
});
