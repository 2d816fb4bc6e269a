import { segmentsOf } from '../geometry/polygons.js';
import { createWalls, cutAt } from '../geometry/spatialIndex.js';
import { between, endsOfLine, pointKey, segmentsOfLine } from '../geometry/vectors.js';
import { isSet } from '../tags/values.js';
import { edgeKindOf, isRoad } from '../tags/wayTraits.js';

const AT_WALL_M = 1;

const isMarkedIndoors = ({ indoor, highway }) => (indoor ? isSet(indoor) : highway === 'corridor');

const isUnmarkedPath = (tags) => !tags.indoor && !isRoad(tags);

/** A path with a level is indoors wherever it is inside a building, unless it runs under it. */
const mayBeIndoors = ({ tags, levels }) =>
  isMarkedIndoors(tags) ||
  (isUnmarkedPath(tags) && levels.length > 0 && !isSet(tags.tunnel) && !isSet(tags.covered));

/** A covered path is a corridor where it runs among rooms. An archway with no level is not. */
const isCovered = ({ tags, levels }) =>
  isUnmarkedPath(tags) &&
  (tags.tunnel === 'building_passage'
    ? levels.length > 0
    : isSet(tags.covered) && !isSet(tags.tunnel));

const isFlat = ({ tags, levels }) =>
  levels.length <= 1 && edgeKindOf(tags) === 'walk' && !isSet(tags.bridge);

/** Cuts a way where it passes through a building's outer wall. */
function cutAtOutline(way, building, isInside) {
  const outline = createWalls(segmentsOf([building]));
  const parts = segmentsOfLine(way.line).flatMap((segment) => cutAt(outline, segment));
  return parts.map((line) => {
    const at = between(...line);
    return { ...way, line, at, isIndoors: Boolean(isInside(at)) };
  });
}

function sortCoveredWay(way, { buildingAt, furnishedBuildingAt }) {
  // With no level, it is an arcade beside the building's own corridors, if it has any.
  const amongRooms = (at) =>
    !way.levels.length && furnishedBuildingAt(at, [0], ['hall'])
      ? undefined
      : furnishedBuildingAt(at, way.levels.length ? way.levels : [0]);
  const middles = segmentsOfLine(way.line).map((segment) => between(...segment));
  const building = [...middles, ...way.line].map(amongRooms).find(Boolean);
  if (!building) return way;
  if (isFlat(way)) return cutAtOutline(way, building, amongRooms);
  return { ...way, isIndoors: endsOfLine(way.line).every((end) => buildingAt(end, AT_WALL_M)) };
}

/** Finds whether a corridor that leaves its outline stays indoors: a basement may be wider than it. */
function createOverhangTest(ways) {
  const verticesOf = (some) => some.flatMap(({ line }) => line.map(pointKey));
  const outdoors = new Set(verticesOf(ways.filter(({ tags }) => !isMarkedIndoors(tags))));
  return ({ tags, levels }, outerEnd) =>
    isMarkedIndoors(tags) &&
    !outdoors.has(pointKey(outerEnd)) &&
    (levels.some(Boolean) ||
      ways.filter(({ line }) => line.some((at) => pointKey(at) === pointKey(outerEnd))).length > 1);
}

/**
 * Sorts ways into `indoors` and `outdoors`, and splits a flat one that leads from one to the other.
 * @param {object} finders `buildingAt(point, withinM)`, and `furnishedBuildingAt(point, levels, roles)`
 *   for a building that has rooms on one of those levels
 */
export function sortWays(ways, finders) {
  const { buildingAt } = finders;
  const staysIndoors = createOverhangTest(ways);
  const sorted = ways.flatMap((way) => {
    if (!mayBeIndoors(way)) return isCovered(way) ? sortCoveredWay(way, finders) : way;
    const { tags, line, at } = way;
    const [start, end] = endsOfLine(line).map((point) => buildingAt(point, AT_WALL_M));
    const leaves = Boolean(start) !== Boolean(end);
    if (leaves && isFlat(way) && !staysIndoors(way, line.at(start ? -1 : 0)))
      return cutAtOutline(way, start ?? end, buildingAt);
    const isWithin = start && end && (isSet(tags.bridge) || buildingAt(at));
    return { ...way, isIndoors: isMarkedIndoors(tags) || Boolean(isWithin) };
  });
  return {
    indoors: sorted.filter(({ isIndoors }) => isIndoors),
    outdoors: sorted.filter(({ isIndoors }) => !isIndoors),
  };
}
