import { subsetOf, unionOf } from '../bitSet.js';
import { kindsBeginning } from '../catalogue/kindIndex.js';
import { codeKeysOf } from '../codes.js';
import { isDigits, wordsOf } from '../normalise.js';
import { kindMatch, literalMatch } from '../rank/match.js';
import { wholeNameSets } from './wholeNames.js';

// The three tiers that lead every result list. Each function adds its sets of equal matches, best
// first, and returns true as soon as the list is full, so later sets are often never worked out.

const groupsOf = (words) => words.map((word) => codeKeysOf([word])[0]);

function addAll(shortlist, sets, tier, query, namesCode) {
  let match;
  for (let i = 0; i < sets.length; i++) {
    if (sets[i] === null) continue;
    if (shortlist.add(sets[i], (match ??= literalMatch(tier, query, namesCode)))) return true;
  }
  return false;
}

/** The first tier: the code as typed, then the same code written another way. */
function listExactCodes({ codes, texts }, query, shortlist) {
  const { typed, plainWords, codeKeys } = query;
  if (codeKeys.length === 0) return false;
  const equals = codeKeys.map((key) => codes().equalTo(key));
  const asTyped = subsetOf(equals[0], (item) => texts[item][0] === typed);
  // Where a code has several numbers, 3-14 is 3.14 before it is 31.4, and 2-1 is 2-001.
  const groups = plainWords.filter(isDigits).length > 1 ? groupsOf(plainWords) : null;
  const groupedAlike = subsetOf(
    groups && codes().startingWith(groups[0]),
    (item) => groupsOf(wordsOf(texts[item][0])).join() === groups.join(),
  );
  return addAll(shortlist, [asTyped, groupedAlike, ...equals], 'code', query, true);
}

/** The second tier: a whole name or alias, then its first whole words, then any beginning. */
function listNamePrefixes(catalogue, query, shortlist) {
  const { whole, wholeWords, partWord } = catalogue.names.splitBeginning(query.typed);
  const addKinds = (beginning) => {
    const kinds = kindsBeginning(beginning);
    return (
      kinds.length > 0 && shortlist.add(unionOf(kinds, catalogue.ofKind), kindMatch(query, kinds))
    );
  };
  return (
    addAll(shortlist, wholeNameSets(catalogue, query, whole), 'name', query) ||
    addAll(shortlist, [wholeWords], 'prefix', query) ||
    addKinds(`${query.typed} `) ||
    addAll(shortlist, [partWord], 'prefix', query) ||
    addKinds(query.typed)
  );
}

/** Lists the places that hold a query as it stands. */
export const listTiers = (catalogue, query, shortlist) =>
  listExactCodes(catalogue, query, shortlist) ||
  listNamePrefixes(catalogue, query, shortlist) ||
  // The third tier: whole words, then the beginning of a word, then anywhere.
  addAll(shortlist, catalogue.placesHolding(query.typed), 'substring', query) ||
  addAll(shortlist, query.begunCodes, 'words', query, true);
