import { mapColors } from '../../theme/mapColors.js';
import { byZoom, groundWidth, kindIs, ROUND_LINE } from './expressions.js';

const area = (kind, paint) => ({
  id: `ground-${kind}`,
  type: 'fill',
  source: 'ground',
  filter: kindIs(kind),
  paint: { 'fill-color': mapColors[kind], ...paint },
});

const line = (id, kinds, color, width) => ({
  id: `ground-${id}`,
  type: 'line',
  source: 'ground',
  filter: kindIs(...kinds),
  layout: ROUND_LINE,
  paint: { 'line-color': color, 'line-width': width },
});

/** What lies under a floor plan: the grounds, the ways across them and the buildings. */
export const groundLayers = [
  { id: 'background', type: 'background', paint: { 'background-color': mapColors.beyondCampus } },
  area('site'),
  line('site-edge', ['site'], mapColors.siteEdge, 1.5),
  area('green'),
  area('parking'),
  area('square'),
  line('road-edge', ['road'], mapColors.wayEdge, groundWidth(6, 2.5)),
  line('path-edge', ['path', 'steps'], mapColors.wayEdge, groundWidth(2.2, 2)),
  line('road', ['road'], mapColors.way, groundWidth(6, 1)),
  line('path', ['path', 'steps'], mapColors.way, groundWidth(2.2, 0.5)),
  {
    id: 'ground-steps',
    type: 'line',
    source: 'ground',
    filter: kindIs('steps'),
    paint: {
      'line-color': mapColors.steps,
      'line-width': groundWidth(2.2, 0.5),
      'line-dasharray': [0.1, 0.2],
    },
  },
  area('water'),
  area('otherBuilding', { 'fill-outline-color': mapColors.otherBuildingEdge }),
  {
    id: 'building-shadow',
    type: 'line',
    source: 'buildings',
    layout: ROUND_LINE,
    paint: {
      'line-color': mapColors.buildingShadow,
      'line-width': byZoom(15, 3, 19, 12),
      'line-blur': byZoom(15, 2, 19, 8),
      'line-translate': [1, 2],
    },
  },
  {
    id: 'building',
    type: 'fill',
    source: 'buildings',
    paint: { 'fill-color': mapColors.building },
  },
  {
    id: 'building-edge',
    type: 'line',
    source: 'buildings',
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.buildingEdge, 'line-width': byZoom(15, 0.75, 19, 1.5) },
  },
  // It hides the maroon edge, which beside a corridor would be taken for the route.
  {
    id: 'focused-building-edge',
    type: 'line',
    source: 'focus',
    layout: ROUND_LINE,
    paint: { 'line-color': mapColors.focusedBuildingEdge, 'line-width': byZoom(16, 5, 20, 12) },
  },
  {
    id: 'focused-building',
    type: 'fill',
    source: 'focus',
    paint: { 'fill-color': mapColors.focusedBuilding },
  },
];
