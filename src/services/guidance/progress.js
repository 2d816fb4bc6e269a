import { doorsOf } from '../../utils/doors.js';
import { failureNotice, nodesAt, plan } from './planning.js';
import { NO_PROGRESS } from './state.js';
import { isUsableFix, metresBetween, spotAt } from './whereabouts.js';

const READING_TIME_MS = 15_000;

const nodeOnPath = (world, route, pathIndex) => world.nodeById.get(route.nodeIds[pathIndex]);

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
  if (stepIndex === route.steps.length - 1) return arrive(world, state, now);
  return showStep(state, stepIndex + 1, spotAfterStep(world, route, stepIndex, now));
}

export function previousStep(world, state, event, now) {
  // Arriving confirms the last step, so going back brings that step up again.
  const stepIndex = state.navState === 'arrived' ? state.stepIndex : state.stepIndex - 1;
  if (stepIndex < 0) return state;
  const spot =
    stepIndex > 0 ? spotAfterStep(world, state.route, stepIndex - 1, now) : state.origin.spot;
  return { ...showStep(state, stepIndex, spot ?? null), cardHeldUntil: now + READING_TIME_MS };
}

const isChosenOutdoors = (spot) => spot?.how === 'chosen' && !spot.indoors;

/** Follows a newly planned route from its first step. */
export const follow = (state, planned) => ({
  ...showStep(state, 0, planned.origin.spot ?? null),
  ...planned,
  awaitsWalker: isChosenOutdoors(planned.origin.spot),
});

/** Replaces the running route with one from `origin`, or keeps the old line and says why. */
export function recompute(world, state, origin, now, notice = { kind: 'rerouted' }) {
  const planned = plan(world, state, origin, now);
  if (planned.route) return { ...follow(state, planned), notice };
  return { ...state, navState: 'navigating', notice: failureNotice(planned) };
}

/** The step to show someone who stands at a node of the route. */
function stepAt(world, route, pathIndex) {
  const isAhead = (step) =>
    step.pathIndex > pathIndex ||
    // A sign in a doorway is read by someone who has found the entrance.
    (step.pathIndex === pathIndex && step.kind !== 'enterBuilding');
  const index = route.steps.findIndex(isAhead);
  const before = route.steps[index - 1];
  const isMidClimb = before?.vertical && before.level != null;
  return isMidClimb && nodeOnPath(world, route, pathIndex).level !== before.level
    ? index - 1
    : index;
}

function metresAlong(world, route, fromIndex, toIndex) {
  let metres = 0;
  for (let i = fromIndex; i < toIndex; i += 1) {
    metres += metresBetween(nodeOnPath(world, route, i), nodeOnPath(world, route, i + 1));
  }
  return metres;
}

/** Corrects a running route after a scan or a chosen place, which is now `state.spot`. */
export function resumeFromSpot(world, state, now) {
  const { route, spot } = state;
  const nodeIds = nodesAt(world, spot);
  const destinationDoors = doorsOf(world.placeById.get(state.destPlaceId));
  if (nodeIds.some((id) => destinationDoors.includes(id))) return arrive(world, state, now);

  const pathIndex = route.nodeIds.findIndex((id) => nodeIds.includes(id));
  if (pathIndex < 0) {
    return recompute(world, { ...state, astray: null }, { spot }, now, state.notice);
  }
  const stepIndex = stepAt(world, route, pathIndex);
  const metresToStep = metresAlong(world, route, pathIndex, route.steps[stepIndex].pathIndex);
  return {
    ...showStep(state, stepIndex, spot),
    liveDistanceM: metresToStep || null,
    awaitsWalker: isChosenOutdoors(spot),
  };
}

/** The node on the near side of a step: a locked door leaves the walker in front of it. */
function nodeBefore(world, route, step) {
  const isDoor = step.kind === 'enterBuilding' || step.exit;
  const { buildingId } = nodeOnPath(world, route, step.pathIndex);
  const isFarSide = isDoor && (buildingId ?? null) === (step.buildingId ?? null);
  return route.nodeIds[isFarSide ? Math.max(0, step.pathIndex - 1) : step.pathIndex];
}

/** Goes round the lift, stairs or entrance on the card, for the rest of this journey. */
export function reportBlocked(world, state, event, now) {
  const { route, stepIndex, spot, fix } = state;
  const step = route.steps[stepIndex];
  if (!step.blockable) return state;

  const avoiding = { ...state, avoid: [...state.avoid, step.blockable] };
  const atStep = { spot: spotAt(world, 'confirmed', nodeBefore(world, route, step), now) };
  const isOnGps = !spot && fix && isUsableFix(fix, now);
  let problem;
  for (const origin of isOnGps ? [{ fix }, atStep] : [atStep]) {
    const planned = plan(world, avoiding, origin, now);
    if (planned.route) return { ...follow(avoiding, planned), notice: { kind: 'rerouted' } };
    problem = planned.problem;
  }
  const kind = problem === 'noStepFreeRoute' ? 'noOtherStepFreeWay' : 'noOtherWay';
  return { ...state, notice: { kind } };
}
