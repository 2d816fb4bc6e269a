import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { lazy, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { overview } from '../data/campus.js';
import { takeBackButton } from '../device/backButton';
import { holdRelease } from '../device/site';
import { useGps } from '../hooks/useGps.js';
import { useLocale } from '../hooks/useLocale.js';
import { appNameOf } from '../i18n/appName.js';
import { MapScreen } from '../screens/MapScreen.js';
import { OnboardingScreen } from '../screens/OnboardingScreen.js';
import { SearchScreen } from '../screens/SearchScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { useJourney } from '../store/journeyStore.js';
import { useSettings } from '../store/settingsStore.js';
import { SavedScreen } from './later.js';
import { navigationRef } from './navigationRef.js';
import ScreenFrame from './ScreenFrame.js';

const QrScanScreen = lazy(() => import('../screens/QrScanScreen.js'));

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // A browser would otherwise shrink the covered map to nothing, and lose its camera.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

const frame = ({ navigation, children }) => (
  <ScreenFrame navigation={navigation}>{children}</ScreenFrame>
);

export default function AppNavigator() {
  const { direction, language } = useLocale();
  const onboarded = useSettings((settings) => settings.onboarded);
  const isIdle = useJourney((journey) => journey.navState === 'idle');
  const [screen, setScreen] = useState(onboarded ? 'Map' : 'Onboarding');
  // Search lists the nearest first, so it needs a position too.
  useGps(!isIdle || screen === 'Map' || screen === 'Search');
  useEffect(() => (isIdle ? undefined : holdRelease()), [isIdle]);
  // React Navigation closes a screen on Android's Back, but not on a browser's.
  const needsBack = Platform.OS === 'web' && onboarded && screen !== 'Map';
  useEffect(() => (needsBack ? takeBackButton(navigationRef.goBack) : undefined), [needsBack]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      documentTitle={{ formatter: () => appNameOf(overview, language) }}
      onStateChange={(state) => setScreen(state.routes[state.index].name)}
    >
      {/* Map Home alone has no coloured header behind the status bar. */}
      <StatusBar style={isIdle && screen === 'Map' ? 'dark' : 'light'} />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={frame}>
        {onboarded ? (
          <>
            <Stack.Screen name="Map" component={MapScreen} />
            <Stack.Screen name="Search" getComponent={() => SearchScreen} />
            <Stack.Screen name="QrScan" component={QrScanScreen} />
            <Stack.Screen name="Saved" component={SavedScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
