import { Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { styles } from './mapStyles.js';
import { campusMapPropTypes } from './propTypes.js';
import { hitTest } from './scene/hitTest.js';
import { useScene } from './useScene.js';
import { useStableCallback } from './useStableCallback.js';
import { useViewpoint } from './useViewpoint.js';
import { views } from './views.js';

/** The campus map. It fills its parent, and is drawn by the first view that works. */
export default function CampusMap(props) {
  const { camera, label, onPressBuilding, onPressPlace, onPressGround, onUserMove, onFailure } =
    props;
  const [size, setSize] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const { sources, plan, tappable } = useScene(props);
  const viewpoint = useViewpoint(camera, size);

  const handleUserMove = useStableCallback(onUserMove);
  const handleTap = useStableCallback((lngLat, zoom) => {
    const { placeId, buildingId } = hitTest(tappable, lngLat, zoom);
    if (placeId) onPressPlace?.(placeId);
    else if (buildingId) onPressBuilding?.(buildingId);
    else onPressGround?.();
  });
  const handleFailure = useStableCallback(() => {
    setAttempt(attempt + 1);
    if (attempt + 1 === views.length) onFailure?.();
  });
  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  };

  const MapView = views[attempt];
  return (
    <View style={styles.frame} onLayout={handleLayout} testID="map-frame">
      {MapView && viewpoint && (
        <ErrorBoundary key={attempt} fallback={null} onError={handleFailure}>
          <Suspense>
            <MapView
              sources={sources}
              plan={plan}
              viewpoint={viewpoint}
              label={label}
              onTap={handleTap}
              onUserMove={handleUserMove}
              onFailure={handleFailure}
            />
          </Suspense>
        </ErrorBoundary>
      )}
    </View>
  );
}

CampusMap.propTypes = campusMapPropTypes;
