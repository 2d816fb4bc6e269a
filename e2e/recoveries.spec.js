import { COURTYARD, SECOND_FLOOR_LAB } from '../__tests__/support/demoFacts.js';
import { withoutIsolates } from '../src/i18n/bidi.js';
import { locales } from '../src/i18n/locales.js';
import { createRouter } from '../src/services/index.js';
import { wordStep } from '../src/services/directions/wording.js';
import { expect, test } from './support/fixtures.js';

const shot = async (app, name) => {
  await app.settle();
  await app.page.screenshot({ path: `build/screenshots/${name}.png` });
};

async function goToLift(app) {
  const lift = (await app.stepKinds()).indexOf('takeElevator');
  await app.tap('start-navigation');
  await app.goToStep(lift);
}

for (const language of ['ar', 'en']) {
  const { t } = locales[language];

  test(`a blocked lift stays closed until it is opened again, in ${language}`, async ({ app }) => {
    await app.open({ language, stepFreeDefault: true });
    await app.scanSign('BGIN');
    await app.previewRouteTo('B-204');
    await goToLift(app);
    await app.tap('blocked');
    await app.scanSign('BGE', 'rescan');
    await expect(app.el('instruction')).toHaveText(t('setback.noOtherStepFreeWay.title'));
    await shot(app, `${language}-navigation-no-way`);
    await app.tap('toggle-steps');
    await app.el('closed-ways').scrollIntoViewIfNeeded();
    await shot(app, `${language}-navigation-closed-ways`);

    await app.tap('reopen');
    await expect(app.el('closed-ways')).toBeHidden();
    expect(await app.stepKinds()).toContain('takeElevator');
  });

  test(`a rescan on the way gives a fresh route's words, in ${language}`, async ({ app }) => {
    const sign = app.campus.qrAnchors.find(({ code }) => code === 'A1L');
    const { steps } = createRouter(app.campus).route(
      sign.nodeId,
      app.place('A-105').id,
      true,
      sign,
    );
    await app.open({ language, stepFreeDefault: true });
    await app.openPlace('E-201');
    await app.tap('set-as-start');
    await app.previewRouteTo('A-105');
    await goToLift(app);
    await app.scanSign(sign.code, 'rescan');
    for (const step of steps) {
      await app.goToStep(step.index);
      const shown = await app.el('instruction').textContent();
      expect(withoutIsolates(shown)).toBe(withoutIsolates(wordStep(step, language).title));
    }
  });

  test(`a fix from before going indoors starts no route, in ${language}`, async ({ app, page }) => {
    await app.moveTo(COURTYARD);
    await app.open({ language });
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await expect(app.el('start-navigation')).toBeVisible();
    await app.moveTo({ ...COURTYARD, accuracyM: 500 });
    await page.clock.setSystemTime(Date.now() + 130_000);
    await app.tap('destination-field');
    await app.pick('A-105');
    await expect(app.el('route-headline')).toHaveText(t('preview.needStart.title'));
  });

  test(`GPS takes over from "leave the building" unasked, in ${language}`, async ({ app }) => {
    await app.open({ language });
    await app.scanSign('BGIN');
    await app.previewRouteTo('H-003');
    await app.tap('start-navigation');
    const sign = app.campus.qrAnchors.find(({ code }) => code === 'BGIN');
    const { steps } = createRouter(app.campus).route(
      sign.nodeId,
      app.place('H-003').id,
      false,
      sign,
    );
    const { index } = steps.find(({ exit }) => exit);
    await app.goToStep(index);
    await expect(async () => {
      await app.moveTo(COURTYARD);
      expect(await app.shownStep()).not.toBe(index);
    }).toPass({ intervals: [1000] });
  });

  test(`a scanned start is kept until GPS has a better one, in ${language}`, async ({ app }) => {
    await app.page.context().grantPermissions([]);
    await app.open({ language });
    await app.scanSign('BGIN');
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await app.tap('start-field');
    expect(await app.toastAfter(() => app.tap('start-my-location'))).toContain(
      t('location.denied'),
    );
    await expect(app.el('start-field')).toContainText(t('preview.sources.qr'));
    await shot(app, `${language}-preview-start-kept`);

    await app.tap('back');
    await app.tap('place-close');
    await app.moveTo(COURTYARD);
    await app.tap('find-me');
    await expect(app.el('floor-switcher')).toBeHidden();
    await app.previewRouteTo(SECOND_FLOOR_LAB);
    await expect(app.el('start-field')).toContainText(t('preview.myLocation'));
  });
}

test('Back from a changed preview brings back neither its old place nor its swap', async ({
  app,
}) => {
  await app.open();
  await app.openPlace('H-003');
  await app.tap('set-as-start');
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.tap('destination-field');
  await app.pick('A-105');
  await app.tap('swap');
  await app.tap('back');
  await expect(app.el('saved-button')).toBeVisible();
  await expect(app.el('place-detail')).toBeHidden();
  await app.previewRouteTo('B-204');
  await expect(app.el('start-field')).toContainText('H-003');
});
