/** Progress along one route. A new route starts it afresh. */
export const NO_PROGRESS = {
  stepIndex: 0,
  // GPS never moves the card back before a step that the walker confirmed.
  confirmedIndex: 0,
  // After Previous, GPS leaves the card alone until this time.
  cardHeldUntil: 0,
  liveDistanceM: null,
  reachedEntrance: false,
  // The current spell off the route: { since, awaitsFix, rerouteFailed }. Time alone does not end a
  // spell that awaits a fix.
  astray: null,
};

export const NO_JOURNEY = {
  navState: 'idle',
  destPlaceId: null,
  startPlaceId: null,
  stepFree: false,
  stairsWarning: false,
  language: undefined,
  avoid: [],
  origin: null,
  route: null,
  approach: null,
  problem: null,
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
