import { departFromPassage, departFromStart } from './departure.js';
import { legSteps } from './legSteps.js';
import { findPassages } from './passages.js';
import { describeStretch } from './sights.js';
import { placeGoal } from './surroundings.js';
import { textOf } from './wording.js';

// A pace or two before the next step goes without saying.
const WORTH_TELLING_M = 2;

/** The step that gets a walker going, where the route does not open with a turn or a passage. */
function openingStep({ from, room }) {
  const step = { kind: 'walk' };
  if (from) step.from = from;
  if (room) step.place = placeGoal(room);
  return step;
}

/** Tells the step before a turn what marks that turn. Of many junctions, none is "the" junction. */
function foretellTurn({ step, spot: ownSpot }, spot) {
  if (!spot || spot.relation === 'leaving' || spot.type === 'junction') return;
  if (spot.label && spot.label.nameAr === step.towards?.label?.nameAr) return;
  const { relation, ...goal } = spot;
  step.goal = goal;
  if (relation === 'after') goal.past = true;
  // One room is enough for one step.
  if (!goal.label || step.landmark?.relation !== 'towards') return;
  if (ownSpot) step.landmark = ownSpot;
  else delete step.landmark;
}

/** Tells the step before a passage what it leads to. One that sets off names no side. */
function foretellPassage(step, { goal, step: { side, doorCount, through } }, setsOff) {
  if (through) step.goal = { ...goal, through };
  else if (doorCount && !setsOff) step.goal = { type: 'door', side, doorCount };
  else if (!setsOff || step.towards !== goal) step.goal = goal;
}

/**
 * Lists a route's moves in order. Each has the `point` where it is done, the point that the walker
 * `goesOnFrom`, the node that they are then at (`endsAt`), and its step's own fields.
 */
function listMoves(walk, place, headingDeg, surroundings) {
  const moves = [];
  const ownRooms = [place, surroundings.placeAt(walk[0].vertex)];
  let whereabouts = walk[0].node;
  let departure = departFromStart(walk, headingDeg, surroundings);
  for (const passage of findPassages(walk, place, surroundings)) {
    const leg = legSteps(walk, departure, passage, ownRooms, surroundings);
    const opensWithTurn = leg.moves[0]?.step.from && leg.moves[0].point.index === 0;
    if (!moves.length && passage.first > 0 && !opensWithTurn) {
      moves.push({ point: walk[0], step: openingStep(departure) });
    }
    if (leg.setOff) Object.assign(moves[moves.length - 1].step, leg.setOff);
    for (const move of leg.moves) {
      const before = moves[moves.length - 1];
      // GPS takes over at the exit, and would pass a turn that is right outside it unseen.
      if (move.step.from === 'exit') {
        const { from, ...turn } = move.step;
        before.step.nextTurn = turn;
        continue;
      }
      if (before) foretellTurn(before, move.spot);
      // An entrance belongs to its building, though one may turn there while staying outside.
      if (move.point.node.buildingId !== whereabouts.buildingId) move.endsAt = whereabouts;
      moves.push(move);
    }

    const { step } = passage;
    const tellsSide = passage.type === 'door' ? walk.length > 1 : leg.side !== 'ahead';
    if (leg.side && tellsSide) step.side = leg.side;
    if (leg.through) step.through = leg.through;
    else if (leg.doorCount) step.doorCount = leg.doorCount;
    if (moves.length) {
      foretellPassage(moves[moves.length - 1].step, passage, leg.setOff && !leg.moves.length);
    }
    moves.push({
      point: walk[passage.first],
      goesOnFrom: walk[passage.last],
      endsAt: passage.endsAt,
      step,
    });
    whereabouts = passage.endsAt;
    if (passage.type !== 'door') {
      departure = departFromPassage(walk, passage, leg.lastDeg, surroundings);
    }
  }
  return moves;
}

/** The worded steps of a walk that ends at the door of `place`. */
export function buildSteps(walk, surroundings, { place, headingDeg, language }) {
  const moves = listMoves(walk, place, headingDeg, surroundings);
  return moves.map(({ point, goesOnFrom = point, endsAt = point.node, step }, index) => {
    const next = moves[index + 1]?.point ?? point;
    step.index = index;
    step.nodeId = point.node.id;
    step.pathIndex = point.index;
    step.distanceM = next.atM - point.atM;
    if (endsAt.buildingId != null) {
      step.buildingId = endsAt.buildingId;
      if (endsAt.level != null) step.level = endsAt.level;
    }
    const floorRef = step.undrawn
      ? surroundings.buildingOf(place).floorRefs?.[step.placeLevel]
      : surroundings.buildingOf(endsAt)?.floorRefs?.[step.level];
    if (floorRef !== undefined) step.floorRef = floorRef;
    const walkM = next.atM - goesOnFrom.atM;
    if (walkM >= WORTH_TELLING_M && !moves[index + 1].step.from) step.walkM = walkM;
    if (step.walkM && endsAt.buildingId == null) {
      describeStretch(step, walk, goesOnFrom, next, surroundings);
    }
    step.text = textOf(step, language);
    return step;
  });
}
