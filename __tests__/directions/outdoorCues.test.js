import { wordComingStep } from '../../src/services/directions/wording.js';
import { sketchCampus } from '../support/sketchCampus.js';
import { addSquare, directions, pathThrough, routeOn } from './trips.js';

const TURNED_DEG = 10;
const titles = (...trip) => directions(...trip).map((text) => text.split('. ')[0]);

describe('a square', () => {
  /** A path north to a 40 m square, which it leaves at the middle of its east side. */
  function courtyard() {
    const sketch = sketchCampus(TURNED_DEG);
    addSquare(sketch, [-20, 40], 11);
    sketch.node('p0', 0, -120);
    sketch.node('east', 160, 200);
    sketch.join(['p0', 's0-5']);
    sketch.join(['s5-10', 'east']);
    sketch.place('end', 'east', 160, 200);
    const names = { code: '', nameAr: 'الفناء', nameEn: 'Main Courtyard' };
    sketch.place('court', 's5-5', 0, 60, { ...names, square: true });
    return sketch;
  }

  test('is crossed by name, towards what lies beyond its way out', () => {
    const { campus, building } = courtyard();
    building('L', [35, 80, 60, 100]);
    expect(titles(campus, 'p0', 'end')[1]).toMatch(
      /right and cross Main Courtyard towards Building L$/,
    );
    expect(titles(campus, 'p0', 'end', { language: 'ar' })[1]).toMatch(
      /واعبر الفناء نحو المبنى L$/,
    );
  });

  test('ends the walk that leads to it', () => {
    expect(directions(courtyard().campus, 'p0', 'end')[0]).toMatch(/ to the square\.$/);
  });

  test('is crossed to one side of a building where none lies straight beyond', () => {
    const { campus, building } = courtyard();
    building('L', [45, 55, 70, 78]);
    expect(titles(campus, 'p0', 'end')[1]).toMatch(/, aiming to the left of Building L$/);
  });

  test('is still crossed by name after turning from a sign', () => {
    const { campus, building } = courtyard();
    building('L', [35, 50, 60, 70]);
    expect(directions(campus, 's5-1', 'end', { headingDeg: 280 })[0]).toMatch(
      /^Turn your back to the sign\. Walk .* across Main Courtyard towards Building L/,
    );
  });

  test('is never something to head towards for someone in it', () => {
    const { campus } = courtyard();
    expect(titles(campus, 's5-1', 'end')[0]).toBe('Head east across Main Courtyard');
  });

  test('is "the square" where the map gives it no name', () => {
    const { campus } = courtyard();
    campus.places.pop();
    expect(directions(campus, 'p0', 'end')[1]).toMatch(/ north-east across the square/);
  });
});

test('open ground that nobody has mapped is called so', () => {
  const { campus } = pathThrough([0, 40, 90].map((y) => [0, y]));
  campus.edges[1].unmapped = true;
  expect(titles(campus, 'p0', 'end')[1]).toBe('Cross the open ground towards Room end');
});

describe('a turn among other turnings', () => {
  /** A path north with a side path every 25 m, of which the route takes the one numbered `taken`. */
  function street(hands, taken) {
    const sketch = sketchCampus(TURNED_DEG);
    const stops = Array.from({ length: 2 * hands.length + 3 }, (_, i) => `p${i}`);
    stops.forEach((id, i) => sketch.node(id, 0, i * 12.5));
    sketch.join(stops);
    [...hands].forEach((hand, i) => {
      sketch.node(`side${i + 1}`, hand === 'L' ? -130 : hand === 'd' ? 4 : 130, 25 * (i + 1));
      sketch.join([`p${2 * i + 2}`, `side${i + 1}`], { kind: hand === 's' ? 'stairs' : 'walk' });
    });
    sketch.place('end', `side${taken}`, 130, 25 * taken);
    return sketch;
  }

  test.each([
    ['RRR', 1, 'first'],
    ['RRR', 2, 'second'],
    ['RRR', 3, 'third'],
    ['RLRR', 3, 'second'],
    ['dRR', 2, 'first'],
    ['sRR', 2, 'second'],
  ])('of %s (d a doorstep, s steps), number %i is the %s right', (hands, taken, count) => {
    expect(titles(street(hands, taken).campus, 'p0', 'end')[1]).toBe(`Take the ${count} right`);
  });

  test('is not counted on a card that shows how far off it is', () => {
    const turn = routeOn(street('RRR', 2).campus, 'p0', 'end').steps[1];
    expect(turn.ordinal).toBe(2);
    expect(wordComingStep(turn, 'en').title).toBe('Turn right at the junction');
  });

  test('is counted from the last building passed, where there are more than three', () => {
    const { campus, building } = street('RRRRRR', 5);
    building('W', [-30, 60, -10, 90]);
    expect(titles(campus, 'p0', 'end').slice(1, 3)).toEqual([
      'Carry on past Building W on your left',
      'Take the second right',
    ]);
  });

  test('is marked by a building that ends just before it', () => {
    const { campus, building } = street('RRRRRR', 5);
    building('W', [-30, 60, -10, 118]);
    expect(directions(campus, 'p0', 'end')[0]).toMatch(/Walk 120 m, just past Building W\.$/);
  });
});

describe('the first step outdoors', () => {
  function opening(buildings, language) {
    const { campus, building } = pathThrough(
      [
        [0, 0],
        [0, 200],
        [200, 200],
      ],
      TURNED_DEG,
    );
    for (const [id, box] of Object.entries(buildings)) building(id, box);
    return titles(campus, 'p0', 'end', { language })[0];
  }

  test('needs no compass where a building is at hand', () => {
    expect(opening({ L: [-40, -10, -15, 10] })).toBe('With Building L on your left, head north');
    expect(opening({ R: [15, 15, 40, 40] })).toBe('With Building R on your right, head north');
    expect(opening({ B: [-10, -30, 10, -5] })).toBe('With Building B behind you, head north');
    expect(opening({ L: [-40, -10, -15, 10] }, 'ar')).toMatch(/^قف وعلى يسارك المبنى L، ثم اتجه/);
  });

  test('calls a bus stop one, since it may be named after something elsewhere', () => {
    const { campus, place } = pathThrough([
      [0, 0],
      [0, 200],
    ]);
    place('stop', 'p0', 2, 30, { type: 'busStop', code: '', nameEn: 'Library' });
    expect(titles(campus, 'p0', 'end')[0]).toBe('Head north towards the Library bus stop');
  });

  test('names the nearer of two buildings in line, since it hides the other', () => {
    expect(opening({ far: [-60, -10, -40, 10], near: [-30, -20, -15, 20] })).toMatch(
      /Building near/,
    );
  });

  test("names nothing that a neighbour's building hides", () => {
    const { campus, building } = pathThrough([
      [0, 0],
      [0, 20],
      [200, 20],
    ]);
    building('L', [-10, 45, 10, 60]);
    expect(titles(campus, 'p0', 'end')[0]).toBe('Head north towards Building L');
    building('shed', [-30, 25, 30, 35]);
    const geometry = campus.buildings.pop().outline;
    campus.ground = { features: [{ properties: { kind: 'otherBuilding' }, geometry }] };
    expect(titles(campus, 'p0', 'end')[0]).toBe('Head north');
  });
});

describe('a long walk', () => {
  test('says what it passes as well as where it ends', () => {
    const { campus, building } = pathThrough([
      [0, 0],
      [0, 30],
      [250, 30],
    ]);
    building('S', [170, -30, 200, -15]);
    expect(directions(campus, 'p0', 'end')[1]).toBe(
      'Turn right. Walk 250 m to Room end, passing Building S on your right.',
    );
  });

  test('with nothing in sight ends at its turning', () => {
    const { campus, node, join } = pathThrough([
      [0, 0],
      [0, 250],
      [130, 250],
    ]);
    node('beyond', 0, 300);
    join(['p1', 'beyond']);
    expect(directions(campus, 'p0', 'end')[0]).toBe(
      'Head north. Walk 250 m to the first turning on your right.',
    );
  });
});

test("a ramp's bend is told as the ramp's", () => {
  const { campus } = pathThrough([
    [0, 0],
    [0, 30],
    [0, 45],
    [15, 45],
    [60, 45],
  ]);
  campus.edges[1].kind = campus.edges[2].kind = 'ramp';
  expect(directions(campus, 'p0', 'end').slice(1, 3)).toEqual([
    'Take the ramp. Walk 15 m to the bend in the ramp.',
    'Follow the ramp right. Walk 60 m to Room end.',
  ]);
});

test('each left or right comes with the direction that it takes the walker to face', () => {
  const { campus } = pathThrough(
    [
      [0, 0],
      [0, 30],
      [30, 30],
      [30, 27],
    ],
    TURNED_DEG,
  );
  const { steps } = routeOn(campus, 'p0', 'end', { headingDeg: 100 });
  expect(steps.map(({ kind, facingDeg }) => [kind, facingDeg])).toEqual([
    ['turnLeft', 100],
    ['turnRight', 10],
    ['arrive', 100],
  ]);
});

test('a step-free route keeps the corner that takes it round steps in a square', () => {
  const sketch = sketchCampus(TURNED_DEG);
  addSquare(sketch, [0, 0], 6);
  const rowAndColumn = (id) => id.slice(1).split('-').map(Number);
  for (const edge of sketch.campus.edges) {
    const ends = [edge.fromId, edge.toId].map(rowAndColumn);
    if (ends.some(([row, column]) => row > 0 && row < 4 && column === 0)) edge.stepFree = false;
  }
  sketch.place('end', 's4-0', 0, 16);
  const turnsOf = (stepFree) =>
    routeOn(sketch.campus, 's0-0', 'end', { stepFree, headingDeg: TURNED_DEG }).steps.filter(
      ({ kind }) => kind.startsWith('turn'),
    );
  expect(turnsOf(false)).toEqual([]);
  expect(turnsOf(true)[0]).toMatchObject({ kind: 'turnRight', pathIndex: 0 });
});

test('a last sidestep goes unsaid where the goal is a few paces ahead', () => {
  const stepsTo = (y) =>
    directions(
      pathThrough([
        [0, 0],
        [0, 30],
        [3.6, 30],
        [3.6, y],
      ]).campus,
      'p0',
      'end',
    );
  expect(stepsTo(37)).toHaveLength(2);
  expect(stepsTo(60)[1]).toMatch(/^Turn right, then left\./);
});
