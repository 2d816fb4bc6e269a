import { create } from 'zustand';

import { FAVOURITES, RECENTS } from '../services/saved/formats.js';
import {
  favouritesWhere,
  holdsPlace,
  MAX_FAVOURITES,
  recentsWhere,
  withFavourite,
  withFavouriteMoved,
  withFavouriteRestored,
  withRecent,
} from '../services/saved/lists.js';
import { randomId } from '../utils/randomId.js';
import { openRecord, save } from './records.js';
import { showToast, useToast } from './toastStore.js';

export const useSaved = create(() => ({ favourites: FAVOURITES.empty, recents: RECENTS.empty }));

export const favouritesRecord = openRecord(FAVOURITES, (favourites) =>
  useSaved.setState({ favourites }),
);
export const recentsRecord = openRecord(RECENTS, (recents) => useSaved.setState({ recents }));

/** Saves a change that adds a place, and says so if the list has no room for it. */
async function saveAddition(placeId, add) {
  // Before the list has loaded, only the write finds out that it is full.
  let wasRefused = false;
  await save(favouritesRecord, (favourites) => {
    const added = add(favourites);
    wasRefused = !holdsPlace(added, placeId);
    return added;
  });
  if (wasRefused) showToast('favouritesFull');
}

async function addFavourite(placeId) {
  if (useSaved.getState().favourites.length >= MAX_FAVOURITES) return showToast('favouritesFull');
  const favourite = { id: randomId(), placeId, createdAt: new Date().toISOString() };
  await saveAddition(placeId, (list) => withFavourite(list, favourite));
}

/** Offers to put back the last of the `removed` favourites, and after that the one before it. */
function offerUndo(removed) {
  const favourite = removed.at(-1);
  const { placeId } = favourite;
  const undo = () => {
    if (removed.length > 1) offerUndo(removed.slice(0, -1));
    return saveAddition(placeId, (list) => withFavouriteRestored(list, favourite));
  };
  showToast('favouriteRemoved', { placeId, undo, removed });
}

export function removeFavourite(placeId) {
  const { favourites } = useSaved.getState();
  const favourite = favourites.find((entry) => entry.placeId === placeId);
  const earlier = useToast.getState().toast?.removed ?? [];
  if (favourite)
    offerUndo([...earlier.filter((entry) => !holdsPlace(favourites, entry.placeId)), favourite]);
  return save(favouritesRecord, (list) => favouritesWhere(list, (id) => id !== placeId));
}

/** Does what the star on the screen offers, so a tap before loading never removes a favourite. */
export const toggleFavourite = (placeId) =>
  holdsPlace(useSaved.getState().favourites, placeId)
    ? removeFavourite(placeId)
    : addFavourite(placeId);

export function moveFavourite(placeId, toIndex) {
  const before = useSaved.getState().favourites;
  const saving = save(favouritesRecord, (list) => withFavouriteMoved(list, placeId, toIndex));
  const { favourites } = useSaved.getState();
  if (favourites !== before) {
    const position = favourites.findIndex((entry) => entry.placeId === placeId) + 1;
    showToast('favouriteMoved', { placeId, position, total: favourites.length });
  }
  return saving;
}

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
