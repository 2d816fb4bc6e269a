import { floorNumber } from '../../../i18n/names.js';
import { once, remember } from '../../../utils/remember.js';
import { membersOf, setOf, subsetOf, unionOf } from '../bitSet.js';
import { codeKeysOf, latinLetterFor } from '../codes.js';
import { isDefined } from '../glossary/lexicon.js';
import { isDigits, normalise, normaliseAll, wordsOf } from '../normalise.js';
import { createKindIndex } from './kindIndex.js';
import { addTo, TermTable } from './TermTable.js';
import { createTextScan } from './textScan.js';
import { createTranslations } from './translations.js';
import { WordIndex } from './WordIndex.js';

const WORDS_REMEMBERED = 2000;

/** For each place or building, its normalised code, Arabic name, English name and aliases. */
function plainTextsOf(records) {
  const written = [];
  for (const { code, nameAr, nameEn, aliases } of records) {
    written.push(code ?? '', nameAr ?? '', nameEn ?? '');
    if (aliases?.length > 0) written.push(...aliases);
  }
  const plain = normaliseAll(written);
  let end = 0;
  return records.map(({ aliases }) => plain.slice(end, (end += 3 + (aliases?.length ?? 0))));
}

function indexNames(texts) {
  const itemsByName = new Map();
  texts.forEach((own, item) => {
    for (let i = 1; i < own.length; i++) if (own[i] !== '') addTo(itemsByName, own[i], item);
  });
  return new TermTable(itemsByName, texts.length);
}

function indexCodes(texts) {
  const itemsByKey = new Map();
  texts.forEach(([code], item) => {
    const words = wordsOf(code);
    if (words.length > 0) addTo(itemsByKey, codeKeysOf(words)[0], item);
  });
  return new TermTable(itemsByKey, texts.length);
}

const isRoom = ({ buildingId, type }) => buildingId != null && type !== 'building';

/** Makes `placesWith(value)`, the set of places for which `valueOf` gives that value. */
function groupBy(places, valueOf) {
  const sets = once(() => {
    const groups = new Map();
    places.forEach((place, item) => addTo(groups, valueOf(place), item));
    groups.forEach((items, value) => groups.set(value, setOf(items, places.length)));
    return groups;
  });
  return (value) => sets().get(value) ?? null;
}

/**
 * All that a search looks up in a campus. An item is a position in `campus.places`, and look-ups
 * give sets of items. Only the names are indexed at once; each other part on first need.
 */
export function createCatalogue({ places, buildings = [] }) {
  const texts = plainTextsOf(places);
  const names = indexNames(texts);
  const buildingById = new Map(buildings.map((building) => [building.id, building]));
  const inBuilding = groupBy(places, (place) => place.buildingId);
  const signedFloorOf = ({ level, buildingId }) =>
    level == null ? null : normalise(floorNumber(level, 'en', buildingById.get(buildingId)));

  const longestLetterCode = once(() =>
    texts.reduce(
      (most, [code]) => (code.length > most && !/\d/.test(code) ? code.length : most),
      0,
    ),
  );

  const catalogue = {
    places,
    texts,
    everyPlace: setOf(Array.from(places.keys()), places.length),
    names,
    codes: once(() => indexCodes(texts)),
    /** Whether words without digits may spell a code, such as a building's letter. */
    mayBeLetterCode(words) {
      const longest = longestLetterCode();
      if (words.length > longest) return false;
      return words.every((word) => word.length <= longest || latinLetterFor(word));
    },
    /** Whether a word may be the first part of a code. */
    mayBeginCode: remember(
      WORDS_REMEMBERED,
      (word) =>
        isDigits(word) || codeKeysOf([word]).some((key) => catalogue.codes().startingWith(key)),
    ),
    scan: createTextScan(names, texts),
    words: once(() => new WordIndex(texts)),
    buildingWords: once(() => new WordIndex(plainTextsOf(buildings))),
    /** Whether the name of a place or a building has a word. */
    hasWord: ({ forms }) =>
      catalogue.words().hasAny(forms) || catalogue.buildingWords().hasAny(forms),
    /** Whether a phrase means nothing and is in no name. Most keystrokes end in half a word. */
    isUnknown: ({ meaning, words }) => !isDefined(meaning) && !catalogue.hasWord(words[0]),
    inBuildings: (set) => set && unionOf(membersOf(set), (item) => inBuilding(buildings[item].id)),
    rooms: once(() => subsetOf(catalogue.everyPlace, (item) => isRoom(places[item]))),
    inCategory: groupBy(places, (place) => place.category),
    ofType: groupBy(places, (place) => place.type),
    onLevel: groupBy(places, (place) => place.level),
    /** By what the building's own signs call the floor, normalised: '2', '-1', 'm'. */
    onFloor: groupBy(places, signedFloorOf),
  };
  return {
    ...catalogue,
    ...createKindIndex(catalogue),
    translationsOf: createTranslations(catalogue),
  };
}
