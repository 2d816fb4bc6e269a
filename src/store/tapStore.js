import { create } from 'zustand';

/** How soon, and how far from the first tap, the second half of a double tap lands. */
const DOUBLE_TAP_MS = 350;
export const DOUBLE_TAP_RADIUS = 32;
const LEAST_SHIELD_MS = 100;

/**
 * `shield` is the point of the screen that takes no touch for the moment, or null. Over a button that
 * is tapped in runs, its `repeat` takes the taps in the button's place.
 */
export const useTaps = create(() => ({ shield: null }));

let lastTouch = null;
let lastTap = null;

/** Where and when a button was pressed, or null if a key or a screen reader pressed it. */
function tapOf(event) {
  const { pageX: x, pageY: y, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  return x === undefined || detail === 0 ? null : { x, y, at: timestamp ?? timeStamp };
}

/** Notes where and when a finger came down, since a switch and the map do not say. */
export function noteTouch(event) {
  lastTouch = tapOf(event);
}

const isSecondHalf = (first, second) =>
  second.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS;

/**
 * Wraps what a tap does, so that a second tap cannot act on whatever this brings under the finger.
 * Keys and screen readers touch nothing, and so are never held up.
 * An action that `repeats` is also done for a later tap on a shield that a busy phone has left up.
 */
export const shielded = (action, repeats = false) =>
  function guarded(eventOrValue) {
    // A busy phone can let the second tap slip past the shield, but the taps' own times still tell.
    const tap = eventOrValue?.nativeEvent ? tapOf(eventOrValue) : lastTouch;
    lastTouch = null;
    if (tap && lastTap && isSecondHalf(lastTap, tap)) return;
    lastTap = tap;

    const repeat = repeats ? guarded : undefined;
    if (tap) useTaps.setState({ shield: { x: tap.x, y: tap.y, raisedAt: Date.now(), repeat } });
    action(eventOrValue);
  };

/**
 * How long a shield that has just been drawn stays. The time that drawing took counts, or a slow
 * phone would swallow brisk, deliberate taps; but a tap that queued up meanwhile must still meet it.
 */
export const shieldTimeLeft = ({ raisedAt }, now) =>
  Math.max(LEAST_SHIELD_MS, DOUBLE_TAP_MS - Math.max(0, now - raisedAt));

export const lowerShield = () => useTaps.setState({ shield: null });
