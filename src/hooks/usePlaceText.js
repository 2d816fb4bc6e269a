import { embed } from '../i18n/bidi.js';
import { CATEGORY_NAMES, floorName, nameOf } from '../i18n/names.js';
import { buildingById } from '../store/campusStore.js';
import { useLocale } from './useLocale.js';

/** A place's words, ready to show in the chosen language. Absent ones are ''. */
export function usePlaceText(place) {
  const { language, t } = useLocale();
  const name = nameOf(place, language);
  const otherName = language === 'ar' ? place.nameEn : place.nameAr;
  const building = buildingById.get(place.buildingId);
  const where = building
    ? [embed(nameOf(building, language), language), floorName(place.level, language)]
    : [t('place.outdoors')];
  return {
    name: embed(name, language),
    otherName: otherName && otherName !== name ? embed(otherName, language) : '',
    code: place.code ? embed(place.code, language) : '',
    category: CATEGORY_NAMES[place.category][language],
    where: where.join(t('separator')),
  };
}
