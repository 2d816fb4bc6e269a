import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { MAX_ZOOM, MIN_ZOOM, TINTED_ICONS } from '../style/constants.js';
import { mapStyle, planLayer } from '../style/index.js';

// Only the app turns the map, so a slip of two fingers cannot make the arrows disagree with it.
const FLAT_AND_UNTURNABLE = { dragRotate: false, touchPitch: false, maxPitch: 0, bearingSnap: 0 };

function showPlan(map, url, coordinates) {
  const { layer, below } = planLayer;
  // A source keeps its last image until the next has loaded, which would show the wrong floor.
  if (map.getLayer(layer.id)) map.removeLayer(layer.id).removeSource(layer.source);
  if (!url) return;
  map.addSource(layer.source, { type: 'image', url, coordinates });
  map.addLayer(layer, below);
}

/**
 * Starts MapLibre in `container`.
 * @param {{ worker: string, fonts: object, icons: object, plans: object }} files their addresses
 * @param {(handler: string, ...args) => void} report calls one of the page's handlers
 */
export function createOpenMap(container, files, report) {
  setWorkerUrl(files.worker);
  const map = new MapLibreMap({
    container,
    style: { ...mapStyle, 'font-faces': files.fonts },
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    renderWorldCopies: false,
    fadeDuration: 150,
    validateStyle: false,
    ...FLAT_AND_UNTURNABLE,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // Stands in for MapLibre's style sheet, of which only this is needed.
  Object.assign(map.getCanvas().style, { position: 'absolute', touchAction: 'none', left: 0 });
  // Browser tests ask the map what it has drawn.
  container.map = map;

  map.setMissingStyleImageResolver(async (name) => {
    const { data } = await map.loadImage(files.icons[name]);
    if (!map.hasImage(name)) map.addImage(name, data, { sdf: TINTED_ICONS.includes(name) });
  });
  // A phone may take the graphics context away. When it is back, the whole scene is sent again.
  let isReady = false;
  map.on('webglcontextlost', () => (isReady = false));
  map.on('style.load', () => {
    isReady = true;
    report('onReady');
  });
  map.on('click', ({ lngLat }) => report('onTap', lngLat.toArray(), map.getZoom()));
  map.on('movestart', ({ originalEvent }) => originalEvent && report('onUserMove'));

  let hasViewpoint = false;
  map.on('idle', () => {
    if (hasViewpoint) report('onRest', { center: map.getCenter().toArray(), zoom: map.getZoom() });
  });

  return {
    /** Applies the parts of the scene that have changed. */
    update({ sources, plan, viewpoint, label }) {
      if (!isReady) return;
      if (label) map.getCanvas().setAttribute('aria-label', label);
      if (viewpoint) {
        const { durationMs, ...camera } = viewpoint;
        map.easeTo({ ...camera, duration: hasViewpoint ? durationMs : 0 });
        hasViewpoint = true;
      }
      for (const [id, data] of Object.entries(sources)) map.getSource(id).setData(data);
      if (plan !== undefined) showPlan(map, files.plans[plan?.image], plan?.corners);
    },
    remove: () => map.remove(),
  };
}
