import { intersection } from '../bitSet.js';
import { NO_MEANING, phraseOf } from '../glossary/lexicon.js';
import { isGlue } from '../glossary/phrases.js';
import { isArabic, isDigits } from '../normalise.js';
import { readingOf } from '../read/readWords.js';
import { withoutArticle } from '../wordForms.js';
import { calledSo, COST, placesOnLevel, senseOf, withWordsOf } from './senses.js';

const HIGHEST_FLOOR = 60;
const NOTHING_TAKEN = { clues: [], taken: 0 };

export const isMarker = ({ phrase: { meaning } }) =>
  meaning.grammar === 'floor' || meaning.grammar === 'building';

/** The places on the floor that a phrase names; undefined if it names no floor. */
function placesOnFloor(catalogue, { typed }, { words: [word], meaning }) {
  if (meaning.level !== undefined) return placesOnLevel(catalogue, meaning.level);
  if (meaning.number <= HIGHEST_FLOOR) {
    return catalogue.onFloor(`${typed.includes(` -${word.text}`) ? '-' : ''}${meaning.number}`);
  }
  return word.forms.map(catalogue.onFloor).find(Boolean);
}

/** The places in the buildings that a phrase names; undefined if it names none. */
function placesInBuilding(catalogue, { words }, { phrase, end }) {
  const index = catalogue.buildingWords();
  const [word] = phrase.words;
  const mayBeBegun = end === words.length && !isDigits(word.text);
  const buildings = calledSo(index, phrase) ?? (mayBeBegun ? index.withBeginning(word) : null);
  return buildings === null ? undefined : catalogue.inBuildings(buildings);
}

// "Second floor", "civil building" and تاني دور, but not the 2 of معمل 2 الدور.
function mayFollowItsName({ phrase: { words, meaning } }) {
  const [{ text }] = words;
  return !isArabic(text) || (meaning.grammar === 'floor' && withoutArticle(text) === text);
}

function pairClues(catalogue, query, marker, which) {
  const isFloor = marker.phrase.meaning.grammar === 'floor';
  const located = isFloor
    ? placesOnFloor(catalogue, query, which.phrase)
    : placesInBuilding(catalogue, query, which);
  if (located === undefined) return [];
  const phrase = phraseOf(marker.phrase.words.concat(which.phrase.words), NO_MEANING);
  const [start, end] = [Math.min(marker.start, which.start), Math.max(marker.end, which.end)];
  const cost = marker.cost + which.cost;
  const reading = readingOf(phrase, start, end, cost, marker.isGuess || which.isGuess);
  const keys = marker.phrase.keys.concat(which.phrase.keys);
  const index = catalogue.words();
  const named = isFloor
    ? withWordsOf(index, phrase)
    : intersection(calledSo(index, marker.phrase), calledSo(index, which.phrase));
  return [
    senseOf(intersection(named, located), COST.same, 'name', keys),
    senseOf(located, COST.near, isFloor ? 'trait' : 'building'),
    senseOf(named, COST.mentioned, 'name', keys),
  ].map((sense) => ({ reading, sense }));
}

/**
 * The clues of "floor" or "building" with the phrase that says which. `taken` has a bit for each word
 * that was typed as part of such a pair, and so says nothing by itself.
 */
export function locationClues(catalogue, query, readings) {
  const markers = readings.filter(isMarker);
  if (markers.length === 0) return NOTHING_TAKEN;
  const clues = [];
  let taken = 0;
  for (const marker of markers) {
    const pairsWith = (isBeside) =>
      readings
        .filter((which) => isBeside(which) && !isMarker(which) && (which.mask & taken) === 0)
        .flatMap((which) => pairClues(catalogue, query, marker, which));
    // مبنى رقم 3 and "mabna el 3emara", but the d of "building d" is its name.
    const next = query.words[marker.end];
    const from = marker.end + (next?.text.length > 1 && isGlue(next) ? 1 : 0);
    let pairs = pairsWith(({ start }) => start === from);
    if (pairs.length === 0 && mayFollowItsName(marker)) {
      pairs = pairsWith(({ end }) => end === marker.start);
    }
    for (const clue of pairs) {
      if (clue.reading.cost === 0) taken |= clue.reading.mask;
      if (clue.sense.places !== null) clues.push(clue);
    }
  }
  return { clues, taken };
}
