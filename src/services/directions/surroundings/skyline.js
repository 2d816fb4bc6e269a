// What stands outdoors, and so what can be seen from where.
import { boxAround } from '../../../utils/geo.js';
import { straighten } from '../line/straighten.js';
import { createGrid } from './grid.js';

export const FARTHEST_SIGHT_M = 110;
// Across the 180th meridian the flat frame makes a look, or a building, as long as the equator.
const LONGEST_M = 2000;
const STRIDE_M = 28;
const PLACE_CELL_M = 80;
const LOOK_DEG = 3;
const NOTCHES = 360 / LOOK_DEG;
const DIRECTIONS = Array.from({ length: NOTCHES }, (_, notch) => {
  const radians = (notch * LOOK_DEG * Math.PI) / 180;
  return { east: Math.sin(radians), north: Math.cos(radians) };
});
const WALL_DETAIL_M = 1;
// A look starts this far out, so that one can look away from a wall while touching it.
const OFF_THE_WALL_M = 0.7;

/**
 * @typedef {object} Sight A building or an outdoor place.
 * @property {object} [named] its record; a neighbour's building only hides things
 * @property {number} x its middle
 * @property {number} y
 * @property {number} halfWidthM 0 for a place, which is a point
 * @property {number} halfHeightM
 * @property {object} [outline]
 */

/** How far ahead a look meets a ring. Infinity from within, since a roof overhead hides nothing. */
function metresToRing(ring, fromX, fromY, east, north) {
  const offset = fromX * north - fromY * east;
  let nearestM = Infinity;
  let isWithin = false;
  let wasRight = ring[0].x * north - ring[0].y * east > offset;
  for (let i = 1, count = ring.length; i < count; i++) {
    const { x, y } = ring[i];
    if (x * north - y * east > offset === wasRight) continue;
    wasRight = !wasRight;
    const wallX = x - ring[i - 1].x;
    const wallY = y - ring[i - 1].y;
    const aheadM = ((x - fromX) * wallY - (y - fromY) * wallX) / (east * wallY - north * wallX);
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
    return {
      named,
      x: (low.x + high.x) / 2,
      y: (low.y + high.y) / 2,
      halfWidthM: (high.x - low.x) / 2,
      halfHeightM: (high.y - low.y) / 2,
      outline,
      ring: null,
      lastLook: 0,
    };
  }

  function placeSight(named) {
    const { x, y } = toPoint(named.centroid);
    return { named, x, y, halfWidthM: 0, halfHeightM: 0 };
  }

  const buildings = [
    ...campus.buildings.flatMap((each) => (each.outline ? buildingSight(each.outline, each) : [])),
    ...(campus.ground?.features ?? [])
      .filter(
        ({ properties, geometry }) =>
          properties.kind === 'otherBuilding' && geometry.type === 'Polygon',
      )
      .map(({ geometry }) => buildingSight(geometry)),
  ].filter(({ halfWidthM }) => halfWidthM < LONGEST_M);
  const buildingsAt = createGrid(buildings, STRIDE_M, STRIDE_M / 2);
  const placesAt = createGrid(
    outdoorPlaces(campus).map(placeSight),
    PLACE_CELL_M,
    FARTHEST_SIGHT_M,
  );

  const ringOf = ({ outline }) => straighten(outline.coordinates[0].map(toPoint), WALL_DETAIL_M);

  let lookCount = 0;
  /**
   * What a look along a unit vector meets within `withinM`, as `{ sight, metres }`: the first
   * building, or no sight and how far it is clear. It strides on, and tries each near building once.
   */
  function firstWall(from, east, north, withinM) {
    const { x, y } = from;
    const northward = Math.abs(north);
    const eastward = Math.abs(east);
    const look = ++lookCount;
    let metres = withinM < LONGEST_M ? withinM : LONGEST_M;
    let found;
    for (let outM = STRIDE_M / 2; outM - STRIDE_M / 2 < metres; outM += STRIDE_M) {
      const near = buildingsAt(x + east * outM, y + north * outM);
      for (let i = 0, count = near.length; i < count; i++) {
        const sight = near[i];
        if (sight.lastLook === look) continue;
        sight.lastLook = look;
        const { halfWidthM, halfHeightM } = sight;
        const dx = sight.x - x;
        const dy = sight.y - y;
        const rightM = dx * north - dy * east;
        const widthM = halfWidthM * northward + halfHeightM * eastward;
        if (rightM > widthM || rightM < -widthM) continue;
        const aheadM = dx * east + dy * north;
        const depthM = halfWidthM * eastward + halfHeightM * northward;
        if (aheadM + depthM < 0 || aheadM - depthM > metres) continue;
        const wallM = metresToRing((sight.ring ??= ringOf(sight)), x, y, east, north);
        if (wallM >= metres) continue;
        metres = wallM;
        found = sight;
      }
    }
    return { sight: found, metres };
  }

  const views = new Map();
  /** The same in a compass direction. What is seen from a node is kept, to the nearest few degrees. */
  function lookAlong(from, deg, withinM) {
    const notch = Math.round((deg + 360) / LOOK_DEG) % NOTCHES;
    const { vertex } = from;
    const known = vertex !== undefined && views.get(vertex * NOTCHES + notch);
    if (known && (known.sight || known.metres >= withinM)) return known;
    const { east, north } = DIRECTIONS[notch];
    const look = firstWall(from, east, north, withinM);
    if (vertex !== undefined) views.set(vertex * NOTCHES + notch, look);
    return look;
  }

  return { placesAround: (from) => placesAt(from.x, from.y), firstWall, lookAlong };
}
