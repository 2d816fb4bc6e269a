// A space is `{ kind, polygon, storey, terminals, doors }`: a room, a hall (corridors and foyers
// that are open to each other), or one floor of a shaft.
import { groupBy } from '../../groupBy.js';
import {
  areaOf,
  contains,
  grow,
  intersect,
  nearestOnOutline,
  straighten,
  subtract,
  thicken,
  union,
} from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { accessOf, isStepFree } from '../tags/access.js';
import { footprintOf } from './flights.js';
import { ON_WALL_M, outlinesOf, wallLinesOf } from './wallLines.js';

const WALL_THICKNESS_M = 0.1;
const DRAWING_SLIP_M = 0.04;
const NARROWEST_PASSAGE_M = 0.44;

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

/** Drops slivers, such as the gap that is left where a wall stops just short of another. */
function walkableParts(polygons) {
  const halfM = NARROWEST_PASSAGE_M / 2;
  return intersect(grow(grow(polygons, -halfM), halfM), polygons).filter(
    (part) => areaOf(part) > 0.3,
  );
}

/** Nobody walks through a flight that rises from the floor, unless it leaves no way past. */
function withoutFlights(storey, parts) {
  let remaining = parts;
  for (const flight of storey.block.flights) {
    if (Math.min(...flight.levels) !== storey.level) continue;
    const cut = walkableParts(subtract(remaining, footprintOf(flight, parts)));
    if (flight.levels[0] === flight.levels[1] || cut.length <= remaining.length) remaining = cut;
  }
  return remaining;
}

/** Corridors merge unless they differ in who can use them. */
function hallsOf(storey, features, solids) {
  const classOf = ({ tags, role }) => JSON.stringify([accessOf(tags), isStepFree(tags), role]);
  const isPlain = (hall) => classOf(hall) === classOf({ tags: {}, role: 'hall' });
  const taken = [...solids];
  const classes = groupBy(
    [...features.filter((hall) => !isPlain(hall)), ...features.filter(isPlain)],
    classOf,
  );
  return [...classes.values()].flatMap((alike) => {
    const [{ tags, role }] = alike;
    const merged = grow(grow(polygonsOf(alike), DRAWING_SLIP_M), -DRAWING_SLIP_M);
    const parts = withoutFlights(storey, walkableParts(subtract(merged, taken)));
    taken.push(...merged);
    if (accessOf(tags) === 'closed') return [];
    const traits = { kind: role === 'slope' ? 'ramp' : 'walk', stepFree: isStepFree(tags) };
    const fields = {
      traits,
      isPrivate: accessOf(tags) === 'private',
      isSpecial: !isPlain(alike[0]),
    };
    return parts.map((polygon) => createSpace(storey, 'hall', polygon, fields));
  });
}

/** Where a floor has rooms but no corridor is drawn, the rest of the floor is its corridor. */
function impliedHalls(storey, rooms) {
  const served = new Set(['hall', 'way'].flatMap(storey.withRole).map(({ building }) => building));
  return [...groupBy(rooms, ({ feature }) => feature.building).keys()]
    .filter((building) => !served.has(building) && Number.isInteger(storey.level))
    .map(
      (building) => storey.withRole('slab').find((slab) => slab.building === building) ?? building,
    )
    .map(({ polygon }) => ({ role: 'hall', tags: {}, polygon }));
}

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
  storey.spaces = [...closed, ...hallsOf(storey, hallFeatures, solids)];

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
