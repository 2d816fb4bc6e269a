import { expect, test } from './support/fixtures.js';

test.use({ campusName: 'aachen' });
test.skip(!process.env.CAMPUS_SAMPLES, 'CAMPUS_SAMPLES is not set');

for (const language of ['ar', 'en']) {
  test(`a real map routes from outdoors to H09, floor by floor, in ${language}`, async ({
    app,
    page,
  }) => {
    const picture = async (name) => {
      await app.settle();
      await page.screenshot({ path: `build/screenshots/aachen-${language}-${name}.png` });
    };
    const hall = app.place('H09');
    await app.open({ language });
    await expect(app.el('map-credit')).toContainText('© OpenStreetMap contributors');
    await picture('home');

    await app.tap('search-bar');
    await app.type('H09');
    await expect.poll(async () => (await app.rowsOf('search-results'))[0]).toBe(`place-${hall.id}`);
    await picture('search');
    await app.tap(`place-${hall.id}`);
    await picture('place-detail');
    await app.tap('directions');
    await app.tap('pick-start');
    await app.tap(
      await app.el('suggestions').getByRole('button').first().getAttribute('data-testid'),
    );
    await expect(app.el('start-navigation')).toBeVisible();
    expect(await app.stepKinds()).toContain('enterBuilding');
    await expect.poll(() => app.drawn('route')).toBeGreaterThan(0);
    await expect
      .poll(() => app.shownPlan())
      .toEqual({ buildingId: hall.buildingId, level: hall.level });
    await picture('preview');

    await app.tap('floor-0');
    await expect.poll(() => app.shownPlan()).toEqual({ buildingId: hall.buildingId, level: 0 });
    await expect.poll(() => app.drawn('route-elsewhere')).toBeGreaterThan(0);
    await app.tap('toggle-steps');
    await picture('steps');
    const lastStep = (await app.stepKinds()).length - 1;
    await app.tap('start-navigation');
    await app.goToStep(lastStep - 1);
    await expect(app.el(`floor-${hall.level}`)).toBeChecked();
    await picture('navigation');
  });
}
