import { existsSync } from 'node:fs';
import { expect, test } from '@playwright/test';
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
