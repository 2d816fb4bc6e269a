import PQueue from 'p-queue';

import { storage } from '../device/storage.js';
import { createRecord } from '../services/saved/record.js';
import { showToast } from './toastStore.js';

const queue = new PQueue({ concurrency: 1 });

/** A record in the device's storage. All records share one queue. */
export const openRecord = (format, onValue) => createRecord(format, { storage, queue, onValue });

/** Saves a change that the user made, and tells them if it could not be saved. */
export async function save(record, change) {
  const isSaved = await record.update(change);
  if (!isSaved) showToast('saveFailed');
  return isSaved;
}
