// The same keys, row by row, on the English layout and on the standard Arabic one.
const LATIN_KEYS = "`qwertyuiop[]asdfghjkl;'zxcvnm,./";
const ARABIC_KEYS = 'ذضصثقفغعهخحجدشسيبلاتنمكطئءؤرىةوزظ';

const pairsOf = (from, to) => [...from].map((key, position) => [key, to[position]]);

const ARABIC_ON = new Map([...pairsOf(LATIN_KEYS, ARABIC_KEYS), ['b', 'لا']]);
const LATIN_ON = new Map([...pairsOf(ARABIC_KEYS, LATIN_KEYS), ...pairsOf('أإآ', 'hyn')]);
// With Shift, these keys give a hamza. A capital may also be the phone's own doing.
const SHIFTED = { Y: 'h', N: 'h', T: 'b' };
// لا is the key b, or g and then h. It is taken for gh in ight, igher, igh, ough and augh.
const GH_OR_B = /(هلا(?=ف|ثق| |$)|[خش]علا)|لا/g;

// Several Arabic letters lie on punctuation keys, which no English word holds.
const NO_ENGLISH = /[`;[\]]|[,./][a-z,]/;

const retype = (text, layout) => text.replace(/\S/g, (key) => layout.get(key) ?? key);

const inLatin = (text) =>
  [text.replace(GH_OR_B, (keys, gh) => gh ?? 'b'), text.replace(/لا/g, 'b')].map((keys) =>
    retype(keys, LATIN_ON),
  );

const inArabic = (text) =>
  [text, text.replace(/[YNT]/g, (key) => SHIFTED[key])].map((keys) =>
    retype(keys.toLowerCase(), ARABIC_ON),
  );

/** What the same keys would have typed on the other layout: lulg is معمل, and مشلا is lab. */
export function otherLayoutReadings(text) {
  const readings = /[ء-غف-ي]/.test(text) ? inLatin(text) : inArabic(text);
  return readings.filter(
    (reading, i) =>
      reading !== text && readings.indexOf(reading) === i && !NO_ENGLISH.test(reading),
  );
}
