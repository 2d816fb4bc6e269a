import { create, createStore } from 'zustand';

import { isInForeground, onForegroundChange } from '../device/appState.js';
import { askForAccess, readAccess, watchFixes } from '../device/location.js';
import { FRESH_FIX_MS, isUsableFix } from '../services/guidance/whereabouts.js';

// Android's quick settings turn location off without a word to the app, and a failed watch ends.
const CHECK_EVERY_MS = 5000;

export const useLocationStatus = create(() => ({ status: 'unasked', canAskAgain: true }));

/** The last GPS reading, usable or not. */
export const lastReading = createStore(() => null);

let holders = 0;
let inForeground = isInForeground();
let latestCheck = 0;
let checkTimer = null;
let refusedPrecise = false;
// The running watch: { stop, heardAt, usableAt }.
let watch = null;

const isWanted = () => holders > 0 && inForeground;
const isRecent = (time) => time !== null && Date.now() - time < FRESH_FIX_MS;

function setStatus(status, canAskAgain = false) {
  const shown = useLocationStatus.getState();
  if (shown.status === status && shown.canAskAgain === canAskAgain) return;
  useLocationStatus.setState({ status, canAskAgain });
}

function onFix(fix) {
  watch.heardAt = Date.now();
  if (isUsableFix(fix, watch.heardAt)) {
    watch.usableAt = watch.heardAt;
    setStatus('watching');
  }
  lastReading.setState(fix, true);
}

function stopWatch() {
  watch?.stop();
  watch = null;
  if (useLocationStatus.getState().status === 'watching') setStatus('searching');
}

function keepWatching() {
  // A watch that has fallen silent is renewed. One still waiting for its first fix is left to it.
  if (watch?.heardAt && !isRecent(watch.heardAt)) stopWatch();
  watch ??= { heardAt: null, usableAt: null, stop: watchFixes(onFix, stopWatch) };
}

/** Brings the status and the watch into line with what the phone allows now. */
async function check() {
  latestCheck += 1;
  const thisCheck = latestCheck;
  const { access, canAskAgain } = await readAccess();
  if (thisCheck !== latestCheck) return;

  if (access === 'granted' && isWanted()) keepWatching();
  else stopWatch();

  if (access === 'granted') setStatus(watch && isRecent(watch.usableAt) ? 'watching' : 'searching');
  else setStatus(access, canAskAgain && !(access === 'approximate' && refusedPrecise));
}

function onDemandChange() {
  clearInterval(checkTimer);
  if (!isWanted()) return stopWatch();
  checkTimer = setInterval(check, CHECK_EVERY_MS);
  check();
}

onForegroundChange((isForeground) => {
  inForeground = isForeground;
  onDemandChange();
});

/** Asks for the permission with the system's dialog. The outcome is in `useLocationStatus`. */
export async function requestLocation() {
  // Android never says that it has stopped offering precise location, so one refusal is final.
  const isUpgrade = useLocationStatus.getState().status === 'approximate';
  await askForAccess();
  refusedPrecise ||= isUpgrade;
  await check();
}

/** Keeps GPS on, while the app is in front, until the returned function is called. */
export function needLocation() {
  let isHeld = true;
  holders += 1;
  if (holders === 1) onDemandChange();
  return () => {
    if (!isHeld) return;
    isHeld = false;
    holders -= 1;
    if (holders === 0) onDemandChange();
  };
}
