import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

const run = (args, env) =>
  execFileSync(process.execPath, args, { env: { ...process.env, ...env }, stdio: 'pipe' });

export const campusFolder = (name) => `build/test/${name}`;
export const webFolder = (name) => `build/test/web-${name}`;

export const runCommand = (...args) => run(['tools/cli.js', ...args]).toString();

/** Exports the web app with the campus that is built under `name`. */
export function exportWeb(name) {
  run(['node_modules/expo/bin/cli', 'export', '--platform=web', '--output-dir', webFolder(name)], {
    CAMPUS_BUILD_DIR: campusFolder(name),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}

/** Serves a folder on this machine alone. */
export async function serveFolder(folder) {
  const server = createServer(sirv(folder, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export const serveWeb = (name) => serveFolder(webFolder(name));
