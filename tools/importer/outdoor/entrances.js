// An entrance is `{ node, feature, building, level, at, outward, door? }`; its node faces outdoors.
import { groupBy, minBy } from '../../collections.js';
import { createBuildingFinder } from '../buildings.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { directionTo, leftOf, reversed, segmentsOfRings } from '../geometry/vectors.js';
import { current, neighboursOf } from '../graph/Graph.js';
import { accessOf, isSet, isStepFree } from '../tags/access.js';
import { floorOf } from '../tags/levels.js';

const ON_OUTLINE_M = 1;

const fromDoors = (storeys) =>
  storeys.flatMap(({ doors }) =>
    doors.flatMap((door) =>
      door.ends
        .filter((end) => end.isOutdoors)
        .map(({ node, direction }) => ({
          node,
          door,
          feature: door.feature,
          building: door.storey.block.buildingAt(door.at),
          at: door.at,
          outward: direction,
          level: door.storey.level,
        })),
    ),
  );

/** The public entrances of buildings that have no floors drawn behind their doors. */
function onOutlines(graph, features, buildings) {
  const buildingAt = createBuildingFinder(buildings);
  return features
    .filter(({ role, tags }) => role === 'door' && isSet(tags.entrance) && tags.entrance !== 'exit')
    .filter(({ tags }) => accessOf(tags) === 'public')
    .flatMap((feature) => {
      const building = buildingAt(feature.at, ON_OUTLINE_M);
      const walls = building
        ? createWalls(segmentsOfRings(building.polygon)).near(feature.at, ON_OUTLINE_M)
        : [];
      const wall = minBy(walls, (each) => each.distance);
      if (!wall) return [];
      const level = minBy(feature.ownLevels, Math.abs) ?? 0;
      const fields = { kind: 'entrance', building, storey: { level, floor: floorOf(level) } };
      const node = graph.addNode(wall.point, { ...fields, stepped: !isStepFree(feature.tags) });
      return [
        {
          node,
          feature,
          building,
          at: wall.point,
          outward: reversed(leftOf(directionTo(...wall.segment))),
          level,
        },
      ];
    });
}

export function findEntrances(graph, features, buildings, storeys) {
  const mapped = fromDoors(storeys);
  const entered = new Set(mapped.map(({ building }) => building));
  const used = new Set(mapped.map(({ feature }) => feature));
  const rest = features.filter((feature) => !used.has(feature));
  return [
    ...mapped,
    ...onOutlines(
      graph,
      rest,
      buildings.filter((each) => !entered.has(each)),
    ),
  ];
}

/** Keeps the entrances that routes use, and returns those that lead in, by building. */
export function settleEntrances(graph, entrances) {
  const inUse = [];
  for (const { node: drawn, building, outward, feature } of entrances) {
    const node = current(drawn);
    if (node.kind === 'entrance' && neighboursOf(node).some(({ storey }) => !storey)) {
      Object.assign(node, { building, pinned: true, facing: reversed(outward) });
      inUse.push({ node, tags: feature.tags });
    } else if (node.kind === 'entrance') node.kind = 'path';
    else graph.remove(node);
  }
  const waysIn = inUse.filter(({ tags }) => tags.entrance !== 'exit');
  return groupBy(waysIn, ({ node }) => node.building);
}
