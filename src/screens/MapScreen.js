import { useEffect } from 'react';
import { View } from 'react-native';
import { LiveMap } from '../components/map/LiveMap.js';
import WhenCampusLoaded from '../components/places/WhenCampusLoaded.js';
import { useAfterPaint } from '../hooks/useAfterPaint.js';
import { loadLaterParts, NavigationScreen, RoutePreviewScreen } from '../navigation/later.js';
import { useJourney } from '../store/journeyStore.js';
import { loadTheRest } from '../store/startup.js';
import { styles } from '../styles/MapScreen.styles.js';
import { styles as layout } from '../styles/layout.styles.js';
import { MapHomeScreen } from './MapHomeScreen.js';

function screenFor(navState) {
  if (navState === 'idle') return <MapHomeScreen />;
  return navState === 'previewing' ? <RoutePreviewScreen /> : <NavigationScreen />;
}

/** One map, which stays loaded, under whichever screen the navigation state calls for. */
export function MapScreen() {
  const navState = useJourney((journey) => journey.navState);
  // The search bar comes first. The campus follows it, and then its map.
  const isPainted = useAfterPaint();
  useEffect(() => {
    if (!isPainted) return;
    loadTheRest();
    // If this fails, the first part to be shown tries again.
    loadLaterParts().catch(() => {});
  }, [isPainted]);

  return (
    <View style={layout.screen}>
      <View style={styles.underMap}>
        <WhenCampusLoaded>
          <LiveMap />
        </WhenCampusLoaded>
      </View>
      {screenFor(navState)}
    </View>
  );
}
