import { normalise, wordsOf } from './normalise.js';

/** The `[start, end]` ranges of the words of `text` that `query` matches. */
export function matchRanges(text, query) {
  const typed = wordsOf(normalise(query));
  return [...text.matchAll(/\S+/g)]
    .filter(([word]) => typed.some((part) => normalise(word).includes(part)))
    .map((match) => [match.index, match.index + match[0].length]);
}
