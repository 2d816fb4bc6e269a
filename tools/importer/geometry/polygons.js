// A polygon is a list of unclosed rings: the outer one anticlockwise, then its holes clockwise.
import { Clipper, ClipType, EndType, FillRule, JoinType, PolyTree64 } from 'clipper2-ts';
import polylabel from 'polylabel';
import { minBy } from 'es-toolkit/array/minBy';
import { nearestOnSegment, ringsContain } from '../../../src/utils/geo.js';
import { signedArea } from '../../../src/utils/rings.js';
import { directionTo, leftOf, moved, segmentsOfLine, segmentsOfRings } from './vectors.js';

const UNITS_PER_M = 1000;
const MITER_LIMIT = 2;
const ARC_TOLERANCE_UNITS = 50;
const SMALLEST_PART_M2 = 0.3;

const toPath = (ring) =>
  ring.map((at) => ({ x: Math.round(at[0] * UNITS_PER_M), y: Math.round(at[1] * UNITS_PER_M) }));
const toRing = (path) => path.map(({ x, y }) => [x / UNITS_PER_M, y / UNITS_PER_M]);
const toPaths = (polygons) => polygons.flat().map(toPath);
const childrenOf = (branch) => Array.from({ length: branch.count }, (_, i) => branch.child(i));

const polygonsUnder = (branch) =>
  childrenOf(branch).flatMap((outer) => {
    const holes = childrenOf(outer);
    return [[outer, ...holes].map(({ poly }) => toRing(poly)), ...holes.flatMap(polygonsUnder)];
  });

function clip(type, subject, clipper) {
  const tree = new PolyTree64();
  Clipper.booleanOpWithPolyTree(type, subject, clipper, tree, FillRule.NonZero);
  return polygonsUnder(tree);
}

export const union = (polygons) => clip(ClipType.Union, toPaths(polygons), null);

export const subtract = (polygons, cutters) =>
  clip(ClipType.Difference, toPaths(polygons), toPaths(cutters));

export const intersect = (polygons, others) =>
  clip(ClipType.Intersection, toPaths(polygons), toPaths(others));

const inflate = (paths, metres, join = JoinType.Miter, end = EndType.Polygon) =>
  Clipper.inflatePaths(paths, metres * UNITS_PER_M, join, end, MITER_LIMIT, ARC_TOLERANCE_UNITS);

const offset = (...how) => clip(ClipType.Union, inflate(...how), null);

/** Moves the edges of polygons outwards, or inwards for a negative distance. */
export const grow = (polygons, metres, { rounded = false } = {}) =>
  offset(toPaths(polygons), metres, rounded ? JoinType.Round : JoinType.Miter, EndType.Polygon);

/** The ground covered by lines of a given width. */
export const thicken = (lines, widthM) =>
  offset(lines.map(toPath), widthM / 2, JoinType.Miter, EndType.Butt);

/** Drops the vertices that stand within `toleranceM` of a straight edge. */
export const straighten = (polygon, toleranceM) =>
  polygon.map((ring) => {
    const kept = toRing(Clipper.simplifyPath(toPath(ring), toleranceM * UNITS_PER_M, true));
    return kept.length >= 3 ? kept : ring;
  });

export const areaOf = (polygon) => polygon.reduce((sum, ring) => sum + signedArea(ring), 0);

export const contains = (polygon, at) => ringsContain(polygon, at[0], at[1]);

export const nearestOnOutline = (polygon, point) =>
  minBy(
    segmentsOfRings(polygon).map(([a, b]) => nearestOnSegment(point, a, b)),
    (nearest) => nearest.distance,
  );

/** Zero inside the polygon. */
export const distanceToPolygon = (polygon, point) =>
  contains(polygon, point) ? 0 : nearestOnOutline(polygon, point).distance;

/** A point well inside the polygon, whatever its shape. */
export function middleOf(polygon) {
  const [x, y] = polylabel(polygon, 0.2);
  return [x, y];
}

/** Drops the parts of polygons that are narrower than `widthM`, and the scraps that this leaves. */
export function partsWiderThan(polygons, widthM) {
  const paths = toPaths(polygons);
  const opened = inflate(inflate(paths, -widthM / 2), widthM / 2);
  return clip(ClipType.Intersection, opened, paths).filter(
    (part) => areaOf(part) > SMALLEST_PART_M2,
  );
}

/** Fills the gaps between polygons that are narrower than `widthM`. */
export const withGapsClosed = (polygons, widthM) =>
  offset(inflate(toPaths(polygons), widthM / 2), -widthM / 2);

/** The ground covered by a segment of a given width, with its ends drawn in by `insetM`. */
export function stripAlong([a, b], widthM, insetM = 0) {
  const along = directionTo(a, b);
  const [from, to] = [moved(a, along, insetM), moved(b, along, -insetM)];
  const beside = (point, side) => moved(point, leftOf(along), (side * widthM) / 2);
  return [[beside(from, -1), beside(to, -1), beside(to, 1), beside(from, 1)]];
}

export const squareAround = ([x, y], halfM) => [
  [
    [x - halfM, y - halfM],
    [x + halfM, y - halfM],
    [x + halfM, y + halfM],
    [x - halfM, y + halfM],
  ],
];

export const polygonsOf = (shapes) => shapes.map(({ polygon }) => polygon);

/** The straight pieces of shapes that are lines or polygons. */
export const segmentsOf = (shapes) =>
  shapes.flatMap(({ line, polygon }) => (line ? segmentsOfLine(line) : segmentsOfRings(polygon)));
