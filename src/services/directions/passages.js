import { floorsClimbed } from '../routing/costs.js';
import { labelFor } from './surroundings.js';

const LONGEST_LANDING_M = 8;
const LONGEST_HALF_BRIDGE_M = 60;

/**
 * @typedef {object} Passage A part of a route that is more than walking and turning.
 * @property {string} type stairs, lift, ramp, entrance, exit or link (between two buildings)
 * @property {number} first the index of the point where its step is done
 * @property {number} last the index of the point from which the walker goes on
 * @property {object} endsAt the node whose building and floor the walker is in afterwards
 * @property {object} fields the step's own fields
 */

const buildingAt = (point) => point.node.buildingId ?? null;
const climbTo = (walk, index) => floorsClimbed(walk[index - 1].node, walk[index].node);
const verticalOf = (floors) => (floors > 0 ? 'up' : 'down');

/**
 * Follows a climb, ride or ramp from point `first`, across landings of up to `landingM`.
 * It ends where the kind of edge, the building or the sense of the climb changes.
 */
function followRun(walk, first, landingM) {
  const { kind, escalator } = walk[first + 1].edge;
  const nodeIds = [walk[first].node.id];
  let floors = climbTo(walk, first + 1);
  let last = first + 1;
  for (let index = last + 1; index < walk.length; index++) {
    const { edge, node, atM } = walk[index];
    if (node.buildingId !== walk[first].node.buildingId) break;
    if (edge.kind === kind && edge.escalator === escalator) {
      const climb = climbTo(walk, index);
      if (kind !== 'elevator' && climb * floors < 0) break;
      if (index > last + 1) nodeIds.push(walk[index - 1].node.id);
      floors += climb;
      last = index;
    } else if (!landingM || edge.kind !== 'walk' || atM - walk[last].atM > landingM) break;
  }
  return { last, floors, nodeIds };
}

function runFrom(walk, first) {
  const { kind, escalator } = walk[first + 1].edge;
  const landingM = kind === 'elevator' ? 0 : LONGEST_LANDING_M;
  const { last, floors, nodeIds } = followRun(walk, first, landingM);
  const type = kind === 'elevator' ? 'lift' : kind;
  const fields =
    type === 'ramp'
      ? { kind: 'walk', ramp: true }
      : {
          kind: type === 'lift' ? 'takeElevator' : 'takeStairs',
          blockable: { kind: type, nodeIds },
        };
  if (floors) fields.vertical = verticalOf(floors);
  if (escalator) fields.escalator = true;
  // A run that crosses a wall is followed by the step that enters or leaves the building.
  const endsAt = walk[buildingAt(walk[last]) === buildingAt(walk[first]) ? last : first].node;
  return { type, first, last, endsAt, fields };
}

/** Where a bridge leaves its building: the last door before the edge that changes building. */
function bridgeHead(walk, crossing, earliest) {
  for (let index = crossing; index >= earliest; index--) {
    const { node, atM } = walk[index];
    if (walk[crossing].atM - atM > LONGEST_HALF_BRIDGE_M) break;
    if (node.kind !== 'path') return index;
  }
  return crossing;
}

/** The passage for an edge that leads to point `index` from another building or from outdoors. */
function crossingTo(walk, index, earliest, surroundings) {
  const from = walk[index - 1].node;
  const to = walk[index].node;
  const leaving = to.buildingId == null;
  const building = surroundings.buildingOf(leaving ? from : to);
  const fields = leaving ? { kind: 'walk', exit: true } : { kind: 'enterBuilding' };
  if (building) fields.building = labelFor(building);

  let type = leaving ? 'exit' : 'entrance';
  let at = leaving ? index - 1 : index;
  if (!leaving && from.buildingId != null) {
    type = 'link';
    at = bridgeHead(walk, index - 1, earliest);
    if (from.level && to.level > 0) fields.bridge = true;
  } else {
    // A campus may count its entrances as outdoors.
    const other = leaving ? index : index - 1;
    if (walk[other].node.kind === 'entrance' && walk[at].node.kind !== 'entrance') at = other;
  }
  fields.blockable = { kind: 'entrance', nodeIds: [leaving ? from.id : to.id] };
  return { type, first: at, last: at, endsAt: to, fields };
}

/** The passages of a route, in order. */
export function findPassages(walk, surroundings) {
  const passages = [];
  let runEnd = 0;
  for (let index = 1; index < walk.length; index++) {
    const { edge, node } = walk[index];
    const before = walk[index - 1].node;
    if (edge.kind === 'walk' && node.buildingId === before.buildingId) continue;

    const previous = passages[passages.length - 1];
    const crossing =
      buildingAt(walk[index]) !== buildingAt(walk[index - 1]) &&
      crossingTo(walk, index, previous?.last ?? 0, surroundings);
    const run = edge.kind !== 'walk' && index > runEnd && runFrom(walk, index - 1);
    if (run) runEnd = run.last;
    if (crossing && crossing.first < index) {
      // A path may touch an entrance without going through it.
      if (
        crossing.type === 'exit' &&
        previous?.type === 'entrance' &&
        previous.first === index - 1
      ) {
        passages.pop();
      } else passages.push(crossing);
      if (run) passages.push({ ...run, endsAt: walk[run.last].node });
    } else {
      if (run) passages.push(run);
      // Where the entrance is the destination's own door, arriving says it all.
      if (crossing && index < walk.length - 1) passages.push(crossing);
    }
  }
  return passages;
}
