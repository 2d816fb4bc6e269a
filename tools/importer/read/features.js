import { signedArea } from '../../../src/utils/rings.js';
import { attempt } from 'es-toolkit/util/attempt';
import { uniq } from 'es-toolkit/array/uniq';
import { ascending } from '../../collections.js';
import { areaOf, middleOf } from '../geometry/polygons.js';
import { between, comparePoints } from '../geometry/vectors.js';
import { parseLevels } from '../tags/levels.js';
import { isAreaWhenClosed } from '../tags/roles.js';

// OpenStreetMap's own precision, about a centimetre.
export const roundPosition = (position) =>
  position.map((degrees) => (typeof degrees === 'number' ? Math.round(degrees * 1e7) / 1e7 : NaN));

const isSame = (a, b) => a[0] === b[0] && a[1] === b[1];

const withoutRepeats = (positions) =>
  positions.map(roundPosition).filter((position, i, all) => !i || !isSame(position, all[i - 1]));

/** The same ring, whichever vertex and direction it was drawn from. */
function standardRing(positions, isOuter) {
  const ring = withoutRepeats(positions);
  if (ring.length > 1 && isSame(ring[0], ring.at(-1))) ring.pop();
  if (ring.length < 3) return null;
  if (signedArea(ring) > 0 !== isOuter) ring.reverse();
  const start = ring.indexOf(ring.toSorted(comparePoints)[0]);
  return [...ring.slice(start), ...ring.slice(0, start)];
}

function toPolygon(rings, tags) {
  const [outer, ...rest] = rings.map((ring, i) => standardRing(ring, i === 0));
  const holes = rest.filter(Boolean).sort((a, b) => comparePoints(a[0], b[0]));
  return outer ? [{ tags, type: 'Polygon', coordinates: [outer, ...holes] }] : [];
}

/** A shape in a standard form, as a list that is empty where the shape has no extent. */
export function toGeometry({ type, coordinates }, tags) {
  if (type === 'Point') return [{ tags, type, coordinates: roundPosition(coordinates) }];
  if (type === 'Polygon') return toPolygon(coordinates, tags);
  const line = withoutRepeats(coordinates);
  if (line.length < 2) return [];
  const isArea = isSame(line[0], line.at(-1)) && isAreaWhenClosed(tags);
  return isArea ? toPolygon([line], tags) : [{ tags, type, coordinates: line }];
}

// `assertLevelsRead` has refused the odd levels that matter.
const levelsIn = (text) => (text && attempt(() => parseLevels(text))[1]) || [];

// On a building, these keys tell how many floors it has.
const shaftRangeOf = ({ role, tags: { min_level: low, max_level: high } }) =>
  ['lift', 'stairwell'].includes(role) && low && high ? `${low}-${high}` : undefined;

/**
 * A shape in metres: `{ role, tags, sourceId?, at, line?, polygon?, areaM2?, ownLevels, repeats, levels }`.
 * `at` is a point on or in it, and `levels` joins its own levels with those that it repeats on.
 */
export function toFeature({ id, role, tags, type, coordinates }, plane) {
  const project = (positions) => positions.map((position) => plane.toMetres(...position));
  const feature = { role, tags, sourceId: id };
  if (type === 'Point') feature.at = plane.toMetres(...coordinates);
  else if (type === 'LineString') {
    feature.line = project(coordinates);
    const middle = feature.line.length >> 1;
    feature.at = between(feature.line[middle - 1], feature.line[middle]);
  } else {
    feature.polygon = coordinates.map(project);
    feature.areaM2 = areaOf(feature.polygon);
    feature.at = middleOf(feature.polygon);
  }
  feature.ownLevels = levelsIn(tags.level ?? shaftRangeOf(feature));
  feature.repeats = levelsIn(tags.repeat_on);
  feature.levels = uniq([...feature.ownLevels, ...feature.repeats]).sort(ascending);
  return feature;
}

/** The points that give a feature its extent. */
export const pointsOf = ({ polygon, line, at }) => polygon?.[0] ?? line ?? [at];
