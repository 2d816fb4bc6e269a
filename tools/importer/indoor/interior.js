import { groupBy } from '../../collections.js';
import {
  areaOf,
  contains,
  nearestOnOutline,
  polygonsOf,
  segmentsOf,
  straighten,
  subtract,
  thicken,
  union,
} from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { passageOf } from '../tags/passage.js';
import { isPassageRoom } from '../tags/spaceKinds.js';
import { hallsOf, impliedHalls } from './halls.js';
import { ON_WALL_M, wallLinesOf } from './wallLines.js';

/**
 * @typedef {object} Space
 * @property {'room' | 'hall' | 'shaft'} kind a hall is corridors and foyers that are open to each other
 * @property {object} storey
 * @property {number[][][]} polygon
 * @property {object} [feature] of a room or a shaft
 * @property {object} [shaft]
 * @property {object} [traits] of a hall's edges
 * @property {boolean} [isWalled]
 * @property {boolean} [isPrivate] entered only as a last resort
 * @property {boolean} [isSetApart] a hall that does not merge with those that it touches
 *
 * @typedef {object} Interior a storey's spaces and walls
 * @property {object} storey
 * @property {Space[]} spaces
 * @property {object[]} hallFeatures
 * @property {(at: number[]) => Space | undefined} spaceAt
 * @property {(points: number[][], marginM?: number) => Space[]} spacesAround
 * @property {object} wallLines walls that are no room's outline
 * @property {object} walls those, and the outlines of rooms and shafts
 * @property {object} borders the outlines of all spaces
 */

export const WALL_THICKNESS_M = 0.1;
const STRAIGHT_WITHIN_M = 0.02;

const createSpace = (storey, kind, polygon, fields) => ({
  storey,
  kind,
  polygon: straighten(polygon, STRAIGHT_WITHIN_M),
  ...fields,
});

function shaftSpaces(storey) {
  return storey.block.shafts.flatMap((shaft) => {
    const areas = storey
      .withRole(shaft.role)
      .filter((part) => part.polygon && shaft.parts.includes(part));
    const isWalled = areas.some(({ tags }) => tags.indoor === 'room' || shaft.role === 'lift');
    const isPrivate = areas.every(({ tags }) => passageOf(tags).access !== 'public');
    return union(polygonsOf(areas)).map((polygon) =>
      createSpace(storey, 'shaft', polygon, { shaft, feature: areas[0], isWalled, isPrivate }),
    );
  });
}

/** @returns {Interior} */
export function findInterior(storey) {
  const doors = createIndex(storey.withRole('door'), ({ at }) => [at]);
  const hasDoor = ({ polygon }) =>
    doors
      .around(polygon[0], ON_WALL_M)
      .some(({ at }) => nearestOnOutline(polygon, at).distance <= ON_WALL_M);
  const byOpenness = groupBy(
    storey.withRole('room'),
    (room) => isPassageRoom(room.tags) && !hasDoor(room),
  );
  const rooms = (byOpenness.get(false) ?? []).map((feature) =>
    createSpace(storey, 'room', feature.polygon, { feature, isWalled: true }),
  );
  const enclosed = [...rooms, ...shaftSpaces(storey)];
  const hallFeatures = [
    ...storey.withRole('hall'),
    ...storey.withRole('slope').filter(({ ownLevels }) => ownLevels.length < 2),
    ...(byOpenness.get(true) ?? []).map((room) => ({ ...room, role: 'hall' })),
  ];
  const floorFeatures = [...hallFeatures, ...impliedHalls(storey, rooms)];
  const wallLines = wallLinesOf(storey, enclosed, floorFeatures);
  const solids = [
    ...polygonsOf([...enclosed, ...storey.withRole('furniture')]),
    ...thicken(wallLines, WALL_THICKNESS_M),
  ];
  const halls = hallsOf(storey, floorFeatures, solids).map(({ polygon, ...fields }) =>
    createSpace(storey, 'hall', polygon, fields),
  );
  const spaces = [...enclosed, ...halls];

  // A room may be drawn inside another, so the smallest comes first.
  const bySize = spaces.map((space) => [areaOf(space.polygon), space]).sort((a, b) => a[0] - b[0]);
  const index = createIndex(
    bySize.map(([, space]) => space),
    ({ polygon }) => polygon[0],
  );
  return {
    storey,
    spaces,
    hallFeatures,
    spacesAround: index.around,
    spaceAt: (point) => index.around([point]).find(({ polygon }) => contains(polygon, point)),
    wallLines: createWalls(wallLines),
    walls: createWalls([...wallLines, ...segmentsOf(enclosed)]),
    borders: createWalls(segmentsOf(spaces)),
  };
}

/** The floor of a room, less any smaller ones that are drawn inside it. */
export function floorPartsOf(interior, room) {
  const inner = interior
    .spacesAround(room.polygon[0])
    .filter((other) => other.kind !== 'hall' && areaOf(other.polygon) < areaOf(room.polygon));
  return subtract([room.polygon], polygonsOf(inner));
}
