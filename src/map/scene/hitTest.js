import { haversineM, localPlane, ringsContain } from '../../utils/geo.js';
import { nearestOnRings } from '../../utils/rings.js';
import { OUTDOOR_PLACES_ZOOM, PIN_SIZE, ROOMS_ZOOM } from '../style/constants.js';
import { metresPerPixel, screenPlane } from './screen.js';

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

/** Whether a finger is on the pin, which stands upright on its door however the map is turned. */
function isOnPin({ door }, tap, view) {
  const [x, y] = screenPlane({ ...view, center: door }).toPixels(tap);
  return Math.abs(x) <= FINGER_RADIUS && y <= 0 && y >= -PIN_SIZE.height;
}

/**
 * What a tap landed on. The renderers' own queries are not used, since Mapbox answers with every
 * feature near the finger.
 * @param {object} shown the `rooms` that are labelled and their `openBuildingId`, the places
 *   `outdoors`, the `buildings`, and the `pin` with its `placeId` and `door`
 * @param {{ zoom: number, bearing: number }} view
 * @returns {{ placeId?: string, buildingId?: string }} empty for bare ground or a corridor
 */
export function hitTest({ rooms, openBuildingId, outdoors, buildings, pin }, tap, view) {
  if (pin && isOnPin(pin, tap, view)) return { placeId: pin.placeId };
  const [lng, lat] = tap;
  const fingerM = FINGER_RADIUS * metresPerPixel(lat, view.zoom);
  const holdsTap = ({ outline }) => outline && ringsContain(outline.coordinates, lng, lat);
  const toMiddle = ({ centroid }) => haversineM(lng, lat, ...centroid);

  const building = buildings.find(holdsTap);
  const pointRooms = rooms.filter((room) => !room.outline);
  const labelledOutdoors = outdoors.filter(
    ({ type }) => type === 'gate' || view.zoom >= OUTDOOR_PLACES_ZOOM,
  );
  const place =
    nearest(pointRooms, toMiddle, fingerM) ??
    nearest(rooms.filter(holdsTap), toMiddle) ??
    (building ? undefined : nearest(labelledOutdoors, toMiddle, fingerM));
  if (place) return { placeId: place.id };

  // From afar a building can be smaller than a finger.
  const reachM = view.zoom >= ROOMS_ZOOM ? 0 : fingerM;
  const reached = building ?? nearest(buildings, (other) => metresOutside(other, lng, lat), reachM);
  return reached && reached.id !== openBuildingId ? { buildingId: reached.id } : {};
}
