import { isArabic } from '../../normalise.js';

// No stem can drop these letters, since many words need them. Each rule gives a word to look for.
const ARABIC = [
  // Particles: بمعمل, لمدرج, عالمكتبة, فالمسجد
  [/^[وبلف](?=...)/, ''],
  [/^[عفه](?=ال..)/, ''],
  // Plurals and the feminine: مدرجات, معيدين, ورشت
  [/(...)(?:ات|ين|ون|ه)$/, '$1'],
  [/(..)[تا]$/, '$1ه'],
  // My and our: كارنيهي, شهادتنا
  [/(...)(?:ي|نا|ك)$/, '$1'],
  [/(..)ت(?:ي|نا|ك)$/, '$1ه'],
  // Other persons and tenses of a verb: نطبع, هدفع, بتطبعوا
  [/^(?:[بهح]?[نيتا]|[بهحل]ا?)(?=...)(.*?)(?:وا?)?$/, 'ا$1'],
];
const ENGLISH = [
  [/(...)(?:ing|ed|er|es)$/, '$1'],
  [/(..)(?:ing|ed|er)$/, '$1e'],
];
const HALF_TYPED_AND = /^و(?=..?$)/;

/** What a word may be without a prefix or an ending. */
export function withoutAffixes(text, { isLast, isAlone }) {
  const rules = isArabic(text) ? ARABIC : ENGLISH;
  const shorter = rules.map(([affix, rest]) => text.replace(affix, rest));
  if (isLast && !isAlone) shorter.push(text.replace(HALF_TYPED_AND, ''));
  return shorter.filter((one) => one !== text);
}

// The tables of spellings leave the article out, so a slip in it is undone here: لاكويت, اقلومي.
const SLIPS_IN_THE_ARTICLE = [
  [/^(?:[ال].|.ل)(?=...)/, ''],
  [/^[ال](.)ل(?=..)/, '$1'],
  [/^(?:[ال].ل|.ال|لا.)(?=...)/, ''],
  [/^[ال](?=...)/, ''],
];

/** What a word may be without an article that was mistyped. */
export const withoutMistypedArticle = (text) =>
  SLIPS_IN_THE_ARTICLE.map(([slip, rest]) => text.replace(slip, rest)).filter(
    (one) => one !== text,
  );
