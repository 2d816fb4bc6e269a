import { grow, intersect, stripAlong, withGapsClosed } from '../geometry/polygons.js';
import { createIndex, createWalls } from '../geometry/spatialIndex.js';
import { between, distance, segmentsOfLine, segmentsOfRings } from '../geometry/vectors.js';
import { standsOn } from '../tags/levels.js';
import { stopsMore } from '../tags/passage.js';
import { heightOf } from '../tags/wayTraits.js';

/**
 * Every restriction, however it was drawn, becomes a patch of ground that holds the edges over it.
 * @typedef {object} Obstacle
 * @property {number[][][]} polygon
 * @property {import('../tags/passage.js').Passage} passage
 * @property {(edge: object) => boolean} holds whether it applies to an edge that crosses it
 * @property {object} [feature] what it was drawn as
 * @property {boolean} [isSteps]
 * @property {number[]} [upward] the direction in which its steps rise
 * @property {number[]} [oneWay] the only direction in which it is passed
 * @property {boolean} [isSolid] a fence or wall, which only a drawn path gets through
 */

// A path that only runs along an obstacle's side, or ends on it, does not cross it.
export const GRAZE_M = 0.03;
const LINE_THICKNESS_M = 0.1;

/** An area less its rim, but where it touches others: the seam between two is no way through. */
export const patchesOfArea = (polygon, touching) =>
  touching.length
    ? intersect(
        grow([polygon], GRAZE_M),
        grow(withGapsClosed([polygon, ...touching], 2 * GRAZE_M), -GRAZE_M),
      )
    : grow([polygon], -GRAZE_M);

export const patchOfSegment = (segment) => stripAlong(segment, LINE_THICKNESS_M);

/** The storey that an edge stays on; undefined outdoors, and null where it changes level. */
export function storeyOfEdge({ from, to }) {
  if (!from.storey || !to.storey) return undefined;
  return from.storey === to.storey ? from.storey : null;
}

/** Tests whether an edge is at a feature's height: on its floor indoors, or on its layer outdoors. */
export const levelWith =
  (feature, { indoors, outdoors, height = heightOf(feature.tags) }) =>
  (edge) => {
    const storey = storeyOfEdge(edge);
    if (storey === undefined) return outdoors && edge.traits.height === height;
    return indoors && storey !== null && standsOn(feature, storey.level);
  };

/** A ramp that is drawn through steps, a kerb or sand is the way over them. */
export const sparesRamps = (passage, edge) =>
  passage.access === 'public' && edge.traits.kind === 'ramp';

/** A stand-in for the edges that are yet to cross open floor or paving. */
export const openEdgeOn = (storey, height = 0) => ({
  from: { storey },
  to: { storey },
  traits: { kind: 'walk', access: 'public', stepFree: true, height, isOnSquare: !storey },
});

export const isImpassable = ({ isSolid, passage }) => isSolid || passage.access === 'closed';

const changes = ({ passage, isSteps, oneWay }, { traits }) =>
  stopsMore(passage, traits) || Boolean(oneWay) || (isSteps && traits.kind === 'walk');

/** Looks obstacles up by the ground or the edge that they lie on. */
export function indexObstacles(all) {
  const index = createIndex(all, ({ polygon }) => polygon[0]);
  const outlines = new Map();
  const outlineOf = (obstacle) => {
    if (!outlines.has(obstacle))
      outlines.set(obstacle, createWalls(segmentsOfRings(obstacle.polygon)));
    return outlines.get(obstacle);
  };

  /** The stretches of a–b inside an obstacle, as fractions of its length. */
  function spansIn(obstacle, a, b) {
    const outline = outlineOf(obstacle);
    return segmentsOfLine([0, ...outline.meetings(a, b), 1]).filter(
      ([start, end]) =>
        (end - start) * distance(a, b) > 0.005 &&
        outline.surround(between(a, b, (start + end) / 2)),
    );
  }

  return {
    all,
    around: ([outer]) => index.around(outer),

    /** Those that would hold someone who crosses `polygon`, on a storey or outdoors. */
    on: (polygon, storey, height) =>
      index.around(polygon[0]).filter((obstacle) => obstacle.holds(openEdgeOn(storey, height))),

    /** Each `{ obstacle, start, end }` that makes part of an edge stricter than it is. */
    across: (edge) =>
      edge.traits.kind === 'elevator'
        ? []
        : index
            .around([edge.from.at, edge.to.at])
            .filter((obstacle) => changes(obstacle, edge) && obstacle.holds(edge))
            .flatMap((obstacle) =>
              spansIn(obstacle, edge.from.at, edge.to.at).map(([start, end]) => ({
                obstacle,
                start,
                end,
              })),
            ),
  };
}
