import { latinLetterFor, withoutLeadingZeros } from './codes.js';
import { NAME_PREFIXES } from './glossary/grammar.js';
import { isArabic, isDigits, normalise, WORD, wordsOf } from './normalise.js';

const ARTICLE = /^(?:[وب]?ال(?=..)|و?لل(?=...))/;
const PARTICLES = 'وبل';
const HAS_VARIANTS = new RegExp(`^[${PARTICLES}]|ء.`);
// Without its ending, mathematics would be sport.
const KEPT_WHOLE = 'رياضيات';

export const JOINED_NAME = new RegExp(
  `(^| )(${wordsOf(normalise(NAME_PREFIXES)).join('|')}|abd(?=[aeou]l))(?=[^ ]{3})`,
  'g',
);
const ORDINAL_ENDING = /\b(\d+)(?:st|nd|rd|th|ere?|eme)\b/g;
// Arabic in Latin letters spells some sounds with digits: ma3mal, 7amam. At the end of a word, as
// in hall7, a digit is more often a number.
const ARABIZI = '(?:[a-z]+|[235-9](?=[a-z][235-9]?[a-z]))[a-z]*(?:[235-9]{1,2}[a-z]+)*';
const SPOKEN_WORD = new RegExp(`\\b[23]d\\b|${ARABIZI}|${WORD.source}`, 'g');
const NEEDS_CARE = new RegExp(`\\d|${JOINED_NAME.source}`);

/** The words of normalised text as they are said: ma3mal is one, عبدالله two, and 2nd is 2. */
export function spokenWordsOf(text) {
  if (!NEEDS_CARE.test(text)) return wordsOf(text);
  return text.replace(JOINED_NAME, '$1$2 ').replace(ORDINAL_ENDING, '$1').match(SPOKEN_WORD) ?? [];
}

/** A word without ال, وال, بال or لل. */
export const withoutArticle = (word) =>
  // Each of them has a ل among its first three letters, which is far quicker to see.
  word[1] === 'ل' || word[2] === 'ل' ? word.replace(ARTICLE, '') : word;

/** A word without a leading و, ب or ل. The letter may be the word's own, so this is only a guess. */
const withoutParticle = (word) =>
  word.length > 3 && PARTICLES.includes(word[0]) ? word.slice(1) : word;

// A final ه stays, or مكتبه would be مكتب.
function withoutArabicEnding(word) {
  const ending = word.slice(-2);
  if (word.length < (ending === 'يه' ? 4 : 5) || word === KEPT_WHOLE) return word;
  if (ending === 'يه' || ending === 'اء') return word.slice(0, -1);
  if (ending !== 'ات') return word;
  return word.endsWith('يات') ? word.slice(0, -2) : `${word.slice(0, -2)}ه`;
}

function withoutEnglishPlural(word) {
  if (word.length < 4 || !word.endsWith('s') || word.endsWith('ss')) return word;
  return word.endsWith('ies') ? `${word.slice(0, -3)}y` : word.slice(0, -1);
}

/** What a word shares with its plural, its feminine and its form with the article. */
export function stemOf(word) {
  if (isDigits(word)) return word[0] === '0' ? withoutLeadingZeros(word) : word;
  if (!isArabic(word)) return withoutEnglishPlural(word);
  const bare = withoutArticle(word);
  // Twice, since إلكترونيات begins as the article does and must agree with الإلكترونيات.
  return withoutArabicEnding(bare === word ? word : withoutArticle(bare));
}

// These lists are kept for every word, and one that is pushed to holds room for many more.
const withNew = (forms, form) => (!form || forms.includes(form) ? forms : forms.concat(form));

/** The spellings under which a typed word is looked up. */
export function formsOf(word, stem) {
  const forms = stem === word ? [word] : withNew([word, stem], withoutArticle(word));
  return withNew(forms, latinLetterFor(word));
}

/** The spellings under which a word of a name is filed, given its `forms`: more than are looked up. */
export function filedFormsOf(word, forms = formsOf(word, stemOf(word))) {
  if (!isArabic(word) || !HAS_VARIANTS.test(word)) return forms;
  const variants = [withoutParticle(word)];
  // A seat is often typed without its hamza: الموايع, مسوول.
  if (/ء./.test(word)) variants.push(word.replace('ء', 'ي'), word.replace('ء', 'و'));
  return variants
    .filter((variant) => variant !== word)
    .flatMap((variant) => formsOf(variant, stemOf(variant)))
    .reduce(withNew, forms);
}

/** What the word that is being typed may be the beginning of. */
export function beginningsOf(word) {
  const bare = word.length === 3 && word.startsWith('ال') ? word[2] : withoutArticle(word);
  return bare === word ? [word] : [word, bare];
}

/** The length of a word that is being typed, not counting the article. */
export const lettersIn = (word) => beginningsOf(word).pop().length;
