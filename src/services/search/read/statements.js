import { goesUnsaid } from './readQuery.js';

/** How unlikely it is that the words after each sort of word name the place that is wanted. */
const UNLIKELINESS = { destination: 0, location: 2, none: 8, landmark: 16 };

/**
 * Cuts a sentence into the runs of words that belong together, at punctuation and at words such as
 * "in" and "tomorrow": [السكشن] بكرة في [معمل الشبكات].
 * @returns {{ mask: number, unlikeliness: number }[]} `mask` has a bit for each word of a run.
 */
export function statementsOf({ readings, required, clauseStarts, words }) {
  const statements = [];
  let lead = 'none';
  let open = null;
  for (const { phrase, start, end, mask } of readings) {
    const { grammar } = end === start + 1 ? words[start].alone.meaning : phrase.meaning;
    const isLead = grammar in UNLIKELINESS;
    if (isLead || grammar === 'chat' || clauseStarts.includes(start)) open = null;
    // The "to" of "next to" or "close to" does not make a landmark the destination.
    if (isLead && UNLIKELINESS[lead] !== UNLIKELINESS.landmark) lead = grammar;
    if (isLead || goesUnsaid(phrase) || (grammar === 'chat' && !phrase.meaning.isNeed)) continue;
    if (open === null) {
      statements.push((open = { mask: 0, unlikeliness: UNLIKELINESS[lead] }));
      lead = 'none';
    }
    open.mask |= mask & required;
  }
  return statements;
}
