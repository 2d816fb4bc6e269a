// Draws the images in assets/: the map's icons, the app's icon and the splash image.
// Run it after changing a colour or a drawing, and commit what it writes.
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ICON_SCALE } from '../src/map/style/constants.js';
import { colors } from '../src/theme/colors.js';
import { mapColors } from '../src/theme/mapColors.js';

const require = createRequire(import.meta.url);
const ASSETS = fileURLToPath(new URL('../assets', import.meta.url));
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SYMBOL_FONT = require.resolve(`${VENDOR}/Fonts/MaterialCommunityIcons.ttf`);
const SYMBOLS = require(`${VENDOR}/glyphmaps/MaterialCommunityIcons.json`);
const WHITE = colors.onPrimary;

function save(name, [width, height], scale, body) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: scale },
    font: { fontFiles: [SYMBOL_FONT], loadSystemFonts: false },
  });
  const file = path.join(ASSETS, `${name}.png`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, image.render().asPng());
}

/** A white symbol on a coloured disc in a white ring. */
function badge(name, symbol, color, size) {
  const middle = size / 2;
  const symbolSize = size * 0.6;
  save(
    `map/${name}`,
    [size, size],
    ICON_SCALE,
    `<circle cx="${middle}" cy="${middle}" r="${middle - 1.25}" fill="${color}" stroke="${WHITE}" stroke-width="1.5"/>
     <text x="${middle}" y="${middle + symbolSize * 0.375}" font-size="${symbolSize}" fill="${WHITE}"
       text-anchor="middle">&#${SYMBOLS[symbol]};</text>`,
  );
}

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
const FLOOR_CHANGE_BADGES = [
  ['stairsUp', 'stairs-up'],
  ['stairsDown', 'stairs-down'],
  ['lift', 'elevator-passenger'],
  ['ramp', 'slope-uphill'],
];
for (const [name, symbol, color] of PLACE_BADGES) badge(name, symbol, color, 24);
for (const [name, symbol] of FLOOR_CHANGE_BADGES) badge(name, symbol, mapColors.route, 30);

save(
  'map/place',
  [14, 14],
  ICON_SCALE,
  `<circle cx="7" cy="7" r="5" fill="${mapColors.amenity}" stroke="${WHITE}" stroke-width="2"/>`,
);

const PIN = 'M15 39C12 32 2 25 2 15a13 13 0 0 1 26 0C28 25 18 32 15 39Z';
save(
  'map/pin',
  [30, 40],
  ICON_SCALE,
  `<path d="${PIN}" fill="${mapColors.route}" stroke="${WHITE}" stroke-width="2" stroke-linejoin="round"/>
   <circle cx="15" cy="15" r="5" fill="${WHITE}"/>`,
);
save(
  'map/chevron',
  [8, 8],
  ICON_SCALE,
  `<path d="M3 1.5 5.5 4 3 6.5" fill="none" stroke="${WHITE}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>`,
);

/** The app's mark, in a square of 100: a pin that holds a pointed-arch doorway. */
const mark = (scale) => `
  <mask id="doorway">
    <path d="${PIN}" fill="white"/>
    <path d="M9.5 22V14.5C9.5 11 12.5 9.5 15 7.2 17.5 9.5 20.5 11 20.5 14.5V22Z"/>
  </mask>
  <g transform="translate(50 51) scale(${scale}) translate(-15 -20.5)">
    <rect width="30" height="40" fill="${WHITE}" mask="url(#doorway)"/>
    <path d="M12 22V15.2C12 13 13.6 12 15 10.7 16.4 12 18 13 18 15.2V22Z" fill="${mapColors.destination}"/>
  </g>`;
const GROUND = `<rect width="100" height="100" fill="${colors.primary}"/>`;

save('icon', [100, 100], 10.24, GROUND + mark(1.85));
save('favicon', [100, 100], 0.64, GROUND + mark(2.2));
// Android crops its icon and its splash image to a circle, so there the mark is smaller.
save('mark', [100, 100], 10.24, mark(1.35));
