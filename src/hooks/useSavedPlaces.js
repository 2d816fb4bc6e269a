import { useMemo } from 'react';
import { useCampus } from '../store/campusStore.js';
import { useSaved } from '../store/savedStore.js';

/** The places of the 'favourites' or 'recents' list, in its order. */
export function useSavedPlaces(list) {
  const entries = useSaved((saved) => saved[list]);
  const placeById = useCampus((state) => state.placeById);
  return useMemo(
    () => entries.map(({ placeId }) => placeById.get(placeId)).filter(Boolean),
    [entries, placeById],
  );
}
