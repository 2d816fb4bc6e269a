import { setAppState } from '../support/appState.js';
import { camera, campus, launchWith } from '../support/wholeApp.js';

const anchor = campus.qrAnchors.find(({ code }) => code === 'B2L');

test('a denied camera is explained, and works after it is allowed in settings', async () => {
  camera.setAllowed(false);
  const app = await launchWith();
  await app.tap('qr-button');
  expect(app.screen.getByTestId('camera-denied')).toBeOnTheScreen();
  expect(app.screen.getByTestId('im-near')).toBeOnTheScreen();

  await app.tap('open-settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
  camera.setAllowed(true);
  await app.perform(() => setAppState('active'));
  expect(app.screen.getByTestId('camera')).toBeOnTheScreen();
});

test('with no camera, the code printed on the sign can be typed', async () => {
  const app = await launchWith();
  await app.tap('qr-button');
  await app.fire('camera', 'mountError', { message: 'No camera' });
  expect(app.screen.getByTestId('camera-missing')).toBeOnTheScreen();

  await app.tap('im-near');
  await app.type('b2l');
  await app.tap('start-sign');
  expect(app.journey().position).toMatchObject({ source: 'qr', nodeId: anchor.nodeId });
  expect(app.map().floor.level).toBe(2);
});

test('a burst of readings acts once', async () => {
  const app = await launchWith();
  await app.tap('qr-button');
  const { onBarcodeScanned } = app.screen.getByTestId('camera').props;
  await app.perform(() => ['B2L', 'B2L', 'GATE1'].forEach((data) => onBarcodeScanned({ data })));
  expect(app.journey().position.nodeId).toBe(anchor.nodeId);
  expect(app.screen.getByTestId('home-screen')).toBeOnTheScreen();
});

test('a sign’s link opens the app at its position', async () => {
  const app = await launchWith({}, () => {
    require('react-native').Linking.getInitialURL.mockResolvedValue('campuswayfinding://qr/B2L');
  });
  expect(app.screen.getByTestId('toast')).toHaveTextContent(`You are at: ${anchor.labelEn}`);
  expect(app.map().floor.level).toBe(2);
});

test('a sign’s link brings a running app back to the map, and other links are ignored', async () => {
  const app = await launchWith();
  const [, open] = require('react-native').Linking.addEventListener.mock.calls.at(-1);
  await app.tap('menu-button');
  await app.perform(() => open({ url: 'campuswayfinding://expo-development-client/' }));
  expect(app.screen.queryByTestId('toast')).toBeNull();

  await app.perform(() => open({ url: 'campuswayfinding://qr/B2L' }));
  expect(app.screen.queryByTestId('settings-screen')).toBeNull();
  expect(app.journey().position.nodeId).toBe(anchor.nodeId);
});
