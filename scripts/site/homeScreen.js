import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { escape } from 'es-toolkit';
import { appNameOf } from '../../src/i18n/appName.js';
import { paletteOf } from '../../src/theme/palette.js';

const MANIFEST = 'manifest.json';
const iconName = (side) => `icon-${side}.png`;

function manifestOf(campus, sides) {
  const { primary, surface } = paletteOf(campus);
  return {
    name: appNameOf(campus, 'ar'),
    lang: 'ar',
    dir: 'rtl',
    name_localized: { en: { value: appNameOf(campus, 'en'), dir: 'ltr' } },
    start_url: './',
    scope: './',
    display: 'standalone',
    orientation: 'portrait',
    theme_color: primary,
    background_color: surface,
    icons: sides.map((side) => ({
      src: iconName(side),
      sizes: `${side}x${side}`,
      type: 'image/png',
    })),
  };
}

/**
 * Gives the exported app in `folder` what a browser needs to add it to the home screen.
 * @param {Record<number, string>} icons files by their width
 */
export function addHomeScreenFiles(folder, campus, icons) {
  const sides = Object.keys(icons);
  for (const side of sides) copyFileSync(icons[side], path.join(folder, iconName(side)));
  writeFileSync(path.join(folder, MANIFEST), JSON.stringify(manifestOf(campus, sides)));

  // The title is also what a chat shows of a shared link.
  const title = ['ar', 'en'].map((language) => appNameOf(campus, language)).join(' · ');
  const head = `<title>${escape(title)}</title>
    <link rel="manifest" href="${MANIFEST}" />
    <link rel="apple-touch-icon" href="${iconName(sides[0])}" />`;
  const page = path.join(folder, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace(/<title>.*<\/title>/, () => head),
  );
}
