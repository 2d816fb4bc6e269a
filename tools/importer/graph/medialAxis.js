import { Delaunay } from 'd3-delaunay';
import FlatQueue from 'flatqueue';
import { boxAround } from '../../../src/utils/geo.js';
import { between, cross, distance, minus, segmentsOfRings } from '../geometry/vectors.js';

const SAMPLE_M = 0.3;
const NARROWEST_M = 0.36;
// Branches into corners lie between walls that meet at under 60° from facing each other.
const CORNER_FACING = 0.87;

/** Points along the outline, each `{ at, wall }`. One at a corner has no wall of its own. */
const sampleOutline = (polygon) =>
  segmentsOfRings(polygon).flatMap((wall) => {
    const count = Math.ceil(distance(...wall) / SAMPLE_M);
    return Array.from({ length: count }, (_, i) => ({
      at: between(...wall, i / count),
      wall: i ? wall : undefined,
    }));
  });

const isLeftOf = (wall, at) => cross(minus(wall[1], wall[0]), minus(at, wall[0])) > 0;

/** Whether a point is inside. The walls nearest to it mostly tell, which saves casting a ray. */
function isInside(at, nearest, walls) {
  const sides = nearest.filter(({ wall }) => wall).map(({ wall }) => isLeftOf(wall, at));
  return sides.length > 1 && sides.every((side) => side === sides[0])
    ? sides[0]
    : walls.surround(at);
}

function trimCornerBranches(points) {
  const leaves = new FlatQueue();
  for (const point of points) if (point.links.size === 1) leaves.push(point, point.radius);
  while (leaves.length) {
    const leaf = leaves.pop();
    if (leaf.links.size !== 1) continue;
    const [[next, span]] = leaf.links;
    if (span / (2 * Math.max(leaf.radius, next.radius)) >= CORNER_FACING) continue;
    points.delete(leaf);
    next.links.delete(leaf);
    if (next.links.size === 1) leaves.push(next, next.radius);
  }
}

/**
 * The points midway between a polygon's walls, from the Voronoi diagram of its outline.
 * Each is `{ at, radius, links }`: `radius` is its distance from the walls, and `links` maps each
 * neighbour to the span between the two wall points that they lie between.
 */
export function medialAxis(polygon, walls) {
  const outline = sampleOutline(polygon);
  const samples = outline.map(({ at }) => at);
  const delaunay = Delaunay.from(samples);
  const { triangles, halfedges } = delaunay;
  const { circumcenters } = delaunay.voronoi(boxAround(samples));
  const byTriangle = new Array(triangles.length / 3);
  const pointOf = (halfedge) => {
    const triangle = Math.floor(halfedge / 3);
    if (byTriangle[triangle] === undefined) {
      const at = [circumcenters[2 * triangle], circumcenters[2 * triangle + 1]];
      const radius = distance(at, samples[triangles[halfedge]]);
      const nearest = [0, 1, 2].map((corner) => outline[triangles[3 * triangle + corner]]);
      byTriangle[triangle] = isInside(at, nearest, walls) && { at, radius, links: new Map() };
    }
    return byTriangle[triangle];
  };

  const points = new Set();
  halfedges.forEach((opposite, halfedge) => {
    if (opposite < halfedge) return;
    const span = distance(samples[triangles[halfedge]], samples[triangles[opposite]]);
    if (span < NARROWEST_M) return;
    const a = pointOf(halfedge);
    const b = a && pointOf(opposite);
    if (!b) return;
    const isInOpen = distance(a.at, b.at) < Math.max(a.radius, b.radius) - SAMPLE_M / 2;
    if (!isInOpen && !walls.isClear(a.at, b.at)) return;
    a.links.set(b, span);
    b.links.set(a, span);
    points.add(a).add(b);
  });
  trimCornerBranches(points);
  return points;
}
