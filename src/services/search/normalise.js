const spelledAs = (plain, variants) => [...variants].map((variant) => [variant, plain]);
const digitsFrom = (zero) =>
  [...'0123456789'].map((digit) => [String.fromCharCode(zero + Number(digit)), digit]);

const PLAIN_FORM = new Map([
  ...spelledAs('ا', 'أإآٱٲٳ'),
  ...spelledAs('ه', 'ةۀہۃھە'),
  ...spelledAs('ي', 'ىیےێې'),
  // Countries disagree on the seat of a hamza: شؤون, شئون.
  ...spelledAs('ء', 'ؤئ'),
  ...spelledAs('ك', 'کڪ'),
  ...spelledAs('ف', 'ڤ'),
  ...spelledAs('ب', 'پ'),
  ...spelledAs('ج', 'چ'),
  ...spelledAs("'", '‘’ʼ'),
  ...spelledAs('-', '‐‑‒–—−'),
  ...spelledAs('ss', 'ß'),
  ...spelledAs('σ', 'ς'),
  ...digitsFrom(0x0660),
  ...digitsFrom(0x06f0),
]);

/** Accents, vowel marks, tatweel, and the invisible marks that come with pasted text. */
export const SILENT =
  '\\u00AD\\u0300-\\u036F\\u0610-\\u061A\\u061C\\u0640\\u064B-\\u065F\\u0670\\u06D6-\\u06ED' +
  '\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFE00-\\uFE0F\\uFEFF';

const SILENT_MARKS = new RegExp(`[${SILENT}]`, 'g');
const VARIANTS = new RegExp(`[${[...PLAIN_FORM.keys()].join('')}]`, 'g');
const NOT_YET_PLAIN = /[^ -@a-zءاب\u062A-\u063A\u0641-\u0648ي]/;
const BEYOND_ASCII = /[^ -~]/;
const UNUSUAL = /[^ -~\u060C\u0621-\u063A\u0641-\u064A\u0660-\u0669]/;
// Most text has only these, and a short list is several times quicker to scan for.
const USUAL_VARIANTS = /[أإآةىؤئ\u0660-\u0669]/g;
const HAMZA_ON_SEAT = /[ويىی][\u064B-\u0652]*\u0654/g;

const plainFormOf = (variant) => PLAIN_FORM.get(variant);

// Decomposing also turns presentation forms and ligatures back into letters.
const withoutMarks = (text) =>
  text.normalize('NFKD').replace(HAMZA_ON_SEAT, 'ء').replace(SILENT_MARKS, '').replace(/\s/g, ' ');

/** The letters of `normalise`, with the spaces as they were. */
export function plainLetters(text) {
  if (!NOT_YET_PLAIN.test(text)) return text;
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  if (!UNUSUAL.test(text)) return text.toLowerCase().replace(USUAL_VARIANTS, plainFormOf);
  return withoutMarks(text).toLowerCase().replace(VARIANTS, plainFormOf);
}

/** One spelling for all the ways of typing the same text. Punctuation stays. */
export function normalise(text) {
  const plain = plainLetters(text);
  return (plain.includes('  ') ? plain.replace(/ +/g, ' ') : plain).trim();
}

const BETWEEN_TEXTS = '\u0001';

/** Normalises many texts. Joined into one, they take a fraction of the time. */
export function normaliseAll(texts) {
  const plain = normalise(texts.join(BETWEEN_TEXTS)).split(BETWEEN_TEXTS);
  return plain.length === texts.length ? plain.map((text) => text.trim()) : texts.map(normalise);
}

export const WORD =
  /[a-z]+|[\u0621-\u064A\u066E-\u06D3]+|[0-9]+|[\u00C0-\u02AF\u0370-\u05FF\u0900-\u1FFF\u3040-\uD7FF]+/g;

/** The words of normalised text. A change of script ends a word, so مدرج3 is two. */
export const wordsOf = (plain) => plain.match(WORD) ?? [];

// Digits sort before Latin letters, and those before Arabic ones. 7amam only begins with one.
export const isDigits = (word) => !(word.charCodeAt(0) >= 0x61) && !/[a-z]/.test(word);

export function isArabic(word) {
  const code = word.charCodeAt(0);
  return code >= 0x621 && code < 0x700;
}

const MAX_QUERY_LENGTH = 200;

/** A query as text, cut at 200 characters. */
export const cutToLimit = (query) => String(query ?? '').slice(0, MAX_QUERY_LENGTH);
