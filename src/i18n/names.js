import { isolate } from './bidi.js';

export const LANGUAGES = ['ar', 'en'];

export const CATEGORY_NAMES = {
  lectureHall: { ar: 'قاعة محاضرات', en: 'Lecture hall' },
  lab: { ar: 'معمل', en: 'Lab' },
  office: { ar: 'مكتب', en: 'Office' },
  facility: { ar: 'مرفق', en: 'Facility' },
};

export const CATEGORIES = Object.keys(CATEGORY_NAMES);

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

/** A floor in words: الطابق الأرضي, Floor 2, Basement. */
export function floorName(level, language) {
  if (language === 'ar') {
    if (level === 0) return 'الطابق الأرضي';
    if (level === -1) return 'الطابق السفلي';
    return level > 0 ? `الطابق ${arabicOrdinal(level)}` : `الطابق السفلي ${arabicOrdinal(-level)}`;
  }
  if (level === 0) return 'Ground floor';
  if (level === -1) return 'Basement';
  return level > 0 ? `Floor ${level}` : `Basement ${-level}`;
}

/** A floor as a number, with a true minus sign that stays in front. */
export const floorNumber = (level, language) =>
  level < 0 ? isolate(`\u2212${-level}`, language) : String(level);
