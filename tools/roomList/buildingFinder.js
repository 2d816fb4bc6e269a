import { codeKey } from '../../src/services/search/codes.js';
import { wordKey } from './vocabulary.js';

export const BUILDING_WORD = /^(building|bldg\.?|block|(ال)?مبن[ىي])\s*/i;

const namesOf = ({ nameAr, nameEn, aliases }) => [nameAr, nameEn, ...(aliases ?? [])];

/** Returns a function that lists the buildings which a code, name or id stands for. */
export function buildingFinder(buildings) {
  return (text) => {
    if (!text) return [];
    const bare = text.replace(BUILDING_WORD, '') || text;
    const tests = [
      (building) => building.code === text,
      (building) => namesOf(building).some((name) => name && wordKey(name) === wordKey(text)),
      (building) => building.code && codeKey(building.code) === codeKey(bare),
      (building) => building.id === text,
      (building) =>
        namesOf(building).some(
          (name) => name && wordKey(name.replace(BUILDING_WORD, '')) === wordKey(bare),
        ),
    ];
    return tests.map((test) => buildings.filter(test)).find((found) => found.length > 0) ?? [];
  };
}
