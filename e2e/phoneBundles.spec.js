import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { BUILDS, runExpo, scratchFolder } from './support/phoneBuilds.js';
import { campusFolder, runCommand } from './support/webBuilds.js';

const env = { CAMPUS_BUILD_DIR: campusFolder('phone') };

test.describe.configure({ timeout: 900_000 });

let output;
test.beforeAll(() => runCommand('import', 'campus/demo', '--out', env.CAMPUS_BUILD_DIR, '--quiet'));
test.beforeEach(() => (output = scratchFolder()));
test.afterEach(() => rmSync(output, { recursive: true }));

const readJson = (folder, file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8'));

for (const { name, token } of BUILDS) {
  test(`the Android and iOS bundles export ${name}`, () => {
    // Hermes's compiler has no build for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const platforms = ['--platform=android', '--platform=ios'];
    runExpo('cli', ['export', ...platforms, ...bytecode, '--output-dir', output], { token, env });

    const { fileMetadata } = readJson(output, 'metadata.json');
    expect(Object.keys(fileMetadata).sort()).toEqual(['android', 'ios']);
    for (const { bundle, assets } of Object.values(fileMetadata)) {
      const code = readFileSync(path.join(output, bundle), 'latin1');
      expect(code.includes('RNMBXModule'), 'Mapbox is bundled').toBe(Boolean(token));
      expect(code.includes('maplibregl-canvas'), 'MapLibre is outside its page').toBe(false);
      expect(assets.filter((asset) => asset.ext === 'html')).toHaveLength(1);
      expect(assets.filter((asset) => asset.ext === 'wasm')).toEqual([]);
    }
  });
}
