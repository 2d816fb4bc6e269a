import * as Location from 'expo-location';

// Of 0 to 3. At 0, Android's compass is uncalibrated, and iOS's may be over 50° out.
const LEAST_ACCURACY = 1;
// What both phones give as true north until they have had a fix.
const UNKNOWN = -1;

function degreesOf({ trueHeading, magHeading, accuracy }) {
  if (accuracy < LEAST_ACCURACY) return null;
  // Android's can be a little under 0.
  return ((trueHeading === UNKNOWN ? magHeading : trueHeading) + 360) % 360;
}

/**
 * Reports the compass direction of the phone's top edge, or null while it cannot be trusted, until
 * the returned function is called. It needs the location permission, and never asks for it.
 */
export function watchHeading(onHeading) {
  let isStopped = false;
  const report = (degrees) => isStopped || onHeading(degrees);
  const giveUp = () => void report(null);
  const subscription = Location.watchHeadingAsync(
    (reading) => report(degreesOf(reading)),
    giveUp,
  ).catch(giveUp);
  return () => {
    isStopped = true;
    subscription.then((started) => started?.remove());
  };
}

/** A phone's compass has no permission of its own. */
export function askForCompass() {}
