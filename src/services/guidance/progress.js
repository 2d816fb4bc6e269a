import { closedStepInTheWay, plan } from './planning.js';
import { NO_PROGRESS } from './state.js';
import { spotAt } from './whereabouts.js';

const READING_TIME_MS = 15_000;

export const nodeOnPath = (world, route, pathIndex) => world.nodeById.get(route.nodeIds[pathIndex]);

/**
 * Whether the old route's steps are known to be of no use. Where it is only GPS that finds no
 * route, GPS may be wrong, and the walker can still go through them by hand.
 */
export const isHeldUp = ({ setback }) => Boolean(setback?.closedStep || setback?.origin.spot);

/** Where doing a step leaves the walker: at its node, or at the far end of a climb or ride. */
function spotAfterStep(world, route, stepIndex, now) {
  const step = route.steps[stepIndex];
  let pathIndex = step.pathIndex;
  const lastIndex = route.steps[stepIndex + 1].pathIndex;
  const isThere = ({ level, buildingId }) =>
    step.buildingId == null || (level === step.level && buildingId === step.buildingId);
  while (pathIndex < lastIndex && !isThere(nodeOnPath(world, route, pathIndex))) pathIndex += 1;
  const indoors = step.buildingId != null;
  return spotAt(world, 'confirmed', route.nodeIds[pathIndex], now, { indoors });
}

function showStep(state, stepIndex, spot) {
  const card = { stepIndex, confirmedIndex: stepIndex };
  return { ...state, ...NO_PROGRESS, ...card, navState: 'navigating', spot };
}

export function arrive(world, state, now) {
  const { nodeIds, steps } = state.route;
  const details = { placeId: state.destPlaceId };
  const spot = spotAt(world, 'confirmed', nodeIds[nodeIds.length - 1], now, details);
  return { ...showStep(state, steps.length - 1, spot), navState: 'arrived' };
}

export function nextStep(world, state, event, now) {
  const { route, stepIndex } = state;
  if (isHeldUp(state)) return state;
  if (stepIndex === route.steps.length - 1) return arrive(world, state, now);
  return showStep(state, stepIndex + 1, spotAfterStep(world, route, stepIndex, now));
}

export function previousStep(world, state, event, now) {
  // Arriving confirms the last step, so going back brings that step up again.
  const stepIndex = state.navState === 'arrived' ? state.stepIndex : state.stepIndex - 1;
  if (stepIndex < 0 || isHeldUp(state)) return state;
  const spot =
    stepIndex > 0 ? spotAfterStep(world, state.route, stepIndex - 1, now) : state.origin.spot;
  return { ...showStep(state, stepIndex, spot ?? null), cardHeldUntil: now + READING_TIME_MS };
}

/** Follows a newly planned route from its first step. */
function follow(state, { origin, route, approach }) {
  const { spot = null } = origin;
  const awaitsWalker = spot?.how === 'chosen' && !spot.indoors;
  return { ...showStep(state, 0, spot), origin, route, approach, awaitsWalker };
}

export const startRoute = (world, state) => (state.route ? follow(state, state) : state);

/** Replaces the running route with one from `origin`, or keeps the old line and notes why. */
export function recompute(world, state, origin, now, notice = { kind: 'rerouted' }) {
  const planned = plan(world, state, origin, now);
  if (planned.route) return { ...follow(state, planned), notice };

  const closedStep = closedStepInTheWay(world, state, origin, now);
  const setback = { origin, problem: planned.problem, closedStep };
  const spot = origin.spot ?? null;
  return { ...state, navState: 'navigating', spot, astray: null, liveDistanceM: null, setback };
}

/**
 * Starts afresh from a scan or a chosen place, which is now `state.spot`. Even on the old line its
 * steps would not do: they count doors and give turns for someone who came another way.
 */
export function resumeFromSpot(world, state, now) {
  const { spot, notice } = state;
  const resumed = recompute(world, state, { spot }, now, notice);
  const isAtDoor = !resumed.setback && resumed.route.nodeIds.length === 1;
  return isAtDoor ? arrive(world, resumed, now) : resumed;
}
