import { memoize } from 'es-toolkit/function/memoize';
import { compareText } from '../../collections.js';
import { tidyText } from '../../text.js';

// The values of these keys are people's own words. All others are keywords, in any letter case.
const FREE_TEXT = /^(ref|qr|level:ref|local_ref|loc_ref|(\w+_)?name)(:|$)/;
// A table's column cannot always hold a colon.
const COLON_KEY =
  /^((?:\w+_)?name(?=[_ -](?:ar|en|fr|de|es|it|tr|fa|ku|ur)$)|level(?=[_ -]ref$))[_ -]/;
const KEYWORD_SYNONYMS = new Map([
  ['true', 'yes'],
  ['false', 'no'],
  ['نعم', 'yes'],
  ['لا', 'no'],
]);

// A table with no boolean type holds these keys as 1 and 0, or as Y and N.
const YES_OR_NO_KEY =
  /^(area|bridge|building|conveying|construction|covered|disused|door|entrance|female|foot|indoor|locked|male|oneway|ramp|stairs|tunnel|unisex|(toilets:)?wheelchair)$/;
const YES_OR_NO = new Map([
  ['1', 'yes'],
  ['y', 'yes'],
  ['0', 'no'],
  ['n', 'no'],
]);
// How GIS tools and Python write an empty cell. A shapefile writes an empty number as 0.
const BLANK = /^(<?(null|Null|NULL)>?|None|nan|NaN)$/;
const ZERO_IS_BLANK = /^(qr|width|incline)$/;
// A shapefile cuts a column's name to ten letters, and Americans write curb.
const KEY_SYNONYMS = new Map([
  ['curb', 'kerb'],
  ['curb:height', 'kerb:height'],
  ['kerb_heigh', 'kerb:height'],
  ['constructi', 'construction'],
]);
// Any other value of `qr` is the code itself.
const QR_SWITCH = /^(yes|no|true|false|نعم|لا)$/;

function cleanValue(key, value) {
  if (Array.isArray(value)) return value.map((part) => cleanValue(key, part)).join(';');
  if (value == null || typeof value === 'object') return '';
  const text = tidyText(String(value));
  const keyword = text.toLowerCase();
  if (BLANK.test(text) || (value === 0 && ZERO_IS_BLANK.test(key))) return '';
  const isSwitch = typeof value === 'boolean' || (key === 'qr' && QR_SWITCH.test(keyword));
  if (FREE_TEXT.test(key) && !isSwitch) return text;
  if (YES_OR_NO_KEY.test(key) && YES_OR_NO.has(keyword)) return YES_OR_NO.get(keyword);
  return KEYWORD_SYNONYMS.get(keyword) ?? keyword;
}

/** Equal for columns or values that differ in letter case or stray spaces. */
export const columnKey = (text) => tidyText(text).toLowerCase();

const tagKeyOf = memoize((rawKey) => {
  const column = columnKey(rawKey);
  return KEY_SYNONYMS.get(column) ?? column.replace(COLON_KEY, '$1:');
});

/** Turns `[key, value]` pairs, as editors and GIS tables write them, into plain OSM tags. */
export function cleanTags(pairs) {
  const cleaned = pairs.map(([rawKey, value]) => {
    const key = tagKeyOf(rawKey);
    return [key, cleanValue(key, value)];
  });
  return Object.fromEntries(
    cleaned.filter(([, value]) => value).sort(([a], [b]) => compareText(a, b)),
  );
}
