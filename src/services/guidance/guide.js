import {
  openPreview,
  previewAfterFix,
  refreshPreview,
  setStepFree,
  showNormalRoute,
  swapEnds,
} from './preview.js';
import {
  follow,
  nextStep,
  previousStep,
  recompute,
  reportBlocked,
  resumeFromSpot,
} from './progress.js';
import { NO_JOURNEY } from './state.js';
import { passTime, trackFix } from './tracking.js';
import {
  dropLapsed,
  fixReplacesSpot,
  isRunning,
  isUsableFix,
  metresBetween,
  recentFix,
  spotAtPlace,
  spotAtSign,
} from './whereabouts.js';

const STEADY_GAP_MS = 3000;
const STEADY_STREAK = 5;
const LEAP_M = 18;

function takeFix(world, state, event, now) {
  if (!isUsableFix(event.fix, now)) return state;
  const last = state.fix;
  const fix = { ...event.fix, at: Math.min(event.fix.at, now) };
  // A restarted watch begins with the phone's cached fix. A clock that was set back is no such case.
  if (last && fix.at < last.at && last.at <= now) return state;

  const isPrompt = last !== null && fix.at - last.at <= STEADY_GAP_MS;
  const isLeap = isPrompt && metresBetween(last, fix) > LEAP_M;
  // One leap out of a steady stream is a reflection off a wall. If it is true, the next fix agrees.
  if (isLeap && state.fixStreak >= STEADY_STREAK) return { ...state, fixStreak: 0 };

  const fixed = { ...state, fix, fixStreak: isPrompt && !isLeap ? state.fixStreak + 1 : 1 };
  if (isRunning(state)) return trackFix(world, fixed, now);
  const moved = fixed.spot && fixReplacesSpot(world, fixed, now) ? { ...fixed, spot: null } : fixed;
  return state.navState === 'previewing' ? previewAfterFix(world, moved, now) : moved;
}

function moveTo(world, state, spot, notice, now) {
  const moved = { ...state, spot, notice, saidOutsideAt: null };
  if (isRunning(state)) return resumeFromSpot(world, moved, now);
  return state.navState === 'previewing' ? refreshPreview(world, moved, now) : moved;
}

function scanSign(world, state, { anchor }, now) {
  const notice = { kind: 'positionSet', anchorCode: anchor.code };
  return moveTo(world, state, spotAtSign(world, anchor, now), notice, now);
}

function chooseStart(world, state, { placeId }, now) {
  const place = world.placeById.get(placeId);
  if (!place) return state;
  // A preview shows its start, so it needs no message.
  const kind = isRunning(state) ? 'positionSet' : 'startSet';
  const notice = state.navState === 'previewing' ? null : { kind, placeId };
  return moveTo(world, state, spotAtPlace(world, 'chosen', place, now), notice, now);
}

function startFromFix(world, state, event, now) {
  const fix = recentFix(state, now);
  if (isRunning(state)) {
    return fix ? recompute(world, state, { fix }, now) : { ...state, notice: { kind: 'noFix' } };
  }
  const released = { ...state, spot: null };
  return state.navState === 'previewing' ? refreshPreview(world, released, now) : released;
}

function begin(world, state) {
  const { origin, route, approach } = state;
  return route ? follow(state, { origin, route, approach }) : state;
}

function end(world, state) {
  // A chosen start has served its route; outdoors, GPS may now take over from it.
  const hasServed = isRunning(state) && state.spot?.how === 'chosen';
  const spot = hasServed ? { ...state.spot, how: 'served' } : state.spot;
  return { ...state, ...NO_JOURNEY, spot };
}

const IN_ANY_STATE = {
  fix: takeFix,
  scan: scanSign,
  chooseStart,
  myLocation: startFromFix,
  outside: (world, state, event, now) =>
    startFromFix(world, { ...state, saidOutsideAt: now }, event, now),
  preview: (world, state, event, now) =>
    openPreview(world, isRunning(state) ? end(world, state) : state, event, now),
  end,
};

const WHILE_RUNNING = {
  next: nextStep,
  previous: previousStep,
  blocked: reportBlocked,
  tick: passTime,
  // No fixes come in the background, so time spent there says nothing of where the walker was.
  interrupted: (world, state) => ({ ...state, navState: 'navigating', astray: null }),
};

const TRANSITIONS = {
  idle: { tick: dropLapsed },
  previewing: { stepFree: setStepFree, normalRoute: showNormalRoute, swap: swapEnds, start: begin },
  navigating: WHILE_RUNNING,
  offRoute: WHILE_RUNNING,
  arrived: { previous: previousStep },
};

/**
 * The navigation state machine: the state after `event` happens at time `now`.
 * It reads no clock and changes none of its arguments. An event that does not apply is ignored.
 */
export function guide(world, state, event, now) {
  const quiet = state.notice ? { ...state, notice: null } : state;
  const transition = TRANSITIONS[state.navState][event.type] ?? IN_ANY_STATE[event.type];
  return transition ? transition(world, quiet, event, now) : quiet;
}
