// Writes MapLibre's worker where the open map view loads it from. MapLibre ships it as a module,
// and only a classic script starts in every WebView.
import { buildSync } from 'esbuild';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

buildSync({
  entryPoints: [createRequire(import.meta.url).resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')],
  outfile: fileURLToPath(new URL('../public/generated/maplibre-worker.js', import.meta.url)),
  format: 'iife',
  target: 'es2020',
  minify: true,
});
