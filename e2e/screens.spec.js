import axe from 'axe-core';
import { expect, test } from './support/fixtures.js';
import { tour } from './support/tour.js';

test.describe.configure({ timeout: 400_000 });

async function seriousAxeFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ preload: false }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** Runs in the page: controls that are too small to tap, or are not named in the language. */
function poorControls(language) {
  const controls = document.querySelectorAll(
    'button, input, [role=radio], [role=tab], [role=checkbox]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => {
      const name = control.getAttribute('aria-label') ?? control.textContent;
      const isNamed = (language === 'ar' ? /[\u0600-\u06FF]|^English$/ : /[a-z]|^العربية$/i).test(
        name,
      );
      const { width, height } = control.getBoundingClientRect();
      return !isNamed || (control.role !== 'switch' && Math.min(width, height) < 43.5);
    })
    .map((control) => control.outerHTML.slice(0, 200));
}

/** Runs in the page: text that sticks out of the screen or its control, or is cut off for good. */
function clippedText() {
  const sticksOut = (inner, outer, sides) =>
    sides.some(
      (side) =>
        (side === 'left' || side === 'top'
          ? outer[side] - inner[side]
          : inner[side] - outer[side]) > 2,
    );
  const isClipped = (text) => {
    const range = document.createRange();
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    let sides = ['left', 'right', 'top', 'bottom'];
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowY } = getComputedStyle(box);
      if (overflowY === 'auto' || overflowY === 'scroll') sides = ['left', 'right'];
      const bounds = overflowY !== 'visible' || box.tagName === 'BUTTON';
      if (bounds && sticksOut(ink, box.getBoundingClientRect(), sides)) return true;
    }
    return false;
  };
  return [...document.querySelectorAll('[dir]')]
    .filter((text) =>
      [...text.childNodes].some((child) => child.nodeType === Node.TEXT_NODE && child.data),
    )
    .filter((text) => text.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
    .filter((text) => !getComputedStyle(text).fontFamily.includes('icons') && isClipped(text))
    .map((text) => text.textContent);
}

for (const language of ['ar', 'en']) {
  test(`every screen is accessible in ${language}`, async ({ app, page }) => {
    await tour(app, language, async (screen) => {
      await page.screenshot({ path: `build/screenshots/${language}-${screen}.png` });
      expect.soft(await seriousAxeFaults(page), screen).toEqual([]);
      expect.soft(await page.evaluate(poorControls, language), screen).toEqual([]);
      expect.soft(await page.evaluate(clippedText), screen).toEqual([]);
    });
  });

  test(`no text is clipped at 320 pt and 200% in ${language}`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.doubleTextSize();
    await tour(app, language, async (screen) => {
      await page.screenshot({ path: `build/screenshots/large-${language}-${screen}.png` });
      expect.soft(await page.evaluate(clippedText), screen).toEqual([]);
    });
  });
}
