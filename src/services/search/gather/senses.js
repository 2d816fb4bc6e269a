import { intersection, intersectionOf, union } from '../bitSet.js';
import { isGlue, phrasesIn } from '../glossary/phrases.js';
import { isArabic } from '../normalise.js';

/**
 * @typedef Sense One way in which places answer a phrase.
 * @property places
 * @property {number} cost 0 for the very word or the very thing.
 * @property {Role} role
 * @property {string[]} keys The keys of the words that it accounts for in a name.
 * @property {string[]} beginnings The beginnings of such words.
 * @property {'action'|'thing'} [need] The sort of need that these places serve.
 *
 * @typedef {'name'|'number'|'kind'|'trait'|'building'|'code'|'codeNumber'|'slight'|'unanswered'} Role
 * `trait` is an audience or a floor. A word that a name may lack is `slight` where it has it.
 */

export const COST = {
  code: -2,
  same: 0,
  near: 1,
  synonym: 2,
  unanswered: 2,
  begun: 3,
  mentioned: 3,
  translated: 3,
  building: 4,
  abbreviated: 4,
  kindMentioned: 5,
  nextBest: 2,
  nextBestForNeed: 4,
};

const NONE = [];

/** @returns {Sense} */
export const senseOf = (places, cost, role, keys = NONE, beginnings = NONE) => ({
  places,
  cost,
  role,
  keys,
  beginnings,
  need: undefined,
});

/** The items that have each word of a phrase. */
export const withWordsOf = (index, { words }) =>
  words.length === 1
    ? index.withAnyKey(words[0].forms)
    : intersectionOf(
        words.filter((word) => !isGlue(word)),
        ({ forms }) => index.withAnyKey(forms),
      );

/** The items that have a phrase, or another from its topics. */
export const calledSo = (index, phrase) =>
  union(withWordsOf(index, phrase), index.withAnyKey(phrase.meaning.topics));

/** The places of a phrase's kind, and of its audience where it names one too: "ladies room". */
export const placesOfKind = ({ ofKind, ofQuality }, { kind, quality }) =>
  quality ? intersection(ofKind(kind), ofQuality(quality)) : ofKind(kind);

/** The places that a word for a floor, such as "ground", names. */
export const placesOnLevel = ({ onLevel, onFloor }, level) =>
  union(onFloor(String(level)), onLevel(level));

function directSenses(catalogue, phrase) {
  const { meaning, keys } = phrase;
  const index = catalogue.words();
  const senses = [];
  const add = (places, cost, role) => places && senses.push(senseOf(places, cost, role, keys));
  const own = withWordsOf(index, phrase);
  const synonyms = index.withAnyKey(meaning.topics);

  if (meaning.number !== undefined) {
    add(index.withAnyKey(phrase.meaningKeys), COST.same, 'number');
    add(index.withAnyKey([String(meaning.number)]), COST.synonym, 'codeNumber');
    return senses;
  }
  if (meaning.kind) {
    const { category, type } = meaning.kind;
    const ofKind = placesOfKind(catalogue, meaning);
    const isAnyAsGood = meaning.topics.length === 0;
    if (!isAnyAsGood) {
      add(intersection(ofKind, own), COST.same, type ? 'name' : 'kind');
      add(intersection(ofKind, synonyms), COST.near, type ? 'name' : 'kind');
    } else if (category) {
      // قاعة محاضرات is no reading room, though that too is called قاعة.
      add(catalogue.inCategory(category), COST.same, 'kind');
    }
    add(ofKind, isAnyAsGood ? (category ? COST.near : COST.same) : COST.synonym, 'kind');
    // A name that only mentions the kind, like أمين المعامل, says little.
    add(union(own, synonyms), COST.mentioned, 'name');
    if (!meaning.quality) add(index.withAnyKey(phrase.meaningKeys), COST.kindMentioned, 'name');
    return senses;
  }
  if (meaning.quality) add(catalogue.ofQuality(meaning.quality), COST.same, 'trait');
  if (meaning.level !== undefined) add(placesOnLevel(catalogue, meaning.level), COST.same, 'trait');
  const role = meaning.grammar ? 'slight' : 'name';
  add(own, COST.same, role);
  add(synonyms, meaning.grammar ? COST.near : COST.synonym, role);
  return senses;
}

/** The places that serve for what a phrase names or needs. */
const servingSenses = (catalogue, { meaning }) =>
  meaning.servedBy.flatMap((words, rank) =>
    directSenses(catalogue, phrasesIn(words)[0])
      .filter(({ cost }) => cost <= COST.synonym)
      .map((sense) => ({
        ...sense,
        role: meaning.grammar && !meaning.need ? 'slight' : sense.role,
        cost:
          (meaning.need ? COST.synonym : COST.mentioned) +
          rank * (meaning.need ? COST.nextBestForNeed : COST.nextBest) +
          sense.cost / 4,
        need: meaning.need,
      })),
  );

/** Every way in which the campus answers a phrase. */
export function sensesOf(catalogue, phrase) {
  const { meaning, words } = phrase;
  if (catalogue.isUnknown(phrase)) return NONE;
  const senses = directSenses(catalogue, phrase);
  if (meaning.servedBy.length > 0) senses.push(...servingSenses(catalogue, phrase));

  const isPlainWord = !meaning.grammar && !meaning.kind && meaning.number === undefined;
  if (isPlainWord && words.length === 1 && !isArabic(words[0].text)) {
    const learnt = catalogue.translationsOf(words[0].stem);
    if (learnt) senses.push(senseOf(learnt.places, COST.translated, 'name', learnt.keys));
  }
  if (!meaning.grammar || (meaning.grammar === 'generic' && meaning.topics.length > 0)) {
    const inside = catalogue.inBuildings(calledSo(catalogue.buildingWords(), phrase));
    if (inside)
      senses.push(senseOf(inside, meaning.grammar ? COST.near : COST.building, 'building'));
  }
  if (meaning.grammar) senses.push(senseOf(catalogue.everyPlace, COST.unanswered, 'unanswered'));
  return senses;
}

/** The sense of a word as the beginning of a longer one in a place's name, if it is that. */
export function begunInName(catalogue, word, cost) {
  const places = catalogue.words().withBeginning(word);
  const role = word.alone.meaning.number === undefined ? 'name' : 'number';
  return places ? [senseOf(places, cost, role, NONE, word.beginnings)] : NONE;
}

/** Likewise in a building's name. */
export function begunInBuilding(catalogue, word) {
  const isNumber = word.alone.meaning.number !== undefined;
  const places = !isNumber && catalogue.inBuildings(catalogue.buildingWords().withBeginning(word));
  return places ? [senseOf(places, COST.building + COST.near, 'building')] : NONE;
}
