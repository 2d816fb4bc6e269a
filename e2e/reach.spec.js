import { SECOND_FLOOR_LAB } from '../__tests__/support/demoFacts.js';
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
    // A plain click: to reach a sheet that slides, Playwright would scroll the frame round it.
    await app.settle();
    const toggle = await app.centreOf('toggle-steps');
    await page.mouse.click(toggle.x, toggle.y);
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

  test(`a toast leaves the floor switcher clear, in ${language}`, async ({ app, page }) => {
    await app.open({ language });
    await app.scanSign('B2L');
    const [toast, floors] = await Promise.all([
      app.el('toast').boundingBox(),
      app.el('floor-switcher').boundingBox(),
    ]);
    await page.screenshot({ path: `build/screenshots/small-${language}-toast.png` });
    const shared =
      Math.min(toast.x + toast.width, floors.x + floors.width) - Math.max(toast.x, floors.x);
    expect(shared).toBeLessThanOrEqual(0);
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
