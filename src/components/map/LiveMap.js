import { useMemo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import CampusMap from '../../map/CampusMap.js';
import { isRunning } from '../../services/guidance/whereabouts.js';
import { buildingById, useCampus } from '../../store/campusStore.js';
import { useJourney } from '../../store/journeyStore.js';
import {
  clearSelection,
  focusBuilding,
  noteMapFailure,
  noteUserMove,
  selectPlace,
  useMapView,
} from '../../store/mapViewStore.js';
import { lookAway } from '../../store/routeView.js';

// Room for the pin's label above, the credit below, and the floor switcher at the side.
const MARGIN = { top: 56, bottom: 48, horizontal: 56, besideFloors: 80, wholeCampus: 20 };

function sideMargin(frame, hasFloors) {
  if (hasFloors) return MARGIN.besideFloors;
  return frame.points.length > 0 ? MARGIN.horizontal : MARGIN.wholeCampus;
}

function pressBuilding(buildingId) {
  clearSelection();
  focusBuilding(buildingById.get(buildingId));
  lookAway();
}

function pressPlace(placeId) {
  if (useJourney.getState().navState !== 'idle') return;
  selectPlace(useCampus.getState().placeById.get(placeId));
}

/** The app's one map, drawing whatever the stores hold. */
export function LiveMap() {
  const { language, t } = useLocale();
  const { floor, selectedPlaceId, frame, covered, cameraKey } = useMapView();
  const { navState, position, route, approach, destPlaceId, stepIndex } = useJourney();
  const hasFloors = floor !== null;

  const camera = useMemo(
    () => ({
      ...frame,
      key: cameraKey,
      padding: {
        top: covered.top + MARGIN.top,
        bottom: covered.bottom + MARGIN.bottom,
        horizontal: sideMargin(frame, hasFloors),
      },
    }),
    [frame, cameraKey, covered, hasFloors],
  );

  return (
    <CampusMap
      label={t('map.label')}
      language={language}
      floor={floor}
      route={route && { nodeIds: route.nodeIds, steps: route.steps, approach }}
      selectedPlaceId={navState === 'idle' ? selectedPlaceId : destPlaceId}
      stepNodeId={isRunning({ navState }) ? route.steps[stepIndex].nodeId : null}
      position={position.source === 'none' ? null : position}
      camera={camera}
      onPressBuilding={pressBuilding}
      onPressPlace={pressPlace}
      onPressGround={clearSelection}
      onUserMove={noteUserMove}
      onFailure={noteMapFailure}
    />
  );
}
