import { connectedGroups } from '../../collections.js';
import { contains } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import {
  between,
  directionTo,
  distance,
  moved,
  pointKey,
  segmentsOfLine,
  segmentsOfRings,
} from '../geometry/vectors.js';
import { addDrawnLines } from '../graph/drawnLines.js';
import { current, edgesOf, neighboursOf } from '../graph/Graph.js';
import { addSpur, planSpur } from '../graph/spurs.js';
import { createTracks } from '../graph/tracks.js';
import { wireHall } from '../graph/wireSpace.js';
import { accessOf } from '../tags/access.js';
import { spaceNear } from './terminals.js';

const SHORT_OF_WALL_M = 0.3;
const SERVED_WITHIN_M = 6;

/** Cuts a segment at walls, and keeps the parts outside rooms. Doors join them up again. */
function cutAtWalls([a, b], storey, cuts) {
  const direction = directionTo(a, b);
  // A line that is meant to end on a wall may stop a hair short of it.
  const [from, to] = [moved(a, direction, -0.03), moved(b, direction, 0.03)];
  const met = [storey.walls, storey.facades]
    .flatMap((walls) => walls.meetings(from, to))
    .sort((x, y) => x - y)
    .map((fraction) => ({ at: between(from, to, fraction), isWall: true }));
  const isAtWall = (end) => met.some(({ at }) => distance(at, end) < 0.06);
  const stops = [...(isAtWall(a) ? [] : [{ at: a }]), ...met, ...(isAtWall(b) ? [] : [{ at: b }])];
  return segmentsOfLine(stops).flatMap(([start, end]) => {
    const lengthM = distance(start.at, end.at);
    const space = storey.spaceAt(between(start.at, end.at));
    if (lengthM < 0.1 || (space && space.kind !== 'hall')) return [];
    cuts.push(...[start, end].filter(({ isWall }) => isWall).map(({ at }) => at));
    const backM = Math.min(SHORT_OF_WALL_M, lengthM / 3);
    const pulledBack = ({ at, isWall }, metres) => (isWall ? moved(at, direction, metres) : at);
    return [[pulledBack(start, backM), pulledBack(end, -backM)]];
  });
}

/** Adds the corridors that are drawn as lines, and sets `storey.lines`. */
export function addLines(graph, storey) {
  const cuts = [];
  const pieces = storey
    .withRole('way')
    .filter(({ tags }) => accessOf(tags) !== 'closed')
    .flatMap(({ line, tags }) =>
      segmentsOfLine(line)
        .flatMap((segment) => cutAtWalls(segment, storey, cuts))
        .map((piece) => ({ line: piece, tags })),
    );
  const canJoin = (a, b) => storey.walls.isClear(a, b) && storey.facades.isClear(a, b);
  const { nodes } = addDrawnLines(graph, pieces, { storey, canJoin });
  const groups = connectedGroups(nodes, neighboursOf);
  const groupOf = new Map(groups.flatMap((group) => group.map((node) => [node, group])));
  const ends = nodes.filter((node) => node.edges.size === 1);
  storey.lines = {
    tracks: createTracks(graph, edgesOf(nodes)),
    cuts: [...new Map(cuts.map((at) => [pointKey(at), at])).values()],
    ends,
    endsAround: createIndex(ends, ({ at }) => [at]).around,
    groupOf,
  };
  for (const node of ends) {
    const found = spaceNear(storey, node.at, 0.25);
    if (found?.space.kind === 'hall' && found.inside !== node.at)
      found.space.terminals.push({ node, ...found });
  }
}

/** Wires a hall by its drawn lines if they serve all its doors, and otherwise by its shape. */
export function wireHallWithLines(graph, { storey, polygon, terminals, traits }) {
  const { tracks, endsAround, groupOf } = storey.lines;
  const walls = createWalls(segmentsOfRings(polygon));
  const spurs = terminals.map((terminal) => planSpur(terminal, tracks, walls, SERVED_WITHIN_M));
  if (
    spurs.every(
      (spur) => spur && groupOf.get(spur.spot.edge.from) === groupOf.get(spurs[0].spot.edge.from),
    )
  ) {
    terminals.forEach((terminal, i) => addSpur(graph, terminal, spurs[i], tracks, walls, traits));
    return;
  }
  const crossing = segmentsOfRings(polygon)
    .flatMap((side) => tracks.crossings(...side))
    .map((spot) => tracks.nodeAt(spot, 0.05));
  const ending = endsAround(polygon[0]).filter(({ at }) => contains(polygon, at));
  const onLines = [...crossing, ...ending].map(current).flatMap((node) => {
    const found = spaceNear(storey, node.at, 0.25);
    return found?.space.polygon === polygon ? [{ node, ...found }] : [];
  });
  wireHall(graph, polygon, [...terminals, ...onLines], traits);
}
