// A walk this short ends at an entrance that is plain to see.
const AT_THE_DOOR_M = 15;

const isSameName = (one, other) =>
  one?.label !== undefined && one.label.nameAr === other?.label?.nameAr;

/** Names an entrance's building once: the step that reaches it does so in any case. */
function shortenEntrance(step) {
  const { goal, towards, landmark, walkM } = step;
  const aim = towards ?? landmark;
  if (aim?.type === 'entrance') step.goal = null;
  else if (isSameName(goal, aim) || walkM < AT_THE_DOOR_M) step.goal = { type: 'entrance' };
}

/** A turn towards what the walker was heading for already is told by its shape, if it has one. */
function dropSameAim(before, { step, shape }) {
  const aim = before.towards ?? before.landmark;
  if (!isSameName(aim, step.landmark) || aim.type !== step.landmark.type) return;
  if (shape) step.landmark = shape;
  else step.landmark = null;
}

/**
 * Marks as `foretold` the steps whose landmark or count the walk before them has just given, so
 * that their words can leave it out.
 */
export function dropRepeats(moves) {
  for (let i = 1; i < moves.length; i++) {
    const before = moves[i - 1].step;
    const { step, passage, goal: mark } = moves[i];
    if (step.landmark?.relation === 'towards') dropSameAim(before, moves[i]);
    if (!before.walkM || !before.goal) continue;
    const isCounted = before.goal.doorCount || before.goal.ordinal || before.goal.through;
    if (isCounted || (!passage && mark && step.landmark === mark)) step.foretold = true;
    if (before.goal.type === 'entrance') shortenEntrance(before);
  }
  return moves;
}
