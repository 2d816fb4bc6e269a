// Draws the map's icons into assets/map. Run it after changing a colour or a drawing, and commit
// what it writes. What takes the faculty's colour is drawn white, and the style colours it.
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';
import sharp from 'sharp';
import { BADGE_SIZE, BLANK_SIZE, ICON_SCALE, PIN_SIZE } from '../src/map/style/constants.js';
import { mapColors } from '../src/theme/mapColors.js';

const require = createRequire(import.meta.url);
const FOLDER = fileURLToPath(new URL('../assets/map', import.meta.url));
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SYMBOL_FONT = openSync(require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`));
const SYMBOLS = require(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);
const WHITE = mapColors.ring;

mkdirSync(FOLDER, { recursive: true });

function save(name, [width, height], body, scale = ICON_SCALE) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * scale}" height="${height * scale}">${body}</svg>`;
  return sharp(Buffer.from(svg)).toFile(path.join(FOLDER, `${name}.png`));
}

/** A white symbol in the middle of a square of `size`. */
function symbolIn(size, symbol) {
  const height = size * 0.6;
  const scale = height / SYMBOL_FONT.unitsPerEm;
  const [x, baseline] = [(size - height) / 2, size / 2 + height * 0.375];
  return `<path d="${SYMBOL_FONT.glyphForCodePoint(SYMBOLS[symbol]).path.toSVG()}" fill="${WHITE}"
    transform="translate(${x} ${baseline}) scale(${scale} ${-scale})"/>`;
}

const ringedDisc = (size, radius, color, ringWidth) =>
  `<circle cx="${size / 2}" cy="${size / 2}" r="${radius}" fill="${color}" stroke="${WHITE}" stroke-width="${ringWidth}"/>`;

const PLACE_BADGES = [
  ['toilets', 'human-male-female', mapColors.service],
  ['men', 'human-male', mapColors.service],
  ['women', 'human-female', mapColors.service],
  ['wheelchair', 'wheelchair-accessibility', mapColors.service],
  ['prayer', 'mosque', mapColors.prayer],
  ['food', 'silverware-fork-knife', mapColors.food],
  ['clinic', 'medical-bag', mapColors.clinic],
  ['library', 'book-open-variant', mapColors.amenity],
  ['gate', 'gate', mapColors.amenity],
  ['parking', 'parking', mapColors.service],
  ['busStop', 'bus', mapColors.service],
  ['atm', 'cash', mapColors.amenity],
];
const FLOOR_CHANGE_SYMBOLS = [
  ['stairsUp', 'stairs-up'],
  ['stairsDown', 'stairs-down'],
  ['lift', 'elevator-passenger'],
  ['ramp', 'slope-uphill'],
];
for (const [name, symbol, color] of PLACE_BADGES) {
  const disc = ringedDisc(BADGE_SIZE, BADGE_SIZE / 2 - 1.25, color, 1.5);
  await save(name, [BADGE_SIZE, BADGE_SIZE], disc + symbolIn(BADGE_SIZE, symbol));
}
for (const [name, symbol] of FLOOR_CHANGE_SYMBOLS) await save(name, [30, 30], symbolIn(30, symbol));

await save('place', [14, 14], ringedDisc(14, 5, mapColors.amenity, 2));
await save('blank', [BLANK_SIZE, BLANK_SIZE], '', 1);
await save(
  'chevron',
  [8, 8],
  `<path d="M3 1.5 5.5 4 3 6.5" fill="none" stroke="${WHITE}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>`,
);

// A tinted image has a rough edge, which the ring covers.
const PIN = 'M15 39C12 32 2 25 2 15a13 13 0 0 1 26 0C28 25 18 32 15 39Z';
const pinSize = [PIN_SIZE.width, PIN_SIZE.height];
await save('pin', pinSize, `<path d="${PIN}" fill="${WHITE}"/>`);
await save(
  'pinRing',
  pinSize,
  `<path d="${PIN}" fill="none" stroke="${WHITE}" stroke-width="2" stroke-linejoin="round"/>
   <circle cx="15" cy="15" r="5" fill="${WHITE}"/>`,
);

await save(
  'cone',
  [96, 96],
  `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="48" cy="48" r="48">
     <stop offset="0.2" stop-color="${mapColors.position}" stop-opacity="0.85"/>
     <stop offset="1" stop-color="${mapColors.position}" stop-opacity="0"/>
   </radialGradient>
   <path d="M42 48 20 9a48 48 0 0 1 56 0L54 48Z" fill="url(#fade)"/>`,
);
