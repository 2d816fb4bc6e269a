// IMDF cuts a flight into a unit on each level. These seldom lie over each other, so only the
// archive's relationships say what the flight joins, and which way an escalator runs.
import { localPlane, ringsContain } from '../../../../src/utils/geo.js';
import { between, directionTo, distance, moved } from '../../geometry/vectors.js';

const FLIGHTS = {
  stairs: { highway: 'steps' },
  escalator: { highway: 'steps', conveying: 'yes' },
  ramp: { highway: 'footway', ramp: 'yes' },
};
// Openings nearer than this lie over each other, in a stairwell that its units describe.
const LEAST_RUN_M = 3;
const LANDING_M = 0.6;

const lineOf = (opening) =>
  opening?.geometries.find(({ type }) => type === 'LineString')?.coordinates;

/** The spot just outside an opening of one of `units`, in metres. */
function landingOf(opening, units, plane) {
  const [a, b] = [0, -1].map((end) => plane.toMetres(...lineOf(opening).at(end)));
  const [x, y] = directionTo(a, b);
  const sides = [LANDING_M, -LANDING_M].map((metres) => moved(between(a, b), [-y, x], metres));
  const polygons = units
    .filter(({ level_id: levelId }) => levelId === opening.level_id)
    .flatMap(({ geometries }) => geometries.filter(({ type }) => type === 'Polygon'));
  const isOnFlight = (at) =>
    polygons.some(({ coordinates }) => ringsContain(coordinates, ...plane.toLngLat(...at)));
  return sides.some(isOnFlight) ? sides.find((at) => !isOnFlight(at)) : undefined;
}

/**
 * The flight that a relationship describes, in a list that is empty where it is none.
 * @returns {{ tags: object, coordinates: number[][], units: object[], openings: object[] }[]}
 */
export function flightOf(relationship, { byId, levelOf }) {
  const found = (references) => [references].flat().map((reference) => byId.get(reference?.id));
  const openings = found([relationship.origin, relationship.destination]);
  const units = found(relationship.intermediary).filter(Boolean);
  const isDrawn = openings.every((opening) => lineOf(opening)?.length > 1);
  if (!Object.hasOwn(FLIGHTS, relationship.category) || !isDrawn) return [];

  const plane = localPlane(...lineOf(openings[0])[0]);
  const ends = openings.map((opening) => landingOf(opening, units, plane));
  const [from, to] = openings.map((opening) => levelOf(opening).ordinal);
  if (from === to || !ends.every(Boolean) || distance(...ends) < LEAST_RUN_M) return [];
  const isOneWay = relationship.direction === 'directed';
  const tags = {
    ...FLIGHTS[relationship.category],
    ...(isOneWay &&
      (relationship.category === 'escalator' ? { conveying: 'forward' } : { oneway: 'yes' })),
    indoor: 'yes',
    level: `${from};${to}`,
    incline: to > from ? 'up' : 'down',
  };
  return [{ tags, coordinates: ends.map((at) => plane.toLngLat(...at)), units, openings }];
}
