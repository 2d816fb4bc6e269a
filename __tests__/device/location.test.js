import { launchLoaded, location, resetPhoneBeforeEach, settle } from '../store/launch.js';
import { setAppState } from '../support/appState.js';

const HERE = { lng: 31.2, lat: 30.0196 };

resetPhoneBeforeEach();

let app;
let release;
const status = () => app.useLocationStatus.getState();

async function openMap(permission) {
  location.setPermission(permission);
  app = await launchLoaded();
  release = app.needLocation();
  await settle();
}

async function visitSettings(change) {
  setAppState('background');
  change();
  setAppState('active');
  await settle();
}

describe('the permission', () => {
  test.each([
    ['undetermined', 'unasked', true],
    ['denied', 'denied', true],
    ['blocked', 'denied', false],
    ['coarse', 'approximate', true],
    ['reduced', 'approximate', false],
  ])('%s reads as %s, with no dialog and no watch', async (permission, expected, canAskAgain) => {
    await openMap(permission);
    expect(status()).toEqual({ status: expected, canAskAgain });
    expect([location.promptCount(), location.watches()]).toEqual([0, []]);
  });

  test('starts a fine-grained watch as soon as it is granted', async () => {
    await openMap('undetermined');
    await app.requestLocation();
    expect(status().status).toBe('searching');
    expect(location.watches()).toEqual([
      expect.objectContaining({
        distanceInterval: 0,
        timeInterval: 1000,
        mayShowUserSettingsDialog: false,
      }),
    ]);
  });

  test('for precise location is offered once more after "approximate", then left', async () => {
    await openMap('undetermined');
    location.answerWith('coarse');
    await app.requestLocation();
    expect(status()).toEqual({ status: 'approximate', canAskAgain: true });
    await app.requestLocation();
    expect(status()).toEqual({ status: 'approximate', canAskAgain: false });
  });

  test('changed in Settings takes effect on return', async () => {
    await openMap('blocked');
    await visitSettings(() => location.setPermission('granted'));
    expect(location.watches()).toHaveLength(1);
    await visitSettings(() => location.setPermission('reduced'));
    expect([status().status, location.watches()]).toEqual(['approximate', []]);
  });

  test('that cannot be read leaves the app working', async () => {
    await openMap('granted');
    const failing = jest.spyOn(require('expo-location'), 'getForegroundPermissionsAsync');
    failing.mockRejectedValue(new Error('navigator.permissions API is not available'));
    await app.requestLocation();
    expect(status()).toEqual({ status: 'servicesOff', canAskAgain: false });
  });
});

describe('location services', () => {
  test('turned off and on without leaving the app are noticed', async () => {
    await openMap('granted');
    location.setServicesOn(false);
    await settle(5000);
    expect([status().status, location.watches()]).toEqual(['servicesOff', []]);
    location.setServicesOn(true);
    await settle(5000);
    expect(location.watches()).toHaveLength(1);
  });

  test('that are off are not mistaken for a refusal, as iOS reports them', async () => {
    location.setServicesOn(false);
    await openMap('blocked');
    expect(status().status).toBe('servicesOff');
  });
});

describe('the watch', () => {
  beforeEach(() => openMap('granted'));

  test('is "watching" only while usable fixes come', async () => {
    location.emit({ ...HERE, accuracyM: 65 });
    expect(status().status).toBe('searching');
    location.emit(HERE);
    expect(status().status).toBe('watching');
    expect(app.journey().position).toMatchObject({ source: 'gps', ...HERE, accuracyM: 5 });
    await settle(35_000);
    expect(status().status).toBe('searching');
    expect(location.watches()).toHaveLength(1);
  });

  test('is shared, and ends with its last holder', async () => {
    const releaseSecond = app.needLocation();
    release();
    release();
    await settle();
    expect(location.watches()).toHaveLength(1);
    releaseSecond();
    await settle();
    expect([location.watches(), jest.getTimerCount()]).toEqual([[], 0]);
  });

  test('is never left over by screens that come and go quickly', async () => {
    release();
    for (let ticks = 0; ticks < 12; ticks += 1) {
      const releaseThis = app.needLocation();
      for (let i = 0; i < ticks; i += 1) await Promise.resolve();
      releaseThis();
    }
    await settle();
    expect(location.watches()).toEqual([]);
  });

  test('stops in the background, but not under a dialog', async () => {
    setAppState('inactive');
    await settle();
    expect(location.watches()).toHaveLength(1);
    setAppState('background');
    await settle(60_000);
    expect(location.watches()).toEqual([]);
    setAppState('active');
    await settle();
    expect(location.watches()).toHaveLength(1);
  });

  test('that iOS ends with an error is replaced', async () => {
    location.breakWatches();
    await settle(5000);
    location.emit(HERE);
    expect([status().status, location.watches().length]).toEqual(['watching', 1]);
  });

  test('that Android rejects is tried until it starts', async () => {
    location.rejectWatches();
    await visitSettings(() => {});
    await settle(20_000);
    expect([status().status, location.watches()]).toEqual(['searching', []]);
    location.rejectWatches(false);
    await settle(5000);
    expect(location.watches()).toHaveLength(1);
  });
});
