export const MAX_FAVOURITES = 100;
export const MAX_RECENTS = 20;

// Each rule returns the list itself where it changes nothing, so that nothing is written.

export const holdsPlace = (list, placeId) => list.some((entry) => entry.placeId === placeId);

const only = (list, isKept) => (list.every(isKept) ? list : list.filter(isKept));

const numbered = (favourites) =>
  favourites.every(({ order }, index) => order === index)
    ? favourites
    : favourites.map((favourite, order) => ({ ...favourite, order }));

/** Adds `{ id, placeId, createdAt }` at the end. A full list is left as it is. */
export function withFavourite(favourites, favourite) {
  if (favourites.length >= MAX_FAVOURITES || holdsPlace(favourites, favourite.placeId)) {
    return favourites;
  }
  return [...favourites, { ...favourite, order: favourites.length }];
}

export const favouritesWhere = (favourites, keepsPlace) =>
  numbered(only(favourites, ({ placeId }) => keepsPlace(placeId)));

export function withFavouriteMoved(favourites, placeId, toIndex) {
  const from = favourites.findIndex((favourite) => favourite.placeId === placeId);
  const to = Math.max(0, Math.min(favourites.length - 1, toIndex));
  if (from < 0 || from === to) return favourites;
  const moved = [...favourites];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return numbered(moved);
}

/** Puts a removed favourite back where it stood. */
export const withFavouriteRestored = (favourites, favourite) =>
  withFavouriteMoved(withFavourite(favourites, favourite), favourite.placeId, favourite.order);

export const recentsWhere = (recents, keepsPlace) =>
  only(recents, ({ placeId }) => keepsPlace(placeId));

/** Puts `{ placeId, lastUsedAt }` first. The list's order, not the clock, says what is newest. */
export const withRecent = (recents, recent) =>
  [recent, ...recents.filter(({ placeId }) => placeId !== recent.placeId)].slice(0, MAX_RECENTS);
