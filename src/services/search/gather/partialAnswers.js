import { intersection, membersOf, unionOf } from '../bitSet.js';
import { TELLING } from '../catalogue/WordIndex.js';
import { isDefined } from '../glossary/lexicon.js';
import { isArabic } from '../normalise.js';
import { matchOfClues } from '../rank/match.js';
import { lettersCovered, spareIn } from '../rank/nameFit.js';
import { statementsOf } from '../read/statements.js';
import { lettersIn } from '../wordForms.js';
import { cluesIn } from './evidence.js';
import { doubtOf, splitByScore } from './fullAnswers.js';
import { groupByClues } from './groups.js';

// Places that only part of a query names. The rules keep a query for something that the campus
// lacks from finding whatever shares a word with it.

const COST_OF_A_WORD_LEFT = 3;
const COST_OF_A_WORD_BESIDE = 4;
const CODE_BONUS = 40;
const MIN_TELLING_LETTERS = 3;
// A word in more names than this, like ورشة, is a sort of place and names none.
const MOST_PLACES_OF_A_LONE_WORD = 6;

const hasRole = (clues, role) => clues.some(({ sense }) => sense.role === role);
const countBits = (bits) => (bits === 0 ? 0 : 1 + countBits(bits & (bits - 1)));
const isTypeKind = ({ reading }) => reading.phrase.meaning.kind?.type !== undefined;
const isLetters = ({ phrase: { words, meaning } }) =>
  !isDefined(meaning) && lettersIn(words[0].text) < MIN_TELLING_LETTERS;

// What follows "and" adds to a name, and does not change it.
const isAdded = ({ text }) => /^(وال|and$)/.test(text);

/** What sets a name apart: the last telling word in Arabic and in "Head of X", else the first. */
function markOf({ tokens }) {
  const and = tokens.findIndex(({ word }, i) => i > 1 && isAdded(word));
  const telling = (and < 0 ? tokens : tokens.slice(0, and)).filter(
    ({ weight, word }) => weight === TELLING && word.alone.meaning.number === undefined,
  );
  const describesAfter = tokens.some(
    ({ word: { text } }) => isArabic(text) || /^(of|for)$/.test(text),
  );
  return telling[describesAfter ? telling.length - 1 : 0];
}

/**
 * How much of a name a statement must cover, given the clues that answer it and the readings that
 * are left: 'nothing', the name's 'mark', the 'whole' name, or that in 'full' with its kind's word.
 * Null if the statement asks for something else.
 */
function demandOf(clues, left, answered, lastWord) {
  const said = clues.filter(({ sense }) => sense.role !== 'unanswered');
  const hasLetters = left.some((reading) => isLetters(reading) && reading.end !== lastWord);
  const isCoded = hasRole(said, 'code') || (hasRole(said, 'codeNumber') && said.length > 1);
  if (isCoded && !hasLetters && (hasRole(said, 'code') || left.every(isKind))) return 'nothing';
  if (left.some((reading) => changesWhatIsAsked(reading, answered))) return null;
  if (said.some(({ sense, reading }) => sense.isNeed && !reading.isGuess)) {
    return left.some(isKind) ? null : 'nothing';
  }

  const telling = said.filter(({ sense }) => sense.role === 'name' || sense.role === 'number');
  const knownLeft = left.filter(
    ({ phrase }) => isDefined(phrase.meaning) && !isAdded(phrase.words[0]),
  );
  const isGuessed = said.some(({ reading }) => reading.isGuess);
  if (said.some(isTypeKind) && telling.every(isTypeKind)) {
    return knownLeft.length === 0 && left.length <= (isGuessed ? 0 : 1) ? 'nothing' : null;
  }
  if (telling.length === 0) return null;
  const wordCount = countBits(said.reduce((mask, { reading }) => mask | reading.mask, 0));
  const isOnlyNumber = !hasRole(telling, 'name');
  if (wordCount === 1) {
    if (isOnlyNumber || (isGuessed && left.length > 0) || left.length > 1) return null;
    if (left.length === 0 || left.every(isKind))
      return left.length === 0 && !isGuessed ? 'mark' : 'whole';
    const isCommon = membersOf(telling[0].sense.places).length > MOST_PLACES_OF_A_LONE_WORD;
    return isCommon || knownLeft.length > 0 ? null : 'full';
  }
  if (isOnlyNumber) {
    // مدرج 3 الجديد is مدرج 3, but قاعة صيدلة 3 is not.
    const [{ reading: number }] = telling;
    return said.some(({ reading }) => reading.end === number.start || reading.start === number.end)
      ? 'whole'
      : null;
  }
  return knownLeft.length > 0 || left.length > wordCount ? 'whole' : 'mark';
}

const isKind = ({ phrase }) => phrase.meaning.kind?.category !== undefined;

/** Without its number or audience, or half of a phrase, a statement would ask for another place. */
const changesWhatIsAsked = ({ phrase: { meaning }, mask }, answered) =>
  meaning.number !== undefined ||
  (meaning.quality !== undefined && meaning.topics.length === 0) ||
  (mask & answered) !== 0;

function meets(demand, name, spare, match) {
  if (spare === Infinity) return false;
  if (demand === 'mark') return spare < TELLING || lettersCovered(match, markOf(name) ?? name.tokens[0]) > 0;
  return spare < TELLING && (demand === 'whole' || !name.tokens.some((token) => token.isKindWord));
}

/** The statement that a group answers best, with what it demands of a name; undefined if none. */
function bestStatement(query, statements, { clues, answered }) {
  const options = statements.flatMap(({ mask, unlikeliness }) => {
    const own = clues.filter(({ reading }) => (reading.mask & mask) !== 0);
    const left = query.readings.filter((reading) => (reading.mask & mask & ~answered) !== 0);
    const demand = own.length > 0 && demandOf(own, left, answered, query.words.length);
    if (!demand) return [];
    const bonus = hasRole(own, 'code') || hasRole(own, 'codeNumber') ? CODE_BONUS : 0;
    const cost = unlikeliness + left.length * COST_OF_A_WORD_BESIDE - bonus;
    return { demand, cost, isCoded: bonus > 0 && demand === 'nothing' };
  });
  return options.sort((a, b) => a.cost - b.cost)[0];
}

const picksOut = ({ sense, reading }) =>
  ['name', 'number', 'code', 'codeNumber'].includes(sense.role) ||
  sense.isNeed ||
  (sense.role === 'kind' && isTypeKind({ reading }));

// The end of a sentence is a whole word, or too short to say anything.
const isShortBeginning = ({ sense, reading: { phrase } }) =>
  sense.beginnings.length > 0 &&
  (isDefined(phrase.meaning) || lettersIn(phrase.words[0].text) < MIN_TELLING_LETTERS);

/** @returns {Candidate[]} The members of `among` that a part of the query singles out. */
export function partialAnswers(catalogue, query, evidence, among) {
  const statements = statementsOf(query);
  const clues = cluesIn(evidence).filter((clue) => !isShortBeginning(clue));
  const possible = unionOf(clues.filter(picksOut), ({ sense }) => sense.places);
  const { names } = catalogue.words();

  return groupByClues(intersection(among, possible), query, clues).flatMap((group) => {
    const statement = bestStatement(query, statements, group);
    if (!statement) return [];
    const { demand, isCoded } = statement;
    const doubt =
      statement.cost + countBits(query.required & ~group.answered) * COST_OF_A_WORD_LEFT;
    const match = matchOfClues(group.clues, !isCoded);
    const candidate = (spare, places) => ({
      places,
      match,
      score: doubt + group.cost + spare,
      doubt: doubt + doubtOf(group.clues),
    });
    if (demand === 'nothing' && !hasRole(group.clues, 'name')) return candidate(0, group.places);
    const spareOf = (name) => {
      const spare = spareIn(name, match);
      if (demand === 'nothing') return Math.min(spare, TELLING * name.size);
      return meets(demand, name, spare, match) ? spare : Infinity;
    };
    return splitByScore(group.places, (item) =>
      Math.min(...names[item].filter(({ tokens }) => tokens.length > 0).map(spareOf)),
    ).map(([spare, places]) => candidate(spare, places));
  });
}
