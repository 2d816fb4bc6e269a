import { difference, intersection, intersectionOf, subsetOf, union } from '../bitSet.js';
import { lettersCovered, spareIn } from '../rank/nameFit.js';
import { goesUnsaid } from '../read/readWords.js';
import { calledSo, placesOfKind, withWordsOf } from './senses.js';

const NONE = [];

const isCategory = ({ meaning }) => meaning.kind?.category !== undefined;
const isKindOrQuality = ({ meaning }) => (meaning.kind ?? meaning.quality) !== undefined;

const addsToSize = (phrase) => !isCategory(phrase) && phrase.meaning.grammar !== 'generic';

/** The members of `among` that have a name which says what the phrases say, and no more. */
function wholeNamed(index, phrases, among) {
  let wordCount = 0;
  for (let i = 0; i < phrases.length; i++) {
    if (addsToSize(phrases[i])) wordCount += phrases[i].words.length;
  }
  const short = intersection(among, index.withNameUpTo(wordCount));
  if (short === null) return null;
  const each = phrases.map(({ keys }) => ({ keys, beginnings: NONE }));
  const all = { keys: each.reduce((keys, one) => keys.concat(one.keys), NONE), beginnings: NONE };
  const isWhole = (name) =>
    name.size <= wordCount &&
    spareIn(name, all) === 0 &&
    each.every((sought) => name.tokens.some((token) => lettersCovered(sought, token) > 0));
  return subsetOf(short, (item) => index.names[item].some(isWhole));
}

/** For a query such as "lab" or حمام سيدات, the places that are that. */
function setsOfKind(catalogue, phrases, naming, asTyped) {
  const ofKind = intersectionOf(phrases, ({ meaning }) =>
    meaning.kind ? placesOfKind(catalogue, meaning) : catalogue.ofQuality(meaning.quality),
  );
  // A building known as المدرجات is no lecture hall, so the category itself leads.
  const { category } = naming.meaning.kind;
  const proper = category ? intersection(ofKind, catalogue.inCategory(category)) : ofKind;
  if (naming.meaning.topics.length === 0) return [union(asTyped, proper), ofKind];
  const index = catalogue.words();
  const called = intersection(proper, calledSo(index, naming));
  const whole = union(asTyped, wholeNamed(index, [naming], called));
  return [category ? intersection(proper, whole) : whole, called, asTyped, proper, ofKind];
}

/** The places whose name is the query but for articles, a number's form, and its kind's own word. */
function setsOfName(catalogue, phrases, asTyped) {
  const index = catalogue.words();
  const placesWith = (phrase) =>
    phrase.meaning.number === undefined
      ? withWordsOf(index, phrase)
      : index.withAnyKey(phrase.meaningKeys);
  const telling = phrases.filter((phrase) => !isCategory(phrase));
  const whole = wholeNamed(
    index,
    telling,
    difference(intersectionOf(telling, placesWith), asTyped),
  );
  const kind = whole && phrases.filter(isCategory).pop();
  if (!kind) return [asTyped, whole];
  const ofKind = intersection(whole, catalogue.ofKind(kind.meaning.kind));
  return [
    asTyped,
    intersection(whole, placesWith(kind)),
    intersection(ofKind, calledSo(index, kind)),
    ofKind,
  ];
}

/** The sets of places that a query names in full, best first. `asTyped` have it letter for letter. */
export function wholeNameSets(catalogue, { readings, halfWord }, asTyped) {
  if (halfWord !== null || readings.length === 0) return [asTyped];
  const phrases = [];
  for (let i = 0; i < readings.length; i++) {
    if (!goesUnsaid(readings[i].phrase)) phrases.push(readings[i].phrase);
  }
  const naming = phrases.every(isKindOrQuality) && phrases.find(({ meaning }) => meaning.kind);
  if (naming) return setsOfKind(catalogue, phrases, naming, asTyped);
  return phrases.length > 0 ? setsOfName(catalogue, phrases, asTyped) : [asTyped];
}
