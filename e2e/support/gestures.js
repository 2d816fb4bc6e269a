import { setTimeout as delay } from 'node:timers/promises';
import { expect } from '@playwright/test';

const DOUBLE_TAP_GAP_MS = 150;

/** What a hand does beyond a plain tap. `el` finds a visible element by its test id. */
export function gestures({ page, el }) {
  /** Waits until the spot of the last tap takes taps again. A `tap` waits by itself. */
  const shieldLowered = () => expect(page.getByTestId('tap-shield')).toHaveCount(0);

  async function centreOf(testID) {
    const { x, y, width, height } = await el(testID).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /**
   * Taps one spot at each of `times`, in ms, without waiting for the app, as a finger does. An app
   * that `isBehind` gets them all at once, when the last has been made.
   */
  async function tapAt(testID, times, { isBehind = false } = {}) {
    await el(testID).click({ trial: true });
    const point = await centreOf(testID);
    const input = await page.context().newCDPSession(page);
    const mouse = (type) => [
      'Input.dispatchMouseEvent',
      { type, ...point, button: 'left', clickCount: 1 },
    ];
    const touch = (type, touchPoints) => ['Input.dispatchTouchEvent', { type, touchPoints }];
    const events = (await page.evaluate(() => navigator.maxTouchPoints > 0))
      ? [touch('touchStart', [point]), touch('touchEnd', [])]
      : [mouse('mousePressed'), mouse('mouseReleased')];
    const firstAt = Date.now();
    // The times are the hand's, so that a busy machine cannot part the two.
    const tap = async (afterMs) => {
      await delay(isBehind ? times.at(-1) : afterMs);
      const timestamp = (firstAt + afterMs) / 1000;
      await Promise.all(events.map(([name, event]) => input.send(name, { ...event, timestamp })));
    };
    await Promise.all(times.map(tap));
    await shieldLowered();
  }

  const doubleTap = (testID) => tapAt(testID, [0, DOUBLE_TAP_GAP_MS]);

  /** Drags between two points with the mouse, setting off once `whenHeld` has resolved. */
  async function drag(from, to, whenHeld) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await whenHeld?.();
    await page.mouse.move(to.x, to.y, { steps: 12 });
    await page.mouse.up();
  }

  /** Holds a favourite's handle until its row lifts, and drops it at the height `y`. */
  async function dragFavourite(placeId, y) {
    const from = await centreOf(`drag-${placeId}`);
    const cell = page.locator('[data-index]', { has: el(`drag-${placeId}`) });
    await drag(from, { ...from, y }, () => expect(cell).toHaveCSS('z-index', '1'));
  }

  return { shieldLowered, centreOf, tapAt, doubleTap, drag, dragFavourite };
}
