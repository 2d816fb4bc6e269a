// The browser is asked directly. expo-location takes the browser's watch ids for its own, and
// clears a new watch as soon as the two counts differ.
import { fixOf } from './fixOf.js';

// Time enough to learn the answer. The position itself comes from the watch.
const ASKING = { timeout: 1000, maximumAge: Infinity };

// Safari goes on reporting "prompt" after the user has answered.
let lastAnswer = 'unasked';

export const mayAskAgain = () => true;

export async function readAccess() {
  const permission = await navigator.permissions?.query({ name: 'geolocation' });
  return permission && permission.state !== 'prompt' ? permission.state : lastAnswer;
}

const isRefusal = (error) => error.code === error.PERMISSION_DENIED;

export async function askForAccess() {
  lastAnswer = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(isRefusal(error) ? 'denied' : 'granted'),
      ASKING,
    ),
  );
}

export function watchFixes(onFix, onFailure) {
  const id = navigator.geolocation.watchPosition(
    (position) => onFix(fixOf(position)),
    (error) => {
      // A watch outlives any other error.
      if (!isRefusal(error)) return;
      lastAnswer = 'denied';
      onFailure();
    },
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}
