import { mapColors } from '../../theme/mapColors.js';
import {
  FONTS,
  ICON_SCALE,
  LABEL_LINE_HEIGHT,
  LABEL_SIZE,
  NAME_ZOOMS,
  OUTDOOR_PLACES_ZOOM,
  ROOMS_ZOOM,
} from './constants.js';
import { byZoom, dimmedElsewhere, kindIs } from './expressions.js';

const label = ({ field = 'name', font = FONTS.regular, color, layout, paint, ...layer }) => ({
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

const ICON = { 'icon-image': ['get', 'icon'], 'icon-size': 1 / ICON_SCALE, 'icon-padding': 0 };
const TEXT_UNDER_ICON = { ...ICON, 'text-anchor': 'top', 'text-offset': [0, 0.95] };
const LARGEST_FIRST = { 'symbol-sort-key': ['get', 'rank'] };
const HAS_ICON = ['has', 'icon'];
const IS_GATE = ['==', ['get', 'icon'], 'gate'];
const NO_ICON = ['!', HAS_ICON];

// A layer for each half zoom, because a filter on the zoom changes only at whole ones.
const roomNames = NAME_ZOOMS.map((zoom) =>
  label({
    id: `room-names-${zoom}`,
    source: 'roomLabels',
    minzoom: zoom,
    filter: ['==', ['get', 'nameZoom'], zoom],
    layout: {
      ...LARGEST_FIRST,
      ...ICON,
      'text-anchor': ['case', HAS_ICON, 'top', 'center'],
      'text-offset': ['case', HAS_ICON, ['literal', [0, 0.95]], ['literal', [0, 0]]],
    },
  }),
);

const buildingLabel = (id, filter, options) =>
  label({
    id,
    source: 'buildingLabels',
    filter,
    font: FONTS.bold,
    color: mapColors.buildingLabel,
    layout: { ...LARGEST_FIRST, 'text-size': byZoom(16, LABEL_SIZE, 19, 15), 'text-padding': 2 },
    ...options,
  });

/**
 * Names, from the least wanted to the most. Where two collide the later is drawn, so a name hides
 * the code or icon at the same spot, and those show wherever the name cannot.
 */
export const labelLayers = [
  buildingLabel('outline-names', kindIs('outline'), {
    minzoom: 16,
    font: FONTS.regular,
    layout: { ...LARGEST_FIRST, 'text-padding': 8 },
  }),
  label({
    id: 'outdoor-places',
    source: 'outdoorLabels',
    minzoom: OUTDOOR_PLACES_ZOOM,
    filter: ['!', IS_GATE],
    layout: TEXT_UNDER_ICON,
  }),
  label({
    id: 'gates',
    source: 'outdoorLabels',
    minzoom: 14,
    filter: IS_GATE,
    layout: { ...TEXT_UNDER_ICON, 'icon-allow-overlap': true, 'text-optional': true },
  }),
  label({
    id: 'room-codes',
    source: 'roomLabels',
    minzoom: ROOMS_ZOOM,
    filter: NO_ICON,
    field: 'code',
    layout: LARGEST_FIRST,
  }),
  {
    id: 'room-icons',
    type: 'symbol',
    source: 'roomLabels',
    minzoom: ROOMS_ZOOM,
    filter: HAS_ICON,
    layout: ICON,
  },
  ...roomNames,
  buildingLabel('building-codes', kindIs('closed'), { field: 'code' }),
  buildingLabel('building-names', kindIs('closed')),
  buildingLabel('open-building-name', kindIs('open'), { maxzoom: ROOMS_ZOOM }),
];

const marker = (id, layout) =>
  label({
    id,
    source: 'markers',
    filter: kindIs(id),
    font: FONTS.bold,
    color: mapColors.markerLabel,
    layout,
    paint: {
      'icon-opacity': dimmedElsewhere(0.6),
      'text-opacity': dimmedElsewhere(0.85),
      'text-halo-width': 2,
    },
  });

const ALWAYS_ICON = { ...ICON, 'icon-allow-overlap': true };
const AROUND = ['top', 'bottom', 'left', 'right'];

/** Floor changes, the chosen place's name and the pin, which push other labels aside. */
export const markerLayers = [
  marker('floorChange', {
    ...ALWAYS_ICON,
    'text-optional': true,
    'text-variable-anchor': AROUND,
    'text-radial-offset': 1.3,
  }),
  marker('chosenName', {
    'text-variable-anchor': ['center', ...AROUND],
    'text-radial-offset': 0.6,
  }),
  {
    id: 'pin',
    type: 'symbol',
    source: 'markers',
    filter: kindIs('pin'),
    layout: { ...ALWAYS_ICON, 'icon-anchor': 'bottom' },
    paint: { 'icon-opacity': dimmedElsewhere(0.6) },
  },
];
