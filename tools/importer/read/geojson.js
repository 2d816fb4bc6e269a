import { InputError } from '../../InputError.js';

const NESTING = { Point: 0, LineString: 1, Polygon: 2 };
const OSM_ID = /^(node|way|relation)\/[1-9]\d*$/;
// QGIS packs the tags that have no column of their own as "key"=>"value",…
const PACKED_TAG = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g;

const isObject = (value) => typeof value === 'object' && value !== null;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const position = Number(/position (\d+)/.exec(error.message)?.[1]);
    if (/end of JSON/.test(error.message) || position >= text.trimEnd().length) {
      throw new InputError('it is cut short: its JSON never closes. Save or copy it again.');
    }
    throw new InputError(`it is not valid JSON (${error.message.replace(/\s+/g, ' ')}).`);
  }
}

function tagsOf(properties) {
  const { tags, other_tags: packed, ...columns } = properties ?? {};
  const unpacked = [...String(packed ?? '').matchAll(PACKED_TAG)].map((match) =>
    match.slice(1).map((text) => text.replace(/\\(.)/g, '$1')),
  );
  return [...unpacked, ...Object.entries(isObject(tags) ? tags : {}), ...Object.entries(columns)];
}

function toPositions(coordinates, nesting, label) {
  if (!Array.isArray(coordinates)) throw new InputError(`${label} has malformed coordinates.`);
  if (nesting) return coordinates.map((part) => toPositions(part, nesting - 1, label));
  return [0, 1].map((axis) => {
    const value = coordinates[axis];
    return typeof value === 'string' && value.trim() ? Number(value) : value;
  });
}

function singleGeometries(geometry, label) {
  if (!geometry) return [];
  if (geometry.type === 'GeometryCollection' && Array.isArray(geometry.geometries)) {
    return geometry.geometries.flatMap((part) => singleGeometries(part, label));
  }
  const type = String(geometry.type).replace(/^Multi/, '');
  if (!Object.hasOwn(NESTING, type)) {
    throw new InputError(`${label} has the unknown geometry type "${geometry.type}".`);
  }
  const parts = type === geometry.type ? [geometry.coordinates] : geometry.coordinates;
  return toPositions(parts, NESTING[type] + 1, label).map((coordinates) => ({ type, coordinates }));
}

/** Reads GeoJSON into the same shapes as `readOsm`. */
export function readGeoJson(text) {
  const document = parseJson(text);
  const features = document?.type === 'Feature' ? [document] : document?.features;
  if (!Array.isArray(features)) {
    throw new InputError('it is JSON but not GeoJSON: it has no list of "features".');
  }
  const shapes = features.flatMap((feature, i) => {
    const tags = tagsOf(feature?.properties);
    const geometries = singleGeometries(feature?.geometry, `feature ${i + 1}`);
    return geometries.map((geometry) => ({ tags, ...geometry }));
  });
  const hasOsmId = (feature) =>
    OSM_ID.test(feature?.properties?.['@id'] ?? feature?.id) || feature?.properties?.osm_id > 0;
  const isFromOsm = /openstreetmap/i.test(document.copyright) || features.some(hasOsmId);
  return { shapes, incomplete: [], isFromOsm, crs: document.crs?.properties?.name };
}
