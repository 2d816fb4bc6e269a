import { doorsOf } from '../../../utils/doors.js';
import { createBarriers } from './barriers.js';
import { createBranches } from './branches.js';
import { createDoors } from './doors.js';
import { createSkyline } from './skyline.js';
import { createWalls } from './walls.js';

/**
 * What a walker can see around the graph's nodes: other ways, doors and their rooms, walls, squares
 * and buildings. It holds facts about the campus, and nothing about any one route.
 * @param {{ areaOf: Int32Array, inMesh: Uint8Array }} areas the graph's squares and halls
 */
export function createSurroundings(campus, graph, areas) {
  const { nodes, x, y } = graph;
  const buildingById = new Map(campus.buildings.map((building) => [building.id, building]));
  const pointAt = (vertex) => ({ vertex, node: nodes[vertex], x: x[vertex], y: y[vertex] });

  function toPoint(lngLat) {
    const metres = graph.toMetres(lngLat[0], lngLat[1]);
    return { x: metres[0], y: metres[1] };
  }

  const squareByArea = new Map();
  for (const place of campus.places.filter(({ square }) => square)) {
    for (const door of doorsOf(place)) squareByArea.set(areas.areaOf[graph.indexOf(door)], place);
  }

  return {
    graph,
    areaOf: areas.areaOf,
    pointAt,
    toPoint,
    buildingOf: ({ buildingId }) => buildingById.get(buildingId),
    squareAt: ({ area }) => (area >= 0 ? squareByArea.get(area) : undefined),
    skyline: createSkyline(campus, toPoint),
    ...createBranches(graph, areas, pointAt),
    ...createBarriers(graph),
    ...createDoors(campus, graph, toPoint),
    ...createWalls(graph, buildingById),
  };
}
