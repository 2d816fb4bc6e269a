import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FindMeButton from '../components/map/FindMeButton.js';
import HomeRail from '../components/map/HomeRail.js';
import HomeTopBar from '../components/map/HomeTopBar.js';
import MapControls from '../components/map/MapControls.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useHeight } from '../hooks/useHeight.js';
import { PlaceDetailSheet } from '../navigation/later.js';
import { useCampus } from '../store/campusStore.js';
import { useJourney } from '../store/journeyStore.js';
import { clearSelection, showWholeCampus, useMapView } from '../store/mapViewStore.js';
import { showHome } from '../store/routeView.js';
import { styles as layout } from '../styles/layout.styles.js';

// What a place's sheet leaves of the map: room for the pin, its room and three floors.
const LEAST_MAP_HEIGHT = 160;
const LEAST_SHEET_SHARE = 0.55;

export function MapHomeScreen() {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [barHeight, measureBar] = useHeight(64);
  const [sheetHeight, setSheetHeight] = useState(0);
  const selectedPlaceId = useMapView((view) => view.selectedPlaceId);
  const isIndoors = useMapView((view) => view.floor !== null);
  const place = useCampus((state) => state.placeById.get(selectedPlaceId));
  const lastSpotAt = useJourney(({ position }) => position.nodeId && position.fixedAt);

  const tallestSheet = Math.round(
    Math.max(height - barHeight - LEAST_MAP_HEIGHT, height * LEAST_SHEET_SHARE),
  );

  useEffect(showHome, []);
  useEffect(() => {
    if (lastSpotAt) showHome();
  }, [lastSpotAt]);
  useBackButton(place ? clearSelection : isIndoors ? showWholeCampus : null);

  return (
    <View style={layout.overlay} testID="home-screen">
      <HomeTopBar onLayout={measureBar} />
      {place ? (
        <MapControls top={barHeight} bottom={sheetHeight} />
      ) : (
        <MapControls
          top={barHeight}
          bottom={bottom}
          rail={<HomeRail />}
          button={<FindMeButton />}
        />
      )}
      {place && (
        <PlaceDetailSheet place={place} maxHeight={tallestSheet} onHeight={setSheetHeight} />
      )}
    </View>
  );
}
