import { sketchCampus } from '../support/sketchCampus.js';
import { directions, inside, pathThrough, routeOn } from './trips.js';

/** Building A, with a corridor north from `start`, the nodes of `middle`, and on to place `end`. */
function corridorVia(middle, kinds) {
  const { campus, node, join, building, place } = sketchCampus();
  building('A', [-10, -10, 10, 200]);
  const [lastY, lastLevel] = middle.at(-1);
  const stops = [[0, 0], ...middle, [lastY + 10, lastLevel]];
  const ids = stops.map((_, i) => (i ? `n${i}` : 'start'));
  stops.forEach(([y, level], i) => node(ids[i], 0, y, inside(level)));
  ['walk', ...kinds, 'walk'].forEach((kind, i) => join([ids[i], ids[i + 1]], { kind }));
  place('end', ids.at(-1), 0, lastY + 14);
  return campus;
}

const climbsOf = (route) =>
  route.steps.filter((step) => step.blockable).map(({ vertical, level }) => [vertical, level]);

test('flights joined by landings are one step and one floor change', () => {
  const campus = corridorVia(
    [
      [10, 0],
      [14, 0],
      [17, 0],
      [21, 1],
      [24, 1],
      [28, 2],
    ],
    ['stairs', 'walk', 'stairs', 'walk', 'stairs'],
  );
  const route = routeOn(campus, 'start', 'end');
  expect([route.floorChanges, climbsOf(route)]).toEqual([1, [['up', 2]]]);
  expect(route.steps[1].text).toMatch(/^Take the stairs up to floor 2\. Then walk 10 m/);
});

test('stairs a corridor apart, or up and then down, are two runs', () => {
  const apart = corridorVia(
    [
      [10, 0],
      [14, 1],
      [44, 1],
      [48, 2],
    ],
    ['stairs', 'walk', 'stairs'],
  );
  expect(routeOn(apart, 'start', 'end').floorChanges).toBe(2);
  const over = corridorVia(
    [
      [10, 0],
      [14, 1],
      [17, 1],
      [21, 0],
    ],
    ['stairs', 'walk', 'stairs'],
  );
  expect(climbsOf(routeOn(over, 'start', 'end'))).toEqual([
    ['up', 1],
    ['down', 0],
  ]);
});

test('a lift drawn floor by floor is one ride', () => {
  const campus = corridorVia(
    [
      [10, 0],
      [10, -1],
      [10, -2],
    ],
    ['elevator', 'elevator'],
  );
  const route = routeOn(campus, 'start', 'end');
  expect(route.floorChanges).toBe(1);
  expect(route.steps[1].text).toMatch(/^Take the lift down to basement 2\./);
});

test('steps that stay on a floor are told, and are no floor change', () => {
  const route = routeOn(
    corridorVia(
      [
        [10, 0],
        [12, 0],
      ],
      ['stairs'],
    ),
    'start',
    'end',
  );
  expect(route).toMatchObject({ floorChanges: 0, hasStairs: true });
  expect(route.steps[1].text).toMatch(/^Take the steps\./);
});

test('a ramp to another floor names it and switches the floor', () => {
  const campus = corridorVia(
    [
      [10, 0],
      [40, 0],
      [70, 1],
    ],
    ['ramp', 'ramp'],
  );
  const route = routeOn(campus, 'start', 'end', { stepFree: true });
  expect(route.steps[1]).toMatchObject({ kind: 'walk', ramp: true, vertical: 'up', level: 1 });
  expect(route.steps[1].text).toMatch(/^Take the ramp up to floor 1\./);
  expect(route.floorChanges).toBe(0);
});

test('an escalator is called one', () => {
  const campus = corridorVia(
    [
      [10, 0],
      [18, 1],
    ],
    ['stairs'],
  );
  campus.edges[1].escalator = true;
  expect(directions(campus, 'start', 'end')[1]).toMatch(/^Take the escalator up to floor 1\./);
});

test('a bridge is told where it starts, and names the building that it leads to', () => {
  const { campus, node, join, building, place } = sketchCampus();
  building('A', [-10, 0, 10, 20]);
  building('B', [-10, 50, 10, 70]);
  node('start', 0, 5, inside(2));
  node('head', 0, 19, inside(2));
  node('nearA', 0, 34, inside(2));
  node('nearB', 0, 36, inside(2, 'path', 'B'));
  node('far', 0, 65, inside(2, 'door', 'B'));
  node('room', 2, 5, inside(2, 'door'));
  join(['room', 'start', 'head', 'nearA', 'nearB', 'far']);
  place('end', 'far', 0, 68);
  const { steps, floorChanges } = routeOn(campus, 'start', 'end');
  expect(steps[1]).toMatchObject({ nodeId: 'head', bridge: true, buildingId: 'B', level: 2 });
  expect(steps[1].text).toMatch(/^Cross the bridge to Building B\./);
  expect(floorChanges).toBe(0);
  expect(routeOn(campus, 'start', 'end').summary).toMatchObject({ level: 2, by: 'bridge' });
  expect(routeOn(campus, 'room', 'end').steps.find((step) => step.bridge).nodeId).toBe('head');
});

describe('an entrance', () => {
  function besideAPath(level, kind) {
    const sketch = pathThrough([
      [0, 0],
      [0, 30],
      [0, 60],
    ]);
    sketch.building('A', [3, 20, 30, 40]);
    sketch.node('way-in', 3, 30, inside(level, 'entrance'));
    sketch.node('door', 20, 30, inside(level, 'door'));
    sketch.join(['p1', 'way-in'], { kind });
    sketch.join(['way-in', 'door']);
    sketch.place('A1', 'door', 25, 30);
    return sketch;
  }

  test('just off the path is told by its side, and left by name', () => {
    const { campus } = besideAPath(0);
    expect(directions(campus, 'p0', 'A1')[1]).toMatch(
      /^Enter Building A by the door on your right\./,
    );
    const exit = routeOn(campus, 'door', 'end').steps.find((step) => step.exit);
    expect(exit).toMatchObject({ kind: 'walk', nodeId: 'way-in' });
    expect([exit.buildingId, exit.level]).toEqual([undefined, undefined]);
    expect(exit.text).toBe('Leave Building A and turn right. Walk 35 m to Room end.');
    expect(directions(campus, 'door', 'end', { language: 'ar' })[1]).toMatch(
      /^اخرج من المبنى A وانعطف يمينًا\./,
    );
  });

  test('is behind a walker who turns in its doorway', () => {
    const { campus, node, join, place } = besideAPath(0);
    node('north', 2.5, 55);
    join(['way-in', 'north']);
    place('N', 'north', 2.5, 55);
    const { steps } = routeOn(campus, 'door', 'N');
    expect(steps[1]).toMatchObject({ exit: true, nextTurn: { kind: 'turnRight' } });
    expect(steps.map((step) => step.buildingId)).toEqual(['A', undefined, undefined]);
  });

  test('up outdoor steps is no floor change, and says which floor it opens onto', () => {
    const { campus } = besideAPath(1, 'stairs');
    const route = routeOn(campus, 'p0', 'A1');
    expect(route.floorChanges).toBe(0);
    expect(route.steps.slice(1, 3).map(({ text, level }) => [text.split('.')[0], level])).toEqual([
      ['Take the steps on your right', undefined],
      ['Enter Building A, on floor 1', 1],
    ]);
  });

  test('that a path only touches is not entered', () => {
    const { campus } = pathThrough([
      [0, 0],
      [0, 30],
      [0, 60],
    ]);
    Object.assign(campus.nodes[1], inside(0, 'entrance'));
    expect(routeOn(campus, 'p0', 'end').steps.map((step) => step.kind)).toEqual(['walk', 'arrive']);
  });
});
