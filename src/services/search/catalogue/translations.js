import { once, remember } from '../../../utils/remember.js';
import { intersection, membersOf, subsetOf } from '../bitSet.js';
import { TELLING } from './WordIndex.js';

const LEAST_AGREEMENT = 0.6;
// A word that stands for another is in most of its places, so a few of them turn it up.
const PLACES_SAMPLED = 4;
const WORDS_REMEMBERED = 2000;

const countOf = (set) => membersOf(set).length;

/**
 * Makes `translationsOf(stem)`: the Arabic stems that go with an English one in the campus's own
 * bilingual names, and the places that have such a stem and no English name. Null if there are none.
 * Two words go together as far as they are in the same places (the Dice coefficient).
 */
export function createTranslations({ texts, words, everyPlace }) {
  const arabicOnly = once(() => ({ set: subsetOf(everyPlace, (item) => texts[item][2] === '') }));

  return remember(WORDS_REMEMBERED, (stem) => {
    const index = words();
    const english = index.withAnyKey([stem]);
    if (english === null || arabicOnly().set === null) return null;
    const englishCount = countOf(english);
    const agreementOf = (arabicStem) => {
      const arabic = index.withAnyKey([arabicStem]);
      const bilingualCount = countOf(arabic) - countOf(intersection(arabic, arabicOnly().set));
      return (2 * countOf(intersection(arabic, english))) / (englishCount + bilingualCount);
    };
    const tokens = membersOf(english, PLACES_SAMPLED)
      .flatMap((item) => index.names[item][0].tokens)
      .filter(({ weight }) => weight === TELLING);
    const stems = [...new Set(tokens.map(({ word }) => word.stem))];
    const agreements = stems.map(agreementOf);
    const best = Math.max(LEAST_AGREEMENT, ...agreements);
    const keys = stems.filter((_, i) => agreements[i] === best);
    const places = intersection(index.withAnyKey(keys), arabicOnly().set);
    return places && { keys, places };
  });
}
