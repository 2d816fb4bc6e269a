import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { storedRecords } from '../../__tests__/support/storedRecords.js';
import { withoutIsolates } from '../../src/i18n/bidi.js';
import { signLink } from '../../src/services/guidance/signs.js';
import { device } from './device.js';
import { drawnMap } from './drawnMap.js';
import { qrImage } from './fakeCamera.js';
import { gestures } from './gestures.js';
import { campusFolder } from './webBuilds.js';

/** The exported app as a user meets it: every flow is written in these words and its parts'. */
export class App {
  constructor({ page, origin, campusName, cameraFile }) {
    Object.assign(this, { page, origin, cameraFile });
    this.campus = JSON.parse(readFileSync(`${campusFolder(campusName)}/campus.json`, 'utf8'));
    for (const part of [device, gestures, drawnMap]) Object.assign(this, part(this));
  }

  /** A visible element, by its test id. */
  el = (testID) => this.page.getByTestId(testID).filter({ visible: true });

  tap = (testID) => this.el(testID).click();

  place = (code) => this.campus.places.find((place) => place.code === code);

  /** Opens the app as someone who has been through onboarding, and has saved `stored`. */
  async open(stored = {}) {
    await this.page.addInitScript((records) => {
      if (sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      Object.assign(localStorage, records);
    }, storedRecords(stored));
    await this.page.goto(this.origin);
    await expect(this.el('home-screen')).toBeVisible();
  }

  /** Runs `action` and gives the text of the toast that follows, however briefly it was shown. */
  async toastAfter(action) {
    const seen = await this.page.evaluateHandle(() => {
      const textNow = () => document.querySelector('[data-testid=toast]')?.textContent;
      const toast = { before: textNow() };
      new MutationObserver(() => {
        if (textNow() !== toast.before) toast.text ??= textNow();
        toast.before = textNow();
      }).observe(document.body, { childList: true, characterData: true, subtree: true });
      return toast;
    });
    await action();
    const text = await this.page.waitForFunction((toast) => toast.text, seen);
    return withoutIsolates(await text.jsonValue());
  }

  /** Scans a sign, and gives the toast that names it. */
  async scanSign(code, button = 'qr-button') {
    await this.pointCameraAt(await qrImage(signLink(code)));
    const toast = await this.toastAfter(() => this.tap(button));
    const { labelAr, labelEn } = this.campus.qrAnchors.find((anchor) => anchor.code === code);
    expect(
      [labelAr, labelEn].filter((label) => toast.includes(label)),
      toast,
    ).not.toEqual([]);
    await expect(this.el('qr-screen')).toBeHidden();
    return toast;
  }

  type = (query) => this.el('search-input').fill(query);

  /** Types a place's code into the open search field and picks the place. */
  async pick(code) {
    await this.type(code);
    await this.tap(`place-${this.place(code).id}`);
  }

  async openPlace(code) {
    await this.tap('search-bar');
    await this.pick(code);
    await expect(this.el('place-detail')).toBeVisible();
  }

  async previewRouteTo(code) {
    await this.openPlace(code);
    await this.tap('directions');
    await expect(this.el('preview-screen')).toBeVisible();
  }

  /** The test ids of a list's rows, from the top. */
  rowsOf = (testID) =>
    this.el(testID)
      .locator('[role=button][data-testid^=place-]')
      .evaluateAll((rows) =>
        rows
          .filter((row) => row.checkVisibility({ opacityProperty: true }))
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((row) => row.dataset.testid),
      );

  stepKinds = () =>
    this.page
      .locator('[role=button][data-testid^=step-]')
      .evaluateAll((rows) => rows.map((row) => row.dataset.testid.split('-')[2]));

  /** The index of the step on the card. */
  shownStep = async () => (await this.el('progress').textContent()).match(/\d+/)[0] - 1;

  /** Presses Next until the card shows the step at `index`. */
  async goToStep(index) {
    while ((await this.shownStep()) < index) await this.tap('next-step');
  }
}
