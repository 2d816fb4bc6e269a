import { membersOf } from './bitSet.js';
import { isArabic, isDigits, normalise, wordsOf } from './normalise.js';
import { NUMBER_WORDS, ORDINAL_ENDINGS } from './numberWords.js';
import { file, listFor, TermTable } from './TermTable.js';
import {
  BUILDING_WORDS,
  FILLERS,
  FLOOR_WORDS,
  KINDS,
  LEVELS,
  QUALITIES,
  SYNONYMS,
} from './vocabulary.js';
import { stemOf, withoutArticle } from './wordForms.js';

/**
 * @typedef Meaning An entry of the vocabulary, with its fields.
 * @property {'kind'|'quality'|'synonym'|'number'|'level'|'floor'|'building'|'filler'} role
 * @property {string} [term] What a name that holds one of its words is filed under.
 *
 * @typedef Phrase A word, or a run of words that the vocabulary knows as one.
 * @property {string[]} words
 * @property {Meaning[]} meanings
 */

const NO_MEANINGS = [];
const COMMA = / ?[,،] ?/;
const ONE_WORD = /^(?:[a-z]+|[ء-ي]+)$/;
const GRAMMAR = ['floor', 'building', 'filler'];

// These terms sort between digits and letters, where no typed word can begin.
const numberMeaning = (number) => ({ role: 'number', number, term: `=${number}` });
const withRole = (role) => (entry) => ({ ...entry, role });

function listMeanings() {
  const named = [
    ...KINDS.map(withRole('kind')),
    ...QUALITIES.map(withRole('quality')),
    ...SYNONYMS.map((words) => ({ role: 'synonym', words })),
  ];
  return [
    ...named.map((meaning, position) => ({ ...meaning, term: `@${position}` })),
    ...Object.entries(NUMBER_WORDS).map(([n, words]) => ({ ...numberMeaning(Number(n)), words })),
    ...LEVELS.map(withRole('level')),
    { role: 'floor', words: FLOOR_WORDS },
    { role: 'building', words: BUILDING_WORDS },
    { role: 'filler', words: FILLERS },
  ];
}

function compile() {
  const meanings = listMeanings();
  const byStems = new Map();
  const phrases = new Map();

  function entryFor(key) {
    let entry = byStems.get(key);
    if (entry === undefined)
      byStems.set(key, (entry = { meanings: NO_MEANINGS, continues: false }));
    return entry;
  }

  function addWord(word, id) {
    file(phrases, word, id);
    return entryFor(stemOf(word));
  }

  function addPhrase(words, id) {
    // Its words mean nothing alone, but a typo can be corrected to them.
    words.forEach((word) => listFor(phrases, withoutArticle(word)));
    let key = stemOf(words[0]);
    for (let i = 1; i < words.length; i++) {
      entryFor(key).continues = true;
      key += ` ${stemOf(words[i])}`;
    }
    file(phrases, key, id);
    file(phrases, words.join(' '), id);
    return entryFor(key);
  }

  meanings.forEach((meaning, id) => {
    // Most words have one meaning, and share this list.
    const alone = [meaning];
    for (const text of normalise(meaning.words.replace(/\n */g, ' ')).split(COMMA)) {
      if (text === '') continue;
      const entry = ONE_WORD.test(text) ? addWord(text, id) : addPhrase(wordsOf(text), id);
      if (entry.meanings === NO_MEANINGS) entry.meanings = alone;
      else if (!entry.meanings.includes(meaning)) entry.meanings = entry.meanings.concat(alone);
    }
  });
  return { meanings, byStems, phrases: new TermTable(phrases, meanings.length) };
}

let compiled;

/** The vocabulary, ready for look-up. It is compiled on first use, which keeps it out of launch. */
export const lexicon = () => (compiled ??= compile());

export const meaningsIn = (set) => membersOf(set).map((id) => lexicon().meanings[id]);

export const meaningsOfStem = (stem) => lexicon().byStems.get(stem)?.meanings ?? NO_MEANINGS;

export function meaningOf({ meanings }, role) {
  for (let i = 0; i < meanings.length; i++) if (meanings[i].role === role) return meanings[i];
  return undefined;
}

/** Whether a phrase is one like "the" or غرفة, which adds nothing to the length of a name. */
export const isFiller = ({ meanings }) => meanings.length > 0 && meanings[0].role === 'filler';

/** Whether a meaning only holds a query together: "floor", "building", "the". */
export const isGrammar = (meaning) => GRAMMAR.includes(meaning.role);

/** ثلاثة عشر and الحادي والعشرون put the units first; twenty-one puts them last. */
function compoundNumber(first, nextStem) {
  const second = meaningsOfStem(nextStem).find(({ role }) => role === 'number');
  if (!second) return undefined;
  const [units, tens] = isArabic(nextStem) ? [first, second] : [second, first];
  const adds = units.number < 10 && tens.number % 10 === 0;
  return adds ? numberMeaning(units.number + tens.number) : undefined;
}

/** The longest phrase that starts at a word, so that حمام السباحة is a pool and no toilet. */
export function phraseAt(words, stems, start) {
  const { byStems } = lexicon();
  if (isDigits(words[start])) {
    const end = start + (ORDINAL_ENDINGS.includes(words[start + 1]) ? 2 : 1);
    return { words: words.slice(start, end), meanings: [numberMeaning(Number(words[start]))] };
  }
  let meanings = NO_MEANINGS;
  let length = 1;
  let key = stems[start];
  for (let end = start + 1, entry = byStems.get(key); entry; entry = byStems.get(key)) {
    if (entry.meanings.length > 0) {
      meanings = entry.meanings;
      length = end - start;
    }
    if (!entry.continues || end === stems.length) break;
    key += ` ${stems[end++]}`;
  }
  const compound = meanings[0]?.role === 'number' && compoundNumber(meanings[0], stems[start + 1]);
  if (compound) return { words: words.slice(start, start + 2), meanings: [compound] };
  return { words: length === 1 ? [words[start]] : words.slice(start, start + length), meanings };
}

/** Whether the word after this one can change what it means. */
export function mayStartPhrase(stem) {
  const entry = lexicon().byStems.get(stem);
  return isDigits(stem) || (!!entry && (entry.continues || entry.meanings[0].role === 'number'));
}

/** @returns {Phrase[]} */
export function phrasesOf(words, stems = words.map(stemOf)) {
  const phrases = [];
  for (let start = 0; start < words.length;) {
    const phrase = phraseAt(words, stems, start);
    phrases.push(phrase);
    start += phrase.words.length;
  }
  return phrases;
}
