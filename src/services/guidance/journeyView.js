import { floorOf } from '../../utils/floors.js';
import { lacksStart } from './planner.js';
import { canSwap } from './preview.js';
import { isHeldUp } from './progress.js';
import { floorOfStep } from './stepView.js';
import { isRunning } from './whereabouts.js';

const sourceOf = (spot) => (spot.how === 'scanned' ? 'qr' : 'manual');

function positionOf(world, { spot, fix }) {
  if (spot) {
    const { lng, lat, level, buildingId } = world.nodeById.get(spot.nodeId);
    const fixedAt = new Date(spot.at).toISOString();
    const floor = spot.indoors ? { level, buildingId } : {};
    const facing = spot.headingDeg === undefined ? {} : { headingDeg: spot.headingDeg };
    return { source: sourceOf(spot), lng, lat, ...floor, ...facing, nodeId: spot.nodeId, fixedAt };
  }
  if (!fix) return { source: 'none' };
  const { lng, lat, accuracyM, at } = fix;
  return { source: 'gps', lng, lat, accuracyM, fixedAt: new Date(at).toISOString() };
}

function startOf(state) {
  const { origin, route } = state;
  if (!origin || lacksStart(state)) return null;
  if (origin.fix) return { source: 'gps', nodeId: route?.startNodeId };
  const { how, nodeId, placeId, anchorCode } = origin.spot;
  return {
    source: sourceOf(origin.spot),
    nodeId: route?.startNodeId ?? nodeId,
    ...(placeId && { placeId }),
    ...(anchorCode && { anchorCode }),
    ...(how === 'confirmed' && { reached: true }),
  };
}

function remainingOf({ navState, route, stepIndex, liveDistanceM }) {
  if (!route || navState === 'arrived') return { remainingM: 0, remainingMin: 0 };
  if (stepIndex === 0) return { remainingM: route.totalM, remainingMin: route.etaMin };
  const afterStepM = route.steps.slice(stepIndex).reduce((sum, step) => sum + step.distanceM, 0);
  const remainingM = afterStepM + (liveDistanceM ?? 0);
  const share = route.totalM ? remainingM / route.totalM : 0;
  return { remainingM, remainingMin: Math.max(1, Math.ceil(route.etaMin * share)) };
}

/** Why the route on show could not be replaced, and which closed way, if any, is the cause. */
function setbackOf(state) {
  const { setback, stepFree, closedSteps } = state;
  if (!setback) return null;
  const { problem, closedStep } = setback;
  const noOtherWay = stepFree ? 'noOtherStepFreeWay' : 'noOtherWay';
  return {
    reason: closedStep ? noOtherWay : problem,
    closedIndex: closedStep && closedSteps.indexOf(closedStep),
    holdsUp: isHeldUp(state),
  };
}

/** What the screens show of a guidance state. */
export function journeyView(world, state) {
  const { navState, destPlaceId, stepFree, route, approach, problem, stepIndex } = state;
  const position = positionOf(world, state);
  return {
    navState,
    position,
    start: startOf(state),
    destPlaceId,
    stepFree,
    route,
    approach,
    problem,
    normalRoute: state.normalRoute,
    setback: setbackOf(state),
    closedSteps: state.closedSteps,
    stairsWarning: state.stairsWarning,
    canSwap: canSwap(state),
    stepIndex,
    liveDistanceM: state.liveDistanceM,
    ...remainingOf(state),
    shownFloor:
      isRunning(state) && state.setback
        ? floorOf(position)
        : route && floorOfStep(route, world.nodeById, stepIndex),
  };
}
