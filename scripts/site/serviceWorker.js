import path from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Writes the worker that keeps every file in `folder` for use with no network. A new worker waits
 * until src/device/site.web.js lets it take over.
 * @returns {Promise<{ count: number, size: number }>} how many files and bytes a first visit fetches
 */
export const writeServiceWorker = (folder) =>
  generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox would leave out the fonts and the scanner, which lie under assets/node_modules,
    // and any large file, such as a large campus.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // A file with its hash in its name need not be fetched twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\.\w+$/,
    // Mail and chat programs add their own query to a link.
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
