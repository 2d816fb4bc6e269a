import { countBy } from 'es-toolkit/array/countBy';
import { localPlane } from '../../../src/utils/geo.js';
import { fileError } from '../../files.js';
import { inputErrorOf } from '../../findings.js';
import { InputError } from '../../InputError.js';
import { roleOf } from '../tags/roles.js';
import { cleanTags } from './cleanTags.js';
import { centreOf, checkCoordinates, checkSpread, isNear, positionsOf } from './coordinates.js';
import { withoutCopies } from './copies.js';
import { toFeature, toGeometry } from './features.js';
import { withAccessColumns } from './layers/access.js';
import { roomsAsBuildingsWarnings, unreadLayerWarning } from './layers/advice.js';
import {
  assertFloorColumnsRead,
  assertLevelsRead,
  assertNoHeap,
  floorInNameWarnings,
} from './layers/floors.js';
import { withIndoorOsmRead } from './layers/indoorOsm.js';
import { applyRules, idleRuleWarnings } from './layers/rules.js';
import {
  DOWNLOAD_ADVICE,
  incompleteWarnings,
  shapelessWarnings,
  untaggedWarnings,
} from './leftOut.js';
import { assertDrawable, assertFewShapes } from './limits.js';
import { blaming, readLayers } from './mapFiles.js';

const isUnderstood = ({ role }) => role && role !== 'unread';
const isRead = ({ shapes }) => shapes.some(isUnderstood);

/** The layer, with its shapes in a standard form and each with its tags, its role and its file. */
function interpreted(layer, rules) {
  const shapes = applyRules(layer, rules).flatMap(({ id, columns, ...shape }) =>
    toGeometry(shape, withIndoorOsmRead(cleanTags(shape.tags))).map((geometry) => {
      const tags = withAccessColumns(geometry.tags, geometry.type);
      return {
        ...geometry,
        tags,
        id,
        columns,
        role: roleOf(tags, geometry.type),
        file: layer.file,
      };
    }),
  );
  return { ...layer, shapes };
}

/** Refuses a download that left out the points of its ways, and so holds no area and few lines. */
function assertShapesCame(layers) {
  const drawn = countBy(
    layers.flatMap(({ shapes }) => shapes),
    ({ type }) => type,
  );
  const hollow = layers.find((layer) => incompleteWarnings(layer).length > (drawn.LineString ?? 0));
  if (!hollow || drawn.Polygon) return;
  throw fileError(
    hollow.file,
    `its buildings and paths come without their points. ${DOWNLOAD_ADVICE}`,
  );
}

/**
 * Reads map files into features in metres, in an order that depends on their content alone.
 * @param {{ layers?: object[] }} [options] the rules of settings.json
 * @returns {{ features: object[], plane: object, isFromOsm: boolean, warnings: object[] }}
 */
export function readMaps(files, { layers: rules = [] } = {}) {
  if (!files.length) throw new InputError('No map file was given. Add an .osm or .geojson file.');
  const asWritten = readLayers(files);
  const layers = asWritten.map((layer) => interpreted(layer, rules));
  const inUse = layers.flatMap((layer) => layer.shapes.filter(({ role }) => role));
  assertFewShapes(inUse);
  assertShapesCame(layers);
  // A layer that gives nothing does not stop the rest, wherever it lies.
  const read = layers.filter(isRead);
  for (const { file, shapes, crs } of read) blaming(file, () => checkCoordinates(shapes, crs));
  const ruleWarnings = idleRuleWarnings(asWritten, rules);
  const unread = layers
    .filter((layer) => !isRead(layer) && (layer.shapes.length || !layer.lendsPoints))
    .map(unreadLayerWarning);
  if (!read.length) throw inputErrorOf([...ruleWarnings, ...layers.map(unreadLayerWarning)]);
  assertFloorColumnsRead(read);

  const shapes = withoutCopies(inUse);
  assertLevelsRead(shapes);
  const centre = centreOf(shapes.filter(isUnderstood).flatMap(positionsOf));
  const plane = localPlane(...centre.map((degrees) => Number(degrees.toFixed(2))));
  const features = shapes
    .filter((shape) => isUnderstood(shape) || positionsOf(shape).every((at) => isNear(at, centre)))
    .map((shape) =>
      blaming(shape.file, () => {
        assertDrawable(positionsOf(shape));
        checkSpread(positionsOf(shape), centre);
        return toFeature(shape, plane);
      }),
    );
  assertNoHeap(features);
  const warnings = [
    ...ruleWarnings,
    ...unread,
    ...read.flatMap(roomsAsBuildingsWarnings),
    ...read.flatMap(shapelessWarnings),
    ...floorInNameWarnings(read),
    ...layers.flatMap(incompleteWarnings),
    ...read.flatMap(untaggedWarnings),
  ];
  return { features, plane, isFromOsm: read.some((layer) => layer.isFromOsm), warnings };
}
