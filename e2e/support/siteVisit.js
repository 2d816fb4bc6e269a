import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { App } from './App.js';
import { expect, test as base } from './fixtures.js';
import { scratchFolder } from './phoneBuilds.js';

export const SITE_FOLDER = 'build/test/site';
export const SITE_CAMPUS = 'faculty';
const PATH = '/map/';

/** A faculty's web server, with the site under /map/ and a log of all that it is asked for. */
async function startServer() {
  const log = [];
  let serve;
  const server = createServer((request, response) => {
    log.push(request.url);
    if (!request.url.startsWith(PATH)) return response.writeHead(404).end();
    request.url = request.url.slice(PATH.length - 1);
    return serve(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    log,
    url: `http://127.0.0.1:${server.address().port}${PATH}`,
    /** With no `maxAge` the browser's own cache keeps nothing, so only the site's worker can. */
    publish: (folder, maxAge) => (serve = sirv(folder, maxAge ? { maxAge } : { dev: true })),
    stop: () => server.close().closeAllConnections(),
  };
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, use) => {
    const server = await startServer();
    server.publish(SITE_FOLDER);
    await use(server);
    server.stop();
  },

  /** A browser that keeps its data when it is restarted. A request outside the site fails the flow. */
  visitor: async ({ playwright, launchOptions, viewport, cameraFile, server }, use) => {
    const profile = scratchFolder();
    const faults = [];
    let context;

    async function restart(options) {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(profile, {
        ...launchOptions,
        viewport,
        ...options,
      });
      context.on('weberror', (fault) => faults.push(fault.error().message));
      context.on('request', (request) => {
        if (/^https?:/.test(request.url()) && !request.url().startsWith(server.url)) {
          faults.push(`request to ${request.url()}`);
        }
      });
    }

    /** Opens the site in a new tab, as a phone's camera does. */
    async function open(ending = '') {
      if (!context) await restart();
      const page = await context.newPage();
      await page.goto(server.url + ending);
      return new App({ page, origin: server.url, campusName: SITE_CAMPUS, cameraFile });
    }

    await use({ open, restart });
    await context?.close();
    rmSync(profile, { recursive: true });
    expect(faults).toEqual([]);
  },
});
