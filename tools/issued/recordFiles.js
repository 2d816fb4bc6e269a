// Where the record of a campus lives. A campus folder holds its own. That of loose files is kept
// in the output folder, which may be thrown away, so printing signs also puts it beside them.
import fs from 'node:fs';
import path from 'node:path';
import { compareText } from '../collections.js';

export const ISSUED_FILE = 'issued.json';

/** A folder that serves several campuses holds issued.json, issued-2.json and so on. */
export const isRecordName = (name) => /^issued(-\d+)?\.json$/.test(name);

const isFolder = (file) => fs.existsSync(file) && fs.statSync(file).isDirectory();

export function recordFilesIn(folder) {
  const names = isFolder(folder) ? fs.readdirSync(folder).filter(isRecordName) : [];
  return names.sort(compareText).map((name) => path.join(folder, name));
}

export function freeRecordFileIn(folder) {
  for (let count = 1; ; count += 1) {
    const file = path.join(folder, count === 1 ? ISSUED_FILE : `issued-${count}.json`);
    if (!fs.existsSync(file)) return file;
  }
}

/**
 * @param {string[]} named the files and folders that were imported
 * @param {string} builtFolder
 * @returns {{ ownFile?: string, builtFolder: string, besideFolders: string[] }} `ownFile` is a
 *   campus folder's record, and `besideFolders` are those that hold loose files
 */
export function recordHomes(named, builtFolder) {
  if (named.length === 1 && isFolder(named[0])) {
    return { ownFile: path.join(named[0], ISSUED_FILE), builtFolder, besideFolders: [] };
  }
  const folders = named
    .filter((file) => fs.existsSync(file))
    .map((file) => (isFolder(file) ? file : path.dirname(file)));
  return {
    builtFolder,
    besideFolders: [...new Set(folders)].filter((each) => each !== builtFolder),
  };
}
