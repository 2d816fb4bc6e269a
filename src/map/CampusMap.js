import PropTypes from 'prop-types';
import { memo, Suspense, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { NOTHING_COVERED } from '../utils/covered.js';
import { styles } from './mapStyles.js';
import { campusMapPropTypes } from './propTypes.js';
import { labelBlockers } from './scene/covered.js';
import { collection } from './scene/geojson.js';
import { hitTest } from './scene/hitTest.js';
import { useScene } from './useScene.js';
import { useStableCallback } from './useStableCallback.js';
import { useViewpoint } from './useViewpoint.js';
import { views } from './views.js';

const NO_BLOCKERS = collection([]);

function Drawing({ MapView, size, covered = NOTHING_COVERED, onDrawn, ...props }) {
  const { camera, label, onPressBuilding, onPressPlace, onPressGround, onUserMove } = props;
  const { viewpoint, seen, noteDrag, noteRest } = useViewpoint(camera, covered, size);
  const { bearing } = viewpoint;
  const { sources, plan, tappable } = useScene(props, { zoom: seen.zoom, bearing });
  // They would be dragged along with the ground.
  const blockers = useMemo(
    () => (seen.isDragged ? NO_BLOCKERS : labelBlockers(seen.center, covered, size)),
    [seen, covered, size],
  );

  const handleUserMove = useStableCallback(() => {
    noteDrag();
    onUserMove?.();
  });
  const handleRest = useStableCallback((rest) => {
    noteRest(rest);
    onDrawn();
  });
  const handleTap = useStableCallback((lngLat, zoom) => {
    const { placeId, buildingId } = hitTest(tappable, lngLat, { zoom, bearing });
    if (placeId) onPressPlace?.(placeId);
    else if (buildingId) onPressBuilding?.(buildingId);
    else onPressGround?.();
  });

  return (
    <Suspense>
      <MapView
        sources={{ ...sources, labelBlockers: blockers }}
        plan={plan}
        viewpoint={viewpoint}
        label={label}
        onTap={handleTap}
        onUserMove={handleUserMove}
        onRest={handleRest}
        onFailure={props.onFailure}
      />
    </Suspense>
  );
}

Drawing.propTypes = {
  ...campusMapPropTypes,
  MapView: PropTypes.elementType.isRequired,
  size: PropTypes.object.isRequired,
  onDrawn: PropTypes.func.isRequired,
};

const DrawingInSight = memo(Drawing, (_, next) => next.isHidden);

/**
 * The map of the loaded campus. It fills its parent, and is drawn by the first view that works.
 * While it is hidden it takes no time from typing: it stands still, or if it has yet to draw, waits.
 */
export default function CampusMap(props) {
  const [size, setSize] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [hasDrawn, setDrawn] = useState(false);

  const handleFailure = useStableCallback(() => {
    setAttempt(attempt + 1);
    if (attempt + 1 === views.length) props.onFailure?.();
  });
  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  };

  const MapView = views[attempt];
  return (
    <View style={styles.view} onLayout={handleLayout} testID="map-frame">
      {MapView && size && (hasDrawn || !props.isHidden) && (
        <ErrorBoundary key={attempt} fallback={null} onError={handleFailure}>
          <DrawingInSight
            {...props}
            MapView={MapView}
            size={size}
            onDrawn={() => setDrawn(true)}
            onFailure={handleFailure}
          />
        </ErrorBoundary>
      )}
    </View>
  );
}

CampusMap.propTypes = campusMapPropTypes;
