import { has } from './bitSet.js';
import { placesOfKindsIn } from './clues.js';
import { isGrammar, meaningOf, phrasesOf } from './lexicon.js';
import { placesCodedIn } from './looseCodes.js';
import { isAnswered, LooseMatches, nameLengthsFor } from './looseMatches.js';
import { isArabic, wordsOf } from './normalise.js';
import { TERM_END } from './TermTable.js';
import { listNumbered } from './tiers.js';
import { stemOf, withoutArticle, withoutParticle } from './wordForms.js';

// The last resort: places that answer the query once a word is set aside.

const MIN_TELLING_LETTERS = 3;

const says = (phrase) => !phrase.meanings.some(isGrammar);

/** Whether a phrase tells one lab, or one office, from the next. */
const distinguishes = (phrase) =>
  says(phrase) && !meaningOf(phrase, 'kind') && !meaningOf(phrase, 'number');

// Without its kind, number, floor, audience or a code's letter, a query would ask for another place.
const mayBeSetAside = ({ words, meanings }) =>
  meanings.every(({ role }) => role === 'synonym') &&
  withoutArticle(words[0]).length >= MIN_TELLING_LETTERS;

const bareStemOf = (word) => withoutParticle(stemOf(word));

function answers({ words: [typed], meanings, isLast }, phrase) {
  const [word] = phrase.words;
  if (bareStemOf(typed) === bareStemOf(word)) return true;
  if (meanings.some((meaning) => meaning.term && phrase.meanings.includes(meaning))) return true;
  const begun = withoutArticle(typed);
  return isLast && begun.length >= MIN_TELLING_LETTERS && withoutArticle(word).startsWith(begun);
}

/** What sets a name apart: the last telling word in Arabic and in "Head of X", else the first. */
function markOf(words, phrases) {
  const telling = phrases.filter(distinguishes);
  const describesAfter = isArabic(words[0]) || words.includes('of') || words.includes('for');
  return telling[describesAfter ? telling.length - 1 : 0];
}

/**
 * Whether the phrases hold a name's mark, and one thing more. So معمل الاحتراق singles out
 * معمل محركات الاحتراق, but معمل الطاقة does not single out معمل الطاقة الشمسية: the word that was
 * set aside may name another energy.
 */
function singleOut(phrases, name, isOneWordName) {
  const words = wordsOf(name);
  const inName = phrasesOf(words);
  const mark = markOf(words, inName);
  if (!mark || !phrases.some((phrase) => answers(phrase, mark))) return false;
  const backs = (phrase) => says(phrase) || inName.some((other) => answers(phrase, other));
  return isOneWordName || phrases.filter(backs).length > 1;
}

/** مدرج 3 الجديد is مدرج 3, but قاعة صيدلة 3 is not. */
const hasNumberedKind = (phrases) =>
  phrases.some(
    (phrase, i) => i > 0 && meaningOf(phrase, 'number') && meaningOf(phrases[i - 1], 'kind'),
  );

/** The query without the words that no place answers, or else without each word in turn. */
function remaindersOf(finder, phrases) {
  const spare = phrases.filter(mayBeSetAside);
  const unknown = spare.filter((phrase) => !isAnswered(finder, phrase));
  const choices = unknown.length > 0 ? [unknown] : spare.map((phrase) => [phrase]);
  const count = phrases.filter(says).length;
  return choices
    .filter((setAside) => setAside.length <= count / 2)
    .map((setAside) => phrases.filter((phrase) => !setAside.includes(phrase)));
}

/** Lists the places that most of the query singles out, by their code or by their name. */
export function listPartialMatches(finder, { typed, phrases }, shortlist) {
  const { index } = finder;
  const lengths = nameLengthsFor(index, phrases);
  const matches = new LooseMatches(finder);
  for (const rest of remaindersOf(finder, phrases)) {
    shortlist.add(placesCodedIn(index, rest));
    if (hasNumberedKind(phrases)) listNumbered(finder, rest.filter(says), shortlist);
    if (!rest.some(distinguishes)) continue;
    const ofKind = placesOfKindsIn(index, rest);
    const isSingledOut = (item) =>
      has(ofKind, item) &&
      index.texts[item]
        .split(TERM_END)
        .slice(1)
        .some((name) => singleOut(rest, name, lengths[item] === 1));
    matches.find(rest, typed, { accepts: isSingledOut });
  }
  matches.listIn(shortlist);
}
