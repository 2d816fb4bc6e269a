import { localPlane } from '../../utils/geo.js';

// Both renderers draw the world 512 pixels wide at zoom 0.
const METRES_PER_PIXEL_AT_ZOOM_0 = 40075016.686 / 512;

export const metresPerPixel = (lat, zoom) =>
  (METRES_PER_PIXEL_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;

/** The zoom at which `metres` on the ground take up `pixels`. */
export const zoomToSpan = (lat, metres, pixels) =>
  Math.log2((metresPerPixel(lat, 0) * pixels) / metres);

/** Pixels right of and below `center`, on a map with the compass direction `bearing` at its top. */
export function screenPlane({ center, zoom, bearing = 0 }) {
  const ground = localPlane(...center);
  const scale = metresPerPixel(center[1], zoom);
  const radians = (bearing * Math.PI) / 180;
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  // A turn with a flip is its own inverse.
  const turn = (x, y) => [x * cos - y * sin, -x * sin - y * cos];
  return {
    toPixels: (lngLat) => turn(...ground.toMetres(...lngLat)).map((metres) => metres / scale),
    toLngLat: ([x, y]) => ground.toLngLat(...turn(x * scale, y * scale)),
  };
}
