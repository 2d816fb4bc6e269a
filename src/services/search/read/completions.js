import { once, remember } from '../../../utils/remember.js';
import { SortedTexts } from '../catalogue/SortedTexts.js';
import { isDefined, lexicon } from '../glossary/lexicon.js';
import { longPhraseOf } from '../glossary/phrases.js';
import { isDigits } from '../normalise.js';
import { beginningsOf, withoutArticle } from '../wordForms.js';
import { readingOf } from './readWords.js';

// What a half-typed last word may become, so that the list does not empty in mid-word.

const COMPLETION_COST = 0.75;
const LONGEST_PHRASE = 3;
// Fewer letters begin too many topics to say anything.
const MIN_LETTERS_OF_A_TOPIC = 3;
const MIN_LETTERS_OF_A_NEED = 4;
const BEGINNINGS_REMEMBERED = 2000;

const entries = once(() => new SortedTexts(Array.from(lexicon().bySpelling.keys())));

const meaningsBeginning = remember(BEGINNINGS_REMEMBERED, (beginning) => {
  const { from, to } = entries().rangeOf(beginning);
  const spellings = entries().texts.slice(from, to);
  return Array.from(new Set(spellings.map((entry) => lexicon().bySpelling.get(entry))));
});

const bareBeginningOf = (text) => (text === 'ال' ? '' : beginningsOf(text).pop());

const sortsPlaces = ({ kind, quality, number, level, grammar }) =>
  (kind ?? quality ?? number ?? level) !== undefined ||
  grammar === 'floor' ||
  grammar === 'building';

/** @returns {Reading[]} The entries of the glossary that the end of a query begins. */
export function completedReadings({ words, readings: typed }) {
  if (words.length === 0 || isDigits(words[words.length - 1].text)) return [];
  const { text } = words[words.length - 1];
  const beginning = bareBeginningOf(text);
  const readings = [];
  for (let start = Math.max(0, words.length - LONGEST_PHRASE); start < words.length; start++) {
    const isAlone = start === words.length - 1;
    const mayBegin = isAlone
      ? beginning !== '' && !isDefined(typed[typed.length - 1].phrase.meaning)
      : lexicon().byStems.get(words[start].stem)?.beginsPhrase;
    if (!mayBegin) continue;
    const opening = words.slice(start, -1).map((word) => `${withoutArticle(word.text)} `);
    for (const meaning of meaningsBeginning(opening.join('') + beginning)) {
      const isTelling =
        !meaning.grammar &&
        (!isAlone ||
          beginning.length >= (meaning.need ? MIN_LETTERS_OF_A_NEED : MIN_LETTERS_OF_A_TOPIC));
      if (!isTelling && !sortsPlaces(meaning)) continue;
      const phrase = longPhraseOf(words.slice(start), meaning);
      readings.push(readingOf(phrase, start, words.length, COMPLETION_COST));
    }
  }
  return readings;
}

/** Whether a last word says nothing yet: one letter, or the beginning of "please" or of a number. */
export function saysNothingYet({ text, alone }) {
  if (isDefined(alone.meaning)) return false;
  const beginning = bareBeginningOf(text);
  return (
    beginning.length <= 1 ||
    meaningsBeginning(beginning).some(({ grammar, number }) => (grammar ?? number) !== undefined)
  );
}
