import { useCallback, useState } from 'react';

/** A view's measured height, and the `onLayout` that measures it. */
export function useHeight(estimate = 0) {
  const [height, setHeight] = useState(estimate);
  const onLayout = useCallback((event) => {
    const measured = Math.round(event.nativeEvent.layout.height);
    if (measured > 0) setHeight(measured);
  }, []);
  return [height, onLayout];
}
