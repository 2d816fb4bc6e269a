// Expo's transformer, but for the web a JSON file stays a string until it is used. A browser's
// JSON.parse reads a campus several times sooner than its JavaScript parser does.
const { unstable_transformerPath } = require('expo/metro-config');

const expo = require(unstable_transformerPath);

function transform(config, projectRoot, file, data, options) {
  const isWebJson =
    options.platform === 'web' && options.type === 'module' && file.endsWith('.json');
  const source = isWebJson ? Buffer.from(`JSON.parse(${JSON.stringify(String(data))})`) : data;
  return expo.transform(config, projectRoot, file, source, options);
}

module.exports = { ...expo, transform };
