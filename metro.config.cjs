const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const CAMPUS_PREFIX = '#campus/';
const campusFolder = path.resolve(__dirname, process.env.CAMPUS_BUILD_DIR ?? 'build/campus');

const config = getDefaultConfig(__dirname);

// Metro sees only the files in watched folders, and another campus may lie outside the project.
if (process.env.CAMPUS_BUILD_DIR) config.watchFolders = [...config.watchFolders, campusFolder];

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith(CAMPUS_PREFIX)
      ? path.join(campusFolder, name.slice(CAMPUS_PREFIX.length))
      : name,
    platform,
  );

config.resolver.assetExts.push('wasm');

module.exports = config;
