import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeTogether } from '../tools/files.js';
import { hashOf } from '../tools/hash.js';

const FOLDER = './build/app-icons';
const LEAST_SIDE = 512;
const PNG_START = '89504e470d0a1a0a';

const PIN = 'M15 39C12 32 2 25 2 15a13 13 0 0 1 26 0C28 25 18 32 15 39Z';

/** The app's own mark, in a square of 100: a pin that holds a pointed-arch doorway. */
const DEFAULT_PICTURE = `
  <mask id="doorway">
    <path d="${PIN}" fill="white"/>
    <path d="M9.5 22V14.5C9.5 11 12.5 9.5 15 7.2 17.5 9.5 20.5 11 20.5 14.5V22Z"/>
  </mask>
  <g transform="translate(50 51) scale(1.85) translate(-15 -20.5)">
    <rect width="30" height="40" fill="white" mask="url(#doorway)"/>
    <path d="M12 22V15.2C12 13 13.6 12 15 10.7 16.4 12 18 13 18 15.2V22Z" fill="#ffca89"/>
  </g>`;

function pictureIn(file) {
  const png = readFileSync(file);
  const isPng = png.length > 24 && png.toString('hex', 0, 8) === PNG_START;
  const [width, height] = isPng ? [png.readUInt32BE(16), png.readUInt32BE(20)] : [];
  if (!isPng || width !== height || width < LEAST_SIDE) {
    const found = isPng ? `is ${width} by ${height} pixels` : 'is not a PNG image';
    throw new Error(
      `${file} ${found}. The app's icon must be a square PNG, ${LEAST_SIDE} pixels wide or more.`,
    );
  }
  return `<image width="100" height="100" href="data:image/png;base64,${png.toString('base64')}"/>`;
}

/**
 * Draws the app's icons, unless they are there, and gives their paths from `projectRoot`.
 * @param {string} [iconFile] the faculty's picture, which is laid over `color`
 */
export function drawAppIcons(projectRoot, color, iconFile) {
  const picture = iconFile ? pictureIn(iconFile) : DEFAULT_PICTURE;
  const whole = `<rect width="100" height="100" fill="${color}"/>${picture}`;
  // Android shows only the middle 72 of a launcher icon's 108 units, and as little of a splash image.
  const inset = `<g transform="translate(50 50) scale(${72 / 108}) translate(-50 -50)">${picture}</g>`;

  function draw(body, side) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100">${body}</svg>`;
    const name = `${FOLDER}/${hashOf(svg).slice(0, 32)}.png`;
    const file = path.join(projectRoot, name);
    if (!existsSync(file)) {
      // Expo reads its config synchronously, so another process does the drawing.
      const script = path.join(projectRoot, 'scripts/svg-to-png.js');
      const png = execFileSync(process.execPath, [script], { input: svg, maxBuffer: Infinity });
      writeTogether([[file, png]]);
    }
    return name;
  }
  return {
    icon: draw(whole, 1024),
    mark: draw(inset, 1024),
    homeScreen: Object.fromEntries([192, 512].map((side) => [side, draw(whole, side)])),
  };
}
