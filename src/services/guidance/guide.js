import { reopenWay, reportBlocked } from './closedWays.js';
import { askForGps, chooseStart, dropLapsed, sayOutside, scanSign, takeFix } from './position.js';
import { openPreview, setStepFree, showNormalRoute, swapEnds } from './preview.js';
import { nextStep, previousStep, startRoute } from './progress.js';
import { endJourney } from './state.js';
import { passTime } from './tracking.js';
import { isRunning } from './whereabouts.js';

const IN_ANY_STATE = {
  fix: takeFix,
  scan: scanSign,
  chooseStart,
  myLocation: askForGps,
  outside: sayOutside,
  preview: openPreview,
  end: endJourney,
};

const WHILE_RUNNING = {
  next: nextStep,
  previous: previousStep,
  blocked: reportBlocked,
  reopen: reopenWay,
  tick: passTime,
  // No fixes come in the background, so time spent there says nothing of where the walker was.
  interrupted: (world, state) => ({ ...state, navState: 'navigating', astray: null }),
};

const TRANSITIONS = {
  idle: {},
  previewing: {
    stepFree: setStepFree,
    normalRoute: showNormalRoute,
    swap: swapEnds,
    start: startRoute,
  },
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
  // Timers sleep in the background, so any event may be the first to find a position too old.
  const current = isRunning(state) ? quiet : dropLapsed(world, quiet, now);
  const transition = TRANSITIONS[state.navState][event.type] ?? IN_ANY_STATE[event.type];
  return transition ? transition(world, current, event, now) : current;
}
