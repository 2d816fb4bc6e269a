import { create } from 'zustand';

/** How far from the first tap the second half of a double tap may land. Under a button's width. */
export const SHIELD_RADIUS = 32;

/** `shield` is the point of the screen that takes no touch for the moment, or null. */
export const useTaps = create(() => ({ shield: null }));

let lastTouch = null;

/** Notes where a finger came down, and returns whether that is on the shield. */
export function noteTouch({ pageX: x, pageY: y }) {
  const { shield } = useTaps.getState();
  lastTouch = { x, y };
  return (
    shield !== null && Math.max(Math.abs(x - shield.x), Math.abs(y - shield.y)) < SHIELD_RADIUS
  );
}

/**
 * Wraps what a tap does, so that a second tap cannot act on whatever this brings under the finger.
 * Keys and screen readers touch nothing, and so raise no shield.
 */
export const shielded =
  (action) =>
  (...details) => {
    if (lastTouch) useTaps.setState({ shield: lastTouch });
    lastTouch = null;
    return action(...details);
  };

export const lowerShield = () => useTaps.setState({ shield: null });
