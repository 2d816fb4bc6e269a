import { turnDeg } from '../../../utils/geo.js';
import { bearing } from '../walk.js';

const STRAIGHT_ON_DEG = 50;
const SQUARELY_DEG = 60;
const CUT_CORNER_M = 2.5;

/**
 * How the ways lie at a corner, as a landmark for a turn that has no other: the way ends there, it
 * meets another, or it simply bends. An open space has no such shape.
 */
export function shapeOfCorner(walk, { point, end, inDeg, angle }, surroundings) {
  const outdoors = point.node.buildingId == null;
  let hasChoice = false;
  let goesOn = false;
  let first = point.index;
  // A route that cuts a corner leaves the way that runs on a pace or two early.
  while (first > 0 && point.atM - walk[first - 1].atM <= CUT_CORNER_M) first--;
  for (let index = first; index <= end.index; index++) {
    if (surroundings.isInSquare(walk, index)) return undefined;
    for (const way of surroundings.waysOff(walk, index)) {
      hasChoice = true;
      goesOn ||= Math.abs(turnDeg(inDeg, bearing(walk[index], way))) < STRAIGHT_ON_DEG;
    }
  }
  if (!goesOn && Math.abs(angle) >= SQUARELY_DEG) {
    const endType = hasChoice ? 'pathEnd' : 'corner';
    return { relation: 'at', type: outdoors ? endType : 'farEnd' };
  }
  return hasChoice ? { relation: 'at', type: 'junction' } : undefined;
}
