import { screen } from '@testing-library/react-native';
import { renderMap } from '../support/renderMap.js';
import '../support/webViewStandIn.js';

jest.mock('react-native-webview', () => require('../support/webViewStandIn.js'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { mapboxToken: 'pk.not-a-token' } } }));

it("falls back to the open view when a build has a token but not Mapbox's native code", async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const map = await renderMap();
  expect(await screen.findByTestId('web-view')).toBeTruthy();
  expect(String(logged.mock.calls)).toContain('@rnmapbox/maps native code not available');
  expect(map.onFailure).not.toHaveBeenCalled();
});
