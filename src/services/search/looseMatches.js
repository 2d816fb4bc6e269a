import { blankSet, forEachMember, has, intersectionOf, put, union, unionOf } from './bitSet.js';
import { cluesOf } from './clues.js';
import { isArabic } from './normalise.js';

// How well the words fit counts before how much of the name they leave over.
const MAX_SPARE_WORDS = 7;
const MISFIT_WEIGHT = MAX_SPARE_WORDS + 1;

const fitting = ({ best, good, fair, weak }) => union(union(best, good), union(fair, weak));

function misfitOf({ best, good, fair, weak }, item) {
  if (has(best, item)) return 0;
  if (has(good, item)) return 2;
  if (has(fair, item)) return 3;
  return has(weak, item) ? 4 : 5;
}

/** The lengths of the places' names, in the language that the query starts in. */
export const nameLengthsFor = (index, phrases) =>
  isArabic(phrases[0].words[0]) ? index.arabicLengths : index.englishLengths;

/** Places that answer every part of a query, in any order and any wording, grouped by score. */
export class LooseMatches {
  constructor(finder) {
    this.finder = finder;
    this.setsByScore = new Map();
  }

  /** Adds the matches of one reading of the query. A `handicap` puts them further down. */
  find(phrases, typed, handicap) {
    const { finder, setsByScore } = this;
    const clues = cluesOf(finder, phrases, typed);
    const required = clues.filter(({ optional }) => !optional);
    const matches = intersectionOf(required.length > 0 ? required : clues, fitting);
    if (matches === null) return;

    const named = unionOf(clues, (clue) => clue.named);
    const lengths = nameLengthsFor(finder.index, phrases);
    forEachMember(matches, (item) => {
      let misfit = handicap;
      for (let i = 0; i < clues.length; i++) misfit += misfitOf(clues[i], item);
      // Asked for by kind and location alone, places are equal however long their names are.
      const spare = has(named, item) ? lengths[item] - required.length : 0;
      const score = misfit * MISFIT_WEIGHT + Math.max(0, Math.min(spare, MAX_SPARE_WORDS));
      if (!setsByScore.has(score)) setsByScore.set(score, blankSet(lengths.length));
      put(setsByScore.get(score), item);
    });
  }

  /** Adds what was found to the shortlist, best first. */
  listIn(shortlist) {
    const { setsByScore } = this;
    Array.from(setsByScore.keys())
      .sort((a, b) => a - b)
      .some((score) => shortlist.add(setsByScore.get(score)));
  }
}
