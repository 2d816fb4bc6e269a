import { floorsClimbed } from '../../utils/floors.js';
import { turnDeg } from '../../utils/geo.js';
import { nameFor, placeGoal } from './surroundings.js';
import { bearing } from './walk.js';

const LONGEST_LANDING_M = 8;
const STRAIGHT_ON_DEG = 45;
const LONGEST_HALF_BRIDGE_M = 60;

/**
 * @typedef {object} Passage A part of a route that is more than walking and turning.
 * @property {'stairs' | 'steps' | 'lift' | 'ramp' | 'entrance' | 'exit' | 'link' | 'door'} type
 *   steps stay on one floor, a link joins two buildings, and the door is the destination's
 * @property {number} first the index of the point where its step is done
 * @property {number} last the index of the point from which the walker goes on
 * @property {object} endsAt the node whose building and floor the walker is in afterwards
 * @property {object} step the step's own fields
 * @property {object} goal what to call it on the way there
 */

const buildingAt = (point) => point.node.buildingId ?? null;
const climbTo = (walk, index) => floorsClimbed(walk[index - 1].node, walk[index].node);

function turnsOff(walk, point, surroundings) {
  const { index } = point;
  const angle = turnDeg(bearing(walk[index - 1], point), bearing(point, walk[index + 1]));
  return Math.abs(angle) > STRAIGHT_ON_DEG && surroundings.branchesAt(walk, index);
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

function runFrom(walk, first, surroundings) {
  const { kind, escalator } = walk[first + 1].edge;
  const { last, floors, flightStarts: nodeIds } = followRun(walk, first, surroundings);
  const run = { type: 'ramp', first, last, endsAt: walk[last].node, step: null, goal: null };
  if (kind === 'elevator') {
    run.type = 'lift';
    run.step = { kind: 'takeElevator', blockable: { kind: 'lift', nodeIds } };
  } else if (kind === 'stairs') {
    run.type = floors ? 'stairs' : 'steps';
    run.step = { kind: 'takeStairs', blockable: { kind: 'stairs', nodeIds } };
    if (escalator) run.step.escalator = true;
  } else run.step = { kind: 'walk', ramp: true, blockable: { kind: 'ramp', nodeIds } };
  const slope = floors ? undefined : slopeOf(walk, first, last);
  if (floors) run.step.vertical = floors > 0 ? 'up' : 'down';
  else if (slope) run.step.slope = slope;
  run.goal = { type: escalator ? 'escalator' : run.type };
  return run;
}

/** Where a bridge leaves its building: the last point that is within its walls, or a door in them. */
function bridgeHead(walk, crossing, earliest, surroundings) {
  for (let index = crossing; index >= earliest; index--) {
    const point = walk[index];
    if (walk[crossing].atM - point.atM > LONGEST_HALF_BRIDGE_M) break;
    const { kind, buildingId } = point.node;
    if (kind !== 'path' || surroundings.isWithin(point, buildingId)) return index;
  }
  return crossing;
}

/** Whether the edge between two buildings' points runs in the air, and not through a shared wall. */
function isBridge(from, to, surroundings) {
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  return [from, to].every(
    ({ node }) => node.level > 0 && !surroundings.isWithin(middle, node.buildingId),
  );
}

/** The passage for an edge that leads to point `index` from another building or from outdoors. */
function crossingTo(walk, index, earliest, surroundings) {
  const from = walk[index - 1].node;
  const to = walk[index].node;
  const leaving = to.buildingId == null;
  const inner = leaving ? from : to;
  const step = leaving ? { kind: 'walk', exit: true } : { kind: 'enterBuilding' };
  const building = surroundings.buildingOf(inner);
  if (building) step.building = nameFor(building);
  step.blockable = { kind: 'entrance', nodeIds: [inner.id] };

  if (!leaving && from.buildingId != null) {
    if (isBridge(walk[index - 1], walk[index], surroundings)) step.bridge = true;
    if (from.level !== to.level) step.newFloor = true;
    const at = bridgeHead(walk, index - 1, earliest, surroundings);
    const goal = { type: step.bridge ? 'bridge' : 'link' };
    return { type: 'link', first: at, last: at, endsAt: to, step, goal };
  }
  if (!leaving && to.level) step.newFloor = true;
  // A campus may count its entrances as outdoors.
  const outerIsEntrance = inner.kind !== 'entrance' && (leaving ? to : from).kind === 'entrance';
  const at = leaving === outerIsEntrance ? index : index - 1;
  const type = leaving ? 'exit' : 'entrance';
  const goal = !leaving && building ? { type, label: step.building } : { type };
  return { type, first: at, last: at, endsAt: to, step, goal };
}

/** Adds a crossing, unless the path only touches an entrance or ends at it. */
function addCrossing(passages, crossing, walk) {
  const previous = passages[passages.length - 1];
  const turnsBack = crossing.type === 'exit' && previous?.type === 'entrance';
  if (turnsBack && previous.first === crossing.first) passages.pop();
  else if (crossing.first < walk.length - 1) passages.push(crossing);
}

/** A room that nobody has drawn is reached as far as its building. */
function undrawnRoom(place, walk, surroundings) {
  const building = surroundings.buildingOf(place);
  const passage = doorOf({ ...building, type: 'building' }, walk);
  const { step } = passage;
  Object.assign(step, { undrawn: true, place: placeGoal(place), building: nameFor(building) });
  if (place.level != null) step.placeLevel = place.level;
  if (building.floors.length) step.hasOtherPlans = true;
  return passage;
}

function doorOf(place, walk) {
  const end = walk.length - 1;
  const endsAt = walk[end].node;
  const isBuilding = place.type === 'building' && endsAt.kind === 'entrance';
  const goal = isBuilding ? { type: 'entrance', label: nameFor(place) } : placeGoal(place);
  const step = { kind: 'arrive', place: goal };
  return { type: 'door', first: end, last: end, endsAt, step, goal, place };
}

/** The passages of a route, in order. The last is the door of `place`. */
export function findPassages(walk, place, surroundings) {
  const passages = [];
  let runEnd = 0;
  for (let index = 1; index < walk.length; index++) {
    const { edge, node } = walk[index];
    if (edge.kind === 'walk' && node.buildingId === walk[index - 1].node.buildingId) continue;

    const earliest = Math.max(runEnd, passages[passages.length - 1]?.last ?? 0);
    const crossing =
      buildingAt(walk[index]) !== buildingAt(walk[index - 1]) &&
      crossingTo(walk, index, Math.min(earliest, index - 1), surroundings);
    const crossesFirst = crossing && crossing.first < index;
    if (crossesFirst) addCrossing(passages, crossing, walk);
    if (edge.kind !== 'walk' && index > runEnd) {
      const run = runFrom(walk, index - 1, surroundings);
      runEnd = run.last;
      if (crossing && !crossesFirst) run.endsAt = walk[run.first].node;
      // A ramp on one floor is a sloping path, whose turns still need telling.
      if (run.type === 'ramp' && !run.step.vertical) run.last = run.first;
      passages.push(run);
    }
    if (crossing && !crossesFirst) addCrossing(passages, crossing, walk);
  }
  passages.push(place.undrawn ? undrawnRoom(place, walk, surroundings) : doorOf(place, walk));
  return passages;
}
