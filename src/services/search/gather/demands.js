import { membersOf } from '../bitSet.js';
import { isDefined } from '../glossary/lexicon.js';
import { isAdded } from '../glossary/phrases.js';
import { isArabic, isDigits } from '../normalise.js';
import { lettersIn } from '../wordForms.js';
import { saysSomething } from './groups.js';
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
const MOST_UNKNOWN_WORDS = 2;

export const countBits = (bits) => (bits === 0 ? 0 : 1 + countBits(bits & (bits - 1)));

export const isTypeKind = ({ reading }) => reading.phrase.meaning.kind?.type !== undefined;

export const maskOf = (clues) => clues.reduce((mask, { reading }) => mask | reading.mask, 0);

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

/** Without a number after it, its audience, or half of a phrase, a name would be another place's. */
const changesWhatIsAsked = ({ phrase: { meaning }, mask }, answered) =>
  (meaning.number !== undefined && (answered & (mask - 1)) !== 0) ||
  (meaning.quality !== undefined && meaning.topics.length === 0) ||
  (mask & answered) !== 0;

/** A thing comes before what describes it in Arabic, and after it in English. */
const describes = (other, { start, phrase }) =>
  isArabic(phrase.words[0].text) ? other.start > start : other.start < start;

/** The demand of a statement in which only one word is answered. */
function demandOfLoneWord({ reading, sense }, left) {
  if (left.length > 0 && sense.cost > COST.synonym && sense.beginnings.length === 0) return null;
  if (left.every(isCategory)) return left.length === 0 && !reading.isGuess ? 'mark' : 'whole';
  if (reading.isGuess || membersOf(sense.places).length > MOST_PLACES_OF_A_LONE_WORD) return null;
  if (left.length > 1)
    return left.length > MOST_UNKNOWN_WORDS || left.some(namesSomething) ? null : 'full';
  // اشتراك الطلبة is a sort of اشتراك, but سكن الطالبات is no sort of طالبات.
  const [other] = left;
  if (other.phrase.meaning.need && !namesSomething(other)) return 'whole';
  if (describes(other, reading)) return other.phrase.meaning.isOtherField ? null : 'whole';
  return namesSomething(other) ? null : 'full';
}

/** The demand of a statement that holds a code, or a room's number; else null. */
function demandOfCode(clues, left, group) {
  const code = clues.find(({ sense }) => sense.role === 'code');
  // The 2-101 of "z 2-101", and the b-2 of "b-2o4", are parts of other codes.
  const isCutOff = (reading) =>
    isLetters(reading) &&
    (reading.end === code.reading.start
      ? isDigits(code.reading.phrase.words[0].text)
      : reading.start === code.reading.end && reading.phrase.words[0].text.length === 1);
  if (code && !left.some(isCutOff)) return 'code';
  if (code || !hasRole(clues, 'codeNumber') || !left.every(isCategory)) return null;
  if (hasRole(group.clues, 'building')) return 'code';
  return clues.length > 1 ? 'number' : null;
}

/** The meanings of the clues that say a need, with no more guessing than `mostDoubt`. */
const needsIn = (clues, mostDoubt) =>
  clues
    .filter(({ sense, reading }) => sense.role !== 'building' && reading.cost <= mostDoubt)
    .map(({ reading }) => reading.phrase.meaning)
    .filter(({ need }) => need);

function demandOfName(said, left) {
  const telling = said.filter(tells);
  if (telling.length === 0) return null;
  if (telling.every(({ sense }) => sense.role === 'number')) {
    // مدرج 3 الجديد is مدرج 3, but قاعة صيدلة 3 is not.
    const [{ reading: number }] = telling;
    const isBeside = ({ reading }) => reading.end === number.start || reading.start === number.end;
    return said.some(isBeside) ? 'whole' : null;
  }
  const wordsSaid = countBits(maskOf(said));
  if (wordsSaid === 1) return isAdjective(telling[0]) ? null : demandOfLoneWord(telling[0], left);
  return left.some(namesSomething) || left.length > wordsSaid ? 'whole' : 'mark';
}

/**
 * @param {Clue[]} clues Those that answer a statement.
 * @param {Reading[]} left Its readings that no clue answers.
 * @param {Group} group The clues of the whole query.
 * @returns {?Demand} Null if the statement asks for something else.
 */
export function demandOf(clues, left, group) {
  const coded = demandOfCode(clues, left, group);
  if (coded) return coded;
  const said = clues.filter(saysSomething);
  if (needsIn(said, MOST_DOUBT_OF_A_VERB).some(({ need }) => need === 'action')) return 'need';
  if (left.some((reading) => changesWhatIsAsked(reading, maskOf(clues)))) return null;

  const isOnlyNeed = needsIn(said, MOST_DOUBT_OF_A_NEED).some(({ topics }) => topics.length === 0);
  const isOnlyType =
    said.some(isTypeKind) &&
    said.filter(tells).every((clue) => isTypeKind(clue) || isAdjective(clue));
  if (!isOnlyNeed && !isOnlyType) return demandOfName(said, left);
  const mostLeft =
    isOnlyType && said.some(({ reading }) => reading.isGuess) ? 0 : MOST_UNKNOWN_WORDS;
  return left.length > mostLeft || left.some(namesSomething) ? null : 'kind';
}
