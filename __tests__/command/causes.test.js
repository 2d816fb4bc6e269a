import { checkCampus } from '../../tools/check/checkCampus.js';
import { warning } from '../../tools/findings.js';
import { importLines } from '../../tools/report/lines.js';
import { sketchCampus } from '../support/sketchCampus.js';

/**
 * Buildings in a row, each `{ id, x, floors, … }`. A path runs 20 m north from `<id>-out` to each
 * entrance, and each floor has two rooms. Nothing joins the paths unless `edit` does.
 */
function campusOf(buildings, edit = () => {}) {
  const sketch = sketchCampus();
  const { node, join, building, place } = sketch;
  for (const { id, x, floors = [0], hasEntrance = true, stairs = floors } of buildings) {
    building(id, [x - 10, 0, x + 10, 20], { floors });
    node(`${id}-out`, x, -20);
    node(`${id}-step`, x, -2);
    join([`${id}-out`, `${id}-step`]);
    for (const level of floors) {
      const inside = { buildingId: id, level };
      node(`${id}-hall${level}`, x, 5, inside);
      for (const side of [1, 2]) {
        const room = `${id}${level}0${side}`;
        node(`${room}-door`, x, 5 + side, { ...inside, kind: 'door' });
        join([`${id}-hall${level}`, `${room}-door`]);
        place(room, `${room}-door`, x, 8);
      }
    }
    join(
      stairs.map((level) => `${id}-hall${level}`),
      { kind: 'stairs' },
    );
    if (!hasEntrance) continue;
    node(`${id}-in`, x, 0, { kind: 'entrance', buildingId: id, level: 0 });
    join([`${id}-step`, `${id}-in`, `${id}-hall0`]);
  }
  edit(sketch);
  return sketch.campus;
}

const A = { id: 'A', x: 0, floors: [0, 1] };
const causesOf = (campus, notes) =>
  checkCampus(campus, notes)
    .findings.filter(({ cutsOff }) => cutsOff)
    .map(({ id, message, cutsOff }) => `${id}: ${message}: ${cutsOff}`);
const linesOf = (campus, notes) => importLines(checkCampus(campus, notes));

test('the headline leads, and then the cause that frees most rooms, in one line', () => {
  const lines = linesOf(
    campusOf([
      { ...A, stairs: [] },
      { id: 'B', x: 30, floors: [0, 1, 2], hasEntrance: false },
    ]),
  );
  expect(lines.slice(0, 3)).toEqual([
    '2 of 10 rooms reachable, 2 step-free.',
    expect.stringMatching(
      /^warning: B .* has no entrance\..* Cuts off 6 places: B001, B002, B101, …$/,
    ),
    expect.stringMatching(/^warning: A .*Floor 1\): No stairs.* Cuts off 2 places: A101, A102\.$/),
  ]);
  expect(lines.filter((line) => /entrance/.test(line))).toHaveLength(1);
});

test('an entrance that leads to no corridor is no entrance to the rooms', () => {
  const campus = campusOf([A], (sketch) => {
    sketch.campus.edges = sketch.campus.edges.filter(({ fromId }) => fromId !== 'A-in');
    sketch.place('A', 'A-in', 0, 0, { type: 'building' });
  });
  expect(causesOf(campus)).toEqual([
    expect.stringMatching(/^A: .*needs an entrance.*A001,A002,A101,A102$/),
  ]);
});

test('upper floors that are joined to each other lack one flight, not one each', () => {
  const campus = campusOf([{ ...A, floors: [0, 1, 2], stairs: [1, 2] }]);
  expect(causesOf(campus)).toEqual([expect.stringMatching(/No stairs.*: A101,A102,A201,A202$/)]);
  expect(linesOf(campus)[1]).toContain('Floor 1');
});

test('a path that stops short is blamed at the gap', () => {
  const campus = campusOf([A, { id: 'B', x: 30 }], ({ node, join }) => {
    node('end', 27, -20);
    join(['A-out', 'end']);
  });
  expect(causesOf(campus)).toEqual(['B-out: The way stops short of the rest here: B001,B002']);
});

test("the importer's note is the cause where it knows more, and is told once", () => {
  const campus = campusOf([A], (sketch) => {
    sketch.campus.edges = sketch.campus.edges.filter(({ toId }) => toId !== 'A001-door');
  });
  const note = warning({ id: 'A001', cutsOff: ['A001', 'A002'] }, 'It has no door');
  const found = checkCampus(campus, [note]).findings.filter(({ id }) => id === 'A001');
  expect(found).toEqual([{ ...note, cutsOff: ['A001'] }]);
});

test('steps that bar wheelchairs from several rooms of a floor are told once', () => {
  const campus = campusOf([{ id: 'A', x: 0 }], ({ node, join, place }) => {
    const inside = { buildingId: 'A', level: 0 };
    ['wing', 'W1', 'W2'].forEach((id, i) => node(id, 5, 5 + i, inside));
    join(['A-hall0', 'wing'], { kind: 'stairs' });
    join(['wing', 'W1', 'W2']);
    for (const id of ['W1', 'W2']) place(id, id, 6, 6);
  });
  expect(checkCampus(campus).findings.filter((each) => each.barsWheelchairs)).toMatchObject([
    { id: 'wing', barsWheelchairs: ['W1', 'W2'] },
  ]);
});

test('a gate outside a one-way turnstile can be left but not reached', () => {
  const campus = campusOf([A], ({ node, join, place }) => {
    node('street', 0, -30);
    join(['street', 'A-out'], { bidirectional: false });
    place('gate', 'street', 0, -30, { type: 'gate' });
  });
  expect(causesOf(campus)).toEqual(['gate: It can be left but not reached: gate']);
});

test('a gate whose road misses the paths is cut off, and is no second site', () => {
  const campus = campusOf([A], ({ node, join, place }) => {
    node('street', -40, -22);
    node('corner', 0, -22);
    join(['street', 'corner']);
    place('gate', 'street', -40, -22, { type: 'gate' });
  });
  expect(causesOf(campus)).toEqual(['corner: The way stops short of the rest here: gate']);
});

describe('a campus on two sites', () => {
  const gateAtB = ({ place }) => place('gate', 'B-out', 30, -20, { type: 'gate' });

  test.each([
    ['that lie apart', 90, undefined],
    ['that each have a way in, across a street', 30, gateAtB],
  ])('%s has every room reached, and says that no route joins them', (_, x, edit) => {
    const lines = linesOf(campusOf([A, { id: 'B', x }], edit));
    expect(lines[0]).toBe('6 of 6 rooms reachable, 4 step-free.');
    expect(lines.filter((line) => /No route leads between the paths/.test(line))).toHaveLength(1);
  });
});

test('a long road that leads to nothing is not taken for the grounds', () => {
  const campus = campusOf([A], ({ node, join }) => {
    const ids = [0, 1, 2, 3, 4].map((i) => `road${i}`);
    ids.forEach((id, i) => node(id, i * 15, -40));
    join(ids);
  });
  expect(causesOf(campus)).toEqual([]);
});

test('a court is no way in', () => {
  const campus = campusOf([{ ...A, hasEntrance: false }], ({ campus, lngLat, node, join }) => {
    const court = [
      [-5, 10],
      [5, 10],
      [5, 15],
      [-5, 15],
      [-5, 10],
    ];
    campus.buildings[0].outline.coordinates.push(court.map((corner) => lngLat(...corner)));
    node('court', 0, 12);
    node('to-court', 0, 10, { kind: 'entrance', buildingId: 'A', level: 0 });
    join(['court', 'to-court', 'A-hall0']);
  });
  expect(linesOf(campus)[0]).toBe('0 of 4 rooms reachable, 0 step-free.');
});

test('many findings of one cause take two lines', () => {
  const notes = Array.from({ length: 40 }, (_, i) => warning({ id: `r${i}` }, 'It has no door'));
  const lines = linesOf(campusOf([A]), notes);
  const first = lines.indexOf('warning: r0: It has no door.');
  expect(lines[first + 1]).toBe('  39 more like it: r1, r2, r3, r4, r5, r6, r7, r8, …');
});
