const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const END_ISOLATE = '\u2069';

const ARABIC_LETTER = /[\u0621-\u064A\u066E-\u06D3\uFB50-\uFDFF\uFE70-\uFEFC]/;
const STARTS_IN_ARABIC = new RegExp(`^[^A-Za-z]*${ARABIC_LETTER.source}`);
const NOT_ONLY_ARABIC = /[^\u0600-\u06FF0-9 ]/;
const LATIN = 'A-Za-z\\u00C0-\\u024F';
const WORD = `[0-9${LATIN}]+`;
const PART = `[0-9${LATIN}\\u0660-\\u0669]+`;
// Runs that Arabic text would reorder. A Latin phrase is one run, or its words would swap.
const FRAGILE_RUN = new RegExp(
  [
    `(?=[0-9]*[${LATIN}])${WORD}(?:[-./_ +#&,|']+${WORD})+[+#]*`,
    `${PART}(?:[-./_]${PART})+`,
    `[${LATIN}]+[+#]+`,
    '\u2212[0-9]+',
  ].join('|'),
  'g',
);

export const directionOf = (language) => (language === 'ar' ? 'rtl' : 'ltr');

/** Whether the first letter is Arabic, which sets the direction of the whole text. */
export const startsInArabic = (text) => STARTS_IN_ARABIC.test(text);

const leftToRight = (text) => LEFT_TO_RIGHT_ISOLATE + text + END_ISOLATE;

/** Keeps the codes inside Arabic text in their written order. */
export const protectCodes = (text) => text.replace(FRAGILE_RUN, leftToRight);

/**
 * Makes a name, code or signed number keep its order inside text of `language`.
 * Text that needs no help comes back as it is.
 */
export function isolate(text, language) {
  if (text === '') return text;
  if (startsInArabic(text)) {
    if (language === 'ar' && !NOT_ONLY_ARABIC.test(text)) return text;
    return RIGHT_TO_LEFT_ISOLATE + protectCodes(text) + END_ISOLATE;
  }
  return language === 'ar' || ARABIC_LETTER.test(text) ? leftToRight(text) : text;
}

/** Text without the invisible marks that `isolate` adds. */
export const withoutIsolates = (text) => text.replace(/[\u2066-\u2069]/g, '');
