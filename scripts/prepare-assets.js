// Copies the files that the app loads by address, so that none is fetched from another host.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const folder = fileURLToPath(new URL('../public/generated', import.meta.url));

const FILES = ['maplibre-gl/dist/maplibre-gl-worker.mjs', 'zxing-wasm/reader/zxing_reader.wasm'];

mkdirSync(folder, { recursive: true });
for (const file of FILES) {
  copyFileSync(require.resolve(file), path.join(folder, path.basename(file)));
}
