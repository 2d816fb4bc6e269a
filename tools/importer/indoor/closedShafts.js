import { groupBy } from '../../collections.js';
import { endsOfLine, moved } from '../geometry/vectors.js';
import { passageOf } from '../tags/passage.js';
import { joinPoint } from './joining.js';

const IN_FRONT_M = 0.3;
const LOBBY_REACH_M = 1.5;

const isClosed = ({ tags }) => passageOf(tags).access === 'closed';

/** The spots `{ at, storey }` in front of a shaft's doors and points, if any of it is closed. */
function lobbiesOf(shaft, doorways, storeys) {
  const { parts, gates, flights } = shaft;
  const hasClosedDoor = doorways.some(({ passage }) => passage?.access === 'closed');
  if (!hasClosedDoor && ![...parts, ...gates, ...flights].some(isClosed)) return [];
  const beforeDoors = doorways.flatMap(({ sides, storey }) =>
    sides
      .filter(({ space, spur }) => spur || space?.kind === 'hall')
      .map(({ inside, direction }) => ({ at: moved(inside, direction, IN_FRONT_M), storey })),
  );
  const onPoints = parts
    .filter(({ polygon }) => !polygon)
    .flatMap(({ at, levels }) => levels.map((level) => ({ at, storey: storeys.get(level) })));
  return [...beforeDoors, ...onPoints];
}

/**
 * Keeps the corridor that leads to a closed lift or closed stairs, though no route needs it: a
 * printed sign may hang there.
 * @param {object[]} doorways each with its `storey` and `sides`
 * @returns {object[]} the terminals that are still to be wired
 */
export function keepClosedLobbies(graph, { shafts, flights, storeys }, interiorOf, doorways) {
  const doorwaysOf = groupBy(
    doorways,
    ({ sides }) => sides.find(({ space }) => space?.shaft)?.space.shaft,
  );
  const flightEnds = flights
    .filter((flight) => flight.levels[0] !== flight.levels[1] && isClosed(flight))
    .flatMap(({ line, levels }) =>
      endsOfLine(line).map((at, i) => ({ at, storey: storeys.get(levels[i]) })),
    );
  return [
    ...shafts.flatMap((shaft) => lobbiesOf(shaft, doorwaysOf.get(shaft) ?? [], storeys)),
    ...flightEnds,
  ].flatMap(({ at, storey }) => {
    const interior = interiorOf.get(storey);
    if (!interior || (interior.spaceAt(at)?.kind ?? 'hall') !== 'hall') return [];
    const node = graph.addNode(at, { storey });
    const terminals = joinPoint(graph, interior, node, LOBBY_REACH_M, { mayLeave: false });
    if (terminals) graph.pin(node);
    return terminals ?? [];
  });
}
