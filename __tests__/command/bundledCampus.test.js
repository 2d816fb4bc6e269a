import fs from 'node:fs';
import path from 'node:path';
import { PACKAGE_ROOT } from '../../tools/paths.js';
import { blockMap, retag, workspace } from './helpers.js';

const manifest = JSON.parse(fs.readFileSync(path.join(PACKAGE_ROOT, 'package.json'), 'utf8'));
const mapWith = (ref) => blockMap({ edit: retag('B-101', { ref }) });
const bundling = (campus) => ({ ...manifest, config: { campus } });

/** A copy of the code that the package ships, under `root`, which bundles a small campus. */
function packageAt(root) {
  const space = workspace(
    {
      [`${root}/package.json`]: bundling('campus/first'),
      [`${root}/campus/first/map.geojson`]: mapWith('FIRST'),
      [`${root}/campus/second/map.geojson`]: mapWith('SECOND'),
      'trial.geojson': mapWith('TRIAL'),
    },
    `${root}/tools/cli.js`,
  );
  for (const folder of manifest.files.filter((name) => /^(tools|src)/.test(name))) {
    const copy = space.pathOf(`${root}/${folder}`);
    fs.cpSync(path.join(PACKAGE_ROOT, folder), copy, { recursive: true });
  }
  fs.symlinkSync(
    path.join(PACKAGE_ROOT, 'node_modules'),
    space.pathOf(`${root}/node_modules`),
    'junction',
  );
  return space;
}

test('the app shows a trial until the bundled campus is put back or another is named', () => {
  const space = packageAt('checkout');
  const shown = () =>
    /"(FIRST|SECOND|TRIAL)"/.exec(space.read('checkout/build/campus/campus.json'))[1];
  const refresh = () => space.run('import', '--refresh', '--quiet').stdout;

  expect([refresh(), shown()]).toEqual(['', 'FIRST']);
  space.run('import', 'trial.geojson');
  expect([refresh(), shown()]).toEqual([expect.stringMatching(/^The app shows trial/), 'TRIAL']);
  space.run('import');
  expect([refresh(), shown()]).toEqual(['', 'FIRST']);

  space.run('import', 'trial.geojson');
  space.write('checkout/package.json', bundling('campus/second'));
  expect([refresh(), shown()]).toEqual(['', 'SECOND']);
});

test("a change to the importer's code makes a build stale", () => {
  const space = packageAt('checkout');
  space.run('import');
  fs.appendFileSync(space.pathOf('checkout/tools/importer/labels.js'), '\n');
  expect(space.run('import').stdout).toMatch(/\nBuilt /);
});

test('installed as a package, the command needs --out and runs on the shipped files alone', () => {
  const { run } = packageAt('node_modules/campus-wayfinding');
  expect(run('import', 'trial.geojson').stderr).toMatch(/--out/);
  expect(run('import', 'trial.geojson', '--out', 'built').status).toBe(0);
  for (const args of [
    ['search', 'trial'],
    ['route', '--from', 'B-001', '--to', 'trial'],
  ]) {
    expect(run(...args, '--campus', 'built').stdout).toContain('غرفة TRIAL');
  }
  expect(run('signs', '--campus', 'built').stdout).toMatch(/Wrote 5 A4 signs/);
});
