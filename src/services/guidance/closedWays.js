import { plan, withReopened } from './planning.js';
import { isHeldUp, nodeOnPath, recompute } from './progress.js';
import { isUsableFix, spotAt } from './whereabouts.js';

/** Where someone stands who is about to do the card's step. A locked door leaves them before it. */
function spotBeforeStep(world, { route, stepIndex, spot }, now) {
  const step = route.steps[stepIndex];
  const isDoor = step.kind === 'enterBuilding' || step.exit;
  const { buildingId } = nodeOnPath(world, route, step.pathIndex);
  const isFarSide = isDoor && (buildingId ?? null) === (step.buildingId ?? null);
  const nodeId = route.nodeIds[isFarSide ? Math.max(0, step.pathIndex - 1) : step.pathIndex];
  // A sign that was scanned right here still tells which way they face.
  return spot?.nodeId === nodeId ? spot : spotAt(world, 'confirmed', nodeId, now);
}

/** The walker's fix, while GPS is guiding them. */
const gpsOrigin = ({ spot, fix }, now) => (!spot && fix && isUsableFix(fix, now) ? { fix } : null);

/** Closes the lift, stairs, ramp or entrance on the card, whether or not there is a way round. */
export function reportBlocked(world, state, event, now) {
  const step = state.route.steps[state.stepIndex];
  if (!step.blockable || isHeldUp(state)) return state;

  const closed = { ...state, closedSteps: [...state.closedSteps, step] };
  const onGps = gpsOrigin(state, now);
  const isGpsOfUse = onGps && plan(world, closed, onGps, now).route;
  const origin = isGpsOfUse ? onGps : { spot: spotBeforeStep(world, state, now) };
  return recompute(world, closed, origin, now);
}

/** Opens the closed way at `index` again, and finds the best route from where the walker is. */
export function reopenWay(world, state, { index }, now) {
  const step = state.closedSteps[index];
  if (!step) return state;
  const origin = gpsOrigin(state, now) ??
    state.setback?.origin ?? { spot: state.spot ?? spotBeforeStep(world, state, now) };
  return recompute(world, withReopened(state, step), origin, now);
}
