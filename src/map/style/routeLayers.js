import { mapColors } from '../../theme/mapColors.js';
import { ICON_SCALE, MAX_ZOOM } from './constants.js';
import { byZoom, flag, ROUND_LINE } from './expressions.js';

const HERE = ['!', flag('elsewhere')];

/** What lies on a floor plan, under the labels: the chosen room and the route. */
export const routeLayers = [
  {
    id: 'selected-room',
    type: 'fill',
    source: 'selection',
    paint: { 'fill-color': mapColors.destination },
  },
  {
    id: 'selected-room-edge',
    type: 'line',
    source: 'selection',
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.destinationEdge, 'line-width': byZoom(17, 1, 20, 2.5) },
  },
  {
    id: 'position-accuracy',
    type: 'circle',
    source: 'position',
    paint: {
      'circle-color': mapColors.position,
      'circle-opacity': 0.12,
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        MAX_ZOOM,
        ['get', 'radiusAtMaxZoom'],
      ],
    },
  },
  {
    id: 'route-elsewhere',
    type: 'line',
    source: 'route',
    filter: flag('elsewhere'),
    layout: ROUND_LINE,
    paint: {
      'line-color': mapColors.route,
      'line-opacity': 0.45,
      'line-width': byZoom(16, 3, 20, 5),
      'line-dasharray': [0.01, 1.7],
    },
  },
  {
    id: 'route-edge',
    type: 'line',
    source: 'route',
    filter: HERE,
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.routeEdge, 'line-width': byZoom(16, 7, 20, 13) },
  },
  {
    id: 'route',
    type: 'line',
    source: 'route',
    filter: HERE,
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.route, 'line-width': byZoom(16, 4.5, 20, 9) },
  },
  {
    id: 'route-arrows',
    type: 'symbol',
    source: 'routeArrows',
    filter: HERE,
    minzoom: 17,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 44,
      'icon-image': 'chevron',
      'icon-size': byZoom(16, 0.5 / ICON_SCALE, 20, 1 / ICON_SCALE),
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
];
