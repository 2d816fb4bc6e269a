import { once } from '../../../utils/remember.js';
import { EVENTS, OCCASIONS } from '../glossary/grammar.js';
import { entriesIn, wordFor } from '../glossary/lexicon.js';
import { isArabic } from '../normalise.js';
import { goesUnsaid } from './readWords.js';

/** How unlikely it is that the words after each sort of word name the place that is wanted. */
const UNLIKELINESS = { destination: 0, location: 2, none: 8, landmark: 16 };
const UNLIKELINESS_OF_AN_EVENT = 8;

const events = once(() => entriesIn(EVENTS));
const occasions = once(() => entriesIn(OCCASIONS));

const isNumber = (reading) => reading?.phrase.meaning.number !== undefined;
const isCategory = (reading) => reading?.phrase.meaning.kind?.category !== undefined;

/** A place's kind opens its name in Arabic and in "Hall 2", and such a number closes it. */
function beginsName(readings, i) {
  const opens =
    isCategory(readings[i]) &&
    (isArabic(readings[i].phrase.words[0].text) || isNumber(readings[i + 1]));
  return (
    opens || (isCategory(readings[i - 2]) && isNumber(readings[i - 1]) && isNumber(readings[i]))
  );
}

/** Arabic writes "to" as one letter of the next word: لمدرج 8, للمكتبة. */
function isToAPlace({ text, alone }) {
  if (text[0] !== 'ل') return false;
  return (text[1] === 'ل' ? alone : wordFor(text.slice(1)).alone).meaning.kind !== undefined;
}

/** The "exam" of "exam in hall 17" is no place, even where there is no such hall. */
const isOnlyAnOccasion = ({ mask }, words) =>
  words.some(({ stem }, at) => mask === 1 << at && occasions().includes(stem));

/** Whether a reading names one place outright: the 512 of B-512, or a thing of another field. */
const isOutright = ({ phrase, start }, words) =>
  phrase.meaning.isOtherField ||
  (start > 0 && words[start - 1].text.length === 1 && /^\d{3}$/.test(words[start].text));

/**
 * Where a sentence says outright where to go, only a verb of need can ask for another place, even if
 * the campus lacks that one.
 */
function mayNameThePlace(statements, { readings, words }) {
  if (statements.length < 2) return statements;
  const has = ({ mask }, test) =>
    readings.some((reading) => (reading.mask & mask) !== 0 && test(reading));
  const isLed = ({ unlikeliness }) => unlikeliness < UNLIKELINESS.none;
  const saysWhere = statements.some(
    (one) => isLed(one) && has(one, (reading) => isOutright(reading, words)),
  );
  return statements.filter((one) =>
    saysWhere
      ? isLed(one) || has(one, ({ phrase }) => phrase.meaning.need === 'action')
      : !isOnlyAnOccasion(one, words),
  );
}

/**
 * Cuts a sentence into the runs of words that belong together, at punctuation and at words such as
 * "in" and "tomorrow": [السكشن] بكرة في [معمل الشبكات].
 * @returns {{ mask: number, unlikeliness: number }[]} `mask` has a bit for each word of a run.
 */
export function statementsOf(query) {
  const { readings, required, clauseStarts, words } = query;
  const statements = [];
  let lead = 'none';
  let open = null;
  readings.forEach(({ phrase, start, end, mask }, i) => {
    const { grammar } = end === start + 1 ? words[start].alone.meaning : phrase.meaning;
    const isLead = grammar in UNLIKELINESS;
    if (isLead || grammar === 'chat' || clauseStarts.includes(start) || beginsName(readings, i))
      open = null;
    if (isToAPlace(words[start])) [open, lead] = [null, 'destination'];
    // The "to" of "near to" does not make a landmark the destination.
    if (isLead && lead !== 'landmark') lead = grammar;
    if (isLead || goesUnsaid(phrase) || (grammar === 'chat' && !phrase.meaning.need)) return;
    if (open === null) {
      const isEvent = end === start + 1 && events().includes(words[start].stem);
      const unlikeliness = UNLIKELINESS[lead] + (isEvent ? UNLIKELINESS_OF_AN_EVENT : 0);
      statements.push((open = { mask: 0, unlikeliness }));
      lead = 'none';
    }
    open.mask |= mask & required;
  });
  return mayNameThePlace(statements, query);
}
