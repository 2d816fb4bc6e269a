import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { fitCamera } from '../src/map/scene/camera.js';
import { roomLabels, roomsOn } from '../src/map/scene/campusFeatures.js';
import { planOf } from '../src/map/scene/floors.js';
import { collection } from '../src/map/scene/geojson.js';
import { hitTest } from '../src/map/scene/hitTest.js';
import { chosenName, pinAt, routeLines } from '../src/map/scene/routeFeatures.js';
import { createRouter } from '../src/services/index.js';
import { browserOptions } from './support/chromium.js';
import { BUILDS, runExpo, scratchFolder } from './support/phoneBuilds.js';
import { campusFolder, runCommand } from './support/webBuilds.js';

const env = { CAMPUS_BUILD_DIR: campusFolder('phone') };

// The switch that an app's WebView has as allowFileAccessFromFileURLs.
test.use({ launchOptions: browserOptions(['--allow-file-access-from-files']) });
test.describe.configure({ timeout: 900_000 });

let output;
test.beforeAll(() => runCommand('import', 'campus/demo', '--out', env.CAMPUS_BUILD_DIR, '--quiet'));
test.beforeEach(() => (output = scratchFolder()));
test.afterEach(() => rmSync(output, { recursive: true }));

const readJson = (folder, file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8'));

for (const { name, token } of BUILDS) {
  test(`the Android and iOS bundles export ${name}`, () => {
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const platforms = ['--platform=android', '--platform=ios'];
    runExpo('cli', ['export', ...platforms, ...bytecode, '--output-dir', output], { token, env });

    const { fileMetadata } = readJson(output, 'metadata.json');
    expect(Object.keys(fileMetadata).sort()).toEqual(['android', 'ios']);
    for (const { bundle, assets } of Object.values(fileMetadata)) {
      const code = readFileSync(path.join(output, bundle), 'latin1');
      expect(code.includes('RNMBXModule'), 'Mapbox is bundled').toBe(Boolean(token));
      expect(code.includes('maplibregl-canvas'), 'MapLibre is outside its page').toBe(false);
      expect(assets.filter((asset) => asset.ext === 'html')).toHaveLength(1);
      expect(assets.filter((asset) => asset.ext === 'wasm')).toEqual([]);
    }
  });
}

/** A route from a gate to a lab on the second floor, as the app would send it to the page. */
function routeScene(size) {
  const campus = readJson(env.CAMPUS_BUILD_DIR, 'campus.json');
  const gate = campus.places.find((place) => place.type === 'gate');
  const room = campus.places.find((place) => place.level === 2 && place.category === 'lab');
  const floor = { buildingId: room.buildingId, level: room.level };
  const { nodeIds } = createRouter(campus).route(gate.doorNodeId, room.id, false);
  const nodes = nodeIds.map((id) => campus.nodes.find((node) => node.id === id));
  const rooms = roomsOn(campus.places, floor);
  const padding = { top: 0, bottom: 0, horizontal: 0 };
  return {
    room,
    tappable: { rooms, outdoors: [], buildings: campus.buildings },
    update: {
      plan: planOf(campus, floor),
      viewpoint: fitCamera({ points: [room.centroid], maxZoom: 19.5, padding }, size),
      sources: {
        route: routeLines(nodes, null, floor),
        roomLabels: roomLabels(rooms, 'ar'),
        markers: collection([pinAt(nodes.at(-1), floor), chosenName(room, floor, 'ar')]),
      },
    },
  };
}

/** What react-native-webview gives a page. The page's calls to the app gather in `window.calls`. */
function addPhoneBridge() {
  const names = ['onReady', 'onTap', 'onUserMove', 'onFailure'];
  window.calls = [];
  window.ReactNativeWebView = {
    injectedObjectJson: () =>
      JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names, props: {} } }),
    postMessage(message) {
      const { type, data } = JSON.parse(message);
      if (type === '$$native_action') window.calls.push([data.actionId, ...data.args]);
    },
  };
}

test("a release's map page runs from files, draws a route and reports a tap", async ({ page }) => {
  const options = ['--platform=android', '--dev=false', '--entry-file=index.js'];
  const outputs = [`--bundle-output=${output}/index.android.bundle`, `--assets-dest=${output}/res`];
  runExpo('cli', ['export:embed', ...options, ...outputs], { token: '', env });
  const pageFolder = path.join(output, 'www.bundle');
  const pageFile = readdirSync(pageFolder).find((file) => file.endsWith('.html'));

  const faults = [];
  const loaded = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('requestfailed', (request) => faults.push(`${request.url()} failed`));
  page.on('requestfinished', (request) => loaded.push(request.url()));
  await page.route(/^https?:/, (route) => route.abort());
  await page.addInitScript(addPhoneBridge);
  await page.goto(pathToFileURL(path.join(pageFolder, pageFile)).href);
  const calls = () => page.evaluate(() => window.calls);
  await expect.poll(calls).toEqual([['onReady']]);

  const { width, height } = page.viewportSize();
  const { room, tappable, update } = routeScene({ width, height });
  await page.evaluate((changes) => window._domRefProxy.update(changes), update);
  const map = page.getByTestId('campus-map');
  expect(await map.boundingBox()).toEqual({ x: 0, y: 0, width, height });
  const drawnLayers = () =>
    map.evaluate((element) => element.map.queryRenderedFeatures().map(({ layer }) => layer.id));
  await expect
    .poll(drawnLayers)
    .toEqual(expect.arrayContaining(['route', 'pin', expect.stringMatching(/^room-names/)]));
  for (const name of [path.parse(update.plan.image).name, '/pin.', 'Regular.', 'Bold.']) {
    await expect.poll(() => loaded.some((url) => url.includes(name))).toBe(true);
  }
  await test.info().attach('map', { body: await page.screenshot(), contentType: 'image/png' });

  await page.mouse.click(width / 2, height / 2);
  await expect.poll(calls).toHaveLength(2);
  const [, [handler, lngLat, zoom]] = await calls();
  expect([handler, hitTest(tappable, lngLat, zoom)]).toEqual(['onTap', { placeId: room.id }]);

  await page.mouse.down();
  await page.mouse.move(width / 2, height / 4, { steps: 5 });
  await page.mouse.up();
  await expect.poll(calls).toContainEqual(['onUserMove']);

  // The phone takes the graphics context, the app goes on sending, and the context comes back.
  await map.evaluate(async (element, changes) => {
    const context = element.map.getCanvas().getContext('webgl2').getExtension('WEBGL_lose_context');
    context.loseContext();
    await element.map.once('webglcontextlost');
    window._domRefProxy.update(changes);
    window.calls = [];
    setTimeout(() => context.restoreContext());
  }, update);
  await expect.poll(calls).toEqual([['onReady']]);
  await page.evaluate((changes) => window._domRefProxy.update(changes), update);
  await expect.poll(drawnLayers).toEqual(expect.arrayContaining(['route', 'pin']));
  expect(faults).toEqual([]);
});
