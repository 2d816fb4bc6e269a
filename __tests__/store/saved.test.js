import { smallCampus } from '../support/smallCampus.js';
import {
  crowdedCampus,
  launch,
  launchLoaded,
  resetPhoneBeforeEach,
  settle,
  storage,
} from './launch.js';
import SAMPLE from './storedRecords.v1.json';

resetPhoneBeforeEach();

describe('records of format 1', () => {
  beforeEach(() => storage.seed(SAMPLE));

  test('open as they were saved, and opening them writes nothing', async () => {
    storage.failWrites();
    const app = await launchLoaded();
    expect(app.useSettings.getState()).toEqual({
      loaded: true,
      language: 'ar',
      stepFreeDefault: true,
      onboarded: true,
    });
    expect(app.useSaved.getState()).toEqual({
      favourites: JSON.parse(SAMPLE['campusWayfinding.favourites']).data,
      recents: JSON.parse(SAMPLE['campusWayfinding.recents']).data,
    });
    expect(app.toasts).toEqual([]);
  });

  test('lose a place that has left the campus, silently and for good', async () => {
    const campus = smallCampus();
    campus.places = campus.places.filter(({ id }) => id !== 'A-203');
    const app = launch({ campus });
    const everShown = [];
    app.useSaved.subscribe(() => everShown.push(...app.favourites(), ...app.recents()));
    await app.loadTheRest();
    expect(everShown).not.toContain('A-203');
    expect(app.toasts).toEqual([]);

    const later = await launchLoaded();
    expect(later.useSaved.getState().favourites).toMatchObject([{ placeId: 'gate', order: 0 }]);
    expect(later.recents()).toEqual(['A-101']);
  });

  test('are not pruned against a campus that failed to load', async () => {
    await launchLoaded({ loadCampus: () => Promise.reject(new Error('gone')) });
    expect(storage.dump()).toEqual(SAMPLE);
  });

  test('are all deleted on request, and the next launch is a first launch', async () => {
    storage.seed({ 'campusWayfinding.recents.damaged': '{"vers' });
    const app = await launchLoaded();
    app.toggleFavourite('A-001');
    await expect(app.deleteAllSavedData()).resolves.toBe(true);
    expect(storage.dump()).toEqual({});
    expect([app.favourites(), app.recents()]).toEqual([[], []]);
    expect(app.useSettings.getState()).toMatchObject({ language: 'ar', onboarded: true });

    await app.setLanguage('en');
    const later = await launchLoaded();
    expect(later.useSettings.getState()).toMatchObject({
      onboarded: false,
      stepFreeDefault: false,
    });
  });
});

describe('favourites', () => {
  test('are added last, moved, removed and found again after a restart', async () => {
    const app = await launchLoaded();
    for (const id of ['A-001', 'A-002', 'A-003', 'gate']) app.toggleFavourite(id);
    app.moveFavourite('gate', 0);
    app.moveFavourite('A-001', 99);
    app.toggleFavourite('A-002');
    await settle();

    const { favourites } = (await launchLoaded()).useSaved.getState();
    expect(favourites).toEqual(
      ['gate', 'A-003', 'A-001'].map((placeId, order) => ({
        id: expect.stringMatching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/),
        placeId,
        order,
        createdAt: '2026-09-20T08:00:00.000Z',
      })),
    );
  });

  test('are put back as they were, unless the list has filled up since', async () => {
    const campus = crowdedCampus(101);
    const app = await launchLoaded({ campus });
    for (let i = 0; i < 100; i += 1) app.toggleFavourite(`extra${i}`);
    const { favourites } = app.useSaved.getState();
    const remove = (placeId) => {
      app.toggleFavourite(placeId);
      return app.useToast.getState().toast.undo;
    };
    await remove('extra7')();
    expect(app.useSaved.getState().favourites).toEqual(favourites);

    const undo = remove('extra7');
    app.toggleFavourite('extra100');
    await undo();
    expect(app.toasts.slice(-2)).toEqual(['favouriteRemoved', 'favouritesFull']);
    expect((await launchLoaded({ campus })).favourites().slice(-1)).toEqual(['extra100']);
  });

  test('removed in a row are put back one by one, each where it stood', async () => {
    const app = await launchLoaded({ campus: crowdedCampus(4) });
    for (let i = 0; i < 4; i += 1) app.toggleFavourite(`extra${i}`);
    const { favourites } = app.useSaved.getState();
    for (const i of [1, 0, 3]) app.toggleFavourite(`extra${i}`);
    for (const i of [3, 0, 1]) {
      const { placeId, undo } = app.useToast.getState().toast;
      expect(placeId).toBe(`extra${i}`);
      await undo();
    }
    expect(app.useSaved.getState().favourites).toEqual(favourites);
  });

  test('stop at 100 with a message, before loading too, and none is dropped', async () => {
    const campus = crowdedCampus(100);
    const hundred = Array.from({ length: 100 }, (_, i) => `extra${i}`);
    const app = await launchLoaded({ campus });
    await Promise.all([...hundred, 'gate'].map((id) => app.toggleFavourite(id)));
    expect(app.toasts).toEqual(['favouritesFull']);

    const early = launch({ campus });
    await early.toggleFavourite('gate');
    expect(early.toasts).toEqual(['favouritesFull']);
    expect(early.favourites()).toEqual(hundred);
  });
});

describe('recents', () => {
  function routeTo(app, placeId) {
    app.previewRoute(placeId);
    app.startNavigation();
  }

  test('keep the last 20 places, newest first and each once', async () => {
    const app = await launchLoaded({ campus: crowdedCampus(21) });
    app.scanCode('A0');
    for (let i = 0; i < 21; i += 1) routeTo(app, `extra${i}`);
    jest.setSystemTime(new Date('2020-01-01'));
    routeTo(app, 'extra5');
    expect(app.recents()).toHaveLength(20);
    expect(app.recents().slice(0, 2)).toEqual(['extra5', 'extra20']);
    expect(app.recents().at(-1)).toBe('extra1');
  });

  test('are cleared without touching favourites', async () => {
    storage.seed(SAMPLE);
    await (await launchLoaded()).clearRecents();
    const later = await launchLoaded();
    expect([later.recents(), later.favourites()]).toEqual([[], ['A-203', 'gate']]);
  });
});

test('what onboarding showed is kept, and a first launch writes nothing', async () => {
  const app = await launchLoaded();
  expect(storage.dump()).toEqual({});
  app.setStepFreeDefault(true);
  await app.completeOnboarding();
  expect(JSON.parse(storage.dump()['campusWayfinding.settings'])).toEqual({
    version: 1,
    data: { language: 'en', stepFreeDefault: true, onboarded: true },
  });
});
