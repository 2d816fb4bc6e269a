// Climbs, rides and ramps.
import { floorsClimbed } from '../../../utils/floors.js';
import { turnDeg } from '../../../utils/geo.js';
import { createPassage } from '../move.js';
import { bearing, buildingAt } from '../walk.js';

const LONGEST_LANDING_M = 8;
const STRAIGHT_ON_DEG = 45;

const climbTo = (walk, index) => floorsClimbed(walk[index - 1].node, walk[index].node);

function turnsOff(walk, point, surroundings) {
  const { index } = point;
  const angle = turnDeg(bearing(walk[index - 1], point), bearing(point, walk[index + 1]));
  return Math.abs(angle) > STRAIGHT_ON_DEG && surroundings.branchesAt(walk, point);
}

/**
 * Follows a climb, ride or ramp from point `first`, across its landings. It ends where the kind of
 * edge, the building or the sense of the climb changes, and outdoors where it turns off a path.
 */
function followRun(walk, first, surroundings) {
  const { kind, escalator } = walk[first + 1].edge;
  const building = buildingAt(walk[first]);
  const flightStarts = [walk[first].node.id];
  let floors = climbTo(walk, first + 1);
  let last = first + 1;
  for (let index = last + 1; index < walk.length; index++) {
    const { edge, atM } = walk[index];
    const from = walk[index - 1];
    if (buildingAt(from) !== building || buildingAt(walk[index]) !== building) break;
    if (!building && kind === 'stairs' && turnsOff(walk, from, surroundings)) break;
    if (edge.kind === kind && !edge.escalator === !escalator) {
      const climb = climbTo(walk, index);
      if (kind !== 'elevator' && climb * floors < 0) break;
      if (from.index > last) flightStarts.push(from.node.id);
      floors += climb;
      last = index;
    } else {
      const onLanding = edge.kind === 'walk' && atM - walk[last].atM <= LONGEST_LANDING_M;
      if (kind === 'elevator' || !onLanding) break;
    }
  }
  return { last, floors, flightStarts };
}

/** Whether a run that stays on its floor goes up or down, where all its edges that say so agree. */
function slopeOf(walk, first, last) {
  const slopes = new Set();
  for (let index = first + 1; index <= last; index++) {
    const { edge, node } = walk[index];
    if (edge.incline)
      slopes.add((edge.incline === 'up') === (edge.toId === node.id) ? 'up' : 'down');
  }
  return slopes.size === 1 ? [...slopes][0] : undefined;
}

/** The move for the stairs, steps, lift or ramp that begins at point `first`. */
export function runFrom(walk, first, surroundings) {
  const { kind, escalator } = walk[first + 1].edge;
  const { last, floors, flightStarts: nodeIds } = followRun(walk, first, surroundings);
  let type = 'ramp';
  let step;
  if (kind === 'elevator') {
    type = 'lift';
    step = { kind: 'takeElevator', blockable: { kind: 'lift', nodeIds } };
  } else if (kind === 'stairs') {
    type = floors ? 'stairs' : 'steps';
    step = { kind: 'takeStairs', blockable: { kind: 'stairs', nodeIds } };
    if (escalator) step.escalator = true;
  } else step = { kind: 'walk', ramp: true, blockable: { kind: 'ramp', nodeIds } };
  const slope = floors ? undefined : slopeOf(walk, first, last);
  if (floors) step.vertical = floors > 0 ? 'up' : 'down';
  else if (slope) step.slope = slope;

  const run = createPassage(type, walk[first], step, { type: escalator ? 'escalator' : type });
  run.goesOnFrom = walk[last];
  run.endsAt = walk[last].node;
  return run;
}
