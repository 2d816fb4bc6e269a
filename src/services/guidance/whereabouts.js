import { haversineM } from '../../utils/geo.js';

/**
 * @typedef {object} Fix A GPS reading.
 * @property {number} lng
 * @property {number} lat
 * @property {?number} accuracyM
 * @property {number} at When it was taken, in milliseconds.
 *
 * @typedef {object} Spot A node where the walker is known to be by something other than GPS.
 * @property {'scanned'|'chosen'|'served'|'confirmed'} how A chosen start has served once its route ends.
 * @property {string} nodeId
 * @property {boolean} indoors
 * @property {number} at
 * @property {string} [placeId]
 * @property {string} [anchorCode]
 * @property {number} [headingDeg]
 * @property {number} [yieldsUntil] The walker asked for GPS, and a fix before this time takes over.
 *
 * @typedef {{ spot: Spot, isSwapped?: boolean } | { fix: Fix }} Origin What a route is planned from.
 */

export const REACHED_M = 8;
export const FRESH_FIX_MS = 30_000;
const WORST_ACCURACY_M = 30;
const FIX_AS_START_MS = 2 * 60_000;
const SPOT_HOLDS_MS = 10 * 60_000;

export const greatCircleM = (a, b) => haversineM(a.lng, a.lat, b.lng, b.lat);

export const isRunning = ({ navState }) => navState === 'navigating' || navState === 'offRoute';

/** Whether a fix is exact and recent enough to act on. Phones give 0 or less for "unknown". */
export const isUsableFix = (fix, now) =>
  Number.isFinite(fix.lng) &&
  Number.isFinite(fix.lat) &&
  fix.accuracyM > 0 &&
  fix.accuracyM <= WORST_ACCURACY_M &&
  Math.abs(now - fix.at) < FRESH_FIX_MS;

/** @returns {Spot} */
export const spotAt = (world, how, nodeId, now, details) => ({
  how,
  nodeId,
  indoors: world.nodeById.get(nodeId).buildingId != null,
  at: now,
  ...details,
});

export const spotAtPlace = (world, how, place, now) =>
  spotAt(world, how, place.doorNodeId, now, { placeId: place.id });

export const spotAtSign = (world, anchor, now) =>
  spotAt(world, 'scanned', anchor.nodeId, now, {
    anchorCode: anchor.code,
    headingDeg: anchor.headingDeg ?? undefined,
  });

export const isKnownOutside = ({ saidOutsideAt }, now) =>
  saidOutsideAt !== null && now - saidOutsideAt < SPOT_HOLDS_MS;

export const snapFix = (world, state, fix, now, stepFree = state.stepFree) =>
  world.snapper().snap(fix, { stepFree, knownOutside: isKnownOutside(state, now) });

/** Whether a fix is further from an origin than its own error would explain. */
export const hasMovedFrom = (world, origin, fix) =>
  greatCircleM(fix, origin.fix ?? world.nodeById.get(origin.spot.nodeId)) >
  fix.accuracyM + REACHED_M;

/** Whether a new fix takes over from the known spot while no route is running. */
export function fixReplacesSpot(world, state, now) {
  const { spot, fix } = state;
  if (spot.indoors || spot.how === 'chosen' || fix.at < spot.at) return false;
  // A sign is more exact than a fix that agrees with it, and knows which way the walker faces.
  return (
    hasMovedFrom(world, { spot }, fix) && snapFix(world, state, fix, now, false).problem === null
  );
}

const lapsesAt = ({ spot, fix }) => (spot ? spot.at + SPOT_HOLDS_MS : fix.at + FIX_AS_START_MS);

/** Whether an origin is too old to start a route. */
export const hasLapsed = (origin, now) => now >= lapsesAt(origin);

/** The last fix, while it can still start a route. */
export const recentFix = ({ fix }, now) => (fix && !hasLapsed({ fix }, now) ? fix : null);

/** When the position or a preview's start next becomes too old, or null if there is neither. */
export function lapseTime(state) {
  const position = (state.spot || state.fix) && state;
  const start = state.navState === 'previewing' && state.origin;
  const times = [position, start].filter(Boolean).map(lapsesAt);
  return times.length > 0 ? Math.min(...times) : null;
}

/** @returns {?Origin} Where a new route would start. */
export function currentOrigin(state, now) {
  const { spot } = state;
  if (spot && (isRunning(state) || !hasLapsed({ spot }, now))) return { spot };
  const fix = recentFix(state, now);
  return fix && { fix };
}
