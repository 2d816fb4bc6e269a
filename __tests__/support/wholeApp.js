import campus from '#campus/campus.json';
import { standIn as storage } from '@react-native-async-storage/async-storage';
import { standIn as camera } from 'expo-camera';
import { standIn as location } from 'expo-location';
import { standIn as links } from './linking.js';
import { storedRecords } from './storedRecords.js';

jest.mock('../../src/map/CampusMap.js');

export { camera, campus, links, location, storage };

export const placeWith = (code) => campus.places.find((place) => place.code === code);

let running = null;

function quit() {
  running?.cleanup();
  jest.clearAllTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  for (const standIn of [camera, links, location, storage]) standIn.reset();
});

afterEach(quit);

/**
 * Starts the whole app afresh, as after a restart: only the stand-ins remember anything.
 * `prepare` runs first, with the new app's modules in reach of `require`.
 */
export async function launch(prepare) {
  quit();
  jest.resetModules();
  prepare?.();
  // The matchers must come from the same copy of the library as the screen that they read.
  require('@testing-library/react-native/build/matchers/extend-expect');
  running = require('@testing-library/react-native/pure');
  const { act, fireEvent, render } = running;
  const App = require('../../App.js').default;
  const { useJourney } = require('../../src/store/journeyStore.js');
  const screen = render(require('react').createElement(App));

  const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));
  const perform = async (action) => {
    await act(async () => action());
    await wait();
  };
  const fire = (testID, ...event) => perform(() => fireEvent(screen.getByTestId(testID), ...event));
  const tap = (testID) => fire(testID, 'press');
  const type = (text) => fire('search-input', 'changeText', text);
  const pick = async (code) => {
    await type(code);
    await tap(`place-${placeWith(code).id}`);
  };
  const openPlace = async (code) => {
    await tap('search-bar');
    await pick(code);
  };
  const scan = (data) => fire('camera', 'barcodeScanned', { type: 'qr', data });

  await wait();
  await wait();
  return {
    screen,
    wait,
    perform,
    fire,
    tap,
    type,
    pick,
    openPlace,
    scan,
    useJourney,
    journey: useJourney.getState,
    map: () => screen.getByTestId('campus-map', { includeHiddenElements: true }).props.mapProps,
    rows: () =>
      screen.queryAllByTestId(/^place-(?!name$|detail$|close$)/).map((row) => row.props.testID),
    /** Presses Android's Back, and resolves to whether that left the app. */
    async pressBack() {
      const { BackHandler, DeviceEventEmitter } = require('react-native');
      const exit = jest.spyOn(BackHandler, 'exitApp').mockClear();
      await perform(() => DeviceEventEmitter.emit('hardwareBackPress'));
      return exit.mock.calls.length > 0;
    },
    async moveTo(fix) {
      await perform(() => location.emit(fix));
    },
    async scanSign(code, button = 'qr-button') {
      await tap(button);
      await scan(`campuswayfinding://qr/${code}`);
    },
    async previewRouteTo(code) {
      await openPlace(code);
      await tap('directions');
    },
  };
}

/** Starts the app as someone who has been through onboarding, and has saved `stored`. */
export function launchWith(stored = {}, prepare) {
  storage.seed(storedRecords(stored));
  return launch(prepare);
}

/** For `prepare`: makes the new app take the phone for an Android one. */
export function onAndroid() {
  require('react-native').Platform.OS = 'android';
}
