import { spawnSync } from 'node:child_process';

/** Jest's global set-up. The import returns at once when nothing has changed. */
export default function buildDemo({ rootDir }) {
  const args = ['tools/cli.js', 'import', 'campus/demo', '--out', 'build/test/demo', '--quiet'];
  const { status } = spawnSync(process.execPath, args, { cwd: rootDir, stdio: 'inherit' });
  // The run fails, but the tests still run: they may show why the import broke.
  if (status !== 0) process.exitCode = 1;
}
