import { isFiller, mayStartPhrase, phraseAt } from './lexicon.js';
import { wordsOf } from './normalise.js';
import { file, listFor, TermTable } from './TermTable.js';
import { filedFormsOf, stemOf } from './wordForms.js';

/** Builds a table of items under the words of their names, and under what those words mean. */
export function createWordFiler() {
  const itemsByTerm = new Map();
  const listOf = (term) => listFor(itemsByTerm, term);
  // Names share most of their words, so each word is analysed once.
  const analyses = new Map();

  function analyse(word) {
    const stem = stemOf(word);
    const analysis = {
      stem,
      lists: filedFormsOf(word, stem).map(listOf),
      phrase: mayStartPhrase(stem) ? null : phraseAt([word], [stem], 0),
    };
    analyses.set(word, analysis);
    return analysis;
  }

  function fileWord(word, item) {
    const analysis = analyses.get(word) ?? analyse(word);
    const { lists } = analysis;
    for (let i = 0; i < lists.length; i++) lists[i].push(item);
    return analysis;
  }

  /** Files a normalised name. Returns its phrases, without the fillers. */
  function fileName(name, item) {
    const words = wordsOf(name);
    const stems = [];
    const alone = [];
    for (let i = 0; i < words.length; i++) {
      const analysis = fileWord(words[i], item);
      stems[i] = analysis.stem;
      alone[i] = analysis.phrase;
    }
    const telling = [];
    for (let start = 0; start < words.length;) {
      const phrase = alone[start] ?? phraseAt(words, stems, start);
      const { meanings } = phrase;
      for (let i = 0; i < meanings.length; i++) {
        if (meanings[i].term) file(itemsByTerm, meanings[i].term, item);
      }
      if (!isFiller(phrase)) telling.push(phrase);
      start += phrase.words.length;
    }
    return telling;
  }

  return { fileWord, fileName, finish: (size) => new TermTable(itemsByTerm, size) };
}
