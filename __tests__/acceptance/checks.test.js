import { withoutIsolates } from '../../src/i18n/bidi.js';
import {
  COURTYARD,
  LONGER_BY_LIFT,
  SECOND_FLOOR_LAB,
  STAIRS_ONLY_ROOM,
} from '../support/demoFacts.js';
import { spotOffRoute } from '../support/offRoute.js';
import { campus, launch, launchWith, location, placeWith } from '../support/wholeApp.js';

// The clock is fake, so this only ends a check that hangs. The first one compiles the whole app.
jest.setTimeout(900_000);

const rowOf = (place) => `place-${place.id}`;
const anchor = campus.qrAnchors.find(({ code }) => code === 'BGIN');

function usesStairs({ nodeIds }) {
  const links = new Set(
    nodeIds.slice(1).flatMap((id, i) => [`${nodeIds[i]} ${id}`, `${id} ${nodeIds[i]}`]),
  );
  return campus.edges.some(
    (edge) => edge.kind === 'stairs' && links.has(`${edge.fromId} ${edge.toId}`),
  );
}

async function launchInCourtyard(stored) {
  location.setPermission('granted');
  const app = await launchWith(stored);
  await app.moveTo(COURTYARD);
  return app;
}

test('1. a fresh install with no network finds labs and draws the map', async () => {
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  const app = await launch();
  await app.tap('language-en');
  await app.tap('onboarding-next');
  await app.tap('onboarding-next');
  await app.tap('allow-location');
  expect(app.screen.getByTestId('map-layer-building')).toBeOnTheScreen();
  expect(app.screen.queryByTestId('map-failed')).toBeNull();

  await app.tap('search-bar');
  await app.type('lab');
  const labs = campus.places.filter((place) => place.category === 'lab').map(rowOf);
  expect(app.rows().length).toBeGreaterThan(10);
  expect(labs).toEqual(expect.arrayContaining(app.rows().slice(0, 10)));
  expect(network).not.toHaveBeenCalled();
});

test('2. أ and ا give the same results, right to left', async () => {
  const app = await launchWith({ language: 'ar' });
  await app.tap('search-bar');
  await app.type('معمل الاتصالات');
  const plain = app.rows();
  await app.type('معمل الأتصالات');

  expect(plain[0]).toBe(rowOf(placeWith(SECOND_FLOOR_LAB)));
  expect(app.rows()).toEqual(plain);
  expect(app.screen.getByTestId('app')).toHaveStyle({ direction: 'rtl' });
});

test('3. a scanned sign is named in a toast and starts the route', async () => {
  const app = await launchWith();
  await app.scanSign(anchor.code);
  expect(app.screen.getByTestId('toast')).toHaveTextContent(`You are at: ${anchor.labelEn}`);

  await app.previewRouteTo(SECOND_FLOOR_LAB);
  expect(app.screen.getByTestId('start-field')).toHaveTextContent(`QR sign${anchor.labelEn}`, {
    exact: false,
  });
  expect(app.journey().route.startNodeId).toBe(anchor.nodeId);
});

test('4. an unrelated code is refused and leaves the position alone', async () => {
  const app = await launchWith();
  await app.scanSign(anchor.code);
  const { position } = app.journey();
  await app.tap('qr-button');
  await app.scan('https://example.org/menu');

  expect(app.screen.getByText('This code isn’t part of the campus map.')).toBeOnTheScreen();
  expect(app.journey().position).toEqual(position);
});

test('5. a route from the courtyard enters the building and switches to floor 2', async () => {
  const app = await launchInCourtyard();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  const kinds = app.journey().route.steps.map((step) => step.kind);
  const climb = kinds.findLastIndex((kind) => kind === 'takeStairs' || kind === 'takeElevator');
  expect(kinds.slice(0, climb)).toContain('enterBuilding');

  await app.tap('start-navigation');
  while (app.journey().stepIndex < climb - 1) await app.tap('next-step');
  expect(app.map().floor.level).toBe(0);
  await app.tap('next-step');
  expect(app.map().floor).toEqual({ buildingId: placeWith(SECOND_FLOOR_LAB).buildingId, level: 2 });
  await app.tap('previous-step');
  expect(app.map().floor.level).toBe(0);
});

test('6. the step-free route has no stairs and is no shorter', async () => {
  const app = await launchWith();
  await app.scanSign(LONGER_BY_LIFT.from);
  await app.previewRouteTo(LONGER_BY_LIFT.to);
  const normal = app.journey().route;
  await app.fire('step-free', 'valueChange', true);
  const stepFree = app.journey().route;

  expect(usesStairs(normal)).toBe(true);
  expect(usesStairs(stepFree)).toBe(false);
  expect(stepFree.totalM).toBeGreaterThan(normal.totalM);
});

test('7. with no step-free path the normal route is offered', async () => {
  const app = await launchInCourtyard({ stepFreeDefault: true });
  await app.previewRouteTo(STAIRS_ONLY_ROOM);
  expect(app.screen.getByText('No step-free route to this place')).toBeOnTheScreen();
  expect(app.map().route).toBeNull();

  await app.tap('show-normal-route');
  expect(usesStairs(app.map().route)).toBe(true);
  expect(app.screen.getByTestId('stairs-warning')).toBeOnTheScreen();
});

test('8. a starred place is listed, and opens its route with one tap', async () => {
  const lab = placeWith(SECOND_FLOOR_LAB);
  const app = await launchWith();
  await app.openPlace(lab.code);
  await app.tap('favourite-toggle');
  await app.tap('place-close');
  await app.tap('saved-button');
  expect(app.rows()).toEqual([rowOf(lab)]);

  await app.tap(rowOf(lab));
  expect(app.screen.getByTestId('destination-field')).toHaveTextContent(
    withoutIsolates(lab.nameEn),
    { exact: false },
  );
});

test('9. the 21st recent pushes out the oldest', async () => {
  const older = campus.places.filter((place) => place.category === 'office').slice(0, 20);
  const app = await launchInCourtyard({ recents: older.map((place) => place.id) });
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.tap('start-navigation');
  await app.tap('end');
  await app.tap('saved-button');
  await app.tap('tab-recents');
  await app.wait(500);

  expect(app.rows()).toEqual([placeWith(SECOND_FLOOR_LAB), ...older.slice(0, 19)].map(rowOf));
});

test('10. 20 seconds at 40 m off the line pass through offRoute to a new route', async () => {
  const app = await launchInCourtyard();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.tap('start-navigation');
  const first = app.map().route;
  const nodes = first.nodeIds.map((id) => campus.nodes.find((node) => node.id === id));
  const astray = spotOffRoute(
    campus,
    [COURTYARD, ...nodes].map(({ lng, lat }) => [lng, lat]),
  );
  const states = [];
  app.useJourney.subscribe(({ navState }) => navState !== states.at(-1) && states.push(navState));

  for (let second = 0; second < 20; second++) {
    await app.moveTo(astray);
    await app.wait(500);
  }
  expect(states).toEqual(['navigating', 'offRoute', 'navigating']);
  expect(app.map().route.nodeIds[0]).not.toBe(first.nodeIds[0]);
  expect(app.map().route.approach).toEqual([astray.lng, astray.lat]);
});

test('11. with location denied the preview asks for a scan or a place', async () => {
  location.setPermission('blocked');
  const app = await launchWith();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  expect(app.screen.getByText('Scan a QR code or pick a start place.')).toBeOnTheScreen();

  await app.tap('pick-start');
  await app.pick('H-003');
  expect(app.screen.getByTestId('start-navigation')).toBeOnTheScreen();
});

test('12. deleted data is gone after a restart', async () => {
  const { id } = placeWith(SECOND_FLOOR_LAB);
  const before = await launchWith({ favourites: [id], recents: [id] });
  await before.tap('menu-button');
  await before.tap('delete-all');
  await before.tap('dialog-confirm');

  const app = await launch();
  for (const button of ['language-en', 'onboarding-next', 'onboarding-next', 'skip-location'])
    await app.tap(button);
  await app.tap('saved-button');
  expect(app.screen.getByText('Star a place to keep it here')).toBeOnTheScreen();
  await app.tap('tab-recents');
  expect(app.screen.getByText('Places you route to appear here')).toBeOnTheScreen();
});
