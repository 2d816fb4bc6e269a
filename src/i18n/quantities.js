// Arabic counts in six forms. The rule is written out because Hermes has no Intl.PluralRules.
// After a verb or a preposition the dual changes its ending, and the singular may too.
const METRES = {
  one: 'متر واحد',
  two: 'متران',
  few: 'أمتار',
  many: 'مترًا',
  other: 'متر',
};
const METRES_AFTER_PREPOSITION = { ...METRES, two: 'مترين' };
const METRES_AFTER_VERB = { ...METRES_AFTER_PREPOSITION, one: 'مترًا واحدًا' };
const MINUTES = {
  one: 'دقيقة واحدة',
  two: 'دقيقتان',
  few: 'دقائق',
  many: 'دقيقة',
  other: 'دقيقة',
};
const FLOOR_CHANGES = {
  zero: 'بلا انتقال بين الطوابق',
  one: 'انتقال واحد بين الطوابق',
  two: 'انتقالان بين الطوابق',
  few: 'انتقالات بين الطوابق',
  many: 'انتقالًا بين الطوابق',
  other: 'انتقال بين الطوابق',
};

function arabicCount(count, forms) {
  if (count === 0 && forms.zero) return forms.zero;
  if (count === 1) return forms.one;
  if (count === 2) return forms.two;
  const lastTwoDigits = count % 100;
  if (lastTwoDigits < 3) return `${count} ${forms.other}`;
  return `${count} ${lastTwoDigits <= 10 ? forms.few : forms.many}`;
}

/** Metres as people say them: exact up to 10, then in fives, and from 100 in tens. */
function roundMetres(metres) {
  if (metres <= 0) return 0;
  if (metres < 10) return Math.max(1, Math.round(metres));
  const unit = metres < 100 ? 5 : 10;
  return Math.round(metres / unit) * unit;
}

function distance(metres, language, forms) {
  const rounded = roundMetres(metres);
  return language === 'ar' ? arabicCount(rounded, forms) : `${rounded} m`;
}

/** A distance that stands alone: متران, 25 مترًا, 25 m. */
export const formatDistance = (metres, language) => distance(metres, language, METRES);

/** A distance as the object of "walk": امشِ مترين. */
export const formatDistanceWalked = (metres, language) =>
  distance(metres, language, METRES_AFTER_VERB);

/** How far off the next step is: بعد مترين, In 25 m. */
export const formatDistanceAhead = (metres, language) =>
  `${language === 'ar' ? 'بعد' : 'In'} ${distance(metres, language, METRES_AFTER_PREPOSITION)}`;

/** Whole minutes: دقيقتان, 3 دقائق, 3 min. */
export const formatMinutes = (count, language) =>
  language === 'ar' ? arabicCount(count, MINUTES) : `${count} min`;

/** How many times a route changes floor. */
export function formatFloorChanges(count, language) {
  if (language === 'ar') return arabicCount(count, FLOOR_CHANGES);
  if (count === 0) return 'No floor changes';
  return count === 1 ? '1 floor change' : `${count} floor changes`;
}
