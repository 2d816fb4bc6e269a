import { doorsOf } from '../../utils/doors.js';

/**
 * @typedef {object} Trip
 * @property {import('./whereabouts.js').Origin} origin
 * @property {string} destPlaceId
 * @property {boolean} stepFree
 * @property {'ar'|'en'} [language]
 * @property {object[]} [avoid] The `blockable` values of the steps that cannot be done.
 * @property {boolean} [knownOutside] Whether the walker has said that a fix is not indoors.
 *
 * @typedef {object} Plan
 * @property {?object} route
 * @property {?number[]} approach The fix that the route line starts from, as [lng, lat].
 * @property {null|'noRoute'|'noStepFreeRoute'|'needStart'|'insideBuilding'|'farFromCampus'} problem
 * @property {?object} normalRoute What there is to offer for want of a step-free route.
 */

export const NO_PLAN = { route: null, approach: null, problem: null, normalRoute: null };

/** Whether a plan's problem is that it has nowhere to start, rather than no way to go. */
export const lacksStart = ({ problem }) =>
  problem === 'needStart' || problem === 'insideBuilding' || problem === 'farFromCampus';

/** The routes that exist from some nodes, cheapest first. */
function routesFrom(world, { destPlaceId, stepFree, language, avoid }, nodeIds, headingDeg) {
  return nodeIds
    .map((id) => world.router().route(id, destPlaceId, stepFree, { headingDeg, avoid, language }))
    .filter(Boolean)
    .sort((a, b) => a.cost - b.cost);
}

function fromSpot(world, trip) {
  const { nodeId, placeId, headingDeg } = trip.origin.spot;
  const nodeIds = placeId ? doorsOf(world.placeById.get(placeId)) : [nodeId];
  const [route] = routesFrom(world, trip, nodeIds, headingDeg);
  return route ? { route } : { problem: 'noRoute' };
}

/**
 * GPS cannot tell the foot of a few steps from their top. A route from the easy side would leave a
 * wheelchair facing them, while one from the far side passes the ramp and so serves both.
 */
function fromBeyondNearbySteps(world, trip, route) {
  const ends = world.snapper().endsOfBarriersAt(trip.origin.fix);
  const longest = routesFrom(world, trip, ends).pop();
  return longest?.cost > route.cost ? longest : route;
}

function fromFix(world, trip) {
  const { origin, stepFree, knownOutside } = trip;
  const { nodeIds, problem } = world.snapper().snap(origin.fix, { stepFree, knownOutside });
  for (const nodeId of nodeIds) {
    const [nearest] = routesFrom(world, trip, [nodeId]);
    if (!nearest) continue;
    const route = stepFree ? fromBeyondNearbySteps(world, trip, nearest) : nearest;
    return { route, approach: [origin.fix.lng, origin.fix.lat] };
  }
  return { problem: problem ?? 'noRoute' };
}

/**
 * Plans a trip from a sign, a place, a node or a fix. The app and the `route` command both use it.
 * @param {object} world
 * @param {Trip} trip
 * @returns {Plan}
 */
export function planTrip(world, trip) {
  const attempt = trip.origin.spot ? fromSpot : fromFix;
  const wanted = attempt(world, trip);
  if (wanted.route || !trip.stepFree) return { ...NO_PLAN, ...wanted };
  const { route, problem } = attempt(world, { ...trip, stepFree: false });
  return {
    ...NO_PLAN,
    ...(route ? { problem: 'noStepFreeRoute', normalRoute: route } : { problem }),
  };
}
