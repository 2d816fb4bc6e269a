import { boxAround } from '../../../src/utils/geo.js';
import { areaOf, middleOf, nearestOnOutline } from '../geometry/polygons.js';
import {
  between,
  directionTo,
  distance,
  leftOf,
  moved,
  segmentsOfLine,
} from '../geometry/vectors.js';
import { mainAxisOf, turnedTo } from './frame.js';
import { planColors as colors } from './planColors.js';

const WALL_M = 0.13;
const OUTER_WALL_M = 0.28;
const FINE_LINE_M = 0.05;
const DOOR_M = 0.9;
const ENTRANCE_M = 1.6;
const TREAD_M = 0.32;
const LINE_CORRIDOR_M = 2;
const WIDEST_STAIRS_M = 6.5;
const LONGEST_FLIGHT_M = 6;
const LIFT_TRIANGLE = [
  [-0.55, 0.15],
  [0.55, 0.15],
  [0, 0.95],
];

/** Draws shapes in metres as SVG in the frame's pixels. */
function createPen({ toPixels, pxPerM }) {
  const trace = (points) =>
    `M${points
      .map((point) =>
        toPixels(point)
          .map((px) => px.toFixed(1))
          .join(' '),
      )
      .join('L')}`;
  const outlineOf = (polygon) => polygon.map((ring) => `${trace(ring)}Z`).join('');
  const stroke = (color, widthM) =>
    `stroke="${color}" stroke-width="${Math.max(1, widthM * pxPerM).toFixed(1)}"`;
  let clips = 0;
  return {
    fill: (polygon, color) =>
      `<path d="${outlineOf(polygon)}" fill="${color}" fill-rule="evenodd"/>`,
    edge: (polygon, color, widthM) => `<path d="${outlineOf(polygon)}" ${stroke(color, widthM)}/>`,
    lines: (lines, color, widthM) =>
      `<path d="${lines.map(trace).join('')}" ${stroke(color, widthM)}/>`,
    within(polygon, content) {
      clips += 1;
      return `<clipPath id="c${clips}"><path d="${outlineOf(polygon)}"/></clipPath><g clip-path="url(#c${clips})">${content}</g>`;
    },
  };
}

const across = (at, direction, widthM) =>
  [-1, 1].map((side) => moved(at, leftOf(direction), (side * widthM) / 2));

function treadsAlong([a, b], widthM) {
  const count = Math.max(1, Math.round(distance(a, b) / TREAD_M));
  return Array.from({ length: count + 1 }, (_, i) =>
    across(between(a, b, i / count), directionTo(a, b), widthM),
  );
}

/** Two flights side by side along the stairwell's length, with a landing at each end. */
function stairMark(pen, polygon) {
  const spanAlong = (run) => boxAround(polygon[0].map(turnedTo(run)));
  const axis = mainAxisOf(polygon);
  const [west, south, east, north] = spanAlong(axis);
  const run = east - west >= north - south ? axis : leftOf(axis);
  const [start, right, end, left] = spanAlong(run);
  const fillsWell = left - right <= WIDEST_STAIRS_M;
  const centre = fillsWell
    ? moved(moved([0, 0], run, (start + end) / 2), leftOf(run), (left + right) / 2)
    : middleOf(polygon);
  const widthM = fillsWell ? left - right : WIDEST_STAIRS_M * 0.6;
  const lengthM = Math.min(LONGEST_FLIGHT_M, (end - start) * 0.6);
  const divider = [-1, 1].map((side) => moved(centre, run, (side * lengthM) / 2));
  const treads = pen.lines(treadsAlong(divider, widthM), colors.tread, FINE_LINE_M);
  return pen.within(polygon, treads + pen.lines([divider], colors.tread, WALL_M));
}

/** The up and down triangles of a lift's buttons. */
function liftMark(pen, polygon) {
  const middle = middleOf(polygon);
  const axis = mainAxisOf(polygon);
  const sizeM = Math.min(0.85, nearestOnOutline(polygon, middle).distance * 0.75);
  const triangle = (up) =>
    LIFT_TRIANGLE.map(([x, y]) =>
      moved(moved(middle, axis, x * sizeM), leftOf(axis), y * up * sizeM),
    );
  return [1, -1].map((up) => pen.fill([triangle(up)], colors.liftMark)).join('');
}

function shaftSvg(pen, { polygon, role, isWalled }) {
  const mark = { lift: liftMark, stairwell: stairMark }[role];
  const edge = isWalled ? '' : pen.edge(polygon, colors.tread, FINE_LINE_M);
  return (
    pen.fill(polygon, role === 'lift' ? colors.lift : colors.shaft) +
    (mark?.(pen, polygon) ?? '') +
    edge
  );
}

function flightSvg(pen, { line, widthM, hasSteps }) {
  const treads = segmentsOfLine(line).flatMap((segment) => treadsAlong(segment, widthM));
  return [
    pen.lines([line], colors.tread, widthM + 2 * FINE_LINE_M),
    pen.lines([line], colors.shaft, widthM),
    hasSteps ? pen.lines(treads, colors.tread, FINE_LINE_M) : '',
  ].join('');
}

function doorwaySvg(pen, { at, normal, isEntrance, isInOuterWall }) {
  const gap = pen.lines(
    [across(at, normal, isEntrance ? ENTRANCE_M : DOOR_M)],
    colors.hall,
    (isInOuterWall ? OUTER_WALL_M : WALL_M) + 0.04,
  );
  return isEntrance
    ? gap + pen.lines([across(at, normal, ENTRANCE_M)], colors.entrance, FINE_LINE_M)
    : gap;
}

/** One floor as SVG: fills, walls, door gaps, treads and lift marks. It holds no text. */
export function planSvg(sketch, frame, fillOf) {
  const pen = createPen(frame);
  const slabs = sketch.slabs.length ? sketch.slabs : [sketch.outline];
  const rooms = sketch.rooms.toSorted((a, b) => areaOf(b.polygon) - areaOf(a.polygon));
  const layers = [
    slabs.map((slab) =>
      pen.fill(
        slab,
        sketch.halls.length || sketch.lines.length || !rooms.length ? colors.slab : colors.hall,
      ),
    ),
    // Edges go under all the fills, so that no seam shows where two corridors meet.
    sketch.halls.map((hall) => pen.edge(hall, colors.hallEdge, 2 * WALL_M)),
    sketch.halls.map(
      (hall) => pen.fill(hall, colors.hall) + pen.edge(hall, colors.hall, FINE_LINE_M),
    ),
    pen.lines(sketch.lines, colors.hall, LINE_CORRIDOR_M),
    sketch.obstacles.map((obstacle) => pen.fill(obstacle, colors.obstacle)),
    rooms.map(
      (room) => pen.fill(room.polygon, fillOf(room)) + pen.edge(room.polygon, colors.wall, WALL_M),
    ),
    sketch.shafts.map((shaft) => shaftSvg(pen, shaft)),
    sketch.flights.map((flight) => flightSvg(pen, flight)),
    sketch.shafts
      .filter(({ isWalled }) => isWalled)
      .map(({ polygon }) => pen.edge(polygon, colors.wall, WALL_M)),
    sketch.walls.map(({ line, isRail }) =>
      pen.lines([line], isRail ? colors.rail : colors.wall, WALL_M),
    ),
    slabs.map((slab) => pen.edge(slab, colors.outerWall, OUTER_WALL_M)),
    sketch.doorways.map((doorway) => doorwaySvg(pen, doorway)),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${frame.width}" height="${frame.height}" fill="none">${layers.flat().join('')}</svg>`;
}
