import { doorsOf } from '../../utils/doors.js';
import { snapFix } from './whereabouts.js';

const NO_ROUTE = { route: null, approach: null };

/** The nodes that someone at a spot can set off from: a room has all its doors. */
export const nodesAt = (world, spot) =>
  spot.placeId ? doorsOf(world.placeById.get(spot.placeId)) : [spot.nodeId];

const quicker = (a, b) => a.etaMin - b.etaMin || a.totalM - b.totalM;

function routeFrom(world, state, nodeId, stepFree, headingDeg) {
  const options = { headingDeg, avoid: state.avoid, language: state.language };
  return world.router().route(nodeId, state.destPlaceId, stepFree, options);
}

function fromSpot(world, state, spot, stepFree) {
  const nodeIds = nodesAt(world, spot);
  const routes = nodeIds.map((id) => routeFrom(world, state, id, stepFree, spot.headingDeg));
  const [route] = routes.filter(Boolean).sort(quicker);
  return route ? { route, approach: null, problem: null } : { ...NO_ROUTE, problem: 'noRoute' };
}

/**
 * GPS cannot tell the foot of a few steps from their top. A route from the easy side would leave a
 * wheelchair facing them, while one from the far side passes the ramp and so serves both.
 */
function fromWorseSide(world, state, fix, route) {
  const ends = world.snapper().endsOfBarriersAt(fix);
  const routes = ends.map((nodeId) => routeFrom(world, state, nodeId, true));
  return [route, ...routes].filter(Boolean).sort(quicker).pop();
}

function fromFix(world, state, fix, stepFree, now) {
  const { nodeIds, problem } = snapFix(world, state, fix, now, stepFree);
  for (const nodeId of nodeIds) {
    const nearest = routeFrom(world, state, nodeId, stepFree);
    if (!nearest) continue;
    const route = stepFree ? fromWorseSide(world, state, fix, nearest) : nearest;
    return { route, approach: [fix.lng, fix.lat], problem: null };
  }
  return { ...NO_ROUTE, problem: problem ?? 'noRoute' };
}

/** Whether a plan's problem is that it has nowhere to start, rather than no way to go. */
export const lacksStart = ({ problem }) =>
  problem === 'needStart' || problem === 'insideBuilding' || problem === 'farFromCampus';

/**
 * Plans the journey's route from an origin, with the journey's step-free choice and blocked ways.
 * @returns {{ origin, route, approach, problem }}
 */
export function plan(world, state, origin, now) {
  if (!origin) return { origin, ...NO_ROUTE, problem: 'needStart' };
  const attempt = (stepFree) =>
    origin.spot
      ? fromSpot(world, state, origin.spot, stepFree)
      : fromFix(world, state, origin.fix, stepFree, now);

  const wanted = attempt(state.stepFree);
  if (wanted.route || !state.stepFree) return { origin, ...wanted };
  const normal = attempt(false);
  return { origin, ...NO_ROUTE, problem: normal.route ? 'noStepFreeRoute' : normal.problem };
}

/** What to tell the walker when a recompute finds nothing and the old line stays. */
export const failureNotice = ({ problem }) => ({
  kind: problem === 'noStepFreeRoute' ? 'rerouteFailedStepFree' : 'rerouteFailed',
});
