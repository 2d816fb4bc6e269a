import { bearings } from '../surroundings/sights.js';

/** Tells a walker whose facing is unknown which way to set off. */
export function giveBearings(moves, trip) {
  for (let i = 0; i < moves.length; i++) {
    const { step, isUnoriented, straightFrom, leg } = moves[i];
    if (isUnoriented) Object.assign(step, bearings(straightFrom, moves[i + 1].point, leg, trip));
  }
  return moves;
}
