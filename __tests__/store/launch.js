import { standIn as storage } from '@react-native-async-storage/async-storage';
import { standIn as haptics } from 'expo-haptics';
import { standIn as location } from 'expo-location';

import { smallCampus } from '../support/smallCampus.js';

export { haptics, location, storage };

/** Lets every pending promise run, and moves the clock on. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export function resetPhoneBeforeEach() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2026-09-20T08:00:00.000Z') });
    for (const standIn of [storage, location, haptics]) standIn.reset();
  });
}

/** Starts the app's stores afresh on the same phone, with nothing loaded yet. */
export function launch({ campus = smallCampus(), loadCampus = async () => campus } = {}) {
  jest.clearAllTimers();
  jest.resetModules();
  jest.doMock('../../src/data/campus.js', () => ({ overview: campus, loadCampus }));
  const app = {
    ...require('../../src/store/campusStore.js'),
    ...require('../../src/store/journeyStore.js'),
    ...require('../../src/store/locationStore.js'),
    ...require('../../src/store/savedStore.js'),
    ...require('../../src/store/settingsStore.js'),
    ...require('../../src/store/startup.js'),
    ...require('../../src/store/toastStore.js'),
  };
  const toasts = [];
  app.useToast.subscribe(({ toast }) => toast && toasts.push(toast.kind));
  const placeIds = (list) => app.useSaved.getState()[list].map(({ placeId }) => placeId);
  return {
    ...app,
    toasts,
    journey: app.useJourney.getState,
    favourites: () => placeIds('favourites'),
    recents: () => placeIds('recents'),
  };
}

/** Starts the app and waits until all of it has loaded. */
export async function launchLoaded(options) {
  const app = launch(options);
  await app.loadSettings();
  await app.loadTheRest();
  await settle();
  return app;
}

/** The small campus with `count` more places, `extra0` and on, behind one door. */
export function crowdedCampus(count) {
  const campus = smallCampus();
  const room = campus.places.find(({ id }) => id === 'A-001');
  for (let i = 0; i < count; i += 1)
    campus.places.push({ ...room, id: `extra${i}`, code: `X${i}` });
  return campus;
}
