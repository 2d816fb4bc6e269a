import { setAppState } from '../support/appState.js';
import { sketchCampus } from '../support/sketchCampus.js';
import { smallCampus } from '../support/smallCampus.js';
import { haptics, launch, launchLoaded, location, resetPhoneBeforeEach, settle } from './launch.js';

resetPhoneBeforeEach();

function standAt(x, y) {
  const [lng, lat] = sketchCampus().lngLat(x, y);
  location.emit({ lng, lat });
}

async function withGps(options) {
  location.setPermission('granted');
  const app = await launchLoaded(options);
  app.needLocation();
  await settle();
  return app;
}

async function navigatingFromCourtyard() {
  const app = await withGps();
  standAt(0, -40);
  app.previewRoute('A-203');
  app.startNavigation();
  const states = [];
  app.useJourney.subscribe((now, before) => {
    if (now.navState !== before.navState) states.push(now.navState);
  });
  return { ...app, states };
}

describe('a journey', () => {
  test('runs from the courtyard to a room, is felt at each step and becomes a recent', async () => {
    const app = await navigatingFromCourtyard();
    const { steps } = app.journey().route;
    steps.forEach(() => app.nextStep());

    expect(app.journey()).toMatchObject({
      navState: 'arrived',
      shownFloor: { buildingId: 'A', level: 2 },
      position: { source: 'manual', nodeId: 'door-A-203', level: 2 },
      remainingM: 0,
    });
    expect(haptics.felt()).toEqual([...steps.slice(1).map(() => 'medium'), 'success']);
    expect(app.recents()).toEqual(['A-203']);
  });

  test('that is only previewed is no recent', async () => {
    const app = await launchLoaded();
    app.previewRoute('A-203');
    app.startNavigation();
    expect(app.journey()).toMatchObject({ navState: 'previewing', problem: 'needStart' });
    expect(app.recents()).toEqual([]);
  });

  test('takes its step-free choice from the settings and never changes them', async () => {
    const app = await launchLoaded();
    await app.setStepFreeDefault(true);
    app.scanCode('A0');
    app.previewRoute('A-301');
    expect(app.journey()).toMatchObject({ stepFree: true, problem: 'noStepFreeRoute' });
    app.showNormalRoute();
    expect(app.journey()).toMatchObject({ stairsWarning: true, route: { hasStairs: true } });
    expect(app.useSettings.getState().stepFreeDefault).toBe(true);
  });

  test('keeps its unchanged parts identical across GPS ticks', async () => {
    const app = await withGps();
    standAt(0, -40);
    app.previewRoute('A-203');
    const before = app.journey();
    await settle(1000);
    standAt(3, -42);
    for (const part of ['route', 'start', 'approach']) {
      expect(app.journey()[part]).toBe(before[part]);
    }
    expect(app.journey().position).not.toEqual(before.position);
  });

  test('asks for the permission when the walker wants to start from their location', async () => {
    const app = await launchLoaded();
    app.needLocation();
    app.chooseStartPlace('gate');
    app.previewRoute('A-203');
    await app.startFromMyLocation();
    await settle();
    standAt(0, -40);
    expect(location.promptCount()).toBe(1);
    expect(app.journey().start).toEqual({ source: 'gps', nodeId: 'courtyard' });
  });
});

describe('off the route', () => {
  test('is shown before the new route, even where no further fix comes', async () => {
    const app = await navigatingFromCourtyard();
    standAt(-45, -40);
    await settle(14_900);
    expect(app.states).toEqual([]);
    await settle(200);
    expect(app.journey()).toMatchObject({ navState: 'offRoute', start: { nodeId: 'courtyard' } });
    await settle(1000);
    expect(app.states).toEqual(['offRoute', 'navigating']);
    expect(app.journey().route.startNodeId).toBe('avenue');
    expect(app.toasts).toEqual(['rerouted']);
    expect(haptics.felt()).toContain('warning');
  });

  test('is counted afresh when the app returns to the foreground', async () => {
    const app = await navigatingFromCourtyard();
    standAt(-45, -40);
    await settle(10_000);
    setAppState('background');
    await settle(10_000);
    setAppState('active');
    await settle(14_000);
    expect(app.states).toEqual([]);
    standAt(-45, -40);
    await settle(2000);
    expect(app.states).toEqual(['offRoute', 'navigating']);
  });

  test('leaves no timer behind once the journey ends', async () => {
    const app = await navigatingFromCourtyard();
    standAt(-45, -40);
    app.endJourney();
    await settle(20_000);
    expect(app.states).toEqual(['idle']);
  });
});

describe('scanning', () => {
  test('a sign sets the position and names it', async () => {
    const app = await launchLoaded();
    expect(app.scanCode('campuswayfinding://qr/A2')).toBe(true);
    expect(app.useToast.getState().toast).toMatchObject({ kind: 'positionSet', anchorCode: 'A2' });
    expect(app.journey().position).toMatchObject({ source: 'qr', nodeId: 'hall2', level: 2 });
  });

  test('another code leaves the position as it was', async () => {
    const app = await launchLoaded();
    app.scanCode('A2');
    const { position } = app.journey();
    expect(app.scanCode('https://example.org/menu')).toBe(false);
    expect(app.scanCode('https://example.org/menu', { quiet: true })).toBe(false);
    expect(app.toasts).toEqual(['positionSet', 'unknownCode']);
    expect(app.journey().position).toBe(position);
  });
});

describe('before the campus has loaded', () => {
  test('the first screen loads none of it', async () => {
    const loadCampus = jest.fn();
    const app = launch({ loadCampus });
    await app.loadSettings();
    expect(app.useSettings.getState().loaded).toBe(true);
    expect(loadCampus).not.toHaveBeenCalled();
  });

  test("a sign's link and early taps take effect in order once it has", async () => {
    const app = launch();
    app.scanCode('campuswayfinding://qr/A0');
    app.previewRoute('A-203');
    app.setStepFree(true);
    expect(app.journey().navState).toBe('idle');
    await settle();
    expect(app.journey()).toMatchObject({
      navState: 'previewing',
      start: { source: 'qr', anchorCode: 'A0' },
      route: { stepFree: true, destPlaceId: 'A-203' },
    });
  });

  test('an unknown code is reported once it has', async () => {
    const app = launch();
    app.scanCode('nonsense', { quiet: true });
    await settle();
    expect(app.toasts).toEqual(['unknownCode']);
  });

  test('a fix is kept', async () => {
    location.setPermission('granted');
    const app = launch();
    app.needLocation();
    await settle();
    standAt(0, -40);
    await app.loadTheRest();
    expect(app.journey().position).toMatchObject({ source: 'gps', accuracyM: 5 });
  });

  test('a failed load is reported, and the next try carries out what was asked', async () => {
    const loadCampus = jest.fn(async () => smallCampus()).mockRejectedValueOnce(new Error('gone'));
    const app = launch({ loadCampus });
    app.scanCode('A0');
    await settle();
    expect(app.useCampus.getState().status).toBe('failed');
    await app.ensureCampus();
    expect(app.journey().position.nodeId).toBe('hall0');
  });
});

test('search puts the nearest of equal matches first, from wherever the walker is', async () => {
  const campus = smallCampus();
  for (const place of campus.places) place.aliases = place.code.endsWith('01') ? ['studio'] : [];
  const app = await launchLoaded({ campus });
  app.scanCode('A2');
  expect(app.findPlaces('studio').results[0].place.id).toBe('A-201');
  app.scanCode('A0');
  expect(app.findPlaces('studio').results[0].place.id).toBe('A-001');
});
