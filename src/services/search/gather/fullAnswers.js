import { membersOf, setOf } from '../bitSet.js';
import { addTo } from '../catalogue/TermTable.js';
import { matchOfClues } from '../rank/match.js';
import { coverageOf, leastSpare, speaksOfName } from '../rank/nameFit.js';
import { groupByClues, placesAnsweringAll } from './groups.js';

/**
 * @typedef Candidate Places that match a query equally well.
 * @property places
 * @property {Match} match
 * @property {number} score The lower, the better.
 * @property {number} doubt The part of the score that is guesswork.
 */

/** Splits a set by `scoreOf(item)`, leaving out the members that score Infinity. */
export function splitByScore(places, scoreOf) {
  const itemsByScore = new Map();
  for (const item of membersOf(places)) addTo(itemsByScore, scoreOf(item), item);
  itemsByScore.delete(Infinity);
  return Array.from(itemsByScore, ([score, items]) => [score, setOf(items, places.length * 32)]);
}

export const doubtOf = (clues) => clues.reduce((sum, { reading }) => sum + reading.cost, 0);

/**
 * The members of `among` that answer every word of a query, in any order and any wording.
 * @param [rewriting] What it cost to turn the typed text into this query, and if that is a guess.
 * @returns {Candidate[]}
 */
export function fullAnswers(catalogue, query, clues, among, rewriting) {
  const groups = groupByClues(placesAnsweringAll(among, query, clues), query, clues);
  const { names } = catalogue.words();
  const handicap = rewriting?.cost ?? 0;
  return groups.flatMap((group) => {
    const isGuess = rewriting?.isGuess || group.clues.some(({ reading }) => reading.isGuess);
    const match = matchOfClues(group.clues, isGuess);
    const doubt = handicap + doubtOf(group.clues);
    const score = handicap + group.cost;
    // Asked for by kind and whereabouts alone, places are equal however long their names are.
    if (!group.clues.some(speaksOfName)) return { places: group.places, match, score, doubt };
    const isCovered = coverageOf(match.senses);
    return splitByScore(group.places, (item) => leastSpare(names[item], isCovered)).map(
      ([spare, places]) => ({ places, match, score: score + spare, doubt }),
    );
  });
}
