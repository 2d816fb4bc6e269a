import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** False for a moment after `key` changes: as long as the second half of a double tap may take. */
export function useSettled(key) {
  const [settledKey, setSettledKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return settledKey === key;
}
