import { doorsOf } from '../../../utils/doors.js';
import { boxAround, segmentsCross } from '../../../utils/geo.js';
import { bearingIfApart, metresBetween } from '../walk.js';

const OFF_THE_WALL_M = 0.5;

/** The doors of a campus, and the rooms behind them. */
export function createDoors({ places, buildings }, graph, toPoint) {
  const { nodes, firstLink, linkTo } = graph;

  const placeIndexAt = new Int32Array(nodes.length).fill(-1);
  for (let index = places.length - 1; index >= 0; index--) {
    if (places[index].undrawn) continue;
    for (const door of doorsOf(places[index])) placeIndexAt[graph.indexOf(door)] = index;
  }
  const placeAt = (vertex) => (placeIndexAt[vertex] < 0 ? undefined : places[placeIndexAt[vertex]]);

  const doorsByFloor = new Map(buildings.map(({ id }) => [id, {}]));
  for (let vertex = 0; vertex < nodes.length; vertex++) {
    const node = nodes[vertex];
    const floors = node.kind === 'door' && doorsByFloor.get(node.buildingId);
    if (floors) (floors[node.level] ??= []).push(vertex);
  }
  const doorsOnFloor = (node) => doorsByFloor.get(node.buildingId)?.[node.level] ?? [];

  /** The vertices with a place behind them, among a vertex and its neighbours. */
  function doorsAt(vertex) {
    const doors = placeIndexAt[vertex] < 0 ? [] : [vertex];
    for (let link = firstLink[vertex], end = firstLink[vertex + 1]; link < end; link++) {
      if (placeIndexAt[linkTo[link]] >= 0) doors.push(linkTo[link]);
    }
    return doors;
  }

  /** The direction from a door to the middle of its room, where the two are apart. */
  function towardsRoomDeg(door, place = placeAt(door.vertex)) {
    return place?.centroid ? bearingIfApart(door, toPoint(place.centroid)) : undefined;
  }

  const outlines = new Map();
  /** The outline of the room behind a door, in metres, and the box around it. */
  function outlineAt(vertex) {
    if (!outlines.has(vertex)) {
      const corners = placeAt(vertex)?.outline?.coordinates[0] ?? [];
      const ring = corners.map(([lng, lat]) => graph.toMetres(lng, lat));
      outlines.set(vertex, { ring, box: boxAround(ring) });
    }
    return outlines.get(vertex);
  }

  /** Whether the straight line between two points of a floor goes through the wall of a room. */
  function isRoomBetween(from, to) {
    const share = OFF_THE_WALL_M / metresBetween(from, to);
    const along = (part) => [from.x + (to.x - from.x) * part, from.y + (to.y - from.y) * part];
    const [start, end] = [along(share), along(1 - share)];
    const [west, south, east, north] = boxAround([start, end]);
    return doorsOnFloor(from.node).some((vertex) => {
      const { ring, box } = outlineAt(vertex);
      if (box[0] > east || box[2] < west || box[1] > north || box[3] < south) return false;
      return ring.some((corner, i) => i > 0 && segmentsCross(start, end, ring[i - 1], corner));
    });
  }

  const doorsOfRoom = (room) => doorsOf(room).map((id) => nodes[graph.indexOf(id)]);

  return { placeAt, doorsAt, doorsOnFloor, doorsOfRoom, towardsRoomDeg, isRoomBetween };
}
