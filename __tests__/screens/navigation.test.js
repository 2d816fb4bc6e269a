import { COURTYARD, SECOND_FLOOR_LAB } from '../support/demoFacts.js';
import { launchWith, links, location } from '../support/wholeApp.js';

async function navigate(stored, prepare) {
  location.setPermission('granted');
  const app = await launchWith(stored, prepare);
  await app.moveTo(COURTYARD);
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.tap('start-navigation');
  return app;
}

test('Android’s back button asks before it ends a route', async () => {
  let listen;
  const app = await navigate({}, () => {
    listen = jest.spyOn(require('react-native').BackHandler, 'addEventListener');
  });
  const pressBack = () => app.perform(listen.mock.calls.at(-1)[1]);

  await pressBack();
  await app.tap('dialog-cancel');
  expect(app.journey().navState).toBe('navigating');
  await pressBack();
  await app.tap('dialog-confirm');
  expect(app.journey().navState).toBe('idle');
});

test('each new step is spoken in the chosen language', async () => {
  const app = await navigate({ language: 'ar' });
  await app.tap('next-step');
  const { announceForAccessibility } = require('react-native').AccessibilityInfo;
  const title = app.screen.getByTestId('instruction').props.children;
  expect(title).toMatch(/^[\u0600-\u06FF]/);
  expect(announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining(title));
});

test('the screen is kept awake only while navigating', async () => {
  let isAwake = false;
  const app = await navigate({}, () => {
    const stayAwake = () => {
      isAwake = true;
      return () => (isAwake = false);
    };
    jest.doMock('expo-keep-awake', () => ({
      useKeepAwake: () => require('react').useEffect(stayAwake, []),
    }));
  });
  expect(isAwake).toBe(true);
  await app.tap('end');
  expect(isAwake).toBe(false);
});

test('a left turn points left in Arabic as in English', async () => {
  const leftArrow = async (language) => {
    const app = await navigate({ language });
    const [glyph] = app.screen.getAllByTestId('glyph-turnLeft', { includeHiddenElements: true });
    expect(glyph).not.toHaveStyle({ transform: [{ scaleX: -1 }] });
    return glyph.findAll((node) => node.props.d)[0].props.d;
  };
  expect(await leftArrow('ar')).toBe(await leftArrow('en'));
});

test('every control on Preview and Navigation has its own Arabic name', async () => {
  const app = await navigate({ language: 'ar' });
  const {
    computeAccessibleName,
  } = require('@testing-library/react-native/build/helpers/accessibility');
  const expectOwnNames = () => {
    const names = app.screen
      .getAllByRole(/button|switch|radio/)
      .filter(({ props }) => !/^(step-\d|map-)/.test(props.testID))
      .map((control) => computeAccessibleName(control));
    expect(names.length).toBeGreaterThan(4);
    expect(names.filter((name) => !/[\u0600-\u06FF]/.test(name))).toEqual([]);
    expect(new Set(names).size).toBe(names.length);
  };
  expectOwnNames();
  await app.tap('end');
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  expectOwnNames();
});

test('a pan stops the map following until it is recentred', async () => {
  const app = await navigate();
  await app.perform(app.map().onUserMove);
  const { key } = app.map().camera;
  await app.moveTo({ lng: COURTYARD.lng + 0.00003, lat: COURTYARD.lat });
  expect(app.map().camera.key).toBe(key);
  await app.tap('recentre');
  expect(app.map().camera.key).not.toBe(key);
});

test('looking at another floor holds until the next step', async () => {
  const app = await navigate();
  while (!app.map().floor) await app.tap('next-step');
  await app.tap('floor-3');
  expect(app.map().floor.level).toBe(3);
  await app.tap('recentre');
  expect(app.map().floor.level).toBe(0);
});

test('the language changes in mid-route', async () => {
  const app = await navigate({ language: 'en' });
  await app.tap('next-step');
  const { stepIndex } = app.journey();
  await app.fire('route-sheet', 'change', 1);
  await app.tap('language-ar');
  expect(app.screen.getByTestId('instruction')).toHaveTextContent(/^[\u0600-\u06FF]/);
  expect(app.journey().stepIndex).toBe(stepIndex);
});

test('a sign’s link on the arrival screen shows the new position', async () => {
  const app = await navigate();
  while (app.journey().navState !== 'arrived') await app.tap('next-step');
  await app.perform(() => links.open('campuswayfinding://qr/CBL'));
  expect(app.screen.getByTestId('home-screen')).toBeOnTheScreen();
  expect(app.map().floor.level).toBe(-1);
});

test('the card says why a walker who is off the route has no new one', async () => {
  const app = await navigate();
  await app.moveTo({ lng: COURTYARD.lng + 0.1, lat: COURTYARD.lat });
  await app.wait(60_000);
  expect(app.screen.getByTestId('instruction-card')).toHaveTextContent(
    /You are far from the campus.*On the old route/,
  );
});

test('GPS runs on the map and stops on a screen that does not need it', async () => {
  location.setPermission('granted');
  const app = await launchWith();
  expect(location.watches()).toHaveLength(1);
  await app.tap('menu-button');
  expect(location.watches()).toHaveLength(0);
});
