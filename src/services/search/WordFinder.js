import { intersectionOf, membersOf, union, unionOf } from './bitSet.js';
import { meaningOf, meaningsOfStem } from './lexicon.js';
import { beginningsOf, formsOf, stemOf } from './wordForms.js';

/** The places in a set of buildings. */
export const placesIn = (index, buildings) =>
  buildings && unionOf(membersOf(buildings), (building) => index.placesOfBuilding[building]);

export const withWord = (table, { forms }) => unionOf(forms, (form) => table.equalTo(form));

export const withBeginning = (table, word) =>
  unionOf(beginningsOf(word), (beginning) => table.startingWith(beginning));

/** Looks up the words of one query. Each is asked about several times, and looked up once. */
export class WordFinder {
  constructor(index) {
    this.index = index;
    this.entries = new Map();
  }

  /** A word with its stem and forms. */
  entry(word) {
    let entry = this.entries.get(word);
    if (entry === undefined) {
      const stem = stemOf(word);
      entry = { word, stem, forms: formsOf(word, stem), whole: undefined, begun: undefined };
      this.entries.set(word, entry);
    }
    return entry;
  }

  /** The places with this word, in any of its forms, in a name or the code. */
  whole(word) {
    const entry = this.entry(word);
    if (entry.whole === undefined) entry.whole = withWord(this.index.words, entry);
    return entry.whole;
  }

  /** The places with all of these words. */
  wholePhrase(words) {
    return intersectionOf(words, (word) => this.whole(word));
  }

  /** The places with this phrase, or with a synonym so close as to be the same word. */
  soCalled(phrase) {
    const synonym = meaningOf(phrase, 'synonym');
    const own = this.wholePhrase(phrase.words);
    return synonym ? union(own, this.index.words.equalTo(synonym.term)) : own;
  }

  /** The places with each of these words or a synonym of it: شؤون الطلبة for "student affairs". */
  wordForWord(words) {
    return intersectionOf(words, (word) =>
      this.soCalled({ words: [word], meanings: meaningsOfStem(this.entry(word).stem) }),
    );
  }

  /** The places with a word that begins with this one. */
  begun(word) {
    const entry = this.entry(word);
    if (entry.begun === undefined) entry.begun = withBeginning(this.index.words, word);
    return entry.begun;
  }
}
