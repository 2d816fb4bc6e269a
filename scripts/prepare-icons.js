// Cuts Ionicons down to the icons in use, so that the app loads a few kilobytes and not 390.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { ICONS } from '../src/theme/icons.js';

const require = createRequire(import.meta.url);
const SOURCE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUT = new URL('../build/icons/', import.meta.url);

const ionicons = require(`${SOURCE}/glyphmaps/Ionicons.json`);
const glyphs = Object.fromEntries(
  Object.entries(ICONS).map(([use, name]) => [use, ionicons[name]]),
);
const font = await readFile(require.resolve(`${SOURCE}/Fonts/Ionicons.ttf`));
const subset = await subsetFont(font, String.fromCodePoint(...Object.values(glyphs)));

await mkdir(OUT, { recursive: true });
await writeFile(new URL('icons.ttf', OUT), subset);
await writeFile(new URL('glyphs.json', OUT), JSON.stringify(glyphs));
