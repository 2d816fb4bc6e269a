import { isDefined, NO_MEANING, phraseOf } from '../glossary/lexicon.js';
import { isArabic } from '../normalise.js';
import { goesUnsaid, readingOf } from '../read/readQuery.js';
import { remember } from '../remember.js';
import { lettersIn } from '../wordForms.js';
import { codeClues } from './codeClues.js';
import { locationClues } from './locationClues.js';
import { begunSenses, COST, senseOf } from './senses.js';

/**
 * @typedef Clue Some words of a query, and places that answer them.
 * @property {Reading} reading
 * @property {Sense} sense
 */

const MIN_ABBREVIATION = 3;

// The comp of "comp anat" is short for more than "computer".
const mayBeShortened = ({ words: [{ text }, second], meaning }) =>
  second === undefined &&
  lettersIn(text) >= MIN_ABBREVIATION &&
  (!isDefined(meaning) || (!isArabic(text) && meaning.topics.length > 0 && !meaning.kind));

/** A word inside a phrase keeps its topics, but is no kind, audience or need of its own. */
const withinPhrase = remember(2000, (word) => {
  const { topics, number } = word.alone.meaning;
  return phraseOf([word], { ...NO_MEANING, topics, number });
});

/** The clues of some readings of a query, but for its codes and locations. */
function wordClues(catalogue, { words }, readings) {
  const clues = [];
  const add = (reading, senses) => {
    for (let i = 0; i < senses.length; i++) {
      // A slip for a number says too little to pick out a code: الاسنان is not الاثنان.
      if (!reading.isGuess || senses[i].role !== 'codeNumber')
        clues.push({ reading, sense: senses[i] });
    }
  };
  for (const reading of readings) {
    const { phrase, start, end, cost } = reading;
    if (goesUnsaid(phrase)) {
      if (cost > 0) add(reading, [senseOf(catalogue.everyPlace, COST.same, 'unanswered')]);
      continue;
    }
    add(reading, catalogue.sensesOf(phrase));
    if (cost > 0) continue;
    if (end > start + 1) {
      if (phrase.meaning.number !== undefined || phrase.meaning.grammar) continue;
      phrase.words.forEach((word, i) => {
        const inner = readingOf(withinPhrase(word), start + i, start + i + 1);
        if (!goesUnsaid(word.alone)) add(inner, catalogue.sensesOf(inner.phrase));
      });
    }
    const word = words[end - 1];
    if (end === words.length) {
      add(readingOf(word.alone, end - 1, end), begunSenses(catalogue, word, COST.begun));
    } else if (mayBeShortened(phrase)) {
      add(reading, begunSenses(catalogue, word, COST.abbreviated));
    }
  }
  return clues;
}

/** @returns {Clue[]} All that `readings` of a query say about the place. */
export function cluesOf(catalogue, query, readings) {
  const { clues, taken } = locationClues(catalogue, query, readings);
  const free = taken === 0 ? readings : readings.filter(({ mask }) => (mask & taken) === 0);
  return codeClues(catalogue, query).concat(clues, wordClues(catalogue, query, free));
}
