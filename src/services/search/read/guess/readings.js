import { isDefined, lexicon, phraseOf, wordFor } from '../../glossary/lexicon.js';
import { extendedKey, isGlue } from '../../glossary/phrases.js';
import { isDigits } from '../../normalise.js';
import { readingOf } from '../readQuery.js';
import { GUESS_COST, isKnown } from './respellings.js';

/** What each word may have been meant as: `{ word, end, cost }`, the typed word first. */
function optionsOf(catalogue, { words, readings }) {
  const options = words.map((word, i) => [{ word, end: i + 1, cost: 0 }]);
  // Words of the glossary stand: السابع is never الرابع.
  const open = readings
    .filter(({ phrase }) => !isDefined(phrase.meaning))
    .map(({ start }) => start);
  const unknown = open.filter((i) => !isKnown(catalogue, words[i]));
  const add = (start, end, respellings, extraCost) =>
    respellings.forEach(({ word, cost }) =>
      options[start].push({ word, end, cost: cost + extraCost }),
    );

  // A slip can also make another word of the campus.
  for (const i of unknown.length > 0 ? unknown : open) {
    const where = { isLast: i === words.length - 1, isAlone: words.length === 1 };
    add(i, i + 1, catalogue.respell(words[i].text, where), 0);
  }
  // A name may spell a word of the glossary in the other script: موديل for "model".
  words.forEach((word, i) => {
    const isAnswered = catalogue.words().withAnyKey(word.alone.keys.concat(word.forms)) !== null;
    const mayBeName = !word.alone.meaning.grammar || words.length === 1;
    if (open.includes(i) || isAnswered || !mayBeName) return;
    add(i, i + 1, catalogue.respellAsNamed(word.text), 0);
  });
  // Two words may be one: ميكا ترونكس, سوفت وير, and the masna3 that was read as a number.
  for (let i = 1; i < words.length; i++) {
    const [first, second] = [words[i - 1].text, words[i].text];
    if (isDigits(first) || (isDigits(second) && second.length > 1)) continue;
    const joined = wordFor(first + second);
    if (isKnown(catalogue, joined))
      add(i - 1, i + 1, [{ word: joined, cost: 0 }], GUESS_COST.slight);
    else if (!isGlue(words[i - 1]) && (unknown.includes(i - 1) || unknown.includes(i))) {
      add(i - 1, i + 1, catalogue.respellBySound(joined.text), GUESS_COST.join);
    }
  }
  return options;
}

/** @returns {Reading[]} What a query that found nothing may have meant, beyond what it says. */
export function guessedReadings(catalogue, query) {
  const { byStems } = lexicon();
  const options = optionsOf(catalogue, query);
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
        readings.push(readingOf(phraseOf(longer, meaning), start, end, cost + own, true));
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
