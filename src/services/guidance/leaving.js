import { nextStep, nodeOnPath } from './progress.js';

// Beyond the fix's own accuracy: from a window, GPS often lands a little outside the wall.
const WELL_CLEAR_M = 10;
const STEADY_RUN = 5;
const LONGEST_GAP_MS = 10_000;

/** The building that a step leaves. Its door may be drawn as inside or as outside. */
const buildingLeftBy = (world, route, { pathIndex }) =>
  nodeOnPath(world, route, pathIndex).buildingId ??
  nodeOnPath(world, route, Math.max(0, pathIndex - 1)).buildingId;

/** Confirms "leave the building" for someone who has walked out without pressing Next. */
export function watchForExit(world, state, now) {
  const { route, stepIndex, fix, clearRun } = state;
  const buildingId = buildingLeftBy(world, route, route.steps[stepIndex]);
  const isClear =
    world.snapper().distanceToBuilding(fix, buildingId) > fix.accuracyM + WELL_CLEAR_M;
  if (!isClear || now < state.cardHeldUntil) return { ...state, clearRun: null };
  if (fix.at === clearRun?.at) return state;

  const count = clearRun && fix.at - clearRun.at <= LONGEST_GAP_MS ? clearRun.count + 1 : 1;
  if (count < STEADY_RUN) return { ...state, clearRun: { count, at: fix.at } };
  return nextStep(world, state, null, now);
}
