import { describeStretch } from '../surroundings/sights.js';

/** Says what a long walk outdoors passes. */
export function describeLongWalks(moves, { walk, surroundings }) {
  for (let i = 1; i < moves.length; i++) {
    const { step, goesOnFrom, endsAt } = moves[i - 1];
    if (!step.walkM || endsAt.buildingId != null) continue;
    describeStretch(step, walk, goesOnFrom, moves[i].point, surroundings);
  }
  return moves;
}
