import { connectedGroups } from '../../../src/utils/groups.js';
import { groupBy } from '../../collections.js';
import { createIndex } from '../geometry/spatialIndex.js';
import {
  between,
  directionTo,
  distance,
  moved,
  pointKey,
  segmentsOfLine,
} from '../geometry/vectors.js';
import { addDrawnLines } from '../graph/drawnLines.js';
import { edgesOf, neighboursOf } from '../graph/Graph.js';
import { createTracks } from '../graph/tracks.js';
import { passageOf } from '../tags/passage.js';

/**
 * @typedef {object} Lines drawn ways, as they stand in the graph
 * @property {object} tracks
 * @property {object[]} ends the nodes at which they stop
 * @property {(points: number[][]) => object[]} endsAround
 * @property {Map<object, object[]>} networkOf the nodes that each node is joined to
 */

const SHORT_OF_WALL_M = 0.3;

/** Cuts a segment at walls into pieces `{ line, space, cuts }`. Doors join them up again. */
function cutAtWalls([a, b], { storey, walls, spaceAt }) {
  const direction = directionTo(a, b);
  // A line that is meant to end on a wall may stop a hair short of it.
  const [from, to] = [moved(a, direction, -0.03), moved(b, direction, 0.03)];
  const met = [walls, storey.facades]
    .flatMap((each) => each.meetings(from, to))
    .sort((x, y) => x - y)
    .map((fraction) => ({ at: between(from, to, fraction), isWall: true }));
  const isAtWall = (end) => met.some(({ at }) => distance(at, end) < 0.06);
  const stops = [...(isAtWall(a) ? [] : [{ at: a }]), ...met, ...(isAtWall(b) ? [] : [{ at: b }])];
  return segmentsOfLine(stops).flatMap(([start, end]) => {
    const lengthM = distance(start.at, end.at);
    if (lengthM < 0.1) return [];
    const backM = Math.min(SHORT_OF_WALL_M, lengthM / 3);
    const pulledBack = ({ at, isWall }, metres) => (isWall ? moved(at, direction, metres) : at);
    return {
      line: [pulledBack(start, backM), pulledBack(end, -backM)],
      space: spaceAt(between(start.at, end.at)),
      cuts: [start, end].filter(({ isWall }) => isWall).map(({ at }) => at),
    };
  });
}

/** @returns {Lines} pieces `{ line, tags }`, added to the graph */
export function addLines(graph, pieces, { storey, walls }) {
  const canJoin = (a, b) => walls.isClear(a, b) && storey.facades.isClear(a, b);
  const { nodes } = addDrawnLines(graph, pieces, { storey, canJoin });
  const networks = connectedGroups(nodes, neighboursOf);
  const ends = nodes.filter((node) => node.edges.size === 1);
  return {
    tracks: createTracks(graph, edgesOf(nodes)),
    ends,
    endsAround: createIndex(ends, ({ at }) => [at]).around,
    networkOf: new Map(networks.flatMap((network) => network.map((node) => [node, network]))),
  };
}

/** Whether a flight stays on its floor inside a room, as the steps of a lecture hall do. */
export const isAisle = ({ levels, at }, { storey, spaceAt }) =>
  levels.every((level) => level === storey.level) && spaceAt(at)?.kind === 'room';

/**
 * Sorts the ways that are drawn on a storey by what they run through.
 * @returns {{ corridors: object[], aislesOf: Map, cuts: number[][] }} `aislesOf` is by room, and
 *   `cuts` are where any of them meets a wall
 */
export function sortLines(interior) {
  const { storey } = interior;
  const steps = storey.block.flights.filter((flight) => isAisle(flight, interior));
  const pieces = [...storey.withRole('way'), ...steps]
    .filter(({ tags }) => passageOf(tags).access !== 'closed')
    .flatMap(({ line, tags }) =>
      segmentsOfLine(line)
        .flatMap((segment) => cutAtWalls(segment, interior))
        .map((piece) => ({ ...piece, tags })),
    );
  const isIn = (kind) => (piece) => (piece.space?.kind ?? 'hall') === kind;
  const [corridors, aisles] = ['hall', 'room'].map((kind) => pieces.filter(isIn(kind)));
  const cuts = [...corridors, ...aisles].flatMap((piece) => piece.cuts);
  return {
    corridors,
    aislesOf: groupBy(aisles, ({ space }) => space),
    cuts: [...new Map(cuts.map((at) => [pointKey(at), at])).values()],
  };
}
