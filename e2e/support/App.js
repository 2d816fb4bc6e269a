import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { storedRecords } from '../../__tests__/support/storedRecords.js';
import { signLink } from '../../src/services/guidance/signs.js';
import { qrImage, writeCameraVideo } from './fakeCamera.js';
import { campusFolder } from './webBuilds.js';

/** The exported app as a user meets it: every flow is written in these words. */
export class App {
  constructor({ page, origin, campusName, cameraFile }) {
    Object.assign(this, { page, origin, cameraFile });
    this.campus = JSON.parse(readFileSync(`${campusFolder(campusName)}/campus.json`, 'utf8'));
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

  async moveTo({ lng, lat }) {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation({ longitude: lng, latitude: lat, accuracy: 5 });
  }

  async pointCameraAt(image) {
    await this.page.context().grantPermissions(['camera']);
    await writeCameraVideo(this.cameraFile, image);
  }

  async scanSign(code, button = 'qr-button') {
    await this.pointCameraAt(await qrImage(signLink(code)));
    await this.tap(button);
    const { labelAr, labelEn } = this.campus.qrAnchors.find((anchor) => anchor.code === code);
    const toast = this.el('toast');
    await expect(toast.getByText(labelAr).or(toast.getByText(labelEn))).toBeVisible();
    await expect(this.el('qr-screen')).toBeHidden();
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

  /** Presses Next until the card shows the step at `index`. */
  async goToStep(index) {
    const shown = async () => (await this.el('progress').textContent()).match(/\d+/)[0] - 1;
    while ((await shown()) < index) await this.tap('next-step');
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
    await this.page.mouse.click(x, y);
  }
}
