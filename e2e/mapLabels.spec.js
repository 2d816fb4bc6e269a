import { COURTYARD } from '../__tests__/support/demoFacts.js';
import { expect, test } from './support/fixtures.js';

const SMALL_PHONE = { width: 320, height: 568 };
const CONTROLS = [
  'search-bar',
  'open-floor',
  'saved-button',
  'qr-button',
  'find-me',
  'map-credit',
  'compass',
  'floor-0',
  'floor-1',
  'place-detail',
  'route-sheet',
  'instruction-card',
];

test.use({ viewport: SMALL_PHONE });

/** The labels drawn within a box of the screen, or anywhere. */
const labelsIn = (app, box) =>
  app.onMap(
    (map, corners) =>
      map
        .queryRenderedFeatures(corners)
        .filter(({ layer }) => layer.layout?.['text-field'])
        .map(({ layer, properties }) => ({ layer: layer.id, ...properties })),
    box && [
      [box.x, box.y],
      [box.x + box.width, box.y + box.height],
    ],
  );

async function expectEveryLabelWhole(app) {
  await app.settle();
  const { width, height } = SMALL_PHONE;
  const boxes = [-10, width + 1].map((x) => ({ x, y: 0, width: 9, height }));
  for (const testID of CONTROLS) {
    for (const control of await app.el(testID).all()) boxes.push(await control.boundingBox());
  }
  for (const box of boxes) await expect.poll(() => labelsIn(app, box)).toEqual([]);
  expect((await labelsIn(app)).length).toBeGreaterThan(0);
}

const pinOnScreen = (app) =>
  app.onMap((map) => {
    const [pin] = map.queryRenderedFeatures({ layers: ['pin'] });
    return { ...map.project(pin.geometry.coordinates) };
  });

for (const language of ['ar', 'en']) {
  test(`every building is named, and no label is cut or covered, in ${language}`, async ({
    app,
  }) => {
    await app.moveTo(COURTYARD);
    await app.open({ language });
    await expectEveryLabelWhole(app);
    const layers = (await labelsIn(app)).map(({ layer }) => layer);
    expect(layers).not.toContain('building-codes');
    expect(layers.filter((id) => id === 'building-names')).toHaveLength(
      app.campus.buildings.length,
    );

    await app.tapMap(app.place('H').centroid);
    await expectEveryLabelWhole(app);
    await app.page.mouse.move(160, 300);
    await app.page.mouse.down();
    await app.page.mouse.move(230, 420, { steps: 4 });
    await app.page.waitForTimeout(300);
    await app.page.mouse.up();
    await expectEveryLabelWhole(app);

    await app.openPlace('B-204');
    await expectEveryLabelWhole(app);
    await app.tap('directions');
    await expectEveryLabelWhole(app);
    await app.tap('start-navigation');
    await expectEveryLabelWhole(app);
  });

  test(`the longest name leaves the pin, the floors and Directions in sight, in ${language}`, async ({
    app,
  }) => {
    const lengthOf = ({ nameAr, nameEn = '' }) => nameAr.length + nameEn.length;
    const [place] = app.campus.places
      .filter(({ code }) => code)
      .sort((a, b) => lengthOf(b) - lengthOf(a));
    await app.open({ language });
    await app.openPlace(place.code);
    await app.settle();
    const bar = await app.el('search-bar').boundingBox();
    const sheet = await app.el('place-detail').boundingBox();
    const { y } = await pinOnScreen(app);
    expect(y - 40).toBeGreaterThan(bar.y + bar.height);
    expect(y).toBeLessThan(sheet.y);
    for (const testID of ['directions', `floor-${place.level}`]) {
      await expect(app.el(testID)).toBeInViewport({ ratio: 1 });
    }
  });
}

test('the rooms of the longest building are labelled and can be tapped once it is open', async ({
  app,
}) => {
  const hall = app.place('H-003');
  await app.open({ language: 'en' });
  await app.settle();
  await app.tapMap(hall.centroid);
  await expect.poll(async () => (await labelsIn(app)).map(({ id }) => id)).toContain(hall.id);
  await app.settle();
  await app.tapMap(hall.centroid);
  await expect(app.el('place-detail')).toContainText(hall.code);
});

test("a chosen room's name stays on its floor, and a tap on its pin returns there", async ({
  app,
  page,
}) => {
  await app.open({ language: 'en' });
  await app.openPlace('B-204');
  await expect.poll(() => app.drawn('chosenName')).toBe(1);
  await app.tap('floor-1');
  await expect.poll(() => app.drawn('chosenName')).toBe(0);

  await app.settle();
  const { x, y } = await pinOnScreen(app);
  await page.mouse.click(x, y - 25);
  await expect(app.el('floor-2')).toBeChecked();
  await expect(app.el('place-detail')).toContainText('B-204');
});

test('the map does not start under Search, and draws once that is closed', async ({
  app,
  page,
}) => {
  let releaseCampus;
  const isReleased = new Promise((resolve) => (releaseCampus = resolve));
  await page.route(/\/campus-[^/]*\.js$/, (route) => isReleased.then(() => route.continue()));
  await app.open({ language: 'en' });
  await app.tap('search-bar');
  await app.type('B-204');
  releaseCampus();
  const result = `place-${app.place('B-204').id}`;
  await expect(app.el(result)).toBeVisible();
  await expect(page.getByTestId('campus-map')).toHaveCount(0);
  await app.tap(result);
  await expect.poll(() => app.drawn('pin')).toBe(1);
});
