import { seededRandom } from '../../bench/random.js';
import { readQueries } from '../../bench/searchQuality/labelledQueries.js';
import { createSearch } from '../../src/services/search/index.js';
import { loadDemoCampus } from '../support/demoCampus.js';
import { place, searchIn } from './fixtures.js';

const campus = loadDemoCampus();

const keystrokesOf = (query) => Array.from(query, (_, at) => query.slice(0, at + 1));

const answersTo = (queries) => {
  const { find } = createSearch(campus);
  const idsOf = (query) => find(query).results.map((row) => row.place.id + row.match.tier);
  return Object.fromEntries(queries.map((query) => [query, idsOf(query).join()]));
};

test('what a keystroke finds does not depend on what was typed before it', () => {
  const typed = readQueries('tuned').flatMap(({ query }) => keystrokesOf(query));
  expect(answersTo(seededRandom(7).shuffled(typed))).toEqual(answersTo(typed));
});

test('a sentence is read alike whether or not it is cut before its last word', () => {
  const sentences = [
    'hall 2 at 10',
    'مدرج 3 الساعة 8',
    'modarag 3 sa3a 8',
    'مدرج 3 يوم 12',
    'physics lab group 2',
    'hall 2 EE 201',
  ];
  const typed = [
    ...sentences,
    ...readQueries('varied')
      .map(({ query }) => query)
      .slice(0, 300),
  ];
  const uncut = typed.map((query) => query.replaceAll(' ', '\u00A0'));
  expect(Object.values(answersTo(uncut))).toEqual(Object.values(answersTo(typed)));
});

test('beside places that hold an unfinished query, none is listed for its half word alone', () => {
  const search = searchIn([
    place('A-101', 'مركز الاستشارات'),
    place('A-102', 'الاستعلامات'),
    place('A-103', 'مركز خدمة الاستثمار'),
  ]);
  expect(search('مركز الاس')).toEqual(['A-101', 'A-103']);
  expect(search('مركز الاستع')).toEqual(['A-102']);
});

test.each([
  ['spaces around it', '  معمل   الشبكات ', 'معمل الشبكات'],
  ['a direction mark after a space', '\u200F lab \u200F', 'lab'],
  ['a line break at its end', 'hall 2\n', 'hall 2'],
])('a query with %s finds what the bare one does', (_, query, bare) => {
  const answers = answersTo([query, bare]);
  expect(answers[bare]).not.toBe('');
  expect(answers[query]).toBe(answers[bare]);
});
