// Obstacles from gates, turnstiles and kerbs that are drawn as points outdoors.
import { minBy } from 'es-toolkit/array/minBy';
import { contains, nearestOnOutline, segmentsOf, squareAround } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { directionTo, distance, leftOf, reversed } from '../geometry/vectors.js';
import { createBuildingFinder } from '../layout/buildings.js';
import { isSteps, OPEN_TO_ALL, passageOf, stopsMore } from '../tags/passage.js';
import { isSet } from '../tags/values.js';
import { heightOf } from '../tags/wayTraits.js';
import { spanAcross } from './areas.js';
import { levelWith, patchOfSegment } from './obstacle.js';

const OFF_PATH_M = 1;
const ON_PATH_M = 0.1;
const HALF_PATCH_M = 0.15;
const IN_WALL_M = 1;

/** A gate's `passage`, and its `oneWay` where it only lets people into or out of the campus. */
export function createGateReader({ own, enclosed }) {
  const buildingAt = createBuildingFinder(enclosed);
  return ({ tags, at }) => {
    const fields = { passage: passageOf(tags), isSteps: isSteps(tags) };
    if (!['entrance', 'exit'].includes(tags.entrance) || buildingAt(at, IN_WALL_M)) return fields;
    const nearest = minBy(own, (building) => distance(building.at, at));
    const inward = nearest && directionTo(at, nearest.at);
    return { ...fields, oneWay: inward && tags.entrance === 'exit' ? reversed(inward) : inward };
  };
}

/** The patch that a point blocks in a square which is no wider than a corridor. */
function patchesInSquare({ at }, squares) {
  const square = squares.find(({ polygon }) => contains(polygon, at));
  if (!square) return [];
  const side = directionTo(at, nearestOnOutline(square.polygon, at).point);
  const span = [side, leftOf(side)].map((across) => spanAcross(square, at, across)).find(Boolean);
  return span ? [patchOfSegment(span)] : [];
}

/** @param {Set<object>} gatesInLines those that stand in a fence, and have their obstacle there */
export function obstaclesOfPoints(points, { ways, squares, buildings, gatesInLines, readGate }) {
  const wayOf = new Map(ways.flatMap((way) => segmentsOf([way]).map((segment) => [segment, way])));
  const paths = createWalls([...wayOf.keys()]);
  const buildingAt = createBuildingFinder(buildings.enclosed);
  return points.flatMap((feature) => {
    const fields = { ...readGate(feature), feature };
    if (!stopsMore(fields.passage, OPEN_TO_ALL) && !fields.oneWay) return [];
    const { at, tags, role } = feature;
    // A door in a building's wall says nothing of a path that passes in front of it.
    const isInWall = role === 'door' && buildingAt(at, IN_WALL_M);
    const standsOnPath = ({ segment, distance: offM }) => {
      const way = wayOf.get(segment).tags;
      if (isInWall && !isSet(way.tunnel)) return false;
      if (offM <= ON_PATH_M && !(tags.level && way.level)) return !heightOf(tags) || heightOf(way);
      return heightOf(way) === heightOf(tags) && (offM <= ON_PATH_M || !gatesInLines.has(feature));
    };
    const spot = minBy(paths.near(at, OFF_PATH_M).filter(standsOnPath), (near) => near.distance);
    const height = heightOf(spot ? wayOf.get(spot.segment).tags : tags);
    const holds = levelWith(feature, { outdoors: true, height });
    const isFree = !isInWall && !gatesInLines.has(feature);
    return [
      ...(spot ? [squareAround(spot.point, HALF_PATCH_M)] : []),
      ...(isFree ? patchesInSquare(feature, squares) : []),
    ].map((polygon) => ({ ...fields, polygon, holds }));
  });
}
