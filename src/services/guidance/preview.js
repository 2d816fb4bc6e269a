import { doorsOf } from '../../utils/doors.js';
import { lacksStart } from './planner.js';
import { plan } from './planning.js';
import { endJourney } from './state.js';
import { currentOrigin, greatCircleM, snapFix, spotAtPlace } from './whereabouts.js';

// Well above what GPS wanders by while its holder stands still.
const REDRAW_AFTER_M = 20;

/** The place that a spot stands at, which a swap makes the destination. */
function placeAt(world, spot) {
  if (!spot) return null;
  if (spot.placeId) return spot.placeId;
  // A room that nobody has drawn only borrows its building's doors.
  const hasThisDoor = (place) => !place.undrawn && doorsOf(place).includes(spot.nodeId);
  return world.campus.places.find(hasThisDoor)?.id ?? null;
}

/** Stairs were accepted only for want of a step-free route, so a new start looks for one again. */
function planPreview(world, state, origin, now) {
  const stepFree = state.stairsWarning && plan(world, { ...state, stepFree: true }, origin, now);
  if (stepFree?.route) return { ...stepFree, stepFree: true, stairsWarning: false };
  return plan(world, state, origin, now);
}

export const previewFrom = (world, state, origin, now) => ({
  ...state,
  ...planPreview(world, state, origin, now),
  startPlaceId: placeAt(world, origin?.spot),
  setback: null,
});

export function openPreview(world, state, { placeId, stepFreeDefault, language }, now) {
  if (!world.placeById.has(placeId)) return state;
  // Changing the destination keeps the start and the switch, but not the consent to stairs.
  const isChange = state.navState === 'previewing';
  const stepFree = isChange ? state.stepFree || state.stairsWarning : stepFreeDefault;
  const ended = endJourney(world, state);
  const origin = isChange && state.origin?.isSwapped ? state.origin : currentOrigin(ended, now);
  const journey = { navState: 'previewing', destPlaceId: placeId, stepFree, language };
  return previewFrom(world, { ...ended, ...journey }, origin, now);
}

export function setStepFree(world, state, { on }, now) {
  return previewFrom(world, { ...state, stepFree: on, stairsWarning: false }, state.origin, now);
}

export function showNormalRoute(world, state, event, now) {
  if (state.problem !== 'noStepFreeRoute') return state;
  return previewFrom(world, { ...state, stepFree: false, stairsWarning: true }, state.origin, now);
}

export const canSwap = ({ navState, startPlaceId, destPlaceId }) =>
  navState === 'previewing' && startPlaceId !== null && startPlaceId !== destPlaceId;

/** A swap says nothing of where the walker is, so its start belongs to the preview alone. */
export function swapEnds(world, state, event, now) {
  if (!canSwap(state)) return state;
  const destination = world.placeById.get(state.destPlaceId);
  const origin =
    placeAt(world, state.spot) === destination.id
      ? { spot: state.spot }
      : { spot: spotAtPlace(world, 'chosen', destination, now), isSwapped: true };
  const swapped = previewFrom(world, { ...state, destPlaceId: state.startPlaceId }, origin, now);
  if (swapped.route || !state.route) return swapped;
  return { ...state, setback: { origin, problem: swapped.problem, closedStep: null } };
}

/** Fills in a waiting preview, and redraws a drawn one only for a walker who has really moved. */
export function previewAfterFix(world, state, now) {
  const { spot, origin, fix } = state;
  if (spot || origin?.isSwapped) return state;
  if (lacksStart(state)) return previewFrom(world, state, { fix }, now);
  if (snapFix(world, state, fix, now).problem !== null) return state;

  const isStillThere = origin.fix && greatCircleM(origin.fix, fix) <= REDRAW_AFTER_M;
  if (isStillThere) return { ...state, origin: { fix: { ...origin.fix, at: fix.at } } };
  return previewFrom(world, state, { fix }, now);
}
