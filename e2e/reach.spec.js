import { COURTYARD, SECOND_FLOOR_LAB } from '../__tests__/support/demoFacts.js';
import { expect, test } from './support/fixtures.js';

const WHOLLY = { ratio: 0.99 };

test.use({ viewport: { width: 320, height: 568 } });

for (const language of ['ar', 'en']) {
  test(`the steps open at the current one, and shut to End, in ${language}`, async ({
    app,
    page,
  }) => {
    await app.open({ language });
    await app.openPlace('E-201');
    await app.tap('set-as-start');
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await app.tap('start-navigation');
    await app.goToStep(6);
    await app.tap('toggle-steps');
    await expect(page.locator('[aria-current=step]')).toBeInViewport(WHOLLY);
    await app.tap('next-step');
    await app.settle();
    await expect(page.locator('[aria-current=step]')).toBeInViewport(WHOLLY);
    await expect(app.el('toggle-steps')).toBeInViewport(WHOLLY);
    await page.screenshot({ path: `build/screenshots/small-${language}-navigation-steps.png` });

    const { y } = await app.el('route-sheet').boundingBox();
    await app.drag({ x: 160, y: y - 10 }, { x: 160, y: 480 });
    await expect(app.el('toggle-steps')).toHaveAttribute('aria-expanded', 'false');
    await expect(app.el('end')).toBeInViewport(WHOLLY);

    await app.el('progress').hover();
    await page.mouse.wheel(0, 400);
    await app.settle();
    await expect(app.el('end')).toBeInViewport(WHOLLY);
  });

  test(`long names leave a preview its map and both codes, in ${language}`, async ({ app }) => {
    await app.open({ language });
    await app.openPlace('C-120');
    await app.tap('set-as-start');
    await app.previewRouteTo('A-104');
    await app.settle();
    expect((await app.el('map-controls').boundingBox()).height).toBeGreaterThan(150);
    await expect(app.el('start-field').getByText('C-120').last()).toBeInViewport(WHOLLY);
    await expect(app.el('destination-field').getByText('A-104').last()).toBeInViewport(WHOLLY);
  });

  test(`a cut-off control moves no sheet, and Tab opens it, in ${language}`, async ({
    app,
    page,
  }) => {
    await app.doubleTextSize();
    await app.open({ language });
    await app.scanSign('GATE1');
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await app.settle();
    const stepFree = app.el('preview-screen').getByRole('switch');
    const shut = await app.el('route-sheet').boundingBox();
    await stepFree.evaluate((control) => control.scrollIntoView());
    expect(await app.el('route-sheet').boundingBox()).toEqual(shut);

    await app.el('toggle-steps').focus();
    await page.keyboard.press('Tab');
    await expect(app.el('toggle-steps')).toHaveAttribute('aria-expanded', 'true');
    await app.settle();
    await expect(stepFree).toBeInViewport(WHOLLY);
  });

  test(`a gate's sign shows the buildings around it, in ${language}`, async ({ app }) => {
    await app.open({ language });
    await app.scanSign('GATE1');
    await app.settle();
    const { coordinates } = app.campus.buildings.find(({ id }) => id === 'a').outline;
    const isInView = (map, corners) => corners.every((corner) => map.getBounds().contains(corner));
    expect(await app.onMap(isInView, coordinates[0])).toBe(true);
  });

  test(`a long instruction leaves its distance in sight, in ${language}`, async ({ app }) => {
    await app.moveTo(COURTYARD);
    await app.open({ language });
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await app.tap('start-navigation');
    await expect(app.el('instruction')).toHaveText(/.{70}/);
    await expect(app.el('instruction-card').locator('[aria-live]')).toBeInViewport(WHOLLY);
  });

  test(`a toast leaves the map's controls clear, in ${language}`, async ({ app, page }) => {
    const expectClear = async (...controls) => {
      await expect(app.el('toast')).toBeVisible();
      const toast = await app.el('toast').boundingBox();
      for (const control of controls) {
        const { x, y, width, height } = await app.el(control).boundingBox();
        const across = Math.min(toast.x + toast.width, x + width) - Math.max(toast.x, x);
        const down = Math.min(toast.y + toast.height, y + height) - Math.max(toast.y, y);
        expect(Math.min(across, down), control).toBeLessThanOrEqual(0);
      }
    };
    await app.open({ language });
    await app.scanSign('B2L');
    await expectClear('floor-switcher', 'saved-button', 'qr-button', 'find-me');
    await app.previewRouteTo('B-001');
    await app.tap('start-navigation');
    await app.scanSign('B2L', 'rescan');
    await expectClear('floor-switcher', 'compass');
    await page.screenshot({ path: `build/screenshots/small-${language}-toast.png` });
  });

  test(`200% text hides no choice and no destination's code, in ${language}`, async ({
    app,
    page,
  }) => {
    await app.doubleTextSize();
    await page.goto(app.origin);
    await expect(app.el(`language-${language}`)).toBeInViewport(WHOLLY);
    await app.tap(`language-${language}`);
    await page.screenshot({ path: `build/screenshots/small-large-${language}-onboarding-1.png` });
    await app.tap('onboarding-next');
    await app.tap('onboarding-next');
    await expect(app.el('step-free-default')).toBeInViewport(WHOLLY);
    await expect(app.el('onboarding-screen').getByRole('heading')).toBeInViewport(WHOLLY);
    await page.screenshot({ path: `build/screenshots/small-large-${language}-onboarding-3.png` });
    await app.tap('skip-location');

    await app.scanSign('BGIN');
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await app.settle();
    await page.screenshot({ path: `build/screenshots/small-large-${language}-preview.png` });
    await expect(
      app.el('destination-field').getByText(SECOND_FLOOR_LAB, { exact: true }),
    ).toBeInViewport({ ratio: 0.9 });
    await expect(app.el('back')).toBeInViewport(WHOLLY);
  });
}
