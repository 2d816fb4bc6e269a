import { currentOrigin, metresBetween, snapFix } from './whereabouts.js';

// Costs take a search of the whole graph, and results must not reshuffle as GPS wanders.
const SAME_PLACE_M = 25;

const isSameOrigin = (a, b) =>
  a.fix && b.fix ? metresBetween(a.fix, b.fix) <= SAME_PLACE_M : a.spot?.nodeId === b.spot?.nodeId;

/**
 * Makes a function that gives the search its `costTo(place)` for a guidance state, or undefined
 * where the walker's position is unknown.
 */
export function createNearness(world) {
  let last = null;

  return (state, stepFree, now) => {
    const origin = currentOrigin(state, now);
    if (!origin) return undefined;
    if (last?.stepFree === stepFree && isSameOrigin(last.origin, origin)) return last.costTo;

    const nodeId =
      origin.spot?.nodeId ?? snapFix(world, state, origin.fix, now, stepFree).nodeIds[0];
    if (nodeId === undefined) return undefined;
    last = { origin, stepFree, costTo: world.router().costsFrom(nodeId, stepFree) };
    return last.costTo;
  };
}
