import { seededRandom } from '../../bench/random.js';
import { walkerIn } from '../../bench/walks/walker.js';
import { planTrip } from '../../src/services/guidance/planner.js';
import { createWorld } from '../../src/services/guidance/world.js';
import { loadDemoCampus } from '../support/demoCampus.js';
import { spotOffRoute } from '../support/offRoute.js';

const campus = loadDemoCampus();
const world = createWorld(campus);
const outdoorSigns = campus.qrAnchors
  .map(({ nodeId }) => world.nodeById.get(nodeId))
  .filter(({ buildingId }) => buildingId == null);
const somePaths = {
  ...campus,
  nodes: campus.nodes.filter((node, i) => !node.buildingId && i % 5 === 0),
};

const JOURNEYS = 60;
const MOVES_EACH = 25;

const words = (route) => route.steps.map(({ text }) => text);

/**
 * Someone who keeps their own account of where they are, where they are going and what they found
 * blocked, and after each recovery holds the card against a fresh route made from that account.
 */
function wanderer(random, seen) {
  const walker = walkerIn(world);
  const trip = { stepFree: random.chance(0.5) };
  const isRunning = () => walker.view().navState === 'navigating';

  function expectFreshRoute(recovery, origin = trip.origin) {
    trip.origin = origin;
    const fresh = planTrip(world, trip).route;
    const { route, stepIndex, setback, problem } = walker.view();
    seen.add(`${recovery}: ${fresh ? 'route' : 'none'}`);
    if (!fresh) return expect(setback ?? problem).not.toBeNull();
    expect({ stepIndex, setback }).toEqual({ stepIndex: 0, setback: null });
    expect(words(route)).toEqual(words(fresh));
  }

  function scan(anchor) {
    walker.scan(anchor.code);
    return { spot: { nodeId: anchor.nodeId, headingDeg: anchor.headingDeg ?? undefined } };
  }

  function setOff() {
    const origin = scan(random.pick(campus.qrAnchors));
    // A preview that is swapped and dropped must leave nothing behind.
    walker.preview(random.pick(campus.places).id, trip.stepFree);
    walker.send('swap');
    walker.send('end');
    Object.assign(trip, { destPlaceId: random.pick(campus.places).id, avoid: [] });
    walker.go(trip.destPlaceId, trip.stepFree);
    expectFreshRoute('change of mind', origin);
  }

  function walkOn() {
    for (let i = random.below(4); i >= 0; i -= 1)
      walker.send(random.chance(0.8) ? 'next' : 'previous');
  }

  function scanOnTheWay() {
    const { nodeIds } = walker.view().route;
    const passed = campus.qrAnchors.filter(({ nodeId }) => nodeIds.includes(nodeId));
    if (passed.length > 0) expectFreshRoute('scan on the way', scan(random.pick(passed)));
  }

  const scanElsewhere = () => expectFreshRoute('wrong turn', scan(random.pick(campus.qrAnchors)));

  function pickPlace() {
    const { id } = random.pick(campus.places);
    walker.choose(id);
    expectFreshRoute('chosen place', { spot: { placeId: id } });
  }

  function turnUpOutdoors() {
    const { lng, lat } = random.pick(outdoorSigns);
    walker.wait(60);
    walker.fixAt([lng, lat]);
    walker.send('myLocation');
    if (walker.view().position.source !== 'gps') return;
    expectFreshRoute('GPS', { fix: { lng, lat, accuracyM: 5 } });
    walker.wait(60);
  }

  /** Wanders off under GPS, pressing nothing, from outdoors or from the door out of a building. */
  function stray() {
    const { route, approach, position, start, setback } = walker.view();
    const isLeaving = walker.card().exit;
    if (setback || start.placeId || (position.buildingId && !isLeaving)) return;
    const nodes = route.nodeIds.map((id) => world.nodeById.get(id));
    const line = nodes.map(({ lng, lat }) => [lng, lat]);
    const fix = { ...spotOffRoute(somePaths, [approach ?? line[0], ...line]), accuracyM: 5 };
    if (isLeaving && world.snapper().distanceToBuilding(fix, position.buildingId) < 20) return;
    const isNoticed = () => walker.view().route !== route || walker.view().setback;
    for (let second = 0; second < 40 && !isNoticed(); second += 1) {
      walker.fixAt([fix.lng, fix.lat]);
      walker.wait(1);
    }
    expectFreshRoute(isLeaving ? 'walking out' : 'straying', { fix });
    walker.wait(60);
  }

  function findBlocked() {
    const { route, stepIndex, setback } = walker.view();
    const step = route.steps.slice(stepIndex).find(({ blockable }) => blockable);
    if (setback || !step) return;
    walker.nextUntil((card) => card === step);
    walker.send('blocked');
    trip.avoid = [...trip.avoid, step.blockable];
    const { nodeId, headingDeg } = walker.view().position;
    expect(route.nodeIds.slice(Math.max(0, step.pathIndex - 1), step.pathIndex + 1)).toContain(
      nodeId,
    );
    const placeId = walker.view().start.placeId;
    expectFreshRoute(trip.avoid.length > 1 ? 'second block' : 'block', {
      spot: { nodeId, headingDeg, placeId: walker.view().setback ? undefined : placeId },
    });
  }

  function reopen() {
    const index = walker.view().setback?.closedIndex;
    if (index == null) return;
    walker.send('reopen', { index });
    trip.avoid = trip.avoid.filter((_, i) => i !== index);
    expectFreshRoute('reopening');
  }

  const moves = [walkOn, scanOnTheWay, scanElsewhere, pickPlace, turnUpOutdoors, reopen, reopen];
  moves.push(findBlocked, findBlocked, findBlocked, walkOn, stray, stray, setOff);
  return () => (isRunning() ? random.pick(moves)() : [walker.send('end'), setOff()]);
}

test('after any wrong turn, scan, block or change of mind, the card is that of a fresh route', () => {
  const random = seededRandom(15);
  const seen = new Set();
  for (let journey = 0; journey < JOURNEYS; journey += 1) {
    const move = wanderer(random, seen);
    for (let i = 0; i < MOVES_EACH; i += 1) move();
  }

  const recoveries = ['scan on the way', 'wrong turn', 'GPS', 'block', 'second block'];
  const outcomes = recoveries.flatMap((recovery) => [`${recovery}: route`, `${recovery}: none`]);
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...outcomes,
      'reopening: route',
      'straying: route',
      'walking out: route',
    ]),
  );
});
