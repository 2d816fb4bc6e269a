// A space is `{ kind, polygon, storey, terminals, doors }`: a room, a hall (corridors and foyers
// that are open to each other), or one floor of a shaft.
import { groupBy } from '../../collections.js';
import {
  areaOf,
  contains,
  nearestOnOutline,
  straighten,
  subtract,
  thicken,
  union,
} from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { accessOf } from '../tags/access.js';
import { hallsOf, impliedHalls } from './halls.js';
import { ON_WALL_M, outlinesOf, wallLinesOf } from './wallLines.js';

const WALL_THICKNESS_M = 0.1;
const STRAIGHT_WITHIN_M = 0.02;
const PASSAGE_ROOMS = ['corridor', 'entrance', 'lobby', 'foyer', 'hallway'];

const polygonsOf = (features) => features.map(({ polygon }) => polygon);

export const isPassageRoom = ({ tags }) => PASSAGE_ROOMS.includes(tags.room);

const createSpace = (storey, kind, polygon, fields) => ({
  storey,
  kind,
  polygon: straighten(polygon, STRAIGHT_WITHIN_M),
  terminals: [],
  doors: [],
  ...fields,
});

function shaftSpaces(storey) {
  return storey.block.shafts.flatMap((shaft) => {
    const areas = storey
      .withRole(shaft.role)
      .filter((part) => part.polygon && shaft.parts.includes(part));
    const isWalled = areas.some(({ tags }) => tags.indoor === 'room' || shaft.role === 'lift');
    const isPrivate = areas.some(({ tags }) => accessOf(tags) !== 'public');
    return union(polygonsOf(areas)).map((polygon) =>
      createSpace(storey, 'shaft', polygon, { shaft, feature: areas[0], isWalled, isPrivate }),
    );
  });
}

/** Works out a storey's spaces and walls, and adds the ways to look them up. */
export function addSpaces(storey) {
  storey.facades = createWalls(outlinesOf(storey.block.buildings));
  const doors = createIndex(storey.withRole('door'), ({ at }) => [at]);
  const hasDoor = ({ polygon }) =>
    doors
      .around(polygon[0], ON_WALL_M)
      .some(({ at }) => nearestOnOutline(polygon, at).distance <= ON_WALL_M);
  const byOpenness = groupBy(
    storey.withRole('room'),
    (room) => isPassageRoom(room) && !hasDoor(room),
  );
  const rooms = (byOpenness.get(false) ?? []).map((feature) =>
    createSpace(storey, 'room', feature.polygon, { feature, isWalled: true }),
  );
  const closed = [...rooms, ...shaftSpaces(storey)];
  storey.hallFeatures = [
    ...storey.withRole('hall'),
    ...storey.withRole('slope').filter(({ ownLevels }) => ownLevels.length < 2),
    ...(byOpenness.get(true) ?? []).map((room) => ({ ...room, role: 'hall' })),
  ];
  const hallFeatures = [...storey.hallFeatures, ...impliedHalls(storey, rooms)];
  const wallLines = wallLinesOf(storey, closed, hallFeatures);
  const solids = [
    ...polygonsOf([...closed, ...storey.withRole('obstacle')]),
    ...thicken(wallLines, WALL_THICKNESS_M),
  ];
  const halls = hallsOf(storey, hallFeatures, solids).map(({ polygon, ...fields }) =>
    createSpace(storey, 'hall', polygon, fields),
  );
  storey.spaces = [...closed, ...halls];

  // A room may be drawn inside another, so the smallest comes first.
  const bySize = storey.spaces
    .map((space) => [areaOf(space.polygon), space])
    .sort((a, b) => a[0] - b[0]);
  const index = createIndex(
    bySize.map(([, space]) => space),
    ({ polygon }) => polygon[0],
  );
  storey.spacesAround = index.around;
  storey.spaceAt = (point) => index.around([point]).find(({ polygon }) => contains(polygon, point));
  storey.wallLines = createWalls(wallLines);
  storey.walls = createWalls([...wallLines, ...outlinesOf(closed)]);
  storey.edges = createWalls(outlinesOf(storey.spaces));
}

/** The floor of a closed space, less any smaller ones that are drawn inside it. */
export function floorPartsOf(space) {
  const inner = space.storey
    .spacesAround(space.polygon[0])
    .filter((other) => other.kind !== 'hall' && areaOf(other.polygon) < areaOf(space.polygon));
  return subtract([space.polygon], polygonsOf(inner));
}
