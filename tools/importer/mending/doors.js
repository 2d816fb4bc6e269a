import { maxBy } from 'es-toolkit/array/maxBy';
import { memoize } from 'es-toolkit/function/memoize';
import { minBy } from 'es-toolkit/array/minBy';
import { segmentsOf } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { between, distance, endsOfLine, skewOf } from '../geometry/vectors.js';
import { OFF_WALL_M } from '../indoor/doorways.js';
import { pointsOf } from '../read/features.js';
import { standsOn } from '../tags/levels.js';
import { isSet } from '../tags/values.js';

const WALLED_ROLES = ['building', 'barrier', 'room', 'hall', 'slope', 'stairwell', 'lift', 'wall'];
const IN_WALL_M = 0.25;
const ALONG_WALL_SKEW = 0.2;
const OFF_OUTLINE_M = 2.5;

/** Finds the walls near a point on a door's floors, each with its `feature`. */
function createWallFinder(features) {
  const walled = features.filter(
    ({ role, line, polygon }) => WALLED_ROLES.includes(role) && (line || polygon),
  );
  const index = createIndex(walled, pointsOf);
  const wallsOf = memoize((feature) => createWalls(segmentsOf([feature])));
  return ({ levels }, at, withinM) =>
    index
      .around([at], withinM)
      .filter(
        (each) =>
          each.role === 'building' ||
          !levels.length ||
          levels.some((level) => standsOn(each, level)),
      )
      .flatMap((feature) =>
        wallsOf(feature)
          .near(at, withinM)
          .map((wall) => ({ ...wall, feature })),
      );
}

/** The door as a point, and the piece of wall that it stands in where a wall line leaves a gap for it. */
function toPoint(drawn, wallsNear) {
  const { line, polygon, role, tags, sourceId, ownLevels, repeats, levels } = drawn;
  const leaf = line
    ? endsOfLine(line)
    : maxBy(segmentsOf([{ polygon }]), (side) => distance(...side));
  const door = { role, tags, sourceId, ownLevels, repeats, levels };
  const at = line ? between(...leaf) : drawn.at;
  // A line from one room into the next shows how thick the wall is, and not how wide the door.
  const walls = leaf
    .flatMap((end) => wallsNear(drawn, end, IN_WALL_M))
    .filter(({ segment }) => skewOf(segment, leaf) < ALONG_WALL_SKEW);
  if (!walls.length) return { ...door, at };
  const measured = { ...door, at, tags: { width: distance(...leaf).toFixed(2), ...tags } };
  const wall = walls.find(({ feature }) => feature.role === 'wall')?.feature;
  const filling = wall && { ...door, role: 'wall', tags: wall.tags, at, line: leaf };
  return filling ? [measured, filling] : measured;
}

/** CAD and GIS exports draw a door as a short line or a thin area. */
export function withDoorsAsPoints(features) {
  const isDrawnOut = ({ role, line, polygon }) => role === 'door' && (line || polygon);
  if (!features.some(isDrawnOut)) return features;
  const wallsNear = createWallFinder(features);
  return features.flatMap((each) => (isDrawnOut(each) ? toPoint(each, wallsNear) : each));
}

/** Moves an entrance that stands in no wall onto the outline beside it. Paths still meet it at `drawnAt`. */
export function withEntrancesOnWalls(features) {
  const wallsNear = createWallFinder(features);
  const entrances = features.filter(
    ({ role, tags }) => role === 'door' && isSet(tags.entrance) && !tags.barrier,
  );
  const astray = new Set(entrances.filter((each) => !wallsNear(each, each.at, OFF_WALL_M).length));
  const inWalls = createIndex(
    entrances.filter((each) => !astray.has(each)),
    pointsOf,
  );
  return features.map((feature) => {
    if (!astray.has(feature)) return feature;
    const outlines = wallsNear(feature, feature.at, OFF_OUTLINE_M).filter(
      ({ feature: { role, tags } }) => role === 'building' && tags.building !== 'roof',
    );
    const wall = minBy(outlines, (each) => each.distance);
    // Behind or before an entrance that is in the wall, it is a porch's second door.
    if (!wall || inWalls.around([wall.point], OFF_OUTLINE_M).length) return feature;
    return { ...feature, at: wall.point, drawnAt: feature.at };
  });
}
