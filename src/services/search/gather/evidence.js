import { remember } from '../../../utils/remember.js';
import { unionOf } from '../bitSet.js';
import { isDefined, NO_MEANING, phraseOf } from '../glossary/lexicon.js';
import { isArabic } from '../normalise.js';
import { goesUnsaid, readingOf } from '../read/readWords.js';
import { lettersIn } from '../wordForms.js';
import { codeClues } from './codeClues.js';
import { locationClues } from './locationClues.js';
import { begunInBuilding, begunInName, COST, senseOf, sensesOf } from './senses.js';

/**
 * @typedef Clue Some words of a query, and one sense in which places answer them.
 * @property {Reading} reading
 * @property {Sense} sense
 * @property {number} priority The lower, the sooner it is tried.
 *
 * @typedef Evidence All the senses of a reading.
 * @property {Reading} reading
 * @property {Sense[]} senses
 * @property places The places of any of them.
 */

const LAST = 1000;
const MIN_ABBREVIATION = 3;
const PHRASES_REMEMBERED = 3000;

// The comp of "comp anat" is short for more than "computer".
const mayBeShortened = ({ words: [{ text }, second], meaning }) =>
  second === undefined &&
  lettersIn(text) >= MIN_ABBREVIATION &&
  (!isDefined(meaning) || (!isArabic(text) && meaning.topics.length > 0 && !meaning.kind));

/** A word inside a phrase keeps its topics, but is no kind, audience or need of its own. */
function withinPhrase(word) {
  const { topics, number, isOtherField } = word.alone.meaning;
  return phraseOf([word], { ...NO_MEANING, topics, number, isOtherField });
}

const placesOf = (senses) => unionOf(senses, (sense) => sense.places);

/**
 * Makes `evidenceOf(query, readings, hasListed)`: all that some readings of a query say about the place. What a
 * word finds depends on the campus alone, so it is kept, as an index of words that fills with use.
 */
export function createEvidence(catalogue) {
  const lookUp = (find) =>
    remember(PHRASES_REMEMBERED, (key) => {
      const senses = find(key);
      return { senses, places: placesOf(senses) };
    });
  const withBegun = (phrase, cost) =>
    sensesOf(catalogue, phrase).concat(begunInName(catalogue, phrase.words[0], cost));
  const ofTyped = lookUp((phrase) =>
    mayBeShortened(phrase)
      ? withBegun(phrase, COST.abbreviated).concat(begunInBuilding(catalogue, phrase.words[0]))
      : sensesOf(catalogue, phrase),
  );
  // الطب is a whole word, and not the beginning of الطبيعة.
  const ofLast = lookUp((phrase) =>
    phrase.meaning.isOtherField ? sensesOf(catalogue, phrase) : withBegun(phrase, COST.begun),
  );
  const ofLastInBuilding = lookUp(({ words, meaning }) =>
    meaning.isOtherField ? [] : begunInBuilding(catalogue, words[0]),
  );
  const ofGuessed = lookUp((phrase) => {
    if (goesUnsaid(phrase)) return [senseOf(catalogue.everyPlace, COST.same, 'unanswered')];
    // A slip for a number says too little to pick out a code: الاسنان is not الاثنان.
    return sensesOf(catalogue, phrase).filter(({ role }) => role !== 'codeNumber');
  });
  const innerPhraseOf = remember(PHRASES_REMEMBERED, withinPhrase);

  return (query, readings, hasListed = false) => {
    const located = locationClues(catalogue, query, readings);
    const evidence = [];
    const add = (reading, { senses, places }) =>
      places !== null && evidence.push({ reading, senses, places });
    const addTyped = (reading) => {
      const isLastWord = reading.start === query.words.length - 1;
      add(reading, (isLastWord ? ofLast : ofTyped)(reading.phrase));
      // Beside places that hold the query, a whole building for half of its name is only noise.
      if (isLastWord && !hasListed) add(reading, ofLastInBuilding(reading.phrase));
    };

    for (let i = 0; i < readings.length; i++) {
      const reading = readings[i];
      const { phrase, start, end } = reading;
      if ((reading.mask & located.taken) !== 0) continue;
      if (reading.cost > 0) add(reading, ofGuessed(phrase));
      else if ((reading.mask & query.required) !== 0) addTyped(reading);
      const { number, grammar } = phrase.meaning;
      if (reading.cost > 0 || end === start + 1 || number !== undefined || grammar) continue;
      for (let at = start; at < end; at++) {
        if (query.required & (1 << at))
          addTyped(readingOf(innerPhraseOf(query.words[at]), at, at + 1));
      }
    }
    if (query.hasDigits || located.clues.length > 0) {
      for (const { reading, sense } of codeClues(catalogue, query).concat(located.clues)) {
        add(reading, { senses: [sense], places: sense.places });
      }
    }
    return evidence;
  };
}

/** The same evidence, in which a place has to answer even a word such as "room". */
export const withoutUnanswered = (evidence) =>
  evidence.map((one) => {
    if (one.reading.phrase.meaning.grammar === undefined) return one;
    const senses = one.senses.filter(({ role }) => role !== 'unanswered');
    return { reading: one.reading, senses, places: placesOf(senses) };
  });

/** @returns {Clue[]} */
export function cluesIn(evidence) {
  const clues = [];
  for (let i = 0; i < evidence.length; i++) {
    const { reading, senses } = evidence[i];
    const length = reading.end - reading.start;
    for (let n = 0; n < senses.length; n++) {
      const sense = senses[n];
      // At equal cost the longer clue is tried first.
      const costOfAWord = (reading.cost + sense.cost - 0.01 * length) / length;
      clues.push({
        reading,
        sense,
        priority: costOfAWord + (sense.role === 'unanswered' ? LAST : 0),
      });
    }
  }
  return clues;
}

/** The 7 of D-007 answers "hall 7", but among many words it turns up by chance. */
export const isShortCodeNumber = ({ sense, reading: { phrase } }) =>
  (sense.role === 'codeNumber' || (sense.role === 'number' && sense.beginnings.length > 0)) &&
  !/^\d{3}/.test(phrase.words[0].text);
