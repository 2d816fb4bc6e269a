import { isDigits } from './normalise.js';
import { LAST_CHARACTER } from './TermTable.js';
import { withoutArticle } from './wordForms.js';

const FIRST_ARABIC_LETTER = 'ء';
const SCRIPT_BOUNDS = ['a', FIRST_ARABIC_LETTER, LAST_CHARACTER];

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

/** One bit for each letter that a word holds. */
function letterMask(word) {
  let mask = 0;
  for (let i = 0; i < word.length; i++) mask |= 1 << word.charCodeAt(i);
  return mask;
}

/** Whether more bits are set than `limit`, which is 1 or 2. */
function exceeds(bits, limit) {
  const rest = bits & (bits - 1);
  return (limit === 1 ? rest : rest & (rest - 1)) !== 0;
}

/**
 * Compares terms with a typed word. The article is set aside, but counts towards the word's length.
 * `spellingOf(term)` gives `{ word, edits, isWhole }`, or null if the term is too far off.
 */
export function typoMatcher(typedWord, { isLast, isAlone }) {
  const bare = withoutArticle(typedWord);
  const mask = letterMask(bare);
  // ممل الشبكات: three letters may be what is left of four, if other words back the guess.
  const isRemnant = typedWord.length === 3 && !isAlone;
  const limit = isDigits(typedWord) ? 0 : isRemnant ? 1 : typosAllowedIn(typedWord);
  const leastSurplus = isRemnant ? 1 : -limit;
  const openLimit = isLast ? typosAllowedIn(bare) : 0;
  // Four letters with the first one wrong would begin too many words.
  const sureLetters = bare.length === 4 ? bare[0] : '';

  function spellingOf(term, termMask = letterMask(term)) {
    const surplus = term.length - bare.length;
    if (limit === 0 || surplus < leastSurplus) return null;
    if (surplus <= limit && !exceeds(termMask & ~mask, limit)) {
      const edits = countEdits(bare, 0, term, 0, limit, false);
      if (edits <= limit) return { word: term, edits, isWhole: true };
    }
    if (openLimit === 0 || surplus <= 0 || exceeds(mask & ~termMask, openLimit)) return null;
    if (!term.startsWith(sureLetters)) return null;
    const edits = countEdits(bare, 0, term, 0, openLimit, true);
    return edits <= openLimit ? { word: term.slice(0, bare.length), edits, isWhole: false } : null;
  }

  return { bare, mask, limit, spellingOf };
}

const wordsByTable = new WeakMap();

/** A table's single words in the script of `word`, with their masks. Listed on first use. */
function wordsLike(table, word) {
  if (!wordsByTable.has(table)) wordsByTable.set(table, []);
  const script = word < FIRST_ARABIC_LETTER ? 0 : 1;
  const byScript = wordsByTable.get(table);
  if (!byScript[script]) {
    const words = table
      .termsBetween(SCRIPT_BOUNDS[script], SCRIPT_BOUNDS[script + 1])
      .filter((term) => !term.includes(' '));
    byScript[script] = { words, masks: words.map(letterMask) };
  }
  return byScript[script];
}

/** The words of a table that a word may be a mistyping of. */
export function spellingsIn(table, { bare, mask, limit, spellingOf }) {
  if (limit === 0) return [];
  const { words, masks } = wordsLike(table, bare);
  const spellings = [];
  for (let i = 0, count = words.length; i < count; i++) {
    // Each typed letter that a word lacks costs an edit, which rules out nearly every word.
    // This is `exceeds`, written out because a call for each word doubles the time.
    let lacking = mask & ~masks[i];
    lacking &= lacking - 1;
    if (lacking !== 0 && (limit === 1 || (lacking & (lacking - 1)) !== 0)) continue;
    const spelling = spellingOf(words[i], masks[i]);
    if (spelling !== null) spellings.push(spelling);
  }
  return spellings;
}
