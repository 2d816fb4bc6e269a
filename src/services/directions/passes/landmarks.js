import { shapeOfCorner } from '../surroundings/junctions.js';
import { roomAtTurn } from '../surroundings/rooms.js';
import { sightAfterTurn } from '../surroundings/sights.js';

/** Gives each turn a room or a shape of corner that marks it, or something that it leads towards. */
export function markTurns(moves, trip) {
  const { walk, surroundings } = trip;
  for (let i = 1; i < moves.length; i++) {
    const move = moves[i];
    const { step, corner, leg } = move;
    if (!corner || step.from || step.keep) continue;
    const until = moves[i + 1].straightTo;
    const room = roomAtTurn(corner, moves[i - 1].straightFrom, until, leg, trip);
    move.goal = room ?? shapeOfCorner(walk, corner, surroundings);
    const landmark = room ?? sightAfterTurn(corner.second ?? corner, until, leg, trip) ?? move.goal;
    if (landmark) step.landmark = landmark;
  }
  return moves;
}
