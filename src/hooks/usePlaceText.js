import { isolate } from '../i18n/bidi.js';
import { floorName, nameOf } from '../i18n/names.js';
import { PLACE_CATEGORIES, PLACE_TYPES } from '../services/campus/placeKinds.js';
import { buildingById, neighbourOf } from '../store/campusStore.js';
import { useLocale } from './useLocale.js';

const NO_BREAK_SPACE = '\u00a0';

/** A building and one of its floors, in words; the building alone where the floor is unknown. */
export function floorText({ buildingId, level }, { language, t }) {
  const building = buildingById.get(buildingId);
  const name = isolate(nameOf(building, language), language);
  if (level == null) return name;
  // A line may break before the floor's name, but not within it.
  return (
    name + t('separator') + floorName(level, language, building).replaceAll(' ', NO_BREAK_SPACE)
  );
}

function whereText(place, { language, t }) {
  const where = buildingById.has(place.buildingId)
    ? floorText(place, { language, t })
    : t('place.outdoors');
  const neighbour = neighbourOf(place);
  if (!neighbour) return where;
  const name = isolate(neighbour.code || nameOf(neighbour, language), language);
  return where + t('separator') + t('search.near', { name });
}

/**
 * A place's words, ready to show in the chosen language. Absent ones are ''. `fullName` tells it from
 * every other place, for a screen reader or a message.
 */
export function usePlaceText(place) {
  const { language, t } = useLocale();
  const plainName = nameOf(place, language);
  const otherName = language === 'ar' ? place.nameEn : place.nameAr;
  const isBuilding = place.type === 'building';
  const name = isolate(plainName, language);
  const code = place.code ? isolate(place.code, language) : '';
  const where = isBuilding ? '' : whereText(place, { language, t });
  return {
    name,
    otherName:
      otherName && otherName !== plainName && otherName !== place.code
        ? isolate(otherName, language)
        : '',
    code,
    category: (isBuilding ? PLACE_TYPES.building : PLACE_CATEGORIES[place.category]).name[language],
    where,
    fullName: [name, code, where].filter(Boolean).join(t('separator')),
  };
}
