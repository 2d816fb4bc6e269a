import { groundLayers } from './groundLayers.js';
import { labelLayers } from './labelLayers.js';
import { markerLayers } from './markerLayers.js';
import { routeLayers } from './routeLayers.js';

const layers = [...groundLayers, ...routeLayers, ...labelLayers, ...markerLayers];

// Labels and the route's arrows have sources of their own: a wait for a font or an image holds back
// all of its source.
const sourceIds = new Set(layers.flatMap((layer) => layer.source ?? []));

/**
 * The style that both views draw. It never changes: its sources start empty, and a scene fills
 * them. Each view adds its own fonts.
 */
export const mapStyle = {
  version: 8,
  sources: Object.fromEntries(
    [...sourceIds].map((id) => [
      id,
      { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    ]),
  ),
  layers,
};

/** The shown floor's plan image, which a view adds under the layer `below`. */
export const planLayer = {
  below: routeLayers[0].id,
  layer: { id: 'plan', type: 'raster', source: 'plan', paint: { 'raster-fade-duration': 0 } },
};
