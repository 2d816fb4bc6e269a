import fc from 'fast-check';
import { createSearch } from '../../src/services/search/index.js';
import { place, searchIn } from './fixtures.js';

// Another faculty, with none of the optional fields.
const PLACES = [
  place('A-001', 'شؤون الطلاب', 'Student Affairs', 'office'),
  place('A-002', 'مدرج 13', 'Hall 13', 'lectureHall'),
  place('A-003', 'مدرج 3', 'Hall 3', 'lectureHall'),
  place('A-004', 'القاعة الحادية والعشرون', undefined, 'lectureHall'),
  place('A-101', 'مختبر التشريح المقارن', 'Comparative Anatomy'),
  place('A-102', 'مختبر التشريح', 'Anatomy'),
  place('A-103', 'مكتب د. عبدالله الشامي', undefined, 'office'),
  place('A-201', 'مختبر الطفيليات', 'Parasitology'),
  place('B-101', 'مدرج عبد الله النديم', 'Nadim Hall', 'lectureHall'),
  place('B-201', 'مختبر السموم والعقاقير', 'Toxicology'),
  place('B-202', 'وحدة للدراسات الحقلية', 'Field Studies', 'office'),
  place('B-203', 'مصلى الطالبات', undefined, 'facility'),
  place('B-204', 'مصلى الطلاب', undefined, 'facility'),
  place('B-901', 'مختبر الإضاءة', 'Light Hub', 'lab', { level: -1 }),
];
const search = searchIn(PLACES);

test.each([
  ['a hamza on another seat', 'شئون الطلاب', ['A-001']],
  ['a seat without its hamza', 'شوون', ['A-001']],
  ['no article, the shorter name first', 'مختبر تشريح', ['A-102', 'A-101']],
  ['the article for a particle', 'الدراسات', ['B-202']],
  ['no conjunction', 'عقاقير سموم', ['B-201']],
  ['a particle that the name lacks', 'بمختبر السموم', ['B-201']],
  ['a joined name, in both spellings', 'عبدالله', ['A-103', 'B-101']],
  ['a split name, in both spellings', 'عبد الله', ['B-101', 'A-103']],
  ['joined words', 'مختبرالسموم', ['B-201']],
  ['a split word', 'para sitology', ['A-201']],
  ['mixed scripts in any order', 'toxicology معمل', ['B-201']],
  ['shortened words', 'comp anat', ['A-101']],
  ['an ordinal', 'المدرج الثالث', ['A-003']],
  ['a two-word ordinal', 'المدرج الثالث عشر', ['A-002']],
  ['digits for a compound number', 'قاعة ٢١', ['A-004']],
  ['an English compound number', 'hall twenty one', ['A-004']],
  ['a half-typed number', 'المدرج الثال', ['A-003']],
  ['a regional word', 'مخبر الطفيليات', ['A-201']],
  ['whom a room is for', 'مسجد بنات', ['B-203']],
  ['a building and floor', 'معمل مبنى البيطري الدور الثاني', ['B-201']],
  ['a building and floor in English', 'second floor lab veterinary building', ['B-201']],
  ['a half-typed floor', 'معمل علوم الدور الثان', ['A-201']],
  ['a half-typed word for floor', 'معمل بيطري الطا', ['B-201', 'B-901']],
  ['the basement', 'معمل البدروم', ['B-901']],
  ['a floor with a minus sign', 'lab floor −1', ['B-901']],
  ['a half-typed phrase', 'girls prayer ro', ['B-203']],
  ['a title and a question word', 'فين مكتب دكتور الشامي', ['A-103']],
  ['a code after the wrong kind of room', 'قاعة ب201', ['B-201']],
  ['the English layout', 'lojfv hgsl,l', ['B-201']],
  ['the Arabic layout, where لا is both b and gh', 'مهلاف اعلا', ['B-901']],
  ['a typo on the wrong layout', 'lojfv hgs,ll', ['B-201']],
])('finds %s', (_, query, ids) => {
  expect(search(query)).toEqual(ids);
});

test('a building is known by its letter', () => {
  const buildings = ['A', 'B'].map((code) => ({
    id: code,
    code,
    nameAr: 'مبنى',
    nameEn: 'Big Building',
  }));
  const inBuildings = searchIn(PLACES, buildings);
  expect(inBuildings('lecture hall building b')).toEqual(['B-101']);
  expect(inBuildings('مكتب مبنى ب')).toEqual(['B-202']);
});

test('two letters are not read on the other layout, unless they make a word', () => {
  expect(search('av')).toEqual([]);
  expect(searchIn([place('A-101', 'دورة مياه', '', 'facility')])('صؤ')).toEqual(['A-101']);
});

describe('typos', () => {
  const words = searchIn(
    ['Oak', 'Fern', 'Juniper', 'Magnolia', 'Bern 2041'].map((name, i) =>
      place(`A-10${i}`, 'ظ', name),
    ),
  );

  test.each([
    ['none under 4 letters', 'oek', []],
    ['none in three letters alone', 'brn', []],
    ['a letter dropped from four, beside another word', 'brn 2041', ['A-104']],
    ['none that cuts three letters in two', 'inj', []],
    ['one at 4 letters', 'frrn', ['A-101']],
    ['a swap as one', 'fren', ['A-101']],
    ['only one at 7 letters', 'jonipar', []],
    ['two at 8 letters', 'mognolya', ['A-103']],
    ['never three', 'mognulya', []],
    ['one in a word that is still being typed', 'mangol', ['A-103']],
    ['none in digits', 'bern 2014', []],
    ['none while something fits as typed', 'fern', ['A-101']],
    ['one that makes another real word', 'fern 2041', ['A-104']],
  ])('allows %s', (_, query, ids) => {
    expect(words(query)).toEqual(ids);
  });

  test('never turns one number into another', () => {
    expect(searchIn([place('A-101', 'المدرج الرابع')])('المدرج السابع')).toEqual([]);
  });

  test('forgives any one slip in a long word', () => {
    const word = 'parasitology';
    fc.assert(
      fc.property(fc.nat(word.length - 2), fc.nat(3), (at, kind) => {
        const [letter, next] = word.slice(at, at + 2);
        const slip = [next, `q${next}`, `q${letter}${next}`, next + letter][kind];
        expect(search(word.slice(0, at) + slip + word.slice(at + 2))).toEqual(['A-201']);
      }),
      { seed: 4 },
    );
  });
});

describe('a query is text', () => {
  test.each(['.*', '[a-z]+', '\\', '__proto__', 'constructor', '😀', '@', '='])(
    '%s finds nothing',
    (query) => expect(search(query)).toEqual([]),
  );

  test('punctuation in a name can be searched for', () => {
    expect(searchIn([place('A1', 'معمل C++'), place('A2', 'معمل')])('++')).toEqual(['A1']);
  });

  test('it is cut at 200 characters', () => {
    expect(search(`${'anatomy'.padStart(200)}zzzz${' z'.repeat(1e6)}`)).toEqual(['A-102', 'A-101']);
  });

  test('nothing that can be typed throws', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom(' ', 'ال', 'الدور', 'مبنى', 'floor', '2', 'عشر', 'دورة', 'the', 'معمل', 'ب'),
    );
    fc.assert(
      fc.property(fc.array(piece), fc.constantFrom('', ' '), (pieces, gap) => {
        expect(search(pieces.join(gap)).length).toBeLessThanOrEqual(PLACES.length);
      }),
      { seed: 200, numRuns: 1000 },
    );
  });
});

test('a campus with no places, or a place with no code or building, is searched like any other', () => {
  expect(createSearch({ buildings: [], places: [] }).search('معمل الدور 2')).toEqual([]);
  const gate = {
    id: 'gate',
    code: '',
    nameAr: 'البوابة الشرقية',
    aliases: [],
    category: 'facility',
  };
  expect(searchIn([gate])('east gate')).toEqual(['gate']);
});
