import { flatten } from 'es-toolkit/array/flatten';
import { haversineM } from '../../../src/utils/geo.js';
import { InputError } from '../../InputError.js';
import { directionTo, distance, dot, segmentsOfRings } from '../geometry/vectors.js';

const MAX_SPREAD_KM = 50;
const SQUARER_BY = 3;
const DEGREE_SYSTEMS = /CRS:?84|\b4326$/i;
const EXPORT_ADVICE = 'Export it in WGS 84 (EPSG:4326).';
const SWAP_ADVICE = 'Longitude comes first in GeoJSON; in QGIS, run "Swap X and Y coordinates".';

export const positionsOf = ({ type, coordinates }) =>
  type === 'Polygon' ? flatten(coordinates) : type === 'Point' ? [coordinates] : coordinates;

/** The median position, which a few strays do not move. */
export function centreOf(positions) {
  const median = (axis) =>
    new Float64Array(positions.map((p) => p[axis])).sort()[positions.length >> 1];
  return [median(0), median(1)];
}

/** The share of corners that are right angles when x shrinks by `xScale`, and their number. */
function squareness(rings, xScale) {
  let corners = 0;
  let square = 0;
  for (const ring of rings) {
    const directions = segmentsOfRings([ring.map(([x, y]) => [x * xScale, y])])
      .filter(([a, b]) => distance(a, b) > 2e-5)
      .map(([a, b]) => directionTo(a, b));
    directions.forEach((direction, i) => {
      const cosine = Math.abs(dot(direction, directions.at(i - 1)));
      if (cosine < 0.9) corners += 1;
      if (cosine < 0.015) square += 1;
    });
  }
  return { corners, share: square / corners };
}

/** Swapped axes shear a map, so that its rooms are square only when read the other way round. */
function looksSwapped(rings, [lng, lat]) {
  if (Math.abs(lng) > 85) return false;
  const cosine = (degrees) => Math.cos((degrees * Math.PI) / 180);
  const asGiven = squareness(rings, cosine(lat));
  if (asGiven.share >= 1 / SQUARER_BY) return false;
  const swapped = squareness(rings, 1 / cosine(lng));
  // A GIS that works in degrees draws corners that are square only in degrees.
  const inDegrees = squareness(rings, 1);
  const rival = Math.max(asGiven.share, inDegrees.share);
  return swapped.corners >= 8 && swapped.share > 0.5 && rival < swapped.share / SQUARER_BY;
}

const kmBetween = (a, b) => haversineM(a[0], a[1], b[0], b[1]) / 1000;

export const isNear = (position, centre) => kmBetween(position, centre) <= MAX_SPREAD_KM;

/** A drawing's own metres, read as degrees, scatter most of its points over whole countries. */
function looksLocal(positions, centre) {
  const far = positions.filter((position) => !isNear(position, centre));
  return far.length > positions.length / 2;
}

/** Refuses one file's shapes unless they are in degrees, longitude first. */
export function checkCoordinates(shapes, crs) {
  const positions = shapes.flatMap(positionsOf);
  const broken = positions.find((position) => !position.every(Number.isFinite));
  if (broken) throw new InputError(`a position is not a pair of numbers (${broken.join(', ')}).`);

  const outside = positions.find(([lng, lat]) => Math.abs(lng) > 180 || Math.abs(lat) > 90);
  if (outside && (Math.abs(outside[0]) > 90 || Math.abs(outside[1]) > 180)) {
    throw new InputError(
      `its coordinates are projected (${outside.join(', ')}), not longitude and latitude. ${EXPORT_ADVICE}`,
    );
  }
  if (crs && !DEGREE_SYSTEMS.test(crs)) {
    throw new InputError(
      `its coordinates are projected or on another datum (${crs}). ${EXPORT_ADVICE}`,
    );
  }
  const centre = centreOf(positions);
  if (looksLocal(positions, centre)) {
    throw new InputError(
      `its coordinates look projected or local, since they span whole countries. Georeference it if it is a bare drawing. ${EXPORT_ADVICE}`,
    );
  }
  const rings = shapes.filter(({ type }) => type === 'Polygon').map((s) => s.coordinates[0] ?? []);
  if (outside || looksSwapped(rings, centre)) {
    throw new InputError(`its latitude and longitude look swapped. ${SWAP_ADVICE}`);
  }
}

/** Refuses a file whose `positions` lie too far from `centre` to be part of the same campus. */
export function checkSpread(positions, centre) {
  const stray = positions.find((position) => !isNear(position, centre));
  if (!stray) return;
  if (isNear(stray.toReversed(), centre)) {
    throw new InputError(
      `its latitude and longitude look swapped against the rest of the map, at ${stray.join(', ')}. ${SWAP_ADVICE}`,
    );
  }
  throw new InputError(
    `the position ${stray.join(', ')} is ${Math.round(kmBetween(stray, centre))} km from the rest of the map; the limit is ${MAX_SPREAD_KM} km. Move or delete it.`,
  );
}
