import { previewAfterFix, previewFrom } from './preview.js';
import { recompute, resumeFromSpot } from './progress.js';
import { endJourney } from './state.js';
import { trackFix } from './tracking.js';
import {
  currentOrigin,
  fixReplacesSpot,
  hasLapsed,
  isRunning,
  isUsableFix,
  greatCircleM,
  recentFix,
  spotAtPlace,
  spotAtSign,
} from './whereabouts.js';

// The events that say where the walker is.

const STEADY_GAP_MS = 3000;
const STEADY_STREAK = 5;
const LEAP_M = 18;
// Long enough to answer the system's question and get a first fix.
const WAIT_FOR_GPS_MS = 60_000;

/** Forgets what is too old to start a route, so that no map marks it and no preview runs from it. */
export function dropLapsed(world, state, now) {
  const spot = state.spot && !hasLapsed({ spot: state.spot }, now) ? state.spot : null;
  const current = { ...state, spot, fix: recentFix(state, now) };
  const hasOldStart =
    state.navState === 'previewing' && state.origin && hasLapsed(state.origin, now);
  return hasOldStart ? previewFrom(world, current, currentOrigin(current, now), now) : current;
}

function handOverToGps(world, state, now) {
  const onGps = { ...state, spot: null };
  if (isRunning(state)) return recompute(world, onGps, { fix: state.fix }, now);
  if (state.navState !== 'previewing') return onGps;
  return previewFrom(world, onGps, currentOrigin(onGps, now), now);
}

/** Whether GPS puts the walker in the spot's own building, where only the spot knows the floor. */
function isInSpotsBuilding(world, { spot, fix }) {
  if (!spot?.indoors) return false;
  return world.snapper().distanceToBuilding(fix, world.nodeById.get(spot.nodeId).buildingId) === 0;
}

/** "My location". A known spot is given up only for a fix, which may still be on its way. */
export function askForGps(world, state, event, now) {
  const { spot, fix } = state;
  const hasFix = fix !== null && isUsableFix(fix, now);
  const keepsSpot = spot && (!hasFix || isInSpotsBuilding(world, state));
  if (!keepsSpot) {
    if (!hasFix && isRunning(state)) return { ...state, notice: { kind: 'noFix' } };
    return handOverToGps(world, state, now);
  }
  const kept = hasFix
    ? { ...state, notice: { kind: 'keptIndoors' } }
    : {
        ...state,
        spot: { ...spot, yieldsUntil: now + WAIT_FOR_GPS_MS },
        notice: { kind: 'keptWithoutGps' },
      };
  return state.navState === 'previewing'
    ? previewFrom(world, kept, { spot: kept.spot }, now)
    : kept;
}

export const sayOutside = (world, state, event, now) =>
  askForGps(world, { ...state, saidOutsideAt: now }, event, now);

export function takeFix(world, state, event, now) {
  if (!isUsableFix(event.fix, now)) return state;
  const last = state.fix;
  const fix = { ...event.fix, at: Math.min(event.fix.at, now) };
  // A restarted watch begins with the phone's cached fix. A clock that was set back is no such case.
  if (last && fix.at < last.at && last.at <= now) return state;

  const isPrompt = last !== null && fix.at - last.at <= STEADY_GAP_MS;
  const isLeap = isPrompt && greatCircleM(last, fix) > LEAP_M;
  // One leap out of a steady stream is a reflection off a wall. If it is true, the next fix agrees.
  if (isLeap && state.fixStreak >= STEADY_STREAK) return { ...state, fixStreak: 0 };

  const fixed = { ...state, fix, fixStreak: isPrompt && !isLeap ? state.fixStreak + 1 : 1 };
  if (now < state.spot?.yieldsUntil && !isInSpotsBuilding(world, fixed)) {
    return handOverToGps(world, fixed, now);
  }
  if (isRunning(state)) return trackFix(world, fixed, now);
  const moved = fixed.spot && fixReplacesSpot(world, fixed, now) ? { ...fixed, spot: null } : fixed;
  return state.navState === 'previewing' ? previewAfterFix(world, moved, now) : moved;
}

function moveTo(world, state, spot, notice, now) {
  const moved = { ...state, spot, notice, saidOutsideAt: null };
  if (isRunning(state)) return resumeFromSpot(world, moved, now);
  if (state.navState === 'previewing') return previewFrom(world, moved, { spot }, now);
  // Whoever had arrived has gone on since.
  return endJourney(world, moved);
}

export function scanSign(world, state, { anchor }, now) {
  const notice = { kind: 'positionSet', anchorCode: anchor.code };
  return moveTo(world, state, spotAtSign(world, anchor, now), notice, now);
}

export function chooseStart(world, state, { placeId }, now) {
  const place = world.placeById.get(placeId);
  if (!place) return state;
  // A preview shows its start, so it needs no message.
  const kind = isRunning(state) ? 'positionSet' : 'startSet';
  const notice = state.navState === 'previewing' ? null : { kind, placeId };
  return moveTo(world, state, spotAtPlace(world, 'chosen', place, now), notice, now);
}
