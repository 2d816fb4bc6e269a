import fs from 'node:fs';
import path from 'node:path';
import { fileError, readJson, writeTogether } from '../files.js';
import { APP_CAMPUS_DIR } from '../paths.js';

const CAMPUS_FILE = 'campus.json';
const MANIFEST_FILE = 'import.json';
const OVERVIEW_FILE = 'overview.json';
export const BUILT_JSON_FILES = [CAMPUS_FILE, MANIFEST_FILE, OVERVIEW_FILE];

const LISTS = ['buildings', 'floors', 'places', 'nodes', 'edges', 'qrAnchors'];
const LOADED_LATER = ['places', 'nodes', 'edges', 'qrAnchors'];

/** The path of campus.json, given its folder or the file itself. */
export function campusFileIn(folder = APP_CAMPUS_DIR) {
  if (fs.existsSync(folder) && fs.statSync(folder).isFile()) return folder;
  const file = path.join(folder, CAMPUS_FILE);
  if (fs.existsSync(file)) return file;
  throw fileError(folder, `no campus is built here (${CAMPUS_FILE} is missing). Run import first.`);
}

export function readBuiltCampus(folder) {
  const file = campusFileIn(folder);
  const campus = readJson(file);
  const missing = LISTS.find((list) => !Array.isArray(campus?.[list]));
  if (missing) throw fileError(file, `this is not a built campus: it has no list of ${missing}.`);
  return campus;
}

// The manifest's paths are stored relative to its folder, so that a project can be moved.
const withPaths = (manifest, convert) => ({
  ...manifest,
  named: manifest.named.map(convert),
  bundled: convert(manifest.bundled),
  watched: manifest.watched.map(({ file, hash }) => ({ file: convert(file), hash })),
});

/** The part of the folder's manifest that `pick` takes. Null if that is missing or damaged. */
function fromManifest(folder, pick) {
  try {
    return pick(readJson(path.join(folder, MANIFEST_FILE)));
  } catch {
    return null;
  }
}

/** What the last import into `folder` read, wrote and found, or null. */
export const readManifest = (folder) =>
  fromManifest(folder, (manifest) => withPaths(manifest, (file) => path.resolve(folder, file)));

function plansModule(images) {
  const entries = [...images.keys()].map(
    (name) => `  ${JSON.stringify(name)}: require(${JSON.stringify(`./${name}`)}),\n`,
  );
  return `export const planImages = {\n${entries.join('')}};\n`;
}

/** The files of a built campus by their names in its folder. campus.json comes last. */
export function builtFiles(campus, images) {
  const overview = Object.entries(campus).filter(([field]) => !LOADED_LATER.includes(field));
  return new Map([
    ...images,
    ['plans.js', plansModule(images)],
    [OVERVIEW_FILE, JSON.stringify(Object.fromEntries(overview))],
    [CAMPUS_FILE, JSON.stringify(campus)],
  ]);
}

const isInside = (folder, file) => !path.relative(folder, file).startsWith('..');

/**
 * Replaces the campus in `folder`, touching only the files that an import wrote there.
 * @param {Map<string, string | Buffer>} files by name in the folder
 * @param {object} manifest kept in the folder, with the names of `files` added
 * @param {Map<string, string>} alongside files by their whole path, written in the same step
 */
export function writeBuiltFolder(folder, files, manifest, alongside) {
  const inFolder = (name) => path.join(folder, name);
  const previous = fromManifest(folder, (last) => [...last.files]);
  const owned = new Set(previous ? [MANIFEST_FILE, ...previous] : []);

  // The app's own folder holds nothing but builds, so a damaged one never blocks a start.
  const foreign = [MANIFEST_FILE, ...files.keys()].find(
    (name) => folder !== APP_CAMPUS_DIR && !owned.has(name) && fs.existsSync(inFolder(name)),
  );
  if (foreign) {
    throw fileError(
      inFolder(foreign),
      'an import did not write this file, so it will not replace it. Move it, or choose another --out.',
    );
  }

  const stored = withPaths(manifest, (file) => path.relative(folder, file));
  writeTogether([
    ...alongside,
    ...[...files].map(([name, content]) => [inFolder(name), content]),
    [inFolder(MANIFEST_FILE), JSON.stringify({ ...stored, files: [...files.keys()] })],
  ]);
  const stale = (previous ?? []).filter((name) => !files.has(name)).map(inFolder);
  for (const file of stale) {
    if (isInside(folder, file) && !alongside.has(file)) fs.rmSync(file, { force: true });
  }
}
