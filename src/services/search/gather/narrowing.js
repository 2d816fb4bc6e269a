import { intersection, union } from '../bitSet.js';
import { placesAnsweringAll } from './groups.js';
import { isMarker } from './locationClues.js';

// Most keystrokes find nothing beyond the tiers. These bounds show that before any clue is weighed.

/** What the words before the last have settled, whichever word comes to stand apart after them. */
function reachOfOpening(catalogue, query) {
  const { readings, words, required } = query;
  const earlier = readings.slice(0, -1);
  // "Building" takes in the word after it, and in مبنى رقم 3 the one after that.
  const marker = earlier.slice(-2).find(isMarker);
  const asked = marker ? 0 : required & ~readings[earlier.length].mask;
  const evidence = asked === 0 ? [] : catalogue.evidenceOf(query, earlier, true);
  return {
    marker: marker?.phrase.meaning.grammar,
    mayBeginCode: words.slice(0, -1).some(({ text }) => catalogue.mayBeginCode(text)),
    places: placesAnsweringAll(catalogue.everyPlace, { required: asked }, evidence),
  };
}

/** The places that answer the last word by itself. Half a word has only the words that it begins. */
function reachOfEnding(catalogue, query, last) {
  if (query.halfWord) return { places: catalogue.words().withBeginning(query.halfWord) };
  const evidence = catalogue.evidenceOf(query, [last], true);
  return { places: placesAnsweringAll(catalogue.everyPlace, { required: last.mask }, evidence) };
}

/** The members of `among` that may yet answer each word of a query. It leaves out none that does. */
export function narrowed(catalogue, query, among) {
  const { opening, ending, readings, halfWord, hasDigits } = query;
  if (!query.endsApart || opening?.hasDigits) return among;
  const last = readings[readings.length - 1];
  if (halfWord === null && isMarker(last)) return among;

  let places = among;
  if (opening) {
    const before = (opening.reach ??= reachOfOpening(catalogue, query));
    if (hasDigits && before.mayBeginCode) return among;
    if (before.marker && (halfWord === null || before.marker === 'floor')) return among;
    if (before.marker) {
      const inBuildings = catalogue.inBuildings(catalogue.buildingWords().withBeginning(halfWord));
      return intersection(union(catalogue.words().withBeginning(halfWord), inBuildings), among);
    }
    places = intersection(before.places, among);
  }
  return (
    places && intersection((ending.reach ??= reachOfEnding(catalogue, query, last)).places, places)
  );
}
