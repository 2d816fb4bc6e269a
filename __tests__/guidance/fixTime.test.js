import { createFixDater } from '../../src/services/guidance/fixTime.js';
import { isUsableFix } from '../../src/services/guidance/whereabouts.js';

/** Which of some [arrival, stamp] pairs, in seconds, give a fix that can be acted on. */
function usable(readings) {
  const dated = createFixDater();
  return readings.map(([arrivalS, stampS]) => {
    const now = arrivalS * 1000;
    return isUsableFix(dated({ lng: 0, lat: 0, accuracyM: 5, at: stampS * 1000 }, now), now);
  });
}

test.each([30, 3600, -30, -3600])('with the clock %i s out, a running stream is used', (errorS) => {
  const stream = [0, 1.1, 1.9, 3, 8].map((arrivalS) => [arrivalS + errorS, Math.round(arrivalS)]);
  expect(usable(stream.map(([arrival, stamp]) => [arrival + Math.sign(errorS), stamp]))).toEqual([
    false,
    true,
    true,
    true,
    true,
  ]);
});

test.each([
  ['once', [[100, 0]]],
  ['again and again', [0, 1, 2, 3].map((s) => [100 + s, 0])],
  ['in a burst', [0, 1, 2, 3].map((s) => [100 + s / 100, s])],
  ['to each renewed watch', [0, 1, 2].map((s) => [100 + 35 * s, s])],
])('old fixes that are delivered %s are refused', (name, readings) => {
  expect(usable(readings)).not.toContain(true);
});

test('a cached fix is refused between two runs of live ones', () => {
  const readings = [
    [60, 0],
    [61, 1],
    [200, 1],
    [201, 141],
    [202, 142],
  ];
  expect(usable(readings)).toEqual([false, true, false, false, true]);
});
