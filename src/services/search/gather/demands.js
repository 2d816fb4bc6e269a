import { membersOf } from '../bitSet.js';
import { isDefined } from '../glossary/lexicon.js';
import { isAdded } from '../glossary/phrases.js';
import { isArabic } from '../normalise.js';
import { lettersIn } from '../wordForms.js';
import { COST } from './senses.js';

// When may the rest of a statement be set aside? These rules keep a query for something that the
// campus lacks from finding whatever shares a word with it.

/**
 * @typedef {'code'|'number'|'need'|'kind'|'mark'|'whole'|'full'} Demand What singles the place out. The last
 * three ask something of its name: that the statement covers the word which marks it, the whole of
 * it, or all that and its kind's own word.
 */

export const MIN_TELLING_LETTERS = 3;
// A need may be matched by sound, but decides a sentence only as typed or in another person.
const MOST_DOUBT_OF_A_NEED = 3;
const MOST_DOUBT_OF_A_VERB = 2;
// A word in more names than this, like ورشة, is a sort of place and names none.
const MOST_PLACES_OF_A_LONE_WORD = 6;

export const countBits = (bits) => (bits === 0 ? 0 : 1 + countBits(bits & (bits - 1)));

export const isTypeKind = ({ reading }) => reading.phrase.meaning.kind?.type !== undefined;

const hasRole = (clues, role) => clues.some(({ sense }) => sense.role === role);
const isCategory = ({ phrase }) => phrase.meaning.kind?.category !== undefined;

const isAdjective = ({ sense, reading }) =>
  sense.role === 'slight' && reading.phrase.meaning.grammar === 'descriptive';

export const tells = (clue) => ['name', 'number'].includes(clue.sense.role) || isAdjective(clue);

const isLetters = ({ phrase: { words, meaning } }) =>
  !isDefined(meaning) && lettersIn(words[0].text) < MIN_TELLING_LETTERS;

/** Whether a reading that is left over names something else: a subject, a person or a place. */
const namesSomething = ({ phrase: { meaning, words } }) =>
  isDefined(meaning) && !(meaning.need && meaning.topics.length === 0) && !isAdded(words[0]);

/** Without its number or audience, or half of a phrase, a statement would ask for another place. */
const changesWhatIsAsked = ({ phrase: { meaning }, mask }, answered) =>
  meaning.number !== undefined ||
  (meaning.quality !== undefined && meaning.topics.length === 0) ||
  (mask & answered) !== 0;

/** A thing comes before what describes it in Arabic, and after it in English. */
const describes = (other, { start, phrase }) =>
  isArabic(phrase.words[0].text) ? other.start > start : other.start < start;

/** The demand of a statement in which only one word is answered. */
function demandOfLoneWord({ reading, sense }, left) {
  if (left.length > 0 && sense.cost > COST.synonym && sense.beginnings.length === 0) return null;
  if (left.every(isCategory)) return left.length === 0 && !reading.isGuess ? 'mark' : 'whole';
  if (reading.isGuess || left.length > 1) return null;
  if (membersOf(sense.places).length > MOST_PLACES_OF_A_LONE_WORD) return null;
  // اشتراك الطلبة is a sort of اشتراك, but سكن الطالبات is no sort of طالبات.
  const [other] = left;
  if (other.phrase.meaning.need && !namesSomething(other)) return 'whole';
  if (describes(other, reading)) return other.phrase.meaning.isOtherField ? null : 'whole';
  return namesSomething(other) ? null : 'full';
}

/**
 * @param {Clue[]} clues Those that answer a statement.
 * @param {Reading[]} left Its readings that no clue answers.
 * @param {Group} group The clues of the whole query.
 * @param {number} wordCount The length of the query, whose last word may be unfinished.
 * @returns {?Demand} Null if the statement asks for something else.
 */
export function demandOf(clues, left, group, wordCount) {
  const said = clues.filter(({ sense }) => sense.role !== 'unanswered');
  const hasStrayLetters = left.some((reading) => isLetters(reading) && reading.end !== wordCount);
  if (hasRole(said, 'code') && !hasStrayLetters) return 'code';
  if (hasRole(said, 'codeNumber') && left.every(isCategory)) {
    if (hasRole(group.clues, 'building')) return 'code';
    if (said.length > 1 || clues.length > said.length) return 'number';
  }
  if (left.some((reading) => changesWhatIsAsked(reading, group.answered))) return null;

  const isGuessed = said.some(({ reading }) => reading.isGuess);
  const namesMore = left.some(namesSomething);
  const needs = said
    .filter(
      ({ sense, reading }) => sense.role !== 'building' && reading.cost <= MOST_DOUBT_OF_A_NEED,
    )
    .map(({ reading }) => ({
      ...reading.phrase.meaning,
      isSure: reading.cost <= MOST_DOUBT_OF_A_VERB,
    }));
  if (needs.some(({ need, isSure }) => need === 'action' && isSure)) return 'need';
  if (needs.some(({ need, topics }) => need && topics.length === 0))
    return namesMore ? null : 'kind';

  const telling = said.filter(tells);
  if (said.some(isTypeKind) && telling.every((clue) => isTypeKind(clue) || isAdjective(clue))) {
    return !namesMore && left.length <= (isGuessed ? 0 : 2) ? 'kind' : null;
  }
  if (telling.length === 0) return null;
  if (telling.every(({ sense }) => sense.role === 'number')) {
    // مدرج 3 الجديد is مدرج 3, but قاعة صيدلة 3 is not.
    const [{ reading: number }] = telling;
    const isBeside = ({ reading }) => reading.end === number.start || reading.start === number.end;
    return said.some(isBeside) ? 'whole' : null;
  }
  const wordsSaid = countBits(said.reduce((mask, { reading }) => mask | reading.mask, 0));
  if (wordsSaid === 1) return isAdjective(telling[0]) ? null : demandOfLoneWord(telling[0], left);
  return namesMore || left.length > wordsSaid ? 'whole' : 'mark';
}
