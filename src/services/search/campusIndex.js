import { intersection, membersOf, setOf, union, unionOf } from './bitSet.js';
import { codeKeysOf } from './codes.js';
import { lexicon, meaningOf } from './lexicon.js';
import { normalise, wordsOf } from './normalise.js';
import { file, TERM_END, TermTable } from './TermTable.js';
import { createWordFiler } from './wordFiler.js';

const namesOf = ({ nameAr, nameEn, aliases }) =>
  aliases?.length > 0 ? [nameAr, nameEn, ...aliases] : [nameAr, nameEn];

function indexBuildings(buildings) {
  const filer = createWordFiler();
  buildings.forEach((building, item) =>
    [building.code, ...namesOf(building)]
      .filter(Boolean)
      .forEach((name) => filer.fileName(normalise(name), item)),
  );
  return filer.finish(buildings.length);
}

/** A map from each value of a field to the set of places that have it. */
function groupBy(places, field) {
  const groups = new Map();
  places.forEach((place, item) => {
    if (place[field] != null) file(groups, place[field], item);
  });
  groups.forEach((items, value) => groups.set(value, setOf(items, places.length)));
  return groups;
}

/** The places of each kind and quality in the vocabulary. */
function indexTraits(places, words, byCategory, namedAs) {
  const { meanings } = lexicon();
  const byType = groupBy(places, 'type');
  const traits = new Map();
  const kinds = meanings.filter(({ role }) => role === 'kind');
  kinds.forEach((kind) => {
    const named = setOf(namedAs.get(kind) ?? [], places.length);
    // A lab called حمام الترسيب is no toilet.
    const byName = kind.type ? intersection(named, byCategory.get('facility') ?? null) : named;
    traits.set(kind, union(byName, byCategory.get(kind.category) ?? byType.get(kind.type) ?? null));
  });
  meanings
    .filter(({ role }) => role === 'quality')
    .forEach((quality) => {
      const described = kinds.filter((kind) => quality.types.includes(kind.type));
      const eligible = unionOf(described, (kind) => traits.get(kind));
      const byField = membersOf(eligible).filter(
        (item) => places[item][quality.field] === quality.value,
      );
      const byName = intersection(eligible, words.equalTo(quality.term));
      traits.set(quality, union(setOf(byField, places.length), byName));
    });
  return traits;
}

/** Everything that a search looks things up in. An item is a position in `campus.places`. */
export function indexCampus({ places, buildings = [] }) {
  const size = places.length;
  const filer = createWordFiler();
  const names = new Map();
  const codes = new Map();
  const namedAs = new Map();
  const arabicLengths = new Uint8Array(size);
  const englishLengths = new Uint8Array(size);

  const texts = places.map((place, item) => {
    const code = normalise(place.code ?? '');
    const codeWords = wordsOf(code);
    if (codeWords.length > 0) file(codes, codeKeysOf(codeWords)[0], item);
    codeWords.forEach((word) => filer.fileWord(word, item));

    const placeTexts = [code];
    namesOf(place).forEach((written, position) => {
      if (!written) return;
      const name = normalise(written);
      const phrases = filer.fileName(name, item);
      file(names, name, item);
      placeTexts.push(name);
      if (position === 0) arabicLengths[item] = phrases.length;
      if (position <= 1) englishLengths[item] = phrases.length;
      // Arabic names a thing first and describes it after. English does not.
      const namesItsKind = phrases.length === 1 || (position === 0 && phrases.length > 0);
      const kind = namesItsKind && meaningOf(phrases[0], 'kind');
      if (kind) file(namedAs, kind, item);
    });
    return placeTexts.join(TERM_END);
  });

  const words = filer.finish(size);
  const byCategory = groupBy(places, 'category');
  const byBuilding = groupBy(places, 'buildingId');
  return {
    places,
    everyPlace: setOf(Array.from(places.keys()), size),
    /** Each place's normalised code and names, a line each. */
    texts,
    names: new TermTable(names, size),
    codes: new TermTable(codes, size),
    words,
    /** How many telling phrases each place's name has. */
    arabicLengths,
    englishLengths,
    traits: indexTraits(places, words, byCategory, namedAs),
    byCategory,
    byLevel: groupBy(places, 'level'),
    buildingWords: indexBuildings(buildings),
    placesOfBuilding: buildings.map(({ id }) => byBuilding.get(id) ?? null),
  };
}
