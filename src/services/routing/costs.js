import { floorsClimbed } from '../../utils/floors.js';

const STAIRS_PER_FLOOR = 15;
const LIFT_WAIT = 30;
const LIFT_PER_FLOOR = 5;
const WALKING_M_PER_MINUTE = 1.2 * 60;
// Sums of decimal lengths land a hair over a whole minute.
const ROUNDING_SLACK = 1e-9;

/** What an edge between two nodes costs, in metres of level walking. */
export function edgeCost(edge, from, to) {
  if (edge.kind === 'stairs') {
    return edge.lengthM + STAIRS_PER_FLOOR * Math.abs(floorsClimbed(from, to));
  }
  if (edge.kind === 'elevator') {
    return LIFT_WAIT + LIFT_PER_FLOOR * Math.abs(floorsClimbed(from, to));
  }
  return edge.lengthM;
}

/** Stairs are never step-free, whatever their flag says. */
export const isStepFree = (edge) => edge.stepFree === true && edge.kind !== 'stairs';

/** Whole minutes to cover a cost, at least one. */
export const minutesFor = (cost) =>
  Math.max(1, Math.ceil(cost / WALKING_M_PER_MINUTE - ROUNDING_SLACK));
