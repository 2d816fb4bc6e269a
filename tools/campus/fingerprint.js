import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { PACKAGE_ROOT } from '../paths.js';

const RELATIVE_IMPORT = /(?:from |import\()'(\.[^']+)'/g;

export const hashOf = (...parts) =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha256')).digest('hex');

/** The project's own modules that a build runs, found by following their imports. */
function builderModules() {
  const modules = new Set([path.join(PACKAGE_ROOT, 'tools', 'campus', 'buildCampus.js')]);
  for (const file of modules) {
    for (const [, target] of fs.readFileSync(file, 'utf8').matchAll(RELATIVE_IMPORT)) {
      modules.add(path.resolve(path.dirname(file), target));
    }
  }
  return [...modules, path.join(PACKAGE_ROOT, 'package.json')];
}

/** Changes whenever a build could: with any of `files`, with `options` or with the builder. */
export function fingerprintOf(files, options) {
  const contentOf = (file) => (fs.existsSync(file) ? hashOf(fs.readFileSync(file)) : 'missing');
  const parts = [...new Set([...files.toSorted(), ...builderModules()])].map(
    (file) => `${path.basename(file)}:${contentOf(file)}`,
  );
  return hashOf(JSON.stringify([options, parts]));
}
