import { InputError } from '../../InputError.js';
import { assertJsonWithinLimits } from './limits.js';

const NESTING = { Point: 0, LineString: 1, Polygon: 2 };
const OSM_ID = /^(node|way|relation)\/[1-9]\d*$/;
// QGIS packs the tags that have no column of their own as "key"=>"value",…
const PACKED_TAG = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g;

const isObject = (value) => typeof value === 'object' && value !== null;

// An object with this field throws wherever it is made into text.
const withoutToString = (key, value) => (key === 'toString' ? undefined : value);

export function parseJson(text) {
  assertJsonWithinLimits(text);
  try {
    return JSON.parse(text, text.includes('"toString"') ? withoutToString : undefined);
  } catch (error) {
    if (/after JSON/.test(error.message) && /}\s*\n\s*{/.test(text)) {
      throw new InputError('it has a JSON object on each line. Export it as plain GeoJSON.');
    }
    const position = Number(/position (\d+)/.exec(error.message)?.[1]);
    if (/end of JSON/.test(error.message) || position >= text.trimEnd().length) {
      throw new InputError('it is cut short: its JSON never closes. Save or copy it again.');
    }
    throw new InputError(`it is not valid JSON (${error.message.replace(/\s+/g, ' ')}).`);
  }
}

function tagsOf(properties) {
  const { tags, other_tags: packed, ...columns } = properties ?? {};
  const unpacked = [...(typeof packed === 'string' ? packed : '').matchAll(PACKED_TAG)].map(
    (match) => match.slice(1).map((text) => text.replace(/\\(.)/g, '$1')),
  );
  return [...unpacked, ...Object.entries(isObject(tags) ? tags : {}), ...Object.entries(columns)];
}

function toPositions(coordinates, nesting, label) {
  if (!Array.isArray(coordinates)) throw new InputError(`${label} has malformed coordinates.`);
  if (nesting) return coordinates.map((part) => toPositions(part, nesting - 1, label));
  const position = [0, 1].map((axis) => {
    const value = coordinates[axis];
    return typeof value === 'string' && value.trim() ? Number(value) : value;
  });
  if (position.every(Number.isFinite)) return position;
  const shown = JSON.stringify(coordinates).slice(0, 60);
  throw new InputError(`${label} has a position that is not a pair of numbers: ${shown}.`);
}

function singleGeometries(geometry, label) {
  // QGIS writes a feature whose shape was deleted with an empty list.
  if (!geometry || geometry.coordinates?.length === 0) return [];
  if (geometry.type === 'GeometryCollection' && Array.isArray(geometry.geometries)) {
    return geometry.geometries.flatMap((part) => singleGeometries(part, label));
  }
  const type = typeof geometry.type === 'string' && geometry.type.replace(/^Multi/, '');
  if (!Object.hasOwn(NESTING, type)) {
    throw new InputError(
      `${label} has the unknown geometry type ${JSON.stringify(geometry.type)}.`,
    );
  }
  const parts = type === geometry.type ? [geometry.coordinates] : geometry.coordinates;
  return toPositions(parts, NESTING[type] + 1, label).map((coordinates) => ({ type, coordinates }));
}

/** The features of a GeoJSON document, each with its `geometries`: points, lines and polygons. */
export function featuresIn(document) {
  // A layer with no rows may be written with no list.
  if (document?.type === 'FeatureCollection' && document.features == null) return [];
  const features = document?.type === 'Feature' ? [document] : document?.features;
  if (!Array.isArray(features)) {
    throw new InputError('it is JSON but not GeoJSON: it has no list of "features".');
  }
  if (features[0]?.attributes && !features[0].type) {
    throw new InputError('it is Esri JSON. In Features To JSON, tick "Output to GeoJSON".');
  }
  return features.flatMap((feature, i) =>
    isObject(feature)
      ? { ...feature, geometries: singleGeometries(feature.geometry, `feature ${i + 1}`) }
      : [],
  );
}

const idOf = ({ id, properties }) =>
  [properties?.['@id'], id].find((value) => /^(string|number)$/.test(typeof value))?.toString();

/** Turns a document's features into the same shapes as `osmShapes`. */
export function geoJsonShapes(features, document) {
  const shapes = features.flatMap((feature) => {
    const tags = tagsOf(feature.properties);
    return feature.geometries.map((geometry) => ({ id: idOf(feature), tags, ...geometry }));
  });
  const hasOsmId = (feature) => OSM_ID.test(idOf(feature)) || feature.properties?.osm_id > 0;
  const isFromOsm = /openstreetmap/i.test(document.copyright) || features.some(hasOsmId);
  const shapeless = features.flatMap(({ geometries, properties }, i) =>
    geometries.length ? [] : { id: `feature ${i + 1}`, tags: tagsOf(properties) },
  );
  return { shapes, shapeless, isFromOsm, crs: document.crs?.properties?.name };
}
