import { boxAround, localPlane } from '../../utils/geo.js';
import { MAX_ZOOM } from '../style/constants.js';

// Both renderers draw the world 512 pixels wide at zoom 0.
const METRES_PER_PIXEL_AT_ZOOM_0 = 40075016.686 / 512;
const DEFAULT_PADDING = { top: 96, bottom: 96, horizontal: 20 };
const DEFAULT_MAX_ZOOM = 20;
const CAMPUS_MARGIN = 0.11;
const SMALLEST_WINDOW = 80;

export const metresPerPixel = (lat, zoom) =>
  (METRES_PER_PIXEL_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;

/** The zoom at which `metres` on the ground take up `pixels`. */
export const zoomToSpan = (lat, metres, pixels) =>
  Math.log2((metresPerPixel(lat, 0) * pixels) / metres);

/** The middle of the box around points, and its width and height in metres. */
export function extentOf(points) {
  const [west, south, east, north] = boxAround(points);
  const center = [(west + east) / 2, (south + north) / 2];
  const [halfWidth, halfHeight] = localPlane(...center).toMetres(east, north);
  return { center, widthM: 2 * halfWidth, heightM: 2 * halfHeight };
}

const pointsOf = (coordinates) =>
  typeof coordinates[0] === 'number' ? [coordinates] : coordinates.flatMap(pointsOf);

/** Points that frame the buildings that have floors, with room for their names and the gates. */
export function campusPoints({ buildings, ground }) {
  const shapes =
    [
      buildings
        .filter((building) => building.floors.length > 0)
        .map((building) => building.outline),
      buildings.map((building) => building.outline),
      ground?.features.map((feature) => feature.geometry),
    ].find((candidates) => candidates?.length) ?? [];
  const points = shapes.flatMap((shape) => pointsOf(shape.coordinates));
  const { center, widthM, heightM } = extentOf(points.length ? points : [[0, 0]]);
  const reach = 0.5 + CAMPUS_MARGIN;
  return [-reach, reach].map((side) =>
    localPlane(...center).toLngLat(side * widthM, side * heightM),
  );
}

/**
 * The centre and zoom that show `points` in the part of a view that `padding` leaves clear.
 * @returns {{ center: number[], zoom: number, coveredBottom: number }}
 */
export function fitCamera({ points, maxZoom, padding }, { width, height }) {
  const { top, bottom, horizontal } = { ...DEFAULT_PADDING, ...padding };
  const { center, widthM, heightM } = extentOf(points);
  const clearWidth = Math.max(SMALLEST_WINDOW, width - 2 * horizontal);
  const clearHeight = Math.max(SMALLEST_WINDOW, height - top - bottom);
  const zoom = Math.min(
    maxZoom ?? DEFAULT_MAX_ZOOM,
    MAX_ZOOM,
    zoomToSpan(center[1], widthM, clearWidth),
    zoomToSpan(center[1], heightM, clearHeight),
  );
  const northM = ((top - bottom) / 2) * metresPerPixel(center[1], zoom);
  return { center: localPlane(...center).toLngLat(0, northM), zoom, coveredBottom: bottom };
}
