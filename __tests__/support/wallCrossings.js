import { boxAround, nearestOnSegment, ringsContain } from '../../src/utils/geo.js';

const AT_DOOR_M = 0.8;
const STEP_M = 0.05;
const GRAZE_M = 0.03;

const sidesOf = (points) => points.slice(1).map((point, i) => [points[i], point]);
const gap = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);
const overlap = (a, b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

/** Where a walk from `a` to `b` passes from clearly outside a room to clearly inside, or back. */
function passagesThrough(rings, a, b) {
  const sides = rings.flatMap(sidesOf);
  const count = Math.ceil(gap(a, b) / STEP_M);
  const passages = [];
  let wasInside;
  for (let i = 0; i <= count; i += 1) {
    const at = [0, 1].map((axis) => a[axis] + ((b[axis] - a[axis]) * i) / (count || 1));
    if (sides.some((side) => nearestOnSegment(at, ...side).distance < GRAZE_M)) continue;
    const isInside = ringsContain(rings, ...at);
    if (wasInside === !isInside) passages.push(at);
    wasInside = isInside;
  }
  return passages;
}

/** A wall line as a thin room: a walk that enters it has reached the wall. */
function asRings([a, b]) {
  const [dx, dy] = [(b[1] - a[1]) / gap(a, b), (a[0] - b[0]) / gap(a, b)].map(
    (part) => part * 0.07,
  );
  const beside = ([x, y], side) => [x + side * dx, y + side * dy];
  return [[beside(a, 1), beside(b, 1), beside(b, -1), beside(a, -1), beside(a, 1)]];
}

/**
 * The places where a campus's indoor edges go through a wall of its source map, away from any door.
 * @param {{ rooms: object[], walls: object[], doors: object[] }} source each item is
 *   `{ coordinates, levels }` in the metres of `plane`
 */
export function wallCrossings(campus, { rooms, walls, doors }, plane) {
  const nodeById = new Map(campus.nodes.map((node) => [node.id, node]));
  const solids = [
    ...rooms.map(({ coordinates, levels }) => ({ rings: coordinates, levels })),
    ...walls.flatMap(({ coordinates, levels }) =>
      sidesOf(coordinates).map((side) => ({ rings: asRings(side), levels })),
    ),
  ].map((solid) => ({ ...solid, box: boxAround(solid.rings[0]) }));

  return campus.edges.flatMap(({ fromId, toId }) => {
    const [from, to] = [fromId, toId].map((id) => nodeById.get(id));
    const { level } = from;
    if (level === undefined || level !== to.level) return [];
    const ends = [from, to].map(({ lng, lat }) => plane.toMetres(lng, lat));
    const isAtDoor = (at) =>
      doors.some((door) => door.levels.includes(level) && gap(door.coordinates, at) < AT_DOOR_M);
    return solids
      .filter(({ levels, box }) => levels.includes(level) && overlap(box, boxAround(ends)))
      .flatMap(({ rings }) => passagesThrough(rings, ...ends))
      .filter((at) => !isAtDoor(at))
      .map((at) => ({ fromId, toId, level, at }));
  });
}
