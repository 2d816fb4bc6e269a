import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { scratchFolder } from './phoneBuilds.js';
import { campusFolder, runCommand } from './webBuilds.js';

export const ICON_COLOR = { r: 240, g: 160, b: 20 };

export const FACULTY = {
  siteUrl: 'https://eng.example.edu/map/',
  app: {
    nameAr: 'دليل الهندسة',
    nameEn: 'King\'s "Eng" <R&D>',
    color: '#0b5d3b',
    icon: 'crest.png',
    androidPackage: 'edu.example.eng.map',
    androidCertificates: [Array(32).fill('AB').join(':')],
    iosBundleId: 'edu.example.eng-map',
    appleTeamId: 'ABCDE12345',
  },
};

/** Builds the demo campus under `name`, with every setting of a faculty's own. */
export async function importFaculty(name) {
  const source = scratchFolder();
  cpSync('campus/demo', source, { recursive: true });
  writeFileSync(path.join(source, 'settings.json'), JSON.stringify(FACULTY));
  const create = { width: 512, height: 512, channels: 3, background: ICON_COLOR };
  await sharp({ create }).toFile(path.join(source, FACULTY.app.icon));
  runCommand('import', source, '--out', campusFolder(name), '--quiet');
  return {
    env: { CAMPUS_BUILD_DIR: path.resolve(campusFolder(name)) },
    remove: () => rmSync(source, { recursive: true }),
  };
}

/** The colour in the middle of an image. */
export async function middleColorOf(file) {
  const { data } = await sharp(file)
    .resize(9, 9, { kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const [r, g, b] = data.subarray(40 * 3);
  return { r, g, b };
}
