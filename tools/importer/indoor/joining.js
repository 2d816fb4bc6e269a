import { minBy } from 'es-toolkit/array/minBy';
import { nearestOnOutline } from '../geometry/polygons.js';
import {
  between,
  directionTo,
  distance,
  leftOf,
  moved,
  reversed,
  segmentsOfRings,
} from '../geometry/vectors.js';
import { addSpur, planSpur } from '../graph/spurs.js';

// Rooms are drawn edge to edge, or with the thickness of the walls between them.
const WALL_DEPTHS_M = [0.12, 0.25, 0.45, 0.7];
const GAP_DEPTHS_M = [1, 1.5, 2];
const LINE_REACH_M = 8;
const ON_PATH_M = 0.6;
const NARROWEST_OPENING_M = 0.45;
const WALL_STEP_M = 0.25;

/** The space that lies beyond a wall at `at`, and the first point inside it. */
export function spaceBeyond(interior, at, direction, { acrossGaps = false } = {}) {
  for (const depth of acrossGaps ? [...WALL_DEPTHS_M, ...GAP_DEPTHS_M] : WALL_DEPTHS_M) {
    const inside = moved(at, direction, depth);
    const space = interior.spaceAt(inside);
    if (!space) continue;
    if (depth <= WALL_DEPTHS_M.at(-1)) return { space, inside };
    const isOpen = interior.walls.isClear(moved(at, direction, WALL_DEPTHS_M[0]), inside);
    return space.kind === 'hall' && isOpen ? { space, inside } : undefined;
  }
  return undefined;
}

/** The hall or stairwell that holds a point, or lies within `reachM` with no wall between. */
export function spaceNear(interior, at, reachM) {
  const holder = interior.spaceAt(at);
  const isWalked = (space) => space && space.kind !== 'room';
  if (isWalked(holder) && nearestOnOutline(holder.polygon, at).distance > 0.05) {
    return { space: holder, inside: at };
  }
  const found = interior.borders.near(at, reachM).flatMap(({ segment, point }) => {
    const inside = moved(point, leftOf(directionTo(...segment)), WALL_DEPTHS_M[0]);
    const space = interior.spaceAt(inside);
    const start = moved(at, directionTo(at, inside), 0.06);
    return isWalked(space) && interior.walls.isClear(start, inside) ? [{ space, inside }] : [];
  });
  return minBy(found, ({ inside }) => distance(at, inside));
}

/** How a terminal that stands in no space would reach the drawn lines. */
export const planLineSpur = (interior, terminal, reachM = LINE_REACH_M) =>
  planSpur(terminal, interior.lines.tracks, interior.walls, reachM);

export const addLineSpur = (graph, interior, terminal, spur) =>
  addSpur(graph, terminal, spur, interior.lines.tracks, interior.walls);

/**
 * Joins a node to the line beside it, or makes it a terminal of the space around it.
 * @param {(room: object) => boolean} [options.mayEnter] whether it may join a room that it stands in
 * @param {boolean} [options.mayLeave] whether it may join an outdoor path that it stands on
 * @returns {object[] | undefined} the terminals that are still to be wired; undefined where nothing is near
 */
export function joinPoint(
  graph,
  interior,
  node,
  reachM,
  { direction, mayEnter = () => true, mayLeave = true } = {},
) {
  const { at } = node;
  const ahead = direction && spaceBeyond(interior, at, direction);
  const isAhead =
    ahead &&
    ahead.space.kind !== 'room' &&
    interior.walls.isClear(moved(at, direction, 0.06), ahead.inside);
  const found = isAhead ? { ...ahead, direction } : spaceNear(interior, at, reachM);
  if (found) return [{ node, ...found }];
  const terminal = { node, inside: at };
  const spur = planLineSpur(interior, terminal);
  if (spur?.spot.distance < 0.05) graph.merge(node, interior.lines.tracks.nodeAt(spur.spot, 0.05));
  else if (spur) addLineSpur(graph, interior, terminal, spur);
  if (spur) return [];
  const room = interior.spaceAt(at);
  if (room)
    return room.kind === 'room' && mayEnter(room) ? [{ node, space: room, inside: at }] : undefined;
  return mayLeave && interior.paths.lines.near(at, ON_PATH_M).length
    ? [{ node, isOutdoors: true }]
    : undefined;
}

/**
 * The stretches of a space's outline, each with one neighbour beyond it, longest first.
 * The neighbour is undefined where nothing is drawn there. Drawn walls are left out.
 * @returns {{ neighbour?: object, at: number[], outward: number[], lengthM: number }[]}
 */
export function sharedWalls(interior, space) {
  const stretches = [];
  for (const [a, b] of segmentsOfRings(space.polygon)) {
    const outward = reversed(leftOf(directionTo(a, b)));
    const count = Math.ceil(distance(a, b) / WALL_STEP_M);
    const neighbours = Array.from({ length: count }, (_, i) => {
      const at = between(a, b, (i + 0.5) / count);
      const isWalledOff = !space.isWalled && interior.wallLines.near(at, 0.15).length;
      return isWalledOff ? space : spaceBeyond(interior, at, outward)?.space;
    });
    let start = 0;
    neighbours.forEach((neighbour, i) => {
      if (i + 1 < count && neighbours[i + 1] === neighbour) return;
      const lengthM = ((i + 1 - start) / count) * distance(a, b);
      const at = between(a, b, (start + i + 1) / 2 / count);
      if (neighbour !== space && lengthM > NARROWEST_OPENING_M)
        stretches.push({ neighbour, at, outward, lengthM });
      start = i + 1;
    });
  }
  return stretches.sort((x, y) => y.lengthM - x.lengthM);
}
