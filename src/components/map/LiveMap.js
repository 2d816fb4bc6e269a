import { useIsFocused } from '@react-navigation/native';
import { useHeading } from '../../hooks/useHeading.js';
import { useLocale } from '../../hooks/useLocale.js';
import CampusMap from '../../map/CampusMap.js';
import { isRunning } from '../../services/guidance/whereabouts.js';
import { buildingById, useCampus } from '../../store/campusStore.js';
import { useJourney } from '../../store/journeyStore.js';
import {
  bearingOf,
  clearSelection,
  focusBuilding,
  noteMapFailure,
  noteUserMove,
  selectPlace,
  useMapView,
} from '../../store/mapViewStore.js';
import { lookAway } from '../../store/routeView.js';
import { shielded } from '../../store/tapStore.js';

const isIdle = () => useJourney.getState().navState === 'idle';

/** Opens a building's plans. One that has none is chosen as a place, so that it can be routed to. */
const pressBuilding = shielded((id) => {
  const building = buildingById.get(id);
  const { places } = useCampus.getState().campus;
  const place = places.find(({ type, buildingId }) => type === 'building' && buildingId === id);
  if (building.floors.length === 0 && place && isIdle()) return selectPlace(place);
  clearSelection();
  focusBuilding(building);
  lookAway();
});

const pressPlace = shielded((id) => {
  if (isIdle()) selectPlace(useCampus.getState().placeById.get(id));
});

/** The app's one map, drawing whatever the stores hold. */
export function LiveMap() {
  const { language, t } = useLocale();
  const isFocused = useIsFocused();
  const view = useMapView();
  const { navState, position, route, approach, destPlaceId, stepIndex } = useJourney();
  const hasPosition = position.source !== 'none';
  // With no compass, a scanned sign still says which way the walker faces.
  const headingDeg = useHeading(hasPosition && isFocused) ?? position.headingDeg;

  return (
    <CampusMap
      label={t('map.label')}
      language={language}
      isHidden={!isFocused}
      floor={view.floor}
      route={route && { nodeIds: route.nodeIds, steps: route.steps, approach }}
      selectedPlaceId={navState === 'idle' ? view.selectedPlaceId : destPlaceId}
      stepNodeId={isRunning({ navState }) ? route.steps[stepIndex].nodeId : null}
      position={hasPosition ? { ...position, headingDeg } : null}
      camera={{ ...view.frame, key: view.cameraKey, bearing: bearingOf(view) }}
      covered={view.covered}
      onPressBuilding={pressBuilding}
      onPressPlace={pressPlace}
      onPressGround={clearSelection}
      onUserMove={noteUserMove}
      onFailure={noteMapFailure}
    />
  );
}
