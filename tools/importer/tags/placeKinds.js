import {
  CATEGORIES,
  PLACE_CATEGORIES,
  PLACE_TYPES,
  typeKindOf,
} from '../../../src/services/campus/placeKinds.js';
import { hasArabic } from '../../text.js';

const NAME_KEY = /^((alt|short|loc|old|official|int)_)?name(:[a-z]{2,3}([-_][a-z\d]+)*)?$/i;

/** A function from tag values to the key of the first kind in `table` that one of them means. */
function finderIn(table) {
  const keyByValue = new Map(
    Object.entries(table).flatMap(([key, { tagValues = [] }]) =>
      tagValues.map((value) => [value, key]),
    ),
  );
  return (...values) => keyByValue.get(values.find((value) => keyByValue.has(value)));
}

const typeTagged = finderIn(PLACE_TYPES);
const categoryTagged = finderIn(PLACE_CATEGORIES);

export const typeOf = (tags) =>
  typeTagged(tags.amenity, tags.room, tags.shop, tags.highway, tags.building);

/** A feature's names. A `name` in Arabic letters is its Arabic name; any other serves as English. */
export function namesOf(tags) {
  const isArabic = hasArabic(tags.name ?? '');
  return {
    nameAr: tags['name:ar'] ?? (isArabic ? tags.name : undefined),
    nameEn: tags['name:en'] ?? (isArabic ? undefined : tags.name),
  };
}

export const isNamed = (tags) => Object.values(namesOf(tags)).some(Boolean);

/** Its other names, in every language. */
export function aliasesOf(tags) {
  const { nameAr, nameEn } = namesOf(tags);
  const aliases = Object.entries(tags)
    .filter(([key]) => NAME_KEY.test(key))
    .flatMap(([, value]) => value.split(/[;؛]/).map((alias) => alias.trim()));
  return [...new Set(aliases)].filter((alias) => alias && alias !== nameAr && alias !== nameEn);
}

/** The category that a name such as معمل الحاسب or Dean's Office gives, if any. */
export function categoryNamed({ nameAr, nameEn }) {
  const names = [nameAr, nameEn].filter(Boolean);
  const isNamedAs = (category) =>
    names.some((name) => PLACE_CATEGORIES[category].namedAs?.test(name));
  return CATEGORIES.find(isNamedAs);
}

function categoryOf(tags) {
  const tagged = categoryTagged(tags.category, tags.room, tags.amenity);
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
    audience: typeKindOf({ type }).hasAudience ? audienceOf(tags) : undefined,
    wheelchair:
      type === 'toilets' && wheelchair
        ? ['yes', 'designated', 'only'].includes(wheelchair)
        : undefined,
  };
}
