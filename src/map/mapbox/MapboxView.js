import { Camera, Images, MapView, ShapeSource } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { icons } from '../icons.js';
import { styles } from '../mapStyles.js';
import { viewPropTypes } from '../propTypes.js';
import { MAX_ZOOM, MIN_ZOOM, TINTED_ICONS } from '../style/constants.js';
import { useLoadTimeout } from '../useLoadTimeout.js';
import MapboxPlan from './MapboxPlan.js';
import { mapboxStyle } from './mapboxStyle.js';
import { useLogoStrip } from './useLogoStrip.js';

const STYLE_JSON = JSON.stringify(mapboxStyle);
const LOAD_TIMEOUT_S = 8;
const IMAGES = {
  ...icons,
  ...Object.fromEntries(TINTED_ICONS.map((name) => [name, { image: icons[name], sdf: true }])),
};

const cameraStop = ({ center, zoom, bearing }) => ({
  centerCoordinate: center,
  zoomLevel: zoom,
  heading: bearing,
});

/** Draws the scene with Mapbox, from the bundled style, glyphs and images alone. */
export default function MapboxView(props) {
  const { sources, plan, viewpoint, label, onTap, onUserMove, onRest, onFailure } = props;
  const ornaments = useLogoStrip();
  const [isLoaded, setLoaded] = useState(false);
  const [firstStop] = useState(() => cameraStop(viewpoint));
  const camera = useRef(null);
  const zoom = useRef(viewpoint.zoom);
  // Mapbox's own error event is silent on Android and false on iOS.
  useLoadTimeout(isLoaded, LOAD_TIMEOUT_S, onFailure);

  useEffect(() => {
    if (!isLoaded) return;
    camera.current.setCamera({
      ...cameraStop(viewpoint),
      animationMode: viewpoint.durationMs > 0 ? 'easeTo' : 'moveTo',
      animationDuration: viewpoint.durationMs,
    });
  }, [isLoaded, viewpoint]);

  const handleCameraChanged = ({ properties, gestures }) => {
    zoom.current = properties.zoom;
    if (gestures.isGestureActive) onUserMove();
  };

  return (
    <MapView
      style={styles.view}
      accessibilityLabel={label}
      styleJSON={STYLE_JSON}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      {...ornaments}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onCameraChanged={handleCameraChanged}
      onMapIdle={({ properties }) => onRest({ center: properties.center, zoom: properties.zoom })}
      onPress={({ geometry }) => onTap(geometry.coordinates, zoom.current)}
    >
      <Camera
        ref={camera}
        defaultSettings={firstStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={IMAGES} />
      {/* An `existing` source drops any shape that it is given before the style has loaded. */}
      {Object.entries(mapboxStyle.sources).map(([id, { data: empty }]) => (
        <ShapeSource key={id} id={id} existing shape={isLoaded ? sources[id] : empty} />
      ))}
      {isLoaded && plan && <MapboxPlan key={plan.image} {...plan} onFailure={onFailure} />}
    </MapView>
  );
}

MapboxView.propTypes = viewPropTypes;
