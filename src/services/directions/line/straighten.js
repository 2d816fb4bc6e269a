/** The index of the point between two others that strays furthest from the line between them. */
function furthestAstray(points, first, last, toleranceM) {
  const { x, y } = points[first];
  const chordX = points[last].x - x;
  const chordY = points[last].y - y;
  const chord2 = chordX * chordX + chordY * chordY;
  let most2 = toleranceM * toleranceM;
  let found = 0;
  for (let i = first + 1; i < last; i++) {
    const point = points[i];
    let dx = point.x - x;
    let dy = point.y - y;
    const along = (dx * chordX + dy * chordY) / chord2;
    if (along > 0) {
      const share = along < 1 ? along : 1;
      dx -= share * chordX;
      dy -= share * chordY;
    }
    const astray2 = dx * dx + dy * dy;
    if (astray2 > most2) {
      most2 = astray2;
      found = i;
    }
  }
  return found;
}

/**
 * The fewest points of a line that keep it within `toleranceM`, by Douglas and Peucker's method.
 * It is written out since a library's call for each point doubles its time where there is no JIT.
 */
export function straighten(points, toleranceM) {
  if (points.length < 3) return points;
  const kept = [points[0]];
  const ends = [points.length - 1];
  for (let first = 0, top = 0, count = 1; top >= 0;) {
    const last = ends[top];
    const astray = last - first > 1 && furthestAstray(points, first, last, toleranceM);
    if (astray) ends[++top] = astray;
    else kept[count++] = points[(first = ends[top--])];
  }
  return kept;
}
