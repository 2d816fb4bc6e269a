import { sampleRoutes, survey } from '../../bench/directions/survey.js';
import { seededRandom } from '../../bench/random.js';
import { createRouter } from '../../src/services/index.js';
import { loadDemoCampus } from '../support/demoCampus.js';
import { describeWithSamples, importSample } from '../support/sampleCampus.js';

const OPPOSITE = { left: 'right', right: 'left' };

/** The route from a gate to each room. */
function routesToRooms(campus, stepFree = false) {
  const { route } = createRouter(campus, { language: 'en' });
  const gate = campus.places.find((place) => place.type === 'gate');
  return campus.places
    .filter((place) => place.buildingId && place.type !== 'building')
    .map((place) => route(gate.doorNodeId, place.id, stepFree));
}

const entersFromOutdoors = (step, i, steps) => step.buildingId && !steps[i - 1]?.buildingId;
const shareOf = (items, passes) => items.filter(passes).length / items.length;

function describeDirections(loadCampus) {
  let campus;
  let routes;
  beforeAll(() => {
    campus = loadCampus();
    routes = routesToRooms(campus);
  });

  test('the median route has at most 8 steps from the entrance to the door', () => {
    const counts = routes
      .map(({ steps }) => steps.length - steps.findLastIndex(entersFromOutdoors))
      .sort((a, b) => a - b);
    expect(counts.length).toBeGreaterThan(100);
    expect(counts[counts.length >> 1]).toBeLessThanOrEqual(8);
  });

  test("nearly every route ends with the door's side", () => {
    expect(shareOf(routes, ({ steps }) => steps.at(-1).side)).toBeGreaterThan(0.98);
  });

  test('a map that does not say how its doors face gives the same sides', () => {
    const nodes = campus.nodes.map(({ facingDeg, ...node }) => node);
    const plain = routesToRooms({ ...campus, nodes }).map(({ steps }) => steps.at(-1).side);
    const sides = routes.map(({ steps }, i) => [steps.at(-1).side, plain[i]]);
    expect(sides.filter(([mapped, told]) => told && told === OPPOSITE[mapped])).toEqual([]);
    expect(shareOf(sides, ([mapped, told]) => told === mapped)).toBeGreaterThan(0.9);
  });

  test('few routes leave a visitor in doubt, or name what is hidden, and none turns the wrong way', () => {
    const { route } = createRouter(campus, { language: 'en' });
    const { shares } = survey(campus, sampleRoutes(campus, route, seededRandom(1), 100));
    expect(shares['No doubt']).toBeGreaterThan(0.8);
    expect(shares['Names something hidden']).toBeLessThan(0.02);
    expect(shares['Turn against the line']).toBe(0);
  });

  test('no step-free route runs along a stair', () => {
    const barred = new Set(
      campus.edges
        .filter((edge) => edge.kind === 'stairs' || !edge.stepFree)
        .flatMap(({ fromId, toId }) => [`${fromId} ${toId}`, `${toId} ${fromId}`]),
    );
    const moves = routesToRooms(campus, true)
      .filter(Boolean)
      .flatMap(({ nodeIds }) => nodeIds.slice(1).map((id, i) => `${nodeIds[i]} ${id}`));
    expect(moves.length).toBeGreaterThan(1000);
    expect(moves.filter((move) => barred.has(move))).toEqual([]);
  });
}

describe('on the demo campus', () => describeDirections(loadDemoCampus));

describeWithSamples.each(['Aachen', 'Dresden'])(
  'on %s (skipped unless CAMPUS_SAMPLES is set)',
  (name) => describeDirections(() => importSample(name)),
);

test.each([
  ['Only a compass', ({ beside, towards, ...step }) => step],
  ['Rival turning', ({ ordinal, ...step }) => step],
  ['Square in silence', ({ across, ...step }) => step],
  ['Long walk, nothing named', ({ beside, passing, ...step }) => step],
  ['Turn against the line', (step) => ({ ...step, kind: step.kind.replace('Left', 'Right') })],
  ['Names something hidden', (step) => ({ ...step, towards: { label: { nameAr: 'المسجد' } } })],
])('the survey finds "%s" in steps that are spoiled that way', (doubt, spoil) => {
  const campus = loadDemoCampus();
  const routes = sampleRoutes(
    campus,
    createRouter(campus, { language: 'en' }).route,
    seededRandom(1),
    40,
  );
  const spoiled = routes.map((route) => ({ ...route, steps: route.steps.map(spoil) }));
  expect(survey(campus, spoiled).shares[doubt]).toBeGreaterThan(
    survey(campus, routes).shares[doubt],
  );
});
