import { useEffect } from 'react';
import { isInForeground } from '../device/appState.js';

/** Calls `onFailure` if a view is still not loaded after so many seconds on screen. */
export function useLoadTimeout(isLoaded, seconds, onFailure) {
  useEffect(() => {
    if (isLoaded) return undefined;
    let waited = 0;
    const timer = setInterval(() => {
      // A map does not load while the app is out of sight.
      if (isInForeground() && ++waited === seconds) onFailure();
    }, 1000);
    return () => clearInterval(timer);
  }, [isLoaded, seconds, onFailure]);
}
