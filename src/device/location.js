import * as Location from 'expo-location';
import { Platform } from 'react-native';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android otherwise reports only every 25 to 100 m, which is too coarse for steps.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog asks to turn on Google's network location, which needs a connection.
  mayShowUserSettingsDialog: false,
  // A browser is handed these options as they are, and knows only this one.
  enableHighAccuracy: true,
};

/**
 * @typedef {object} Access
 * @property {'unasked'|'denied'|'approximate'|'servicesOff'|'granted'} access
 * @property {boolean} canAskAgain Whether asking would bring up the system's dialog.
 */

function accessOf({ status, canAskAgain, android, ios }, servicesOn) {
  if (status === 'undetermined') return { access: 'unasked', canAskAgain: true };
  // iOS reports "denied" to every app while location is off for the whole phone.
  if (!servicesOn) return { access: 'servicesOff', canAskAgain: false };
  if (status !== 'granted') {
    // A browser claims that it can ask again, and never does.
    return { access: 'denied', canAskAgain: canAskAgain && Platform.OS !== 'web' };
  }
  // Android offers to upgrade to precise location. On iOS only Settings can.
  if (android?.accuracy === 'coarse') return { access: 'approximate', canAskAgain };
  if (ios?.accuracy === 'reduced') return { access: 'approximate', canAskAgain: false };
  return { access: 'granted', canAskAgain: false };
}

/** @returns {Promise<Access>} What the app may do now. It shows no dialog. */
export async function readAccess() {
  try {
    const [permission, servicesOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return accessOf(permission, servicesOn);
  } catch {
    return { access: 'servicesOff', canAskAgain: false };
  }
}

/** Shows the system's dialog. Whatever comes of it, `readAccess` has the outcome. */
export const askForAccess = () => Location.requestForegroundPermissionsAsync().catch(() => {});

/**
 * Watches the position until the returned function is called. Android reports a failure by
 * rejecting and iOS by ending the stream; either way `onFailure` is called and the watch is over.
 */
export function watchFixes(onFix, onFailure) {
  let isStopped = false;
  const report = ({ coords, timestamp }) => {
    if (isStopped) return;
    onFix({
      lng: coords.longitude,
      lat: coords.latitude,
      accuracyM: coords.accuracy,
      at: timestamp,
    });
  };
  const fail = () => {
    if (isStopped) return;
    stop();
    onFailure();
  };
  const subscription = Location.watchPositionAsync(WATCH_OPTIONS, report, fail).catch(fail);

  function stop() {
    if (isStopped) return;
    isStopped = true;
    subscription.then((started) => started?.remove());
  }
  return stop;
}
