const path = require('node:path');

// Gradle and CocoaPods ask what to link without going through Expo's CLI, which reads .env files.
require('@expo/env').load(path.dirname(__dirname), { silent: true });

const mapboxToken = process.env.MAPBOX_TOKEN?.trim() || undefined;

if (mapboxToken && !mapboxToken.startsWith('pk.')) {
  throw new Error(
    'MAPBOX_TOKEN must be a public token, starting with "pk.": anyone who has the app can read it.',
  );
}

module.exports = { mapboxToken };
