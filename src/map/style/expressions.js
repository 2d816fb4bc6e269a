import { MAX_ZOOM } from './constants.js';

export const kindIs = (...kinds) => ['match', ['get', 'kind'], kinds, true, false];

export const flag = (name) => ['==', ['get', name], true];

/** Full strength, or faint for what lies on another floor. */
export const dimmedElsewhere = (opacity = 0.45) => ['case', flag('elsewhere'), opacity, 1];

/** A value that moves evenly between `zoom, value` pairs. */
export const byZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];

// At 30° from the equator. Elsewhere a path is drawn a little wider or narrower than it is.
const PIXELS_PER_METRE_AT_MAX_ZOOM = 62;

/** A line as wide as `metres` on the ground, plus `pixels`. */
export const groundWidth = (metres, pixels) => [
  'interpolate',
  ['exponential', 2],
  ['zoom'],
  0,
  pixels,
  MAX_ZOOM,
  metres * PIXELS_PER_METRE_AT_MAX_ZOOM + pixels,
];

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };
