import { memoize } from 'es-toolkit';
import { buildingFinder } from './buildingFinder.js';
import { levelCalled } from './floorWords.js';

const LETTERS_BEFORE_NUMBER = /^\p{L}+(?=\P{L}*\p{N})/u;

/**
 * Returns a function that says where a row puts its room.
 * `buildings` are those that its column or its headings name. `likely` is the one building for a
 * room that is not drawn, which may also come from its code. `levelIn` gives its level in one.
 */
export function rowLocator(buildings) {
  const called = memoize(buildingFinder(buildings));
  return ({ code, building, floor, headings = {} }) => {
    const names = building ? [building] : [headings.part, headings.sheet];
    const named = names.map((name) => called(name)).find((found) => found.length > 0) ?? [];
    const byCode = () =>
      buildings.length === 1 ? buildings : called(LETTERS_BEFORE_NUMBER.exec(code)?.[0]);
    const candidates = named.length > 0 || building ? named : byCode();
    const floorText = floor || headings.floor;
    return {
      buildings: named,
      likely: candidates.length === 1 ? candidates[0] : undefined,
      levelIn: (each) => (floorText ? levelCalled(floorText, each) : undefined),
    };
  };
}
