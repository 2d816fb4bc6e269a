/** Tells the step before a turn what marks that turn. Of many junctions, none is "the" junction. */
function foretellTurn({ step, corner, goal: ownMark }, { goal: mark, step: { ordinal } }) {
  if (!mark || mark.relation === 'leaving' || mark.type === 'junction') return;
  // Turnings are counted from the step before, and not from a landmark that ends its walk.
  if (ordinal) return;
  if (mark.label && mark.label.nameAr === step.towards?.label?.nameAr) return;
  const { relation, type, label, door } = mark;
  const goal = label ? { type, label } : { type };
  if (door) goal.door = door;
  step.goal = goal;
  if (relation === 'after') goal.past = true;
  // One room is enough for one step.
  if (!goal.label || step.landmark?.relation !== 'towards') return;
  if (corner && ownMark) step.landmark = ownMark;
  else step.landmark = null;
}

/** Tells the step before a passage what it leads to. One that sets off names no side. */
function foretellPassage({ step, isUnoriented }, { goal, step: { side, doorCount, through } }) {
  if (through) step.goal = { ...goal, through };
  else if (doorCount && !isUnoriented) step.goal = { type: 'door', side, doorCount };
  else if (step.towards !== goal) step.goal = goal;
}

const entersASquare = (before, { squareExit, point }) =>
  squareExit && !before.squareExit && point.area >= 0 && !squareExit.edge.unmapped;

/** Says where the walk of each step ends. */
export function nameGoals(moves) {
  for (let i = 1; i < moves.length; i++) {
    if (moves[i].passage) foretellPassage(moves[i - 1], moves[i]);
    else if (entersASquare(moves[i - 1], moves[i])) moves[i - 1].step.goal = { type: 'square' };
    else foretellTurn(moves[i - 1], moves[i]);
  }
  return moves;
}
