import { execFileSync } from 'node:child_process';
import { COURTYARD, SECOND_FLOOR_LAB } from '../__tests__/support/demoFacts.js';
import { expect, test } from './support/fixtures.js';
import { campusFolder, runCommand } from './support/webBuilds.js';

test('a tap opens a building, a floor and then a room', async ({ app }) => {
  const lab = app.place(SECOND_FLOOR_LAB);
  await app.open();
  await app.tapMap(lab.centroid);
  await expect.poll(() => app.shownPlan()).toEqual({ buildingId: lab.buildingId, level: 0 });
  await app.tap('floor-2');
  await expect.poll(() => app.shownPlan()).toEqual({ buildingId: lab.buildingId, level: 2 });
  await app.tapMap(lab.centroid);
  await expect(app.el('place-detail')).toContainText(lab.nameAr);
});

test('a blocked way gives a new route from the foot of it', async ({ app }) => {
  await app.open();
  await app.scanSign('BGIN');
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  const climb = (await app.stepKinds()).findIndex((kind) => kind.startsWith('take'));
  await app.tap('start-navigation');
  await app.goToStep(climb);
  const before = await app.stepKinds();
  expect(await app.toastAfter(() => app.tap('blocked'))).toBe('The route was updated.');
  await expect(app.el('floor-0')).toBeChecked();
  await expect.poll(app.stepKinds).not.toEqual(before);
});

test('a swap keeps the route step-free', async ({ app }) => {
  await app.open({ stepFreeDefault: true });
  await app.openPlace('H-003');
  await app.tap('set-as-start');
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.tap('swap');
  await expect(app.el('start-field')).toContainText(SECOND_FLOOR_LAB);
  await expect(app.el('destination-field')).toContainText('H-003');
  expect(await app.stepKinds()).toContain('takeElevator');
  expect(await app.stepKinds()).not.toContain('takeStairs');
});

test('far from the campus, the gates are offered as starts', async ({ app }) => {
  const gate = app.campus.places.find(({ type }) => type === 'gate');
  await app.moveTo({ lng: COURTYARD.lng + 0.1, lat: COURTYARD.lat });
  await app.open();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.el('problem-farFromCampus').getByRole('button', { name: gate.nameEn }).click();
  await expect(app.el('start-field')).toContainText(gate.nameEn);
});

test('a printed sign, held up to the camera, sets its position', async ({ app }, testInfo) => {
  const pdf = testInfo.outputPath('signs.pdf');
  const listing = runCommand('signs', '--campus', campusFolder('demo'), '--out', pdf);
  const [, page] = /Page (\d+): B2L /.exec(listing);
  await app.pointCameraAt(
    execFileSync('pdftoppm', ['-r', '80', '-png', '-f', page, '-l', page, pdf]),
  );

  await app.open();
  const toast = await app.toastAfter(() => app.tap('qr-button'));
  const { labelEn } = app.campus.qrAnchors.find(({ code }) => code === 'B2L');
  expect(toast).toBe(`You are at: ${labelEn}`);
  await expect(app.el('floor-2')).toBeChecked();
});

test('with no WebGL, search and written directions still work', async ({ app, page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await app.moveTo(COURTYARD);
  await app.open();
  await expect(app.el('map-failed')).toBeVisible();
  await app.previewRouteTo(SECOND_FLOOR_LAB);
  await app.tap('start-navigation');
  await app.tap('next-step');
  await expect(app.el('progress')).not.toContainText('Step 1 ');
});
