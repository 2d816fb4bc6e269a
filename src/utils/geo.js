const EARTH_RADIUS_M = 6371008.8;
const RADIANS = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Great-circle distance in metres. */
export function haversineM(lng1, lat1, lng2, lat2) {
  const sinLat = Math.sin(((lat2 - lat1) * RADIANS) / 2);
  const sinLng = Math.sin(((lng2 - lng1) * RADIANS) / 2);
  const h = sinLat * sinLat + Math.cos(lat1 * RADIANS) * Math.cos(lat2 * RADIANS) * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(h));
}

/** A flat frame in metres around a point, x east and y north. Good for a few kilometres. */
export function localPlane(originLng, originLat) {
  const metresPerLng = METRES_PER_DEGREE * Math.cos(originLat * RADIANS);
  return {
    toMetres: (lng, lat) => [
      (lng - originLng) * metresPerLng,
      (lat - originLat) * METRES_PER_DEGREE,
    ],
    toLngLat: (x, y) => [originLng + x / metresPerLng, originLat + y / METRES_PER_DEGREE],
  };
}

/** The compass direction, 0 to 360, of a move east by `dx` and north by `dy`. */
export function compassDeg(dx, dy) {
  const deg = Math.atan2(dx, dy) / RADIANS + 360;
  return deg < 360 ? deg : deg - 360;
}

/** The turn from one compass direction to another, -180 to 180. Right is positive. */
export function turnDeg(fromDeg, toDeg) {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

/** Whether a point lies inside polygon rings: the outer ring, then its holes. */
export function ringsContain(rings, x, y) {
  let inside = false;
  for (const ring of rings) {
    for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
      const a = ring[i];
      const b = ring[j];
      if (a[1] > y === b[1] > y) continue;
      if (x < ((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1]) + a[0]) inside = !inside;
    }
  }
  return inside;
}

/** The point of segment a–b nearest to p, how far along it lies (0 to 1), and its distance. */
export function nearestOnSegment(p, a, b) {
  const dx = b[0] - a[0];
  const dy = b[1] - a[1];
  const lengthSquared = dx * dx + dy * dy;
  const along = lengthSquared ? ((p[0] - a[0]) * dx + (p[1] - a[1]) * dy) / lengthSquared : 0;
  const fraction = Math.max(0, Math.min(1, along));
  const point = [a[0] + fraction * dx, a[1] + fraction * dy];
  return { point, fraction, distance: Math.hypot(p[0] - point[0], p[1] - point[1]) };
}

const sideOf = ([ax, ay], [bx, by], [px, py]) => (bx - ax) * (py - ay) - (by - ay) * (px - ax);

/** Whether segments a–b and c–d cross. Touching is not crossing. */
export function segmentsCross(a, b, c, d) {
  return sideOf(a, b, c) * sideOf(a, b, d) < 0 && sideOf(c, d, a) * sideOf(c, d, b) < 0;
}

/** The box `[minX, minY, maxX, maxY]` around points. */
export function boxAround(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (let i = 0; i < points.length; i++) {
    const x = points[i][0];
    const y = points[i][1];
    if (x < box[0]) box[0] = x;
    if (y < box[1]) box[1] = y;
    if (x > box[2]) box[2] = x;
    if (y > box[3]) box[3] = y;
  }
  return box;
}
