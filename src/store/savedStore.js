import { create } from 'zustand';

import { FAVOURITES, RECENTS } from '../services/saved/formats.js';
import {
  favouritesWhere,
  holdsPlace,
  MAX_FAVOURITES,
  recentsWhere,
  withFavourite,
  withFavouriteMoved,
  withRecent,
} from '../services/saved/lists.js';
import { randomId } from '../utils/randomId.js';
import { openRecord, save } from './records.js';
import { showToast } from './toastStore.js';

export const useSaved = create(() => ({ favourites: FAVOURITES.empty, recents: RECENTS.empty }));

export const favouritesRecord = openRecord(FAVOURITES, (favourites) =>
  useSaved.setState({ favourites }),
);
export const recentsRecord = openRecord(RECENTS, (recents) => useSaved.setState({ recents }));

async function addFavourite(placeId) {
  if (useSaved.getState().favourites.length >= MAX_FAVOURITES) {
    showToast('favouritesFull');
    return;
  }
  const favourite = { id: randomId(), placeId, createdAt: new Date().toISOString() };
  // Before the list has loaded, only the write finds out that it is full.
  let wasRefused = false;
  await save(favouritesRecord, (favourites) => {
    const added = withFavourite(favourites, favourite);
    wasRefused = !holdsPlace(added, placeId);
    return added;
  });
  if (wasRefused) showToast('favouritesFull');
}

export const removeFavourite = (placeId) =>
  save(favouritesRecord, (favourites) => favouritesWhere(favourites, (id) => id !== placeId));

/** Does what the star on the screen offers, so a tap before loading never removes a favourite. */
export const toggleFavourite = (placeId) =>
  holdsPlace(useSaved.getState().favourites, placeId)
    ? removeFavourite(placeId)
    : addFavourite(placeId);

export const moveFavourite = (placeId, toIndex) =>
  save(favouritesRecord, (favourites) => withFavouriteMoved(favourites, placeId, toIndex));

export function recordRecent(placeId) {
  const recent = { placeId, lastUsedAt: new Date().toISOString() };
  return save(recentsRecord, (recents) => withRecent(recents, recent));
}

export const clearRecents = () => save(recentsRecord, () => RECENTS.empty);

/** Silently drops the entries whose place has left the campus. */
export function pruneSaved(placeById) {
  const exists = (placeId) => placeById.has(placeId);
  return Promise.all([
    favouritesRecord.update((favourites) => favouritesWhere(favourites, exists)),
    recentsRecord.update((recents) => recentsWhere(recents, exists)),
  ]);
}
