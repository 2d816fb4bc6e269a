import { nextStep } from './progress.js';

// Beyond the fix's own accuracy: from a window, GPS often lands a little outside the wall.
const WELL_CLEAR_M = 10;
const STEADY_RUN = 5;
const LONGEST_GAP_MS = 10_000;

/** Where a step that leaves a building is last inside it. Its door may be drawn as outside. */
export function lastNodeInside({ nodeIds }, nodeById, { pathIndex }) {
  const door = nodeById.get(nodeIds[pathIndex]);
  return door.buildingId == null ? nodeById.get(nodeIds[Math.max(0, pathIndex - 1)]) : door;
}

/** Confirms "leave the building" for someone who has walked out without pressing Next. */
export function watchForExit(world, state, now) {
  const { route, stepIndex, fix, clearRun } = state;
  const { buildingId } = lastNodeInside(route, world.nodeById, route.steps[stepIndex]);
  const isClear =
    world.snapper().distanceToBuilding(fix, buildingId) > fix.accuracyM + WELL_CLEAR_M;
  if (!isClear || now < state.cardHeldUntil) return { ...state, clearRun: null };
  if (fix.at === clearRun?.at) return state;

  const count = clearRun && fix.at - clearRun.at <= LONGEST_GAP_MS ? clearRun.count + 1 : 1;
  if (count < STEADY_RUN) return { ...state, clearRun: { count, at: fix.at } };
  return nextStep(world, state, null, now);
}
