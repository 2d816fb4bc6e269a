import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { openNewestRelease } from '../device/site';
import { listPlacesEarly } from '../store/campusStore.js';
import { useSettings } from '../store/settingsStore.js';
import { loadSettings } from '../store/startup.js';
import { fontFiles } from '../theme/fontFiles.js';

preventAutoHideAsync();

/** Whether the first screen can be drawn. */
export function useLaunch() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const hasSettings = useSettings((settings) => settings.loaded);
  const isReady = hasSettings && (hasFonts || fontError !== null);

  useEffect(() => {
    openNewestRelease().then(() => Promise.all([loadSettings(), listPlacesEarly()]));
  }, []);

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  return isReady;
}
