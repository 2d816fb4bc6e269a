import { wordComingStep } from '../../src/services/directions/wording.js';
import { sketchCampus } from '../support/sketchCampus.js';
import { directions, inside, onward, pathThrough, routeOn } from './trips.js';

/** An outdoor path through points written as "0,0 0,30". */
const path = (points) =>
  pathThrough(
    points.split(' ').map((xy) => xy.split(',').map(Number)),
    21,
  );

function withWays(sketch, ...degs) {
  for (const deg of degs) {
    sketch.node(`way${deg}`, ...onward([0, 30], deg, 30));
    sketch.join(['p1', `way${deg}`]);
  }
  return sketch.campus;
}

const told = (campus, language = 'en') => directions(campus, 'p0', 'end', { language });

describe('a turn with no room or building to name', () => {
  test.each([
    [[], 'Turn right at the corner', 'انعطف يمينًا عند المنعطف'],
    [[270], 'Turn right at the end of the path', 'انعطف يمينًا عند نهاية الطريق'],
    [[0], 'Turn right at the junction', 'انعطف يمينًا عند التقاطع'],
    [[0, 270], 'Turn right at the junction', 'انعطف يمينًا عند التقاطع'],
  ])('with other ways at %j° comes up as "%s"', (ways, english, arabic) => {
    const turn = routeOn(withWays(path('0,0 0,30 30,30'), ...ways), 'p0', 'end').steps[1];
    expect(wordComingStep(turn, 'en').title).toBe(english);
    expect(wordComingStep(turn, 'ar').title).toBe(arabic);
  });

  test('is foretold only where the way ends, since there may be many junctions', () => {
    const opening = (...ways) => told(withWays(path('0,0 0,30 130,30'), ...ways))[0];
    expect(opening(270)).toBe('Head north. Walk 30 m to the end of the path.');
    expect(opening(0)).toBe('Head north. Walk 30 m.');
  });

  test('is not at the far end where the route cuts the corner of a corridor that runs on', () => {
    const { campus, node, join, building, place } = sketchCampus();
    building('A', [-10, -10, 40, 60]);
    const points = { p0: [0, 0], fork: [0, 19], cut: [0.6, 20], east: [30, 20], north: [0, 50] };
    for (const [id, [x, y]] of Object.entries(points)) node(id, x, y, inside());
    join(['p0', 'fork', 'cut', 'east']);
    join(['fork', 'north']);
    place('end', 'east', 34, 20);
    expect(told(campus)[1]).toMatch(/^Take the first right\./);
  });
});

test('two outdoor turns within 8 m are one step', () => {
  const campus = withWays(path('0,0 0,30 6,30 6,70'), 0);
  expect(told(campus).slice(1, -1)).toEqual([
    'Take the first right, then left. Walk 45 m to Room end.',
  ]);
  expect(told(campus, 'ar')[1]).toMatch(/^خذ الطريق الأول على يمينك، ثم انعطف يسارًا\./);
});

test('a last turn that only faces the door is told as its side', () => {
  expect(told(path('0,0 0,30 -4.8,30').campus).slice(1)).toEqual(['Room end is on your left.']);
  expect(told(path('0,0 0,30 -9,30').campus)).toHaveLength(3);
});

describe('a long walk outdoors', () => {
  test('names the building beside it, and its side', () => {
    const { campus, building } = path('0,0 0,80 80,80 80,160');
    building('W', [-30, 30, -10, 50]);
    building('S', [30, 50, 50, 70]);
    const [first, second] = told(campus);
    expect(first).toBe('With Building W on your left, head north. Walk 80 m to the corner.');
    expect(second).toMatch(/, passing Building S on your right\.$/);
    expect(told(campus, 'ar')[1]).toMatch(/، وعلى يمينك المبنى S\.$/);
  });

  test('says which way a path curves', () => {
    const arc = [0, 15, 30, 45, 60, 75, 90].map((deg) => onward([30, 60], 180 - deg, 30));
    const { campus } = pathThrough([[28, 0], [28, 30], ...arc]);
    expect(told(campus)[1]).toMatch(/, as the path curves left\.$/);
  });
});

describe('a slope that stays on its floor', () => {
  function sloping(kind, incline) {
    const { campus, place } = path('0,0 0,20 0,26 0,50');
    Object.assign(campus.edges[1], { kind, incline, stepFree: kind === 'ramp' });
    place('start', 'p0', 0, 0);
    return campus;
  }

  test('is told as up or down by the way that it is walked, and is no floor change', () => {
    const campus = sloping('stairs', 'up');
    expect(told(campus)[1]).toMatch(/^Go up the steps\./);
    expect(told(campus, 'ar')[1]).toMatch(/^اصعد الدرج، ثم امشِ/);
    expect(directions(campus, 'p3', 'start')[1]).toMatch(/^Go down the steps\./);
    expect(routeOn(campus, 'p0', 'end').floorChanges).toBe(0);
    expect(told(sloping('ramp', 'down'))[1]).toMatch(/^Go down the ramp\./);
    expect(told(sloping('stairs'))[1]).toMatch(/^Take the steps\./);
  });

  test('can be reported as blocked if it is a ramp', () => {
    const campus = sloping('ramp');
    const avoid = [routeOn(campus, 'p0', 'end').steps[1].blockable];
    expect(routeOn(campus, 'p0', 'end', { avoid, stepFree: true })).toBeNull();
  });
});

test('stairs with two ways onto one corridor still give a left or right', () => {
  const { campus, node, join, building, place } = sketchCampus(70);
  building('A', [-40, -10, 40, 10]);
  node('p0', 0, 0, inside(0, 'stair'));
  node('top', 0, 0, inside(1, 'stair'));
  const corridor = { west: -30, a: -1.2, b: 1.2 };
  for (const [id, x] of Object.entries(corridor)) node(id, x, 2.2, inside(1));
  join(['p0', 'top'], { kind: 'stairs' });
  join(['west', 'a', 'top', 'b', 'a']);
  place('end', 'west', -34, 2.2);
  expect(told(campus)[1]).toMatch(/^As you leave the stairs, turn left\./);
});
