import { remember } from '../../../../utils/remember.js';
import { blankSet, union } from '../../bitSet.js';
import { isArabic } from '../../normalise.js';
import { skeletonKeysOf } from './sounds.js';

// Two slips move a letter two places at most.
const DRIFT = 2;
const PLACES_INDEXED = 12;
const END = -1;

const cellOf = (letter, position) => letter * 16 + position;

/** Makes `wordsWith(key)`. A key's words are a chain of positions, which is far lighter than a list. */
function tableOf(words, keysOf) {
  const keys = words.length > 0 ? keysOf(words.join('\n')).join('\n').split('\n') : [];
  const first = new Map();
  const next = new Int32Array(keys.length);
  for (let at = keys.length - 1; at >= 0; at--) {
    const key = keys[at];
    // A word's second key is often its first again.
    if (key === '' || (at >= words.length && key === keys[at - words.length])) continue;
    next[at] = first.get(key) ?? END;
    first.set(key, at);
  }
  return (key) => {
    const found = [];
    for (let at = first.get(key) ?? END; at !== END; at = next[at]) {
      found.push(words[at % words.length]);
    }
    return found;
  };
}

/** The words of one script, with the tables that find those like a typed one. Each is made on need. */
class WordList {
  constructor(words) {
    this.words = words;
    this.tableFor = remember(Infinity, (keysOf) => tableOf(words, keysOf));
    this.cells = null;
    this.near = remember(Infinity, (cell) => {
      let set = null;
      for (let at = -DRIFT; at <= DRIFT; at++) set = union(set, this.cells.get(cell + at) ?? null);
      return set ?? blankSet(words.length);
    });
  }

  indexLetters() {
    const { words } = this;
    const cells = new Map();
    words.forEach((word, item) => {
      for (let at = Math.min(word.length, PLACES_INDEXED) - 1; at >= 0; at--) {
        const cell = cellOf(word.charCodeAt(at), at);
        let set = cells.get(cell);
        if (set === undefined) cells.set(cell, (set = blankSet(words.length)));
        set[item >> 5] |= 1 << item;
      }
    });
    return cells;
  }

  /**
   * The words that have all but `limit` of the letters of `typed` about where it has them. That rules
   * out nearly every word before an edit is counted, 32 words at a time.
   */
  withMostLetters(typed, limit) {
    this.cells ??= this.indexLetters();
    const sets = [];
    for (let at = 0; at < Math.min(typed.length, PLACES_INDEXED - DRIFT); at++) {
      sets.push(this.near(cellOf(typed.charCodeAt(at), at)));
    }
    const found = [];
    for (let block = 0, blocks = sets[0].length, count = sets.length; block < blocks; block++) {
      let lackingNone = -1;
      let lackingOne = -1;
      let lackingTwo = limit === 2 ? -1 : 0;
      for (let i = 0; i < count && (lackingOne | lackingTwo) !== 0; i++) {
        const having = sets[i][block];
        if (limit === 2) lackingTwo = (lackingTwo & having) | lackingOne;
        lackingOne = (lackingOne & having) | lackingNone;
        lackingNone &= having;
      }
      for (let bits = lackingOne | lackingTwo; bits !== 0; bits &= bits - 1) {
        found.push(this.words[block * 32 + 31 - Math.clz32(bits & -bits)]);
      }
    }
    return found;
  }
}

/** A vocabulary in which to look for what a word may have been meant as. */
export class Speller {
  /** @param {Set<string>} words Normalised, and without articles. */
  constructor(words) {
    const all = Array.from(words);
    this.arabic = new WordList(all.filter(isArabic));
    this.latin = new WordList(all.filter((word) => !isArabic(word)));
  }

  ofScript(text) {
    return isArabic(text) ? this.arabic : this.latin;
  }

  /** The words of the script of `text` for which `keysOf` gives `key`, as it does for `text`. */
  withKeyOf(text, keysOf, key = keysOf(text)[0]) {
    return this.ofScript(text).tableFor(keysOf)(key);
  }

  /** The words of the other script that have one of these consonant skeletons. */
  ofOtherScript(text, skeletons) {
    const wordsWith = (isArabic(text) ? this.latin : this.arabic).tableFor(skeletonKeysOf);
    return skeletons.flatMap(wordsWith);
  }
}
