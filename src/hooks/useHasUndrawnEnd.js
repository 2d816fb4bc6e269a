import { useCampus } from '../store/campusStore.js';
import { useJourney } from '../store/journeyStore.js';

/** Whether the journey starts or ends at a room that nobody has drawn. */
export function useHasUndrawnEnd() {
  const startPlaceId = useJourney((journey) => journey.start?.placeId);
  const destPlaceId = useJourney((journey) => journey.destPlaceId);
  return useCampus(({ placeById }) =>
    [startPlaceId, destPlaceId].some((id) => placeById.get(id)?.undrawn),
  );
}
