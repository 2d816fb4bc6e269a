import { validate } from '@mapbox/mapbox-gl-style-spec';
import { mapboxStyle } from '../../src/map/mapbox/mapboxStyle.js';
import { FONTS } from '../../src/map/style/constants.js';
import { planLayer } from '../../src/map/style/index.js';

const CORNERS = [
  [31, 30.001],
  [31.001, 30.001],
  [31.001, 30],
  [31, 30],
];
const withPlan = {
  ...mapboxStyle,
  sources: {
    ...mapboxStyle.sources,
    plan: { type: 'image', url: 'file:///plan.png', coordinates: CORNERS },
  },
  layers: [...mapboxStyle.layers, planLayer.layer],
};
const messages = (style) => validate(style).map((error) => error.message);
const textLayers = mapboxStyle.layers.filter((layer) => layer.layout?.['text-field']);

describe('the style', () => {
  it("passes Mapbox's validator, with and without a plan", () => {
    expect(messages(mapboxStyle)).toEqual([]);
    expect(messages(withPlan)).toEqual([]);
  });

  it('would not pass it with a property that only MapLibre knows', () => {
    const [layer] = textLayers;
    const layers = [{ ...layer, layout: { ...layer.layout, 'text-overlap': 'never' } }];
    expect(messages({ ...mapboxStyle, layers })).toEqual([expect.stringContaining('text-overlap')]);
  });

  it('names nothing hosted', () => {
    expect(JSON.stringify(mapboxStyle).match(/[a-z]+:\/\//g)).toEqual(['asset://']);
    expect(Object.keys(mapboxStyle).sort()).toEqual(['glyphs', 'layers', 'sources', 'version']);
  });

  it('gives every label a bundled font', () => {
    const fonts = new Set(textLayers.flatMap((layer) => layer.layout['text-font']));
    expect(fonts).toEqual(new Set(Object.values(FONTS)));
  });

  it('keeps text out of the sources that hold the ground and the route', () => {
    const textSources = new Set(textLayers.map((layer) => layer.source));
    const shapeLayers = mapboxStyle.layers.filter(({ type }) => type === 'fill' || type === 'line');
    expect(shapeLayers.filter((layer) => textSources.has(layer.source))).toEqual([]);
  });

  it('puts the plan over the buildings and under the route', () => {
    const order = (id) => mapboxStyle.layers.findIndex((layer) => layer.id === id);
    expect(order(planLayer.below)).toBeGreaterThan(order('focused-building'));
    expect(order(planLayer.below)).toBeLessThan(order('route'));
  });
});
