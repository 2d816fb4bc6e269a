import { launchLoaded, location, resetPhoneBeforeEach, settle } from '../store/launch.js';
import { setAppState } from '../support/appState.js';

const HERE = { lng: 31.2, lat: 30.0196 };

resetPhoneBeforeEach();

let app;
let release;
const status = () => app.useLocationStatus.getState().status;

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
    ['undetermined', 'unasked', 1],
    ['denied', 'denied', 1],
    ['dismissed', 'denied', 1],
    ['blocked', 'denied', 0],
    ['coarse', 'approximate', 1],
    ['reduced', 'approximate', 0],
  ])('%s reads as %s, and a request shows %i dialog', async (permission, expected, dialogs) => {
    await openMap(permission);
    expect([status(), location.promptCount(), location.watches()]).toEqual([expected, 0, []]);
    await app.requestLocation();
    expect(location.promptCount()).toBe(dialogs);
    expect(status()).toBe(dialogs ? 'searching' : expected);
  });

  test('starts a fine-grained watch as soon as it is granted', async () => {
    await openMap('undetermined');
    await app.requestLocation();
    expect(status()).toBe('searching');
    expect(location.watches()).toEqual([
      expect.objectContaining({
        distanceInterval: 0,
        timeInterval: 1000,
        mayShowUserSettingsDialog: false,
      }),
    ]);
  });

  test('is not asked for again once granted, which would interrupt an Android app', async () => {
    await openMap('granted');
    require('react-native').Platform.OS = 'android';
    location.emit(HERE);
    const statuses = [];
    app.useLocationStatus.subscribe((state) => statuses.push(state.status));
    await app.requestLocation();
    expect([status(), statuses]).toEqual(['watching', []]);
  });

  test('changed in Settings takes effect on return', async () => {
    await openMap('blocked');
    await visitSettings(() => location.setPermission('granted'));
    expect(location.watches()).toHaveLength(1);
    await visitSettings(() => location.setPermission('reduced'));
    expect([status(), location.watches()]).toEqual(['approximate', []]);
  });

  test('that cannot be read leaves the app working', async () => {
    await openMap('granted');
    const failing = jest.spyOn(require('expo-location'), 'getForegroundPermissionsAsync');
    failing.mockRejectedValue(new Error('No permissions module'));
    await app.requestLocation();
    expect(status()).toBe('servicesOff');
  });
});

describe('location services', () => {
  test('turned off and on without leaving the app are noticed', async () => {
    await openMap('granted');
    location.setServicesOn(false);
    await settle(5000);
    expect([status(), location.watches()]).toEqual(['servicesOff', []]);
    location.setServicesOn(true);
    await settle(5000);
    expect(location.watches()).toHaveLength(1);
  });

  test('that are off are not mistaken for a refusal, as iOS reports them', async () => {
    location.setServicesOn(false);
    await openMap('blocked');
    expect(status()).toBe('servicesOff');
  });
});

describe('the watch', () => {
  beforeEach(() => openMap('granted'));

  test('is "watching" only while usable fixes come', async () => {
    location.emit({ ...HERE, accuracyM: 65 });
    expect(status()).toBe('searching');
    location.emit(HERE);
    expect(status()).toBe('watching');
    expect(app.journey().position).toMatchObject({ source: 'gps', ...HERE, accuracyM: 5 });
    await settle(35_000);
    expect(status()).toBe('searching');
    expect(location.watches()).toHaveLength(1);
  });

  test('that never reports, as with no Google services, is owned up to and left running', async () => {
    await settle(55_000);
    expect(status()).toBe('searching');
    await settle(10_000);
    expect([status(), location.watches().length]).toEqual(['noSignal', 1]);
    location.emit(HERE);
    expect(status()).toBe('watching');
  });

  test('that keeps being renewed is owned up to all the same', async () => {
    location.emit({ ...HERE, accuracyM: 65 });
    await settle(65_000);
    expect(status()).toBe('noSignal');
    await visitSettings(() => {});
    expect(status()).toBe('searching');
  });

  test.each([45_000, 3_600_000, -3_600_000])('works with the clock %i ms fast', async (ageMs) => {
    for (let second = 0; second < 3; second += 1) {
      location.emit({ ...HERE, ageMs });
      await settle(1000);
    }
    expect([status(), app.journey().position.source]).toEqual(['watching', 'gps']);
  });

  test('does not take an old fix for a new one, however often it comes', async () => {
    for (let second = 0; second < 3; second += 1) {
      location.emit({ ...HERE, ageMs: 45_000 + second * 1000 });
      await settle(1000);
    }
    expect([status(), app.journey().position.source]).toEqual(['searching', 'none']);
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
    expect([status(), location.watches().length]).toEqual(['watching', 1]);
  });

  test('that Android rejects is tried until it starts', async () => {
    location.rejectWatches();
    await visitSettings(() => {});
    await settle(20_000);
    expect([status(), location.watches()]).toEqual(['searching', []]);
    location.rejectWatches(false);
    await settle(5000);
    expect(location.watches()).toHaveLength(1);
  });
});
