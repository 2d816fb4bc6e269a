import { remember } from '../../../utils/remember.js';
import { isArabic, isDigits } from '../normalise.js';
import { spokenWordsOf, stemOf } from '../wordForms.js';
import { isDefined, lexicon, numberMeaning, phraseOf, withoutAnd, wordFor } from './lexicon.js';
import { LETTER_NUMERALS } from './numbers.js';

export const isGlue = (word) => word.alone.meaning.grammar === 'glue';

/** What follows "and" adds to a name, and does not change it. */
export const isAdded = ({ text }) => text.startsWith('وال') || text === 'and';

const isLetterNumeral = ({ text }) => text.length === 1 && text in LETTER_NUMERALS;

const stemInPhrase = ({ text, stem }) => (text[0] === 'و' ? stemOf(withoutAnd(text)) : stem);

/** The key of a phrase that goes on with `word`. */
export const extendedKey = (key, word) => `${key} ${stemInPhrase(word)}`;

/** Whether a last word may be read otherwise after some words than by itself. */
export const mayJoinEarlierWords = (word) =>
  lexicon().laterStems.has(stemInPhrase(word)) ||
  (word.alone.meaning.number === undefined ? isLetterNumeral(word) : !isDigits(word.text));

/** ثلاثة عشر and الحادي والعشرون put the units first; twenty-one puts them last. */
function compoundNumber(first, second) {
  if (second?.alone.meaning.number === undefined) return null;
  if (isDigits(first.text) || isDigits(second.text)) return null;
  const inOrder = isArabic(second.text) ? [first, second] : [second, first];
  const [units, tens] = inOrder.map((word) => word.alone.meaning.number);
  return units < 10 && tens % 10 === 0
    ? phraseOf([first, second], numberMeaning(units + tens))
    : null;
}

const phrasesByMeaning = remember(Infinity, () => []);
const WORDINGS_REMEMBERED = 8;

/** The same words give the same phrase, so that what is known of it can be kept. */
export function longPhraseOf(words, meaning) {
  const known = phrasesByMeaning(meaning);
  const isSame = (one) =>
    one.words.length === words.length && one.words.every((word, i) => word === words[i]);
  let phrase = known.find(isSame);
  if (!phrase && known.unshift((phrase = phraseOf(words, meaning))) > WORDINGS_REMEMBERED)
    known.pop();
  return phrase;
}

/** The longest phrase that starts at a word, so that حمام السباحة is a pool and no toilet. */
function phraseAt(words, start) {
  const first = words[start];
  let phrase = first.alone;
  if (start === words.length - 1) return phrase;
  if (phrase.meaning.number !== undefined) {
    const compound = compoundNumber(first, words[start + 1]);
    if (compound) return compound;
  }
  const { byStems } = lexicon();
  let key = first.stem;
  let meaning = phrase.meaning.number === undefined ? phrase.meaning : byStems.get(key);
  for (let next = start + 1; meaning?.beginsPhrase && next < words.length; next++) {
    const longerKey = extendedKey(key, words[next]);
    const longer = byStems.get(longerKey);
    if (longer === undefined && isGlue(words[next])) continue;
    key = longerKey;
    meaning = longer;
    if (meaning && isDefined(meaning)) phrase = longPhraseOf(words.slice(start, next + 1), meaning);
  }
  return phrase;
}

/** Cuts words into phrases. @returns {Phrase[]} */
export function phrasesOf(words) {
  const phrases = [];
  for (let start = 0; start < words.length;) {
    const phrase = phraseAt(words, start);
    phrases.push(phrase);
    start += phrase.words.length;
  }
  const last = phrases[phrases.length - 1];
  if (phrases.length > 1 && last.words.length === 1 && isLetterNumeral(last.words[0])) {
    const isName = phrases[phrases.length - 2].meaning.grammar !== 'chat';
    const number = LETTER_NUMERALS[last.words[0].text];
    if (isName) phrases.splice(-1, 1, phraseOf(last.words, numberMeaning(number)));
  }
  return phrases;
}

/** The phrases of a normalised text. */
export const phrasesIn = (text) => phrasesOf(spokenWordsOf(text).map(wordFor));
