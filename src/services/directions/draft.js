// Steps come in hundreds of shapes, and with no JIT one shape is read much faster. So the passes and
// the phrases work on drafts. Both lists are written out, since a loop over the names undoes the gain.

/** A step in the making. It has every field that a step can have, as null where this one has none. */
export const draftOf = (fields) =>
  Object.assign(
    {
      kind: null,
      index: null,
      nodeId: null,
      pathIndex: null,
      distanceM: null,
      walkM: null,
      buildingId: null,
      level: null,
      floorRef: null,
      newFloor: null,
      building: null,
      blockable: null,
      turn: null,
      nextTurn: null,
      around: null,
      keep: null,
      ordinal: null,
      afterSquare: null,
      from: null,
      facingDeg: null,
      compassDeg: null,
      side: null,
      landmark: null,
      towards: null,
      beside: null,
      passing: null,
      past: null,
      across: null,
      curves: null,
      through: null,
      goal: null,
      foretold: null,
      vertical: null,
      slope: null,
      escalator: null,
      ramp: null,
      bridge: null,
      exit: null,
      place: null,
      doorCount: null,
      undrawn: null,
      placeLevel: null,
      hasOtherPlans: null,
    },
    fields,
  );

/** The step that a draft has become, with only the fields that it has. */
export function finishStep(draft, text) {
  const { index, kind, nodeId, pathIndex, distanceM } = draft;
  const step = { index, kind, nodeId, pathIndex, distanceM, text };
  if (draft.walkM !== null) step.walkM = draft.walkM;
  if (draft.buildingId !== null) step.buildingId = draft.buildingId;
  if (draft.level !== null) step.level = draft.level;
  if (draft.floorRef !== null) step.floorRef = draft.floorRef;
  if (draft.newFloor !== null) step.newFloor = draft.newFloor;
  if (draft.building !== null) step.building = draft.building;
  if (draft.blockable !== null) step.blockable = draft.blockable;
  if (draft.turn !== null) step.turn = draft.turn;
  if (draft.nextTurn !== null) step.nextTurn = draft.nextTurn;
  if (draft.around !== null) step.around = draft.around;
  if (draft.keep !== null) step.keep = draft.keep;
  if (draft.ordinal !== null) step.ordinal = draft.ordinal;
  if (draft.afterSquare !== null) step.afterSquare = draft.afterSquare;
  if (draft.from !== null) step.from = draft.from;
  if (draft.facingDeg !== null) step.facingDeg = draft.facingDeg;
  if (draft.compassDeg !== null) step.compassDeg = draft.compassDeg;
  if (draft.side !== null) step.side = draft.side;
  if (draft.landmark !== null) step.landmark = draft.landmark;
  if (draft.towards !== null) step.towards = draft.towards;
  if (draft.beside !== null) step.beside = draft.beside;
  if (draft.passing !== null) step.passing = draft.passing;
  if (draft.past !== null) step.past = draft.past;
  if (draft.across !== null) step.across = draft.across;
  if (draft.curves !== null) step.curves = draft.curves;
  if (draft.through !== null) step.through = draft.through;
  if (draft.goal !== null) step.goal = draft.goal;
  if (draft.foretold !== null) step.foretold = draft.foretold;
  if (draft.vertical !== null) step.vertical = draft.vertical;
  if (draft.slope !== null) step.slope = draft.slope;
  if (draft.escalator !== null) step.escalator = draft.escalator;
  if (draft.ramp !== null) step.ramp = draft.ramp;
  if (draft.bridge !== null) step.bridge = draft.bridge;
  if (draft.exit !== null) step.exit = draft.exit;
  if (draft.place !== null) step.place = draft.place;
  if (draft.doorCount !== null) step.doorCount = draft.doorCount;
  if (draft.undrawn !== null) step.undrawn = draft.undrawn;
  if (draft.placeLevel !== null) step.placeLevel = draft.placeLevel;
  if (draft.hasOtherPlans !== null) step.hasOtherPlans = draft.hasOtherPlans;
  return step;
}
