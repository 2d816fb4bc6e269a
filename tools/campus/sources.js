import fs from 'node:fs';
import path from 'node:path';
import { compareText } from '../collections.js';
import { assertReadable, fileError } from '../files.js';
import { ARCHIVE_EXTENSIONS, IMDF_MANIFEST, imdfFilesAmong } from '../importer/read/imdf/files.js';
import { InputError } from '../InputError.js';
import { ISSUED_FILE } from '../issued/recordFiles.js';
import { shownPath } from '../paths.js';
import { namesInZip } from '../zip.js';
import { BUILT_JSON_FILES } from './builtFolder.js';

const SETTINGS_FILE = 'settings.json';

const KIND_BY_NAME = { [ISSUED_FILE]: 'issued', [SETTINGS_FILE]: 'settings' };
const KIND_BY_EXTENSION = {
  '.osm': 'map',
  '.geojson': 'map',
  '.csv': 'roomList',
  '.tsv': 'roomList',
  '.xlsx': 'roomList',
  '.txt': 'roomList',
};
// In a folder these may be anything, so they count as maps only when they are named.
const NAMED_MAP_EXTENSIONS = ['.json', '.xml', ...ARCHIVE_EXTENSIONS];

const SAVE_LIST_AS = 'Save the room list as .xlsx or CSV.';
const SAVE_MAP_AS = 'Save the map as .osm or GeoJSON.';
const UNPACK =
  'A zip is read only if it is whole and holds IMDF. If it holds other maps, unpack it.';
const ADVICE_BY_EXTENSION = {
  ...Object.fromEntries(['.xls', '.xlsm', '.xlsb', '.ods'].map((type) => [type, SAVE_LIST_AS])),
  ...Object.fromEntries(['.pbf', '.shp', '.gpkg', '.kml'].map((type) => [type, SAVE_MAP_AS])),
  '.json': 'If it is a map, end its name in .geojson.',
  ...Object.fromEntries(ARCHIVE_EXTENSIONS.map((type) => [type, UNPACK])),
};

const extensionOf = (file) => path.extname(file).toLowerCase();
const kindOf = (file) =>
  KIND_BY_NAME[path.basename(file).toLowerCase()] ?? KIND_BY_EXTENSION[extensionOf(file)];

// Excel keeps a ~$ twin beside a workbook while it is open.
const isHidden = (name) => /^(\.|~\$)/.test(name);

/** Any other zip in a campus folder may be a backup, whose old maps must stay out. */
function isImdfZip(file) {
  if (!ARCHIVE_EXTENSIONS.includes(extensionOf(file))) return false;
  try {
    assertReadable(file);
    return imdfFilesAmong(namesInZip(fs.readFileSync(file))).length > 0;
  } catch (error) {
    if (error instanceof InputError) return false;
    throw error;
  }
}

function filesInFolder(folder) {
  const names = fs
    .readdirSync(folder)
    .filter((name) => !isHidden(name) && !BUILT_JSON_FILES.includes(name));
  const imdfFiles = imdfFilesAmong(names);
  return names.flatMap((name) => {
    const file = path.join(folder, name);
    if (fs.statSync(file, { throwIfNoEntry: false })?.isDirectory()) return filesInSubfolder(file);
    if (imdfFiles.length && name === IMDF_MANIFEST) return [];
    const isImdf = imdfFiles.includes(name) || isImdfZip(file);
    const kind = isImdf ? 'map' : kindOf(file);
    const advice = ADVICE_BY_EXTENSION[extensionOf(file)];
    return kind || advice ? { file, kind, advice, mayBeOther: extensionOf(file) === '.txt' } : [];
  });
}

/** The maps of a folder inside the campus's own. Only an IMDF archive has any. */
const archiveIn = (folder) =>
  imdfFilesAmong(fs.readdirSync(folder)).map((name) => ({
    file: path.join(folder, name),
    kind: 'map',
  }));

/** Other maps down there may be old copies, so they are listed and not read. */
function filesInSubfolder(folder) {
  const names = fs.readdirSync(folder).filter((name) => !isHidden(name));
  const files = names.map((name) => path.join(folder, name));
  // Unpacking a zip often puts its folder inside another of the same name.
  const twin = files.find(
    (file) => path.basename(file) === path.basename(folder) && isFolder(file),
  );
  const archive = archiveIn(twin ?? folder);
  if (archive.length) return archive;
  const advice = 'If it is part of the map, move it up into the campus folder.';
  return files.filter((file) => kindOf(file) === 'map').map((file) => ({ file, advice }));
}

function namedFile(file) {
  if (path.basename(file) === IMDF_MANIFEST && archiveIn(path.dirname(file)).length) return [];
  const kind = kindOf(file) ?? (NAMED_MAP_EXTENSIONS.includes(extensionOf(file)) ? 'map' : null);
  if (kind) return { file, kind };
  const advice =
    ADVICE_BY_EXTENSION[extensionOf(file)] ??
    'Maps are .osm or .geojson files or IMDF archives, and room lists are .xlsx, .csv, .tsv or .txt files.';
  throw fileError(file, `this kind of file is not read. ${advice}`);
}

const isFolder = (file) => fs.statSync(file).isDirectory();

/**
 * Sorts what the user named into the parts of a campus. One folder alone is a campus folder,
 * which keeps the record of what was issued; anything else is loose files.
 * @param {string[]} named absolute paths of files and folders
 * @returns {{ folder: string | null, entries: object[] }} an entry has a `file`, and its `kind`
 *   or, where it cannot be read, `advice`
 */
export function findSources(named) {
  const found = named.flatMap((file) => (isFolder(file) ? filesInFolder(file) : namedFile(file)));
  const entries = [...new Map(found.map((entry) => [entry.file, entry])).values()];
  entries.sort((a, b) => compareText(a.file, b.file));
  for (const { file, kind, mayBeOther } of entries) {
    if (kind && !mayBeOther) assertReadable(file, { mayBeEmpty: kind === 'map' });
  }

  const sources = { folder: named.length === 1 && isFolder(named[0]) ? named[0] : null, entries };
  if (filesOfKind(sources, 'map').length === 0) {
    const names = named.map(shownPath).join(', ');
    throw new InputError(`${names}: there is no map here. Add a .osm or .geojson file.`);
  }
  for (const kind of Object.values(KIND_BY_NAME)) {
    const [first, second] = filesOfKind(sources, kind);
    if (second)
      throw fileError(second, `a campus takes one such file, and has ${shownPath(first)}.`);
  }
  return sources;
}

export const filesOfKind = ({ entries }, kind) =>
  entries.filter((entry) => entry.kind === kind).map((entry) => entry.file);
