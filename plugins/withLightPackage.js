import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

function dropAppDependencies(config) {
  const file = path.join(config.modRequest.projectRoot, 'package.json');
  const manifest = JSON.parse(readFileSync(file, 'utf8'));
  for (const name of Object.keys(manifest.devDependencies)) delete manifest.dependencies[name];
  writeFileSync(file, `${JSON.stringify(manifest, null, 2)}\n`);
  return config;
}

/**
 * Prebuild copies Expo and React into `dependencies`, which would install the whole app for
 * everyone who wants only the command. This takes them out again.
 */
export default (config) =>
  ['android', 'ios'].reduce(
    (modified, platform) =>
      configPlugins.withDangerousMod(modified, [platform, dropAppDependencies]),
    config,
  );
