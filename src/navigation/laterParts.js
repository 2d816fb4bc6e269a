// All that uses sheets or gestures, whose libraries are as large as the rest of the app. They are
// one module because Metro puts whatever two later bundles share back in the first.
export { PlaceDetailSheet } from '../components/places/PlaceDetailSheet.js';
export { NavigationScreen } from '../screens/NavigationScreen.js';
export { RoutePreviewScreen } from '../screens/RoutePreviewScreen.js';
export { SavedScreen } from '../screens/SavedScreen.js';
