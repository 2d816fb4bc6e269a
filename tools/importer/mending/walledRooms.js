import { uniq } from 'es-toolkit/array/uniq';
import { groupBy } from '../../collections.js';
import {
  areaOf,
  contains,
  partsWiderThan,
  polygonsOf,
  segmentsOf,
  subtract,
  thicken,
} from '../geometry/polygons.js';
import { NARROWEST_PASSAGE_M } from '../indoor/halls.js';
import { WALL_THICKNESS_M } from '../indoor/interior.js';
import { createDrawnBuildingFinder } from '../layout/buildings.js';
import { standsOn } from '../tags/levels.js';
import { isSolidBarrier } from '../tags/passage.js';
import { isRoomPoint } from '../tags/roles.js';
import { edgeKindOf } from '../tags/wayTraits.js';

const isWall = ({ role, tags }) => role === 'wall' || (role === 'barrier' && isSolidBarrier(tags));
const isEnclosed = ({ role, polygon }) => polygon && ['room', 'stairwell', 'lift'].includes(role);
const isCorridor = ({ role, tags, levels }) =>
  role === 'hall' ||
  (role === 'way' && edgeKindOf(tags) === 'walk' && (levels.length || tags.highway === 'corridor'));

/** An area for each room point that walls close in alone, and a hall for a floor with no corridor. */
function spacesOn(building, level, features) {
  const walls = features.filter(isWall);
  if (!walls.length) return [];
  const slab = features.find(({ role }) => role === 'slab') ?? building;
  const solids = [
    ...thicken(segmentsOf(walls), WALL_THICKNESS_M),
    ...polygonsOf(features.filter(isEnclosed)),
  ];
  const onLevel = { ownLevels: [level], repeats: [], levels: [level] };
  const [points, corridors] = [isRoomPoint, isCorridor].map((isKind) => features.filter(isKind));
  const cells = partsWiderThan(subtract([slab.polygon], solids), NARROWEST_PASSAGE_M);
  const rooms = cells.flatMap((polygon) => {
    const [first, other] = [...points, ...corridors].filter(({ at }) => contains(polygon, at));
    if (!first || other || !isRoomPoint(first) || cells.length === 1) return [];
    return { ...first, ...onLevel, role: 'room', polygon, areaM2: areaOf(polygon) };
  });
  return corridors.length ? rooms : [{ ...slab, ...onLevel, role: 'hall', tags: {} }, ...rooms];
}

/** A floor may be drawn as wall lines alone, with a point in each room. */
export function withWalledRooms(features) {
  if (!features.some(isRoomPoint)) return features;
  const buildingAt = createDrawnBuildingFinder(features);
  const byBuilding = groupBy(features, ({ at }) => buildingAt(at));
  byBuilding.delete(undefined);
  const spaces = [...byBuilding].flatMap(([building, inside]) =>
    uniq(inside.filter(isRoomPoint).flatMap(({ levels }) => (levels.length ? levels : 0))).flatMap(
      (level) =>
        spacesOn(
          building,
          level,
          inside.filter((feature) => standsOn(feature, level)),
        ),
    ),
  );
  return [...features, ...spaces];
}
