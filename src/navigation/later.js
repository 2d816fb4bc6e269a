import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { create } from 'zustand';
import Loading from '../components/common/Loading.js';

const useParts = create(() => null);

/** Fetches the parts that the first screen and Search do without. */
export const loadLaterParts = async () => useParts.setState(await import('./laterParts.js'), true);

/**
 * Stands for a component of laterParts.js. React's `lazy` would hold back one that is already
 * fetched for 300 ms, and would never try a failed fetch again.
 */
function later(name) {
  return function Later(props) {
    const Part = useParts()?.[name];
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!Part) loadLaterParts().catch(showBoundary);
    }, [Part, showBoundary]);
    return Part ? <Part {...props} /> : <Loading />;
  };
}

export const NavigationScreen = later('NavigationScreen');
export const PlaceDetailSheet = later('PlaceDetailSheet');
export const RoutePreviewScreen = later('RoutePreviewScreen');
export const SavedScreen = later('SavedScreen');
