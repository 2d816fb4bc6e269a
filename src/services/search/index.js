import { CATEGORY_NAMES } from '../../i18n/names.js';
import { codeKey } from './codes.js';
import { normalise } from './normalise.js';

const MAX_RESULTS = 50;
const MAX_QUERY_LENGTH = 200;

/** Searches a campus's places: exact code, then name prefix, then substring. */
export function createSearch(campus) {
  const entries = campus.places.map((place) => ({
    place,
    code: normalise(place.code ?? ''),
    key: codeKey(place.code ?? ''),
    names: [place.nameAr, place.nameEn, ...(place.aliases ?? [])]
      .concat(Object.values(CATEGORY_NAMES[place.category] ?? {}))
      .filter(Boolean)
      .map(normalise),
  }));

  function search(query, category, { costTo = () => 0 } = {}) {
    const typed = normalise(String(query ?? '').slice(0, MAX_QUERY_LENGTH));
    if (!typed && !category) return [];
    const typedKey = codeKey(typed);
    const tierOf = ({ code, key, names }) =>
      [
        key && key === typedKey,
        names.some((name) => name.startsWith(typed)),
        [code, ...names].some((text) => text.includes(typed)),
      ].indexOf(true);
    return entries
      .filter(({ place }) => !category || place.category === category)
      .map((entry) => ({ place: entry.place, tier: tierOf(entry) }))
      .filter(({ tier }) => tier >= 0)
      .sort((a, b) => a.tier - b.tier || costTo(a.place) - costTo(b.place))
      .slice(0, MAX_RESULTS)
      .map(({ place }) => place);
  }

  return { search };
}
