import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { SECOND_FLOOR_LAB } from '../__tests__/support/demoFacts.js';
import { writeServiceWorker } from '../scripts/site/serviceWorker.js';
import { signLink } from '../src/services/guidance/signs.js';
import { FACULTY, ICON_COLOR, middleColorOf } from './support/faculty.js';
import { qrImage } from './support/fakeCamera.js';
import { SITE_FOLDER, test } from './support/siteVisit.js';

// Each flow starts a browser of its own, and some start it twice.
test.describe.configure({ timeout: 300_000 });

const FAR_ROOM = 'C-214';
const A_YEAR_S = 31_536_000;

const readJson = (file) => JSON.parse(readFileSync(path.join(SITE_FOLDER, file), 'utf8'));
const isKept = (app) => app.page.waitForFunction(() => navigator.serviceWorker.controller);

async function expectToBeAt(app, code) {
  const { labelEn } = app.campus.qrAnchors.find((anchor) => anchor.code === code);
  await expect(app.el('toast')).toContainText(labelEn);
  await expect(app.el('home-screen')).toBeVisible();
}

async function expectRouteTo(app, code) {
  const { buildingId, level } = app.place(code);
  await app.previewRouteTo(code);
  await expect(app.el('start-navigation')).toBeVisible();
  await expect.poll(() => app.drawn('route')).toBeGreaterThan(0);
  await expect.poll(() => app.shownPlan()).toEqual({ buildingId, level });
  expect(await app.onMap((map) => map.getSource('plan').image?.width)).toBeGreaterThan(100);
}

test("a sign's link routes to a room, and after a restart does so with no server", async ({
  visitor,
  server,
}) => {
  const first = await visitor.open('#qr/GATE1');
  await expectToBeAt(first, 'GATE1');
  await expectRouteTo(first, SECOND_FLOOR_LAB);
  await first.page.screenshot({ path: 'build/screenshots/site-first-visit.png' });
  await isKept(first);

  server.stop();
  await visitor.restart();
  const app = await visitor.open('?from=mail#qr/COURT');
  await expectToBeAt(app, 'COURT');
  await expectRouteTo(app, FAR_ROOM);
  const fonts = () => [...document.fonts].map(({ status }) => status);
  expect([...new Set(await app.page.evaluate(fonts))]).toEqual(['loaded']);

  await app.tap('start-navigation');
  await app.pointCameraAt(await qrImage(signLink('B2L', FACULTY.siteUrl)));
  await app.tap('rescan');
  await expect.poll(() => app.shownPlan()).toEqual({ buildingId: 'b', level: 2 });

  // The sign is not in the address any more, so a reload does not put the visitor back at it.
  expect(app.page.url()).toBe(`${server.url}?from=mail`);
  await app.page.reload();
  await app.previewRouteTo(FAR_ROOM);
  await expect(app.el('problem-needStart')).toBeVisible();
  await app.page.evaluate(() => (window.location.hash = 'qr/GATE1'));
  await expect(app.el('start-navigation')).toBeVisible();
});

test('the server is asked the same for any sign and room, even with no worker', async ({
  visitor,
  server,
}) => {
  const files = readdirSync(SITE_FOLDER, { recursive: true }).map((file) => `/map/${file}`);
  const mapImagesIn = (urls) =>
    urls.filter((url) => /\/(plans|map)\/[^/]+\.\w{32}\.png$/.test(url)).sort();
  expect(mapImagesIn(files).length).toBeGreaterThan(30);

  async function requestsOf(sign, room) {
    await visitor.restart({ serviceWorkers: 'block' });
    server.log.length = 0;
    await expectRouteTo(await visitor.open(`#qr/${sign}`), room);
    await expect.poll(() => mapImagesIn(server.log)).toEqual(mapImagesIn(files));
    expect(['/map/', ...files]).toEqual(expect.arrayContaining(server.log));
    // Whether the browser asks for the tab's icon is its own affair.
    return new Set(server.log.filter((url) => !/favicon|icon-\d+|manifest/.test(url)));
  }
  expect(await requestsOf('B2L', SECOND_FLOOR_LAB)).toEqual(await requestsOf('GATE1', FAR_ROOM));
});

/** A copy of the site that is told apart by a mark in its page, and lacks one of the old files. */
async function nextRelease() {
  const folder = test.info().outputPath('site');
  cpSync(SITE_FOLDER, folder, { recursive: true });
  const page = path.join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<body', '<body data-release="next"'));
  for (const file of ['sw.js', 'icon-512.png']) rmSync(path.join(folder, file));
  await writeServiceWorker(folder);
  return folder;
}

test('a new release waits for a route to end, replaces the old whole and keeps favourites', async ({
  visitor,
  server,
}) => {
  const releaseOf = (app) => app.page.locator('body').getAttribute('data-release');
  server.publish(SITE_FOLDER, A_YEAR_S);
  const walking = await visitor.open('#qr/GATE1');
  await walking.openPlace(SECOND_FLOOR_LAB);
  await walking.tap('favourite-toggle');
  await walking.tap('directions');
  await walking.tap('start-navigation');
  await isKept(walking);

  server.publish(await nextRelease(), A_YEAR_S);
  await walking.page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
  await expect.poll(() => walking.page.evaluate(isWaiting)).toBe(true);
  const during = await visitor.open('#qr/COURT');
  await expectToBeAt(during, 'COURT');
  expect([await releaseOf(during), await releaseOf(walking)]).toEqual([null, null]);
  await during.page.close();
  await walking.tap('end');

  const after = await visitor.open('#qr/COURT');
  await expectToBeAt(after, 'COURT');
  expect(await releaseOf(after)).toBe('next');
  await expect(walking.page.locator('body')).toHaveAttribute('data-release', 'next');
  const oldFile = () => caches.match('icon-512.png', { ignoreSearch: true }).then(Boolean);
  await expect.poll(() => after.page.evaluate(oldFile)).toBe(false);
  await after.tap('saved-button');
  await expect(after.el(`place-${after.place(SECOND_FLOOR_LAB).id}`)).toBeVisible();
});

test("a shared link holds the place alone, and opens it in the faculty's name and colour", async ({
  visitor,
}) => {
  const sender = await visitor.open('#qr/GATE1');
  const place = sender.place(SECOND_FLOOR_LAB);
  await sender.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await sender.openPlace(place.code);
  await sender.tap('share');
  await expect(sender.el('toast')).toContainText('copied');
  const text = await sender.page.evaluate(() => navigator.clipboard.readText());
  const ending = `#place/${encodeURIComponent(place.id)}`;
  expect(text.split('\n')).toEqual([place.nameEn, place.code, FACULTY.siteUrl + ending]);

  const reader = await visitor.open(ending);
  await expect(reader.el('place-detail')).toContainText(place.nameAr);
  await expect(reader.page).toHaveTitle(FACULTY.app.nameEn);
  await expect(reader.el('directions')).toHaveCSS('background-color', 'rgb(11, 93, 59)');
  await reader.settle();
  await reader.page.screenshot({ path: 'build/screenshots/site-shared-place.png' });

  const browser = await reader.page.context().newCDPSession(reader.page);
  expect(await browser.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

test("the browser's Back undoes one thing at a time, and then leaves", async ({ visitor }) => {
  const app = await visitor.open('#qr/GATE1');
  const backTo = async (testID) => {
    await app.page.evaluate(() => window.history.back());
    await expect(app.el(testID)).toBeVisible();
  };
  await app.tap('search-bar');
  await backTo('home-screen');
  await app.previewRouteTo('H-003');
  await app.tap('start-navigation');
  await backTo('dialog');
  await app.tap('dialog-confirm');
  await expect(app.el('home-screen')).toBeVisible();

  // A place or a floor that is shown takes a press of its own.
  await expect(async () => {
    await app.page.evaluate(() => window.history.back());
    await app.page.waitForURL('about:blank', { timeout: 2000 });
  }).toPass();
});

test("the site's files name the faculty and both of its apps", async () => {
  const { app } = FACULTY;
  expect(readJson('manifest.json')).toMatchObject({ name: app.nameAr, theme_color: app.color });
  expect(await middleColorOf(`${SITE_FOLDER}/icon-512.png`)).toEqual(ICON_COLOR);
  expect(readFileSync(`${SITE_FOLDER}/index.html`, 'utf8')).toContain('&lt;R&amp;D&gt;</title>');
  expect(readJson('.well-known/assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'edu.example.eng.map',
        sha256_cert_fingerprints: app.androidCertificates,
      },
    },
  ]);
  expect(readJson('.well-known/apple-app-site-association')).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.edu.example.eng-map'], components: [{ '/': '/map/' }] }],
    },
  });
});
