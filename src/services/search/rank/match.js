import { kindKeyOf } from '../glossary/lexicon.js';

/**
 * @typedef Match What a result matched, and how surely. Equal results share one.
 * @property {'code'|'name'|'prefix'|'substring'|'words'|'guess'} tier The surest comes first.
 * @property {string} [stretch] Normalised text that the place's code or a name holds.
 * @property {boolean} namesCode Whether the query gave the place's code, or the beginning of it.
 * @property {string[]} keys The keys of the words that it answered with.
 * @property {string[]} beginnings The beginnings of such words.
 */

const NONE = [];

const isOfCode = ({ sense }) => sense.role === 'code' || sense.role === 'codeNumber';

const matchOf = (tier, stretch, namesCode, keys, beginnings) => ({
  tier,
  stretch,
  namesCode,
  keys,
  beginnings,
});

/** The match of every place in a category, for a blank query. */
export const CATEGORY_MATCH = matchOf('name', undefined, false, NONE, NONE);

/** The match of a query that was found as it stands. */
export const literalMatch = (tier, { typed, words, keys }, namesCode = false) =>
  namesCode || words.length === 0
    ? matchOf(tier, typed, namesCode, NONE, NONE)
    : matchOf(tier, typed, false, keys, words[words.length - 1].beginnings);

/** The match of a query that begins a word for some kinds of place. */
export const kindMatch = ({ typed }, kinds) =>
  matchOf('prefix', typed, false, kinds.map(kindKeyOf), NONE);

/** The match of a group's places. */
export function matchOfClues(clues, isGuess) {
  let keys = NONE;
  let beginnings = NONE;
  for (let i = 0; i < clues.length; i++) {
    keys = keys.concat(clues[i].sense.keys);
    beginnings = beginnings.concat(clues[i].sense.beginnings);
  }
  return matchOf(isGuess ? 'guess' : 'words', undefined, clues.some(isOfCode), keys, beginnings);
}
