import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { importFaculty } from './support/faculty.js';
import { SITE_CAMPUS, SITE_FOLDER } from './support/siteVisit.js';
import { campusFolder, exportWeb, runCommand, webFolder } from './support/webBuilds.js';

function importAndExport(name, source) {
  runCommand('import', source, '--out', campusFolder(name), '--quiet');
  exportWeb(name);
  expect(existsSync(`${webFolder(name)}/index.html`)).toBe(true);
}

test('the web app exports with the demo campus', () => importAndExport('demo', 'campus/demo'));

test('the web app exports with Aachen', () => {
  test.skip(!process.env.CAMPUS_SAMPLES, 'CAMPUS_SAMPLES is not set');
  importAndExport('aachen', `${process.env.CAMPUS_SAMPLES}/rwth-aachen/rwth-aachen.osm`);
});

test("the site builds with a faculty's own settings", async () => {
  const { env, remove } = await importFaculty(SITE_CAMPUS);
  execFileSync('npm', ['run', 'site'], {
    env: { ...process.env, ...env, SITE_BUILD_DIR: SITE_FOLDER },
  });
  remove();
  expect(existsSync(`${SITE_FOLDER}/sw.js`)).toBe(true);
});
