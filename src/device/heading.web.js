// expo-location has no compass in a browser. Chrome and Firefox on Android send the first of these
// events unasked. Safari adds its compass to the second, once it has been allowed to.
const EVENTS = ['deviceorientationabsolute', 'deviceorientation'];
const MOST_ERROR_DEG = 50;

/** Null where the reading cannot be trusted, and undefined for an event that knows no north. */
function degreesOf({ type, alpha, webkitCompassHeading, webkitCompassAccuracy: error }) {
  // `alpha` runs anticlockwise, and is null on a device with no compass.
  if (type === EVENTS[0]) return alpha === null ? null : 360 - alpha;
  // An uncalibrated compass has an error of -1.
  return error < 0 || error > MOST_ERROR_DEG ? null : webkitCompassHeading;
}

export function watchHeading(onHeading) {
  const report = (event) => {
    const degrees = degreesOf(event);
    if (degrees === undefined) return;
    onHeading(degrees === null ? null : (degrees + window.screen.orientation.angle) % 360);
  };
  EVENTS.forEach((name) => window.addEventListener(name, report));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, report));
}

/** Safari asks only during a tap, and remembers the answer. A refusal costs only the cone. */
export function askForCompass() {
  window.DeviceOrientationEvent?.requestPermission?.().catch(() => {});
}
