import { create } from 'zustand';

/** How soon, and how far from the first tap, the second half of a double tap lands. */
export const DOUBLE_TAP_MS = 350;
export const DOUBLE_TAP_RADIUS = 32;

/** `shield` is the point of the screen that takes no touch for the moment, or null. */
export const useTaps = create(() => ({ shield: null }));

let lastTouch = null;
let lastTap = null;

/** Notes where a finger came down, since a switch and the map do not say where they were tapped. */
export function noteTouch({ pageX: x, pageY: y }) {
  lastTouch = { x, y };
}

/** Where and when a button was pressed, or null if a key or a screen reader pressed it. */
function tapOf(event) {
  const { pageX: x, pageY: y, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return x === undefined || detail === 0 ? null : { x, y, at: timestamp ?? timeStamp };
}

const isSecondHalf = (first, second) =>
  second.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS;

/**
 * Wraps what a tap does, so that a second tap cannot act on whatever this brings under the finger.
 * Keys and screen readers touch nothing, and so are never held up.
 */
export const shielded = (action) => (eventOrValue) => {
  // A busy phone can let the second tap slip past the shield, but the taps' own times still tell.
  const tap = tapOf(eventOrValue);
  if (tap && lastTap && isSecondHalf(lastTap, tap)) return;
  lastTap = tap;

  const shield = tap ?? lastTouch;
  lastTouch = null;
  if (shield) useTaps.setState({ shield });
  action(eventOrValue);
};

export const lowerShield = () => useTaps.setState({ shield: null });
