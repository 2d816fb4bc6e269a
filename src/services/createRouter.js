import { doorsOf } from '../utils/doors.js';
import { createIds } from '../utils/randomId.js';
import { buildSteps } from './directions/buildSteps.js';
import { createSurroundings } from './directions/surroundings/index.js';
import { traceWalk } from './directions/walk.js';
import { closedEdges } from './routing/blockedWays.js';
import { minutesFor } from './routing/costs.js';
import { buildGraph } from './routing/graph.js';
import { findOpenAreas } from './routing/openAreas.js';
import { createPathFinder } from './routing/pathFinder.js';
import { createReach } from './routing/reach.js';
import { buildSkeleton } from './routing/skeleton.js';

/**
 * Routing over one campus.
 * @param {object} campus the content of campus.json
 * @param {{ language?: 'ar' | 'en' }} [options] the language of each step's `text`
 */
export function createRouter(campus, { language: defaultLanguage = 'ar' } = {}) {
  const graph = buildGraph(campus);
  const skeleton = buildSkeleton(graph);
  const areas = findOpenAreas(graph, skeleton);
  const { cheapestPath, pathsToAll } = createPathFinder(graph, skeleton, areas.areaOf);
  const placeById = new Map();
  for (const place of campus.places) placeById.set(place.id, place);

  const surroundings = createSurroundings(campus, graph, areas);
  const nextId = createIds();

  /**
   * The cheapest route to a place, or null where there is none. An unknown id throws.
   * @param {string} startNodeId
   * @param {string} destPlaceId
   * @param {boolean} [stepFree]
   * @param {object} [options]
   * @param {number} [options.headingDeg] the compass direction faced while scanning a sign
   * @param {object[]} [options.avoid] the `blockable` values of steps that cannot be done
   * @param {'ar' | 'en'} [options.language]
   */
  function route(startNodeId, destPlaceId, stepFree = false, options = {}) {
    const { headingDeg, avoid, language = defaultLanguage } = options;
    const start = graph.indexOf(startNodeId);
    const place = placeById.get(destPlaceId);
    if (!place) throw new Error(`Unknown place: ${destPlaceId}`);
    const doors = doorsOf(place).map(graph.indexOf);
    const path = cheapestPath(start, doors, stepFree, closedEdges(graph, avoid));
    if (!path) return null;

    const { walk, nodeIds, breaks } = traceWalk(surroundings, start, path.links);
    const crossesUnmappedGround = breaks.some(({ edge }) => edge.unmapped);
    const ownRooms = [place, surroundings.placeAt(start)];
    const trip = {
      walk,
      breaks,
      place,
      ownRooms,
      stepFree,
      crossesUnmappedGround,
      headingDeg,
      surroundings,
    };
    const { steps, summary, floorChanges, hasStairs } = buildSteps(trip, language);
    return {
      id: nextId(),
      startNodeId,
      destPlaceId,
      stepFree: Boolean(stepFree),
      nodeIds,
      totalM: walk[walk.length - 1].atM,
      cost: path.cost,
      etaMin: minutesFor(path.cost),
      floorChanges,
      hasStairs,
      crossesUnmappedGround,
      summary,
      steps,
    };
  }

  /** How far each place is from a node, as `{ costTo(place), walkTo(place) }`. */
  const reachFrom = (nodeId, stepFree = false) =>
    createReach(graph, pathsToAll(graph.indexOf(nodeId), stepFree));

  /** Returns `costTo(place)`: the cost of the route from a node, or Infinity where there is none. */
  const costsFrom = (nodeId, stepFree) => reachFrom(nodeId, stepFree).costTo;

  return { route, costsFrom, reachFrom };
}
