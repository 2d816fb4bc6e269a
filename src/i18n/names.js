import { isolate } from './bidi.js';

export const LANGUAGES = ['ar', 'en'];

const ARABIC_ORDINALS = [
  'الأول',
  'الثاني',
  'الثالث',
  'الرابع',
  'الخامس',
  'السادس',
  'السابع',
  'الثامن',
  'التاسع',
  'العاشر',
];

/** The masculine ordinal, as in الطابق الثاني. Past the tenth, digits read more easily. */
export const arabicOrdinal = (number) => ARABIC_ORDINALS[number - 1] ?? String(number);

/** A place's or building's name, in Arabic where it has no English one. */
export const nameOf = (named, language) => (language === 'en' && named.nameEn) || named.nameAr;

/** The label of a QR anchor. */
export const labelOf = (anchor, language) =>
  (language === 'en' && anchor.labelEn) || anchor.labelAr;

/** What the building's own signs call a level: a number where they give one, else their text. */
function signedFloor(level, building) {
  const signed = building?.floorRefs?.[level];
  if (signed === undefined) return level;
  return /^-?\d+$/.test(signed) ? Number(signed) : signed;
}

function numberedFloorName(number, language) {
  if (language === 'ar') {
    if (number === 0) return 'الطابق الأرضي';
    if (number === -1) return 'الطابق السفلي';
    return number > 0
      ? `الطابق ${arabicOrdinal(number)}`
      : `الطابق السفلي ${arabicOrdinal(-number)}`;
  }
  if (number === 0) return 'Ground floor';
  if (number === -1) return 'Basement';
  return number > 0 ? `Floor ${number}` : `Basement ${-number}`;
}

/** A floor in words, as `building` signs it: الطابق الأرضي, Floor 2, Basement, Floor M. */
export function floorName(level, language, building) {
  const signed = signedFloor(level, building);
  if (typeof signed === 'number') return numberedFloorName(signed, language);
  return `${language === 'ar' ? 'الطابق' : 'Floor'} ${isolate(signed, language)}`;
}

/** A floor as `building` marks it on a lift's button, with a true minus sign that stays in front. */
export function floorNumber(level, language, building) {
  const signed = signedFloor(level, building);
  if (typeof signed === 'string') return isolate(signed, language);
  return signed < 0 ? isolate(`\u2212${-signed}`, language) : String(signed);
}
