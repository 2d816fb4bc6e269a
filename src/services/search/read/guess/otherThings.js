import { isArabic } from '../../normalise.js';

// By less than this, a guess is not clearly likelier than another.
const CLEAR_LEAD = 1.5;

const isOtherThing = ({ phrase }) => phrase.meaning.isOtherField;

const overlap = (one, other) => (one.mask & other.mask) !== 0;

/**
 * Several words seldom make a phrase by chance. One word has to beat every other guess at it, and be
 * in the script that was typed, since many a word sounds like some word of the other.
 */
function isClearlyMeant(guess, guesses, { words }) {
  const meant = guess.phrase.words;
  if (meant.length > 1) return true;
  const beats = (other) =>
    !overlap(other, guess) || isOtherThing(other) || other.cost > guess.cost + CLEAR_LEAD;
  return isArabic(meant[0].text) === isArabic(words[guess.start].text) && guesses.every(beats);
}

const longestAndLikeliest = (a, b) => b.end - b.start - (a.end - a.start) || a.cost - b.cost;

/**
 * Where some words are clearly a guess away from a thing of another field, they stand for no other sort:
 * "squach court" is a squash court, and so no football pitch.
 * @returns {{ query: Query, guesses: Reading[] }} The query so read, and the guesses that still stand.
 */
export function readAsOtherThing(query, guesses) {
  const [meant] = guesses
    .filter((guess) => isOtherThing(guess) && isClearlyMeant(guess, guesses, query))
    .sort(longestAndLikeliest);
  if (meant === undefined) return { query, guesses };
  const apart = (readings) => readings.filter((reading) => !overlap(reading, meant));
  const readings = apart(query.readings)
    .concat(meant)
    .sort((a, b) => a.start - b.start);
  return {
    query: { ...query, readings, completions: apart(query.completions) },
    guesses: guesses.filter(
      (guess) => guess !== meant && (isOtherThing(guess) || !overlap(guess, meant)),
    ),
  };
}
