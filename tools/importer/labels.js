import { CATEGORY_NAMES } from '../../src/i18n/names.js';

const TYPE_NAMES = {
  toilets: { ar: 'دورة مياه', en: 'Toilets' },
  prayer: { ar: 'مصلى', en: 'Prayer room' },
  food: { ar: 'مقصف', en: 'Cafeteria' },
  library: { ar: 'مكتبة', en: 'Library' },
  clinic: { ar: 'عيادة', en: 'Clinic' },
  atm: { ar: 'صراف آلي', en: 'Cash machine' },
  parking: { ar: 'موقف سيارات', en: 'Car park' },
  busStop: { ar: 'محطة حافلات', en: 'Bus stop' },
  kitchen: { ar: 'مطبخ', en: 'Kitchen' },
  storage: { ar: 'مخزن', en: 'Store room' },
  technical: { ar: 'غرفة خدمات', en: 'Service room' },
  meeting: { ar: 'قاعة اجتماعات', en: 'Meeting room' },
  reception: { ar: 'استقبال', en: 'Reception' },
  outdoors: { ar: 'ساحة', en: 'Grounds' },
  gate: { ar: 'بوابة', en: 'Gate' },
  building: { ar: 'مبنى', en: 'Building' },
};
const PLAIN_ROOM = { ar: 'غرفة', en: 'Room' };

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
  if (!['toilets', 'prayer'].includes(place.type)) return place;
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
export function generatedNames({ category, type, code }) {
  const kind =
    category === 'facility' ? (TYPE_NAMES[type] ?? PLAIN_ROOM) : CATEGORY_NAMES[category];
  return { nameAr: `${kind.ar} ${code ?? ''}`.trim(), nameEn: `${kind.en} ${code ?? ''}`.trim() };
}

/** Gives a place the names that its map left out. */
export function withLabels(place) {
  if (place.nameAr) return withAudience(place);
  const { nameAr, nameEn } = generatedNames({ ...place, code: place.code || place.nameEn });
  return withAudience({ ...place, nameAr, nameEn: place.nameEn ?? nameEn, generatedLabel: true });
}
