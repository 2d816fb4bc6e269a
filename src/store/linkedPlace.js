import { create } from 'zustand';
import { isRunning } from '../services/guidance/whereabouts.js';
import { endJourney, useJourney } from './journeyStore.js';
import { selectPlace } from './mapViewStore.js';

/** `place` came by a link in mid-route, and waits for the walker to say whether to end the route. */
export const useLinkedPlace = create(() => ({ place: null }));

export const dropLinkedPlace = () => useLinkedPlace.setState({ place: null });

export function endJourneyAndShow(place) {
  endJourney();
  selectPlace(place);
}

/** Shows a link's place, unless that would end a running route. One that leads there goes on. */
export function offerLinkedPlace(place) {
  const journey = useJourney.getState();
  if (!isRunning(journey)) endJourneyAndShow(place);
  else useLinkedPlace.setState({ place: place.id === journey.destPlaceId ? null : place });
}
