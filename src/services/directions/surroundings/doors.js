import { doorsOf } from '../../../utils/doors.js';
import { segmentsCross } from '../../../utils/geo.js';
import { bearingIfApart, metresBetween } from '../walk.js';

const OFF_THE_WALL_M = 0.5;

/** The doors of a campus, and the rooms behind them. */
export function createDoors({ places, buildings }, graph, toPoint) {
  const { nodes } = graph;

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

  /** The direction from a door to the middle of its room, where the two are apart. */
  function towardsRoomDeg(door, place = placeAt(door.vertex)) {
    return place?.centroid ? bearingIfApart(door, toPoint(place.centroid)) : undefined;
  }

  const rings = new Map();
  /** The outline of the room behind a door, in metres. */
  function ringAt(vertex) {
    if (!rings.has(vertex)) {
      const outline = placeAt(vertex)?.outline?.coordinates[0] ?? [];
      rings.set(
        vertex,
        outline.map(([lng, lat]) => graph.toMetres(lng, lat)),
      );
    }
    return rings.get(vertex);
  }

  /** Whether the straight line between two points of a floor goes through the wall of a room. */
  function isRoomBetween(from, to) {
    const share = OFF_THE_WALL_M / metresBetween(from, to);
    const along = (part) => [from.x + (to.x - from.x) * part, from.y + (to.y - from.y) * part];
    const [start, end] = [along(share), along(1 - share)];
    return doorsOnFloor(from.node).some((vertex) =>
      ringAt(vertex).some(
        (corner, i, ring) => i > 0 && segmentsCross(start, end, ring[i - 1], corner),
      ),
    );
  }

  const doorsOfRoom = (room) => doorsOf(room).map((id) => nodes[graph.indexOf(id)]);

  return { placeAt, doorsOnFloor, doorsOfRoom, towardsRoomDeg, isRoomBetween };
}
