import Flatbush from 'flatbush';
import { boxAround, nearestOnSegment } from '../../../src/utils/geo.js';
import { ascending } from '../../collections.js';
import { between, distance, meetingFraction, moved, segmentsOfLine } from './vectors.js';

const SHORTEST_PART_M = 0.05;

/** Finds items by the box around `pointsOf(item)`. Results keep the order of `items`. */
export function createIndex(items, pointsOf) {
  if (!items.length) return { around: () => [] };
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...boxAround(pointsOf(item)));
  tree.finish();
  return {
    /** The items whose box comes within `marginM` of the box around `points`. */
    around(points, marginM = 0) {
      const [west, south, east, north] = boxAround(points);
      return tree
        .search(west - marginM, south - marginM, east + marginM, north + marginM)
        .sort(ascending)
        .map((i) => items[i]);
    },
  };
}

const gapTo = (point, a, b) => nearestOnSegment(point, a, b).distance;

/** Answers what can be seen and reached among wall segments `[a, b]`. */
export function createWalls(segments) {
  const index = createIndex(segments, (segment) => segment);

  /** How far along a–b (0 to 1) each wall is met, nearest first. */
  const meetings = (a, b) =>
    index
      .around([a, b])
      .map(([c, d]) => meetingFraction(a, b, c, d))
      .filter((fraction) => fraction !== null)
      .sort(ascending);

  return {
    meetings,

    /** Whether a–b crosses no wall and stays `marginM` away from all of them. */
    isClear: (a, b, marginM = 0) =>
      index
        .around([a, b], marginM)
        .every(
          ([c, d]) =>
            meetingFraction(a, b, c, d) === null &&
            (!marginM ||
              Math.min(gapTo(a, c, d), gapTo(b, c, d), gapTo(c, a, b), gapTo(d, a, b)) >= marginM),
        ),

    /** The distance to the nearest wall, up to `limitM`. */
    clearance: (point, limitM) =>
      index
        .around([point], limitM)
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

    /** Whether the walls, which must form rings, surround a point. */
    surround([x, y]) {
      const crossed = index
        .around([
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
