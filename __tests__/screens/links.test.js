import { SECOND_FLOOR_LAB } from '../support/demoFacts.js';
import { campus, launch, launchWith, links, placeWith } from '../support/wholeApp.js';

const [upstairs, gate] = ['B2L', 'GATE1'].map((code) =>
  campus.qrAnchors.find((anchor) => anchor.code === code),
);
const lab = placeWith(SECOND_FLOOR_LAB);

test('a sign’s link starts a new app at its position, with no onboarding then or later', async () => {
  links.startWith('campuswayfinding://qr/B2L');
  const app = await launch();
  expect(app.screen.getByTestId('toast')).toHaveTextContent(upstairs.labelEn, { exact: false });
  expect(app.map().floor.level).toBe(2);

  links.startWith(null);
  const again = await launch();
  expect(again.screen.getByTestId('home-screen')).toBeOnTheScreen();
  expect(again.journey().position.source).toBe('none');
});

test('links reach a running app, on any screen and in mid-route', async () => {
  const app = await launch();
  const open = (path) => app.perform(() => links.open(`campuswayfinding://${path}`));
  await open('expo-development-client/');
  expect(app.screen.getByTestId('onboarding-screen')).toBeOnTheScreen();

  await open('qr/B2L');
  await app.tap('menu-button');
  await open('qr/GATE1');
  expect(app.screen.queryByTestId('settings-screen')).toBeNull();
  expect(app.journey().position.nodeId).toBe(gate.nodeId);

  await app.previewRouteTo(lab.code);
  await app.tap('start-navigation');
  await open('qr/NOWHERE');
  expect(app.screen.getByTestId('toast')).toHaveTextContent(/isn’t part of the campus map/);
  await open('place/nowhere');
  expect(app.screen.getByTestId('toast')).toHaveTextContent(/isn’t on the campus map/);
  await open('qr/B2L');
  expect(app.journey()).toMatchObject({
    navState: 'navigating',
    route: { startNodeId: upstairs.nodeId, destPlaceId: lab.id },
  });
});

test('a place’s link ends a running route only if the walker agrees', async () => {
  links.startWith('campuswayfinding://qr/GATE1');
  const app = await launchWith();
  const hall = placeWith('H-003');
  const open = ({ id }) => app.perform(() => links.open(`campuswayfinding://place/${id}`));
  const startRoute = async () => {
    await app.previewRouteTo(lab.code);
    await app.tap('start-navigation');
    await app.tap('next-step');
  };
  const asItWas = { navState: 'navigating', destPlaceId: lab.id, stepIndex: 1 };
  await startRoute();

  await open(lab);
  expect(app.screen.queryByTestId('dialog')).toBeNull();
  await open(hall);
  expect(app.screen.getByTestId('dialog')).toHaveTextContent(hall.nameEn, { exact: false });
  await app.tap('dialog-cancel');
  expect(app.journey()).toMatchObject(asItWas);

  await open(hall);
  await app.tap('dialog-confirm');
  expect(app.screen.getByTestId('place-detail')).toHaveTextContent(/H-003/);
  await app.tap('place-close');
  await startRoute();
  expect(app.screen.queryByTestId('dialog')).toBeNull();
});

test('a place’s link starts the app on that place, and sets no position', async () => {
  links.startWith(`campuswayfinding://place/${lab.id}`);
  const app = await launchWith();
  expect(app.screen.getByTestId('place-detail')).toHaveTextContent(lab.nameEn, { exact: false });
  expect([app.map().floor.level, app.journey().position.source]).toEqual([2, 'none']);
});

test('a shared place has its name, code and link, and nothing of where the sender is', async () => {
  links.startWith('campuswayfinding://qr/GATE1');
  const app = await launchWith({ language: 'ar' });
  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({});
  await app.openPlace(lab.code);
  await app.tap('share');
  const link = `campuswayfinding://place/${encodeURIComponent(lab.id)}`;
  expect(share.mock.calls).toEqual([[{ message: `${lab.nameAr}\n${lab.code}\n${link}` }]]);
});
