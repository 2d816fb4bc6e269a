import { setAppState } from '../support/appState.js';
import { COURTYARD, SECOND_FLOOR_LAB } from '../support/demoFacts.js';
import { launch, launchWith, location, onAndroid, placeWith } from '../support/wholeApp.js';

const lab = placeWith(SECOND_FLOOR_LAB);

/** Presses Back, and expects to be in the app still, with `testID` in front. */
async function backTo(app, testID) {
  expect(await app.pressBack()).toBe(false);
  expect(app.screen.getByTestId(testID)).toBeOnTheScreen();
}

test('Back undoes one thing at a time on every screen, and leaves only from the first', async () => {
  const app = await launch(onAndroid);
  await app.tap('onboarding-next');
  await backTo(app, 'onboarding-screen');
  expect(await app.pressBack()).toBe(true);
  for (const button of ['onboarding-next', 'onboarding-next', 'skip-location']) {
    await app.tap(button);
  }
  expect(await app.pressBack()).toBe(true);

  await app.openPlace(lab.code);
  await backTo(app, 'home-screen');
  expect([app.screen.queryByTestId('place-detail'), app.map().floor.level]).toEqual([null, 2]);

  for (const button of ['search-bar', 'qr-button', 'saved-button', 'menu-button']) {
    await app.tap(button);
    expect(app.screen.queryByTestId('home-screen')).toBeNull();
    await backTo(app, 'home-screen');
    expect(app.map().floor.level).toBe(2);
  }
  await backTo(app, 'home-screen');
  expect(app.map().floor).toBeNull();

  await app.previewRouteTo(lab.code);
  for (const button of ['pick-start', 'preview-scan']) {
    await app.tap(button);
    await backTo(app, 'preview-screen');
  }
  await backTo(app, 'home-screen');
  expect(app.journey().navState).toBe('idle');

  await app.tap('directions');
  await app.scanSign('B2L', 'preview-scan');
  await app.tap('start-navigation');
  await app.tap('rescan');
  await backTo(app, 'navigation-screen');
  expect(app.screen.queryByTestId('dialog')).toBeNull();
  await backTo(app, 'dialog');
  // Android gives Back to an open dialog, and not to the app's handlers.
  await app.fire('dialog', 'requestClose');
  expect([app.screen.queryByTestId('dialog'), app.journey().navState]).toEqual([
    null,
    'navigating',
  ]);

  for (let left = app.journey().route.steps.length; left > 0; left -= 1) await app.tap('next-step');
  expect(app.journey().navState).toBe('arrived');
  await backTo(app, 'home-screen');
});

test('leaving in mid-route turns GPS off, and an hour later the route goes on', async () => {
  location.setPermission('granted');
  const app = await launchWith({}, onAndroid);
  await app.moveTo(COURTYARD);
  await app.previewRouteTo(lab.code);
  await app.tap('start-navigation');
  const { route, stepIndex } = app.journey();

  await app.perform(() => setAppState('background'));
  expect([location.watches(), location.headingWatches()]).toEqual([[], 0]);
  await app.wait(3_600_000);
  await app.perform(() => setAppState('active'));
  expect(location.watches()).toHaveLength(1);
  expect(app.journey()).toMatchObject({ navState: 'navigating', route, stepIndex });

  const moved = { ...COURTYARD, lng: COURTYARD.lng + 0.00002 };
  await app.moveTo(moved);
  expect(app.journey().position).toMatchObject({ source: 'gps', ...moved });
  expect(app.screen.getByTestId('navigation-screen')).toBeOnTheScreen();
});
