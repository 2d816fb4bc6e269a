// Ways over ground that the map leaves blank, for the entrances that no path joins to the rest.
import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { groupBy } from '../../collections.js';
import {
  contains,
  grow,
  squareAround,
  subtract,
  union,
  withGapsClosed,
} from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { segmentsOfRings } from '../geometry/vectors.js';
import { addSightLines, turningPoints } from '../graph/sightLines.js';
import { UNMAPPED } from './doorsteps.js';
import { wireOpenArea } from './openArea.js';

const WIDEST_GAP_M = 300;
const APRON_M = 15;
// Room to go round by a gate.
const APRON_AMONG_PATHS_M = 60;

/** The ground around and between some shapes, where they lie near enough to each other. */
function groundAround(polygons, apronM) {
  const aprons = grow(polygons, apronM);
  return union([...aprons, ...withGapsClosed(aprons, WIDEST_GAP_M - 2 * apronM)]).map(([outer]) => [
    outer,
  ]);
}

/**
 * The spot at which each cut-off building comes nearest to paths that it is not joined to: those
 * that serve other buildings, or for a building with no path at all, also the main network.
 */
function findPathSpots(doorsteps, paths, partOf) {
  const serving = new Set(doorsteps.filter(({ isOnPath }) => isOnPath).map(({ part }) => part));
  const largest = minBy([...groupBy(doorsteps, ({ part }) => part)], ([part, own]) =>
    serving.has(part) ? -own.length : 0,
  );
  const cutOff = doorsteps.filter(({ part, isOnPath }) => !isOnPath || part !== largest[0]);
  return [...groupBy(cutOff, ({ entrance }) => entrance.building).values()].flatMap((own) => {
    const options = own.flatMap((doorstep) => {
      const isWanted = ({ edge }) =>
        paths.isOpen(edge) &&
        partOf(edge.from) !== doorstep.part &&
        (serving.has(partOf(edge.from)) || (!doorstep.isOnPath && paths.isOnMain(edge.from)));
      const spot = paths.tracks.nearest(doorstep.node.at, WIDEST_GAP_M, isWanted);
      return spot ? [{ doorstep, spot }] : [];
    });
    return minBy(options, ({ spot }) => spot.distance) ?? [];
  });
}

/**
 * Joins doorsteps that nothing else joins by straight lines over open ground, round what stands on it.
 * @param {object[]} doorsteps each with the `part` of the graph that it belongs to
 * @param {(node: object) => object} context.partOf tells which nodes are joined already
 * @returns {object[]} the nodes that were joined
 */
export function crossOpenGround(graph, doorsteps, { paths, partOf, blockersOn, notes }) {
  const links = findPathSpots(doorsteps, paths, partOf);
  const starts = uniq([
    ...doorsteps.filter(({ isOnPath }) => !isOnPath),
    ...links.map(({ doorstep }) => doorstep),
  ]);
  const ends = [
    ...starts,
    ...links.map(({ spot }) => ({
      node: paths.nodeAt(spot),
      isOnPath: true,
      part: partOf(spot.edge.from),
    })),
  ];
  const areApart = (some) => new Set(some.map(({ part }) => part)).size > 1;
  if (!areApart(ends)) return [];

  // Among drawn paths, a mesh of guesses would only offer short cuts that may not exist.
  const isAmongPaths = doorsteps.filter(({ isOnPath }) => isOnPath).length >= doorsteps.length / 2;
  const ground = groundAround(
    [
      ...uniq(starts.map(({ entrance }) => entrance.building)).map(({ polygon }) => [polygon[0]]),
      ...ends.map(({ node }) => squareAround(node.at, 1)),
    ],
    isAmongPaths ? APRON_AMONG_PATHS_M : APRON_M,
  );
  return subtract(ground, blockersOn(ground, ['water'])).flatMap((polygon) => {
    const own = ends.filter(({ node }) => contains(polygon, node.at));
    if (!areApart(own)) return [];
    const nodes = uniq(own.map(({ node }) => node));
    notes.add('openGround', { role: 'outdoors', tags: {}, at: nodes[0].at });
    if (isAmongPaths)
      addSightLines(
        graph,
        nodes,
        turningPoints(polygon),
        createWalls(segmentsOfRings(polygon)),
        UNMAPPED,
      );
    else wireOpenArea(graph, polygon, nodes, UNMAPPED);
    return nodes;
  });
}
