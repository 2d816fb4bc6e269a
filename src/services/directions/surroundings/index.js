import { doorsOf } from '../../../utils/doors.js';
import { boxAround, compassDeg, ringsContain } from '../../../utils/geo.js';
import { nearestOnRings } from '../../../utils/rings.js';
import { bearingIfApart } from '../walk.js';

const ON_WALL_M = 0.5;
// Paths seldom meet five at a time, while the lines across a square nearly always do.
const SQUARE_LINKS = 5;

/** What a walker can see around the graph's nodes: doors, their rooms, walls and buildings. */
export function createSurroundings(campus, graph) {
  const { nodes, edges, x, y, firstLink, linkTo, linkEdge } = graph;
  const buildingById = new Map(campus.buildings.map((building) => [building.id, building]));

  const placeIndexAt = new Int32Array(nodes.length).fill(-1);
  const outdoorPlaces = [];
  for (let index = campus.places.length - 1; index >= 0; index--) {
    const place = campus.places[index];
    if (place.undrawn) continue;
    for (const door of doorsOf(place)) placeIndexAt[graph.indexOf(door)] = index;
    if (place.buildingId == null && place.type !== 'building') outdoorPlaces.push(place);
  }

  const doorsByFloor = new Map(campus.buildings.map(({ id }) => [id, {}]));
  for (let vertex = 0; vertex < nodes.length; vertex++) {
    const node = nodes[vertex];
    const floors = node.kind === 'door' && doorsByFloor.get(node.buildingId);
    if (floors) (floors[node.level] ??= []).push(vertex);
  }

  const pointAt = (vertex) => ({ vertex, node: nodes[vertex], x: x[vertex], y: y[vertex] });

  function toPoint([lng, lat]) {
    const metres = graph.toMetres(lng, lat);
    return { x: metres[0], y: metres[1] };
  }

  const placeAt = (vertex) =>
    placeIndexAt[vertex] < 0 ? undefined : campus.places[placeIndexAt[vertex]];

  /** The points that are one walk or ramp away. */
  function neighbours(vertex) {
    const points = [];
    for (let link = firstLink[vertex]; link < firstLink[vertex + 1]; link++) {
      const { kind } = edges[linkEdge[link]];
      if (kind === 'walk' || kind === 'ramp') points.push(pointAt(linkTo[link]));
    }
    return points;
  }

  const linkCount = (vertex) => firstLink[vertex + 1] - firstLink[vertex];

  /** Whether point `index` of a walk is on the mesh that crosses an open space. */
  function isInSquare(walk, index) {
    const links = linkCount(walk[index].vertex);
    if (links >= SQUARE_LINKS) return true;
    const next = walk[index + 1];
    return links > 2 && next !== undefined && linkCount(next.vertex) >= SQUARE_LINKS;
  }

  /** The points that a walk could go on to at its point `index` but does not, doors apart. */
  function waysOff(walk, index) {
    const { vertex } = walk[index];
    const points = [];
    for (let link = firstLink[vertex]; link < firstLink[vertex + 1]; link++) {
      const to = linkTo[link];
      const isOnWalk = to === walk[index - 1]?.vertex || to === walk[index + 1]?.vertex;
      if (!isOnWalk && nodes[to].kind !== 'door') points.push(pointAt(to));
    }
    return points;
  }

  /** The direction from a door to the middle of its room, where the two are apart. */
  function towardsRoomDeg(door, place = placeAt(door.vertex)) {
    return place?.centroid ? bearingIfApart(door, toPoint(place.centroid)) : undefined;
  }

  const outlines = new Map();
  /** A building's outer ring in metres, worked out when it is first needed. */
  function outlineOf(buildingId) {
    if (!outlines.has(buildingId)) {
      const ring = buildingById.get(buildingId)?.outline?.coordinates[0] ?? [];
      outlines.set(
        buildingId,
        ring.map(([lng, lat]) => graph.toMetres(lng, lat)),
      );
    }
    return outlines.get(buildingId);
  }

  const nearestWall = (point, buildingId) =>
    nearestOnRings([outlineOf(buildingId)], [point.x, point.y]);

  const wallDegs = new Map();
  /** One of the two directions that go straight through the wall in which a door stands. */
  function throughWallDeg(door) {
    const { facingDeg, kind, buildingId } = door.node;
    if (facingDeg != null) return facingDeg;
    if (kind !== 'entrance') return undefined;
    if (!wallDegs.has(door.vertex)) {
      const { distance, from, to } = nearestWall(door, buildingId);
      const isOnWall = distance < ON_WALL_M;
      wallDegs.set(
        door.vertex,
        isOnWall ? compassDeg(to[1] - from[1], from[0] - to[0]) : undefined,
      );
    }
    return wallDegs.get(door.vertex);
  }

  function buildingSight(named) {
    const [west, south, east, north] = boxAround(outlineOf(named.id));
    const radiusM = Math.hypot(east - west, north - south) / 2;
    return { named, x: (west + east) / 2, y: (south + north) / 2, radiusM };
  }

  let outdoorSights;
  /** The buildings and outdoor places that one can steer by. Only a building has a `radiusM`. */
  function sights() {
    outdoorSights ??= [
      ...outdoorPlaces
        .filter((place) => !place.generatedLabel)
        .map((named) => ({ named, ...pointAt(graph.indexOf(named.doorNodeId)), radiusM: 0 })),
      ...campus.buildings.filter(({ id }) => outlineOf(id).length).map(buildingSight),
    ];
    return outdoorSights;
  }

  return {
    graph,
    linkCount,
    isInSquare,
    isWithin: ({ x: east, y: north }, buildingId) =>
      ringsContain([outlineOf(buildingId)], east, north),
    pointAt,
    placeAt,
    neighbours,
    waysOff,
    branchesAt: (walk, index) => waysOff(walk, index).some(({ node }) => node.kind === 'path'),
    nearestWall,
    towardsRoomDeg,
    throughWallDeg,
    sights,
    buildingOf: (node) => buildingById.get(node.buildingId),
    doorsOnFloor: (node) => doorsByFloor.get(node.buildingId)?.[node.level] ?? [],
  };
}
