import { once, remember } from '../../../../utils/remember.js';
import {
  isDefined,
  isSmallWord,
  lexicon,
  NO_MEANING,
  phraseOf,
  wordFor,
} from '../../glossary/lexicon.js';
import { isArabic, isDigits } from '../../normalise.js';
import { withoutArticle } from '../../wordForms.js';
import { withoutAffixes, withoutMistypedArticle } from './affixes.js';
import { earKeysOf, familyKeysOf, rootKeysOf } from './likeness.js';
import { soundsLike, skeletonsOf } from './sounds.js';
import { Speller } from './Speller.js';
import { typosOf } from './typos.js';

/** What each sort of guess adds to a score. A synonym costs 2. */
export const GUESS_COST = {
  join: 1,
  slight: 2,
  cut: 3,
  ear: 3,
  layout: 3,
  family: 3.5,
  typo: 4,
  root: 5,
  unfinished: 5,
  sound: 2,
};

const COST_OF_A_STRANGE_SOUND = 0.3;
const CLOSE_SOUND = 2.5;
const MOST_EXTRA_COST = 3;
const MOST_RESPELLINGS = 8;
// So long a word is not near to another by chance.
const LONG_WORD = 7;
// The earlier words of a query are guessed at again on each keystroke.
const WORDS_REMEMBERED = 500;

const glossarySpeller = once(() => {
  const words = new Set();
  const add = (word) => isDigits(word) || words.add(word);
  lexicon().bySpelling.forEach((_, entry) =>
    entry.includes(' ') ? entry.split(' ').forEach(add) : add(entry),
  );
  return new Speller(words);
});

/** Whether the glossary or the campus has a word. */
export const isKnown = (catalogue, word) =>
  isDefined(word.alone.meaning) || catalogue.hasWord(word);

/** The few cheapest, one for each stem. */
function shortlistOf(typed, guesses) {
  const stems = new Set([wordFor(typed).stem]);
  const chosen = [];
  let limit = Infinity;
  for (const guess of guesses.sort((a, b) => a.cost - b.cost)) {
    if (chosen.length === MOST_RESPELLINGS || guess.cost > limit) break;
    // A number finds some hall or other, so it stands only as the likeliest guess.
    const isNumber = guess.word.alone.meaning.number !== undefined;
    if (stems.has(guess.word.stem) || (isNumber && guess.cost > chosen[0]?.cost)) continue;
    stems.add(guess.word.stem);
    chosen.push(guess);
    limit = Math.min(limit, guess.cost + (guess.isNamed ? MOST_EXTRA_COST : 2 * MOST_EXTRA_COST));
  }
  return chosen;
}

/** With no other word to back it, a short word stands only for a kind of place or a word of a name. */
function standsAlone(typed, { word, isNamed, cost }) {
  const { kind, number } = word.alone.meaning;
  const isFar = withoutArticle(typed).length < 5 && cost >= GUESS_COST.family;
  // Nobody asks for a place by a number word.
  return number === undefined && (isNamed || kind !== undefined || !isFar);
}

// البريد is a thing that was asked for, and no slip for أريد, which a search would pass over.
const isPassedOver = ({ word }) => isSmallWord(word) && word.alone.meaning.topics.length === 0;

/** A word of a name as that alone, whatever the glossary makes of it: the Bin of Bin Alsarayat. */
const asName = (word) => ({ ...word, alone: phraseOf([word], NO_MEANING) });

/**
 * Makes the functions that give the words which a typed word may stand for, as `{ word, cost }`:
 * - `respell(text, { isLast, isAlone })` by every means, among the campus's words and the glossary's;
 * - `respellAsSlip(text, { isLast, isAlone })` by one slip, among the campus's words;
 * - `respellBySound(text)` by sound alone;
 * - `respellAsNamed(text, { isLast, isAlone })` by a close sound or its root, among the campus's words.
 */
export function createRespeller(catalogue) {
  const campusWords = once(
    () => new Set(catalogue.words().spellings().concat(catalogue.buildingWords().spellings())),
  );
  const campusSpeller = once(() => new Speller(campusWords()));
  const spellers = () => [campusSpeller(), glossarySpeller()];
  const guessOf = (text, cost) => ({
    word: wordFor(text),
    cost,
    isNamed: campusWords().has(text),
  });

  function bySound(text, among, { isAlone = false, mostDistance = Infinity } = {}) {
    const skeletons = skeletonsOf(text);
    const others = among.flatMap((speller) => speller.ofOtherScript(text, skeletons));
    return soundsLike(text, others, isAlone).flatMap(({ other, distance }) => {
      if (distance > mostDistance) return [];
      const guess = guessOf(other, GUESS_COST.sound + distance * COST_OF_A_STRANGE_SOUND);
      if (guess.word.alone.meaning.grammar === undefined) return guess;
      // A word that a name may lack is easily imagined. People write وين in Latin letters, but hardly
      // "where" in Arabic ones.
      const isLikely = distance <= CLOSE_SOUND && (isArabic(other) || !isPassedOver(guess));
      if (isLikely) return { ...guess, cost: guess.cost + GUESS_COST.slight / 2 };
      return guess.isNamed ? { ...guess, word: asName(guess.word) } : [];
    });
  }

  // Many unrelated words share a root, so this is tried only where other words back it.
  const byRoot = (text, { isAlone }) =>
    isAlone || !isArabic(text)
      ? []
      : campusSpeller()
          .withKeyOf(withoutArticle(text), rootKeysOf)
          .map((one) => guessOf(one, GUESS_COST.root))
          .filter(({ word }) => !word.alone.meaning.grammar && !word.alone.meaning.kind);

  function inOwnScript(text, where, among, mostEdits) {
    const bare = withoutArticle(text);
    const [[ear], [family]] = [earKeysOf(bare), familyKeysOf(bare)];
    const alike = among.flatMap((speller) => [
      ...speller.withKeyOf(bare, earKeysOf, ear).map((one) => guessOf(one, GUESS_COST.ear)),
      ...speller
        .withKeyOf(bare, familyKeysOf, family)
        .map((one) => guessOf(one, GUESS_COST.family)),
      ...typosOf(text, where, speller, mostEdits).flatMap(({ spelling, edits, isWhole }) => {
        const guess = guessOf(spelling, edits * GUESS_COST.typo + (isWhole ? 0 : 1));
        // The glossary is large, and some word in it is near to any other.
        const isPlain = isWhole && (spelling[0] === bare[0] || bare.length >= LONG_WORD);
        const isKind = guess.word.alone.meaning.kind && !(where.isAlone && spelling[0] !== bare[0]);
        return isPlain || guess.isNamed || isKind ? guess : [];
      }),
    ]);
    const mended = (bare === text ? withoutMistypedArticle(text) : [])
      .map((one) => guessOf(one, GUESS_COST.typo))
      .filter(({ isNamed }) => isNamed);
    return withoutAffixes(text, where)
      .filter((shorter) => isKnown(catalogue, wordFor(shorter)))
      .map((shorter) => guessOf(shorter, GUESS_COST.slight))
      .concat(mended.concat(alike).filter((guess) => !isPassedOver(guess)));
  }

  /** Remembers a way to respell, by the word and where it stands. */
  function remembered(respell) {
    const byKey = remember(WORDS_REMEMBERED, (key) => {
      const [text, where] = [key.slice(2), { isLast: key[0] === '1', isAlone: key[1] === '1' }];
      const guesses = respell(text, where);
      return shortlistOf(
        text,
        where.isAlone ? guesses.filter((one) => standsAlone(text, one)) : guesses,
      );
    });
    return (text, { isLast, isAlone }) => byKey(`${+isLast}${+isAlone}${text}`);
  }

  return {
    respell: remembered((text, where) =>
      inOwnScript(text, where, spellers(), 2).concat(
        bySound(text, spellers(), where),
        byRoot(text, where),
      ),
    ),
    respellAsSlip: remembered((text, where) =>
      inOwnScript(text, where, [campusSpeller()], 1).filter(({ isNamed }) => isNamed),
    ),
    respellBySound: remember(WORDS_REMEMBERED, (text) =>
      shortlistOf(text, bySound(text, spellers())),
    ),
    respellAsNamed: remembered((text, where) =>
      bySound(text, [campusSpeller()], { mostDistance: CLOSE_SOUND + 1 }).concat(
        wordFor(text).alone.meaning.isOtherField ? [] : byRoot(text, where),
      ),
    ),
  };
}
