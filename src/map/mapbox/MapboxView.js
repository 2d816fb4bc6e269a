import { Camera, Images, MapView, ShapeSource } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { icons } from '../icons.js';
import { styles } from '../mapStyles.js';
import { viewPropTypes } from '../propTypes.js';
import { CAMERA_MOVE_MS, MAX_ZOOM, MIN_ZOOM } from '../style/constants.js';
import MapboxPlan from './MapboxPlan.js';
import { mapboxStyle } from './mapboxStyle.js';

const STYLE_JSON = JSON.stringify(mapboxStyle);
const LOAD_TIMEOUT_S = 8;
const LOGO_WIDTH = 96;
const MARGIN = 8;

const cameraStop = ({ center, zoom }) => ({ centerCoordinate: center, zoomLevel: zoom });

/** Fails unless loaded in time. Mapbox's own error event is silent on Android and false on iOS. */
function useLoadTimeout(isLoaded, onFailure) {
  useEffect(() => {
    if (isLoaded) return;
    let seconds = 0;
    const timer = setInterval(() => {
      // A map does not load while the app is out of sight.
      if (AppState.currentState !== 'background' && ++seconds === LOAD_TIMEOUT_S) onFailure();
    }, 1000);
    return () => clearInterval(timer);
  }, [isLoaded, onFailure]);
}

/** Draws the scene with Mapbox, from the bundled style, glyphs and images alone. */
export default function MapboxView(props) {
  const { sources, plan, viewpoint, label, onTap, onUserMove, onFailure } = props;
  const [isLoaded, setLoaded] = useState(false);
  const [firstStop] = useState(() => cameraStop(viewpoint));
  const camera = useRef(null);
  const zoom = useRef(viewpoint.zoom);
  useLoadTimeout(isLoaded, onFailure);

  useEffect(() => {
    if (!isLoaded) return;
    camera.current.setCamera({
      ...cameraStop(viewpoint),
      animationMode: 'easeTo',
      animationDuration: CAMERA_MOVE_MS,
    });
  }, [isLoaded, viewpoint]);

  const handleCameraChanged = ({ properties, gestures }) => {
    zoom.current = properties.zoom;
    if (gestures.isGestureActive) onUserMove();
  };

  // Mapbox's terms require its logo and attribution button, so they stay above the sheets.
  const bottom = viewpoint.coveredBottom + MARGIN;
  return (
    <MapView
      style={styles.view}
      accessibilityLabel={label}
      styleJSON={STYLE_JSON}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: MARGIN }}
      attributionPosition={{ bottom, left: MARGIN + LOGO_WIDTH }}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onCameraChanged={handleCameraChanged}
      onPress={({ geometry }) => onTap(geometry.coordinates, zoom.current)}
    >
      <Camera
        ref={camera}
        defaultSettings={firstStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={icons} />
      {/* An `existing` source drops any shape that it is given before the style has loaded. */}
      {Object.entries(mapboxStyle.sources).map(([id, { data: empty }]) => (
        <ShapeSource key={id} id={id} existing shape={isLoaded ? sources[id] : empty} />
      ))}
      {isLoaded && plan && <MapboxPlan key={plan.image} {...plan} onFailure={onFailure} />}
    </MapView>
  );
}

MapboxView.propTypes = viewPropTypes;
