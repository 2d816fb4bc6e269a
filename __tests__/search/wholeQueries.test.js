import { KINDS } from '../../src/services/search/glossary/kinds.js';
import { lexicon } from '../../src/services/search/glossary/lexicon.js';
import { phrasesIn } from '../../src/services/search/glossary/phrases.js';
import { createSearch } from '../../src/services/search/index.js';
import { CATEGORIES, TYPES } from '../../src/services/campus/placeKinds.js';
import { place, searchIn } from './fixtures.js';

// A faculty of medicine, with none of the optional fields.
const PLACES = [
  place('A-001', 'شؤون الطلبة', undefined, 'office'),
  place('A-002', 'الخزينة', undefined, 'office'),
  place('A-003', 'مقصف الكلية', undefined, 'facility'),
  place('A-004', 'دورة مياه للسيدات', undefined, 'facility'),
  place('A-005', 'مصلى السيدات', "Women's Prayer Room", 'facility'),
  place('A-006', 'المسجد', undefined, 'facility'),
  place('A-007', 'مكتب الأمن', undefined, 'office'),
  place('A-101', 'مدرج 2', undefined, 'lectureHall'),
  place('A-102', 'مدرج 10', undefined, 'lectureHall'),
  place('A-103', 'مكتب العميد', "Dean's Office", 'office'),
  place('A-104', 'وكيل الكلية', 'Vice Dean', 'office'),
  place('A-105', 'سكرتارية العميد', "Dean's Secretariat", 'office'),
  place('A-201', 'مختبر التشريح', undefined),
  place('A-202', 'مختبر الفيزياء I', 'Physics Lab I'),
  place('A-203', 'مختبر الفيزياء II', 'Physics Lab II'),
  place('B-101', 'مختبر الأجنة', undefined),
  place('B-102', 'مكتب أساتذة الأجنة', 'Embryology Lecturers', 'office'),
  place('B-103', 'مكتب أساتذة الغدد', 'Endocrinology Lecturers', 'office'),
  place('B-201', 'مختبر المناظير', 'Endoscopy Lab'),
  place('B-202', 'مختبر تخطيط القلب', 'ECG Lab'),
  place('B-203', 'قاعة ابن النفيس', undefined, 'lectureHall'),
];
const search = searchIn(PLACES);
const { find } = createSearch({ buildings: [], places: PLACES });

test.each([
  ['Arabic in Latin letters', 'mokhtabar el manazeer', 'B-201'],
  ['digits for letters', 'ma3mal tashree7', 'A-201'],
  ['a phrase of the glossary by its sound', 'sho2on el tollab', 'A-001'],
  ['a ة that is heard', '2a3et ibn el nafees', 'B-203'],
  ['English in Arabic letters', 'معمل الاندوسكوبي', 'B-201'],
  ['English for an Arabic name, in Arabic letters', 'اناتومي لاب', 'A-201'],
  ['an abbreviation spelled out', 'معمل الاي سي جي', 'B-202'],
  ['letters that a dialect merges', 'مختبر المناضير', 'B-201'],
  ['the singular of a broken plural', 'مختبر المنظار', 'B-201'],
  ['English from the glossary', 'anatomy lab', 'A-201'],
  ['English from the campus’s own pairs', 'embryology lab', 'B-101'],
  ['French', 'bureau du doyen', 'A-103'],
  ['a Roman numeral for a digit', 'physics lab 2', 'A-203'],
  ['a Roman numeral that is also a letter', 'معمل الفيزياء 1', 'A-202'],
  ['a digit for a Roman numeral', 'hall x', 'A-102'],
  ['a need', 'i am so hungry', 'A-003'],
  ['a need in another person', 'وين ندفع', 'A-002'],
  ['a need, and not where it arose', 'نسيت الجاكيت في مدرج 2', 'A-007'],
  ['a code beside a course code and a time', 'ANA101 B-201 Tue 10:00', 'B-201'],
  ['a hall, and not the hour', 'الساعة 10 في مدرج 2', 'A-101'],
  ['a name after a day and month', 'Sun 12/3 anatomy lab', 'A-201'],
  ['a hall, and not the date', '١٠/٢ مدرج 2', 'A-101'],
  ['a hall, and not the weekday', 'مدرج 10 يوم الاثنين', 'A-102'],
  ['a hall, and not the course', 'التشريح - مدرج 10', 'A-102'],
  ['the place gone to, and not the one left', 'moved from A-101 to A-102', 'A-102'],
  ['a name in a message', 'يا جماعة العملي اتلغى في مختبر التشريح خلاص', 'A-201'],
  ['the mosque before a prayer room', 'مسجد', 'A-006'],
  ['toilets for "ladies room"', 'ladies room', 'A-004'],
])('finds %s', (_, query, id) => {
  expect(search(query)[0]).toBe(id);
});

test.each([
  ['a thing that the glossary knows', 'سكن الطالبات'],
  ['such a thing in Latin letters', 'ma3mal asnan'],
  ['a subject that is a slip away from a number', 'معمل الاسنان'],
  ['a course code', 'ANA101'],
  ['a time', '10:00'],
  ['words that only ask', 'can you tell me where it is'],
])('finds nothing for %s', (_, query) => {
  expect(search(query)).toEqual([]);
});

test('a code with a slash is no date', () => {
  const slashed = searchIn([place('2/14', 'مختبر الأجنة'), place('3/14', 'مختبر الغدد')]);
  expect(slashed('the exam on 12/3 is in 3/14')).toEqual(['3/14']);
});

test('nearness does not put the vice dean or the secretariat before the dean', () => {
  const costTo = ({ id }) => (id === 'A-103' ? 100 : 1);
  for (const query of ['dean', 'dean office', 'office of the dean', 'عميد']) {
    expect(search(query, null, { costTo })[0]).toBe('A-103');
  }
});

test.each([
  ['b201', 'code'],
  ['مختبر تشريح', 'name'],
  ['مختبر التشر', 'prefix'],
  ['شريح', 'substring'],
  ['anatomy', 'words'],
  ['exam in b201 tomorrow', 'words'],
  ['مختبر التشرخح', 'guess'],
  ['tashree7', 'guess'],
  ['مختبر التشريح المقارن', 'guess'],
])('the match for %s is of the tier %s', (query, tier) => {
  expect(find(query).results[0].match.tier).toBe(tier);
});

test('a list says whether it was cut', () => {
  const labs = (count) => Array.from({ length: count }, (_, i) => place(`A-${100 + i}`, 'معمل'));
  const hasMore = (count) => createSearch({ places: labs(count) }).find('', 'lab').hasMore;
  expect([hasMore(50), hasMore(51)]).toEqual([false, true]);
});

test('a floor is found by what the building’s signs call it', () => {
  const buildings = [{ id: 'A', nameAr: 'المبنى', floorRefs: { 0: '1', 1: 'M', 2: '2' } }];
  const labs = ['A-001', 'A-101', 'A-201'].map((code) => place(code, 'معمل'));
  const inBuilding = searchIn(
    [...labs, place('A-9', 'معمل', '', 'lab', { level: null })],
    buildings,
  );
  expect(inBuilding('lab floor 1')).toEqual(['A-001']);
  expect(inBuilding('معمل الطابق m')).toEqual(['A-101']);
  expect(inBuilding('second floor lab')).toEqual(['A-201']);
});

describe('the glossary', () => {
  test('names only kinds that a campus can have', () => {
    for (const { category, type } of KINDS)
      expect([...CATEGORIES, ...TYPES]).toContain(category ?? type);
  });

  test('sends each need to single words and phrases', () => {
    const targets = [...lexicon().byStems.values()].flatMap(({ servedBy }) => servedBy);
    expect(targets.length).toBeGreaterThan(100);
    expect([...new Set(targets)].filter((words) => phrasesIn(words).length !== 1)).toEqual([]);
  });
});
