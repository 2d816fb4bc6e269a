import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { WEB_VIEW_SETTINGS } from '../src/map/open/webViewSettings.js';
import { openInWebView } from './support/androidWebView.js';
import { browserOptions } from './support/chromium.js';
import { expect, test } from './support/fixtures.js';
import { runExpo, scratchFolder } from './support/phoneBuilds.js';
import { campusFolder } from './support/webBuilds.js';

const { campusName, code } = process.env.CAMPUS_SAMPLES
  ? { campusName: 'aachen', code: 'H09' }
  : { campusName: 'demo', code: 'B-201' };

test.use({ campusName });
test.describe.configure({ mode: 'serial', timeout: 900_000 });

let output;
let pageUrl;
let browser;

test.beforeAll(async ({ playwright }) => {
  test.setTimeout(900_000);
  output = scratchFolder();
  const options = ['--platform=android', '--dev=false', '--entry-file=index.js'];
  const outputs = [`--bundle-output=${output}/index.android.bundle`, `--assets-dest=${output}/res`];
  const env = { CAMPUS_BUILD_DIR: campusFolder(campusName) };
  runExpo('cli', ['export:embed', ...options, ...outputs], { token: '', env });
  const folder = path.join(output, 'www.bundle');
  const file = readdirSync(folder).find((name) => name.endsWith('.html'));
  pageUrl = pathToFileURL(path.join(folder, file)).href;
  // The switch that an app's WebView has as allowFileAccessFromFileURLs.
  browser = await playwright.chromium.launch(browserOptions(['--allow-file-access-from-files']));
});

test.afterAll(async () => {
  await browser?.close();
  rmSync(output, { recursive: true });
});

/** Previews a route in the app, and gives what the app has sent to its map. */
async function sceneOfRoute(app) {
  await app.open({ language: 'ar' });
  await app.previewRouteTo(code);
  await app.tap('pick-start');
  await app.el('suggestions').getByRole('button').first().click();
  await expect.poll(() => app.drawn('route')).toBeGreaterThan(0);
  await app.settle();
  const { buildingId, level } = await app.shownPlan();
  const floor = app.campus.floors.find((at) => at.buildingId === buildingId && at.level === level);
  return app.onMap((map, image) => {
    const { plan, ...sources } = map.getStyle().sources;
    return {
      sources: Object.fromEntries(Object.entries(sources).map(([id, { data }]) => [id, data])),
      plan: { image, corners: plan.coordinates },
      viewpoint: {
        center: map.getCenter().toArray(),
        zoom: map.getZoom(),
        bearing: 0,
        durationMs: 300,
      },
    };
  }, floor.planImage);
}

test(`an Android release's map page draws ${campusName} and a route to ${code}`, async ({
  app,
  viewport,
}) => {
  const scene = await sceneOfRoute(app);
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2, isMobile: true });
  const view = await openInWebView(page, pageUrl, WEB_VIEW_SETTINGS.android);
  await expect.poll(() => view.callsOf('onReady')).toHaveLength(1);

  await view.update(scene);
  const map = page.getByTestId('campus-map');
  expect(await map.boundingBox()).toEqual({ x: 0, y: 0, ...viewport });
  const drawnLayers = () =>
    map.evaluate((element) => element.map.queryRenderedFeatures().map(({ layer }) => layer.id));
  await expect.poll(drawnLayers).toEqual(expect.arrayContaining(['building', 'route', 'pin']));
  for (const name of [path.parse(scene.plan.image).name, '/pin.', 'Bold.']) {
    await expect.poll(() => view.loaded.some((url) => url.includes(name))).toBe(true);
  }
  await expect.poll(() => map.evaluate((element) => element.map.loaded())).toBe(true);
  await page.screenshot({ path: `build/screenshots/android-page-${campusName}.png` });

  const { centroid } = app.place(code);
  const { x, y } = await map.evaluate((element, at) => ({ ...element.map.project(at) }), centroid);
  await page.mouse.click(x, y);
  await expect
    .poll(() => view.callsOf('onTap').map(([lngLat]) => lngLat))
    .toEqual([centroid.map((degrees) => expect.closeTo(degrees, 4))]);

  await page.mouse.down();
  await page.mouse.move(x, y + 40, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => view.callsOf('onUserMove')).not.toHaveLength(0);

  // The phone takes the graphics context, the app goes on sending, and the context comes back.
  const context = await map.evaluateHandle(async (element) => {
    const lost = element.map.getCanvas().getContext('webgl2').getExtension('WEBGL_lose_context');
    lost.loseContext();
    await element.map.once('webglcontextlost');
    return lost;
  });
  await view.update(scene);
  await context.evaluate((lost) => lost.restoreContext());
  await expect.poll(() => view.callsOf('onReady')).toHaveLength(2);
  await view.update(scene);
  await expect.poll(drawnLayers).toEqual(expect.arrayContaining(['route', 'pin']));
  expect(view.faults).toEqual([]);
});

test('that page would stay blank in react-native-webview', async () => {
  const view = await openInWebView(await browser.newPage(), pageUrl, { useExpoDOMWebView: false });
  await expect.poll(() => view.faults.join()).toContain('injectedObjectJson');
  expect(view.calls).toEqual([]);
});
