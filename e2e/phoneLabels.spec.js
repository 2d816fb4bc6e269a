import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import { MAPBOX_TEXT_SCRIPT } from '../__tests__/support/mapboxText.js';
import { labelText } from '../src/map/scene/labelText.js';
import { scratchFolder } from './support/phoneBuilds.js';

const ORIGIN = 'http://localhost';
const PAGE = '<div id="map" style="width:240px;height:80px"></div><script src="/page.js"></script>';
const FILES = {
  '/worker.js': 'public/generated/maplibre-worker.js',
  '/icu.js': MAPBOX_TEXT_SCRIPT,
  '/font.ttf':
    'node_modules/@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
};

/** Pieces set down from left to right, whatever their script: what a reader should see. */
const fromTheLeft = (pieces) => pieces.map((piece) => `\u200E\u2068${piece}\u2069`).join('');

// Each is a label, its right drawing, and a wrong one that other maps have shown.
const LABELS = [
  ['قاعة ١٨', ['١', '٨', ' ', 'قاعة'], ['٨', '١', ' ', 'قاعة']],
  ['معمل الحاسب (B-204)', [...'(B-204) ', 'معمل الحاسب'], [...')B-204( ', 'معمل الحاسب']],
  ['مكتب 2-101', [...'2-101 ', 'مكتب'], [...'101-2 ', 'مكتب']],
  ['Lab (B-204)', [...'Lab (B-204)'], [...'(B-204) Lab']],
  // Letters join.
  ['مختبر', ['مختبر'], ['ر', 'ب', 'ت', 'خ', 'م']],
];

let folder;
test.use({ deviceScaleFactor: 2 });
test.beforeAll(() => {
  folder = scratchFolder();
  execFileSync(process.execPath, ['scripts/write-glyphs.js', path.join(folder, 'glyphs')]);
  buildSync({
    entryPoints: ['e2e/support/labelPage.js'],
    outfile: path.join(folder, 'page.js'),
    bundle: true,
    logLevel: 'error',
  });
});
test.afterAll(() => rmSync(folder, { recursive: true }));

for (const [name, start, needs] of [
  ['the open view draws', 'startOpenView', ['/font.ttf']],
  [
    "Mapbox's glyph files draw",
    'startLikeMapbox',
    ['/icu.js', '/glyphs/plex-regular/65024-65279.pbf'],
  ],
]) {
  test(`${name} Arabic labels joined and in order`, async ({ page, context }) => {
    const served = [];
    const warnings = [];
    page.on(
      'console',
      (message) => /glyph|font/i.test(message.text()) && warnings.push(message.text()),
    );
    await context.route('**', (route) => {
      const { pathname } = new URL(route.request().url());
      served.push(pathname);
      if (pathname === '/') return route.fulfill({ contentType: 'text/html', body: PAGE });
      return route.fulfill({ path: FILES[pathname] ?? path.join(folder, pathname) });
    });
    await page.goto(ORIGIN);
    await page.evaluate((starter) => window[starter](), start);
    const draw = async (text) => {
      await page.evaluate((label) => window.drawLabel(label), text);
      return page.locator('#map').screenshot();
    };

    for (const [label, right, wrong] of LABELS) {
      const drawn = await draw(labelText([label]));
      await test.info().attach(label, { body: drawn, contentType: 'image/png' });
      expect(drawn.equals(await draw(fromTheLeft(right))), `${label} is right`).toBe(true);
      expect(drawn.equals(await draw(fromTheLeft(wrong))), `${label} is not wrong`).toBe(false);
    }
    expect(served).toEqual(expect.arrayContaining(needs));
    expect(warnings).toEqual([]);
  });
}
