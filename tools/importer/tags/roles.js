import { isRamp, isSet, isSolidBarrier } from './access.js';
import { typeOf } from './placeKinds.js';

const WALKED = ['footway', 'path', 'pedestrian', 'corridor', 'steps', 'cycleway', 'bridleway'];
const ROADS =
  /^(service|track|road|living_street|residential|unclassified|(tertiary|secondary|primary|trunk)(_link)?)$/;
const GREEN = {
  landuse: ['grass', 'forest', 'meadow', 'flowerbed', 'recreation_ground', 'village_green'],
  leisure: ['garden', 'park', 'pitch'],
  natural: ['wood', 'scrub', 'grassland'],
};

export const isRoad = (tags) => ROADS.test(tags.highway);

export const isSite = (tags) =>
  ['university', 'college', 'school'].includes(tags.amenity) || tags.landuse === 'education';

/** What an area outdoors is drawn as, if anything. */
export function groundKindOf(tags) {
  if (WALKED.includes(tags.highway) || tags['area:highway'] || tags.place === 'square') {
    return 'square';
  }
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
  if (isSet(tags.building) || ['room', 'area', 'corridor'].includes(tags.indoor)) return true;
  if (tags.highway) return tags.highway === 'elevator';
  return tags.indoor !== 'wall' && (!isSolidBarrier(tags) || Boolean(groundKindOf(tags)));
}

const isLift = (tags) => tags.highway === 'elevator' || ['elevator', 'lift'].includes(tags.room);

const isStairwell = (tags) =>
  isSet(tags.stairs) || ['stairs', 'staircase', 'stairwell'].includes(tags.room);

const isRoom = (tags) => tags.indoor === 'room' || isSet(tags.room);

function roleOfArea(tags) {
  if (isLift(tags)) return 'lift';
  if (isStairwell(tags) || (tags.highway === 'steps' && isSet(tags.indoor))) return 'stairwell';
  if (['corridor', 'area'].includes(tags.indoor) || tags.highway === 'corridor') {
    if (tags.amenity === 'bench') return 'obstacle';
    return isRamp(tags) ? 'slope' : 'hall';
  }
  if (tags.indoor === 'room') return 'room';
  if (tags.indoor === 'level') return 'slab';
  if (tags.indoor === 'column') return 'obstacle';
  if (tags.indoor === 'wall') return 'wall';
  if (isSet(tags.building)) return 'building';
  if (isRoom(tags)) return 'room';
  if (isSet(tags.indoor) && WALKED.includes(tags.highway)) return 'hall';
  if (groundKindOf(tags) || typeOf(tags)) return 'ground';
  return isSolidBarrier(tags) ? 'barrier' : undefined;
}

function roleOfLine(tags) {
  if (WALKED.includes(tags.highway) || isRoad(tags)) return 'way';
  if (tags.indoor === 'corridor') return 'way';
  if (tags.indoor === 'wall' || (isSolidBarrier(tags) && tags.level)) return 'wall';
  if (isSolidBarrier(tags)) return 'barrier';
  return ['room', 'area'].includes(tags.indoor) || isSet(tags.building) ? 'unclosed' : undefined;
}

function roleOfPoint(tags) {
  if (isLift(tags) && !tags.door) return 'lift';
  // door=no is an opening with no leaf.
  if (!tags.barrier && (tags.door || tags.indoor === 'door')) return 'door';
  if (isSet(tags.entrance) && tags.barrier !== 'gate') return 'door';
  if (isStairwell(tags)) return 'stairwell';
  if (tags.barrier || tags.kerb) return 'gate';
  if (isRoom(tags) || typeOf(tags) || tags.office) return 'spot';
  return isSet(tags.qr) ? 'sign' : undefined;
}

/** What a tagged shape is to the importer, or undefined where it is of no use. */
export const roleOf = (tags, geometryType) =>
  ({ Point: roleOfPoint, LineString: roleOfLine, Polygon: roleOfArea })[geometryType](tags);
