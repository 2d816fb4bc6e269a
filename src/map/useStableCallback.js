import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and always calls the latest `callback`, if there is one. */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current?.(...args), []);
}
