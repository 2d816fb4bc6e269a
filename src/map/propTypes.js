import PropTypes from 'prop-types';

const lngLat = PropTypes.arrayOf(PropTypes.number);

export const campusMapPropTypes = {
  language: PropTypes.oneOf(['ar', 'en']).isRequired,
  /** The map's name for screen readers. */
  label: PropTypes.string,
  /** Another screen lies over the map. */
  isHidden: PropTypes.bool,
  /** The focused building and the level shown. */
  floor: PropTypes.shape({ buildingId: PropTypes.string, level: PropTypes.number }),
  /** `approach` is the GPS fix that the line starts from. */
  route: PropTypes.shape({ nodeIds: PropTypes.array, steps: PropTypes.array, approach: lngLat }),
  selectedPlaceId: PropTypes.string,
  /** Where the step on the card is done. */
  stepNodeId: PropTypes.string,
  position: PropTypes.shape({
    lng: PropTypes.number,
    lat: PropTypes.number,
    accuracyM: PropTypes.number,
    headingDeg: PropTypes.number,
    level: PropTypes.number,
  }),
  /** The points to show whenever `key` changes. Without a camera, the whole campus. */
  camera: PropTypes.shape({
    key: PropTypes.oneOfType([PropTypes.string, PropTypes.number]),
    points: PropTypes.arrayOf(lngLat),
    maxZoom: PropTypes.number,
    /** The compass direction at the top of the screen. */
    bearing: PropTypes.number,
  }),
  /** What lies over the map: see utils/covered.js. */
  covered: PropTypes.object,
  onPressBuilding: PropTypes.func,
  onPressPlace: PropTypes.func,
  onPressGround: PropTypes.func,
  onUserMove: PropTypes.func,
  /** No view can draw. */
  onFailure: PropTypes.func,
};

/** What both views take. The callbacks keep their identity. */
export const viewPropTypes = {
  sources: PropTypes.objectOf(PropTypes.object).isRequired,
  plan: PropTypes.shape({ image: PropTypes.string, corners: PropTypes.arrayOf(lngLat) }),
  viewpoint: PropTypes.shape({
    center: lngLat,
    zoom: PropTypes.number,
    bearing: PropTypes.number,
    durationMs: PropTypes.number,
  }).isRequired,
  label: PropTypes.string,
  /** Called with `[lng, lat]` and the zoom. */
  onTap: PropTypes.func.isRequired,
  onUserMove: PropTypes.func.isRequired,
  /** Called with the `center` and `zoom` whenever the view has stopped and has drawn everything. */
  onRest: PropTypes.func.isRequired,
  onFailure: PropTypes.func.isRequired,
};
