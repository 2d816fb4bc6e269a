import { endingsOf } from './endings.js';
import { isFiller, lexicon, meaningsOfStem } from './lexicon.js';
import { isDigits } from './normalise.js';
import { spellingsIn, typoMatcher } from './typos.js';
import { beginningsOf, stemOf, withoutArticle, withoutParticle } from './wordForms.js';

/**
 * @typedef Repair What may have been meant by a query that found nothing.
 * @property {string[]} words
 * @property {number} cost How far that is from what was typed.
 */

const SLIGHT_COST = 1;
const TYPO_COST = 2;
const MAX_REPAIRS = 16;

const cheapest = (repairs) => repairs.sort((a, b) => a.cost - b.cost).slice(0, MAX_REPAIRS);

const replaced = (words, start, count, others) =>
  words.slice(0, start).concat(others, words.slice(start + count));

const tablesOf = ({ index }) => [index.words, index.buildingWords, lexicon().phrases];

function isWholeWord(finder, word) {
  const { stem, forms } = finder.entry(word);
  if (meaningsOfStem(stem).length > 0) return true;
  return tablesOf(finder).some((table) => forms.some((form) => table.has(form)));
}

function isKnown(finder, word, isLast) {
  if (isWholeWord(finder, word)) return true;
  const beginnings = isLast ? beginningsOf(word) : [];
  return tablesOf(finder).some((table) => beginnings.some((start) => table.hasBeginning(start)));
}

/** The ways to cut a word into known words: مدرجالخازني. */
function splitsOf(finder, word, isLast, cutsLeft = 2) {
  const splits = [];
  const tables = tablesOf(finder);
  for (let cut = 2; cut < word.length; cut++) {
    const head = word.slice(0, cut);
    const tail = word.slice(cut);
    // Once no word begins like the head, no longer head is a word.
    const bare = withoutArticle(head);
    if (cut > 4 && !tables.some((table) => table.hasBeginning(bare))) break;
    if (head === 'ال' || !tables.some((table) => table.has(bare))) continue;
    if (isKnown(finder, tail, isLast)) {
      // A letter or two left over are as likely a slip of the finger.
      const cost = tail.length > 2 ? SLIGHT_COST : TYPO_COST + 1;
      if (head.length > 2 || tail.length > 2) splits.push({ words: [head, tail], cost });
    } else if (cutsLeft > 1) {
      splitsOf(finder, tail, isLast, cutsLeft - 1).forEach(({ words, cost }) =>
        splits.push({ words: [head, ...words], cost: cost + SLIGHT_COST }),
      );
    }
  }
  return splits;
}

// البريد is a thing that was asked for, and no slip for أريد, which a search would ignore.
const turnsIntoFiller = ({ index }, word, stem) =>
  withoutArticle(word) !== word &&
  isFiller({ meanings: meaningsOfStem(stem) }) &&
  !index.words.has(stem);

function respellingsOf(finder, word, matcher) {
  // Forms of one word find the same places, so one of them is enough.
  const byStem = new Map();
  tablesOf(finder).forEach((table) =>
    spellingsIn(table, matcher).forEach((spelling) => {
      const cost = spelling.edits * TYPO_COST + (spelling.isWhole ? 0 : 1);
      const stem = stemOf(spelling.word);
      if (spelling.edits === 0 || byStem.get(stem)?.cost <= cost) return;
      if (turnsIntoFiller(finder, word, stem)) return;
      byStem.set(stem, { words: [spelling.word], cost });
    }),
  );
  return Array.from(byStem.values());
}

function repairsOfWord(finder, words, position) {
  const word = words[position];
  if (isDigits(word)) return [];
  const isLast = position === words.length - 1;
  const matcher = typoMatcher(word, { isLast, isAlone: words.length === 1 });
  const repairs = splitsOf(finder, word, isLast).concat(respellingsOf(finder, word, matcher));
  // بمعمل, مدرجات and a half-typed وتك: no stem can drop these letters, since many words need them.
  const withoutAnd = isLast && position > 0 ? word.replace(/^و(?=..?$)/, '') : word;
  [withoutParticle(word), word.replace(/(...)ات$/, '$1'), withoutAnd]
    .filter((shorter) => shorter !== word && isKnown(finder, shorter, isLast))
    .forEach((shorter) => repairs.push({ words: [shorter], cost: SLIGHT_COST }));
  return repairs;
}

/** The query with two neighbours joined, wherever that makes a word: ميكا ترونكس. */
function joinsOf(finder, words) {
  const joins = [];
  for (let i = 1; i < words.length; i++) {
    const joined = words[i - 1] + words[i];
    if (isDigits(words[i]) || !isKnown(finder, joined, i === words.length - 1)) continue;
    joins.push({ words: replaced(words, i - 1, 2, [joined]), cost: SLIGHT_COST });
  }
  return joins;
}

/** Every way to put a repair in place of each word that has a list of them. */
function combine(words, repairsByWord) {
  return words.reduce(
    (beginnings, word, i) =>
      cheapest(
        beginnings.flatMap((beginning) =>
          (repairsByWord[i] ?? [{ words: [word], cost: 0 }]).map((repair) => ({
            words: beginning.words.concat(repair.words),
            cost: beginning.cost + repair.cost,
          })),
        ),
      ),
    [{ words: [], cost: 0 }],
  );
}

/** Null if every word is known; empty if some word is beyond repair. */
function repairsOfUnknownWords(finder, words) {
  const repairsByWord = [];
  for (let i = 0; i < words.length; i++) {
    const isLast = i === words.length - 1;
    if (isKnown(finder, words[i], isLast)) continue;
    const repairs = repairsOfWord(finder, words, i);
    // It may be short for a longer word.
    if (finder.begun(words[i])) repairs.push({ words: [words[i]], cost: 0 });
    if (repairs.length === 0) return [];
    repairsByWord[i] = cheapest(repairs);
  }
  return repairsByWord.length > 0 ? combine(words, repairsByWord) : null;
}

/** A slip can make another real word. Words of the vocabulary stand: السابع is never الرابع. */
const repairsOfKnownWords = (finder, words) =>
  words.flatMap((word, i) =>
    meaningsOfStem(finder.entry(word).stem).length > 0
      ? []
      : repairsOfWord(finder, words, i).map((repair) => ({
          words: replaced(words, i, 1, repair.words),
          cost: repair.cost,
        })),
  );

/** @returns {Repair[][]} Repairs with as many typos compete in one round; the fewest come first. */
export function repairRoundsOf(finder, words) {
  const respelled = repairsOfUnknownWords(finder, words) ?? repairsOfKnownWords(finder, words);
  const repairs = joinsOf(finder, words).concat(respelled.filter(({ cost }) => cost > 0));
  const finished = [{ words, cost: 0 }, ...cheapest(repairs)].flatMap((repair) =>
    endingsOf(repair.words).map((ending) => ({ words: ending, cost: repair.cost + SLIGHT_COST })),
  );
  const rounds = [];
  cheapest(repairs.concat(finished)).forEach((repair) =>
    (rounds[Math.floor(repair.cost / TYPO_COST)] ??= []).push(repair),
  );
  return rounds.filter(Boolean);
}
