import { readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { storedRecords } from '../../__tests__/support/storedRecords.js';
import { withoutIsolates } from '../../src/i18n/bidi.js';
import { signLink } from '../../src/services/guidance/signs.js';
import { qrImage, writeCameraVideo } from './fakeCamera.js';
import { campusFolder } from './webBuilds.js';

const DOUBLE_TAP_GAP_MS = 150;
const FIX_EVERY_MS = 10_000;

/** The exported app as a user meets it: every flow is written in these words. */
export class App {
  constructor({ page, origin, campusName, cameraFile }) {
    Object.assign(this, { page, origin, cameraFile });
    this.campus = JSON.parse(readFileSync(`${campusFolder(campusName)}/campus.json`, 'utf8'));
  }

  /** A visible element, by its test id. */
  el = (testID) => this.page.getByTestId(testID).filter({ visible: true });

  tap = (testID) => this.el(testID).click();

  async centreOf(testID) {
    const { x, y, width, height } = await this.el(testID).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Two taps on one spot. The second is sent without waiting for the app, as a finger's is. */
  async doubleTap(testID) {
    await this.el(testID).click({ trial: true });
    const point = await this.centreOf(testID);
    const input = await this.page.context().newCDPSession(this.page);
    const mouse = (type) => [
      'Input.dispatchMouseEvent',
      { type, ...point, button: 'left', clickCount: 1 },
    ];
    const touch = (type, touchPoints) => ['Input.dispatchTouchEvent', { type, touchPoints }];
    const events = (await this.page.evaluate(() => navigator.maxTouchPoints > 0))
      ? [touch('touchStart', [point]), touch('touchEnd', [])]
      : [mouse('mousePressed'), mouse('mouseReleased')];
    const firstAt = Date.now();
    // The times are the hand's, so that a busy machine cannot part the two.
    const tap = async (afterMs) => {
      await delay(afterMs);
      const timestamp = (firstAt + afterMs) / 1000;
      await Promise.all(events.map(([name, event]) => input.send(name, { ...event, timestamp })));
    };
    await Promise.all([tap(0), tap(DOUBLE_TAP_GAP_MS)]);
    await this.shieldLowered();
  }

  /** Drags between two points with the mouse, setting off once `whenHeld` has resolved. */
  async drag(from, to, whenHeld) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await whenHeld?.();
    await this.page.mouse.move(to.x, to.y, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Holds a favourite's handle until its row lifts, and drops it at the height `y`. */
  async dragFavourite(placeId, y) {
    const from = await this.centreOf(`drag-${placeId}`);
    const cell = this.page.locator('[data-index]', { has: this.el(`drag-${placeId}`) });
    await this.drag(from, { ...from, y }, () => expect(cell).toHaveCSS('z-index', '1'));
  }

  /** Waits until the spot of the last tap takes taps again. A `tap` waits by itself. */
  shieldLowered = () => expect(this.page.getByTestId('tap-shield')).toHaveCount(0);

  doubleTextSize = () =>
    this.page.addInitScript(() => {
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = '200%'),
      );
    });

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

  /** Stands at a point. The fix is renewed as a receiver's is, or a slow run would find it stale. */
  async moveTo({ lng, lat, accuracyM = 5 }) {
    const context = this.page.context();
    const sendFix = () =>
      context.setGeolocation({ longitude: lng, latitude: lat, accuracy: accuracyM });
    clearInterval(this.receiver);
    await context.grantPermissions(['geolocation']);
    await sendFix();
    const receiver = setInterval(
      () => sendFix().catch(() => clearInterval(receiver)),
      FIX_EVERY_MS,
    );
    this.receiver = receiver.unref();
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

  async pointCameraAt(image) {
    await this.page.context().grantPermissions(['camera']);
    await writeCameraVideo(this.cameraFile, image);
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

  /** Runs `read` on the real map, once it has stopped moving and has drawn everything. */
  async onMap(read, argument) {
    const map = await this.page.waitForFunction(() => {
      const view = document.querySelector('[data-testid=campus-map]')?.map;
      return view?.loaded() && !view.isMoving() && view;
    });
    return map.evaluate(read, argument);
  }

  /** Waits for sheets to stop sliding, and for the map if there is one. */
  async settle() {
    await this.page.waitForTimeout(500);
    if ((await this.page.getByTestId('map-frame').count()) > 0) await this.onMap(() => {});
  }

  /** How many features of a layer are on screen. */
  drawn = (layer) =>
    this.onMap((map, id) => map.queryRenderedFeatures({ layers: [id] }).length, layer);

  /** The building and level of the plan image on the map. */
  async shownPlan() {
    const url = await this.onMap((map) => map.getSource('plan')?.url ?? '');
    const floor = this.campus.floors.find(({ planImage }) =>
      url.includes(`${planImage.replace('.png', '')}.`),
    );
    return floor && { buildingId: floor.buildingId, level: floor.level };
  }

  /** The points of the route line, from its start. */
  routeLine = () =>
    this.onMap(async (map) => {
      const { features } = await map.getSource('route').getData();
      return features.flatMap(({ geometry }) => geometry.coordinates);
    });

  async tapMap(lngLat) {
    const { x, y } = await this.onMap((map, point) => ({ ...map.project(point) }), lngLat);
    await this.shieldLowered();
    await this.page.mouse.click(x, y);
  }
}
