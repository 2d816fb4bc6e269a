import { nameFor } from './labels.js';

function meansOf({ kind, escalator, bridge }) {
  if (bridge) return 'bridge';
  if (kind === 'takeElevator') return 'lift';
  if (kind === 'takeStairs') return escalator ? 'escalator' : 'stairs';
  return 'ramp';
}

/**
 * What a passer-by would say of a route: the `building`, its floor, and the means `by` which the
 * walker gets to that floor. A place outdoors has none of these.
 */
export function summarise(moves, { place, surroundings }) {
  const { buildingId, level, placeLevel, undrawn, floorRef } = moves[moves.length - 1].step;
  const building = surroundings.buildingOf({ buildingId: buildingId ?? place.buildingId });
  if (!building) return {};
  const summary = { building: nameFor(building) };
  const floor = undrawn ? placeLevel : level;
  if (place.type === 'building' || floor === null) return summary;
  summary.level = floor;
  if (floorRef !== null) summary.floorRef = floorRef;
  if (undrawn) return summary;
  for (let i = moves.length - 2; i >= 0 && !summary.by; i--) {
    const { step } = moves[i];
    if (step.exit) break;
    if (step.vertical || step.bridge) summary.by = meansOf(step);
  }
  return summary;
}
