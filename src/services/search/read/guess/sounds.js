import { once } from '../../../../utils/remember.js';
import { isArabic } from '../../normalise.js';
import { withoutArticle } from '../../wordForms.js';
import { applyRules } from './likeness.js';
import { SKELETON, SPELLINGS, UNWRITTEN } from './soundTable.js';

// Matches Arabic in Latin letters, and English in Arabic letters. A consonant skeleton finds the
// candidates, and an alignment that also weighs the vowels ranks them.

const MIN_LETTERS = 3;
const LATIN_ARTICLE = /^(?:[wbfl]?[aeiu]l|[ae]([dnrstz])(?=\1))(?=...)/;
const COST_OF_AN_ARTICLE = 0.5;
const LONG_VOWEL = 3;
const COST_OF_A_FRENCH_U = 1.5;
// Not nothing, since a last e is also how the Levant says ة: maktabe.
const COST_OF_A_SILENT_E = 0.3;
const COST_OF_AN_ENDING = 2;

/** Two skeletons for each line of a text. A word of vowels alone has a skeleton too. */
export const skeletonKeysOf = (text) =>
  [1, 2].map((column) => applyRules(text, SKELETON, column).replace(/^$/gm, '-'));

/** A typed word, and what it is without an article or an ending that the other script may lack. */
function variantsOf(text) {
  const variants = [{ text, cost: 0 }];
  const add = (from, other, cost) =>
    other !== from.text && variants.push({ text: other, cost: from.cost + cost });
  if (isArabic(text)) {
    add(variants[0], withoutArticle(text), 0);
    // An English plural, on either side: السيركتس for "circuit", الكوميونيكيشن for "communications".
    const bare = variants[variants.length - 1];
    add(bare, bare.text.replace(/(.{4})(?:ات|[سز])$/, '$1'), COST_OF_AN_ENDING);
    add(bare, bare.text.replace(/(.{4}[^سز])$/, '$1س'), COST_OF_AN_ENDING);
  } else {
    add(variants[0], text.replace(LATIN_ARTICLE, ''), COST_OF_AN_ARTICLE);
  }
  return variants;
}

/** The skeletons under which to look for a typed word. */
export function skeletonsOf(text) {
  if (text.length < MIN_LETTERS) return [];
  const texts = variantsOf(text).map((variant) => variant.text);
  // A last ة has no place in a skeleton, but is a t before another word: warshet el le7am.
  const others = texts.map((one) => one.replace(/([aei])t$/, '$1').replace(/ه$/, 'ت'));
  return [
    ...new Set(
      skeletonKeysOf([...new Set(texts.concat(others))].join('\n'))
        .join('\n')
        .split('\n'),
    ),
  ];
}

/** The table's rules, by their first Arabic letter and then by their first Latin one, or `_`. */
const rulesByLetter = once(() => {
  const rules = new Map();
  for (const line of SPELLINGS.trim().split('\n')) {
    const [letters, ...spellings] = line.split(/ +/);
    const arabic = letters.replace(/[$^]/g, '');
    if (!rules.has(arabic[0])) rules.set(arabic[0], { _: [] });
    for (const [latin, cost = 0] of spellings.map((spelling) => spelling.split(':'))) {
      (rules.get(arabic[0])[latin[0]] ??= []).push({
        arabic,
        latin: latin === '_' ? '' : latin,
        cost: Number(cost),
        isAtStart: letters.startsWith('^'),
        isAtEnd: letters.endsWith('$'),
      });
    }
  }
  return rules;
});

const isVowel = (letter) => letter !== undefined && 'aeiou'.includes(letter);

/** What it costs that Arabic has no letter for a Latin one; NaN where it must have. */
function costOfLeavingOut(latin, at, isAtEdge) {
  const letter = latin[at];
  if (letter === latin[at - 1] && !isVowel(letter)) return 0;
  if (letter === 'e' && at > 2 && /^e[sd]?$/.test(latin.slice(at)) && !isVowel(latin[at - 1]))
    return COST_OF_A_SILENT_E;
  // Arabic leaves out short vowels between consonants, and few others.
  const isLong =
    isAtEdge || (isVowel(letter) && (isVowel(latin[at - 1]) || isVowel(latin[at + 1])));
  return UNWRITTEN[letter] * (isLong ? LONG_VOWEL : 1);
}

/** The cost of the cheapest way to spell one word as the other; Infinity if it is above `limit`. */
function soundDistance(arabic, latin, limit) {
  const rules = rulesByLetter();
  // The least that it has cost to reach each pair of positions.
  const reached = [];
  let best = Infinity;

  function follow(some, i, j, cost) {
    for (let n = 0; n < some.length; n++) {
      const rule = some[n];
      const end = i + rule.arabic.length;
      if ((rule.isAtStart && i > 0) || (rule.isAtEnd && end < arabic.length)) continue;
      if (end > i + 1 && !arabic.startsWith(rule.arabic, i)) continue;
      if (rule.latin.length > 1 && !latin.startsWith(rule.latin, j)) continue;
      align(end, j + rule.latin.length, cost + rule.cost);
    }
  }

  function align(i, j, cost) {
    const cell = i * (latin.length + 1) + j;
    if (cost > limit || cost >= best || reached[cell] <= cost) return;
    reached[cell] = cost;
    if (i === arabic.length && j === latin.length) best = cost;
    const letter = latin[j];
    const own = rules.get(arabic[i]);
    if (own !== undefined) {
      if (own[letter] !== undefined) follow(own[letter], i, j, cost);
      follow(own._, i, j, cost);
    }
    if (letter === undefined) return;
    const isInside = i > 0 && i < arabic.length;
    // French spelling has ou for a short u: mouhandis.
    if (isInside && letter === 'o' && latin[j + 1] === 'u')
      align(i, j + 2, cost + COST_OF_A_FRENCH_U);
    const unwritten = costOfLeavingOut(latin, j, !isInside);
    if (unwritten >= 0) align(i, j + 1, cost + unwritten);
  }

  align(0, 0, 0);
  return best;
}

/** A word is less likely to sound like another by chance if it is long, or if others back it. */
const limitFor = ({ length }, isAlone) =>
  Math.min(12, isAlone ? 0.9 * length - 0.8 : 1.1 * length - 0.4);

/** Those of some words in the other script that a typed word may spell, as `{ other, distance }`. */
export function soundsLike(text, others, isAlone) {
  const variants = variantsOf(text);
  const inArabic = isArabic(text);
  return [...new Set(others)].flatMap((other) => {
    let distance = Infinity;
    for (const { text: own, cost } of variants) {
      const [arabic, latin] = inArabic ? [own, other] : [other, own];
      distance = Math.min(
        distance,
        cost + soundDistance(arabic, latin, limitFor(arabic, isAlone) - cost),
      );
    }
    return distance < Infinity ? { other, distance } : [];
  });
}
