import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setLogoHeight, useMapView } from '../../store/mapViewStore.js';

// With the controls' own padding, this clears the attribution button, which on iOS is 44 pt high.
const STRIP_HEIGHT = 32;
const MARGIN = 8;

/**
 * The positions of Mapbox's logo and attribution button, which its terms require to be seen. They get
 * a strip under the controls, the whole width of the map, since iOS takes left and right by the
 * phone's language and not the app's.
 */
export function useLogoStrip() {
  const coveredBottom = useMapView((view) => view.covered.bottom);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    setLogoHeight(STRIP_HEIGHT);
    return () => setLogoHeight(0);
  }, []);

  // iOS measures from the safe area, and its button has a margin of its own.
  const isIos = Platform.OS === 'ios';
  const bottom = Math.round(coveredBottom - (isIos ? insets.bottom : 0));
  return {
    logoPosition: { bottom: bottom + MARGIN, left: MARGIN },
    attributionPosition: { bottom: isIos ? bottom : bottom + MARGIN, right: MARGIN },
  };
}
