// A flight is a line of steps, a ramp or an inclined lift: `{ line, tags, levels: [start, end] }`.
import { connectedGroups } from '../../../src/utils/groups.js';
import { groupBy } from '../../collections.js';
import { createWalls } from '../geometry/spatialIndex.js';
import {
  directionTo,
  distance,
  endsOfLine,
  pointKey,
  segmentsOfLine,
} from '../geometry/vectors.js';
import { isSteps, passageOf, strictestOf } from '../tags/passage.js';
import { edgeKindOf, edgeTraitsOf, inclineOf, isRamp, oneWayOf } from '../tags/wayTraits.js';
import { joinPoint, spaceNear } from './joining.js';
import { isAisle } from './lines.js';

const LANDING_REACH_M = 1.5;
const ON_FLIGHT_M = 0.3;
const NODE_KINDS = { stairs: 'stair', elevator: 'elevator', ramp: 'path' };

const isSloped = ({ tags }) => edgeKindOf(tags) !== 'walk' || isRamp(tags);
// A moving walkway between two levels is a ramp, whether or not it has an incline.
const isFlight = (way) =>
  isSloped(way) || (way.ownLevels.length > 1 && oneWayOf({ conveying: way.tags.conveying }));
const endsOf = ({ line }) => endsOfLine(line);

/** Extends the first sloped way of a chain by the others, which meet it end to end. */
function joinChain(ways) {
  const first = ways.find(({ tags }) => isSteps(tags)) ?? ways.find(isFlight);
  const rest = new Set(ways.filter((way) => way !== first));
  let line = first.line;
  for (let turn = 0; turn < 2; turn += 1) {
    const continues = (way) =>
      endsOf(way)
        .map(pointKey)
        .includes(pointKey(line.at(-1)));
    for (let next = [...rest].find(continues); next; next = [...rest].find(continues)) {
      rest.delete(next);
      const isAligned = pointKey(next.line[0]) === pointKey(line.at(-1));
      line = [...line, ...(isAligned ? next.line : next.line.toReversed()).slice(1)];
    }
    line = line.toReversed();
  }
  const { access, stepFree } = strictestOf(ways.map(({ tags }) => passageOf(tags)));
  const restrictions = {
    ...(access !== 'public' && { foot: access === 'closed' ? 'no' : 'private' }),
    ...(!stepFree && { wheelchair: 'no' }),
  };
  return { ...first, line, tags: { ...first.tags, ...restrictions } };
}

/** One flight for each pair of floors that a way spans, and again where it repeats. */
function flightsOf(way) {
  const own = way.ownLevels.length ? way.ownLevels : way.levels.slice(0, 1);
  const pairs = own.length > 1 ? segmentsOfLine(own) : [[own[0], own[0]]];
  const rise = pairs[0][1] - pairs[0][0];
  const repeated = way.repeats.filter((low) => !pairs.some(([start]) => start === low));
  return [...pairs, ...repeated.map((low) => [low, low + rise])].map((pair) => ({
    ...way,
    levels: inclineOf(way.tags) === 'down' ? pair.toReversed() : pair,
  }));
}

/** Sorts indoor ways into flights and flat ways. Flights and landings between two floors are one. */
export function findFlights(ways) {
  const spanning = ways.filter(({ ownLevels }) => ownLevels.length > 1);
  const keysOf = (way) => endsOf(way).map((end) => `${way.ownLevels}@${pointKey(end)}`);
  const ends = spanning.flatMap((way) => keysOf(way).map((key) => ({ key, way })));
  const atEnd = groupBy(ends, ({ key }) => key);
  const chains = connectedGroups(spanning, (way) =>
    keysOf(way).flatMap((key) =>
      atEnd.get(key).length === 2 ? atEnd.get(key).map((end) => end.way) : [],
    ),
  ).filter((chain) => chain.some(isFlight));
  const chained = new Set(chains.flat());
  const single = ways.filter((way) => !chained.has(way));
  return {
    flights: [...chains.map(joinChain), ...single.filter(isFlight)].flatMap(flightsOf),
    flatWays: single.filter((way) => !isFlight(way)),
  };
}

/** With no `incline`, a flight runs whichever way puts its ends on its floors. */
function interiorsAtEnds(flight, interiorAt) {
  const fit = (interiors) =>
    endsOf(flight).filter(
      (end, i) => spaceNear(interiors[i], end, 0.5) || interiors[i].lines.tracks.nearest(end, 0.5),
    ).length;
  const drawn = flight.levels.map(interiorAt);
  const turned = drawn.toReversed();
  return !flight.tags.incline && fit(turned) > fit(drawn) ? turned : drawn;
}

/** What a flight's edges are like, with any gate that stands on it. */
function traitsOf({ line, tags }, interiors) {
  const track = createWalls(segmentsOfLine(line));
  const gates = interiors
    .flatMap(({ storey }) => [...storey.withRole('gate'), ...storey.withRole('door')])
    .filter(({ at }) => track.near(at, ON_FLIGHT_M).length);
  const traits = edgeTraitsOf(tags);
  return {
    ...traits,
    ...strictestOf([traits, ...gates.map((gate) => passageOf(gate.tags))]),
    kind: traits.kind === 'walk' ? 'ramp' : traits.kind,
  };
}

function addFlightNodes(graph, flight, [start, end]) {
  const traits = traitsOf(flight, [start, end]);
  const points = traits.kind === 'elevator' ? endsOf(flight) : flight.line;
  const nodes = points.map((at, i) =>
    graph.addNode(at, {
      kind: NODE_KINDS[traits.kind],
      storey: (i === points.length - 1 ? end : start).storey,
    }),
  );
  const walked = oneWayOf(flight.tags) < 0 ? nodes.toReversed() : nodes;
  for (const [a, b] of segmentsOfLine(walked)) graph.link(a, b, traits);
  return nodes;
}

/** Adds a block's flights to the graph, and returns the terminals at which they meet their floors. */
export function addFlights(graph, { flights, storeys }, interiorOf, notes) {
  const interiorAt = (level) => interiorOf.get(storeys.get(level));
  const landings = new Map();
  for (const flight of flights.filter((each) => !isAisle(each, interiorAt(each.levels[0])))) {
    const nodes = addFlightNodes(graph, flight, interiorsAtEnds(flight, interiorAt));
    for (const [node, inner] of [nodes.slice(0, 2), nodes.slice(-2).reverse()]) {
      const key = `${node.storey.level}@${pointKey(node.at)}`;
      const met = landings.get(key);
      if (met) {
        graph.merge(met.node, node);
        met.terminals ??= [];
        continue;
      }
      const direction = distance(inner.at, node.at) ? directionTo(inner.at, node.at) : undefined;
      const terminals = joinPoint(graph, interiorOf.get(node.storey), node, LANDING_REACH_M, {
        direction,
      });
      landings.set(key, { node, flight, terminals });
    }
  }
  return [...landings.values()].flatMap(({ node, flight, terminals }) => {
    if (!terminals)
      notes.add('looseFlight', { ...flight, at: node.at }, { level: node.storey.level });
    return terminals ?? [];
  });
}
