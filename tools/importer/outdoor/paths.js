import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { connectedGroups } from '../../../src/utils/groups.js';
import { groupBy } from '../../collections.js';
import { grow, polygonsOf } from '../geometry/polygons.js';
import { createIndex, createWalls, cutAt } from '../geometry/spatialIndex.js';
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
import { edgesOf, otherEnd } from '../graph/Graph.js';
import { createTracks } from '../graph/tracks.js';
import { isImpassable, openEdgeOn } from '../obstacles/obstacle.js';
import { isSet } from '../tags/values.js';

const TOUCHING_M = 0.6;
export const DOORSTEP_M = 1;

/** What blocks the way from a point to a path: buildings, fences and closed ground. */
export function outdoorWalls(buildings, obstacles) {
  const shut = obstacles.all.filter((each) => isImpassable(each) && each.holds(openEdgeOn()));
  const outlines = grow(polygonsOf(buildings.enclosed), -0.05);
  return createWalls([...outlines, ...polygonsOf(shut)].flatMap(segmentsOfRings));
}

/** Drops the stretches of paths that run on through a mapped ground floor, which has its own ways. */
function outsideRooms(ways, interiors) {
  const groundFloors = createIndex(
    interiors.filter(({ storey }) => storey.level === 0),
    ({ storey }) => storey.block.buildings.flatMap(({ polygon }) => polygon[0]),
  );
  const outsideOf = (segments, { storey, spaceAt, walls }) =>
    segments
      .flatMap((segment) => cutAt(storey.facades, segment))
      .filter(([a, b]) => {
        const middle = between(a, b);
        const isUnderRoof = storey.isInside(middle) && !storey.facades.near(middle, 0.2).length;
        const isMapped = () =>
          spaceAt(middle) || !walls.isClear(between(a, b, 0.02), between(a, b, 0.98));
        return !isUnderRoof || !isMapped();
      });
  return ways.flatMap(({ line, tags }) => {
    const passesOverOrUnder = [tags.bridge, tags.tunnel, tags.covered, tags.layer].some(isSet);
    const floors = passesOverOrUnder ? [] : groundFloors.around(line);
    if (!floors.length) return { line, tags };
    return floors
      .reduce(outsideOf, segmentsOfLine(line))
      .map((segment) => ({ line: segment, tags }));
  });
}

/**
 * Where to move each vertex that lies on an entrance, so that a path which passes the door does
 * not go through it.
 * @returns {{ moves: Map<string, number[]>, pointOf: Map<object, number[]> }} by vertex, and by entrance
 */
function findDoorstepPoints(ways, entrances) {
  const segments = ways.flatMap(({ line }) => segmentsOfLine(line));
  const leaving = groupBy([...segments, ...segments.map((each) => each.toReversed())], ([at]) =>
    pointKey(at),
  );
  const index = createIndex([...leaving.values()], ([[at]]) => [at]);
  const leavingAt = (point) =>
    minBy(index.around([point], TOUCHING_M), ([[at]]) => distance(at, point));
  const [moves, pointOf] = [new Map(), new Map()];
  for (const entrance of entrances) {
    const { at: inWall, drawnAt = inWall } = entrance.feature;
    const touching = leavingAt(inWall) ?? leavingAt(drawnAt);
    if (!touching) continue;
    const [[vertex, next]] = touching;
    const doorstep =
      touching.length === 1
        ? moved(vertex, directionTo(vertex, next), Math.min(DOORSTEP_M, distance(vertex, next) / 2))
        : moved(entrance.at, entrance.outward, TOUCHING_M);
    if (!moves.has(pointKey(vertex))) moves.set(pointKey(vertex), doorstep);
    pointOf.set(entrance, moves.get(pointKey(vertex)));
  }
  return { moves, pointOf };
}

/**
 * Adds the paths and roads to the graph. Closed ones are among them for now, so that no way is
 * guessed in their place.
 * @returns {{ nodes: object[], doorsteps: Map<object, object> }} `doorsteps`
 *   has the end of the path that leads to each entrance, where one does
 */
export function addPaths(graph, drawnWays, { interiors, entrances, walls }) {
  const ways = outsideRooms(drawnWays, interiors);
  const { moves, pointOf } = findDoorstepPoints(ways, entrances);
  const shifted = ways.map(({ line, tags }) => ({
    tags,
    line: line.map((at) => moves.get(pointKey(at)) ?? at),
  }));
  const { nodes, nodeOn } = addDrawnLines(graph, shifted, { canJoin: walls.isClear });
  const doorsteps = [...pointOf].map(([entrance, at]) => [entrance, nodeOn(at)]);
  return { nodes, doorsteps: new Map(doorsteps.filter(([, node]) => node)) };
}

/** Finds the spot on the paths to walk to from a point: on the main network, if that is near. */
export function createPathFinder(graph, walls) {
  const nodes = [...graph.nodes].filter((node) => !node.storey);
  const isJoinable = ({ traits, to }) =>
    !to.storey && traits.access !== 'closed' && traits.kind !== 'elevator';
  const tracks = createTracks(graph, edgesOf(nodes).filter(isJoinable));
  const openNeighboursOf = (node) =>
    [...node.edges]
      .filter(({ traits }) => traits.access !== 'closed')
      .map((edge) => otherEnd(edge, node));
  const networks = connectedGroups(nodes, openNeighboursOf);
  const hasPath = ({ edges }) => [...edges].some(({ traits }) => traits.isDrawn);
  const onPaths = new Set(networks.filter((network) => network.some(hasPath)).flat());
  const main = new Set(maxBy(networks, ({ length }) => length));
  const isOpen = ({ traits }) =>
    traits.access === 'public' && !traits.isOffGround && traits.kind !== 'stairs';
  return {
    tracks,
    isOpen,
    isOnMain: (node) => main.has(node),

    /** The nearest spot in sight. Walls within `slackM` of the point do not count. */
    spotNear(at, reachM, slackM = 0, mayJoin = () => true) {
      const isSeen = ({ edge, point, distance: metres }) =>
        mayJoin(edge) &&
        (metres <= slackM || walls.isClear(moved(at, directionTo(at, point), slackM), point));
      const isBest = (near) => main.has(near.edge.from) && isOpen(near.edge) && isSeen(near);
      const willDo = (near) =>
        (!near.edge.traits.isOffGround || near.distance < slackM) && isSeen(near);
      return tracks.nearest(at, reachM, isBest) ?? tracks.nearest(at, reachM, willDo);
    },

    /** The nearest spot in sight on a level path at some height. */
    spotAtHeight: (at, reachM, height) =>
      tracks.nearest(
        at,
        reachM,
        ({ edge: { traits }, point }) =>
          traits.height === height && traits.kind === 'walk' && walls.isClear(at, point),
      ),

    /** For a node on paving that no path meets, the nearest spot in sight on a path. */
    spotOffPaving: (node, reachM) =>
      onPaths.has(node)
        ? undefined
        : tracks.nearest(
            node.at,
            reachM,
            ({ edge, point }) =>
              edge.traits.isDrawn && isOpen(edge) && walls.isClear(node.at, point),
          ),

    nodeAt: (spot) => tracks.nodeAt(spot, 1),
  };
}
