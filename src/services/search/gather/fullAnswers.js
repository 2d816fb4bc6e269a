import { blankSet, difference, intersection, membersOf, putAll } from '../bitSet.js';
import { TELLING } from '../catalogue/WordIndex.js';
import { matchOfClues } from '../rank/match.js';
import { leastSpare, speaksOfName } from '../rank/nameFit.js';
import { cluesIn, isShortCodeNumber } from './evidence.js';
import { costOf, groupByClues, placesAnsweringAll, saysSomething } from './groups.js';
import { COST } from './senses.js';

/**
 * @typedef Candidate Places that match a query equally well.
 * @property places
 * @property {Match} match
 * @property {number} score The lower, the better.
 * @property {number} doubt The part of the score that is guesswork.
 */

// A query of more words is taken for a sentence.
const LONGEST_NAME = 4;
const SHARE_OF_SLIGHT_SPARE = 0.05;
// The names of a larger group are not read one by one, and only the shortest are told apart.
const FEW = 16;
const LONGEST_TOLD_APART = 3;

/** Splits a set into `{ places, spare }` by `spareOf(item)`, without the members that give Infinity. */
export function splitBySpare(set, spareOf) {
  const parts = [];
  membersOf(set).forEach((item) => {
    const spare = spareOf(item);
    if (spare === Infinity) return;
    let part = parts.find((one) => one.spare === spare);
    if (!part) parts.push((part = { places: blankSet(set.length * 32), spare }));
    putAll(part.places, [item]);
  });
  return parts;
}

/** Splits a group by how much its names have to spare. In a large one, the names' lengths tell. */
function splitByNames(index, { places, clues }, match) {
  if (membersOf(places, FEW + 1).length <= FEW) {
    return splitBySpare(places, (item) => leastSpare(index.names[item], match));
  }
  const said = clues.filter(speaksOfName).length;
  const parts = [];
  for (let size = said, rest = places; rest !== null; size++) {
    const part =
      size < said + LONGEST_TOLD_APART ? intersection(rest, index.withNameUpTo(size)) : rest;
    if (part !== null) parts.push({ places: part, spare: (size - said) * TELLING });
    rest = difference(rest, part);
  }
  return parts;
}

/** Whether only a number picks a group out, among places that are not called as the query says. */
function isOnlyNumbered(clues) {
  const isOtherSort = ({ sense }) => sense.role === 'kind' && sense.cost >= COST.synonym;
  const isShortNumber = (clue) => clue.sense.role === 'number' || isShortCodeNumber(clue);
  return (
    clues.some(isShortNumber) &&
    clues.some(isOtherSort) &&
    clues.every((clue) => clue.sense.role === 'kind' || isShortNumber(clue) || !saysSomething(clue))
  );
}

export const doubtOf = (clues) => clues.reduce((sum, { reading }) => sum + reading.cost, 0);

/**
 * The members of `among` that answer every word of a query, in any order and any wording.
 * @param [rewriting] What it cost to turn the typed text into this query, and if that is a guess.
 * @returns {Candidate[]}
 */
export function fullAnswers(catalogue, query, evidence, among, rewriting) {
  const answering = placesAnsweringAll(among, query, evidence);
  if (answering === null) return [];
  const clues = cluesIn(evidence);
  const isSentence = query.clauseStarts.length > 0 || query.words.length > LONGEST_NAME;
  const groups = groupByClues(
    answering,
    query,
    isSentence ? clues.filter((clue) => !isShortCodeNumber(clue)) : clues,
  );
  const handicap = rewriting?.cost ?? 0;
  const candidates = [];
  groups.forEach((group) => {
    if ((query.required & ~group.answered) !== 0) return;
    const isGuess = rewriting?.isGuess || group.clues.some(({ reading }) => reading.isGuess);
    const match = matchOfClues(group.clues, isGuess);
    const doubt = handicap + doubtOf(group.clues);
    const score = handicap + costOf(group.clues);
    // مدرج 17 may be قاعة 17, but is not قاعة كهرباء 17.
    const mustBeWhole = isOnlyNumbered(group.clues);
    if (mustBeWhole && match.namesCode) return;
    // Asked for by kind and whereabouts alone, places are equal however long their names are.
    if (match.namesCode || !group.clues.some(speaksOfName)) {
      candidates.push({ places: group.places, match, score, doubt });
      return;
    }
    // A place that has a word which others may lack stays ahead of them, however long its name.
    const isNamed = group.clues.some((clue) => speaksOfName(clue) && clue.sense.role !== 'slight');
    const share = isNamed ? 1 : SHARE_OF_SLIGHT_SPARE;
    splitByNames(catalogue.words(), group, match).forEach(({ places, spare }) => {
      if (mustBeWhole && spare >= TELLING) return;
      candidates.push({ places, match, score: score + spare * share, doubt });
    });
  });
  return candidates;
}
