import { intersection, intersectionOf, union, unionOf } from './bitSet.js';
import { isGrammar, lexicon, meaningOf, meaningsIn, phrasesOf } from './lexicon.js';
import { isArabic, isDigits } from './normalise.js';
import { placesIn, withBeginning, withWord } from './WordFinder.js';
import { lettersIn, namePartsOf, withoutArticle } from './wordForms.js';

/**
 * @typedef Clue What one part of a query says about the place, as sets from best fit to worst.
 * @property best Has the very word, or is the very thing.
 * @property good Has the word in another role, or is that kind of thing under another name.
 * @property fair Has a synonym, or a word that the unfinished last word begins.
 * @property weak Has a longer word, or stands in a building that has the word.
 * @property named The places whose own name answers the clue.
 * @property {boolean} optional Whether a place may fit none of these.
 */

const MIN_ABBREVIATION = 3;
const HIGHEST_FLOOR = 60;

function clue({ best, good = null, fair, weak = null, named = null, optional = false }) {
  return { best, good, fair, weak, named, optional };
}

/** What an unfinished word may turn out to mean. */
const completionsOf = (word) =>
  meaningsIn(withBeginning(lexicon().phrases, word)).filter((meaning) => !isGrammar(meaning));

/** The phrases of a query, the last one marked as perhaps unfinished. */
export function readPhrases(finder, typedWords) {
  const words = typedWords.flatMap(namePartsOf);
  const stems = words.map((word) => finder.entry(word).stem);
  const phrases = phrasesOf(words, stems);
  if (phrases.length > 0) phrases[phrases.length - 1].isLast = true;
  return phrases;
}

/** The places of the kinds that the phrases name; every place if they name none. */
export const placesOfKindsIn = ({ traits, everyPlace }, phrases) =>
  intersectionOf(phrases, (phrase) => {
    const kind = meaningOf(phrase, 'kind');
    return kind ? traits.get(kind) : everyPlace;
  });

const filedUnder = (table, meanings) =>
  unionOf(meanings, ({ term }) => (term ? table.equalTo(term) : null));

/** The places that are what a word means, or whose name says so. */
function placesMeant({ traits, words, byLevel }, meaning) {
  if (meaning.role === 'level') return byLevel.get(meaning.level) ?? null;
  if (meaning.role === 'quality') return traits.get(meaning);
  return meaning.term ? union(traits.get(meaning) ?? null, words.equalTo(meaning.term)) : null;
}

/** Whether a phrase may be the beginning of a longer word: the last one, or the elec of "elec lab". */
export function mayBeCutShort({ words, meanings, isLast }) {
  if (words.length > 1) return false;
  return isLast || (meanings.length === 0 && lettersIn(words[0]) >= MIN_ABBREVIATION);
}

/** The buildings that a phrase names. A beginning counts only where no whole word does. */
function buildingsNamed(finder, phrase) {
  const { buildingWords } = finder.index;
  const whole = union(
    intersectionOf(phrase.words, (word) => withWord(buildingWords, finder.entry(word))),
    filedUnder(buildingWords, phrase.meanings),
  );
  if (whole !== null || !mayBeCutShort(phrase) || isDigits(phrase.words[0])) return whole;
  return withBeginning(buildingWords, phrase.words[0]);
}

function completedPlaces({ index }, word) {
  // One letter begins too many synonyms to say anything of a name.
  const isOneLetter = lettersIn(word) === 1;
  return unionOf(completionsOf(word), (meaning) =>
    isOneLetter && meaning.role !== 'number'
      ? (index.traits.get(meaning) ?? null)
      : placesMeant(index, meaning),
  );
}

function wordClue(finder, phrase) {
  const { index } = finder;
  const { words, meanings, isLast } = phrase;
  const own = finder.wholePhrase(words);
  const begun = mayBeCutShort(phrase) ? finder.begun(words[0]) : null;
  const meant = unionOf(meanings, (meaning) => placesMeant(index, meaning));
  const completed = isLast && words.length === 1 ? completedPlaces(finder, words[0]) : null;
  const nearby = placesIn(index, buildingsNamed(finder, phrase));
  const fair = isLast ? union(meant, begun) : meant;
  const weak = union(nearby, isLast ? completed : begun);

  const kind = meaningOf(phrase, 'kind');
  if (kind) {
    const ofKind = index.traits.get(kind);
    const best = kind.anyWillDo ? ofKind : intersection(ofKind, finder.soCalled(phrase));
    // A name that only mentions the kind, like أمين المعامل, says little.
    return clue({ best, good: union(ofKind, own), fair: begun, weak: union(weak, meant) });
  }
  const trait = meaningOf(phrase, 'quality') ?? meaningOf(phrase, 'level');
  if (trait) return clue({ best: union(placesMeant(index, trait), own), fair, weak });
  const number = meaningOf(phrase, 'number');
  if (number) {
    const inCode = union(own, index.words.equalTo(String(number.number)));
    return clue({ best: meant, good: inCode, fair, weak, named: meant });
  }
  if (meanings.some(isGrammar)) return clue({ best: own, fair, weak, optional: true });
  const good = words.length > 1 ? finder.wordForWord(words) : null;
  return clue({ best: own, good, fair, weak, named: union(union(own, good), union(begun, meant)) });
}

/** The levels that the phrase beside "floor" may name. */
function levelsNamed(phrase, typed) {
  const number = meaningOf(phrase, 'number');
  const meanings = number ? [number] : phrase.isLast ? completionsOf(phrase.words[0]) : [];
  const sign = typed.includes(` -${phrase.words[0]}`) ? -1 : 1;
  return meanings
    .map((meaning) => meaning.level ?? sign * meaning.number)
    .filter((level) => level <= HIGHEST_FLOOR);
}

/** "Floor" or "building" with the phrase that says which, as one clue; null if it does not say. */
function locationClue(finder, marker, which, typed) {
  const { index } = finder;
  let located;
  if (meaningOf(marker, 'floor')) {
    const levels = levelsNamed(which, typed);
    if (levels.length === 0) return null;
    located = unionOf(levels, (level) => index.byLevel.get(level) ?? null);
  } else {
    const buildings = buildingsNamed(finder, which);
    if (buildings === null) return null;
    located = placesIn(index, buildings);
  }
  const own = finder.wholePhrase(marker.words.concat(which.words));
  return clue({ best: intersection(own, located), good: located, fair: own, named: own });
}

const isMarker = (phrase) =>
  phrase && (meaningOf(phrase, 'floor') ?? meaningOf(phrase, 'building'));

// "Second floor", "civil building" and تاني دور, but not the 2 of معمل 2 الدور.
function mayFollowItsName(marker) {
  const word = marker.words[0];
  return !isArabic(word) || (meaningOf(marker, 'floor') && withoutArticle(word) === word);
}

/** @returns {Clue[]} The clues of a query whose normalised text is `typed`. */
export function cluesOf(finder, phrases, typed) {
  const pairAt = (marker, which) =>
    isMarker(phrases[marker]) && phrases[which]
      ? locationClue(finder, phrases[marker], phrases[which], typed)
      : null;
  const clues = [];
  for (let i = 0; i < phrases.length; i++) {
    const leadsMarker =
      isMarker(phrases[i + 1]) && mayFollowItsName(phrases[i + 1]) && !pairAt(i + 1, i + 2);
    const pair = pairAt(i, i + 1) ?? (leadsMarker ? pairAt(i + 1, i) : null);
    clues.push(pair ?? wordClue(finder, phrases[i]));
    if (pair) i++;
  }
  return clues;
}
