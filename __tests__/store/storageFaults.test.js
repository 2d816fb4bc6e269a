import { setAppState } from '../support/appState.js';
import { launch, launchLoaded, resetPhoneBeforeEach, settle, storage } from './launch.js';
import SAMPLE from './storedRecords.v1.json';

const KEY = 'campusWayfinding.favourites';
const DAMAGED_KEY = `${KEY}.damaged`;

resetPhoneBeforeEach();
beforeEach(() => storage.seed(SAMPLE));

async function favouritesAfterRestart() {
  await settle();
  return (await launchLoaded()).favourites();
}

describe('a failed read', () => {
  let app;
  beforeEach(async () => {
    storage.failReads();
    app = await launchLoaded();
  });

  test('shows empty lists, and is tried again before the next write', async () => {
    expect([app.favourites(), app.recents(), app.toasts]).toEqual([[], [], []]);
    storage.failReads(false);
    await app.toggleFavourite('A-001');
    expect(app.favourites()).toEqual(['A-203', 'gate', 'A-001']);
    expect(await favouritesAfterRestart()).toEqual(['A-203', 'gate', 'A-001']);
  });

  test('that persists is reported, replaces nothing, and the tap is saved later', async () => {
    await app.toggleFavourite('A-001');
    expect(app.toasts).toEqual(['saveFailed']);
    expect(storage.dump()).toEqual(SAMPLE);
    storage.failReads(false);
    setAppState('background');
    expect(await favouritesAfterRestart()).toEqual(['A-203', 'gate', 'A-001']);
  });

  test('of the settings does not let onboarding undo the step-free default', async () => {
    expect(app.useSettings.getState()).toMatchObject({ loaded: true, onboarded: false });
    storage.failReads(false);
    await app.completeOnboarding();
    expect(app.useSettings.getState()).toMatchObject({ language: 'ar', stepFreeDefault: true });
  });
});

test('one failed read of the settings does not bring onboarding back', async () => {
  storage.failReads(jest.fn().mockReturnValueOnce(true));
  const app = launch();
  await app.loadSettings();
  expect(app.useSettings.getState().onboarded).toBe(true);
});

describe('a record that will not parse', () => {
  test.each([
    SAMPLE[KEY].slice(0, 60),
    'null',
    '[]',
    '{"version":1,"data":"A-203"}',
    '{"version":2,"data":{"lists":[]}}',
  ])('is copied aside, and saving goes on: %s', async (text) => {
    storage.seed({ [KEY]: text });
    const app = await launchLoaded();
    expect([app.favourites(), app.recents()]).toEqual([[], ['A-101', 'A-203']]);
    app.toggleFavourite('A-001');
    expect(await favouritesAfterRestart()).toEqual(['A-001']);
    expect(storage.dump()[DAMAGED_KEY]).toBe(text);
  });

  test('keeps its sound entries', async () => {
    const { data } = JSON.parse(SAMPLE[KEY]);
    const text = JSON.stringify({ version: 1, data: [null, data[1], { placeId: 7 }, data[1]] });
    storage.seed({
      [KEY]: text,
      'campusWayfinding.settings': '{"version":1,"data":{"language":"fr","stepFreeDefault":true}}',
    });
    const app = await launchLoaded();
    expect(app.favourites()).toEqual(['gate']);
    expect(app.useSettings.getState()).toMatchObject({ language: 'en', stepFreeDefault: true });
    expect(storage.dump()[DAMAGED_KEY]).toBe(text);
  });

  test('of another version keeps the entries that this one can read', async () => {
    const text = SAMPLE[KEY].replace('"version":1', '"version":2');
    storage.seed({ [KEY]: text });
    const app = await launchLoaded();
    app.toggleFavourite('A-001');
    const placeIds = JSON.parse(text).data.map(({ placeId }) => placeId);
    expect(await favouritesAfterRestart()).toEqual([...placeIds, 'A-001']);
    expect(storage.dump()[DAMAGED_KEY]).toBe(text);
  });

  test('is not replaced until the copy exists', async () => {
    storage.seed({ [KEY]: '{"ver' });
    storage.failWrites((key) => key === DAMAGED_KEY);
    const app = await launchLoaded();
    await app.toggleFavourite('A-001');
    expect(app.toasts).toEqual(['saveFailed']);
    expect(storage.dump()[KEY]).toBe('{"ver');
  });

  test('is copied once, beside any earlier copy', async () => {
    storage.seed({ [KEY]: 'second', [DAMAGED_KEY]: 'first' });
    await launchLoaded();
    await launchLoaded();
    expect(storage.dump()[DAMAGED_KEY]).toBe('first\nsecond');
  });
});

describe('a full disk', () => {
  test('is reported, harms nothing, and the change goes out with the next write', async () => {
    const app = await launchLoaded();
    storage.failWrites();
    await app.toggleFavourite('A-001');
    await app.setLanguage('en');
    expect(app.toasts).toEqual(['saveFailed', 'saveFailed']);
    expect(app.useSettings.getState().language).toBe('en');
    expect(storage.dump()).toEqual(SAMPLE);

    storage.failWrites(false);
    app.removeFavourite('gate');
    expect(await favouritesAfterRestart()).toEqual(['A-203', 'A-001']);
  });

  test('does not hold up a route', async () => {
    const app = await launchLoaded();
    storage.failWrites();
    app.scanCode('A0');
    app.previewRoute('A-001');
    app.startNavigation();
    await settle();
    expect(app.journey().navState).toBe('navigating');
    expect(app.toasts.at(-1)).toBe('saveFailed');
  });
});

test('quick taps on a slow disk show at once and are all saved', async () => {
  const app = await launchLoaded();
  const release = storage.hold();
  for (const id of ['A-001', 'A-002', 'A-001', 'gate', 'A-001']) app.toggleFavourite(id);
  expect(app.favourites()).toEqual(['A-203', 'A-002', 'A-001']);
  release();
  expect(await favouritesAfterRestart()).toEqual(['A-203', 'A-002', 'A-001']);
});

test('a tap before loading adds to what was saved, and never unstars it', async () => {
  const release = storage.hold();
  const app = launch();
  app.loadTheRest();
  app.toggleFavourite('A-001');
  app.toggleFavourite('A-203');
  expect(app.favourites()).toEqual(['A-001', 'A-203']);
  release();
  expect(await favouritesAfterRestart()).toEqual(['A-203', 'gate', 'A-001']);
});

describe('deleting everything', () => {
  test('takes what was tapped before it, and leaves what is tapped after it', async () => {
    const app = await launchLoaded();
    const release = storage.hold();
    app.toggleFavourite('A-001');
    app.deleteAllSavedData();
    app.toggleFavourite('A-002');
    release();
    expect(await favouritesAfterRestart()).toEqual(['A-002']);
  });

  test('does not let an unsaved change come back', async () => {
    const app = await launchLoaded();
    storage.failWrites();
    await app.toggleFavourite('A-001');
    await app.deleteAllSavedData();
    storage.failWrites(false);
    setAppState('background');
    await settle();
    expect(storage.dump()).toEqual({});
  });

  test('reports a failure, and still shows what is left', async () => {
    const app = await launchLoaded();
    storage.failRemovals((key) => key === KEY);
    await expect(app.deleteAllSavedData()).resolves.toBe(false);
    expect(app.toasts).toEqual(['deleteFailed']);
    expect([app.favourites(), app.recents()]).toEqual([['A-203', 'gate'], []]);
  });
});
