import { useMemo } from 'react';
import { useCampus } from '../store/campusStore.js';

/** The campus's gates: where someone who is not there yet will start. */
export function useGates() {
  const places = useCampus((state) => state.campus?.places);
  return useMemo(() => places?.filter((place) => place.type === 'gate') ?? [], [places]);
}
