// Points and directions are [x, y] in metres, x east and y north. The busiest functions take them
// apart by index and avoid flatMap, which are several times as quick in a process this short.
import { flatten } from 'es-toolkit/array/flatten';

export const minus = (a, b) => [a[0] - b[0], a[1] - b[1]];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1];
export const cross = (a, b) => a[0] * b[1] - a[1] * b[0];
export const distance = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
export const reversed = (direction) => [-direction[0], -direction[1]];
export const leftOf = (direction) => [-direction[1], direction[0]];

export const moved = (point, direction, metres) => [
  point[0] + direction[0] * metres,
  point[1] + direction[1] * metres,
];

export const between = (a, b, fraction = 0.5) => moved(a, minus(b, a), fraction);

/** The unit vector from `a` towards `b`; zero where they coincide. */
export function directionTo(a, b) {
  const length = distance(a, b) || 1;
  return [(b[0] - a[0]) / length, (b[1] - a[1]) / length];
}

export const segmentsOfLine = (points) => points.slice(1).map((point, i) => [points[i], point]);

export const segmentsOfRings = (rings) =>
  flatten(rings.map((ring) => ring.map((point, i) => [point, ring[(i + 1) % ring.length]])));

const isWithin = (fraction) => fraction >= -1e-9 && fraction <= 1 + 1e-9;

/** How far along a–b (0 to 1) it meets c–d, or null. Touching counts. */
export function meetingFraction(a, b, c, d) {
  const ab = minus(b, a);
  const cd = minus(d, c);
  const ac = minus(c, a);
  const turn = cross(ab, cd);
  if (Math.abs(turn) < 1e-12) return null;
  const onFirst = cross(ac, cd) / turn;
  return isWithin(onFirst) && isWithin(cross(ac, ab) / turn) ? onFirst : null;
}

/** Equal for points that the map file gives the same coordinates. */
export const pointKey = (at) => `${Math.round(at[0] * 1000)},${Math.round(at[1] * 1000)}`;

export const comparePoints = (a, b) => a[0] - b[0] || a[1] - b[1];

export const endsOfLine = (line) => [line[0], line.at(-1)];

/** The sine of the angle between two segments: 0 where they are parallel. */
export const skewOf = (a, b) => Math.abs(cross(directionTo(...a), directionTo(...b)));
