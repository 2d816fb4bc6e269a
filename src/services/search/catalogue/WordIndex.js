import { remember } from '../../../utils/remember.js';
import { blankSet, putAll, setOf, union, unionOf } from '../bitSet.js';
import { isAdded, phrasesIn } from '../glossary/phrases.js';
import { isDigits, wordsOf } from '../normalise.js';
import { filedFormsOf, withoutArticle } from '../wordForms.js';
import { SortedTexts } from './SortedTexts.js';
import { addTo } from './TermTable.js';

/**
 * @typedef Token A word of a name. Names that have the word in the same phrase share one.
 * @property {Word} word
 * @property {string[]} forms The spellings that find it.
 * @property {string[]} keys Those, and the keys of what it means there.
 * @property {number} weight How much it matters that a query leaves it out.
 * @property {boolean} isKindWord Whether it is a category's own word: معمل, "office".
 *
 * @typedef Name
 * @property {Token[]} tokens
 * @property {number} size How many of its phrases say what the place is.
 */

export const TELLING = 2;
const SLIGHT = 1;
const BEGINNINGS_REMEMBERED = 2000;

function weightOf({ kind, grammar }, isFirstWord) {
  if (kind?.category) return 0;
  if (grammar === 'descriptive' || grammar === 'building') return SLIGHT;
  // A title, as in دكتور أحمد, says nothing; the عن بعد of الاستشعار عن بعد is in a longer phrase.
  return grammar === undefined || (grammar === 'chat' && !isFirstWord) ? TELLING : 0;
}

/** The tokens of one phrase of a name. */
export const tokensOf = ({ words, meaning, meaningKeys }, isFirstWord) =>
  words.map((word) => {
    const forms = filedFormsOf(word.text, word.forms);
    const own = word.alone.meaning;
    // The طلبة of شؤون الطلبة still means طلاب, though the حمام of حمام السباحة is no toilet.
    const isInPhrase = words.length > 1;
    const weight = weightOf(meaning, isFirstWord);
    return {
      word,
      forms,
      keys: forms.concat(meaningKeys, isInPhrase ? own.topics : []),
      weight:
        isInPhrase && own.grammar !== undefined
          ? 0
          : Math.min(weight, isAdded(words[0]) ? SLIGHT : TELLING),
      isKindWord: meaning.kind?.category !== undefined,
      items: [],
    };
  });

/** معمل الحاسب (B-204) is معمل الحاسب, though قاعة 204 needs its number. */
const withoutCode = (name, code) =>
  code.length > 2 && name.includes(code) && /[a-z]\W?\d/.test(code) ? name.replace(code, '') : name;

function putLists(set, lists) {
  for (let i = 0; i < lists.length; i++) putAll(set, lists[i]);
  return set;
}

/** Finds places, or buildings, by the words of their names and by what those words mean. */
export class WordIndex {
  /** @param {string[][]} texts Each item's normalised code, then its names. */
  constructor(texts) {
    this.size = texts.length;
    this.listsByKey = new Map();
    this.tokensByPhrase = new Map();
    this.words = new Set();
    const nameFor = remember(Infinity, (text) => this.readName(text));
    const codeListFor = remember(Infinity, (word) => this.fileCodeWord(word));

    const itemsBySize = [];

    /** @type {Name[][]} Each item's Arabic name, English name and aliases. */
    this.names = texts.map((own, item) => {
      wordsOf(own[0]).forEach((word) => codeListFor(word).push(item));
      const names = own.slice(1).map((name) => nameFor(withoutCode(name, own[0])));
      for (let i = 0; i < names.length; i++) {
        const { tokens, size } = names[i];
        if (tokens.length > 0) (itemsBySize[size] ??= []).push(item);
        for (let at = 0; at < tokens.length; at++) tokens[at].items.push(item);
      }
      return names;
    });
    this.tokensByPhrase = null;
    this.forms = new SortedTexts(
      Array.from(this.listsByKey.keys()).filter((key) => key[0] !== '#'),
    );
    this.listsOfForms = this.forms.texts.map(this.listsByKey.get, this.listsByKey);
    this.setsByKey = new Map();

    /** The items with a word that starts so. */
    this.withStart = remember(BEGINNINGS_REMEMBERED, (start) => this.collectStart(start));
    /** The items that have a name of at most this size. */
    this.withNameUpTo = remember(Infinity, (size) =>
      unionOf(itemsBySize.slice(0, size + 1), (items) => setOf(items ?? [], this.size)),
    );
  }

  fileCodeWord(word) {
    const items = [];
    filedFormsOf(word).forEach((form) => addTo(this.listsByKey, form, items));
    return items;
  }

  readName(text) {
    let tokens = [];
    let size = 0;
    for (const phrase of phrasesIn(text)) {
      const { words, meaning } = phrase;
      const isPlain =
        meaning.grammar !== 'chat' && (words[0].alone === phrase || meaning.number === undefined);
      const id = isPlain ? phrase : `${tokens.length === 0} ${words.map((word) => word.text)}`;
      let own = this.tokensByPhrase.get(id);
      if (own === undefined) {
        this.tokensByPhrase.set(id, (own = tokensOf(phrase, tokens.length === 0)));
        words.forEach((word) => this.words.add(word));
        // The s of "Men's" is no word, and would pass for a building's letter.
        const filed = own.filter(({ word }) => word.text !== 's');
        filed.forEach(({ keys, items }) =>
          keys.forEach((key) => addTo(this.listsByKey, key, items)),
        );
      }
      tokens = tokens.concat(own);
      if (own.some(({ weight }) => weight === TELLING)) size++;
    }
    return { tokens, size };
  }

  collectStart(start) {
    const { from, to } = this.forms.rangeOf(start);
    const set = from < to ? blankSet(this.size) : null;
    for (let at = from; at < to; at++) putLists(set, this.listsOfForms[at]);
    return set;
  }

  hasAny(keys) {
    for (let i = 0; i < keys.length; i++) if (this.listsByKey.has(keys[i])) return true;
    return false;
  }

  /** The items filed under any of some keys. */
  withAnyKey(keys) {
    const { setsByKey, listsByKey } = this;
    let items = null;
    for (let i = 0; i < keys.length; i++) {
      let set = setsByKey.get(keys[i]);
      if (set === undefined) {
        const lists = listsByKey.get(keys[i]);
        if (lists === undefined) continue;
        setsByKey.set(keys[i], (set = putLists(blankSet(this.size), lists)));
      }
      items = items === null ? set : union(items, set);
    }
    return items;
  }

  /** The items with a word that begins with the typed one. */
  withBeginning({ beginnings }) {
    const set = this.withStart(beginnings[0]);
    return beginnings.length > 1 ? union(set, this.withStart(beginnings[1])) : set;
  }

  /** Every word of the names, without its article. */
  spellings() {
    return Array.from(this.words, ({ text }) => withoutArticle(text)).filter(
      (text) => !isDigits(text),
    );
  }
}
