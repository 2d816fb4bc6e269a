import { intersection, intersectionOf, union, unionOf } from './bitSet.js';
import { codeKeysOf } from './codes.js';
import { isFiller, lexicon, meaningOf, meaningsIn } from './lexicon.js';
import { nameLengthsFor } from './looseMatches.js';
import { isDigits, normalise, wordsOf } from './normalise.js';
import { TERM_END } from './TermTable.js';

// The three tiers that lead every result list. Each function adds its groups, best first, and
// returns true as soon as the list is full.

const groupsOf = (words) => words.map((word) => codeKeysOf([word])[0]).join();

/** The first tier: the code as typed, then the same code written another way. */
export function listExactCodes(finder, { typed, words }, shortlist) {
  const { codes, places } = finder.index;
  const codeOf = (item) => normalise(places[item].code ?? '');
  const isAsTyped = (item) => codeOf(item) === typed;
  const equals = codeKeysOf(words).map((key) => codes.equalTo(key));
  // Where a code has several numbers, 3-14 is 3.14 before it is 31.4, and 2-1 is 2-001.
  const grouped = words.filter(isDigits).length > 1 ? finder.wholePhrase(words) : null;
  const isGroupedAlike = (item) => groupsOf(wordsOf(codeOf(item))) === groupsOf(words);
  return (
    shortlist.add(equals[0], isAsTyped) ||
    shortlist.add(grouped, isGroupedAlike) ||
    equals.some((equal) => shortlist.add(equal))
  );
}

// The s of "women's". At the end it may be the beginning of a longer word.
const withoutPossessives = (phrases) =>
  phrases.filter(({ words, isLast }) => isLast || words[0] !== 's');

/** For a query such as "lab" or حمام سيدات, the places that are that; else null. */
function placesOfKind({ traits }, phrases) {
  if (!phrases.some((phrase) => meaningOf(phrase, 'kind'))) return null;
  return intersectionOf(
    phrases,
    (phrase) => traits.get(meaningOf(phrase, 'kind') ?? meaningOf(phrase, 'quality')) ?? null,
  );
}

/** Adds the places whose whole name is the query, with its number in words or in digits. */
export function listNumbered(finder, phrases, shortlist) {
  if (!phrases.some((phrase) => meaningOf(phrase, 'number'))) return false;
  const { index } = finder;
  const placesFor = (phrase, orOfKind) => {
    const number = meaningOf(phrase, 'number');
    if (number) return index.words.equalTo(number.term);
    const own = finder.wholePhrase(phrase.words);
    return orOfKind ? union(own, index.traits.get(meaningOf(phrase, 'kind')) ?? null) : own;
  };
  const lengths = nameLengthsFor(index, phrases);
  const length = phrases.filter((phrase) => !isFiller(phrase)).length;
  // The b of b20 belongs to the code, and leaves a word of the name over.
  const isWholeName = (item) =>
    phrases.length === 1 ||
    (lengths[item] <= length && !index.texts[item].startsWith(phrases[0].words[0]));
  return [false, true].some((orOfKind) =>
    shortlist.add(
      intersectionOf(phrases, (phrase) => placesFor(phrase, orOfKind)),
      isWholeName,
    ),
  );
}

function listWholeNames(finder, { typed, phrases }, shortlist) {
  const { index } = finder;
  const telling = withoutPossessives(phrases);
  const named = index.names.equalTo(typed);
  const ofKind = placesOfKind(index, telling);
  if (ofKind === null) return shortlist.add(named) || listNumbered(finder, telling, shortlist);
  const kind = telling.map((phrase) => meaningOf(phrase, 'kind')).find(Boolean);
  // A building known as المدرجات is no lecture hall, so the category itself leads.
  const proper = kind.category
    ? intersection(ofKind, index.byCategory.get(kind.category) ?? null)
    : ofKind;
  if (kind.anyWillDo) return shortlist.add(union(named, proper)) || shortlist.add(ofKind);
  const soCalled = intersectionOf(telling, (phrase) => finder.soCalled(phrase));
  const called = intersection(proper, soCalled);
  const whole = kind.category ? intersection(proper, named) : named;
  return [whole, called, named, proper, ofKind].some((group) => shortlist.add(group));
}

/** The second tier: a whole name or alias, then its first whole words, then any beginning. */
export function listNamePrefixes(finder, query, shortlist) {
  const { names, traits } = finder.index;
  const { typed } = query;
  const ofKindBeginning = (beginning) =>
    unionOf(meaningsIn(lexicon().phrases.startingWith(beginning)), (meaning) =>
      meaning.role === 'kind' ? traits.get(meaning) : null,
    );
  return (
    listWholeNames(finder, query, shortlist) ||
    // The space and the punctuation that ends a word sort before the digits.
    shortlist.add(names.between(`${typed} `, `${typed}0`)) ||
    shortlist.add(ofKindBeginning(`${typed} `)) ||
    shortlist.add(names.startingWith(typed)) ||
    shortlist.add(ofKindBeginning(typed))
  );
}

/** The third tier: whole words, then the beginning of a word, then anywhere. */
export function listSubstrings(finder, { typed, words }, shortlist) {
  const { index } = finder;
  const holdsQuery = (item) => index.texts[item].includes(typed);
  if (words.length === 0) return shortlist.add(index.everyPlace, holdsQuery);

  // The index narrows the places down; their text decides.
  const last = words.length - 1;
  const afterFirst = (word, i) => (i < last ? finder.whole(word) : finder.begun(word));
  const rest = intersectionOf(words, (word, i) => (i > 0 ? afterFirst(word, i) : index.everyPlace));
  if (rest === null) return false;
  const fromWordStart = intersection(rest, afterFirst(words[0], 0));
  return (
    shortlist.add(intersection(fromWordStart, finder.whole(words[last])), holdsQuery) ||
    shortlist.add(fromWordStart, holdsQuery) ||
    shortlist.add(
      intersection(rest, index.words.containing(last > 0 ? words[0] + TERM_END : words[0])),
      holdsQuery,
    )
  );
}
