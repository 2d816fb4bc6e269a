import { remember, once } from '../../../utils/remember.js';
import { isArabic, isDigits, normalise } from '../normalise.js';
import { beginningsOf, formsOf, spokenWordsOf, stemOf, withoutArticle } from '../wordForms.js';
import { CAMPUS_LIFE } from './campusLife.js';
import { ENGINEERING } from './engineering.js';
import { GRAMMAR } from './grammar.js';
import { KINDS, LEVELS, QUALITIES } from './kinds.js';
import { NEEDS, WANTED_THINGS } from './needs.js';
import { NUMBER_WORDS } from './numbers.js';
import { OTHER_FIELDS } from './otherFields.js';

/**
 * @typedef Meaning All that the glossary says of a word or phrase.
 * @property {object} [kind] Its entry in KINDS.
 * @property {object} [quality] Its entry in QUALITIES.
 * @property {number} [number]
 * @property {number} [level]
 * @property {string} [grammar] Its list in GRAMMAR.
 * @property {'action'|'thing'} [need]
 * @property {boolean} isOtherField Whether it is only in OTHER_FIELDS.
 * @property {string[]} topics The key of each topic that it is in.
 * @property {string[]} servedBy Words for the places that serve where nothing is called so.
 * @property {boolean} beginsPhrase
 */

const NONE = [];
const COMMA = / ?[,،] ?/;
const LINE_END = ';';
const SMALL_WORDS = ['glue', 'destination', 'location', 'landmark', 'chat'];
const ONE_WORD = /^(?:[a-z]+|[ء-ي]+)$/;

const blankMeaning = () => ({
  kind: undefined,
  quality: undefined,
  number: undefined,
  level: undefined,
  grammar: undefined,
  need: undefined,
  isOtherField: false,
  topics: NONE,
  servedBy: NONE,
  beginsPhrase: false,
});

export const NO_MEANING = blankMeaning();

/** The normalised entries of a list. */
export const entriesIn = (list = '') =>
  normalise(list.replace(/\n */g, ' ')).split(COMMA).filter(Boolean);

/** The lines of a glossary text, each as its entries and the words after its `>`. */
const linesIn = (text) =>
  normalise(text.trim().replace(/\n +/g, ' ').replace(/\n/g, LINE_END))
    .split(LINE_END)
    .map((line) => line.split(' > ').map((list) => list.split(COMMA)));

function compile() {
  const byStems = new Map();
  const bySpelling = new Map();
  const laterStems = new Set();
  const glue = new Set(entriesIn(GRAMMAR.glue));

  function meaningAt(key) {
    let meaning = byStems.get(key);
    if (meaning === undefined) byStems.set(key, (meaning = blankMeaning()));
    return meaning;
  }

  function meaningFor(entry) {
    const isOneWord = ONE_WORD.test(entry);
    const words = isOneWord ? [entry] : spokenWordsOf(entry);
    let key = stemOf(words[0]);
    for (let i = 1; i < words.length; i++) {
      if (glue.has(words[i]) && i < words.length - 1) continue;
      meaningAt(key).beginsPhrase = true;
      const stem = stemOf(withoutAnd(words[i]));
      laterStems.add(stem);
      key += ` ${stem}`;
    }
    const meaning = meaningAt(key);
    bySpelling.set(
      isOneWord ? withoutArticle(entry) : words.map(withoutArticle).join(' '),
      meaning,
    );
    return meaning;
  }

  const define = (list, field, value) =>
    entriesIn(list).forEach((entry) => (meaningFor(entry)[field] ??= value));

  KINDS.forEach((kind) => define(`${kind.words},${kind.rarerWords ?? ''}`, 'kind', kind));
  QUALITIES.forEach((quality) => define(quality.words, 'quality', quality));
  LEVELS.forEach(({ level, words }) => define(words, 'level', level));
  Object.entries(NUMBER_WORDS).forEach(([number, words]) => define(words, 'number', +number));
  Object.entries(GRAMMAR).forEach(([part, words]) => define(words, 'grammar', part));
  let topicCount = 0;
  const defineLines = (text, assign) =>
    linesIn(text).forEach(([entries, servedBy]) => {
      // Most words are in one topic, and share this list.
      const topic = [`#${topicCount++}`];
      for (const meaning of new Set(entries.map(meaningFor))) {
        assign(meaning, topic);
        if (servedBy) meaning.servedBy = meaning.servedBy.concat(servedBy);
      }
    });
  const addTopic = (meaning, topic) => {
    meaning.topics = meaning.topics === NONE ? topic : meaning.topics.concat(topic);
  };
  defineLines(CAMPUS_LIFE, addTopic);
  defineLines(ENGINEERING, addTopic);
  defineLines(OTHER_FIELDS, (meaning, topic) => {
    meaning.isOtherField ||= !isDefined(meaning);
    addTopic(meaning, topic);
  });
  defineLines(NEEDS, (meaning) => (meaning.need = 'action'));
  defineLines(WANTED_THINGS, (meaning) => (meaning.need ??= 'thing'));
  const smallWords = new Set(SMALL_WORDS.flatMap((part) => entriesIn(GRAMMAR[part])));
  return { byStems, bySpelling, laterStems, smallWords };
}

// قبول وتسجيل is القبول والتسجيل. A word that only begins with و loses it on both sides alike.
export const withoutAnd = (word) =>
  isArabic(word) && word[0] === 'و' && word.length > 3 ? word.slice(1) : word;

/**
 * The glossary, compiled on first use: `byStems` maps a phrase's stems to its Meaning, and
 * `bySpelling` does so for each entry as written, without articles. `laterStems` continue a phrase.
 */
export const lexicon = once(compile);

export const numberMeaning = (number) => ({ ...NO_MEANING, number });

/** Whether the glossary says anything of a word by itself. */
export const isDefined = (meaning) =>
  meaning.topics !== NONE ||
  meaning.need !== undefined ||
  (meaning.kind ?? meaning.quality ?? meaning.number ?? meaning.level ?? meaning.grammar) !==
    undefined;

export const kindKeyOf = ({ category, type }) => `#${category ?? type}`;

export const qualityKeyOf = ({ value }) => `#${value}`;

/** What a name that says the same as `meaning` is filed under. No typed word begins like these. */
function keysOf({ kind, quality, number, topics }) {
  let keys = topics;
  if (kind) keys = keys.concat(kindKeyOf(kind));
  if (quality) keys = keys.concat(qualityKeyOf(quality));
  if (number !== undefined) keys = keys.concat(`#=${number}`);
  return keys;
}

/**
 * @typedef Phrase A word, or a run of words that the glossary knows as one.
 * @property {Word[]} words
 * @property {Meaning} meaning
 * @property {string[]} meaningKeys
 * @property {string[]} keys Those, and the forms of its words.
 *
 * @typedef Word
 * @property {string} text Normalised.
 * @property {string} stem
 * @property {string[]} forms The spellings under which it is looked up.
 * @property {string[]} beginnings What it may begin, while it is being typed.
 * @property {Phrase} alone
 */

export function phraseOf(words, meaning) {
  const meaningKeys = meaning === NO_MEANING ? NONE : keysOf(meaning);
  let keys = meaningKeys;
  for (let i = 0; i < words.length; i++) {
    keys = keys === NONE ? words[i].forms : keys.concat(words[i].forms);
  }
  return { words, meaning, meaningKeys, keys };
}

/** Whether a word is one like "the", "where" or "please". */
export const isSmallWord = ({ alone }) => SMALL_WORDS.includes(alone.meaning.grammar);

function meaningOfWord(text, stem) {
  if (isDigits(text)) return numberMeaning(Number(text));
  const { byStems, smallWords } = lexicon();
  const meaning = byStems.get(stem) ?? NO_MEANING;
  // Small words have no other forms: الهي is the beginning of a word, and not هي.
  const isOtherWord = SMALL_WORDS.includes(meaning.grammar) && !smallWords.has(text);
  return isOtherWord ? { ...meaning, grammar: undefined } : meaning;
}

const WORDS_REMEMBERED = 30_000;

/** @type {(text: string) => Word} Names and queries share most words, so each is analysed once. */
export const wordFor = remember(WORDS_REMEMBERED, (text) => {
  const stem = stemOf(text);
  const word = {
    text,
    stem,
    forms: formsOf(text, stem),
    beginnings: beginningsOf(text),
    alone: null,
  };
  word.alone = phraseOf([word], meaningOfWord(text, stem));
  return word;
});
