// Obstacles where a drawn line squeezes between two walls.
import { segmentsOf } from '../geometry/polygons.js';
import { between, meetingFraction } from '../geometry/vectors.js';
import { NARROWEST_STEP_FREE_M } from '../tags/passage.js';
import { patchOfSegment } from './obstacle.js';
import { NARROW, ROUNDING_M } from './wireAround.js';

const WIDEST_GAP_M = NARROWEST_STEP_FREE_M - ROUNDING_M;
// A line that is nearer than this to a wall's corner is meant to meet it.
const TOUCHING_M = 0.05;

/** The gaps, each from a corner of one wall to another wall, that a segment passes through. */
function gapsAlong([a, b], wallSets) {
  const isOpen = (at) => wallSets.every((walls) => walls.clearance(at, TOUCHING_M) === TOUCHING_M);
  const isPassed = (gap) => {
    const fraction = meetingFraction(a, b, ...gap);
    return fraction !== null && isOpen(between(a, b, fraction));
  };
  return wallSets
    .flatMap((walls) => walls.cornersNear(a, b, WIDEST_GAP_M))
    .flatMap((corner) =>
      wallSets
        .flatMap((walls) => walls.near(corner, WIDEST_GAP_M))
        .map(({ point }) => [corner, point]),
    )
    .filter(isPassed);
}

/**
 * @param {{ line: number[][], tags: object }[]} ways
 * @param {object[]} wallSets each from `createWalls`
 * @param {(edge: object) => boolean} isLevel whether an edge is at the walls' height
 */
export const narrowsOn = (ways, wallSets, isLevel) =>
  segmentsOf(ways.filter(({ tags }) => tags.wheelchair !== 'yes'))
    .flatMap((segment) => gapsAlong(segment, wallSets))
    .map((gap) => ({
      polygon: patchOfSegment(gap),
      passage: NARROW,
      holds: (edge) => edge.traits.isDrawn && isLevel(edge),
    }));
