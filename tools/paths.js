import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PACKAGE_ROOT = path.dirname(path.dirname(fileURLToPath(import.meta.url)));

/** Where the app, and the commands by default, read the built campus. */
export const APP_CAMPUS_DIR = path.join(PACKAGE_ROOT, 'build', 'campus');

/** False once the package is installed as a dependency, where there is no app to build into. */
export const IN_CHECKOUT = path.basename(path.dirname(PACKAGE_ROOT)) !== 'node_modules';

/** The campus folder that `config.campus` in package.json names. */
export function bundledCampusFolder() {
  const { config } = JSON.parse(readFileSync(path.join(PACKAGE_ROOT, 'package.json'), 'utf8'));
  return path.resolve(PACKAGE_ROOT, config.campus);
}

/** A path as a message shows it: relative where it lies under the current folder. */
export function shownPath(file) {
  const relative = path.relative('.', file);
  return relative.startsWith('..') ? path.resolve(file) : relative || '.';
}
