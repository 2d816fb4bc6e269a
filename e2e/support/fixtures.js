import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { App } from './App.js';
import { browserOptions } from './chromium.js';
import { serveWeb } from './webBuilds.js';

const WORKER = { scope: 'worker' };

export const test = base.extend({
  campusName: ['demo', { option: true }],

  cameraFile: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'camera-'));
      await use(path.join(folder, 'camera.y4m'));
      await rm(folder, { recursive: true });
    },
    WORKER,
  ],

  launchOptions: [
    ({ cameraFile }, use) =>
      use(
        browserOptions([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
        ]),
      ),
    WORKER,
  ],

  /** Every flow fails if a request leaves the app's origin or an error goes uncaught. */
  app: async ({ page, context, campusName, cameraFile }, use) => {
    const { origin, close } = await serveWeb(campusName);
    const faults = [];
    await context.route(
      (url) => url.origin !== origin,
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => faults.push(`socket to ${socket.url()}`));
    page.on('pageerror', (error) => faults.push(error.message));

    await use(new App({ page, origin, campusName, cameraFile }));

    await page.close();
    close();
    expect(faults).toEqual([]);
  },
});

export { expect };
