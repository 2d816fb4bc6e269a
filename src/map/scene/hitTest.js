import { haversineM, localPlane, ringsContain } from '../../utils/geo.js';
import { nearestOnRings } from '../../utils/rings.js';
import { OUTDOOR_PLACES_ZOOM, ROOMS_ZOOM } from '../style/constants.js';
import { metresPerPixel } from './camera.js';

const FINGER_RADIUS = 22;

/** The candidate that is nearest by `distanceOf`, if any is within `reach`. */
function nearest(candidates, distanceOf, reach = Infinity) {
  const [first] = candidates
    .map((candidate) => ({ candidate, distance: distanceOf(candidate) }))
    .sort((a, b) => a.distance - b.distance);
  return first?.distance <= reach ? first.candidate : undefined;
}

/** How far a point is outside a building. Its courtyard, where its name can lie, is inside. */
function metresOutside({ outline }, lng, lat) {
  const [wall] = outline.coordinates;
  if (ringsContain([wall], lng, lat)) return 0;
  const { toMetres } = localPlane(lng, lat);
  const corners = wall.map((corner) => toMetres(...corner));
  return nearestOnRings([corners], [0, 0]).distance;
}

/**
 * What a tap landed on. The renderers' own queries are not used, since Mapbox answers with every
 * feature near the finger.
 * @param {{ rooms: object[], outdoors: object[], buildings: object[] }} shown
 * @returns {{ placeId?: string, buildingId?: string }} empty for bare ground
 */
export function hitTest({ rooms, outdoors, buildings }, [lng, lat], zoom) {
  const fingerM = FINGER_RADIUS * metresPerPixel(lat, zoom);
  const holdsTap = ({ outline }) => outline && ringsContain(outline.coordinates, lng, lat);
  const toMiddle = ({ centroid }) => haversineM(lng, lat, ...centroid);
  const isCloseUp = zoom >= ROOMS_ZOOM;

  const building = buildings.find(holdsTap);
  const labelledRooms = isCloseUp ? rooms : [];
  const pointRooms = labelledRooms.filter((room) => !room.outline);
  const labelledOutdoors = outdoors.filter(
    ({ type }) => type === 'gate' || zoom >= OUTDOOR_PLACES_ZOOM,
  );
  const place =
    nearest(pointRooms, toMiddle, fingerM) ??
    nearest(labelledRooms.filter(holdsTap), toMiddle) ??
    (building ? undefined : nearest(labelledOutdoors, toMiddle, fingerM));
  if (place) return { placeId: place.id };

  // From afar a building can be smaller than a finger.
  const reached =
    building ??
    nearest(buildings, (other) => metresOutside(other, lng, lat), isCloseUp ? 0 : fingerM);
  return reached ? { buildingId: reached.id } : {};
}
