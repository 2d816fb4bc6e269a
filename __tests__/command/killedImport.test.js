import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { PACKAGE_ROOT } from '../../tools/paths.js';
import { blockMap, workspace } from './helpers.js';

const KILLER = `const fs = require('node:fs');
const { renameSync } = fs;
fs.renameSync = (from, to) => {
  if (to.endsWith(process.env.KILL_BEFORE)) process.kill(process.pid, 'SIGKILL');
  renameSync(from, to);
};`;

const IMPORT = ['import', 'mine', '--out', 'built'];
const groundOnly = (each) => (each.properties.level?.includes('1') ? null : each);

test.each([
  ['a first import', 'issued.json', undefined],
  ['a first import', 'campus.json', undefined],
  ['an import that adds a floor', 'campus.json', blockMap({ edit: groundOnly })],
])('%s that is killed before it renames %s does not block the next', (_, name, earlierMap) => {
  const space = workspace({ 'kill.cjs': KILLER, 'mine/map.geojson': earlierMap ?? blockMap() });
  if (earlierMap) space.run(...IMPORT);
  space.write('mine/map.geojson', blockMap());
  const cli = path.join(PACKAGE_ROOT, 'tools/cli.js');
  const killed = spawnSync(process.execPath, ['--require', './kill.cjs', cli, ...IMPORT], {
    cwd: space.pathOf('.'),
    env: { ...process.env, KILL_BEFORE: name },
  });
  expect(killed.signal).toBe('SIGKILL');

  // Other content, so that nothing which the killed run wrote can be kept as it is.
  space.write('mine/rooms.csv', 'code,name_ar\nB-101,معمل الدوائر');
  expect(space.run(...IMPORT).status).toBe(0);
  expect(space.readJson('built/campus.json').floors).toHaveLength(2);
  expect(space.run(...IMPORT).stdout).toMatch(/built is up to date/);
});
