import { isArabic, isDigits } from './normalise.js';
import { LAST_CHARACTER } from './TermTable.js';
import { withoutArticle } from './wordForms.js';

/** No typo under 4 letters, one up to 7, then two. */
const typosAllowedIn = (word) => (word.length < 4 ? 0 : word.length < 8 ? 1 : 2);

/**
 * The fewest letters added, dropped, changed or swapped that turn `typed` from position `i` into
 * `term` from `j`, or into a beginning of it if `isOpen`. Anything above `limit` is limit + 1.
 * With so small a limit, trying each repair at the first difference beats filling a table.
 */
function countEdits(typed, i, term, j, limit, isOpen) {
  while (i < typed.length && typed[i] === term[j]) {
    i++;
    j++;
  }
  if (i === typed.length) return isOpen ? 0 : Math.min(term.length - j, limit + 1);
  if (j === term.length) return Math.min(typed.length - i, limit + 1);
  if (limit === 0) return 1;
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
 * Compares terms with a typed word. The article is set aside, but counts towards the word's length.
 * `spellingOf(term)` gives `{ word, edits, isWhole }`, or null if the term is too far off.
 */
export function typoMatcher(typedWord, isUnfinished) {
  const bare = withoutArticle(typedWord);
  const limit = isDigits(typedWord) ? 0 : typosAllowedIn(typedWord);
  const openLimit = isUnfinished ? typosAllowedIn(bare) : 0;

  function spellingOf(term) {
    const surplus = term.length - bare.length;
    if (surplus < -limit) return null;
    if (surplus <= limit) {
      const edits = countEdits(bare, 0, term, 0, limit, false);
      if (edits <= limit) return { word: term, edits, isWhole: true };
    }
    if (openLimit === 0 || surplus <= 0) return null;
    const edits = countEdits(bare, 0, term, 0, openLimit, true);
    return edits <= openLimit ? { word: term.slice(0, bare.length), edits, isWhole: false } : null;
  }

  return { bare, limit, spellingOf };
}

/** One bit for each letter that a word holds. */
function letterMask(word) {
  let mask = 0;
  for (let i = 0; i < word.length; i++) mask |= 1 << word.charCodeAt(i);
  return mask;
}

const masksByTable = new WeakMap();

function masksOf(table) {
  if (!masksByTable.has(table))
    masksByTable.set(table, new Int32Array(table.terms.map(letterMask)));
  return masksByTable.get(table);
}

/** The terms of a table that a word may be a mistyping of. */
export function spellingsIn(table, { bare, limit, spellingOf }) {
  if (limit === 0) return [];
  const masks = masksOf(table);
  const typedMask = letterMask(bare);
  const from = table.positionOf(isArabic(bare) ? 'ء' : 'a');
  const to = table.positionOf(bare < 'ء' ? 'ء' : LAST_CHARACTER);
  const spellings = [];
  for (let position = from; position < to; position++) {
    // Each typed letter that the term lacks costs an edit, which rules out nearly every term.
    let lacking = typedMask & ~masks[position];
    lacking &= lacking - 1;
    if (lacking !== 0 && (limit === 1 || (lacking & (lacking - 1)) !== 0)) continue;
    const spelling = spellingOf(table.terms[position]);
    if (spelling !== null) spellings.push(spelling);
  }
  return spellings;
}
