import { connectedGroups, longest } from '../../collections.js';
import { contains, grow } from '../geometry/polygons.js';
import { createIndex, createWalls, cutAt } from '../geometry/spatialIndex.js';
import {
  between,
  directionTo,
  moved,
  segmentsOfLine,
  segmentsOfRings,
} from '../geometry/vectors.js';
import { addDrawnLines } from '../graph/drawnLines.js';
import { edgesOf, neighboursOf } from '../graph/Graph.js';
import { createTracks } from '../graph/tracks.js';
import { accessOf, isSet, isSolidBarrier, isStepFree } from '../tags/access.js';
import { isNamed } from '../tags/placeKinds.js';
import { inFrontOf, joinEntrances, withDoorsteps } from './doorsteps.js';
import { openGround } from './openGround.js';
import { crossSquare, findSquares } from './squares.js';

const GATE_GAP_M = 1;

const isWalkable = ({ tags }) =>
  accessOf(tags) !== 'closed' &&
  (!tags.highway?.startsWith('trunk') || isSet(tags.foot ?? tags.sidewalk));

/** Drops the stretches of paths that run on through a mapped ground floor, which has its own ways. */
function outsideRooms(ways, storeys) {
  const groundFloors = createIndex(
    storeys.filter(({ level }) => level === 0),
    ({ block }) => block.buildings.flatMap(({ polygon }) => polygon[0]),
  );
  const outsideOf = (segments, storey) =>
    segments
      .flatMap((segment) => cutAt(storey.facades, segment))
      .filter(([a, b]) => {
        const middle = between(a, b);
        const isUnderRoof =
          storey.block.isInside(middle) && !storey.facades.near(middle, 0.2).length;
        const isMapped = () =>
          storey.spaceAt(middle) || !storey.walls.isClear(between(a, b, 0.02), between(a, b, 0.98));
        return !isUnderRoof || !isMapped();
      });
  return ways.flatMap(({ line, tags }) => {
    const passesOverOrUnder = [tags.bridge, tags.tunnel, tags.covered, tags.layer].some(isSet);
    const floors = passesOverOrUnder ? [] : groundFloors.around(line);
    return floors
      .reduce(outsideOf, segmentsOfLine(line))
      .map((segment) => ({ line: segment, tags }));
  });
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
  const main = new Set(longest(connectedGroups(nodes, neighboursOf)));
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
      ) ??
      tracks.nearest(
        at,
        reachM,
        (near) => (!near.edge.traits.isOffGround || near.distance < slackM) && isSeen(near),
      );
    return spot && tracks.nodeAt(spot, 1);
  };
}

/**
 * Adds paths, roads and squares to the graph, and joins the entrances to them.
 * @returns {{ stopNear: (at: number[], reachM: number) => object | undefined }} finds a path's node
 */
export function wireOutdoors(graph, { features, buildings, storeys, entrances }, notes) {
  const barrierLines = barrierLinesOf(features);
  const walls = createWalls([
    ...grow(
      buildings.enclosed.map(({ polygon }) => polygon),
      -0.05,
    ).flatMap(segmentsOfRings),
    ...barrierLines.flatMap(segmentsOfLine),
  ]);
  const ways = withDoorsteps(
    outsideRooms(buildings.outdoorWays.filter(isWalkable), storeys),
    entrances,
  );
  const lines = addDrawnLines(graph, ways, { canJoin: walls.isClear });
  const tracks = createTracks(graph, edgesOf(lines.nodes));
  markBarriers(features, tracks);

  const drawnSquares = findSquares(features, buildings.enclosed, barrierLines);
  const hasNoPaths = !buildings.outdoorWays.length && !drawnSquares.length;
  const squares = hasNoPaths
    ? findSquares([...features, ...openGround(entrances, notes)], buildings.enclosed, barrierLines)
    : drawnSquares;
  const isOnSquare = (at) => squares.some(({ polygon }) => contains(polygon, at));
  const isStartOnSquare = ({ role, tags, at }) =>
    (role === 'sign' || (['spot', 'ground'].includes(role) && isNamed(tags))) && isOnSquare(at);
  for (const entrance of entrances) {
    const ahead = inFrontOf(entrance);
    // Ground that was never drawn does not show that an unmarked door is a way in.
    if (hasNoPaths && !isSet(entrance.feature.tags.entrance)) continue;
    if (entrance.doorstepAt) entrance.doorstep = lines.nodeOn(entrance.doorstepAt);
    else if (entrance.level === 0 && isOnSquare(ahead)) entrance.doorstep = graph.addNode(ahead);
  }
  const isLoose = (node) =>
    node.edges.size === 1 || [...node.edges].some(({ traits }) => traits.kind === 'stairs');
  const looseNodes = [
    ...lines.nodes.filter(isLoose),
    ...entrances.flatMap(({ doorstep }) => doorstep ?? []),
    ...features.filter(isStartOnSquare).map(({ at }) => graph.addNode(at)),
  ];
  for (const square of squares) crossSquare(graph, square, tracks, looseNodes);

  const pathNear = createPathFinder(graph, walls);
  joinEntrances(graph, entrances, pathNear, notes);
  return { stopNear: (at, reachM) => pathNear(at, reachM, GATE_GAP_M) };
}
