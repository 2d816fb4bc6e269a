// A terminal is `{ node, inside, direction? }`: a node that a space's paths must reach, a point
// just inside the space, and for a door the direction of stepping in.
import { minBy } from 'es-toolkit/array/minBy';
import { directionTo, distance, dot, moved } from '../geometry/vectors.js';
import { current } from './Graph.js';

const APPROACH_M = 1.2;
const SQUARE_ON = Math.cos((22 * Math.PI) / 180);
const ELBOW_ROOM_M = 0.4;
const SPUR_MARGIN_M = 0.04;
const ON_THE_SPOT_M = 0.15;
const SAME_SPOT_M = 0.35;

/** The point a pace in front of a door, where a walker turns to face it. */
export function approachPoint({ inside, direction }, walls) {
  if (!direction) return inside;
  const runM = walls.freeRun(inside, direction, 2 * APPROACH_M);
  const paces = [1, 0.7, 0.4].map((share) =>
    moved(inside, direction, share * Math.max(0, runM / 2 - 0.1)),
  );
  return minBy(paces, (at) => -walls.clearance(at, ELBOW_ROOM_M));
}

/** The node from which a terminal's sight lines start. */
export function approachNode(graph, terminal, walls, traits) {
  const node = current(terminal.node);
  const at = approachPoint(terminal, walls);
  if (distance(at, node.at) < 0.01) return node;
  const approach = graph.addNode(at, { storey: node.storey });
  graph.link(node, approach, traits);
  return approach;
}

const isDeadEnd = (spot) =>
  [spot?.edge.from, spot?.edge.to].some(
    (node) => node?.edges.size === 1 && distance(node.at, spot.point) < 0.01,
  );

/**
 * Finds how a terminal joins the tracks: straight ahead where it can, and otherwise with one bend.
 * @returns {{ spot: object, from: number[] } | undefined}
 */
export function planSpur(terminal, tracks, walls, limitM) {
  const { inside, direction } = terminal;
  const nearestFrom = (from, aim = from) => {
    const marginM = Math.min(SPUR_MARGIN_M, walls.clearance(from, 1) / 2);
    const spot = tracks.nearest(aim, limitM, (near) => walls.isClear(from, near.point, marginM));
    return spot && { spot, from };
  };
  const direct = nearestFrom(inside);
  if (!direction) return direct;
  const isAhead = (point) => dot(directionTo(terminal.node.at, point), direction) > SQUARE_ON;
  if (direct && (direct.spot.distance < ON_THE_SPOT_M || isAhead(direct.spot.point))) return direct;

  const reachM = direct ? direct.spot.distance * 1.5 + 1 : Math.min(limitM, 8);
  const spot = tracks.ahead(inside, direction, walls.freeRun(inside, direction, reachM));
  if (spot) return { spot, from: inside };
  const approach = approachPoint(terminal, walls);
  const sideways = nearestFrom(approach);
  if (!sideways || !isDeadEnd(direct?.spot)) return sideways ?? direct;
  // A door in a corridor's end wall, off its middle, eases onto the line instead of jogging.
  const eased = nearestFrom(approach, moved(approach, direction, sideways.spot.distance * 1.5));
  if (!eased) return sideways;
  const isInLine =
    isAhead(eased.spot.point) && walls.isClear(inside, eased.spot.point, SPUR_MARGIN_M);
  return isInLine ? { spot: eased.spot, from: inside } : eased;
}

/** Adds a planned spur to the graph. */
export function addSpur(graph, terminal, { spot, from }, tracks, walls, traits) {
  const node = current(terminal.node);
  const shared = tracks.nodeAt(spot);
  const target = walls.isClear(from, shared.at) ? shared : tracks.nodeAt(spot, 0.01);
  const entry = moved(
    node.at,
    directionTo(node.at, target.at),
    distance(node.at, terminal.inside) * 1.2,
  );
  const isStraight =
    distance(from, target.at) < SAME_SPOT_M ||
    (from === terminal.inside && walls.isClear(from, entry) && walls.isClear(entry, target.at));
  const last = isStraight ? node : graph.addNode(from, { storey: node.storey });
  graph.link(node, last, traits);
  graph.link(last, target, traits);
  return target;
}
