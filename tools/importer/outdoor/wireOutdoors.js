import { connectedGroups, groupBy, minBy } from '../collections.js';
import { contains, grow } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import {
  directionTo,
  distance,
  moved,
  pointKey,
  segmentsOfLine,
  segmentsOfRings,
} from '../geometry/vectors.js';
import { addDrawnLines } from '../graph/drawnLines.js';
import { edgesOf, neighboursOf } from '../graph/Graph.js';
import { createTracks } from '../graph/tracks.js';
import { accessOf, isSet, isSolidBarrier, isStepFree } from '../tags/access.js';
import { crossSquare, findSquares } from './squares.js';

const TOUCHING_M = 0.6;
const DOORSTEP_M = 1;
const PATH_REACH_M = 40;
const UPPER_PATH_REACH_M = 10;
const GATE_GAP_M = 1;

const isWalkable = ({ tags }) =>
  accessOf(tags) !== 'closed' &&
  (!tags.highway?.startsWith('trunk') || isSet(tags.foot ?? tags.sidewalk));

/**
 * Moves each vertex that lies on an entrance to its doorstep, so that a path which passes the
 * door does not go through it. Sets `doorstepAt` on those entrances.
 */
function withDoorsteps(ways, entrances) {
  const uses = ways.flatMap(({ line }) =>
    segmentsOfLine(line).flatMap(([a, b]) => [
      [a, b],
      [b, a],
    ]),
  );
  const index = createIndex([...groupBy(uses, ([at]) => pointKey(at)).values()], ([[at]]) => [at]);
  const moves = new Map();
  for (const entrance of entrances) {
    const gapTo = ([[at]]) => distance(at, entrance.feature.at);
    const segments = minBy(index.around([entrance.feature.at], TOUCHING_M), gapTo);
    if (!segments) continue;
    const [[vertex, next]] = segments;
    const doorstep =
      segments.length === 1
        ? moved(vertex, directionTo(vertex, next), Math.min(DOORSTEP_M, distance(vertex, next) / 2))
        : moved(entrance.at, entrance.outward, TOUCHING_M);
    if (!moves.has(pointKey(vertex))) moves.set(pointKey(vertex), doorstep);
    entrance.doorstepAt = moves.get(pointKey(vertex));
  }
  return ways.map(({ line, tags }) => ({
    tags,
    line: line.map((at) => moves.get(pointKey(at)) ?? at),
  }));
}

function markBarriers(features, tracks) {
  for (const { at, tags } of features.filter(
    ({ role, ownLevels }) => role === 'gate' && !ownLevels.some(Boolean),
  )) {
    const access = isSolidBarrier(tags) && !tags.foot ? 'closed' : accessOf(tags);
    const spot = (access !== 'public' || !isStepFree(tags)) && tracks.nearest(at, 0.2);
    if (spot) Object.assign(tracks.nodeAt(spot, 0.2), { access, stepped: !isStepFree(tags) });
  }
}

const barrierLinesOf = (features) =>
  features
    .filter(
      ({ role, tags, line, polygon }) =>
        ['barrier', 'ground'].includes(role) && isSolidBarrier(tags) && (line || polygon),
    )
    .flatMap(({ line, polygon }) => (line ? [line] : polygon.map((ring) => [...ring, ring[0]])));

/** Finds the spot on the paths to walk to from a point: on the main network, if it is near. */
function createPathFinder(graph, walls) {
  const nodes = [...graph.nodes].filter((node) => !node.storey);
  const tracks = createTracks(graph, edgesOf(nodes));
  const main = new Set(minBy(connectedGroups(nodes, neighboursOf), (group) => -group.length));
  const isOpen = ({ traits }) =>
    !traits.isPrivate && !traits.isOffGround && traits.kind !== 'stairs';
  return (at, reachM, slackM = 0) => {
    const isSeen = ({ point, distance: metres }) =>
      metres <= slackM || walls.isClear(moved(at, directionTo(at, point), slackM), point);
    const spot =
      tracks.nearest(
        at,
        reachM,
        (near) => main.has(near.edge.from) && isOpen(near.edge) && isSeen(near),
      ) ?? tracks.nearest(at, reachM, (near) => !near.edge.traits.isOffGround && isSeen(near));
    return spot && tracks.nodeAt(spot, 1);
  };
}

/**
 * Adds paths, roads and squares to the graph, and joins the entrances to them.
 * @returns {{ stopNear: (at: number[], reachM: number) => object | undefined }} finds a path's node
 */
export function wireOutdoors(graph, features, buildings, entrances, notes) {
  const barrierLines = barrierLinesOf(features);
  const walls = createWalls([
    ...grow(
      buildings.enclosed.map(({ polygon }) => polygon),
      -0.05,
    ).flatMap(segmentsOfRings),
    ...barrierLines.flatMap(segmentsOfLine),
  ]);
  const ways = withDoorsteps(buildings.outdoorWays.filter(isWalkable), entrances);
  const lines = addDrawnLines(graph, ways, { canJoin: walls.isClear });
  const tracks = createTracks(graph, edgesOf(lines.nodes));
  markBarriers(features, tracks);

  const squares = findSquares(features, buildings.enclosed, barrierLines);
  for (const entrance of entrances) {
    const ahead = moved(entrance.at, entrance.outward, DOORSTEP_M);
    const isOnSquare =
      entrance.level === 0 && squares.some(({ polygon }) => contains(polygon, ahead));
    if (entrance.doorstepAt) entrance.doorstep = lines.nodeOn(entrance.doorstepAt);
    else if (isOnSquare) entrance.doorstep = graph.addNode(ahead);
  }
  const isLoose = (node) =>
    node.edges.size === 1 || [...node.edges].some(({ traits }) => traits.kind === 'stairs');
  const looseNodes = [
    ...lines.nodes.filter(isLoose),
    ...entrances.flatMap(({ doorstep }) => doorstep ?? []),
  ];
  for (const square of squares) crossSquare(graph, square, tracks, looseNodes);

  const pathNear = createPathFinder(graph, walls);
  for (const entrance of entrances) joinEntrance(graph, entrance, pathNear, notes);
  return { stopNear: (at, reachM) => pathNear(at, reachM, GATE_GAP_M) };
}

function joinEntrance(graph, entrance, pathNear, notes) {
  const { node, door, feature, level } = entrance;
  const isTagged = isSet(feature.tags.entrance);
  let { doorstep } = entrance;
  if (!doorstep) {
    // An outside door that is not marked as an entrance, and has no path, may be a fire door.
    if (!isTagged) door.isPrivate = true;
    if (!isTagged && level !== 0) return;
    const ahead = moved(entrance.at, entrance.outward, DOORSTEP_M);
    const path = pathNear(ahead, level === 0 ? PATH_REACH_M : UPPER_PATH_REACH_M);
    if (!path && door && !door.isPrivate) notes.add('pathlessEntrance', feature, level);
    if (!path && (!door || level !== 0)) return;
    doorstep = path && distance(path.at, ahead) < DOORSTEP_M ? path : graph.addNode(ahead);
    if (path) graph.link(doorstep, path);
  }
  graph.link(node, doorstep, { oneWay: feature.tags.entrance === 'exit' });
}
