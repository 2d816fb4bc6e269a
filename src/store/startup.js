import { onForegroundChange } from '../device/appState.js';
import { ensureCampus, useCampus } from './campusStore.js';
import { favouritesRecord, pruneSaved, recentsRecord } from './savedStore.js';
import { settingsRecord, useSettings } from './settingsStore.js';
import { showToast } from './toastStore.js';

const RECORDS = [settingsRecord, favouritesRecord, recentsRecord];

const syncRecords = () => Promise.all(RECORDS.map((record) => record.sync()));

// Leaving the app may be the last chance to write, and returning is a chance to read again.
onForegroundChange(syncRecords);

useCampus.subscribe(({ status, placeById }) => {
  if (status === 'ready') pruneSaved(placeById);
});

/** All that the first screen waits for. */
export async function loadSettings() {
  // A second try costs little beside showing onboarding to someone who has been through it.
  if (!(await settingsRecord.sync())) await settingsRecord.sync();
  useSettings.setState({ loaded: true });
}

/** Loads the campus, and then the saved lists, so that removed places are never shown. */
export async function loadTheRest() {
  await ensureCampus();
  await syncRecords();
}

/** Clears every key. Resolves to whether all of them went. */
export async function deleteAllSavedData() {
  const outcomes = await Promise.all(RECORDS.map((record) => record.erase()));
  const isDeleted = outcomes.every(Boolean);
  if (!isDeleted) showToast('deleteFailed');
  return isDeleted;
}
