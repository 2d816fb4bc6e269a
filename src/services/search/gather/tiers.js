import { subsetOf, unionOf } from '../bitSet.js';
import { kindsBeginning } from '../catalogue/kindIndex.js';
import { codeKeysOf } from '../codes.js';
import { isDigits, wordsOf } from '../normalise.js';
import { kindMatch, literalMatch } from '../rank/match.js';
import { wholeNameSets } from './wholeNames.js';

// The three tiers that lead every result list. Each gives its sets of equal matches, best first, as
// `{ places, match }`. Once the list is full, the later tiers are not worked out.

const NONE = [];

const groupsOf = (words) => words.map((word) => codeKeysOf([word])[0]);

function withSets(found, sets, tier, query, namesCode) {
  let match;
  for (let i = 0; i < sets.length; i++) {
    if (sets[i] === null) continue;
    found.push({ places: sets[i], match: (match ??= literalMatch(tier, query, namesCode)) });
  }
  return found;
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
function exactCodes({ codes, texts }, query) {
  const { typed, code } = query;
  const equals = code.keys.map((key) => codes().equalTo(key));
  if (!query.hasDigits && !equals.some(Boolean)) return NONE;
  const asTyped = subsetOf(equals[0], (item) => texts[item][0] === typed);
  const sets = [asTyped, query.hasDigits ? groupedAlike(codes(), texts, code.parts) : null];
  return withSets([], sets.concat(equals), 'code', query, true);
}

const ofKinds = ({ ofKind }, kinds, query) => ({
  places: unionOf(kinds, ofKind),
  match: kindMatch(query, kinds),
});

/** The second tier: a whole name or alias, then its first whole words, then any beginning. */
function namePrefixes(catalogue, query, { range, beginsKind }) {
  const { typed } = query;
  const { whole, wholeWords, partWord } = catalogue.names.splitBeginning(typed, range);
  const kinds = beginsKind ? kindsBeginning(typed) : NONE;
  const wholeKinds = kinds.length > 0 ? kindsBeginning(`${typed} `) : NONE;
  const match = (wholeWords ?? partWord) && literalMatch('prefix', query);
  const found = withSets([], wholeNameSets(catalogue, query, whole), 'name', query);
  if (wholeWords !== null) found.push({ places: wholeWords, match });
  if (wholeKinds.length > 0) found.push(ofKinds(catalogue, wholeKinds, query));
  if (partWord !== null) found.push({ places: partWord, match });
  if (kinds.length > 0) found.push(ofKinds(catalogue, kinds, query));
  return found;
}

/** The third tier: whole words, then the beginning of a word, then anywhere. */
const substrings = (catalogue, query, positions) =>
  withSets([], catalogue.scan.placesHolding(query.typed, positions), 'substring', query);

/** A query can stand only where its opening does, and most openings only begin a few names. */
function whereOpeningStands({ names, scan }, { typed }) {
  const opening = `${typed} `;
  return {
    range: names.sorted.rangeOf(opening),
    beginsKind: kindsBeginning(opening).length > 0,
    positions: scan.positionsOf(opening),
  };
}

const ANYWHERE = { range: undefined, beginsKind: true, positions: undefined };

/** Lists the places that hold a query as it stands. Returns whether that filled the list. */
export function listTiers(catalogue, query, shortlist) {
  const { opening, ending, code } = query;
  if (code !== null && shortlist.addEach(exactCodes(catalogue, query))) return true;
  if (opening === null) {
    if (shortlist.addEach((ending.prefixes ??= namePrefixes(catalogue, query, ANYWHERE))))
      return true;
    if (shortlist.addEach((ending.substrings ??= substrings(catalogue, query)))) return true;
  } else {
    const where = (opening.inNames ??= whereOpeningStands(catalogue, opening));
    if (shortlist.addEach(namePrefixes(catalogue, query, where))) return true;
    const { positions } = where;
    if (positions.length > 0 && shortlist.addEach(substrings(catalogue, query, positions)))
      return true;
  }
  return code !== null && shortlist.addEach(withSets([], code.begun, 'words', query, true));
}
