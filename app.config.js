import { mapboxToken } from './plugins/mapboxToken.cjs';

const MAPBOX_PLUGINS = ['@rnmapbox/maps', './plugins/withGlyphs.js'];
const NO_TOKEN_PLUGINS = ['./plugins/withoutInternet.js'];

/** Adds Mapbox to the settings in app.json if there is a token, and takes the network away if not. */
export default ({ config }) => ({
  ...config,
  extra: { ...config.extra, mapboxToken },
  plugins: [...config.plugins, ...(mapboxToken ? MAPBOX_PLUGINS : NO_TOKEN_PLUGINS)],
});
