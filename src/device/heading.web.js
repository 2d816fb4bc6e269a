// expo-location has no compass in a browser. Chrome and Firefox on Android send this event unasked.
// Safari's own needs a permission, so there the dot has no cone.
const EVENT = 'deviceorientationabsolute';

export function watchHeading(onHeading) {
  // `alpha` runs anticlockwise, and is null on a device with no compass.
  const report = ({ alpha }) =>
    onHeading(alpha === null ? null : (360 - alpha + window.screen.orientation.angle) % 360);
  window.addEventListener(EVENT, report);
  return () => window.removeEventListener(EVENT, report);
}
