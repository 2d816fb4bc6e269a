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

/** Where a code has several numbers, 3-14 is 3.14 before it is 31.4, and 2-1 is 2-001. */
function groupedAlike(codes, texts, words) {
  if (words.filter(isDigits).length < 2) return null;
  const groups = groupsOf(words);
  return subsetOf(
    codes.startingWith(groups[0]),
    (item) => groupsOf(wordsOf(texts[item][0])).join() === groups.join(),
  );
}

/** The first tier: the code as typed, then the same code written another way. */
function listExactCodes({ codes, texts }, query, shortlist) {
  const { typed, plainWords, codeKeys } = query;
  const equals = codeKeys.map((key) => codes().equalTo(key));
  const asTyped = subsetOf(equals[0], (item) => texts[item][0] === typed);
  const sets = [asTyped, query.hasDigits ? groupedAlike(codes(), texts, plainWords) : null];
  return addAll(shortlist, sets.concat(equals), 'code', query, true);
}

const addOne = (shortlist, set, tier, query) =>
  set !== null && shortlist.add(set, literalMatch(tier, query));

const addKinds = (shortlist, kinds, { ofKind }, query) =>
  kinds.length > 0 && shortlist.add(unionOf(kinds, ofKind), kindMatch(query, kinds));

/** The second tier: a whole name or alias, then its first whole words, then any beginning. */
function listNamePrefixes(catalogue, query, shortlist) {
  const { whole, wholeWords, partWord } = catalogue.names.splitBeginning(query.typed);
  const kinds = kindsBeginning(query.typed);
  return (
    addAll(shortlist, wholeNameSets(catalogue, query, whole), 'name', query) ||
    addOne(shortlist, wholeWords, 'prefix', query) ||
    (kinds.length > 0 &&
      addKinds(shortlist, kindsBeginning(`${query.typed} `), catalogue, query)) ||
    addOne(shortlist, partWord, 'prefix', query) ||
    addKinds(shortlist, kinds, catalogue, query)
  );
}

/** Lists the places that hold a query as it stands. */
export const listTiers = (catalogue, query, shortlist) =>
  (query.codeKeys.length > 0 && listExactCodes(catalogue, query, shortlist)) ||
  listNamePrefixes(catalogue, query, shortlist) ||
  // The third tier: whole words, then the beginning of a word, then anywhere.
  addAll(shortlist, catalogue.placesHolding(query.typed), 'substring', query) ||
  addAll(shortlist, query.begunCodes, 'words', query, true);
