import { useEffect, useState, useSyncExternalStore } from 'react';
import { isInForeground, onForegroundChange } from '../device/appState.js';
import { watchHeading } from '../device/heading';
import { useLocationStatus } from '../store/locationStore.js';
import { turnDeg } from '../utils/geo.js';

// A compass in the hand trembles by a few degrees, many times a second.
const LEAST_TURN_DEG = 6;
const PERMITTED = ['searching', 'noSignal', 'watching'];

/** The way that the phone points, or null. The compass runs only while `isNeeded`. */
export function useHeading(isNeeded) {
  const isPermitted = useLocationStatus(({ status }) => PERMITTED.includes(status));
  const isOnScreen = useSyncExternalStore(onForegroundChange, isInForeground);
  const isOn = isNeeded && isPermitted && isOnScreen;
  const [heading, setHeading] = useState(null);

  useEffect(() => {
    if (!isOn) return undefined;
    let shown = null;
    const stop = watchHeading((reading) => {
      if (shown !== null && reading !== null && Math.abs(turnDeg(shown, reading)) < LEAST_TURN_DEG)
        return;
      shown = reading;
      setHeading(reading);
    });
    return () => {
      stop();
      setHeading(null);
    };
  }, [isOn]);

  return heading;
}
