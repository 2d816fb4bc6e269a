/**
 * @typedef {object} Covered What lies over the map, in pixels.
 * @property {number} top the height of the panel above
 * @property {number} bottom the height of the panel below
 * @property {number} logoHeight the height of the strip on that panel that holds a view's own logo
 * @property {{ width: number, height: number }} left the controls that stand on the strip at the
 *   left edge, measured from the corner; `right` likewise, and `middle` between them
 */

const NO_CONTROL = { width: 0, height: 0 };
export const NOTHING_COVERED = {
  top: 0,
  bottom: 0,
  logoHeight: 0,
  left: NO_CONTROL,
  middle: NO_CONTROL,
  right: NO_CONTROL,
};
