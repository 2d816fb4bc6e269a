import fc from 'fast-check';
import { smallCampus } from '../support/smallCampus.js';
import { directions, onward, pathThrough, routeOn } from './trips.js';

const anyHeading = fc.double({ min: 0, max: 360, noNaN: true });
const atAnyHeading = (check) => fc.assert(fc.property(anyHeading, check), { seed: 7, numRuns: 40 });

/** The steps between setting off and arriving, as "kind turn keep". */
const movesOn = ({ campus }) =>
  routeOn(campus, 'p0', 'end')
    .steps.slice(1, -1)
    .map(({ kind, turn, keep }) => [kind, turn, keep].filter(Boolean).join(' '));

const bend = (deg, turnedDeg) =>
  pathThrough([[0, 0], [0, 30], onward([0, 30], deg, 30)], turnedDeg);

function withBranch(sketch, deg, metres = 40) {
  sketch.node(`branch${deg}`, ...onward([0, 30], deg, metres));
  sketch.join(['p1', `branch${deg}`]);
  return sketch;
}

test.each([
  [12, []],
  [32, ['turnRight slight']],
  [-32, ['turnLeft slight']],
  [60, ['turnRight']],
  [-90, ['turnLeft']],
  [115, ['turnRight']],
  [145, ['turnRight sharp']],
  [-145, ['turnLeft sharp']],
])('a bend of %i° reads %j at any compass heading', (deg, moves) => {
  atAnyHeading((turnedDeg) => expect(movesOn(bend(deg, turnedDeg))).toEqual(moves));
});

test('turning the whole campus changes no word of an indoor route', () => {
  const trips = (turnedDeg) =>
    ['A-002', 'A-104', 'A-203', 'A-301'].map((place) =>
      directions(smallCampus(turnedDeg), 'hall0', place, { headingDeg: turnedDeg }),
    );
  const upright = trips(0);
  atAnyHeading((turnedDeg) => expect(trips(turnedDeg)).toEqual(upright));
});

describe('a sideways jog', () => {
  const jog = (before, aside, along = 0) =>
    movesOn(
      pathThrough([
        [0, 0],
        [0, before],
        [aside, before + along],
        [aside, before + 30],
      ]),
    );

  test('of a pace or two is no turn, wherever it comes', () => {
    for (const moves of [jog(30, 2), jog(6, 2.8), jog(30, -2.5), jog(30, 2.7, 5)]) {
      expect(moves).toEqual([]);
    }
  });

  test('there and back, round a pillar, is no turn', () => {
    const swerve = [
      [0, 0],
      [0, 20],
      [0.3, 22],
      [-2.5, 25],
      [-2.5, 29],
      [0, 31],
      [0, 60],
    ];
    expect(movesOn(pathThrough(swerve))).toEqual([]);
  });

  test('of 15 m is a right and then a left', () => {
    expect(jog(30, 15)).toEqual(['turnRight', 'turnLeft']);
  });
});

test('two turns a pace apart are told together, on the side that they take', () => {
  atAnyHeading((turnedDeg) => {
    const { campus } = pathThrough(
      [
        [0, 0],
        [0, 30],
        [-2.5, 30],
        [-2.5, 0],
      ],
      turnedDeg,
    );
    expect(directions(campus, 'p0', 'end')[1]).toMatch(/^Turn left, then left again\./);
  });
});

test('a turn outdoors names the building that it leads towards', () => {
  const { campus, building } = pathThrough([
    [0, 0],
    [0, 30],
    [40, 30],
    [40, 90],
  ]);
  building('L', [50, 20, 70, 40]);
  expect(directions(campus, 'p0', 'end')[1]).toBe(
    'Turn right towards Building L. Walk 40 m to the corner.',
  );
});

test('the lines across an open square make one crossing, and neither forks nor turns', () => {
  const sketch = pathThrough([
    [0, 0],
    [0, 20],
  ]);
  const range = [0, 1, 2, 3, 4, 5];
  const id = (row, column) => `s${row}-${column}`;
  for (const row of range) {
    for (const column of range) {
      sketch.node(id(row, column), column * 4 - 10 + (row % 2) * 2, 24 + row * 4);
      if (column) sketch.join([id(row, column - 1), id(row, column)]);
      const below = row ? [column, column + (row % 2 ? 1 : -1)] : [];
      below
        .filter((each) => range.includes(each))
        .forEach((each) => sketch.join([id(row - 1, each), id(row, column)]));
    }
  }
  sketch.node('far', 0, 90);
  sketch.join([id(0, 2), 'p1', id(0, 3)]);
  sketch.join([id(5, 2), 'far']);
  sketch.campus.places[0].doorNodeId = 'far';
  expect(movesOn(sketch)).toEqual(['walk']);
});

describe('a quarter circle', () => {
  function arc(radius) {
    const points = [0, 15, 30, 45, 60, 75, 90].map((deg) => onward([radius, 30], deg - 90, radius));
    return movesOn(pathThrough([[0, 0], ...points, [radius + 30, 30 + radius]]));
  }

  test('is no turn where the path only curves', () => expect(arc(20)).toEqual([]));

  test('is one turn where it rounds a corner', () => expect(arc(1.5)).toEqual(['turnRight']));
});

describe('a junction', () => {
  test('passed straight through gets no step', () => {
    expect(movesOn(withBranch(withBranch(bend(0, 91), 90), -90))).toEqual([]);
  });

  test('that forks gets a step, however slight the bend', () => {
    atAnyHeading((turnedDeg) => {
      expect(movesOn(withBranch(bend(-15, turnedDeg), 15))).toEqual(['turnLeft slight left']);
      expect(movesOn(withBranch(bend(0, turnedDeg), -25))).toEqual(['walk right']);
    });
  });

  test('says which of two ways to take when both bear right', () => {
    const { campus } = withBranch(bend(25), 42);
    expect(directions(campus, 'p0', 'end')[1]).toMatch(/^Keep left at the fork\./);
  });

  test('with three ways on names the middle one', () => {
    expect(movesOn(withBranch(withBranch(bend(0), 25), -25))).toEqual(['walk middle']);
  });

  test('whose other way soon comes back is no fork', () => {
    const sketch = pathThrough([
      [0, 0],
      [0, 30],
      [0, 48],
      [0, 80],
    ]);
    sketch.node('island', 3, 39);
    sketch.join(['p1', 'island', 'p2']);
    expect(movesOn(sketch)).toEqual([]);
  });

  test('whose other way only has a link back is a fork', () => {
    const sketch = pathThrough([
      [0, 0],
      [0, 30],
      [0, 42],
      [0, 80],
    ]);
    sketch.node('link', 4, 42);
    sketch.node('away', 20, 90);
    sketch.join(['p1', 'link', 'away']);
    sketch.join(['link', 'p2']);
    expect(movesOn(sketch)).toEqual(['walk left']);
  });

  test('whose other way ends within a few paces is no fork', () => {
    expect(movesOn(withBranch(bend(0), 20, 3))).toEqual([]);
  });
});
