import { COURTYARD, SECOND_FLOOR_LAB } from '../__tests__/support/demoFacts.js';
import { expect, test } from './support/fixtures.js';

/** Where the map has the walker's dot. */
const dot = (app) =>
  app.onMap(async (map) => {
    const { features } = await map.getSource('position').getData();
    return features.find(({ geometry }) => geometry.type === 'Point')?.geometry.coordinates;
  });

async function expectDotToFollow(app, { lng, lat }) {
  await app.moveTo({ lng, lat });
  await expect.poll(() => dot(app)).toEqual([expect.closeTo(lng, 5), expect.closeTo(lat, 5)]);
}

test('GPS goes on guiding after each scan', async ({ app, page }) => {
  await app.moveTo(COURTYARD);
  await app.open();
  await expectDotToFollow(app, COURTYARD);
  // Any one-off request uses up an id, as the one that asks for the permission does.
  await page.evaluate(() => navigator.geolocation.getCurrentPosition(() => {}));
  await app.scanSign('GATE1');

  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.tap('start-navigation');
  await app.scanSign('GATE1', 'rescan');
  const line = await app.routeLine();
  for (const [lng, lat] of line.slice(1, 4)) await expectDotToFollow(app, { lng, lat });
  await expect(app.el('live-distance')).toBeVisible();
});

test('GPS starts in a browser that never admits to the permission, as Safari', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (navigator.permissions.query = async () => ({ state: 'prompt' })));
  await app.moveTo(COURTYARD);
  await app.open();
  await app.tap('find-me');
  await expectDotToFollow(app, COURTYARD);
});

for (const language of ['ar', 'en']) {
  test(`a refusal is explained, with another way to start, in ${language}`, async ({
    app,
    page,
  }) => {
    const picture = (name) =>
      page.screenshot({ path: `build/screenshots/${language}-${name}.png` });
    await app.open({ language });
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await app.settle();
    await picture('location-unasked');
    // Headless Chromium refuses whatever it has not been granted.
    await app.tap('use-location');
    await expect(app.el('location-denied')).toBeVisible();
    await expect(app.el('open-settings')).toBeHidden();

    await page.reload();
    await app.tap('find-me');
    await expect(app.el('dialog')).toBeVisible();
    await picture('location-refused');
    await app.tap('dialog-confirm');
    await expect(app.el('start-scan')).toBeVisible();
  });
}
