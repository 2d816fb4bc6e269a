import fc from 'fast-check';
import { isolate } from '../../src/i18n/bidi.js';
import { codeRanges, nameRanges } from '../../src/services/search/highlight.js';
import { createSearch } from '../../src/services/search/index.js';
import { place } from './fixtures.js';

function matchOf(room, query) {
  const { results } = createSearch({ buildings: [], places: [room] }).find(query);
  return results[0]?.match;
}

const partsOf = (text, ranges) => ranges.map((range) => text.slice(...range));

test.each([
  ['a whole Arabic word for a part of it', 'معمل الاتصالات', 'اتص', ['الاتصالات']],
  ['a word with its vowel marks', 'مُدَرَّجٌ 1', 'مدرج', ['مُدَرَّجٌ']],
  ['only the typed part of a Latin word', 'Fluid Mechanics Lab', 'mech', ['Mech']],
  ['neighbours as one', 'معمل الحاسب الكبير', 'معمل حاسب', ['معمل الحاسب']],
  ['words in any order', 'معمل أبحاث الليزر', 'الليزر معمل', ['معمل', 'الليزر']],
  ['the closest word only', 'Collaboration Lab', 'lab', ['Lab']],
  ['Eastern digits', 'قاعة ١٨', '18', ['١٨']],
  ['a synonym', 'دورة مياه للرجال', 'wc', ['دورة مياه']],
  ['a number in words', 'القاعة الثانية', '2', ['الثانية']],
  ['a mistyped word', 'Electronics Lab', 'electornics', ['Electronics']],
  ['a word typed by its sound', 'ورشة اللحام', 'le7am', ['اللحام']],
  ['a translated word', 'معمل الصوتيات', 'acoustics', ['الصوتيات']],
  ['the name in a sentence', 'معمل الشبكات', 'السكشن بكرة في معمل الشبكات', ['معمل الشبكات']],
  ['joined words', 'مدرج عبد الرحمن', 'عبدالرحمن', ['عبد الرحمن']],
  ['a name that is written joined', 'مكتب عبدالله', 'عبد الله', ['عبدالله']],
  ['the wrong layout', 'معمل الحاسب', 'lulg', ['معمل']],
  ['no direction marks', '\u2067معمل\u2069', 'معمل', ['معمل']],
  ['a name with a code in it', isolate('معمل CAD-1', 'ar'), 'cad', ['CAD']],
  ['no longer word for a finished one', 'مكتب العميد ومكتبته', 'العميد مكتب فين', ['مكتب العميد']],
  ['nothing for a code', 'معمل الفيزياء', 'x7', []],
])('a name has marked %s', (_, name, query, parts) => {
  const match = matchOf(place('X-7', name, undefined, 'facility'), query);
  expect(partsOf(name, nameRanges(name, match))).toEqual(parts);
});

test.each([
  ['B-204', 'ب٢٠٤', ['B-204']],
  ['H-003', 'h3', ['H-003']],
  ['2-101', '2101', ['2-101']],
  ['B-204', 'the exam is in b204', ['B-204']],
  ['B-204', '20', ['20']],
  ['E2.101', 'المعمل الثاني', []],
])('the code %s has marked for %s', (code, query, parts) => {
  const match = matchOf(place(code, 'معمل 2'), query);
  expect(partsOf(code, codeRanges(code, match))).toEqual(parts);
});

test('ranges rise, stay in the text and never part two Arabic letters', () => {
  const text = fc.string({ unit: fc.constantFrom(...'المعبدرةَّـﻻ  ab2٣-'), maxLength: 30 });
  const JOINED = /^[\u0621-\u0652\uFEFB]{2}$/;
  fc.assert(
    fc.property(text, fc.nat(10), fc.nat(6), (name, start, length) => {
      const match = matchOf(place('', name), name.slice(start, start + length));
      fc.pre(match !== undefined);
      const edges = nameRanges(name, match).flat();
      edges.forEach((edge, i) => {
        expect(edge).toBeGreaterThan(edges[i - 1] ?? -1);
        expect(edge).toBeLessThanOrEqual(name.length);
        expect(name.slice(Math.max(0, edge - 1), edge + 1)).not.toMatch(JOINED);
      });
    }),
    { seed: 9, numRuns: 500 },
  );
});
