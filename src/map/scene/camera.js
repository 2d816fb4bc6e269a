import { boxAround, localPlane } from '../../utils/geo.js';
import { MAX_ZOOM, ROOMS_ZOOM } from '../style/constants.js';
import { clearBoxes } from './covered.js';
import { screenPlane, zoomToSpan } from './screen.js';

const DEFAULT_MAX_ZOOM = 20;
const CAMPUS_MARGIN = 0.11;
const SMALLEST_FIT = 80;
// A pin stands above its point. Where there is little map to see, the margins shrink to a share of it.
const MARGIN = { top: 48, other: 24 };
const MOST_MARGIN = { top: 0.34, other: 0.1 };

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
 * The zoom from which an open building's rooms are labelled and can be tapped. Fitting the building
 * reaches it on any screen.
 */
export function roomsZoomOf({ outline }) {
  const { center, widthM, heightM } = extentOf(outline.coordinates[0]);
  return Math.min(ROOMS_ZOOM, zoomToSpan(center[1], Math.hypot(widthM, heightM), SMALLEST_FIT));
}

/** The part of a clear box that points may fill: its middle, width and height. */
function withinMargins([left, top, right, bottom]) {
  const margin = (side, length) => Math.min(MARGIN[side], MOST_MARGIN[side] * length);
  const [above, below] = [margin('top', bottom - top), margin('other', bottom - top)];
  return {
    x: (left + right) / 2,
    y: (top + above + bottom - below) / 2,
    width: right - left - 2 * margin('other', right - left),
    height: bottom - top - above - below,
  };
}

/**
 * The view that shows `points` largest, with `bearing` at the top, where nothing covers them.
 * @param {import('../../utils/covered.js').Covered} covered
 * @returns {{ center: number[], zoom: number, bearing: number }}
 */
export function fitCamera({ points, maxZoom = DEFAULT_MAX_ZOOM, bearing = 0 }, covered, size) {
  const closest = Math.min(maxZoom, MAX_ZOOM);
  const upClose = screenPlane({ center: points[0], zoom: closest, bearing });
  const [left, top, right, bottom] = boxAround(points.map(upClose.toPixels));
  const shrink = ({ width, height }) =>
    Math.min(1, width / (right - left), height / (bottom - top));
  const spaces = clearBoxes(covered, size).map(withinMargins);
  const roomy = spaces.filter(({ height }) => height >= SMALLEST_FIT);
  // A slightly closer view is not worth crowding the points into a strip.
  const merit = (space) => shrink(space) * (space.width * space.height) ** 0.25;
  const [space] = roomy.length > 0 ? roomy.sort((a, b) => merit(b) - merit(a)) : spaces;

  const [width, height] = [space.width, space.height].map((side) => Math.max(SMALLEST_FIT, side));
  const scale = shrink({ width, height });
  const zoom = closest + Math.log2(scale);
  // What does not fit spills downwards, which keeps the pin in sight.
  const spill = Math.max(0, (bottom - top) * scale - space.height);
  const middle = upClose.toLngLat([(left + right) / 2, (top + bottom) / 2]);
  const center = screenPlane({ center: middle, zoom, bearing }).toLngLat([
    size.width / 2 - space.x,
    size.height / 2 - space.y - spill / 2,
  ]);
  return { center, zoom, bearing };
}
