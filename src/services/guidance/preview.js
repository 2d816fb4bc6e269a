import { doorsOf } from '../../utils/doors.js';
import { failureNotice, lacksStart, plan } from './planning.js';
import { NO_JOURNEY } from './state.js';
import { currentOrigin, metresBetween, snapFix, spotAtPlace } from './whereabouts.js';

// Well above what GPS wanders by while its holder stands still.
const REDRAW_AFTER_M = 20;

/** The place that the start stands at, which a swap makes the destination. */
function placeAtStart(world, origin) {
  const spot = origin?.spot;
  if (!spot) return null;
  if (spot.placeId) return spot.placeId;
  return world.campus.places.find((place) => doorsOf(place).includes(spot.nodeId))?.id ?? null;
}

/** Stairs were accepted only for want of a step-free route, so a new start looks for one again. */
function planPreview(world, state, origin, now) {
  const stepFree = state.stairsWarning && plan(world, { ...state, stepFree: true }, origin, now);
  if (stepFree?.route) return { ...stepFree, stepFree: true, stairsWarning: false };
  return plan(world, state, origin, now);
}

function previewFrom(world, state, origin, now) {
  return {
    ...state,
    ...planPreview(world, state, origin, now),
    spot: origin?.fix ? null : state.spot,
    startPlaceId: placeAtStart(world, origin),
  };
}

/** Plans the preview again from wherever the walker is now known to be. */
export const refreshPreview = (world, state, now) =>
  previewFrom(world, state, currentOrigin(state, now), now);

export function openPreview(world, state, { placeId, stepFreeDefault, language }, now) {
  if (!world.placeById.has(placeId)) return state;
  // Changing the destination keeps the start and the switch, but not the consent to stairs.
  const isChange = state.navState === 'previewing';
  const stepFree = isChange ? state.stepFree || state.stairsWarning : stepFreeDefault;
  const origin = currentOrigin(state, now) ?? (isChange ? state.origin : null);
  const journey = { navState: 'previewing', destPlaceId: placeId, stepFree, language };
  return previewFrom(world, { ...state, ...NO_JOURNEY, ...journey }, origin, now);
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

export function swapEnds(world, state, event, now) {
  if (!canSwap(state)) return state;
  const spot = spotAtPlace(world, 'chosen', world.placeById.get(state.destPlaceId), now);
  const swapped = refreshPreview(world, { ...state, spot, destPlaceId: state.startPlaceId }, now);
  return swapped.route || !state.route ? swapped : { ...state, notice: failureNotice(swapped) };
}

/** Fills in a waiting preview, and redraws a drawn one only for a walker who has really moved. */
export function previewAfterFix(world, state, now) {
  if (state.spot) return state;
  if (lacksStart(state)) return refreshPreview(world, state, now);

  const plannedFrom = state.origin.fix;
  if (plannedFrom && metresBetween(plannedFrom, state.fix) <= REDRAW_AFTER_M) return state;
  const canStartHere = snapFix(world, state, state.fix, now).problem === null;
  return canStartHere ? refreshPreview(world, state, now) : state;
}
