import { counted } from '../terminal.js';
import { hasDoorIn } from './reachability.js';

const isRoom = ({ buildingId, type }) => buildingId != null && type !== 'building';

/** How many rooms have a route, and a step-free one. Where there are none, other places count. */
export function tallyOf({ places }, { wayIn, stepFree }) {
  const rooms = places.filter(isRoom);
  const all = rooms.length ? rooms : places;
  const reachable = all.filter((place) => hasDoorIn(place, wayIn));
  return {
    noun: rooms.length ? 'room' : 'place',
    total: all.length,
    reachable: reachable.length,
    stepFree: reachable.filter((place) => hasDoorIn(place, stepFree.wayIn)).length,
    undrawn: reachable.filter(({ undrawn }) => undrawn).length,
  };
}

/** The first line of a report. */
export function headlineOf({ noun, total, reachable, stepFree, undrawn }) {
  return [
    `${reachable} of ${counted(total, noun)} reachable, ${stepFree} step-free.`,
    undrawn > 0 && `For ${undrawn} not yet drawn, that is as far as the building.`,
    noun !== 'room' && 'No room is drawn or listed.',
  ]
    .filter(Boolean)
    .join(' ');
}
