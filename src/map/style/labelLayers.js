import { mapColors } from '../../theme/mapColors.js';
import {
  FONTS,
  FULL_NAMES_ZOOM,
  ICON_SCALE,
  LABEL_LINE_HEIGHT,
  LABEL_SIZE,
  NAME_ZOOMS,
  OUTDOOR_PLACES_ZOOM,
} from './constants.js';
import { byZoom, kindIs } from './expressions.js';

export const label = ({
  field = 'name',
  font = FONTS.regular,
  color,
  layout,
  paint,
  ...layer
}) => ({
  type: 'symbol',
  ...layer,
  layout: {
    'text-field': ['get', field],
    'text-font': [font],
    'text-size': LABEL_SIZE,
    'text-line-height': LABEL_LINE_HEIGHT,
    // Labels come already broken into lines.
    'text-max-width': 100,
    'text-padding': 1,
    ...layout,
  },
  paint: {
    'text-color': color ?? mapColors.placeLabel,
    'text-halo-color': mapColors.halo,
    'text-halo-width': 1.5,
    ...paint,
  },
});

export const ICON = {
  'icon-image': ['get', 'icon'],
  'icon-size': 1 / ICON_SCALE,
  'icon-padding': 0,
};
export const AROUND = ['top', 'bottom', 'left', 'right'];

const BESIDE_ICON = { 'text-variable-anchor': AROUND, 'text-radial-offset': 1.1 };
const LARGEST_FIRST = { 'symbol-sort-key': ['get', 'rank'] };
const HAS_ICON = ['has', 'icon'];
const IS_GATE = ['==', ['get', 'icon'], 'gate'];
const GATES = { source: 'outdoorLabels', minzoom: 14, filter: IS_GATE };

// A layer for each half zoom, because a filter on the zoom changes only at whole ones.
const roomNames = NAME_ZOOMS.map((zoom) =>
  label({
    id: `room-names-${zoom}`,
    source: 'roomLabels',
    minzoom: zoom,
    filter: ['==', ['get', 'nameZoom'], zoom],
    layout: {
      ...LARGEST_FIRST,
      'text-anchor': ['case', HAS_ICON, 'top', 'center'],
      'text-offset': ['case', HAS_ICON, ['literal', [0, 1.1]], ['literal', [0, 0]]],
    },
  }),
);

const buildingLabel = (id, kind, { layout, ...options }) =>
  label({
    id,
    source: 'buildingLabels',
    filter: kindIs(kind),
    font: FONTS.bold,
    color: mapColors.buildingLabel,
    layout: { ...LARGEST_FIRST, 'text-size': byZoom(16, LABEL_SIZE, 19, 15), ...layout },
    ...options,
  });

/**
 * Names, from the least wanted to the most. Where two collide the later is drawn, so a name hides
 * the code at the same spot, and that shows wherever the name cannot.
 */
export const labelLayers = [
  buildingLabel('outline-names', 'outline', {
    minzoom: 16,
    font: FONTS.regular,
    layout: { 'text-padding': 8 },
  }),
  label({
    id: 'outdoor-places',
    source: 'outdoorLabels',
    minzoom: OUTDOOR_PLACES_ZOOM,
    filter: ['!', IS_GATE],
    layout: { ...ICON, ...BESIDE_ICON },
  }),
  label({ ...GATES, id: 'gate-names', layout: BESIDE_ICON }),
  label({
    id: 'room-codes',
    source: 'roomLabels',
    filter: ['!', HAS_ICON],
    field: 'code',
    layout: LARGEST_FIRST,
  }),
  ...roomNames,
  buildingLabel('building-codes', 'planned', { field: 'code' }),
  buildingLabel('building-names', 'planned', {
    layout: {
      'text-field': ['step', ['zoom'], ['get', 'shortName'], FULL_NAMES_ZOOM, ['get', 'name']],
      'text-variable-anchor': ['center', ...AROUND],
      'text-justify': 'center',
    },
  }),
  { ...GATES, id: 'gate-icons', type: 'symbol', layout: ICON },
  { id: 'room-icons', type: 'symbol', source: 'roomIcons', layout: ICON },
];
