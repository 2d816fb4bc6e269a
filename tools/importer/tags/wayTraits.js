import { isSteps, passageOf } from './passage.js';
import { isSet, metresOf, numberOf, percentOf } from './values.js';

const FOOT_WAYS = ['footway', 'corridor', 'steps', 'escalator', 'path', 'pedestrian'];
const ROADS =
  /^(service|track|road|living_street|residential|unclassified|(tertiary|secondary|primary|trunk)(_link)?)$/;
const SIDEWALK = /^(yes|both|left|right)$/;
const USUAL_WIDTH_M = { path: 3, road: 7 };

export const isRoad = (tags) => ROADS.test(tags.highway);

export const isEscalator = (tags) =>
  isSet(tags.conveying) || [tags.highway, tags.room, tags.indoor].includes('escalator');

export const isRamp = (tags) =>
  !isSteps(tags) && (tags.ramp === 'yes' || (isSet(tags.incline) && percentOf(tags.incline) !== 0));

/** 1 where walkers may only follow a way's direction, -1 only against it, and otherwise 0. */
export function oneWayOf(tags) {
  // On a road or a cycle path, `oneway` is for vehicles.
  const isForVehicles =
    isSet(tags.bicycle) || isRoad(tags) || ['pedestrian', 'cycleway'].includes(tags.highway);
  const value = tags['oneway:foot'] ?? (isForVehicles ? undefined : tags.oneway);
  if (tags['foot:forward'] === 'no') return -1;
  if (
    ['yes', '1'].includes(value) ||
    tags['foot:backward'] === 'no' ||
    tags.conveying === 'forward'
  )
    return 1;
  return value === '-1' || tags.conveying === 'backward' ? -1 : 0;
}

/** Whether a way goes 'up' or 'down' in the direction that it is drawn, where its tags say. */
export function inclineOf({ incline }) {
  if (incline === 'up' || percentOf(incline) > 0) return 'up';
  return incline === 'down' || percentOf(incline) < 0 ? 'down' : undefined;
}

export const oppositeIncline = (incline) => ({ up: 'down', down: 'up' })[incline];

/** Outdoors, things meet only at one height: 0 on the ground, more on a bridge, less in a tunnel. */
export const heightOf = ({ level, layer, bridge, tunnel }) =>
  numberOf(level) || numberOf(layer) || Number(isSet(bridge)) - Number(tunnel === 'yes');

export function edgeKindOf(tags) {
  if (isSteps(tags)) return 'stairs';
  if (['elevator', 'lift'].includes(tags.highway)) return 'elevator';
  return isRamp(tags) && (!tags.highway || FOOT_WAYS.includes(tags.highway)) ? 'ramp' : 'walk';
}

/** How far a way's paving reaches from the line down its middle. */
function halfWidthOf(tags) {
  const widthM = metresOf(tags.width) || USUAL_WIDTH_M[isRoad(tags) ? 'road' : 'path'];
  return widthM / 2 + (SIDEWALK.test(tags.sidewalk) ? USUAL_WIDTH_M.path : 0);
}

/** What the edges along a drawn way are like. */
export function edgeTraitsOf(tags) {
  const kind = edgeKindOf(tags);
  const drawn = ['stairs', 'ramp'].includes(kind) ? inclineOf(tags) : undefined;
  return {
    ...passageOf(tags),
    kind,
    incline: oneWayOf(tags) < 0 ? oppositeIncline(drawn) : drawn,
    oneWay: oneWayOf(tags) !== 0,
    escalator: kind === 'stairs' && isEscalator(tags),
    isDrawn: true,
    halfWidthM: halfWidthOf(tags),
    hasOwnSurface: Boolean(tags.surface) || isRoad(tags),
    isOffGround: isSet(tags.bridge) || tags.tunnel === 'yes',
    height: heightOf(tags),
    level: numberOf(tags.level),
  };
}

/** A way's points in the direction that a one-way walker takes. */
export const walkingOrder = (tags, points) => (oneWayOf(tags) < 0 ? points.toReversed() : points);
