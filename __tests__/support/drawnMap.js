// Small maps for the importer, drawn in metres. A shape is `{ type, coordinates, tags }`.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createRouter } from '../../src/services/index.js';
import { localPlane, nearestOnSegment } from '../../src/utils/geo.js';
import { importMaps } from '../../tools/importer/index.js';

export const plane = localPlane(31.2, 30);

export const point = (x, y, tags) => ({ type: 'Point', coordinates: [x, y], tags });
export const line = (coordinates, tags) => ({ type: 'LineString', coordinates, tags });
export const area = (rings, tags) => ({
  type: 'Polygon',
  coordinates: rings.map((ring) => [...ring, ring[0]]),
  tags,
});
export const corners = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
export const segment = (x1, y1, x2, y2) => [
  [x1, y1],
  [x2, y2],
];
export const box = (bounds, tags) => area([corners(...bounds)], tags);

export const building = (bounds, tags) =>
  box(bounds, { building: 'university', ref: 'A', 'name:ar': 'مبنى الإدارة', ...tags });
export const corridor = (bounds, level = '0', tags = {}) =>
  box(bounds, { indoor: 'corridor', level, ...tags });
export const room = (ref, bounds, level = '0', tags = {}) =>
  box(bounds, { indoor: 'room', ref, level, ...tags });
export const door = (x, y, level = '0', tags = {}) =>
  point(x, y, { door: 'hinged', level, ...tags });
export const footway = (points, tags) => line(points, { highway: 'footway', ...tags });

/** A 40 m by 13 m building, entered at (0, 6.5) along a path from a gate 40 m to its west. */
export const approach = (entranceTags) => [
  building([0, 0, 40, 13]),
  door(0, 6.5, '0', { entrance: 'main', ...entranceTags }),
  footway([
    [-40, 6.5],
    [0, 6.5],
  ]),
  point(-40, 6.5, { barrier: 'gate', ref: 'GATE', name: 'البوابة الرئيسية' }),
];

/** A corridor 3 m wide down that building, with room `<level>01` on its north side. */
export const floor = (level) => [
  corridor([0, 5, 40, 8], `${level}`),
  room(`${level}01`, [10, 8, 20, 13], `${level}`),
  door(15, 8, `${level}`),
];

export const mapPositions = (coordinates, convert) =>
  Array.isArray(coordinates[0])
    ? coordinates.map((part) => mapPositions(part, convert))
    : convert(coordinates);

const toDegrees = (at) => plane.toLngLat(...at).map((degrees) => Number(degrees.toFixed(7)));

/** The same shapes turned anticlockwise about the origin. */
export function turned(shapes, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const turn = ([x, y]) => [x * cos - y * sin, x * sin + y * cos];
  return shapes.map((shape) => ({ ...shape, coordinates: mapPositions(shape.coordinates, turn) }));
}

export const toGeoJson = (shapes) => ({
  type: 'FeatureCollection',
  features: shapes.map(({ type, coordinates, tags }) => ({
    type: 'Feature',
    properties: tags,
    geometry: { type, coordinates: mapPositions(coordinates, toDegrees) },
  })),
});

const escapeXml = (text) => String(text).replace(/[<>&"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** The shapes as JOSM saves new objects, or with `idStep: 1` as the server gives them out. */
export function toOsm(shapes, { idStep = -1 } = {}) {
  let lastId = 0;
  const elements = [];
  const add = (name, attributes, body, tags = {}) => {
    lastId += idStep;
    const tagged = Object.entries(tags).map(([k, v]) => `<tag k="${k}" v="${escapeXml(v)}"/>`);
    elements.push(`<${name} id="${lastId}" ${attributes}>${body}${tagged.join('')}</${name}>`);
    return lastId;
  };
  const addNode = (at, tags) =>
    add('node', `lon="${toDegrees(at)[0]}" lat="${toDegrees(at)[1]}"`, '', tags);
  const addWay = (points, tags) => {
    const ids = new Map(points.map((at) => [`${at}`, at]));
    for (const [key, at] of ids) ids.set(key, addNode(at));
    return add('way', '', points.map((at) => `<nd ref="${ids.get(`${at}`)}"/>`).join(''), tags);
  };
  for (const { type, coordinates, tags } of shapes) {
    if (type === 'Point') addNode(coordinates, tags);
    else if (type === 'LineString') addWay(coordinates, tags);
    else if (coordinates.length === 1) addWay(coordinates[0], tags);
    else {
      const members = coordinates.map(
        (ring) => `<member type="way" ref="${addWay(ring)}" role=""/>`,
      );
      add('relation', '', members.join(''), { type: 'multipolygon', ...tags });
    }
  }
  return `<?xml version='1.0' encoding='UTF-8'?>\n<osm version="0.6" generator="JOSM">\n${elements.join('\n')}\n</osm>\n`;
}

/** Imports files given as `{ name: text, bytes or GeoJSON }`. */
export async function importFiles(contents) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'campus-map-'));
  try {
    const files = Object.entries(contents).map(([name, content]) => {
      const isJson = typeof content === 'object' && !Buffer.isBuffer(content);
      fs.writeFileSync(path.join(folder, name), isJson ? JSON.stringify(content) : content);
      return path.join(folder, name);
    });
    return await importMaps(files);
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

/** Imports shapes, and adds ways to look at the result in metres. Places are named by code. */
export async function importShapes(shapes) {
  const { campus, drawings, notes } = await importFiles({ 'map.geojson': toGeoJson(shapes) });
  const router = createRouter({ floors: [], ...campus });
  const nodeById = new Map(campus.nodes.map((node) => [node.id, node]));
  const place = (code) => campus.places.find((each) => each.code === code);
  const at = (id) =>
    plane
      .toMetres(nodeById.get(id).lng, nodeById.get(id).lat)
      .map((m) => Math.round(m * 10) / 10 + 0);

  /** A route, with its `points`, or null. */
  function route(to, { from = 'GATE', stepFree = false } = {}) {
    const found = router.route(place(from).doorNodeId, place(to).id, stepFree);
    return found && { ...found, points: found.nodeIds.map(at) };
  }
  const messages = notes.map(({ message }) => message);
  return { campus, drawings, notes, messages, place, at, route, node: (id) => nodeById.get(id) };
}

/** Who reaches a place, on a map that is not square to the compass: 'all', 'walkers' or 'nobody'. */
export async function whoReaches(code, shapes) {
  const { route } = await importShapes(turned(shapes, 37));
  if (route(code, { stepFree: true })) return 'all';
  return route(code) ? 'walkers' : 'nobody';
}

/** The points at which a route changes direction, with its two ends. */
export const bendsOf = ({ points }) =>
  points.filter(
    (at, i) =>
      !i || !points[i + 1] || nearestOnSegment(at, points[i - 1], points[i + 1]).distance > 0.12,
  );
