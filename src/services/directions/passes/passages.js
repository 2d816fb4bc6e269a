import { nameFor, placeGoal } from '../labels.js';
import { createPassage } from '../move.js';
import { crossingTo } from '../passages/crossings.js';
import { runFrom } from '../passages/runs.js';
import { buildingAt } from '../walk.js';

/** Adds a crossing, unless the path only touches an entrance or ends at it. */
function addCrossing(moves, crossing, walk) {
  const previous = crossing.passage === 'exit' && moves.length > 0 && moves[moves.length - 1];
  const turnsBack = previous && previous.passage === 'entrance';
  if (turnsBack && previous.point === crossing.point) moves.pop();
  else if (crossing.point.index < walk.length - 1) moves.push(crossing);
}

/** Adds a move for each climb, ride and ramp, and for each wall that the route goes through. */
export function addPassages(moves, { walk, breaks, surroundings }) {
  let runEnd = 0;
  for (let i = 0; i < breaks.length; i++) {
    const { edge, index } = breaks[i];
    const earliest = moves.length
      ? Math.max(runEnd, moves[moves.length - 1].goesOnFrom.index)
      : runEnd;
    const crossing =
      buildingAt(walk[index]) !== buildingAt(walk[index - 1]) &&
      crossingTo(walk, index, Math.min(earliest, index - 1), surroundings);
    const crossesFirst = crossing && crossing.point.index < index;
    if (crossesFirst) addCrossing(moves, crossing, walk);
    if (edge.kind !== 'walk' && index > runEnd) {
      const run = runFrom(walk, index - 1, surroundings);
      runEnd = run.goesOnFrom.index;
      if (crossing && !crossesFirst) run.endsAt = run.point.node;
      // A ramp on one floor is a sloping path, whose turns still need telling.
      if (run.passage === 'ramp' && !run.step.vertical) run.goesOnFrom = run.point;
      moves.push(run);
    }
    if (crossing && !crossesFirst) addCrossing(moves, crossing, walk);
  }
  return moves;
}

const entranceOf = (building) => ({ type: 'entrance', label: nameFor(building) });

/** Adds the last move. A room that nobody has drawn is reached as far as its building. */
export function addArrival(moves, { walk, place, surroundings }) {
  const end = walk[walk.length - 1];
  const isBuilding = place.type === 'building' && end.node.kind === 'entrance';
  const step = { kind: 'arrive', place: isBuilding ? entranceOf(place) : placeGoal(place) };
  let goal = step.place;
  if (place.undrawn) {
    const building = surroundings.buildingOf(place);
    goal = entranceOf(building);
    step.undrawn = true;
    step.building = goal.label;
    if (place.level != null) step.placeLevel = place.level;
    if (building.floors.length) step.hasOtherPlans = true;
  }
  moves.push(createPassage('door', end, step, goal));
  return moves;
}
