import { compassDeg, turnDeg } from '../../utils/geo.js';

// Nodes nearer than this give no direction that can be trusted.
const TOO_NEAR_M = 0.3;

/**
 * @typedef {object} Point One node of a route.
 * @property {number} index its place in the route
 * @property {number} vertex its index in the graph
 * @property {object} node
 * @property {object | null} edge the edge that leads to it
 * @property {number} x metres east
 * @property {number} y metres north
 * @property {number} atM metres walked to reach it
 * @property {number} area the square or hall that it is in; negative for none
 * @property {number} branches 1 if anything but a door leads off the route there
 */

/**
 * The points along a path of graph links, as `walk`, with their `nodeIds`. The `breaks` are those
 * that no plain link leads to.
 */
export function traceWalk({ graph, areaOf, hasBranches }, start, links) {
  const { nodes, edges, ids, x, y, linkTo, linkEdge, linkCost, linkIsPlain } = graph;
  const count = links.length;
  const walk = new Array(count + 1);
  const nodeIds = new Array(count + 1);
  const breaks = [];
  let vertex = start;
  let edge = null;
  let isPlain = true;
  let atM = 0;
  for (let index = 0; ; index++) {
    const node = nodes[vertex];
    const area = areaOf[vertex];
    const branches = hasBranches[vertex];
    walk[index] = { index, vertex, node, edge, x: x[vertex], y: y[vertex], atM, area, branches };
    nodeIds[index] = ids[vertex];
    if (!isPlain) breaks.push(walk[index]);
    if (index === count) return { walk, nodeIds, breaks };
    const link = links[index];
    vertex = linkTo[link];
    edge = edges[linkEdge[link]];
    isPlain = linkIsPlain[link];
    atM += isPlain ? linkCost[link] : edge.lengthM;
  }
}

/** The compass direction from one point to another. */
export const bearing = (from, to) => compassDeg(to.x - from.x, to.y - from.y);

/** The straight distance between two points. */
export function metresBetween(from, to) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** Measures points from `origin`, facing `deg`: `ahead(point)` and `right(point)`, in metres. */
export function frameAt(origin, deg) {
  const east = Math.sin((deg * Math.PI) / 180);
  const north = Math.cos((deg * Math.PI) / 180);
  return {
    east,
    north,
    ahead: (point) => (point.x - origin.x) * east + (point.y - origin.y) * north,
    right: (point) => (point.x - origin.x) * north - (point.y - origin.y) * east,
  };
}

/** The direction from one point to another, unless they are as good as one spot. */
export const bearingIfApart = (from, to) =>
  metresBetween(from, to) < TOO_NEAR_M ? undefined : bearing(from, to);

/** `deg` or its opposite, whichever goes the same way as `travelDeg`. */
export const pointedAlong = (deg, travelDeg) =>
  Math.abs(turnDeg(travelDeg, deg)) <= 90 ? deg : (deg + 180) % 360;

/** The spot `metres` further along the walk than `point` (back, if negative), or the walk's end. */
export function spotFrom(walk, point, metres) {
  if (metres === 0) return point;
  const step = metres > 0 ? 1 : -1;
  const wantedM = point.atM + metres;
  let near = point;
  for (let index = point.index + step; index >= 0 && index < walk.length; index += step) {
    const far = walk[index];
    const { atM } = far;
    if (step > 0 ? atM >= wantedM : atM <= wantedM) {
      const { x, y, atM: nearM } = near;
      const share = (wantedM - nearM) / (atM - nearM);
      return { x: x + (far.x - x) * share, y: y + (far.y - y) * share };
    }
    near = far;
  }
  return near;
}

/** The id of the building that a point is in; null outdoors. */
export const buildingAt = (point) => point.node.buildingId ?? null;

/** A compass direction as a step keeps it. */
export const wholeDeg = (deg) => (Math.round(deg) + 360) % 360;
