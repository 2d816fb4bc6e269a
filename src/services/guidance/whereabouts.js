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
 *
 * @typedef {{ spot: Spot } | { fix: Fix }} Origin What a route is planned from.
 */

export const REACHED_M = 8;
export const FRESH_FIX_MS = 30_000;
const WORST_ACCURACY_M = 30;
const FIX_AS_START_MS = 2 * 60_000;
const SPOT_HOLDS_MS = 10 * 60_000;

export const metresBetween = (a, b) => haversineM(a.lng, a.lat, b.lng, b.lat);

export const isRunning = ({ navState }) => navState === 'navigating' || navState === 'offRoute';

/** Whether a fix is exact and recent enough to act on. Phones give 0 or less for "unknown". */
export const isUsableFix = (fix, now) =>
  Number.isFinite(fix.lng) &&
  Number.isFinite(fix.lat) &&
  fix.accuracyM > 0 &&
  fix.accuracyM <= WORST_ACCURACY_M &&
  now - fix.at < FRESH_FIX_MS;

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

const hasLapsed = (spot, now) => now - spot.at >= SPOT_HOLDS_MS;

export const snapFix = (world, state, fix, now, stepFree = state.stepFree) =>
  world.snapper().snap(fix, {
    stepFree,
    knownOutside: state.saidOutsideAt != null && now - state.saidOutsideAt < SPOT_HOLDS_MS,
  });

/** Whether a new fix takes over from the known spot while no route is running. */
export function fixReplacesSpot(world, state, now) {
  const { spot, fix } = state;
  if (hasLapsed(spot, now)) return true;
  if (spot.indoors || spot.how === 'chosen' || fix.at < spot.at) return false;
  // A sign is more exact than a fix that agrees with it, and knows which way the walker faces.
  const hasLeft = metresBetween(fix, world.nodeById.get(spot.nodeId)) > fix.accuracyM + REACHED_M;
  return hasLeft && snapFix(world, state, fix, now, false).problem === null;
}

/** The last fix, while it can still start a route. */
export const recentFix = ({ fix }, now) => (fix && now - fix.at < FIX_AS_START_MS ? fix : null);

/** When the known position becomes too old to start a route, or null if there is none. */
export function lapseTime({ spot, fix }) {
  if (spot) return spot.at + SPOT_HOLDS_MS;
  return fix && fix.at + FIX_AS_START_MS;
}

/** Forgets a position that is too old to start a route, so that the map stops marking it. */
export const dropLapsed = (world, state, event, now) => ({
  ...state,
  spot: state.spot && !hasLapsed(state.spot, now) ? state.spot : null,
  fix: recentFix(state, now),
});

/** @returns {?Origin} Where a new route would start. */
export function currentOrigin(state, now) {
  if (state.spot && (isRunning(state) || !hasLapsed(state.spot, now))) return { spot: state.spot };
  const fix = recentFix(state, now);
  return fix && { fix };
}
