import fc from 'fast-check';

import { setAppState } from '../support/appState.js';
import { sketchCampus } from '../support/sketchCampus.js';
import {
  crowdedCampus,
  launchLoaded,
  location,
  resetPhoneBeforeEach,
  settle,
  storage,
} from './launch.js';

resetPhoneBeforeEach();

const campus = crowdedCampus(130);
const placeIds = campus.places.map(({ id }) => id);
const anyPlace = fc.oneof(fc.constantFrom(...placeIds), fc.constantFrom(...placeIds.slice(0, 14)));
const metres = fc.integer({ min: -120, max: 60 });

const PHONE = {
  fix(x, y, accuracyM) {
    const [lng, lat] = sketchCampus().lngLat(x, y);
    location.emit({ lng, lat, accuracyM });
  },
  linger(x, y) {
    PHONE.fix(x, y, 5);
    return settle(16_000);
  },
  wait: (seconds) => settle(seconds * 1000),
  appState: setAppState,
  failReads: storage.failReads,
  failWrites: storage.failWrites,
};

const act = (weight, name, ...args) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...args),
});
const anyAction = fc.oneof(
  act(12, 'toggleFavourite', anyPlace),
  act(1, 'removeFavourite', anyPlace),
  act(2, 'moveFavourite', anyPlace, fc.integer({ min: -5, max: 120 })),
  act(12, 'previewRoute', anyPlace),
  act(16, 'startNavigation'),
  act(20, 'nextStep'),
  act(4, 'previousStep'),
  act(4, 'reportBlocked'),
  act(2, 'reopenWay', fc.nat(1)),
  act(4, 'setStepFree', fc.boolean()),
  act(4, 'startFromMyLocation'),
  act(3, 'chooseStartPlace', anyPlace),
  act(3, 'scanCode', fc.oneof(fc.constantFrom('A0', 'campuswayfinding://qr/A2'), fc.string())),
  act(1, 'findPlaces', fc.string()),
  act(1, 'setLanguage', fc.constantFrom('ar', 'en')),
  act(1, 'setStepFreeDefault', fc.boolean()),
  ...['swapEnds', 'showNormalRoute', 'confirmOutside', 'endJourney'].map((name) => act(2, name)),
  act(12, 'fix', metres, metres, fc.constantFrom(3, 10, 29, 80, 0)),
  act(8, 'linger', metres, metres),
  act(8, 'wait', fc.constantFrom(0, 1, 16, 16, 130, 620)),
  act(1, 'appState', fc.constantFrom('background', 'active', 'active')),
  act(1, 'failReads', fc.boolean()),
  act(1, 'failWrites', fc.boolean()),
);
// Rare, so that the lists have time to fill.
const anyLastAction = fc.constantFrom(['wait', 0], ['clearRecents'], ['deleteAllSavedData']);

function expectLimitsHold(app) {
  const { favourites, recents } = app.useSaved.getState();
  expect(favourites.length).toBeLessThanOrEqual(100);
  expect(recents.length).toBeLessThanOrEqual(20);
  expect(new Set(app.favourites()).size).toBe(favourites.length);
  expect(new Set(app.recents()).size).toBe(recents.length);
  expect(favourites.every(({ order }, index) => order === index)).toBe(true);
}

function expectJourneyIsSound(journey) {
  const { navState, route, stepIndex, stepFree, problem, remainingM } = journey;
  expect(remainingM).toBeGreaterThanOrEqual(0);
  if (!route) {
    expect(navState).toBe(problem ? 'previewing' : 'idle');
    return;
  }
  expect(problem).toBeNull();
  expect(route.steps[stepIndex]).toBeDefined();
  expect([route.destPlaceId, route.stepFree]).toEqual([journey.destPlaceId, stepFree]);
  expect(stepFree && route.hasStairs).toBe(false);
}

test('random use never crashes, breaks a limit or loses what the screen showed', async () => {
  const seen = new Set();

  async function use(actions, lastAction) {
    storage.reset();
    location.reset();
    location.setPermission('granted');
    const app = await launchLoaded({ campus });
    app.needLocation();
    for (const id of placeIds.slice(-95)) app.toggleFavourite(id);
    app.useJourney.subscribe(({ navState, setback }) => seen.add(setback?.reason ?? navState));

    for (const [name, ...args] of [...actions, lastAction]) {
      if (PHONE[name]) await PHONE[name](...args);
      else app[name](...args);
      expectLimitsHold(app);
      expectJourneyIsSound(app.journey());
      if (app.recents().length === 20) seen.add('recentsFull');
    }

    storage.failReads(false);
    storage.failWrites(false);
    setAppState('background');
    await settle();
    for (const kind of app.toasts) seen.add(kind);
    expect((await launchLoaded({ campus })).useSaved.getState()).toEqual(app.useSaved.getState());
  }

  const actions = fc.array(anyAction, { minLength: 600, maxLength: 600 });
  await fc.assert(fc.asyncProperty(actions, anyLastAction, use), {
    seed: 20260920,
    numRuns: 10,
    endOnFailure: true,
  });
  const corners = ['offRoute', 'arrived', 'recentsFull', 'favouritesFull', 'saveFailed'];
  expect([...seen]).toEqual(expect.arrayContaining([...corners, 'rerouted', 'noOtherWay']));
});
