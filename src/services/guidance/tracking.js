import { watchForExit } from './leaving.js';
import { legAt, locate } from './outdoorLeg.js';
import { lacksStart } from './planner.js';
import { arrive, recompute } from './progress.js';
import {
  FRESH_FIX_MS,
  hasMovedFrom,
  isRunning,
  lapseTime,
  REACHED_M,
  snapFix,
} from './whereabouts.js';

const OFF_ROUTE_M = 30;
const OFF_ROUTE_MS = 15_000;
// Long enough for the screen to show and announce that the walker is off the route.
const OFF_ROUTE_SHOWN_MS = 800;
// Well over REACHED_M, so that noise cannot rock the card between two steps.
const CLEARLY_BEFORE_M = 22;

function hasReached(leg, where, stepIndex) {
  const metres = where.fromStepM(stepIndex);
  // Of two steps close together, the second waits until the walker is nearer to it.
  return (
    metres <= REACHED_M && (stepIndex === leg.first || metres <= where.fromStepM(stepIndex - 1))
  );
}

function hasDone(leg, where, stepIndex) {
  // A leg may end too soon after a step for the walker ever to be 8 m past it.
  const isFurtherOn =
    where.pastStepM(stepIndex) > Math.min(REACHED_M, leg.afterStepM(stepIndex) / 2);
  if (stepIndex > 0) return isFurtherOn || hasReached(leg, where, stepIndex);
  // The first step says which way to set off, so it stays until the walker has set off.
  return (isFurtherOn && where.fromLineStartM > REACHED_M) || hasReached(leg, where, 1);
}

/** The step that is coming for a walker on the line. */
function comingStep(state, leg, where) {
  let index = state.stepIndex;
  const earliest = Math.max(leg.first + 1, state.confirmedIndex);
  // A wild fix may have skipped a turn, or the walker may have turned round.
  while (index > earliest && where.pastStepM(index - 1) < -CLEARLY_BEFORE_M) index -= 1;
  while (index < leg.last && hasDone(leg, where, index)) index += 1;
  return index;
}

/** Metres from the fix to the building that the card says to enter, if it says so. */
function metresToEnteredBuilding(world, { route, stepIndex, fix }, leg) {
  const { buildingId } = route.steps[stepIndex];
  const isEntering = stepIndex === leg.last && buildingId != null;
  return isEntering ? world.snapper().distanceToBuilding(fix, buildingId) : Infinity;
}

/** When the next `tick` event has something to do, or null. */
export function wakeTime(state) {
  const { navState, astray, fix } = state;
  if (!isRunning(state)) return lapseTime(state);
  if (!astray || astray.awaitsFix) return null;
  const due = astray.since + OFF_ROUTE_MS;
  if (navState === 'offRoute') return due + OFF_ROUTE_SHOWN_MS;
  return due - fix.at < FRESH_FIX_MS ? due : null;
}

/** Leaves the route after 15 s away from it, and finds a new one a moment later. */
export function passTime(world, state, event, now) {
  const due = wakeTime(state);
  if (due === null || now < due) return state;
  if (now - state.fix.at >= FRESH_FIX_MS) return { ...state, navState: 'navigating', astray: null };
  if (state.navState === 'offRoute') return recompute(world, state, { fix: state.fix }, now);
  return { ...state, navState: 'offRoute', astray: { ...state.astray, since: now - OFF_ROUTE_MS } };
}

/** Looks for a route again, once GPS shows the walker somewhere that may have one. */
function retryAfterFix(world, state, now) {
  const { spot, fix, setback } = state;
  if (spot?.indoors || spot?.how === 'chosen') return state;
  const hasMoved = lacksStart(setback) || hasMovedFrom(world, setback.origin, fix);
  const canStart = hasMoved && snapFix(world, state, fix, now, false).problem === null;
  return canStart ? recompute(world, state, { fix }, now) : state;
}

/** Moves a running route on by the fix that has just become `state.fix`. */
export function trackFix(world, state, now) {
  const { route, spot, fix } = state;
  if (spot && fix.at < spot.at) return state;
  if (state.setback) return retryAfterFix(world, state, now);
  if (route.steps[state.stepIndex].exit) return watchForExit(world, state, now);
  const leg = legAt(world, route, state.stepIndex);
  if (!leg || spot?.indoors) return state;

  const where = locate(leg, fix, state.approach);
  const isOnLine = where.offLineM <= OFF_ROUTE_M;
  if (state.awaitsWalker && !isOnLine) return state;

  const canMoveCard = isOnLine && now >= state.cardHeldUntil;
  const stepIndex = canMoveCard ? comingStep(state, leg, where) : state.stepIndex;
  const isAtEnd = stepIndex === leg.last && hasReached(leg, where, stepIndex);
  if (isAtEnd && canMoveCard && route.steps[stepIndex].kind === 'arrive') {
    return arrive(world, state, now);
  }

  const tracked = {
    ...state,
    spot: null,
    awaitsWalker: false,
    stepIndex,
    liveDistanceM: stepIndex === 0 && leg.last > 0 ? null : where.toStepM(stepIndex),
    reachedEntrance: stepIndex === leg.last && (isAtEnd || state.reachedEntrance),
  };
  const onRoute = { ...tracked, navState: 'navigating', astray: null };
  if (isOnLine) return onRoute;

  // Someone who has gone in without confirming it still gets fixes, in and around the building.
  const outsideM = metresToEnteredBuilding(world, tracked, leg);
  if (outsideM === 0) return onRoute;
  if (tracked.reachedEntrance && outsideM <= fix.accuracyM) {
    return { ...onRoute, astray: state.astray && { ...state.astray, awaitsFix: true } };
  }
  const astray = { since: now, ...state.astray, awaitsFix: false };
  return passTime(world, { ...tracked, astray }, null, now);
}
