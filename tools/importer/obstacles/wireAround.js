import {
  areaOf,
  contains,
  grow,
  partsWiderThan,
  polygonsOf,
  segmentsOf,
  subtract,
} from '../geometry/polygons.js';
import { createWalls } from '../geometry/spatialIndex.js';
import { current, spreadFrom } from '../graph/Graph.js';
import { NARROWEST_STEP_FREE_M } from '../tags/passage.js';
import { GRAZE_M, indexObstacles, storeyOfEdge } from './obstacle.js';

export const NARROW = { access: 'public', stepFree: false };
const SMALLEST_GAP_M2 = 0.01;
// Coordinates are rounded to about a centimetre.
export const ROUNDING_M = 0.03;

/** The parts of a surface, besides its obstacles, that are too narrow for a wheelchair. */
const gapsIn = (polygon, taken, storey) =>
  subtract([polygon], taken)
    .filter((gap) => areaOf(gap) > SMALLEST_GAP_M2)
    .map((gap) => ({
      polygon: gap,
      passage: NARROW,
      holds: (edge) => storeyOfEdge(edge) === storey && (storey || edge.traits.isOnSquare),
    }));

/**
 * Wires an open surface for walkers. Where that leaves wheelchairs no way between two terminals
 * but over an obstacle or through a gap, it also wires the floor that is clear of them.
 * @param {{ polygon: object, storey?: object, height?: number, terminals: object[], marginM?: number }} surface
 *   `marginM` is how far the polygon was grown
 * @param {(polygon: object, terminals: object[]) => void} wire
 * @returns {object[]} the surface's narrow gaps, as obstacles
 */
export function wireAround(
  graph,
  { polygon, storey, height, terminals, marginM = 0 },
  obstacles,
  wire,
) {
  wire(polygon, terminals);
  if (!terminals.length) return [];
  const standing = obstacles.on(polygon, storey, height);
  const clearParts = partsWiderThan(
    subtract([polygon], polygonsOf(standing)),
    NARROWEST_STEP_FREE_M + 2 * marginM - ROUNDING_M,
  );
  const gaps = gapsIn(
    polygon,
    [...grow(clearParts, 0.005), ...grow(polygonsOf(standing), GRAZE_M + 0.01)],
    storey,
  );
  if (!standing.length && !gaps.length) return [];

  const barred = indexObstacles([...standing, ...gaps]);
  const outline = createWalls(segmentsOf([{ polygon }]));
  for (const part of clearParts) {
    const own = terminals.filter(({ inside }) => contains(part, inside));
    const nodes = own.map(({ node }) => current(node));
    const ownNodes = new Set(nodes);
    const isWithin = (node) => ownNodes.has(node) || outline.surround(node.at);
    const isClear = (edge) =>
      edge.traits.stepFree &&
      edge.traits.access === 'public' &&
      isWithin(edge.from) &&
      isWithin(edge.to) &&
      !barred.across(edge).length;
    const reached = spreadFrom(nodes.slice(0, 1), isClear);
    if (!nodes.every((node) => reached.has(node))) wire(part, own);
  }
  return gaps;
}
