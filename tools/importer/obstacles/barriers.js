// Obstacles from fences, walls and kerbs that are drawn as lines, with gaps at their gates.
import { nearestOnSegment } from '../../../src/utils/geo.js';
import { groupBy } from '../../collections.js';
import { segmentsOf } from '../geometry/polygons.js';
import { createIndex } from '../geometry/spatialIndex.js';
import { directionTo, distance, dot, minus, moved, pointKey, skewOf } from '../geometry/vectors.js';
import { endsOf } from '../graph/Graph.js';
import { standsOn } from '../tags/levels.js';
import {
  barrierKindOf,
  isKerb,
  isSolidBarrier,
  OPEN_TO_ALL,
  passageOf,
  stopsMore,
} from '../tags/passage.js';
import { levelWith, patchOfSegment, sparesRamps } from './obstacle.js';

const GATE_OFF_LINE_M = 0.75;
const HALF_GAP_M = 1;
const FREE_END_M = 0.1;
const JOINT_M = 0.05;
const ALONGSIDE_SKEW = Math.sin(Math.PI / 90);
// The map does not say whether the gate or the path is the slip.
const THROUGH_FENCE = { access: 'private', stepFree: false };

function ownTagsOf({ role, tags, polygon }) {
  // One walks between a row of these, but not over one that is drawn to size.
  if (polygon && ['planter', 'block'].includes(tags.barrier)) return { barrier: 'wall' };
  // The outline of a fenced lawn or square has the barrier's tags alone.
  return role === 'barrier' ? tags : { barrier: tags.barrier, kerb: tags.kerb };
}

/** Whether a point is a way through a barrier. A bollard on a kerb does not lower it. */
function opens(gate, barrier) {
  const { tags, levels } = gate;
  if (gate === barrier || (levels.length && !levels.some((level) => standsOn(barrier, level))))
    return false;
  if (isKerb(barrier.tags) && ['bollard', 'block'].includes(tags.barrier)) return false;
  return gate.role === 'door' || Boolean(tags.kerb) || barrierKindOf(tags) !== 'solid';
}

/** Splits a segment into stretches `{ fromM, toM, gate? }`. Gates in a row share the gap between them. */
function stretchesOf([a, b], gates) {
  const along = directionTo(a, b);
  const stops = gates
    .filter(({ at }) => nearestOnSegment(at, a, b).distance <= GATE_OFF_LINE_M)
    .map((gate) => ({ gate, atM: dot(minus(gate.at, a), along) }))
    .sort((x, y) => x.atM - y.atM);
  const stretches = [];
  let doneM = 0;
  stops.forEach(({ gate, atM }, i) => {
    const fromM = Math.max(doneM, atM - HALF_GAP_M);
    const halfwayM = (atM + (stops[i + 1]?.atM ?? Infinity)) / 2;
    const toM = Math.min(atM + HALF_GAP_M, halfwayM, distance(a, b));
    stretches.push({ fromM: doneM, toM: fromM }, { fromM, toM, gate });
    doneM = Math.max(doneM, toM);
  });
  return [...stretches, { fromM: doneM, toM: distance(a, b) }].filter(
    ({ fromM, toM }) => toM - fromM > 0.01,
  );
}

function fieldsOf(barrier, segment, isLevel) {
  const tags = ownTagsOf(barrier);
  const isSolid = isSolidBarrier(tags);
  const passage = isSolid ? THROUGH_FENCE : passageOf(tags);
  const isClimbed = (edge) =>
    isSolid
      ? tags.barrier === 'retaining_wall' && edge.traits.kind !== 'walk'
      : sparesRamps(passage, edge);
  const runsAlong = (edge) => edge.traits.isDrawn && skewOf(segment, endsOf(edge)) < ALONGSIDE_SKEW;
  const holds = (edge) => isLevel(edge) && !isClimbed(edge) && !runsAlong(edge);
  return { feature: barrier, passage, isSolid, holds };
}

/**
 * @param {object[]} gates points, and gates that are drawn as lines
 * @param {(feature: object) => object} whereOf which edges a barrier can hold
 * @param {(gate: object) => object} gateFieldsOf the `passage` and `oneWay` of a gate
 * @returns {{ obstacles: object[], gatesInLines: Set<object> }}
 */
export function obstaclesOfBarriers(barriers, gates, whereOf, gateFieldsOf) {
  const gateIndex = createIndex(gates, ({ at }) => [at]);
  const meetings = groupBy(segmentsOf(barriers).flat(), pointKey);
  // A free end leaves room for a path that it only touches; a joint leaves no crack.
  const overrunAt = (end) => (meetings.get(pointKey(end)).length > 1 ? JOINT_M : -FREE_END_M);
  const gatesInLines = new Set();
  const obstacles = barriers.flatMap((barrier) => {
    const isLevel = levelWith(barrier, whereOf(barrier));
    return segmentsOf([barrier]).flatMap(([a, b]) => {
      const own = fieldsOf(barrier, [a, b], isLevel);
      if (!stopsMore(own.passage, OPEN_TO_ALL)) return [];
      const near = gateIndex.around([a, b], GATE_OFF_LINE_M).filter((gate) => opens(gate, barrier));
      return stretchesOf([a, b], near).flatMap(({ fromM, toM, gate }) => {
        const fields = gate ? { ...gateFieldsOf(gate), feature: gate, holds: isLevel } : own;
        if (gate) gatesInLines.add(gate);
        if (!stopsMore(fields.passage, OPEN_TO_ALL) && !fields.oneWay) return [];
        const startM = fromM === 0 ? -overrunAt(a) : fromM;
        const endM = toM === distance(a, b) ? toM + overrunAt(b) : toM;
        const stretch = [startM, endM].map((metres) => moved(a, directionTo(a, b), metres));
        return endM > startM ? { ...fields, polygon: patchOfSegment(stretch) } : [];
      });
    });
  });
  return { obstacles, gatesInLines };
}
