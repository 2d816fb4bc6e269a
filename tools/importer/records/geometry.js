import { omitBy } from 'es-toolkit/object/omitBy';
import { roundPosition } from '../read/features.js';

export const withoutBlanks = (record) => omitBy(record, (value) => value === undefined);

/** Writes shapes in metres as GeoJSON. */
export function geometryIn(plane) {
  const position = (at) => roundPosition(plane.toLngLat(...at));
  return {
    position,
    line: (points) => ({ type: 'LineString', coordinates: points.map(position) }),
    polygon: (rings) => ({
      type: 'Polygon',
      coordinates: rings.map((ring) => [...ring, ring[0]].map(position)),
    }),
  };
}
