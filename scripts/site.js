// Writes the web app, ready to serve as plain files, to build/site.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import appConfig, { icons } from '../app.config.js';
import { overview } from '../plugins/bundledCampus.cjs';
import { counted, print } from '../tools/terminal.js';
import { associationFiles } from './site/associations.js';
import { exportWeb } from './site/exportWeb.js';
import { addHomeScreenFiles } from './site/homeScreen.js';
import { writeServiceWorker } from './site/serviceWorker.js';

const FOLDER = process.env.SITE_BUILD_DIR || 'build/site';
const WELL_KNOWN = path.join(FOLDER, '.well-known');

print('Bundling the web app…');
exportWeb(FOLDER);
rmSync(path.join(FOLDER, 'metadata.json'));
addHomeScreenFiles(FOLDER, overview, icons.homeScreen);
const { count, size } = await writeServiceWorker(FOLDER);
print(`Wrote ${FOLDER}: ${counted(count, 'file')}, ${(size / 1e6).toFixed(1)} MB.`);

const config = appConfig({ config: JSON.parse(readFileSync('app.json', 'utf8')).expo });
const { siteUrl } = overview;
print(siteUrl ? `Publish it at ${siteUrl}` : 'Signs lead to it once settings.json has a siteUrl.');
for (const [name, content] of Object.entries(associationFiles(overview, config))) {
  mkdirSync(WELL_KNOWN, { recursive: true });
  writeFileSync(path.join(WELL_KNOWN, name), `${JSON.stringify(content, null, 2)}\n`);
  print(`Publish ${path.join(WELL_KNOWN, name)} at ${new URL(`/.well-known/${name}`, siteUrl)}`);
}
