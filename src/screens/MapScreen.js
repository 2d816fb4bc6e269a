import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import LiveMap from '../components/map/LiveMap.js';
import { useJourney } from '../store/journeyStore.js';
import { styles as layout } from '../styles/layout.styles.js';
import MapHomeScreen from './MapHomeScreen.js';

const RoutePreviewScreen = lazy(() => import('./RoutePreviewScreen.js'));
const NavigationScreen = lazy(() => import('./NavigationScreen.js'));

const SCREENS = {
  idle: MapHomeScreen,
  previewing: RoutePreviewScreen,
  navigating: NavigationScreen,
  offRoute: NavigationScreen,
  arrived: NavigationScreen,
};

/** One map, which stays loaded, under whichever screen the navigation state calls for. */
export default function MapScreen() {
  const navState = useJourney((journey) => journey.navState);
  const Screen = SCREENS[navState];
  return (
    <View style={layout.screen}>
      <LiveMap />
      <Suspense>
        <Screen />
      </Suspense>
    </View>
  );
}
