import { encode, FAVOURITES, RECENTS, SETTINGS } from '../../src/services/saved/formats.js';

const minutesAgo = (minutes) => new Date(Date.UTC(2027, 0, 1, 12, -minutes)).toISOString();

/** The storage of someone past onboarding, by key. Lists are place ids, in the order shown. */
export function storedRecords({
  language = 'en',
  stepFreeDefault = false,
  favourites = [],
  recents = [],
}) {
  return {
    [SETTINGS.key]: encode({ language, stepFreeDefault, onboarded: true }),
    [FAVOURITES.key]: encode(
      favourites.map((placeId, order) => ({
        id: `favourite-${order}`,
        placeId,
        order,
        createdAt: minutesAgo(0),
      })),
    ),
    [RECENTS.key]: encode(
      recents.map((placeId, age) => ({ placeId, lastUsedAt: minutesAgo(age) })),
    ),
  };
}
