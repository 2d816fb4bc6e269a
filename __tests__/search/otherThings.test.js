import { place, searchIn } from './fixtures.js';

const search = searchIn([
  place('A-001', 'الشؤون القانونية', 'Legal Affairs', 'office'),
  place('A-002', 'كنترول الامتحانات', 'Examinations Control', 'office'),
  place('A-003', 'المكتبة', 'Library', 'facility'),
  place('A-004', 'مجلس الكلية', 'Faculty Council', 'office'),
  place('A-005', 'شؤون الخريجين', undefined, 'office'),
  place('A-101', 'مدرج 2', 'Lecture Hall 2', 'lectureHall'),
  place('A-102', 'مدرج 8', 'Lecture Hall 8', 'lectureHall'),
  place('A-201', 'معمل الفيزياء', 'Physics Lab'),
  place('A-215', 'دورة مياه للرجال', "Men's Toilets", 'facility'),
  place('A-301', 'قاعة كهرباء 17', 'Electrical Room 17', 'lectureHall'),
  place('A-302', 'قاعة 19', undefined, 'lectureHall'),
  place('A-303', 'المكتب الفني', undefined, 'office'),
  place('A-304', 'ملعب', 'Football Pitch', 'facility'),
  place('B-001', 'مكتب أساتذة التشريح', 'Anatomy Lecturers', 'office'),
  place('B', 'مبنى الطب البيطري', 'Veterinary Building', 'facility', { type: 'building' }),
]);

describe('a faculty that is asked for by its field', () => {
  test.each([
    'كلية الحقوق',
    'فين كلية الحقوق',
    'faculty of law',
    'law faculty',
    'kulliyat al 7u8oo8',
  ])('is no room: %s', (query) => expect(search(query)).toEqual([]));

  test.each(['كلية الطب البيطري', 'veterinary college'])('may be a building: %s', (query) =>
    expect(search(query)).toEqual(['B']),
  );

  test.each([
    ['faculty library', 'A-003'],
    ['مكتبة كلية الهندسة', 'A-003'],
    ['council of the faculty', 'A-004'],
  ])('is not what %s asks for', (query, id) => expect(search(query)[0]).toBe(id));
});

describe('a message', () => {
  test.each([
    'الامتحان في مدرج 17',
    'Exam moved to B-512 tomorrow',
    'Come to B-512, physics lab coats on',
    'الفيزياء النهارده في ملعب الاسكواش',
  ])('about a room that does not exist finds nothing for its other words: %s', (query) =>
    expect(search(query)).toEqual([]),
  );

  test.each([
    ['المحاضرة اتنقلت من مدرج 2 لمدرج 8', 'A-102'],
    ['من معمل الفيزياء للمكتبة', 'A-003'],
    ['el mo7adra f modarag 8 el sa3a 2', 'A-102'],
    ['الامتحان في معمل الفيزياء لجنة ١٢', 'A-201'],
    ['I need to pee in the hospital', 'A-215'],
    ['PHY101 Lab Group 2 Physics Lab', 'A-201'],
  ])('%s finds %s', (query, id) => expect(search(query)[0]).toBe(id));
});

describe('a number', () => {
  test.each(['w-201', 'S215', 'd 101', 'A-B01'])(
    'is not found in another building than %s',
    (query) => expect(search(query)).toEqual([]),
  );

  test('after one sort of hall finds another sort only if that is all its name', () => {
    expect(search('مدرج 17')).toEqual([]);
    expect(search('المحاضرة في مدرج 17')).toEqual([]);
    expect(search('مدرج 19')).toEqual(['A-302']);
    expect(search('مدرج كهرباء 17')).toEqual(['A-301']);
    expect(search('مدرج 301')).toEqual(['A-301']);
  });
});

describe('a guess', () => {
  test.each(['squach court', 'basketbal court'])(
    'at a thing that the campus lacks finds nothing: %s',
    (query) => expect(search(query)).toEqual([]),
  );

  test('at a thing that it has still finds it', () =>
    expect(search('fotball pitch')).toEqual(['A-304']));

  test('at one word of a sentence that is not understood finds nothing', () => {
    expect(search('el fanny')).toEqual(['A-303']);
    expect(search('where can i unlock my phone')).toEqual([]);
  });
});

test('ou is a short u, as French spells it', () => {
  expect(search('chou2oun el khirrijin')).toEqual(['A-005']);
});
