import Flatbush from 'flatbush';
import { boxAround, nearestOnSegment } from '../../../src/utils/geo.js';
import { ascending } from '../../collections.js';
import {
  between,
  directionTo,
  distance,
  meetingFraction,
  moved,
  segmentsOfLine,
} from './vectors.js';

const SHORTEST_PART_M = 0.05;

/** Finds items by the box around `pointsOf(item)`. */
export function createIndex(items, pointsOf) {
  if (!items.length) return { around: () => [], inAnyOrder: () => [] };
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...boxAround(pointsOf(item)));
  tree.finish();
  function search(points, marginM = 0) {
    const box = boxAround(points);
    return tree.search(box[0] - marginM, box[1] - marginM, box[2] + marginM, box[3] + marginM);
  }
  const itemAt = (i) => items[i];
  return {
    /** The items whose box comes within `marginM` of the box around `points`, in their own order. */
    around: (points, marginM) => search(points, marginM).sort(ascending).map(itemAt),
    inAnyOrder: (points, marginM) => search(points, marginM).map(itemAt),
  };
}

const gapTo = (point, a, b) => nearestOnSegment(point, a, b).distance;

/** Answers what can be seen and reached among wall segments `[a, b]`. */
export function createWalls(segments) {
  const index = createIndex(segments, (segment) => segment);

  /** How far along a–b (0 to 1) each wall is met, nearest first. */
  const meetings = (a, b) =>
    index
      .inAnyOrder([a, b])
      .map(([c, d]) => meetingFraction(a, b, c, d))
      .filter((fraction) => fraction !== null)
      .sort(ascending);

  return {
    meetings,

    /** Whether a–b crosses no wall and stays `marginM` away from all of them. */
    isClear(a, b, marginM = 0) {
      const [x, y] = directionTo(a, b);
      const offsetOf = (point) => x * (point[1] - a[1]) - y * (point[0] - a[0]);
      const asideM = marginM + 1e-6;
      return index.inAnyOrder([a, b], marginM).every((wall) => {
        const [c, d] = wall;
        // Most walls in a long line's box lie well to one side of it.
        const first = offsetOf(c);
        if (Math.abs(first) > asideM && offsetOf(d) * Math.sign(first) > asideM) return true;
        if (meetingFraction(a, b, c, d) !== null) return false;
        return (
          !marginM ||
          Math.min(gapTo(a, c, d), gapTo(b, c, d), gapTo(c, a, b), gapTo(d, a, b)) >= marginM
        );
      });
    },

    /** The distance to the nearest wall, up to `limitM`. */
    clearance: (point, limitM) =>
      index
        .inAnyOrder([point], limitM)
        .reduce((least, [a, b]) => Math.min(least, gapTo(point, a, b)), limitM),

    /** How far one can go from `point` in `direction`, up to `limitM`. */
    freeRun: (point, direction, limitM) =>
      (meetings(point, moved(point, direction, limitM))[0] ?? 1) * limitM,

    /** The walls within `limitM`, each with its point nearest to `point`. */
    near: (point, limitM) =>
      index
        .around([point], limitM)
        .map((segment) => ({ segment, ...nearestOnSegment(point, ...segment) }))
        .filter((nearest) => nearest.distance <= limitM && distance(...nearest.segment) > 0),

    /** The ends of walls that lie within `limitM` of a–b. */
    cornersNear: (a, b, limitM) =>
      index
        .around([a, b], limitM)
        .flat()
        .filter((corner) => gapTo(corner, a, b) <= limitM),

    /** Whether the walls, which must form rings, surround a point. */
    surround([x, y]) {
      const crossed = index
        .inAnyOrder([
          [x, y],
          [Infinity, y],
        ])
        .filter(([[ax, ay], [bx, by]]) => {
          return ay > y !== by > y && x < ((bx - ax) * (y - ay)) / (by - ay) + ax;
        });
      return crossed.length % 2 === 1;
    },
  };
}

/** The parts of a segment between the walls that it crosses. */
export function cutAt(walls, [a, b]) {
  const points = [a];
  for (const at of walls.meetings(a, b).map((fraction) => between(a, b, fraction))) {
    if (Math.min(distance(at, points.at(-1)), distance(at, b)) > SHORTEST_PART_M) points.push(at);
  }
  return segmentsOfLine([...points, b]);
}
