import { minBy } from 'es-toolkit/array/minBy';
import { boxAround, localPlane } from '../../../src/utils/geo.js';
import { directionTo, dot, leftOf, moved, segmentsOfRings } from '../geometry/vectors.js';

const LONGEST_SIDE_PX = 2048;
const SHARPEST_PX_PER_M = 32;
const MARGIN_M = 0.6;

export const turnedTo = (axis) => (point) => [dot(point, axis), dot(point, leftOf(axis))];

/** The direction, within 45° of east, along which a polygon fits the smallest box. */
export function mainAxisOf(polygon) {
  const axes = segmentsOfRings([polygon[0]]).map(([a, b]) => {
    let axis = directionTo(a, b);
    while (axis[0] < Math.abs(axis[1]) - 1e-9) axis = leftOf(axis);
    return axis;
  });
  return minBy(axes, (axis) => {
    const [west, south, east, north] = boxAround(polygon[0].map(turnedTo(axis)));
    return (east - west) * (north - south);
  });
}

/**
 * The picture's frame around `points`. It is turned to the building's walls, which keeps them
 * crisp and wastes no pixels.
 */
export function frameAround(points, outline, plane) {
  const [x, y] = mainAxisOf(outline);
  const rotation = Math.round((Math.atan2(-y, x) * 18000) / Math.PI) / 100 + 0;
  const axis = [Math.cos((rotation * Math.PI) / 180), -Math.sin((rotation * Math.PI) / 180)];
  const turn = turnedTo(axis);
  const [west, south, east, north] = boxAround(points.map(turn));
  const [widthM, heightM] = [east - west + 2 * MARGIN_M, north - south + 2 * MARGIN_M];
  const pxPerM = Math.min(
    SHARPEST_PX_PER_M,
    Math.floor((LONGEST_SIDE_PX * 1000) / Math.max(widthM, heightM)) / 1000,
  );
  const [width, height] = [widthM, heightM].map((metres) => Math.ceil(metres * pxPerM));
  const [midX, midY] = [(west + east) / 2, (south + north) / 2];
  const centre = moved(moved([0, 0], axis, midX), leftOf(axis), midY);
  const { toLngLat } = localPlane(...plane.toLngLat(...centre));
  const corner = ([right, up]) =>
    toLngLat((right * width) / pxPerM / 2, (up * height) / pxPerM / 2).map((degrees) =>
      Number(degrees.toFixed(8)),
    );
  return {
    width,
    height,
    pxPerM,
    rotation,
    bounds: [
      [-1, 1],
      [1, 1],
      [1, -1],
      [-1, -1],
    ].map(corner),
    toPixels(point) {
      const [u, v] = turn(point);
      return [width / 2 + (u - midX) * pxPerM, height / 2 - (v - midY) * pxPerM];
    },
  };
}
