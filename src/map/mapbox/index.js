import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import MapboxView from './MapboxView.js';

/**
 * Gives the Mapbox view once it is safe to mount. Telemetry, which includes the phone's location,
 * is on until it is turned off, and Android crashes if that is done before it has a token.
 */
export async function startMapbox(token) {
  await setAccessToken(token);
  setTelemetryEnabled(false);
  return MapboxView;
}
