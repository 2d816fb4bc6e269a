// Runs in the browser: draws one room label with the app's style.
import { Map as MapLibreMap, setRTLTextPlugin, setWorkerUrl } from 'maplibre-gl';
import { mapboxStyle } from '../../src/map/mapbox/mapboxStyle.js';
import { createOpenMap } from '../../src/map/open/createOpenMap.js';
import { collection, point } from '../../src/map/scene/geojson.js';
import { FONTS } from '../../src/map/style/constants.js';

const container = document.getElementById('map');
const WORKER = '/worker.js#.cjs';

window.startOpenView = () =>
  new Promise((ready) => {
    const fonts = { [FONTS.regular]: '/font.ttf' };
    createOpenMap(container, { worker: WORKER, fonts }, ready);
  });

// Mapbox's renderer cannot run here. MapLibre is given what it would use: ICU and the glyph files.
window.startLikeMapbox = async () => {
  setWorkerUrl(WORKER);
  const style = { ...mapboxStyle, glyphs: mapboxStyle.glyphs.replace('asset:/', window.origin) };
  container.map = new MapLibreMap({ container, style, attributionControl: false, fadeDuration: 0 });
  await Promise.all([container.map.once('style.load'), setRTLTextPlugin('/icu.js', false)]);
};

window.drawLabel = async (name) => {
  const { map } = container;
  const center = [31, 30];
  map.jumpTo({ center, zoom: 21 });
  await map.getSource('roomLabels').setData(collection([point(center, { name, nameZoom: 21 })]));
  await map.once('idle');
};
