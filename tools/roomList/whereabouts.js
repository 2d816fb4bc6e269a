import { memoize } from 'es-toolkit';
import { buildingFinder } from './buildingFinder.js';
import { levelCalled } from './floorWords.js';

const LETTERS_BEFORE_NUMBER = /^\p{L}+(?=\P{L}*\p{N})/u;

/**
 * Returns a function that says where a row puts its room.
 * `buildings` are those that its column or its headings name, and `byCode` those whose ref starts
 * its code. `likely` is the one building for a room that is not drawn. `levelIn` gives its level.
 */
export function rowLocator(buildings) {
  const called = memoize(buildingFinder(buildings));
  const headed = ({ part, sheet }) => (called(part).length > 0 ? called(part) : called(sheet));
  return ({ code, building, floor, headings = {} }) => {
    const named = building ? called(building) : headed(headings);
    const isUnsaid = !building && named.length === 0;
    const byCode = called(LETTERS_BEFORE_NUMBER.exec(code)?.[0]);
    const guessed = buildings.length === 1 ? buildings : byCode;
    const candidates = isUnsaid ? guessed : named;
    const floorText = floor || headings.floor;
    return {
      buildings: named,
      byCode,
      likely: candidates.length === 1 ? candidates[0] : undefined,
      levelIn: (each) => (floorText ? levelCalled(floorText, each) : undefined),
    };
  };
}
