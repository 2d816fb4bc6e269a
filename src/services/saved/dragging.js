/**
 * Where a row lands when it is dragged by some points: past each row whose middle its leading edge
 * has crossed.
 * @param {number[]} heights
 */
export function indexAfterDrag(heights, index, draggedBy) {
  const direction = Math.sign(draggedBy);
  let landing = index;
  let left = Math.abs(draggedBy);
  while (left > heights[landing + direction] / 2) {
    landing += direction;
    left -= heights[landing];
  }
  return landing;
}
