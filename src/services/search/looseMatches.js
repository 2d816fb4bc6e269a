import { blankSet, forEachMember, has, intersectionOf, put, union, unionOf } from './bitSet.js';
import { cluesOf } from './clues.js';
import { isArabic } from './normalise.js';

// How well the words fit counts before how much of the name they leave over.
const MAX_SPARE_WORDS = 7;
const MISFIT_WEIGHT = MAX_SPARE_WORDS + 1;

const fitting = ({ best, good, fair, weak }) => union(union(best, good), union(fair, weak));

const MISFIT = { best: 0, good: 2, fair: 3, weak: 4, none: 5 };

function misfitOf({ best, good, fair, weak }, item) {
  if (has(best, item)) return MISFIT.best;
  if (has(good, item)) return MISFIT.good;
  if (has(fair, item)) return MISFIT.fair;
  return has(weak, item) ? MISFIT.weak : MISFIT.none;
}

/** Whether any place answers a phrase. */
export const isAnswered = (finder, phrase) => fitting(cluesOf(finder, [phrase], '')[0]) !== null;

/** The lengths of the places' names, in the language that the query starts in. */
export const nameLengthsFor = (index, phrases) =>
  isArabic(phrases[0].words[0]) ? index.arabicLengths : index.englishLengths;

/** Places that answer every part of a query, in any order and any wording, grouped by score. */
export class LooseMatches {
  constructor(finder) {
    this.finder = finder;
    this.setsByScore = new Map();
  }

  /** Adds the matches of one reading that pass `accepts`. A `handicap` puts them further down. */
  find(phrases, typed, { handicap = 0, accepts } = {}) {
    const { finder, setsByScore } = this;
    const clues = cluesOf(finder, phrases, typed);
    const required = clues.filter(({ optional }) => !optional);
    // Words that only ask, such as وين ال, need not all be answered.
    const matches =
      required.length > 0 ? intersectionOf(required, fitting) : unionOf(clues, fitting);
    if (matches === null) return;

    const named = unionOf(clues, (clue) => clue.named);
    const lengths = nameLengthsFor(finder.index, phrases);
    forEachMember(matches, (item) => {
      if (accepts && !accepts(item)) return;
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
