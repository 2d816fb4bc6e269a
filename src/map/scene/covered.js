import { BLANK_SIZE } from '../style/constants.js';
import { collection, point } from './geojson.js';

// Both renderers place labels up to 100 pixels beyond the view.
const BEYOND_VIEW = 100;
const LARGEST_BLANK = 256;

/** The boxes `[left, top, right, bottom]` that nothing covers, from the one between the controls to the one above them. */
export function clearBoxes({ top, bottom, logoHeight, left, middle, right }, { width, height }) {
  const ways = (control) => [
    { inset: control.width, rise: 0 },
    { inset: 0, rise: control.height },
  ];
  return ways(left).flatMap((atLeft) =>
    ways(right).map((atRight) => [
      atLeft.inset,
      top,
      width - atRight.inset,
      height - bottom - logoHeight - Math.max(atLeft.rise, middle.height, atRight.rise),
    ]),
  );
}

/** The boxes in which a label would be hidden or cut off. */
function hiddenBoxes({ top, bottom, logoHeight, left, middle, right }, { width, height }) {
  const foot = height - bottom - logoHeight;
  const standing = (x, control) => [x, foot - control.height, x + control.width, foot];
  return [
    [0, -BEYOND_VIEW, width, top],
    [0, foot, width, height + BEYOND_VIEW],
    [-BEYOND_VIEW, 0, 0, height],
    [width, 0, width + BEYOND_VIEW, height],
    standing(0, left),
    standing((left.width + width - right.width - middle.width) / 2, middle),
    standing(width - right.width, right),
  ];
}

/** Squares that together fill a box and no more, each as its `side` and middle. */
function squaresOver([left, top, right, bottom]) {
  const side = Math.min(right - left, bottom - top, LARGEST_BLANK);
  if (side < 1) return [];
  const middles = (from, to) =>
    Array.from(
      { length: Math.ceil((to - from) / side) },
      (_, index) => Math.min(from + index * side, to - side) + side / 2,
    );
  return middles(left, right).flatMap((x) => middles(top, bottom).map((y) => ({ side, x, y })));
}

/**
 * Blank icons over all that is covered or out of view. A renderer knows nothing of either, but it
 * moves or drops a label that would touch an icon. They hang from the middle of the view, whose
 * tile is always loaded, and an icon's offset is scaled by its size.
 */
export const labelBlockers = (center, covered, size) =>
  collection(
    hiddenBoxes(covered, size)
      .flatMap(squaresOver)
      .map(({ side, x, y }) => {
        const scale = side / BLANK_SIZE;
        const offset = [(x - size.width / 2) / scale, (y - size.height / 2) / scale];
        return point(center, { scale, offset });
      }),
  );
