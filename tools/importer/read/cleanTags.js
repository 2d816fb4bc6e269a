import { compareText } from '../../collections.js';
import { tidyText } from '../../text.js';

// The values of these keys are people's own words. All others are keywords, in any letter case.
const FREE_TEXT = /^(ref|qr|local_ref|loc_ref|(\w+_)?name)(:|$)/;
const LANGUAGE_COLUMN = /^((?:\w+_)?name)[_ -](ar|en)$/;
const KEYWORD_SYNONYMS = new Map([
  ['true', 'yes'],
  ['false', 'no'],
  ['null', ''],
]);

function cleanValue(key, value) {
  if (Array.isArray(value)) return value.map((part) => cleanValue(key, part)).join(';');
  if (value == null || typeof value === 'object') return '';
  const text = tidyText(String(value));
  if (FREE_TEXT.test(key) && typeof value !== 'boolean') return text;
  const keyword = text.toLowerCase();
  return KEYWORD_SYNONYMS.get(keyword) ?? keyword;
}

/** Turns `[key, value]` pairs, as editors and GIS tables write them, into plain OSM tags. */
export function cleanTags(pairs) {
  const cleaned = pairs.map(([rawKey, value]) => {
    const key = tidyText(rawKey).toLowerCase().replace(LANGUAGE_COLUMN, '$1:$2');
    return [key, cleanValue(key, value)];
  });
  return Object.fromEntries(
    cleaned.filter(([, value]) => value).sort(([a], [b]) => compareText(a, b)),
  );
}
