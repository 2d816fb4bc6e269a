import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { visualRuns } from '../../tools/signs/visualRuns.js';
import { smallCampus } from '../support/smallCampus.js';
import { workspace } from './helpers.js';

const MARKUP = '=1+1 <b>"x"</b> &amp;';

const campus = smallCampus();
campus.qrAnchors[0].labelEn = MARKUP;
Object.assign(campus.qrAnchors[1], {
  code: 'ب 2',
  labelAr: `${MARKUP} ${'ممر الطابق الثاني '.repeat(12)}`,
  labelEn: MARKUP,
});
const space = workspace({ 'built/campus.json': campus });
const { stdout } = space.run('signs', '--campus', 'built');
const pdf = space.pathOf('signs.pdf');

test('the command lists where each sign hangs', () => {
  expect(stdout.trimEnd().split('\n')).toEqual([
    `Page 1: A0 "${MARKUP}". Where: Architecture Building, Ground floor, at 31.200000,30.020090, so that its reader faces north.`,
    `Page 2: ب 2 "${MARKUP}". Where: Architecture Building, Floor 2, at 31.200000,30.020090.`,
    'Wrote 2 A4 signs to signs.pdf.',
  ]);
});

test('a file that is no PDF is not replaced', () => {
  space.write('rooms.csv', 'mine');
  expect(space.run('signs', '--campus', 'built', '--out', 'rooms.csv').status).toBe(1);
  expect(space.read('rooms.csv')).toBe('mine');
});

const hasPoppler = !spawnSync('pdftoppm', ['-v']).error;

(hasPoppler ? describe : describe.skip)('a printed page (skipped without poppler-utils)', () => {
  const pageImage = (page, file = pdf) =>
    execFileSync('pdftoppm', ['-r', '60', '-png', '-f', page, '-l', page, file]);
  const linesOf = (file) =>
    execFileSync('pdftotext', ['-l', '1', file, '-']).toString().split('\n');

  async function scan(image) {
    const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
    prepareZXingModule({ overrides: { wasmBinary: fs.readFileSync(wasm) } });
    return (await readBarcodes(new Uint8Array(image))).map(({ text }) => text);
  }

  test('is A4', () => {
    expect(execFileSync('pdfinfo', [pdf]).toString()).toMatch(/Pages: +2\n.*Page size: .*\(A4\)/s);
  });

  test.each([
    ['1', 'campuswayfinding://qr/A0'],
    ['2', 'campuswayfinding://qr/%D8%A8%202'],
  ])('number %s scans as its link', async (page, link) => {
    expect(await scan(pageImage(page))).toEqual([link]);
  });

  test("holds the app's name, the code and markup as text", () => {
    expect(linesOf(pdf)).toEqual(expect.arrayContaining(['Campus Wayfinding', 'A0', MARKUP]));
  });

  test("leads to the faculty's site, under its name and colour", async () => {
    const app = { nameAr: 'دليل الهندسة', nameEn: 'Engineering Guide', color: '#0b5394' };
    space.write('own/campus.json', { ...campus, siteUrl: 'https://example.edu/map/', app });
    space.run('signs', '--campus', 'own', '--out', 'own.pdf');
    const own = space.pathOf('own.pdf');
    const image = pageImage('1', own);
    expect(await scan(image)).toEqual(['https://example.edu/map/#qr/A0']);
    expect(linesOf(own)).toEqual(expect.arrayContaining(['Engineering Guide', 'example.edu/map']));
    const header = sharp(image).extract({ left: 50, top: 70, width: 1, height: 1 });
    expect((await header.raw().toBuffer()).toString('hex')).toBe('0b5394');
  });

  test('draws a long Arabic label, and keeps it inside the margins', async () => {
    const darkestIn = async (left, width) => {
      const label = { left, width, top: 120, height: 90 };
      const pixels = await sharp(pageImage('2')).extract(label).greyscale().raw().toBuffer();
      return pixels.reduce((darkest, value) => Math.min(darkest, value));
    };
    expect(await darkestIn(40, 400)).toBeLessThan(60);
    expect([await darkestIn(0, 28), await darkestIn(468, 28)]).toEqual([255, 255]);
  });
});

test.each([
  ['معمل B-204 (الثاني)', 'rtl', [' )الثاني(', 'B-204', 'معمل ']],
  ['قاعة ١٢', 'rtl', ['٢١', 'قاعة ']],
  ['Outside مبنى العلوم', 'ltr', ['Outside ', 'مبنى العلوم']],
])('%s is handed to PDFKit in the order that it is seen', (line, direction, runs) => {
  expect(visualRuns(line, direction)).toEqual(runs);
});
