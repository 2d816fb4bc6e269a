import fc from 'fast-check';
import { wordComingStep, wordStep, wordSummary } from '../../src/services/directions/wording.js';
import { createRouter } from '../../src/services/index.js';
import { doorsOf } from '../../src/utils/doors.js';
import { blockyCampus, randomCampus } from './randomCampus.js';
import { costAlong, leastCosts, legalMoves } from './reference.js';

const leastTo = (costs, place) =>
  Math.min(...doorsOf(place).map((id) => costs.get(id) ?? Infinity));

/** Runs `check` from one node of each random campus to each of its places. */
function forRandomTrips(check) {
  const heading = fc.option(fc.integer({ min: 0, max: 359 }));
  const trips = fc.property(
    fc.oneof({ arbitrary: randomCampus, weight: 2 }, { arbitrary: blockyCampus, weight: 1 }),
    fc.nat(),
    fc.boolean(),
    heading,
    (campus, n, stepFree, headingDeg) => {
      const router = createRouter(campus, { language: 'en' });
      const start = campus.nodes[n % campus.nodes.length].id;
      const moves = legalMoves(campus, stepFree);
      const costs = leastCosts(moves, start);
      for (const place of campus.places) {
        const route = router.route(start, place.id, stepFree, { headingDeg });
        check({
          campus,
          router,
          start,
          place,
          stepFree,
          moves,
          route,
          least: leastTo(costs, place),
        });
      }
    },
  );
  fc.assert(trips, { seed: 20260, numRuns: 90 });
}

test('a route exists exactly where Dijkstra finds one, is walkable, and costs the least', () => {
  forRandomTrips(({ start, place, moves, route, least }) => {
    expect(route === null).toBe(least === Infinity);
    if (!route) return;
    expect(route.nodeIds[0]).toBe(start);
    expect(doorsOf(place)).toContain(route.nodeIds.at(-1));
    expect(costAlong(moves, route.nodeIds)).toBeCloseTo(least, 6);
    expect(route.etaMin).toBe(Math.max(1, Math.ceil(least / 72 - 1e-9)));
  });
});

test('costsFrom agrees with Dijkstra', () => {
  forRandomTrips(({ router, start, place, stepFree, least }) => {
    expect(router.costsFrom(start, stepFree)(place)).toBeCloseTo(least, 6);
  });
});

test('a walk has the metres of its route, where that takes no lift or stairs', () => {
  forRandomTrips(({ router, start, place, stepFree, route }) => {
    const walk = router.reachFrom(start, stepFree).walkTo(place);
    expect(walk === undefined).toBe(route === null);
    // Two ways of one cost can differ in length only if one of them costs more than its length.
    const isLevel = route?.cost === route?.totalM && walk?.by === undefined;
    if (route && isLevel) expect(walk.metres).toBeCloseTo(route.totalM, 6);
  });
});

test('no step-free route holds a stair, even one flagged as step-free or met on a detour', () => {
  forRandomTrips(({ router, start, place, stepFree, moves, route }) => {
    if (!stepFree || !route) return;
    const avoid = route.steps.flatMap((step) => step.blockable ?? []).slice(0, 1);
    for (const each of [route, router.route(start, place.id, true, { avoid }) ?? route]) {
      expect(each.hasStairs).toBe(false);
      expect(each.steps.map((step) => step.kind)).not.toContain('takeStairs');
      expect(costAlong(moves, each.nodeIds)).toBeLessThan(Infinity);
    }
  });
});

test('steps follow the path in order, end with arriving, and add up to the total', () => {
  forRandomTrips(({ route }) => {
    if (!route) return;
    const { steps, nodeIds } = route;
    const order = steps.map((step) => step.pathIndex);
    expect(order).toEqual([...order].sort((a, b) => a - b));
    expect([order[0], order.at(-1)]).toEqual([0, nodeIds.length - 1]);
    expect(steps.map((step) => [step.index, step.nodeId])).toEqual(
      order.map((at, i) => [i, nodeIds[at]]),
    );
    expect(steps.findIndex((step) => step.kind === 'arrive')).toBe(steps.length - 1);
    expect(steps.reduce((sum, step) => sum + step.distanceM, 0)).toBeCloseTo(route.totalM, 6);
  });
});

test('a turn never moves the walker into or out of a building', () => {
  forRandomTrips(({ route }) => {
    const turns = route?.steps.filter(({ kind, index }) => index && kind.startsWith('turn')) ?? [];
    expect(turns.map((step) => step.buildingId)).toEqual(
      turns.map((step) => route.steps[step.index - 1].buildingId),
    );
  });
});

test('a route is plain data, and each step can be worded from its own fields in both languages', () => {
  forRandomTrips(({ route }) => {
    if (!route) return;
    const copy = JSON.parse(JSON.stringify(route));
    expect(copy).toEqual(route);
    const words = copy.steps.flatMap((step) => [
      step.text,
      ...Object.values(wordStep(step, 'ar')),
      ...Object.values(wordComingStep(step, 'en')),
    ]);
    words.push(wordSummary(copy, 'ar'), wordSummary(copy, 'en'));
    expect(words.join('\n')).not.toMatch(/undefined|null|NaN|object| {2}|Head\.|اتجه\n/);
  });
});
