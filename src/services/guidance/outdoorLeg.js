import { localPlane, nearestOnSegment } from '../../utils/geo.js';

/**
 * @typedef {object} Leg A part of a route that lies outdoors, from one door or end to the next.
 * @property {number} first The step that begins it.
 * @property {number} last The step that ends it: an entrance or the arrival.
 */

const legsByRoute = new WeakMap();

function measureLeg(world, route, first, last) {
  const firstIndex = route.steps[first].pathIndex;
  const nodes = route.nodeIds
    .slice(firstIndex, route.steps[last].pathIndex + 1)
    .map((id) => world.nodeById.get(id));
  const plane = localPlane(nodes[0].lng, nodes[0].lat);
  const points = nodes.map(({ lng, lat }) => plane.toMetres(lng, lat));
  const alongM = [0];
  for (let i = 1; i < points.length; i += 1) {
    const [x, y] = points[i - 1];
    alongM.push(alongM[i - 1] + Math.hypot(points[i][0] - x, points[i][1] - y));
  }
  const pointIndexOf = (stepIndex) => route.steps[stepIndex].pathIndex - firstIndex;
  const afterStepM = (stepIndex) => alongM[points.length - 1] - alongM[pointIndexOf(stepIndex)];
  return { first, last, plane, points, alongM, pointIndexOf, afterStepM };
}

function outdoorLegs(world, route) {
  const legs = [];
  // A route that starts just outside a door may open with the step that enters it.
  let first = world.nodeById.get(route.startNodeId).buildingId == null ? 0 : null;
  route.steps.forEach((step, index) => {
    const endsLeg = step.buildingId != null || index === route.steps.length - 1;
    if (first === null && step.buildingId == null) first = index;
    if (first === null || !endsLeg) return;
    legs.push(measureLeg(world, route, first, index));
    first = null;
  });
  return legs;
}

/** @returns {?Leg} The leg that the walker is on while a step is on the card, if outdoors. */
export function legAt(world, route, stepIndex) {
  if (!legsByRoute.has(route)) legsByRoute.set(route, outdoorLegs(world, route));
  // The step that leaves a building is still done inside it.
  const holdsStep = ({ first, last }) =>
    stepIndex <= last && (stepIndex > first || (stepIndex === first && !route.steps[first].exit));
  return legsByRoute.get(route).find(holdsStep) ?? null;
}

/** How a fix lies to a leg. `approach` is the point that the route line starts from. */
export function locate(leg, fix, approach) {
  const { points, alongM, plane, pointIndexOf } = leg;
  const point = plane.toMetres(fix.lng, fix.lat);
  const lineStart = approach && leg.first === 0 ? plane.toMetres(...approach) : points[0];
  // Entry i is the line that ends at point i, so entry 0 is the approach.
  const nearest = points.map((to, i) => nearestOnSegment(point, points[i - 1] ?? lineStart, to));

  function nearestAmong(from, to) {
    let best = from;
    for (let i = from + 1; i <= to; i += 1) {
      if (nearest[i].distance <= nearest[best].distance) best = i;
    }
    return best;
  }
  const distanceTo = ([x, y]) => Math.hypot(point[0] - x, point[1] - y);
  const lastPoint = points.length - 1;

  return {
    offLineM: nearest[nearestAmong(0, lastPoint)].distance,
    fromLineStartM: distanceTo(lineStart),
    fromStepM: (stepIndex) => distanceTo(points[pointIndexOf(stepIndex)]),

    /** How much nearer the fix is to the line after a step than to the line before it. */
    pastStepM(stepIndex) {
      const at = pointIndexOf(stepIndex);
      const after =
        at < lastPoint ? nearest[nearestAmong(at + 1, lastPoint)].distance : distanceTo(points[at]);
      // A route may double back over its approach, so the first step is judged by its node.
      const before = at === 0 ? distanceTo(points[0]) : nearest[nearestAmong(0, at)].distance;
      return before - after;
    },

    /** The walk that is left to a step. */
    toStepM(stepIndex) {
      const at = pointIndexOf(stepIndex);
      const i = nearestAmong(Math.min(1, at), at);
      const lineM = i === 0 ? 0 : (1 - nearest[i].fraction) * (alongM[i] - alongM[i - 1]);
      const sidewaysM = i === 0 ? distanceTo(points[0]) : nearest[i].distance;
      return Math.hypot(alongM[at] - alongM[i] + lineM, sidewaysM);
    },
  };
}
