import { mapColors } from '../../theme/mapColors.js';
import { BLANK_SIZE, FONTS } from './constants.js';
import { dimmedElsewhere, kindIs } from './expressions.js';
import { AROUND, ICON, label } from './labelLayers.js';

const CORNERS = ['top-left', 'top-right', 'bottom-left', 'bottom-right'];
const DISC_SIZE = 22;
const FAINT = 0.6;

const icon = (id, source, layout, { paint, ...layer } = {}) => ({
  id,
  type: 'symbol',
  source,
  ...layer,
  layout: { ...ICON, 'icon-allow-overlap': true, ...layout },
  paint: { 'icon-opacity': dimmedElsewhere(FAINT), ...paint },
});

const markerName = (id, kind, layout) =>
  label({
    id,
    source: 'markers',
    filter: kindIs(kind),
    font: FONTS.bold,
    color: mapColors.markerLabel,
    layout: { 'text-justify': 'center', ...layout },
    paint: { 'text-opacity': dimmedElsewhere(0.85), 'text-halo-width': 2 },
  });

const disc = (id, source, kind, { radius, fill, ring, ringWidth, faint }) => ({
  id,
  type: 'circle',
  source,
  filter: kindIs(kind),
  paint: {
    'circle-radius': radius,
    'circle-color': fill,
    'circle-opacity': dimmedElsewhere(faint),
    'circle-stroke-color': ring,
    'circle-stroke-width': ringWidth,
    'circle-stroke-opacity': dimmedElsewhere(faint),
  },
});

/** A disc, and a blank icon over it, since labels give way to icons and not to circles. */
const spot = (kind, source, look) => [
  disc(kind, source, kind, look),
  icon(
    `${kind}-blocker`,
    source,
    { 'icon-image': 'blank', 'icon-size': DISC_SIZE / BLANK_SIZE },
    { filter: kindIs(kind) },
  ),
];

const pinPart = (id, paint) =>
  icon(
    id,
    'markers',
    { 'icon-image': id, 'icon-anchor': 'bottom' },
    { filter: kindIs('pin'), paint },
  );

/**
 * What marks a journey, over the labels. Every icon comes after every name, so that a name moves
 * aside for it. Images hold no faculty's colour: it is put under them, or tints them.
 */
export const markerLayers = [
  markerName('floorChangeName', 'floorChange', {
    'text-variable-anchor': [...AROUND, ...CORNERS],
    'text-radial-offset': 1.45,
  }),
  markerName('chosenName', 'chosenName', {
    'text-variable-anchor': ['center', ...AROUND, ...CORNERS],
    'text-radial-offset': 1.45,
  }),
  icon(
    'heading',
    'position',
    {
      'icon-image': 'cone',
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-ignore-placement': true,
    },
    { filter: ['has', 'headingDeg'] },
  ),
  ...spot('step', 'step', {
    radius: 8,
    fill: mapColors.destination,
    ring: mapColors.route,
    ringWidth: 3,
  }),
  ...spot('start', 'markers', {
    radius: 6,
    fill: mapColors.ring,
    ring: mapColors.route,
    ringWidth: 4,
  }),
  disc('floorChangeDisc', 'markers', 'floorChange', {
    radius: 13,
    fill: mapColors.route,
    ring: mapColors.ring,
    ringWidth: 1.5,
    faint: FAINT,
  }),
  icon('floorChange', 'markers', {}, { filter: kindIs('floorChange') }),
  pinPart('pin', { 'icon-color': mapColors.route }),
  pinPart('pinRing'),
  ...spot('position', 'position', {
    radius: 7.5,
    fill: mapColors.position,
    ring: mapColors.ring,
    ringWidth: 3,
  }),
  icon('label-blockers', 'labelBlockers', {
    'icon-image': 'blank',
    'icon-size': ['get', 'scale'],
    'icon-offset': ['array', 'number', 2, ['get', 'offset']],
  }),
];
