import { readFileSync } from 'node:fs';
import path from 'node:path';
import { drawAppIcons } from './plugins/appIcons.js';
import { overview, ownIconFile, projectRoot } from './plugins/bundledCampus.cjs';
import { facultyConfig } from './plugins/facultyConfig.js';
import { mapboxToken } from './plugins/mapboxToken.cjs';
import { paletteOf } from './src/theme/palette.js';

const MAPBOX_PLUGINS = [
  '@rnmapbox/maps',
  './plugins/withGlyphs.js',
  './plugins/withoutHostedStyle.js',
];
const NO_TOKEN_PLUGINS = ['./plugins/withoutInternet.js'];

const stringsIn = (language) =>
  JSON.parse(readFileSync(path.join(projectRoot, `locales/${language}.json`), 'utf8'));

export const icons = drawAppIcons(projectRoot, paletteOf(overview).primary, ownIconFile());

/** Adds the faculty's settings to app.json's, with Mapbox if there is a token and no network if not. */
export default ({ config }) =>
  facultyConfig(
    {
      ...config,
      extra: { ...config.extra, mapboxToken },
      experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
      plugins: [...config.plugins, ...(mapboxToken ? MAPBOX_PLUGINS : NO_TOKEN_PLUGINS)],
    },
    overview,
    { icons, nativeStrings: { ar: stringsIn('ar'), en: stringsIn('en') } },
  );
