import campus from '#campus/campus.json';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { icons } from '../../src/map/icons.js';
import { outdoorLabels } from '../../src/map/scene/campusFeatures.js';
import { mapStyle } from '../../src/map/style/index.js';
import { ensureCampus, useCampus } from '../../src/store/campusStore.js';
import { setAppState } from '../support/appState.js';
import { labOn, renderMap } from '../support/renderMap.js';
import { page } from '../support/webViewStandIn.js';

jest.mock('react-native-webview', () => require('../support/webViewStandIn.js'));
jest.mock('@expo/dom-webview', () => require('../support/webViewStandIn.js'));

beforeAll(ensureCampus);

const SOURCE_IDS = Object.keys(mapStyle.sources).sort();
const sourcesIn = (update) => Object.keys(update.sources).sort();

async function renderLoadedMap(props) {
  const map = await renderMap(props);
  page.load();
  page.takeScripts();
  return map;
}

it('sends the whole scene once the page is ready for it', async () => {
  await renderMap();
  expect(page.takeUpdates()).toEqual([]);

  page.load();
  const [first] = page.takeUpdates();
  expect(sourcesIn(first)).toEqual(SOURCE_IDS);
  expect(first.sources.buildings.features).toHaveLength(campus.buildings.length);
  expect(first.sources.ground).toEqual(campus.ground);
});

describe('under another screen, the map', () => {
  const rest = () => page.call('onRest', { center: [31, 30], zoom: 16 });

  it('does not start, and gives up a start that it has not finished', async () => {
    const map = await renderMap({ isHidden: true });
    expect(screen.queryByTestId('web-view')).toBeNull();
    await map.update({ isHidden: false });
    page.load();
    await map.update({ isHidden: true });
    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  it('stays once it has drawn, and is sent what has changed only when it is back', async () => {
    const map = await renderLoadedMap();
    rest();
    page.takeScripts();
    await map.update({ isHidden: true, position: { lng: 31.2, lat: 30 } });
    expect(page.takeScripts()).toEqual([]);
    await map.update({ isHidden: false });
    expect(page.takeUpdates().map(sourcesIn)).toEqual([['position']]);
  });
});

describe('with no token, the open view', () => {
  it('has the WebView settings that iOS needs to read the files beside the page', async () => {
    await renderMap();
    expect(screen.getByTestId('web-view').props).toMatchObject({
      useExpoDOMWebView: false,
      allowFileAccess: true,
      allowFileAccessFromFileURLs: true,
      allowingReadAccessToURL: 'file://',
      originWhitelist: ['*'],
      contentInsetAdjustmentBehavior: 'never',
      scrollEnabled: false,
    });
  });

  it('is sent only the dot on a GPS tick', async () => {
    const { floor } = labOn(2);
    const map = await renderLoadedMap({ floor });
    await map.update({ floor: { ...floor }, position: { lng: 31.2, lat: 30, accuracyM: 5 } });
    const scripts = page.takeScripts();
    expect(scripts).toEqual([expect.stringContaining('"position"')]);
    expect(scripts[0].length).toBeLessThan(400);
  });

  it("is sent one floor's plan and rooms on a floor switch", async () => {
    const { room, floor } = labOn(2);
    const map = await renderLoadedMap({
      floor: { ...floor, level: 1 },
      camera: { points: [room.centroid] },
    });
    await map.update({ floor });
    const [update] = page.takeUpdates();
    const { planImage } = campus.floors.find(
      ({ buildingId, level }) => buildingId === floor.buildingId && level === 2,
    );
    expect(update.plan.image).toBe(planImage);
    expect(update.sources.roomLabels.features.map((label) => label.properties.id)).toContain(
      room.id,
    );
    for (const id of ['ground', 'buildings', 'buildingLabels', 'outdoorLabels']) {
      expect(update.sources[id]).toBeUndefined();
    }

    await map.update({ floor: null });
    expect(page.takeUpdates()).toEqual([expect.objectContaining({ plan: null })]);
  });

  it('moves the camera when its key changes, and only then', async () => {
    const { room } = labOn(2);
    const map = await renderLoadedMap({ camera: { key: 1, points: [[31, 30]] } });
    await map.update({ camera: { key: 1, points: [room.centroid] } });
    expect(page.takeUpdates()).toEqual([]);
    await map.update({ camera: { key: 2, points: [room.centroid], maxZoom: 19 } });
    expect(page.takeUpdates()).toMatchObject([{ viewpoint: { zoom: 19 } }]);
  });

  it("keeps labels from the screen's edges, except while the user drags it", async () => {
    await renderLoadedMap();
    const blockers = () => page.takeUpdates()[0].sources.labelBlockers.features;
    page.call('onUserMove');
    expect(blockers()).toEqual([]);
    page.call('onRest', { center: [31, 30], zoom: 16 });
    expect(blockers()[0].geometry.coordinates).toEqual([31, 30]);
  });

  it('has an image for every icon that a place of the campus is given', () => {
    const labels = outdoorLabels(useCampus.getState().campus.places, 'ar').features;
    const used = new Set(labels.map((label) => label.properties.icon));
    expect(used.size).toBeGreaterThan(8);
    expect(Object.keys(icons)).toEqual(expect.arrayContaining([...used]));
  });

  it('is sent everything again after the phone has reloaded its page', async () => {
    await renderLoadedMap({ floor: labOn(2).floor });
    page.load();
    const [update] = page.takeUpdates();
    expect(sourcesIn(update)).toEqual(SOURCE_IDS);
    expect(update).toMatchObject({ plan: expect.any(Object), viewpoint: expect.any(Object) });
  });

  it('reports a tap on a building, on its rooms once it is shown, and on the ground', async () => {
    const { room, floor } = labOn(2);
    const map = await renderLoadedMap({ camera: { points: [room.centroid] } });
    page.call('onTap', room.centroid, 19);
    expect(map.onPressBuilding.mock.calls).toEqual([[room.buildingId]]);
    await map.update({ floor });
    page.call('onTap', room.centroid, 19);
    expect(map.onPressPlace.mock.calls).toEqual([[room.id]]);
    page.call('onTap', [0, 0], 19);
    expect(map.onPressGround).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the page cannot start the map', () => page.call('onFailure')],
    ['the page does not load', () => fireEvent(screen.getByTestId('web-view'), 'error', {})],
  ])('reports a failure when %s', async (_, fail) => {
    const map = await renderMap();
    fail();
    expect(map.onFailure).toHaveBeenCalledTimes(1);
  });
});

describe('on Android, the open view', () => {
  const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));
  const switchTo = (state) => act(() => setAppState(state));

  function expectWholeSceneOnLoad() {
    page.load();
    expect(page.takeUpdates().map(sourcesIn)).toEqual([SOURCE_IDS]);
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
    page.takeScripts();
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  it("is in Expo's own WebView", async () => {
    await renderMap();
    expect(screen.getByTestId('web-view').props.useExpoDOMWebView).toBe(true);
  });

  it('gives up on a page that stays silent, counting only time on screen', async () => {
    const map = await renderMap();
    switchTo('background');
    wait(900);
    switchTo('active');
    wait(20);
    expect(map.onFailure).not.toHaveBeenCalled();
    wait(900);
    expect(map.onFailure).toHaveBeenCalledTimes(1);
  });

  it('does not give up on a page that has loaded', async () => {
    const map = await renderLoadedMap();
    wait(900);
    expect(map.onFailure).not.toHaveBeenCalled();
  });

  it('draws again each time that the system ends its renderer behind another app', async () => {
    const map = await renderLoadedMap();
    for (let times = 0; times < 4; times += 1) {
      switchTo('background');
      page.endRenderer();
      expect(screen.queryByTestId('web-view')).toBeNull();
      switchTo('active');
      expectWholeSceneOnLoad();
    }
    expect(map.onFailure).not.toHaveBeenCalled();
  });

  it('draws again after a crash on screen, but not after crash upon crash', async () => {
    const map = await renderLoadedMap();
    for (const seconds of [5, 100, 100, 5]) {
      wait(seconds);
      page.endRenderer();
      expectWholeSceneOnLoad();
    }
    expect(map.onFailure).not.toHaveBeenCalled();
    page.endRenderer();
    expect(map.onFailure).toHaveBeenCalledTimes(1);
  });
});
