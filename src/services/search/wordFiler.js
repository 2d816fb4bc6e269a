import { isFiller, mayStartPhrase, meaningsOfStem, phraseAt } from './lexicon.js';
import { wordsOf } from './normalise.js';
import { file, listFor, TermTable } from './TermTable.js';
import { filedFormsOf, stemOf } from './wordForms.js';

const isSynonym = ({ role }) => role === 'synonym';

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
      mayGoOn: mayStartPhrase(stem),
      alone: null,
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

  function fileMeanings({ words, meanings }, item) {
    for (let i = 0; i < meanings.length; i++) {
      if (meanings[i].term) file(itemsByTerm, meanings[i].term, item);
    }
    if (words.length === 1) return;
    // The طلبة of شؤون الطلبة still means طلاب, though the حمام of حمام السباحة is no toilet.
    for (let i = 0; i < words.length; i++) {
      const synonym = meaningsOfStem(analyses.get(words[i]).stem).find(isSynonym);
      if (synonym) file(itemsByTerm, synonym.term, item);
    }
  }

  /** Files a normalised name. Returns its phrases, without the fillers. */
  function fileName(name, item) {
    const words = wordsOf(name);
    const count = words.length;
    const known = [];
    const stems = [];
    for (let i = 0; i < count; i++) {
      known[i] = fileWord(words[i], item);
      stems[i] = known[i].stem;
    }
    const telling = [];
    for (let start = 0; start < count;) {
      const phrase =
        known[start].mayGoOn && start < count - 1
          ? phraseAt(words, stems, start)
          : (known[start].alone ??= phraseAt(words, stems, start));
      if (phrase.meanings.length > 0) fileMeanings(phrase, item);
      if (!isFiller(phrase)) telling.push(phrase);
      start += phrase.words.length;
    }
    return telling;
  }

  function finish(size) {
    const table = new TermTable(itemsByTerm, size);
    table.compact();
    return table;
  }

  return { fileWord, fileName, finish };
}
