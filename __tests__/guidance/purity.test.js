import fc from 'fast-check';

import { guide } from '../../src/services/guidance/guide.js';
import { INITIAL_STATE } from '../../src/services/guidance/state.js';
import { createWorld } from '../../src/services/guidance/world.js';
import { widerCampus } from './walker.js';

const campus = widerCampus();
const world = createWorld(campus);

const MOVES = {
  idle: ['previewing'],
  previewing: ['idle', 'navigating'],
  navigating: ['idle', 'previewing', 'offRoute', 'arrived'],
  offRoute: ['idle', 'previewing', 'navigating', 'arrived'],
  arrived: ['idle', 'previewing', 'navigating'],
};

const PLAIN = ['start', 'next', 'previous', 'blocked', 'swap', 'normalRoute', 'tick'];
const RARE = ['end', 'interrupted', 'myLocation', 'outside'];
const placeId = fc.constantFrom(...campus.places.map(({ id }) => id));
const ofType = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const anyEvent = fc.oneof(
  { weight: 14, arbitrary: fc.constantFrom(...PLAIN, 'start', 'next').map((type) => ({ type })) },
  { weight: 8, arbitrary: ofType('fix', { node: fc.constantFrom(...campus.nodes.slice(0, 4)) }) },
  { weight: 2, arbitrary: ofType('preview', { placeId, stepFreeDefault: fc.boolean() }) },
  { weight: 2, arbitrary: fc.constantFrom(...RARE).map((type) => ({ type })) },
  { weight: 1, arbitrary: ofType('scan', { anchor: fc.constantFrom(...campus.qrAnchors) }) },
  { weight: 1, arbitrary: ofType('chooseStart', { placeId }) },
  { weight: 1, arbitrary: ofType('reopen', { index: fc.nat(1) }) },
  { weight: 1, arbitrary: ofType('stepFree', { on: fc.boolean() }) },
);

function frozen(value) {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return value;
  Object.values(value).forEach(frozen);
  return Object.freeze(value);
}

const withoutId = (route) => route && { ...route, id: '' };
const withoutRouteId = (state) => ({
  ...state,
  route: withoutId(state.route),
  normalRoute: withoutId(state.normalRoute),
});

test('any run of events makes only the listed moves, repeatably, and changes no argument', () => {
  const visited = new Set();
  const timedEvents = fc.array(fc.tuple(anyEvent, fc.constantFrom(500, 9000, 16_000)), {
    minLength: 120,
  });

  function run(events) {
    let state = frozen(INITIAL_STATE);
    let now = 0;
    for (const [{ node, ...fields }, gapMs] of events) {
      now += gapMs;
      const fix = node && { lng: node.lng, lat: node.lat, accuracyM: 5, at: now };
      const event = frozen({ ...fields, fix });
      const next = frozen(guide(world, state, event, now));
      expect(withoutRouteId(guide(world, state, event, now))).toEqual(withoutRouteId(next));
      expect([state.navState, ...MOVES[state.navState]]).toContain(next.navState);
      visited.add(next.navState);
      state = next;
    }
  }

  fc.assert(fc.property(timedEvents, run), { seed: 8, numRuns: 30 });
  expect([...visited].sort()).toEqual(Object.keys(MOVES).sort());
});
