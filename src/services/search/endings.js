import { isGrammar, lexicon, meaningOf, meaningsIn, meaningsOfStem, phrasesOf } from './lexicon.js';
import { isDigits } from './normalise.js';
import { ORDINAL_ENDINGS } from './numberWords.js';
import { withBeginning } from './WordFinder.js';
import { beginningsOf, lettersIn, stemOf } from './wordForms.js';

// Readings of a query whose last word is half typed, so that the list does not empty in mid-word.

const LONGEST_PHRASE = 3;

const isNumber = ({ role }) => role === 'number';

/** Whether a word says nothing yet: one letter, or the beginning of "floor", "the" or a number. */
function saysNothingYet(word) {
  if (isDigits(word) || meaningsOfStem(stemOf(word)).some(isNumber)) return false;
  if (lettersIn(word) === 1) return true;
  const completions = meaningsIn(withBeginning(lexicon().phrases, word));
  return completions.some((meaning) => isGrammar(meaning) || isNumber(meaning));
}

/** The query with a phrase of the vocabulary finished: دورة مي. */
function withPhraseFinished(words) {
  const word = words[words.length - 1];
  const endings = [];
  for (let start = Math.max(0, words.length - LONGEST_PHRASE); start < words.length - 1; start++) {
    const opening = words.slice(start, -1).map(stemOf).join(' ');
    for (const beginning of word === 'ال' ? [''] : beginningsOf(word)) {
      for (const phrase of lexicon().phrases.termsStartingWith(`${opening} ${beginning}`)) {
        endings.push(words.slice(0, start).concat(phrase.split(' ')));
      }
    }
  }
  return endings;
}

/** The query with what follows a number finished: الثالث عش, "2nd fl" and "second". */
function withNumberFinished(words) {
  const [last, previous] = phrasesOf(words).reverse();
  const word = words[words.length - 1];
  if (!previous) return [];
  if (meaningOf(last, 'number')) {
    return ORDINAL_ENDINGS.includes(word.slice(-2)) ? [words.concat('floor')] : [];
  }
  if (!meaningOf(previous, 'number')) return [];
  const byMeaning = new Map();
  for (const beginning of beginningsOf(word)) {
    for (const term of lexicon().phrases.termsStartingWith(beginning)) {
      const [meaning] = meaningsOfStem(stemOf(term));
      if (['floor', 'number'].includes(meaning?.role)) byMeaning.set(meaning, term);
    }
  }
  return Array.from(byMeaning.values(), (term) => words.slice(0, -1).concat(term));
}

/** @returns {string[][]} The words of each reading. */
export function endingsOf(words) {
  const endings = withPhraseFinished(words).concat(withNumberFinished(words));
  const earlier = words.slice(0, -1);
  const mayBeLeftOut =
    earlier.some((word) => word.length > 1) && saysNothingYet(words[earlier.length]);
  return mayBeLeftOut ? [earlier, ...endings] : endings;
}
