import fc from 'fast-check';
import { fitCamera, roomsZoomOf } from '../../src/map/scene/camera.js';
import { labelBlockers } from '../../src/map/scene/covered.js';
import { metresPerPixel, screenPlane } from '../../src/map/scene/screen.js';
import { BLANK_SIZE } from '../../src/map/style/constants.js';
import { NOTHING_COVERED } from '../../src/utils/covered.js';
import { localPlane } from '../../src/utils/geo.js';

const at = localPlane(31, 30).toLngLat;
const size = { width: 320, height: 568 };
const covered = {
  top: 100,
  bottom: 68,
  logoHeight: 32,
  left: { width: 70, height: 124 },
  middle: { width: 100, height: 32 },
  right: { width: 56, height: 200 },
};

function isHidden([x, y]) {
  const aboveFoot = 468 - y;
  if (x < 0 || x > 320 || y < 100 || aboveFoot < 0) return true;
  if (x < 70) return aboveFoot < 124;
  return x > 264 ? aboveFoot < 200 : x > 117 && x < 217 && aboveFoot < 32;
}

function onScreen(view, lngLat) {
  const [x, y] = screenPlane(view).toPixels(lngLat);
  return [size.width / 2 + x, size.height / 2 + y];
}

const metres = fc.integer({ min: -400, max: 400 });
const pointLists = fc
  .array(fc.tuple(metres, metres), { minLength: 1, maxLength: 6 })
  .map((list) => list.map((xy) => at(...xy)));
const SEEDED = { seed: 7, numRuns: 200 };

describe('the camera', () => {
  it.each([
    [0, [0, -1]],
    [90, [-1, 0]],
    [180, [0, 1]],
    [270, [1, 0]],
  ])('at %i° has north towards %j', (bearing, north) => {
    const view = { center: at(0, 0), zoom: 18, bearing };
    const pixels = screenPlane(view).toPixels(at(0, metresPerPixel(30, 18)));
    expect(pixels.map((value) => Math.round(value) + 0)).toEqual(north);
  });

  it('shows every point clear of the panels and controls, whichever way it faces', () => {
    fc.assert(
      fc.property(pointLists, fc.integer({ min: 0, max: 359 }), (points, bearing) => {
        const view = fitCamera({ points, bearing }, covered, size);
        expect(points.map((point) => onScreen(view, point)).filter(isHidden)).toEqual([]);
      }),
      SEEDED,
    );
  });

  it('runs a walk up the whole of the free map, between the controls', () => {
    const points = [at(0, 0), at(200, 200)];
    const view = fitCamera({ points, bearing: 45 }, covered, size);
    expect(points.flatMap((point) => onScreen(view, point)).map(Math.round)).toEqual([
      167, 412, 167, 148,
    ]);
  });

  it('gives a wide building the whole width, above the controls', () => {
    const points = [at(0, 0), at(200, 20)];
    const view = fitCamera({ points }, covered, size);
    expect(points.map((point) => Math.round(onScreen(view, point)[0]))).toEqual([24, 296]);
  });

  it('never takes a sliver above the controls for the wider space', () => {
    const short = { ...covered, top: 260 };
    const [, y] = onScreen(fitCamera({ points: [at(0, 0), at(200, 0)] }, short, size), at(0, 0));
    expect(y).toBeGreaterThan(short.top + 40);
  });

  it('comes no closer than asked', () => {
    expect(fitCamera({ points: [at(5, 5)], maxZoom: 19 }, covered, size).zoom).toBe(19);
  });

  it('keeps room for a pin at the top where the points cannot all fit', () => {
    const short = { ...covered, top: 326 };
    const [, y] = onScreen(fitCamera({ points: [at(0, 0), at(0, 50)] }, short, size), at(0, 50));
    expect(y - short.top).toBeGreaterThan(37);
  });

  it('still has a zoom when the panels cover everything', () => {
    const all = { ...NOTHING_COVERED, top: 500, bottom: 500 };
    const { zoom } = fitCamera({ points: [at(0, 0), at(80, 80)] }, all, size);
    expect(metresPerPixel(30, zoom)).toBeCloseTo(1);
  });

  it('opens any building close enough for its rooms, however little of the map is free', () => {
    const tops = fc.integer({ min: 0, max: 600 });
    fc.assert(
      fc.property(pointLists, tops, fc.integer({ min: 0, max: 359 }), (points, top, bearing) => {
        const { zoom } = fitCamera({ points, bearing }, { ...covered, top }, size);
        expect(zoom).toBeGreaterThanOrEqual(roomsZoomOf({ outline: { coordinates: [points] } }));
      }),
      SEEDED,
    );
  });
});

it('keeps labels from exactly what is covered or out of view', () => {
  const squares = labelBlockers(at(0, 0), covered, size).features.map(({ properties }) => ({
    half: (properties.scale * BLANK_SIZE) / 2,
    x: size.width / 2 + properties.offset[0] * properties.scale,
    y: size.height / 2 + properties.offset[1] * properties.scale,
  }));
  const isBlocked = ([x, y]) =>
    squares.some(
      (square) => Math.max(Math.abs(x - square.x), Math.abs(y - square.y)) <= square.half,
    );
  const wrong = [];
  for (let x = -20.5; x < 340; x += 3) {
    for (let y = 0.5; y < 568; y += 3)
      if (isBlocked([x, y]) !== isHidden([x, y])) wrong.push([x, y]);
  }
  expect(wrong).toEqual([]);
});
