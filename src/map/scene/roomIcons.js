import { BADGE_SIZE } from '../style/constants.js';
import { iconOf } from './campusFeatures.js';
import { collection, point } from './geojson.js';
import { screenPlane } from './screen.js';

const areToilets = ({ type }) => type === 'toilets';
// Renderers round an icon's box outwards.
const isWithinIcon = (pixels) => Math.abs(pixels) < BADGE_SIZE + 2;

/** The icon of two toilets together, which says whom they are for. */
function sharedIcon(one, other) {
  if (one === 'wheelchair') return other;
  return other === 'wheelchair' || other === one ? one : 'toilets';
}

/**
 * The rooms' icons at a zoom and bearing, none over another. Toilets come first, and those too close to tell
 * apart share one, so that a floor never seems to have the men's alone.
 */
export function roomIcons(rooms, view) {
  const marked = rooms.filter(iconOf).sort((a, b) => areToilets(b) - areToilets(a));
  const shown = [];
  for (const room of marked) {
    const { centroid } = room;
    const { toPixels } = screenPlane({ ...view, center: centroid });
    const over = shown.find((other) => toPixels(other.centroid).every(isWithinIcon));
    if (!over) shown.push({ centroid, icon: iconOf(room) });
    else if (areToilets(room)) over.icon = sharedIcon(over.icon, iconOf(room));
  }
  return collection(shown.map(({ centroid, icon }) => point(centroid, { icon })));
}
