import { SECOND_FLOOR_LAB } from '../__tests__/support/demoFacts.js';
import { expect, test } from './support/fixtures.js';

const LATER_PARTS = /\/laterParts-\w+\.js$/;
const CAMPUS = /\/campus-\w+\.js$/;

test('first results need no sheets and no graph, and each font is fetched once', async ({
  app,
  page,
}) => {
  const responses = [];
  page.on('response', (response) => responses.push(response));
  for (const bundle of [LATER_PARTS, CAMPUS]) await page.route(bundle, () => {});
  await app.open({ language: 'ar' });
  await app.tap('search-bar');
  await app.type(SECOND_FLOOR_LAB);
  await expect(app.el(`place-${app.place(SECOND_FLOOR_LAB).id}`)).toBeVisible();

  const ofType = (extension) => responses.filter((response) => response.url().endsWith(extension));
  const scripts = (await Promise.all(ofType('.js').map((response) => response.text()))).join();
  expect(scripts.match(/\[Reanimated\]|\[react-native-gesture-handler\]/)?.[0]).toBeUndefined();
  await page.evaluate(() => document.fonts.ready);
  const statuses = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(statuses).toEqual(['loaded', 'loaded', 'loaded']);
  expect(ofType('.ttf')).toHaveLength(3);
});

test('a sheet whose code could not be fetched leaves a way back, and is fetched again', async ({
  app,
  page,
}) => {
  await page.route(LATER_PARTS, (route) => route.abort());
  await app.open({ language: 'en' });
  await app.tap('search-bar');
  await app.pick(SECOND_FLOOR_LAB);
  await expect(app.el('crash')).toBeVisible();

  await page.unroute(LATER_PARTS);
  await app.tap('crash-back');
  await app.openPlace(SECOND_FLOOR_LAB);
  await expect(app.el('directions')).toBeVisible();
});

test('a list that draws only what is in sight can be scrolled to its end, and starts again at the top', async ({
  app,
  page,
}) => {
  await app.open({ language: 'en' });
  await app.tap('search-bar');
  await app.type('office');
  const rows = app.el('search-results').getByRole('button');
  const lastDrawn = await rows.last().boundingBox();
  expect(lastDrawn.y + lastDrawn.height).toBeGreaterThanOrEqual(page.viewportSize().height);
  await app.el('search-results').hover();
  await page.mouse.wheel(0, 10_000);
  await expect(rows).toHaveCount(50);
  await expect(app.el('cut-short')).toBeAttached();

  await app.type('lab');
  await expect(rows.first()).toBeInViewport();
});

for (const [language, side] of Object.entries({ ar: 'right', en: 'left' })) {
  test(`every line of a row starts at the ${side}, in ${language}`, async ({ app }) => {
    await app.open({ language });
    await app.tap('search-bar');
    await app.type(SECOND_FLOOR_LAB);
    const lines = app.el(`place-${app.place(SECOND_FLOOR_LAB).id}`).locator('[dir=rtl], [dir=ltr]');
    await expect(lines.nth(2)).toBeVisible();
    for (const line of await lines.all()) await expect(line).toHaveCSS('text-align', side);
  });
}
