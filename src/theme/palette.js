const MAROON = '#912338';
const WHITE = '#ffffff';
const BLACK = '#000000';

/** WCAG's least contrast for body text. */
export const READABLE_CONTRAST = 4.5;

const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminanceOf(hex) {
  const [red, green, blue] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio of two `#rrggbb` colours, from 1 to 21. */
export function contrastOf(one, other) {
  const [darker, lighter] = [one, other].map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** The opaque colour that `color` makes when laid over `ground` at `percent`. */
export function blend(color, percent, ground = WHITE) {
  const below = channelsOf(ground);
  const channels = channelsOf(color).map(
    (value, i) => below[i] + ((value - below[i]) * percent) / 100,
  );
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

/** The most of `color`, up to `percent`, that leaves `ground` readable beside that same colour. */
function readablePercent(color, percent, ground) {
  const isReadable = contrastOf(color, blend(color, percent, ground)) >= READABLE_CONTRAST;
  return isReadable || percent === 0 ? percent : readablePercent(color, percent - 1, ground);
}

function shadesOf(primary) {
  const tint = (percent) => blend(primary, readablePercent(primary, percent, WHITE));
  return {
    primary,
    primaryDark: blend(BLACK, 30, primary),
    primaryWash: tint(8),
    primarySoft: tint(4),
    primaryEdge: blend(primary, 18),
    onPrimaryMuted: tint(18),
    onPrimaryWash: `rgba(255, 255, 255, ${readablePercent(WHITE, 16, primary) / 100})`,
  };
}

// The default look has shades of its own, which are warmer than a plain blend.
const DEFAULT_SHADES = {
  ...shadesOf(MAROON),
  primaryDark: '#6B0F1A',
  primarySoft: '#fff5f6',
  primaryEdge: '#f2d6da',
  onPrimaryMuted: '#f2d6da',
};

const NEUTRALS = {
  onPrimary: WHITE,
  surface: WHITE,
  chip: '#f3f3f3',
  divider: '#ececec',
  switchOff: '#8a8a8a',
  text: '#111111',
  textSoft: '#333333',
  textMuted: '#666666',
  error: '#b00020',
  highlight: '#ffe3bf',
  scrim: 'rgba(17, 17, 17, 0.55)',
  shadow: 'rgba(17, 17, 17, 0.18)',
  camera: '#111111',
};

/** Every colour of a campus's app, signs and site: its faculty's colour, or else maroon. */
export const paletteOf = ({ app }) => ({
  ...NEUTRALS,
  ...(app?.color ? shadesOf(app.color) : DEFAULT_SHADES),
});
