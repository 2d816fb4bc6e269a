import { codeKeysOf, latinLetterFor } from '../../codes.js';
import { isDefined, isSmallWord, lexicon, wordFor } from '../../glossary/lexicon.js';
import { extendedKey, isGlue, longPhraseOf } from '../../glossary/phrases.js';
import { isDigits } from '../../normalise.js';
import { withoutArticle } from '../../wordForms.js';
import { readingOf } from '../readWords.js';
import { GUESS_COST, isKnown } from './respellings.js';

/** What each word may have been meant as, to begin with: `{ word, end, cost }` for itself. */
const asTyped = (words) => words.map((word, i) => [{ word, end: i + 1, cost: 0 }]);

// Words of the glossary stand: السابع is never الرابع.
const openPositions = (readings) =>
  readings.filter(({ phrase }) => !isDefined(phrase.meaning)).map(({ start }) => start);

/** A word is alone if no other that says something backs a guess at it. */
const whereIn = (words, i) => ({
  isLast: i === words.length - 1,
  isAlone: words.every((word, at) => at === i || isSmallWord(word)),
});

/** The Latin abbreviations that runs of letters' names may spell: الدي اس بي is DSP. */
function spelledOut(words) {
  const letters = words.map(({ text }) => [text, withoutArticle(text)].find(latinLetterFor));
  const runs = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 2; letters[start] && letters[end - 1]; end++) {
      for (const key of codeKeysOf(letters.slice(start, end)))
        runs.push({ start, end, word: wordFor(key) });
    }
  }
  return runs;
}

function optionsOf(catalogue, { words, readings }) {
  const options = asTyped(words);
  const open = openPositions(readings);
  // A word that has only its stem in common with a name's may still be a slip.
  const unknown = open.filter((i) => !catalogue.words().hasAny([withoutArticle(words[i].text)]));
  const add = (start, end, respellings, extraCost) =>
    respellings.forEach(({ word, cost }) =>
      options[start].push({ word, end, cost: cost + extraCost }),
    );

  // A slip can also make another word of the campus.
  for (const i of unknown.length > 0 ? unknown : open) {
    add(i, i + 1, catalogue.respell(words[i].text, whereIn(words, i)), 0);
  }
  // A name may have a word of the glossary in the other script or another form: موديل for "model".
  words.forEach((word, i) => {
    const isAnswered = catalogue.words().hasAny(word.alone.keys);
    const mayBeName = !word.alone.meaning.grammar || words.length === 1;
    if (
      open.includes(i) ||
      (isAnswered && words.length === 1) ||
      !mayBeName ||
      word.alone.meaning.kind ||
      isDigits(word.text)
    )
      return;
    add(i, i + 1, catalogue.respellAsNamed(word.text, whereIn(words, i)), 0);
  });
  // Two words may be one: ميكا ترونكس, سوفت وير, and the masna3 that was read as a number.
  for (let i = 1; i < words.length; i++) {
    const [first, second] = [words[i - 1].text, words[i].text];
    if (isDigits(first) || (isDigits(second) && second.length > 1)) continue;
    const joined = wordFor(first + second);
    if (isKnown(catalogue, joined))
      add(i - 1, i + 1, [{ word: joined, cost: 0 }], GUESS_COST.slight);
    else if (!isGlue(words[i - 1]) && (unknown.includes(i - 1) || unknown.includes(i))) {
      add(
        i - 1,
        i + 1,
        catalogue.respellBySound(joined.text),
        isDigits(second) ? 0 : GUESS_COST.join,
      );
    }
  }
  for (const { start, end, word } of spelledOut(words)) {
    if (isKnown(catalogue, word)) add(start, end, [{ word, cost: 0 }], GUESS_COST.slight);
  }
  return options;
}

/** The readings of the options that were not typed. */
function readingsOf(options) {
  const { byStems } = lexicon();
  const readings = [];

  // Guessed words make phrases as typed ones do: sho2on el tolab is شؤون الطلاب.
  function extend(words, key, start, position, cost) {
    for (const { word, end, cost: own } of options[position] ?? []) {
      const longerKey = extendedKey(key, word);
      const meaning = byStems.get(longerKey);
      if (meaning === undefined) {
        if (own === 0 && isGlue(word)) extend(words, key, start, end, cost);
        continue;
      }
      const longer = words.concat(word);
      if (cost + own > 0 && isDefined(meaning)) {
        readings.push(readingOf(longPhraseOf(longer, meaning), start, end, cost + own, true));
      }
      if (meaning.beginsPhrase) extend(longer, longerKey, start, end, cost + own);
    }
  }

  options.forEach((own, start) =>
    own.forEach(({ word, end, cost }) => {
      if (cost > 0) readings.push(readingOf(word.alone, start, end, cost, true));
      if (word.alone.meaning.beginsPhrase) extend([word], word.stem, start, end, cost);
    }),
  );
  return readings;
}

/** @returns {Reading[]} What a query that found nothing may have meant, beyond what it says. */
export const guessedReadings = (catalogue, query) => readingsOf(optionsOf(catalogue, query));

/** @returns {Reading[]} The words of names that a query's one unknown word is a slip away from. */
export function slipReadings(catalogue, { words, readings }) {
  const isBegun = (i) =>
    i === words.length - 1 && catalogue.words().withBeginning(words[i]) !== null;
  const unknown = openPositions(readings).filter(
    (i) => !isKnown(catalogue, words[i]) && !isBegun(i),
  );
  if (unknown.length !== 1) return [];
  const [at] = unknown;
  const options = asTyped(words);
  for (const { word, cost } of catalogue.respellAsSlip(words[at].text, whereIn(words, at))) {
    options[at].push({ word, end: at + 1, cost });
  }
  return readingsOf(options);
}
