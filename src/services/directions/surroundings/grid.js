const CELLS_A_COLUMN = 0x8000;
const NOTHING = [];

/**
 * Returns `at(x, y)`: a few of the `boxes`, among them all that are within `reachM` of that spot.
 * @param {{ x: number, y: number, halfWidthM: number, halfHeightM: number }[]} boxes
 */
export function createGrid(boxes, cellM, reachM) {
  const { floor } = Math;
  const cells = new Map();
  for (const box of boxes) {
    const { x, y, halfWidthM, halfHeightM } = box;
    const lastColumn = floor((x + halfWidthM + reachM) / cellM);
    const firstRow = floor((y - halfHeightM - reachM) / cellM);
    const lastRow = floor((y + halfHeightM + reachM) / cellM);
    for (let column = floor((x - halfWidthM - reachM) / cellM); column <= lastColumn; column++) {
      for (let row = firstRow; row <= lastRow; row++) {
        const key = column * CELLS_A_COLUMN + row;
        const cell = cells.get(key);
        if (cell) cell.push(box);
        else cells.set(key, [box]);
      }
    }
  }
  return (x, y) => cells.get(floor(x / cellM) * CELLS_A_COLUMN + floor(y / cellM)) ?? NOTHING;
}
