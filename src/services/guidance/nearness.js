import { haversineM } from '../../utils/geo.js';
import { remember } from '../../utils/remember.js';
import { currentOrigin, isKnownOutside, greatCircleM, snapFix } from './whereabouts.js';

// Costs take a search of the whole graph, and results must not reshuffle as GPS wanders.
const SAME_PLACE_M = 25;
// More than any walk inside one building.
const COST_OF_ANOTHER_BUILDING = 100_000;

const isSameOrigin = (a, b) =>
  a.fix && b.fix ? greatCircleM(a.fix, b.fix) <= SAME_PLACE_M : a.spot?.nodeId === b.spot?.nodeId;

function buildingAround(world, state, { fix }, now) {
  if (!fix || isKnownOutside(state, now)) return undefined;
  const { distanceToBuilding } = world.snapper();
  return world.campus.buildings.find(({ id }) => distanceToBuilding(fix, id) === 0)?.id;
}

/** GPS knows no floor, so this is the nearest door on the floor that is nearest to the ground. */
function doorNearFix({ campus, nodeById }, buildingId, fix) {
  const doors = campus.places
    .filter((place) => place.buildingId === buildingId)
    .map(({ doorNodeId }) => nodeById.get(doorNodeId));
  const height = (node) => Math.abs(node.level ?? 0);
  const away = (node) => haversineM(fix.lng, fix.lat, node.lng, node.lat);
  return doors.sort((a, b) => height(a) - height(b) || away(a) - away(b))[0]?.id;
}

function fromInside(world, nodeId, buildingId, stepFree) {
  const costTo = world.router().costsFrom(nodeId, stepFree);
  return {
    costTo: (place) =>
      costTo(place) + (place.buildingId === buildingId ? 0 : COST_OF_ANOTHER_BUILDING),
    walkTo: () => undefined,
  };
}

function fromNode(world, nodeId, stepFree) {
  const { costTo, walkTo } = world.router().reachFrom(nodeId, stepFree);
  return { costTo, walkTo: remember(Infinity, walkTo) };
}

/**
 * Makes a function that gives `{ costTo(place), walkTo(place) }` for a guidance state, or undefined
 * where the walker's position is unknown. With a fix inside a building, that building's places come
 * first and no distance is given.
 */
export function createNearness(world) {
  let last = null;

  return (state, stepFree, now) => {
    const origin = currentOrigin(state, now);
    if (!origin) return undefined;
    const buildingId = buildingAround(world, state, origin, now);
    const isAsBefore = last?.stepFree === stepFree && last.buildingId === buildingId;
    if (isAsBefore && isSameOrigin(last.origin, origin)) return last.nearness;

    const doorId =
      buildingId === undefined ? undefined : doorNearFix(world, buildingId, origin.fix);
    const nodeId =
      doorId ?? origin.spot?.nodeId ?? snapFix(world, state, origin.fix, now, stepFree).nodeIds[0];
    if (nodeId === undefined) return undefined;
    const nearness = doorId
      ? fromInside(world, nodeId, buildingId, stepFree)
      : fromNode(world, nodeId, stepFree);
    last = { origin, stepFree, buildingId, nearness };
    return nearness;
  };
}
