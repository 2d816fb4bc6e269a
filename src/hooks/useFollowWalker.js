import { useEffect } from 'react';
import { useJourney } from '../store/journeyStore.js';
import { clearSelection, faceWay, useMapView } from '../store/mapViewStore.js';
import { followWalker } from '../store/routeView.js';

/** Keeps the map on the walker, facing their way. A pan stops that until the next step. */
export function useFollowWalker() {
  useEffect(() => {
    clearSelection();
    followWalker();
    const stopFollowing = useJourney.subscribe((now, before) => {
      if (now.navState === 'idle' || now.navState === 'previewing') return;
      const isNewStep =
        now.route !== before.route ||
        now.stepIndex !== before.stepIndex ||
        now.setback !== before.setback;
      const hasMoved = now.setback
        ? now.position !== before.position
        : now.liveDistanceM !== before.liveDistanceM;
      if (isNewStep || (hasMoved && !useMapView.getState().movedByUser)) followWalker();
    });
    return () => {
      stopFollowing();
      faceWay(null);
    };
  }, []);
}
