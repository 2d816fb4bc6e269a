import { groupBy } from '../../collections.js';
import { areaOf, grow, intersect, subtract } from '../geometry/polygons.js';
import { accessOf, isStepFree } from '../tags/access.js';
import { footprintOf } from './flights.js';

const DRAWING_SLIP_M = 0.04;
const NARROWEST_PASSAGE_M = 0.44;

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

/** The floor that corridors leave around `solids`. They merge unless they differ in who can use them. */
export function hallsOf(storey, features, solids) {
  const classOf = ({ tags, role }) => JSON.stringify([accessOf(tags), isStepFree(tags), role]);
  const isPlain = (hall) => classOf(hall) === classOf({ tags: {}, role: 'hall' });
  const taken = [...solids];
  const classes = groupBy(
    [...features.filter((hall) => !isPlain(hall)), ...features.filter(isPlain)],
    classOf,
  );
  return [...classes.values()].flatMap((alike) => {
    const [{ tags, role }] = alike;
    const merged = grow(
      grow(
        alike.map(({ polygon }) => polygon),
        DRAWING_SLIP_M,
      ),
      -DRAWING_SLIP_M,
    );
    const parts = withoutFlights(storey, walkableParts(subtract(merged, taken)));
    taken.push(...merged);
    if (accessOf(tags) === 'closed') return [];
    const traits = { kind: role === 'slope' ? 'ramp' : 'walk', stepFree: isStepFree(tags) };
    const fields = {
      traits,
      isPrivate: accessOf(tags) === 'private',
      isSpecial: !isPlain(alike[0]),
    };
    return parts.map((polygon) => ({ polygon, ...fields }));
  });
}

/** Where a floor has rooms but no corridor is drawn, the rest of the floor is its corridor. */
export function impliedHalls(storey, rooms) {
  const served = new Set(['hall', 'way'].flatMap(storey.withRole).map(({ building }) => building));
  return [...groupBy(rooms, ({ feature }) => feature.building).keys()]
    .filter((building) => !served.has(building) && Number.isInteger(storey.level))
    .map(
      (building) => storey.withRole('slab').find((slab) => slab.building === building) ?? building,
    )
    .map(({ polygon }) => ({ role: 'hall', tags: {}, polygon }));
}
