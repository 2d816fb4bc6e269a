import { COURTYARD, SECOND_FLOOR_LAB } from '../__tests__/support/demoFacts.js';
import { expect, test } from './support/fixtures.js';

const centreOf = async (element) => {
  const { x, y, width, height } = await element.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** The characters of an element's text as they stand on screen, from the left. */
const visualOrder = (element) =>
  element.evaluate((root) => {
    const placed = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      [...walker.currentNode.data].forEach((character, index) => {
        const range = document.createRange();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 1);
        const { x, width } = range.getBoundingClientRect();
        if (width > 0) placed.push({ character, x });
      });
    }
    return placed
      .sort((a, b) => a.x - b.x)
      .map(({ character }) => character)
      .join('');
  });

for (const [language, forwards] of [
  ['ar', -1],
  ['en', 1],
]) {
  /** Asserts that the elements stand in reading order. */
  async function expectReadingOrder(app, ...testIDs) {
    const xs = [];
    for (const testID of testIDs) xs.push(forwards * (await centreOf(app.el(testID).first())).x);
    expect(xs, testIDs.join(', ')).toEqual([...xs].sort((a, b) => a - b));
  }

  test(`controls stand in reading order in ${language}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.moveTo(COURTYARD);
    await app.open({ language });
    await expectReadingOrder(app, 'search-bar', 'menu-button');
    await expectReadingOrder(app, 'qr-button', 'find-me');

    await app.tap('search-bar');
    await expectReadingOrder(app, 'back', 'search-input');
    await expectReadingOrder(app, 'chip-lectureHall', 'chip-lab', 'chip-office', 'chip-facility');
    await expect(app.el('chip-facility')).toBeInViewport({ ratio: 1 });
    await app.tap('chip-lab');
    await expectReadingOrder(app, 'icon-lab', 'place-name');
    await app.pick(SECOND_FLOOR_LAB);
    await expectReadingOrder(app, 'favourite-toggle', 'place-close');

    await app.tap('directions');
    await expectReadingOrder(app, 'back', 'start-field', 'swap');
    await app.tap('start-navigation');
    await expectReadingOrder(app, 'previous-step', 'next-step');
  });

  test(`next mirrors and a turn arrow does not, in ${language}`, async ({ app }) => {
    await app.moveTo(COURTYARD);
    await app.open({ language });
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await app.tap('start-navigation');
    const horizontalScale = (element) =>
      element.evaluate(
        (node) => node.getScreenCTM?.().a ?? new DOMMatrix(getComputedStyle(node).transform).a,
      );
    expect(await horizontalScale(app.el('icon-next'))).toBe(forwards);
    const turn = app.page
      .locator('[data-testid$=Left], [data-testid$=Right]')

      .and(app.page.locator('svg'));
    expect(await horizontalScale(turn.first())).toBeGreaterThan(0);
  });

  test(`codes, brackets and −1 keep their order in ${language}`, async ({ app }) => {
    await app.open({ language });
    await app.tap('search-bar');
    await app.type('b204');
    const label = app.el('search-results').getByText('معمل الحاسب').first();
    // In right-to-left text the closing bracket stands on the left, and is drawn mirrored.
    expect(await visualOrder(label)).toBe(')B-204( بساحلا لمعم');

    const basement = app.campus.places.find((place) => place.level === -1 && place.code);
    await app.pick(basement.code);
    expect(await visualOrder(app.el('floor--1'))).toBe('−1');
  });

  test(`favourites are dragged into order and swiped away in ${language}`, async ({
    app,
    page,
  }) => {
    const [first, second, third] = ['B-201', 'H-003', 'A-001'].map((code) => app.place(code).id);
    const expectRows = (...ids) =>
      expect.poll(() => app.rowsOf('favourites')).toEqual(ids.map((id) => `place-${id}`));
    await app.open({ language, favourites: [first, second, third] });
    await app.tap('saved-button');
    await expectRows(first, second, third);

    await app.tap('edit-favourites');
    await app.dragFavourite(first, (await app.centreOf(`drag-${third}`)).y);
    await expectRows(second, third, first);
    const row = await app.centreOf(`place-${third}`);
    await app.drag(row, { ...row, x: row.x - 160 * forwards });
    await expectRows(second, first);

    await page.reload();
    await app.tap('saved-button');
    await expectRows(second, first);
  });
}

test('a highlight leaves Arabic letters joined', async ({ app }) => {
  await app.open({ language: 'ar' });
  await app.tap('search-bar');
  const name = app.el(`place-${app.place(SECOND_FLOOR_LAB).id}`).getByTestId('place-name');
  await app.type(SECOND_FLOOR_LAB);
  const plain = await name.boundingBox();
  await app.type('معمل الاتص');
  await expect(name.getByTestId('match').first()).toBeVisible();
  expect((await name.boundingBox()).width).toBeCloseTo(plain.width, 0);
});

test('choosing Arabic mirrors at once, and is remembered', async ({ app, page }) => {
  await app.open({ language: 'en' });
  await app.tap('menu-button');
  expect((await centreOf(app.el('back'))).x).toBeLessThan(60);
  await app.tap('language-ar');
  expect((await centreOf(app.el('back'))).x).toBeGreaterThan(330);
  await page.getByRole('switch').click();

  await page.reload();
  await app.tap('menu-button');
  await expect(app.el('language-ar')).toBeChecked();
  await expect(page.getByRole('switch')).toBeChecked();
});

for (const locale of ['ar-DZ', 'ar-EG']) {
  test.describe(() => {
    test.use({ locale });

    test(`a device in ${locale} starts in Arabic, with Western digits`, async ({ app, page }) => {
      await app.moveTo(COURTYARD);
      await page.goto(app.origin);
      await expect(app.el('onboarding-screen')).toHaveCSS('direction', 'rtl');
      for (const button of ['onboarding-next', 'onboarding-next', 'allow-location'])
        await app.tap(button);
      await app.previewRouteTo(SECOND_FLOOR_LAB);
      await expect(app.el('route-distance')).toHaveText(/^\d+ (متر|مترًا|أمتار)$/);
    });
  });
}
