import { isArabic, normalise, wordsOf } from './normalise.js';

// The Latin letters that an Arabic letter, or a letter's spoken name, can stand for: likeliest first.
const LETTERS = { ا: 'a', ب: 'b', ج: 'c', د: 'd', ه: 'e' };
const SPOKEN = {
  الف: 'a',
  باء: 'b',
  جيم: 'c',
  دال: 'd',
  هاء: 'e',
  ايه: 'a',
  بي: 'bp',
  سي: 'c',
  دي: 'd',
  اي: 'eai',
  اف: 'f',
  جي: 'gj',
  اتش: 'h',
  جيه: 'j',
  كي: 'k',
  كيه: 'k',
  ال: 'l',
  ام: 'm',
  ان: 'n',
  او: 'o',
  كيو: 'q',
  ار: 'r',
  اس: 's',
  تي: 't',
  يو: 'u',
  في: 'v',
  دبليو: 'w',
  اكس: 'x',
  واي: 'y',
  زد: 'z',
};
const LATIN_FOR = new Map(Object.entries({ ...LETTERS, ...SPOKEN }));
const ONLY_CODE_LETTERS = new RegExp(`^[${Object.keys(LETTERS).join('')}]+$`);
const MAX_READINGS = 9;

export const LONGEST_LETTER_NAME = Math.max(...Object.keys(SPOKEN).map(({ length }) => length));

/** The Latin letter that a normalised word names, if it names one. */
export const latinLetterFor = (word) => LATIN_FOR.get(word)?.[0];

export const withoutLeadingZeros = (text) =>
  text.includes('0') ? text.replace(/(^|\D)0+(?=\d)/g, '$1') : text;

const inLatinLetters = (word) =>
  isArabic(word) && ONLY_CODE_LETTERS.test(word) ? [...word].map(latinLetterFor).join('') : word;

/** The keys of the codes that these words may spell, likeliest first: بي is B or P. */
export function codeKeysOf(words) {
  let keys = [''];
  for (let i = 0; i < words.length; i++) {
    const letters = LATIN_FOR.get(words[i]);
    if (letters?.length > 1) {
      keys = keys.flatMap((key) => [...letters].map((one) => key + one)).slice(0, MAX_READINGS);
    } else {
      const part = letters ?? inLatinLetters(words[i]);
      for (let n = 0; n < keys.length; n++) keys[n] += part;
    }
  }
  return keys.map(withoutLeadingZeros);
}

/** Equal for codes that differ only in separators, case, digits' script, leading zeros or alphabet. */
export const codeKey = (code) => codeKeysOf(wordsOf(normalise(code)))[0];
