import '@rnmapbox/maps/setup-jest';
import { act, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

// The native half of @rnmapbox/maps, as its Swift and Kotlin behave where its own mocks are kinder.

export const mapbox = NativeModules.RNMBXModule;
// The library's mocks have this method, and neither phone does.
delete mapbox.setConnected;
// Both phones have these events, and the mocks do not.
Object.assign(mapbox.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

export const nativeViews = (name) => screen.UNSAFE_root.findAllByType(name);
export const nativeMap = () => nativeViews('RNMBXMapView')[0];

export const send = (handler, nativeEvent) =>
  act(async () => nativeMap().props[handler]({ nativeEvent }));

/** Sends a map event, which a phone does only for the kinds that it has been asked for. */
export async function sendEvent(type, payload = {}) {
  const [, asked] = NativeModules.RNMBXMapViewModule.setHandledMapChangedEvents.mock.lastCall;
  if (asked.includes(type)) await send('onMapChange', { type, payload: JSON.stringify(payload) });
}

/**
 * The styles that iOS loads, in order, when built from this text of RNMBXMapView.swift. The map is
 * made before any prop is applied, and the SDK's options default to its hosted style.
 */
export function stylesLoadedBy(swift) {
  const [, options] = swift.match(/MapView\(frame:.*MapInitOptions\((.*?)\)/);
  const first = options.includes('styleURI: nil') ? [] : ['mapbox://styles/mapbox/standard'];
  return [...first, nativeMap().props.styleURL];
}

/**
 * How far above the screen's foot the logo and the attribution button begin and end. iOS measures
 * from the safe area, and its button is 44 pt high (OrnamentsManager.swift, InfoButtonOrnament.swift).
 */
export function ornamentSpans(safeBottom) {
  const { logoPosition, attributionPosition } = nativeMap().props;
  const [origin, buttonHeight] = Platform.OS === 'ios' ? [safeBottom, 44] : [0, 24];
  const span = ({ bottom }, height) => [origin + bottom, origin + bottom + height];
  return [span(logoPosition, 21), span(attributionPosition, buttonHeight)];
}
