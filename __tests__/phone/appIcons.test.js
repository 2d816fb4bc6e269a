import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { drawAppIcons } from '../../plugins/appIcons.js';

const folder = mkdtempSync(path.join(tmpdir(), 'campus-icon-'));
afterAll(() => rmSync(folder, { recursive: true }));

const image = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

test.each([
  ['is 600 by 512 pixels', () => image(600, 512).png().toBuffer()],
  ['is 64 by 64 pixels', () => image(64, 64).png().toBuffer()],
  ['is not a PNG image', () => image(512, 512).jpeg().toBuffer()],
  ['is not a PNG image', () => ''],
])('an icon that %s is refused by name', async (reason, content) => {
  const file = path.join(folder, 'crest.png');
  writeFileSync(file, await content());
  expect(() => drawAppIcons(folder, '#0b5394', file)).toThrow(`crest.png ${reason}`);
});
