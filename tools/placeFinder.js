import { codeKey } from '../src/services/search/codes.js';
import { normalise } from '../src/services/search/normalise.js';
import { groupBy } from './collections.js';

const DECIMAL = /^\d+([.,٫]\d+)?$/;

const inWesternDigits = (code) => code.replace(/[٠-٩۰-۹]/g, normalise);

/** Equal for codes that differ only in case, spaces or the script of their digits. */
export const asWritten = (code) => normalise(code).replace(/\s/g, '');

// Excel saves the code 2.10 as the number 2.1, which must not be taken for the room 2.01,
// and a GIS table saves 105 as 105.0.
const asDecimal = (code) => {
  const written = inWesternDigits(code);
  return DECIMAL.test(written) ? String(Number(written.replace(/[,٫]/, '.'))) : '';
};

const STRICTEST_FIRST = [(code) => code, inWesternDigits, asDecimal, asWritten, codeKey];

/** Returns a function that gives the places which fit a code best, among those that it `allows`. */
export function placeFinder(places) {
  const coded = places.filter((place) => place.code);
  const indexes = [];
  return (code, allows = () => true) => {
    for (const [rank, keyOf] of STRICTEST_FIRST.entries()) {
      const key = keyOf(code);
      if (!key) continue;
      indexes[rank] ??= groupBy(coded, (place) => keyOf(place.code));
      const fitting = indexes[rank].get(key)?.filter(allows);
      if (fitting?.length > 0) return fitting;
    }
    return [];
  };
}
