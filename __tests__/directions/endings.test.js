import { withoutIsolates } from '../../src/i18n/bidi.js';
import { wordSummary } from '../../src/services/directions/wording.js';
import { smallCampus } from '../support/smallCampus.js';
import { directions, pathThrough, routeOn } from './trips.js';

const summaryOf = (route, language = 'en') => withoutIsolates(wordSummary(route, language));

test.each([
  ['gate', 'A-203', true, 'Architecture Building, floor 2, by the lift'],
  ['gate', 'A-103', false, 'Architecture Building, floor 1, by the stairs'],
  ['gate', 'A-001', false, 'Architecture Building, ground floor'],
  ['hall2', 'A-203', false, 'Architecture Building, floor 2'],
  ['hall2', 'gate', false, 'Outdoors'],
])('from %s to %s a passer-by gives one line', (start, place, stepFree, line) => {
  expect(summaryOf(routeOn(smallCampus(), start, place, { stepFree }))).toBe(line);
});

test('a floor is named as its building signs it, in steps and summary', () => {
  const campus = smallCampus();
  campus.buildings[0].floorRefs = { 1: 'M', 2: '3' };
  expect(directions(campus, 'stairs0', 'A-103')[0]).toMatch(/^Take the stairs up to floor M\./);
  expect(summaryOf(routeOn(campus, 'gate', 'A-203', { stepFree: true }), 'ar')).toBe(
    'مبنى العمارة، الطابق الثالث، عن طريق المصعد',
  );
});

describe('a room that nobody has drawn', () => {
  function listed(level, floors) {
    const campus = smallCampus();
    campus.buildings[0].floors = floors;
    const names = { code: '204', nameAr: 'معمل الدوائر', nameEn: 'Circuits Lab' };
    const where = { buildingId: 'A', level, doorNodeId: 'entrance' };
    campus.places.unshift({ id: 'U', undrawn: true, ...names, ...where });
    return campus;
  }
  const ending = (campus, language) => directions(campus, 'courtyard', 'U', { language }).at(-1);

  test('ends at its building, names the floor, and says that there is no map', () => {
    expect(ending(listed(2, []), 'en')).toBe(
      'Circuits Lab (204) is on floor 2 of Architecture Building. ' +
        'The entrance is straight ahead. The building has no indoor map.',
    );
    expect(ending(listed(2, []), 'ar')).toMatch(
      /^تجد معمل الدوائر \(204\) في الطابق الثاني من مبنى العمارة\..*لا توجد خريطة داخلية/,
    );
    expect(summaryOf(routeOn(listed(2, []), 'gate', 'U'))).toBe('Architecture Building, floor 2');
  });

  test('names no floor where the list gives none, and knows that other rooms are mapped', () => {
    expect(ending(listed(null, [0]), 'en')).toMatch(
      /^Circuits Lab \(204\) is in Architecture Building\..*This room is not on the indoor map\.$/,
    );
  });

  test('is no landmark for other routes', () => {
    expect(directions(listed(0, [0]), 'gate', 'A-003')).toEqual(
      directions(smallCampus(), 'gate', 'A-003'),
    );
  });
});

describe('a path outdoors', () => {
  const path = () => pathThrough([0, 20, 21, 50].map((y) => [0, y])).campus;

  test('says whether it crosses unmapped ground', () => {
    const campus = path();
    expect(routeOn(campus, 'p0', 'end').crossesUnmappedGround).toBe(false);
    Object.assign(campus.edges[2], { unmapped: true, stepFree: false });
    expect(routeOn(campus, 'p0', 'end').crossesUnmappedGround).toBe(true);
  });

  test('has its lift told as a lift, with no floor', () => {
    const campus = path();
    campus.edges[1].kind = 'elevator';
    const route = routeOn(campus, 'p0', 'end');
    expect(route.steps[1].text).toMatch(/^Take the lift\./);
    expect(route.floorChanges).toBe(0);
  });
});
