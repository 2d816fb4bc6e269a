// A pace or two before the next step goes without saying.
export const WORTH_TELLING_M = 2;

function addFloor(step, endsAt, { place, surroundings }) {
  if (endsAt.buildingId != null) {
    step.buildingId = endsAt.buildingId;
    if (endsAt.level != null) step.level = endsAt.level;
  }
  const floorRefs = surroundings.buildingOf(step.undrawn ? place : endsAt)?.floorRefs;
  const floorRef = floorRefs?.[step.undrawn ? step.placeLevel : step.level];
  if (floorRef !== undefined) step.floorRef = floorRef;
}

/** Gives each step its place in the route, its floor and its distances. */
export function measureSteps(moves, trip) {
  for (let index = 0; index < moves.length; index++) {
    const { step, point, goesOnFrom, endsAt } = moves[index];
    const next = moves[index + 1] ?? moves[index];
    step.index = index;
    step.nodeId = point.node.id;
    step.pathIndex = point.index;
    step.distanceM = next.point.atM - point.atM;
    addFloor(step, endsAt, trip);
    const walkM = next.point.atM - goesOnFrom.atM;
    if (walkM >= WORTH_TELLING_M && !next.step.from) step.walkM = walkM;
  }
  return moves;
}
