import { turnDeg } from '../../../utils/geo.js';
import { bearing } from '../walk.js';

const STRAIGHT_ON_DEG = 50;
const SQUARELY_DEG = 60;
const CUT_CORNER_M = 2.5;

const shapeCalled = (type) => ({ relation: 'at', type });

/** Whether a shape of corner is part of a ramp, which says more than anything around it. */
export const isOnRamp = (shape) => shape?.type === 'rampBend' || shape?.type === 'rampEnd';

/**
 * How the ways lie at a corner, as a landmark for a turn that has no other: the way ends there, it
 * meets another, or it simply bends. An open space has no such shape.
 */
export function shapeOfCorner({ point, end, inDeg, angle }, { walk, surroundings }) {
  if (point.edge?.kind === 'ramp') {
    return shapeCalled(walk[end.index + 1].edge.kind === 'ramp' ? 'rampBend' : 'rampEnd');
  }
  let hasChoice = false;
  let goesOn = false;
  let first = point.index;
  // A route that cuts a corner leaves the way that runs on a pace or two early.
  while (first > 0 && point.atM - walk[first - 1].atM <= CUT_CORNER_M) first--;
  for (let index = first; index <= end.index; index++) {
    const at = walk[index];
    if (at.area >= 0) return undefined;
    const branches = surroundings.branchesOff(walk, at);
    for (let i = 0; i < branches.length; i++) {
      const branch = branches[i];
      hasChoice = true;
      goesOn ||= Math.abs(turnDeg(inDeg, bearing(at, branch))) < STRAIGHT_ON_DEG;
    }
  }
  if (!goesOn && Math.abs(angle) >= SQUARELY_DEG) {
    if (point.node.buildingId != null) return shapeCalled('farEnd');
    return shapeCalled(hasChoice ? 'pathEnd' : 'corner');
  }
  return hasChoice ? shapeCalled('junction') : undefined;
}
