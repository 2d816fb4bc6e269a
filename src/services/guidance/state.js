import { NO_PLAN } from './planner.js';
import { isRunning } from './whereabouts.js';

/** Progress along one route. A new route starts it afresh. */
export const NO_PROGRESS = {
  stepIndex: 0,
  // GPS never moves the card back before a step that the walker confirmed.
  confirmedIndex: 0,
  // After Previous, GPS leaves the card alone until this time.
  cardHeldUntil: 0,
  liveDistanceM: null,
  reachedEntrance: false,
  // The run of fixes clear of the building that the card says to leave: { count, at }.
  clearRun: null,
  // The current spell off the route: { since, awaitsFix }. Time alone does not end a spell that
  // awaits a fix.
  astray: null,
  // Why the route on show could not be replaced: { origin, problem, closedStep }.
  setback: null,
};

export const NO_JOURNEY = {
  navState: 'idle',
  destPlaceId: null,
  startPlaceId: null,
  stepFree: false,
  stairsWarning: false,
  language: undefined,
  // The steps whose lift, stairs, ramp or entrance the walker has reported blocked.
  closedSteps: [],
  origin: null,
  ...NO_PLAN,
  // Set while the route runs from a chosen outdoor start that GPS has yet to see the walker on.
  awaitsWalker: false,
  ...NO_PROGRESS,
};

export const INITIAL_STATE = {
  ...NO_JOURNEY,
  // The last usable fix, and how many came in a steady stream up to it.
  fix: null,
  fixStreak: 0,
  // While there is a spot it is the position, and the fix is not.
  spot: null,
  saidOutsideAt: null,
  // What the last event has to tell the walker: { kind, ...details }.
  notice: null,
};

export function endJourney(world, state) {
  // A chosen start has served its route; outdoors, GPS may now take over from it.
  const hasServed = isRunning(state) && state.spot?.how === 'chosen';
  const spot = hasServed ? { ...state.spot, how: 'served' } : state.spot;
  return { ...state, ...NO_JOURNEY, spot };
}
