import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { fixOf } from './fixOf.js';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android otherwise reports only every 25 to 100 m, which is too coarse for steps.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog asks to turn on Google's network location, which needs a connection.
  mayShowUserSettingsDialog: false,
};

/** @typedef {'unasked'|'denied'|'approximate'|'servicesOff'|'granted'} Access */

/**
 * Whether the system may show its dialog again after a refusal. Expo's `canAskAgain` cannot say:
 * on Android it takes Back on the first dialog for a refusal for good.
 */
export const mayAskAgain = () => Platform.OS === 'android';

function accessOf({ status, android, ios }, servicesOn) {
  if (status === 'undetermined') return 'unasked';
  // iOS reports "denied" to every app while location is off for the whole phone.
  if (!servicesOn) return 'servicesOff';
  if (status !== 'granted') return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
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
    return 'servicesOff';
  }
}

/** Shows the system's dialog, if it will. Whatever comes of it, `readAccess` has the outcome. */
export const askForAccess = () => Location.requestForegroundPermissionsAsync().catch(() => {});

/**
 * Watches the position until the returned function is called. Android reports a failure by
 * rejecting and iOS by ending the stream; either way `onFailure` is called and the watch is over.
 */
export function watchFixes(onFix, onFailure) {
  let isStopped = false;
  const report = (position) => {
    if (!isStopped) onFix(fixOf(position));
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
