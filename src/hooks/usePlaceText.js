import { isolate } from '../i18n/bidi.js';
import { CATEGORY_NAMES, floorName, nameOf } from '../i18n/names.js';
import { buildingById } from '../store/campusStore.js';
import { useLocale } from './useLocale.js';

/** A building and one of its floors, in words. */
export const floorText = ({ buildingId, level }, { language, t }) =>
  [
    isolate(nameOf(buildingById.get(buildingId), language), language),
    floorName(level, language),
  ].join(t('separator'));

/** A place's words, ready to show in the chosen language. Absent ones are ''. */
export function usePlaceText(place) {
  const { language, t } = useLocale();
  const name = nameOf(place, language);
  const otherName = language === 'ar' ? place.nameEn : place.nameAr;
  const isBuilding = place.type === 'building';
  const where = buildingById.has(place.buildingId)
    ? floorText(place, { language, t })
    : t('place.outdoors');
  return {
    name: isolate(name, language),
    otherName:
      otherName && otherName !== name && otherName !== place.code
        ? isolate(otherName, language)
        : '',
    code: place.code ? isolate(place.code, language) : '',
    category: isBuilding ? t('place.building') : CATEGORY_NAMES[place.category][language],
    where: isBuilding ? '' : where,
  };
}
