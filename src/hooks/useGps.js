import { useEffect } from 'react';
import { needLocation } from '../store/locationStore.js';

/** Keeps GPS running while `isNeeded`. */
export function useGps(isNeeded) {
  useEffect(() => (isNeeded ? needLocation() : undefined), [isNeeded]);
}
