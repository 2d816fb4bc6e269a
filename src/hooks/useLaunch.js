import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSettings } from '../store/settingsStore.js';
import { loadSettings, loadTheRest } from '../store/startup.js';
import { fontFiles } from '../theme/fontFiles.js';

preventAutoHideAsync();

/** Whether the first screen can be drawn. The campus's places load only after it has been. */
export function useLaunch() {
  const [hasFonts, fontError] = useFonts(fontFiles);
  const hasSettings = useSettings((settings) => settings.loaded);
  const isReady = hasSettings && (hasFonts || fontError !== null);

  useEffect(() => {
    loadSettings();
  }, []);

  useEffect(() => {
    if (!isReady) return;
    hideAsync();
    loadTheRest();
  }, [isReady]);

  return isReady;
}
