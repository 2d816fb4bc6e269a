import { setAppState } from '../support/appState.js';
import { COURTYARD, SECOND_FLOOR_LAB } from '../support/demoFacts.js';
import { launchWith, links, location, onAndroid } from '../support/wholeApp.js';

const offered = (app) =>
  ['use-location', 'open-settings'].filter((testID) => app.screen.queryByTestId(testID));

async function changeInSettings(app, change) {
  await app.perform(() => setAppState('background'));
  change();
  await app.perform(() => setAppState('active'));
}

test('Android asks at every tap, even after Back on its dialog, and then offers settings', async () => {
  const app = await launchWith({}, onAndroid);
  const answers = [
    ['dismissed', /not allowed/],
    ['denied', /not allowed/],
    ['coarse', /approximate/],
    ['coarse', /approximate/],
  ];
  for (const [index, [answer, reason]] of answers.entries()) {
    location.answerWith(answer);
    await app.tap('find-me');
    expect(app.screen.getByTestId('dialog')).toHaveTextContent(reason);
    await app.tap('dialog-confirm');
    expect([location.promptCount(), links.settingsOpened()]).toEqual([index + 1, index + 1]);
  }

  await app.previewRouteTo(SECOND_FLOOR_LAB);
  expect(offered(app)).toEqual(['use-location']);
  await app.tap('use-location');
  expect([location.promptCount(), offered(app)]).toEqual([5, ['open-settings']]);
  await changeInSettings(app, () => location.setPermission('granted'));
  await app.moveTo(COURTYARD);
  expect(app.screen.getByTestId('start-navigation')).toBeOnTheScreen();
});

test('iOS asks once, and then offers settings wherever they would help', async () => {
  const app = await launchWith();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  expect(offered(app)).toEqual(['use-location']);

  const states = [
    ['denied', () => location.setPermission('blocked'), ['open-settings']],
    ['approximate', () => location.setPermission('reduced'), ['open-settings']],
    ['searching', () => location.setPermission('granted'), []],
    ['servicesOff', () => location.setServicesOn(false), []],
  ];
  for (const [status, change, buttons] of states) {
    await changeInSettings(app, change);
    expect(app.screen.getByTestId(`location-${status}`)).toBeOnTheScreen();
    expect(offered(app)).toEqual(buttons);
    expect(app.screen.getByTestId('preview-scan')).toBeOnTheScreen();
    expect(app.screen.getByTestId('pick-start')).toBeOnTheScreen();
  }
});

test('a phone that never gets a fix says so, and offers a scan or a start place', async () => {
  location.setPermission('granted');
  const app = await launchWith({}, onAndroid);
  await app.tap('find-me');
  expect(app.screen.getByTestId('toast')).toHaveTextContent(/Looking for a GPS signal/);
  expect(app.screen.queryByTestId('dialog')).toBeNull();

  await app.wait(65_000);
  expect(app.screen.getByTestId('dialog')).toHaveTextContent(/no GPS signal/);
  await app.tap('dialog-confirm');
  expect(app.screen.getByTestId('start-scan')).toBeOnTheScreen();
  await app.pick(SECOND_FLOOR_LAB);
  expect(app.journey().position.source).toBe('manual');
});
