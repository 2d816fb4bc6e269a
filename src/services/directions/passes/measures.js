// A pace or two before the next step goes without saying.
export const WORTH_TELLING_M = 2;

function addFloor(step, endsAt, isLast, { place, surroundings }) {
  const { buildingId, level } = endsAt;
  if (buildingId != null) {
    step.buildingId = buildingId;
    if (level != null) step.level = level;
  }
  const named = isLast && place.undrawn ? place : endsAt;
  if (named.buildingId == null) return;
  const floorRef = surroundings.buildingOf(named)?.floorRefs?.[named.level];
  if (floorRef !== undefined) step.floorRef = floorRef;
}

/** Gives each step its place in the route, its floor and its distances. */
export function measureSteps(moves, trip) {
  for (let index = 0, last = moves.length - 1; index <= last; index++) {
    const { step, point, goesOnFrom, endsAt } = moves[index];
    const next = moves[index < last ? index + 1 : last];
    step.index = index;
    step.nodeId = point.node.id;
    step.pathIndex = point.index;
    step.distanceM = next.point.atM - point.atM;
    addFloor(step, endsAt, index === last, trip);
    const walkM = next.point.atM - goesOnFrom.atM;
    if (walkM >= WORTH_TELLING_M && !next.step.from) step.walkM = walkM;
  }
  return moves;
}
