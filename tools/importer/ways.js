import { createWalls, cutAt } from './geometry/spatialIndex.js';
import { between, segmentsOfLine, segmentsOfRings } from './geometry/vectors.js';
import { edgeTraitsOf, isSet } from './tags/access.js';
import { isRoad } from './tags/roles.js';

const AT_WALL_M = 1;

const isMarkedIndoors = ({ indoor, highway }) => (indoor ? isSet(indoor) : highway === 'corridor');

/** A path with a level is indoors wherever it is inside a building, unless it runs under it. */
const mayBeIndoors = ({ tags, levels }) =>
  isMarkedIndoors(tags) ||
  (!tags.indoor &&
    levels.length > 0 &&
    !isRoad(tags) &&
    !isSet(tags.tunnel) &&
    !isSet(tags.covered));

/** Cuts a way where it passes through a building's outer wall. */
function cutAtOutline(way, building, buildingAt) {
  const outline = createWalls(segmentsOfRings(building.polygon));
  const parts = segmentsOfLine(way.line).flatMap((segment) => cutAt(outline, segment));
  return parts.map((line) => {
    const at = between(...line);
    return { ...way, line, at, isIndoors: Boolean(buildingAt(at)) };
  });
}

/** Sets `isIndoors` on each way, and splits a flat one that leads from indoors to outdoors. */
export const sortWays = (ways, buildingAt) =>
  ways.flatMap((way) => {
    if (!mayBeIndoors(way)) return way;
    const { tags, line, at, levels } = way;
    const [start, end] = [line[0], line.at(-1)].map((point) => buildingAt(point, AT_WALL_M));
    const isFlat = levels.length <= 1 && edgeTraitsOf(tags).kind === 'walk' && !isSet(tags.bridge);
    if (isFlat && Boolean(start) !== Boolean(end))
      return cutAtOutline(way, start ?? end, buildingAt);
    const isWithin = start && end && (isSet(tags.bridge) || buildingAt(at));
    return { ...way, isIndoors: isMarkedIndoors(tags) || Boolean(isWithin) };
  });
