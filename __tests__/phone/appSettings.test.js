import fc from 'fast-check';
import { z } from 'zod';
import { associationFiles } from '../../scripts/site/associations.js';
import { contrastOf, paletteOf, blend } from '../../src/theme/palette.js';
import { appSettingsFields } from '../../tools/campus/appSettings.js';

const parse = (settings) => z.strictObject(appSettingsFields).safeParse(settings);

test.each([
  ['https://Eng.Example.edu/map', 'https://eng.example.edu/map/'],
  [' https://example.edu ', 'https://example.edu/'],
  ['https://example.edu/دليل/', 'https://example.edu/%D8%AF%D9%84%D9%8A%D9%84/'],
  ['http://localhost:8080/map/', 'http://localhost:8080/map/'],
])('the site %j is at %s', (siteUrl, expected) => {
  expect(parse({ siteUrl }).data).toEqual({ siteUrl: expected });
});

test.each([
  [{ siteUrl: 'example.edu/map' }, /whole address/],
  [{ siteUrl: 'http://example.edu/map/' }, /https/],
  [{ siteUrl: 'https://example.edu/map/index.html' }, /folder alone/],
  [{ siteUrl: 'https://example.edu/map/?a=1' }, /folder alone/],
  [{ siteUrl: 'https://example.edu/map/#' }, /folder alone/],
  [{ siteUrl: 'https://me:secret@example.edu/' }, /folder alone/],
  [{ app: { color: 'green' } }, /#rrggbb/],
  [{ app: { color: '#FFCC00' } }, /white text cannot be read on #ffcc00: its contrast is 1\.51/],
  [{ app: { color: '#777777' } }, /contrast is 4\.47/],
  [{ app: { nameAr: 'دليل' } }, /both nameAr and nameEn/],
  [{ app: { androidPackage: 'edu.example.eng-map' } }, /letters, digits and _/],
  [{ app: { iosBundleId: 'edu.example.eng_map' } }, /letters, digits and -/],
  [{ app: { androidCertificates: [Array(20).fill('AB').join(':')] } }, /SHA-256/],
  [{ app: { appleTeamId: 'ABC' } }, /Team ID/],
])('%j is refused', (settings, reason) => {
  expect(parse(settings).error.issues.map(({ message }) => message)).toEqual([
    expect.stringMatching(reason),
  ]);
});

test('text can be read on every shade of any colour that is accepted', () => {
  const colors = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`)
    .filter((color) => parse({ app: { color } }).success);
  const staysReadable = (color) => {
    const shades = paletteOf({ app: { color } });
    const washPercent = 100 * shades.onPrimaryWash.match(/([\d.]+)\)/)[1];
    const pairs = [
      [shades.onPrimaryMuted, color],
      [shades.onPrimary, blend(shades.onPrimary, washPercent, color)],
      [color, shades.primaryWash],
      [color, shades.primarySoft],
      [shades.primaryDark, shades.primaryWash],
    ];
    expect(Math.min(...pairs.map((pair) => contrastOf(...pair)))).toBeGreaterThanOrEqual(4.5);
  };
  fc.assert(fc.property(colors, staysReadable), { seed: 1, examples: [['#767676']] });
});

test('no association file is written without the key or the team that it must name', () => {
  const config = { android: { package: 'a.b' }, ios: { bundleIdentifier: 'a.b' } };
  expect(associationFiles({ siteUrl: 'https://example.edu/' }, config)).toEqual({});
});
