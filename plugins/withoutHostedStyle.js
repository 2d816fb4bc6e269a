import configPlugins from 'expo/config-plugins.js';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MAP_VIEW = 'RNMBXMapView.swift';
const POST_INSTALL = '  post_install do |installer|\n';

// The Pods project lies in ios/Pods, and the copy in ios/.
const USE_THE_COPY = `    map_view = installer.pods_project.files.find { |file| File.basename(file.path) == '${MAP_VIEW}' }
    raise '${MAP_VIEW} is not among the pods. See plugins/withoutHostedStyle.js.' unless map_view
    map_view.source_tree = 'SOURCE_ROOT'
    map_view.path = '../${MAP_VIEW}'
`;

function replaceOnce(text, old, replacement, file) {
  const pieces = text.split(old);
  if (pieces.length !== 2) {
    throw new Error(
      `${file} no longer holds "${old.trim()}" once, so iOS could request Mapbox's hosted style. Bring plugins/withoutHostedStyle.js up to date.`,
    );
  }
  return pieces.join(replacement);
}

/** The wrapper's map view, changed to start with no style. */
export const withNoFirstStyle = (swift) =>
  replaceOnce(swift, 'MapInitOptions()', 'MapInitOptions(styleURI: nil)', MAP_VIEW);

export const compilingTheCopy = (podfile) =>
  podfile.includes(USE_THE_COPY)
    ? podfile
    : replaceOnce(podfile, POST_INSTALL, POST_INSTALL + USE_THE_COPY, 'The Podfile');

/**
 * On iOS, `@rnmapbox/maps` makes its map with the SDK's default options, which load the hosted
 * Standard style before any prop is applied. This has Xcode compile a copy of that one file without
 * the default. A patch in node_modules would be undone, unnoticed, by the next install.
 */
export default (config) =>
  configPlugins.withPodfile(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const wrapper = createRequire(path.join(projectRoot, 'package.json')).resolve(
      '@rnmapbox/maps/package.json',
    );
    const swift = readFileSync(path.join(wrapper, '../ios/RNMBX', MAP_VIEW), 'utf8');
    writeFileSync(path.join(platformProjectRoot, MAP_VIEW), withNoFirstStyle(swift));
    mod.modResults.contents = compilingTheCopy(mod.modResults.contents);
    return mod;
  });
