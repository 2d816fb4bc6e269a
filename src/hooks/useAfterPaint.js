import { useEffect, useState } from 'react';

const LONGEST_WAIT = { timeout: 1000 };

/** Turns true once the screen is drawn and any waiting taps are handled: the time for heavy work. */
export function useAfterPaint() {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    // Safari has no idle callbacks.
    const whenIdle = globalThis.requestIdleCallback ?? ((callback) => setTimeout(callback));
    const frame = requestAnimationFrame(() => whenIdle(() => setPainted(true), LONGEST_WAIT));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted;
}
