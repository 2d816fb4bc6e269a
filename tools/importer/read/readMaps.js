import path from 'node:path';
import { localPlane } from '../../../src/utils/geo.js';
import { compareText, groupBy } from '../../collections.js';
import { assertReadable, fileError, readText } from '../../files.js';
import { InputError } from '../../InputError.js';
import { roleOf } from '../tags/roles.js';
import { cleanTags } from './cleanTags.js';
import { centreOf, checkCoordinates, checkSpread, positionsOf } from './coordinates.js';
import { toFeature, toGeometry } from './features.js';
import { readGeoJson } from './geojson.js';
import { incompleteWarnings, untaggedWarnings } from './leftOut.js';
import { readOsm } from './osm.js';

const IDENTIFYING_TAGS = ['level', 'repeat_on', 'ref', 'qr', 'highway', 'amenity'];
const READERS = { '.osm': readOsm, '.xml': readOsm, '.geojson': readGeoJson, '.json': readGeoJson };

/** Runs `work`, and puts the file's name before any fault that it finds. */
function blaming(file, work) {
  try {
    return work();
  } catch (error) {
    throw error instanceof InputError ? fileError(file, error.message) : error;
  }
}

function readShapes(file) {
  const read = READERS[path.extname(file).toLowerCase()];
  if (!read) throw new InputError('it is not a map file. Save the map as .osm or .geojson.');
  const text = readText(file).trim();
  if (!text) throw new InputError('the file is empty.');
  // A cut can fall inside the last letter; the reader reports that.
  if (text.slice(0, -1).includes('\uFFFD')) {
    throw new InputError('it is not UTF-8 text. Save it as OSM XML or GeoJSON, in UTF-8.');
  }

  const { shapes, incomplete, isFromOsm, crs } = read(text);
  const geometries = shapes.flatMap(({ tags, ...shape }) => toGeometry(shape, cleanTags(tags)));
  checkCoordinates(geometries, crs);
  const known = geometries.filter(({ tags, type }) => roleOf(tags, type));
  if (!known.length) {
    throw new InputError(
      'it holds no building, room, door or path. The tags that are read are in docs/map-tags.md.',
    );
  }
  const warnings = [...incompleteWarnings(file, incomplete), ...untaggedWarnings(file, geometries)];
  return { file, shapes: known, isFromOsm, warnings };
}

// Files that overlap hold the same object twice, perhaps with other metadata.
const identityOf = ({ coordinates, type, tags }) =>
  JSON.stringify([coordinates, roleOf(tags, type), IDENTIFYING_TAGS.map((key) => tags[key])]);

/** The first copy in the order of their tags, with any tags that only the others have. */
function fullestOf(copies) {
  const [first, ...others] = copies
    .map(({ feature }) => feature)
    .sort((a, b) => compareText(JSON.stringify(a.tags), JSON.stringify(b.tags)));
  return { ...first, tags: Object.assign({}, ...others.map(({ tags }) => tags), first.tags) };
}

/**
 * Reads map files into features in metres, in an order that depends on their content alone.
 * @returns {{ features: object[], plane: object, isFromOsm: boolean, warnings: object[] }}
 */
export function readMaps(files) {
  if (!files.length) throw new InputError('No map file was given. Add an .osm or .geojson file.');
  files.forEach(assertReadable);
  const maps = files.map((file) => blaming(file, () => readShapes(file)));

  const centre = centreOf(maps.flatMap(({ shapes }) => shapes.flatMap(positionsOf)));
  const plane = localPlane(...centre.map((degrees) => Number(degrees.toFixed(2))));
  const entries = maps.flatMap(({ file, shapes }) =>
    blaming(file, () => {
      checkSpread(shapes.flatMap(positionsOf), centre);
      return shapes.map((shape) => ({ key: identityOf(shape), feature: toFeature(shape, plane) }));
    }),
  );
  const copies = groupBy(entries, ({ key }) => key);
  const features = [...copies.keys()].sort(compareText).map((key) => fullestOf(copies.get(key)));
  return {
    features,
    plane,
    isFromOsm: maps.some((map) => map.isFromOsm),
    warnings: maps.flatMap(({ warnings }) => warnings),
  };
}
