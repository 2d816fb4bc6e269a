// A flight is a line of steps or a ramp: `{ line, tags, levels: [start, end] }`.
import { connectedGroups, groupBy } from '../../collections.js';
import { contains, thicken } from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import {
  directionTo,
  distance,
  leftOf,
  moved,
  pointKey,
  reversed,
  segmentsOfLine,
  segmentsOfRings,
} from '../geometry/vectors.js';
import { accessOf, edgeTraitsOf, inclineOf, isRamp, isStepFree, oneWayOf } from '../tags/access.js';
import { joinPoint, spaceNear } from './terminals.js';

const USUAL_WIDTH_M = 1.5;
const WIDEST_CORRIDOR_M = 6;
const LANDING_REACH_M = 1.5;

const isSloped = ({ tags }) => tags.highway === 'steps' || isRamp(tags);
const endsOf = ({ line }) => [line[0], line.at(-1)];

export const widthOf = ({ tags }) => Math.min(parseFloat(tags.width) || USUAL_WIDTH_M, 20);

/** Extends the first sloped way of a chain by the others, which meet it end to end. */
function joinChain(ways) {
  const first = ways.find(({ tags }) => tags.highway === 'steps') ?? ways.find(isSloped);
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
  const isAllStepFree = ways.every(({ tags }) => isStepFree(tags));
  return { ...first, line, tags: isAllStepFree ? first.tags : { ...first.tags, wheelchair: 'no' } };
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
  ).filter((chain) => chain.some(isSloped));
  const chained = new Set(chains.flat());
  const single = ways.filter((way) => !chained.has(way));
  return {
    flights: [...chains.map(joinChain), ...single.filter(isSloped)]
      .filter(({ tags }) => accessOf(tags) !== 'closed')
      .flatMap(flightsOf),
    flatWays: single.filter((way) => !isSloped(way)),
  };
}

/** The floor that a flight covers. Steps that stay on a floor fill their corridor, wall to wall. */
export function footprintOf(flight, halls) {
  const { line, tags, at, levels } = flight;
  const hall = halls.find((polygon) => contains(polygon, at));
  if (hall && levels[0] === levels[1] && !tags.width) {
    const [start, end] = endsOf(flight);
    const left = leftOf(directionTo(start, end));
    const walls = createWalls(segmentsOfRings(hall));
    const [leftM, rightM] = [left, reversed(left)].map((side) =>
      walls.freeRun(at, side, WIDEST_CORRIDOR_M),
    );
    if (leftM + rightM <= WIDEST_CORRIDOR_M) {
      const centred = line.map((point) => moved(point, left, (leftM - rightM) / 2));
      return thicken([centred], leftM + rightM + 0.1);
    }
  }
  return thicken([line], widthOf(flight));
}

/** With no `incline`, a flight runs whichever way puts its ends on its floors. */
function levelsAtEnds(flight, storeys) {
  const fit = (levels) =>
    endsOf(flight).filter((end, i) => {
      const storey = storeys.get(levels[i]);
      return spaceNear(storey, end, 0.5) || storey.lines.tracks.nearest(end, 0.5);
    }).length;
  const turned = flight.levels.toReversed();
  return !flight.tags.incline && fit(turned) > fit(flight.levels) ? turned : flight.levels;
}

/** Adds a block's flights to the graph, and joins their ends to their floors. */
export function addFlights(graph, { flights, storeys }, notes) {
  const landings = new Map();
  for (const flight of flights) {
    const { line, tags } = flight;
    const [start, end] = levelsAtEnds(flight, storeys).map((level) => storeys.get(level));
    const traits = edgeTraitsOf(tags);
    if (traits.kind === 'walk') traits.kind = 'ramp';
    const kind = traits.kind === 'stairs' ? 'stair' : 'path';
    const nodes = line.map((at, i) =>
      graph.addNode(at, { kind, storey: i === line.length - 1 ? end : start }),
    );
    const walked = oneWayOf(tags) < 0 ? nodes.toReversed() : nodes;
    for (const [a, b] of segmentsOfLine(walked)) graph.link(a, b, traits);

    for (const [node, inner] of [nodes.slice(0, 2), nodes.slice(-2).reverse()]) {
      const key = `${node.storey.level}@${pointKey(node.at)}`;
      const met = landings.get(key);
      if (met) {
        graph.merge(met.node, node);
        met.isJoined = true;
        continue;
      }
      const direction = distance(inner.at, node.at) ? directionTo(inner.at, node.at) : undefined;
      landings.set(key, {
        node,
        flight,
        isJoined: joinPoint(graph, node, LANDING_REACH_M, direction),
      });
    }
  }
  for (const { node, flight, isJoined } of landings.values()) {
    if (!isJoined) notes.add('looseFlight', { ...flight, at: node.at }, node.storey.level);
  }
}
