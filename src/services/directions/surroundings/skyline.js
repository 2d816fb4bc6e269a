// What stands outdoors, and so what can be seen from where.
import { boxAround } from '../../../utils/geo.js';
import { straighten } from '../line/straighten.js';

export const FARTHEST_SIGHT_M = 110;
const CELL_M = 80;
const CELLS_A_COLUMN = 0x8000;
const LOOK_DEG = 3;
const WALL_DETAIL_M = 1;
// A look starts this far out, so that one can look away from a wall while touching it.
const OFF_THE_WALL_M = 0.7;

/**
 * @typedef {object} Sight A building or an outdoor place.
 * @property {object} [named] its record; a neighbour's building only hides things
 * @property {number} x its middle
 * @property {number} y
 * @property {number} radiusM 0 for a place, which is a point
 * @property {object} [outline]
 */

/**
 * How far ahead a look meets a ring, given as x and y in turn. Infinity from within, since a roof
 * overhead hides nothing.
 */
function metresToRing(ring, fromX, fromY, east, north) {
  const offset = fromX * north - fromY * east;
  let nearestM = Infinity;
  let isWithin = false;
  let wasRight = ring[0] * north - ring[1] * east > offset;
  for (let i = 2; i < ring.length; i += 2) {
    if (ring[i] * north - ring[i + 1] * east > offset === wasRight) continue;
    wasRight = !wasRight;
    const wallX = ring[i] - ring[i - 2];
    const wallY = ring[i + 1] - ring[i - 1];
    const aheadM =
      ((ring[i] - fromX) * wallY - (ring[i + 1] - fromY) * wallX) / (east * wallY - north * wallX);
    if (aheadM <= OFF_THE_WALL_M) continue;
    isWithin = !isWithin;
    if (aheadM < nearestM) nearestM = aheadM;
  }
  return isWithin ? Infinity : nearestM;
}

/** The outdoor places to steer by. One that shares its name with another thing would mislead. */
function outdoorPlaces({ places, buildings }) {
  const outdoors = places.filter((place) => place.buildingId == null && place.type !== 'building');
  const uses = new Map();
  for (const { nameAr } of [...outdoors, ...buildings])
    uses.set(nameAr, (uses.get(nameAr) ?? 0) + 1);
  return outdoors.filter((place) => uses.get(place.nameAr) === 1 && place.centroid);
}

/** Finds the sights around a spot, and the first wall in a direction. */
export function createSkyline(campus, toPoint) {
  function buildingSight(outline, named) {
    const [west, south, east, north] = boxAround(outline.coordinates[0]);
    const low = toPoint([west, south]);
    const high = toPoint([east, north]);
    const radiusM = Math.hypot(high.x - low.x, high.y - low.y) / 2;
    return {
      named,
      x: (low.x + high.x) / 2,
      y: (low.y + high.y) / 2,
      radiusM,
      outline,
      ring: null,
    };
  }

  function placeSight(named) {
    const { x, y } = toPoint(named.centroid);
    return { named, x, y, radiusM: 0, outline: undefined, ring: null };
  }

  const all = [
    ...campus.buildings.flatMap((each) => (each.outline ? buildingSight(each.outline, each) : [])),
    ...(campus.ground?.features ?? [])
      .filter(
        ({ properties, geometry }) =>
          properties.kind === 'otherBuilding' && geometry.type === 'Polygon',
      )
      .map(({ geometry }) => buildingSight(geometry)),
    ...outdoorPlaces(campus).map(placeSight),
  ];

  const cells = new Map();
  /** The `places` around a spot, and its `buildings` by the least that each can be `awayM`. */
  function around({ x, y }) {
    const column = Math.round(x / CELL_M);
    const row = Math.round(y / CELL_M);
    const key = column * CELLS_A_COLUMN + row;
    let near = cells.get(key);
    if (near) return near;
    near = { buildings: [], places: [] };
    for (let i = 0; i < all.length; i++) {
      const sight = all[i];
      const dx = sight.x - column * CELL_M;
      const dy = sight.y - row * CELL_M;
      const awayM = Math.sqrt(dx * dx + dy * dy) - sight.radiusM - CELL_M * Math.SQRT1_2;
      if (awayM > FARTHEST_SIGHT_M) continue;
      if (sight.outline) near.buildings.push({ sight, awayM });
      else near.places.push(sight);
    }
    near.buildings.sort((a, b) => a.awayM - b.awayM);
    cells.set(key, near);
    return near;
  }

  const ringOf = (sight) =>
    (sight.ring ??= straighten(sight.outline.coordinates[0].map(toPoint), WALL_DETAIL_M).flatMap(
      ({ x, y }) => [x, y],
    ));

  /** The first building within `withinM` of a look along a unit vector, as `{ sight, metres }`. */
  function firstWall(from, east, north, withinM) {
    const { x, y } = from;
    const near = around(from).buildings;
    let metres = withinM;
    let found;
    for (let i = 0; i < near.length; i++) {
      const { sight, awayM } = near[i];
      if (awayM >= metres) break;
      const { radiusM } = sight;
      const dx = sight.x - x;
      const dy = sight.y - y;
      const asideM = dx * north - dy * east;
      if (asideM >= radiusM || -asideM >= radiusM) continue;
      const aheadM = dx * east + dy * north;
      if (aheadM < -radiusM || aheadM > metres + radiusM) continue;
      const wallM = metresToRing(ringOf(sight), x, y, east, north);
      if (wallM >= metres) continue;
      metres = wallM;
      found = sight;
    }
    return found && { sight: found, metres };
  }

  const looksByVertex = new Map();
  /** The same in a compass direction. What is seen from a node is kept, to the nearest few degrees. */
  function wallAlong(from, deg, withinM) {
    const notch = Math.round((deg + 360) / LOOK_DEG) % (360 / LOOK_DEG);
    let looks = looksByVertex.get(from.vertex);
    if (!looks && from.vertex !== undefined) looksByVertex.set(from.vertex, (looks = new Map()));
    let look = looks?.get(notch);
    if (!look || (!look.wall && look.withinM < withinM)) {
      const radians = (notch * LOOK_DEG * Math.PI) / 180;
      look = { withinM, wall: firstWall(from, Math.sin(radians), Math.cos(radians), withinM) };
      looks?.set(notch, look);
    }
    return look.wall?.metres < withinM ? look.wall : undefined;
  }

  return { placesAround: (from) => around(from).places, firstWall, wallAlong };
}
