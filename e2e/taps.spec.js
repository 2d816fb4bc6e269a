import { COURTYARD, SECOND_FLOOR_LAB, STAIRS_ONLY_ROOM } from '../__tests__/support/demoFacts.js';
import { expect, test } from './support/fixtures.js';

const CODES = [SECOND_FLOOR_LAB, 'H-003', 'A-001', 'B-204'];
const idsOf = (app) => CODES.map((code) => app.place(code).id);
const rows = (ids) => ids.map((id) => `place-${id}`);

const readingOrder = (app, list) =>
  app
    .el(list)
    .locator('[role=button][data-testid^=place-]')
    .evaluateAll((all) => all.map((row) => row.dataset.testid));

async function openSaved(app, language, ids = idsOf(app)) {
  await app.open({ language, favourites: ids });
  await app.tap('saved-button');
  await expect.poll(() => app.rowsOf('favourites')).not.toEqual([]);
  return ids;
}

for (const hasTouch of [false, true]) {
  test.describe(hasTouch ? 'with a finger' : 'with a mouse', () => {
    test.use({ hasTouch });
    const language = hasTouch ? 'ar' : 'en';

    test('a double tap answers no question and removes one favourite', async ({ app }) => {
      const ids = idsOf(app);
      await app.open({ language, favourites: ids, recents: ids });
      await app.tap('menu-button');
      for (const button of ['clear-recents', 'delete-all']) {
        await app.doubleTap(button);
        await app.tap('dialog-cancel');
      }
      await app.tap('back');
      await app.doubleTap('saved-button');
      await app.tap('edit-favourites');
      await app.doubleTap(`remove-${ids[1]}`);
      await expect.poll(() => app.rowsOf('favourites')).toEqual(rows(ids.toSpliced(1, 1)));
      await app.tap('undo');
      await expect.poll(() => app.rowsOf('favourites')).toEqual(rows(ids));
    });

    test('a double tap skips no page, place, warning or step', async ({ app, page }) => {
      await app.moveTo(COURTYARD);
      await page.goto(app.origin);
      await app.tap(`language-${language}`);
      await app.doubleTap('onboarding-next');
      await app.doubleTap('onboarding-next');
      await app.doubleTap('step-free-default');
      await expect(app.el('onboarding-screen').getByRole('switch')).toBeChecked();
      await app.tap('skip-location');

      await app.doubleTap('search-bar');
      await page.keyboard.type(STAIRS_ONLY_ROOM);
      await app.doubleTap(`place-${app.place(STAIRS_ONLY_ROOM).id}`);
      await expect(app.el('place-detail')).toContainText(STAIRS_ONLY_ROOM);
      await app.doubleTap('directions');
      await app.doubleTap('show-normal-route');
      await expect(app.el('stairs-warning')).toBeInViewport({ ratio: 1 });
      await app.moveTo({ ...COURTYARD, accuracyM: 500 });
      await app.doubleTap('start-navigation');
      await app.doubleTap('next-step');
      expect(await app.shownStep()).toBe(1);
    });

    test('brisk taps all count, however late a busy app gets them', async ({ app }) => {
      await app.open({ language });
      await app.scanSign('BGIN');
      await app.previewRouteTo(SECOND_FLOOR_LAB);
      await app.tap('start-navigation');
      await app.shieldLowered();
      await app.tapAt('next-step', [0, 400, 550, 950], { isBehind: true });
      await expect.poll(app.shownStep).toBe(3);
      await app.tapAt('previous-step', [0, 400], { isBehind: true });
      await expect.poll(app.shownStep).toBe(1);
    });
  });
}

test('keys are not held up, however quick', async ({ app, page }) => {
  await app.open();
  await app.scanSign('BGIN');
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.tap('start-navigation');
  await app.tap('next-step');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await expect.poll(app.shownStep).toBe(3);
});

test('a moved favourite is announced, and read where it is shown', async ({ app, page }) => {
  const [first, second, third, fourth] = await openSaved(app, 'en');
  await app.tap('edit-favourites');
  await app.el(`down-${first}`).press('Enter');
  await page.keyboard.press('Enter');

  await expect(page.locator('[aria-live]').getByText(/moved to 3 of 4/)).toBeVisible();
  expect(await readingOrder(app, 'favourites')).toEqual(rows([second, third, first, fourth]));
  expect(await app.rowsOf('favourites')).toEqual(rows([second, third, first, fourth]));
});

test('the Tab key goes through a long list in the order that it is shown', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('search-bar');
  await app.tap('chip-lab');
  await app.el('search-results').getByRole('button').first().focus();
  const visited = new Set();
  for (let i = 0; i < 30; i += 1) {
    const focused = await page.evaluate(() => document.activeElement.dataset.testid);
    visited.add(focused);
    await expect.poll(async () => (await app.rowsOf('search-results')).at(-1)).not.toBe(focused);
    await page.keyboard.press('Tab');
  }
  expect([...visited].filter((id) => id?.startsWith('place-'))).toHaveLength(30);
  expect(await readingOrder(app, 'search-results')).toEqual(await app.rowsOf('search-results'));
});

test('a dragged favourite lands where it is dropped, among rows of any height', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 1400 });
  const byLength = app.campus.places.toSorted((a, b) => a.nameAr.length - b.nameAr.length);
  const ids = [byLength.at(-1), ...byLength.slice(0, 5)].map(({ id }) => id);
  await openSaved(app, 'ar', ids);
  await app.tap('edit-favourites');
  const topOf = async (id) => (await app.el(`place-${id}`).boundingBox()).y;
  const [tall, short] = [
    (await topOf(ids[1])) - (await topOf(ids[0])),
    (await topOf(ids[2])) - (await topOf(ids[1])),
  ];
  expect(tall).toBeGreaterThan(short + 15);

  const grip = await app.centreOf(`drag-${ids[0]}`);
  const distance = (await topOf(ids[5])) - (await topOf(ids[1]));
  await app.dragFavourite(ids[0], grip.y + distance);
  await expect
    .poll(() => app.rowsOf('favourites'))
    .toEqual(rows([...ids.slice(1, 5), ids[0], ids[5]]));
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a swipe along the edge of the favourites scrolls them', async ({ app, page }) => {
    const ids = await openSaved(
      app,
      'en',
      app.campus.places.slice(0, 20).map(({ id }) => id),
    );
    const touch = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) =>
      touch.send('Input.dispatchTouchEvent', { type, touchPoints });
    await send('touchStart', { x: 365, y: 600 });
    for (let y = 570; y >= 300; y -= 30) await send('touchMove', { x: 365, y });
    await send('touchEnd');
    await expect(app.el(`place-${ids[0]}`)).not.toBeInViewport();
    const shown = await app.rowsOf('favourites');
    expect(shown).toEqual(rows(ids).filter((row) => shown.includes(row)));
    await expect(app.el('toast')).toBeHidden();
  });
});
