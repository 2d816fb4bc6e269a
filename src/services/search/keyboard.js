// The same keys, row by row, on the English layout and on the standard Arabic one.
const LATIN_KEYS = "`qwertyuiop[]asdfghjkl;'zxcvnm,./";
const ARABIC_KEYS = 'ذضصثقفغعهخحجدشسيبلاتنمكطئءؤرىةوزظ';

const pairsOf = (from, to) => [...from].map((key, position) => [key, to[position]]);

const ARABIC_ON = new Map([...pairsOf(LATIN_KEYS, ARABIC_KEYS), ['b', 'لا']]);
const LATIN_ON = new Map([...pairsOf(ARABIC_KEYS, LATIN_KEYS), ...pairsOf('أإآ', 'hyn')]);
// With Shift, these keys give a hamza. A capital may also be the phone's own doing.
const SHIFTED = { Y: 'h', N: 'h', T: 'b' };

const retype = (text, layout) => text.replace(/\S/g, (key) => layout.get(key) ?? key);

/** What the same keys would have typed on the other layout: lulg is معمل, and مشلا is lab. */
export function otherLayoutReadings(text) {
  const readings = /[ء-غف-ي]/.test(text)
    ? // لا is the key b, or g and then h, as in "light" and "high".
      [/(هلا(?=ف|ثق| |$)|[خش]علا)|لا/g, /()لا/g].map((pattern) =>
        retype(
          text.replace(pattern, (keys, gh) => gh || 'b'),
          LATIN_ON,
        ),
      )
    : [text, text.replace(/[YNT]/g, (key) => SHIFTED[key])].map((keys) =>
        retype(keys.toLowerCase(), ARABIC_ON),
      );
  return readings.filter((reading, i) => reading !== text && readings.indexOf(reading) === i);
}
