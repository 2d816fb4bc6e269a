import { difference } from '../bitSet.js';
import { completedReadings } from '../read/completions.js';
import { namesAFaculty } from '../read/faculties.js';
import { readAsOtherThing } from '../read/guess/otherThings.js';
import { guessedReadings, slipReadings } from '../read/guess/readings.js';
import { rewritingsOf } from '../read/guess/rewritings.js';
import { readWords } from '../read/readWords.js';
import { lettersIn } from '../wordForms.js';
import { withoutUnanswered } from './evidence.js';
import { fullAnswers } from './fullAnswers.js';
import { narrowed } from './narrowing.js';
import { partialAnswers } from './partialAnswers.js';

// Less than a typo: with one slip to choose from, guesses that need two are not shown.
const MOST_EXTRA_DOUBT = 2.5;
const SURE_SLIP_LETTERS = { backed: 6, alone: 8 };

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

const decides = ({ role, need }) => role === 'code' || need === 'action';

/** The evidence of a query's words, of what its last word may become, and of any `guesses`. */
function evidenceWith(catalogue, query, guesses = []) {
  query.completions ??= completedReadings(query);
  return catalogue.evidenceOf(query, query.readings.concat(query.completions, guesses));
}

const withGuesses = (catalogue, query) =>
  evidenceWith(catalogue, query, guessedReadings(catalogue, query));

/**
 * What one slip in a word of a name finds, if the query is too long to find that by chance. Most
 * misses are such, and they need neither the glossary's spellings nor sounds.
 */
function plainSlips(catalogue, query, among) {
  const said = query.words.filter(({ alone }) => !alone.meaning.grammar);
  const letters = said.reduce(
    (sum, { text, alone }) => sum + (alone.meaning.kind ? 0 : lettersIn(text)),
    0,
  );
  if (letters < (said.length > 1 ? SURE_SLIP_LETTERS.backed : SURE_SLIP_LETTERS.alone)) return [];
  const slips = slipReadings(catalogue, query);
  if (slips.length === 0) return [];
  return likeliest(fullAnswers(catalogue, query, evidenceWith(catalogue, query, slips), among));
}

const withoutRoomsIfAFaculty = (catalogue, { words }, places) =>
  places !== null && words.length > 1 && namesAFaculty(words)
    ? difference(places, catalogue.rooms())
    : places;

/** What the words add to a list that the tiers have begun. Most often that is nothing. */
function furtherAnswers(catalogue, query, unlisted) {
  const among = withoutRoomsIfAFaculty(catalogue, query, narrowed(catalogue, query, unlisted));
  if (among === null) return [];
  const evidence = catalogue.evidenceOf(query, query.readings, true);
  // Beside places that hold مركز الاس, all others with a word in اس would only be noise.
  return fullAnswers(
    catalogue,
    query,
    query.halfWord ? withoutUnanswered(evidence) : evidence,
    among,
  );
}

/** What all the guesses at a query find, or else a part of it. */
function competingGuesses(catalogue, typed, among) {
  const { query, guesses } = readAsOtherThing(typed, guessedReadings(catalogue, typed));
  const guessed = evidenceWith(catalogue, query, guesses);
  const rewritten = rewritingsOf(catalogue, query).map((rewriting) => ({
    rewriting,
    other: readWords(catalogue, catalogue.readText(rewriting.text)),
  }));
  const once = fullAnswers(catalogue, query, guessed, among).concat(
    ...rewritten.map(({ rewriting, other }) =>
      fullAnswers(catalogue, other, evidenceWith(catalogue, other), among, rewriting),
    ),
  );
  if (once.length > 0) return likeliest(once);

  const twice = rewritten
    .filter(({ rewriting }) => rewriting.mayHaveSlips)
    .flatMap(({ rewriting, other }) =>
      fullAnswers(catalogue, other, withGuesses(catalogue, other), among, rewriting),
    );
  return likeliest(twice.length > 0 ? twice : partialAnswers(catalogue, query, guessed, among));
}

/**
 * The places that a query's words find beyond the three tiers. Guesses are made only while nothing
 * is listed, and then they all compete: typos, sounds, the other layout and joined words.
 * @returns {Candidate[]}
 */
export function gatherCandidates(catalogue, query, { unlisted, results }) {
  if (results.length > 0) return furtherAnswers(catalogue, query, unlisted);
  const among = withoutRoomsIfAFaculty(catalogue, query, unlisted);
  const evidence = evidenceWith(catalogue, query);
  const sure = fullAnswers(catalogue, query, evidence, among);
  if (sure.length > 0) return sure;

  // Beside a code or a need, the words that are not known are not worth guessing at.
  const isDecided = evidence.some(({ senses }) => senses.some(decides));
  const decided = isDecided ? likeliest(partialAnswers(catalogue, query, evidence, among)) : [];
  if (decided.length > 0) return decided;

  const slipped = plainSlips(catalogue, query, among);
  return slipped.length > 0 ? slipped : competingGuesses(catalogue, query, among);
}
