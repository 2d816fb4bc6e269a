import { place, searchIn } from './fixtures.js';

const room = (code, nameAr, nameEn, category, level = 1) =>
  place(code, nameAr, nameEn, category, { buildingId: 'A', level });

// A Gulf faculty with several code schemes and few English names.
const search = searchIn([
  room('E2.101A', 'معمل الفيزياء 2'),
  room('2-101', 'مخبر القياسات'),
  room('2-001', 'مشغل اللحام والتبريد'),
  room('31.4', 'رئيس قسم الحاسوب', 'Head of Computing', 'office'),
  room('3.14', 'مختبر محركات الاحتراق', 'Combustion Engines Lab'),
  room('3.15', 'مختبر الطاقة الشمسية', 'Solar Energy Lab'),
  room('3.16', 'أمين مختبرات الميكانيك', undefined, 'office'),
  room('G02', 'دائرة القبول والتسجيل', undefined, 'office'),
  room('G03', 'الدائرة المالية', undefined, 'office'),
  room('G12', 'عمادة شؤون الطلبة', undefined, 'office'),
  room('G14', 'دورات مياه - نساء', undefined, 'facility', 2),
  room('G15', 'غرفة تبديل الملابس', undefined, 'facility'),
  room('1A01', 'مكتب عميد الكلية', "Dean's Office", 'office'),
  room('2A07', 'مكتب د. عبدالله العتيبي', undefined, 'office'),
  room('ق-3', 'قاعة 3', undefined, 'lectureHall'),
  room('ق-13', 'قاعة 13', undefined, 'lectureHall'),
]);

test.each([
  ['a code after "room"', 'غرفة 2-101', '2-101'],
  ['a code without separators after its kind', 'lab 2101', '2-101'],
  ['a code grouped as it was typed', '3-14', '3.14'],
  ['the other grouping', '31-4', '31.4'],
  ['a code whose second number lacks its zeros', '2-1', '2-001'],
  ['the same words in another dialect, before a related office', 'شئون الطلاب', 'G12'],
  ['the same words in English', 'student affairs', 'G12'],
  ['an ordinal before its half-typed floor', 'girls bathroom 2nd fl', 'G14'],
  ['a synonym of one word of a phrase', 'عمادة الطلاب', 'G12'],
])('puts first %s', (_, query, code) => {
  expect(search(query)[0]).toBe(code);
});

test.each([
  ['مشغل لحام وتبريد', '2-001'],
  ['القاعة الثالثة عشرة', 'ق-13'],
  ['وين الحمام', 'G14'],
  ['ladies toilet second floor', 'G14'],
  ['مختبر الطاقة الشمسية لو سمحت', '3.15'],
])('the list never empties while %s is typed', (query, code) => {
  const typed = Array.from(query, (_, end) => query.slice(0, end + 1));
  const afterFirstWord = typed.slice(query.indexOf(' ') + 1);
  expect(afterFirstWord.filter((text) => search(text).length === 0)).toEqual([]);
  expect(search(query)[0]).toBe(code);
});

describe('a word that no place answers', () => {
  test.each([
    ['معمل الاحتراق الداخلي', '3.14'],
    ['internal combustion lab', '3.14'],
    ['وين مكتب سعادة العميد لو سمحت', '1A01'],
    ['غرفة تغيير الملابس', 'G15'],
    ['غرفة تغيير الملا', 'G15'],
    ['قسم المالية', 'G03'],
    ['قاعة 3 الجديدة', 'ق-3'],
    ['raum g12', 'G12'],
  ])('is set aside in %s', (query, code) => {
    expect(search(query)).toEqual([code]);
  });

  test.each([
    ['only a kind is left', 'مختبر التشريح'],
    ['it is a slip away from a word that only asks', 'مكتب البريد'],
    ['it names another thing of the sort', 'مختبر الطاقة النووية'],
    ['it does so in English', 'nuclear energy lab'],
    ['it names another department', 'head of surgery'],
    ['it names another person', 'مكتب عبدالله الشمري'],
    ['it stands between a kind and its number', 'قاعة صيدلة 3'],
    ['one word of a longer name is left', 'solar eclipse'],
    ['most of the query is unknown', 'المالية العامة للدولة'],
    ['the rest fits a place of another kind', 'مختبر ميكانيك الصخور'],
    ['it is a number', 'مختبر الاحتراق 7'],
    ['it is the letter of a code', 'z 2-101'],
  ])('is not set aside when %s', (_, query) => {
    expect(search(query)).toEqual([]);
  });
});
