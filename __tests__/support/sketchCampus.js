import { haversineM, localPlane } from '../../src/utils/geo.js';

const FLOOR_HEIGHT_M = 4;
const plane = localPlane(31.2, 30.02);

/**
 * Draws a campus with only the required fields, in metres east and north of one point. The whole
 * drawing is turned clockwise by `turnedDeg`.
 */
export function sketchCampus(turnedDeg = 0) {
  const campus = {
    dataVersion: { version: 'sketch', builtAt: '2026-01-01T00:00:00.000Z' },
    buildings: [],
    floors: [],
    places: [],
    nodes: [],
    edges: [],
    qrAnchors: [],
  };
  const sin = Math.sin((turnedDeg * Math.PI) / 180);
  const cos = Math.cos((turnedDeg * Math.PI) / 180);
  const lngLat = (x, y) => plane.toLngLat(x * cos + y * sin, y * cos - x * sin);
  const nodeWith = (id) => campus.nodes.find((node) => node.id === id);

  function node(id, x, y, fields = {}) {
    const [lng, lat] = lngLat(x, y);
    campus.nodes.push({ id, lng, lat, kind: 'path', ...fields });
    if (fields.kind === 'entrance') {
      campus.buildings.find((each) => each.id === fields.buildingId)?.entranceNodeIds.push(id);
    }
  }

  /** Joins each node of `ids` to the next. */
  function join(ids, { kind = 'walk', ...fields } = {}) {
    ids.slice(1).forEach((toId, i) => {
      const [from, to] = [nodeWith(ids[i]), nodeWith(toId)];
      const rise = from.level == null || to.level == null ? 0 : Math.abs(to.level - from.level);
      const lengthM = Math.hypot(
        haversineM(from.lng, from.lat, to.lng, to.lat),
        rise * FLOOR_HEIGHT_M,
      );
      const stepFree = kind !== 'stairs';
      campus.edges.push({
        fromId: from.id,
        toId,
        lengthM,
        kind,
        stepFree,
        bidirectional: true,
        ...fields,
      });
    });
  }

  function building(id, [west, south, east, north], fields) {
    const corners = [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ];
    const outline = { type: 'Polygon', coordinates: [corners.map(([x, y]) => lngLat(x, y))] };
    campus.buildings.push({
      id,
      nameAr: `المبنى ${id}`,
      nameEn: `Building ${id}`,
      outline,
      floors: [0],
      entranceNodeIds: [],
      ...fields,
    });
  }

  /** A place behind the node `doorNodeId`, with its middle at `x`, `y`. */
  function place(id, doorNodeId, x, y, fields) {
    const { buildingId, level } = nodeWith(doorNodeId);
    campus.places.push({
      id,
      code: id,
      nameAr: `قاعة ${id}`,
      nameEn: `Room ${id}`,
      aliases: [],
      category: 'lectureHall',
      ...(buildingId && { buildingId, level }),
      doorNodeId,
      centroid: lngLat(x, y),
      ...fields,
    });
  }

  return { campus, lngLat, node, join, building, place };
}
