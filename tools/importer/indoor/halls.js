import { partition } from 'es-toolkit/array/partition';
import { groupBy } from '../../collections.js';
import {
  distanceToPolygon,
  intersect,
  partsWiderThan,
  polygonsOf,
  subtract,
  thicken,
  withGapsClosed,
} from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { widthOf } from '../obstacles/areas.js';
import { crossingOf } from '../tags/passage.js';
import { oneWayOf } from '../tags/wayTraits.js';
import { ON_WALL_M } from './wallLines.js';

const DRAWING_SLIP_M = 0.08;
export const NARROWEST_PASSAGE_M = 0.44;

/** Drops slivers, such as the gap that is left where a wall stops just short of another. */
const walkableParts = (polygons) => partsWiderThan(polygons, NARROWEST_PASSAGE_M);

/** Nobody walks through a flight that rises from the floor, unless it leaves no way past. */
function withoutFlights(storey, parts) {
  const doors = createIndex(storey.withRole('door'), ({ at }) => [at]);
  const countOn = (floor, near) =>
    near.filter(({ at }) => floor.some((part) => distanceToPolygon(part, at) <= ON_WALL_M)).length;
  let remaining = parts;
  for (const flight of storey.block.flights) {
    const [start, end] = flight.levels;
    if (Math.min(start, end) !== storey.level || (start === end && !oneWayOf(flight.tags)))
      continue;
    const footprint = thicken([flight.line], widthOf(flight));
    const [under, clear] = partition(remaining, (part) => intersect([part], footprint).length > 0);
    if (!under.length) continue;
    const cut = walkableParts(subtract(under, footprint));
    const near = doors.around(flight.line, widthOf(flight) + 1);
    const leavesWay = cut.length <= under.length && countOn(cut, near) === countOn(under, near);
    if (start === end || leavesWay) remaining = [...clear, ...cut];
  }
  return remaining;
}

/** Steps and rough floor are obstacles on a hall. Ramps, and halls that are not public, stand apart. */
function classOf({ role, tags }) {
  const { access, stepFree } = crossingOf(tags);
  return JSON.stringify(
    role === 'slope'
      ? { access, kind: 'ramp', stepFree }
      : { access, kind: 'walk', stepFree: true },
  );
}

const PLAIN = classOf({ role: 'hall', tags: {} });
// Where halls overlap, the stricter one has the floor.
const RANKS = ['closed', 'private', 'public'];

/** The floor that corridors leave around `solids`, in as few halls as their passage allows. */
export function hallsOf(storey, features, solids) {
  const taken = [...solids];
  const classes = [...groupBy(features, classOf)]
    .map(([key, alike]) => ({ ...JSON.parse(key), alike, isSetApart: key !== PLAIN }))
    .sort(
      (a, b) =>
        RANKS.indexOf(a.access) - RANKS.indexOf(b.access) ||
        b.isSetApart - a.isSetApart ||
        a.stepFree - b.stepFree,
    );
  return classes.flatMap(({ access, kind, stepFree, alike, isSetApart }) => {
    const merged = withGapsClosed(polygonsOf(alike), DRAWING_SLIP_M);
    const parts = withoutFlights(storey, walkableParts(subtract(merged, taken)));
    taken.push(...merged);
    if (access === 'closed') return [];
    const fields = { traits: { kind, stepFree }, isPrivate: access === 'private', isSetApart };
    return parts.map((polygon) => ({ polygon, ...fields }));
  });
}

/** Where a floor has rooms but no corridor is drawn, the rest of the floor is its corridor. */
export function impliedHalls(storey, rooms) {
  const corridors = ['hall', 'way']
    .flatMap(storey.withRole)
    .filter(({ tags }) => crossingOf(tags).access !== 'closed');
  const served = new Set(corridors.map(({ building }) => building));
  return [...groupBy(rooms, ({ feature }) => feature.building).keys()]
    .filter((building) => !served.has(building) && Number.isInteger(storey.level))
    .map(
      (building) => storey.withRole('slab').find((slab) => slab.building === building) ?? building,
    )
    .map(({ polygon }) => ({ role: 'hall', tags: {}, polygon }));
}
