// What stands outdoors, and so what can be seen from where.
import simplify from 'simplify-js';
import { boxAround } from '../../../utils/geo.js';

export const FARTHEST_SIGHT_M = 110;
const CELL_M = 40;
const CELLS_A_COLUMN = 0x8000;
const WALL_DETAIL_M = 0.5;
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

/** The nearest crossing of a ring ahead of a look. Infinity from within: a roof hides nothing. */
function metresToRing(ring, fromX, fromY, east, north) {
  const offset = fromX * north - fromY * east;
  let nearestM = Infinity;
  let isWithin = false;
  let before = ring[0].x * north - ring[0].y * east - offset;
  for (let i = 1; i < ring.length; i++) {
    const to = ring[i];
    const aside = to.x * north - to.y * east - offset;
    if (aside > 0 !== before > 0) {
      const from = ring[i - 1];
      const share = before / (before - aside);
      const aheadM =
        (from.x + (to.x - from.x) * share - fromX) * east +
        (from.y + (to.y - from.y) * share - fromY) * north;
      if (aheadM > OFF_THE_WALL_M) {
        isWithin = !isWithin;
        if (aheadM < nearestM) nearestM = aheadM;
      }
    }
    before = aside;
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
    (sight.ring ??= simplify(sight.outline.coordinates[0].map(toPoint), WALL_DETAIL_M, true));

  /** The first building within `withinM` of a look along a unit vector, as `{ sight, metres }`. */
  function firstWall(from, east, north, withinM) {
    const { x, y } = from;
    const near = around(from).buildings;
    let metres = withinM;
    let found;
    for (let i = 0; i < near.length && near[i].awayM < metres; i++) {
      const { sight } = near[i];
      const { radiusM } = sight;
      const dx = sight.x - x;
      const dy = sight.y - y;
      const asideM = dx * north - dy * east;
      if (asideM >= radiusM || -asideM >= radiusM || dx * east + dy * north < -radiusM) continue;
      const wallM = metresToRing(ringOf(sight), x, y, east, north);
      if (wallM >= metres) continue;
      metres = wallM;
      found = sight;
    }
    return found && { sight: found, metres };
  }

  return { placesAround: (from) => around(from).places, firstWall };
}
