// Entering, leaving and passing between buildings.
import { nameFor } from '../labels.js';
import { createPassage } from '../move.js';

const LONGEST_HALF_BRIDGE_M = 60;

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
export function crossingTo(walk, index, earliest, surroundings) {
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
    return createPassage('link', walk[at], step, goal, to);
  }
  if (!leaving && to.level) step.newFloor = true;
  // A campus may count its entrances as outdoors.
  const outerIsEntrance = inner.kind !== 'entrance' && (leaving ? to : from).kind === 'entrance';
  const at = leaving === outerIsEntrance ? index : index - 1;
  const type = leaving ? 'exit' : 'entrance';
  const goal = !leaving && building ? { type, label: step.building } : { type };
  return createPassage(type, walk[at], step, goal, to);
}
