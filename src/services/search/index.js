import { indexCampus } from './campusIndex.js';
import { readPhrases } from './clues.js';
import { otherLayoutReadings } from './keyboard.js';
import { listBegunCodes, listIntroducedCodes, placesCodedIn } from './looseCodes.js';
import { LooseMatches } from './looseMatches.js';
import { cutToLimit, normalise, wordsOf } from './normalise.js';
import { listPartialMatches } from './partialMatches.js';
import { repairRoundsOf } from './repairs.js';
import { Shortlist } from './Shortlist.js';
import { listExactCodes, listNamePrefixes, listSubstrings } from './tiers.js';
import { WordFinder } from './WordFinder.js';

// Nearly any shorter text is a typo away from some word on the other layout.
const MIN_LENGTH_FOR_TWO_GUESSES = 6;

const BEST_FIRST = [
  listExactCodes,
  listNamePrefixes,
  listSubstrings,
  listIntroducedCodes,
  listBegunCodes,
];

function readQuery(finder, text) {
  const typed = normalise(text);
  const words = wordsOf(typed);
  return { typed, words, phrases: readPhrases(finder, words) };
}

/** Lists what the query finds as it stands. Returns whether there is anything. */
function listMatches(finder, query, shortlist) {
  const isFull = BEST_FIRST.some((list) => list(finder, query, shortlist));
  if (!isFull && query.words.length > 0) {
    const matches = new LooseMatches(finder);
    matches.find(query.phrases, query.typed);
    matches.listIn(shortlist);
  }
  return shortlist.results.length > 0;
}

/** Lists what the least repair of the query finds. Returns whether there is anything. */
function listRepairedMatches(finder, { typed, words }, shortlist) {
  if (words.length === 0) return false;
  return repairRoundsOf(finder, words).some((repairs) => {
    const matches = new LooseMatches(finder);
    repairs.forEach((repair) =>
      matches.find(readPhrases(finder, repair.words), typed, { handicap: repair.cost }),
    );
    matches.listIn(shortlist);
    return shortlist.results.length > 0;
  });
}

/** For a query that found nothing: a code, the other layout, repairs, both, then fewer words. */
function listGuesses(finder, text, asTyped, shortlist) {
  // People call a lab قاعة B204 too.
  shortlist.add(placesCodedIn(finder.index, asTyped.phrases));
  if (shortlist.results.length > 0) return;
  const retyped = otherLayoutReadings(text)
    .map((reading) => readQuery(finder, reading))
    // Any two letters are part of some word; "wc" is a word of its own.
    .filter(
      ({ typed, phrases }) =>
        typed.length > 2 || phrases.some(({ meanings }) => meanings.length > 0),
    );
  if (retyped.some((reading) => listMatches(finder, reading, shortlist))) return;
  const longEnough = retyped.filter(({ typed }) => typed.length >= MIN_LENGTH_FOR_TWO_GUESSES);
  const readings = [asTyped, ...longEnough];
  if (readings.some((reading) => listRepairedMatches(finder, reading, shortlist))) return;
  listPartialMatches(finder, asTyped, shortlist);
}

/**
 * Indexes a campus's places for search.
 * @returns {{ search: (query: string, category?: string, options?: { costTo?: Function }) => object[] }}
 * `search` gives at most 50 places, best first. Equal matches come in the order of `costTo(place)`,
 * and else in the campus's own.
 */
export function createSearch(campus) {
  const index = indexCampus(campus);

  function search(query, category, options) {
    const allowed = category ? (index.byCategory.get(category) ?? null) : index.everyPlace;
    const shortlist = new Shortlist(index.places, allowed, options?.costTo);
    const finder = new WordFinder(index);
    const text = cutToLimit(query);
    const asTyped = readQuery(finder, text);

    if (asTyped.typed === '') {
      if (category) shortlist.add(allowed);
    } else if (!listMatches(finder, asTyped, shortlist) && asTyped.words.length > 0) {
      listGuesses(finder, text, asTyped, shortlist);
    }
    return shortlist.results;
  }

  return { search };
}
