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
export function summarise(steps, place, surroundings) {
  const { buildingId, level, placeLevel, undrawn, floorRef } = steps[steps.length - 1];
  const building = surroundings.buildingOf({ buildingId: buildingId ?? place.buildingId });
  if (!building) return {};
  const summary = { building: nameFor(building) };
  const floor = undrawn ? placeLevel : level;
  if (place.type === 'building' || floor === undefined) return summary;
  summary.level = floor;
  if (floorRef !== undefined) summary.floorRef = floorRef;
  if (undrawn) return summary;
  for (let i = steps.length - 2; i >= 0 && !steps[i].exit && !summary.by; i--) {
    if (steps[i].vertical || steps[i].bridge) summary.by = meansOf(steps[i]);
  }
  return summary;
}
