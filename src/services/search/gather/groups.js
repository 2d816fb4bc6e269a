import { difference, intersection, union } from '../bitSet.js';

/**
 * @typedef Group Places that answer a query by the same clues.
 * @property places
 * @property {Clue[]} clues
 * @property {number} answered A bit for each word that the clues cover.
 */

export const costOf = (clues) =>
  clues.reduce((sum, { reading, sense }) => sum + reading.cost + sense.cost, 0);

export const saysSomething = ({ sense }) => sense.role !== 'unanswered';

const byPriority = (a, b) => a.priority - b.priority;

/** The members of `among` for which there is evidence at each required word. */
export function placesAnsweringAll(among, { required }, evidence) {
  let places = among;
  // The last word is most often the one that nothing answers.
  for (let word = 1 << (31 - Math.clz32(required)); word > 0 && places !== null; word >>= 1) {
    if ((required & word) === 0) continue;
    let answering = null;
    for (let i = 0; i < evidence.length; i++) {
      if ((evidence[i].reading.mask & word) !== 0) answering = union(answering, evidence[i].places);
    }
    places = intersection(answering, places);
  }
  return places;
}

/**
 * Sorts places into groups by the best clue that each has for each word. The work is done on whole
 * sets, so a thousand labs cost little more than one.
 * @returns {Group[]}
 */
export function groupByClues(places, { required }, clues) {
  if (places === null) return [];
  const groups = [{ places, clues: [], answered: 0 }];
  const inOrder = clues.slice().sort(byPriority);
  for (let n = 0; n < inOrder.length; n++) {
    const clue = inOrder[n];
    const { reading, sense } = clue;
    for (let i = 0, count = groups.length; i < count; i++) {
      const group = groups[i];
      if ((reading.mask & required & ~group.answered) === 0) continue;
      const inside = intersection(group.places, sense.places);
      if (inside === null) continue;
      const outside = difference(group.places, inside);
      // A phrase takes the place of the words in it.
      const kept =
        (group.answered & reading.mask) === 0
          ? group.clues
          : group.clues.filter((other) => (other.reading.mask & ~reading.mask) !== 0);
      groups[i] = {
        places: inside,
        clues: kept.concat(clue),
        answered: group.answered | reading.mask,
      };
      if (outside === null) continue;
      group.places = outside;
      groups.push(group);
    }
  }
  return groups.filter((group) => group.clues.some(saysSomething));
}
