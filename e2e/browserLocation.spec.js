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
