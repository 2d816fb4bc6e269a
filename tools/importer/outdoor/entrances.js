import { minBy } from 'es-toolkit/array/minBy';
import { groupBy } from '../../collections.js';
import { segmentsOf } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { directionTo, leftOf, moved, reversed } from '../geometry/vectors.js';
import { current, neighboursOf } from '../graph/Graph.js';
import { createBuildingFinder } from '../layout/buildings.js';
import { floorOf } from '../tags/levels.js';
import { passageOf } from '../tags/passage.js';
import { isSet } from '../tags/values.js';
import { DOORSTEP_M } from './paths.js';

/**
 * @typedef {object} Entrance
 * @property {object} node on the wall, facing outdoors
 * @property {number[]} at
 * @property {number[]} outward
 * @property {object} building
 * @property {object} feature
 * @property {number} level
 * @property {boolean} isAtGround
 * @property {object} [door] where a floor is drawn behind it
 * @property {boolean} [isUndrawn] only a path shows that there is a door
 * @property {boolean} [isGuessed] nothing shows that there is
 * @property {boolean} [isDoubtful] it is guessed, and the entrances that are drawn let nobody in
 * @property {object} [room] the doorless room that a guessed one serves
 */

export const ON_OUTLINE_M = 1;

export const inFrontOf = ({ at, outward }) => moved(at, outward, DOORSTEP_M);

/** Whether the map says that anyone may come in here. */
export const isMarkedWayIn = ({ feature: { tags } }) =>
  isSet(tags.entrance) && tags.entrance !== 'exit' && passageOf(tags).access === 'public';

const fromDoors = (doors) =>
  doors.flatMap((door) => {
    const { at, feature, storey } = door;
    return door.ends
      .filter((end) => end.isOutdoors)
      .map(({ node, direction }) => ({
        node,
        at,
        outward: direction,
        building: storey.block.buildingAt(at),
        feature,
        level: storey.level,
        isAtGround: storey.level === storey.block.groundLevel && Math.abs(storey.level) <= 1,
        door,
        isUndrawn: door.guess === 'pathAtWall',
      }));
  });

/** An entrance with no floor drawn behind it. */
export function addBareEntrance(graph, { at, outward, building, feature, level = 0, room }) {
  const storey = room?.storey ?? { level, floor: floorOf(level) };
  const stepped = !passageOf(feature.tags).stepFree;
  const node = graph.addNode(at, { building, storey, stepped });
  return { node, at, outward, building, feature, level, isAtGround: level === 0, room };
}

export const outwardOf = (segment) => reversed(leftOf(directionTo(...segment)));

function onOutlines(graph, features, buildings) {
  const buildingAt = createBuildingFinder(buildings);
  return features.flatMap((feature) => {
    const building = isMarkedWayIn({ feature }) && buildingAt(feature.at, ON_OUTLINE_M);
    const walls = building
      ? createWalls(segmentsOf([building])).near(feature.at, ON_OUTLINE_M)
      : [];
    const wall = minBy(walls, (each) => each.distance);
    if (!wall) return [];
    const level = minBy(feature.ownLevels, Math.abs);
    return addBareEntrance(graph, {
      at: wall.point,
      outward: outwardOf(wall.segment),
      building,
      feature,
      level,
    });
  });
}

/** @returns {Entrance[]} the doors to the outdoors, and the public entrances of buildings with none drawn inside */
export function findEntrances(graph, features, buildings, doors) {
  const mapped = fromDoors(doors);
  const entered = new Set(
    mapped
      .filter(({ door, isUndrawn }) => !door.isLastResort && !isUndrawn)
      .map(({ building }) => building),
  );
  const used = new Set(mapped.map(({ feature }) => feature.at));
  const rest = features.filter(({ role, at }) => role === 'door' && !used.has(at));
  return [
    ...mapped,
    ...onOutlines(
      graph,
      rest,
      buildings.filter((each) => !entered.has(each)),
    ),
  ];
}

/**
 * Marks the entrances that routes use.
 * @returns {Map<object, Entrance[]>} those that lead in, by building, each with its final `node`
 */
export function settleEntrances(graph, entrances, openedDoors) {
  const inUse = entrances.flatMap((entrance) => {
    const { door, building, outward } = entrance;
    const node = current(entrance.node);
    if (door && !openedDoors.has(door)) graph.remove(node);
    if (!neighboursOf(node).some(({ storey }) => !storey)) return [];
    graph.pin(node, { kind: 'entrance', building, facing: reversed(outward) });
    return { ...entrance, node };
  });
  return groupBy(
    inUse.filter(({ feature }) => feature.tags.entrance !== 'exit'),
    ({ building }) => building,
  );
}
