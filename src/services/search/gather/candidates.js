import { completedReadings } from '../read/completions.js';
import { guessedReadings, slipReadings } from '../read/guess/readings.js';
import { rewritingsOf } from '../read/guess/rewritings.js';
import { readQuery } from '../read/readQuery.js';
import { lettersIn } from '../wordForms.js';
import { cluesOf } from './clues.js';
import { fullAnswers } from './fullAnswers.js';
import { partialAnswers } from './partialAnswers.js';

// Less than a typo: with one slip to choose from, guesses that need two are not shown.
const MOST_EXTRA_DOUBT = 2.5;
const MIN_LETTERS_OF_A_SURE_SLIP = 6;

/** Leaves out the candidates that take much more guessing than the best one. */
function likeliest(candidates) {
  if (candidates.length < 2) return candidates;
  const best = candidates.reduce((one, other) => (other.score < one.score ? other : one));
  const isSure = best.match.tier !== 'guess';
  return candidates.filter(
    ({ doubt, match }) =>
      doubt <= best.doubt + MOST_EXTRA_DOUBT && !(isSure && match.tier === 'guess'),
  );
}

/** The clues of a query's words, of what its last word may become, and of any `guesses`. */
const cluesWith = (catalogue, query, guesses = []) =>
  cluesOf(catalogue, query, query.readings.concat(completedReadings(query), guesses));

const withGuesses = (catalogue, query) =>
  cluesWith(catalogue, query, guessedReadings(catalogue, query));

/**
 * What one slip in a word of a name finds, if the query is too long to find that by chance. Most
 * misses are such, and they need neither the glossary's spellings nor sounds.
 */
function plainSlips(catalogue, query, among) {
  const letters = query.words.reduce((sum, { text, alone }) => sum + (alone.meaning.kind ? 0 : lettersIn(text)), 0);
  if (letters < MIN_LETTERS_OF_A_SURE_SLIP) return [];
  const slips = slipReadings(catalogue, query);
  if (slips.length === 0) return [];
  return likeliest(fullAnswers(catalogue, query, cluesWith(catalogue, query, slips), among));
}

/**
 * The places that a query's words find beyond the three tiers. Guesses are made only while nothing
 * is listed, and then they all compete: typos, sounds, the other layout and joined words.
 * @returns {Candidate[]}
 */
export function gatherCandidates(catalogue, query, { unlisted, results }) {
  if (results.length > 0) {
    return fullAnswers(catalogue, query, cluesOf(catalogue, query, query.readings), unlisted);
  }
  const clues = cluesWith(catalogue, query);
  const sure = fullAnswers(catalogue, query, clues, unlisted);
  if (sure.length > 0) return sure;

  const inPart = (some) => likeliest(partialAnswers(catalogue, query, some, unlisted));
  const coded = clues.some(({ sense }) => sense.role === 'code') ? inPart(clues) : [];
  if (coded.length > 0) return coded;

  const slipped = plainSlips(catalogue, query, unlisted);
  if (slipped.length > 0) return slipped;

  const guessedClues = withGuesses(catalogue, query);
  const rewritten = rewritingsOf(catalogue, query).map((rewriting) => ({
    rewriting,
    other: readQuery(catalogue, rewriting.text),
  }));
  const guesses = fullAnswers(catalogue, query, guessedClues, unlisted).concat(
    ...rewritten.map(({ rewriting, other }) =>
      fullAnswers(catalogue, other, cluesWith(catalogue, other), unlisted, rewriting),
    ),
  );
  if (guesses.length > 0) return likeliest(guesses);

  const partial = inPart(guessedClues);
  if (partial.length > 0) return partial;

  return likeliest(
    rewritten
      .filter(({ rewriting }) => rewriting.mayHaveSlips)
      .flatMap(({ rewriting, other }) =>
        fullAnswers(catalogue, other, withGuesses(catalogue, other), unlisted, rewriting),
      ),
  );
}
