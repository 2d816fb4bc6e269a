import { hasArabic } from '../../text.js';

// Each kind of place, with the values of `room`, `amenity` and their like that mean it.
const TYPES = {
  toilets: ['toilets', 'toilet', 'restroom', 'wc', 'bathroom'],
  prayer: ['prayer', 'prayer_room', 'place_of_worship', 'mosque'],
  food: ['cafe', 'cafeteria', 'canteen', 'restaurant', 'fast_food', 'food_court'],
  library: ['library'],
  clinic: ['clinic', 'doctors', 'first_aid', 'infirmary', 'pharmacy'],
  atm: ['atm'],
  parking: ['parking'],
  busStop: ['bus_stop'],
  kitchen: ['kitchen'],
  storage: ['storage'],
  technical: ['technical'],
  meeting: ['meeting', 'conference'],
  reception: ['reception', 'reception_desk'],
};
const CATEGORY_VALUES = {
  lectureHall: [
    'lecturehall',
    'lecture',
    'lecture_hall',
    'class',
    'classroom',
    'auditorium',
    'seminar',
    'amphitheatre',
  ],
  lab: ['lab', 'laboratory', 'computer', 'workshop', 'studio'],
  office: ['office', 'administration'],
  facility: ['facility'],
};
const CATEGORY_WORDS = {
  lectureHall: /^(مدرج|المدرج|قاعة (ال)?محاضرات|فصل)( |$)|\b(lecture|classroom|auditorium)\b/i,
  lab: /^(معمل|مختبر|ورشة)( |$)|\b(lab|laboratory|workshop)\b/i,
  office: /^مكتب( |$)|\boffice\b/i,
};

const keyWith = (table, values) =>
  values.map((value) => Object.keys(table).find((key) => table[key].includes(value))).find(Boolean);

export const typeOf = (tags) =>
  keyWith(TYPES, [tags.amenity, tags.room, tags.highway, tags.building]);

/** A feature's names. A `name` in Arabic letters is its Arabic name; any other serves as English. */
export function namesOf(tags) {
  const isArabic = hasArabic(tags.name ?? '');
  return {
    nameAr: tags['name:ar'] ?? (isArabic ? tags.name : undefined),
    nameEn: tags['name:en'] ?? (isArabic ? undefined : tags.name),
  };
}

export const isNamed = (tags) => Object.values(namesOf(tags)).some(Boolean);

export function aliasesOf(tags) {
  const { nameAr, nameEn } = namesOf(tags);
  const aliases = Object.entries(tags)
    .filter(([key]) => /^name$|^(alt|short|loc|old|official)_name(:(ar|en))?$/.test(key))
    .flatMap(([, value]) => value.split(/[;؛]/).map((alias) => alias.trim()));
  return [...new Set(aliases)].filter((alias) => alias && alias !== nameAr && alias !== nameEn);
}

/** The category that a name such as معمل الحاسب or Dean's Office gives, if any. */
export function categoryNamed({ nameAr, nameEn }) {
  const names = [nameAr, nameEn].filter(Boolean);
  const isNamedAs = (category) => names.some((name) => CATEGORY_WORDS[category].test(name));
  return Object.keys(CATEGORY_WORDS).find(isNamedAs);
}

function categoryOf(tags) {
  const tagged = keyWith(CATEGORY_VALUES, [tags.category, tags.room, tags.amenity]);
  if (tagged || typeOf(tags)) return tagged ?? 'facility';
  if (tags.office) return 'office';
  return categoryNamed(namesOf(tags)) ?? 'facility';
}

function audienceOf({ male, female, unisex }) {
  if (unisex === 'yes' || (male === 'yes') === (female === 'yes')) return undefined;
  return male === 'yes' ? 'men' : 'women';
}

/** The fields of a place that come from its tags alone. */
export function describePlace(tags) {
  const type = typeOf(tags);
  const wheelchair = tags['toilets:wheelchair'] ?? tags.wheelchair;
  return {
    code: tags.ref ?? tags.local_ref ?? '',
    ...namesOf(tags),
    aliases: aliasesOf(tags),
    category: categoryOf(tags),
    type,
    audience: ['toilets', 'prayer'].includes(type) ? audienceOf(tags) : undefined,
    wheelchair:
      type === 'toilets' && wheelchair
        ? ['yes', 'designated', 'only'].includes(wheelchair)
        : undefined,
  };
}
