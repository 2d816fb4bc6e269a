import { haversineM } from '../../utils/geo.js';
import { remember } from '../../utils/remember.js';
import { addTo } from './catalogue/TermTable.js';

/**
 * Makes `neighbourOf(place)`: for a place that reads just like another on its floor, such as the
 * second "Men's Toilets" with no code, the nearest place there that does not. Else null.
 */
export function createNamesakes(places) {
  const floorOf = ({ buildingId, level }) => `${buildingId} ${level}`;
  const byFloor = new Map();
  places.forEach((place) => addTo(byFloor, floorOf(place), place));

  return remember(Infinity, (place) => {
    if (place.code || !place.centroid) return null;
    const others = byFloor.get(floorOf(place)) ?? [];
    const hasNamesake = (one) =>
      !one.code && others.some((other) => other.id !== one.id && other.nameAr === one.nameAr);
    if (!hasNamesake(place)) return null;
    const away = ({ centroid }) => haversineM(...place.centroid, ...centroid);
    const landmarks = others.filter(
      (one) => one.centroid && one.type !== 'building' && !hasNamesake(one),
    );
    return landmarks.sort((a, b) => away(a) - away(b))[0] ?? null;
  });
}
