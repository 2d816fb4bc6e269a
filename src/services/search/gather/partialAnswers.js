import { intersection, unionOf } from '../bitSet.js';
import { TELLING } from '../catalogue/WordIndex.js';
import { isDefined } from '../glossary/lexicon.js';
import { isAdded } from '../glossary/phrases.js';
import { isArabic } from '../normalise.js';
import { matchOfClues } from '../rank/match.js';
import { leastSpare, lettersCovered, speaksOfName, spareIn } from '../rank/nameFit.js';
import { statementsOf } from '../read/statements.js';
import { lettersIn } from '../wordForms.js';
import { countBits, demandOf, isTypeKind, maskOf, MIN_TELLING_LETTERS, tells } from './demands.js';
import { cluesIn, isShortCodeNumber } from './evidence.js';
import { doubtOf, splitBySpare } from './fullAnswers.js';
import { costOf, groupByClues, saysSomething } from './groups.js';

// Places that only part of a query names: a name, a code or a need inside a sentence.

const COST_OF_A_WORD_LEFT = 3;
const COST_OF_A_WORD_BESIDE = 4;
// In a timetable's line, مدرج 3 is the place and ميكانيكا الموائع the course.
const COST_OF_NO_KIND = 5;
/** A code outweighs any name, and a need the place where it arose: نسيت شنطتي في المدرج. */
const COST_OF_DEMAND = { code: -40, number: -25, need: -25, kind: 3, mark: 2, whole: 0, full: 0 };
const ASKS_OF_NAME = ['mark', 'whole', 'full'];

/** What sets a name apart: the last telling word in Arabic and in "Head of X", else the first. */
function markOf({ tokens }) {
  const and = tokens.findIndex(({ word }, i) => i > 1 && isAdded(word));
  const telling = (and < 0 ? tokens : tokens.slice(0, and)).filter(
    ({ weight, word }) => weight === TELLING && word.alone.meaning.number === undefined,
  );
  const describesAfter = tokens.some(
    ({ word: { text } }) => isArabic(text) || /^(of|for)$/.test(text),
  );
  return telling[describesAfter ? telling.length - 1 : 0] ?? tokens[0];
}

/** What a name has to spare if it meets a demand, and else Infinity. */
function spareIfMet(demand, name, match) {
  const spare = spareIn(name, match);
  if (spare === Infinity) return spare;
  const isWhole = spare < TELLING;
  const isMet = {
    mark: () => isWhole || lettersCovered(match, markOf(name)) > 0,
    whole: () => isWhole,
    full: () => isWhole && !name.tokens.some((token) => token.isKindWord),
  };
  return isMet[demand]() ? spare : Infinity;
}

const saysWhere = ({ sense }) => sense.role === 'building' || sense.role === 'trait';

/** Among words that mean nothing here, some word is bound to sound like a name's. */
function restsOnOneGuess(clues) {
  const said = clues.filter(saysSomething);
  if (countBits(maskOf(said)) !== 1) return false;
  const [{ reading, sense }] = said;
  return reading.isGuess && !sense.need && !reading.phrase.meaning.kind;
}

/**
 * The statement that a group answers best, as its `demand`, its `clues` and what it `cost` to set the
 * rest aside; undefined if there is none. Of the other statements, only a building or floor counts.
 */
function bestStatement(query, statements, group) {
  const options = statements.flatMap(({ mask, unlikeliness }) => {
    const isOwn = ({ reading }) => (reading.mask & mask) !== 0;
    const own = group.clues.filter(isOwn);
    const left = query.readings.filter((reading) => (reading.mask & mask & ~group.answered) !== 0);
    const demand = own.length > 0 && demandOf(own, left, group);
    if (!demand) return [];
    if (restsOnOneGuess(own) && (query.required & ~mask & ~group.answered) !== 0) return [];
    const used = group.clues.filter((clue) => isOwn(clue) || saysWhere(clue));
    const unused = query.required & ~maskOf(used);
    const cost =
      unlikeliness +
      COST_OF_DEMAND[demand] +
      (own.some(({ reading }) => reading.phrase.meaning.kind) ? 0 : COST_OF_NO_KIND) +
      left.length * COST_OF_A_WORD_BESIDE +
      countBits(unused) * COST_OF_A_WORD_LEFT +
      // Among words that may mean nothing, a guess is worth less.
      doubtOf(own);
    return { demand, clues: own, cost };
  });
  return options.sort((a, b) => a.cost - b.cost)[0];
}

const picksOut = (clue) =>
  tells(clue) ||
  ['code', 'codeNumber'].includes(clue.sense.role) ||
  clue.sense.need ||
  (clue.sense.role === 'kind' && isTypeKind(clue));

// The end of a sentence is a whole word, or too short to say anything.
function isLooseEnd({ sense, reading: { phrase, cost, isGuess } }) {
  if (cost > 0 && !isGuess) return sense.need !== undefined;
  return (
    sense.beginnings.length > 0 &&
    (isDefined(phrase.meaning) || lettersIn(phrase.words[0].text) < MIN_TELLING_LETTERS)
  );
}

/** @returns {Candidate[]} The members of `among` that a part of the query singles out. */
export function partialAnswers(catalogue, query, evidence, among) {
  if (countBits(query.required) < 2) return [];
  const statements = statementsOf(query);
  const clues = cluesIn(evidence).filter((clue) => !isLooseEnd(clue) && !isShortCodeNumber(clue));
  const possible = unionOf(clues.filter(picksOut), ({ sense }) => sense.places);
  const { names } = catalogue.words();

  return groupByClues(intersection(among, possible), query, clues).flatMap((group) => {
    const statement = bestStatement(query, statements, group);
    if (!statement) return [];
    const { demand, clues: own, cost } = statement;
    const match = matchOfClues(own, demand !== 'code');
    const spareOf = (item) => {
      if (ASKS_OF_NAME.includes(demand)) {
        return Math.min(...names[item].map((name) => spareIfMet(demand, name, match)));
      }
      return !match.namesCode && own.some(speaksOfName) ? leastSpare(names[item], match) : 0;
    };
    return splitBySpare(group.places, spareOf).map(({ places, spare }) => ({
      places,
      match,
      score: cost + costOf(own) + spare,
      doubt: cost + doubtOf(own),
    }));
  });
}
