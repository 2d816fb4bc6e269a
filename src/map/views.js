import Constants from 'expo-constants';
import { lazy } from 'react';
import { Platform } from 'react-native';

const token = Constants.expoConfig?.extra?.mapboxToken;

async function loadMapboxView() {
  const { startMapbox } = await import('./mapbox/index.js');
  return { default: await startMapbox(token) };
}

/** The views to try, in order. Each is loaded only when its turn comes. */
export const views = [
  ...(token && Platform.OS !== 'web' ? [lazy(loadMapboxView)] : []),
  lazy(() => import('./open/OpenView.js')),
];
