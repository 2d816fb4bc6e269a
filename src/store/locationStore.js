import { create, createStore } from 'zustand';

import { isInForeground, onForegroundChange } from '../device/appState.js';
import { askForAccess, readAccess, watchFixes } from '../device/location';
import { createFixDater } from '../services/guidance/fixTime.js';
import { FRESH_FIX_MS, isUsableFix } from '../services/guidance/whereabouts.js';

// Android's quick settings turn location off without a word to the app, and a failed watch ends.
const CHECK_EVERY_MS = 5000;
// A phone with no Google services accepts a watch, and never reports a fix or a failure.
const GIVE_UP_AFTER_MS = 60_000;

/** `status` is an Access other than 'granted', or else 'searching', 'noSignal' or 'watching'. */
export const useLocationStatus = create(() => ({ status: 'unasked' }));

/** The last GPS reading, usable or not. */
export const lastReading = createStore(() => null);

/** Whether `status` is the user's own refusal, which the phone's settings can undo. */
export const isRefused = (status) => status === 'denied' || status === 'approximate';

const dated = createFixDater();
let holders = 0;
let checks = Promise.resolve();
let checkTimer = null;
// The running watch: { stop, heardAt }.
let watch = null;
// Since GPS was last wanted and allowed, through any renewed watches: { since, usableAt }.
let search = null;

const isWanted = () => holders > 0 && isInForeground();
const isRecent = (time) => time !== null && Date.now() - time < FRESH_FIX_MS;

function setStatus(status) {
  if (useLocationStatus.getState().status !== status) useLocationStatus.setState({ status });
}

function signalStatus() {
  if (!search) return 'searching';
  if (watch && isRecent(search.usableAt)) return 'watching';
  const silentMs = Date.now() - (search.usableAt ?? search.since);
  return silentMs < GIVE_UP_AFTER_MS ? 'searching' : 'noSignal';
}

function onFix(reading) {
  watch.heardAt = Date.now();
  const fix = dated(reading, watch.heardAt);
  if (isUsableFix(fix, watch.heardAt)) {
    search.usableAt = watch.heardAt;
    setStatus('watching');
  }
  lastReading.setState(fix, true);
}

function stopWatch() {
  watch?.stop();
  watch = null;
  if (useLocationStatus.getState().status === 'watching') setStatus('searching');
}

function stopSearch() {
  stopWatch();
  search = null;
}

function keepSearching() {
  search ??= { since: Date.now(), usableAt: null };
  // A watch that has fallen silent is renewed. One still waiting for its first fix is left to it.
  if (watch?.heardAt && !isRecent(watch.heardAt)) stopWatch();
  watch ??= { heardAt: null, stop: watchFixes(onFix, stopWatch) };
}

async function followAccess() {
  const access = await readAccess();
  if (access === 'granted' && isWanted()) keepSearching();
  else stopSearch();
  setStatus(access === 'granted' ? signalStatus() : access);
}

/** Brings the status and the watch into line with what the phone allows now. Checks take turns. */
const check = () => (checks = checks.then(followAccess, followAccess));

function onDemandChange() {
  clearInterval(checkTimer);
  if (!isWanted()) return stopSearch();
  checkTimer = setInterval(check, CHECK_EVERY_MS);
  check();
}

onForegroundChange(onDemandChange);

/** Asks for whatever permission is missing. The outcome is in `useLocationStatus`. */
export async function requestLocation() {
  // Android pauses the app for every request, even one that it answers with no dialog.
  if ((await readAccess()) !== 'granted') await askForAccess();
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
