import fs from 'node:fs';
import path from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { InputError } from './InputError.js';
import { shownPath } from './paths.js';

const MAX_INPUT_MB = 100;
const ABANDONED_AFTER_MS = 60_000;

/** An error about one file, in the form `name: cause`. */
export const fileError = (file, cause) => new InputError(`${shownPath(file)}: ${cause}`);

/** Refuses a file that is missing, empty or too large, without reading it. */
export function assertReadable(file, { mayBeEmpty = false } = {}) {
  const stats = fs.statSync(file);
  if (!stats.isFile()) throw fileError(file, 'this is not a file.');
  if (stats.size === 0 && !mayBeEmpty) throw fileError(file, 'the file is empty.');
  if (stats.size > MAX_INPUT_MB * 1e6) {
    throw fileError(file, `the file is larger than the limit of ${MAX_INPUT_MB} MB.`);
  }
}

/** A file's text. A byte-order mark takes precedence over `encoding`. */
export const readText = (file, encoding) => legacyHookDecode(fs.readFileSync(file), encoding);

export function readJson(file) {
  const text = readText(file);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw fileError(file, `this is not valid JSON, or it is cut short (${error.message}).`);
  }
}

export const holds = (file, content) =>
  fs.existsSync(file) && fs.readFileSync(file).equals(Buffer.from(content));

const TEMPORARY = /^\..+\.\d+\.wayfinding-tmp$/;
const temporaryFor = (file) =>
  path.join(path.dirname(file), `.${path.basename(file)}.${process.pid}.wayfinding-tmp`);

/** Clears what a killed run left. A fresh temporary may belong to one that is still going. */
function sweepTemporaries(folder) {
  for (const name of fs.readdirSync(folder).filter((each) => TEMPORARY.test(each))) {
    const file = path.join(folder, name);
    const writtenAt = fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs;
    if (Date.now() - writtenAt > ABANDONED_AFTER_MS) fs.rmSync(file, { force: true });
  }
}

/**
 * Writes files as one step: each is first written in full under a temporary name, and only then
 * are they all renamed into place. A file that already holds its content is left alone.
 * @param {Iterable<[string, string | Buffer]>} contents by path, in the order of renaming
 */
export function writeTogether(contents) {
  const temporaryOf = new Map();
  try {
    for (const [file, content] of contents) {
      if (holds(file, content)) continue;
      fs.mkdirSync(path.dirname(file), { recursive: true });
      temporaryOf.set(file, temporaryFor(file));
      fs.writeFileSync(temporaryOf.get(file), content);
    }
    for (const [file, temporary] of temporaryOf) fs.renameSync(temporary, file);
    new Set([...temporaryOf.keys()].map((file) => path.dirname(file))).forEach(sweepTemporaries);
  } finally {
    for (const temporary of temporaryOf.values()) fs.rmSync(temporary, { force: true });
  }
}
