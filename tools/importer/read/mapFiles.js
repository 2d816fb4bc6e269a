import fs from 'node:fs';
import path from 'node:path';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { groupBy } from '../../collections.js';
import { assertReadable, fileError } from '../../files.js';
import { InputError } from '../../InputError.js';
import { namesInZip, unpackZip } from '../../zip.js';
import { featuresIn, geoJsonShapes, parseJson } from './geojson.js';
import { ARCHIVE_EXTENSIONS, imdfFilesAmong, isImdfFeature } from './imdf/files.js';
import { imdfShapes } from './imdf/shapes.js';
import { objectsInJson, objectsInXml } from './osm/objects.js';
import { osmShapes } from './osm/shapes.js';

/** Runs `work`, and puts the file's name before any fault that it finds. */
export function blaming(file, work) {
  try {
    return work();
  } catch (error) {
    throw error instanceof InputError ? fileError(file, error.message) : error;
  }
}

function textOf(bytes) {
  const text = legacyHookDecode(bytes).trim();
  // A cut can fall inside the last letter; the reader reports that.
  if (text.slice(0, -1).includes('\uFFFD')) {
    throw new InputError('it is not UTF-8 text. Save it as OSM XML or GeoJSON, in UTF-8.');
  }
  return text;
}

// Each parser gives one of `osm`, `imdf` and `layer`.
const parseXml = (text) => ({ osm: objectsInXml(text) });

function parseJsonMap(text) {
  const document = parseJson(text);
  if (Array.isArray(document?.elements)) return { osm: objectsInJson(document) };
  const features = featuresIn(document);
  if (features.some(isImdfFeature)) return { imdf: features };
  return { layer: geoJsonShapes(features, document) };
}

const PARSERS = {
  '.osm': parseXml,
  '.xml': parseXml,
  '.geojson': parseJsonMap,
  '.json': parseJsonMap,
};

/** A map file as `[name, bytes]`, or the files of a zipped IMDF archive. */
function contentsOf(file) {
  const bytes = fs.readFileSync(file);
  if (!ARCHIVE_EXTENSIONS.includes(path.extname(file).toLowerCase())) return [[file, bytes]];
  const names = imdfFilesAmong(namesInZip(bytes));
  if (!names.length) {
    throw new InputError('it holds no IMDF archive (unit.geojson and level.geojson). Unpack it.');
  }
  return [...unpackZip(bytes, names)].map(([name, content]) => [`${file}/${name}`, content]);
}

function parse(file, bytes) {
  const parser = PARSERS[path.extname(file).toLowerCase()];
  if (!parser) throw new InputError('it is not a map file. Save the map as .osm or .geojson.');
  const text = textOf(bytes);
  return { file, ...(text ? parser(text) : { layer: { shapes: [], isBlank: true } }) };
}

/**
 * Reads map files of any format into layers of shapes with raw tags. An IMDF archive is one layer.
 * @returns {{ file: string, shapes: object[], incomplete?: object[], isFromOsm?: boolean, crs?: string }[]}
 */
export function readLayers(files) {
  for (const file of files) assertReadable(file, { mayBeEmpty: true });
  const parsed = files
    .flatMap((file) => blaming(file, () => contentsOf(file)))
    .map(([file, bytes]) => blaming(file, () => parse(file, bytes)));

  const osmFiles = parsed.filter(({ osm }) => osm);
  const allObjects = osmFiles.map(({ osm }) => osm);
  const archives = groupBy(
    parsed.filter(({ imdf }) => imdf),
    ({ file }) => path.dirname(file),
  );
  // An archive has a file for each type of feature, whether or not it has any.
  const isEmptyPart = ({ file, layer }) => archives.has(path.dirname(file)) && !layer.shapes.length;
  return [
    ...osmFiles.map(({ file, osm }) => ({
      file,
      ...blaming(file, () => osmShapes(osm, allObjects)),
    })),
    ...parsed
      .filter((each) => each.layer && !isEmptyPart(each))
      .map(({ file, layer }) => ({ file, ...layer })),
    ...[...archives].map(([file, parts]) => ({
      file,
      shapes: blaming(file, () => imdfShapes(parts.flatMap(({ imdf }) => imdf))),
    })),
  ];
}
