import { minBy } from 'es-toolkit/array/minBy';
import { nearestOnSegment } from '../../../src/utils/geo.js';
import { ascending, getOrAdd } from '../../collections.js';
import { between, directionTo, distance, dot, leftOf, minus, moved } from '../geometry/vectors.js';
import { medialAxis } from './medialAxis.js';

// Shares of the distance to the walls.
const ALLOWED_DRIFT = 0.36;
const KEPT_CLEARANCE = 0.45;
const PARALLEL_FACING = 0.985;
const SAME_WIDTH_M = 0.1;
const SHORTEST_FIT_M = 0.6;
const END_GAP_M = 0.35;
const LONGEST_SWERVE_M = 9;
const SHARPEST_SWERVE = Math.cos(Math.PI / 3);
const ELBOW_ROOM_M = 0.55;

/** The runs of the axis between its junctions and ends. A ring counts as one run. */
function runsOf(axis) {
  const walked = new Set();
  const runs = [];
  const walkFrom = (start) => {
    for (const first of start.links.keys()) {
      if (walked.has(first)) continue;
      const run = [start, first];
      while (run.at(-1) !== start && run.at(-1).links.size === 2) {
        run.push([...run.at(-1).links.keys()].find((point) => point !== run.at(-2)));
      }
      run.slice(1, -1).forEach((point) => walked.add(point));
      runs.push(run);
    }
    walked.add(start);
  };
  for (const point of axis) if (point.links.size !== 2) walkFrom(point);
  for (const point of axis) if (!walked.has(point)) walkFrom(point);
  return runs;
}

const marginFor = (points) =>
  Math.min(
    1,
    points.reduce((least, { radius }) => Math.min(least, radius), Infinity),
  ) * KEPT_CLEARANCE;

/** Cuts a run into straight stretches that stay near the middle and clear of the walls. */
function straightStretches(run, walls) {
  if (run.length <= 2) return [run];
  const [from, to] = [run[0].at, run.at(-1).at];
  const drift = (point) => nearestOnSegment(point.at, from, to).distance;
  const isCentred = run.every((point) => drift(point) <= point.radius * ALLOWED_DRIFT);
  if (isCentred && walls.isClear(from, to, marginFor(run))) return [run];
  const cut = run.indexOf(
    minBy(run.slice(1, -1), (point) => -drift(point)),
    1,
  );
  return [run.slice(0, cut + 1), run.slice(cut)].flatMap((part) => straightStretches(part, walls));
}

/** The line that a stretch follows where it runs between parallel walls, if it does. */
function fitLine(stretch) {
  const parallel = stretch.filter(
    (point, i) => point.links.get(stretch[i + 1]) / (2 * point.radius) >= PARALLEL_FACING,
  );
  // A bay is parallel to the far wall too, so only the corridor's usual width counts.
  const usual = parallel.map(({ radius }) => radius).sort(ascending)[(parallel.length - 1) >> 1];
  const centred = parallel
    .filter(({ radius }) => Math.abs(radius - usual) < SAME_WIDTH_M)
    .map(({ at }) => at);
  if (centred.length < 3 || distance(centred[0], centred.at(-1)) < SHORTEST_FIT_M) return null;
  const mean = centred.reduce((sum, at) => moved(sum, at, 1 / centred.length), [0, 0]);
  let [xx, xy, yy] = [0, 0, 0];
  for (const [x, y] of centred.map((at) => minus(at, mean))) {
    [xx, xy, yy] = [xx + x * x, xy + x * y, yy + y * y];
  }
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  const lengthM = distance(centred[0], centred.at(-1));
  return { through: mean, normal: leftOf([Math.cos(angle), Math.sin(angle)]), lengthM };
}

/** The point nearest to all `lines`, drawn weakly to `start` where they leave it free. */
function meetingPoint(lines, start) {
  const pull = 0.02;
  let [xx, xy, yy, x, y] = [pull, 0, pull, 0, 0];
  for (const { through, normal } of lines) {
    const [nx, ny] = normal;
    const offset = dot(normal, minus(through, start));
    [xx, xy, yy] = [xx + nx * nx, xy + nx * ny, yy + ny * ny];
    [x, y] = [x + nx * offset, y + ny * offset];
  }
  return moved(start, [yy * x - xy * y, xx * y - xy * x], 1 / (xx * yy - xy * xy));
}

const farEnd = (leg, corner) => leg.ends.find((end) => end !== corner);

const canStandAt = (corner, at, walls, except) =>
  [...corner.legs].every(
    (leg) => leg === except || walls.isClear(at, farEnd(leg, corner).at, leg.marginM),
  );

/** The axis splits a crossroads into two junctions and rounds a corner into two bends. */
function mergeCloseCorners(legs, walls) {
  for (const leg of legs) {
    const [kept, dropped] = leg.ends;
    if (distance(kept.at, dropped.at) > Math.min(kept.radius, dropped.radius)) continue;
    const isDoubled = [...kept.legs].some(
      (other) => other !== leg && farEnd(other, kept) === dropped,
    );
    const at = between(kept.at, dropped.at);
    // A rung between two parallel lines, as between pillars, is not a crossroads.
    const isRung =
      !leg.isSettled &&
      leg.ends.every((end) => end.legs.size > 2) &&
      distance(kept.at, dropped.at) > 1;
    if (isDoubled || isRung || legs.size === 1) continue;
    if (!leg.ends.every((end) => canStandAt(end, at, walls, leg))) continue;
    legs.delete(leg);
    leg.ends.forEach((end) => end.legs.delete(leg));
    kept.at = at;
    for (const other of dropped.legs) {
      other.ends = other.ends.map((end) => (end === dropped ? kept : end));
      kept.legs.add(other);
    }
    dropped.legs.clear();
  }
}

const footOn = ({ through, normal }, at) => moved(at, normal, dot(normal, minus(through, at)));

/** The leg that carries on from `corner` near enough to `line` for a walker to keep straight. */
function swerveAhead(line, corner, heading, walls) {
  const options = [...corner.legs].filter((leg) => {
    const next = farEnd(leg, corner);
    const foot = footOn(line, next.at);
    const isLesser = (leg.line?.lengthM ?? 0) < Math.min(line.lengthM, LONGEST_SWERVE_M);
    return (
      !leg.isSettled &&
      isLesser &&
      dot(directionTo(corner.at, next.at), heading) > SHARPEST_SWERVE &&
      distance(foot, next.at) < next.radius &&
      walls.isClear(footOn(line, corner.at), foot, ELBOW_ROOM_M)
    );
  });
  return minBy(options, (leg) => -dot(directionTo(corner.at, farEnd(leg, corner).at), heading));
}

/** The axis swerves into each bay and round each pillar; a walker holds the corridor's line. */
function holdLines(legs, walls) {
  const fitted = [...legs]
    .filter(({ line }) => line)
    .sort((a, b) => b.line.lengthM - a.line.lengthM);
  for (const first of fitted) {
    if (first.isSettled) continue;
    first.isSettled = true;
    const { line } = first;
    for (const end of first.ends) {
      const heading = directionTo(footOn(line, farEnd(first, end).at), footOn(line, end.at));
      let corner = end;
      for (let leg; (leg = swerveAhead(line, corner, heading, walls));) {
        const next = farEnd(leg, corner);
        const movable = [corner, next].filter((each) =>
          canStandAt(each, footOn(line, each.at), walls, leg),
        );
        if (movable.length < 2) break;
        for (const each of movable) each.at = footOn(line, each.at);
        Object.assign(leg, { line, isSettled: true });
        corner = next;
      }
    }
  }
}

/** The axis sags towards a side corridor; a walker goes straight past it, and turns square. */
function squareUp(corner, walls) {
  const lines = [...corner.legs].map((leg) => leg.line).filter(Boolean);
  const at = meetingPoint(lines, corner.at);
  if (distance(at, corner.at) <= corner.radius && canStandAt(corner, at, walls)) corner.at = at;
}

/** Runs a dead end on to its end wall, so that the last doors meet it square-on. */
function extendDeadEnd(corner, walls) {
  const [leg] = corner.legs;
  const direction = directionTo(farEnd(leg, corner).at, corner.at);
  const runM = walls.freeRun(corner.at, direction, corner.radius * 2) - END_GAP_M;
  const at = moved(corner.at, direction, runM);
  if (runM > 0 && walls.isClear(corner.at, at, END_GAP_M / 2)) corner.at = at;
}

/**
 * Straight lines down the middle of a polygon's corridors.
 * @returns {{ at: number[] }[][]} pairs of corners; lines that meet share a corner object
 */
export function centreLines(polygon, walls) {
  const axis = medialAxis(polygon, walls);
  const corners = new Map();
  const cornerAt = (point) =>
    getOrAdd(corners, point, () => ({ at: point.at, radius: point.radius, legs: new Set() }));
  const legs = new Set();
  for (const stretch of runsOf(axis).flatMap((run) => straightStretches(run, walls))) {
    if (stretch[0] === stretch.at(-1)) continue;
    const ends = [cornerAt(stretch[0]), cornerAt(stretch.at(-1))];
    const leg = { ends, line: fitLine(stretch), marginM: marginFor(stretch) };
    ends.forEach((end) => end.legs.add(leg));
    legs.add(leg);
  }
  holdLines(legs, walls);
  mergeCloseCorners(legs, walls);
  for (const corner of corners.values()) squareUp(corner, walls);
  for (const corner of corners.values()) if (corner.legs.size === 1) extendDeadEnd(corner, walls);

  const lines = [...legs].map((leg) => leg.ends);
  // A square or round space has a middle but no length.
  const middle = minBy([...axis], (point) => -point.radius);
  return lines.length || !middle
    ? lines
    : [[{ at: middle.at }, { at: moved(middle.at, [1, 0], 0.01) }]];
}
