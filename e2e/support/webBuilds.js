import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { exportWeb as exportTo } from '../../scripts/site/exportWeb.js';

export const campusFolder = (name) => `build/test/${name}`;
export const webFolder = (name) => `build/test/web-${name}`;

export const runCommand = (...args) =>
  execFileSync(process.execPath, ['tools/cli.js', ...args], { encoding: 'utf8', stdio: 'pipe' });

/** Exports the web app with the campus that is built under `name`. */
export const exportWeb = (name) =>
  exportTo(webFolder(name), { CAMPUS_BUILD_DIR: campusFolder(name) });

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
