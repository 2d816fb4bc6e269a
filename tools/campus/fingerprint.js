import fs from 'node:fs';
import path from 'node:path';
import { PACKAGE_ROOT } from '../paths.js';
import { hashOf } from '../hash.js';

const RELATIVE_IMPORT = /(?:from |import\()'(\.[^']+\.js)'/g;

/** The hash of the project's own modules that a build runs, found by following their imports. */
function builderHash() {
  const entries = ['buildCampus.js', 'builtFolder.js'];
  const modules = new Set(entries.map((name) => path.join(PACKAGE_ROOT, 'tools', 'campus', name)));
  const texts = [fs.readFileSync(path.join(PACKAGE_ROOT, 'package.json'), 'utf8')];
  for (const file of modules) {
    texts.push(fs.readFileSync(file, 'utf8'));
    for (const [, target] of texts.at(-1).matchAll(RELATIVE_IMPORT)) {
      modules.add(path.resolve(path.dirname(file), target));
    }
  }
  return hashOf(texts.join('\0'));
}

export const hashOfFile = (file) => (fs.existsSync(file) ? hashOf(fs.readFileSync(file)) : null);

/** Changes whenever a build could: with any of `files`, with `options` or with the builder. */
export function fingerprintOf(files, options) {
  const hashes = files.map((file) => [path.basename(file), hashOfFile(file)]);
  return hashOf(JSON.stringify([options, hashes, builderHash()]));
}
