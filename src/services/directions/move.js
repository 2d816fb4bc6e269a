import { draftOf } from './draft.js';

/**
 * @typedef {object} Trip What every pass may read.
 * @property {import('./walk.js').Point[]} walk the route's points
 * @property {import('./walk.js').Point[]} breaks those of them that are not reached by a plain walk
 * @property {object} place the destination
 * @property {boolean} stepFree
 * @property {boolean} crossesUnmappedGround
 * @property {number} [headingDeg] the way that the walker faces a sign at the start
 * @property {object[]} ownRooms the rooms at its two ends, which are no landmarks
 * @property {object} surroundings
 */

/**
 * @typedef {object} Leg The walk from the start or a passage to the next passage.
 * @property {import('./line/departure.js').Departure} departure
 * @property {import('./walk.js').Point} start
 * @property {import('./walk.js').Point} aim
 * @property {object} within a node of the building that it runs in, or one outdoors
 * @property {object} goal what lies at its end
 * @property {import('./walk.js').Point[]} [pillars] where it steps aside in a hall, which goes untold
 */

/**
 * @typedef {object} Move A step in the making.
 * @property {object} step its draft (see draft.js)
 * @property {import('./walk.js').Point} point where it is done
 * @property {import('./walk.js').Point} straightTo where the straight walk before it ends
 * @property {import('./walk.js').Point} goesOnFrom where the walk that it tells begins
 * @property {import('./walk.js').Point} straightFrom where the straight walk after it begins
 * @property {object} endsAt the node whose building and floor the walker is in afterwards
 * @property {string} [passage] its type, if it is a passage
 * @property {import('./line/corners.js').Corner} [corner] its corner, if it is a turn
 * @property {Leg} [leg] the leg on which the walker goes on; arriving has none
 * @property {object} [goal] what the step before calls the spot where it is done
 * @property {object} [shape] how the ways lie at its corner
 * @property {import('./walk.js').Point} [squareExit] where its walk leaves the square that it crosses
 * @property {number} [approachDeg] the way walked just before a passage
 * @property {number} [intoDeg] the way that leads into it, where the map says so
 * @property {boolean} isUnoriented whether nobody knows which way the walker then faces
 */

/** A move that is done on one spot, with the first `fields` of its step. */
export const createMove = (point, fields, leg) => ({
  step: draftOf(fields),
  point,
  straightTo: point,
  goesOnFrom: point,
  straightFrom: point,
  // An entrance belongs to its building, though one may turn there while staying outside.
  endsAt: leg && leg.within.buildingId !== point.node.buildingId ? leg.within : point.node,
  passage: undefined,
  corner: undefined,
  leg,
  goal: undefined,
  shape: undefined,
  squareExit: undefined,
  approachDeg: undefined,
  intoDeg: undefined,
  isUnoriented: false,
});

/**
 * A move that is more than walking and turning. Its `type` is `stairs`, `steps` (which stay on one
 * floor), `lift`, `ramp`, `entrance`, `exit`, `link` (between buildings), `outerRoom` (on the way
 * out of an inner one) or the destination's `door`.
 */
export function createPassage(type, point, fields, goal, endsAt = point.node) {
  const move = createMove(point, fields);
  move.passage = type;
  move.goal = goal;
  move.endsAt = endsAt;
  return move;
}
