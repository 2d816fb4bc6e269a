import { spreadFrom } from '../graph/Graph.js';
import { createPathFinder } from '../outdoor/paths.js';
import { findAnchors } from './anchors.js';
import { pointDrafts } from './indoorPoints.js';
import { buildingDrafts, closedBuildingDrafts, outdoorDrafts } from './outdoorPlaces.js';
import { roomDrafts } from './rooms.js';

const GATE_GAP_M = 1;

/**
 * Finds the places and QR anchors on a graph whose doors are open, and pins their nodes.
 * @param {Map<object, object[]>} context.entrancesOf the entrances that lead in, by building
 * @returns {{ drafts: import('./rooms.js').Draft[], anchors: object[] }}
 */
export function findPlaces(
  graph,
  { features, layout, indoors, outdoors, entriesOf, entrancesOf, closuresNear, notes },
) {
  const paths = createPathFinder(graph, outdoors.walls);
  const stopNear = (at, reachM, mayJoin) => {
    const spot = paths.spotNear(at, reachM, GATE_GAP_M, mayJoin);
    return spot && graph.pin(paths.nodeAt(spot));
  };
  const reached = spreadFrom([...graph.nodes].filter(({ storey, edges }) => !storey && edges.size));
  const entrances = [...entrancesOf.values()].flat();
  const rooms = roomDrafts(graph, indoors, { entriesOf, entrances, reached });
  return {
    drafts: [
      ...rooms,
      ...pointDrafts(graph, features, indoors.spots, notes),
      ...buildingDrafts(entrancesOf),
      ...closedBuildingDrafts(graph, layout.buildings.own, entrancesOf),
      ...outdoorDrafts(graph, features, { layout, entrancesOf, stopNear, notes }),
    ],
    anchors: findAnchors(graph, features, {
      signs: indoors.signs,
      rooms,
      paths,
      stopNear,
      closuresNear,
      notes,
    }),
  };
}
