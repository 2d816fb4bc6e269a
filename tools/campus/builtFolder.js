import fs from 'node:fs';
import path from 'node:path';
import { omit } from 'es-toolkit/object/omit';
import { fileError, holds, readJson, writeTogether } from '../files.js';
import { isRecordName } from '../issued/recordFiles.js';
import { APP_CAMPUS_DIR } from '../paths.js';

const CAMPUS_FILE = 'campus.json';
const LISTING_FILE = 'place-listing.json';
const MANIFEST_FILE = 'import.json';
const OVERVIEW_FILE = 'overview.json';
export const REPORT_FILE = 'report.html';
export const BUILT_JSON_FILES = [CAMPUS_FILE, LISTING_FILE, MANIFEST_FILE, OVERVIEW_FILE];

const LISTS = ['buildings', 'floors', 'places', 'nodes', 'edges', 'qrAnchors'];
// The app's first screen waits for the overview, so that holds nothing that grows with the campus.
const LOADED_LATER = [...LISTS, 'ground'];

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

/** All that the app needs to search and to write a result's row. */
const listingOf = ({ buildings, places }) => ({
  buildings,
  places: places.map((place) => omit(place, ['outline'])),
});

/** The files of a built campus by their names in its folder. campus.json comes last. */
export function builtFiles(campus, images) {
  return new Map([
    ...images,
    ['plans.js', plansModule(images)],
    [OVERVIEW_FILE, JSON.stringify(omit(campus, LOADED_LATER))],
    [LISTING_FILE, JSON.stringify(listingOf(campus))],
    [CAMPUS_FILE, JSON.stringify(campus)],
  ]);
}

const isInside = (folder, file) => !path.relative(folder, file).startsWith('..');

/** The names in `folder` that imports wrote. A record is not among them: it outlives its build. */
const ownedNames = (folder) =>
  fromManifest(folder, ({ files }) => [
    MANIFEST_FILE,
    ...files.filter((name) => !isRecordName(name)),
  ]) ?? [];

function assertReplaceable(folder, files) {
  // The app's own folder holds nothing but builds, so a damaged one never blocks a start.
  if (folder === APP_CAMPUS_DIR) return;
  const owned = new Set(ownedNames(folder));
  for (const [name, content] of files) {
    const file = path.join(folder, name);
    if (owned.has(name) || !fs.existsSync(file) || holds(file, content)) continue;
    throw fileError(
      file,
      'an import did not write this file, so it will not replace it. Move it, or choose another --out.',
    );
  }
}

const manifestFile = (stored, names) => [
  MANIFEST_FILE,
  JSON.stringify({
    ...stored,
    files: [...new Set(names)].filter((name) => name !== MANIFEST_FILE),
  }),
];

/**
 * The manifest is put in place first, and lists the old files as well as the new. So an import
 * that is killed among its renames leaves nothing that the next one would take for the user's.
 */
function writeOwned(folder, stored, files, alongside = []) {
  const manifest = manifestFile(stored, [...files.keys(), ...ownedNames(folder)]);
  assertReplaceable(folder, [manifest, ...files]);
  const inFolder = ([name, content]) => [path.join(folder, name), content];
  writeTogether([inFolder(manifest), ...alongside, ...[...files].map(inFolder)]);
}

/** Writes the report of an import that failed, and leaves the last build as it is. */
export function writeReportAlone(folder, page) {
  const stored = fromManifest(folder, (last) => last);
  writeOwned(folder, stored, new Map([[REPORT_FILE, page]]));
}

/**
 * Replaces the campus in `folder`, touching only the files that an import wrote there.
 * @param {Map<string, string | Buffer>} files by name in the folder
 * @param {object} manifest kept in the folder, with the names of `files` added
 * @param {Map<string, string>} alongside files by their whole path, written in the same step
 */
export function writeBuiltFolder(folder, files, manifest, alongside) {
  const stored = withPaths(manifest, (file) => path.relative(folder, file));
  writeOwned(folder, stored, files, alongside);

  const stale = ownedNames(folder)
    .filter((name) => name !== MANIFEST_FILE && !files.has(name))
    .map((name) => path.join(folder, name));
  for (const file of stale) if (isInside(folder, file)) fs.rmSync(file, { force: true });
  const [name, content] = manifestFile(stored, files.keys());
  writeTogether([[path.join(folder, name), content]]);
}
