import { execFileSync } from 'node:child_process';

/** Jest's global set-up. The import returns at once when nothing has changed. */
export default function buildDemo({ rootDir }) {
  const args = ['tools/cli.js', 'import', 'campus/demo', '--out', 'build/test/demo', '--quiet'];
  execFileSync(process.execPath, args, { cwd: rootDir, stdio: 'inherit' });
}
