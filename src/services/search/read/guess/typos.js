import { withoutArticle } from '../../wordForms.js';

/** No typo under 4 letters, one up to 7, then two. */
const typosAllowedIn = (word) => (word.length < 4 ? 0 : word.length < 8 ? 1 : 2);

/**
 * The fewest letters added, dropped, changed or swapped that turn `typed` from position `i` into
 * `term` from `j`, or into a beginning of it if `isOpen`. Anything above `limit` is limit + 1.
 * With so small a limit, trying each repair at the first difference beats filling a table.
 */
function countEdits(typed, i, term, j, limit, isOpen) {
  while (i < typed.length && typed.charCodeAt(i) === term.charCodeAt(j)) {
    i++;
    j++;
  }
  if (i === typed.length) return isOpen ? 0 : Math.min(term.length - j, limit + 1);
  if (j === term.length) return Math.min(typed.length - i, limit + 1);
  const shortfall = typed.length - i - (term.length - j);
  if (limit === 0 || shortfall > limit || (!isOpen && shortfall < -limit)) return limit + 1;
  const isSwap = typed[i] === term[j + 1] && typed[i + 1] === term[j];
  return (
    1 +
    Math.min(
      countEdits(typed, i + 1, term, j + 1, limit - 1, isOpen),
      countEdits(typed, i + 1, term, j, limit - 1, isOpen),
      countEdits(typed, i, term, j + 1, limit - 1, isOpen),
      isSwap ? countEdits(typed, i + 2, term, j + 2, limit - 1, isOpen) : limit,
    )
  );
}

/**
 * The words of a speller that a word may be a mistyping of, as `{ spelling, edits, isWhole }`. The
 * article is set aside, but counts towards the word's length.
 */
export function typosOf(typed, { isLast, isAlone }, speller, mostEdits) {
  const bare = withoutArticle(typed);
  // ممل الشبكات: three letters may be what is left of four, if other words back the guess.
  const isRemnant = typed.length === 3 && !isAlone;
  const limit = isRemnant ? 1 : Math.min(typosAllowedIn(typed), bare.length > 6 ? mostEdits : 1);
  if (limit === 0 || bare.length < 3) return [];
  const leastSurplus = isRemnant ? 1 : -limit;
  // Four letters with one wrong begin too many words, unless the first is right and others back them.
  const isShort = bare.length === 4;
  const openLimit = isLast && !(isShort && isAlone) ? Math.min(limit, typosAllowedIn(bare)) : 0;

  const typos = [];
  for (const spelling of speller.ofScript(bare).withMostLetters(bare, limit)) {
    const surplus = spelling.length - bare.length;
    if (surplus < leastSurplus) continue;
    const edits = surplus <= limit ? countEdits(bare, 0, spelling, 0, limit, false) : Infinity;
    if (edits <= limit) {
      typos.push({ spelling, edits, isWhole: true });
    } else if (openLimit > 0 && surplus > 0 && (!isShort || spelling[0] === bare[0])) {
      const openEdits = countEdits(bare, 0, spelling, 0, openLimit, true);
      if (openEdits > 0 && openEdits <= openLimit)
        typos.push({ spelling, edits: openEdits, isWhole: false });
    }
  }
  return typos;
}
