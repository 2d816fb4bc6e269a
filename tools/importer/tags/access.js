const STEP_BARRIERS = ['turnstile', 'full-height_turnstile', 'stile', 'kissing_gate', 'step'];
const SOLID_BARRIERS = ['wall', 'fence', 'hedge', 'retaining_wall', 'city_wall', 'handrail'];
const FOOT_WAYS = ['footway', 'corridor', 'steps', 'path'];

/** Whether a tag is there and not switched off. */
export const isSet = (value) => value !== undefined && value !== 'no';

export const isSolidBarrier = (tags) => SOLID_BARRIERS.includes(tags.barrier);

const isEscalator = (tags) => tags.highway === 'steps' && isSet(tags.conveying);

export const isRamp = (tags) =>
  tags.highway !== 'steps' &&
  (tags.ramp === 'yes' || (isSet(tags.incline) && parseFloat(tags.incline) !== 0));

/** Whether a wheelchair can pass a way, an area, a door or a barrier. */
export function isStepFree(tags) {
  if (tags.highway === 'steps' || ['no', 'limited'].includes(tags.wheelchair)) return false;
  if (['yes', 'designated', 'only'].includes(tags.wheelchair)) return true;
  return !(
    tags.door === 'revolving' ||
    STEP_BARRIERS.includes(tags.barrier) ||
    tags.kerb === 'raised' ||
    Number(tags.step_count) > 0
  );
}

export const isEmergencyExit = (tags) =>
  [tags.entrance, tags.exit, tags.door, tags.access].includes('emergency');

/**
 * Who may walk here: 'public', 'private' (used only where it is the only way) or 'closed'.
 */
export function accessOf(tags) {
  const access = tags.foot ?? tags.access;
  if (['no', 'use_sidepath'].includes(access) || tags.locked === 'yes') return 'closed';
  const isPrivate = ['private', 'delivery', 'staff', 'employees'].includes(access);
  const isBackDoor = ['service', 'garage'].includes(tags.entrance) && !access;
  return isPrivate || isBackDoor || isEmergencyExit(tags) ? 'private' : 'public';
}

/** 1 where walkers may only follow a way's direction, -1 only against it, and otherwise 0. */
export function oneWayOf(tags) {
  // On a road or a cycle path, `oneway` is for vehicles.
  const isForWalkers = FOOT_WAYS.includes(tags.highway) && !isSet(tags.bicycle);
  const value = tags['oneway:foot'] ?? (isForWalkers ? tags.oneway : undefined);
  if (['yes', '1'].includes(value) || tags.conveying === 'forward') return 1;
  return value === '-1' || tags.conveying === 'backward' ? -1 : 0;
}

/** Whether a way goes 'up' or 'down' in the direction that it is drawn, where its tags say. */
export function inclineOf({ incline }) {
  if (incline === 'up' || parseFloat(incline) > 0) return 'up';
  return incline === 'down' || parseFloat(incline) < 0 ? 'down' : undefined;
}

/** What the edges along a way are like. */
export function edgeTraitsOf(tags) {
  const isRampForWalkers = FOOT_WAYS.includes(tags.highway) && isRamp(tags);
  const flatKind = isRampForWalkers ? 'ramp' : 'walk';
  const kind = tags.highway === 'steps' ? 'stairs' : flatKind;
  const drawn = kind === 'walk' ? undefined : inclineOf(tags);
  return {
    kind,
    incline: oneWayOf(tags) < 0 ? { up: 'down', down: 'up' }[drawn] : drawn,
    stepFree: isStepFree(tags),
    oneWay: oneWayOf(tags) !== 0,
    escalator: isEscalator(tags),
    isPrivate: accessOf(tags) === 'private',
    isOffGround: isSet(tags.bridge) || tags.tunnel === 'yes',
  };
}

/** A way's points in the direction that a one-way walker takes. */
export const walkingOrder = (tags, points) => (oneWayOf(tags) < 0 ? points.toReversed() : points);
