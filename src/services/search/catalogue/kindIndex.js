import { once, remember } from '../../../utils/remember.js';
import { typeKindOf } from '../../campus/placeKinds.js';
import { difference, intersection, subsetOf, union, unionOf } from '../bitSet.js';
import { KINDS } from '../glossary/kinds.js';
import { entriesIn, qualityKeyOf } from '../glossary/lexicon.js';
import { phrasesIn } from '../glossary/phrases.js';
import { isArabic } from '../normalise.js';
import { withoutArticle } from '../wordForms.js';
import { addTo } from './TermTable.js';

const NONE = [];

const kindsByBeginning = once(() => {
  const kinds = new Map();
  for (const kind of KINDS) {
    const beginnings = entriesIn(kind.words).flatMap((alias) =>
      Array.from(alias, (_, at) => alias.slice(0, at + 1)),
    );
    new Set(beginnings).forEach((beginning) => addTo(kinds, beginning, kind));
  }
  return kinds;
});

/** The kinds that have an alias which starts with `beginning`. */
export const kindsBeginning = (beginning) => kindsByBeginning().get(beginning) ?? NONE;

/** How a name of this kind may open: the first word of each entry, with the article and without. */
function openingsOf({ words, rarerWords }) {
  const firstWords = [...entriesIn(words), ...entriesIn(rarerWords)].map((entry) =>
    withoutArticle(entry.split(' ')[0]),
  );
  return [...new Set(firstWords)].flatMap((word) => (isArabic(word) ? [word, `ال${word}`] : word));
}

/**
 * Arabic names a thing first and describes it after. An English name or an alias says its kind only
 * by being that word alone.
 */
function namesKind(name, isArabicName, kind) {
  const phrases = phrasesIn(name);
  return phrases[0]?.meaning.kind === kind && (isArabicName || phrases.length === 1);
}

const mayHave = ({ field }, { type }) =>
  field === 'wheelchair' ? type === 'toilets' : typeKindOf({ type }).hasAudience;

/** Makes `ofKind(kind)` and `ofQuality(quality)`, which need none of a campus's optional fields. */
export function createKindIndex({ places, texts, names, words, inCategory, ofType }) {
  const ofKind = remember(Infinity, (kind) => {
    const byField = kind.category ? inCategory(kind.category) : ofType(kind.type);
    const opened = unionOf(openingsOf(kind), (opening) => names.startingWith(opening));
    // A lab called حمام الترسيب is no toilet.
    const eligible = kind.type ? intersection(opened, inCategory('facility')) : opened;
    const byName = subsetOf(difference(eligible, byField), (item) =>
      texts[item].some((name, i) => i > 0 && namesKind(name, i === 1 && isArabic(name), kind)),
    );
    return union(byField, byName);
  });

  const ofQuality = remember(Infinity, (quality) => {
    const eligible = unionOf(KINDS, (kind) => (mayHave(quality, kind) ? ofKind(kind) : null));
    const byField = subsetOf(eligible, (item) => places[item][quality.field] === quality.value);
    return union(byField, intersection(eligible, words().withAnyKey([qualityKeyOf(quality)])));
  });

  return { ofKind, ofQuality };
}
