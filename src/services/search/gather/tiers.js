import { intersection, intersectionOf, subsetOf, union, unionOf } from '../bitSet.js';
import { kindsBeginning } from '../catalogue/kindIndex.js';
import { codeKeysOf } from '../codes.js';
import { isDigits, wordsOf } from '../normalise.js';
import { literalMatch } from '../rank/match.js';
import { coverageOf, spareIn } from '../rank/nameFit.js';
import { goesUnsaid } from '../read/readQuery.js';
import { beginningsOf } from '../wordForms.js';
import { calledSo, keysOfPhrase, placesOfKind, withWordsOf } from './senses.js';

// The three tiers that lead every result list. Each function adds its sets of equal matches, best
// first, and returns true as soon as the list is full, so later sets are often never worked out.

const NONE = [];

const groupsOf = (words) => words.map((word) => codeKeysOf([word])[0]).join();

/** The first tier: the code as typed, then the same code written another way. */
function listExactCodes({ codes, texts }, { query, codeKeys }, shortlist) {
  const equals = codeKeys.map((key) => codes().equalTo(key));
  const { typed, plainWords } = query;
  // Where a code has several numbers, 3-14 is 3.14 before it is 31.4, and 2-1 is 2-001.
  const numbers = plainWords.filter(isDigits);
  if (numbers.length < 2 && equals.every((set) => set === null)) return false;
  const match = literalMatch('code', query, NONE, true);
  const begunAlike =
    numbers.length > 1 ? codes().startingWith(groupsOf(plainWords).split(',')[0]) : null;
  const groups = groupsOf(plainWords);
  return [
    subsetOf(equals[0], (item) => texts[item][0] === typed),
    subsetOf(begunAlike, (item) => groupsOf(wordsOf(texts[item][0])) === groups),
    ...equals,
  ].some((set) => shortlist.add(set, match));
}

/** For a query such as "lab" or حمام سيدات, the sets of places that are that; else null. */
function setsOfKind(catalogue, phrases, named) {
  const naming = phrases.find(({ meaning }) => meaning.kind);
  if (!naming || !phrases.every(({ meaning }) => meaning.kind ?? meaning.quality)) return null;
  const ofKind = intersectionOf(phrases, ({ meaning }) =>
    meaning.kind ? placesOfKind(catalogue, meaning) : catalogue.ofQuality(meaning.quality),
  );
  // A building known as المدرجات is no lecture hall, so the category itself leads.
  const { category } = naming.meaning.kind;
  const proper = category ? intersection(ofKind, catalogue.inCategory(category)) : ofKind;
  if (naming.meaning.topics.length === 0) return [union(named, proper), ofKind];
  const called = intersection(proper, calledSo(catalogue.words(), naming));
  const whole = union(named, wholeNamed(catalogue, [naming], called));
  return [category ? intersection(proper, whole) : whole, called, named, proper, ofKind];
}

/** The members of `among` that have a name of which the phrases leave nothing over. */
function wholeNamed(catalogue, phrases, among) {
  if (among === null) return null;
  const index = catalogue.words();
  const wordCount = phrases.reduce((count, { words }) => count + words.length, 0);
  const short = intersection(among, index.withNameUpTo(wordCount));
  if (short === null) return null;
  const senses = phrases.map((phrase) => ({ keys: keysOfPhrase(phrase), beginnings: NONE }));
  const isCovered = coverageOf(senses);
  const isWhole = (name) =>
    name.size <= wordCount &&
    spareIn(name, isCovered) === 0 &&
    senses.every(({ keys }) =>
      name.tokens.some((token) => token.keys.some((key) => keys.includes(key))),
    );
  return subsetOf(short, (item) => index.names[item].some(isWhole));
}

/** The places whose name is the query but for articles, a number's form, and its kind's own word. */
function setsOfWholeName(catalogue, phrases) {
  const index = catalogue.words();
  const placesWith = (phrase) =>
    phrase.meaning.number === undefined
      ? withWordsOf(index, phrase)
      : index.withAnyKey(phrase.keys);
  const isCategory = ({ meaning }) => meaning.kind?.category;
  const telling = phrases.filter((phrase) => !isCategory(phrase));
  const whole = wholeNamed(catalogue, telling, intersectionOf(telling, placesWith));
  const kind = phrases.filter(isCategory).pop();
  if (whole === null || !kind) return [whole];
  const ofKind = intersection(whole, catalogue.ofKind(kind.meaning.kind));
  return [
    intersection(whole, placesWith(kind)),
    intersection(ofKind, calledSo(index, kind)),
    ofKind,
  ];
}

function listWholeNames(catalogue, { query, senses, isWorded }, shortlist) {
  const named = catalogue.names.equalTo(query.typed);
  const phrases = query.readings.map(({ phrase }) => phrase).filter((one) => !goesUnsaid(one));
  const sets = (isWorded && setsOfKind(catalogue, phrases, named)) || [
    named,
    ...(isWorded ? setsOfWholeName(catalogue, phrases) : NONE),
  ];
  const match = literalMatch('name', query, senses);
  return sets.some((set) => shortlist.add(set, match));
}

/** The rest of the second tier: a name's first whole words, then any beginning. */
function listNamePrefixes({ names, ofKind }, { query, senses }, shortlist) {
  const { typed } = query;
  const match = literalMatch('prefix', query, senses);
  const kinds = kindsBeginning(typed);
  const addKinds = (some) =>
    some.length > 0 &&
    shortlist.add(unionOf(some, ofKind), {
      ...match,
      senses: [
        { keys: some.map(({ category, type }) => `#${category ?? type}`), beginnings: NONE },
      ],
    });
  return (
    // The space and the punctuation that ends a word sort before the digits.
    shortlist.add(names.between(`${typed} `, `${typed}0`), match) ||
    (kinds.length > 0 && addKinds(kindsBeginning(`${typed} `))) ||
    shortlist.add(names.startingWith(typed), match) ||
    addKinds(kinds)
  );
}

/** The third tier: whole words, then the beginning of a word, then anywhere. */
function listSubstrings({ placesHolding }, { query, senses }, shortlist) {
  const match = literalMatch('substring', query, senses);
  return placesHolding(query.typed, shortlist.unlisted).some((set) => shortlist.add(set, match));
}

/** A code that is still being typed, with other separators than its own: b20 for B-204. */
const listBegunCodes = (catalogue, { query, begunCodes }, shortlist) =>
  begunCodes.some((set) => shortlist.add(set, literalMatch('words', query, NONE, true)));

const TIERS = [listExactCodes, listWholeNames, listNamePrefixes, listSubstrings, listBegunCodes];

/**
 * Lists the places that hold a query as it stands. Returns whether its words may find more: a single
 * letter or the beginning of a code does not, so a first keystroke needs no index of words.
 */
export function listTiers(catalogue, query, shortlist) {
  const { typed, plainWords, readings } = query;
  const hasDigits = plainWords.some(isDigits);
  const codeKeys = plainWords.length > 0 ? codeKeysOf(plainWords) : NONE;
  const begunCodes = hasDigits ? codeKeys.map((key) => catalogue.codes().startingWith(key)) : NONE;
  const isCode = plainWords.length > 1 && begunCodes.some(Boolean);
  const isWorded = readings.length > 0 && !isCode && (typed.length > 1 || hasDigits);
  const senses = readings.map(({ phrase, end }) => ({
    keys: goesUnsaid(phrase) ? NONE : keysOfPhrase(phrase),
    beginnings: end === query.words.length ? beginningsOf(query.words[end - 1].text) : NONE,
  }));
  const asked = { query, senses, codeKeys, begunCodes, isWorded };
  const isFull = TIERS.some((list) => list(catalogue, asked, shortlist));
  return !isFull && readings.length > 0 && (isWorded || shortlist.results.length === 0);
}
