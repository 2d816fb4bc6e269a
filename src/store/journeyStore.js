import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { onForegroundChange } from '../device/appState.js';
import { feelArrival, feelOffRoute, feelStep } from '../device/haptics.js';
import { askForCompass } from '../device/heading';
import { guide } from '../services/guidance/guide.js';
import { journeyView } from '../services/guidance/journeyView.js';
import { findAnchor } from '../services/guidance/signs.js';
import { INITIAL_STATE } from '../services/guidance/state.js';
import { wakeTime } from '../services/guidance/tracking.js';
import { isRunning } from '../services/guidance/whereabouts.js';
import { ensureCampus, loadedWorld, useCampus } from './campusStore.js';
import { guidanceState } from './guidanceState.js';
import { lastReading, requestLocation, useLocationStatus } from './locationStore.js';
import { recordRecent } from './savedStore.js';
import { useSettings } from './settingsStore.js';
import { showToast } from './toastStore.js';

export const useJourney = create(() => journeyView(null, INITIAL_STATE));

let wakeTimer;
let earlyActions = [];

/** Publishes a view, keeping the parts that are unchanged so that a GPS tick redraws little. */
function publish(view) {
  const shown = useJourney.getState();
  for (const part of ['position', 'start', 'shownFloor', 'setback']) {
    if (shallow(shown[part], view[part])) view[part] = shown[part];
  }
  if (!shallow(shown, view)) useJourney.setState(view);
}

function feelChange(before, after) {
  if (after.navState !== before.navState) {
    if (after.navState === 'arrived') return feelArrival();
    if (after.navState === 'offRoute') return feelOffRoute();
  }
  if (isRunning(after) && after.setback && !before.setback) return feelOffRoute();
  const showsNewStep = after.route !== before.route || after.stepIndex !== before.stepIndex;
  return isRunning(before) && isRunning(after) && showsNewStep ? feelStep() : undefined;
}

function scheduleWake(state) {
  clearTimeout(wakeTimer);
  const due = wakeTime(state);
  if (due === null) return;
  wakeTimer = setTimeout(() => dispatch({ type: 'tick' }), due - Date.now());
  // Under Node, a wait of ten minutes must not keep the process alive.
  wakeTimer.unref?.();
}

/** Some messages give the phone's reason for having no fix. */
const tell = (notice) =>
  showToast(notice.kind, { ...notice, status: useLocationStatus.getState().status });

function dispatch(event) {
  const world = loadedWorld();
  const before = guidanceState.getState();
  const after = guide(world, before, event, Date.now());
  guidanceState.setState(after, true);
  scheduleWake(after);
  feelChange(before, after);
  if (before.navState === 'previewing' && isRunning(after)) recordRecent(after.destPlaceId);
  publish(journeyView(world, after));
  if (after.notice) tell(after.notice);
}

/** Does `action` now, or as soon as the campus has loaded. */
export function whenLoaded(action) {
  if (loadedWorld()) return action();
  earlyActions.push(action);
  ensureCampus();
}

const send = (event) => whenLoaded(() => dispatch(event));

useCampus.subscribe(({ status }) => {
  if (status !== 'ready') return;
  const fix = lastReading.getState();
  if (fix) dispatch({ type: 'fix', fix });
  for (const action of earlyActions) action();
  earlyActions = [];
});

onForegroundChange(() => {
  if (loadedWorld()) dispatch({ type: 'interrupted' });
});

lastReading.subscribe((fix) => {
  if (loadedWorld()) dispatch({ type: 'fix', fix });
});

export function previewRoute(placeId) {
  const { stepFreeDefault, language } = useSettings.getState();
  send({ type: 'preview', placeId, stepFreeDefault, language });
}

/**
 * Sets the position from a sign's link or code, and returns whether that was one of ours.
 * Before the campus has loaded the text is accepted, and a toast gives the outcome later.
 */
export function scanCode(text, { quiet = false } = {}) {
  if (!loadedWorld()) {
    whenLoaded(() => scanCode(text));
    return true;
  }
  const anchor = findAnchor(loadedWorld().campus, text);
  if (anchor) dispatch({ type: 'scan', anchor });
  else if (!quiet) showToast('unknownCode');
  return anchor !== null;
}

/** Hands the position to GPS, after asking for the permission if it is missing. */
export async function startFromMyLocation() {
  askForCompass();
  await requestLocation();
  send({ type: 'myLocation' });
}

export function startNavigation() {
  if (lastReading.getState()) askForCompass();
  send({ type: 'start' });
}

export const setStepFree = (on) => send({ type: 'stepFree', on });
export const showNormalRoute = () => send({ type: 'normalRoute' });
export const chooseStartPlace = (placeId) => send({ type: 'chooseStart', placeId });
export const confirmOutside = () => send({ type: 'outside' });
export const swapEnds = () => send({ type: 'swap' });
export const nextStep = () => send({ type: 'next' });
export const previousStep = () => send({ type: 'previous' });
export const reportBlocked = () => send({ type: 'blocked' });
export const reopenWay = (index) => send({ type: 'reopen', index });
export const endJourney = () => send({ type: 'end' });
