import { NO_PLAN, planTrip } from './planner.js';
import { isKnownOutside } from './whereabouts.js';

/** Plans the journey from an origin, with its step-free choice and its closed ways. */
export function plan(world, state, origin, now) {
  if (!origin) return { origin, ...NO_PLAN, problem: 'needStart' };
  const { destPlaceId, stepFree, language, closedSteps } = state;
  const avoid = closedSteps.map((step) => step.blockable);
  const knownOutside = isKnownOutside(state, now);
  const trip = { origin, destPlaceId, stepFree, language, avoid, knownOutside };
  return { origin, ...planTrip(world, trip) };
}

/** The journey with one of its closed ways open again. */
export const withReopened = (state, step) => ({
  ...state,
  closedSteps: state.closedSteps.filter((closed) => closed !== step),
});

/** The closed way to open for a route from an origin, or null where opening them would not help. */
export function closedStepInTheWay(world, state, origin, now) {
  const hasRoute = (journey) => plan(world, journey, origin, now).route !== null;
  const newestFirst = [...state.closedSteps].reverse();
  if (newestFirst.length === 0 || !hasRoute({ ...state, closedSteps: [] })) return null;
  return newestFirst.find((step) => hasRoute(withReopened(state, step))) ?? newestFirst[0];
}
