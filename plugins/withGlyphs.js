import configPlugins from 'expo/config-plugins.js';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

const { IOSConfig, withDangerousMod, withXcodeProject } = configPlugins;

// The folder that the style's asset:// address names.
const FOLDER = 'glyphs';

function writeGlyphs({ projectRoot, platformProjectRoot }, parent) {
  const script = path.join(projectRoot, 'scripts/write-glyphs.js');
  execFileSync(process.execPath, [script, path.join(platformProjectRoot, parent, FOLDER)]);
}

const withAndroidGlyphs = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      writeGlyphs(mod.modRequest, 'app/src/main/assets');
      return mod;
    },
  ]);

const withIosGlyphs = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectName } = mod.modRequest;
    const project = mod.modResults;
    const filepath = `${projectName}/${FOLDER}`;
    writeGlyphs(mod.modRequest, projectName);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: projectName,
      isBuildFile: true,
      project,
    });
    // Xcode copies a folder reference into the app whole, with its subfolders.
    project.hasFile(filepath).lastKnownFileType = 'folder';
    return mod;
  });

/** Puts the map's glyph files among the app's native assets. expo-asset refuses their type. */
export default (config) => withIosGlyphs(withAndroidGlyphs(config));
