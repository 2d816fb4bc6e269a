import { readFileSync } from 'node:fs';
import { createRequire, isBuiltin } from 'node:module';

const { buildSync } = createRequire(import.meta.url)('esbuild');

const MOST_PACKAGES = 120;
const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
const manifest = readJson('package.json');

const { inputs } = buildSync({
  entryPoints: [manifest.bin['campus-wayfinding'], manifest.exports['.']],
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  outdir: 'unwritten',
  write: false,
  metafile: true,
}).metafile;

const packageOf = (specifier) => specifier.match(/^(@[^/]+\/)?[^/]+/)[0];

test('the command and the package import only what installing them brings', () => {
  const imported = Object.values(inputs)
    .flatMap(({ imports }) => imports)
    .filter(({ external, path }) => external && !isBuiltin(path) && !path.startsWith('.'))
    .map(({ path }) => packageOf(path));
  expect(imported).toEqual(expect.arrayContaining(['commander', 'pdfkit', 'saxes']));
  expect(imported.filter((name) => !(name in manifest.dependencies))).toEqual([]);
});

test('every module that they load is packed', () => {
  const isPacked = (file) => manifest.files.some((entry) => `${file}/`.startsWith(`${entry}/`));
  expect(Object.keys(inputs).filter((file) => !isPacked(file))).toEqual([]);
});

test(`installing them brings at most ${MOST_PACKAGES} packages`, () => {
  const suits = (allowed, value) => !allowed || allowed.includes(value);
  const installed = Object.values(readJson('package-lock.json').packages).filter(
    ({ dev, devOptional, os, cpu }) =>
      !dev && !devOptional && suits(os, process.platform) && suits(cpu, process.arch),
  );
  expect(installed.length).toBeLessThanOrEqual(MOST_PACKAGES);
});
