import { groupBy } from '../../collections.js';
import { contains, grow, polygonsOf } from '../geometry/polygons.js';
import { pointsOf } from '../read/features.js';
import { standsOn } from '../tags/levels.js';
import { isSolidBarrier, isSteps } from '../tags/passage.js';
import { groundKindOf, isSite } from '../tags/roles.js';
import { isSet } from '../tags/values.js';
import { createBuildingFinder, findOwnBuildings } from './buildings.js';
import { buildingOver, houseSpaces } from './housing.js';
import { findStepsInRooms } from './stepsInRooms.js';
import { sortWays } from './ways.js';

/**
 * @typedef {object} Layout what stands where
 * @property {{ own: object[], neighbours: object[], enclosed: object[] }} buildings `own` have an
 *   `id`; `enclosed` are all that have walls above the ground
 * @property {object[]} indoors areas and lines, each with its `building`
 * @property {{ building: object, features: object[] }[]} annexes floors that outgrow their outline
 * @property {{ ways: object[], areas: object[], lifts: object[], sites: object[] }} outdoors
 * @property {(at: number[]) => boolean} isOnCampus
 */

const INDOOR_AREAS = ['room', 'hall', 'slope', 'stairwell', 'lift'];
const INDOOR_DETAILS = ['wall', 'furniture', 'slab'];
const NEAR_CAMPUS_M = 40;

/** Finds the building at a point, if it has rooms or corridors on one of some levels. */
function createFurnishedFinder(areas, buildingAt) {
  const roomsOf = groupBy(areas, ({ at }) => buildingAt(at));
  return (at, levels, roles = ['room', 'hall']) => {
    const building = buildingAt(at);
    const isOnLevels = (room) =>
      roles.includes(room.role) && levels.some((level) => standsOn(room, level));
    return building && roomsOf.get(building)?.some(isOnLevels) ? building : undefined;
  };
}

/** Steps and paving that say nothing of `indoor` are indoors where they lie among rooms. */
function indoorRoleOfGround({ tags, at, levels }, furnishedBuildingAt) {
  if (tags.indoor || groundKindOf(tags) !== 'square') return undefined;
  if (!furnishedBuildingAt(at, levels.length ? levels : [0])) return undefined;
  if (isSteps(tags)) return 'stairwell';
  return levels.length ? 'hall' : undefined;
}

/** A fence or a rail is a wall on the floor that it names, or where it lies wholly in a building. */
const isIndoorWall = (barrier, mappedAt) =>
  isSolidBarrier(barrier.tags) &&
  (barrier.levels.length > 0 || pointsOf(barrier).every((at) => mappedAt(at, 0.3)));

/** A lift with no floors around it serves the paths. */
function standsOutdoors(lift, buildingAt, areas) {
  if (isSet(lift.tags.indoor) || buildingOver(lift, buildingAt)) return false;
  const [reach] = grow([lift.polygon], 1);
  const others = areas.filter(({ role }) => role !== 'lift');
  return !polygonsOf(others).some(
    (other) => reach && reach[0].some((corner) => contains(other, corner)),
  );
}

/** @returns {Layout} the map's buildings as the campus's own or not, and its features as indoors or out */
export function layOut(features, plane, notes) {
  const withRole = (...roles) => features.filter(({ role }) => roles.includes(role));
  const outlines = withRole('building');
  const walled = outlines.filter(({ tags }) => tags.building !== 'roof');
  const buildingAt = createBuildingFinder(walled);
  const areas = withRole(...INDOOR_AREAS).filter(({ polygon }) => polygon);
  const furnishedBuildingAt = createFurnishedFinder(areas, buildingAt);

  const ways = sortWays(withRole('way'), { buildingAt, furnishedBuildingAt });
  const ground = groupBy(withRole('ground'), (area) =>
    indoorRoleOfGround(area, furnishedBuildingAt),
  );
  const liftAreas = areas.filter(
    (lift) => lift.role === 'lift' && standsOutdoors(lift, buildingAt, areas),
  );
  const drawnSpaces = [
    ...areas.filter((area) => !liftAreas.includes(area)),
    ...['stairwell', 'hall'].flatMap((role) =>
      (ground.get(role) ?? []).map((area) => ({ ...area, role })),
    ),
    ...ways.indoors,
  ];
  const stepsInRooms = findStepsInRooms(drawnSpaces);
  const spaces = drawnSpaces.map((space) =>
    stepsInRooms.has(space) ? { ...space, role: 'steps' } : space,
  );
  const { buildingOf, annexes, madeUp, madeUpAboveGround } = houseSpaces(spaces, buildingAt);
  const mapped = new Set([...buildingOf.values()].filter(Boolean));
  const mappedAt = createBuildingFinder([...mapped]);
  const details = [
    ...withRole(...INDOOR_DETAILS),
    ...withRole('barrier')
      .filter((barrier) => isIndoorWall(barrier, mappedAt))
      .map((barrier) => ({ ...barrier, role: 'wall' })),
  ];

  const sites = withRole('ground').filter(({ tags }) => isSite(tags));
  const own = findOwnBuildings([...outlines, ...madeUp], mapped, sites, plane);
  const housed = (feature, outline) => (outline ? { ...feature, building: own.get(outline) } : []);
  const ownAt = createBuildingFinder([...own.values()]);
  for (const outline of madeUp) notes.add('noOutline', own.get(outline));
  for (const annex of annexes) notes.add('beyondOutline', annex.features.at(-1));
  return {
    buildings: {
      own: [...own.values()],
      neighbours: outlines.filter((outline) => !own.has(outline)),
      enclosed: [
        ...walled.filter(({ tags }) => tags.location !== 'underground'),
        ...madeUpAboveGround,
      ],
    },
    indoors: [
      ...spaces.flatMap((space) => housed(space, buildingOf.get(space))),
      ...details.flatMap((detail) => housed(detail, buildingOver(detail, mappedAt))),
    ],
    annexes: annexes.map((annex) => ({ ...annex, building: own.get(annex.building) })),
    outdoors: {
      ways: ways.outdoors,
      areas: ground.get(undefined) ?? [],
      lifts: [
        ...liftAreas,
        ...withRole('lift').filter(({ polygon, at }) => !polygon && !mappedAt(at)),
      ],
      sites,
    },
    isOnCampus: (at) =>
      sites.length
        ? sites.some(({ polygon }) => contains(polygon, at))
        : Boolean(ownAt(at, NEAR_CAMPUS_M)),
  };
}
