import configPlugins from 'expo/config-plugins.js';

const ALWAYS_BUNDLE = `
// Gradle watches only JavaScript files, and would miss a change to the campus.
tasks.matching { it.name.startsWith("createBundle") }.configureEach {
    outputs.upToDateWhen { false }
}
`;

/** Makes every Android release build bundle the app again, with the campus as it is now. */
export default (config) =>
  configPlugins.withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(ALWAYS_BUNDLE)) mod.modResults.contents += ALWAYS_BUNDLE;
    return mod;
  });
