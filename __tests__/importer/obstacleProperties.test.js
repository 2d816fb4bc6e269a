import fc from 'fast-check';
import {
  approach,
  box,
  building,
  corridor,
  door,
  footway,
  importShapes,
  line,
  point,
  room,
  turned,
} from '../support/drawnMap.js';

const [outline, entrance, , gate] = approach();
const lead = (from, to) =>
  footway([
    [from, 6.5],
    [to, 6.5],
  ]);
const inner = [room('001', [30, 0, 40, 13]), door(30, 6.5)];
const indoors = [outline, entrance, gate, lead(-40, 0), ...inner];
const outdoors = [
  building([0, 0, 40, 13]),
  entrance,
  gate,
  corridor([0, 5, 30, 8]),
  ...inner,
  lead(-40, -30),
  lead(-10, 0),
];
const paving = (halfM) =>
  box([-30, 6.5 - halfM, -10, 6.5 + halfM], { highway: 'pedestrian', area: 'yes' });
const track = (xs, tags) =>
  line(
    xs.map((x) => [x, 6.5]),
    tags,
  );

// The only way to room 001 runs along y = 6.5. Each has its middle, its half width, and its shapes
// for an obstacle at `x`, which may share a vertex with it.
const WAYS = {
  path: {
    middle: -20,
    halfM: 0,
    shapes: (xs) => [...outdoors, track([-30, ...xs, -10], { highway: 'footway' })],
  },
  lane: { middle: -20, halfM: 2, shapes: () => [...outdoors, paving(2)] },
  square: { middle: -20, halfM: 6, shapes: () => [...outdoors, paving(6)] },
  squareWithPath: {
    middle: -20,
    halfM: 6,
    shapes: (xs) => [...outdoors, paving(6), track([-30, ...xs, -10], { highway: 'footway' })],
  },
  corridorLine: {
    middle: 15,
    halfM: 0,
    level: '0',
    shapes: (xs) => [...indoors, track([0, ...xs, 30], { highway: 'corridor', level: '0' })],
  },
  corridor: {
    middle: 15,
    halfM: 1.5,
    level: '0',
    shapes: () => [...indoors, corridor([0, 5, 30, 8])],
  },
  foyer: {
    middle: 15,
    halfM: 6,
    level: '0',
    shapes: () => [...indoors, corridor([0, 0.5, 30, 12.5])],
  },
  throughRoom: {
    middle: 15,
    halfM: 6,
    level: '0',
    shapes: () => [...indoors, corridor([0, 5, 3, 8]), room('T', [3, 0.5, 30, 12.5]), door(3, 6.5)],
  },
};

const TAGS = {
  point: [
    { barrier: 'turnstile' },
    { barrier: 'kerb' },
    { highway: 'steps' },
    { barrier: 'gate', locked: 'yes' },
    { door: 'revolving' },
    { barrier: 'turnstile', entrance: 'main' },
  ],
  line: [
    { barrier: 'kerb' },
    { barrier: 'fence' },
    { barrier: 'turnstile' },
    { highway: 'steps' },
    { barrier: 'gate', access: 'no' },
  ],
  area: [
    { 'area:highway': 'steps' },
    { wheelchair: 'no' },
    { highway: 'pedestrian', area: 'yes', surface: 'sand' },
    { landuse: 'construction' },
    { barrier: 'hedge', area: 'yes' },
  ],
};

function obstacleOn(
  { halfM, level },
  { shape, choice, x, slope, overrunM, depthM, offM, isJoined },
) {
  const tags = { ...TAGS[shape][choice % TAGS[shape].length], ...(level && { level }) };
  if (shape === 'point') return point(x, 6.5 + (isJoined ? 0 : offM), tags);
  const reachM = halfM ? halfM + (isJoined ? 0 : overrunM) : 1 + overrunM;
  const at = (side, shiftM = 0) => [x + side * reachM * slope + shiftM, 6.5 + side * reachM];
  if (shape === 'line') return line([at(-1), ...(isJoined ? [at(0)] : []), at(1)], tags);
  return {
    type: 'Polygon',
    coordinates: [[at(-1), at(-1, depthM), at(1, depthM), at(1), at(-1)]],
    tags,
  };
}

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((cm) => cm / 100);

test.each(Object.keys(WAYS))(
  'an obstacle that spans the only %s is never crossed step-free',
  async (name) => {
    const way = WAYS[name];
    // A point cannot span what is wider than a corridor.
    const shapes = way.halfM > 3 ? ['line', 'area'] : Object.keys(TAGS);
    const obstacles = fc.record({
      shape: fc.constantFrom(...shapes),
      choice: fc.nat(29),
      x: between(way.middle - 1, way.middle + 1),
      slope: way.halfM > 3 ? between(-0.8, 0.8) : between(-2, 2),
      overrunM: between(0, 0.5),
      depthM: between(0.2, 2),
      offM: between(-0.7, 0.7),
      isJoined: fc.boolean(),
    });
    const isNeverCrossed = fc.asyncProperty(obstacles, fc.nat(359), async (obstacle, degrees) => {
      const drawn = [
        ...way.shapes(obstacle.isJoined ? [obstacle.x] : []),
        obstacleOn(way, obstacle),
      ];
      const { route } = await importShapes(turned(drawn, degrees));
      expect(route('001', { stepFree: true })).toBeNull();
    });
    expect((await importShapes(way.shapes([]))).route('001', { stepFree: true })).not.toBeNull();
    await fc.assert(isNeverCrossed, { seed: 12, numRuns: Number(process.env.PROPERTY_RUNS ?? 25) });
  },
  600_000,
);
