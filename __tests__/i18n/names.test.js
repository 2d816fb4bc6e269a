import { isolate } from '../../src/i18n/bidi.js';
import { floorName, floorNumber, nameOf } from '../../src/i18n/names.js';

const visibleMarks = (text) =>
  text.replaceAll('\u2066', '<L ').replaceAll('\u2067', '<R ').replaceAll('\u2069', '>');

test.each([
  ['Physics Lab', 'en', 'Physics Lab'],
  ['مدرج 3', 'ar', 'مدرج 3'],
  ['B-204', 'ar', '<L B-204>'],
  ['2-101', 'ar', '<L 2-101>'],
  ['Lab (new)', 'ar', '<L Lab (new)>'],
  ['مدرج 3', 'en', '<R مدرج 3>'],
  ['معمل الحاسب (B-204)', 'en', '<R معمل الحاسب (<L B-204>)>'],
  ['قاعة 2-101', 'ar', '<R قاعة <L 2-101>>'],
  ['قاعة ٢-١٠١', 'ar', '<R قاعة <L ٢-١٠١>>'],
  ['معمل C++', 'ar', '<R معمل <L C++>>'],
  ['مبنى Gießerei-Institut Halle', 'ar', '<R مبنى <L Gießerei-Institut Halle>>'],
  ['', 'ar', ''],
])('%s keeps its order inside %s text', (text, language, expected) => {
  expect(visibleMarks(isolate(text, language))).toBe(expected);
});

test.each([
  [-2, 'الطابق السفلي الثاني', 'Basement 2'],
  [-1, 'الطابق السفلي', 'Basement'],
  [0, 'الطابق الأرضي', 'Ground floor'],
  [2, 'الطابق الثاني', 'Floor 2'],
  [11, 'الطابق 11', 'Floor 11'],
])('floor %i in words', (level, arabic, english) => {
  expect([floorName(level, 'ar'), floorName(level, 'en')]).toEqual([arabic, english]);
});

test('a minus sign stays in front of its floor', () => {
  expect(visibleMarks(floorNumber(-1, 'ar'))).toBe('<L −1>');
});

test('a place with no English name keeps its Arabic one', () => {
  expect(nameOf({ nameAr: 'معمل الري' }, 'en')).toBe('معمل الري');
});

test.each([
  [0, 'الطابق الأول', 'Floor 1', '1'],
  [1, 'الطابق <L M>', 'Floor M', 'M'],
  [2, 'الطابق الثاني', 'Floor 2', '2'],
])('level %i takes the name on its building’s signs', (level, arabic, english, button) => {
  const building = { floorRefs: { 0: '1', 1: 'M' } };
  expect(visibleMarks(floorName(level, 'ar', building))).toBe(arabic);
  expect(floorName(level, 'en', building)).toBe(english);
  expect(floorNumber(level, 'en', building)).toBe(button);
});
