import {
  barrierKindOf,
  groundPassageOf,
  highwayOf,
  isBank,
  isSolidBarrier,
  isSteps,
  stopsSomeone,
} from './passage.js';
import { isNamed, typeOf } from './placeKinds.js';
import { isPlainRoom, kindNamed, shaftKindTagged } from './spaceKinds.js';
import { isSet } from './values.js';
import { edgeKindOf, isRamp, isRoad } from './wayTraits.js';

const WALKED =
  /^(footway|sidewalk|crossing|path|pedestrian|corridor|steps|escalator|cycleway|bridleway|platform|construction)$/;
const GREEN = {
  landuse: ['grass', 'forest', 'meadow', 'flowerbed', 'recreation_ground', 'village_green'],
  leisure: ['garden', 'park', 'pitch'],
  natural: ['wood', 'scrub', 'grassland'],
};
const HALLS = ['corridor', 'area'];
// With one of these, `wheelchair` and `access` tell of that thing and not of the ground under it.
const THING_KEYS =
  /^(amenity|shop|office|craft|tourism|leisure|landuse|natural|healthcare|historic|man_made|emergency|power|railway|public_transport|club|sport|building.*|addr:.*|disused:(?!highway|indoor|barrier).*)$/;
// Values that are known to make no difference to a walker.
const IGNORED = {
  highway:
    /^(crossing|traffic_\w+|street_lamp|stop|give_way|turning_\w+|mini_roundabout|speed_\w+|milestone|motorway\w*|bus_stop|busway|proposed|no)$/,
  indoor: /^(yes|no|column)$/,
  barrier: /^no$/,
  buildingpart: /^(no|shell)$/,
};

export const isThing = (tags) => Object.keys(tags).some((key) => THING_KEYS.test(key));

const isWalked = (tags) => WALKED.test(tags.highway);

const isFormerPath = (tags) => !tags.highway && WALKED.test(highwayOf(tags));

export const isSite = (tags) =>
  ['university', 'college', 'school'].includes(tags.amenity) || tags.landuse === 'education';

/** What an area outdoors is drawn as, if anything. */
export function groundKindOf(tags) {
  const isPaving = isWalked(tags) || isRoad(tags) || tags['area:highway'];
  if (isPaving || tags.place === 'square') return 'square';
  if (tags.natural === 'water' || tags.amenity === 'fountain' || tags.leisure === 'swimming_pool') {
    return 'water';
  }
  if (Object.entries(GREEN).some(([key, values]) => values.includes(tags[key]))) return 'green';
  if (tags.amenity === 'parking' && tags.parking !== 'underground') return 'parking';
  return isSite(tags) ? 'site' : undefined;
}

/** Whether a line that ends where it starts is an area, and not a loop. */
export function isAreaWhenClosed(tags) {
  if (tags.area) return tags.area !== 'no';
  if (isSet(tags.building) || ['room', ...HALLS].includes(tags.indoor)) return true;
  // Spiral stairs may be a loop, but then they rise.
  if (tags.highway === 'steps') return !tags.incline && !tags.conveying;
  if (tags.highway) return edgeKindOf(tags) === 'elevator';
  if (isFormerPath(tags) || isBank(tags)) return false;
  return tags.indoor !== 'wall' && (!tags.barrier || Boolean(groundKindOf(tags)));
}

const isRoom = (tags) => tags.indoor === 'room' || isSet(tags.room);

/** Whether a shape says only that someone cannot pass there. */
const isBareRestriction = (tags) => !isThing(tags) && stopsSomeone(tags);

function shaftRoleOf(tags) {
  const isIndoorSteps = isSteps(tags) && isSet(tags.indoor);
  const named = isPlainRoom(tags) && kindNamed(tags) !== 'corridor' ? kindNamed(tags) : undefined;
  return shaftKindTagged(tags) ?? (isIndoorSteps ? 'stairwell' : named);
}

/** door=no is an opening with no leaf. */
const isDoor = (tags) =>
  Boolean(tags.barrier ? tags.barrier === 'door' : tags.door || tags.indoor === 'door') ||
  isSet(tags.entrance);

/** On a line or an area, door=no is only a table's column that does not apply. */
const isDrawnDoor = (tags) =>
  isDoor({ ...tags, door: isSet(tags.door) }) &&
  !isThing(tags) &&
  (tags.barrier ?? 'door') === 'door';

/** A point that says nothing but what the room or the building around it is called. */
function isLabel(tags) {
  const isOnFloor = tags.level && !isThing(tags) && !tags.highway && !tags.place && !tags.indoor;
  return (isOnFloor || isSet(tags.building) || isSite(tags)) && (tags.ref || isNamed(tags));
}

function roleOfArea(tags) {
  // A table of rooms may name each one's building in a column called `building`.
  const isBuilding =
    isSet(tags.building) && !tags.highway && !(tags.level && (tags.room || tags.stairs));
  const shaft = shaftRoleOf(tags);
  if (shaft && (!isBuilding || isSet(tags.indoor))) return shaft;
  if (HALLS.includes(tags.indoor) || tags.highway === 'corridor') {
    if (tags.amenity === 'bench') return 'furniture';
    return isRamp(tags) ? 'slope' : 'hall';
  }
  const role = { room: 'room', level: 'slab', column: 'furniture', wall: 'wall' }[tags.indoor];
  if (typeof role === 'string') return role;
  if (isBuilding) return 'building';
  if (isRoom(tags)) return 'room';
  if (isSet(tags.indoor) && isWalked(tags)) return isRamp(tags) ? 'slope' : 'hall';
  if (groundKindOf(tags) || typeOf(tags) || (tags.office && tags.level)) return 'ground';
  if (isDrawnDoor(tags)) return 'door';
  if (!groundPassageOf(tags).stepFree || tags.landuse === 'construction') return 'restriction';
  if (isSet(tags.barrier)) return 'barrier';
  return isBareRestriction(tags) ? 'restriction' : undefined;
}

function roleOfLine(tags) {
  if (isWalked(tags) || isRoad(tags) || edgeKindOf(tags) === 'elevator') return 'way';
  if (tags.indoor === 'corridor' || (isFormerPath(tags) && !tags.barrier)) return 'way';
  if (tags.indoor === 'wall') return 'wall';
  if (['room', 'area'].includes(tags.indoor) || isSet(tags.building)) return 'unclosed';
  if (isDrawnDoor(tags)) return 'door';
  const isStep = !tags.highway && (tags.kerb || tags.step_count) && isBareRestriction(tags);
  return isSet(tags.barrier) || isSolidBarrier(tags) || isBank(tags) || isStep
    ? 'barrier'
    : undefined;
}

function roleOfPoint(tags) {
  const shaft = shaftKindTagged(tags);
  if (shaft === 'lift' && !tags.door) return 'lift';
  if (isDoor(tags)) return 'door';
  if (shaft) return 'stairwell';
  if (isSet(tags.barrier) || tags.kerb || isSteps(tags)) return 'gate';
  if (isRoom(tags) || typeOf(tags) || tags.office) return 'spot';
  if (isBareRestriction(tags)) return 'gate';
  if (isSet(tags.qr)) return 'sign';
  if (isLabel(tags)) return 'label';
  return tags.entrance === 'no' ? 'door' : undefined;
}

const ROLE_BY_SHAPE = { Point: roleOfPoint, LineString: roleOfLine, Polygon: roleOfArea };

/** The `key=value` of each tag that might matter to a walker, on a shape that nothing else explains. */
const unexplainedTagsOf = (tags) =>
  Object.keys(IGNORED)
    .filter((key) => tags[key] && !IGNORED[key].test(tags[key]))
    .map((key) => `${key}=${tags[key]}`);

/** What a tagged shape is to the importer, or undefined where it is of no use. */
export const roleOf = (tags, geometryType) =>
  ROLE_BY_SHAPE[geometryType](tags) ?? (unexplainedTagsOf(tags).length ? 'unread' : undefined);

export const isRoomPoint = ({ role, tags }) => role === 'spot' && tags.indoor === 'room';

const isReadAlone = (key, value) =>
  key === 'barrier'
    ? barrierKindOf({ barrier: value })
    : Object.values(ROLE_BY_SHAPE).some((roleOfShape) => roleOfShape({ [key]: value }));

/** A feature's `indoor`, `buildingpart`, `barrier` and `highway` tags that the importer does not read, as `key=value`. */
export const unreadTagsOf = ({ role, tags }) =>
  unexplainedTagsOf(tags).filter((tag) => role === 'unread' || !isReadAlone(...tag.split('=')));
