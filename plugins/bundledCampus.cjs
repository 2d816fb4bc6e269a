const { spawnSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const projectRoot = path.dirname(__dirname);
const otherCampus = process.env.CAMPUS_BUILD_DIR;

/** The built campus that the app, its native projects and its site are made from. */
const campusFolder = path.resolve(projectRoot, otherCampus || 'build/campus');

// Gradle and Xcode start Expo without npm's scripts, so the campus is refreshed here. What it
// prints goes to stderr, since they read Expo's stdout.
if (!otherCampus) {
  const args = ['tools/cli.js', 'import', '--refresh', '--quiet'];
  const { status } = spawnSync(process.execPath, args, {
    cwd: projectRoot,
    stdio: ['ignore', 2, 2],
  });
  // The command has said what is wrong with the campus.
  if (status !== 0) process.exit(1);
}

const readBuilt = (name) => JSON.parse(readFileSync(path.join(campusFolder, name), 'utf8'));
const overview = readBuilt('overview.json');

/** The faculty's own icon, which lies beside the settings.json that was imported, or undefined. */
function ownIconFile() {
  if (!overview.app?.icon) return undefined;
  const { named } = readBuilt('import.json');
  const settings = named.find((name) => /(^|[\\/])settings\.json$/i.test(name));
  const folder = settings ? path.dirname(settings) : named[0];
  return path.resolve(campusFolder, folder, overview.app.icon.replaceAll('\\', '/'));
}

module.exports = { campusFolder, overview, ownIconFile, projectRoot };
