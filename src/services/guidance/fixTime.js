// A receiver's fixes reach the app a little unevenly.
const MOST_JITTER_MS = 2000;

/**
 * Makes a function that dates GPS readings, in their order of arrival, by the phone's clock.
 *
 * A reading is stamped by the satellites' clock, and the phone's may be wrong. Readings whose stamps
 * advance as their arrivals do are being taken now, whatever the stamps say. Any other keeps its
 * stamp, so that a cached fix, sent once, again and again or in a burst, still shows its age.
 *
 * @returns {(fix: import('./whereabouts.js').Fix, now: number) => import('./whereabouts.js').Fix}
 */
export function createFixDater() {
  let last = null;
  return (fix, now) => {
    const stampGap = last && fix.at - last.stamp;
    const arrivalGap = last && now - last.arrival;
    last = { stamp: fix.at, arrival: now };
    const isLive =
      stampGap > 0 && Math.abs(stampGap - arrivalGap) <= Math.min(MOST_JITTER_MS, stampGap / 2);
    return isLive ? { ...fix, at: now } : fix;
  };
}
