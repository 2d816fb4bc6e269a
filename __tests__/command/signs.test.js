import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { smallCampus } from '../support/smallCampus.js';
import { workspace } from './helpers.js';

const MARKUP = '=1+1 <b>"x"</b> &amp;';

const campus = smallCampus();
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
    'Page 1: A0 "Architecture lobby". Where: Architecture Building, Ground floor, at 31.200000,30.020090, so that its reader faces north.',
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
  const pageImage = (page) =>
    execFileSync('pdftoppm', ['-r', '60', '-png', '-f', page, '-l', page, pdf]);

  test('is A4', () => {
    expect(execFileSync('pdfinfo', [pdf]).toString()).toMatch(/Pages: +2\n.*Page size: .*\(A4\)/s);
  });

  test.each([
    ['1', 'campuswayfinding://qr/A0'],
    ['2', 'campuswayfinding://qr/%D8%A8%202'],
  ])('number %s scans as its link', async (page, link) => {
    const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
    prepareZXingModule({ overrides: { wasmBinary: fs.readFileSync(wasm) } });
    const found = await readBarcodes(new Uint8Array(pageImage(page)));
    expect(found.map(({ text }) => text)).toEqual([link]);
  });

  test("holds the app's name, the code and markup as text", () => {
    const text = execFileSync('pdftotext', [pdf, '-']).toString();
    expect(text.split('\n')).toEqual(expect.arrayContaining(['Campus Wayfinding', 'A0', MARKUP]));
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
