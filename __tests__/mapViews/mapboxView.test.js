import { readFileSync } from 'node:fs';
import {
  mapbox,
  nativeMap,
  nativeViews,
  ornamentSpans,
  send,
  sendEvent,
  stylesLoadedBy,
} from '../support/mapboxStandIn.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, NativeModules, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { withNoFirstStyle } from '../../plugins/withoutHostedStyle.js';
import MapControls from '../../src/components/map/MapControls.js';
import { mapboxStyle } from '../../src/map/mapbox/mapboxStyle.js';
import { createRouter } from '../../src/services/index.js';
import { ensureCampus, useCampus } from '../../src/store/campusStore.js';
import { haversineM } from '../../src/utils/geo.js';
import { setAppState } from '../support/appState.js';
import { labOn, PHONE_LAYOUT, renderMap } from '../support/renderMap.js';
import { page } from '../support/webViewStandIn.js';

jest.mock('react-native-webview', () => require('../support/webViewStandIn.js'));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { mapboxToken: 'pk.not-a-token' } } }));

// As in an Android release: an image is a resource name until it is copied to a file.
jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule = ({ testUri }) => {
      const name = testUri.replace(/\W/g, '');
      return { name, type: 'png', hash: `hash-${name}`, uri: name, localUri: name };
    };
    constructor(descriptor) {
      Object.assign(this, descriptor);
    }
    async downloadAsync() {
      return { localUri: `file:///cache/${this.hash}.${this.type}` };
    }
  },
}));

const HOME_BAR = 34;

const shapeOf = (id) =>
  JSON.parse(nativeViews('RNMBXShapeSource').find((view) => view.props.id === id).props.shape);
const loadStyle = () => sendEvent('DidFinishLoadingStyle');

/** Lays out the library's own frame, which then mounts the native map. */
const layOut = () =>
  fireEvent(screen.UNSAFE_getByProps({ rotateEnabled: false }).children[0], 'layout', PHONE_LAYOUT);

async function renderMapbox(props, controls) {
  const map = await renderMap(props, controls);
  layOut();
  return map;
}

function routeTo(room) {
  const { campus } = useCampus.getState();
  const gate = campus.places.find((place) => place.type === 'gate');
  return createRouter(campus).route(gate.doorNodeId, room.id, false);
}

beforeAll(ensureCampus);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

// Mapbox is started once, so this comes first.
it('sets the token, then turns telemetry off, and only then mounts the map', async () => {
  let acceptToken;
  mapbox.setAccessToken.mockReturnValue(new Promise((resolve) => (acceptToken = resolve)));
  const isMounted = () => screen.UNSAFE_queryByProps({ rotateEnabled: false }) !== null;
  mapbox.setTelemetryEnabled.mockImplementation(isMounted);

  await renderMap();
  expect(mapbox.setAccessToken.mock.calls).toEqual([['pk.not-a-token']]);
  expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(isMounted()).toBe(false);

  await act(async () => acceptToken());
  expect(mapbox.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  expect(mapbox.setTelemetryEnabled).toHaveReturnedWith(false);
  expect(isMounted()).toBe(true);
});

describe('the Mapbox view', () => {
  it('loads the bundled style, flat, with its logo, and lets only the app turn it', async () => {
    await renderMapbox();
    const { props } = nativeMap();
    expect(JSON.parse(props.styleURL)).toEqual(mapboxStyle);
    expect(props).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      logoEnabled: true,
      attributionEnabled: true,
    });
    expect(nativeViews('RNMBXImages')[0].props.images.pin.sdf).toBe(true);
  });

  it("loads no style but ours on iOS, where the wrapper's own source would load a hosted one", async () => {
    await renderMapbox();
    const swift = readFileSync('node_modules/@rnmapbox/maps/ios/RNMBX/RNMBXMapView.swift', 'utf8');
    expect(stylesLoadedBy(swift)[0]).toMatch(/^mapbox:/);
    expect(stylesLoadedBy(withNoFirstStyle(swift))).toEqual([JSON.stringify(mapboxStyle)]);
  });

  it.each([
    ['ios', HOME_BAR],
    ['ios', 300],
    ['android', HOME_BAR],
    ['android', 300],
  ])(
    'on %s keeps its logo and button between a panel of %i and the controls',
    async (os, bottom) => {
      jest.replaceProperty(Platform, 'OS', os);
      useSafeAreaInsets.mockReturnValue({ top: 47, bottom: HOME_BAR, left: 0, right: 0 });
      await renderMapbox({}, <MapControls top={64} bottom={bottom} />);
      const area = StyleSheet.flatten(screen.getByTestId('map-controls').props.style);
      for (const [from, to] of ornamentSpans(HOME_BAR)) {
        expect(from).toBeGreaterThanOrEqual(bottom);
        expect(to).toBeLessThanOrEqual(area.bottom + area.padding);
      }
    },
  );

  it('hands over the route only after the style has loaded', async () => {
    const { room, floor } = labOn(2);
    await renderMapbox({ floor, route: routeTo(room), selectedPlaceId: room.id });
    expect(shapeOf('route').features).toEqual([]);
    await loadStyle();
    const dimmed = shapeOf('route').features.map((line) => line.properties.elsewhere);
    expect(dimmed).toEqual([false, true, false]);
    const kinds = shapeOf('markers').features.map((marker) => marker.properties.kind);
    expect(kinds).toEqual(['start', 'floorChange', 'pin', 'chosenName']);
  });

  it("draws our own dot, and never starts Mapbox's location provider", async () => {
    await renderMapbox({ position: { lng: 31.2, lat: 30.1, accuracyM: 4 } });
    await loadStyle();
    expect(shapeOf('position').features[0].geometry.coordinates).toEqual([31.2, 30.1]);
    expect(NativeModules.RNMBXLocationModule.start).not.toHaveBeenCalled();
    expect(nativeViews('RNMBXNativeUserLocation')).toEqual([]);
    expect(nativeViews('RNMBXCamera')[0].props.followUserLocation).toBeFalsy();
  });

  it('holds one plan at a time, as a file named after its content', async () => {
    const { floor } = labOn(2);
    const map = await renderMapbox({ floor });
    await loadStyle();
    const planUrls = () => nativeViews('RNMBXImageSource').map((view) => view.props.url);
    const before = planUrls();
    expect(before).toEqual([expect.stringMatching(/^file:\/\/\/cache\/hash-/)]);
    expect(nativeViews('RNMBXRasterLayer')[0].props.belowLayerID).toBe('selected-room');

    await map.update({ floor: { ...floor, level: 1 } });
    expect(planUrls()).toHaveLength(1);
    expect(planUrls()).not.toEqual(before);
    await map.update({ floor: null });
    expect(planUrls()).toEqual([]);
  });

  it('follows the camera, also back to where it was', async () => {
    const camera = { points: [[31.2, 30.1]], maxZoom: 18.5, bearing: 135 };
    const map = await renderMapbox({ camera: { ...camera, key: 1 } });
    await loadStyle();
    const { updateCameraStop } = NativeModules.RNMBXCameraModule;
    updateCameraStop.mockClear();
    await map.update({ camera: { ...camera, key: 2 } });
    const stops = updateCameraStop.mock.calls.map(([, stop]) => stop);
    expect(stops).toMatchObject([{ zoom: 18.5, heading: 135, duration: 500 }]);
    const [lng, lat] = JSON.parse(stops[0].centerCoordinate).geometry.coordinates;
    expect(haversineM(lng, lat, 31.2, 30.1)).toBeLessThan(3);
  });

  it('turns where the user has left it, and with reduced motion at once', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    const map = await renderMapbox({ camera: { key: 1, bearing: 135 } });
    await loadStyle();
    await sendEvent('MapIdle', { properties: { center: [31.2, 30.1], zoom: 16 } });
    await map.update({ camera: { key: 1, bearing: 0 } });
    expect(NativeModules.RNMBXCameraModule.updateCameraStop.mock.lastCall[1]).toMatchObject({
      centerCoordinate: expect.stringContaining('[31.2,30.1]'),
      zoom: 16,
      heading: 0,
      duration: 0,
    });
  });

  it("reports the room under a tap, and the user's own moves", async () => {
    const { room, floor } = labOn(2);
    const map = await renderMapbox({ floor, camera: { key: 1, points: [room.centroid] } });
    await loadStyle();
    const move = (isGestureActive) =>
      send('onCameraChanged', {
        payload: { properties: { zoom: 19 }, gestures: { isGestureActive } },
      });
    await move(false);
    expect(map.onUserMove).not.toHaveBeenCalled();
    await move(true);
    expect(map.onUserMove).toHaveBeenCalled();
    await send('onPress', {
      payload: JSON.stringify({ geometry: { coordinates: room.centroid } }),
    });
    expect(map.onPressPlace.mock.calls).toEqual([[room.id]]);
  });
});

describe('the fallback', () => {
  const wait = (seconds) => act(async () => jest.advanceTimersByTime(seconds * 1000));

  it('takes over, route and all, when the style does not load in time', async () => {
    const { room, floor } = labOn(2);
    const map = await renderMapbox({ floor, route: routeTo(room) });
    await wait(7);
    expect(nativeMap()).toBeDefined();
    await wait(1);
    expect(nativeMap()).toBeUndefined();
    page.load();
    expect(page.takeUpdates()[0].sources.route.features.length).toBeGreaterThan(0);
    expect(map.onFailure).not.toHaveBeenCalled();
  });

  it('is not used for a false error after the style has loaded', async () => {
    await renderMapbox();
    await loadStyle();
    await send('onMapChange', { type: 'MapLoadingError', payload: '{}' });
    await wait(60);
    expect(nativeMap()).toBeDefined();
  });

  it('does not count time in the background', async () => {
    await renderMapbox();
    setAppState('background');
    await wait(60);
    setAppState('active');
    expect(nativeMap()).toBeDefined();
  });
});
