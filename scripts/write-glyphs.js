// Writes the map's fonts, in the form that Mapbox reads, into the folder that is its argument.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { FONTS } from '../src/map/style/constants.js';
import { glyphRange, RANGE_SIZE } from './glyphRanges.js';

const require = createRequire(import.meta.url);
const WEIGHTS = { [FONTS.regular]: '400Regular', [FONTS.bold]: '700Bold' };
const LAST_CODE_POINT = 0xffff;

for (const [name, weight] of Object.entries(WEIGHTS)) {
  const font = await readFile(
    require.resolve(
      `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`,
    ),
  );
  const folder = path.join(process.argv[2], name);
  await mkdir(folder, { recursive: true });
  // Empty ranges are written too: Mapbox draws no label of a source while a range is missing.
  for (let start = 0; start < LAST_CODE_POINT; start += RANGE_SIZE) {
    const file = path.join(folder, `${start}-${start + RANGE_SIZE - 1}.pbf`);
    await writeFile(file, await glyphRange(font, start));
  }
}
