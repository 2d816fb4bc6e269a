import { haversineM, ringsContain } from '../../utils/geo.js';
import { OUTDOOR_PLACES_ZOOM, ROOMS_ZOOM } from '../style/constants.js';
import { metresPerPixel } from './camera.js';

const FINGER_RADIUS = 22;

/**
 * What a tap landed on. The renderers' own queries are not used, since Mapbox answers with every
 * feature near the finger.
 * @param {{ rooms: object[], outdoors: object[], buildings: object[] }} shown
 * @returns {{ placeId?: string, buildingId?: string }} empty for bare ground
 */
export function hitTest({ rooms, outdoors, buildings }, [lng, lat], zoom) {
  const holdsTap = ({ outline }) => outline && ringsContain(outline.coordinates, lng, lat);
  const distanceM = ({ centroid }) => haversineM(lng, lat, ...centroid);
  const nearest = (places) => places.sort((a, b) => distanceM(a) - distanceM(b))[0];
  const isUnderFinger = (place) => distanceM(place) <= FINGER_RADIUS * metresPerPixel(lat, zoom);

  const building = buildings.find(holdsTap);
  const visibleRooms = zoom >= ROOMS_ZOOM - 1 ? rooms : [];
  const visibleOutdoors = outdoors.filter(
    ({ type }) => type === 'gate' || zoom >= OUTDOOR_PLACES_ZOOM,
  );
  const place =
    nearest(visibleRooms.filter((room) => !room.outline && isUnderFinger(room))) ??
    nearest(visibleRooms.filter(holdsTap)) ??
    (building ? undefined : nearest(visibleOutdoors.filter(isUnderFinger)));

  if (place) return { placeId: place.id };
  // A building's name can lie over its courtyard.
  const around =
    building ?? buildings.find(({ outline }) => ringsContain([outline.coordinates[0]], lng, lat));
  return around ? { buildingId: around.id } : {};
}
