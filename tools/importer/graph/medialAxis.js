import { Delaunay } from 'd3-delaunay';
import FlatQueue from 'flatqueue';
import { boxAround } from '../../../src/utils/geo.js';
import { getOrAdd } from '../../collections.js';
import { between, distance, segmentsOfRings } from '../geometry/vectors.js';

const SAMPLE_M = 0.3;
const NARROWEST_M = 0.36;
// Branches into corners lie between walls that meet at under 60° from facing each other.
const CORNER_FACING = 0.87;

const sampleOutline = (polygon) =>
  segmentsOfRings(polygon).flatMap(([a, b]) => {
    const count = Math.ceil(distance(a, b) / SAMPLE_M);
    return Array.from({ length: count }, (_, i) => between(a, b, i / count));
  });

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
  const samples = sampleOutline(polygon);
  const delaunay = Delaunay.from(samples);
  const { triangles, halfedges } = delaunay;
  const { circumcenters } = delaunay.voronoi(boxAround(samples));
  const byTriangle = new Map();
  const pointOf = (halfedge) => {
    const triangle = Math.floor(halfedge / 3);
    return getOrAdd(byTriangle, triangle, () => {
      const at = [circumcenters[2 * triangle], circumcenters[2 * triangle + 1]];
      const radius = distance(at, samples[triangles[halfedge]]);
      return walls.surround(at) ? { at, radius, links: new Map() } : null;
    });
  };

  const points = new Set();
  halfedges.forEach((opposite, halfedge) => {
    if (opposite < halfedge) return;
    const span = distance(samples[triangles[halfedge]], samples[triangles[opposite]]);
    if (span < NARROWEST_M) return;
    const a = pointOf(halfedge);
    const b = a && pointOf(opposite);
    if (!b || !walls.isClear(a.at, b.at)) return;
    a.links.set(b, span);
    b.links.set(a, span);
    points.add(a).add(b);
  });
  trimCornerBranches(points);
  return points;
}
