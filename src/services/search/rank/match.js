/**
 * @typedef Match What a result matched, and how surely. Equal results share one.
 * @property {'code'|'name'|'prefix'|'substring'|'words'|'guess'} tier The surest comes first.
 * @property {string} [stretch] Normalised text that the place's code or a name holds.
 * @property {boolean} namesCode Whether the query gave the place's code, or the beginning of it.
 * @property {{keys: string[], beginnings: string[]}[]} senses The words that it answered with.
 */

const isOfCode = ({ sense }) => sense.role === 'code' || sense.role === 'codeNumber';

/** The match of a query that was found as it stands. */
export const literalMatch = (tier, { typed }, senses, namesCode = false) => ({
  tier,
  stretch: typed,
  namesCode,
  senses,
});

/** The match of a group's places. */
export const matchOfClues = (clues, isGuess) => ({
  tier: isGuess ? 'guess' : 'words',
  stretch: undefined,
  namesCode: clues.some(isOfCode),
  senses: clues.map(({ sense }) => sense),
});
