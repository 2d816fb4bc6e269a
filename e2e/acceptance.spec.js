import {
  COURTYARD,
  LONGER_BY_LIFT,
  SECOND_FLOOR_LAB,
  STAIRS_ONLY_ROOM,
} from '../__tests__/support/demoFacts.js';
import { spotOffRoute } from '../__tests__/support/offRoute.js';
import { createSearch } from '../src/services/index.js';
import { qrImage } from './support/fakeCamera.js';
import { expect, test } from './support/fixtures.js';

// No check measures time: this only ends one that hangs.
test.describe.configure({ timeout: 600_000 });

const labelOf = (app, code) => app.campus.qrAnchors.find((anchor) => anchor.code === code).labelEn;
const metresOf = async (app) => parseInt(await app.el('route-distance').textContent(), 10);

async function onboard(app, lastButton) {
  for (const button of ['onboarding-next', 'onboarding-next', lastButton]) await app.tap(button);
}

// The browser's stand-in for airplane mode is the fixture, which refuses every outside request.
test('1. a fresh install with no network finds labs and draws the map', async ({ app, page }) => {
  await app.moveTo(COURTYARD);
  await page.goto(app.origin);
  await onboard(app, 'allow-location');
  await expect.poll(() => app.drawn('building')).toBeGreaterThanOrEqual(6);
  await expect.poll(() => app.drawn('position')).toBe(1);
  await expect(app.el('map-failed')).toBeHidden();

  await app.tap('search-bar');
  await app.type('lab');
  await expect(app.el('place-name').first()).toContainText(/lab/i);
  const labs = app.campus.places.filter(({ category }) => category === 'lab');
  expect(labs.map(({ id }) => `place-${id}`)).toEqual(
    expect.arrayContaining(await app.rowsOf('search-results')),
  );
});

test('2. أ and ا give the same results, right to left', async ({ app }) => {
  await app.open({ language: 'ar' });
  await app.tap('search-bar');
  // A list draws its rows a few at a time, so each spelling is held to the rows that search gives.
  const found = createSearch(app.campus)
    .search('معمل الاتصالات')
    .map(({ id }) => `place-${id}`);
  for (const query of ['معمل الأتصالات', 'معمل الاتصالات']) {
    await app.type('');
    await expect(app.el('search-results')).toBeHidden();
    await app.type(query);
    await expect(app.el('place-name').first()).toHaveText('معمل الاتصالات');
    await expect.poll(() => app.rowsOf('search-results')).toEqual(found);
  }
  await expect(app.el('search-screen')).toHaveCSS('direction', 'rtl');
});

test('3. a scanned sign is named in a toast and starts the route', async ({ app }) => {
  await app.open();
  expect(await app.scanSign('BGIN')).toBe(`You are at: ${labelOf(app, 'BGIN')}`);
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await expect(app.el('start-field')).toContainText(`QR sign${labelOf(app, 'BGIN')}`);
});

test('4. an unrelated code is refused and leaves the position alone', async ({ app }) => {
  await app.open();
  await app.scanSign('BGIN');
  await app.pointCameraAt(await qrImage('https://example.org/menu'));
  await app.tap('qr-button');
  await expect(app.el('unknown-code')).toContainText('This code isn’t part of the campus map.');
  await app.tap('back');
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await expect(app.el('start-field')).toContainText(labelOf(app, 'BGIN'));
});

test('5. a route from the courtyard enters the building and switches to floor 2', async ({
  app,
}) => {
  await app.moveTo(COURTYARD);
  await app.open();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await expect(app.el('start-field')).toContainText('GPS');
  const kinds = await app.stepKinds();
  const climb = kinds.findLastIndex((kind) => kind === 'takeStairs' || kind === 'takeElevator');
  expect(kinds.slice(0, climb)).toContain('enterBuilding');

  await app.tap('start-navigation');
  await app.goToStep(climb - 1);
  await expect(app.el('floor-0')).toBeChecked();
  await app.tap('next-step');
  await expect(app.el('floor-2')).toBeChecked();
  const { buildingId } = app.place(SECOND_FLOOR_LAB);
  await expect.poll(() => app.shownPlan()).toEqual({ buildingId, level: 2 });
  await app.tap('previous-step');
  await expect.poll(() => app.shownPlan()).toEqual({ buildingId, level: 0 });

  await app.goToStep(kinds.length - 1);
  await app.tap('next-step');
  await expect(app.el('instruction')).toHaveText('You have arrived');
  await expect.poll(() => app.drawn('pin')).toBe(1);
});

test('6. the step-free route has no stairs and is no shorter', async ({ app }) => {
  await app.open();
  await app.scanSign(LONGER_BY_LIFT.from);
  await app.previewRouteTo(LONGER_BY_LIFT.to);
  expect(await app.stepKinds()).toContain('takeStairs');
  const normalM = await metresOf(app);

  await app.page.getByRole('switch', { name: 'Step-free route' }).click();
  await expect.poll(app.stepKinds).toContain('takeElevator');
  expect(await app.stepKinds()).not.toContain('takeStairs');
  expect(await metresOf(app)).toBeGreaterThanOrEqual(normalM);
});

test('7. with no step-free path the normal route is offered', async ({ app }) => {
  await app.moveTo(COURTYARD);
  await app.open({ stepFreeDefault: true });
  await app.previewRouteTo(STAIRS_ONLY_ROOM);
  await expect(app.el('route-headline')).toHaveText('No step-free route to this place');
  await app.tap('show-normal-route');
  await expect(app.el('stairs-warning')).toBeVisible();
  expect(await app.stepKinds()).toContain('takeStairs');
});

test('8. a starred place is listed, and opens its route with one tap', async ({ app }) => {
  await app.open();
  await app.openPlace(SECOND_FLOOR_LAB);
  await app.tap('favourite-toggle');
  await app.tap('place-close');
  await app.tap('saved-button');
  await app.tap(`place-${app.place(SECOND_FLOOR_LAB).id}`);
  await expect(app.el('destination-field')).toContainText(SECOND_FLOOR_LAB);
});

test('9. the 21st recent pushes out the oldest', async ({ app, page }) => {
  const older = app.campus.places.filter(({ category }) => category === 'office').slice(0, 20);
  await app.moveTo(COURTYARD);
  await app.open({ recents: older.map(({ id }) => id) });
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  for (const button of ['start-navigation', 'end', 'saved-button', 'tab-recents'])
    await app.tap(button);

  await page.setViewportSize({ width: 390, height: 2600 });
  const expected = [app.place(SECOND_FLOOR_LAB), ...older.slice(0, 19)];
  await expect.poll(() => app.rowsOf('recents')).toEqual(expected.map(({ id }) => `place-${id}`));
});

test('10. 20 seconds at 40 m off the line pass through offRoute to a new route', async ({
  app,
  page,
}) => {
  await app.moveTo(COURTYARD);
  await app.open();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await expect(app.el('start-navigation')).toBeVisible();
  const first = await app.routeLine();
  const astray = spotOffRoute(app.campus, first);
  await app.tap('start-navigation');
  const cardTexts = await app.el('instruction').evaluateHandle((card) => {
    const seen = [];
    const watcher = new MutationObserver(() => seen.push(card.textContent));
    watcher.observe(card, { characterData: true, childList: true, subtree: true });
    return seen;
  });

  for (let second = 0; second < 20; second++) {
    await app.moveTo({ lng: astray.lng + second * 1e-8, lat: astray.lat });
    await page.waitForTimeout(1000);
  }
  await expect
    .poll(() => cardTexts.jsonValue())
    .toContain('You are off the route. Finding a new one…');
  await expect(app.el('instruction')).not.toContainText('off the route');
  const [lng, lat] = (await app.routeLine())[0];
  expect([lng.toFixed(5), lat.toFixed(5)]).not.toEqual(first[0].map((part) => part.toFixed(5)));
  expect(Math.hypot(lng - astray.lng, lat - astray.lat)).toBeLessThan(1e-5);
});

test('11. with location denied the preview asks for a scan or a place', async ({
  app,
  context,
}) => {
  await context.grantPermissions([]);
  await app.open();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await expect(app.el('problem-needStart')).toContainText('Scan a QR code or pick a start place.');
  await expect(app.el('problem-needStart')).toContainText('Location is not allowed');
  await app.tap('pick-start');
  await app.pick('H-003');
  await expect(app.el('start-navigation')).toBeVisible();
});

test('12. deleted data is gone after a restart', async ({ app, page }) => {
  const { id } = app.place(SECOND_FLOOR_LAB);
  await app.open({ favourites: [id], recents: [id] });
  for (const button of ['menu-button', 'delete-all']) await app.tap(button);
  expect(await app.toastAfter(() => app.tap('dialog-confirm'))).toBe('All saved data was deleted.');

  await page.reload();
  await onboard(app, 'skip-location');
  await app.tap('saved-button');
  await expect(page.getByText('Star a place to keep it here')).toBeVisible();
  await app.tap('tab-recents');
  await expect(page.getByText('Places you route to appear here')).toBeVisible();
});
