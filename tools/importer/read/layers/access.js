// A GIS layer's own columns may bar a wheelchair, and must do so though no rule maps them.
import { roleOf } from '../../tags/roles.js';

const PASSED = ['way', 'door', 'gate', 'hall', 'slope', 'ground', 'lift'];
const ACCESS_COLUMN =
  /^(is[_ ]?)?(accessib|ada($|[_ ])|disabled[_ ]?a|handicap|wheelchair(?!:)|step[_ -]?free)|معاق|[إا]عاقة|كرسي/;
const KIND_COLUMN = /^(\w+[_ ])?(type|kind|class|use|category)$|^(ال)?نوع/;
const NO = /^(no|n|0|غير .+|(not |non[- ]?|in)accessible)$/;
const STEPS = /^(stairs?|steps|staircase|stairway|سلم|سلالم|درج)$/;

/** Clean tags, with what such a column plainly says of a way put in the map's own tags. */
export function withAccessColumns(tags, geometryType) {
  const says = (column, value) =>
    Object.entries(tags).some(([key, text]) => value.test(text) && column.test(key));
  const isFlight = says(KIND_COLUMN, STEPS);
  if (tags.wheelchair === 'yes' || !(isFlight || says(ACCESS_COLUMN, NO))) return tags;
  const role = roleOf(tags, geometryType);
  if (!PASSED.includes(role)) return tags;
  return { ...tags, ...(isFlight && role === 'way' ? { highway: 'steps' } : { wheelchair: 'no' }) };
}
