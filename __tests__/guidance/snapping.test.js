import { createSnapper } from '../../src/services/guidance/snapping.js';
import { sketchCampus } from '../support/sketchCampus.js';
import { walkerOn } from './walker.js';

function snapOn({ campus, lngLat }, x, y, options) {
  const [lng, lat] = lngLat(x, y);
  return createSnapper(campus).snap({ lng, lat }, options);
}

/** A thin building between a north path and a south path, which meet at its east end. */
function twoSides(turnedDeg) {
  const sketch = sketchCampus(turnedDeg);
  sketch.building('A', [-50, 0, 50, 14]);
  sketch.node('north', 0, 16);
  sketch.node('south', 30, -4);
  sketch.node('east', 200, -100);
  sketch.node('inner', 0, 3, { buildingId: 'A', level: 0 });
  sketch.join(['inner', 'north', 'east', 'south']);
  return sketch;
}

test.each([0, 37, 180])('a nearer node behind a wall is passed over (turned %i°)', (turnedDeg) => {
  const sketch = twoSides(turnedDeg);
  expect(snapOn(sketch, 0, -2).nodeIds).toEqual(['south']);
  expect(snapOn(sketch, -20, -2).nodeIds).toEqual([]);
});

test("an unmapped neighbour's wall counts too", () => {
  const sketch = twoSides();
  const [{ outline }] = sketch.campus.buildings.splice(0);
  const neighbour = { type: 'Feature', properties: { kind: 'otherBuilding' }, geometry: outline };
  sketch.campus.ground = { type: 'FeatureCollection', features: [neighbour] };
  expect(snapOn(sketch, 0, -2).nodeIds).toEqual(['south']);
});

test('a fix just over a wall belongs outside it, and one well inside does not', () => {
  expect(snapOn(twoSides(), 0, 4).nodeIds).toEqual(['south']);
  expect(snapOn(twoSides(), 0, 6).problem).toBe('insideBuilding');
  expect(snapOn(twoSides(), 0, 6, { knownOutside: true }).nodeIds).toEqual(['south']);
});

test('an open court inside a building is outdoors', () => {
  const sketch = sketchCampus();
  sketch.building('A', [-40, -40, 40, 40]);
  sketch.building('court', [-20, -20, 20, 20]);
  sketch.campus.buildings[0].outline.coordinates.push(
    ...sketch.campus.buildings.pop().outline.coordinates,
  );
  sketch.node('well', 5, 5);
  sketch.node('bench', 15, 15);
  sketch.join(['well', 'bench']);
  expect(snapOn(sketch, 0, 0).nodeIds).toEqual(['well']);
});

test('the reach is 40 m; beyond it the walker is on the grounds or far from them', () => {
  expect(snapOn(twoSides(), 30, -43.9).nodeIds).toEqual(['south']);
  expect(snapOn(twoSides(), 30, -44.1).problem).toBe('needStart');
  expect(snapOn(twoSides(), 30, -500).problem).toBe('farFromCampus');
});

test('a campus with no outdoor paths asks for another start', () => {
  expect(snapOn(sketchCampus(), 0, 0)).toEqual({ nodeIds: [], problem: 'needStart' });
});

describe('beside a flight of steps', () => {
  function terrace() {
    const sketch = sketchCampus();
    sketch.node('top', 0, 0);
    sketch.node('landingWest', 0, 6);
    sketch.node('landingEast', 3, 6);
    sketch.node('midFlight', 3, 10);
    sketch.node('foot', 3, 16);
    sketch.node('kioskDoor', 3, 60);
    sketch.join(['top', 'landingWest'], { kind: 'stairs' });
    sketch.join(['landingWest', 'landingEast']);
    sketch.join(['landingEast', 'midFlight', 'foot'], { kind: 'stairs' });
    sketch.join(['foot', 'kioskDoor']);
    sketch.place('kiosk', 'kioskDoor', 3, 62);
    return sketch.campus;
  }

  test.each([
    [false, 'midFlight'],
    [true, 'foot'],
  ])('with step-free %s the route starts at %s', (stepFree, nodeId) => {
    const walker = walkerOn(terrace());
    walker.gps(5, 9);
    walker.preview('kiosk', stepFree);
    expect(walker.view().route).toMatchObject({ startNodeId: nodeId, hasStairs: !stepFree });
  });
});
