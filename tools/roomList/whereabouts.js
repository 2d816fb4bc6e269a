import { memoize } from 'es-toolkit/function/memoize';
import { uniq } from 'es-toolkit/array/uniq';
import { BUILDING_WORD, buildingFinder } from './buildingFinder.js';
import { levelCalled } from './floorWords.js';
import { phrasesIn } from './headings.js';

const LETTERS_BEFORE_NUMBER = /^\p{L}+(?=\P{L}*\p{N})/u;

const isBuildingName = (phrase) =>
  Boolean(BUILDING_WORD.test(phrase) && phrase.replace(BUILDING_WORD, '')) ||
  /\S building$/i.test(phrase);

/**
 * Returns a function that says where a row puts its room.
 * `buildings` are those that its column or its headings name, `unmapped` is a name there that the
 * map lacks, and `byCode` are the buildings whose ref starts its code. `likely` is the one building
 * for a room that is not drawn. `levelIn` gives its level.
 */
export function rowLocator(buildings) {
  const called = memoize(buildingFinder(buildings));
  const inLabel = memoize((label) => {
    const phrases = phrasesIn(label);
    const named = called(label).length > 0 ? called(label) : uniq(phrases.flatMap(called));
    return { named, name: named.length > 0 ? label : phrases.findLast(isBuildingName) };
  });
  return ({ code, building, floor, headings = { labels: [] } }) => {
    const { named = [], name } = building
      ? { named: called(building), name: building }
      : (headings.labels.map(inLabel).find((said) => said.name) ?? {});
    const byCode = called(LETTERS_BEFORE_NUMBER.exec(code)?.[0]);
    const guessed = buildings.length === 1 ? buildings : byCode;
    const candidates = building || named.length > 0 ? named : guessed;
    const floorText = floor || headings.floor;
    return {
      buildings: named,
      unmapped: named.length === 0 ? name : undefined,
      byCode,
      likely: candidates.length === 1 ? candidates[0] : undefined,
      levelIn: (each) => (floorText ? levelCalled(floorText, each) : undefined),
    };
  };
}
