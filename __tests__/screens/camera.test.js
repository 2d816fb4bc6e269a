import { setAppState } from '../support/appState.js';
import { camera, campus, launchWith, links, onAndroid } from '../support/wholeApp.js';

const anchor = campus.qrAnchors.find(({ code }) => code === 'B2L');

test('a refused camera is explained, asked for at each visit, and works once allowed', async () => {
  camera.answerWith('denied');
  const app = await launchWith({}, onAndroid);
  await app.tap('qr-button');
  expect(app.screen.getByTestId('camera-denied')).toBeOnTheScreen();
  expect(app.screen.getByTestId('im-near')).toBeOnTheScreen();

  camera.answerWith('blocked');
  await app.pressBack();
  await app.tap('qr-button');
  await app.tap('open-settings');
  expect([camera.promptCount(), links.settingsOpened()]).toEqual([2, 1]);
  await app.perform(() => setAppState('background'));
  camera.setPermission('granted');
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
