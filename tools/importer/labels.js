import { PLACE_CATEGORIES, typeKindOf } from '../../src/services/campus/placeKinds.js';

const PLAIN_ROOM = { ar: 'غرفة', en: 'Room' };
const PLAIN_HALL = { ar: 'بهو', en: 'Hall' };

// `said` finds a name that already tells whom the place is for.
const AUDIENCES = {
  men: { ar: 'رجال', en: 'men', said: /رجال|طلاب|طلبة|بنين|ذكور|\b(men|male|gents|boys)/i },
  women: {
    ar: 'سيدات',
    en: 'women',
    said: /سيدات|نساء|طالبات|بنات|[إا]ناث|\b(women|female|ladies|girls)/i,
  },
};
const ACCESSIBLE = {
  ar: 'لذوي الإعاقة',
  en: 'accessible',
  said: /ذوي|[إا]عاقة|متحرك|\b(accessible|wheelchair|disabled)/i,
};

/** Makes the label of a toilet or prayer room say whom it is for, unless it does already. */
export function withAudience(place) {
  if (!typeKindOf(place).hasAudience) return place;
  const isAccessible = place.type === 'toilets' && place.wheelchair;
  const groups = [AUDIENCES[place.audience], isAccessible && ACCESSIBLE].filter(Boolean);
  const label = (name, language, comma) => {
    const unsaid = groups.filter(({ said }) => !said.test(name)).map((group) => group[language]);
    return unsaid.length ? `${name} (${unsaid.join(comma)})` : name;
  };
  return {
    ...place,
    nameAr: label(place.nameAr, 'ar', '، '),
    ...(place.nameEn && { nameEn: label(place.nameEn, 'en', ', ') }),
  };
}

/** Labels made from a place's kind and code: معمل B-204 and Lab B-204. */
export function generatedNames({ category, type, code }, { isHall } = {}) {
  const plain = isHall ? PLAIN_HALL : PLAIN_ROOM;
  const kind =
    category === 'facility'
      ? (typeKindOf({ type }).name ?? plain)
      : PLACE_CATEGORIES[category].name;
  return { nameAr: `${kind.ar} ${code ?? ''}`.trim(), nameEn: `${kind.en} ${code ?? ''}`.trim() };
}

/** Gives a place the names that its map left out. */
export function withLabels(place, shape) {
  if (place.nameAr) return withAudience(place);
  const { nameAr, nameEn } = generatedNames({ ...place, code: place.code || place.nameEn }, shape);
  return withAudience({ ...place, nameAr, nameEn: place.nameEn ?? nameEn, generatedLabel: true });
}
